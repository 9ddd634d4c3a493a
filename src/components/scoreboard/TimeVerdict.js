// What `judgeTime` says of a time: a note, or an error with its likely meaning one tap away.
import { StyleSheet } from 'react-native';
import { formatDuration } from '../../utils/durations.js';
import FieldError from '../fields/FieldError.js';
import AppText from '../kit/AppText.js';
import Chip from '../kit/Chip.js';
import Column from '../kit/Column.js';
import Icon from '../kit/Icon.js';
import Row from '../kit/Row.js';

export default function TimeVerdict({ verdict, onUse, children }) {
  if (!verdict) return null;
  const { note, error, likelySec } = verdict;
  if (note) {
    return (
      <Row gap="xs" align="flex-start">
        <Icon name="information-circle" size={16} tone="behind" />
        <AppText aria-live="polite" variant="caption" tone="behind" grow>
          {note}
        </AppText>
      </Row>
    );
  }
  return (
    <Row wrap style={styles.row}>
      <Column style={styles.error}>
        <FieldError>{error}</FieldError>
      </Column>
      {likelySec ? (
        <Chip label={`Use ${formatDuration(likelySec)}`} onPress={() => onUse(likelySec)} />
      ) : null}
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'flex-end' },
  error: { flexGrow: 1, flexBasis: 170 },
});
