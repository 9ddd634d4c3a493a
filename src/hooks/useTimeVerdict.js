// Whether a typed time can be right, said once the athlete has finished typing it.
import { judgeTimeText } from '../domain/targets/setupChecks.js';
import { usePause } from './usePause.js';

/** { verdict, settle }. Call `settle` when the field loses focus; `refused` judges at once. */
export function useTimeVerdict(text, { metric, division, refused }) {
  const { paused, settle } = usePause(text);
  return { verdict: paused || refused ? judgeTimeText(metric, text, { division }) : null, settle };
}
