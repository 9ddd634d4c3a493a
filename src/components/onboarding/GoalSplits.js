// The splits that add up to the goal, each beside where the athlete is now.
import { useState } from 'react';
import { SEGMENTS, typicalSplits } from '../../domain/race/curves.js';
import { splitOutOfReach } from '../../domain/scoreboard/outlook.js';
import { describeNow, explainSplits, planGoal } from '../../domain/targets/goal.js';
import { formatDuration } from '../../utils/durations.js';
import { formatPace } from '../../utils/units.js';
import FieldError from '../fields/FieldError.js';
import AppText from '../kit/AppText.js';
import Column from '../kit/Column.js';
import FoldCard from '../kit/FoldCard.js';
import Later from '../kit/Later.js';
import RaceStrip from '../scoreboard/RaceStrip.js';
import SplitRow from './SplitRow.js';

export default function GoalSplits({
  goals,
  distanceUnit,
  choices,
  outlook,
  wanted,
  errors,
  change,
}) {
  const [lastTyped, setLastTyped] = useState(null);
  const { division, goalSec, typed } = choices;
  const { splits, problem } = planGoal(choices);
  const usable = Boolean(splits) && !problem;
  const usual = goalSec ? typicalSplits(division, goalSec) : {};
  // The problem shows where the athlete is looking: under the goal they typed last.
  const problemRow = lastTyped in typed ? lastTyped : null;

  function type(metric, text) {
    setLastTyped(metric);
    change((form) => ({ goals: { ...form.goals, [metric]: text } }));
  }

  return (
    <FoldCard
      label="Splits"
      title={splits ? `Your splits for ${formatDuration(goalSec)}` : 'Your splits'}
      detail={
        usable
          ? `Runs at ${formatPace(splits.run1k, distanceUnit)}. Tap to set your own.`
          : 'They follow your goal'
      }
      summary={<RaceStrip splits={usable ? splits : null} lit={usable ? undefined : []} />}
      wanted={wanted || Object.keys(typed).length > 0}
      invalid={[...SEGMENTS, 'splits'].some((field) => field in errors)}
    >
      {problem && !problemRow && <FieldError>{problem}</FieldError>}
      <Column>
        <Later after={3}>
          {SEGMENTS.map((metric) => (
            <SplitRow
              key={metric}
              {...{ metric, usable, division }}
              now={describeNow(outlook.projection?.parts[metric])}
              sec={splits?.[metric]}
              text={goals[metric]}
              note={splitOutOfReach(
                { metric, sec: typed[metric], suggestedSec: usual[metric] },
                outlook,
              )}
              problem={metric === problemRow ? problem : null}
              refused={metric in errors}
              onChange={(text) => type(metric, text)}
            />
          ))}
        </Later>
      </Column>
      <AppText variant="caption" tone="secondary">
        {explainSplits(choices, outlook.projection)}
      </AppText>
    </FoldCard>
  );
}
