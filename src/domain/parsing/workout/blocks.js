// Gathers statements into blocks of { format, header, entries }: lists of work and rests
// that are done in one way. Work under no header makes a block with an empty format. Its `section`
// is the heading above its header, and its `heading` the last one above its work.
import { choice, quote } from '../refusal.js';
import { addFormat, begin, withoutEmpty } from './headers.js';
import {
  askReach,
  headingEnds,
  isChipper,
  layoutEnds,
  SHORTEST_BREAK_SEC,
  workEnds,
  worksOf,
} from './layout.js';
import { fits, spanOf, typedOf, WORK } from './shapes.js';
import { withStanzasJoined } from './stanzas.js';
import { isBookend, isNamed, isWork, lacksAmount, names, tokensIn } from './works.js';

const goesRoundOnce = ({ format: { kind, rounds } }) => (kind === 'amrap') !== Boolean(rounds);

function addBreak({ opener, line }, state, next) {
  const works = worksOf(state.open);
  const last = works.at(-1);
  if (!last || (opener !== 'end' && isChipper(state.open))) return;
  const inLine = last.line === line && next?.line === line && isWork(next);
  const { header } = state.open;
  if (opener !== 'end' && isWork(next)) {
    if (
      fits(tokensIn(next), '^ max [^ time]* $') &&
      Object.keys(state.open.format).some((field) => field.endsWith('Sec'))
    )
      return;
    // Rounds of one exercise would have a rest.
    const isUnfinished =
      opener === 'into' ||
      ((state.open.format.kind
        ? state.open.format.kind === 'amrap' && !lacksAmount(last)
        : state.open.format.rounds) &&
        state.open.entries.length === 1 &&
        last.line !== header.line &&
        !state.open.format.offSec);
    state.open.runsOn ||= isUnfinished && works.length === 1 && last.line !== line;
    if (state.open.runsOn || (opener === 'into' && (inLine || last.line === line))) return;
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
  const endsRound = ({ scope, recovers, text }) =>
    scope === 'rounds' ||
    (!state.open &&
      headed.header.line === work.line &&
      (recovers || /^(jog|walk)$/.test(text)) &&
      !tokens.some(isBookend) &&
      (work.opener === 'comma' || fits(tokens, '^ with')));
  if (headed && tokens.some(endsRound)) {
    const opensRound = /^(to start|at the (start|beg)|before)/.test(tokens.find(endsRound).text);
    headed.entries.splice(opensRound ? 0 : Infinity, 0, work);
    return;
  }
  if (!state.open && tokens.some(({ scope }) => scope === 'exercises') && !state.later.some(isWork))
    state.open = state.blocks.at(-1);
  // "Accumulate 100m of sled push throughout" is done once, whichever list it stands in.
  if (state.open && work.line.tokens.some(({ once }) => once)) {
    state.blocks.push({ format: {}, header: null, headers: [], entries: [work] });
    return;
  }
  // A buy-in under the header is done once, before its list.
  if (
    fits(state.heading?.tokens ?? [], 'bookend') &&
    state.open?.header &&
    state.heading.line.number > state.open.header.line.number &&
    worksOf(state.open).length === 0 &&
    goesRoundOnce(state.open) &&
    !(isWork(state.later[0]) && fits(tokensIn(state.later[0]), '^ max'))
  ) {
    state.blocks.splice(-1, 0, { format: {}, header: null, headers: [], entries: [work] });
    state.heading = null;
    return;
  }
  const isApart =
    names(work, 'coolDown') ||
    (names(work, 'warmUp') && !state.open?.header && !work.needsNoAmount);
  const ends =
    worksOf(state.open).length > 0
      ? isApart || workEnds(work, state)
      : work.line.tokens[0]?.exerciseId === 'coolDown' && state.open?.header?.line !== work.line;
  if (ends && !work.printed) state.open = null;
  if (!state.open) {
    if (!isApart) askReach(work, state);
    begin(state);
  }
  if (worksOf(state.open).length === 0) state.open.heading = state.heading;
  if (
    !headed &&
    fits(state.heading?.tokens ?? [], '^ effort $') &&
    state.open.heading === state.heading
  )
    state.open.shared = [{ tokens: state.heading.tokens, isLabel: true }];
  state.heading = null;
  state.open.entries.push({ label: state.label, ...work, ladder: state.ladder });
  if (isApart && !state.open.header) state.open = null;
}

function addRest(rest, state) {
  const block = state.open ?? state.blocks.at(-1);
  if (!block) begin(state);
  const above = block?.entries.at(-1);
  // A second rest, under sets that have their own, comes after them all.
  if (above?.type === 'rest' && above.line !== rest.line && rest.sec > above.sec && !above.label)
    rest.scope ??= block.header && !above.scope ? undefined : 'after';
  // "Rest 3 min, then run 1km" comes after the list.
  const [next, other] = state.later;
  if (
    block?.header &&
    above?.line !== rest.line &&
    next?.opener === 'then' &&
    isWork(other) &&
    other.line === rest.line
  )
    rest.scope ??= 'after';
  // Nobody rests that much in every round of an AMRAP.
  if (
    block?.format.kind === 'amrap' &&
    !block.format.rounds &&
    rest.sec * 6 >= block.format.capSec &&
    isWork(state.later[0])
  )
    rest.scope ??= 'after';
  // An EMOM's rest is what its work leaves, so one above the next header is between the two.
  if (
    block?.format.kind === 'emom' &&
    rest.sec > 60 &&
    !state.label &&
    state.later[0]?.format &&
    !rest.line.numbering
  )
    rest.scope ??= 'after';
  // A long rest that matches the one before the list ends it, though more work follows.
  const before = state.blocks.at(-2)?.entries.at(-1);
  if (
    before?.type === 'rest' &&
    before.sec === rest.sec &&
    rest.sec >= SHORTEST_BREAK_SEC &&
    block.format.rounds &&
    above?.line !== rest.line &&
    worksOf(block).length > 1 &&
    isWork(state.later[0])
  )
    rest.scope ??= 'after';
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

/** The blank line before a line may stand above a word or two that head it. */
function withGapAbove(line, statements) {
  const heading = statements.find(
    ({ type, line: { number, tokens } }) =>
      type === 'remark' && number === line.number - 1 && tokens.length < 3,
  );
  return heading ? { ...line, gap: heading.line.gap } : line;
}

export function gatherBlocks(statements, report) {
  const lastWork = statements.findLast(({ type }) => ['work', 'rest'].includes(type));
  const state = { blocks: [], open: null, label: null, lastWork, report };
  const steps = statements.filter(({ type }) => STEPS[type]);
  steps.forEach((statement, index) => {
    const { line } = statement;
    const previous = steps[index - 1];
    Object.assign(state, { previous, later: steps.slice(index + 1) });
    if (line !== previous?.line) {
      if (state.open && layoutEnds(withGapAbove(line, statements), state.open)) state.open = null;
      const headsLines =
        state.label && fits(state.label.line.tokens, '^ . (colon|dash)? $') && state.open;
      if (!headsLines && previous?.type !== 'label') state.label = null;
    }
    STEPS[statement.type](statement, state, steps[index + 1]);
  });
  return withoutEmpty(withStanzasJoined(state.blocks), report);
}
