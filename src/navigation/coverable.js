// Takes a screen that another covers out of reach of a browser's keyboard.
import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

function Coverable({ children }) {
  return (
    <View inert={!useIsFocused()} style={styles.fill}>
      {children}
    </View>
  );
}

/** A navigator's `screenLayout`. */
export const coverable = ({ children }) => <Coverable>{children}</Coverable>;

const styles = StyleSheet.create({ fill: { flex: 1 } });
