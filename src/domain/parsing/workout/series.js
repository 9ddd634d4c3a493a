// Figures written together become one token: the first of them, with the top of its range in
// `upTo`, a ladder's `steps`, or the `pair` that a man and a woman choose from.
import isEmpty from 'lodash/isEmpty.js';
import times from 'lodash/times.js';
import { firstOf, is } from './shapes.js';

const ONE = '(number|reps|distance|time|load|pace|calories|percent|rounds|sets|repeats)';
// How many times the smaller figure the larger can be, for the two to belong together.
const WIDEST = { range: 4, spacedRange: 2, pair: 1.8, loads: 3, twins: 1.3 };

const FEWEST_FILLED = 5;
const MOST_FILLED = 25;

export const sizeOf = (token) =>
  token.count ?? token.distanceM ?? token.sec ?? token.loadKg ?? token.paceSecPerKm;

/** `fields` with the tops of its ranges, where it has any. */
export const withTops = (fields, upTo) => (isEmpty(upTo) ? fields : { ...fields, upTo });

export const isSingle = ({ upTo, steps, pair }) => !upTo && !steps && !pair;

/** The same change to a token and to every figure of its series. */
export const recast = (token, change) => ({
  ...token,
  ...change(token),
  ...(token.upTo && { upTo: recast(token.upTo, change) }),
  ...(token.steps && { steps: token.steps.map((step) => recast(step, change)) }),
  ...(token.pair && { pair: token.pair.map((each) => recast(each, change)) }),
});
export const retype = (token, type) => recast(token, () => ({ type }));

const isImperial = ({ unit }) => ['lb', 'ft', 'yd', 'mi'].includes(unit);

const spreadOf = (figures) => Math.max(...figures.map(sizeOf)) / Math.min(...figures.map(sizeOf));

/** The figures of a run, all in the unit of its last, or null when they are of different kinds. */
function figuresOf(run, readFigure) {
  const written = run.filter((token) => is(token, ONE));
  if (!written.every(isSingle)) return null;
  const last = written.at(-1);
  const unit = last.text.replace(/^[\d.,:]+/, '');
  const lacksUnit = ({ type, twoPart }) => type === 'number' || (twoPart && last.type === 'pace');
  const figures = written.map((token) =>
    lacksUnit(token)
      ? { ...readFigure(token.text + unit), line: token.line, start: token.start, end: token.end }
      : token,
  );
  return figures.every(({ type }) => type === last.type) ? figures : null;
}

const ladder = (steps) => ({ ...steps[0], steps });

function rangeOrLadder(figures, { run, widest }) {
  if (figures.length > 2) return { ...ladder(figures), endless: run.at(-1).type === 'more' };
  const [first, second] = figures;
  if (spreadOf(figures) > widest) return null;
  if (sizeOf(first) < sizeOf(second)) return { ...first, upTo: second };
  if (first.type === 'pace') return { ...second, upTo: first };
  return run[1].type === 'hyphen' ? ladder(figures) : null;
}

function pairOrLadder(figures, { run, after }) {
  if (figures.length > 2) return ladder(figures);
  const [first, second] = figures;
  const isLoad = first.type === 'load';
  if (isImperial(first) !== isImperial(second)) return null;
  if (!isLoad && (is(after, 'resting|easy') || /^(jog|walk)$/.test(after?.text))) return null;
  if (!isLoad && run[1].type === 'slash' && run[0].type !== 'number') return null;
  if (
    first.type === 'time' &&
    (/^(side|single)/.test(after?.text) ||
      (first.sec === second.sec && first.line.text.includes('stretch')))
  )
    return { ...first, pair: figures };
  if (first.type === 'time' && !first.prime) {
    return [first, { ...run[1], type: 'working' }, second, { ...second, type: 'resting' }];
  }
  const widest = isLoad || first.type === 'number' ? WIDEST.loads : WIDEST.pair;
  return spreadOf(figures) <= widest ? { ...first, pair: figures } : null;
}

/** "10 to 1" and "2-4-6…20" leave out the steps between. */
function filledLadder(figures, { run }) {
  const counts = figures.map(({ count }) => count);
  const [first, last] = [counts[0], counts.at(-1)];
  const step = counts.length > 2 ? counts[1] - first : Math.sign(last - first);
  const length = (last - first) / step + 1;
  const isMeant = counts.length > 2 || last === 1 || run[0].line.text.includes('ladder');
  const isEven = counts.slice(0, -1).every((count, index) => count === first + index * step);
  return isMeant &&
    isEven &&
    Number.isInteger(length) &&
    length >= FEWEST_FILLED &&
    length <= MOST_FILLED
    ? ladder(times(length, (index) => ({ ...figures.at(-1), count: first + index * step })))
    : null;
}

const SERIES = [
  [
    `number ((hyphen|comma) number)+ (hyphen|comma)? (more (hyphen|comma)? particle? to? | particle? to) (number|reps) | (?<! hyphen) number (hyphen | particle? to) (number|reps) (?! hyphen)`,
    filledLadder,
  ],
  [
    `${ONE} (hyphen ${ONE})+ ((hyphen|comma)? more)?`,
    (figures, { run }) => rangeOrLadder(figures, { run, widest: WIDEST.range }),
  ],
  [
    `${ONE} (stroke ${ONE})+ | (?<= exercise open) number comma (number|load) (?= close)`,
    pairOrLadder,
  ],
  [
    `${ONE} to ${ONE} | number or ${ONE}`,
    (figures, { run }) => rangeOrLadder(figures, { run, widest: WIDEST.range }),
  ],
  [
    `${ONE} (dash ${ONE})+ | (?! sets|rounds) ${ONE} (comma ${ONE}){2,} (comma? more)?`,
    (figures, { run, before, after }) => {
      // "3 x 45s - 90s rest" and "x 15 - 24kg" are two figures each.
      const areTwo =
        is(before, 'times') &&
        (is(after, 'resting') ||
          (is(run.at(-1), 'load') && !/2 ?x$/.test(before.line.typed.slice(0, before.end))));
      const widest = is(before, 'open|at') ? WIDEST.range : WIDEST.spacedRange;
      return areTwo ? null : rangeOrLadder(figures, { run, widest });
    },
  ],
  [`${ONE} (slash ${ONE})+`, pairOrLadder],
  // The splits of "4x1k run 4:10 4:05 4:02 3:58".
  [
    '(?<! resting) time (comma? time)+ (?! resting|exercise|easy)',
    (figures) =>
      figures.every(({ twoPart }) => twoPart) && spreadOf(figures) < WIDEST.pair
        ? ladder(figures)
        : null,
  ],
];

/** Of "50ft/12.5m" or "20/14 lb or 9/6 kg", the figure in the athlete's own unit is read. */
export const twinRules = ({ weightUnit }) => [
  [
    'load (or|stroke|slash) load | distance (or|stroke|slash) distance',
    ([first, joiner, second]) => {
      if (isImperial(first) === isImperial(second)) return null;
      if (joiner.type === 'slash' && spreadOf([first, second]) > WIDEST.twins) return null;
      const wantsImperial = first.type === 'load' && weightUnit === 'lb';
      return { ...(isImperial(first) === wantsImperial ? first : second), kept: true };
    },
  ],
  [
    'distance stroke number (?= exercise)',
    ([feet, , { count }]) =>
      feet.unit === 'ft' && count < feet.distanceM
        ? { type: 'distance', distanceM: count, kept: true }
        : null,
  ],
  [
    '(?<= ^ distance) open number close $',
    (run, { before }) => (isImperial(before) ? { type: 'detail' } : null),
  ],
  // "(2 x 24kg)" and "24/16kg x 2" are a weight for each hand.
  [
    '(?<! times) number times load | load times number (?! times)',
    (run, { before }) => {
      const [load, number] = [firstOf(run, 'load'), firstOf(run, 'number')];
      const isPair =
        number.text === '2' &&
        (load.pair ||
          is(before, 'open|with') ||
          (run[0] === number &&
            (is(before, 'at') || /\b([dk]b|dumbbell|kettlebell)/.test(load.line.text))));
      return isPair ? { ...load, inEachHand: true } : null;
    },
  ],
];

/** Rules for `fuse`. `readFigure` gives the token for a text such as "30 secs". */
export const seriesRules = (readFigure) =>
  SERIES.map(([shape, make]) => [
    shape,
    (run, around) => {
      const figures = figuresOf(run, readFigure);
      return figures && make(figures, { run, ...around });
    },
  ]);
