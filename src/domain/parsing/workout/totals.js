// Work that only names or sums up what follows it, and would be counted twice.
import takeWhile from 'lodash/takeWhile.js';
import { choice } from '../refusal.js';
import { firstOf, fits, typedOf } from './shapes.js';
import { isBookend, isNamed, isSameWork, tokensIn } from './works.js';

const SHORTEST_AMRAP_SEC = 900;
const TITLE = /\b(test|challenge|workout|session|day|benchmark)\b/;

/** "10km run: 5km easy, 5km tempo" is 10 km and not 20. */
function isTotal({ work, item }, later, { entries }) {
  const field = item.distanceM ? 'distanceM' : 'durationSec';
  const isTitled =
    work.line.isFirst && later.length > 2 && !isNamed(work) && fits(tokensIn(work), 'manner');
  const leadsIn = work.parts.at(-1).closer === 'colon' || isTitled;
  const pieces = takeWhile(
    later,
    (other) =>
      (leadsIn || (!isNamed(other.work) && other.item.exerciseId === item.exerciseId)) &&
      other.item[field],
  );
  let sum = 0;
  const sums = pieces.map((piece) => (sum += piece.item[field] * (piece.item.sets ?? 1)));
  return (
    (isNamed(work) || leadsIn) &&
    entries[entries.indexOf(work.source) + 1]?.type !== 'rest' &&
    !item.sets &&
    !item.easy &&
    sums.indexOf(item[field]) >= (leadsIn && pieces[0]?.item.sets ? 0 : 1)
  );
}

/** "Threshold 5 x 1km" above a session that holds those repeats. */
function isTitle({ work, item }, later) {
  // "Steady 10K" may be a row.
  const isNamesake =
    !isNamed(work) &&
    item.distanceM &&
    item.distanceM === later[0]?.item.distanceM &&
    /^[a-z]+ \d+k$/.test(work.line.text);
  if (isNamesake && work.line.isFirst) return true;
  const twin = later.find((other) => isSameWork(other.item, item));
  if (!twin || !work.line.isFirst || work.line.depth > 0 || later[0].work.line === work.line)
    return false;
  const saysItAgain =
    twin === later[0] &&
    tokensIn(work).every(({ line }) => line === work.line) &&
    [null, twin.item.loadKg].includes(item.loadKg) &&
    [null, twin.item.paceSecPerKm].includes(item.paceSecPerKm) &&
    !isNamed(twin.work) &&
    twin.item.effort === (item.effort ?? twin.item.effort) &&
    twin.item.easy >= item.easy &&
    ![work, twin.work].flatMap(tokensIn).some(isBookend);
  return (
    saysItAgain ||
    TITLE.test(work.line.text) ||
    (!item.easy && later[0].work.line.tokens.some(isBookend))
  );
}

/** What follows "40 min run:" is all of it. */
function doubtParts({ work: { line, parts }, item }, [next, third], report) {
  const headsList = item.durationSec && !item.sets && !item.warmUp && fits(line.tokens, 'colon $');
  if (
    (headsList && third) ||
    (next?.work.line === line &&
      next.work.opener === 'colon' &&
      (next.work.follows ||
        (item.durationSec && !item.warmUp && !item.easy && !fits(parts[0].tokens, 'exercise'))))
  )
    report.doubt(line, 'Those parts do not add up to the whole. Write how often they repeat');
}

/** "25 minutes, steady pace" above a short list may be how long it goes round. */
function askGoesRound({ work, item }, later, report) {
  const isCounted = (other) => !other.item.sets && !other.item.durationSec;
  const time = firstOf(tokensIn(work), 'time');
  if (
    !isNamed(work) &&
    item.durationSec >= SHORTEST_AMRAP_SEC &&
    !item.easy &&
    !item.sets &&
    later.length > 2 &&
    later.every(isCounted)
  )
    report.doubt(work.line, 'Is that a run, or the time for the list below?', [
      choice('A run', time, `Run ${typedOf(time)}`),
      choice('The list, as an AMRAP', time, `AMRAP ${typedOf(time)}`),
    ]);
}

export function withoutTotals(blocks, report) {
  const all = blocks.flatMap(({ members }) => members);
  return blocks.map((block, place) => ({
    ...block,
    members: block.members.filter((member, index) => {
      const { format, members = [] } = blocks[place + 1] ?? {};
      const inRounds = members.map((each) => ({
        ...each,
        item: { ...each.item, sets: format.rounds },
      }));
      const repeats =
        isTotal(
          member,
          [...block.members.slice(index + 1), ...(format?.rounds ? inRounds : [])],
          block,
        ) ||
        (member === all[0] && !block.header && isTitle(member, all.slice(1)));
      if (repeats) tokensIn(member.work).forEach(({ line }) => report.noteLine(line));
      else doubtParts(member, block.members.slice(index + 1), report);
      if (member === all[0] && !block.header) askGoesRound(member, block.members.slice(1), report);
      return !repeats;
    }),
  }));
}
