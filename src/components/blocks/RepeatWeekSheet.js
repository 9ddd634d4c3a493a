// Repeats one week over others, showing the block's new shape before anything is saved.
import xor from 'lodash/xor.js';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { BUILD_UP } from '../../domain/blocks/buildUp.js';
import { buildWeeks } from '../../domain/blocks/calendar.js';
import { openWeeks, repeatWeek, suggestWeeks } from '../../domain/blocks/repeatWeek.js';
import { useSessionLogs } from '../../hooks/useBlocks.js';
import { useAthleteFacts } from '../../hooks/useGeneration.js';
import { useRaceDateFor } from '../../hooks/usePlanning.js';
import { useItemFormat } from '../../hooks/useRecords.js';
import { useSave } from '../../hooks/useSave.js';
import { useStores } from '../../hooks/useStores.js';
import { useToday } from '../../hooks/useToday.js';
import { useStartedSessionIds } from '../../hooks/useUnfinishedLogs.js';
import { countOf } from '../../utils/words.js';
import Field from '../fields/Field.js';
import Segments from '../fields/Segments.js';
import AppButton from '../kit/AppButton.js';
import Card from '../kit/Card.js';
import Chip from '../kit/Chip.js';
import EmptyState from '../kit/EmptyState.js';
import Row from '../kit/Row.js';
import Sheet from '../kit/Sheet.js';
import SwitchRow from '../kit/SwitchRow.js';
import VolumeStrip from './VolumeStrip.js';

const VOLUMES = { same: 'Keep it the same', buildUp: 'Build up' };
const CLASHES = { replace: 'Replace them', keep: 'Keep both' };

const BUILD_UP_HINT = `Building up adds up to ${BUILD_UP.step}% a week, at the same paces and loads. Every fourth week is lighter`;

export default function RepeatWeekSheet({ block, sessions, weeks, source, onClose }) {
  const today = useToday();
  const itemFormat = useItemFormat();
  const loggedIds = useSessionLogs();
  const startedIds = useStartedSessionIds();
  const facts = useAthleteFacts();
  const raceDate = useRaceDateFor(block);
  const { newId } = useStores();
  const save = useSave();
  const [chosen, setChosen] = useState(() => suggestWeeks(weeks, { source, today }));
  const [volume, setVolume] = useState('same');
  const [clash, setClash] = useState('replace');
  const [benchmarks, setBenchmarks] = useState(true);
  const [replaceEdited, setReplaceEdited] = useState(false);

  const open = openWeeks(weeks, { source, today });
  const targets = open.filter((week) => chosen.includes(week.number));
  const allChosen = targets.length === open.length;
  const buildUp = volume === 'buildUp';
  const { changes, added, replaced, edited } = repeatWeek({
    ...{ source, targets, buildUp, benchmarks, replaceEdited },
    ...{ loggedIds, startedIds, today, raceDate, facts, itemFormat, newId },
    replace: clash === 'replace',
  });
  const preview = buildWeeks({
    block,
    sessions: [...sessions.filter((session) => !replaced.includes(session)), ...added],
    library: itemFormat.library,
    paces: facts.paces,
  });

  const outcome =
    countOf(added.length, 'session') + (replaced.length ? `, replacing ${replaced.length}` : '');

  async function confirm() {
    if (await save(changes, { message: `Added ${outcome}`, undo: true })) onClose();
  }

  const sheet = { visible: true, title: `Repeat week ${source.number}`, onClose };
  if (open.length === 0) {
    return (
      <Sheet {...sheet}>
        <EmptyState
          compact
          icon="copy-outline"
          title="No other week left"
          message="Give this block a later end date first."
        />
      </Sheet>
    );
  }

  return (
    <Sheet
      {...sheet}
      footer={
        <AppButton
          label={added.length ? `Add ${outcome}` : 'Nothing to add'}
          disabled={added.length === 0}
          onPress={confirm}
        />
      }
    >
      <Card>
        <VolumeStrip
          height={56}
          weeks={preview.map((week) => ({ ...week, lit: chosen.includes(week.number) }))}
        />
      </Card>
      <Field label="Into weeks">
        <Row wrap gap="xs" role="group" aria-label="Into weeks">
          {open.map(({ number }) => (
            <Chip
              key={number}
              role="checkbox"
              label={String(number)}
              spokenLabel={`Week ${number}`}
              selected={chosen.includes(number)}
              onPress={() => setChosen(xor(chosen, [number]))}
              style={styles.week}
            />
          ))}
          {open.length > 1 && (
            <Chip
              label={allChosen ? 'None' : 'All'}
              onPress={() => setChosen(allChosen ? [] : open.map((week) => week.number))}
            />
          )}
        </Row>
      </Field>
      <Segments
        label="Volume"
        choices={VOLUMES}
        value={volume}
        onChange={setVolume}
        hint={`${BUILD_UP_HINT}${raceDate >= today ? ', and the two before your race taper' : ''}.`}
      />
      {buildUp && (
        <SwitchRow
          title="Add tests and a simulation"
          detail="Each in place of a hard session"
          on={benchmarks}
          onChange={setBenchmarks}
        />
      )}
      {open.some((week) => week.sessions.length > 0) && (
        <Segments
          label="Sessions already in those weeks"
          choices={CLASHES}
          value={clash}
          onChange={setClash}
          hint={`Replaces ${countOf(replaced.length, 'session')}. Past and logged ones always stay.`}
        />
      )}
      {edited.length > 0 && (
        <SwitchRow
          title={`Also replace ${countOf(edited.length, 'session')} you edited`}
          on={replaceEdited}
          onChange={setReplaceEdited}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ week: { paddingHorizontal: 0 } });
