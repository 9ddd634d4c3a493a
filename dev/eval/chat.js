// Scores the chat cases through coachChat's own pipeline, with the athlete held in memory.
import attempt from 'lodash/attempt.js';
import { expect } from 'expect';
import { askCoach } from './ask.js';
import { plannedChatAthlete } from './chatAthlete.js';
import { CHAT_CASES, TODAY } from './chatCases.js';

async function score({ text: message, card, says = /^/ }, caller) {
  const reply = await askCoach(message, caller, { changes: plannedChatAthlete({ today: TODAY }) });
  const { action, text, failure } = reply;
  const cardIsRight = card ? !attempt(() => expect(action).toMatchObject(card)) : !action;
  const right = cardIsRight && says.test(text) && !failure;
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

export async function evalChat(newCaller) {
  const table = {};
  const all = [];
  for (const [kind, cases] of Object.entries(CHAT_CASES)) {
    const results = [];
    for (const each of cases) results.push(await score(each, newCaller()));
    table[kind] = rowOf(results);
    all.push(...results);
  }
  const isWhole = all.every(({ right }) => right);
  return { total: rowOf(all), isWhole, print: () => print(table, all) };
}

function print(table, all) {
  console.table({ ...table, All: rowOf(all) });
  for (const { message, text, action } of all.filter(({ right }) => !right)) {
    console.log(`Missed: ${message}\n  ${text.trim()}\n  ${JSON.stringify(action)}`);
  }
}
