// Each field's limit from both sides, and that the rules and the app's schemas agree on it.
import { after, test } from 'node:test';
import { expect } from 'expect';
import { doc, setDoc } from 'firebase/firestore/lite';
import omit from 'lodash/omit.js';
import times from 'lodash/times.js';
import * as v from 'valibot';
import { anItem } from '../../dev/device/records.js';
import { DIVISIONS, METRIC_CODES, STATIONS } from '../../src/data/race.js';
import {
  CATEGORIES,
  INTENSITIES,
  MEASURES,
  PHASES,
  PURPOSES,
  SESSION_TYPES,
} from '../../src/data/vocabulary.js';
import { LIMITS } from '../../src/domain/records/limits.js';
import { KINDS, SCHEMAS } from '../../src/domain/records/schemas.js';
import { SYNCED_KINDS } from '../../src/domain/sync/versions.js';
import { allowed, callerFor, documentOf } from '../support/rules.js';

const { uid, firestore, close } = await callerFor();
after(close);

/** Writes a document under the id that it holds. */
const accepts = ({ path }, data) =>
  allowed(setDoc(doc(doc(firestore, path).parent, data.id), data));

const letters = (count) => 'é'.repeat(count);

// Each gives the values to accept and to refuse. The last one accepted is the largest.
const text = (most) => ({ good: ['', letters(most)], bad: [letters(most + 1), 7] });
const name = (most) => ({ good: ['A', letters(most)], bad: ['', letters(most + 1), ['A']] });
const whole = (least, most) => ({
  good: [least, most],
  bad: [least - 1, most + 1, least + 0.5, '1'],
});
const among = (...good) => ({ good, bad: ['other', 1] });
const oneOf = (choices) => among(...Object.keys(choices));
const orNull = ({ good, bad }) => ({ good: [null, ...good], bad });
const flag = { good: [false, true], bad: ['true', 0] };
const moment = { good: [0, Number.MAX_SAFE_INTEGER], bad: [-1, 0.5, 'now'] };
const day = {
  good: ['2000-01-01', '2099-12-31'],
  bad: ['1999-12-31', '2027-13-01', '2027-1-1', 1],
};
const id = { good: ['a', 'a'.repeat(LIMITS.id)], bad: ['a'.repeat(LIMITS.id + 1), '-a', 'a b'] };
const nested = { good: [null], bad: ['text', 1] };

const largestItem = (order) =>
  anItem({
    id: id.good.at(-1),
    exerciseId: id.good.at(-1),
    exerciseName: letters(LIMITS.exerciseName),
    order,
    note: letters(LIMITS.itemNote),
    group: { id: id.good.at(-1), rounds: LIMITS.rounds, restSec: LIMITS.restSec },
  });
const debriefWith = (fields) => ({
  note: '',
  rpe: null,
  energy: null,
  sleepHours: null,
  ...fields,
});
const session = {
  id,
  date: day,
  purpose: oneOf(PURPOSES),
  minutes: orNull(whole(1, LIMITS.sessionMinutes)),
  intensity: orNull(oneOf(INTENSITIES)),
  items: {
    good: [[], times(LIMITS.sessionItems, largestItem)],
    bad: [times(LIMITS.sessionItems + 1, largestItem), 'none'],
  },
};

const FIELDS = {
  profile: {
    id: among('me'),
    displayName: name(LIMITS.displayName),
    weightUnit: among('kg', 'lb'),
    distanceUnit: among('km', 'mi'),
    division: oneOf(DIVISIONS),
    raceDate: orNull(day),
    aiConsentAt: orNull(moment),
    planPrefs: { ...nested, good: [null, { sessionsPerWeek: 4 }] },
    onboardedAt: moment,
    createdAt: moment,
  },
  targets: {
    id: among('row'),
    metric: among('row'),
    baselineSec: orNull(whole(1, LIMITS.durationSec)),
    baselineKind: among('fresh', 'raceDay'),
    targetSec: whole(1, LIMITS.durationSec),
    targetTyped: flag,
  },
  exercises: {
    id,
    name: name(LIMITS.exerciseName),
    category: oneOf(CATEGORIES),
    measure: oneOf(MEASURES),
    stationCode: orNull(oneOf(STATIONS)),
    notes: text(LIMITS.exerciseNotes),
    archived: flag,
    createdAt: moment,
  },
  blocks: {
    id,
    name: name(LIMITS.blockName),
    description: text(LIMITS.blockDescription),
    // The block runs from 1 February to 28 March, and may be 182 days long.
    startDate: {
      good: ['2026-09-28', '2027-03-28', '2027-02-01'],
      bad: ['2026-09-27', '2027-03-29'],
    },
    endDate: {
      good: ['2027-02-01', '2027-08-01'],
      bad: ['2027-01-31', '2027-08-02', '2027-02-30'],
    },
    source: among('manual', 'ai'),
    genStatus: among('none', 'generating', 'complete', 'partial', 'failed'),
    generation: nested,
    createdAt: moment,
  },
  plannedSessions: {
    ...session,
    blockId: { good: ['spring'], bad: [''] },
    title: name(LIMITS.sessionTitle),
    type: oneOf(SESSION_TYPES),
    notes: text(LIMITS.sessionNotes),
    order: whole(0, 1000),
    phase: orNull(oneOf(PHASES)),
    skipped: flag,
  },
  loggedSessions: {
    ...session,
    plannedSessionId: orNull(id),
    title: text(LIMITS.sessionTitle),
    type: orNull(oneOf(SESSION_TYPES)),
    division: orNull(oneOf(DIVISIONS)),
    source: among('form', 'chat'),
    debrief: orNull({
      good: [
        {},
        { rpe: 1, energy: 1, sleepHours: 0 },
        { sleepHours: 7.5 },
        { note: letters(LIMITS.debriefNote), rpe: 10, energy: 5, sleepHours: 24 },
      ].map(debriefWith),
      bad: [
        { note: letters(LIMITS.debriefNote + 1) },
        { rpe: 0 },
        { rpe: 11 },
        { energy: 0 },
        { energy: 6 },
        { sleepHours: -0.5 },
        { sleepHours: 24.5 },
        { sleepHours: '8' },
      ].map(debriefWith),
    }),
    createdAt: moment,
  },
  chatMessages: {
    id,
    role: among('user', 'assistant'),
    text: {
      ...text(LIMITS.chatText),
      good: ['', '🛷'.repeat(LIMITS.chatText / 2), letters(LIMITS.chatText)],
    },
    status: among('sent', 'stopped', 'failed'),
    proposedAction: nested,
    actionState: among('none', 'pending', 'confirmed', 'cancelled', 'failed'),
    createdAt: moment,
  },
};

for (const kind of KINDS) {
  const document = documentOf(kind, { uid });
  const verdictsOn = async (data) => ({
    schema: v.is(SCHEMAS[kind], data),
    rules: await accepts(document, { ...data, id: String(data.id) }),
  });

  test(`${kind}: rules and schema hold every field to the same limits`, async () => {
    expect(Object.keys(FIELDS[kind]).sort()).toEqual(Object.keys(SCHEMAS[kind].entries).sort());
    for (const [field, { good, bad }] of Object.entries(FIELDS[kind])) {
      for (const value of [...good, ...bad]) {
        const tried = `${field} = ${JSON.stringify(value).slice(0, 70)}`;
        const valid = good.includes(value);
        const verdicts = await verdictsOn({ ...document.data, [field]: value });
        expect({ tried, ...verdicts }).toEqual({ tried, schema: valid, rules: valid });
      }
    }
  });

  // Running out of expressions reads as a refusal, so only an accepted write shows there are enough.
  test(`fault 20: ${kind} accepts its largest valid record`, async () => {
    const largest = Object.entries(FIELDS[kind]).map(([field, { good }]) => [field, good.at(-1)]);
    const data = { ...document.data, ...Object.fromEntries(largest) };
    expect(await verdictsOn(data)).toEqual({ schema: true, rules: true });
  });
}

for (const kind of SYNCED_KINDS) {
  test(`${kind} needs every key, no other, and an honest stamp`, async () => {
    const { path, data } = documentOf(kind, { uid });
    const spoilt = [
      ...Object.keys(data).map((key) => [`no ${key}`, omit(data, key)]),
      ...[
        { extra: 1 },
        { id: 'another' },
        { updatedAt: Date.now() + 3_600_000 },
        { updatedAt: -1 },
        { syncedAt: new Date() },
        { writeId: '' },
        { deleted: 0 },
        { deleted: true },
      ].map((fields) => [JSON.stringify(fields), { ...data, ...fields }]),
    ];
    for (const [tried, sent] of spoilt) {
      expect([tried, await allowed(setDoc(doc(firestore, path), sent))]).toEqual([tried, false]);
    }
  });
}

test('every kind but the profile takes a tombstone', async () => {
  for (const kind of SYNCED_KINDS) {
    const tombstone = documentOf(kind, { uid, deleted: true });
    expect([kind, await accepts(tombstone, tombstone.data)]).toEqual([kind, kind !== 'profile']);
  }
});

test('a target is stored under its own metric, and a session under its own block', async () => {
  const target = documentOf('targets', { uid });
  for (const metric of METRIC_CODES) {
    expect(await accepts(target, { ...target.data, id: metric, metric })).toBe(true);
  }
  expect(await accepts(target, { ...target.data, metric: 'skiErg' })).toBe(false);
  const planned = documentOf('plannedSessions', { uid });
  expect(await accepts(planned, { ...planned.data, blockId: 'autumn' })).toBe(false);
});
