// How far past a threshold a plan may be before that is worth an athlete's attention.

const LEAST = { metres: 500, minutes: 10 };
const LEAST_SHARE = 0.03;

const passes = (unit) => (amount, limit) =>
  amount - limit > Math.max(LEAST[unit], limit * LEAST_SHARE);

export const tooFar = passes('metres');
export const tooLong = passes('minutes');

/** For two shares of the same whole. */
export const tooLow = (share, least) => least - share > LEAST_SHARE;
