// A group cannot hold another, so rounds inside rounds and a count over several parts are written out.
import dropRightWhile from 'lodash/dropRightWhile.js';
import takeRightWhile from 'lodash/takeRightWhile.js';
import takeWhile from 'lodash/takeWhile.js';
import times from 'lodash/times.js';
import { LIMITS } from '../../records/limits.js';
import { isTurn } from './placeholders.js';
import { fits } from './shapes.js';
import { isBookend, isWork } from './works.js';

const isCount = ({ format: { rounds, lengthSec, kind = 'forTime', ...others } = {} }) =>
  Number.isInteger(rounds) && rounds > 1 && kind === 'forTime' && Object.keys(others).length === 0;
const isPlainCount = (header) =>
  Object.keys(header.format).length === 1 && !header.trails && !header.looksBack;

const headsPart = ({ format = {} }) =>
  format.rounds || format.ladder || format.lengthSec || ['amrap', 'emom'].includes(format.kind);
const countParts = (list) =>
  list
    .filter((each) => isWork(each) || headsPart(each))
    .filter((each, index, all) => !isWork(each) && isWork(all[index + 1])).length;
const staysInside = (statement) =>
  !isTurn(statement) &&
  !statement.looksBack &&
  !statement.line.tokens.some(isBookend) &&
  !fits(statement.line.tokens, 'bookend') &&
  !(statement.type === 'heading' && /^(main|finisher|strength|core)/.test(statement.line.text));

/** The statements under `header`, if it stands in the list of a header `before` it. */
function innerList(header, { before, after }) {
  const outer = before.findLast(({ type }) => ['format', 'heading', 'break'].includes(type));
  if (!isPlainCount(header) || !outer?.format?.rounds) return [];
  const isStacked =
    outer === before.at(-1) && outer.text !== header.text && /set|x$/.test(outer.text);
  if (!isStacked && header.line.depth <= outer.line.depth + 1) return [];
  return takeWhile(
    after,
    ({ type, line, scope }) =>
      ['work', 'rest', 'remark'].includes(type) &&
      scope !== 'sets' &&
      (line === header.line ||
        line.depth > header.line.depth ||
        (isStacked && line.gap === 1 && line.depth === after[0].line.depth)),
  );
}

/** The parts, each with a header of its own, that a count on the line above them is for. */
function partsBelow(count, after) {
  const list = takeWhile(after, staysInside);
  const first = list.find((each) => isWork(each) || headsPart(each));
  const isAbove = !count.looksBack && !isWork(first) && first?.line !== count.line;
  const isEmomAgain =
    isPlainCount(count) &&
    count.text.endsWith('x') &&
    after[0]?.format?.totalSec &&
    countParts(list) === 1 &&
    !list.some(({ type, opener }) => type === 'heading' || opener === 'plus');
  return isEmomAgain || (isAbove && countParts(list) > 1 && !first.looksBack) ? list : [];
}

/** Those that "Repeat twice" beneath them is for. Under "3 rounds", "repeat 3 times" only says it again. */
function partsAbove(count, { before, after }) {
  if (!count.text.startsWith('repeat') || after[0]?.line === count.line) return [];
  const above = takeRightWhile(before, staysInside);
  const list = above.slice(Math.max(above.findIndex(headsPart), 0));
  const isOther = list.some(
    ({ format }) => format?.rounds && format.rounds !== count.format.rounds,
  );
  const isLast = !after.some((each) => isWork(each) && staysInside(each));
  return isLast && countParts(list) > (isOther ? 0 : 1) ? list : [];
}

/** A rest between rounds that ends the list is between its copies, where it has the `scope` given. */
function repeated(list, { format, line: heading }, scope) {
  const size = list.filter(isWork).length * format?.rounds;
  if (!(size > 0 && size <= LIMITS.sessionItems - 10)) return [];
  const { length } = dropRightWhile(list, (each) => !isWork(each));
  const opening = list.findIndex((each) => isWork(each) || headsPart(each));
  const rests = list.filter(
    ({ type, scope, line }, index) =>
      type === 'rest' &&
      (index < opening || (scope && line === heading) || (scope && index >= length)),
  );
  const [between] = rests.slice(-1);
  return times(format.rounds, (round) => [
    ...(round > 0 && between ? [{ ...between, scope }] : []),
    ...list.filter((each) => each !== between).map((each) => ({ ...each })),
  ]).flat();
}

export function withInnerRoundsWrittenOut(statements, report) {
  const written = [];
  for (let index = 0; index < statements.length; index += 1) {
    const header = statements[index];
    if (!isCount(header)) {
      written.push(header);
      continue;
    }
    const around = { before: written, after: statements.slice(index + 1) };
    // "3 blocks" above three parts only counts them.
    if (
      header.text.includes('blocks') &&
      countParts(takeWhile(around.after, staysInside)) === header.format.rounds
    ) {
      const rests = statements.filter(({ type, line }) => type === 'rest' && line === header.line);
      for (const rest of rests) rest.scope = 'blocks';
      report.note(header);
      continue;
    }
    const [inner, below, above] = [
      innerList(header, around),
      partsBelow(header, around.after),
      partsAbove(header, around),
    ];
    const list = [inner, below, above].find(({ length }) => length > 0) ?? [];
    const copies = repeated(list, header, list === inner ? undefined : 'after');
    if (copies.length === 0) written.push(header);
    else if (list === above) written.splice(-list.length, list.length, ...copies);
    else {
      written.push(...copies);
      index += list.length;
    }
  }
  return written;
}
