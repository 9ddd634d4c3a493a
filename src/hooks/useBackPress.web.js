// In a browser, Escape does what Android's Back does: it goes to whatever took it over last.
import { useEffect, useEffectEvent } from 'react';

const takers = new Set();

document.addEventListener('keyup', ({ key }) => key === 'Escape' && [...takers].at(-1)?.());

export function useBackPress(onBack) {
  const goBack = useEffectEvent(() => onBack());
  const active = Boolean(onBack);

  useEffect(() => {
    const taker = () => goBack();
    if (active) takers.add(taker);
    return () => takers.delete(taker);
  }, [active]);
}
