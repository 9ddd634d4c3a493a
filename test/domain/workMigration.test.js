// What release 1 stored, in sessions and in drafts, means the same in format 2.
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { expect } from 'expect';
import * as fc from 'fast-check';
import pick from 'lodash/pick.js';
import sumBy from 'lodash/sumBy.js';
import * as v from 'valibot';
import { setsOf } from '../../src/domain/index.js';
import { readLogForm } from '../../src/domain/logs/logForm.js';
import { readRaceForm } from '../../src/domain/logs/raceForm.js';
import {
  elapsedSeconds,
  runMetres,
  setRunMetres,
  setSeconds,
} from '../../src/domain/plan/volume.js';
import { Group, Item } from '../../src/domain/records/workSchemas.js';
import { workToFormat2 } from '../../src/domain/records/workToFormat2.js';
import { restoreEntry } from '../../src/domain/workForm/arrange.js';
import { formToFormat2 } from '../../src/domain/workForm/formToFormat2.js';
import { readWork, workFrom } from '../../src/domain/workForm/workForm.js';
import { IMPERIAL, METRIC } from '../support/workForms.js';

const RUNS = { seed: 14, numRuns: 400 };
const FIGURES = ['reps', 'distanceM', 'durationSec', 'loadKg', 'paceSecPerKm', 'restSec'];
const Work = v.object({ items: v.array(Item), groups: v.array(Group) });
const athlete = { library: METRIC.library };

// Release 1's own arithmetic.
const timesDone = (item) => (item.sets ?? 1) * (item.group?.rounds ?? 1);

function groupItems(items) {
  const runs = [];
  for (const item of items) {
    const last = runs.at(-1);
    if (item.group && item.group.id === last?.group?.id) last.items.push(item);
    else runs.push({ group: item.group ?? null, items: [item] });
  }
  return runs;
}

function release1Seconds(items) {
  const withRests = (item) => (item.sets ?? 1) * (setSeconds(item, athlete) + (item.restSec ?? 0));
  return sumBy(groupItems(items), ({ group, items: members }) => {
    const rounds = group?.rounds ?? 1;
    return rounds * sumBy(members, withRests) + (rounds - 1) * (group?.restSec ?? 0);
  });
}

const inTurn = (items) =>
  groupItems(items).flatMap(({ group, items: members }) =>
    Array(group?.rounds ?? 1)
      .fill(members.flatMap((item) => Array(item.sets ?? 1).fill(item)))
      .flat(),
  );

const upTo = (max) => fc.integer({ min: 1, max });
const maybe = (value) => fc.option(value, { freq: 2 });
const anyGroup = (id) =>
  fc.record({ id: fc.constant(id), rounds: upTo(8), restSec: maybe(upTo(300)) });
const anySession = (group) =>
  fc
    .array(
      fc.record({
        exerciseId: fc.constantFrom('run', 'race', 'row', 'backSquat', 'wallBall', 'gone'),
        sets: maybe(upTo(6)),
        reps: maybe(upTo(100)),
        distanceM: maybe(upTo(1_000_000).map((cm) => (cm + 10) / 100)),
        durationSec: maybe(upTo(3600)),
        loadKg: maybe(upTo(20_000).map((decagrams) => decagrams / 100)),
        paceSecPerKm: maybe(upTo(600)),
        restSec: maybe(upTo(300)),
        easy: fc.boolean(),
        note: fc.constantFrom('', 'Run 3', 'Low'),
        group: maybe(group),
      }),
      { maxLength: 12 },
    )
    .map((items) => ({
      items: items.map((item, order) => ({
        ...item,
        id: `i${order + 1}`,
        order,
        exerciseName: 'X',
      })),
    }));

// Each item held its own copy of its group. The forms kept the copies alike; the schema did not.
const tidySession = fc
  .tuple(anyGroup('a'), anyGroup('b'))
  .chain((groups) => anySession(fc.constantFrom(...groups)));
const untidySession = anySession(fc.oneof(anyGroup('a'), anyGroup('b')));

const migrated = (session) => v.parse(Work, workToFormat2(session));
const figures = (sets) => sets.map((set) => pick(set, 'exerciseId', 'easy', FIGURES));

test('every format 1 session has the same totals after migration', () => {
  fc.assert(
    fc.property(fc.oneof(tidySession, untidySession), (old) => {
      const work = migrated(old);
      const total = (of) => sumBy(old.items, (item) => of(item) * timesDone(item));
      for (const field of FIGURES) {
        const of = (set) => set[field] ?? 0;
        expect(sumBy(setsOf(work), of)).toBeCloseTo(total(of));
      }
      expect(setsOf(work)).toHaveLength(total(() => 1));
      expect(runMetres(work, athlete)).toBeCloseTo(total((item) => setRunMetres(item, athlete)));
    }),
    RUNS,
  );
});

test('it has the same sets in the same order, and takes as long', () => {
  fc.assert(
    fc.property(tidySession, (old) => {
      const work = migrated(old);
      expect(figures(setsOf(work))).toEqual(figures(inTurn(old.items)));
      expect(elapsedSeconds(work, athlete)).toBeCloseTo(release1Seconds(old.items));
    }),
    RUNS,
  );
});

test('it then passes through either editor with the same sets', () => {
  fc.assert(
    fc.property(tidySession, fc.boolean(), (old, logged) => {
      const saved = readWork(workFrom(migrated(old), IMPERIAL, { logged }), METRIC);
      expect(figures(setsOf(saved))).toEqual(figures(inTurn(old.items)));
    }),
    { ...RUNS, numRuns: 150 },
  );
});

// Forms typed in lb and miles with release 1's code, each beside what that code saved from it.
const FORMS = JSON.parse(readFileSync(new URL('release1Forms.json', import.meta.url)));
const options = { today: '2027-01-05', division: 'openMen', itemFormat: METRIC };
const READERS = {
  log: (form) => readLogForm(form, options).value,
  race: (form) => readRaceForm(form, options).value,
  session: (form) => readWork(form.work, METRIC),
};

for (const [name, { form, saved }] of Object.entries(FORMS)) {
  test(`release 1’s draft of a ${name} saves what it would have saved then`, () => {
    const now = READERS[name](formToFormat2(form));
    expect(figures(setsOf(now))).toEqual(figures(inTurn(saved.items)));
    expect(now.debrief).toEqual(saved.debrief);
  });
}

test('an old draft keeps its planned time on offer, and the item that can be put back', () => {
  const { entries } = restoreEntry(formToFormat2(FORMS.log.form).work);
  expect(entries[0].rows[0].target.durationSec).toBe(240);
  expect(entries[2].exerciseId).toBe('row');
  expect(formToFormat2({ text: 'How should I pace' })).toEqual({ text: 'How should I pace' });
});
