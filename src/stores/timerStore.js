// The workout in hand. It lives on this device alone, and every event is written as it happens.
import { createStore } from 'zustand/vanilla';
import { libraryOf } from '../domain/library/library.js';
import { PROFILE_ID } from '../domain/records/profileSchemas.js';
import { msToNextSecond, progressAt } from '../domain/timer/progress.js';
import { sessionToTime } from '../domain/timer/simulation.js';
import { stepsOf } from '../domain/timer/steps.js';
import { readClocks } from '../domain/timer/wording.js';
import { toDay } from '../utils/days.js';
import { createClockWatch } from './timer/clockWatch.js';
import { createSignals } from './timer/signals.js';

const KEYS = { workout: 'timer/workout', events: 'timer/events', muted: 'timer/muted' };
const NOTHING = { timing: null, clocks: null };

/**
 * `timing` is { workout, steps, events, progress }, and changes only with an event or a step.
 * `clocks` changes every second.
 */
export function createTimerStore({ services, account, records, drafts }) {
  const { now, newId, schedule, connection } = services;
  const clock = createClockWatch(services);
  const profile = () => records.getState().profile.get(PROFILE_ID);
  const signal = createSignals(services, () => ({
    library: libraryOf(records.getState().exercises),
    units: profile(),
  }));
  const kept = (name) =>
    ['reading', 'ready'].includes(account.getState().status)
      ? drafts.getState().read(KEYS[name])
      : null;
  let inFront = true;
  let cancelTick = null;

  function keep(values) {
    const { write, clear, flush } = drafts.getState();
    for (const [name, value] of Object.entries(values)) (value ? write : clear)(KEYS[name], value);
    flush();
  }

  const append = (event) => keep({ events: [...(kept('events') ?? []), event] });

  function read(at) {
    const workout = kept('workout');
    if (!workout) return NOTHING;
    const events = kept('events') ?? [];
    const steps = stepsOf(workout);
    const progress = progressAt(at, { steps, events });
    const isSaved = records.getState().loggedSessions.has(workout.id);
    if (isSaved || (!workout.session && progress.status === 'ended')) {
      keep({ workout: null, events: null });
      return NOTHING;
    }
    const { timing } = store.getState();
    const stands =
      timing?.workout === workout &&
      timing.events.length === events.length &&
      timing.progress.index === progress.index &&
      timing.progress.status === progress.status;
    if (inFront && progress.status === 'running') {
      cancelTick = schedule(update, msToNextSecond(progress, steps));
    }
    return {
      timing: stands ? timing : { workout, steps, events, progress },
      clocks: readClocks(progress, steps),
    };
  }

  function update(event) {
    cancelTick?.();
    const { at, wasSet } = clock.look(kept('events')?.at(-1));
    if (wasSet) append(wasSet);
    if (event) append({ ...event, at });
    store.setState({ ...read(at), muted: Boolean(kept('muted')) });
    signal({ ...store.getState(), at, inFront });
  }

  const isBusy = () =>
    Boolean(kept('workout')?.session && kept('events')?.some(({ type }) => type === 'start'));

  const store = createStore(() => ({
    ...NOTHING,
    muted: false,

    /** Makes a session ready to start. False if another has been started and not yet saved. */
    prepare(session) {
      if (isBusy()) return false;
      const { division } = profile();
      const toTime = sessionToTime(session, { division, targets: records.getState().targets });
      keep({ events: null, workout: { id: session.id ?? newId(), division, session: toTime } });
      update();
      return true;
    },

    timeTransitions(transitions) {
      keep({ events: null, workout: { ...kept('workout'), transitions } });
      update();
    },

    start: () => update({ type: 'start', day: toDay(now()) }),

    /** Any other event of the reducer's, without its time. */
    send: (event) => update(event),

    /** A rest between the sets of a log, which ends when that log is saved. */
    startRest({ logId, restSec }) {
      if (isBusy()) return;
      keep({ events: null, workout: { id: logId, restSec } });
      update({ type: 'start' });
    },

    /** Gives the function that brings the workout back. */
    discard() {
      const before = { workout: kept('workout'), events: kept('events') };
      const replace = (values) => update(void keep(values));
      replace({ workout: null, events: null });
      return () => isBusy() || replace(before);
    },

    setMuted(muted) {
      keep({ muted });
      update();
    },
  }));

  connection.onForeground((isInFront) => {
    inFront = isInFront;
    update();
    clock.setAwake(inFront);
  });
  account.subscribe(({ status }, before) => status === before.status || update());
  records.subscribe(({ loggedSessions }) => loggedSessions.has(kept('workout')?.id) && update());
  return store;
}
