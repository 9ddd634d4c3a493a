// A label with its value at the far end, or beneath it when they do not fit. Other props style the value.
import { StyleSheet } from 'react-native';
import { Spacing } from '../../constants/theme.js';
import AppText from './AppText.js';
import Row from './Row.js';

export default function FactRow({ label, value, ...look }) {
  return (
    <Row spread wrap style={styles.row}>
      <AppText variant="small" style={styles.words}>
        {label}
      </AppText>
      <AppText variant="small" tone="secondary" style={styles.words} {...look}>
        {value}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: 0, columnGap: Spacing.md },
  words: { flexShrink: 1, minWidth: 0 },
});
