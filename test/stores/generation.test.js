// The generation store against lines that a test writes, including ones our server would not send.
import { test } from 'node:test';
import { expect } from 'expect';
import { until } from '../../dev/device/phone.js';
import { BLOCK_ID, planIn, rewriteIn, startRun, untilRun } from '../../dev/generate.js';
import { AiFailure } from '../../src/domain/ai/failures.js';
import { emptyOpenings } from '../../src/domain/generation/openings.js';
import { GENERATION_TIMEOUT_SEC } from '../../src/domain/generation/request.js';
import { put, remove } from '../../src/domain/records/changes.js';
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

test('a long block is saved a few sessions at a time, and goes to the server once it has ended', async () => {
  const { device, stores } = await open(undefined, { weeks: 4 });
  const sent = () =>
    [...device.server.documents.keys()].filter((path) => path.includes('/plannedSessions/'));
  const counts = new Set();
  stores.records.subscribe(({ plannedSessions }) => counts.add(plannedSessions.size));
  await startRun(stores, { prefs: { sessionsPerWeek: 5 } });
  await untilRun(stores, { landed: 9 });
  expect([[...counts], sent()]).toEqual([[0, 1, 3, 5, 7, 9], []]);

  const { landed } = await untilRun(stores);
  await until(stores.records, ({ pending }) => pending.size === 0);
  expect(sent()).toHaveLength(landed.length);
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

test('undoing a rename made during a run does not bring back “Generating”', async () => {
  const { device, stores } = await open();
  await startRun(stores);
  await untilRun(stores, { landed: 1 });
  const undoing = await device.commit([
    put('blocks', { ...planIn(stores).block, name: 'Renamed' }),
  ]);
  await untilRun(stores);
  await device.commit(undoing);
  expect(planIn(stores).block).toMatchObject({
    name: 'Spring race build',
    genStatus: 'complete',
    generation: { openings: [] },
  });
});

test('fault 15: a run on another device is left alone until it cannot still be going', async () => {
  const { device, stores } = await open(firstSlots(2));
  await generate(stores);
  await device.commit([put('blocks', { ...planIn(stores).block, genStatus: 'generating' })]);
  await device.syncNow();
  expect(statusIn(stores)).toBe('generating');

  device.skewMs = (GENERATION_TIMEOUT_SEC + 120) * 1000;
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

test('a rewrite is only proposed, and the session stays as it is', async () => {
  const { ai, stores } = await open(firstSlots(1));
  await generate(stores);
  const [session] = sessionsIn(stores);
  ai.answer = everySlot({ title: 'New' });
  expect(await rewriteIn(stores, { session })).toMatchObject({ title: 'New' });
  expect(sessionsIn(stores)).toEqual([session]);
});

test('consent that had not reached the server is pushed, and the request made again', async () => {
  const { ai, stores } = await open((request) => {
    if (ai.requests.length === 1) throw new AiFailure('consent');
    return firstSlots(1)(request);
  });
  const [first] = slotDatesIn(stores);
  expect(await generate(stores)).toMatchObject({ landed: [first], error: null });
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
