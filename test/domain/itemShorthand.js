// Expected items in few words: "run 5x 1000m 270pace 90rest | wallBall 100r 6kg".
import { expect } from 'expect';

const FIELDS = {
  x: 'sets',
  r: 'reps',
  m: 'distanceM',
  s: 'durationSec',
  kg: 'loadKg',
  pace: 'paceSecPerKm',
  rest: 'restSec',
};
const DIGITS = { distanceM: -0.3, loadKg: 1, paceSecPerKm: 0 };

/** Matchers for `toMatchObject`. A field that is not written must have its value in `unsaid`. */
export const itemsLike = (shorthand, unsaid) =>
  shorthand.split('|').map((written) => {
    const [exerciseId, ...parts] = written.trim().split(' ');
    const values = parts.map((part) => {
      if (part === 'easy') return ['easy', true];
      const [, amount, unit] = /([\d.]+)(\D+)/.exec(part);
      return [FIELDS[unit], expect.closeTo(Number(amount), DIGITS[FIELDS[unit]])];
    });
    return { exerciseId, ...unsaid, ...Object.fromEntries(values) };
  });
