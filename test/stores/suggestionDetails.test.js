// What each suggestion leaves alone, and how answers to them are remembered.
import { test } from 'node:test';
import { expect } from 'expect';
import { logDone } from '../../dev/athletes/midBlock.js';
import { logWith } from '../../dev/eval/chatAthlete.js';
import { speaksOfHarm } from '../../src/domain/health/pain.js';
import { readQuickAdd } from '../../src/domain/parsing/quickAdd.js';
import { chooseForRace } from '../../src/domain/race/ownPlan.js';
import { patch } from '../../src/domain/records/changes.js';
import { describeEdit } from '../../src/domain/suggestions/describe.js';
import { ownAtStake, revisePlan } from '../../src/domain/suggestions/revise.js';
import { answerChange } from '../../src/domain/suggestions/suggestions.js';
import { readWork, workFrom } from '../../src/domain/workForm/workForm.js';
import { addDays } from '../../src/utils/days.js';
import { openMemoryDevice } from '../support/memoryServices.js';
import {
  day,
  itemsAhead,
  kilometreIn,
  lately,
  log,
  minutesFrom,
  MONDAY,
  openTraining,
  RACE,
  rulesBroken,
  weekFrom,
} from '../support/suggestions.js';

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

test('a preview lists a change to an item whose twin stays as it is', async () => {
  const phone = await openTraining();
  const sessionOf = (lastM) =>
    logWith({
      id: 's',
      date: MONDAY,
      work: [800, lastM].map((distanceM) => ['run', { distanceM }]),
    });
  const [before, after] = [800, 400].map((lastM) => ({
    ...phone.ahead()[0],
    groups: [],
    items: sessionOf(lastM).items,
  }));
  expect(describeEdit({ before, after }, phone.training()).lines).toEqual([
    { from: 'Run 800 m', to: 'Run 400 m' },
  ]);
});
