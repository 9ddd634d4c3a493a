import { test } from 'node:test';
import { expect } from 'expect';
import * as v from 'valibot';
import { asRead, chatAthlete, logWith } from '../../dev/eval/chatAthlete.js';
import { confirmChanges } from '../../src/domain/chat/actions.js';
import { decidingLogIds, logsAtStake } from '../../src/domain/chat/bestLogs.js';
import {
  effectLines,
  fitsFigures,
  itemFigures,
  logDifferences,
  summariseAction,
} from '../../src/domain/chat/cards.js';
import { adviceTo, newMessage } from '../../src/domain/chat/messages.js';
import { ChatRequest, chatRequest } from '../../src/domain/chat/request.js';
import { readRichText } from '../../src/domain/chat/richText.js';
import { suggestPrompts } from '../../src/domain/chat/suggestions.js';
import { buildScoreboard } from '../../src/domain/scoreboard/scoreboard.js';

const today = '2027-03-12';
const athlete = { ...asRead(chatAthlete({ today }), { today }), division: 'openMen' };
const logOf = (work, fields) => logWith({ id: 'new', date: today, work, ...fields });
const km = (durationSec) => ['run', { distanceM: 1000, durationSec }];

test('figures are in the athlete’s units, and say when a time is per set', () => {
  const [item] = logOf([
    ['sledPush', { sets: 2, distanceM: 25, loadKg: 151.95, durationSec: 70 }],
  ]).items;
  const units = { weightUnit: 'lb', distanceUnit: 'mi' };
  expect(itemFigures(item, { ...athlete, units }).map(Object.values)).toEqual([
    ['Sets', '2'],
    ['Distance', '25 m'],
    ['Load', '335 lb'],
    ['Time per set', '1:10'],
  ]);
});

test('an edit lists exactly what differs, although a removal shifts the items after it', () => {
  const before = logOf([['plank', { durationSec: 60 }], km(300), km(310)]);
  const after = logOf([km(300), km(305)], { debrief: { rpe: 7 } });
  expect(logDifferences({ before, after }, athlete)).toEqual([
    { label: 'Plank', from: '60 s', to: null },
    { label: 'Run 2', from: '1,000 m · 5:10', to: '1,000 m · 5:05' },
    { label: 'RPE', from: null, to: '7/10' },
  ]);
});

test('an item is shown as large figures only when they hold all of it', () => {
  const fits = (fields) =>
    fitsFigures({ ...logOf([['backSquat', { sets: 2, reps: 5 }]]).items[0], ...fields });
  expect([{}, { each: [{}, { reps: 3 }] }, { rpe: 8 }, { groupId: 'g1' }].map(fits)).toEqual([
    true,
    false,
    false,
    false,
  ]);
});

function squatsAt(loads) {
  const log = logOf([['backSquat', { sets: loads.length, reps: 5, loadKg: loads[0] }]]);
  return { ...log, items: [{ ...log.items[0], each: loads.map((loadKg) => ({ loadKg })) }] };
}

test('a change to one of several differing sets is named, however many there are', () => {
  const compare = (was, now) =>
    logDifferences({ before: squatsAt(was), after: squatsAt(now) }, athlete);
  const ten = [60, 65, 70, 75, 80, 85, 90, 95, 100, 105];
  expect(compare(ten, ten.with(4, 82.5))).toEqual([
    { label: 'Back squat, set 5', from: '5 reps · 80 kg', to: '5 reps · 82.5 kg' },
  ]);
  expect(compare([60, 80], [60, 80, 100])).toEqual([
    { label: 'Back squat, set 3', from: null, to: '5 reps · 100 kg' },
  ]);
  expect(compare([60, 80, 100], [65, 85, 105])).toEqual([
    { label: 'Back squat', from: '3 × 5 · 60/80/100 kg', to: '3 × 5 · 65/85/105 kg' },
  ]);
});

function inGroup(group) {
  const log = logOf([
    ['burpee', { reps: 10 }],
    ['row', { distanceM: 250 }],
  ]);
  const items = log.items.map((item) => ({ ...item, groupId: 'g1' }));
  return { ...log, items, groups: [{ id: 'g1', ...group }] };
}

for (const [was, change, from, to] of [
  [{ kind: 'rounds', rounds: 4 }, { rounds: 5 }, '4 rounds', '5 rounds'],
  [{ kind: 'emom', rounds: 10 }, { rounds: 12 }, 'EMOM 10 min', 'EMOM 12 min'],
  [
    { kind: 'amrap', capSec: 1200 },
    { result: { rounds: 5, reps: 3 } },
    'AMRAP 20 min',
    'AMRAP 20 min · 5 rounds + 3 reps',
  ],
  [
    { kind: 'forTime', result: { durationSec: 300 } },
    { result: { durationSec: 290 } },
    'For time · 5:00',
    'For time · 4:50',
  ],
]) {
  test(`a card shows “${from}” becoming “${to}”, and the coach remembers it`, () => {
    const action = { type: 'edit', before: inGroup(was), after: inGroup({ ...was, ...change }) };
    expect(logDifferences(action, athlete)).toEqual([
      { label: 'Group', from: `${from}: Burpees, Row`, to: `${to}: Burpees, Row` },
    ]);
    expect(summariseAction(action, athlete)).toContain(`${to} (Burpees 10 reps, Row 250 m)`);
  });
}

test('a card says what it does to the scoreboard, or why it does nothing', () => {
  const logging = (work) =>
    effectLines({ type: 'log', before: null, after: logOf([work]) }, athlete);
  expect(logging(['row', { distanceM: 1000, durationSec: 245 }])).toEqual([
    'Scoreboard: 4:12 → 4:05, timed fresh',
  ]);
  expect(logging(['row', { distanceM: 250, durationSec: 48 }])[0]).toMatch(/^Training only/);
  expect(effectLines({ type: 'delete', before: athlete.logs[0], after: null }, athlete)).toEqual([
    'Scoreboard: Row 4:12 → 4:47, race-day time',
    'Scoreboard: Wall balls 7:10 → Not tested',
  ]);
});

test('only an action on a best time needs the whole history for its effect', () => {
  const { rows } = buildScoreboard(athlete);
  const logs = new Map(athlete.logs.map((log) => [log.id, log]));
  const atStake = (id) => logsAtStake({ before: logs.get(id) }, { rows, logs });
  expect(atStake('squats')).toEqual([logs.get('ergs')]);
  expect(atStake('ergs')).toEqual(athlete.logs);
});

test('a card fails when its exercise has been deleted from the library since', () => {
  const after = logOf([['plank', { exerciseId: 'own-1', exerciseName: 'Yoke walk', reps: 4 }]]);
  const card = newMessage({ id: 'c', proposedAction: { type: 'log', before: null, after } });
  expect(confirmChanges(card, { ...athlete, logs: new Map() })).toMatchObject([
    {
      record: {
        actionState: 'failed',
        proposedAction: { problem: 'Yoke walk has left your library.' },
      },
    },
  ]);
});

test('a long conversation still makes a valid request, with its latest turns', () => {
  const conversation = Array.from({ length: 40 }, (_, turn) =>
    newMessage({ id: `m${turn}`, text: `${turn} ${'🏃'.repeat(3000)}`, createdAt: turn }),
  );
  const question = newMessage({ id: 'q', role: 'user', text: 'And now?', createdAt: 99 });
  const request = v.parse(ChatRequest, chatRequest(question, { ...athlete, conversation }));
  expect(request.turns).toHaveLength(12);
  expect(request.turns.at(-1).text).toMatch(/^39 🏃+…$/u);
  expect(request.bestLogIds).toEqual(['ergs']);
});

test('only bold and lists are formatting; links, images and HTML stay text', () => {
  const markup = '![x](https://a.example/x.png) <b>hi</b> [go](https://a.example)';
  expect(readRichText(`## Plan\n\n* Run **5:10\n2) ${markup}`)).toEqual([
    { marker: null, spans: [{ text: 'Plan', bold: true }] },
    {
      marker: '•',
      spans: [
        { text: 'Run ', bold: false },
        { text: '5:10', bold: true },
      ],
    },
    { marker: '2.', spans: [{ text: markup, bold: false }] },
  ]);
});

test('suggestions follow the athlete’s plan, logs and gaps', () => {
  const facts = { ...athlete, scoreboard: buildScoreboard(athlete), conversation: [] };
  expect(suggestPrompts(facts).slice(0, 3)).toEqual([
    'How should I pace today?',
    'Review my week',
    'How do I improve my 1 km run?',
  ]);
  const warned = [adviceTo({ id: 'q', createdAt: 1 }, 'Stop')];
  expect(suggestPrompts({ ...facts, conversation: warned })).toEqual([]);
  const later = {
    sessions: [],
    raceDate: '2027-03-20',
    conversation: [{ id: 'q', text: 'Review my week' }],
  };
  expect(suggestPrompts({ ...facts, ...later }).slice(0, 2)).toEqual([
    'How should I pace the race?',
    'How do I improve my 1 km run?',
  ]);
});

test('the logs named to the coach give the projection that the whole history gives', () => {
  const logs = [
    logOf([km(240)], { id: 'then', date: '2026-09-01' }),
    logOf([['race', { durationSec: 5400 }]], { id: 'race', date: '2026-10-01' }),
    logOf([km(236)], { id: 'now' }),
  ];
  const named = decidingLogIds({ ...athlete, logs });
  const projectedFrom = (some) => buildScoreboard({ ...athlete, logs: some }).projection.sec;
  expect(projectedFrom(logs)).toBe(5360);
  expect(projectedFrom(logs.filter(({ id }) => named.includes(id)))).toBe(5360);
});
