// Save's question when only some of a log's sets are ticked.
import sumBy from 'lodash/sumBy.js';
import { itemName } from '../../domain/items/describe.js';
import { useLibrary } from '../../hooks/useRecords.js';
import { countOf } from '../../utils/words.js';
import AppButton from '../kit/AppButton.js';
import Column from '../kit/Column.js';
import FactRow from '../kit/FactRow.js';
import Sheet from '../kit/Sheet.js';

export default function UntickedSheet({ left, onSaveTicked, onSaveAll, onClose }) {
  const library = useLibrary();
  const count = sumBy(left, 'count');
  const footer = (
    <>
      <AppButton label="Save ticked sets only" onPress={onSaveTicked} />
      <AppButton kind="secondary" label="I did them all" onPress={onSaveAll} />
    </>
  );
  return (
    <Sheet
      visible
      title={`${countOf(count, 'set isn’t', 'sets aren’t')} ticked`}
      footer={footer}
      onClose={onClose}
    >
      <Column gap="xs">
        {left.map(({ entry, count: sets, typedIn }) => (
          <FactRow
            key={entry.key}
            label={itemName(entry, library)}
            value={`${countOf(sets, 'set')}${typedIn ? ', with figures you typed' : ''}`}
            tone={typedIn ? 'behind' : 'secondary'}
          />
        ))}
      </Column>
    </Sheet>
  );
}
