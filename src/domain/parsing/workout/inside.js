// Work that is done inside other work: bursts in a run, or burpees every 500 m of it.
import sumBy from 'lodash/sumBy.js';
import { roundTo } from '../../../utils/numbers.js';
import { LIMITS } from '../../records/limits.js';
import { choice } from '../refusal.js';
import { isDoneOnce } from './layout.js';
import { extendNote } from './notes.js';
import { firstOf, spanOf, typedOf } from './shapes.js';
import { tokensIn } from './works.js';

const INSIDE =
  /\b(incl(?!ine)\w*|within|during|throughout|middle|in the (last|final|second)|mid-run|pick.?ups?|surges?)\b/;
const JOINER = / ?(with|w\/|and|[+,&])? ?$/i;
const FIELDS = { distance: 'distanceM', reps: 'reps', number: 'reps', calories: 'calories' };

/** Takes the bursts out of the run's length, so that the two add up to it. */
function shareLength({ item: run, work }, [{ item: bursts }, ...others]) {
  const field = run.durationSec ? 'durationSec' : 'distanceM';
  const rest = (field === 'durationSec' && bursts.restSec) || sumBy(others, `item.${field}`) || 0;
  const taken = (bursts.sets ?? 1) * (bursts[field] + rest) - rest;
  if (!bursts[field] || bursts.each || (run.durationSec && run.distanceM) || !(taken < run[field]))
    return false;
  extendNote(run, `${typedOf(firstOf(tokensIn(work), 'time|distance|number'))} in all`);
  const less = field === 'durationSec' ? taken - (taken % 60) : taken;
  run[field] -= less;
  if (run.upTo?.[field]) run.upTo[field] -= less;
  return true;
}

/** The bursts of "40 min run with 6 x 30s hard" may be in the 40 minutes, or on top of them. */
export function placeBursts(first, later, report) {
  const [second] = later;
  const { line, opener, source } = second.work;
  const next = spanOf(source.parts[0].tokens);
  const isSaid = INSIDE.test(line.text);
  const mayHold =
    [first, second].every(({ exercise }) => exercise.category === 'run') &&
    !first.item.sets &&
    !first.item.warmUp &&
    !second.work.printed &&
    !/^\S+ (recovery |easy )?(jog|walk)/.test(next.text) &&
    opener !== 'then' &&
    // Strides are too brief for it to matter.
    !next.text.includes('stride') &&
    (second.item.sets > 1 ||
      second.exercise.id === 'strides' ||
      opener === 'with' ||
      /^(incl(?!ine)|middle)/.test(next.text) ||
      line.text.startsWith('mid'));
  if (!mayHold || !(isSaid || opener === 'with')) return;
  if (isSaid) {
    if (shareLength(first, later)) return;
    // Bursts in another unit cannot be taken out of the length, so they are told in its note.
    if (later.length === 1) {
      report.noteLine(line);
      extendNote(first.item, line.typed.slice(next.start));
      later.pop();
      return;
    }
  }
  const isBeside = line === first.work.line;
  const span = isBeside ? { ...next, start: line.typed.slice(0, next.start).search(JOINER) } : next;
  const lead = isBeside ? ', ' : '';
  report.doubt(line, 'Is that part of the run, or after it?', [
    choice('Part of it', span, `${lead}note: ${typedOf(next)}`),
    choice('After it', span, `${lead}then ${typedOf(next)}`),
  ]);
}

/** "2 km row, and every 500 m do 10 burpees" makes the row four sets, each with its burpees. */
export function breakUp(block, report) {
  const { members } = block;
  members.forEach(({ work: { line, parts } }, index) => {
    const above = members[index - 1];
    const [from, to] = [above?.work, { parts }].map((work) => work && tokensIn(work).at(-1).end);
    const said = line.tokens.filter(
      ({ end }) => above?.work.line !== line || (end > from && end <= to),
    );
    const { every } = said.find((token) => token.every) ?? {};
    if (!every || (!above && members[1]?.work.line === line)) return;
    const field = FIELDS[every.type];
    const size = every.distanceM ?? every.count;
    // A mile is four laps.
    const sets = roundTo(above?.item[field] / size, 1);
    if (above?.item[field] % size) report.noteLine(above.work.line);
    if (
      Number.isInteger(sets) &&
      sets > 1 &&
      sets <= LIMITS.sets &&
      isDoneOnce(block) &&
      !above.item.sets &&
      !above.item.upTo
    )
      Object.assign(above.item, { sets, [field]: size });
    else report.doubt(line, 'What does this break up? Write it as rounds');
  });
}
