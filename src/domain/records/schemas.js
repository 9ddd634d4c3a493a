// The content of every kind of record. Saving adds userId, updatedAt, writeId and deleted.
import * as v from 'valibot';
import { DIVISIONS, STATIONS } from '../../data/race.js';
import {
  CATEGORIES,
  INTENSITIES,
  MEASURES,
  PHASES,
  PURPOSES,
  SESSION_TYPES,
} from '../../data/vocabulary.js';
import { daysBetween } from '../../utils/days.js';
import { upTo } from '../../utils/upTo.js';
import { day, flag, id, moment, name, oneOf, orNull, text, whole } from './fields.js';
import { Generation } from './generationSchemas.js';
import { LIMITS } from './limits.js';
import { actionOn } from './actionSchemas.js';
import { Profile, Target } from './profileSchemas.js';
import { Debrief, Group, Item } from './workSchemas.js';

export const Exercise = v.object({
  id,
  name: name(LIMITS.exerciseName, 'Give the exercise a name'),
  category: oneOf(CATEGORIES),
  measure: oneOf(MEASURES),
  stationCode: orNull(oneOf(STATIONS)),
  notes: text(LIMITS.exerciseNotes),
  archived: flag,
  createdAt: moment,
});

const blockDatesRule = (holds, message) =>
  v.forward(v.partialCheck([['startDate'], ['endDate']], holds, message), ['endDate']);

export const Block = v.pipe(
  v.object({
    id,
    name: name(LIMITS.blockName, 'Give the block a name'),
    description: text(LIMITS.blockDescription),
    startDate: day,
    endDate: day,
    source: v.picklist(['manual', 'ai']),
    genStatus: v.picklist(['none', 'generating', 'complete', 'partial', 'failed']),
    generation: orNull(Generation),
    createdAt: moment,
  }),
  blockDatesRule(
    ({ startDate, endDate }) => endDate >= startDate,
    'The end date must be on or after the start date',
  ),
  blockDatesRule(
    ({ startDate, endDate }) => daysBetween(startDate, endDate) < LIMITS.blockDays,
    'A block can be at most 26 weeks long',
  ),
);

const sessionFields = {
  id,
  date: day,
  purpose: v.optional(oneOf(PURPOSES), 'training'),
  minutes: orNull(whole(1, LIMITS.sessionMinutes)),
  intensity: orNull(oneOf(INTENSITIES)),
  items: v.pipe(
    v.array(Item),
    v.maxLength(LIMITS.sessionItems, `A session holds at most ${LIMITS.sessionItems} items`),
  ),
  groups: v.optional(upTo(LIMITS.sessionItems, Group), () => []),
};

export const PlannedSession = v.object({
  ...sessionFields,
  blockId: id,
  title: name(LIMITS.sessionTitle, 'Give the session a title'),
  type: oneOf(SESSION_TYPES),
  notes: text(LIMITS.sessionNotes),
  order: v.optional(whole(0, 1000), 0),
  phase: orNull(oneOf(PHASES)),
  skipped: flag,
});

/** With a debrief and no items, a log is a rest-day note. */
export const LoggedSession = v.object({
  ...sessionFields,
  plannedSessionId: orNull(id),
  title: text(LIMITS.sessionTitle),
  type: orNull(oneOf(SESSION_TYPES)),
  source: v.picklist(['form', 'chat']),
  // The division that a race or simulation was done in.
  division: orNull(oneOf(DIVISIONS)),
  debrief: orNull(Debrief),
  createdAt: moment,
});

export const ChatMessage = v.object({
  id,
  role: v.picklist(['user', 'assistant']),
  text: text(LIMITS.chatText),
  status: v.optional(v.picklist(['sent', 'stopped', 'failed']), 'sent'),
  proposedAction: orNull(actionOn(LoggedSession)),
  actionState: v.optional(
    v.picklist(['none', 'pending', 'confirmed', 'cancelled', 'failed']),
    'none',
  ),
  createdAt: moment,
});

export const SCHEMAS = {
  profile: Profile,
  targets: Target,
  exercises: Exercise,
  blocks: Block,
  plannedSessions: PlannedSession,
  loggedSessions: LoggedSession,
  chatMessages: ChatMessage,
};
export const KINDS = Object.keys(SCHEMAS);
