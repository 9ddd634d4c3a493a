// Block Detail's list as flat rows of known height, so it can open on any week without drawing
// the weeks before it.
import sortBy from 'lodash/sortBy.js';

// Each row's height with the gap after it, and how much of that is text that grows with the
// phone's font size, up to the largest size that AppText allows.
const HEADING = { height: 68, text: 40 };
const DAY = { height: 76, text: 38 };
const LARGEST_TEXT = 1.6;

/** Gives `rows` of a week, a session or race day, and the `headings` among them. */
export function layOutCalendar(weeks, { raceDate, fontScale }) {
  const growth = Math.max(0, Math.min(fontScale, LARGEST_TEXT) - 1);
  const rows = [];
  let offset = 0;

  function add(row, { height, text }) {
    const length = Math.ceil(height + text * growth);
    rows.push({ ...row, index: rows.length, offset, length });
    offset += length;
    return rows.at(-1);
  }

  const headings = weeks.map((week) => {
    const beforeGap = weeks[week.number]?.sessions.length === 0;
    const heading = add({ key: `week/${week.number}`, week, beforeGap }, HEADING);
    const days = week.sessions.map((session) => ({ key: session.id, day: session.date, session }));
    if (week.days.includes(raceDate)) days.unshift({ key: 'race/day', day: raceDate });
    sortBy(days, 'day').forEach((row) => add(row, DAY));
    return heading;
  });
  return { rows, headings, lastWeekHeight: offset - headings.at(-1).offset };
}
