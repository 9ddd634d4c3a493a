// Where a pasted plan goes in the calendar, and whatever had to be assumed to put it there.
import range from 'lodash/range.js';
import { useState } from 'react';
import pick from 'lodash/pick.js';
import xor from 'lodash/xor.js';
import { describeShift } from '../../domain/blocks/shift.js';
import { addDays, formatDay, mondayOf } from '../../utils/days.js';
import { countOf } from '../../utils/words.js';
import DateField from '../fields/DateField.js';
import Field from '../fields/Field.js';
import Segments from '../fields/Segments.js';
import Banner from '../kit/Banner.js';
import Chip from '../kit/Chip.js';
import Row from '../kit/Row.js';

const FITS = { start: 'From a date', race: 'End on race day', dates: 'As dated' };
const UNITS = { km: 'Kilometres', mi: 'Miles' };
const KEPT = 'Kept in the block as skipped, to move or put back.';

function Weekdays({ weekdays, monday, change }) {
  const [ticked, setTicked] = useState(weekdays);
  const count = weekdays.length;

  function toggle(weekday) {
    const next = xor(ticked, [weekday]);
    setTicked(next);
    if (next.length === count) change({ weekdays: next });
  }

  return (
    <Field
      label={`Days 1–${count} go on`}
      error={ticked.length !== count && `Choose ${count} days`}
    >
      <Row wrap gap="xs" role="group" aria-label="Training days">
        {range(1, 8).map((weekday) => (
          <Chip
            key={weekday}
            role="checkbox"
            label={formatDay(addDays(monday, weekday - 1), 'EEE')}
            selected={ticked.includes(weekday)}
            onPress={() => toggle(weekday)}
          />
        ))}
      </Row>
    </Field>
  );
}

export default function PlanPlacing({ preview, form, change }) {
  const { fit, fits, start, slideDays, weekdays, bareUnit, rows } = preview;
  const [passed, displaced] = ['passed', 'displaced'].map(
    (why) => rows.filter((row) => row[why]).length,
  );

  return (
    <>
      {fits.length > 1 && (
        <Segments
          label="When"
          choices={pick(FITS, fits)}
          value={fit}
          onChange={(way) => change({ fit: way })}
        />
      )}
      {fit === 'start' && (
        <DateField
          label="Week 1 starts"
          hint="Weeks run from Monday."
          value={start}
          onChange={(day) => change({ fit, startDate: mondayOf(day) })}
        />
      )}
      {slideDays ? (
        <Segments
          label="The plan ends on another weekday than your race"
          choices={{ keep: 'Keep weekdays', slide: `All ${describeShift(slideDays)}` }}
          value={form.keepWeekdays ? 'keep' : 'slide'}
          onChange={(way) => change({ keepWeekdays: way === 'keep' })}
        />
      ) : null}
      {weekdays && <Weekdays weekdays={weekdays} monday={mondayOf(start)} change={change} />}
      {bareUnit && (
        <Segments
          label="A number on its own is a run in"
          choices={UNITS}
          value={bareUnit}
          onChange={(unit) => change({ bareUnit: unit })}
        />
      )}
      {passed > 0 && (
        <Banner title={`${countOf(passed, 'session')} would be before today`} detail={KEPT} />
      )}
      {displaced > 0 && (
        <Banner
          icon="flag"
          title={`${countOf(displaced, 'session')} would not fit before your race`}
          detail={KEPT}
        />
      )}
    </>
  );
}
