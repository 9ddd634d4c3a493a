// The content of every kind of record. Saving adds userId, updatedAt, writeId and deleted.
// docs/data-model.md has the steps for adding a field or a kind.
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
import { upTo } from '../../utils/upTo.js';
import { day, flag, id, moment, name, oneOf, orNull, seconds, text, whole } from './fields.js';
import { Generation } from './generationSchemas.js';
import { LIMITS, TOO_MANY_ITEMS, fitsOneBlock } from './limits.js';
import { Report, actionOn } from './actionSchemas.js';
import { Profile, Target } from './profileSchemas.js';
import { Answers, MadeFor } from './suggestionSchemas.js';
import { Debrief, Group, Item, heartRate } from './workSchemas.js';

/** No form edits these. See sync/consent.js for the first. */
const StoredProfile = v.object({
  ...Profile.entries,
  aiWithdrawnAt: orNull(moment),
  // The division that logs from before every log had one were first opened in.
  olderLogsDivision: orNull(oneOf(DIVISIONS)),
  answers: orNull(Answers),
});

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
    source: v.picklist(['manual', 'ai', 'planner']),
    genStatus: v.picklist(['none', 'generating', 'complete', 'partial', 'failed']),
    generation: orNull(Generation),
    madeFor: orNull(MadeFor),
    createdAt: moment,
  }),
  blockDatesRule(
    ({ startDate, endDate }) => endDate >= startDate,
    'The end date must be on or after the start date',
  ),
  blockDatesRule(
    ({ startDate, endDate }) => fitsOneBlock(startDate, endDate),
    'A block can be at most 26 weeks long',
  ),
);

const sessionFields = {
  id,
  purpose: v.optional(oneOf(PURPOSES), 'training'),
  minutes: orNull(whole(1, LIMITS.sessionMinutes)),
  intensity: orNull(oneOf(INTENSITIES)),
  items: v.pipe(v.array(Item), v.maxLength(LIMITS.sessionItems, TOO_MANY_ITEMS)),
  groups: v.optional(upTo(LIMITS.sessionItems, Group), () => []),
};

const workoutFields = {
  ...sessionFields,
  title: name(LIMITS.sessionTitle, 'Give the session a title'),
  type: oneOf(SESSION_TYPES),
  notes: text(LIMITS.sessionNotes),
};

export const PlannedSession = v.object({
  ...workoutFields,
  date: day,
  blockId: id,
  order: v.optional(whole(0, 1000), 0),
  phase: orNull(oneOf(PHASES)),
  skipped: flag,
  // Changed by the athlete's own hand, so that no replan or suggestion touches it.
  edited: flag,
  // A weekly class or club run, which the plan only holds a place for.
  fixed: flag,
});

const SessionTemplate = v.object({ ...workoutFields, createdAt: moment });

/** `key` tells a second import of the same activity. */
const Imported = v.object({
  from: v.picklist(['fit', 'tcx', 'gpx', 'strong', 'hevy', 'sledline']),
  key: text(LIMITS.id),
});

/** With a debrief and no items, a log is a rest-day note. */
export const LoggedSession = v.object({
  ...sessionFields,
  date: day,
  plannedSessionId: orNull(id),
  title: text(LIMITS.sessionTitle),
  type: orNull(oneOf(SESSION_TYPES)),
  source: v.picklist(['form', 'chat', 'timer', 'import']),
  division: orNull(oneOf(DIVISIONS)),
  debrief: orNull(Debrief),
  startedAt: orNull(moment),
  // From start to finish, pauses included.
  elapsedSec: orNull(seconds),
  // The mean over the session.
  heartRate: orNull(heartRate),
  imported: orNull(Imported),
  // The race plan and the goal on the day of a race or simulation.
  aim: v.optional(v.object({ planSec: seconds, goalSec: seconds })),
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
  profile: StoredProfile,
  targets: Target,
  exercises: Exercise,
  blocks: Block,
  plannedSessions: PlannedSession,
  loggedSessions: LoggedSession,
  chatMessages: ChatMessage,
  templates: SessionTemplate,
  reports: Report,
};
export const KINDS = Object.keys(SCHEMAS);
