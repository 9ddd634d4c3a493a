// Closes a screen whose subject is gone, once it is the one in view.
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

export function useLeaveWhen(isGone) {
  const navigation = useNavigation();
  const leaves = useIsFocused() && isGone;
  useEffect(() => {
    if (leaves) navigation.goBack();
  }, [leaves, navigation]);
}
