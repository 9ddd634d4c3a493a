// A group cannot hold another, so rounds inside a list of rounds are written out.
import dropRightWhile from 'lodash/dropRightWhile.js';
import takeWhile from 'lodash/takeWhile.js';
import times from 'lodash/times.js';
import { LIMITS } from '../../records/limits.js';
import { isWork } from './works.js';

const isPlainCount = ({ format, trails, looksBack }) =>
  Object.keys(format ?? {}).join() === 'rounds' &&
  Number.isInteger(format.rounds) &&
  format.rounds > 1 &&
  !trails &&
  !looksBack;

/** The statements under `header`, if it stands in the list of a header `before` it. */
function innerList(header, { before, after }) {
  const outer = before.findLast(({ type }) => ['format', 'heading', 'break'].includes(type));
  if (!isPlainCount(header) || !outer?.format?.rounds || outer.line === header.line) return [];
  const isStacked = outer === before.at(-1) && outer.text !== header.text && /set/.test(outer.text);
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

export function withInnerRoundsWrittenOut(statements) {
  const written = [];
  for (let index = 0; index < statements.length; index += 1) {
    const header = statements[index];
    const list = innerList(header, { before: written, after: statements.slice(index + 1) });
    const size = list.filter(isWork).length * header.format?.rounds;
    if (size > 0 && size <= LIMITS.sessionItems / 2) {
      const rounds = times(header.format.rounds, () => list).flat();
      written.push(
        ...dropRightWhile(rounds, { scope: 'rounds' }).map(({ scope, ...statement }) => ({
          ...statement,
          ...(scope !== 'rounds' && { scope }),
        })),
      );
      index += list.length;
    } else written.push(header);
  }
  return written;
}
