// What a time means: how long one set took, a pace, or a total that cannot be shared out.
import uniq from 'lodash/uniq.js';
import { formatDuration, readDuration } from '../../utils/durations.js';
import { toPacePerKm } from '../../utils/units.js';
import { choice, quote, refuse } from './refusal.js';
import { fastestSec, isBelievablePace, isBelievableTime, isPaced, isSteady } from './speeds.js';

const FAST_MILE_SEC = 360;
const SHORTEST_HOUR_M = 5000;
const LONGEST_OUTING_SEC = 3 * 3600;

/** "@4:30" and "averaged 4:30" may be paces. */
export const isRate = ({ lead, tags }) => lead === 'at' || tags.has('average');

function paceUnits({ sec, tags }, { exercise, units, distanceUnit }) {
  if (exercise.erg) return tags.has('pace') ? ['500 m', 'km'] : ['500 m'];
  if (distanceUnit === 'mi') return uniq(['mi', units?.distanceUnit ?? 'mi']);
  if (units) return [units.distanceUnit];
  return sec < FAST_MILE_SEC ? ['km'] : ['km', 'mi'];
}

const paceExample = (time, context) =>
  `${time.text}/${paceUnits(time, context)[0].replace(' ', '')}`;

/** "@4:30" and "4:30 pace": every believable meaning must come to the same thing. */
function readPaceOrTime(time, context) {
  const { exercise, values } = context;
  const paces = paceUnits(time, context)
    .map((per) => toPacePerKm(time.sec, per))
    .filter((secPerKm) => isBelievablePace(secPerKm, { exercise }));
  const mayBeTime =
    !time.tags.has('pace') &&
    values.distanceM &&
    !values.durationSec &&
    isBelievableTime(time.sec, { exercise, ...values });
  if (mayBeTime && paces.length === 0) return { durationSec: Math.round(time.sec) };
  const agrees = !mayBeTime || Math.abs((paces[0] * values.distanceM) / 1000 - time.sec) < 1;
  if (paces.length === 1 && agrees) return { paceSecPerKm: paces[0] };
  return refuse(`Is ${quote(time)} a pace or a time?`, [
    choice(paceExample(time, context), time),
    choice(`A time of ${time.text}`, time, `in ${time.text}`),
  ]);
}

function checkIsPerSet(time, { exercise, values, repeats }) {
  const isWork = !values.distanceM && !values.reps;
  if (isWork && !time.tags.has('total') && time.lead !== 'in') return;
  // Runners write the recovery as "6 x 400m (90s)" or "6 x 400m, 90s easy".
  const isSplit =
    time.lead === null && time.twoPart && isPaced(exercise) && time.after?.type !== 'easy';
  const mayBeRest = time.lead !== 'in' && !time.tags.has('all') && !isSplit;
  const mayBeTotal = time.tags.has('total') || time.sec >= fastestSec(exercise, values) * repeats;
  if (mayBeTotal || mayBeRest) {
    const other = mayBeTotal ? 'all of them' : 'the rest';
    const shared = `${formatDuration(time.sec / repeats)} each`;
    refuse(`Is ${quote(time)} for one set or ${other}?`, [
      choice('One set', time, `${time.text} each`),
      mayBeTotal
        ? choice('All of them', time, shared)
        : choice('The rest', time, `${time.text} rest`),
    ]);
  }
}

/** "Bike 1:30" has no distance to settle it. */
const mayBeHours = ({ twoPart, sec }, { exercise, values }) =>
  twoPart &&
  sec * 60 <= LONGEST_OUTING_SEC &&
  !values.distanceM &&
  isSteady(exercise) &&
  exercise.category !== 'mobility';

/** The fields that a time sets, given the `values` read so far and how often they `repeats`. */
export function readTime(time, context) {
  const { exercise, values, repeats } = context;
  const { sec, lead, tags } = time;
  // The app's own lines put a dot in front of one set's time.
  if (lead === 'dot') return { durationSec: Math.round(sec) };
  if (tags.has('perRep') && !values.distanceM) refuse('Give the time of a whole set, not of a rep');

  const perSet = tags.has('each') || tags.has('perRep');
  if (isPaced(exercise) && (tags.has('pace') || (isRate(time) && !perSet))) {
    return readPaceOrTime(time, context);
  }
  if (tags.has('pace')) refuse(`Give the pace a unit, like ${time.text}/km`);
  if (repeats > 1 && !perSet && !tags.has('average')) checkIsPerSet(time, context);

  if (repeats === 1 && mayBeHours(time, context)) {
    refuse(`Is ${quote(time)} hours or minutes?`, [
      choice(`${sec} min`, time),
      choice(`${sec} sec`, time),
    ]);
  }

  const believable = (each) => isBelievableTime(each, { exercise, ...values });
  if (believable(sec)) return { durationSec: Math.round(sec) };
  const mayBePace =
    isPaced(exercise) && isBelievablePace(exercise.erg ? sec * 2 : sec, { exercise });
  if (mayBePace) refuse(`Is ${quote(time)} a pace?`, [choice(paceExample(time, context), time)]);
  const inHours = time.twoPart && values.distanceM >= SHORTEST_HOUR_M && believable(sec * 60);
  return inHours
    ? { durationSec: Math.round(sec * 60) }
    : refuse(`${quote(time)} doesn’t fit that much work. Check the time and its unit`);
}

/** A time, or a number such as "in 25" or "4.05" that is one in only one way. Else null. */
export function asTime(number, { exercise, values }) {
  if (number.type !== 'number') return number.type === 'time' ? number : null;
  const { text, count, lead } = number;
  const dotted = /^\d+[.,][0-5]\d$/.test(text);
  const followsDistance =
    isPaced(exercise) && values.distanceM && (lead !== 'at' || number.tags.has('pace'));
  if (lead !== 'in' && !(dotted && followsDistance)) return null;
  if (dotted) return { ...number, sec: readDuration(text).value, twoPart: true };
  const readings = [count, count * 60].filter((sec) =>
    isBelievableTime(sec, { exercise, ...values }),
  );
  return readings.length === 1 && isPaced(exercise) && /^\d\d?$/.test(text)
    ? { ...number, sec: readings[0] }
    : refuse(`Is ${quote(number)} minutes or seconds?`, [
        choice(`${text} min`, number),
        choice(`${text} sec`, number),
      ]);
}
