// For a handler that reads a whole form, and would otherwise redraw its controls with every key.
import { useLayoutEffect, useRef } from 'react';

/** One lasting function, which calls the latest `handler`. */
export function useSteadyHandler(handler) {
  const latest = useRef(handler);
  useLayoutEffect(() => {
    latest.current = handler;
  });
  return (...given) => latest.current(...given);
}
