// The two numerical steps that the split model needs.

const LONGEST_SEC = 2 ** 18;
const PRECISION_SEC = 2 ** -10;

/** The seconds at which a rising function reaches `wanted`, by bisection. */
export function solveRising(valueAt, wanted) {
  let low = 0;
  let high = LONGEST_SEC;
  while (high - low > PRECISION_SEC) {
    const middle = (low + high) / 2;
    if (valueAt(middle) < wanted) low = middle;
    else high = middle;
  }
  return high;
}

/** Reads `x` off the line through [x, y] points in rising order, extended past both ends. */
export function interpolate(points, x) {
  const index = points.findIndex(([at], i) => i === points.length - 1 || (i > 0 && x <= at));
  const [[fromX, fromY], [toX, toY]] = points.slice(index - 1);
  return fromY + ((toY - fromY) * (x - fromX)) / (toX - fromX);
}
