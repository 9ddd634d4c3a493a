// What the layout of lines says about where a list ends.
import isEmpty from 'lodash/isEmpty.js';
import takeRightWhile from 'lodash/takeRightWhile.js';
import { choice, quote } from '../refusal.js';
import { firstOf, fits, spanOf, typedOf, WORK } from './shapes.js';
import { isBookend, isWarmUp, isWork, tokensIn } from './works.js';

/** A rest this long parts two lists. */
export const SHORTEST_BREAK_SEC = 180;
const SHORTEST_JOG_SEC = 300;
const SHORTEST_JOG_M = 1000;
const FASTEST_M_PER_SEC = 8;

const isLifting = (work) => fits(tokensIn(work), '(exercise|word) number times (number|reps)');

/** Easy work that is long enough to open or close a session. */
export function isJog(work) {
  const { sec, distanceM } = firstOf(tokensIn(work), 'time|distance') ?? {};
  return (
    (fits(tokensIn(work), 'easy') ||
      /\b(jog|walk(?!ing lunge)|z(one )?[12]\b)/.test(work.line.text)) &&
    !fits(tokensIn(work), 'times|scope') &&
    (sec >= SHORTEST_JOG_SEC || distanceM >= SHORTEST_JOG_M)
  );
}

export const worksOf = (block) => block?.entries.filter(isWork) ?? [];

/** "For time" above a plain list covers all that follows. */
export const isChipper = (block) =>
  block?.format.kind === 'forTime' && !block.format.rounds && !block.format.ladder;

/** "Every 4 min do 8 squats" has no length of its own. */
export const interrupts = ({ format: { kind, intervalSec, ...lengths } }) =>
  kind === 'emom' && isEmpty(lengths);

export const isDoneOnce = (block) => isChipper(block) || Object.keys(block.format).length === 0;

export function layoutEnds(line, block) {
  const listed = block.entries
    .map((entry) => entry.line)
    .filter((each) => each !== block.header?.line);
  if (worksOf(block).length === 0) return false;
  const isNextPart =
    Boolean(line.numbering) &&
    !worksOf(block).find((work) => work.line !== block.header?.line)?.line.numbering &&
    (block.headers.some((header) => header.line.numbering === line.numbering) ||
      (line.numbering === 'letter' && Boolean(block.header)));
  if (isNextPart) return true;
  if (isChipper(block) && !block.header.trails && !fits(block.header.line.tokens, '^ exercise'))
    return line.gap > 1 && line.depth < listed[0]?.depth - 1;
  if (!block.header) return line.gap > 1;
  if (listed.length === 0)
    return line.depth <= block.header.line.depth && !fits(block.header.line.tokens, 'colon $');
  return (
    line.depth < listed[0].depth - 1 ||
    listed.every(({ gap }, index) => line.gap > gap || (index === 0 && listed.length > 1))
  );
}

/** Work that cannot be in the list above it: too long for its clock, lifting, or the buy-in again. */
export function workEnds(work, { open, blocks, lastWork, later, label }) {
  const { kind, ladder, capSec, intervalSec } = open.format;
  const { sec, distanceM, prime } = firstOf(tokensIn(work), 'time|distance') ?? {};
  const buyIn = blocks.at(-2)?.header ? null : worksOf(blocks.at(-2)).at(-1);
  const isCashOut =
    buyIn &&
    spanOf(buyIn.parts[0].tokens).text === spanOf(work.parts[0].tokens).text &&
    (ladder || kind === 'forTime') &&
    !isChipper(open) &&
    open.header.line.gap === 1 &&
    worksOf(open).length > 1 &&
    !['work', 'rest'].includes(later[0]?.type);
  return (
    isCashOut ||
    (kind === 'amrap' && sec >= capSec && !prime) ||
    (kind === 'emom' &&
      !work.line.numbering &&
      !label &&
      !prime &&
      (sec ?? distanceM / FASTEST_M_PER_SEC) > intervalSec * 2 &&
      !/\d-\d/.test(work.line.text)) ||
    (kind === 'amrap' && isLifting(work) && !worksOf(open).some(isLifting)) ||
    (work === lastWork &&
      isJog(work) &&
      (work.opener === 'then' || (blocks[0] !== open && worksOf(blocks[0]).some(isJog))))
  );
}

/** "Repeat 4 times" covers single lines with blank ones between them, and not the warm-up or lifting before a circuit. */
export function reachBack(blocks) {
  const last = blocks.at(-1);
  const circuit = takeRightWhile(
    worksOf(last),
    (work, index, { length }) =>
      !fits(tokensIn(work), 'number times|sets') &&
      !isWarmUp(work) &&
      !(index === 0 && length > 2 && isJog(work)),
  );
  const before = worksOf(last).slice(0, -circuit.length);
  if (
    !last?.header &&
    (before.some(isWarmUp) ||
      (circuit.length > 1 && before.some((work) => isLifting(work) || isJog(work))))
  ) {
    const entries = last.entries.splice(0, last.entries.indexOf(circuit[0]));
    blocks.splice(-1, 0, { ...last, format: {}, headers: [], entries });
  }
  const isSingle = (block) =>
    Boolean(block) &&
    !block.header &&
    worksOf(block).length === 1 &&
    !tokensIn(worksOf(block)[0]).some(isBookend);
  if (!isSingle(last)) return;
  let { heading } = last;
  while (!heading && last.entries[0].line.gap > 1 && isSingle(blocks.at(-2))) {
    const [above] = blocks.splice(-2, 1);
    last.entries.unshift(...above.entries);
    heading = above.heading;
  }
}

/** Whether a header stands in the list of another, as deep as its work. */
export const isNested = (line, block) =>
  Boolean(block?.header) &&
  !isChipper(block) &&
  !(line.numbering && worksOf(block)[0]?.line === block.header.line) &&
  line.depth > block.headers.at(-1).line.depth + 1;

/** A heading ends a list, unless it stands in it or labels one of its lines. */
export function headingEnds({ line, tokens }, block) {
  if (worksOf(block).length === 0) return false;
  if (
    (isChipper(block) && fits(tokens, 'bookend')) ||
    fits(tokens, 'scope') ||
    /\b(partner |athlete |buddy |person |p)[12ab]\b/.test(spanOf(tokens).text)
  )
    return false;
  if (
    fits(tokens, 'section|bookend | ^ effort $') &&
    (!block.header || !fits(tokens, '^ effort $'))
  )
    return true;
  const isInList = block.header && line.depth > block.header.line.depth;
  const labelsLine =
    line.tokens.at(-1).type !== 'colon' &&
    fits(line.tokens, `colon .* (${WORK}|rest)`) &&
    !fits(tokens, 'exercise');
  return !isInList && !labelsLine;
}

/** "4 rounds 800m run", with the wall balls on the next line. */
export function askReach(work, { blocks, report }) {
  const above = blocks.at(-1);
  const [only, second] = above?.entries ?? [];
  if (!above?.header || above.header.trails || second || only?.line !== above.header.line) return;
  if (
    work.line.number !== only.line.number + 1 ||
    (only.line.numbering && work.line.numbering) ||
    fits(tokensIn(work), 'times|sets') ||
    fits(only.line.tokens, 'end') ||
    !isWork(only) ||
    work.opener !== 'line'
  )
    return;
  const first = spanOf(only.parts[0].tokens);
  const end = { line: only.line, start: only.line.typed.length, end: only.line.typed.length };
  report.doubt(
    only.line,
    `Does ${quote({ text: typedOf(above.header) })} cover the lines below too?`,
    [choice('Those too', first, `\n${typedOf(first)}`), choice('This line only', end, '\n')],
  );
}
