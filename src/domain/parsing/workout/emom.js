// An EMOM's rounds, and whether its exercises share each interval or take one each.
import dropRightWhile from 'lodash/dropRightWhile.js';
import sumBy from 'lodash/sumBy.js';
import times from 'lodash/times.js';
import uniq from 'lodash/uniq.js';
import { formatDuration } from '../../../utils/durations.js';
import { choice } from '../refusal.js';
import { fastestSec } from '../speeds.js';
import { interrupts } from './layout.js';
import { extendNote } from './notes.js';
import { isEmptyInterval } from './rests.js';
import { typedOf } from './shapes.js';
import { isWork } from './works.js';

const USUAL_OVER_FASTEST = 2.5;
const SEC_PER_CALORIE = 3.5;
// The share of an interval that all the work would fill, where it could be meant either way.
const UNCLEAR = { minute: [0.6, 1.05], longer: [1.3, 1.6] };

const usualSec = ({ exercise, item }) =>
  item.durationSec ??
  (item.calories
    ? item.calories * SEC_PER_CALORIE
    : fastestSec(exercise, item) * USUAL_OVER_FASTEST);

/** The least time that a member's work can take. */
export const leastSec = ({ exercise, item }) => item.durationSec ?? fastestSec(exercise, item);

function takesTurns(block, { empty, report }) {
  const { format, members, header } = block;
  const { inTurn, intervalSec, totalSec, intervals, rounds } = format;
  if (inTurn !== undefined) return inTurn;
  if (
    members.some(({ work }) => work.label?.type === 'slot') ||
    /(alternat|rotat)\w* between/.test(header.line.text)
  )
    return true;
  if (rounds && (totalSec || intervals)) return (intervals ?? totalSec / intervalSec) > rounds;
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

/** The members of each interval of a round, in order. An interval of rest has none. */
function turnsOf({ members, entries, format }, empty) {
  const isListed = members.some(({ work }) => work.line !== members[0].work.line);
  const slotOf = (entry) =>
    isWork(entry) ? (entry.label ?? (isListed ? entry.line : entry)) : entry;
  const slots = uniq(entries.filter((entry) => isWork(entry) || empty.includes(entry)).map(slotOf));
  return slots.flatMap((slot) => [
    members.filter(({ work }) => slotOf(work.source) === slot),
    ...times((slot.label ?? slot).sec / format.intervalSec - 1, () => []),
  ]);
}

/** A group's intervals hold one exercise each, and then any that are rest. */
const isStorable = (turns) =>
  dropRightWhile(turns, ({ length }) => length === 0).every(({ length }) => length === 1);

/** The group's `rounds`, `intervalSec` and `intervalsPerRound`. */
export function emomFields(block, report) {
  const { format, members, header, entries } = block;
  const { intervalSec, totalSec } = format;
  const empty = entries.filter((entry) => isEmptyInterval(entry, block));
  const inTurn = takesTurns(block, { empty, report });
  const turns = inTurn ? turnsOf(block, empty) : [members];
  const perRound = turns.length;
  const counted = totalSec ? totalSec / intervalSec : format.intervals;
  // The last round's rest may be left off the clock.
  const intervals =
    inTurn && (counted + empty.length) % perRound === 0 ? counted + empty.length : counted;
  if (
    intervals &&
    (format.rounds ? format.rounds * perRound !== intervals : intervals % perRound > 0)
  ) {
    report.doubt(header.line, 'That time does not come to whole rounds. Check it');
  }
  const isLong = (member) =>
    member.work.label?.sec > intervalSec * 2 && usualSec(member) < intervalSec;
  for (const { work } of members.filter((member) => isLong(member) && usualSec(member) > 0))
    report.doubt(
      work.line,
      'Is that done once, or in each of those minutes? Give it its own EMOM if so',
    );
  const overruns = (member) =>
    !member.work.printed && !member.work.label?.sec && leastSec(member) > intervalSec * 2;
  for (const { work } of members.filter(overruns))
    report.doubt(work.line, 'That takes longer than its interval. Check it');
  const parts = uniq(members.map(({ work }) => work.label ?? (work.line.numbering && work.line)));
  if (
    intervalSec > 60 &&
    !totalSec &&
    format.inTurn === undefined &&
    parts.every(Boolean) &&
    parts.length === format.rounds &&
    members.length > parts.length
  )
    report.doubt(
      header.line,
      'Is each part one of those rounds? If so, give the whole time in their place',
    );
  if (!inTurn) empty.forEach((rest) => report.note(rest));
  for (const member of inTurn ? members : []) {
    if (
      usualSec(member) === 0 &&
      !member.doubted &&
      !member.work.printed &&
      turns.some((turn) => turn.length === 1 && turn[0] === member)
    )
      member.item.durationSec = intervalSec;
  }
  const rounds = format.rounds ?? (intervals ? Math.ceil(intervals / perRound) : null);
  if (perRound === 1) return { rounds, intervalSec };
  if (isStorable(turns)) return { rounds, intervalSec, intervalsPerRound: perRound };

  // Any other round is one long interval, whose exercises say when they start.
  turns.forEach(([first], place) => {
    if (first) extendNote(first.item, `start at ${formatDuration(place * intervalSec)}`);
  });
  report.noteLine(header.line);
  return { rounds, intervalSec: intervalSec * perRound };
}

/** Under an "E3MOM" of no length, a 4 km row is the work that the burpees interrupt. */
export function withoutMainPiece(block) {
  const [first, ...others] = block.members;
  return interrupts(block) && usualSec(first) > block.format.intervalSec * 4
    ? [
        { format: {}, members: [first] },
        { ...block, members: others },
      ].filter(({ members }) => members.length > 0)
    : block;
}
