// Screens stay mounted under one another. This layout keeps the covered ones from costing anything.
import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect, useRef } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useRestingStores } from '../hooks/useRestingStores.js';
import { StoresContext } from '../hooks/useStores.js';
import { useTapShield } from '../hooks/useTapShield.js';

function Coverable({ children }) {
  const covered = !useIsFocused();
  const view = useRef(null);
  useTapShield(covered);
  // A caret left in a covered field has a browser lay that screen out again for every other.
  useLayoutEffect(() => {
    const caret = covered && Platform.OS === 'web' && document.getSelection();
    if (caret && view.current.contains(caret.anchorNode)) caret.removeAllRanges();
  }, [covered]);
  return (
    <StoresContext value={useRestingStores(covered)}>
      <View ref={view} style={[styles.fill, covered && styles.covered]}>
        {children}
      </View>
    </StoresContext>
  );
}

/** A navigator's `screenLayout`. */
export const coverable = ({ children }) => <Coverable>{children}</Coverable>;

const styles = StyleSheet.create({
  // Inherited from the navigator, this would restyle the whole screen as it is uncovered.
  fill: { flex: 1, ...Platform.select({ web: { pointerEvents: 'auto' } }) },
  // A phone detaches a covered screen. A browser would go on painting it and tabbing through it.
  covered: Platform.select({ web: { contentVisibility: 'hidden' }, default: {} }),
});
