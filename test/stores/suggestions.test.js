// Each suggestion on a block made by hand, by the planner and by the AI, beside its near miss.
import { test } from 'node:test';
import { expect } from 'expect';
import { logDone } from '../../dev/athletes/midBlock.js';
import { logWith } from '../../dev/eval/chatAthlete.js';
import { speaksOfHarm } from '../../src/domain/health/pain.js';
import { readQuickAdd } from '../../src/domain/parsing/quickAdd.js';
import { isHard, totalsOf } from '../../src/domain/plan/volume.js';
import { chooseForRace } from '../../src/domain/race/ownPlan.js';
import { patch, put } from '../../src/domain/records/changes.js';
import { newFindings } from '../../src/domain/suggestions/faults.js';
import { ownAtStake, revisePlan } from '../../src/domain/suggestions/revise.js';
import { answerChange } from '../../src/domain/suggestions/suggestions.js';
import { plannedBetween } from '../../src/domain/suggestions/training.js';
import { readWork, workFrom } from '../../src/domain/workForm/workForm.js';
import { addDays } from '../../src/utils/days.js';
import { openMemoryDevice } from '../support/memoryServices.js';
import { MONDAY, openTraining, SOURCES } from '../support/suggestions.js';

const day = (offset) => addDays(MONDAY, offset);
const RACE = day(69);
const log = (fields) => put('loggedSessions', logWith({ id: 'extra', date: day(-1), ...fields }));
const kilometreIn = (durationSec) =>
  log({ purpose: 'test', work: [['run', { distanceM: 1000, durationSec }]] });
const note = (words) => log({ work: [], debrief: { note: words } });

const itemsAhead = (phone) => phone.ahead().flatMap(({ items }) => items);
const weekFrom = (from, phone) =>
  plannedBetween(phone.training().sessions, { from, to: addDays(from, 6) });
const minutesFrom = (from, phone) => totalsOf(weekFrom(from, phone), phone.training()).minutes;
const rulesBroken = (phone) => phone.findings().flatMap(({ rule, fix }) => (fix ? rule : []));
/** Logs the last `days` with this debrief, and everything before them as planned. */
const lately = (days, debrief) => (session, ago) => logDone(session, ago <= days ? debrief : {});
const until = (days) => (session, ago) => ago > days && logDone(session);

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

test('suggestion 1: a pace or load that was typed stays, beside its effort or not', async () => {
  const phone = await openTraining({ source: 'manual' });
  const text = 'Tempo run 5km at 4:50/km\nRun 2km at 6:10/km\nBack squat 3x5 @ 80% (100kg)';
  const typed = readQuickAdd(`${text}\nRun 1km at threshold pace`, phone.training());
  const { items } = readWork(workFrom(typed, phone.training()), phone.training(), {});
  const squat = log({ id: 'max', work: [['backSquat', { reps: 1, loadKg: 160 }]] });
  await phone.commit([
    patch('plannedSessions', phone.ahead()[0], { items }),
    kilometreIn(221),
    squat,
  ]);
  await phone.apply();
  const figures = phone.ahead()[0].items.map((item) => item.paceSecPerKm ?? item.loadKg);
  expect(figures).toEqual([290, 370, 100, 264]);
});

test('suggestion 1: loads follow a lift that beat or missed its plan, and not one done as planned', async () => {
  const isSquat = ({ exerciseId }) => exerciseId === 'backSquat';
  const squatsAfter = async (change, source) => {
    const phone = await openTraining({ source });
    const done = phone.training().logs.find(({ items }) => items.some(isSquat));
    const lifted = { ...done.items.find(isSquat), ...change(done.items.find(isSquat)) };
    await phone.commit([patch('loggedSessions', done, { items: [lifted] })]);
    const { title } = phone.suggestion() ?? {};
    if (title) await phone.apply();
    await phone.commit([patch('profile', phone.training().profile, { answers: null })]);
    expect(phone.suggestion()).toBeNull();
    return [title, itemsAhead(phone).find(isSquat).loadKg - lifted.loadKg];
  };
  expect(await squatsAfter(() => ({}))).toEqual([undefined, 0]);
  const overAGuess = await squatsAfter(() => ({ loadKg: 100 }), 'manual');
  expect(overAGuess).toEqual(['You’re stronger than your plan', 0]);
  // The next session already repeats the load, which is all that a missed rep calls for.
  expect(await squatsAfter(() => ({ each: [{}, {}, { reps: 5 }] }))).toEqual([undefined, 0]);
  expect(await squatsAfter(({ loadKg }) => ({ loadKg: loadKg + 10 }))).toEqual([
    'You’re stronger than your plan',
    0,
  ]);
  expect(await squatsAfter(({ loadKg }) => ({ loadKg: loadKg - 10 }))).toEqual([
    'Your loads may be too heavy',
    0,
  ]);
});

test('suggestion 2: three low days or short nights are enough, and two are not', async () => {
  const kindAfter = async (days, debrief) =>
    (await openTraining({ logOf: lately(days, debrief) })).suggestion()?.kind;
  expect(await kindAfter(6, { energy: 2 })).toBe('tiredness');
  expect(await kindAfter(6, { sleepHours: 5.5 })).toBe('tiredness');
  expect(await kindAfter(4, { energy: 1, sleepHours: 4 })).toBeUndefined();
});

test('suggestion 4: days of rest are skipped, start gently again, and are not then called missed', async () => {
  const phone = await openTraining();
  const intent = { type: 'rest', from: MONDAY, to: day(6) };
  const { changes } = revisePlan(intent, phone.training());
  await phone.commit([...changes, answerChange({ kind: 'harm' }, phone.training(), intent)]);
  expect(weekFrom(MONDAY, phone)).toEqual([]);
  phone.today = day(7);
  expect(rulesBroken(phone)).toEqual([]);
  expect(phone.suggestion()).toBeNull();
});

test('suggestion 4: pain and illness are told from the ordinary talk of training', () => {
  const harms = [
    'sharp pain in my left knee on lunges',
    'Achilles aching all day',
    'tweaked my back on the sled pull',
    'rolled ankle at 3k',
    'no problems running but my shoulder hurts',
    'I’ve got a stinking cold',
    'Felt feverish',
    'nearly blacked out on the rower',
  ];
  const harmless = [
    'Deep in the pain cave',
    'no pain at all today',
    'knee didn’t hurt, shin pain-free',
    'quads sore from Tuesday',
    'Back squats hurt so good',
    'I’ll go heavier next time',
    'Cold and wet. Calves a bit tight.',
    'back to back days, legs sore',
  ];
  expect([...harms, ...harmless].filter(speaksOfHarm)).toEqual(harms);
});

test('suggestion 5: a new division changes race loads, a new goal race pace, and a replan settles it', async () => {
  const phone = await openTraining();
  await phone.changeAim({ division: 'proMen' });
  await phone.apply();
  const isRaceSled = (item) => item.exerciseId === 'sledPush' && item.loadShare.share === 1;
  expect(itemsAhead(phone).find(isRaceSled).loadKg).toBe(202);

  const lastRacePace = () =>
    phone
      .ahead()
      .flatMap(({ phase, items }) => (phase === 'taper' ? [] : items))
      .findLast((item) => item.exerciseId === 'run' && item.effort === 'race');
  const { targets } = phone.training();
  await phone.commit([patch('targets', targets.get('run1k'), { targetSec: 360 })]);
  await phone.changeAim({ goalSec: 6000 });
  expect(lastRacePace().paceSecPerKm).toBeLessThan(320);
  await phone.apply();
  expect(lastRacePace().paceSecPerKm).toBe(325);

  await phone.changeAim({ raceDate: day(60) });
  const block = phone.training().blocks.get('spring');
  await phone.commit([patch('blocks', block, { generation: { ...block.generation, round: 2 } })]);
  expect(phone.suggestion()).toBeNull();
});

test('suggestion 5: a taper written by hand moves with the race, and full weeks fill the gap', async () => {
  const phone = await openTraining({ source: 'manual' });
  const { fix } = phone.findings().find(({ rule }) => rule === 'taper');
  const intent = { type: 'fix', blockId: 'spring', ...fix };
  await phone.commit(revisePlan(intent, phone.training()).changes);
  const idsBefore = (race) => weekFrom(addDays(race, -7), phone).map(({ id }) => id);
  const raceWeek = idsBefore(RACE);

  for (const raceDate of [day(83), day(55)]) {
    await phone.changeAim({ raceDate });
    await phone.apply();
    expect(idsBefore(raceDate)).toEqual(raceWeek);
    expect(minutesFrom(addDays(raceDate, -21), phone)).toBe(minutesFrom(MONDAY, phone));
  }
});

test('a dismissed suggestion stays away, on another phone too, until the evidence changes', async () => {
  const phone = await openTraining({ logOf: lately(7, { sleepHours: 5 }) });
  await phone.dismiss();
  await phone.device.syncNow();
  const other = await openMemoryDevice({ server: phone.device.server });
  expect(other.state('records').profile.get('me').answers.tiredness.evidence).toHaveLength(4);

  await phone.commit([logDone(phone.ahead()[0])]);
  expect(phone.suggestion()).toBeNull();
  phone.today = day(1);
  await phone.commit([logDone(phone.ahead()[0], { sleepHours: 4 })]);
  expect(phone.suggestion().kind).toBe('tiredness');
});

test('a week that was eased is not eased again for one more bad day, nor made hard by a refit', async () => {
  const phone = await openTraining({ logOf: lately(7, { over: 3 }) });
  await phone.apply();
  phone.today = day(1);
  await phone.commit([logDone(phone.ahead()[0], { over: 3 })]);
  expect(phone.suggestion()).toBeNull();

  const eased = weekFrom(MONDAY, phone);
  await phone.changeAim({ raceDate: day(83) });
  await phone.apply();
  expect(weekFrom(MONDAY, phone)).toEqual(eased);
});

test('sessions edited by hand are suggested for, and change only when the athlete includes them', async () => {
  const phone = await openTraining({ source: 'manual', logOf: lately(7, { over: 2 }) });
  await phone.commit(phone.ahead().map((one) => patch('plannedSessions', one, { edited: true })));
  const { intent } = phone.suggestion();
  expect(revisePlan(intent, phone.training()).changes).toEqual([]);
  expect(ownAtStake(intent, phone.training())).toHaveLength(4);
  expect((await phone.apply({ includesOwn: true })).edits).toHaveLength(4);
});

test('a race plan for another finish offers its pace to the last rehearsals, and to nothing else', async () => {
  const phone = await openTraining({ source: 'planner' });
  await phone.commit([chooseForRace(phone.training().profile, { basis: 'goal' })]);
  expect(phone.suggestion().detail).toBe('Your race plan now averages 5:10/km. Update your paces?');

  const before = phone.ahead();
  await phone.apply();
  const changed = phone.ahead().filter((session) => !before.includes(session));
  const raced = changed.flatMap(({ items }) =>
    items.filter(({ exerciseId, effort }) => exerciseId === 'run' && effort === 'race'),
  );
  expect(changed.map(({ phase }) => phase)).toEqual(['taper', 'taper']);
  expect(new Set(raced.map(({ paceSecPerKm }) => paceSecPerKm))).toEqual(new Set([310]));
  expect(phone.suggestion()).toBeNull();
});
