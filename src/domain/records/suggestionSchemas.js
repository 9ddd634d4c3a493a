// What suggestions store, and the changes of plan that the coach can ask for.
import * as v from 'valibot';
import { DIVISIONS } from '../../data/race.js';
import { EQUIPMENT, INTENSITIES } from '../../data/vocabulary.js';
import { upTo } from '../../utils/upTo.js';
import { day, id, name, oneOf, orNull, seconds, text, whole } from './fields.js';
import { LIMITS } from './limits.js';
import { Group, Item } from './workSchemas.js';

export const MOST_EVIDENCE = 50;

/** For each kind of suggestion, the evidence that was answered and the last day acted on. */
export const Answers = v.record(
  v.picklist(['harm', 'newAim', 'absence', 'tiredness', 'newForm', 'freshness']),
  v.object({
    evidence: v.optional(upTo(MOST_EVIDENCE, text(LIMITS.id)), () => []),
    settledTo: v.optional(day),
  }),
);

/** What a block was planned for in this `round`, noted when the athlete first changes any of it. */
export const MadeFor = v.object({
  raceDate: orNull(day),
  division: oneOf(DIVISIONS),
  goalSec: orNull(seconds),
  round: whole(0, 100_000),
});

const minutes = orNull(whole(1, LIMITS.sessionMinutes));

const workout = v.object({
  title: name(LIMITS.sessionTitle, 'Give the session a title'),
  notes: text(LIMITS.sessionNotes),
  intensity: oneOf(INTENSITIES),
  minutes,
  items: upTo(LIMITS.sessionItems, Item),
  groups: upTo(LIMITS.sessionItems, Group),
});

const intent = (type, fields) => v.object({ type: v.literal(type), ...fields });

export const PlanIntent = v.variant('type', [
  intent('move', { sessionId: id, date: day }),
  intent('swap', { sessionId: id, otherSessionId: id }),
  intent('skip', { sessionId: id }),
  intent('add', { id, date: day, workout }),
  intent('shorten', { sessionId: id, minutes }),
  intent('rewrite', { sessionId: id, workout }),
  intent('ease', { from: day, to: day }),
  intent('away', { from: day, to: day, kit: orNull(v.array(oneOf(EQUIPMENT))) }),
]);
