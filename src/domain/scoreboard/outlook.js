// What an athlete can hope for by race day: three goals to choose from, and what is out of reach.
import clamp from 'lodash/clamp.js';
import mapValues from 'lodash/mapValues.js';
import { isErg } from '../../data/race.js';
import { daysBetween } from '../../utils/days.js';
import { formatDuration, formatMinutes } from '../../utils/durations.js';
import { downToStep, toStep } from '../../utils/numbers.js';
import { countOf } from '../../utils/words.js';
import { finishAtRank } from '../race/curves.js';
import { FRESH_DOUBT, projectFinish } from '../race/projection.js';
import { athleteLevel, isFast } from '../targets/level.js';
import { projectionOf } from './projection.js';
import { buildRows } from './scoreboard.js';
import { nameBasis } from './wording.js';

// `gain` is a first-timer's in a usual block. `rank` places the goal when nothing is timed.
const AMBITIONS = [
  { title: 'Steady', detail: 'Two or three days a week', gain: 0.02, rank: 85 },
  { title: 'Realistic', detail: 'Three or four days a week', gain: 0.05, rank: 70 },
  { title: 'Stretch', detail: 'Five days, and all goes right', gain: 0.09, rank: 50 },
];
const USUAL_WEEKS = 12;
const MOST_WEEKS = 26;
const ROOM_BY_LEVEL = { first: 1, raced: 0.8, competitive: 0.5 };
// Technique makes a station other than an erg improve faster than a whole race does.
const STATION_GAIN = 2.5;
const ASSUMED_DOUBT = 0.2;
const DAY_TO_DAY_DOUBT = 0.03;

/** The share of a usual block's gain that is open to this athlete. Later weeks add less. */
function roomOf(weeks, athlete) {
  const share = clamp(weeks, 0, MOST_WEEKS) / USUAL_WEEKS;
  const level = isFast(athlete) ? 'competitive' : athleteLevel(athlete);
  return Math.min(share, Math.sqrt(share)) * ROOM_BY_LEVEL[level];
}

/** Whole minutes, each faster than the last, and none slower than today. */
function goalsFrom(nowSec, room) {
  let slowestSec = downToStep(nowSec, 60);
  return AMBITIONS.map(({ title, detail, gain }) => {
    const sec = Math.min(toStep(nowSec * (1 - gain * room), 60), slowestSec);
    slowestSec = sec - 60;
    return { title, detail, sec };
  });
}

const goalsFromField = (division) =>
  AMBITIONS.map(({ title, detail, rank }) => ({
    title,
    detail,
    sec: toStep(finishAtRank(division, rank), 60),
  }));

/**
 * { projection, estimate, weeks, mostGain, goals }. `estimate` is the projection, or with too
 * little for one a rougher { sec, lowSec, highSec }, or null. `weeks` is null with no race ahead.
 */
export function outlookOf({ profile, partner, targets, logs, today }) {
  const { division, raceDate } = profile;
  const athlete = { division, partner, targets, logs, today };
  const projection = projectionOf(athlete);
  const estimate =
    projection ??
    projectFinish({ division, raceDaySec: mapValues(buildRows(athlete), 'raceDaySec') });
  const weeks = raceDate > today ? daysBetween(today, raceDate) / 7 : null;
  const room = roomOf(weeks ?? USUAL_WEEKS, { profile, projection });
  return {
    projection,
    estimate,
    weeks,
    mostGain: AMBITIONS.at(-1).gain * room,
    goals: estimate ? goalsFrom(estimate.sec, room) : goalsFromField(division),
  };
}

/** Where the athlete stands today, as [before, stressed, after]. */
export function describeOutlook({ projection, estimate, weeks }, units) {
  if (!estimate)
    return ['With nothing timed, these are usual first finishes. Change yours any time.'];
  const basis = projection
    ? `From ${nameBasis(projection, units)}`
    : 'As a rough guess with no run timed';
  const doubt = countOf(Math.round((estimate.highSec - estimate.lowSec) / 120), 'minute');
  const block = weeks ? '' : ` After ${USUAL_WEEKS} weeks of training:`;
  return [
    `${basis}, you would finish today in about `,
    formatMinutes(estimate.sec / 60),
    `, give or take ${doubt}.${block}`,
  ];
}

const spanOf = ({ weeks }) => countOf(Math.max(1, Math.round(weeks ?? USUAL_WEEKS)), 'week');

/** A warning when even the best of the range, after the best of blocks, misses this goal. */
export function goalOutOfReach(goalSec, outlook) {
  const { estimate, mostGain, goals } = outlook;
  if (!goalSec || !estimate) return null;
  if (goalSec >= Math.min(estimate.lowSec * (1 - mostGain), goals.at(-1).sec)) return null;
  const gap = countOf(Math.round((estimate.sec - goalSec) / 60), 'minute');
  return `That is ${gap} under today’s estimate: probably out of reach in ${spanOf(outlook)}. You can still keep it.`;
}

/** The same for a typed split. With no projection it is set against `suggestedSec`. */
export function splitOutOfReach({ metric, sec, suggestedSec }, outlook) {
  const part = outlook.projection?.parts[metric] ?? { sec: suggestedSec, assumed: true };
  const gain = outlook.mostGain * (metric === 'run1k' || isErg(metric) ? 1 : STATION_GAIN);
  const timedDoubt = part.estimated ? FRESH_DOUBT : DAY_TO_DAY_DOUBT;
  const bestSec = part.sec * (1 - gain) * (1 - (part.assumed ? ASSUMED_DOUBT : timedDoubt));
  if (!sec || !(sec < bestSec)) return null;
  const now = part.assumed ? 'Athletes like you take about' : 'On race day you would now take';
  return `${now} ${formatDuration(part.sec)}, so this is probably out of reach in ${spanOf(outlook)}.`;
}
