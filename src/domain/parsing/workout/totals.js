// Work that only names or sums up what follows it, and would be counted twice.
import takeWhile from 'lodash/takeWhile.js';
import { choice } from '../refusal.js';
import { firstOf, fits, spanOf, typedOf } from './shapes.js';
import { isBookend, isNamed, isSameWork, tokensIn } from './works.js';

const TITLE = /\b(test|challenge|workout|session|day|benchmark)\b/;

/** "10km run: 5km easy, 5km tempo" is 10 km and not 20. */
function isTotal({ work, item }, later) {
  const field = item.distanceM ? 'distanceM' : 'durationSec';
  const pieces = takeWhile(
    later,
    (other) =>
      !isNamed(other.work) && other.item.exerciseId === item.exerciseId && other.item[field],
  );
  let sum = 0;
  const sums = pieces.map((piece) => (sum += piece.item[field] * (piece.item.sets ?? 1)));
  return isNamed(work) && !item.sets && !item.easy && sums.indexOf(item[field]) > 0;
}

/** "Threshold 5 x 1km" above a session that holds those repeats. */
function isTitle({ work, item }, later) {
  const twin = later.find((other) => isSameWork(other.item, item));
  if (!twin || !work.line.isFirst || work.line.depth > 0 || later[0].work.line === work.line)
    return false;
  const saysItAgain =
    twin === later[0] &&
    !isNamed(twin.work) &&
    twin.item.effort === (item.effort ?? twin.item.effort) &&
    twin.item.easy >= item.easy &&
    ![work, twin.work].flatMap(tokensIn).some(isBookend);
  return (
    saysItAgain ||
    TITLE.test(work.line.text) ||
    (item.sets > 1 && tokensIn(later[0].work).some(isBookend))
  );
}

/** "40 min run:" above a list may be how long that list goes on. */
function askIfHeader({ work, item }, later, report) {
  const { line } = work;
  if (later[0]?.work.follows && later[0].work.line === line && later[0].work.opener === 'colon') {
    report.doubt(line, 'Those parts do not add up to the whole. Write how often they repeat');
  }
  if (
    !item.durationSec ||
    item.sets ||
    item.warmUp ||
    !fits(line.tokens, 'colon $') ||
    later.length < 2
  )
    return;
  const length = typedOf(firstOf(tokensIn(work), 'time') ?? spanOf(line.tokens));
  report.doubt(line, 'Is the list below repeated for that long?', [
    choice('Repeated', spanOf(line.tokens), `AMRAP ${length}`),
    choice('Once, after it', line.tokens.at(-1), ''),
  ]);
}

export function withoutTotals(blocks, report) {
  const all = blocks.flatMap(({ members }) => members);
  return blocks.map((block) => ({
    ...block,
    members: block.members.filter((member, index) => {
      const repeats =
        isTotal(member, block.members.slice(index + 1)) ||
        (member === all[0] && !block.header && isTitle(member, all.slice(1)));
      if (repeats) report.note(spanOf(member.work.line.tokens));
      else askIfHeader(member, block.members.slice(index + 1), report);
      return !repeats;
    }),
  }));
}
