// Shifts what is left of a block by some days, after illness, travel or a moved race.
import { useState } from 'react';
import { catchUpShift, describeShift, shiftSessions } from '../../domain/blocks/shift.js';
import { useSessionLogs } from '../../hooks/useBlocks.js';
import { useRaceDateFor } from '../../hooks/usePlanning.js';
import { useSave } from '../../hooks/useSave.js';
import { useToday } from '../../hooks/useToday.js';
import { useStartedSessionIds } from '../../hooks/useUnfinishedLogs.js';
import { formatDay, formatDayRange } from '../../utils/days.js';
import { countOf } from '../../utils/words.js';
import DateField from '../fields/DateField.js';
import Field from '../fields/Field.js';
import Segments from '../fields/Segments.js';
import AppButton from '../kit/AppButton.js';
import AppText from '../kit/AppText.js';
import Banner from '../kit/Banner.js';
import Card from '../kit/Card.js';
import RoundButton from '../kit/RoundButton.js';
import Row from '../kit/Row.js';
import Sheet from '../kit/Sheet.js';

const USUAL_SHIFTS = { 1: '1 day', 3: '3 days', 7: '1 week' };
const OVERFLOWS = { stretch: 'Extend the block', drop: 'Delete them' };

export default function ShiftSheet({ block, sessions, onClose }) {
  const today = useToday();
  const loggedIds = useSessionLogs();
  const startedIds = useStartedSessionIds();
  const raceDate = useRaceDateFor(block);
  const save = useSave();
  const plan = { block, sessions, loggedIds, startedIds, today, raceDate };
  const offered = catchUpShift(plan);
  const [fromDate, setFromDate] = useState(offered.fromDate);
  const [days, setDays] = useState(offered.days);
  const [overflow, setOverflow] = useState('stretch');

  const stretch = overflow === 'stretch';
  const shift = shiftSessions({ ...plan, fromDate, days, stretch });
  const { first } = shift;
  const outside = `${countOf(shift.outside, 'session')} would fall outside the block`;
  // There is no shift of no days, so a step passes over zero.
  const step = (by) => setDays(days + by || by);

  async function confirm() {
    const deleted = shift.deleted ? `, deleted ${shift.deleted}` : '';
    const message = `Shifted ${countOf(shift.moved, 'session')} ${describeShift(days)}${deleted}`;
    if (await save(shift.changes, { message, undo: true })) onClose();
  }

  return (
    <Sheet
      visible
      tall
      title="Shift remaining sessions"
      onClose={onClose}
      footer={
        <AppButton
          label={shift.moved ? `Shift ${countOf(shift.moved, 'session')}` : 'Nothing to shift'}
          disabled={shift.moved === 0}
          onPress={confirm}
        />
      }
    >
      <DateField
        label="From"
        hint={`Earlier sessions, logged ones and a race stay where they are.${shift.unskipped ? ' Skipped ones are on again.' : ''}`}
        value={fromDate}
        min={block.startDate}
        max={block.endDate}
        onChange={setFromDate}
      />
      <Field
        label="By"
        hint={
          first &&
          `${first.session.title} is first: ${formatDay(first.session.date)} becomes ${formatDay(first.date)}.`
        }
      >
        <Card>
          <Row>
            <RoundButton icon="remove" label="A day earlier" onPress={() => step(-1)} />
            <AppText aria-live="polite" variant="title" weight="bold" align="center" grow>
              {describeShift(days)}
            </AppText>
            <RoundButton icon="add" label="A day later" onPress={() => step(1)} />
          </Row>
        </Card>
      </Field>
      <Segments
        hideLabel
        label="Usual shifts"
        choices={USUAL_SHIFTS}
        value={String(days)}
        onChange={(count) => setDays(Number(count))}
      />
      {shift.stretched && (
        <Segments
          label={outside}
          choices={OVERFLOWS}
          value={overflow}
          onChange={setOverflow}
          hint={
            stretch
              ? `The block becomes ${formatDayRange(shift.stretched.startDate, shift.stretched.endDate)}.`
              : 'The block keeps its dates.'
          }
        />
      )}
      {shift.outside > 0 && !shift.stretched && (
        <Banner
          title={outside}
          detail="A block can be at most 26 weeks long, so shifting deletes what falls off."
        />
      )}
      {shift.inPast > 0 && (
        <Banner
          title={`${countOf(shift.inPast, 'session')} would land before today`}
          detail="A session on a day that has passed shows as missed."
        />
      )}
      {shift.pastRace > 0 && (
        <Banner
          icon="flag"
          title={`${countOf(shift.pastRace, 'session')} would land on or after race day`}
        />
      )}
    </Sheet>
  );
}
