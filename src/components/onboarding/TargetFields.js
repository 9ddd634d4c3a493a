// The third part of setup: the race date, a goal to suit it, and splits that add up to the goal.
import { useState } from 'react';
import { describeOutlook, goalOutOfReach, outlookOf } from '../../domain/scoreboard/outlook.js';
import { baselinesAsSaved } from '../../domain/targets/setupChanges.js';
import { choicesOf } from '../../domain/targets/setupForm.js';
import { useAfterPaint } from '../../hooks/useAfterPaint';
import { useProfile, useRecordList, useRecords } from '../../hooks/useRecords.js';
import { useToday } from '../../hooks/useToday.js';
import { daysBetween } from '../../utils/days.js';
import { readDuration } from '../../utils/durations.js';
import { daysOrWeeks } from '../../utils/words.js';
import DateField from '../fields/DateField.js';
import Sentence from '../kit/Sentence.js';
import GoalField from './GoalField.js';
import GoalSplits from './GoalSplits.js';
import SuggestedGoals from './SuggestedGoals.js';

function describeWait(days) {
  if (days <= 0) return days === 0 ? 'Race day' : 'Past';
  return `${daysOrWeeks(days)} away`;
}

/** Of all that the outlook stands on, these fields change only the race date. */
function useOutlook(form) {
  const [opened] = useState(form);
  const today = useToday();
  const profile = useProfile();
  const stored = useRecords('targets');
  const logs = useRecordList('loggedSessions');
  return outlookOf({
    profile: { ...opened, raceDate: form.raceDate },
    partner: profile?.partner,
    targets: baselinesAsSaved(opened, { profile, targets: stored, today }),
    logs,
    today,
  });
}

export default function TargetFields({ form, change, errors }) {
  const [hasTyped, setHasTyped] = useState(false);
  const today = useToday();
  const isOnboarded = Boolean(useProfile());
  // The key is drawn first, and the splits follow it.
  const settled = useAfterPaint(form);
  const choices = choicesOf(settled);
  const { goalSec } = choices;
  const outlook = useOutlook(settled);
  const isSuggested = outlook.goals.some(({ sec }) => sec === readDuration(form.goal).value);
  const isOwnGoal = Boolean(goalSec) && !isSuggested;

  const setGoal = (byTyping) => (goal) => {
    setHasTyped(byTyping);
    change({ goal });
  };

  return (
    <>
      <DateField
        label="Race date"
        hideLabel
        clearable
        icon="flag-outline"
        placeholder="Race date (optional)"
        min={today}
        aside={form.raceDate && describeWait(daysBetween(today, form.raceDate))}
        value={form.raceDate}
        error={errors.raceDate}
        onChange={(raceDate) => change({ raceDate })}
      />
      <Sentence words={describeOutlook(outlook, settled)} />
      <SuggestedGoals
        goals={outlook.goals}
        division={form.division}
        goalSec={goalSec}
        onChoose={setGoal(false)}
      />
      <GoalField
        title="Or type your own"
        form={isSuggested && !hasTyped ? { ...form, goal: '' } : form}
        errors={errors}
        note={goalOutOfReach(goalSec, outlook)}
        selected={isOwnGoal}
        onChange={setGoal(true)}
      />
      <GoalSplits
        wanted={hasTyped || isOwnGoal || isOnboarded}
        goals={form.goals}
        distanceUnit={form.distanceUnit}
        {...{ choices, outlook, errors, change }}
      />
    </>
  );
}
