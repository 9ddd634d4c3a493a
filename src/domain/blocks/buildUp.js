// How much each copy of a week holds when it builds up. The sizes are found with Plan check's own
// measures and thresholds, so that the check has nothing to say of them.
import groupBy from 'lodash/groupBy.js';
import maxBy from 'lodash/maxBy.js';
import range from 'lodash/range.js';
import sortedIndexBy from 'lodash/sortedIndexBy.js';
import sumBy from 'lodash/sumBy.js';
import without from 'lodash/without.js';
import { within } from '../../utils/numbers.js';
import { tooFar, tooLong } from '../plan/checks/tolerances.js';
import {
  DELOAD_SHARE,
  GROWTH_WEEKS,
  TAPER_WEEKS,
  longestRunLimitM,
  weeklyMinutesLimit,
  weeklyRunLimitM,
} from '../plan/thresholds.js';
import { isHard, runMetres, totalsOf } from '../plan/volume.js';
import { scaleSession } from './scaleSession.js';

/** Percentages of the source week's main work. Warm-ups stay whole, so minutes move by less. */
export const BUILD_UP = { step: 6, most: 150, least: 30 };
// Whole sets fall short of a ceiling, so one set a little over the aim lands near it.
const OVER_AIM = 0.05;

/** Every fourth week of the block, so that separate repeats share one rhythm. */
export const isLighterWeek = (weekNumber) => weekNumber % 4 === 0;

/** After a race the count starts again, from the week that follows recovery. */
const weeksBack = (daysOut) => Math.max(1, Math.ceil(-daysOut / 7) - 1);

function sizeOf(sessions, { itemFormat: { library }, facts: { paces } }) {
  const runs = sessions.map((session) => runMetres(session, { library, paces }));
  return {
    ...totalsOf(sessions, { library, paces }),
    longestM: Math.max(0, ...runs),
  };
}

/** The highest percentage, up to `most`, that `fits`; the least when none does. */
function highestFitting(most, fits) {
  if (fits(most)) return most;
  const levels = range(BUILD_UP.least, most);
  const firstOver = sortedIndexBy(levels, null, (level) => level === null || !fits(level));
  return levels[Math.max(0, firstOver - 1)];
}

// Easy work grows twice as fast as the rest, which keeps the training mostly easy.
function atLevel({ session, rounding, steady }, level, { itemFormat }) {
  if (steady) return session;
  const own = session.intensity === 'easy' ? level : Math.min(level, (level + 100) / 2);
  return scaleSession(session, { factor: own / 100, rounding, itemFormat });
}

/** The copies at `level`, or as near it as the weeks `before` them and a `ceiling` of minutes allow. */
function sized(copies, { level, before, ceiling = Infinity }, athlete) {
  const highest = (field) => maxBy(before, field)[field];
  const caps = copies.map((copy) =>
    highestFitting(level, (tried) => {
      const { runM } = sizeOf([atLevel(copy, tried, athlete)], athlete);
      return !tooFar(runM, longestRunLimitM(highest('longestM')));
    }),
  );
  const at = (tried) =>
    copies.map((copy, index) => atLevel(copy, Math.min(tried, caps[index]), athlete));
  return at(
    highestFitting(level, (tried) => {
      const { minutes, runM } = sizeOf(at(tried), athlete);
      return (
        minutes <= ceiling &&
        !tooLong(minutes, weeklyMinutesLimit(highest('minutes'))) &&
        !tooFar(runM, weeklyRunLimitM(highest('runM')))
      );
    }),
  );
}

/** A `share` of `minutes`. Where warm-ups alone are more than that, the longest easy session goes. */
function eased(copies, { share, minutes, ...limits }, athlete) {
  const sessions = sized(copies, { ...limits, ceiling: minutes * (share.aim + OVER_AIM) }, athlete);
  const minutesOf = (...some) => sizeOf(some, athlete).minutes;
  const spare = maxBy(
    copies.filter(({ session, steady }) => !steady && !isHard(session)),
    (copy) => minutesOf(sessions[copies.indexOf(copy)]),
  );
  return spare && copies.length > 2 && tooLong(minutesOf(...sessions), minutes * share.most)
    ? eased(without(copies, spare), { share, minutes, ...limits }, athlete)
    : sessions;
}

/**
 * Sizes `copies`, each { session, week, daysOut, rounding, weight, steady } in date order, and gives
 * their sessions. `weight` is its share of the `source` week, and a `steady` one keeps its size.
 * `athlete` is { facts, itemFormat }.
 */
export function buildUp(copies, { source, ...athlete }) {
  const taperOf = ({ daysOut }) => TAPER_WEEKS.findIndex((week) => within(daysOut, week.daysOut));
  const stretches = groupBy(copies, (copy) =>
    taperOf(copy) < 0 ? `week ${copy.week}` : `taper ${taperOf(copy)}`,
  );
  const built = [{ week: source.number, sessions: source.sessions }];
  const weekOf = new Map(copies.map(({ session, week }) => [session.date, week]));
  let level = 100;

  for (const stretch of Object.values(stretches)) {
    const [{ week, daysOut }] = stretch;
    const weeks = built
      .filter((done) => done.week < week)
      .map(({ sessions }) => sizeOf(sessions, athlete));
    const taper = TAPER_WEEKS[taperOf({ daysOut })];
    const share =
      taper?.share ?? (isLighterWeek(daysOut < 0 ? weeksBack(daysOut) : week) && DELOAD_SHARE);
    if (!share) level = Math.min(level + BUILD_UP.step, BUILD_UP.most);

    const limits = { level, before: weeks.slice(-GROWTH_WEEKS) };
    const { minutes } = taper ? maxBy(weeks, 'minutes') : weeks.at(-1);
    const part = Math.min(1, sumBy(stretch, 'weight'));
    const planned = stretch.filter(({ rest }) => !rest);
    const sessions = share
      ? eased(planned, { ...limits, share, minutes: minutes * part }, athlete)
      : sized(planned, limits, athlete);
    for (const session of sessions) {
      const number = weekOf.get(session.date);
      if (built.at(-1).week !== number) built.push({ week: number, sessions: [] });
      built.at(-1).sessions.push(session);
    }
  }
  return built.slice(1).flatMap(({ sessions }) => sessions);
}
