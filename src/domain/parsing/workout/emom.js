// An EMOM's rounds, and whether its exercises share each interval or take one each.
import sumBy from 'lodash/sumBy.js';
import uniq from 'lodash/uniq.js';
import { choice } from '../refusal.js';
import { fastestSec } from '../speeds.js';
import { isEmptyInterval } from './rests.js';
import { typedOf } from './shapes.js';

const USUAL_OVER_FASTEST = 2.5;
const SEC_PER_CALORIE = 3.5;
// The share of an interval that all the work would fill, where it could be meant either way.
const UNCLEAR = { minute: [0.6, 1.05], longer: [1.3, 1.6] };

const usualSec = ({ exercise, item }) =>
  item.durationSec ??
  (item.calories
    ? item.calories * SEC_PER_CALORIE
    : fastestSec(exercise, item) * USUAL_OVER_FASTEST);

function takesTurns(block, { empty, report }) {
  const { format, members, header } = block;
  const { inTurn, intervalSec, totalSec, rounds } = format;
  if (inTurn !== undefined) return inTurn;
  if (members.some(({ work }) => work.label?.type === 'slot')) return true;
  if (totalSec && rounds) return totalSec / intervalSec > rounds;
  if (empty.length > 0 && (intervalSec === 60 || empty[0].line.numbering)) return true;
  if (members.length === 1) return false;
  if (intervalSec === 60 && members.every(({ work }) => work.line.numbering || work.label))
    return true;
  if (members.every((member) => usualSec(member) === 0)) return true;

  const filled = sumBy(members, usualSec) / intervalSec;
  const [fits, overflows] = UNCLEAR[intervalSec > 60 ? 'longer' : 'minute'];
  const joined = members.slice(1).every(({ work }) => work.opener === 'plus');
  if (filled > fits && filled <= overflows && !joined) {
    report.doubt(header.line, 'Is all of it done in every interval?', [
      choice('All of it', header, `${typedOf(header)}, all in each interval`),
      choice('One exercise each', header, `${typedOf(header)} alternating`),
    ]);
  }
  return filled > overflows && !joined;
}

/** The group's `rounds`, `intervalSec` and `intervalsPerRound`. */
export function emomFields(block, report) {
  const { format, members, header, entries } = block;
  const { intervalSec, totalSec } = format;
  const empty = entries.filter((entry) => isEmptyInterval(entry, block));
  const inTurn = takesTurns(block, { empty, report });
  const perRound = inTurn ? members.length + empty.length : 1;
  const counted = totalSec ? totalSec / intervalSec : format.intervals;
  // The last round's rest may be left off the clock.
  const intervals =
    inTurn && (counted + empty.length) % perRound === 0 ? counted + empty.length : counted;
  const doubt = (reason) => report.doubt(header.line, reason);

  const isListed = members.some(({ work }) => work.line !== members[0].work.line);
  const slots = members.map(({ work }) => work.label ?? (isListed ? work.line : work));
  if (inTurn && uniq(slots).length < members.length)
    doubt('An interval that takes its turn can hold only one exercise');
  if (
    inTurn &&
    entries.indexOf(empty[0]) >= 0 &&
    entries.indexOf(empty[0]) < entries.indexOf(members.at(-1).work.source)
  ) {
    doubt('An EMOM can rest only at the end of its round');
  }
  if (
    intervals &&
    (format.rounds ? format.rounds * perRound !== intervals : intervals % perRound > 0)
  ) {
    doubt('That time does not come to whole rounds. Check it');
  }
  if (!inTurn) empty.forEach((rest) => report.note(rest));
  for (const member of inTurn ? members : []) {
    if (usualSec(member) === 0 && !member.doubted && !member.work.printed)
      member.item.durationSec = intervalSec;
  }
  return {
    rounds: format.rounds ?? (intervals ? Math.ceil(intervals / perRound) : null),
    intervalSec,
    intervalsPerRound: perRound > 1 ? perRound : undefined,
  };
}
