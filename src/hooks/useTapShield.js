// Keeps the second half of a double tap from pressing whatever the first half put under the finger.
import { createContext, use, useLayoutEffect } from 'react';

export const TapShieldContext = createContext(null);

/** Gives `raise()`, which covers the spot last touched for a moment. */
export const useRaiseTapShield = () => use(TapShieldContext);

/** Raises the shield as the caller appears, as it goes, and whenever `shown` changes. */
export function useTapShield(shown) {
  const raise = useRaiseTapShield();
  useLayoutEffect(() => {
    raise();
    return raise;
  }, [raise, shown]);
}
