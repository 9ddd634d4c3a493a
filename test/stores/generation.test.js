// The generation store against lines that a test writes, including ones our server would not send.
import { test } from 'node:test';
import { expect } from 'expect';
import { until } from '../../dev/device/phone.js';
import {
  athleteWithBlock,
  BLOCK_ID,
  planIn,
  rewriteIn,
  startRun,
  untilRun,
} from '../../dev/generate.js';
import { AiFailure } from '../../src/domain/ai/failures.js';
import { blockToForm, readBlockForm } from '../../src/domain/blocks/blockForm.js';
import { shiftSessions } from '../../src/domain/blocks/shift.js';
import { emptyOpenings } from '../../src/domain/generation/openings.js';
import { put, remove } from '../../src/domain/records/changes.js';
import { addDays, toDate } from '../../src/utils/days.js';
import {
  datesOf,
  generate,
  retry,
  scriptedAi,
  sessionLine,
  sessionsIn,
  slotDatesIn,
  statusIn,
} from '../support/generation.js';
import { openMemoryDevice } from '../support/memoryServices.js';

const MONDAY = '2027-01-11';
const DAY_MS = 86_400_000;

const everySlot = (more) => (request) => request.slots.map((slot) => sessionLine(slot, more));
const firstSlots = (count, more) => (request) => everySlot(more)(request).slice(0, count);
const logOf = ({ id, date, items }, more) =>
  put('loggedSessions', {
    id: `log-${date}`,
    plannedSessionId: id,
    date,
    items,
    source: 'form',
    createdAt: 1,
    ...more,
  });

async function open(answer) {
  const ai = scriptedAi(answer);
  const changes = athleteWithBlock({ today: MONDAY });
  const device = await openMemoryDevice({ ai, changes, now: () => toDate(MONDAY).getTime() });
  return { ai, device, stores: device.stores };
}

test('a burst of lines is saved one session at a time, and the answers are remembered', async () => {
  const { device, stores } = await open();
  const counts = new Set();
  stores.records.subscribe(({ plannedSessions }) => counts.add(plannedSessions.size));
  await generate(stores, { prefs: { sessionsPerWeek: 3, avoid: ['jumping'] } });

  expect([...counts]).toEqual([0, 1, 2, 3, 4, 5, 6]);
  expect(statusIn(stores)).toBe('complete');
  expect(device.state('records').profile.get('me').planPrefs).toMatchObject({
    sessionsPerWeek: 3,
    avoid: ['jumping'],
  });
});

test('after Stop nothing further is saved, though every line has already arrived', async () => {
  const { stores } = await open();
  await startRun(stores);
  await untilRun(stores, { landed: 3 });
  stores.generation.getState().stop(BLOCK_ID);

  expect(await untilRun(stores)).toMatchObject({ error: null });
  expect(sessionsIn(stores)).toHaveLength(3);
  expect(statusIn(stores)).toBe('partial');
});

test('everyday: a stream that says done after 1 of 8 sessions is partial, and Retry asks for exactly 7', async () => {
  const { ai, stores } = await open(firstSlots(1));
  const dates = slotDatesIn(stores);
  await generate(stores);
  expect(statusIn(stores)).toBe('partial');

  ai.answer = everySlot();
  await retry(stores);
  expect(datesOf(ai.requests[1].slots)).toEqual(dates.slice(1));
  expect(datesOf(sessionsIn(stores))).toEqual(dates);
});

test('the app counts an invalid session as skipped, and ignores a repeat or a day it did not ask for', async () => {
  const { stores } = await open(({ slots: [first, second, ...rest] }) => [
    sessionLine(first),
    sessionLine(first, { title: 'Again' }),
    sessionLine({ date: '2027-01-17' }),
    sessionLine(second, { items: [{ reps: -1 }] }),
    { type: 'news' },
    ...rest.map((slot) => sessionLine(slot, { id: 'mine', type: 'recovery', minutes: 1 })),
  ]);
  const ask = { prefs: { sessionsPerWeek: 4, trainingDays: [1, 2, 4, 6] } };
  const dates = slotDatesIn(stores, ask);

  expect((await generate(stores, ask)).skipped).toEqual([dates[1]]);
  expect(datesOf(sessionsIn(stores))).toEqual(dates.toSpliced(1, 1));
  expect(
    sessionsIn(stores).filter(({ title, minutes }) => title === 'Again' || minutes === 1),
  ).toEqual([]);
  expect(statusIn(stores)).toBe('complete');
  expect(emptyOpenings(planIn(stores))).toMatchObject([{ skipped: true }]);
});

test('Retry leaves alone what the athlete edited, moved, deleted or added', async () => {
  const { ai, device, stores } = await open(firstSlots(3));
  const dates = slotDatesIn(stores);
  await generate(stores);
  const [edited, moved, deleted] = sessionsIn(stores);
  await device.commit([
    put('plannedSessions', { ...edited, title: 'Edited' }),
    put('plannedSessions', { ...moved, title: 'Moved', date: dates[3] }),
    remove('plannedSessions', deleted),
    put('plannedSessions', { ...edited, id: 'own', title: 'Added', date: dates[4] }),
  ]);

  ai.answer = everySlot({ title: 'New' });
  await retry(stores);
  expect(sessionsIn(stores).map(({ title }) => title)).toEqual([
    'Edited',
    'Moved',
    'Added',
    'New',
    'New',
    'New',
  ]);
  expect(statusIn(stores)).toBe('complete');
});

test('a Retry a week later writes no session for the days that have gone', async () => {
  const { ai, device, stores } = await open(firstSlots(1));
  const dates = slotDatesIn(stores);
  await generate(stores);
  device.skewMs = 7 * DAY_MS;
  await retry(stores);
  expect(datesOf(ai.requests[1].slots)).toEqual(dates.slice(4));
});

test('a replan keeps the past, and each old session until its replacement is saved', async () => {
  const { ai, device, stores } = await open(everySlot({ title: 'Old' }));
  await generate(stores, { prefs: { sessionsPerWeek: 3, trainingDays: [1, 3, 5] } });
  const past = sessionsIn(stores).slice(0, 3);
  const ahead = () =>
    sessionsIn(stores)
      .slice(3)
      .map(({ date, title }) => `${date.slice(8)} ${title}`);
  device.skewMs = 7 * DAY_MS;

  ai.answer = function* answer(request) {
    yield* firstSlots(1, { title: 'New' })(request);
    throw new AiFailure('network');
  };
  await generate(stores, { replan: true, prefs: { sessionsPerWeek: 2, trainingDays: [2, 4] } });
  expect(ahead()).toEqual(['19 New', '20 Old', '22 Old']);
  expect(statusIn(stores)).toBe('partial');

  ai.answer = everySlot({ title: 'New' });
  await retry(stores);
  expect(ahead()).toEqual(['19 New', '21 New']);
  expect(sessionsIn(stores).slice(0, 3)).toEqual(past);
});

test('a session logged or edited while a replan is on its way stays', async () => {
  const { ai, device, stores } = await open(everySlot({ title: 'Old' }));
  await generate(stores, { prefs: { sessionsPerWeek: 2 } });
  const [first, second] = sessionsIn(stores);
  ai.answer = async function* answer(request) {
    await device.commit([logOf(first), put('plannedSessions', { ...second, title: 'Edited' })]);
    yield* everySlot({ title: 'New' })(request);
  };
  await generate(stores, { replan: true, prefs: { sessionsPerWeek: 2 } });
  expect(sessionsIn(stores).map(({ title }) => title)).toEqual(['Old', 'Edited', 'New', 'New']);
});

test('a block renamed during its run keeps the name, and one deleted stays deleted', async () => {
  const { device, stores } = await open(firstSlots(2));
  await startRun(stores);
  await untilRun(stores, { landed: 1 });
  await device.commit([put('blocks', { ...planIn(stores).block, name: 'Renamed' })]);
  await untilRun(stores);
  expect(planIn(stores).block).toMatchObject({ name: 'Renamed', genStatus: 'partial' });

  await stores.generation.getState().retry(BLOCK_ID);
  await untilRun(stores, { landed: 1 });
  const undoing = await device.commit([remove('blocks', planIn(stores).block)]);
  await untilRun(stores);
  expect(planIn(stores)).toBeNull();

  await device.commit(undoing);
  await until(stores.records, () => statusIn(stores) !== 'generating');
  expect(statusIn(stores)).toBe('partial');
});

test('fault 15: a run on another device is left alone until it cannot still be going', async () => {
  const { device, stores } = await open(firstSlots(2));
  await generate(stores);
  await device.commit([put('blocks', { ...planIn(stores).block, genStatus: 'generating' })]);
  await device.syncNow();
  expect(statusIn(stores)).toBe('generating');

  device.skewMs = 11 * 60_000;
  await device.syncNow();
  await until(stores.records, () => statusIn(stores) !== 'generating');
  expect(statusIn(stores)).toBe('partial');
});

test('the request holds the last 28 days of logs, and nothing that names the athlete', async () => {
  const { ai, device, stores } = await open(() => []);
  const { items } = sessionLine({}).session;
  const debrief = { rpe: 9, note: '🏃'.repeat(1000) };
  await device.commit(
    [-28, -27, -1].map((days) => logOf({ date: addDays(MONDAY, days), items }, { debrief })),
  );
  await generate(stores, { focusNote: 'More sleds' });

  const [request] = ai.requests;
  expect(datesOf(request.recentLogs)).toEqual(['2026-12-15', '2027-01-10']);
  expect(request.recentLogs[0]).toMatchObject({
    work: 'Run 400 m',
    rpe: 9,
    note: `${'🏃'.repeat(249)}…`,
  });
  expect(request.focusNote).toBe('More sleds');
  expect(request.targets).toHaveLength(10);
  expect(JSON.stringify(request)).not.toMatch(/\bsam\b/i);
  expect(statusIn(stores)).toBe('failed');
});

test('a rewrite does not overwrite an edit made while it was being written', async () => {
  const { ai, device, stores } = await open(firstSlots(1));
  await generate(stores);
  const [session] = sessionsIn(stores);
  ai.answer = async function* answer(request) {
    await device.commit([put('plannedSessions', { ...session, title: 'Edited' })]);
    yield* everySlot()(request);
  };
  await expect(rewriteIn(stores, { session })).rejects.toThrow('This session changed meanwhile');
  expect(sessionsIn(stores)[0].title).toBe('Edited');
});

test('consent that had not reached the server is pushed, and the request made again', async () => {
  const { ai, stores } = await open((request) => {
    if (ai.requests.length === 1) throw new AiFailure('consent');
    return firstSlots(1)(request);
  });
  expect(await generate(stores)).toMatchObject({ landed: [MONDAY], error: null });
});

test('when the device fills up mid-run, the run says so and the block can be finished later', async () => {
  const { device, stores } = await open();
  const { capacity } = device.disk;
  await startRun(stores);
  await untilRun(stores, { landed: 2 });
  device.disk.capacity = 0;
  expect((await untilRun(stores)).error).toMatch(/full/);
  expect(sessionsIn(stores)).toHaveLength(2);

  device.disk.capacity = capacity;
  expect((await retry(stores)).landed).toHaveLength(6);
  expect(statusIn(stores)).toBe('complete');
});

test('a replan loses nothing after another device’s edit has put back an older block', async () => {
  const { ai, device, stores } = await open();
  const { block } = planIn(stores);
  const prefs = { sessionsPerWeek: 2 };
  await generate(stores, { prefs });
  await device.commit([put('blocks', { ...block, name: 'Renamed offline' })]);

  ai.answer = everySlot({ title: 'New' });
  await generate(stores, { prefs, replan: true });
  expect(sessionsIn(stores).map(({ title }) => title)).toEqual(['New', 'New', 'New', 'New']);
});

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
    expect(datesOf(sessionsIn(stores))).toEqual(later(dates, days));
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

test('a rewrite that is stopped as its session arrives changes nothing', async () => {
  const { ai, stores } = await open(firstSlots(1));
  await generate(stores);
  const [session] = sessionsIn(stores);
  ai.answer = (request) => {
    stores.generation.getState().stop(session.id);
    return everySlot({ title: 'New' })(request);
  };
  expect(await rewriteIn(stores, { session })).toBeNull();
  expect(sessionsIn(stores)).toEqual([session]);
});
