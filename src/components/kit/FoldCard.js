// A card that shows its heading and `summary` until it is opened.
import { useState } from 'react';
import Card from './Card.js';
import Icon from './Icon.js';
import Row from './Row.js';
import Tap from './Tap.js';
import Titled from './Titled.js';

/** It opens by itself once its content is `wanted`, and cannot be shut on an `invalid` field. */
export default function FoldCard({ label, title, detail, summary, wanted, invalid, children }) {
  const [chosen, setChosen] = useState(null);
  if ((invalid && !chosen) || (wanted && chosen === null)) setChosen(true);
  const open = Boolean(chosen);
  return (
    <Card gap="sm" label={label}>
      <Tap aria-expanded={open} onPress={() => setChosen(!open)}>
        <Row>
          <Titled {...{ title, detail }} detailVariant="caption" />
          <Icon name={open ? 'chevron-up' : 'chevron-down'} size={18} tone="secondary" />
        </Row>
      </Tap>
      {summary}
      {open && children}
    </Card>
  );
}
