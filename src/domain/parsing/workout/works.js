// What can be told about a statement of work from its tokens.
import { allOf, fits, WORK } from './shapes.js';

export { isBookend } from '../tokenise.js';

export const tokensIn = ({ parts }) => parts.flatMap(({ tokens }) => tokens);
export const idsIn = (work) =>
  allOf(tokensIn(work), 'exercise').map(({ exerciseId }) => exerciseId);
export const isPreparation = (work) =>
  idsIn(work).length > 0 &&
  idsIn(work).every((id) => ['warmUp', 'coolDown', 'mobilityFlow'].includes(id));
export const isWork = (statement) => statement?.type === 'work';
export const hasAmount = (work) => fits(tokensIn(work), WORK);
/** The pair of "thrusters 43/30" is a load. */
export const lacksAmount = (work) =>
  !fits(
    tokensIn(work).filter(({ pair }, index) => !pair || index === 0),
    `(?! max) ${WORK}`,
  );
/** Whether a header gives the amount of each name below it. */
export const givesAmount = ({ format }) =>
  Boolean(format?.ladder || format?.workSec || format?.amount);
export const goesOn = ({ text }) => /^(contin|nonstop)/.test(text);
export const isNamed = (work) => fits(tokensIn(work), 'exercise|word');

/** About how long a token's amount takes. */
export const roughSec = ({ distanceM = 0, count = 0 }) => distanceM / 3 + count * 3;

const AMOUNTS = ['exerciseId', 'sets', 'reps', 'distanceM', 'durationSec'];
export const isSameWork = (item, other) => AMOUNTS.every((field) => item[field] === other[field]);
/** Whether it is called a warm-up, or stands on a line that opens as one. */
export const isWarmUp = (work) =>
  [...tokensIn(work), work.line.tokens[0]].some((token) => token?.exerciseId === 'warmUp');
export const names = (work, id) => idsIn(work).includes(id);
