// What a length of time in a block's header means, once its kind and its work are known.
import omit from 'lodash/omit.js';
import uniq from 'lodash/uniq.js';
import { worksOf } from './layout.js';
import { allOf, fits } from './shapes.js';
import { lacksAmount, tokensIn } from './works.js';

const headerWith = ({ headers }, field) =>
  headers.find(({ format }) => field in format) ?? headers[0];
export const noteHeader = (block, field, report) => report.noteLine(headerWith(block, field).line);

/** The max of "400m run, max wall balls" takes what is left of a time. */
function endsInMax(block) {
  const works = worksOf(block);
  const last = tokensIn(works.at(-1));
  return (
    works.length > 1 &&
    !lacksAmount(works[0]) &&
    fits(last, 'max|inCalories') &&
    // A box's 24" is still a time here.
    allOf(last, 'time').every(({ text }) => /["”″]/.test(text))
  );
}

function withLength(block, report) {
  const { lengthSec, roughSec, goesRound, isEach, ...format } = block.format;
  if (isEach && worksOf(block).every(lacksAmount))
    return {
      ...block,
      format: {
        ...omit(format, format.rounds === worksOf(block).length ? 'rounds' : []),
        workSec: lengthSec,
      },
    };
  if (
    lengthSec &&
    (isEach ||
      ((goesRound || format.workSec) && !format.rounds && !format.ladder) ||
      endsInMax(block) ||
      worksOf(block).every((work) => fits(tokensIn(work), '^ max')))
  )
    format.kind ??= 'amrap';
  if (lengthSec && !format.kind && /clock (for|x) ?\d+( rounds|$)/.test(block.header?.line.text))
    return { ...block, format: { ...format, kind: 'emom', intervalSec: lengthSec } };
  const isTimed = ['amrap', 'emom'].includes(format.kind);
  const field = format.kind === 'emom' ? 'totalSec' : 'capSec';
  const sec = lengthSec ?? (isTimed ? roughSec : undefined);
  if (sec && !format[field]) format[field] = sec;
  for (const [said, value] of Object.entries({ lengthSec, roughSec })) {
    if (value && value !== format[field]) noteHeader(block, said, report);
  }
  return { ...block, format };
}

/** Equal windows, each with its own work, are the intervals of an EMOM. */
function withWindows(block, report) {
  const labels = worksOf(block).map(({ label }) => label);
  if (!labels.some((label) => label?.sec)) return block;
  const { kind, capSec, rounds = capSec ? undefined : 1 } = block.format;
  const isEven =
    uniq(labels.map((label) => label?.sec)).length === 1 &&
    uniq(labels).length === block.entries.length;
  if (kind || !isEven) {
    labels.filter((label) => label?.sec).forEach(report.note);
    return block;
  }
  const emom = { kind: 'emom', intervalSec: labels[0].sec, inTurn: true, totalSec: capSec, rounds };
  return {
    ...block,
    header: block.header ?? labels[0],
    format: { ...omit(block.format, 'capSec'), ...emom },
  };
}

/** Rounds of "Min 1" and "Min 2" are an EMOM, though nothing calls them one. */
function withMinutes(block) {
  const { kind, rounds, lengthSec } = block.format;
  const isByMinute = worksOf(block).every(
    ({ label }) => label?.type === 'slot' && !label.sec && label.text.includes('min'),
  );
  return (rounds || lengthSec) && !kind && isByMinute
    ? { ...block, format: { ...block.format, kind: 'emom', intervalSec: 60 } }
    : block;
}

/** The odd and even sets of an EMOM are its intervals. */
function withOddAndEven(block) {
  const { kind, rounds, ...format } = block.format;
  const alternates = worksOf(block).every(
    ({ label }) => label?.counts && /odd|even/.test(label.text),
  );
  if (kind !== 'emom' || !alternates) return block;
  for (const { label } of worksOf(block)) label.type = 'slot';
  return { ...block, format: { kind, intervals: rounds, ...format } };
}

/** "AMRAP 25 min" above "5 rounds of" is five rounds in that time, and not five AMRAPs. */
function withRoundsInside(block) {
  const [timed, counted] = [
    headerWith(block, block.format.capSec ? 'capSec' : 'kind'),
    headerWith(block, 'rounds'),
  ];
  const isInside =
    block.format.kind === 'amrap' &&
    (counted?.line.number > timed?.line.number ||
      (counted.line.window && 'rounds' in counted.format)) &&
    counted.line.number <= worksOf(block)[0].line.number &&
    !counted.looksBack;
  return isInside ? { ...block, format: omit(block.format, 'kind') } : block;
}

/** "Five each of:" above work that has its own amounts is rounds. */
function withCountAsRounds(block, report) {
  const { amount, ...format } = block.format;
  if (!amount || worksOf(block).some(lacksAmount)) return block;
  if (amount.type === 'number' && !format.rounds)
    return { ...block, format: { ...format, rounds: amount.count } };
  report.doubt(amount.line, 'Which exercises is this for? List them with no amounts');
  return block;
}

/** "Rest: 20s" between "Work: 40s" and its list is each exercise's. */
function withRestAbove(block) {
  const { format, entries } = block;
  const [rest, ...others] = entries;
  const isTimeOff =
    format.workSec &&
    !format.offSec &&
    rest.type === 'rest' &&
    rest.sec < format.workSec &&
    !rest.scope &&
    !rest.upTo;
  return isTimeOff ? { ...block, format: { ...format, offSec: rest.sec }, entries: others } : block;
}

/** "3:00 on, 3:00 off" is for each exercise, or for the round when they have their own amounts. */
function withTimeOff(block, report) {
  const { kind, capSec, workSec, offSec } = block.format;
  const works = worksOf(block);
  const entries = block.entries.map((entry) =>
    entry.type === 'rest' && entry.sec === undefined && kind !== 'emom'
      ? { ...entry, sec: workSec }
      : entry,
  );
  const counted = works.filter((work) => !lacksAmount(work));
  const isPerLine =
    /(each|per) (station|exercise|move)/.test(headerWith(block, 'workSec')?.text) &&
    uniq(works.map(({ line }) => line)).length === works.length;
  const isForRound =
    kind !== 'emom' &&
    !isPerLine &&
    (workSec === capSec ||
      (works.length > 1 &&
        counted.length * 2 >= works.length &&
        workSec > 60 &&
        (counted.length >= works.length - 1 || endsInMax(block))));
  if (!offSec && !kind && workSec && endsInMax(block))
    return {
      ...block,
      format: { ...omit(block.format, 'workSec'), kind: 'amrap', capSec: workSec },
    };
  if (!offSec || !isForRound) return { ...block, entries };
  const isWindow =
    !kind && !capSec && !block.format.ladder && !/each|per/.test(headerWith(block, 'workSec').text);
  if (workSec !== capSec && !isWindow) noteHeader(block, 'workSec', report);
  const scope = block.format.rounds || block.format.ladder ? 'rounds' : 'after';
  const rest = { ...headerWith(block, 'offSec'), type: 'rest', sec: offSec, scope };
  return {
    ...block,
    format: {
      ...omit(block.format, ['workSec', 'offSec']),
      ...(isWindow && { kind: 'amrap', capSec: workSec }),
    },
    entries: [...entries, rest],
  };
}

/** The 12 sets of "2:00 on, 0:30 off x 12 sets, rotating" are shared among its exercises. */
function withSetsRotated(block) {
  const { workSec, rounds, kind } = block.format;
  const each = rounds / worksOf(block).length;
  const rotates = /(sets|intervals)\b.*rotat/.test(headerWith(block, 'rounds')?.line.text);
  return workSec && !kind && rotates && each > 1 && Number.isInteger(each)
    ? { ...block, format: { ...block.format, rounds: each } }
    : block;
}

/** "4 x 7 min rounds" start on the clock where the rest is what remains of each. */
function withRestToStart(block, { restsOut }) {
  const { isEach, lengthSec, ...format } = block.format;
  return restsOut && isEach && !format.kind
    ? { ...block, format: { ...format, kind: 'emom', intervalSec: lengthSec, inTurn: false } }
    : block;
}

export const withLengths = (block, { implied, report }) =>
  [
    withMinutes,
    withOddAndEven,
    withLength,
    withWindows,
    withRoundsInside,
    withCountAsRounds,
    withSetsRotated,
    withRestAbove,
    withTimeOff,
  ].reduce((read, step) => step(read, report), withRestToStart(block, implied));
