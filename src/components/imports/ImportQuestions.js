// The head of an import's preview: what it holds, what it needs to know, and what it left out.
import { describeChanges, describeRemarks } from '../../domain/imports/wording.js';
import { formatDay } from '../../utils/days.js';
import { countOf, inOneLine } from '../../utils/words.js';
import Segments from '../fields/Segments.js';
import Banner from '../kit/Banner.js';
import Card from '../kit/Card.js';
import Column from '../kit/Column.js';
import ListCard from '../kit/ListCard.js';
import ListRow from '../kit/ListRow.js';
import SwitchRow from '../kit/SwitchRow.js';

const UNIT_QUESTIONS = {
  weightUnit: { label: 'Its loads are in', choices: { kg: 'kg', lb: 'lb' } },
  distanceUnit: { label: 'Its distances are in', choices: { km: 'km', mi: 'miles' } },
};

function summaryOf({ entries, known, restored }) {
  const [last, first] = [entries[0], entries.at(-1)].map(
    (entry) => entry && formatDay(entry.log.date, 'd MMM yyyy'),
  );
  const backup = restored && describeChanges(restored);
  const title =
    entries.length > 0
      ? countOf(entries.length, 'activity', 'activities')
      : backup && 'Your backup';
  const detail = inOneLine([
    first !== last && `${first} to ${last}`,
    backup,
    backup === '' && 'You have everything in this backup',
    known > 0 && `${countOf(known, 'duplicate')} skipped`,
  ]);
  return { title: title || 'Nothing to import', detail };
}

export default function ImportQuestions({ importing, onNames }) {
  const { plan, unitsToAsk, choices, choose, setWithSetup } = importing;
  const fresh = plan.names.filter(({ isNew }) => isNew).length;

  return (
    <Column gap="md">
      <ListCard>
        <ListRow icon="download" {...summaryOf(plan)} />
        {plan.names.length > 0 && (
          <ListRow
            divided
            icon="help"
            tone="behind"
            title={`${countOf(plan.names.length, 'name')} not in your library`}
            detail={
              fresh
                ? `Match them, or ${countOf(fresh, 'exercise')} will be added`
                : 'All matched. Check them'
            }
            onPress={onNames}
          />
        )}
        {plan.restored && (
          <SwitchRow
            divided
            icon="person"
            title="Restore profile, baseline and goal"
            on={choices.withSetup}
            onChange={setWithSetup}
          />
        )}
      </ListCard>
      {unitsToAsk.length > 0 && (
        <Card selected gap="md">
          {unitsToAsk.map((unit) => (
            <Segments
              key={unit}
              inset
              {...UNIT_QUESTIONS[unit]}
              value={choices.units?.[unit] ?? null}
              onChange={(value) => choose('units', unit, value)}
            />
          ))}
        </Card>
      )}
      {describeRemarks(plan.remarks).map((remark) => (
        <Banner key={remark.detail} {...remark} />
      ))}
    </Column>
  );
}
