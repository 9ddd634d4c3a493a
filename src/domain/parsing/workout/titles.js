// Opening lines that name the workout, though they hold figures or exercises.
import isMatch from 'lodash/isMatch.js';
import partition from 'lodash/partition.js';
import { isPastime, LONGEST_SET_SEC, namesMovement } from './movements.js';
import { sizeOf } from './series.js';
import { allOf, FIGURE, firstOf, fits, WORK } from './shapes.js';
import { hasAmount, idsIn, isBookend, isNamed, isWork, lacksAmount, tokensIn } from './works.js';

const HIGHEST_TITLE_NUMBER = 20;
const LONGEST_TITLE_WORDS = 10;
const SHORTEST_SESSION_SEC = 1800;
const WORDS = '(word|section|prose|particle|vague|advice|verb)';
// No title has these.
const OF_WORK = `bookend|slot|turn|place|load|pace|rest|sets|laps|max|scope|same | times ${WORK} .* exercise | exercise .* times`;

/** "5K + 100" and "AMRAP 20: Ski, Row" only repeat what is below them. */
function saysNothingNew(figures, below) {
  const said = below.flatMap(({ line }) => line.tokens);
  return figures.every((figure) =>
    said.some((other) =>
      figure.format
        ? isMatch(other.format, figure.format)
        : sizeOf(figure) && sizeOf(figure) === (other.format?.rounds ?? sizeOf(other)),
    ),
  );
}

/** A figure amid words that name no exercise, as in "Engine builder 2" and "500 Club". */
function isNickname({ tokens, text }, { isApart, isUsual }) {
  if (!fits(tokens, WORDS)) return /^(the )?\d+s?$/.test(text) && (isApart || text.endsWith('s'));
  if (fits(tokens, `times ${WORK} | easy|effort|rpe`)) return false;
  if (fits(tokens, `^ [^ colon]* ${WORDS} (stop|dash)? number [^ times]* $`))
    return isApart || !isUsual;
  // Some lists open with a movement that the library lacks.
  const mayBeWork =
    fits(
      tokens,
      `^ (${WORK} (of|tag|manner|word|section|particle)+ (open|$) | word+ (colon|dash) ${WORK})`,
    ) && !/^\W*(the|\d+k|\d00 \w+[^s]$)/.test(text);
  return isApart
    ? !mayBeWork && !fits(tokens, 'time on|same')
    : /^(the \d|\d+ (day|week))/.test(text);
}

function sumsUp({ tokens, text }, { said, isEcho, areBelow }) {
  const isBare =
    fits(tokens, `^ ${WORK} ((plus|times) ${WORK})* $`) && !fits(tokens, 'times (distance|time)');
  const isNamedSo =
    /\b(repeats|intervals|time trial|tt|test)$/.test(text) && areBelow && !fits(tokens, 'easy');
  if (isNamedSo && fits(tokens, '^ (effort|manner)* distance $')) return true;
  return isEcho && (said[0].type === 'doubt' || isNamedSo || (isBare && !tokens[0].steps));
}

/** "Run + sled (45 min)" gives the length of the session, and "Row (20 min)" that of the row. */
function givesLength({ tokens, text }, { next, named, areBelow, isApart }) {
  if (named.length === 0)
    return fits(tokens, 'section') || (isApart && fits(tokens, '^ (manner|word){2,} open'));
  const isSession =
    firstOf(tokens, 'time').sec >= SHORTEST_SESSION_SEC &&
    !/easy|recover|z(one )?\d|^\w+ \W/.test(text);
  return (
    areBelow &&
    (fits(tokens, 'plus') || ((isApart || fits(next.line.tokens, 'number times')) && isSession))
  );
}

/** Names with no amount, above work that has its amounts. */
function onlyNames({ tokens, superset }, { next, works, areBelow, isApart }) {
  if (fits(tokens, 'rpe|raceLoad | ^ effort')) return false;
  if (!works.some(hasAmount) || next.format?.ladder)
    return isApart && (areBelow || (Boolean(next.format) && !superset)) && works.some(lacksAmount);
  return isApart
    ? areBelow ||
        fits(tokens, WORDS) ||
        next.line.tokens.some(isBookend) ||
        (works.every(hasAmount) && (isNamed(works[0]) || !next.format) && tokens.length > 1) ||
        Boolean(next.format && hasAmount(works[0]) && isNamed(works[0]))
    : fits(tokens, '(exercise|word) .* plus .* (exercise|vague) | comma repeat | ^ prose');
}

/** "100 Wall Ball Challenge" and "Sled Day 2". */
function goesOnInWords({ tokens, text }, { figures, areBelow, isApart, isUsual }) {
  if (fits(tokens, '^ [^ colon]* (word|section) dash? exercise? number $'))
    return !isUsual && figures[0].count <= HIGHEST_TITLE_NUMBER;
  const isNamedAfter = fits(tokens, `^ ${WORK} exercise (word|section)+ $`);
  return isApart && areBelow && isNamedAfter && !/(test|s)$/.test(text);
}

const isLength = (work) => isWork(work) && fits(tokensIn(work), '^ field time $');

const opensWithWarmUp = ({ tokens }) =>
  tokens.slice(0, 3).some(({ exerciseId }) => exerciseId === 'warmUp');

function isTitle(line, { said, below, works }) {
  if (line.isTitle) return true;
  const { tokens } = line;
  // Remarks, and "Time: 40 min", may stand between a title and its work.
  const next = below.find((each) => each.type !== 'remark' && !isLength(each)) ?? below[0];
  const isCounted = fits(tokens, WORK);
  const namesNext = isWork(next) && !isNamed(next) && !isCounted;
  if (namesNext || tokens.some(isBookend)) return false;
  // Nothing comes before the warm-up.
  if (
    opensWithWarmUp(next.line) &&
    !fits(tokens, `format|rest|easy | ^ ${WORK} manner* exercise $`)
  )
    return true;
  if (fits(tokens, OF_WORK)) return false;

  const figures = allOf(tokens, `${FIGURE}|format`);
  const named = allOf(tokens, 'exercise').filter(({ exerciseId }) => exerciseId !== 'race');
  const isEcho = figures.length > 0 && saysNothingNew(figures, below);
  const areBelow = named.every(({ exerciseId }) => works.flatMap(idsIn).includes(exerciseId));
  const isApart =
    !isWork(next) || next !== below[0] || next.line.gap > 1 || next.line.tokens.some(isBookend);
  const isUsual = works.some((work) => fits(work.line.tokens, '(exercise|word) number $'));
  const facts = { said, next, works, figures, named, isEcho, areBelow, isApart, isUsual };
  if (fits(tokens, 'format'))
    return (
      (isEcho && named.length > 0 && !isCounted) ||
      (fits(tokens, '^ format word+ $') && !/\d/.test(line.text) && works.every(hasAmount))
    );
  if (said.some(({ format }) => format) && !isEcho) return false;
  if (sumsUp(line, facts) || (figures.length === 1 && fits(tokens, '^ number dash .* section')))
    return true;
  if (figures.length === 1 && fits(tokens, '(open|dash|comma) time close? $'))
    return givesLength(line, facts);
  if (!isCounted) return onlyNames(line, facts);
  return named.length === 0 ? isNickname(line, facts) : goesOnInWords(line, facts);
}

export function withTitles(statements) {
  const { line } = statements[0] ?? {};
  const [said, below] = partition(statements, (each) => each.line === line);
  const works = below.filter((each) => isWork(each) && !isLength(each));
  if (works.length === 0 || (said[0].printed && below[0].type !== 'heading')) return statements;
  const context = { said, below, works };
  if (said.every(({ type }) => ['heading', 'remark'].includes(type)))
    return [...said, ...withTitles(below)];
  if (!isTitle(line, context)) return statements;
  const subject = said.find((each) => isWork(each) && idsIn(each).length > 0);
  return [{ type: 'heading', line, tokens: line.tokens, subject }, ...withTitles(below)];
}

/** Whether a first line that would be unread, or a new exercise, is better taken for the title. */
export function failsAsWork([{ tokens, typed, number, depth }, next], { unread, newExercises }) {
  const isShort = next && tokens.length <= LONGEST_TITLE_WORDS && (depth === 0 || next.depth === 0);
  if (
    !isShort ||
    fits(
      tokens,
      `format|rest|sets|load|pace|laps|slot|turn|bookend | (?<! number) times | times (?! number) | ^ (?! time|number times number $) ${WORK}`,
    )
  )
    return false;
  if (newExercises.some(({ line }) => line === number)) {
    const isLong = firstOf(tokens, 'time')?.sec > LONGEST_SET_SEC * 2;
    const isOuting = tokens.some(isPastime) || (fits(tokens, '^ time') && !/[A-Z]/.test(typed));
    return !isOuting && (!namesMovement(tokens) || isLong || !fits(tokens, WORK));
  }
  return (
    unread[0]?.line === number &&
    (fits(tokens, WORDS) || !/\d/.test(typed)) &&
    !fits(
      tokens,
      '(distance|time|reps|calories) manner* exercise | exercise [^ word section]* (distance|time|reps|calories|times)',
    )
  );
}
