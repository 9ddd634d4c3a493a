// Whether typing has paused. Errors wait for that, since "4:0" is on its way to "4:05".
import { useEffect, useState } from 'react';

const PAUSE_MS = 1200;

/** { paused, settle }: `settle` ends the wait at once, as when the field loses focus. */
export function usePause(typed) {
  const [settled, setSettled] = useState(typed);
  const paused = typed === settled;

  useEffect(() => {
    if (paused) return undefined;
    const timer = setTimeout(() => setSettled(typed), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed, paused]);

  return { paused, settle: () => setSettled(typed) };
}
