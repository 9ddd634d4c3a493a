// The tokeniser's rules for days. A token's `dayFrom(today)` is null when the words fit two days.
import { addDays, daysBetween, isDay, weekdayOf } from '../../utils/days.js';
import { phrases } from './wordRules.js';

const WEEKDAYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'];
const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const WEEKDAY =
  '((?:mon|tues|wednes|thurs|fri|satur|sun)day|mon|tues?|weds?|thu(?:rs?)?|fri|sat|(?<!the )sun)';
export const MONTH = String.raw`(jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|(?:nov|dec)(?:ember)?)\b`;
const DATE = String.raw`(\d\d?)(?:st|nd|rd|th)?`;
const PART_OF_DAY = '(?:morning|afternoon|arvo|evening|night|lunchtime|am|pm)';

// "Sunday's run" has lost its apostrophe by now, and must not be confused with "on Sundays".
const POSSESSIVE = String.raw`(?:(?<!on \w+)s(?= (?!i\b|and\b|in\b|at\b)\w))?`;

/** `past` says that the words can only mean a day that has begun. */
const day = (dayFrom, { past }) => ({ type: 'day', dayFrom, past });
const daysAgo = (count, past = true) => day((today) => addDays(today, -count), { past });

function weekday(last, name) {
  const wanted = WEEKDAYS.indexOf(name.slice(0, 3)) + 1;
  const dayFrom = (today) => {
    const back = (weekdayOf(today) - wanted + 7) % 7 || 7;
    // On a Thursday, "last Monday" is 3 or 10 days ago, and "Thursday" is today or a week ago.
    const unclear = last ? wanted < weekdayOf(today) || back < 3 : back === 7;
    return unclear ? null : addDays(today, -back);
  };
  return day(dayFrom, { past: Boolean(last) });
}

function calendarDay(date, month) {
  const monthAndDate = [MONTHS.indexOf(month.slice(0, 3)) + 1, date]
    .map((part) => String(part).padStart(2, '0'))
    .join('-');
  const dayFrom = (today) =>
    [0, 1]
      .map((back) => `${today.slice(0, 4) - back}-${monthAndDate}`)
      .find((each) => isDay(each) && daysBetween(each, today) >= 0) ?? null;
  return day(dayFrom, { past: false });
}

const DAYS = [
  ...phrases(
    daysAgo(0),
    'todays?, 2day, tdy, this (?:mornings?|morn|am), earlier(?: today)?, just now',
  ),
  ...phrases(daysAgo(0, false), `tonights?, this ${PART_OF_DAY}s?`),
  ...phrases(daysAgo(1), 'yesterdays?, ydays?, yest, yesturday, last nights?'),
  ...phrases(daysAgo(2), '(?:the )?day before yesterday'),
  [String.raw`(\d\d?) days? ago\b`, (count) => daysAgo(Number(count))],
  [`(last )?${WEEKDAY}${POSSESSIVE}(?![a-z])`, weekday],
  [`${DATE} (?:of )?${MONTH}`, calendarDay],
  [
    String.raw`${MONTH} ${DATE}(?![.,:]?\w| (?:x|k|km|mi|miles?|min\w*)\b)`,
    (month, date) => calendarDay(date, month),
  ],
  [String.raw`(\d{4}-\d\d-\d\d)\b`, (iso) => day(() => (isDay(iso) ? iso : null), { past: false })],
];

// "Sore from yesterday's run" only mentions the run, so its "from" stays unread.
export const DAY_RULES = DAYS.map(([source, toToken]) => [
  `(?:(?:on|for|from(?! (?:this |last )?\\w+s\\b)) )?(?:the )?${source}`,
  toToken,
]);
