// Which list a format is for: the one below it, the one above it, or the one that it stands in.
import isEqual from 'lodash/isEqual.js';
import isMatch from 'lodash/isMatch.js';
import { interrupts, isChipper, isJog, isNested, reachBack, worksOf } from './layout.js';
import { fits } from './shapes.js';
import { idsIn, isBookend, isWarmUp, isWork, lacksAmount, names, tokensIn } from './works.js';

// Rounds "each for time" may go on to start on the clock.
const yields = ({ kind, rounds }, more) => rounds && kind === 'forTime' && more.kind === 'emom';
const agrees = (format, more) =>
  Object.keys(more).every(
    (key) =>
      !(key in format) ||
      (key === 'kind' && yields(format, more)) ||
      (key !== 'ladder' && isEqual(format[key], more[key])),
  );
const isFootnote = ({ capSec, result, ...others }) => Object.keys(others).length === 0;

export function begin(state, header = null) {
  state.open = {
    format: { ...header?.format },
    header,
    headers: header ? [header] : [],
    entries: [],
    section: state.heading,
    followsBreak: state.previous?.type === 'break',
  };
  state.ladder = null;
  state.blocks.push(state.open);
}

function extend(block, statement) {
  Object.assign(block.format, statement.format);
  block.header ??= statement;
  block.headers.push(statement);
}

/** "21-15-9 swings" straight under "50-40-30 wall balls" gives the same rounds other counts. */
function sharesRounds({ format, line }, { open, next }) {
  const works = worksOf(open);
  return (
    Object.keys(format).length === 1 &&
    Boolean(format.ladder) &&
    isWork(open?.entries.at(-1)) &&
    (open.format.ladder ? [open.format.ladder] : works.map(tokensIn)).every(
      ([{ steps }]) => steps?.length === format.ladder[0].steps.length,
    ) &&
    isWork(next) &&
    !line.numbering &&
    !works.some((work) => idsIn(next).some((id) => names(work, id)))
  );
}

/** "x4" between one exercise and several is for the several. */
const headsList = ({ open, later }) =>
  open?.entries.length === 1 &&
  later.length > 1 &&
  later
    .slice(0, 2)
    .every(
      (each) => isWork(each) && each.line.gap === 1 && !fits(tokensIn(each), 'number times'),
    ) &&
  !later.some(({ looksBack }) => looksBack);

/** "Repeat 4 times" is for the list below it where the layout, or the count before it, says so. */
function leadsOn({ line }, { last, next }) {
  if (!isWork(next) || next.line.tokens.some(isBookend) || isJog(next)) return false;
  const above = worksOf(last);
  return (
    above.every(isWarmUp) ||
    line.gap > next.line.gap ||
    last.header?.line.number < above[0].line.number ||
    (next.line.depth > line.depth && above.at(-1).line.depth <= line.depth)
  );
}

export function addFormat(statement, state, next) {
  const { open, blocks, report } = state;
  const { format, line } = statement;
  const last = blocks.findLast((block) => worksOf(block).length > 0);
  const isAlone =
    (next?.line !== line || (statement.looksBack && next.type === 'break')) &&
    !(next && state.heading?.line === line) &&
    !(isWork(next) && state.previous?.type === 'break') &&
    !/(:|following|of)\W*$/.test(line.text);
  const looksBack =
    isAlone &&
    !headsList(state) &&
    !leadsOn(statement, { last, next: state.later.find(({ type }) => type !== 'heading') }) &&
    (statement.looksBack ||
      (line.gap === 1 &&
        !last?.header &&
        (next?.line.gap > 1 || (next?.opener === 'then' && open))));

  // "Repeat until the time is up" and "for times" add nothing to a list that is on the clock.
  const isOnClock = statement.text.includes('until')
    ? last?.format.kind
    : open?.header?.line === line && open.format.kind === 'emom' && format.kind === 'forTime';
  if (format.kind && isOnClock) return report.note(statement);
  if (open && worksOf(open).length === 0 && agrees(open.format, format))
    return extend(open, statement);
  if (sharesRounds(statement, { open, next })) {
    state.ladder = format.ladder;
    open.ladders = [...(open.ladders ?? []), format.ladder];
    if (!open.format.ladder) extend(open, statement);
    return undefined;
  }
  const opensNext =
    !format.result && next && (state.heading || (line.gap > 1 && next.line.gap === 1));
  if (isFootnote(format) && last && !statement.trails && !opensNext) {
    reachBack(blocks);
    const timed = blocks.findLast((block) => block.header && !interrupts(block)) ?? last;
    if (!agrees(timed.format, format))
      return report.doubt(line, 'The work above already has its time');
    // The cap may be for more than this block, so its words are kept too.
    if (blocks.length > 1) report.note(statement);
    return extend(timed, statement);
  }
  if (
    statement.trails &&
    open?.header &&
    !format.rounds &&
    format.kind !== 'emom' &&
    format.kind !== 'amrap' &&
    !(format.kind && open.entries.at(-1)?.type === 'rest' && next === state.lastWork)
  ) {
    return report.note(statement);
  }
  if (looksBack && last) {
    state.open = null;
    reachBack(blocks);
    if (agrees(last.format, format)) return extend(last, statement);
    return report.doubt(line, 'Rounds inside rounds can’t be stored. Write each list out');
  }
  if (isNested(line, open) && !(format.kind && format.kind === open.format.kind)) {
    report.doubt(line, 'Rounds inside rounds can’t be stored. Write each list out');
  }
  // In "For time: run, then 3 rounds of…" the rounds are what is timed.
  const timed =
    Boolean(last) &&
    last === blocks.at(-1) &&
    isWork(last.entries.at(-1)) &&
    (format.kind === 'amrap'
      ? (last.format.kind === 'amrap' || last.format.lengthSec) &&
        isWork(next) &&
        !format.capSec &&
        !format.lengthSec &&
        !line.numbering
      : isChipper(last) &&
        open &&
        !state.heading &&
        !format.kind &&
        !last.headers.some((header) => header.line.window));
  // "Then AMRAP of wall balls" is a max in what is left of the time.
  if (timed && format.kind === 'amrap' && (lacksAmount(next) || last.format.rounds)) {
    report.noteLine(line);
    if (lacksAmount(next))
      next.parts.push({ tokens: [{ ...statement, type: 'max' }], isLabel: true });
    state.open = last;
    return undefined;
  }
  begin(state, statement);
  if (timed) {
    state.open.format = { ...last.format, ...format };
    state.open.headers.unshift(...last.headers);
    Object.assign(last, { format: {}, header: null, headers: [] });
  }
}

/** A header with nothing under it, as "3 rounds" below its list, is for the block above. */
export function withoutEmpty(blocks, report) {
  const filled = [];
  for (const [index, block] of blocks.entries()) {
    if (worksOf(block).length === 0 && block.header && !fits(block.header.line.tokens, 'exercise'))
      reachBack(filled);
    const above = filled.at(-1);
    const { kind, rounds } = block.format;
    const announced = blocks.slice(index + 1).filter(({ format }) => kind && format.kind === kind);
    const isOverall =
      !above && Object.keys(block.format).join() === 'lengthSec' && blocks.length > 2;
    const isEcho =
      Boolean(block.header) &&
      ((!rounds && kind && blocks[index + 1]?.format.kind === kind) ||
        blocks.some((other) => worksOf(other).length > 0 && isMatch(other.format, block.format)));
    if (worksOf(block).length > 0) filled.push(block);
    else if ((announced.length === rounds || isOverall) && block.entries.length === 0)
      report.noteLine(block.header.line);
    else if (
      above &&
      agrees(above.format, block.format) &&
      !(above.format.rounds && block.format.rounds)
    ) {
      block.headers.forEach((header) => extend(above, header));
      above.entries.push(...block.entries);
    } else if (isEcho && block.entries.length === 0) report.noteLine(block.header.line);
    else {
      for (const { line } of [...block.headers, ...block.entries]) {
        report.doubt(line, 'Which exercises is this for? List them below it');
      }
    }
  }
  return filled;
}
