// Screens stay mounted under one another. This layout keeps the covered ones from costing anything.
import { useIsFocused } from '@react-navigation/native';
import { Platform, StyleSheet, View } from 'react-native';
import { useRestingStores } from '../hooks/useRestingStores.js';
import { StoresContext } from '../hooks/useStores.js';
import { useTapShield } from '../hooks/useTapShield.js';

function Coverable({ children }) {
  const covered = !useIsFocused();
  useTapShield(covered);
  return (
    <StoresContext value={useRestingStores(covered)}>
      <View style={[styles.fill, covered && styles.covered]}>{children}</View>
    </StoresContext>
  );
}

/** A navigator's `screenLayout`. */
export const coverable = ({ children }) => <Coverable>{children}</Coverable>;

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // A phone detaches a covered screen. A browser would go on painting it and tabbing through it.
  covered: Platform.select({ web: { contentVisibility: 'hidden' }, default: {} }),
});
