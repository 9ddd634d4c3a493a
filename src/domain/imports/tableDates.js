// The dates in a logger's table, as the logger wrote them or as a spreadsheet saved them again.
import deburr from 'lodash/deburr.js';
import memoize from 'lodash/memoize.js';
import { isDay, toDate } from '../../utils/days.js';
import { padZeros } from '../../utils/numbers.js';
import { UnreadableFile } from './limits.js';

// English, German, French, Spanish, Italian, Portuguese and Dutch.
const MONTHS = [
  /^(jan|ene|gen)/,
  /^fe[bv]/,
  /^(ma?r|maa)/,
  /^a[pvb]r/,
  /^(ma[yig]|mei)/,
  /^(jun|juin|giu)/,
  /^(jul|juil|lug)/,
  /^a(ug|ou|go)/,
  /^se[pt]/,
  /^o[cktu]t/,
  /^nov/,
  /^d[ei][cz]/,
];
const CLOCK = /(\d{1,2}):(\d\d)(?::\d\d(?:\.\d+)?)?\s*(?:([ap])\.?m\.?)?/i;

function piecesOf(text) {
  const { index = text.length, 1: hour = 0, 2: minute = 0, 3: half } = CLOCK.exec(text) ?? {};
  const date = deburr(text.slice(0, index)).toLowerCase();
  const numbers = date.match(/\d+/g) ?? [];
  const monthOf = (word) => MONTHS.findIndex((name) => name.test(word)) + 1;
  return {
    numbers: numbers.map(Number),
    month: (date.match(/[a-z]{3,}/g) ?? []).map(monthOf).findLast(Boolean),
    yearFirst: numbers[0]?.length === 4,
    dotted: /\d\.\s?\d/.test(date),
    hour: half ? (hour % 12) + (/p/i.test(half) ? 12 : 0) : Number(hour),
    minute: Number(minute),
  };
}

export function looksLikeDate(text) {
  const { numbers, month } = piecesOf(text);
  return numbers.length === (month ? 2 : 3);
}

/** Whether 03/04 is the 3rd, which the other dates of the table have to settle. */
function isDayFirst(texts) {
  const open = [...new Set(texts)]
    .map((text) => ({ text, ...piecesOf(text) }))
    .filter(
      ({ numbers, month, yearFirst, dotted }) =>
        numbers.length === 3 && !month && !yearFirst && !dotted,
    );
  if (open.some(({ numbers }) => numbers[1] > 12)) return false;
  const unclear = open.find(({ numbers }) => numbers[0] !== numbers[1]);
  if (!unclear || open.some(({ numbers }) => numbers[0] > 12)) return true;
  throw new UnreadableFile(
    `its date “${unclear.text}” could have the day or the month first. Export it again, or save its dates as year-month-day`,
  );
}

/** Makes `read(text)`, which gives { date, clock, at } to the minute, or null, for a table with these dates. */
export function dateReader(texts) {
  const dayFirst = isDayFirst(texts);
  return memoize((text) => {
    const {
      numbers: [first, second, third],
      month,
      yearFirst,
      dotted,
      hour,
      minute,
    } = piecesOf(text);
    const inFigures = dayFirst || dotted ? [third, second, first] : [third, first, second];
    const inWords = yearFirst ? [first, month, second] : [second, month, first];
    const [year, ...rest] = month ? inWords : yearFirst ? [first, second, third] : inFigures;
    const date = [year < 100 ? 2000 + year : year, ...rest.map((part) => padZeros(part))].join('-');
    if (!isDay(date) || hour > 23 || minute > 59) return null;
    return {
      date,
      clock: padZeros(hour) + padZeros(minute),
      at: toDate(date).setHours(hour, minute, 0, 0),
    };
  });
}
