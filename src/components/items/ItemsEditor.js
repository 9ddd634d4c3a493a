// A session's item cards, its quick-add line and its exercise picker. `change` is the draft's, whose
// form holds `work`. A log passes `remarks` for each card by its key, and `ticking` until it is saved.
import isEmpty from 'lodash/isEmpty.js';
import pickBy from 'lodash/pickBy.js';
import { Fragment, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Colors, Spacing } from '../../constants/theme.js';
import { itemName } from '../../domain/items/describe.js';
import { newItem } from '../../domain/items/items.js';
import { TOO_MANY_ITEMS } from '../../domain/records/limits.js';
import { groupEntries, placeOfRemoved, restoreEntry } from '../../domain/workForm/arrange.js';
import { foldedAtFirst, openKeys, openPlanKeys } from '../../domain/workForm/layout.js';
import { tickSet } from '../../domain/workForm/setEdits.js';
import { isFinished } from '../../domain/workForm/ticks.js';
import { addItems, addReading, roomIn, typeLine } from '../../domain/workForm/workForm.js';
import { useAfterPaint } from '../../hooks/useAfterPaint';
import { useItemFormat, useProfile } from '../../hooks/useRecords.js';
import { useRaiseTapShield } from '../../hooks/useTapShield.js';
import FieldError from '../fields/FieldError.js';
import Card from '../kit/Card.js';
import Column from '../kit/Column.js';
import Divider from '../kit/Divider.js';
import TextButton from '../kit/TextButton.js';
import ExercisePicker from '../library/ExercisePicker.js';
import FoldedItem from './FoldedItem.js';
import GroupHeader from './GroupHeader.js';
import ItemCard from './ItemCard.js';
import QuickAdd from './QuickAdd.js';

const FIRST_SCREENFUL = { cards: 3, lines: 10 };

/** Most cards of a long log. Its props last from key to key, so nothing in it redraws. */
function FoldedCard({ entry, isBest, onTick, onOpen }) {
  return (
    <Card style={styles.card}>
      <FoldedItem {...{ entry, isBest, onTick, onOpen }} />
    </Card>
  );
}

export default function ItemsEditor({
  work,
  change,
  date,
  division: loggedIn,
  picking,
  remarks,
  ticking,
  scrollRef,
  onPicked,
  onNotes,
  onTicked,
}) {
  const itemFormat = useItemFormat();
  const profile = useProfile();
  const raiseShield = useRaiseTapShield();
  const [chosen, setChosen] = useState(() => foldedAtFirst(work));
  const [isOutline] = useState(!isEmpty(chosen));
  const [addedKey, setAddedKey] = useState(null);
  const drawn = useAfterPaint(Infinity, FIRST_SCREENFUL[isOutline ? 'lines' : 'cards']);
  const { entries, removed, logged } = work;
  const division = loggedIn ?? profile.division;
  const room = roomIn(work);
  const open = (logged ? openKeys : openPlanKeys)(entries, { chosen, library: itemFormat.library });

  const edit = (rule, options) => change((form) => ({ work: rule(form.work, options) }));

  function show(key, isOpen) {
    raiseShield();
    setChosen((before) => ({ ...before, [key]: isOpen }));
  }
  const unfold = (key) => show(key, true);
  const fold = (key) => show(key, false);

  function tick({ key, indexes, done }) {
    let ticked;
    edit((before) => {
      const after = indexes.reduce((now, index) => tickSet(now, { key, index, done }), before);
      const entry = after.entries.find((each) => each.key === key);
      ticked = after;
      if (isFinished(entry)) raiseShield();
      // Without a plan, another set may be about to follow.
      if (isFinished(entry) && entry.plan) show(key, undefined);
      return after;
    });
    if (done && indexes.length === 1) onTicked(ticked, { key, index: indexes[0] });
  }

  function pick(exercise) {
    onPicked();
    if (room === 0) return;
    const isUnfinished = (_, key) => entries.some((each) => each.key === +key && !isFinished(each));
    setChosen({ ...pickBy(chosen, isUnfinished), [work.nextKey]: true });
    setAddedKey(work.nextKey);
    edit((now) => addItems(now, { items: [newItem(exercise)] }, itemFormat));
  }

  function scrollTo(card) {
    setAddedKey(null);
    if (scrollRef)
      card.measureLayout(scrollRef.current.getInnerViewRef(), (left, top) =>
        scrollRef.current?.scrollTo({ y: top - Spacing.huge }),
      );
  }

  function add(reading) {
    edit(addReading, { reading, itemFormat });
    if (reading.notes.length > 0) onNotes(reading.notes, reading.title);
  }

  const onTick = ticking ? tick : undefined;
  const isFolded = ({ key }) => !open.has(key);

  function drawEntry(entry) {
    const index = entries.indexOf(entry);
    const { isBest, ...remark } = remarks?.get(entry.key) ?? {};
    return (
      <Fragment key={entry.key}>
        {entry.group && <Divider />}
        {isFolded(entry) ? (
          <FoldedItem entry={entry} isBest={isBest} onTick={onTick} onOpen={unfold} />
        ) : (
          <ItemCard
            {...{ entry, division, edit, onTick }}
            {...remark}
            ordinal={index + 1}
            last={index === entries.length - 1}
            afterGroup={Boolean(entries[index - 1]?.group)}
            onFold={logged || isOutline ? fold : undefined}
            onAppear={entry.key === addedKey ? scrollTo : undefined}
          />
        )}
      </Fragment>
    );
  }

  const current = ticking && entries.find((entry) => open.has(entry.key) && !isFinished(entry));
  const runs = groupEntries(entries.slice(0, drawn));
  const cards = runs.map(({ group, items, items: [first] }) =>
    !group && isFolded(first) ? (
      <FoldedCard
        key={first.key}
        entry={first}
        isBest={remarks?.get(first.key)?.isBest}
        onTick={onTick}
        onOpen={unfold}
      />
    ) : (
      <Card
        key={Math.min(...items.map(({ key }) => key))}
        style={[styles.card, (ticking ? items.includes(current) : group) && styles.marked]}
      >
        {group && (
          <GroupHeader
            {...{ group, logged, edit }}
            itemCount={items.length}
            planned={Boolean(items[0].plan)}
          />
        )}
        {items.map(drawEntry)}
      </Card>
    ),
  );
  // It stands where the item did, so it is in view however long the session is.
  if (removed && room > 0) {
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
      {cards.length > 0 && <Column gap="sm">{cards}</Column>}
      {room === 0 && !work.line && <FieldError>{TOO_MANY_ITEMS}</FieldError>}
      <QuickAdd
        text={work.line}
        logged={logged}
        units={work.lineUnits ?? itemFormat.units}
        room={room}
        date={date}
        division={division}
        onChange={(line) => edit(typeLine, { line, units: itemFormat.units })}
        onAdd={add}
      />
      {picking && (
        <ExercisePicker
          visible
          inUse={entries.map(({ exerciseId }) => exerciseId).reverse()}
          onPick={pick}
          onClose={onPicked}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0, paddingHorizontal: Spacing.md },
  marked: { borderColor: Colors.accentFill },
  putBack: { alignSelf: 'flex-start', maxWidth: '80%' },
});
