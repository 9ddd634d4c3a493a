// What the app sends to coachChat, and the lines that come back.
import * as v from 'valibot';
import { PHASES } from '../../data/vocabulary.js';
import { upTo } from '../../utils/upTo.js';
import { Envelope } from '../ai/envelope.js';
import { shorten } from '../ai/shorten.js';
import { phaseSpans } from '../blocks/schedule.js';
import { day, id, name, oneOf, orNull, text, whole } from '../records/fields.js';
import { FORMAT } from '../records/format.js';
import { LIMITS } from '../records/limits.js';
import { Units } from '../records/profileSchemas.js';
import { ChatMessage } from '../records/schemas.js';
import { logIdOf } from './actions.js';
import { decidingLogIds, MOST_DECIDING_LOGS } from './bestLogs.js';
import { summariseAction } from './cards.js';
import { isDone } from './messages.js';

const RECENT_TURNS = 12;
const MOST_PHASES = 12;
const TURN_LENGTH = LIMITS.chatInput;
// Leaves room for the ids that are derived from a message's.
const LONGEST_MESSAGE_ID = 100;

export const ChatInput = name(LIMITS.chatInput, 'Write a message');

const Turn = v.object({
  role: ChatMessage.entries.role,
  text: text(TURN_LENGTH),
  card: orNull(
    v.object({
      logId: orNull(id),
      summary: text(TURN_LENGTH),
      state: ChatMessage.entries.actionState,
    }),
  ),
});

export const ChatRequest = v.object({
  ...Envelope.entries,
  messageId: v.pipe(id, v.maxLength(LONGEST_MESSAGE_ID)),
  message: ChatInput,
  today: day,
  units: Units,
  turns: v.optional(upTo(RECENT_TURNS, Turn), []),
  bestLogIds: v.optional(upTo(MOST_DECIDING_LOGS, id), []),
  phases: v.optional(
    upTo(MOST_PHASES, v.object({ blockId: id, phase: oneOf(PHASES), from: day, to: day })),
    [],
  ),
  unsyncedLogs: v.optional(whole(0, Number.MAX_SAFE_INTEGER), 0),
});

/** `retract` takes back the reply's text so far. */
export const ChatLine = v.variant('type', [
  v.object({ type: v.picklist(['advice', 'text']), text: text(LIMITS.chatText) }),
  v.object({ type: v.literal('retract') }),
  v.object({ type: v.literal('action'), proposedAction: ChatMessage.entries.proposedAction }),
]);

function turnOf({ role, text: words, proposedAction, actionState }, itemFormat) {
  const card = proposedAction && {
    logId: logIdOf(proposedAction),
    summary: shorten(summariseAction(proposedAction, itemFormat), TURN_LENGTH),
    state: actionState,
  };
  return { role, text: shorten(words, TURN_LENGTH), card };
}

export function chatRequest(question, athlete) {
  const { conversation, profile, targets, logs, library, today, unsyncedLogs } = athlete;
  const { weightUnit, distanceUnit, division, partner } = profile;
  const phases = phaseSpans(athlete.sessions ?? []).filter(({ to }) => to >= today);
  const units = { weightUnit, distanceUnit };
  const turns = conversation
    .filter((message) => message.createdAt < question.createdAt && !isDone(message))
    .filter((message) => message.text || message.proposedAction)
    .slice(-RECENT_TURNS);
  return {
    format: FORMAT,
    messageId: question.id,
    message: question.text,
    units,
    turns: turns.map((message) => turnOf(message, { library, units })),
    // A best time can be years old. Naming its log spares the server reading a whole history.
    bestLogIds: decidingLogIds({ division, partner, targets, logs, today }),
    // The server reads only the weeks round today.
    phases: phases.slice(0, MOST_PHASES),
    today,
    unsyncedLogs,
  };
}
