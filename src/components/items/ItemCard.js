// One item being edited. A log passes `lastTimes` for its sets, and a `verdict` or a `reason`.
import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Spacing } from '../../constants/theme.js';
import { describeItem, itemName } from '../../domain/items/describe.js';
import { readEntry, rowsOf, setCount, settingOf } from '../../domain/workForm/entries.js';
import { columnsOf } from '../../domain/workForm/layout.js';
import { distanceReading } from '../../domain/workForm/scales.js';
import {
  addSet,
  canAddSet,
  chooseDistanceUnit,
  showBySet,
  typeInSet,
} from '../../domain/workForm/setEdits.js';
import { useItemFormat } from '../../hooks/useRecords.js';
import { useSteadyHandler } from '../../hooks/useSteadyHandler.js';
import FieldError from '../fields/FieldError.js';
import AppText from '../kit/AppText.js';
import Badge from '../kit/Badge.js';
import Column from '../kit/Column.js';
import RoundButton from '../kit/RoundButton.js';
import Row from '../kit/Row.js';
import Tap from '../kit/Tap.js';
import TextButton from '../kit/TextButton.js';
import ItemMoves from './ItemMoves.js';
import ItemOptions from './ItemOptions.js';
import ItemShortcuts from './ItemShortcuts.js';
import SetMenu from './SetMenu.js';
import SetTable from './SetTable.js';

const LOAD_NOTES = {
  sledPush: 'Load includes the sled.',
  sledPull: 'Load includes the sled.',
  farmersCarry: 'Load is per hand.',
};
const UNIT_WORDS = { m: 'metres', km: 'km', mi: 'miles' };
const NONE = [];

function Title({ name, figures, onFold }) {
  const words = (
    <>
      <AppText variant="heading">{name}</AppText>
      {figures ? (
        <AppText variant="small" weight="semibold" tone="accent">
          {figures}
        </AppText>
      ) : null}
    </>
  );
  return onFold ? (
    <Tap aria-expanded onPress={onFold} style={styles.title}>
      {words}
    </Tap>
  ) : (
    <Column style={styles.title}>{words}</Column>
  );
}

/** The load is what usually changes from set to set, and in other work the time. */
const cellToChange = (fields) =>
  ['loadKg', 'assistKg', 'durationSec'].find((field) => fields.includes(field)) ?? fields[0];

export default function ItemCard({
  entry,
  ordinal,
  last,
  afterGroup,
  division,
  lastTimes = NONE,
  verdict,
  reason,
  edit,
  onTick,
  onFold,
  onAppear,
}) {
  const itemFormat = useItemFormat();
  const [opened, setOpened] = useState(false);
  const [asked, setAsked] = useState(NONE);
  const [menuIndex, setMenuIndex] = useState(null);
  const card = useRef(null);
  const cellsRef = useRef({});
  const cellToFocus = useRef(null);

  const { key, exerciseId, plan, logged } = entry;
  const { item, errors } = readEntry(entry);
  const open = opened || Boolean(errors.note);
  const name = itemName(entry, itemFormat.library);
  const fields = columnsOf(entry, { exercise: itemFormat.library.get(exerciseId), asked });
  const rowCount = rowsOf(entry).length;
  const hasRoom = canAddSet(entry);
  const notes = [plan?.note, !open && entry.note, LOAD_NOTES[exerciseId], reason].filter(Boolean);

  useEffect(() => {
    cellsRef.current[cellToFocus.current]?.focus();
    cellToFocus.current = null;
  }, [rowCount]);

  const arrange = (rule, more) => edit(rule, { key, ...more });
  const type = (typed) => arrange(typeInSet, typed);
  const tick = (index, done) => onTick({ key, indexes: [index], done });

  const add = useSteadyHandler(() => {
    cellToFocus.current = `${rowCount} ${cellToChange(fields)}`;
    arrange(addSet);
  });

  function appear() {
    onAppear(card.current);
    (cellsRef.current['0 sets'] ?? cellsRef.current[`0 ${fields[0]}`]).focus();
  }

  const distances = rowsOf(entry).map((row) => distanceReading(row, settingOf(entry)));
  const { other, doubtful } = distances.find((distance) => distance.doubtful) ?? distances[0];
  const unitSwap =
    item.distanceM || errors.distanceM
      ? {
          icon: 'swap-horizontal',
          label: `I meant ${UNIT_WORDS[other]}`,
          onPress: () => arrange(chooseDistanceUnit, { unit: other }),
        }
      : null;
  const moves = <ItemMoves name={name} first={ordinal === 1} last={last} onArrange={arrange} />;
  const more = {
    label: open ? 'Less' : 'More',
    'aria-expanded': open,
    onPress: () => setOpened(!open),
  };

  return (
    <Column ref={card} role="group" aria-label={`${ordinal} ${name}`} onLayout={onAppear && appear}>
      <Row gap="none" style={styles.header}>
        <Title
          name={name}
          figures={describeItem(plan ?? item, itemFormat) || (!plan && '–')}
          onFold={onFold && (() => onFold(key))}
        />
        {(open || !logged) && moves}
        {logged && <RoundButton plain icon={open ? 'close' : 'ellipsis-horizontal'} {...more} />}
      </Row>
      <Column gap="sm">
        <SetTable
          {...{ entry, fields, lastTimes, cellsRef }}
          onText={type}
          onTick={onTick && tick}
          onMenu={setMenuIndex}
        />
        {entry.bySet && errors.sets && <FieldError>{errors.sets}</FieldError>}
        {open && (
          <ItemOptions
            {...{ entry, fields, afterGroup, unitSwap }}
            onAsk={(field) => setAsked([...asked, field])}
            onArrange={arrange}
          />
        )}
        {notes.length > 0 && (
          <AppText variant="caption" tone="secondary">
            {notes.join('\n')}
          </AppText>
        )}
        {verdict && <Badge tone="ahead" icon="checkmark" label={verdict} style={styles.verdict} />}
      </Column>
      <Row wrap spread style={styles.foot}>
        {hasRoom && <TextButton icon="add" label="Add set" onPress={add} />}
        {!entry.bySet && setCount(entry) > 1 && (
          <TextButton
            icon="list"
            label={`Vary by ${entry.group ? 'round' : 'set'}`}
            onPress={() => arrange(showBySet, { on: true })}
          />
        )}
        {doubtful && !open && <TextButton {...unitSwap} />}
        <ItemShortcuts
          entry={entry}
          division={division}
          counts={Boolean(verdict)}
          onArrange={arrange}
        />
        {!logged && <TextButton tone="secondary" style={styles.more} {...more} />}
      </Row>
      {menuIndex !== null && (
        <SetMenu
          entry={entry}
          index={menuIndex}
          name={name}
          lastTime={lastTimes[menuIndex]}
          onArrange={arrange}
          onClose={() => setMenuIndex(null)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { marginRight: -Spacing.sm },
  title: { flex: 1, paddingVertical: Spacing.sm },
  verdict: { alignSelf: 'flex-start' },
  foot: { minHeight: Spacing.md, rowGap: 0, columnGap: Spacing.md },
  more: { marginLeft: 'auto', justifyContent: 'flex-end' },
});
