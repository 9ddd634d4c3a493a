// The offer to fill a form of times from a pasted result.
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Spacing } from '../../constants/theme.js';
import Card from '../kit/Card.js';
import Icon from '../kit/Icon.js';
import ListRow from '../kit/ListRow.js';
import PasteResultSheet from './PasteResultSheet.js';

export default function PasteResultCard({ onApply }) {
  const [pasting, setPasting] = useState(false);
  return (
    <>
      <Card tone="accent" onPress={() => setPasting(true)} style={styles.card}>
        <ListRow
          icon="clipboard"
          title="Paste a race result"
          detail="Fills every time below"
          trailing={<Icon name="chevron-forward" size={18} tone="secondary" />}
        />
      </Card>
      <PasteResultSheet visible={pasting} onApply={onApply} onClose={() => setPasting(false)} />
    </>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: Spacing.xs } });
