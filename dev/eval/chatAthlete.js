// The athlete that chat cases talk about: four days of logs, two of them on one day, and a plan.
import * as v from 'valibot';
import { newItem, numberItems } from '../../src/domain/items/items.js';
import { BUILT_IN_LIBRARY as library } from '../../src/domain/library/library.js';
import { put } from '../../src/domain/records/changes.js';
import { LoggedSession, SCHEMAS } from '../../src/domain/records/schemas.js';
import { addDays, toDate, toDay } from '../../src/utils/days.js';
import { onboardedAthlete } from '../athletes/onboarded.js';

/** Each piece of `work` is [exerciseId, values]. */
const itemsOf = (work) => numberItems(work.map(([id, values]) => newItem(library.get(id), values)));

export const logWith = ({ work, ...fields }) =>
  v.parse(LoggedSession, {
    source: 'form',
    createdAt: toDate(fields.date).getTime(),
    items: itemsOf(work),
    ...fields,
  });

export function chatAthlete({ today = toDay(Date.now()), ...profile } = {}) {
  const day = (offset) => addDays(today, offset);
  const logs = [
    {
      id: 'ergs',
      date: day(-1),
      work: [
        ['row', { distanceM: 1000, durationSec: 252 }],
        ['wallBall', { reps: 100, loadKg: 6, durationSec: 430 }],
      ],
      debrief: { note: 'Legs went at rep 70.', rpe: 8 },
    },
    { id: 'squats', date: day(-2), work: [['backSquat', { sets: 3, reps: 5, loadKg: 100 }]] },
    { id: 'morningRun', date: day(-3), work: [['run', { distanceM: 8000, durationSec: 2760 }]] },
    {
      id: 'eveningSled',
      date: day(-3),
      createdAt: toDate(day(-3)).setHours(19),
      work: [['sledPush', { sets: 4, distanceM: 25, loadKg: 130 }]],
    },
  ];
  const baselines = { run1k: { sec: 255, kind: 'fresh' }, row: { sec: 287, kind: 'raceDay' } };
  return [
    ...onboardedAthlete({ today, aiConsentAt: 1, raceDate: day(49), baselines, ...profile }),
    put('blocks', {
      id: 'build',
      name: 'Race build',
      startDate: day(-6),
      endDate: day(49),
      source: 'manual',
      genStatus: 'none',
      createdAt: 1,
    }),
    put('plannedSessions', {
      id: 'repeats',
      blockId: 'build',
      date: today,
      title: 'Kilometre repeats',
      type: 'run',
      intensity: 'hard',
      items: itemsOf([['run', { sets: 4, distanceM: 1000, paceSecPerKm: 288, restSec: 90 }]]),
    }),
    ...logs.map((log) => put('loggedSessions', logWith(log))),
  ];
}

/** The same athlete with a missed session behind them, and three more ahead. */
export function plannedChatAthlete({ today = toDay(Date.now()), ...profile } = {}) {
  const sessions = [
    ['missedRow', -4, 'Steady row', 'stations', 'easy', ['row', { distanceM: 5000 }]],
    ['longRun', 2, 'Long run', 'run', 'easy', ['run', { distanceM: 8000, easy: true }]],
    [
      'legs',
      4,
      'Leg day',
      'strength',
      'moderate',
      ['backSquat', { sets: 4, reps: 5, loadKg: 100 }],
    ],
    ['tempo', 6, 'Tempo', 'run', 'hard', ['run', { distanceM: 6000, paceSecPerKm: 305 }]],
  ];
  return [
    ...chatAthlete({ today, ...profile }),
    ...sessions.map(([id, days, title, type, intensity, work]) =>
      put('plannedSessions', {
        ...{ id, title, type, intensity },
        blockId: 'build',
        date: addDays(today, days),
        items: itemsOf([work]),
      }),
    ),
  ];
}

/** What coachChat would hold after reading these changes, for a message sent on `today`. */
export function asRead(changes, { today, ...request }) {
  const recordsOf = (wanted) =>
    changes.flatMap(({ kind, record }) => (kind === wanted ? v.parse(SCHEMAS[kind], record) : []));
  const [profile] = recordsOf('profile');
  const logs = recordsOf('loggedSessions');
  return {
    messageId: 'asked',
    turns: [],
    today,
    now: toDate(today).getTime(),
    units: { weightUnit: profile.weightUnit, distanceUnit: profile.distanceUnit },
    profile,
    library,
    targets: new Map(recordsOf('targets').map((target) => [target.id, target])),
    blocks: recordsOf('blocks'),
    sessions: recordsOf('plannedSessions'),
    logs,
    scoredLogs: logs,
    ...request,
  };
}
