// Takes over Android's Back while `onBack` is given.
import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

export function useBackPress(onBack) {
  const goBack = useEffectEvent(() => onBack());
  const active = Boolean(onBack);

  useEffect(() => {
    if (!active) return undefined;
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      goBack();
      return true;
    });
    return () => back.remove();
  }, [active]);
}
