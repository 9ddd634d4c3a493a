// Whether a typed time can be right. It waits for a pause, since "4" is on its way to "4:05".
import { useEffect, useState } from 'react';
import { judgeTimeText } from '../domain/targets/setupChecks.js';

const PAUSE_MS = 1200;

/** { verdict, settle }. Call `settle` when the field loses focus; `refused` judges at once. */
export function useTimeVerdict(text, { metric, division, refused }) {
  const [settledText, setSettledText] = useState(text);
  const settled = text === settledText;

  useEffect(() => {
    if (settled) return undefined;
    const timer = setTimeout(() => setSettledText(text), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text, settled]);

  return {
    verdict: settled || refused ? judgeTimeText(metric, text, { division }) : null,
    settle: () => setSettledText(text),
  };
}
