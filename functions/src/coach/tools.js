// The four things the model can propose. They have no handlers: a call only ever becomes a card.
// Amounts come in the athlete's own units, so that code does the arithmetic and not the model.
import { toJsonSchema } from '@valibot/to-json-schema';
import { jsonSchema, tool } from 'ai';
import mapValues from 'lodash/mapValues.js';
import * as v from 'valibot';
import { PURPOSES } from '../../../src/data/vocabulary.js';
import { oneOf } from '../../../src/domain/records/fields.js';
import { LIMITS } from '../../../src/domain/records/limits.js';
import { upTo } from '../../../src/utils/upTo.js';

const about = (schema, description) => v.pipe(schema, v.description(description));
const maybe = (schema, description) => v.nullish(description ? about(schema, description) : schema);
const list = (schema) => upTo(LIMITS.sessionItems, schema);
const amountIn = (...units) => v.strictObject({ amount: v.number(), unit: v.picklist(units) });

const date = about(v.string(), 'YYYY-MM-DD, taken from `calendar` where it is listed');
const logId = about(v.string(), 'The id of one entry in `logs`');
const itemId = about(v.string(), 'The id of one of that log’s items');
const exercise = v.pipe(
  v.string(),
  v.regex(/\S/),
  v.maxLength(LIMITS.exerciseName),
  v.description('A name from `exercises`, or the athlete’s own name for one that is not there'),
);

const values = {
  sets: maybe(v.number()),
  reps: maybe(v.number(), 'Per set'),
  distance: maybe(amountIn('m', 'km', 'mi', 'yd', 'ft'), 'Per set'),
  time: maybe(v.string(), 'Per set, as m:ss or h:mm:ss'),
  load: maybe(amountIn('kg', 'lb'), 'With the sled for sleds, per hand for carries'),
  pace: maybe(v.strictObject({ time: v.string(), per: v.picklist(['km', 'mi', '500 m']) })),
  rest: maybe(v.string(), 'Between sets, as m:ss'),
  easy: maybe(v.boolean(), 'True when the athlete calls it easy, a warm-up or a cool-down'),
  note: maybe(v.string()),
};

const NewItem = v.strictObject({
  exercise,
  ...values,
  rounds: maybe(v.number(), 'The same number on neighbouring items that were done as a circuit'),
});

const ItemChange = v.strictObject({
  itemId,
  exercise: maybe(exercise),
  ...values,
  clear: maybe(
    list(v.picklist(['sets', 'reps', 'distance', 'time', 'load', 'pace', 'rest'])),
    'Values to remove from the item',
  ),
});

const debrief = {
  note: maybe(v.string(), 'The athlete’s own words'),
  rpe: maybe(v.number(), 'Whole, 1 to 10'),
  energy: maybe(v.number(), 'Whole, 1 to 5'),
  sleepHours: maybe(v.number()),
};

const minutes = maybe(v.number(), 'The whole session’s length');

export const TOOL_INPUTS = {
  proposeLog: about(
    v.strictObject({
      date,
      items: list(NewItem),
      minutes,
      purpose: maybe(
        oneOf(PURPOSES),
        'A race or full simulation starts with a Race item for its total. A shorter simulation has none',
      ),
      compromised: maybe(
        v.boolean(),
        'True when runs and stations followed one another without a break',
      ),
      plannedSessionId: maybe(
        v.string(),
        'From `plan`, when the athlete says they did that session',
      ),
      debrief: maybe(v.strictObject(debrief)),
    }),
    'Propose a new log of work that the athlete says they have done.',
  ),
  proposeEdit: about(
    v.strictObject({
      logId,
      date: maybe(date),
      minutes,
      change: maybe(list(ItemChange)),
      add: maybe(list(NewItem)),
      remove: maybe(list(itemId)),
    }),
    'Propose a correction to one log. Give only what changes.',
  ),
  proposeDelete: about(
    v.strictObject({ logId }),
    'Propose deleting one whole log. To take one exercise out of a log, use proposeEdit.',
  ),
  proposeDebrief: about(
    v.strictObject({
      date,
      logId: maybe(logId),
      ...debrief,
      replaceNote: maybe(v.boolean(), 'True to replace the note; otherwise it is added to'),
    }),
    'Propose a debrief for a log. On a day with no log, leave logId out to make a rest-day note.',
  ),
};

export const TOOLS = mapValues(TOOL_INPUTS, (schema) =>
  tool({ description: v.getDescription(schema), inputSchema: jsonSchema(toJsonSchema(schema)) }),
);
