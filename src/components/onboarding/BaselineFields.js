// The second part of setup: one recent time, the athlete's experience, and any race or station times.
import mapValues from 'lodash/mapValues.js';
import { DIVISIONS, LIFTING, METRIC_CODES, RACES_DONE } from '../../data/race.js';
import { SPLIT_METRICS } from '../../domain/race/curves.js';
import { RACE_AGES, raceAgeOf, withResult } from '../../domain/targets/setupForm.js';
import { useToday } from '../../hooks/useToday.js';
import { addDays } from '../../utils/days.js';
import ChoiceChips from '../fields/ChoiceChips.js';
import Field from '../fields/Field.js';
import Segments from '../fields/Segments.js';
import AppText from '../kit/AppText.js';
import FoldCard from '../kit/FoldCard.js';
import PasteResultCard from '../scoreboard/PasteResultCard.js';
import BaselineRow from './BaselineRow.js';
import StartCard from './StartCard.js';

const WHEN = 'Roughly when was that race?';

function RaceAge({ form, change }) {
  const today = useToday();
  return (
    <Field label={WHEN}>
      <ChoiceChips
        label={WHEN}
        choices={mapValues(RACE_AGES, (_, age) => age)}
        value={raceAgeOf(form.racedOn, today)}
        onChange={(age) => change({ racedOn: addDays(today, -RACE_AGES[age].daysAgo) })}
      />
    </Field>
  );
}

export default function BaselineFields(fields) {
  const { form, change, errors } = fields;
  const hasRaced = (form.racesDone ?? 'none') !== 'none';
  return (
    <>
      <StartCard {...fields} />
      <Segments
        label="Have you done a hybrid race?"
        choices={RACES_DONE}
        value={form.racesDone}
        onChange={(racesDone) => change({ racesDone })}
      />
      <Segments
        label="Do you lift weights?"
        choices={LIFTING}
        value={form.lifting}
        onChange={(lifting) => change({ lifting })}
      />
      {form.racesDone !== 'none' && (
        <PasteResultCard onApply={(result) => change((latest) => withResult(latest, result))} />
      )}
      <FoldCard
        title="Race and station times"
        detail="Optional. Your plan tests the rest."
        wanted={hasRaced || Object.values(form.times).some(Boolean)}
        invalid={METRIC_CODES.some((metric) => metric in errors)}
      >
        <BaselineRow metric="raceTotal" {...fields} />
        {form.times.raceTotal !== '' && <RaceAge {...fields} />}
        {SPLIT_METRICS.map((metric) => (
          <BaselineRow key={metric} metric={metric} {...fields} />
        ))}
        {DIVISIONS[form.division].doubles && (
          <AppText variant="caption" tone="secondary">
            A station from a race is your team’s time. A solo one counts once you add your partner,
            in Progress.
          </AppText>
        )}
      </FoldCard>
    </>
  );
}
