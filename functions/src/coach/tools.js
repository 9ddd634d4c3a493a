// What the model can propose. They have no handlers: a call only ever becomes a card.
// Amounts come in the athlete's own units, so that code does the arithmetic and not the model.
// The schemas only guide the model, and keep to the few keywords that every server takes.
import { jsonSchema, tool } from 'ai';
import { GROUP_KINDS, INTENSITIES, PURPOSES } from '../../../src/data/vocabulary.js';
import { PLAN_CHANGES } from './planChanges.js';

const typed = (type) => (description) => ({ type, description });
const [text, number, flag] = ['string', 'number', 'boolean'].map(typed);
const oneOf = (choices, description) => ({ ...text(description), enum: Object.keys(choices) });
const listOf = (items, description) => ({ type: 'array', items, description });
const object = (properties, required) => ({ type: 'object', properties, required });
const proposal = (description, schema) => tool({ description, inputSchema: jsonSchema(schema) });

const date = text('YYYY-MM-DD');

const FIGURES = ['reps', 'distance', 'time', 'load', 'pace', 'calories', 'rest'];

const item = {
  exercise: text(),
  sets: number(),
  ...Object.fromEntries(FIGURES.map((figure) => [figure, text()])),
  easy: flag(),
  note: text(),
  group: text(),
};

const groups = listOf(
  object(
    {
      id: text(),
      kind: oneOf(GROUP_KINDS),
      rounds: number(),
      extraReps: number(),
      time: text(),
      rest: text(),
    },
    ['id'],
  ),
);

const debrief = {
  note: text('Their own words'),
  rpe: number('1 to 10'),
  energy: number('1 to 5'),
  sleepHours: number(),
};

export const TOOLS = {
  proposeLog: proposal(
    'Propose a new log of work that the athlete has done. A class needs only title and minutes.',
    object(
      {
        date,
        items: listOf(object(item, ['exercise'])),
        groups,
        title: text(),
        minutes: number('The whole session'),
        purpose: oneOf(PURPOSES, 'A race or full simulation starts with a Race item for its total'),
        compromised: flag('Runs and stations followed one another without a break'),
        plannedSessionId: text('From plan, if they did that session. Omit items if as planned'),
        debrief: object(debrief),
      },
      ['date'],
    ),
  ),
  proposeEdit: proposal(
    'Propose a correction to one log. Give only what changes.',
    object(
      {
        logId: text(),
        date,
        title: text(),
        minutes: number(),
        change: listOf(
          object(
            {
              itemId: text(),
              set: number('To change only that set, from 1'),
              ...item,
              clear: listOf(text(), 'Figures to remove'),
            },
            ['itemId'],
          ),
        ),
        add: listOf(object(item, ['exercise'])),
        remove: listOf(text(), 'Item ids'),
        groups,
        debrief: object(debrief),
      },
      ['logId'],
    ),
  ),
  proposeDelete: proposal('Propose deleting one whole log.', object({ logId: text() }, ['logId'])),
  proposeDebrief: proposal(
    'Propose a debrief for a log. On a day with no log, omit logId to make a rest-day note.',
    object({ date, logId: text(), ...debrief, replaceNote: flag() }, ['date']),
  ),
  proposePlanChange: proposal(
    'Propose one change to the plan.',
    object(
      {
        change: oneOf(PLAN_CHANGES),
        sessionId: text('Or its date'),
        otherSessionId: text('To swap with'),
        date: text('The new day, or the first one to ease or be away'),
        lastDate: text('The last day away'),
        canRun: flag('While away'),
        minutes: number(),
        title: text(),
        intensity: oneOf(INTENSITIES),
        work: text('To add or rewrite: a line for each exercise, like "Run 4x800m threshold pace"'),
      },
      ['change'],
    ),
  ),
};
