// Scores the chat cases through coachChat's own pipeline, with the athlete held in memory.
import attempt from 'lodash/attempt.js';
import { expect } from 'expect';
import { answerMessage } from '../../functions/src/coach/answer.js';
import { asRead, chatAthlete } from './chatAthlete.js';
import { CHAT_CASES, TODAY } from './chatCases.js';

async function ask(message, model) {
  const athlete = asRead(chatAthlete({ today: TODAY }), { today: TODAY, message });
  const reply = { text: '', action: null, usedModel: false, failed: false };
  const lines = answerMessage(athlete, {
    reader: { basics: () => athlete, training: () => athlete },
    now: athlete.now,
    takeModel() {
      reply.usedModel = true;
      return model;
    },
  });
  try {
    for await (const { text = '', proposedAction = null } of lines) {
      reply.text += text;
      reply.action ??= proposedAction;
    }
  } catch (error) {
    return { ...reply, text: error.message, failed: true };
  }
  return reply;
}

async function score({ text: message, card, says = /^/ }, model) {
  const reply = await ask(message, model);
  const { action, text, failed } = reply;
  const cardIsRight = card ? !attempt(() => expect(action).toMatchObject(card)) : !action;
  const right = cardIsRight && says.test(text) && !failed;
  return { ...reply, message, right, wrongCard: Boolean(action) && !cardIsRight };
}

function rowOf(results) {
  const count = (field) => results.filter((result) => result[field]).length;
  return {
    right: `${count('right')} of ${results.length}`,
    'wrong cards': count('wrongCard'),
    'model calls': count('usedModel'),
  };
}

export async function evalChat({ model }) {
  const table = {};
  const all = [];
  for (const [kind, cases] of Object.entries(CHAT_CASES)) {
    const results = await Promise.all(cases.map((each) => score(each, model)));
    table[kind] = rowOf(results);
    all.push(...results);
  }
  console.table({ ...table, All: rowOf(all) });
  for (const { message, text, action } of all.filter(({ right }) => !right)) {
    console.log(`Missed: ${message}\n  ${text.trim()}\n  ${JSON.stringify(action)}`);
  }
}
