// Where a pasted plan goes in the calendar, and whatever had to be assumed to put it there.
import { useState } from 'react';
import pick from 'lodash/pick.js';
import { describeShift } from '../../domain/blocks/shift.js';
import { WEEKDAYS } from '../../domain/generation/askForm.js';
import { mondayOf } from '../../utils/days.js';
import { countOf } from '../../utils/words.js';
import ChipsField from '../fields/ChipsField.js';
import DateField from '../fields/DateField.js';
import Segments from '../fields/Segments.js';
import Banner from '../kit/Banner.js';

const FITS = { start: 'From a date', race: 'End on race day', dates: 'As dated' };
const UNITS = { km: 'Kilometres', mi: 'Miles' };
const KEPT = 'Kept in the block as skipped, to move or put back.';

function Weekdays({ weekdays, change }) {
  const [ticked, setTicked] = useState(weekdays.map(String));
  const count = weekdays.length;

  function tick(next) {
    setTicked(next);
    if (next.length === count) change({ weekdays: next.map(Number) });
  }

  return (
    <ChipsField
      fill
      label={`Days 1–${count} go on`}
      choices={WEEKDAYS}
      values={ticked}
      error={ticked.length !== count && `Choose ${count} days`}
      onChange={tick}
    />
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
      {weekdays && <Weekdays weekdays={weekdays} change={change} />}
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
