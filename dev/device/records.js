// The smallest valid record of each kind, as a change, with any fields set over it.
import { put } from '../../src/domain/records/changes.js';
import { PROFILE_ID } from '../../src/domain/records/profileSchemas.js';
import { replacedEdit, trashedCopy } from '../../src/domain/sync/copies.js';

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

export const aTemplate = maker('templates', {
  title: 'My intervals',
  type: 'stations',
  items: [anItem()],
  ...CREATED,
});

export const aReport = maker('reports', { reason: 'wrong', reply: 'Rest less.', ...CREATED });

const versionOf = ({ kind, record, deleted }, { userId, at }) => ({
  kind,
  record: { ...record, userId, updatedAt: at, writeId: `replaced-${record.id}`, deleted },
});

/** The edit that `change` would be, had another device's replaced it. */
export const aReplacedEdit = (change, { userId = 'sam', at = Date.now() } = {}) =>
  put('replaced', replacedEdit(versionOf(change, { userId, at }), at));

/** What Recently deleted would hold of `change`. */
export const aTrashedCopy = (change, { userId = 'sam', at = Date.now(), withBlock } = {}) =>
  put('trash', trashedCopy(versionOf(change, { userId, at }), { deletedAt: at, withBlock }));
