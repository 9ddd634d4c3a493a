// Whether a typed time can be right, said once the athlete has finished typing it.
import { judgeTimeText } from '../domain/targets/setupChecks.js';
import { readDuration } from '../utils/durations.js';
import { usePause } from './usePause.js';

/** { verdict, settle }. Call `settle` when the field loses focus; `refused` judges at once. */
export function useVerdict(text, { judge, refused }) {
  // Leaving a field tidies its text. Taken for typing, that would pull the fix from under the finger.
  const { paused, settle } = usePause(readDuration(text).value ?? text);
  return { verdict: paused || refused ? judge() : null, settle };
}

/** The same for a metric's own work. A `note` is said of any time that is possible. */
export function useTimeVerdict(text, { metric, division, refused, note }) {
  function judge() {
    const verdict = judgeTimeText(metric, text, { division });
    return note && !verdict?.error ? { note } : verdict;
  }
  return useVerdict(text, { judge, refused });
}
