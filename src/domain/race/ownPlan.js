// The athlete's own race plan: which finish it is for, and what is kept of it.
import mapValues from 'lodash/mapValues.js';
import meanBy from 'lodash/meanBy.js';
import { daysBetween } from '../../utils/days.js';
import { SPLIT_METRICS } from './curves.js';
import { patch } from '../records/changes.js';
import { shownFinishSec } from './projection.js';
import { racePlan } from './racePlan.js';

const UNCHOSEN = { basis: 'projection', typedSec: null, startMinute: null };
// An event lasts a few days, and athletes learn theirs late.
const SAME_EVENT_DAYS = 4;
const JUST_DONE_DAYS = 7;

const isSameEvent = (one, other) =>
  !one || (Boolean(other) && Math.abs(daysBetween(one, other)) <= SAME_EVENT_DAYS);

/** { basis, typedSec, startMinute }. What was chosen for one race does not carry to the next. */
export const raceChoicesOf = ({ raceChoices, raceDate }) =>
  raceChoices && isSameEvent(raceChoices.raceDate, raceDate) ? raceChoices : UNCHOSEN;

export const chooseForRace = (profile, fields) =>
  patch('profile', profile, {
    raceChoices: { ...raceChoicesOf(profile), ...fields, raceDate: profile.raceDate },
  });

/** { basis, finishSec, finishes }: the time that the plan is for, among those it could be for. */
function plannedFinish(profile, { projection, rows }) {
  const { basis: chosen, typedSec } = raceChoicesOf(profile);
  const finishes = {
    projection: shownFinishSec(projection),
    goal: rows.raceTotal.targetSec,
    typed: typedSec,
  };
  const basis = [chosen, 'projection', 'goal'].find((each) => finishes[each]);
  return { basis, finishSec: finishes[basis], finishes };
}

/** The same with the plan's `legs`, and the pace that its runs average. */
export function ownPlan({ profile, targets, scoreboard }) {
  const finish = plannedFinish(profile, scoreboard);
  const { projection } = scoreboard;
  const goals = SPLIT_METRICS.map((metric) => targets.get(metric)).filter(
    (target) => finish.basis === 'goal' && target?.targetTyped,
  );
  const { legs } = racePlan({
    division: profile.division,
    finishSec: finish.finishSec,
    own: projection && mapValues(projection.parts, 'sec'),
    typed: Object.fromEntries(goals.map(({ metric, targetSec }) => [metric, targetSec])),
  });
  return { ...finish, legs, paceSecPerKm: Math.round(meanBy(legs, 'runSec')) };
}

/** A new result with the plan and goal it was raced against, since both move on. An old race had neither. */
export function withAim(log, { profile, scoreboard, today }) {
  const isCurrent = log.date === profile.raceDate || daysBetween(log.date, today) <= JUST_DONE_DAYS;
  if (!isCurrent || log.division !== profile.division) return log;
  const { finishSec, finishes } = plannedFinish(profile, scoreboard);
  return { ...log, aim: { planSec: finishSec, goalSec: finishes.goal } };
}
