// Where sheets are drawn. While one is open, screen readers and keyboards cannot reach behind it.
import { createContext, use, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

const CountContext = createContext(null);

/** Called by a sheet, for as long as it is open. */
export function useCoverApp() {
  const setCount = use(CountContext);
  useEffect(() => {
    setCount((count) => count + 1);
    return () => setCount((count) => count - 1);
  }, [setCount]);
}

export default function SheetHost({ children }) {
  const [count, setCount] = useState(0);
  const covered = count > 0;
  return (
    <CountContext value={setCount}>
      <Portal.Host>
        <View
          collapsable={false}
          inert={covered}
          accessibilityElementsHidden={covered}
          importantForAccessibility={covered ? 'no-hide-descendants' : 'auto'}
          style={styles.fill}
        >
          {children}
        </View>
      </Portal.Host>
    </CountContext>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
