// A session's item cards, its quick-add line and its exercise picker.
// `change` is the draft's, whose form holds `work`; `remarks` are extra props for each card, by its key.
import { Fragment, useDeferredValue } from 'react';
import { StyleSheet } from 'react-native';
import { Spacing } from '../../constants/theme.js';
import { groupItems, placeOfRemoved, restoreEntry } from '../../domain/workForm/arrange.js';
import { itemName } from '../../domain/items/describe.js';
import { newItem } from '../../domain/items/items.js';
import { addItems, roomIn, TOO_MANY_ITEMS } from '../../domain/workForm/workForm.js';
import { useItemFormat } from '../../hooks/useRecords.js';
import FieldError from '../fields/FieldError.js';
import Card from '../kit/Card.js';
import Divider from '../kit/Divider.js';
import TextButton from '../kit/TextButton.js';
import ExercisePicker from '../library/ExercisePicker.js';
import ItemCard from './ItemCard.js';
import QuickAdd from './QuickAdd.js';
import RoundsHeader from './RoundsHeader.js';

const FIRST_SCREENFUL = 4;

export default function ItemsEditor({ work, change, picking, onPicked, remarks }) {
  const itemFormat = useItemFormat();
  const { entries, removed } = work;
  const drawn = useDeferredValue(Infinity, FIRST_SCREENFUL);
  const room = roomIn(work);
  const full = room === 0;

  const edit = (rule, options) => change((form) => ({ work: rule(form.work, options) }));

  function pick(exercise) {
    if (!full) edit((now) => addItems(now, { items: [newItem(exercise)] }, itemFormat));
    onPicked();
  }

  function drawEntry(entry) {
    const index = entries.indexOf(entry);
    return (
      <Fragment key={entry.key}>
        {entry.group && <Divider />}
        <ItemCard
          entry={entry}
          ordinal={index + 1}
          last={index === entries.length - 1}
          afterGroup={Boolean(entries[index - 1]?.group)}
          edit={edit}
          {...remarks?.get(entry.key)}
        />
      </Fragment>
    );
  }

  const runs = groupItems(entries.slice(0, drawn));
  const cards = runs.map(({ group, items }) => (
    <Card
      key={Math.min(...items.map(({ key }) => key))}
      selected={Boolean(group)}
      style={styles.card}
    >
      {group && <RoundsHeader group={group} edit={edit} />}
      {items.map(drawEntry)}
    </Card>
  ));
  // It stands where the item did, so it is in view however long the session is.
  if (removed && !full) {
    const place = placeOfRemoved(work);
    cards.splice(
      runs.filter(({ items }) => entries.indexOf(items[0]) < place).length,
      0,
      <TextButton
        key="removed"
        icon="arrow-undo"
        label={`Put back ${itemName(removed.entry, itemFormat.library)}`}
        onPress={() => edit(restoreEntry)}
        style={styles.putBack}
      />,
    );
  }

  return (
    <>
      {cards}
      {full && !work.line && <FieldError>{TOO_MANY_ITEMS}</FieldError>}
      <QuickAdd line={work.line} room={room} edit={edit} />
      <ExercisePicker visible={picking} onPick={pick} onClose={onPicked} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: Spacing.xs, paddingBottom: 0 },
  // Clear of where the bin was, so that a double tap does not undo itself.
  putBack: { alignSelf: 'flex-start', maxWidth: '80%' },
});
