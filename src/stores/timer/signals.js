// What the timer does outside its screen: sounds, touch, a lit screen and notifications.
import { nextByItself } from '../../domain/timer/progress.js';
import { alertsAhead } from '../../domain/timer/wording.js';

const COUNTED_SEC = 3;
const JUST_NOW_MS = 1500;

/** Makes `signal(state)`, to be called with each new state of the timer. */
export function createSignals({ cues, notifications }, itemFormat) {
  let before = { timing: null, lit: false };

  function cueFor({ timing, clocks, at }) {
    if (timing === before.timing)
      return clocks.left <= COUNTED_SEC && clocks.left !== before.clocks.left && 'count';
    const lateMs = at - nextByItself(before.timing.progress, before.timing.steps)?.at;
    return lateMs >= 0 && lateMs < JUST_NOW_MS && 'go';
  }

  return function signal(state) {
    const { timing, muted, inFront } = state;
    const cue = before.timing && inFront && cueFor(state);
    if (cue) cues.give(cue, { muted });

    const lit = inFront && timing?.progress.status === 'running';
    if (lit !== before.lit) cues.keepAwake(lit);

    const hasBegun = (each) => each?.events.length > 0;
    if (timing !== before.timing && [timing, before.timing].some(hasBegun)) {
      notifications.replace('timer', timing ? alertsAhead(timing, itemFormat()) : []);
    }
    before = { ...state, lit };
  };
}
