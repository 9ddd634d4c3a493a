// Any two races or simulations, split by split.
import { useState } from 'react';
import SelectField from '../../components/fields/SelectField.js';
import Banner from '../../components/kit/Banner.js';
import ListCard from '../../components/kit/ListCard.js';
import Screen from '../../components/kit/Screen.js';
import TimesRow, { TimesHeading } from '../../components/race/TimesRow.js';
import { toneOfGap } from '../../components/scoreboard/toneOfGap.js';
import { DIVISIONS } from '../../data/race.js';
import { allResults } from '../../domain/raceDay/results.js';
import { areComparable, sideBySide } from '../../domain/raceDay/review.js';
import { nameResult } from '../../domain/raceDay/reviewWording.js';
import { timeOrDash } from '../../domain/scoreboard/wording.js';
import { useLeaveWhen } from '../../hooks/useLeaveWhen.js';
import { useLogs } from '../../hooks/useRecords.js';
import { useScoreboardInputs } from '../../hooks/useScoreboard.js';
import { formatGap } from '../../utils/durations.js';

const COLUMNS = [
  { title: 'This', width: 52 },
  { title: 'Against', width: 58 },
  { title: 'Gap', width: 52 },
];

export default function RaceCompareScreen({ route }) {
  const results = allResults({ ...useScoreboardInputs(), logs: useLogs() });
  const [resultId, setResultId] = useState(route.params.logId);
  const [otherId, setOtherId] = useState(null);
  const place = results.findIndex(({ id }) => id === resultId);
  const result = results[place];
  const others = results.filter((each) => each !== result);
  // The one before it, unless it is the oldest.
  const other = others.find(({ id }) => id === otherId) ?? others[place] ?? others.at(-1);
  useLeaveWhen(!result || !other);
  if (!result || !other) return <Screen />;

  const choicesOf = (list) => Object.fromEntries(list.map((each) => [each.id, nameResult(each)]));
  return (
    <Screen title="Compare">
      <SelectField
        label="This result"
        choices={choicesOf(results)}
        value={result.id}
        onChange={setResultId}
      />
      <SelectField
        label="Against"
        choices={choicesOf(others)}
        value={other.id}
        onChange={setOtherId}
      />
      {!areComparable(result, other) && (
        <Banner
          title="The work was not the same"
          detail={`${DIVISIONS[result.division].label} against ${DIVISIONS[other.division].label}`}
        />
      )}
      <ListCard label="Side by side">
        <TimesHeading columns={COLUMNS} />
        {sideBySide(result, other).map(({ metric, label, sec, otherSec, gapSec }) => (
          <TimesRow
            key={label}
            metric={metric}
            name={label}
            columns={COLUMNS}
            cells={[
              { value: timeOrDash(sec) },
              { value: timeOrDash(otherSec), tone: 'secondary' },
              {
                value: gapSec === null ? '–' : formatGap(gapSec),
                tone: gapSec ? toneOfGap(gapSec) : 'secondary',
                weight: 'bold',
              },
            ]}
          />
        ))}
      </ListCard>
    </Screen>
  );
}
