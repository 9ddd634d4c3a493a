// Rules 1, 2, 5, 6 and 12, read afresh from their wording. Nothing here uses the app's own checker,
// thresholds or date helpers, and a slot is judged only by its date, type, phase, minutes and hard.
import { test } from 'node:test';
import { expect } from 'expect';
import * as fc from 'fast-check';
import { outlineBlock } from '../../src/domain/plan/outline.js';

const DAY_MS = 86_400_000;
const FIRST_MONDAY = Date.UTC(2027, 0, 4);
const dateAt = (offset) => new Date(FIRST_MONDAY + offset * DAY_MS).toISOString().slice(0, 10);
const upTo = (count) => [...Array(count).keys()];
const minutesOf = (slots) => slots.reduce((total, slot) => total + slot.minutes, 0);
const outside = (value, least, most) => !(value >= least && value <= most);

function outlined({ start, days, race, ...choices }) {
  const { slots } = outlineBlock({
    ...choices,
    startDate: dateAt(start),
    endDate: dateAt(start + days - 1),
    raceDate: race === null ? null : dateAt(start + race),
    division: 'openMen',
  });
  const numbered = slots.map((slot) => ({
    ...slot,
    day: (Date.parse(slot.date) - FIRST_MONDAY) / DAY_MS - start,
  }));
  const between = (first, last) => numbered.filter(({ day }) => day >= first && day <= last);
  const lead = start % 7;
  const weekOf = (day) => Math.floor((day + lead) / 7);
  return {
    days,
    race,
    between,
    slots: numbered,
    asked: choices.sessionsPerWeek,
    weekOf,
    weeks: upTo(weekOf(days - 1) + 1).map((week) => between(week * 7 - lead, week * 7 + 6 - lead)),
    isFull: (week) => week > weekOf(-1) && week < weekOf(days),
    raceInReach: race !== null && race - (days - 1) <= 21,
    isChosen: (day) =>
      !choices.trainingDays || choices.trainingDays.includes(((start + day) % 7) + 1),
  };
}

const isDeload = (weeks, index) =>
  index > 0 && minutesOf(weeks[index]) <= 0.8 * minutesOf(weeks[index - 1]);
const easesForRace = ({ phase }) => phase === 'taper' || phase === 'recovery';

function* calendarRule({ slots, weeks, weekOf, isFull, days, race, asked, between, isChosen }) {
  for (const index of upTo(weeks.length).filter(isFull)) {
    const lighter = isDeload(weeks, index) || weeks[index].some(({ phase }) => phase === 'taper');
    const raceWeek = race !== null && weekOf(race) === index;
    const fewest = raceWeek || (asked >= 4 && lighter) ? asked - 1 : asked;
    if (outside(weeks[index].length, fewest, asked)) yield `1: the count of week ${index + 1}`;
  }
  if (slots.some(({ day }) => outside(day, 0, days - 1) || !isChosen(day))) yield '1: a day off';
  if (new Set(slots.map(({ day }) => day)).size < slots.length) yield '1: two in a day';
  if (race === null) return;
  if (between(race, race).length > 0) yield '1: race day';
  if (between(race + 1, race + 7).some(({ type }) => type !== 'recovery')) yield '1: recovery';
}

function* phasesRule({ slots, days, race, raceInReach, between }) {
  const order = ['base', 'build', 'specific', 'taper'];
  const span = raceInReach ? race : days;
  const before = between(0, span - 1);
  const ranks = before.map(({ phase }) => order.indexOf(phase));
  if (ranks.some((rank, index) => rank < (ranks[index - 1] ?? 0))) yield '2: order';
  if (!raceInReach && slots.some(({ phase }) => phase === 'taper')) yield '2: taper with no race';
  for (const { day, phase } of between(span + 1, days)) {
    if (phase !== (day <= span + 7 ? 'recovery' : 'base')) yield '2: after the race';
  }
  if (span < 70) return;

  // Rest days have no phase, so some placing of the three boundaries among them has to fit.
  const [builds, specifics, tapers] = [1, 2, 3].map((rank) => {
    const earliest = before.findLast((_, index) => ranks[index] < rank).day + 1;
    const latest = before.find((_, index) => ranks[index] >= rank)?.day ?? span;
    return upTo(latest - earliest + 1).map((step) => earliest + step);
  });
  const end = raceInReach ? race - 14 : days;
  const fits = (build, specific) =>
    !outside(build / span, 0.25, 0.45) &&
    !outside((specific - build) / span, 0.25, 0.45) &&
    !outside(end - specific, 14, 28);
  const sized = builds.some((build) => specifics.some((specific) => fits(build, specific)));
  if (!sized || !tapers.includes(end)) yield '2: sizes';
}

function* deloadRule({ weeks, weekOf, isFull, days, race }) {
  if (days < 56) return;
  let inARow = 0;
  for (const [index, week] of weeks.entries()) {
    const ordinary = isFull(index) && !week.some(easesForRace);
    const deload = ordinary && isDeload(weeks, index);
    if (deload && minutesOf(week) < 0.6 * minutesOf(weeks[index - 1])) yield '5: too deep';
    const raceWeek = race !== null && weekOf(race) === index;
    inARow = deload || raceWeek || week.every(easesForRace) ? 0 : inARow + 1;
    if (inARow > 4) yield `5: no deload by week ${index + 1}`;
  }
}

function* hardDaysRule({ slots, weeks, days, asked, between }) {
  const limitFor = (count) => [1, 1, 1, 2, 2, 2, 3, 3][count];
  const hardIn = (some) => some.filter(({ hard }) => hard).length;
  if (weeks.some((week) => hardIn(week) > limitFor(week.length))) yield '6: too many in a week';
  if (slots.some(({ day }) => hardIn(between(day, day + 1)) > 1)) yield '6: consecutive';
  for (const day of upTo(days)) {
    const seven = between(day, day + 6);
    if (hardIn(seven) > limitFor(asked)) yield '6: too many in 7 days';
    if (seven.filter(({ type }) => type !== 'recovery').length === 7) yield '6: no rest';
  }
}

function* taperRule({ weeks, weekOf, isFull, days, race, raceInReach, between, isChosen }) {
  if (!raceInReach) return;
  if (between(race - 2, race - 1).some(({ hard }) => hard)) yield '12: hard in the last 2 days';

  const touchDays = [3, 4, 5, 6].map((out) => race - out);
  const touch = between(race - 6, race - 3).find(({ hard }) => hard);
  const possible = touchDays.every((day) => day >= 0 && day < days) && touchDays.some(isChosen);
  if (possible && !(touch?.minutes <= 60)) yield '12: no short race-pace touch';

  // There is a peak to measure against only when a full week comes before the taper.
  if (!upTo(Math.max(0, weekOf(race - 14))).some(isFull)) return;
  const peak = Math.max(...weeks.map(minutesOf).slice(0, weekOf(race - 1) + 1));
  const shareOf = (from, to) => minutesOf(between(race - from, race - to)) / peak;
  if (race - 8 < days && outside(shareOf(14, 8), 0.6, 0.8)) yield '12: days 14 to 8';
  if (race - 1 < days && outside(shareOf(7, 1), 0.4, 0.59)) yield '12: days 7 to 1';
}

function breachesOf(block) {
  const outline = outlined(block);
  const rules = [calendarRule, phasesRule, deloadRule, hardDaysRule, taperRule];
  return rules.flatMap((rule) => [...rule(outline)]);
}

test('every length keeps the rules, with a race inside, after or absent', () => {
  const draws = fc.sample(fc.noBias(fc.nat(9999)), { seed: 5, numRuns: 182 * 2 * 6 }).values();
  const draw = (below) => draws.next().value % below;
  const broken = [];
  for (let days = 1; days <= 182; days += 1) {
    for (const sessionsPerWeek of [2 + (days % 3), 5 + (days % 3)]) {
      const start = draw(364);
      for (const race of [draw(2) ? days - 1 : draw(days), days + draw(30), null]) {
        const block = { start, days, sessionsPerWeek, race };
        const breaches = breachesOf(block);
        if (breaches.length > 0) broken.push({ ...block, breaches });
      }
    }
  }
  expect(broken.slice(0, 5)).toEqual([]);
});

test('a simulation week that loses a very long run is no deeper than a deload', () => {
  const runner = { trainingDays: [2, 3, 4, 6, 7], sessionMinutes: 168, weeklyRunM: 81_000 };
  expect(breachesOf({ start: 5, days: 121, sessionsPerWeek: 5, race: 28, ...runner })).toEqual([]);
});

test('chosen training days, session lengths and running volumes keep them too', () => {
  const blocks = fc
    .record({
      days: fc.integer({ min: 1, max: 182 }),
      sessionsPerWeek: fc.integer({ min: 2, max: 7 }),
    })
    .chain(({ days, sessionsPerWeek }) =>
      fc.record({
        days: fc.constant(days),
        sessionsPerWeek: fc.constant(sessionsPerWeek),
        start: fc.nat(363),
        race: fc.option(fc.nat(days + 30)),
        trainingDays: fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: sessionsPerWeek }),
        sessionMinutes: fc.option(fc.integer({ min: 20, max: 180 })),
        weeklyRunM: fc.option(fc.nat(90_000)),
        longestRunM: fc.option(fc.nat(25_000)),
      }),
    );
  fc.assert(
    fc.property(fc.noBias(blocks), (block) => {
      expect(breachesOf(block)).toEqual([]);
    }),
    { seed: 12, numRuns: 250 },
  );
});
