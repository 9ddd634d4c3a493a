// Templates, as different athletes receive them.
import { test } from 'node:test';
import { expect } from 'expect';
import { DIVISIONS } from '../../src/data/race.js';
import { TEMPLATES } from '../../src/data/templates.js';
import { SESSION_TYPES } from '../../src/data/vocabulary.js';
import { readSessionForm, sessionToForm } from '../../src/domain/blocks/sessionForm.js';
import { sessionFromTemplate } from '../../src/domain/blocks/templates.js';
import { describeItem } from '../../src/domain/items/describe.js';
import { readWork } from '../../src/domain/workForm/workForm.js';
import { BUILT_IN_LIBRARY as library } from '../../src/domain/library/library.js';
import { pacesFrom } from '../../src/domain/plan/paces.js';
import { checkPlan } from '../../src/domain/plan/planCheck.js';
import { judgeItems } from '../../src/domain/scoreboard/efforts.js';

const METRIC = { weightUnit: 'kg', distanceUnit: 'km' };
const IMPERIAL = { weightUnit: 'lb', distanceUnit: 'mi' };
const FACTS = { division: 'openMen', paces: pacesFrom(250), stationSec: { row: 300 } };
const date = '2027-01-11';
const block = { id: 'b', startDate: date, endDate: date };

const fill = (templateId, { units = METRIC, ...facts } = {}) => ({
  ...sessionFromTemplate(templateId, { facts: { ...FACTS, ...facts }, library, units }),
  id: templateId,
  blockId: block.id,
  date,
});
const fillAll = (athlete) => [...TEMPLATES.keys()].map((id) => fill(id, athlete));
const lines = (templateId, { units = METRIC, ...facts } = {}) =>
  fill(templateId, { units, ...facts }).items.map((item) => describeItem(item, { library, units }));

test('there are templates for every type of training, and for tests and simulations', () => {
  const kinds = fillAll().map(({ type, purpose }) => (purpose === 'training' ? type : purpose));
  expect(new Set(kinds)).toEqual(new Set([...Object.keys(SESSION_TYPES), 'test', 'simulation']));
  expect(kinds.length).toBeGreaterThanOrEqual(16);
});

test('paces come from the athlete’s kilometre, and loads from their division', () => {
  expect(lines('runAndWallBalls').slice(1, 3)).toEqual([
    '800 m · 5:19/km · race pace',
    '25 reps · 6 kg · race load',
  ]);
  expect(
    lines('runAndWallBalls', { division: 'openWomen', paces: pacesFrom(300) }).slice(1, 3),
  ).toEqual(['800 m · 6:23/km · race pace', '25 reps · 4 kg · race load']);
});

test('an erg has a split only when the athlete has a time for it', () => {
  expect(lines('ergIntervals').slice(1, 3)).toEqual([
    '5 × 500 m · interval pace · 60 s rest',
    '5 × 500 m · 2:23/500 m · interval pace · 60 s rest',
  ]);
});

test('miles and pounds come in round amounts, and race load stays exact', () => {
  expect(lines('longRun', { units: IMPERIAL })).toEqual(['5.5 mi · 9:55/mi · easy']);
  expect(lines('sledsAtRaceLoad', { units: IMPERIAL })[1]).toBe(
    '25 m · 230 lb · 70% of race load · easy',
  );
  expect(fill('sledsAtRaceLoad', { units: IMPERIAL }).items[2].loadKg).toBe(152);
});

test('a lift is loaded from the athlete’s own, else from a cautious start', () => {
  const squat = (facts) => lines('legStrength', facts)[1];
  expect(squat({ oneRepMaxKg: { backSquat: 140 } })).toBe('4 × 5 · 112.5 kg · RPE 8 · 2:30 rest');
  expect(squat({ level: 'raced' })).toMatch('60 kg');
  expect(squat({ division: 'openWomen', units: IMPERIAL })).toMatch('55 lb');
});

test('with no timed kilometre, runs are prescribed by effort', () => {
  const [, repeats] = fill('kilometreRepeats', { paces: null }).items;
  expect(repeats.paceSecPerKm).toBeNull();
  expect(repeats.note).toMatch(/RPE 8 to 9\. Even splits/);
});

test('in Doubles a simulation is shared with the partner', () => {
  expect(fill('halfSimulation', { division: 'doublesMixed' }).notes).toMatch(/your partner/);
  expect(fill('halfSimulation').notes).not.toMatch(/your partner/);
});

test('between them the three tests time the run and all eight stations', () => {
  const counted = fillAll()
    .filter(({ purpose }) => purpose === 'test')
    .map((session) => ({
      ...session,
      items: session.items.map((item) => ({ ...item, durationSec: 270 })),
    }))
    .flatMap((log) => judgeItems(log, { division: 'openMen', units: METRIC }))
    .filter((verdict) => verdict?.counts);
  expect(counted).toHaveLength(9);
  expect(new Set(counted.map(({ metric }) => metric)).size).toBe(9);
});

test('no template breaks the pace, load or compromised-run rules in any division', () => {
  for (const division of Object.keys(DIVISIONS)) {
    const findings = fillAll({ division }).flatMap((session) =>
      checkPlan({
        block,
        sessions: [session],
        library,
        units: METRIC,
        options: { ...FACTS, division, today: date },
      }),
    );
    expect(
      findings.filter(({ rule }) => ['compromisedRuns', 'pace', 'load'].includes(rule)),
    ).toEqual([]);
  }
});

for (const units of [METRIC, IMPERIAL]) {
  test(`every template passes through the editor unchanged in ${units.distanceUnit}`, () => {
    const itemFormat = { library, units };
    const asShown = ({ items, groups, ...session }) => ({
      ...session,
      items: items.map((item) => [
        describeItem(item, itemFormat),
        item.loadKg,
        groups.find(({ id }) => id === item.groupId)?.rounds,
        item.note,
      ]),
    });
    for (const session of fillAll({ units })) {
      const form = JSON.parse(JSON.stringify(sessionToForm(session, { itemFormat })));
      const { value } = readSessionForm(form, { session, block });
      expect(asShown({ ...value, ...readWork(form.work, itemFormat) })).toMatchObject(
        asShown(session),
      );
    }
  });
}
