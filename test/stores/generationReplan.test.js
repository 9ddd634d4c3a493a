// Replanning and finishing a block, by the AI or the planner.
import { test } from 'node:test';
import { expect } from 'expect';
import { until } from '../../dev/device/phone.js';
import { BLOCK_ID, planIn, startRun, untilRun } from '../../dev/generate.js';
import { AiFailure } from '../../src/domain/ai/failures.js';
import { storedDraft } from '../../src/domain/drafts/stored.js';
import { patch, put, remove } from '../../src/domain/records/changes.js';
import { consentChange } from '../../src/domain/sync/consent.js';
import { contentOf } from '../../src/domain/sync/versions.js';
import { sessionFromPlan } from '../../src/domain/timer/sessions.js';
import { DAY_MS, weekdayOf } from '../../src/utils/days.js';
import {
  build,
  buildTheRest,
  datesOf,
  generate,
  sessionsIn,
  slotDatesIn,
  statusIn,
} from '../support/generation.js';
import { everySlot, firstSlots, logOf, open } from '../support/scriptedBlock.js';

const SPIN = { weekday: 2, title: 'Spin', type: 'mixed', minutes: 45, intensity: 'hard' };
const WITH_SPIN = { sessionsPerWeek: 4, fixedSessions: [SPIN] };

const fixedIn = (stores) => sessionsIn(stores).filter(({ fixed }) => fixed);
const failWith = (code) => () => {
  throw new AiFailure(code);
};

for (const code of ['allowance', 'model']) {
  test(`a replan that fails for “${code}” leaves the block exactly as it was`, async () => {
    const { ai, stores } = await open();
    await generate(stores);
    const [{ block }, sessions] = [planIn(stores), sessionsIn(stores)];
    ai.answer = failWith(code);
    const run = await generate(stores, { replan: true, prefs: WITH_SPIN });

    expect(run).toMatchObject({ unchanged: true, error: new AiFailure(code).message });
    expect(planIn(stores).block).toMatchObject({
      genStatus: 'complete',
      generation: block.generation,
    });
    expect(sessionsIn(stores)).toEqual(sessions);
  });
}

test('a replan that dies with the app before its first session is taken back', async () => {
  const { ai, device } = await open();
  await generate(device.stores);
  ai.answer = async function* never() {
    yield await new Promise(() => {});
  };
  await startRun(device.stores, { replan: true });
  device.kill();
  await device.reopen();
  await until(device.stores.records, () => statusIn(device.stores) !== 'generating');
  expect(statusIn(device.stores)).toBe('complete');
});

for (const [writer, replan] of [
  ['the AI', generate],
  ['the planner', build],
]) {
  test(`a replan by ${writer} leaves past, logged, started, edited, added and fixed sessions and races`, async () => {
    const { device, stores } = await open(everySlot(), { weeks: 4 });
    await generate(stores, { prefs: WITH_SPIN });
    const [past, , logged, started, edited, ...others] = sessionsIn(stores).filter(
      ({ fixed }) => !fixed,
    );
    const [forAdded, forRace] = others;
    await device.commit([
      logOf(logged),
      patch('plannedSessions', edited, { edited: true }),
      put('plannedSessions', { ...forAdded, id: 'added' }),
      put('plannedSessions', { ...forRace, id: 'race', purpose: 'race' }),
    ]);
    const form = { log: { id: 'begun', plannedSessionId: started.id } };
    stores.drafts.getState().write(`log/${started.id}`, storedDraft({ form, opened: {} }));
    device.skewMs = weekdayOf(past.date) * DAY_MS;
    const before = sessionsIn(stores);
    const survivors = () =>
      before.filter((session) => sessionsIn(stores).includes(session)).map(({ id }) => id);
    const always = [past, logged, started, { id: 'race' }, ...fixedIn(stores)].map(({ id }) => id);

    await replan(stores, { replan: true, prefs: WITH_SPIN });
    expect(survivors().sort()).toEqual([...always, edited.id, 'added'].sort());
    expect(fixedIn(stores)).toHaveLength(4);

    await replan(stores, { replan: true, replacesOwn: true, prefs: WITH_SPIN });
    expect(survivors().sort()).toEqual(always.sort());
  });

  test(`a class that has changed day moves with a replan by ${writer}`, async () => {
    const { stores } = await open();
    await replan(stores, { prefs: WITH_SPIN });
    const prefs = { ...WITH_SPIN, fixedSessions: [{ ...SPIN, weekday: 4 }] };
    await replan(stores, { replan: true, prefs });
    expect(datesOf(fixedIn(stores))).toEqual(['2027-01-14', '2027-01-21']);
    expect(sessionsIn(stores)).toHaveLength(8);
  });
}

test('the planner fills a partial block’s gaps, and brings back nothing that was deleted', async () => {
  const { ai, device, stores } = await open(firstSlots(2, { title: 'By AI' }));
  await generate(stores, { prefs: WITH_SPIN });
  await device.commit([remove('plannedSessions', fixedIn(stores)[1])]);
  await buildTheRest(stores);

  expect(ai.requests).toHaveLength(1);
  expect(sessionsIn(stores)).toHaveLength(7);
  expect(sessionsIn(stores).filter(({ title }) => title === 'By AI')).toHaveLength(2);
  expect(fixedIn(stores)).toHaveLength(1);
  expect(statusIn(stores)).toBe('complete');
});

test('the planner fills a failed block, classes included', async () => {
  const { stores } = await open(failWith('model'));
  await generate(stores, { prefs: WITH_SPIN });
  expect([statusIn(stores), sessionsIn(stores)]).toEqual(['failed', []]);
  await buildTheRest(stores);
  expect([sessionsIn(stores).length, fixedIn(stores).length]).toEqual([8, 2]);
});

test('a block stores what was asked and its open days, and nothing that the planner decides', async () => {
  const { stores } = await open(firstSlots(7));
  const dates = slotDatesIn(stores);
  await generate(stores);
  const { generation } = planIn(stores).block;
  expect(generation.openings).toEqual([{ date: dates[7], replaces: [], skipped: false }]);
  expect(JSON.stringify(generation)).not.toMatch(/paces|loadsKg|phase|division/);
});

test('while one week stalls, later weeks land and the run says that it is slow', async () => {
  let carryOn;
  const { device, stores } = await open(async function* answer(request) {
    const lines = everySlot()(request);
    yield* lines.slice(4);
    await new Promise((resolve) => (carryOn = resolve));
    yield* lines.slice(0, 4);
  });
  await startRun(stores);
  expect(await untilRun(stores, { landed: 4 })).toMatchObject({ slow: false });
  await device.skip(20_000);
  expect(stores.generation.getState().runs.get(BLOCK_ID).slow).toBe(true);

  await new Promise(setImmediate);
  carryOn();
  expect(await untilRun(stores)).toMatchObject({ slow: false, error: null });
  expect(sessionsIn(stores)).toHaveLength(8);
});

test('generating on a phone that has not heard of a withdrawal does not give consent back', async () => {
  const { device, stores } = await open(failWith('consent'));
  const profile = () => device.state('records').profile.get('me');
  device.server.receive([put('profile', { ...profile(), aiConsentAt: null })]);
  device.skewMs = 60_000;
  await generate(stores, { prefs: { sessionsPerWeek: 3 } });
  await device.syncNow();
  expect(profile()).toMatchObject({ aiConsentAt: null, planPrefs: { sessionsPerWeek: 3 } });
});

test('withdrawing consent ends a run at once', async () => {
  const { device, stores } = await open();
  await startRun(stores);
  await untilRun(stores, { landed: 2 });
  const profile = device.state('records').profile.get('me');
  await device.commit([consentChange(profile, { given: false, now: 2 })]);
  await untilRun(stores);
  expect([statusIn(stores), sessionsIn(stores).length]).toEqual(['partial', 2]);
});

test('a replan by the AI can be undone, but for what has been logged of it since', async () => {
  const { ai, device, stores } = await open();
  await generate(stores);
  const contentsIn = () => [planIn(stores).block, ...sessionsIn(stores)].map(contentOf);
  const before = contentsIn();
  ai.answer = everySlot({ title: 'Anew' });

  await generate(stores, { replan: true, prefs: WITH_SPIN });
  await stores.generation.getState().undoReplan(BLOCK_ID);
  expect(contentsIn()).toEqual(before);

  await generate(stores, { replan: true });
  await device.commit([logOf(sessionsIn(stores)[0])]);
  await stores.generation.getState().undoReplan(BLOCK_ID);
  expect(sessionsIn(stores).filter(({ title }) => title === 'Anew')).toHaveLength(1);
});

test('a replan leaves the session that is in the timer', async () => {
  const { stores } = await open();
  await generate(stores);
  const [timed] = sessionsIn(stores);
  stores.timer.getState().prepare(sessionFromPlan(timed));
  expect(planIn(stores).startedIds.size).toBe(0);
  stores.timer.getState().start();
  await generate(stores, { replan: true });
  expect(sessionsIn(stores)).toContain(timed);
});
