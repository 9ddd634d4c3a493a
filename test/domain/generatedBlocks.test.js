import { describe, test } from 'node:test';
import { expect } from 'expect';
import omit from 'lodash/omit.js';
import sumBy from 'lodash/sumBy.js';
import * as v from 'valibot';
import { ATHLETES, requestFor } from '../../dev/eval/blockAthletes.js';
import { correctWork } from '../../src/domain/generation/correct.js';
import { describeGroup } from '../../src/domain/items/describe.js';
import { newItem } from '../../src/domain/items/items.js';
import { figuresOf, setsOf } from '../../src/domain/items/sets.js';
import { buildLibrary, exerciseFromAi } from '../../src/domain/library/library.js';
import { outlineBlock } from '../../src/domain/plan/outline.js';
import { Slot } from '../../src/domain/plan/outlineSchemas.js';
import { pacesFrom } from '../../src/domain/plan/paces.js';
import { checkPlan } from '../../src/domain/plan/planCheck.js';
import { slotOfSession } from '../../src/domain/plan/sessionSlot.js';
import { writeSlots } from '../../src/domain/planner/buildBlock.js';
import { plansWholeRace } from '../../src/domain/scoreboard/efforts.js';
import { addDays } from '../../src/utils/days.js';
import { generatedBlock } from '../support/generatedBlock.js';

const START = '2027-01-11';
const FIVE_INPUTS = {
  startDate: START,
  endDate: '2027-04-04',
  sessionsPerWeek: 5,
  raceDate: '2027-04-03',
  division: 'openMen',
};
const minutesOf = (slots) => sumBy(slots, 'minutes');
const exercisesIn = (sessions) =>
  sessions.flatMap(({ items }) => items.map(({ exerciseId }) => exerciseId));

describe('the outline', () => {
  test('needs only its five inputs, and begins on the start date', () => {
    for (const sessionsPerWeek of [2, 3, 4, 5, 6, 7]) {
      const { slots } = outlineBlock({ ...FIVE_INPUTS, sessionsPerWeek });
      expect(v.parse(v.array(Slot), slots)).toEqual(slots);
      expect(slots[0]).toMatchObject({ date: START, phase: 'base', paces: null });
      expect(sumBy(slots.slice(0, sessionsPerWeek), 'runM')).toBeLessThanOrEqual(15_000);
    }
  });

  test('keeps to the session length', () => {
    const { slots } = outlineBlock({ ...FIVE_INPUTS, sessionMinutes: 45, weeklyRunM: 40_000 });
    expect(Math.max(...slots.map(({ minutes }) => minutes))).toBe(45);
  });

  test('a replan after a missed week keeps the phases and comes back gently', () => {
    const fromDate = '2027-02-17';
    const facts = { today: fromDate, daysMissed: 8, weeklyMinutes: 260, weeklyRunM: 22_000 };
    const { slots } = outlineBlock({ ...FIVE_INPUTS, ...facts, fromDate });
    const before = outlineBlock(FIVE_INPUTS).slots.filter(({ date }) => date >= fromDate);
    const firstDays = (count) => slots.filter(({ date }) => date < addDays(fromDate, count));
    expect(slots.map(({ date, phase }) => [date, phase])).toEqual(
      before.map(({ date, phase }) => [date, phase]),
    );
    expect(firstDays(3).map(({ hard }) => hard)).not.toContain(true);
    expect(minutesOf(firstDays(7))).toBeLessThanOrEqual(0.7 * 260);
  });

  test('a race just before the block leaves recovery days', () => {
    const { slots } = outlineBlock({ ...FIVE_INPUTS, raceDate: '2027-01-09' });
    const recovering = slots.filter(({ type }) => type === 'recovery').map(({ date }) => date);
    expect(recovering).toEqual(['11', '12', '14', '16'].map((day) => `2027-01-${day}`));
  });
});

describe('a generated block passes its own Plan check', () => {
  for (const [index, athlete] of ATHLETES.entries()) {
    test(athlete.name, () => {
      for (const today of [START, addDays(START, 1 + (index % 6))]) {
        const generated = generatedBlock(requestFor(athlete, today));
        expect(generated.breaches).toEqual([]);
        expect(checkPlan(generated)).toEqual([]);
      }
    });
  }
});

test('a Pro’s block, handed to a beginner, is corrected to within every item rule', () => {
  const request = requestFor(ATHLETES[2], START);
  const { sessions, library } = generatedBlock(request);
  const options = {
    division: 'openWomen',
    paces: pacesFrom(330),
    equipment: ['weights', 'wallBall'],
    avoid: ['jumping'],
  };
  const rulesOf = (results) => [
    ...new Set(results.flatMap(({ breaches }) => breaches.map(({ rule }) => rule))),
  ];
  const correct = (work, index) =>
    correctWork(work, { slot: { ...request.slots[index], paces: null }, options, library });
  // An effort would simply take the beginner's pace.
  const corrected = sessions
    .map((session) => ({ ...session, items: session.items.map((item) => omit(item, 'effort')) }))
    .map(correct);
  const itemRules = ['pace', 'load', 'equipment', 'avoidAndReturn'];
  expect(rulesOf(corrected)).toEqual(expect.arrayContaining(itemRules));
  const left = rulesOf(corrected.map(correct).filter(({ usable }) => usable));
  expect(left.filter((rule) => itemRules.includes(rule))).toEqual([]);
});

describe('the stand-in’s sessions', () => {
  const request = requestFor({ ...ATHLETES[0], focusNote: '' }, START);
  const { sessions } = generatedBlock(request);

  function rewritten(session, note) {
    const slots = [v.parse(Slot, slotOfSession(session, request.options))];
    return generatedBlock({ ...request, slots, rewrite: { note } }).sessions[0];
  }

  test('reach the app as the planner wrote them', () => {
    const work = (session) => ({
      sets: setsOf(session).map((set) => ({
        ...omit(figuresOf(set), 'loadShare', 'effort'),
        exerciseId: set.exerciseId,
      })),
      groups: session.groups.map(describeGroup),
    });
    expect(sessions.map(work)).toEqual(writeSlots(request.slots, request.options).map(work));
  });

  test('a rewrite keeps the session’s place in the week', () => {
    const [original] = sessions;
    const { date, type, minutes, intensity } = original;
    const session = rewritten(original, 'Add wall balls');
    expect(session).toMatchObject({ date, type, minutes, intensity });
    expect(session.items).not.toEqual(original.items);
  });

  test('a session with only a title can be rewritten as its type', () => {
    const bare = {
      date: '2027-01-15',
      purpose: 'training',
      intensity: null,
      minutes: null,
      items: [],
    };
    const wanted = {
      run: 'run',
      compromisedRun: 'wallBall',
      stations: 'row',
      strength: 'gobletSquat',
      recovery: 'mobilityFlow',
      mixed: 'row',
    };
    for (const [type, id] of Object.entries(wanted)) {
      expect(exercisesIn([rewritten({ ...bare, type }, '')])).toContain(id);
    }
  });
});

test('a run of the athlete’s own keeps its distance and length when it is written again', () => {
  const parkrun = exerciseFromAi('Parkrun', { now: 0 });
  const items = [newItem(parkrun, { distanceM: 5000 })];
  const session = { date: START, type: 'run', purpose: 'training', intensity: 'easy', items };
  const slot = slotOfSession(session, { ...FIVE_INPUTS, library: buildLibrary([parkrun]) });
  expect(slot).toMatchObject({ runM: 5000, minutes: 35 });
});

test('a generated full simulation has a race time to log, and a half or a lighter one has not', () => {
  const request = requestFor(ATHLETES[2], START);
  const { sessions } = generatedBlock(request);
  const kindsIn = (division) =>
    request.slots.filter((_, at) => plansWholeRace(sessions[at], division)).map(({ kind }) => kind);
  expect(request.slots.map(({ kind }) => kind)).toContain('halfSimulation');
  expect(kindsIn(request.options.division)).toEqual(['simulation']);

  const full = sessions[request.slots.findIndex(({ kind }) => kind === 'simulation')];
  const items = full.items.map((item) => ({ ...item, loadKg: item.loadKg && item.loadKg * 0.8 }));
  expect(plansWholeRace({ ...full, items }, request.options.division)).toBe(false);
  expect(plansWholeRace({ purpose: 'race', items: [] }, 'openMen')).toBe(true);
});
