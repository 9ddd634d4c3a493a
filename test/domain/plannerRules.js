// The plan rules, read afresh from their wording and applied to written sessions. Each condition
// that lets a rule off is a row of "Where a threshold cannot hold" in docs/plan-rules.md.
import clamp from 'lodash/clamp.js';
import groupBy from 'lodash/groupBy.js';
import sum from 'lodash/sum.js';
import sumBy from 'lodash/sumBy.js';
import uniq from 'lodash/uniq.js';
import { DIVISIONS, STATION_CODES } from '../../src/data/race.js';
import { BUILT_IN_LIBRARY as library } from '../../src/domain/library/library.js';
import { elapsedSeconds } from '../../src/domain/plan/volume.js';
import { daysBetween, weekdayOf } from '../../src/utils/days.js';
import {
  amountOf,
  byLevel,
  exerciseOf,
  isFor,
  isRun,
  mainLifts,
  most,
  raceAmount,
  readBlock,
  setsIn,
  totalOf,
  turnsAt,
} from './plannerReading.js';

function* safety({ options, sessions, own, weeks, whole }) {
  for (const week of whole) {
    const fewest = options.sessionsPerWeek - Number(options.sessionsPerWeek >= 4);
    if (week.length < fewest || week.length > options.sessionsPerWeek) yield '1: count';
  }
  for (const [index, week] of weeks.entries()) {
    const before = weeks.slice(Math.max(0, index - 3), index);
    const highest = (field) => most(before.map((one) => sumBy(one, field)));
    const hardLimit = [1, 1, 1, 2, 2, 2, 3, 3][week.length];
    if (week.filter(({ hard }) => hard).length > hardLimit) yield '6: too many hard days';
    const tapers = week.some(({ phase }) => phase === 'taper');
    const followsCut = !before.every((one) => whole.includes(one));
    if (!before.some((one) => whole.includes(one)) || (tapers && followsCut)) continue;
    // Distances are written in round numbers, and a jog under 200 m is left out.
    const limitM = Math.max(highest('runM') * 1.1, highest('runM') + 2000, 4000) + 500;
    if (sumBy(week, 'runM') > limitM) yield '3: running';
    const limit = Math.max(highest('minutes') * 1.15, 35 * options.sessionsPerWeek);
    if (sumBy(week, 'minutes') > limit) yield '3: minutes';
  }
  const usualM = options.longestRunM ?? (options.weeklyRunM ? options.weeklyRunM / 3 : 5000);
  const statedM = Math.max(usualM, 2000);
  for (const { day, runM, hard } of sessions) {
    const month = sessions.filter((one) => one.day < day && one.day >= day - 30 && one.runM);
    const longestM = most([
      ...month.map((one) => one.runM),
      day <= 30 || !month.length ? statedM : 2000,
    ]);
    if (runM > longestM * 1.1 + (options.units ? 400 : 200))
      yield `4: longest run (${runM} m on day ${day})`;
    if (hard && sessions.some((one) => one.hard && one.day === day + 1)) yield '6: consecutive';
  }
  for (const session of own) {
    const kits = session.trips.length > 0 ? [session.trips[0].kit] : [options.equipment];
    for (const { equipment, movements } of session.sets.map(exerciseOf)) {
      if (kits.some((kit) => kit && equipment.some((one) => !kit.includes(one)))) yield '15: kit';
      if (movements.some((one) => options.avoid?.includes(one))) yield '16: avoided';
    }
  }
}

function* length({ options, own }) {
  const limit = Math.max(options.sessionMinutes ?? 120, options.longMinutes ?? 0);
  for (const session of own) {
    const { minutes, title } = session;
    if (minutes > limit && title !== 'Full simulation') yield 'length: over the limit';
    const written = elapsedSeconds(session, { library, paces: options.paces }) / 60;
    if (Math.abs(Math.max(written, 25) - Math.max(minutes, 25)) > Math.max(12, minutes * 0.2))
      yield `length: not as stated (${title} on ${session.date} takes ${Math.round(written)} of ${minutes})`;
  }
}

function* level({ options, own, has }) {
  const barbell = own.some(({ sets }) =>
    sets.some((set) => exerciseOf(set).equipment.includes('barbell')),
  );
  if ((options.newLifter ?? (options.level === 'first' && !options.lifts)) && barbell)
    yield '17: barbell';
  for (const [code, raceKg] of Object.entries(DIVISIONS[options.division].loadsKg)) {
    const shares = setsIn(own, code).map(({ loadKg }) => loadKg / raceKg);
    if (shares.some((share) => !(share >= 0.6 && share <= 1.25))) yield '14: load';
    if (options.level !== 'first' && shares.some((share) => share < 1)) yield '17: under race load';
    const test = own.find((one) => one.purpose === 'test' && totalOf([one], code));
    if (options.level !== 'first' || !test || !has(code)) continue;
    const earlier = own.filter(({ day }) => day < test.day).map((one) => totalOf([one], code));
    if (most(earlier) < raceAmount(code)) yield '19: tested unprepared';
  }
}

function* doses({ options, own, weeks, whole, leadIn, has, roomy, ownCount }) {
  if (has('wallBall') && whole.some((week) => !totalOf(week, 'wallBall')) && ownCount > 1)
    yield '18: weekly';
  for (const half of own.filter(({ title }) => title === 'Half simulation')) {
    // A pair's halves are rounded up to whole lengths, of which a sled has four.
    const off = (code) => {
      const over = totalOf([half], code) - sum(turnsAt(code, options)) / 2;
      return (
        totalOf([half], code) > 0 && (over < 0 || over > (options.turns ? raceAmount(code) / 8 : 0))
      );
    };
    if (STATION_CODES.some(off)) yield '19: half is not half';
  }
  if (!roomy) return;
  const hasClass = options.fixedSessions?.some(({ type }, index) => type !== 'run' || index > 0);
  const simulates = own.some(({ purpose }) => purpose === 'simulation');
  const training = own.filter(({ purpose }) => purpose !== 'test');
  for (const code of STATION_CODES.filter(has)) {
    const wallBalls = code === 'wallBall';
    const alone = wallBalls
      ? byLevel(options, [150, 250, 350])
      : raceAmount(code) * byLevel(options, [1, 1.5, 2]);
    const share = sum(turnsAt(code, options)) / raceAmount(code);
    const full = options.turns ? alone * clamp(0.5 + share, 0.75, 1.25) : alone;
    const peak = most(weeks.map((week) => totalOf(week, code)));
    if (peak < (options.sessionsPerWeek <= 4 || hasClass ? (full * 2) / 3 : full))
      yield `18: peak (${peak} of ${code})`;
    if (wallBalls && leadIn[0] === weeks[0] && peak < totalOf(weeks[0], code) * 1.5)
      yield '18: rise';
    const usual = wallBalls ? byLevel(options, [30, 50, 75]) : (raceAmount(code) * share) / 2;
    const set = Math.min(usual, ...turnsAt(code, options));
    if ((wallBalls || simulates) && most(setsIn(training, code).map(amountOf)) < set)
      yield `19: set of ${code}`;
  }
}

function* racePace({ options, own }) {
  if (!options.racePace) return;
  // Until the athlete chooses another finish, the race plan is for the projection.
  const { nowSecPerKm, goalSecPerKm, planSecPerKm = Math.round(nowSecPerKm) } = options.racePace;
  for (const { day, out, sets } of own) {
    const fastest = Math.max(goalSecPerKm, nowSecPerKm * (1 - (0.005 * day) / 7)) - 1;
    const paces = sets
      .filter((set) => isRun(set) && set.effort === 'race')
      .map((set) => set.paceSecPerKm);
    if (out > 0 && out <= 14) {
      if (paces.some((pace) => pace !== planSecPerKm)) yield '20: not the race plan’s pace';
    } else if (paces.some((pace) => !(pace >= fastest && pace <= nowSecPerKm + 1))) {
      yield '20: race pace';
    }
  }
}

function* lifts({ options, own, whole, ownCount }) {
  const atHome = own.filter(({ trips, out }) => trips.length === 0 && out > 0);
  for (const phase of Object.values(groupBy(atHome, 'phase'))) {
    if (uniq(phase.flatMap(mainLifts).map((item) => item.exerciseId)).length > 3)
      yield '21: same lifts';
  }
  for (const [id, items] of Object.entries(groupBy(own.flatMap(mainLifts), 'exerciseId'))) {
    if (library.get(id).equipment.length === 0) continue;
    const stated = options.lifts?.some(({ exerciseId }) => exerciseId === id);
    if (!items.every(({ loadKg }) => loadKg)) yield '21: no load';
    if (items.some(({ loadShare }) => !loadShare !== !stated)) yield '21: a share of no known max';
  }
  const heavy = ({ sets }) => sets.some((set) => exerciseOf(set).heavyLegs && !set.easy);
  if (own.some((one) => one.out > 0 && one.out <= 7 && heavy(one))) yield '8: heavy in race week';
  if (options.fixedSessions?.length || options.avoid?.length || ownCount < 2) return;
  const days = (week) => week.filter((one) => mainLifts(one).length > 0).length;
  const simulates = (week) => week.some(({ purpose }) => purpose === 'simulation');
  const afterSimulation = (week) =>
    own.some((one) => simulates([one]) && one.day === week[0].day - 1);
  const wanted = (week) => (ownCount >= 5 && !simulates(week) && !afterSimulation(week) ? 2 : 1);
  if (whole.some((week) => days(week) < wanted(week))) yield '21: lifting days';
}

function* endurance({ options, own, roomy, leadIn, weeks, ownCount }) {
  if (!roomy) return;
  const opens =
    leadIn[0] === weeks[0] &&
    weeks[0].every(({ fixed, purpose }) => !fixed && purpose === 'training');
  const fits = ownCount >= 4 && options.weeklyRunM <= ownCount * 7000;
  if (opens && fits && sumBy(weeks[0], 'runM') < options.weeklyRunM * 0.85) yield '22: week 1';
  const singleRuns = own.filter(({ type, intensity }) => type === 'run' && intensity !== 'hard');
  const clubRuns = options.fixedSessions?.some(({ type }) => type === 'run');
  const breaks = options.away?.some(({ from, to, kit }) => !kit && daysBetween(from, to) >= 7);
  const owed = !clubRuns && !breaks && weeks.length >= 12;
  if (owed && most(singleRuns.map(({ runM }) => runM)) < (options.units ? 7800 : 8000))
    yield '22: long run';
  const raceMinutes = byLevel(options, [100, 85, 70]);
  const longest = most(leadIn.flat().map(({ minutes }) => minutes));
  if (options.longMinutes && longest < raceMinutes * 0.8) yield '22: longer session';
}

function* raceLike({ options, own, later, has, ownCount, roomy }) {
  const afterRun = ({ sets }) =>
    sets.some((set, at) => at > 0 && isFor('wallBall')(set) && isRun(sets[at - 1]));
  if (
    has('run') &&
    has('wallBall') &&
    ownCount > 1 &&
    !later.every((week) => week.some(afterRun))
  ) {
    yield '23: wall balls after a run';
  }
  const fastErg = ({ sets }) =>
    sets.some((set) => exerciseOf(set).erg && ['interval', 'threshold'].includes(set.effort));
  for (const [index, week] of later.entries()) {
    const fortnight = [...week, ...(later[index + 1] ?? [])];
    const whole = fortnight.length > week.length && fortnight.at(-1).day - week[0].day < 14;
    if (whole && has('row') && has('skiErg') && ownCount > 1 && !fortnight.some(fastErg))
      yield '23: erg intervals';
  }
  const raceKg = DIVISIONS[options.division].loadsKg;
  const overloaded = ['sledPush', 'sledPull'].some((code) =>
    setsIn(own, code).some(({ loadKg }) => loadKg > raceKg[code]),
  );
  if (roomy && options.level !== 'first' && has('sledPush') && !overloaded) yield '23: heavy sleds';
  const reminders = own.filter(({ notes }) => notes.includes('with a sled')).length;
  const noSled = options.equipment && !options.equipment.includes('sled');
  if (roomy && !options.avoid?.length && reminders !== (noSled ? 2 : 0)) yield '23: sled reminders';
}

function* life({ options, sessions, whole, dayOf }) {
  if (sessions.some(({ trips }) => trips.some(({ kit }) => !kit))) yield '24: training while away';
  for (const { weekday } of options.fixedSessions ?? []) {
    const held = (week) => week.some(({ fixed, date }) => fixed && weekdayOf(date) === weekday);
    if (!whole.every(held)) yield '24: a fixed session is missing';
  }
  for (const day of (options.otherRaces ?? []).map(({ date }) => dayOf(date))) {
    const near = sessions.filter((one) => one.day >= day - 2 && one.day <= day + 3);
    if (near.some((one) => one.day === day || one.intensity !== 'easy')) yield '24: another race';
  }
}

/** What a block's written sessions break, by rule number. */
export function breachesOf(sessions, options) {
  const block = readBlock(sessions, options);
  const rules = [safety, length, level, doses, racePace, lifts, endurance, raceLike, life];
  return uniq(rules.flatMap((rule) => [...rule(block)]));
}
