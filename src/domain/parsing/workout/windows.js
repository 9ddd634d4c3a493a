// Workouts on a running clock, whose lines open with a window such as "From 10:00-20:00".
import { firstOf, fits, WORK } from './shapes.js';

const CLOCK = String.raw`(\d\d?)(?::(\d\d))?`;
const MINUTES = 'min(?:ute)?s?';
const WINDOW = new RegExp(
  `^(?:from |(?:part|block) \\w ?[:(-] ?)?(${MINUTES} )?${CLOCK} ?(?:-|to) ?${CLOCK}( ?${MINUTES})?(?![\\da-z])\\)?`,
);
const GAP = '(colon|comma|dash|slash|dot)*';

function windowAt({ text, spans }) {
  const [written, before, fromMin, fromSec, toMin, toSec, after] = WINDOW.exec(text) ?? [];
  if (!written) return null;
  // "Min 1 - 15 burpees" is one minute of an EMOM.
  const isSlot = before && !/^[^-]*\d-\d[\d:]*(:|$| -)/.test(text);
  if (isSlot || (!before && !after && !toSec && text[written.length] !== ':')) return null;
  return {
    from: fromMin * 60 + Number(fromSec ?? 0),
    to: toMin * 60 + Number(toSec ?? 0),
    counted: Boolean(before),
    text: written,
    start: spans[0].start,
    end: spans[written.length - 1].end,
  };
}

/** Moves each window from a line's text to its `window`. Until a clock starts, they are ranges. */
export function withWindows(lines) {
  let clock = null;
  // An interval of an EMOM holds one exercise, so windows with more are parts of their own.
  const holdLists = lines.some(
    (line) => windowAt(line) && /[a-z] ?(\+|, ?\d+ ?[a-z]* [a-z])/.test(line.text),
  );
  return lines.map((line) => {
    const { from, to, counted, ...span } = windowAt(line) ?? {};
    // "Min 1-5" and "Min 6-10" hold both of their ends.
    const begins = counted && from === (clock ?? 0) + 60 ? from - 60 : from;
    if (!(to > begins) || (begins > 0 && (clock === null || begins < clock))) return line;
    clock = to;
    const cut = line.text.length - line.text.slice(span.text.length).trimStart().length;
    return {
      ...line,
      text: line.text.slice(cut),
      spans: line.spans.slice(cut),
      window: { ...span, type: 'window', sec: to - begins, holdLists },
    };
  });
}

const lasting = (window, fields) => ({
  type: 'format',
  format: { lengthSec: window.sec, ...fields },
});

/** Rules for `fuse`. A window is the length of a list, of a rest or of work with no other amount. */
export const WINDOW_RULES = [
  [`^ window ${GAP} format`, (run) => lasting(run[0], firstOf(run, 'format').format)],
  [`^ window ${GAP} $`, ([window]) => lasting(window)],
  [`^ window ${GAP} (resting|rest) stop? $`, ([{ sec }]) => ({ type: 'rest', sec })],
  [
    `^ window ${GAP} .*`,
    ([window, ...others]) => {
      const work = others.slice(others.indexOf(firstOf(others, '[^ colon comma dash slash dot]')));
      const hasAmount = fits(work, `(?! max) ${WORK}`);
      if (hasAmount && (window.holdLists || fits(work, 'plus (max|inCalories)')))
        return [{ ...window, ...lasting(window) }, ...work];
      return [{ ...window, type: hasAmount ? 'slot' : 'time' }, ...work];
    },
  ],
];
