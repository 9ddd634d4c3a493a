// A small window holds only a few logs and sessions, so it is given those the athlete is speaking of.
import sortBy from 'lodash/sortBy.js';
import { wordsOf } from '../../../src/domain/library/names.js';
import { daysBetween, formatDay } from '../../../src/utils/days.js';
import { keyWords, wordsFor } from './whichLog.js';

const NEAR_DAYS = { '-1': 'yesterday|last night', 0: 'today|tonight|this morning', 1: 'tomorrow' };
const DAY_WORTH = 2;

function namesDay(text, { date, today }) {
  const ahead = daysBetween(today, date);
  const [weekday, number, month] = formatDay(date, 'EEEE d MMM').split(' ');
  const names = [
    NEAR_DAYS[ahead],
    Math.abs(ahead) <= 7 && `${weekday}|${weekday.slice(0, 3)}`,
    ahead < 0 && `${-ahead} days ago`,
    `${number}(st|nd|rd|th| ${month}\\w*)|${month}\\w* ${number}`,
  ];
  return new RegExp(`\\b(${names.filter(Boolean).join('|')})s?\\b`, 'i').test(text);
}

/** Those whose day or work the message names come first. The rest keep their order. */
export function byRelevance(records, { message, turns, library, today }) {
  // An answer to the coach's question is about what the athlete said before it.
  const wasAsked = turns.at(-1)?.text.includes('?');
  const earlier = wasAsked && turns.findLast(({ role }) => role === 'user')?.text;
  const text = wordsOf(`${message} ${earlier || ''}`).join(' ');
  const said = keyWords(text);
  return sortBy(records, (record) => {
    const words = wordsFor(record, library);
    const onItsDay = namesDay(text, { date: record.date, today });
    return -(onItsDay * DAY_WORTH + said.some((word) => words.has(word)));
  });
}
