// The one step from format 1. Nothing past it knows that shape.
import pick from 'lodash/pick.js';
import { blockToFormat2 } from '../records/generationToFormat2.js';
import { workToFormat2 } from '../records/workToFormat2.js';

const olderLogsDivision = (profile) => profile?.olderLogsDivision ?? profile?.division;

const logToFormat2 = (log, profile) =>
  log && { ...workToFormat2(log), division: log.division ?? olderLogsDivision(profile) };

const STEPS = {
  profile: (stored, profile) => ({
    ...stored,
    olderLogsDivision: olderLogsDivision(profile ?? stored),
    aiWithdrawnAt: stored.aiConsentAt ? null : stored.updatedAt,
  }),
  blocks: blockToFormat2,
  plannedSessions: workToFormat2,
  loggedSessions: logToFormat2,
  chatMessages: ({ proposedAction: action, ...message }, profile) => ({
    ...message,
    proposedAction: action && {
      ...action,
      before: logToFormat2(action.before, profile),
      after: logToFormat2(action.after, profile),
    },
  }),
  replaced: (edit, profile) => ({ ...edit, record: toFormat2(edit.kind, edit.record, profile) }),
};

/** `profile` is the athlete's, where it is known. This may throw on a damaged record. */
export const toFormat2 = (kind, record, profile) =>
  record.deleted || !STEPS[kind] ? record : STEPS[kind](record, profile);

const names = (list) => list.split(/\s+/);
const STAMP = names('id userId updatedAt writeId deleted');
const SESSION = 'date purpose minutes intensity title type';
const KNOWN = {
  profile: names(`displayName weightUnit distanceUnit division raceDate aiConsentAt onboardedAt
    createdAt planPrefs.sessionsPerWeek planPrefs.trainingDays planPrefs.sessionMinutes
    planPrefs.equipment planPrefs.avoid planPrefs.weeklyRunM planPrefs.longestRunM`),
  targets: names('metric baselineSec baselineKind targetSec targetTyped'),
  exercises: names('name category measure stationCode notes archived createdAt'),
  blocks: names('name description startDate endDate source genStatus createdAt'),
  plannedSessions: names(`${SESSION} blockId notes order phase skipped`),
  loggedSessions: names(`${SESSION} plannedSessionId source division debrief createdAt`),
  chatMessages: names('role text status actionState createdAt'),
};
const KNOWN_OF_ITEM = names(`id exerciseId exerciseName order sets reps distanceM durationSec loadKg
  paceSecPerKm restSec easy note`);

/**
 * What the first release reads of one of today's records, for it drops every field it does not know.
 * A generation and a chat card are left out whole, so that any difference in them counts as an edit.
 */
export const asFormat1Reads = (kind, record) => ({
  ...pick(record, STAMP, KNOWN[kind]),
  items: record.items?.map((item) => pick(item, KNOWN_OF_ITEM)),
});
