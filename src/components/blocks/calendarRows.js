// A block's lists as flat rows of known height, so they can go to any week without drawing the
// weeks before it.
import sortBy from 'lodash/sortBy.js';

// Each row's height with the gap after it, and how much of that is text that grows with the
// phone's font size, up to the largest size that AppText allows.
const SIZES = {
  heading: { height: 68, text: 40 },
  overline: { height: 36, text: 16 },
  day: { height: 76, text: 38 },
};
const LARGEST_TEXT = 1.6;

/** Adds what a list's `getItemLayout` gives to rows that each name their `size`. */
export function stackRows(rows, fontScale) {
  const growth = Math.max(0, Math.min(fontScale, LARGEST_TEXT) - 1);
  let end = 0;
  return rows.map((row, index) => {
    const { height, text } = SIZES[row.size];
    const length = Math.ceil(height + text * growth);
    end += length;
    return { ...row, index, length, offset: end - length };
  });
}

/** Block Detail's `rows` of a week, a session or race day, and the `headings` among them. */
export function layOutCalendar(weeks, { raceDate, fontScale }) {
  function rowsOf(week) {
    const beforeGap = weeks[week.number]?.sessions.length === 0;
    const days = week.sessions.map((session) => ({ key: session.id, day: session.date, session }));
    if (week.days.includes(raceDate)) days.unshift({ key: 'race/day', day: raceDate });
    return [
      { key: `week/${week.number}`, size: 'heading', week, beforeGap },
      ...sortBy(days, 'day').map((row) => ({ ...row, size: 'day' })),
    ];
  }

  const rows = stackRows(weeks.flatMap(rowsOf), fontScale);
  const headings = rows.filter((row) => row.week);
  const end = rows.at(-1).offset + rows.at(-1).length;
  return { rows, headings, lastWeekHeight: end - headings.at(-1).offset };
}
