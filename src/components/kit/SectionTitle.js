// A heading between cards, with room for one control at its end.
import { StyleSheet } from 'react-native';
import { Spacing } from '../../constants/theme.js';
import AppText from './AppText.js';
import Row from './Row.js';

export default function SectionTitle({ title, small, children }) {
  return (
    <Row style={styles.row}>
      <AppText
        role="heading"
        variant={small ? 'overline' : 'title'}
        tone={small ? 'secondary' : 'text'}
        grow
      >
        {title}
      </AppText>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { paddingTop: Spacing.sm } });
