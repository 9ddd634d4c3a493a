// An unfinished block whose dates, race or athlete change before it is finished.
import { test } from 'node:test';
import { expect } from 'expect';
import { planIn, startRun } from '../../dev/generate.js';
import { blockToForm, readBlockForm } from '../../src/domain/blocks/blockForm.js';
import { shiftSessions } from '../../src/domain/blocks/shift.js';
import { genStatusOf } from '../../src/domain/generation/openings.js';
import { patch, put } from '../../src/domain/records/changes.js';
import { addDays, DAY_MS } from '../../src/utils/days.js';
import {
  datesOf,
  generate,
  retry,
  sessionLine,
  sessionsIn,
  slotDatesIn,
  statusIn,
} from '../support/generation.js';
import { everySlot, firstSlots, logOf, MONDAY, open } from '../support/scriptedBlock.js';

const later = (dates, days) => dates.map((date) => addDays(date, days));
const shiftIn = (stores, options) =>
  shiftSessions({ ...planIn(stores), loggedIds: new Set(), fromDate: MONDAY, ...options });
function redated(stores, fields) {
  const plan = planIn(stores);
  const form = { ...blockToForm(plan.block, plan), ...fields };
  return readBlockForm(form, { ...plan, loggedIds: new Set() }).changes;
}

for (const days of [3, -7]) {
  test(`empty slots move with sessions shifted by ${days} days, and Retry fills them there`, async () => {
    const { ai, device, stores } = await open(firstSlots(3, { title: 'First' }));
    const dates = slotDatesIn(stores);
    await generate(stores);
    await device.commit(shiftIn(stores, { days, stretch: true }).changes);

    ai.answer = everySlot();
    await retry(stores);
    const stillWanted = later(dates, days).filter((date, at) => at < 3 || date >= MONDAY);
    expect(datesOf(sessionsIn(stores))).toEqual(stillWanted);
    expect(sessionsIn(stores).filter(({ title }) => title === 'First')).toHaveLength(3);
    expect(statusIn(stores)).toBe('complete');
  });
}

test('sessions that arrive after a shift land on their shifted days', async () => {
  const { device, stores } = await open(async function* answer(request) {
    yield* firstSlots(3)(request);
    await device.commit(shiftIn(stores, { days: 2, stretch: true }).changes);
    yield* everySlot()(request).slice(3);
  });
  const dates = slotDatesIn(stores);
  await generate(stores);
  expect(datesOf(sessionsIn(stores))).toEqual(later(dates, 2));
  expect(statusIn(stores)).toBe('complete');
});

test('a shift after an unfinished replan does not leave both the old and the new sessions', async () => {
  const { ai, device, stores } = await open();
  await generate(stores, { prefs: { sessionsPerWeek: 2, trainingDays: [1, 4] } });
  ai.answer = firstSlots(1);
  await generate(stores, { replan: true, prefs: { sessionsPerWeek: 2, trainingDays: [2, 6] } });
  await device.commit(shiftIn(stores, { days: 3 }).changes);

  ai.answer = everySlot();
  await retry(stores);
  expect(datesOf(sessionsIn(stores))).toEqual([
    '2027-01-15',
    '2027-01-17',
    '2027-01-21',
    '2027-01-24',
  ]);
});

test('a block moved a month on takes its empty slots along', async () => {
  const { ai, device, stores } = await open(firstSlots(3));
  const dates = slotDatesIn(stores);
  await generate(stores);
  await device.commit(
    redated(stores, { startDate: '2027-02-08', endDate: '2027-02-21', shiftDays: 28 }),
  );

  ai.answer = everySlot();
  expect(await retry(stores)).toMatchObject({ error: null });
  expect(datesOf(sessionsIn(stores))).toEqual(later(dates, 28));
});

test('a block cut short of all its empty slots is no longer partial', async () => {
  const { device, stores } = await open(firstSlots(4));
  await generate(stores);
  await device.commit(redated(stores, { endDate: '2027-01-17' }));
  expect(statusIn(stores)).toBe('none');
});

test('Retry after a change of division asks for the new division’s loads', async () => {
  const { ai, device, stores } = await open(() => []);
  await generate(stores);
  const profile = device.state('records').profile.get('me');
  await device.commit([put('profile', { ...profile, division: 'openWomen' })]);
  await retry(stores);
  await generate(stores);

  const [men, retried, women] = ai.requests.map(({ slots }) => slots.map((slot) => slot.loadsKg));
  expect(ai.requests[1].options.division).toBe('openWomen');
  expect(retried).toEqual(women);
  expect(retried).not.toEqual(men);
});

test('an outline with no slots is refused in words, and the block is not marked failed', async () => {
  const { device, stores } = await open();
  await device.commit(redated(stores, { endDate: MONDAY }));
  const prefs = { sessionsPerWeek: 2, trainingDays: [6, 7] };
  await expect(startRun(stores, { prefs })).rejects.toThrow('This block has no days left to plan.');
  expect(statusIn(stores)).toBe('none');
});

test('Retry after the race has moved plans for the new date, at today’s paces', async () => {
  const raceDate = addDays(MONDAY, 83);
  const { ai, device, stores } = await open(firstSlots(4), { weeks: 12, raceDate });
  await generate(stores);
  const moved = addDays(raceDate, -21);
  const { items } = sessionLine({}).session;
  const fastKm = [{ ...items[0], distanceM: 1000, durationSec: 215 }];
  await device.commit([
    patch('profile', device.state('records').profile.get('me'), { raceDate: moved }),
    logOf({ date: MONDAY, items: fastKm }, { purpose: 'test' }),
  ]);
  ai.answer = () => [];
  await retry(stores);

  const [first, { options, slots }] = ai.requests;
  const within = (from, to) =>
    slots.filter(({ date }) => date >= addDays(moved, from) && date <= addDays(moved, to));
  expect(options.raceDate).toBe(moved);
  expect(options.paces.easy).toBeLessThan(first.options.paces.easy);
  expect(within(-7, -1).map(({ phase }) => phase)).toContain('taper');
  expect(within(-13, 0).filter(({ purpose }) => purpose === 'simulation')).toEqual([]);
  expect(within(-2, 3).filter(({ hard }) => hard)).toEqual([]);
  expect(within(0, 0)).toEqual([]);
});

test('Retry after the race has moved later trains through the old race week', async () => {
  const raceDate = addDays(MONDAY, 40);
  const { ai, device, stores } = await open(firstSlots(4), { weeks: 12, raceDate });
  await generate(stores);
  const profile = device.state('records').profile.get('me');
  await device.commit([patch('profile', profile, { raceDate: addDays(MONDAY, 82) })]);
  ai.answer = () => [];
  await retry(stores);
  const aroundOldRace = ({ date }) => date >= addDays(MONDAY, 35) && date < addDays(MONDAY, 49);
  expect(ai.requests[1].slots.filter(aroundOldRace)).toHaveLength(8);
});

test('a block that ended one short settles once that day has passed', async () => {
  const { device, stores } = await open((request) => everySlot()(request).toSpliced(1, 1));
  await generate(stores);
  expect(genStatusOf(planIn(stores))).toBe('partial');
  device.skewMs = 6 * DAY_MS;
  expect(genStatusOf(planIn(stores))).toBe('none');
});

test('a block that began nine days ago is generated from today', async () => {
  const { device, stores } = await open(everySlot(), { weeks: 3 });
  device.skewMs = 9 * DAY_MS;
  await generate(stores);
  expect(sessionsIn(stores).length).toBeGreaterThan(4);
  expect(sessionsIn(stores).filter(({ date }) => date < addDays(MONDAY, 9))).toEqual([]);
  expect(statusIn(stores)).toBe('complete');
});
