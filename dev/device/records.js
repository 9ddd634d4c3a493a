// The smallest valid record of each kind, as a change, with any fields set over it.
import { put } from '../../src/domain/records/changes.js';
import { PROFILE_ID } from '../../src/domain/records/profileSchemas.js';
import { replacedEdit } from '../../src/domain/sync/replaced.js';

const DATE = '2027-02-10';
const CREATED = { createdAt: 1_800_000_000_000 };

const maker = (kind, least) => (id, fields) => put(kind, { id, ...least, ...fields });

export const anItem = (fields) => ({
  id: 'i1',
  order: 0,
  exerciseId: 'row',
  exerciseName: 'Row',
  distanceM: 1000,
  ...fields,
});

export const aProfile = (fields) =>
  put('profile', {
    id: PROFILE_ID,
    displayName: 'Sam',
    weightUnit: 'kg',
    distanceUnit: 'km',
    division: 'openMen',
    onboardedAt: CREATED.createdAt,
    ...CREATED,
    ...fields,
  });

export const aTarget = (metric, fields) =>
  put('targets', { id: metric, metric, targetSec: 300, ...fields });

export const anExercise = maker('exercises', {
  name: 'Yoke carry',
  category: 'strength',
  measure: 'distance',
  ...CREATED,
});

export const aBlock = maker('blocks', {
  name: 'Spring',
  startDate: '2027-02-01',
  endDate: '2027-03-28',
  source: 'manual',
  genStatus: 'none',
  ...CREATED,
});

export const aSession = maker('plannedSessions', {
  blockId: 'spring',
  date: DATE,
  title: 'Row intervals',
  type: 'stations',
  items: [anItem()],
});

export const aLog = maker('loggedSessions', {
  date: DATE,
  source: 'form',
  items: [anItem()],
  ...CREATED,
});

export const aMessage = maker('chatMessages', { role: 'user', text: 'Hello', ...CREATED });

/** The edit that `change` would be, had another device's replaced it. */
export function aReplacedEdit({ kind, record, deleted }, { userId = 'sam', at = Date.now() } = {}) {
  const version = { ...record, userId, updatedAt: at, writeId: `replaced-${record.id}`, deleted };
  return put('replaced', replacedEdit({ kind, record: version }, at));
}
