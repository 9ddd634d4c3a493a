// Opening lines that name the workout, though they hold figures or exercises.
import isMatch from 'lodash/isMatch.js';
import partition from 'lodash/partition.js';
import { sizeOf } from './series.js';
import { allOf, FIGURE, firstOf, fits, WORK } from './shapes.js';
import { hasAmount, idsIn, isBookend, isNamed, isWork, lacksAmount } from './works.js';

const HIGHEST_TITLE_NUMBER = 20;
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

function sumsUp({ tokens }, { said, isEcho }) {
  const isBare =
    fits(tokens, `^ ${WORK} ((plus|times) ${WORK})* $`) && !fits(tokens, 'times (distance|time)');
  return isEcho && (said[0].type === 'doubt' || (isBare && !tokens[0].steps));
}

/** "Run + sled (45 min)" gives the length of the session, and "Row (20 min)" that of the row. */
function givesLength({ tokens, text }, { named, areBelow, isApart }) {
  if (named.length === 0)
    return fits(tokens, 'section') || (isApart && fits(tokens, '^ (manner|word){2,} open'));
  const isSession =
    firstOf(tokens, 'time').sec >= SHORTEST_SESSION_SEC &&
    !/easy|recover|z(one )?\d|^\w+ \W/.test(text);
  return areBelow && (fits(tokens, 'plus') || (isApart && isSession));
}

/** Names with no amount, above work that has its amounts. */
function onlyNames({ tokens }, { next, works, areBelow, isApart }) {
  if (fits(tokens, 'rpe|raceLoad | ^ effort')) return false;
  if (!works.some(hasAmount) || next.format?.ladder)
    return isApart && areBelow && works.some(lacksAmount);
  return isApart
    ? areBelow || fits(tokens, WORDS) || next.line.tokens.some(isBookend)
    : fits(tokens, '(exercise|word) .* plus .* (exercise|vague) | comma repeat | ^ prose');
}

/** "100 Wall Ball Challenge" and "Sled Day 2". */
function goesOnInWords({ tokens, text }, { figures, areBelow, isApart, isUsual }) {
  if (fits(tokens, '^ [^ colon]* (word|section) exercise? number $'))
    return !isUsual && figures[0].count <= HIGHEST_TITLE_NUMBER;
  const isNamedAfter = fits(tokens, `^ ${WORK} exercise (word|section)+ $`);
  return isApart && areBelow && isNamedAfter && !/(test|s)$/.test(text);
}

function isTitle(line, { said, below, works }) {
  const { tokens } = line;
  const [next] = below;
  const isCounted = fits(tokens, WORK);
  const namesNext = isWork(next) && !isNamed(next) && !isCounted;
  if (namesNext || tokens.some(isBookend) || fits(tokens, OF_WORK)) return false;

  const figures = allOf(tokens, `${FIGURE}|format`);
  const named = allOf(tokens, 'exercise').filter(({ exerciseId }) => exerciseId !== 'race');
  const isEcho = figures.length > 0 && saysNothingNew(figures, below);
  const areBelow = named.every(({ exerciseId }) => works.flatMap(idsIn).includes(exerciseId));
  const isApart = !isWork(next) || next.line.gap > 1 || next.line.tokens.some(isBookend);
  const isUsual = works.some((work) => fits(work.line.tokens, '(exercise|word) number $'));
  const facts = { said, next, works, figures, named, isEcho, areBelow, isApart, isUsual };
  if (fits(tokens, 'format'))
    return (
      (isEcho && named.length > 0 && !isCounted) ||
      (fits(tokens, '^ format word+ $') && !/\d/.test(line.text) && works.every(hasAmount))
    );
  if (sumsUp(line, facts)) return true;
  if (figures.length === 1 && fits(tokens, '(open|dash|comma) time close? $'))
    return givesLength(line, facts);
  if (!isCounted) return onlyNames(line, facts);
  return named.length === 0 ? isNickname(line, facts) : goesOnInWords(line, facts);
}

export function withTitles(statements) {
  const { line } = statements[0] ?? {};
  const [said, below] = partition(statements, (each) => each.line === line);
  const works = below.filter(isWork);
  if (works.length === 0 || said[0].printed) return statements;
  const context = { said, below, works };
  if (said.every(({ type }) => ['heading', 'remark'].includes(type)))
    return [...said, ...withTitles(below)];
  if (!isTitle(line, context)) return statements;
  const subject = said.find((each) => isWork(each) && idsIn(each).length > 0);
  return [{ type: 'heading', line, tokens: line.tokens, subject }, ...withTitles(below)];
}
