// Everything in a log that a card would add or delete.
import { fitsFigures, logDetails } from '../../domain/chat/cards.js';
import ItemLines from '../items/ItemLines.js';
import Column from '../kit/Column.js';
import Divider from '../kit/Divider.js';
import FactRow from '../kit/FactRow.js';
import ItemFigures from './ItemFigures.js';

export default function WholeLog({ log, tone }) {
  const { items, title } = log;
  const details = logDetails(log);
  // A log with no title of its own is headed by its one exercise's name.
  const asFigures = items.length === 1 && fitsFigures(items[0]) && !title;
  return (
    <Column gap="sm">
      {asFigures && <ItemFigures item={items[0]} tone={tone} />}
      {!asFigures && items.length > 0 && <ItemLines work={log} notes />}
      {items.length > 0 && details.length > 0 && <Divider />}
      {details.map(({ label, value }) => (
        <FactRow key={label} label={label} value={value} />
      ))}
    </Column>
  );
}
