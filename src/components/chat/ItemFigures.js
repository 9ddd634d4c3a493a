// One item's values as large figures.
import { StyleSheet } from 'react-native';
import { itemFigures } from '../../domain/chat/cards.js';
import { useItemFormat } from '../../hooks/useRecords.js';
import AppText from '../kit/AppText.js';
import Column from '../kit/Column.js';
import Figure from '../kit/Figure.js';
import Row from '../kit/Row.js';

export default function ItemFigures({ item, tone }) {
  const figures = itemFigures(item, useItemFormat());
  return (
    <Column gap="sm">
      <Row wrap style={styles.figures}>
        {figures.map(({ label, value }) => (
          <Figure
            key={label}
            variant="figure"
            align="center"
            {...{ label, value, tone }}
            style={figures.length > 3 && styles.half}
          />
        ))}
      </Row>
      {(item.note !== '' || figures.length === 0) && (
        <AppText variant="small" tone="secondary">
          {item.note || 'No sets, distance or time'}
        </AppText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  figures: { justifyContent: 'space-around' },
  half: { minWidth: '45%' },
});
