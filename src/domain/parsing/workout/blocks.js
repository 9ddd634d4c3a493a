// Gathers statements into blocks of { format, header, entries }: lists of work and rests
// that are done in one way. Work under no header makes a block with an empty format. Its `section`
// is the heading above its header, and its `heading` the last one above its work.
import isEqual from 'lodash/isEqual.js';
import isMatch from 'lodash/isMatch.js';
import { choice, quote } from '../refusal.js';
import {
  askReach,
  headingEnds,
  isChipper,
  isNested,
  joinSpaced,
  layoutEnds,
  worksOf,
} from './layout.js';
import { fits, spanOf, typedOf, WORK } from './shapes.js';
import { idsIn, isNamed, isWork, lacksAmount, tokensIn } from './works.js';

const names = (work, id) => idsIn(work).includes(id);
const agrees = (format, more) =>
  Object.keys(more).every(
    (key) => !(key in format) || (key !== 'ladder' && isEqual(format[key], more[key])),
  );
const isFootnote = ({ capSec, result, ...others }) => Object.keys(others).length === 0;

function begin(state, header = null) {
  state.open = {
    format: { ...header?.format },
    header,
    headers: header ? [header] : [],
    entries: [],
    section: state.heading,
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

function addFormat(statement, state, next) {
  const { open, blocks, report } = state;
  const { format, line } = statement;
  const last = blocks.findLast((block) => worksOf(block).length > 0);
  const isAlone =
    next?.line !== line &&
    !(next && state.heading?.line === line) &&
    !/(:|following|of)\W*$/.test(line.text);
  const looksBack =
    isAlone && (statement.looksBack || (line.gap === 1 && !last?.header && next?.line.gap > 1));

  if (open?.header && worksOf(open).length === 0 && agrees(open.format, format))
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
    const timed = blocks.findLast((block) => block.header) ?? last;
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
    format.kind !== 'amrap'
  ) {
    return report.note(statement);
  }
  if (looksBack && last) {
    state.open = null;
    joinSpaced(blocks);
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
        !format.kind &&
        !last.headers.some((header) => header.line.window));
  // "Then AMRAP of wall balls" is a max in what is left of the time.
  if (timed && format.kind === 'amrap' && lacksAmount(next)) {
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

function addBreak({ opener, line }, state, next) {
  const works = worksOf(state.open);
  const last = works.at(-1);
  if (!last || (opener !== 'end' && isChipper(state.open))) return;
  const inLine = last.line === line && next?.line === line && isWork(next);
  const { header } = state.open;
  if (opener !== 'end' && isWork(next)) {
    state.open.runsOn ||= opener === 'into' && works.length === 1 && last.line !== line;
    if (opener === 'into' && (inLine || state.open.runsOn || last.line === line)) return;
    if (
      inLine &&
      (header?.line !== line || works.length === 1 || last.opener === 'then') &&
      !header?.trails
    )
      return;
    if (inLine && last.opener === 'comma') {
      const then = line.tokens.findLast(
        ({ type, end }) => type === 'then' && end <= tokensIn(next)[0].start,
      );
      state.report.doubt(line, `Is what follows ${quote(then)} in every round?`, [
        choice('In every round', then, '+'),
        choice('Once, after them', then, 'after that'),
      ]);
    }
  }
  state.open = null;
}

function addWork(work, state) {
  const tokens = tokensIn(work);
  const headed = state.blocks.findLast((block) => block.header);
  // "RPE 7" beside a header, or under its list, is for all of the list.
  if (!isNamed(work) && !fits(tokens, `${WORK}|sets|repeats|laps|unclear`)) {
    const block = state.open ?? state.blocks.at(-1);
    if (block && !fits(tokens, 'load|pace'))
      block.shared = [
        ...(block.shared ?? []),
        ...work.parts.map((part) => ({ ...part, isLabel: true })),
      ];
    else if (fits(tokens, 'load|pace'))
      state.report.doubt(
        work.line,
        `Which exercise is ${quote({ text: typedOf(spanOf(work.parts[0].tokens)) })} for? Put it on that line`,
      );
    state.report.noteLine(work.line);
    return;
  }
  const endsRound = ({ scope, recovers }) =>
    scope === 'rounds' ||
    (recovers && !state.open && headed.header.line === work.line && work.opener === 'comma');
  if (headed && tokens.some(endsRound)) {
    headed.entries.push(work);
    return;
  }
  // "Accumulate 100m of sled push throughout" is done once, whichever list it stands in.
  if (state.open && work.line.tokens.some(({ once }) => once)) {
    state.blocks.push({ format: {}, header: null, headers: [], entries: [work] });
    return;
  }
  const isBookend =
    names(work, 'coolDown') ||
    (names(work, 'warmUp') && !state.open?.header && !work.needsNoAmount);
  if (isBookend && !work.printed && worksOf(state.open).length > 0) state.open = null;
  if (!state.open) {
    if (!isBookend) askReach(work, state);
    begin(state);
  }
  if (worksOf(state.open).length === 0) state.open.heading = state.heading;
  if (
    state.open.heading &&
    fits(state.heading?.tokens ?? [], '^ effort $') &&
    state.open.heading === state.heading
  )
    state.open.shared = [{ tokens: state.heading.tokens, isLabel: true }];
  state.heading = null;
  state.open.entries.push({ label: state.label, ...work, ladder: state.ladder });
  if (isBookend && !state.open.header) state.open = null;
}

function addRest(rest, state) {
  const block = state.open ?? state.blocks.at(-1);
  if (!block) begin(state);
  const above = block?.entries.at(-1);
  // A second rest, under sets that have their own, comes after them all.
  if (above?.type === 'rest' && above.line !== rest.line && rest.sec > above.sec && !above.label)
    rest.scope ??= block.header && !above.scope ? undefined : 'after';
  const apart = !state.open && block.entries.at(-1)?.line !== rest.line;
  (block ?? state.open).entries.push({ ...rest, apart, label: state.label });
  if (['rounds', 'after', 'blocks'].includes(rest.scope) && worksOf(state.open).length > 0)
    state.open = null;
}

function addHeading(heading, state) {
  if (headingEnds(heading, state.open)) state.open = null;
  state.heading = heading;
}

const STEPS = {
  format: addFormat,
  break: addBreak,
  work: addWork,
  rest: addRest,
  heading: addHeading,
  label({ label }, state) {
    state.label = label;
    const last = state.blocks.at(-1);
    const opensTurns =
      label.type === 'turn' &&
      last?.format.rounds > 1 &&
      (label.line.gap === 1 || label.count !== 1) &&
      !fits(state.heading?.tokens ?? [], 'section');
    if (
      label.reopens ||
      opensTurns ||
      last?.entries.some((entry) => entry.label?.type === label.type)
    )
      state.open = last;
  },
};

/** A header with nothing under it, as "3 rounds" below its list, is for the block above. */
function withoutEmpty(blocks, report) {
  const filled = [];
  for (const [index, block] of blocks.entries()) {
    if (worksOf(block).length === 0 && block.header && !fits(block.header.line.tokens, 'exercise'))
      joinSpaced(filled);
    const above = filled.at(-1);
    const { kind, rounds } = block.format;
    // Rounds "each for time" may go on to start on the clock.
    if (
      kind === 'emom' &&
      block.entries.length === 0 &&
      above?.format.rounds &&
      above.format.kind === 'forTime'
    )
      delete above.format.kind;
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

export function gatherBlocks(statements, report) {
  const state = { blocks: [], open: null, label: null, report };
  const steps = statements.filter(({ type }) => STEPS[type]);
  steps.forEach((statement, index) => {
    const { line } = statement;
    const previous = steps[index - 1];
    if (line !== previous?.line) {
      if (state.open && layoutEnds(line, state.open)) state.open = null;
      const headsLines =
        state.label && fits(state.label.line.tokens, '^ . (colon|dash)? $') && state.open;
      if (!headsLines && previous?.type !== 'label') state.label = null;
    }
    STEPS[statement.type](statement, state, steps[index + 1]);
  });
  return withoutEmpty(state.blocks, report);
}
