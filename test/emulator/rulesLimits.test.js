// Each field's limit from both sides, and that the rules and the app's schemas agree on it.
import { readFileSync } from 'node:fs';
import { after, test } from 'node:test';
import { expect } from 'expect';
import { doc, setDoc } from 'firebase/firestore/lite';
import omit from 'lodash/omit.js';
import * as v from 'valibot';
import { RULES_FILE, rulesText } from '../../dev/rules/rulesText.js';
import { admin } from '../../dev/seed.js';
import { METRIC_CODES } from '../../src/data/race.js';
import { FORMAT } from '../../src/domain/records/format.js';
import { KINDS, SCHEMAS } from '../../src/domain/records/schemas.js';
import { SYNCED_KINDS, contentSchema } from '../../src/domain/sync/versions.js';
import { FIELDS } from '../support/fieldLimits.js';
import { allowed, callerFor, documentOf } from '../support/rules.js';

const { uid, firestore, close } = await callerFor();
after(close);

/** Writes a document under the id that it holds. */
const accepts = ({ path }, data) =>
  allowed(setDoc(doc(doc(firestore, path).parent, data.id), data));

test('firestore.rules is what `npm run rules` writes', () => {
  expect(readFileSync(RULES_FILE, 'utf8')).toBe(rulesText());
});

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
  test(`${kind} needs every key without a default, no other, and an honest stamp`, async () => {
    const { path, data } = documentOf(kind, { uid });
    const { entries } = contentSchema(kind, false);
    const needed = Object.keys(data).filter((key) => !entries[key]?.wrapped);
    expect(await accepts({ path }, data)).toBe(true);
    const spoilt = [
      ...needed.map((key) => [`no ${key}`, omit(data, key)]),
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

  test(`${kind} takes format 1 until a later one is written, and never a lower one again`, async () => {
    const document = documentOf(kind, { uid });
    const tombstone = documentOf(kind, { uid, deleted: true });
    const takes = ({ data }, format) => accepts(document, { ...data, format });
    await admin.firestore.doc(document.path).delete();
    for (const format of [0, FORMAT + 1, '2', 1.5])
      expect(await takes(document, format)).toBe(false);
    for (const format of [undefined, undefined, FORMAT])
      expect(await takes(document, format)).toBe(true);
    for (const format of [undefined, 1]) {
      expect([await takes(document, format), await takes(tombstone, format)]).toEqual([
        false,
        false,
      ]);
    }
  });
}

test('a copy holds its owner’s own version, of a kind that can be kept', async () => {
  const spoilt = {
    replaced: [{ kind: 'replaced' }, { replacedAt: 'now' }, { byRestore: 1 }],
    trash: [{ kind: 'profile' }, { deletedAt: -1 }, { withBlock: 'yes' }],
  };
  for (const [kind, own] of Object.entries(spoilt)) {
    const { path, data } = documentOf(kind, { uid });
    const records = [{ userId: 'ana' }, { writeId: 'other' }].map((fields) => ({
      record: { ...data.record, ...fields },
    }));
    for (const fields of [...own, ...records, { expiresAt: 1 }]) {
      expect([fields, await accepts({ path }, { ...data, ...fields })]).toEqual([fields, false]);
    }
  }
});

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
