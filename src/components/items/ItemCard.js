// One item being edited. A log passes what to say beneath it: `lastTime`, `verdict` and `reason`.
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Spacing } from '../../constants/theme.js';
import { DIVISIONS } from '../../data/race.js';
import { changeEntry, moveEntry, removeEntry } from '../../domain/workForm/arrange.js';
import { itemName } from '../../domain/items/describe.js';
import { distanceReading } from '../../domain/workForm/distanceUnits.js';
import { ENTRY_FIELDS, fillEntry } from '../../domain/workForm/itemForm.js';
import { readingOf } from '../../domain/workForm/workForm.js';
import { fieldsOf } from '../../domain/library/library.js';
import { useLibrary, useProfile } from '../../hooks/useRecords.js';
import { formatDuration } from '../../utils/durations.js';
import { formatLoad } from '../../utils/units.js';
import AppText from '../kit/AppText.js';
import Badge from '../kit/Badge.js';
import Column from '../kit/Column.js';
import RoundButton from '../kit/RoundButton.js';
import Row from '../kit/Row.js';
import TextButton from '../kit/TextButton.js';
import ItemCells from './ItemCells.js';
import ItemOptions from './ItemOptions.js';

const LOAD_NOTES = {
  sledPush: 'Load includes the sled',
  sledPull: 'Load includes the sled',
  farmersCarry: 'Load is per hand',
};
const UNIT_WORDS = { m: 'metres', km: 'km', mi: 'miles' };

const linesOf = (...lines) => lines.filter(Boolean).join('\n');
const filledFields = (entry) => ENTRY_FIELDS.filter((field) => entry.text[field] !== '');

export default function ItemCard({
  entry,
  ordinal,
  last,
  afterGroup,
  lastTime,
  verdict,
  reason,
  edit,
}) {
  const library = useLibrary();
  const { division } = useProfile();
  const { item, errors } = readingOf(entry);
  const [opened, setOpened] = useState(false);
  // A cell stays when its text is cleared, so that it never vanishes under the athlete's finger.
  const [kept, setKept] = useState(() => filledFields(entry));
  const open = opened || Boolean(errors.note);

  const { key, exerciseId, plan } = entry;
  const name = itemName(entry, library);
  const exercise = library.get(exerciseId);
  const suited = (exercise ? fieldsOf(exercise) : ENTRY_FIELDS).filter(
    (field) => field !== 'sets' || !entry.group,
  );
  const shown = new Set([...suited, ...kept, ...filledFields(entry)]);
  const fields = ENTRY_FIELDS.filter((field) => open || shown.has(field));
  const raceLoadKg = DIVISIONS[division].loadsKg[exerciseId];
  const guidance = linesOf(plan?.note, entry.note);
  const facts = linesOf(LOAD_NOTES[exerciseId], lastTime, reason);

  const arrange = (rule, more) => edit(rule, { key, ...more });
  const update = (fieldsFrom) => arrange(changeEntry, { update: fieldsFrom });
  const fill = (values) => update((now) => fillEntry(now, values));
  const { other, doubtful } = distanceReading(entry);
  const unitSwap = {
    icon: 'swap-horizontal',
    label: `I meant ${UNIT_WORDS[other]}`,
    onPress: () =>
      update(({ units }) => ({
        units: { ...units, distance: { ...units.distance, chosen: other } },
      })),
  };

  return (
    <Column role="group" aria-label={`${ordinal} ${name}`} gap="xs">
      <Row gap="none" style={styles.header}>
        <Row grow align="baseline" style={styles.name}>
          <AppText variant="heading" weight="bold" tone="accent">
            {ordinal}
          </AppText>
          <AppText variant="heading" grow>
            {name}
            {entry.easy && (
              <AppText variant="caption" tone="ahead">
                {'  Easy'}
              </AppText>
            )}
          </AppText>
        </Row>
        <RoundButton
          plain
          icon="chevron-up"
          label={`Move ${name} up`}
          disabled={ordinal === 1}
          onPress={() => arrange(moveEntry, { step: -1 })}
        />
        <RoundButton
          plain
          icon="chevron-down"
          label={`Move ${name} down`}
          disabled={last}
          onPress={() => arrange(moveEntry, { step: 1 })}
        />
        <RoundButton
          plain
          icon="trash-outline"
          label={`Remove ${name}`}
          onPress={() => arrange(removeEntry)}
        />
      </Row>
      <Column gap="sm">
        <ItemCells
          entry={entry}
          fields={fields}
          onText={(field, typed) => update(({ text }) => ({ text: { ...text, [field]: typed } }))}
        />
        {open && (
          <ItemOptions {...{ entry, afterGroup, unitSwap }} onUpdate={update} onArrange={arrange} />
        )}
        {guidance && !open ? (
          <AppText variant="small" tone="secondary">
            {guidance}
          </AppText>
        ) : null}
      </Column>
      <Row gap="md" style={styles.foot}>
        <Row grow wrap style={styles.shortcuts}>
          {facts ? (
            <AppText variant="caption" tone="secondary" style={styles.facts}>
              {facts}
            </AppText>
          ) : null}
          {verdict && (
            <Badge tone="ahead" icon="checkmark" label={verdict} style={styles.verdict} />
          )}
          {doubtful && !open && <TextButton {...unitSwap} />}
          {plan?.durationSec && !entry.text.durationSec ? (
            <TextButton
              icon="timer-outline"
              label={`Use planned ${formatDuration(plan.durationSec)}`}
              onPress={() => fill({ durationSec: plan.durationSec })}
            />
          ) : null}
          {raceLoadKg && item.loadKg !== raceLoadKg && !verdict ? (
            <TextButton
              icon="flag-outline"
              label={`Race load ${formatLoad(raceLoadKg, entry.units.load)}`}
              onPress={() => fill({ loadKg: raceLoadKg })}
            />
          ) : null}
        </Row>
        <TextButton
          tone="secondary"
          label={open ? 'Less' : 'More'}
          aria-expanded={open}
          onPress={() => {
            setKept(filledFields(entry));
            setOpened(!open);
          }}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { marginRight: -Spacing.md },
  name: { paddingVertical: Spacing.sm },
  facts: { flexShrink: 1, paddingVertical: Spacing.xs },
  verdict: { marginVertical: Spacing.xs },
  foot: { paddingBottom: Spacing.xs },
  shortcuts: { rowGap: 0, columnGap: Spacing.lg },
});
