// The questions before a block is planned.
import { test } from 'node:test';
import { expect } from 'expect';
import * as v from 'valibot';
import { suggestedBlock } from '../../src/domain/blocks/blockForm.js';
import { buildWeeks } from '../../src/domain/blocks/calendar.js';
import {
  namesDays,
  newAskForm,
  ownDaysOf,
  readAskForm,
  rememberedOfReplan,
} from '../../src/domain/generation/askForm.js';
import { describeErrors, describeLimits } from '../../src/domain/generation/askWording.js';
import { BLANKS, withFirstDay } from '../../src/domain/generation/lifeForm.js';
import { startingVolume } from '../../src/domain/generation/outlining.js';
import { inWeeks } from '../../src/domain/generation/progress.js';
import { usualWeekOf } from '../../src/domain/generation/usualWeek.js';
import { buildBlock } from '../../src/domain/index.js';
import { BUILT_IN_LIBRARY } from '../../src/domain/library/library.js';
import { outlineBlock } from '../../src/domain/plan/outline.js';
import { PlanPrefs } from '../../src/domain/records/planPrefs.js';

const today = '2027-01-11';
const METRIC = { weightUnit: 'kg', distanceUnit: 'km' };
const formOf = ({ prefs, facts, units = METRIC } = {}) =>
  newAskForm({ prefs, units, facts: { today, ...facts } });
const readWith = (fields, options) => readAskForm({ ...formOf(options), ...fields });

const LIFE = v.parse(PlanPrefs, {
  sessionsPerWeek: 4,
  trainingDays: [1, 2, 4, 7],
  longDay: 7,
  longMinutes: 90,
  emphasis: ['wallBall', 'hills'],
  fixedSessions: [{ weekday: 2, title: 'Spin', minutes: 45 }],
  away: [null, [], ['bike']].map((kit) => ({ from: '2027-02-01', to: '2027-02-07', kit })),
  otherRaces: [{ date: '2027-03-07', title: 'Bath Half' }],
  lifts: [{ exerciseId: 'backSquat', loadKg: 83.91, reps: 3 }],
});

test('every answer is remembered, in either unit', () => {
  for (const units of [METRIC, { weightUnit: 'lb', distanceUnit: 'mi' }]) {
    expect(readWith({}, { prefs: LIFE, units })).toEqual({ prefs: LIFE, errors: {} });
  }
});

test('trips and races that are over are forgotten', () => {
  expect(formOf({ prefs: LIFE, facts: { today: '2027-03-08' } })).toMatchObject({
    away: [],
    otherRaces: [],
  });
});

test('answers are read as people type them, and an entry left blank is passed over', () => {
  const { prefs, errors } = readWith({
    fixedSessions: [{ ...BLANKS.fixedSessions, type: 'run', minutes: '1:15' }],
    away: [BLANKS.away],
    otherRaces: [BLANKS.otherRaces],
    lifts: { deadlift: { load: ' 102,5 KG', reps: '' }, backSquat: { load: '', reps: '5' } },
  });
  expect(errors).toEqual({});
  expect(prefs).toMatchObject({
    fixedSessions: [{ title: 'Run club', minutes: 75 }],
    away: [],
    otherRaces: [],
    lifts: [{ exerciseId: 'deadlift', loadKg: 102.5, reps: 5 }],
  });
});

test('each fault is named at its field, and the rest can still be previewed', () => {
  const { prefs, errors } = readWith({
    weightUnit: 'lb',
    trainingDays: ['1', '2', '3', '4'],
    longDay: 7,
    fixedSessions: [{ ...BLANKS.fixedSessions, minutes: '5' }],
    away: [{ ...BLANKS.away, from: '2027-02-07', to: '2027-02-01' }],
    otherRaces: [{ date: null, title: 'Bath Half' }],
    lifts: { deadlift: { load: 'heavy', reps: '' }, backSquat: { load: '2000', reps: '50' } },
  });
  expect(errors).toEqual({
    longDay: 'Choose one of the days you can train',
    'fixedSessions.0.minutes': 'Enter 10 to 240',
    'away.0.to': 'The last day must be on or after the first',
    'otherRaces.0.date': 'Choose a date',
    'lifts.deadlift.loadKg': 'Enter a number',
    'lifts.backSquat.loadKg': 'Enter 3 to 1322 lb',
    'lifts.backSquat.reps': 'Enter 1 to 20',
  });
  expect(v.is(PlanPrefs, prefs)).toBe(true);
});

test('a class’s day is a training day, and classes leave room for a session', () => {
  const fixedSessions = [BLANKS.fixedSessions, { ...BLANKS.fixedSessions, weekday: 4 }];
  expect(readWith({ fixedSessions, trainingDays: ['1', '6'] }).prefs.trainingDays).toEqual([
    1, 2, 4, 6,
  ]);
  expect(readWith({ fixedSessions, sessionsPerWeek: 2 }).errors).toEqual({
    sessionsPerWeek: 'Weekly classes count too, so choose at least 3',
  });
});

test('a trip lasts a week until it is given a last day', () => {
  expect(withFirstDay({ to: null }, '2027-02-01').to).toBe('2027-02-07');
  expect(withFirstDay({ to: '2027-02-03' }, '2027-02-01').to).toBe('2027-02-03');
});

test('logs replace stated running only once they cover two full weeks', () => {
  const prefs = { weeklyRunM: 30_000, longestRunM: 12_000 };
  const logged = { weeklyRunM: 5700, longestRunM: 5700 };
  const after = (fewLogs) => formOf({ prefs, facts: { ...logged, fewLogs } });
  expect(after(true)).toMatchObject({ weeklyRun: '30', longestRun: '12' });
  expect(after(false)).toMatchObject({ weeklyRun: '5.7', longestRun: '5.7' });
  expect(startingVolume({ prefs: {}, facts: { ...logged, fewLogs: true } }).weeklyRunM).toBeNull();
});

test('a replan starts from the days that the block trains on, not from a stray session or a race', () => {
  const sessions = [
    ...['12', '14', '16', '19', '21', '24', '26', '28', '30'].map((day) => ({
      date: `2027-01-${day}`,
    })),
    { date: '2027-01-31', purpose: 'race' },
  ];
  expect(ownDaysOf({ block: { startDate: today }, sessions })).toEqual({
    sessionsPerWeek: 3,
    trainingDays: [2, 4, 6],
  });
});

test('a note that asks for days is told from one that does not', () => {
  const asking = [
    'no training on Saturday or Sunday',
    'WEEKENDS are out',
    'only mon/wed/fri',
    'Sat & Sun off',
    'class on tuesdays',
    'long run on sun',
  ];
  const others = [
    'I sat out last month',
    'I wilt in the sun',
    'more sleds, 4 days a week',
    'wedding soon',
  ];
  expect([...asking, ...others].filter(namesDays)).toEqual(asking);
});

test('a first plan is named and dated through race day, or for 12 weeks with no race', () => {
  const suggested = (raceDate) => suggestedBlock({ today, raceDate });
  expect(suggested('2027-04-17')).toMatchObject({
    name: 'Race build to 17 Apr',
    endDate: '2027-04-17',
  });
  expect(suggested(null)).toMatchObject({ name: 'Training to 4 Apr', endDate: '2027-04-04' });
  expect(suggested(today).name).toBe('Training to 4 Apr');
  expect(suggested('2028-01-01').name).toBe('Training to 11 Jul');
});

test('a fault that is folded away is found by its fold', () => {
  expect(describeErrors(readWith({ weeklyRun: 'lots' }).errors)).toBe(
    'Check “Running and lifts now”',
  );
  expect(describeErrors(readWith({}).errors)).toBeUndefined();
});

test('equipment is summed up by the little that is missing, or the little that is there', () => {
  const full = formOf().equipment;
  const kits = [null, full.slice(2), ['sled'], full.slice(0, 5), []];
  expect(kits.map((equipment) => describeLimits({ equipment, avoid: [] }))).toEqual([
    'Full gym',
    'No SkiErg or rower',
    'Only sled',
    '5 kinds of equipment',
    'No equipment',
  ]);
});

test('a week split between two phases is previewed in the one that its block will show', () => {
  const block = { startDate: '2027-01-11', endDate: '2027-03-13' };
  const options = { ...block, raceDate: block.endDate, division: 'openMen', sessionsPerWeek: 4 };
  const built = buildWeeks({
    block,
    sessions: buildBlock(options).sessions,
    library: BUILT_IN_LIBRARY,
  });
  const phasesOf = (weeks) => weeks.map(({ phase }) => phase);
  expect(phasesOf(inWeeks(block, outlineBlock(options).slots))).toEqual(phasesOf(built));
});

test('the usual week shows the class and the long day where they were asked for', () => {
  const block = { startDate: today, endDate: '2027-04-04' };
  const { slots, commitments } = outlineBlock({ ...block, ...LIFE, division: 'openMen' });
  const weeks = inWeeks(block, [...slots, ...commitments]);
  const week = usualWeekOf(weeks);
  expect(Object.keys(week)).toEqual(['1', '2', '4', '7']);
  expect(week).toMatchObject({ 2: { word: 'Class', name: 'Spin' }, 7: { word: 'Long' } });
  expect(usualWeekOf(weeks.slice(0, 2))).toBeNull();
});

test('a replan remembers days that were chosen, but not those that the block happened to have', () => {
  const plan = { block: { startDate: today }, sessions: [{ date: today }, { date: '2027-01-14' }] };
  const remembered = (trainingDays) =>
    rememberedOfReplan({ sessionsPerWeek: 2, trainingDays }, { plan, stated: null }).trainingDays;
  expect([remembered([1, 4]), remembered([1, 5])]).toEqual([null, [1, 5]]);
});
