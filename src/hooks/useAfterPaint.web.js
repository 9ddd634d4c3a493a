// A browser paints on React's thread, and React would start a deferred render ahead of the frame.
import { startTransition, useEffect, useState } from 'react';

export function useAfterPaint(value, initial = value) {
  const [late, setLate] = useState(initial);

  useEffect(() => {
    if (late === value) return undefined;
    // An observer first reports just after the next frame is painted.
    const frame = new IntersectionObserver(() => startTransition(() => setLate(value)));
    frame.observe(document.body);
    return () => frame.disconnect();
  }, [late, value]);

  return late;
}
