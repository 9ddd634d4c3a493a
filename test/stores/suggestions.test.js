// Each suggestion on a block made by hand, by the planner and by the AI, beside its near miss.
import { test } from 'node:test';
import { expect } from 'expect';
import { logDone } from '../../dev/athletes/midBlock.js';
import { isHard, totalsOf } from '../../src/domain/plan/volume.js';
import { patch } from '../../src/domain/records/changes.js';
import { newFindings } from '../../src/domain/suggestions/faults.js';
import { revisePlan } from '../../src/domain/suggestions/revise.js';
import { answerChange } from '../../src/domain/suggestions/suggestions.js';
import { plannedBetween } from '../../src/domain/suggestions/training.js';
import { addDays } from '../../src/utils/days.js';
import {
  day,
  itemsAhead,
  kilometreIn,
  lately,
  minutesFrom,
  MONDAY,
  note,
  openTraining,
  RACE,
  rulesBroken,
  SOURCES,
  until,
  weekFrom,
} from '../support/suggestions.js';

for (const source of SOURCES) {
  test(`suggestion 1: a test 39 s faster updates the paces of the ${source} block, and 5 s does not`, async () => {
    const phone = await openTraining({ source });
    await phone.commit([kilometreIn(255)]);
    expect(phone.suggestion()).toBeNull();

    await phone.commit([kilometreIn(221)]);
    expect(phone.suggestion().detail).toBe('Yesterday’s 1 km was 3:41. Update your paces?');
    await phone.apply();
    const easy = itemsAhead(phone).filter(
      (one) => one.exerciseId === 'run' && one.effort === 'easy',
    );
    expect(new Set(easy.map(({ paceSecPerKm }) => paceSecPerKm))).toEqual(new Set([326]));
    expect(rulesBroken(phone)).not.toContain('pace');
    expect(phone.suggestion()).toBeNull();
  });

  test(`suggestion 2: a week of RPE 9 eases the ${source} block, and one bad day does not`, async () => {
    const strained = { rpe: 9, sleepHours: 5 };
    expect((await openTraining({ source, logOf: lately(2, strained) })).suggestion()).toBeNull();

    const phone = await openTraining({ source, logOf: lately(7, strained) });
    const [before, nextWeek] = [minutesFrom(MONDAY, phone), weekFrom(day(7), phone)];
    expect(phone.suggestion().reason.join('')).toMatch(/averaged RPE 9 where .*5 h of sleep\.$/);
    await phone.apply();
    expect(weekFrom(MONDAY, phone).filter(isHard)).toEqual([]);
    expect(minutesFrom(MONDAY, phone) / before).toBeGreaterThan(0.6);
    expect(minutesFrom(MONDAY, phone) / before).toBeLessThan(0.8);
    expect(weekFrom(day(7), phone)).toEqual(nextWeek);
    expect(phone.suggestion()).toBeNull();
  });

  test(`suggestion 3: a missed fortnight of the ${source} block is picked up gently, and two missed sessions are not`, async () => {
    expect((await openTraining({ source, logOf: until(4) })).suggestion()).toBeNull();
    expect((await openTraining({ source, logOf: until(6) })).suggestion().kind).toBe('absence');

    const phone = await openTraining({ source, weeksIn: 7, logOf: until(14) });
    const taper = () => phone.ahead().filter(({ date }) => date >= day(20));
    const before = taper();
    expect(phone.suggestion().detail).toMatch(/^8 sessions missed/);
    await phone.apply();
    expect(phone.ahead().find(isHard).date >= day(3)).toBe(true);
    expect(minutesFrom(MONDAY, phone)).toBeLessThanOrEqual(0.7 * minutesFrom(day(-22), phone));
    expect(rulesBroken(phone)).not.toContain('avoidAndReturn');
    expect(taper()).toEqual(before);
    expect(phone.suggestion()).toBeNull();
  });

  test(`suggestion 3: after seven weeks off, even the taper of the ${source} block starts gently`, async () => {
    const phone = await openTraining({ source, weeksIn: 10, logOf: until(49) });
    const before = minutesFrom(MONDAY, phone);
    expect(phone.suggestion().title).toBe('Welcome back');
    await phone.apply();
    const runs = phone.ahead().map((session) => totalsOf([session], phone.training()).runM);
    expect(Math.max(...runs)).toBeLessThanOrEqual(5500);
    expect(weekFrom(day(-4), phone).filter((one) => one.date >= MONDAY && isHard(one))).toEqual([]);
    expect(minutesFrom(MONDAY, phone)).toBeLessThan(before);
    expect(phone.suggestion()?.kind).not.toBe('absence');
  });

  test(`suggestion 4: a sore shin is asked about and kept off in the ${source} block, and sore legs are not`, async () => {
    const phone = await openTraining({ source });
    await phone.commit([note('Legs sore, and the sleds hurt.')]);
    expect(phone.suggestion()).toBeNull();

    await phone.commit([note('Good pace. Shin sore again')]);
    expect(phone.suggestion()).toMatchObject({ detail: 'Yesterday you wrote “Shin sore again”' });
    const intent = { type: 'avoid', from: MONDAY, to: day(6), movements: ['running', 'jumping'] };
    const { changes } = revisePlan(intent, phone.training());
    await phone.commit([...changes, answerChange(phone.suggestion(), phone.training(), intent)]);
    expect(totalsOf(weekFrom(MONDAY, phone), phone.training()).runM).toBe(0);
    expect(
      weekFrom(MONDAY, phone)
        .map(({ title }) => title)
        .join('|'),
    ).not.toMatch(/ run, no running/);
    expect(weekFrom(MONDAY, phone)).toHaveLength(4);
    expect(totalsOf(weekFrom(day(7), phone), phone.training()).runM).toBeGreaterThan(10_000);
    expect(phone.suggestion()).toBeNull();
  });

  for (const days of [-16, -2, 1, 21]) {
    test(`suggestion 5: a race moved by ${days} days refits the ${source} block, and one moved back does not`, async () => {
      const phone = await openTraining({ source });
      const raceDate = addDays(RACE, days);
      await phone.changeAim({ raceDate });
      await phone.changeAim({ raceDate: RACE });
      expect(phone.suggestion()).toBeNull();

      await phone.changeAim({ raceDate });
      await phone.apply();
      const eve = plannedBetween(phone.ahead(), { from: addDays(raceDate, -2), to: raceDate });
      expect(eve.filter((one) => isHard(one) || one.date === raceDate)).toEqual([]);
      expect(weekFrom(addDays(raceDate, -7), phone).length).toBeGreaterThan(1);
      expect(rulesBroken(phone).filter((rule) => /taper|calendar/.test(rule))).toEqual([]);
      expect(phone.suggestion()).toBeNull();
    });
  }

  test(`suggestion 6: two easy, whole weeks step the ${source} block up, and one missed session or a point of RPE does not`, async () => {
    const oneMissed = (session, ago) => ago !== 9 && logDone(session, { over: -2 });
    expect((await openTraining({ source, logOf: oneMissed })).suggestion()).toBeNull();
    expect(
      (await openTraining({ source, logOf: lately(14, { over: -1 }) })).suggestion(),
    ).toBeNull();

    const phone = await openTraining({ source, logOf: lately(14, { over: -2 }) });
    const [training, before] = [phone.training(), minutesFrom(MONDAY, phone)];
    const revision = await phone.apply();
    expect(minutesFrom(MONDAY, phone) / before).toBeGreaterThan(1.04);
    expect(minutesFrom(MONDAY, phone) / before).toBeLessThanOrEqual(1.1);
    expect(newFindings(revision, training, { risksOnly: true })).toEqual([]);
    expect(phone.suggestion()).toBeNull();
  });
}

test('nobody is welcomed back until their holiday is over', async () => {
  const phone = await openTraining({ logOf: (session, ago) => ago > 9 && logDone(session) });
  const planPrefs = { sessionsPerWeek: 4, away: [{ from: day(-1), to: day(1), kit: null }] };
  await phone.commit([patch('profile', phone.training().profile, { planPrefs })]);
  expect(phone.suggestion()).toBeNull();
  phone.today = day(2);
  expect(phone.suggestion().title).toBe('Welcome back');
});
