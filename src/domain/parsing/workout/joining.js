// Amounts that are written apart from their exercise find its name, before or above them.
import chunk from 'lodash/chunk.js';
import groupBy from 'lodash/groupBy.js';
import partition from 'lodash/partition.js';
import { SHORTEST_RUN_M } from './implied.js';
import { isPastime, LONGEST_SET_SEC, namesMovement } from './movements.js';
import { isTurn } from './placeholders.js';
import { isSingle } from './series.js';
import { firstOf, fits, is, spanOf, WORK } from './shapes.js';
import {
  hasAmount,
  isBookend,
  isNamed,
  isPreparation,
  isWarmUp,
  isWork,
  lacksAmount,
  tokensIn,
} from './works.js';

/** Whether a line with no name says more about the exercise above it. */
function continues(work, above, { isOnly }) {
  if (fits(tokensIn(work), 'scope')) return false;
  if (!hasAmount(above))
    return (
      above.opener !== 'plus' &&
      !(isWarmUp(above) && above.opener !== 'line') &&
      (!lastsLong(work) ||
        (above.line.isFirst
          ? fits(tokensIn(above), 'exercise') || tokensIn(above).some(isPastime)
          : namesMovement(tokensIn(above)))) &&
      !(tokensIn(above).some(isBookend) && fits(tokensIn(work), 'times')) &&
      !(
        fits(tokensIn(work), '^ field time') &&
        above.line.isFirst &&
        !fits(tokensIn(above), 'exercise')
      )
    );
  const tokens = tokensIn(work);
  const isOwnLine = !fits(above.parts[0].tokens, WORK);
  if (!fits(tokens, WORK))
    return (
      isOnly ||
      fits(work.line.tokens, '^ (open load | at)') ||
      isOwnLine ||
      work.line.depth > above.line.depth ||
      fits(tokensIn(above), 'times|sets')
    );
  if (fits(tokens, 'distance|time')) {
    const { twoPart } = firstOf(tokens, 'distance|time');
    return (
      Boolean(twoPart) && fits(tokens, '^ (in|field)? time $') && !fits(tokensIn(above), 'time')
    );
  }
  return fits(above.parts[0].tokens, '^ (manner|tag)* (exercise|word)');
}

const lastsLong = (work) => isWork(work) && firstOf(tokensIn(work), 'time')?.sec > LONGEST_SET_SEC;

/** "Sissy squats: 3 x 10" opens like a heading, and names the work that follows it. */
function withHeadingsAsNames(statements) {
  const named = [];
  for (const statement of statements) {
    const opening = named.findIndex(({ line }) => line === statement.line);
    const opensLine =
      isWork(statement) &&
      named[opening]?.type === 'remark' &&
      named.slice(opening).every(({ type }) => type === 'remark') &&
      (statement.opener === 'colon' || fits(statement.parts[0].tokens, '^ number times')) &&
      fits(named[opening].tokens, 'exercise');
    const place = opensLine ? opening : named.findLastIndex(({ type }) => type !== 'remark');
    const heading = named[place];
    const isName =
      (opensLine ||
        (heading?.type === 'heading' &&
          fits(heading.tokens, 'word') &&
          (namesMovement(heading.tokens) || !lastsLong(statement)) &&
          !fits(heading.tokens, 'section'))) &&
      isWork(statement) &&
      !isNamed(statement) &&
      hasAmount(statement) &&
      !(fits(tokensIn(statement), '^ number $') && tokensIn(statement)[0].pair) &&
      statement.line.number - heading.line.number <= 1 &&
      !fits(tokensIn(statement), 'pace|effort|easy | time .* (manner|rpe)') &&
      !(firstOf(tokensIn(statement), 'distance')?.distanceM >= SHORTEST_RUN_M);
    if (!isName) {
      named.push(statement);
      continue;
    }
    const remarks = named
      .splice(place)
      .slice(1)
      .map(({ tokens }) => spanOf(tokens));
    named.push({
      ...statement,
      line: heading.line,
      opener: 'line',
      parts: [{ opener: 'line', tokens: heading.tokens }, ...statement.parts],
      remarks: [...remarks, ...statement.remarks],
    });
  }
  return named;
}

/** "3 sets" between a name and its amount is not a header, nor is a ladder with no names under it. */
const withCountsAsWork = (statements) =>
  statements.map((statement, index) => {
    const { type, tokens, line } = statement;
    const [above, below] = [statements[index - 1], statements[index + 1]];
    const isCount =
      type === 'format' &&
      fits(tokens ?? [], '^ sets $') &&
      !line.text.endsWith(':') &&
      isWork(above) &&
      (isWork(below) && !isNamed(below) ? !hasAmount(above) : /^\W*sets/i.test(line.typed));
    const { ladder } = statement.format ?? {};
    const givesItsAmount = (each) => each?.format?.ladder || (isWork(each) && !isNamed(each));
    const isBare = (each) => isWork(each) && lacksAmount(each);
    const needsLadder = (each, place, all) => isBare(each) && !givesItsAmount(all[place + 1]);
    const isOwnLadder =
      ladder &&
      !statements.slice(index).some(needsLadder) &&
      ((isBare(above) && !isBare(statements[index - 2])) || fits(ladder, 'time|distance'));
    return isCount || isOwnLadder
      ? { type: 'work', line, opener: 'line', parts: [{ tokens }], remarks: [] }
      : statement;
  });

/** "Time: 45 min" and "Strength (20 min)" say how long the work below takes. */
const withFieldsAsRemarks = (statements) =>
  statements.map((statement, index) => {
    if (!isWork(statement)) return statement;
    const { line, opener } = statement;
    const tokens = tokensIn(statement);
    const above = statements[index - 1];
    const endsHeading =
      above?.type === 'heading' &&
      above.line === line &&
      (['dash', 'dot', 'open', 'comma'].includes(opener) || fits(above.tokens, '^ word+ $')) &&
      statements.slice(index + 1).some(isWork);
    const isLength =
      fits(tokens, '^ field (time|distance) tag? $') ||
      (endsHeading && fits(tokens, '^ time tag? $'));
    return isLength ? { type: 'remark', line, tokens } : statement;
  });

/** "Time 20:37" beneath a list is what all of it took. */
function withFinishTime(statements) {
  const works = statements.filter(isWork);
  const [timed, another] = works.filter(({ line }) => fits(line.tokens, '^ (in|field) time $'));
  const time = timed?.line.tokens[1];
  if (
    another ||
    timed !== works.at(-1) ||
    works.length < 3 ||
    !time.text.includes(':') ||
    time.upTo ||
    time.steps ||
    time.sec % 60 === 0
  )
    return statements;
  const format = { result: { durationSec: Math.round(time.sec) } };
  return statements.map((each) =>
    each === timed ? { ...spanOf([time]), type: 'format', format } : each,
  );
}

/** An app's export has "Rest" on one line and its length on the next. */
function withRestsJoined(statements) {
  const isBare = (rest) => rest?.type === 'rest' && rest.sec === undefined;
  const lengthIn = (work) =>
    isWork(work) && fits(work.line.tokens, '^ time $') && work.line.tokens[0];
  return statements.flatMap((each, index) => {
    const time = isBare(statements[index - 1]) && lengthIn(each);
    if (time && isSingle(time)) return { ...time, type: 'rest', sec: Math.round(time.sec) };
    return isBare(each) && lengthIn(statements[index + 1]) ? [] : each;
  });
}

/** The time that ends "Bench — 3 × 10 — 60 kg — 90 s" is its rest. */
function withClosingRest(statement) {
  if (!isWork(statement) || statement.printed || statement.parts.length < 3) return statement;
  const [last, parts] = [statement.parts.at(-1), statement.parts.slice(0, -1)];
  const [time] = last.tokens;
  const before = tokensIn({ parts });
  const isRest =
    (last.opener === 'dash' || statement.line.text.includes('|')) &&
    fits(last.tokens, '^ time $') &&
    !time.twoPart &&
    !time.steps &&
    !time.pair &&
    fits(before, 'number times (number|reps|distance)') &&
    !fits(before, 'time');
  const asRest = (token) =>
    token && { ...token, type: 'rest', sec: Math.round(token.sec), upTo: asRest(token.upTo) };
  return isRest
    ? { ...statement, parts: [...parts, { ...last, tokens: [asRest(time)] }] }
    : statement;
}

/** "500m each of ski, row and run" gives its amount to every name on the line. */
function withAmountsShared(statements) {
  for (const works of Object.values(groupBy(statements.filter(isWork), 'line.number'))) {
    const [[counted, other], bare] = partition(works, hasAmount);
    const said = counted && !other && tokensIn(counted);
    if (
      !said ||
      (!said.some(({ text }) => text === 'each') &&
        !fits(counted.line.tokens, `^ ${WORK} of colon`))
    )
      continue;
    const tokens = said.filter((token) => is(token, `${WORK}|times|sets`));
    for (const { parts } of bare.filter(isNamed)) parts.push({ tokens, isLabel: true });
  }
  return statements;
}

/** A web page's cards put each amount on the line above its name. */
function withNamesBelow(statements) {
  const works = statements.filter(isWork);
  const pairs = chunk(works, 2);
  const isCard = ([amount, name]) =>
    name &&
    !isNamed(amount) &&
    hasAmount(amount) &&
    isNamed(name) &&
    lacksAmount(name) &&
    name.line !== amount.line;
  if (pairs.length < 2 || !pairs.every(isCard)) return statements;
  for (const [amount, { parts }] of pairs) parts[0].tokens.unshift(...tokensIn(amount));
  return statements.flatMap((each) =>
    works.indexOf(each) % 2 === 0
      ? { type: 'remark', line: each.line, tokens: each.remarks }
      : each,
  );
}

/** "*100kg" under a list is for the lines that end in a star. */
function withStarsJoined(statements) {
  const starred = statements.filter((each) => isWork(each) && /[^*]\*\s*$/.test(each.line.typed));
  return statements.map((each) => {
    const isFootnote =
      /^\*[^*]+$/.test(each.line.typed) &&
      (isWork(each) ? !isNamed(each) && !hasAmount(each) : fits(each.line.tokens, '^ tag $'));
    if (!isFootnote || starred.length === 0) return each;
    for (const { parts } of starred) parts.push({ tokens: each.line.tokens, isLabel: true });
    return { type: 'remark', line: each.line, tokens: each.line.tokens };
  });
}

function joinAmounts(statements) {
  const joined = [];
  for (const statement of statements) {
    const label = joined.at(-1)?.type === 'label' && isTurn(joined.at(-1));
    const above = joined.at(label ? -2 : -1);
    const isMore =
      isWork(statement) &&
      isWork(above) &&
      above.line !== statement.line &&
      isNamed(above) &&
      (label
        ? (!isNamed(statement) || isPreparation(statement)) &&
          !fits(statement.line.tokens, 'plus .* exercise') &&
          !(fits(above.parts[0].tokens, WORK) && joined.filter(isWork).length > 1)
        : !isNamed(statement) &&
          continues(statement, above, { isOnly: joined.filter(isWork).length === 1 }));
    if (!isMore) {
      joined.push(statement);
      continue;
    }
    if (label) joined.pop();
    const [first, ...others] = statement.parts;
    above.parts.push({ ...first, opener: 'line', isSet: Boolean(label) }, ...others);
    above.remarks.push(...statement.remarks);
  }
  return joined;
}

export const withAmountsJoined = (written) =>
  [
    withRestsJoined,
    withHeadingsAsNames,
    (statements) => statements.map(withClosingRest),
    withCountsAsWork,
    withFinishTime,
    withAmountsShared,
    withNamesBelow,
    withStarsJoined,
    joinAmounts,
    withFieldsAsRemarks,
  ].reduce((statements, step) => step(statements), written);
