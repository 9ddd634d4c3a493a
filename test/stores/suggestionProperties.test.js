// What holds of every change of plan, and what whole seasons of seeded athletes are told.
import { test } from 'node:test';
import { expect } from 'expect';
import * as fc from 'fast-check';
import sortBy from 'lodash/sortBy.js';
import { logDone } from '../../dev/athletes/midBlock.js';
import { MOVEMENTS } from '../../src/data/vocabulary.js';
import { coversDay } from '../../src/domain/calendar/weeks.js';
import { storedDraft } from '../../src/domain/drafts/stored.js';
import { patch } from '../../src/domain/records/changes.js';
import { describeEdit, describeTotals } from '../../src/domain/suggestions/describe.js';
import { revisePlan } from '../../src/domain/suggestions/revise.js';
import { suggestionOf } from '../../src/domain/suggestions/suggestions.js';
import { contentOf } from '../../src/domain/sync/versions.js';
import { addDays } from '../../src/utils/days.js';
import { MONDAY, openTraining, SOURCES } from '../support/suggestions.js';

const between = (min, max) => fc.integer({ min, max });
const sample = (arbitrary, numRuns, seed) => fc.sample(fc.noBias(arbitrary), { numRuns, seed });

const WALK = { title: 'Walk', notes: '', intensity: 'easy', minutes: 30, items: [], groups: [] };
const INTENTS = {
  updateFigures: () => ({ paces: ['run'], lifts: { backSquat: { factor: 1.1, maxKg: 120 } } }),
  pickUp: ({ today, length }) => ({ from: today, lastDay: addDays(today, -length - 4) }),
  stepUp: ({ today }) => ({ from: today }),
  ease: ({ days }) => days,
  rest: ({ days }) => days,
  avoid: ({ days, movements }) => ({ ...days, movements }),
  away: ({ days, length }) => ({ ...days, kit: length % 2 ? [] : null }),
  refit: () => ({}),
  fix: ({ fixes, length }) => ({ blockId: 'spring', ...fixes[length % fixes.length] }),
  move: ({ ids, days }) => ({ sessionId: ids[0], date: days.to }),
  swap: ({ ids }) => ({ sessionId: ids[0], otherSessionId: ids[1] }),
  skip: ({ ids }) => ({ sessionId: ids[0] }),
  shorten: ({ ids }) => ({ sessionId: ids[0], minutes: 20 }),
  rewrite: ({ ids }) => ({ sessionId: ids[0], workout: WALK }),
  add: ({ days }) => ({ id: 'added', date: days.to, workout: WALK }),
};
const MARKS = [{ edited: true }, { purpose: 'race' }, { fixed: true }, { skipped: true }];

const untidyPlans = fc.record({
  source: fc.constantFrom(...SOURCES),
  weekday: between(0, 6),
  weeksIn: between(0, 10),
  marks: fc.array(between(0, 13), { minLength: 48, maxLength: 48 }),
  raceMoves: between(-12, 30),
  start: between(-5, 8),
  length: between(0, 16),
  movements: fc.subarray(Object.keys(MOVEMENTS), { minLength: 1, maxLength: 3 }),
  includesOwn: fc.boolean(),
  distanceUnit: fc.constantFrom('km', 'mi'),
});

/** A block some of whose sessions are missed, edited, races, classes, skipped, started or logged early. */
async function openUntidy({ source, weekday, weeksIn, marks, raceMoves, distanceUnit }) {
  const today = addDays(MONDAY, weekday);
  const phone = await openTraining({ source, today, weeksIn, distanceUnit, logOf: () => null });
  const { sessions, profile } = phone.training();
  const [logged, started] = [[], []];
  const changes = sessions.flatMap((session, at) => {
    if (marks[at] === 4) started.push(session);
    if (marks[at] === 5 || (marks[at] > 7 && session.date < today)) logged.push(session);
    return MARKS[marks[at]] ? patch('plannedSessions', session, MARKS[marks[at]]) : [];
  });
  const onTime = (session) => ({ ...session, date: [session.date, today].sort()[0] });
  await phone.commit([...changes, ...logged.map((session) => logDone(onTime(session)))]);
  for (const { id } of started) {
    const form = { log: { id: `begun-${id}`, plannedSessionId: id } };
    phone.device.state('drafts').write(`log/${id}`, storedDraft({ form, opened: {} }));
  }
  await phone.changeAim({ raceDate: addDays(profile.raceDate, raceMoves), division: 'proMen' });
  return { phone, begun: [...logged, ...started].map(({ id }) => id) };
}

const contentsOn = ({ device }) =>
  ['profile', 'blocks', 'plannedSessions', 'loggedSessions', 'exercises', 'trash'].map((kind) =>
    sortBy([...device.state('records')[kind].values()].map(contentOf), 'id'),
  );

test('no change of plan touches a protected session, and Undo restores everything', async () => {
  const acted = new Set();
  for (const draw of sample(untidyPlans, 10, 19)) {
    const { phone, begun } = await openUntidy(draw);
    const { today } = phone;
    const before = contentsOn(phone);
    const from = addDays(today, draw.start);
    const choices = {
      ...{ ...draw, today, days: { from, to: addDays(from, draw.length) } },
      ids: phone
        .training()
        .sessions.flatMap(({ id, date }) => (date >= from ? id : []))
        .concat('x', 'y'),
      fixes: phone.findings().flatMap(({ fix }) => fix ?? []),
    };

    for (const [type, fieldsOf] of Object.entries(INTENTS)) {
      const [training, intent] = [phone.training(), { type, ...fieldsOf(choices) }];
      const isNamed = ({ id }) => id === intent.sessionId || id === intent.otherSessionId;
      const kept = training.sessions.filter(
        (session) =>
          begun.includes(session.id) ||
          session.purpose === 'race' ||
          (!isNamed(session) && (session.date < today || (session.edited && !draw.includesOwn))),
      );
      const revision = revisePlan(intent, training, draw);
      const undo = await phone.commit(revision.changes);
      const { plannedSessions, blocks, sessions } = phone.training();
      expect(kept.filter((one) => plannedSessions.get(one.id) !== one).map(() => type)).toEqual([]);
      expect(sessions.map(({ id }) => id)).toEqual(revision.sessions.map(({ id }) => id));
      for (const { after } of revision.edits.filter((edit) => edit.after && type !== 'skip')) {
        expect(after.date >= today && coversDay(blocks.get('spring'), after.date)).toBe(true);
      }
      if (revision.edits.length > 0) {
        acted.add(type);
        const words = revision.edits.map((edit) => describeEdit(edit, training));
        expect(words.filter(({ lines }) => lines.some(({ to }) => !to))).toEqual([]);
        expect(JSON.stringify([words, describeTotals(revision, training)])).not.toMatch(
          /NaN|undef/,
        );
      }
      await phone.commit(undo);
      expect(contentsOn(phone)).toEqual(before);
    }
  }
  expect([...acted].sort()).toEqual(Object.keys(INTENTS).sort());
});

const seasons = fc.record({
  sessionsPerWeek: between(2, 6),
  // Any one day may feel a point off, and about one in eight is a bad one.
  days: fc.array(fc.record({ over: between(-1, 1), luck: between(1, 8) }), {
    minLength: 72,
    maxLength: 72,
  }),
  overreachesAt: between(4, 16),
});

/** What an athlete is told after each session of 12 weeks, logged with `debriefOf(turn)`. */
async function toldThrough({ sessionsPerWeek }, debriefOf) {
  const phone = await openTraining({ weeksIn: 0, prefs: { sessionsPerWeek, trainingDays: null } });
  const told = [];
  for (const [turn, session] of phone.ahead().entries()) {
    phone.today = addDays(session.date, 1);
    await phone.commit([logDone(session, debriefOf(turn))]);
    const training = phone.training();
    told.push(['tiredness', 'freshness'].find((kind) => suggestionOf(kind, training)));
  }
  return told;
}

function steadily({ days }, turn) {
  const isBad = (at) => days[at]?.luck === 1;
  const isLone = isBad(turn) && ![1, 2, 3].some((back) => isBad(turn - back));
  return isLone ? { over: 3, energy: 2, sleepHours: 5 } : { over: days[turn].over };
}

test('in 12 weeks a steady athlete is told neither to ease off nor to step up', async () => {
  for (const season of sample(seasons, 8, 2)) {
    const told = await toldThrough(season, (turn) => steadily(season, turn));
    expect(told.length).toBeGreaterThan(20);
    expect(told.filter(Boolean)).toEqual([]);
  }
});

test('in 12 weeks an overreaching athlete is told to ease off within four sessions', async () => {
  for (const season of sample(seasons, 8, 3)) {
    const { days, overreachesAt } = season;
    const told = await toldThrough(season, (turn) =>
      turn < overreachesAt ? steadily(season, turn) : { over: 2 + (days[turn].luck % 2) },
    );
    const sessionsUntilTold = told.indexOf('tiredness') - overreachesAt + 1;
    expect(sessionsUntilTold).toBeGreaterThan(0);
    expect(sessionsUntilTold).toBeLessThanOrEqual(4);
  }
});
