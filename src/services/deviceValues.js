// The text of each value on the device, and how it is read back.
import mapValues from 'lodash/mapValues.js';
import pickBy from 'lodash/pickBy.js';
import * as v from 'valibot';
import { day, flag, id, moment } from '../domain/records/fields.js';
import { FORMAT } from '../domain/records/format.js';
import { LoggedSession, PlannedSession } from '../domain/records/schemas.js';
import { Item } from '../domain/records/workSchemas.js';
import { NEVER_PULLED, rewound } from '../domain/sync/progress.js';
import { readStored, storedVersion } from '../domain/sync/versions.js';

/** The schema of a stored value, which gives null for one that is missing or malformed. */
export const storedJson = (schema) => v.fallback(v.pipe(v.string(), v.parseJson(), schema), null);
const words = v.nullable(v.string());

const Session = storedJson(
  v.object({
    user: v.object({ uid: v.string(), displayName: words, email: words }),
    deletionToken: v.optional(v.string()),
  }),
);
const Entry = storedJson(
  v.object({
    record: v.unknown(),
    pending: v.boolean(),
    builtOn: v.array(id),
    bases: v.optional(v.array(v.unknown())),
    arrived: flag,
    migrated: flag,
  }),
);
const Progress = storedJson(
  v.object({
    format: v.optional(v.number()),
    offsetMs: v.number(),
    pulledAt: v.nullable(moment),
    blockIds: v.array(id),
  }),
);
// The keys are one text, because thousands of them are read before anything can be shown.
const Past = storedJson(v.object({ before: day, keys: v.string() }));
const Ahead = storedJson(v.record(v.string(), v.string()));
const Draft = storedJson(v.unknown());

export const decodeSession = v.parser(Session);
export const decodeDraft = v.parser(Draft);
export const decodeAhead = (text) => v.parse(Ahead, text) ?? {};

const BLANK = mapValues(
  { item: Item, plannedSessions: PlannedSession, loggedSessions: LoggedSession },
  v.getDefaults,
);
const filledIn = (fields, blank) => pickBy(fields, (value, field) => value !== blank?.[field]);

/** What every item has is kept by its place, without its name. */
function packItem({ id: itemId, order, exerciseId, exerciseName, plannedItemId, ...figures }) {
  return [filledIn(figures, BLANK.item), itemId, order, exerciseId, exerciseName, plannedItemId];
}

function unpackItem(item) {
  if (!Array.isArray(item)) return item;
  const [figures, itemId, order, exerciseId, exerciseName, plannedItemId] = item;
  return Object.assign({ id: itemId, order, exerciseId, exerciseName, plannedItemId }, figures);
}

/** Most fields of a session are blank. Leaving them to the schema's defaults halves a log. */
export function encodeEntry({ kind, record, pending, builtOn, bases, arrived, migrated }) {
  const items = record.items?.map(packItem);
  return JSON.stringify({
    record: storedVersion(filledIn({ ...record, items }, BLANK[kind])),
    pending,
    builtOn,
    ...pickBy({ bases, arrived, migrated }),
  });
}

/** The entry with its record unchecked, in whatever format it was stored, or null. */
export function unpackEntry(text) {
  const entry = v.parse(Entry, text);
  const items = entry?.record?.items;
  if (Array.isArray(items)) entry.record.items = items.map(unpackItem);
  return entry;
}

/** Gives the entry, or else the `outcome` of reading it. */
export function decodeEntry(kind, text, profile) {
  const entry = unpackEntry(text);
  const { outcome, record, migrated } = readStored(kind, entry?.record, profile);
  if (!record) return { outcome };
  return Object.assign(entry, { kind, record, migrated: migrated || entry.migrated });
}

export const encodeProgress = (progress) => JSON.stringify({ ...progress, format: FORMAT });

export function decodeProgress(text) {
  const { format, ...progress } = v.parse(Progress, text) ?? { ...NEVER_PULLED, pulledAt: 0 };
  return format === FORMAT ? progress : rewound(progress);
}

export const encodePast = ({ before, keys }) =>
  JSON.stringify({ before, keys: [...keys].join(' ') });

export function decodePast(text) {
  const past = v.parse(Past, text);
  return past && { before: past.before, keys: new Set(past.keys.split(' ')) };
}
