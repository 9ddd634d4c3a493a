// The offer to fill a form of times from a pasted result.
import { useState } from 'react';
import Icon from '../kit/Icon.js';
import ListCard from '../kit/ListCard.js';
import ListRow from '../kit/ListRow.js';
import PasteResultSheet from './PasteResultSheet.js';

export default function PasteResultCard({ onApply }) {
  const [pasting, setPasting] = useState(false);
  return (
    <>
      <ListCard tone="accent" onPress={() => setPasting(true)}>
        <ListRow
          icon="clipboard"
          title="Paste a race result"
          detail="Fills all 16 splits"
          trailing={<Icon name="chevron-forward" size={18} tone="secondary" />}
        />
      </ListCard>
      <PasteResultSheet visible={pasting} onApply={onApply} onClose={() => setPasting(false)} />
    </>
  );
}
