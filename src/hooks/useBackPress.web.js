// In a browser, Escape does what Android's Back does.
import { useEffect } from 'react';

export function useBackPress(onBack) {
  useEffect(() => {
    const onKey = ({ key }) => key === 'Escape' && onBack?.();
    document.addEventListener('keyup', onKey);
    return () => document.removeEventListener('keyup', onKey);
  }, [onBack]);
}
