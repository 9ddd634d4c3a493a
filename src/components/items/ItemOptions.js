// The rest of an item, one tap away: its other figures, its marks, its rounds and its note.
import { changeEntry, joinGroup, leaveGroup, startGroup } from '../../domain/workForm/arrange.js';
import { readEntry } from '../../domain/workForm/entries.js';
import { FIGURES } from '../../domain/workForm/figures.js';
import { ROW_FIELDS } from '../../domain/workForm/rows.js';
import { markSets, showBySet } from '../../domain/workForm/setEdits.js';
import TextField from '../fields/TextField.js';
import Chip from '../kit/Chip.js';
import Column from '../kit/Column.js';
import Row from '../kit/Row.js';

const MARKS = { warmUp: 'Warm-up', perSide: 'Per side', max: 'Max effort' };

export default function ItemOptions({ entry, fields, afterGroup, unitSwap, onAsk, onArrange }) {
  const { sets, errors } = readEntry(entry);
  const update = (changes) => onArrange(changeEntry, { update: () => changes });
  const isMarked = (mark) => sets.every((set) => set[mark]);

  return (
    <Column gap="md">
      <Row wrap>
        {ROW_FIELDS.filter((field) => !fields.includes(field)).map((field) => (
          <Chip
            key={field}
            icon="add"
            label={FIGURES[field].label}
            spokenLabel={`Add ${FIGURES[field].label}`}
            onPress={() => onAsk(field)}
          />
        ))}
      </Row>
      <Row wrap>
        <Chip
          role="checkbox"
          label="Easy effort"
          selected={entry.easy}
          onPress={() => update({ easy: !entry.easy })}
        />
        {Object.entries(MARKS).map(([mark, label]) => (
          <Chip
            key={mark}
            role="checkbox"
            label={label}
            selected={isMarked(mark)}
            onPress={() => onArrange(markSets, { mark, on: !isMarked(mark) })}
          />
        ))}
        {entry.group ? (
          <Chip
            icon="exit-outline"
            label="Take out of rounds"
            onPress={() => onArrange(leaveGroup)}
          />
        ) : (
          <Chip icon="repeat" label="Do in rounds" onPress={() => onArrange(startGroup)} />
        )}
        {afterGroup && !entry.group && (
          <Chip
            icon="enter-outline"
            label="Add to rounds above"
            onPress={() => onArrange(joinGroup)}
          />
        )}
        {entry.bySet && !entry.logged && (
          <Chip
            label="All sets like the first"
            onPress={() => onArrange(showBySet, { on: false })}
          />
        )}
        {unitSwap && <Chip {...unitSwap} />}
      </Row>
      <TextField
        hideLabel
        multiline
        label="Note"
        placeholder="A note on this exercise"
        value={entry.note}
        error={errors.note}
        onChange={(note) => update({ note })}
      />
    </Column>
  );
}
