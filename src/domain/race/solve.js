// The two numerical steps that the split model needs.
import clamp from 'lodash/clamp.js';

const LONGEST_SEC = 2 ** 18;
const PRECISION_SEC = 2 ** -10;
const FIRST_GUESS_SEC = 5400;

/**
 * The seconds at which a rising function reaches `wanted`. The curves are nearly straight, so each
 * guess follows the line through the last two, unless that leads outside what is known.
 */
export function solveRising(valueAt, wanted) {
  let low = 0;
  let high = LONGEST_SEC;
  let last = [0, 0];
  let sec = FIRST_GUESS_SEC;
  while (high - low > PRECISION_SEC) {
    const point = [valueAt(sec), sec];
    if (point[0] < wanted) low = sec;
    else high = sec;
    const guess = Math.ceil(interpolate([last, point], wanted) / PRECISION_SEC) * PRECISION_SEC;
    const middle = Math.ceil((low + high) / 2 / PRECISION_SEC) * PRECISION_SEC;
    const isInside = guess >= low && guess <= high;
    sec = isInside ? clamp(guess, low + PRECISION_SEC, high - PRECISION_SEC) : middle;
    last = point;
  }
  return high;
}

/** Reads `x` off the line through [x, y] points in rising order, extended past both ends. */
export function interpolate(points, x) {
  const index = points.findIndex(([at], i) => i === points.length - 1 || (i > 0 && x <= at));
  const [[fromX, fromY], [toX, toY]] = points.slice(index - 1);
  return fromY + ((toY - fromY) * (x - fromX)) / (toX - fromX);
}
