// The values that each stored field must accept and refuse, written apart from the schemas.
import times from 'lodash/times.js';
import { anItem } from '../../dev/device/records.js';
import { DIVISIONS, LIFTING, RACES_DONE, STATIONS } from '../../src/data/race.js';
import {
  CATEGORIES,
  INTENSITIES,
  MEASURES,
  PHASES,
  PURPOSES,
  SESSION_TYPES,
} from '../../src/data/vocabulary.js';
import { LIMITS } from '../../src/domain/records/limits.js';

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
const listOf = (most, make) => ({
  good: [[], times(most, make)],
  bad: [times(most + 1, make), 'none'],
});
const perDivision = listOf(Object.keys(DIVISIONS).length, () => ({ division: 'proMen', sec: 300 }));
const nested = { good: [null], bad: ['text', 1] };

const largestItem = (order) =>
  anItem({
    id: id.good.at(-1),
    exerciseId: id.good.at(-1),
    exerciseName: letters(LIMITS.exerciseName),
    order,
    note: letters(LIMITS.itemNote),
    groupId: id.good.at(-1),
  });
const debriefWith = (fields) => ({
  note: '',
  rpe: null,
  energy: null,
  sleepHours: null,
  ...fields,
});
const importedWith = (fields) => ({
  from: 'fit',
  key: letters(LIMITS.id),
  ...fields,
});
const session = {
  id,
  purpose: oneOf(PURPOSES),
  minutes: orNull(whole(1, LIMITS.sessionMinutes)),
  intensity: orNull(oneOf(INTENSITIES)),
  items: listOf(LIMITS.sessionItems, largestItem),
  groups: listOf(LIMITS.sessionItems, (place) => ({ id: `g${place}`, rounds: LIMITS.rounds })),
};
const workout = {
  ...session,
  title: name(LIMITS.sessionTitle),
  type: oneOf(SESSION_TYPES),
  notes: text(LIMITS.sessionNotes),
};

export const FIELDS = {
  profile: {
    id: among('me'),
    displayName: name(LIMITS.displayName),
    weightUnit: among('kg', 'lb'),
    distanceUnit: among('km', 'mi'),
    division: oneOf(DIVISIONS),
    raceDate: orNull(day),
    racesDone: orNull(oneOf(RACES_DONE)),
    lifting: orNull(oneOf(LIFTING)),
    aiConsentAt: orNull(moment),
    aiWithdrawnAt: orNull(moment),
    olderLogsDivision: orNull(oneOf(DIVISIONS)),
    answers: { ...nested, good: [null, { harm: { evidence: ['log'] } }] },
    planPrefs: { ...nested, good: [null, { sessionsPerWeek: 4 }] },
    partner: { ...nested, good: [null, { name: 'Alex', timesSec: { row: 250 } }] },
    raceChoices: {
      good: [null, { raceDate: '2027-04-03', basis: 'typed', typedSec: 5100, startMinute: 1439 }],
      bad: ['text', { basis: 'other' }, { basis: 'goal', startMinute: 1440 }],
    },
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
    baselineDate: orNull(day),
    baselineDivision: orNull(oneOf(DIVISIONS)),
    otherBaseline: { ...nested, good: [null, { sec: 1770, distanceM: 5000 }] },
    baselinesAside: perDivision,
    goalsAside: perDivision,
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
    source: among('manual', 'ai', 'planner'),
    genStatus: among('none', 'generating', 'complete', 'partial', 'failed'),
    madeFor: { ...nested, good: [null, { division: 'openMen', round: 0 }] },
    generation: nested,
    createdAt: moment,
  },
  plannedSessions: {
    ...workout,
    date: day,
    blockId: { good: ['spring'], bad: [''] },
    order: whole(0, 1000),
    phase: orNull(oneOf(PHASES)),
    skipped: flag,
    edited: flag,
    fixed: flag,
  },
  templates: { ...workout, createdAt: moment },
  loggedSessions: {
    ...session,
    date: day,
    plannedSessionId: orNull(id),
    title: text(LIMITS.sessionTitle),
    type: orNull(oneOf(SESSION_TYPES)),
    division: orNull(oneOf(DIVISIONS)),
    source: among('form', 'chat', 'timer', 'import'),
    startedAt: orNull(moment),
    elapsedSec: orNull(whole(1, LIMITS.durationSec)),
    heartRate: orNull(whole(20, 250)),
    aim: {
      good: [{ planSec: 1, goalSec: LIMITS.durationSec }],
      bad: ['text', { planSec: 0, goalSec: 5100 }],
    },
    imported: orNull({
      good: ['fit', 'tcx', 'gpx', 'strong', 'hevy', 'sledline'].map((from) =>
        importedWith({ from }),
      ),
      bad: [{ from: 'other' }, { key: letters(LIMITS.id + 1) }].map(importedWith),
    }),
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
  reports: {
    id,
    reason: among('unsafe', 'wrong', 'offensive', 'other'),
    note: text(500),
    question: text(LIMITS.chatInput),
    reply: text(LIMITS.chatText),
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
