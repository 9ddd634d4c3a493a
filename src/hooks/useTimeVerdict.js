// Whether a typed time can be right, said once the athlete has finished typing it.
import { judgeBaseline, judgeTimeText } from '../domain/targets/setupChecks.js';
import { readDuration } from '../utils/durations.js';
import { usePause } from './usePause.js';

// Leaving a field tidies its text. Taken for typing, that would pull the fix from under the finger.
const useTimePause = (text) => usePause(readDuration(text).value ?? text);

/**
 * { verdict, settle }. Call `settle` when the field loses focus; `refused` judges at once. A `note`
 * is said of any time that is possible.
 */
export function useTimeVerdict(text, { metric, division, refused, note }) {
  const { paused, settle } = useTimePause(text);
  if (!paused && !refused) return { verdict: null, settle };
  const verdict = judgeTimeText(metric, text, { division });
  return { verdict: note && !verdict?.error ? { note } : verdict, settle };
}

/** The same for one of the setup form's baselines. */
export function useBaselineVerdict(metric, { form, errors }) {
  const { paused, settle } = useTimePause(form.times[metric]);
  return { verdict: paused || metric in errors ? judgeBaseline(form, metric) : null, settle };
}
