// A header that speaks for several lists, as "3 x 8 min AMRAP" does for "Block A", B and C.
import groupBy from 'lodash/groupBy.js';
import inRange from 'lodash/inRange.js';
import omit from 'lodash/omit.js';
import pick from 'lodash/pick.js';
import sumBy from 'lodash/sumBy.js';
import takeRightWhile from 'lodash/takeRightWhile.js';
import takeWhile from 'lodash/takeWhile.js';
import { worksOf } from './layout.js';
import { fits } from './shapes.js';
import { isWork, roughSec, tokensIn } from './works.js';

const FOR_EACH = /(each|per) (block|part|circuit|pair|superset)|of each\W*$|amraps|emoms/;
const LONGEST_STATION_SEC = 180;

const stemOf = ({ heading }) => heading?.tokens[0].text.split(/[ \d#]/)[0];
const isTimed = ({ kind, totalSec, isEach, workSec }) =>
  kind === 'amrap' || Boolean(totalSec || isEach) || workSec > LONGEST_STATION_SEC;

/** The header's rest comes after each part but the last. */
function withRests(parts, { entries, header }) {
  const rest = entries.find(
    ({ type, line, scope }) =>
      type === 'rest' && line === header.line && !(scope === 'rounds' && parts[0].format.rounds),
  );
  if (!rest || parts.length === 1) return parts;
  return parts.map((part, index) => {
    const own = part.entries.filter((entry) => entry !== rest);
    const rests = index < parts.length - 1 && isWork(own.at(-1));
    return { ...part, entries: rests ? [...own, { ...rest, scope: 'after' }] : own };
  });
}

/** Under "EMOM 10", the brief work of "Minutes 1-5" is done in each of those minutes. */
function spellsOf(block) {
  const { kind, intervalSec, totalSec, rounds } = block.format;
  if (kind !== 'emom' || rounds) return null;
  const spells = Object.values(groupBy(block.entries, 'line.number'));
  const isBrief = (entries) =>
    entries.every(isWork) &&
    entries[0].label?.sec > intervalSec * 2 &&
    inRange(sumBy(entries.flatMap(tokensIn), roughSec), 1, intervalSec + 1);
  if (!spells.every(isBrief)) return null;
  if (totalSec && totalSec !== sumBy(spells, '0.label.sec')) return null;
  return spells.map((entries) => ({
    ...block,
    format: { kind, intervalSec, totalSec: entries[0].label.sec, inTurn: false },
    entries: entries.map((work) => omit(work, 'label')),
  }));
}

/** The parts that take the place of `block`, and how many `later` blocks they use up. */
function partsOf(block, { later, report }) {
  const { format, header, headers, entries } = block;
  const spells = spellsOf(block);
  if (spells) return { parts: spells, used: 0 };
  const once = omit(format, 'rounds');
  const named = block.heading?.line.number > header.line.number;
  const alike = takeWhile(
    later,
    (other) => named && !other.header && stemOf(other) === stemOf(block),
  );
  const lines = Object.values(groupBy(entries, 'line.number')).filter((line) => line.some(isWork));
  const areParts =
    (lines.every(([{ line }]) => fits(line.tokens, '^ section colon')) ||
      ((/\bamraps/.test(header.line.text) || lines.every((line) => line.length > 1)) &&
        worksOf(block).length > lines.length)) &&
    lines.flat().length + entries.filter(({ line }) => line === header.line).length ===
      entries.length;
  const each = format.workSec > LONGEST_STATION_SEC && { lengthSec: format.workSec, isEach: true };
  if ((each || FOR_EACH.test(header.line.text)) && !(isTimed(format) && format.rounds)) {
    const parts =
      alike.length > 0
        ? [block, ...alike]
        : areParts && lines.map((line) => ({ ...block, entries: line }));
    if (parts)
      return {
        parts: parts.map((part) => ({ ...part, format: { ...format, ...each }, header, headers })),
        used: alike.length,
      };
  }
  if (alike.length > 0) {
    if (!isTimed(format) && [block, ...alike].every((part) => worksOf(part).length === 1)) {
      const listed = [block, ...alike].flatMap((part) => part.entries);
      const joined = { ...block, entries: listed.map((entry) => ({ ...entry, apart: false })) };
      return { parts: [joined], used: alike.length };
    }
    if (!isTimed(format) || format.rounds !== alike.length + 1) {
      if (format.rounds || format.kind !== 'forTime') {
        report.doubt(
          header.line,
          'Is this for each part below, or for all? Write it above each list',
        );
      }
      return null;
    }
    const parts = [block, ...alike].map((part) => ({ ...part, format: once, header, headers }));
    return { parts, used: alike.length };
  }
  if (!isTimed(format) || !(format.rounds > 1)) return null;

  const headed = takeWhile(
    later,
    (other) => other.format.kind === format.kind && !other.format.rounds,
  );
  if (headed.length === format.rounds - 1 && headers.at(-1).line !== header.line) {
    report.noteLine(header.line);
    const parts = [block, ...headed].map((part) => ({
      ...part,
      format: { ...once, ...omit(part.format, 'rounds') },
    }));
    return { parts, used: headed.length };
  }
  return format.kind !== 'emom' && lines.length === format.rounds && areParts
    ? { parts: lines.map((line) => ({ ...block, format: once, entries: line })), used: 0 }
    : null;
}

export function withParts(blocks, report) {
  const split = [];
  for (let index = 0; index < blocks.length; index += 1) {
    const block = blocks[index];
    // "3 rounds of each superset" may stand beneath them all.
    const isBelow = block.header?.line.number > worksOf(block).at(-1)?.line.number;
    if (isBelow && block.heading && FOR_EACH.test(block.header.line.text)) {
      const rests = block.entries.filter(({ line }) => line === block.header.line);
      for (const part of takeRightWhile(
        split,
        (other) => !other.header && stemOf(other) === stemOf(block),
      ))
        Object.assign(part, pick(block, 'format', 'header', 'headers'), {
          entries: [...part.entries, ...rests],
        });
    }
    const found = block.header && partsOf(block, { later: blocks.slice(index + 1), report });
    split.push(...(found ? withRests(found.parts, block) : [block]));
    index += found?.used ?? 0;
  }
  return split;
}
