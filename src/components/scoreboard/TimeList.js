// A titled card of rows that each end in a time: { id, title, detail, sec, onPress }.
import { StyleSheet } from 'react-native';
import { Spacing } from '../../constants/theme.js';
import { timeOrDash } from '../../domain/scoreboard/wording.js';
import AppText from '../kit/AppText.js';
import Card from '../kit/Card.js';
import Icon from '../kit/Icon.js';
import ListRow from '../kit/ListRow.js';
import Row from '../kit/Row.js';
import SectionTitle from '../kit/SectionTitle.js';

export default function TimeList({ title, rows, tone = 'text' }) {
  if (rows.length === 0) return null;
  return (
    <>
      <SectionTitle small title={title} />
      <Card label={title} style={styles.card}>
        {rows.map(({ id, sec, ...row }, index) => (
          <ListRow
            key={id ?? row.title}
            divided={index > 0}
            {...row}
            trailing={
              <Row gap="xs">
                <AppText variant="heading" tone={tone} tabular>
                  {timeOrDash(sec)}
                </AppText>
                <Icon name="chevron-forward" size={18} tone={row.onPress ? 'secondary' : 'card'} />
              </Row>
            }
          />
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: Spacing.xs } });
