// A length of time that is for a whole list: "30 min:" above it, or a title's above "AMRAP".
import isEmpty from 'lodash/isEmpty.js';
import sumBy from 'lodash/sumBy.js';
import takeRightWhile from 'lodash/takeRightWhile.js';
import takeWhile from 'lodash/takeWhile.js';
import { rangeOf } from './formatRules.js';
import { allOf, FIGURE, firstOf, fits, is, spanOf, WORK } from './shapes.js';
import {
  goesOn,
  hasAmount,
  isBookend,
  isNamed,
  isPreparation,
  isWork,
  lacksAmount,
  roughSec,
  tokensIn,
} from './works.js';

const LENGTHS = ['capSec', 'totalSec', 'lengthSec', 'roughSec', 'intervals', 'rounds'];

const SHORTEST_LIST_SEC = 120;
const FULLEST_ROUND = { part: 0.6, title: 0.25 };

const lengthOf = (time, fields) => ({
  ...spanOf([time]),
  type: 'format',
  format: { lengthSec: Math.round(time.sec), ...fields },
  ...rangeOf(time.sec, time.upTo?.sec),
});

function headsList(work, { above, below }) {
  const tokens = tokensIn(work);
  const [time, other] = allOf(tokens, WORK);
  if (time?.type !== 'time' || time.steps || time.pair || other || work.printed) return false;
  const listed = takeWhile(below, (each) => ['work', 'rest'].includes(each.type));
  const works = listed.filter((each) => isWork(each) && !isPreparation(each));
  const lengths = works.map((each) => firstOf(tokensIn(each), 'time')?.sec);
  const leadsIn =
    work.parts.at(-1).closer === 'colon' ||
    /(rotat|cycl)\w+ (through|between)\W*$/.test(work.line.text);
  if (
    isNamed(work) ||
    fits(
      tokens.filter((token) => !goesOn(token)),
      'easy|effort|manner|rpe|sets|repeats',
    )
  ) {
    const sum = lengths.reduce((all, sec) => all + sec, 0);
    return (
      leadsIn &&
      !isPreparation(work) &&
      works.length > 1 &&
      ![work, ...works].some((each) => fits(tokensIn(each), 'times|sets|repeats')) &&
      (isNamed(work) || sum ? sum * 2 <= time.sec : works.every(hasAmount))
    );
  }
  return (
    (leadsIn ||
      (!['work', 'label', 'rest'].includes(above?.type) && listed[0]?.line !== work.line)) &&
    !fits(tokens, 'field|tag|scope') &&
    time.sec >= SHORTEST_LIST_SEC &&
    ((works.length > 1 && works.every(hasAmount)) || (!isWork(above) && Boolean(below[0]?.format)))
  );
}

/** "Fartlek 30 min: 1 min fast, 2 min easy" goes round for that long. */
const withTimesAsHeaders = (statements) =>
  statements.flatMap((work, index) => {
    const around = { above: statements[index - 1], below: statements.slice(index + 1) };
    if (!isWork(work) || !headsList(work, around)) return work;
    const { line } = work;
    const tokens = tokensIn(work);
    const time = firstOf(tokens, 'time');
    const efforts = allOf(tokens, 'effort|easy|rpe');
    const isMixed = around.below.some((each) => isWork(each) && !isNamed(each)) || isNamed(work);
    const saysMore = tokens.length > 1 || time.upTo || work.remarks.length > 0;
    return [
      saysMore && {
        type: 'heading',
        line,
        tokens: [...tokens, ...work.remarks],
        subject: isNamed(work) && work,
      },
      lengthOf(time, { goesRound: true }),
      !isMixed && efforts.length > 0 && { ...work, parts: [{ tokens: efforts }], remarks: [] },
    ].filter(Boolean);
  });

/** "Block 1 (10 min)" or "40 Minute Grind" goes round a list that would take a fraction of that time. */
const withTimedParts = (statements) =>
  statements.flatMap((heading, index) => {
    const { line } = heading;
    const [time, other] = allOf(line.tokens, `${FIGURE}|format`);
    const isPart = /^(block|part|circuit|pod)/.test(line.text);
    const isTimed =
      ['heading', 'remark'].includes(heading.type) &&
      (isPart || line.isFirst) &&
      is(time, 'time') &&
      !other &&
      !line.tokens.some(isBookend) &&
      (isPart || !statements.some(({ format }) => format));
    const works = isTimed ? takeWhile(statements.slice(index + 1), isWork).map(tokensIn) : [];
    const isBrief =
      works.length > 1 &&
      !fits(works.flat(), 'times|sets|time|max') &&
      sumBy(works.flat(), roughSec) < time.sec * FULLEST_ROUND[isPart ? 'part' : 'title'];
    return isBrief ? [heading, lengthOf(time, { goesRound: true })] : heading;
  });

/** The AMRAP or EMOM under "Conditioning (15 min)" lasts that long. */
const withTitledLength = (statements) =>
  statements.map((header, index) => {
    if (!['amrap', 'emom'].includes(header.format?.kind)) return header;
    const above = takeRightWhile(statements.slice(0, index), (each) => !isWork(each));
    const [time, other] = [...above, ...takeWhile(statements.slice(index), (each) => !isWork(each))]
      .filter(
        ({ type, tokens }) =>
          type === 'heading' || (type === 'remark' && fits(tokens, 'field | ^ time $')),
      )
      .flatMap(({ tokens }) => (fits(tokens, 'exercise') ? [] : allOf(tokens, FIGURE)));
    const isOpen = ![...above, ...statements.slice(index)].some(({ format }) =>
      LENGTHS.some((key) => format?.[key]),
    );
    return isOpen && !other && time?.type === 'time'
      ? { ...header, format: lengthOf(time, header.format).format }
      : header;
  });

/** "12 x 1 min on, 1 min off" with no list beneath it is work of its own. */
const withIntervalsAsWork = (statements) =>
  statements.flatMap((statement, index) => {
    const { line, format } = statement;
    const {
      lengthSec,
      isEach,
      workSec = isEach && lengthSec,
      offSec,
      rounds,
      ...others
    } = Object.assign({}, ...line.tokens.map((token) => token.format));
    const isListed = (each, place) =>
      isWork(each) &&
      !isPreparation(each) &&
      (lacksAmount(each) ||
        (place > index && !fits(each.line.tokens, 'easy') && !each.line.tokens.some(isBookend)));
    // The first count of "3 sets of 10 x 30s on" stays the header.
    const counts = line.tokens.filter((token) => token.format?.rounds);
    if (
      !format ||
      counts.slice(0, -1).some(({ start }) => start === statement.start) ||
      !(offSec || isEach) ||
      !rounds ||
      (lengthSec && !isEach) ||
      !isEmpty(others) ||
      statements.some(isListed)
    )
      return statement;
    const tokens = [
      { type: 'repeats', count: rounds },
      { type: 'time', sec: workSec },
      ...(offSec ? [{ type: 'rest', sec: offSec }] : []),
    ].map((token) => ({ ...spanOf([statement]), ...token }));
    return format.workSec || format.isEach
      ? { type: 'work', line, opener: 'line', parts: [{ tokens }], remarks: [] }
      : [];
  });

export const withTimedLists = (statements) =>
  withTitledLength(withTimedParts(withTimesAsHeaders(withIntervalsAsWork(statements))));
