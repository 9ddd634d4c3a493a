// The rest of an item, one tap away: its note, effort, distance unit and rounds.
import { joinGroup, leaveGroup, startGroup } from '../../domain/workForm/arrange.js';
import { readingOf } from '../../domain/workForm/workForm.js';
import TextField from '../fields/TextField.js';
import Chip from '../kit/Chip.js';
import Row from '../kit/Row.js';

export default function ItemOptions({ entry, afterGroup, unitSwap, onUpdate, onArrange }) {
  return (
    <>
      <TextField
        hideLabel
        multiline
        label="Note"
        placeholder="A note on this exercise"
        value={entry.note}
        error={readingOf(entry).errors.note}
        onChange={(note) => onUpdate(() => ({ note }))}
      />
      <Row wrap>
        <Chip
          role="checkbox"
          icon="leaf-outline"
          label="Easy effort"
          selected={entry.easy}
          onPress={() => onUpdate(({ easy }) => ({ easy: !easy }))}
        />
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
        {entry.text.distanceM !== '' && <Chip {...unitSwap} />}
      </Row>
    </>
  );
}
