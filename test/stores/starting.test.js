// A start shows Today from recent records, and reads the history afterwards.
import { test } from 'node:test';
import { expect } from 'expect';
import fc from 'fast-check';
import range from 'lodash/range.js';
import { until } from '../../dev/device/phone.js';
import { aBlock, aLog, aMessage, aSession } from '../../dev/device/records.js';
import { startRun } from '../../dev/generate.js';
import { calendarDays } from '../../src/domain/blocks/calendarDays.js';
import { BUILT_IN_LIBRARY } from '../../src/domain/library/library.js';
import { newestFirst } from '../../src/domain/logs/logs.js';
import { remove } from '../../src/domain/records/changes.js';
import { sessionFromPlan } from '../../src/domain/timer/sessions.js';
import { agendaOf, placeInBlock } from '../../src/domain/today/agenda.js';
import { createStores } from '../../src/stores/createStores.js';
import { createGenerationStore } from '../../src/stores/generationStore.js';
import { addDays, DAY_MS, listDays, mondayOf, toDate, toDay } from '../../src/utils/days.js';
import { statusIn } from '../support/generation.js';
import { idsOn, openPhone, shownOn } from '../support/memoryPhones.js';
import { open as openBlock } from '../support/scriptedBlock.js';

const TODAY = '2027-03-17';
const LOGS = 'loggedSessions';
const on = (offset) => ({ date: addDays(TODAY, offset) });

/** Sixty days of sessions, each with its log, one session today, and forty from three weeks on. */
async function openVeteran() {
  const clock = { at: toDate(TODAY).getTime() };
  const history = range(1, 61).flatMap((ago) => [
    aSession(`s${ago}`, { ...on(-ago), order: ago, phase: ago % 2 ? 'base' : 'build' }),
    aLog(`l${ago}`, { ...on(-ago), createdAt: ago, plannedSessionId: `s${ago}` }),
  ]);
  const plan = [0, ...range(21, 61)].map((days) => aSession(`p${days}`, on(days)));
  const changes = [aBlock('spring'), aMessage('hello'), ...history, ...plan];
  const phone = await openPhone(changes, { now: () => (clock.at += 1) });
  return { phone, clock };
}

/** Starts the app as far as Today, and gives the function that lets it read the history. */
async function startToToday(phone) {
  let paint;
  phone.firstScreen = new Promise((resolve) => (paint = resolve));
  const opening = phone.reopen();
  await until(phone.stores.account, ({ status }) => status === 'reading');
  return () => paint() ?? opening;
}

function todayOn(phone, today) {
  const logs = newestFirst(shownOn(phone, LOGS));
  const sessions = shownOn(phone, 'plannedSessions');
  const logOf = new Map(logs.map((log) => [log.plannedSessionId, log]));
  const training = {
    today,
    sessions,
    logs,
    logOf,
    profile: {},
    onlyRecent: true,
    loggedIds: logOf,
    library: BUILT_IN_LIBRARY,
  };
  const week = listDays(mondayOf(today), 7);
  return {
    place: placeInBlock(today, { blocks: shownOn(phone, 'blocks'), sessions }),
    strip: calendarDays(week, training),
    agenda: agendaOf(today, training),
    otherDays: week.map((day) => ({ ...agendaOf(day, training), missed: null, next: null })),
  };
}

test('Today is drawn from a week of records, and the rest follows', async () => {
  const { phone } = await openVeteran();
  const readHistory = await startToToday(phone);
  expect(idsOn(phone, LOGS)).toEqual(['l1', 'l2', 'l3', 'l4', 'l5', 'l6', 'l7']);
  expect(idsOn(phone, 'plannedSessions').filter((id) => id.startsWith('p'))).toEqual(['p0']);
  expect(idsOn(phone, 'chatMessages')).toEqual([]);
  expect(todayOn(phone, TODAY).agenda.next).toBeUndefined();

  await readHistory();
  expect(idsOn(phone, LOGS)).toHaveLength(60);
  expect(idsOn(phone, 'plannedSessions')).toHaveLength(101);
  expect(idsOn(phone, 'chatMessages')).toEqual(['hello']);
});

test('whatever was changed, here or elsewhere, Today is the same before and after the history', async () => {
  const ago = fc.integer({ min: 1, max: 64 });
  const offset = fc.integer({ min: -12, max: 4 });
  const change = fc.oneof(
    fc.tuple(ago, offset).map(([n, to]) => aSession(`s${n}`, { ...on(to), order: n })),
    fc
      .tuple(ago, fc.integer({ min: -30, max: 0 }), ago)
      .map(([n, to, of]) => aLog(`l${n}`, { ...on(to), createdAt: n, plannedSessionId: `s${of}` })),
    fc
      .tuple(fc.integer({ min: 21, max: 60 }), fc.integer({ min: -2, max: 30 }))
      .map(([n, to]) => aSession(`p${n}`, { ...on(to), order: 100 + n })),
    ago.map((n) => remove(LOGS, { id: `l${n}` })),
  );
  const step = fc.record({
    change,
    isHere: fc.boolean(),
    days: fc.constantFrom(-3, -1, 0, 2, 3, 16, 25),
  });

  const property = fc.asyncProperty(fc.array(step, { minLength: 3 }), async (steps) => {
    const { phone, clock } = await openVeteran();
    for (const { change: one, isHere, days } of steps) {
      if (isHere) await phone.commit([one]);
      else await (phone.server.receive([one]) ?? phone.syncNow());
      phone.skewMs = days * DAY_MS;
      phone.setOnline(false);
      const today = toDay(clock.at + phone.skewMs);
      const readHistory = await startToToday(phone);
      const atFirst = todayOn(phone, today);
      await readHistory();
      expect(atFirst).toEqual(todayOn(phone, today));
      phone.setOnline(true);
      await phone.syncNow();
    }
  });
  await fc.assert(property, { seed: 22, numRuns: 25 });
});

test('a save made before the history is read waits for it, and builds on the old version', async () => {
  const { phone } = await openVeteran();
  const readHistory = await startToToday(phone);
  const saving = phone.commit([remove(LOGS, { id: 'l40' })]);
  await readHistory();
  await saving;
  await phone.syncNow();

  expect(shownOn(phone, 'trash').map(({ record }) => record.id)).toEqual(['l40']);
  expect(idsOn(phone, 'replaced')).toEqual([]);
  expect(idsOn(phone, LOGS)).toHaveLength(59);
});

test('an old log with a draft is read first, so that the draft does not look unsaved', async () => {
  const { phone } = await openVeteran();
  phone.state('drafts').write('log/l40', {});
  await phone.state('drafts').flush();
  await startToToday(phone);
  expect(idsOn(phone, LOGS)).toContain('l40');
});

test('a running workout cannot be replaced while the history is being read', async () => {
  const { phone } = await openVeteran();
  const session = sessionFromPlan(phone.state('records').plannedSessions.get('p0'));
  phone.state('timer').prepare(session);
  phone.state('timer').start();
  await phone.syncNow();

  await startToToday(phone);
  expect(phone.state('timer').prepare(session)).toBe(false);
});

test('a history that cannot be read is not taken for an empty one, and Retry opens it', async () => {
  const { phone } = await openVeteran();
  const readHistory = await startToToday(phone);
  const saving = phone.commit([aLog('l40', on(0))]).catch((error) => error);
  const { values } = phone.disk;
  values.get = () => {
    throw new Error('disk I/O error');
  };
  await readHistory();
  expect(phone.state('account').status).toBe('unreachable');
  expect(await saving).toBeInstanceOf(Error);

  delete values.get;
  await phone.state('account').retry();
  expect(phone.state('account').status).toBe('ready');
  expect(idsOn(phone, LOGS)).toHaveLength(60);
});

test('a damaged list of what can wait costs nothing but time', async () => {
  const { phone } = await openVeteran();
  phone.disk.values.set('v1/sam/meta/past', '{"before":');
  phone.disk.values.set('v1/sam/meta/ahead', '[');
  await startToToday(phone);
  expect(idsOn(phone, LOGS)).toHaveLength(60);
  expect(idsOn(phone, 'plannedSessions')).toHaveLength(101);
});

test('a run that died with the app is ended even if its code loads after the first sync', async () => {
  const { device } = await openBlock(() => [new Promise(() => {})]);
  await startRun(device.stores);
  const first = createStores(device.services);
  await until(first.sync, ({ outcome }) => outcome === 'synced');
  expect(statusIn(first)).toBe('generating');

  createGenerationStore({ ...first, services: device.services });
  await first.records.getState().commit([]);
  expect(statusIn(first)).toBe('failed');
  device.kill();
});
