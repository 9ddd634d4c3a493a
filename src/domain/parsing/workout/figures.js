// The fields that one exercise's tokens fill. Plain amounts are read as in a chat message.
import isEqual from 'lodash/isEqual.js';
import pickBy from 'lodash/pickBy.js';
import { DIVISIONS } from '../../../data/race.js';
import { roundTo } from '../../../utils/numbers.js';
import { isAmount } from '../amounts.js';
import { readAmounts } from '../clauseItem.js';
import { choice, quote, refuse } from '../refusal.js';
import { isPaced, isSteady } from '../speeds.js';
import { withTops } from './series.js';
import { settleFigures } from './settle.js';
import { firstOf, fits, is, typedOf } from './shapes.js';
import { isWomens } from './variants.js';
import { isBookend } from './works.js';

const EASY_EFFORTS = ['easy', 'zone1', 'zone2'];
const EFFORT_IN_NAME = [
  [/^(easy|recovery).run/, { easy: true }],
  [/^(tempo|threshold).run/, { effort: 'threshold' }],
];

// An item holds only that it is a max, so what is counted stays in its note unless that is plain.
const SAYS_WHAT_COUNTS = {
  distance: /cal|rep|dist|met/,
  time: /cal|rep|dist|met/,
  reps: /cal|dist|met/,
};

const USUAL_LAPS_M = [200, 400];
const USUAL_LANES_M = [10, 12.5, 15, 20, 25];

const ONE_SIDED =
  /lunge|split|single|^alt| alt|step-|side|curl|dumbbell (row|snatch)|get-up|pistol/i;

const hasRaceLoad = ({ id }) => id in DIVISIONS.openMen.loadsKg;

function readShare({ count }, { tokens, exercise, printed }) {
  const share = roundTo(count / 100, 3);
  if (fits(tokens, 'raceLoad'))
    return printed || hasRaceLoad(exercise) ? { loadShare: { of: 'race', share } } : null;
  const isOfMax = fits(tokens, 'oneRepMax') || exercise.measure === 'load';
  return isOfMax ? { loadShare: { of: 'oneRepMax', share } } : null;
}

const readMax = (token, { tokens, printed }) =>
  printed || !fits(tokens, 'reps|distance|calories|number (?! times)') ? { max: true } : null;

/** The fields that each type of token sets. Null leaves its words for the note. */
const MARKS = {
  rpe: ({ rpe }) => ({ rpe }),
  heartRate: ({ count }) => ({ heartRate: count }),
  assistance: ({ loadKg }) => ({ assistKg: loadKg }),
  rest: ({ sec }) => ({ restSec: sec }),
  easy: () => ({ easy: true }),
  effort({ effort }, { exercise, printed }) {
    if (printed) return { effort };
    return isSteady(exercise)
      ? { effort, ...(EASY_EFFORTS.includes(effort) && { easy: true }) }
      : null;
  },
  percent: readShare,
  oneRepMax: (token, { tokens }) => (fits(tokens, 'percent') ? {} : null),
  raceLoad({ morePercent = 0, moreKg = 0, level }, { tokens, exercise, printed, division }) {
    if (!printed && !hasRaceLoad(exercise)) return null;
    const { loadsKg } =
      DIVISIONS[level ? level + (isWomens(division) ? 'Women' : 'Men') : division];
    if (moreKg || level)
      return fits(tokens, 'load|percent') ? null : { loadKg: loadsKg[exercise.id] + moreKg };
    return fits(tokens, 'percent')
      ? {}
      : { loadShare: { of: 'race', share: (100 + morePercent) / 100 } };
  },
  max: readMax,
  inCalories: (token, context) => (fits(context.tokens, 'calories') ? {} : readMax(token, context)),
  tag({ kind, text }, { exercise, before, tokens }) {
    const isEachSide =
      /^ea(ch)?$/.test(text) &&
      is(before, exercise.hold ? 'time' : 'number|reps') &&
      ONE_SIDED.test(`${exercise.name} ${tokens[0].text}`);
    return kind === 'perSide' || isEachSide ? { perSide: true } : null;
  },
  exercise(token, { printed }) {
    if (!isBookend(token)) return null;
    return {
      ...(!printed && { easy: true }),
      ...(token.exerciseId === 'warmUp' && { warmUp: true }),
    };
  },
  field: () => ({}),
  name({ text }, { tokens }) {
    const [, effort = {}] = EFFORT_IN_NAME.find(([pattern]) => pattern.test(text)) ?? [];
    return fits(tokens, 'easy|effort') || tokens.some(isBookend) ? {} : effort;
  },
};

/** A "kettlebell snatch" is stored as a dumbbell snatch, so its own name stays in the note. */
function namesVariant({ text, exerciseId }, { id, name, category }) {
  const words = text
    .split(/[ -]/)
    .filter((word) => !/^(barbell|bodyweight|hold|db|bb|bw)$/.test(word));
  const isNew = (word) => !name.toLowerCase().includes(word === 'kb' ? 'kettle' : word.slice(0, 2));
  return (
    exerciseId === id &&
    ['strength', 'conditioning'].includes(category) &&
    words.length > 1 &&
    (words.some(isNew) || name.toLowerCase().endsWith(` ${text.replace(/s$/, '')}`))
  );
}

/** Whether the reader of plain amounts has a use for this link or tag. */
function qualifies(token, { before, after, tokens, exercise }) {
  // In "lunges @ 25 yards" the sign only parts the name from its one amount.
  if (token.kind === 'at' && is(before, 'name') && is(after, 'distance|time') && !after.twoPart) {
    return tokens.filter(isAmount).length > 1;
  }
  if (token.kind === 'on') return is(after, 'time');
  if (token.kind === 'with')
    return is(after, 'load|pace|number') || (isAmount(after) && tokens.filter(isAmount).length > 1);
  if (token.type === 'link') {
    return (
      isAmount(after) ||
      (after?.type === 'tag' &&
        ['pace', 'average'].includes(after.kind) &&
        fits(tokens, 'tag .* (time|pace) | pace')) ||
      (token.kind === 'times' && before?.type === 'number')
    );
  }
  const besideTime =
    [before, after].some((other) => is(other, 'time|pace')) ||
    (is(after, 'of|pause') && fits(tokens, 'tag of time'));
  if (['pace', 'average', 'all'].includes(token.kind))
    return besideTime && (token.kind !== 'pace' || isPaced(exercise)) && !is(before, 'manner');
  if (['each', 'perRep'].includes(token.kind))
    return besideTime && fits(tokens, 'times|sets|repeats');
  return token.kind === 'total' && (besideTime || is(before, 'load'));
}

/** { values, kept } for tokens that hold no series. */
function readPlain(tokens, context) {
  const marks = {};
  const plain = [];
  const kept = [];
  tokens.forEach((token, index) => {
    const around = { ...context, tokens, before: tokens[index - 1], after: tokens[index + 1] };
    const marked = MARKS[token.type]?.(token, around);
    const isFree =
      marked &&
      Object.keys(marked).every(
        (field) => !(field in marks) || isEqual(marks[field], marked[field]),
      );
    if (isFree) Object.assign(marks, marked);
    if (token.type === 'name') plain.push({ ...token, type: 'exercise' });
    const isPlain =
      isAmount(token) ||
      token.type === 'pause' ||
      (is(token, '[^ name]') && ['link', 'tag'].includes(token.type) && qualifies(token, around));
    if (isPlain) plain.push(token);
    const saysMore =
      token.kept ||
      (marked?.max &&
        !context.printed &&
        SAYS_WHAT_COUNTS[context.exercise.measure]?.test(token.text)) ||
      (token.type === 'name' && namesVariant(token, context.exercise)) ||
      (token.type === 'percent' && token.upTo) ||
      (token.type === 'exercise' && token.exerciseId === 'coolDown');
    if (saysMore || (!isFree && !isPlain && token.type !== 'link')) kept.push(token);
  });
  return { values: { ...readAmounts(plain, context), ...marks }, kept };
}

const differing = (values, base) => pickBy(values, (value, field) => !isEqual(value, base[field]));

function readRanged(tokens, context) {
  const { values, kept } = readPlain(tokens, context);
  if (!tokens.some(({ upTo }) => upTo)) return { values, kept };
  const tops = readPlain(
    tokens.map((token) => ({ ...token, ...token.upTo })),
    context,
  );
  const { loadShare, ...upTo } = differing(tops.values, values);
  return { values: withTops(values, upTo), kept };
}

/** { values, steps, kept }: `steps` has the values of each set of a ladder, and `kept` the note's tokens. */
export function readFigures(written, context) {
  const unclear = firstOf(written, 'unclear|rounds');
  if (unclear)
    refuse(
      `Can’t read ${quote({ text: typedOf(unclear) })}. ${unclear.advice ?? 'Check its numbers'}`,
    );
  if (fits(written, 'laps') && !fits(written, 'distance')) {
    const laps = firstOf(written, 'laps');
    const lengths = context.exercise.category === 'run' ? USUAL_LAPS_M : USUAL_LANES_M;
    refuse(
      `How far is each of ${quote(laps)}?`,
      lengths.map((metres) =>
        choice(`${metres} m`, laps, `${parseInt(laps.text)} x ${metres} metres`),
      ),
    );
  }
  const tokens = settleFigures(written, context);
  const ladders = tokens.filter(({ steps }) => steps);
  if (ladders.length === 0) return readRanged(tokens, context);

  const { length } = ladders[0].steps;
  if (ladders.some(({ steps }) => steps.length !== length))
    refuse('Give each set one figure from each list');
  // A dot in front makes a time one set's, as in the app's own lines.
  const stepOf = (token, index) =>
    token.type === 'time'
      ? [{ type: 'pause', kind: 'dot', text: '' }, token.steps[index]]
      : token.steps[index];
  const isTimesLink = (token, index) =>
    token.type === 'link' &&
    token.kind !== 'times' &&
    tokens[index + 1]?.steps &&
    tokens[index + 1].type === 'time';
  const readings = Array.from({ length }, (_, index) =>
    readRanged(
      tokens
        .filter((token, place) => !isTimesLink(token, place))
        .flatMap((token) => (token.steps ? stepOf(token, index) : token)),
      context,
    ),
  );
  return {
    values: readings[0].values,
    steps: readings.map(({ values }) => values),
    kept: [
      ...readings[0].kept,
      ...ladders.filter(
        ({ endless, shared, steps }) => (endless && !shared) || readings[0].kept.includes(steps[0]),
      ),
    ],
  };
}
