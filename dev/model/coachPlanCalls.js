// The stand-in coach's changes to the plan.
import upperFirst from 'lodash/upperFirst.js';
import { singularOf, wordsOf } from '../../src/domain/library/names.js';
import { addDays, formatDay, listDays, mondayOf } from '../../src/utils/days.js';
import { call, say } from './coachCalls.js';

const NOT_A_REQUEST =
  /^(how|what|whats|why|when|where|which|should|is|are|am|do|does|did|have)\b|\b(log|logs|logged|debrief|dont|do not|never)\b/;
const MONTH = '(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)';
const DAY = new RegExp(
  `\\b(?:today|tonight|tomorrow|yesterday|(?:mon|tues|wednes|thurs|fri|satur|sun)day)s?\\b|` +
    `\\b(\\d\\d?)(?:st|nd|rd|th)?(?=(?: ?(?:-|–|to|until) ?\\d\\d?\\w*)? (${MONTH}))`,
  'g',
);
const OFFSETS = { yes: -1, tod: 0, ton: 0, tom: 1 };

/** The days named, in order. A weekday is the next one, and after `from` the next after that. */
function daysAhead(words, today) {
  const days = [];
  for (const [said, number, month] of words.matchAll(DAY)) {
    const start = /\bfrom\b/.test(words) ? (days.at(-1) ?? today) : today;
    const [pattern, wanted] = month ? ['d MMM', `${+number} ${month}`] : ['EEE', said.slice(0, 3)];
    const isIt = (day) => formatDay(day, pattern).toLowerCase() === wanted;
    days.push(
      wanted in OFFSETS ? addDays(today, OFFSETS[wanted]) : listDays(start, 366).find(isIt),
    );
  }
  return days.filter(Boolean);
}

/** The session that some words name by its day or its title, else the next one. */
function sessionIn(words, { plan, missed = [], today }) {
  const [day] = daysAhead(words, today);
  const said = wordsOf(words).map(singularOf);
  const isNamed = ({ title }) =>
    wordsOf(title).some((word) => word !== 'and' && said.includes(singularOf(word)));
  const ahead = plan.filter(({ state }) => state !== 'skipped');
  if (/\bmissed\b/.test(words)) {
    return missed.findLast(({ date }) => !day || date === day || date === addDays(day, -7));
  }
  if (!day) return ahead.find(isNamed) ?? ahead.find(({ state }) => state !== 'logged');
  const thatDay = [...missed, ...ahead].filter(({ date }) => date === day);
  return thatDay.find(isNamed) ?? thatDay[0];
}

function workoutIn(words) {
  const work = words
    .replace(DAY, '')
    .replace(/\b(an?|on|for|to my plan|please|instead)\b|[?.]$/g, '')
    .replace(/\s+/g, ' ')
    .trim();
  const title = work.replace(/\b[\d.]\S*( (km|k|m|mi|min\w*|kg|lb)\b)?|\b(at|x)\b/g, '');
  return { work, title: upperFirst(title.replace(/\s+/g, ' ').trim()) };
}

function weekIn(words, today) {
  const monday = addDays(mondayOf(today), /\bnext week\b/.test(words) ? 7 : 0);
  return [monday, addDays(monday, 6)];
}

// Each gives the call's input from the pattern's groups, with `sessions` for those that it names.
const CHANGES = [
  [
    /\b(?:im|am|ill be|be|going) (?:away|on holiday|on vacation|travell?ing)\b/,
    (words, groups, { today }) => {
      const days = daysAhead(words, today);
      const [date, lastDate] = days.length > 0 ? days : weekIn(words, today);
      return {
        change: 'timeAway',
        date,
        lastDate,
        canRun: /\bcan (still )?run|no gym/.test(words),
      };
    },
  ],
  [
    /\b(?:ease|easier|lighten|lighter|deload)\b.*\bweek\b|\bweek\b.*\b(?:easier|lighter)\b/,
    (words, groups, { today }) => ({ change: 'easeWeek', date: weekIn(words, today)[0] }),
  ],
  [
    /\b(?:replace|rewrite|swap)\b(.*?)\b(?:with|as|for)\b(?= an? | \d+(?! \w{3}$))(.*\d.*)/,
    (words, [which, work]) => ({ change: 'rewrite', sessions: [which], ...workoutIn(work) }),
  ],
  [/\bswap\b(.*)\b(?:with|and|for)\b(.*)/, (words, sessions) => ({ change: 'swap', sessions })],
  [
    /\b(?:move|reschedule|postpone)\b(.*)\bto\b(.*)/,
    (words, [which, when], { today }) => ({
      change: 'move',
      sessions: [which],
      date: daysAhead(when, today)[0],
    }),
  ],
  [/\bskip\b(?! rope)(.*)/, (words, sessions) => ({ change: 'skip', sessions })],
  [
    /\bshorten\b|\bonly (?:have|got) \d+ ?min/,
    (words) => ({ change: 'shorten', sessions: [words], minutes: /(\d+) ?min/.exec(words)?.[1] }),
  ],
  [
    /\b(?:add|schedule)\b(?=.*\b(?:tomorrow|to my plan|(?:this|next) \w+day)\b|.*\ban? .*\bon \w+day\b)(.*)/,
    (words, [work], { today }) => ({
      change: 'add',
      date: daysAhead(words, today)[0] ?? today,
      ...workoutIn(work.replace(/\b(this|next)\b/, '')),
    }),
  ],
];

/** An answer to a message that asks for a change of plan, else null. */
export function planCall(words, context) {
  const [pattern, read] = CHANGES.find(([each]) => each.test(words)) ?? [];
  if (!pattern || NOT_A_REQUEST.test(words)) return null;
  const { sessions = [], ...input } = read(words, pattern.exec(words).slice(1), context);
  const named = sessions.map((which) => sessionIn(which, context));
  if (named.includes(undefined))
    return say('I can’t see a session on that day. Which do you mean?');
  const [sessionId, otherSessionId] = named.map(({ id }) => id);
  const whole = { ...input, sessionId, otherSessionId };
  return call('Here is how that would look.', 'proposePlanChange', whole);
}
