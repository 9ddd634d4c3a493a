// Each thing that a card would change in a log, before and after.
import { StyleSheet } from 'react-native';
import { logDifferences } from '../../domain/chat/cards.js';
import { useItemFormat } from '../../hooks/useRecords.js';
import AppText from '../kit/AppText.js';
import Column from '../kit/Column.js';
import Row from '../kit/Row.js';

export default function LogDifferences({ action, tone }) {
  const drawSide = (side, value, look) => (
    <Row align="baseline">
      <AppText variant="caption" tone="muted" style={styles.side}>
        {side}
      </AppText>
      <AppText variant="small" grow {...look}>
        {value}
      </AppText>
    </Row>
  );

  return (
    <Column gap="md">
      {logDifferences(action, useItemFormat()).map(({ label, from, to }, index) => (
        <Column key={index} accessible>
          <AppText variant="small" weight="semibold">
            {label}
          </AppText>
          {from && drawSide('Before', from, { tone: 'secondary' })}
          {drawSide(from ? 'After' : 'New', to ?? 'Removed', { tone, weight: 'semibold' })}
        </Column>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ side: { minWidth: '22%' } });
