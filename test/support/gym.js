// A phone with the timer started on a workout, and a clock that the test moves.
import { athleteWithWorkout } from '../../dev/athletes/workouts.js';
import { BUILT_IN_LIBRARY } from '../../src/domain/library/library.js';
import { checkLog } from '../../src/domain/logs/logs.js';
import { sessionFromPlan } from '../../src/domain/timer/sessions.js';
import { timedLog } from '../../src/domain/timer/timedLog.js';
import { stepName } from '../../src/domain/timer/wording.js';
import { toDay } from '../../src/utils/days.js';
import { openMemoryDevice } from './memoryServices.js';

export async function startWorkout(title, { at = '2027-03-10T18:00', transitions } = {}) {
  let now = new Date(at).getTime();
  const phone = await openMemoryDevice({
    changes: athleteWithWorkout(title, { today: toDay(now) }),
    now: () => now,
  });
  const timer = () => phone.state('timer');
  timer().prepare(sessionFromPlan(phone.state('records').plannedSessions.get('planned')));
  if (transitions) timer().timeTransitions(true);
  timer().start();

  const gym = {
    phone,
    timer,
    wait(sec) {
      now += sec * 1000;
      phone.skip(1000);
    },
    /** Waits, then taps. */
    after(sec, type = 'done') {
      gym.wait(sec);
      timer().send({ type });
    },
    lockedFor(sec) {
      phone.setForeground(false);
      now += sec * 1000;
      phone.setForeground(true);
    },
    /** The step's name, its clock and the total. */
    shown() {
      const { timing, clocks } = timer();
      return [
        stepName(timing.steps[timing.progress.index], BUILT_IN_LIBRARY),
        clocks.main,
        clocks.total,
      ];
    },
    alerts: () =>
      phone.alerts.timer.map(({ at: due, title, body }) => [(due - now) / 1000, title, body]),
    /** The log as it would be saved, with the number of times left `blank`. */
    log() {
      const { log, blank } = timedLog(timer().timing, BUILT_IN_LIBRARY);
      const { value, errors } = checkLog(log, { today: toDay(now), library: BUILT_IN_LIBRARY });
      if (errors) throw new Error(JSON.stringify(errors));
      return { ...value, blank };
    },
  };
  return gym;
}
