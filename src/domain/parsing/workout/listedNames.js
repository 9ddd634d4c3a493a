// Under a header that gives the amounts, such as "40s on, 20s off", each short line is a name.
import takeWhile from 'lodash/takeWhile.js';
import { namesMovement } from './movements.js';
import { isFigure } from './prose.js';
import { fits, is, spanOf } from './shapes.js';
import { givesAmount, isNamed, isWork } from './works.js';

const NAME = '^ (word|manner|tag|exercise|particle|to|plus){1,6} $';

/** Whether the list that these statements leave open has a header with its amounts. */
export function givesAmounts(before) {
  const start = before.findLastIndex(({ type }) => ['heading', 'break'].includes(type)) + 1;
  return before.slice(start).some(givesAmount);
}

function nameOn(line, { above, below }) {
  const name = takeWhile(line.written, (token) => !is(token, 'open|dash|comma'));
  const isBeside = (other) => isWork(other) && other.line.depth === line.depth;
  const isAmid = isBeside(below) && (isBeside(above) || Boolean(above.format));
  const isListed =
    namesMovement(name) ||
    (isAmid && (line.depth > 0 || below.line.gap <= line.gap)) ||
    (isBeside(above) && line.gap <= above.line.gap && (line.depth > 0 || fits(name, '^ word+ $')));
  const isName =
    fits(name, NAME) &&
    fits(name, 'word|exercise') &&
    !line.written.some(isFigure) &&
    !/^\s*[#*]\S|[.!:]$/.test(line.typed);
  return isName && isListed && name;
}

export const withListedNames = (statements) =>
  statements.flatMap((statement, index) => {
    const { line } = statement;
    const said = statements.filter((each) => each.line === line);
    const first = statements.indexOf(said[0]);
    const isUnsure = said.every(
      (each) =>
        ['remark', 'doubt'].includes(each.type) ||
        (isWork(each) && isNamed(each) && !fits(each.parts[0].tokens, 'exercise')),
    );
    const name =
      isUnsure &&
      givesAmounts(statements.slice(0, first)) &&
      nameOn(line, {
        above: statements.slice(0, first).findLast(({ type }) => type !== 'remark'),
        below: statements[first + said.length],
      });
    if (!name) return statement;
    if (index > first) return [];
    const tokens = name.map((token) =>
      is(token, 'particle|to|plus') ? { ...token, type: 'word' } : token,
    );
    const others = line.written
      .slice(name.length)
      .filter((token) => !is(token, 'open|close|dash|comma'));
    const remarks = others.length > 0 ? [spanOf(others)] : [];
    return {
      type: 'work',
      line,
      opener: 'line',
      parts: [{ opener: 'line', tokens }],
      remarks,
      isListed: true,
    };
  });
