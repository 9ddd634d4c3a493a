// Which finish a race plan is for: the projection, the goal or a typed time.
import mapValues from 'lodash/mapValues.js';
import pickBy from 'lodash/pickBy.js';
import { useState } from 'react';
import { isPossibleTime } from '../../domain/race/plausibility.js';
import { judgeTimeText } from '../../domain/targets/setupChecks.js';
import { useRaceChoices } from '../../hooks/useRaceDay.js';
import { useProfile } from '../../hooks/useRecords.js';
import { durationText, formatDuration, readDuration } from '../../utils/durations.js';
import Segments from '../fields/Segments.js';
import Card from '../kit/Card.js';
import JudgedTimeField from './JudgedTimeField.js';

const BASES = { projection: 'Projected', goal: 'Goal', typed: 'Other' };

export default function PlanFinishPicker({ plan: { basis, finishes, finishSec } }) {
  const profile = useProfile();
  const [choices, choose] = useRaceChoices();
  const [typed, setTyped] = useState(null);
  const text = typed ?? durationText(finishes.typed);
  const isTyping = choices.basis === 'typed';
  const labels = mapValues(
    pickBy(BASES, (_, each) => finishes[each] || each === 'typed'),
    (name, each) => `${name}\n${durationText(finishes[each]) || 'time'}`,
  );

  function type(next) {
    setTyped(next);
    const { value: typedSec } = readDuration(next);
    if (isPossibleTime('raceTotal', typedSec) && typedSec !== finishes.typed) {
      choose({ basis: 'typed', typedSec });
    }
  }

  return (
    <>
      <Segments
        hideLabel
        label="Plan for"
        choices={labels}
        value={isTyping ? 'typed' : basis}
        onChange={(next) => choose({ basis: next })}
      />
      {isTyping && (
        <Card>
          <JudgedTimeField
            metric="raceTotal"
            title="Finish time"
            detail={
              readDuration(text).value !== finishSec &&
              `Showing ${formatDuration(finishSec)} for now`
            }
            placeholder="h:mm:ss"
            text={text}
            judge={() => judgeTimeText('raceTotal', text, profile)}
            onChange={type}
          />
        </Card>
      )}
    </>
  );
}
