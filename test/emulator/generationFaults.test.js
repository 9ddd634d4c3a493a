// Generation through stops, lost connections and a model that goes wrong.
import '../../dev/fixDate.js';
import { test } from 'node:test';
import { expect } from 'expect';
import { onboardedAthlete } from '../../dev/athletes/onboarded.js';
import { until } from '../../dev/device/phone.js';
import { BLOCK_ID, startRun, untilRun } from '../../dev/generate.js';
import { watchModel } from '../../dev/model/faults.js';
import { readServer, seedAthlete } from '../../dev/seed.js';
import { AiFailure } from '../../src/domain/ai/failures.js';
import { asking, briefOf, inOrder, open, pace } from '../support/generating.js';
import { datesOf, generate, retry, sessionsIn, statusIn } from '../support/generation.js';

/** Starts a run whose model falls silent inside the fourth session, and waits for the first three. */
async function stallAfterThree({ stores, dates }) {
  const model = watchModel({ pace, fault: 'stall', from: dates[3] });
  await startRun(stores, { focusNote: model.tag });
  expect(await untilRun(stores, { landed: 3 })).toMatchObject({ running: true });
  return model;
}

const INTERRUPTIONS = {
  Stop: (device) => device.state('generation').stop(BLOCK_ID),
  'a lost connection': (device) => device.setOnline(false),
  'a kill, reopening offline,': (device) => {
    device.kill();
    device.setOnline(false);
    return device.reopen();
  },
};

for (const [name, interrupt] of Object.entries(INTERRUPTIONS)) {
  test(`fault 15: ${name} keeps the sessions, and Retry twice makes no duplicates`, async (t) => {
    const { device, uid, dates, stores: first } = await open(t);
    const model = await stallAfterThree({ stores: first, dates });
    const kept = sessionsIn(first).map(({ id, writeId }) => ({ id, writeId }));

    await interrupt(device);
    const { stores } = device;
    await until(stores.records, () => statusIn(stores) !== 'generating');
    expect(statusIn(stores)).toBe('partial');
    await model.lift();
    device.setOnline(true);
    await device.syncNow();
    expect(sessionsIn(stores)).toMatchObject(kept);

    await Promise.all([retry(stores), retry(stores)]);
    await retry(stores);
    await device.syncNow();
    expect(sessionsIn(stores).slice(0, 3)).toMatchObject(kept);
    expect(datesOf(await readServer(uid, 'plannedSessions'))).toEqual(dates);
    expect(await readServer(uid, 'blocks')).toMatchObject([{ genStatus: 'complete' }]);
    expect((await device.state('account').readAccount()).aiUsage.used).toBe(4);
  });
}

// A reset connection also loses what was still unread, so `drop` comes at the start of a week.
const KEPT = { length: 6, content_filter: 6, error: 6, silent: 6, drop: 4 };

for (const [fault, kept] of Object.entries(KEPT)) {
  test(`fault 16: a model stream ending in "${fault}" keeps the whole sessions and is partial`, async (t) => {
    const { stores, dates } = await open(t);
    const run = await generate(stores, asking({ fault, from: dates[kept] }));
    expect(datesOf(sessionsIn(stores))).toEqual(dates.slice(0, kept));
    expect(run).toMatchObject({ skipped: [], error: new AiFailure('model').message });
    expect(statusIn(stores)).toBe('partial');
  });
}

test('fault 16: a 429 fails in our words, and Retry completes the block once it passes', async (t) => {
  const { stores, dates } = await open(t);
  const model = watchModel({ pace, fault: 429 });
  const run = await generate(stores, { focusNote: model.tag });
  expect(run.error).toBe(new AiFailure('busy').message);
  expect(statusIn(stores)).toBe('failed');

  await model.lift();
  expect(inOrder(await retry(stores))).toMatchObject({ landed: dates, error: null });
  expect(statusIn(stores)).toBe('complete');
});

test('fault 16: lines and characters split across chunks arrive whole', async (t) => {
  const { stores } = await open(t);
  await generate(stores, asking({ fault: 'split' }));
  const whole = sessionsIn(stores).filter(({ notes }) => notes.startsWith('Zügig – 4 × 1 km 🏃'));
  expect(whole).toHaveLength(8);
});

test('fault 16: an answer inside a Markdown fence is read', async (t) => {
  const { stores, dates } = await open(t);
  expect(inOrder(await generate(stores, asking({ fault: 'fence' }))).landed).toEqual(dates);
});

test('fault 16: an unusable session is asked for once more, then skipped and counted', async (t) => {
  const { stores, dates } = await open(t);
  const model = watchModel({ pace, fault: 'invalid', on: dates[1] });
  const run = inOrder(await generate(stores, { focusNote: model.tag }));
  expect(run).toMatchObject({ landed: dates.toSpliced(1, 1), skipped: [dates[1]], error: null });
  expect(statusIn(stores)).toBe('complete');

  const again = (await model.lift()).map(briefOf).filter(({ problems }) => problems.length > 0);
  expect(again).toMatchObject([{ slots: [{ date: dates[1] }], problems: [{ date: dates[1] }] }]);
  expect(await retry(stores)).toMatchObject({ landed: [dates[1]], skipped: [] });
});

test('a session that is right at the second ask still lands', async (t) => {
  const { stores, dates } = await open(t);
  const run = await generate(stores, asking({ fault: 'invalid', on: dates[1], once: true }));
  expect(inOrder(run)).toMatchObject({ landed: dates, skipped: [] });
});

test('fault 10: nothing of a stream reaches the account that signs in next', async (t) => {
  const opened = await open(t);
  const { device, stores, uid } = opened;
  const firstLogin = device.login;
  const next = await seedAthlete({ changes: onboardedAthlete() });
  const model = await stallAfterThree(opened);

  await device.state('account').signOut({ force: true });
  device.login = next.login;
  await device.signIn();
  await model.lift();
  await device.syncNow();
  expect(device.uid).toBe(next.uid);
  expect(device.state('generation').runs.size).toBe(0);
  for (const kind of ['blocks', 'plannedSessions']) {
    expect(device.state('records')[kind].size).toBe(0);
    expect(await readServer(next.uid, kind, { tombstones: true })).toEqual([]);
  }

  await device.state('account').signOut({ force: true });
  device.login = firstLogin;
  await device.signIn();
  await device.syncNow();
  await until(stores.records, () => statusIn(stores) === 'partial');
  await device.syncNow();
  expect(await readServer(uid, 'plannedSessions')).toHaveLength(3);
});
