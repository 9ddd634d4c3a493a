// Opening lines that name the workout, though they hold figures or exercises.
import isEqual from 'lodash/isEqual.js';
import partition from 'lodash/partition.js';
import { sizeOf } from './series.js';
import { allOf, FIGURE, firstOf, fits, WORK } from './shapes.js';
import { hasAmount, idsIn, isBookend, isNamed, isWork, lacksAmount } from './works.js';

const HIGHEST_TITLE_NUMBER = 20;
const NUMBERED = `^ (word|section|prose|particle|exercise|manner)+ number ((?! ${FIGURE}) [^ times format exercise])* $`;

/** The 2 of "Engine builder 2" is not reps, unless the list writes its reps that way. */
const isNumbered = ({ tokens, text }, { works, below: [next] }) =>
  /^the \d+s$/.test(text) ||
  (/^\d+$/.test(text) && !isWork(next)) ||
  (/^the \d/.test(text) && fits(tokens, '^ number word [^ exercise format time distance]* $')) ||
  (fits(tokens, NUMBERED) &&
    fits(tokens, 'word|section') &&
    (firstOf(tokens, 'number').count <= HIGHEST_TITLE_NUMBER || !fits(tokens, 'exercise')) &&
    !works.some(({ line }) => fits(line.tokens, '(exercise|word) number $')));

/** "Run + sled (45 min)". */
function namesWork({ tokens }, { said, below, works }) {
  const named = allOf(tokens, 'exercise');
  const [next] = below;
  const areBelow = named.every(({ exerciseId }) => works.flatMap(idsIn).includes(exerciseId));
  if (tokens.some(isBookend) || (fits(tokens, 'format') && !isEqual(said[0].format, next.format)))
    return false;
  if (
    allOf(tokens, `${FIGURE}|rest`).length === 1 &&
    fits(tokens, '(open|dash|comma) time close? $')
  )
    return named.length === 0 ? fits(tokens, 'section') : areBelow && fits(tokens, 'plus');
  return (
    named.length > 0 &&
    !fits(tokens, `${FIGURE}|rest`) &&
    (next.line.tokens.some(isBookend) ||
      (next.type === 'format' && areBelow && (!next.format.ladder || works.some(lacksAmount))) ||
      (fits(tokens, 'exercise .* plus .* exercise') &&
        works.some(hasAmount) &&
        (!isWork(next) || isNamed(next))))
  );
}

/** "5K + 100" only repeats the figures below it. */
function sumsUp({ tokens }, { said, below }) {
  const sizes = below
    .flatMap(({ line }) => line.tokens)
    .map((token) => token.format?.rounds ?? sizeOf(token));
  const figures = allOf(tokens, FIGURE);
  const isUnread = said.length === 1 && said[0].type === 'doubt' && !fits(tokens, 'format|rest');
  const isBare =
    fits(tokens, `^ ${WORK} ((plus|times) ${WORK})* $`) && !fits(tokens, 'times (distance|time)');
  return (
    (isUnread || (isBare && !tokens[0].steps)) &&
    figures.length > 0 &&
    figures.every((figure) => sizeOf(figure) && sizes.includes(sizeOf(figure)))
  );
}

export function withTitles(statements) {
  const { line } = statements[0] ?? {};
  const [said, below] = partition(statements, (each) => each.line === line);
  const works = below.filter(isWork);
  if (works.length === 0 || said[0].printed) return statements;
  const context = { said, below, works };
  if (said.every(({ type }) => ['heading', 'remark'].includes(type)))
    return [...said, ...withTitles(below)];
  const isNames = namesWork(line, context);
  if (!isNames && !isNumbered(line, context) && !sumsUp(line, context)) return statements;
  const subject = isNames && said.find(isWork);
  return [{ type: 'heading', line, tokens: line.tokens, subject }, ...withTitles(below)];
}
