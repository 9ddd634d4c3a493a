// Screens stay mounted under one another. This layout keeps the covered ones from costing anything.
import { useIsFocused } from '@react-navigation/native';
import { Platform, StyleSheet, View } from 'react-native';
import { Routes } from '../constants/routes.js';
import { useRestingStores } from '../hooks/useRestingStores.js';
import { StoresContext, useHasHistory } from '../hooks/useStores.js';
import { useTapShield } from '../hooks/useTapShield.js';

const NEED_NO_HISTORY = [Routes.Tabs, Routes.Today];

function Coverable({ name, children }) {
  const covered = !useIsFocused();
  const canShow = useHasHistory() || NEED_NO_HISTORY.includes(name);
  useTapShield(covered);
  return (
    <StoresContext value={useRestingStores(covered)}>
      <View style={[styles.fill, covered && styles.covered]}>{canShow && children}</View>
    </StoresContext>
  );
}

/** A navigator's `screenLayout`. It also holds a screen back until the whole history is read. */
export const coverable = ({ route, children }) => (
  <Coverable name={route.name}>{children}</Coverable>
);

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // A phone detaches a covered screen. A browser would go on painting it and tabbing through it.
  covered: Platform.select({ web: { contentVisibility: 'hidden' }, default: {} }),
});
