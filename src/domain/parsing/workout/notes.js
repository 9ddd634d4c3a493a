// The words that have no field, as they were typed.
import sortBy from 'lodash/sortBy.js';
import uniq from 'lodash/uniq.js';
import { LIMITS } from '../../records/limits.js';
import { fits, typedOf } from './shapes.js';

const PARTS_A_NOTE = '[^ comma colon dash slash stroke plus then into stop at in on for with of]';
const LEAD_IN = /\b(?:(?:on|with|for|in) (?:an? |the )?|an? |the )$/i;

function isUnbroken(first, second) {
  if (first?.line !== second.line) return false;
  const between = first.line.tokens.filter(
    ({ start, end }) => start >= first.end && end <= second.start,
  );
  return !fits(between, PARTS_A_NOTE);
}

/** The words of some spans, with neighbours run together. */
export function noteOf(spans) {
  const runs = [];
  for (const span of sortBy(spans, ['line.number', 'start'])) {
    const last = runs.at(-1);
    const lead = LEAD_IN.exec(span.line.typed.slice(0, span.start))?.[0] ?? '';
    if (isUnbroken(last, span)) last.end = Math.max(last.end, span.end);
    else runs.push({ line: span.line, start: span.start - lead.length, end: span.end });
  }
  return uniq(
    runs.map((run) =>
      typedOf(run)
        .replace(/^notes?:\s*/i, '')
        .trim(),
    ),
  ).join(', ');
}

export function extendNote(item, words) {
  const note = [item.note, words].filter(Boolean).join(', ');
  if (note.length <= LIMITS.itemNote) item.note = note;
}

export const addToNote = (item, span) => extendNote(item, noteOf([span]));
