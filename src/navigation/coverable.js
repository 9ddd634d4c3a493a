// Screens stay mounted under one another. These layouts keep the covered ones from costing anything.
import { useIsFocused, useNavigationState } from '@react-navigation/native';
import { Platform, StyleSheet, View } from 'react-native';
import { useRestingStores } from '../hooks/useRestingStores.js';
import { StoresContext } from '../hooks/useStores.js';

function Coverable({ routeKey, awakeDepth, children }) {
  const covered = !useIsFocused();
  const resting = useNavigationState(({ routes, index }) => {
    const place = routes.findIndex(({ key }) => key === routeKey);
    return place < 0 || Math.abs(index - place) > awakeDepth;
  });
  return (
    <StoresContext value={useRestingStores(resting)}>
      <View style={[styles.fill, covered && styles.covered]}>{children}</View>
    </StoresContext>
  );
}

export const tabLayout = ({ route, children }) => (
  <Coverable routeKey={route.key} awakeDepth={0}>
    {children}
  </Coverable>
);

// The screen just beneath shows during a swipe back, so it stays up to date.
export const stackLayout = ({ route, children }) => (
  <Coverable routeKey={route.key} awakeDepth={1}>
    {children}
  </Coverable>
);

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // A phone detaches a covered screen. A browser would go on painting it and tabbing through it.
  covered: Platform.select({ web: { contentVisibility: 'hidden' }, default: {} }),
});
