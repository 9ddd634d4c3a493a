// Rounds that differ, as with "Round 1: ski", "Odd rounds: row" or "On the last round, 12 dips".
import omit from 'lodash/omit.js';
import range from 'lodash/range.js';
import uniq from 'lodash/uniq.js';
import zip from 'lodash/zip.js';
import { foldSets } from '../../items/sets.js';
import { LIMITS } from '../../records/limits.js';
import { isDoneOnce } from './layout.js';
import { isTurn } from './placeholders.js';
import { everyOtherTurn } from './vocabulary.js';
import { tokensIn } from './works.js';

/** The members of each round, or null where the labels do not fit the count. */
function roundsOf({ members, format }, placeholder) {
  const labelled = members.filter(({ work }) => isTurn(work));
  const usual = members.filter(({ work }) => !isTurn(work));
  const { rounds: least, roundsUpTo: rounds = least } = format;
  const countsOf = ({ work: { label } }) => label.counts ?? [label.isLast ? rounds : label.count];
  const last = Math.max(...labelled.flatMap(countsOf));
  if (labelled.some(({ work }) => work.label.count > rounds) || !(rounds <= LIMITS.rounds))
    return null;
  const own = range(rounds).map((round) =>
    labelled.filter((each) => countsOf(each).includes((placeholder ? round % last : round) + 1)),
  );
  const isChange = own.some(({ length }) => length === 0);
  if (isChange && (usual.length === 0 || placeholder)) return null;
  return own.map((turn) => {
    if (placeholder) {
      const place = usual.filter(({ work }) => work.line.number <= placeholder.line.number).length;
      return [...usual.slice(0, place), ...turn, ...usual.slice(place)];
    }
    const changed = (member) =>
      (isChange && turn.find(({ exercise }) => exercise.id === member.exercise.id)) || member;
    return uniq(members.filter((each) => usual.includes(each) || turn.includes(each)).map(changed));
  });
}

/** The block with its first exercise's sets as its rounds. */
export function firstSetsAsRounds({ members: [first, ...others], ...block }) {
  return {
    ...block,
    format: { ...block.format, rounds: first.item.sets },
    members: [{ ...first, item: { ...first.item, sets: null } }, ...others],
  };
}

/** Under "10 x 500m run", the odd and even rounds are its sets. */
export function withSetsAsTurns(block) {
  const [first, ...others] = block.members;
  const alternates =
    others.length > 0 && others.every(({ work }) => isTurn(work) && work.label.counts);
  if (!alternates || !isDoneOnce(block) || !(first.item.sets > 1) || first.item.upTo) return block;
  return { ...firstSetsAsRounds(block), header: block.header ?? first.work };
}

/** Rounds of the same exercises stay one group. Others are written out until they come round again. */
export function withTurnsPlaced(block, { placeholder, report }) {
  const { members, format, header, roundRest } = block;
  if (!members.some(({ work }) => isTurn(work)) || (!format.rounds && !format.kind)) return block;
  if (format.kind === 'forTime' && !format.rounds) return block;
  const rounds = !['emom', 'amrap'].includes(format.kind) && roundsOf(block, placeholder);
  if (!rounds?.length || members.some(({ item }) => item.each)) {
    report.doubt(header.line, 'These rounds differ. Write each one out, with no count above them');
    return block;
  }
  const columns = zip(...rounds);
  const isAlike = (column) =>
    column.every(
      (member) => member && member.exercise.id === column[0].exercise.id && !member.item.sets,
    );
  if (columns.every(isAlike)) {
    const fold = (column) => {
      const { loadKg } = column[0].item;
      const items = column.map(({ item }) => ({ ...item, loadKg: item.loadKg ?? loadKg }));
      const note = uniq(items.flatMap((item) => item.note || [])).join(', ');
      if (note.length > LIMITS.itemNote) column.forEach(({ work }) => report.noteLine(work.line));
      const item = { ...items[0], ...foldSets(items), note: note.slice(0, LIMITS.itemNote) };
      return { ...column[0], item };
    };
    return { ...block, members: columns.map(fold) };
  }
  const period = range(1, rounds.length + 1).find(
    (size) =>
      rounds.length % size === 0 &&
      columns.every((column) => column.every((member, index) => member === column[index % size])),
  );
  const rested = (member, index, round) =>
    roundRest && index === round.length - 1
      ? { ...member, item: { ...member.item, restSec: roundRest.sec } }
      : member;
  const times = rounds.length / period;
  if (format.roundsUpTo) report.noteLine(header.line);
  return {
    ...block,
    members: rounds.slice(0, period).flatMap((round) => round.map(rested)),
    roundRest: null,
    format: { ...omit(format, ['rounds', 'roundsUpTo']), ...(times > 1 && { rounds: times }) },
  };
}

/** "4 x 500m alternating ski/row" gives every second set, or round, to the other machine. */
export function withAlternates(block, context) {
  const otherOf = ({ work }) => tokensIn(work).find((token) => token.other)?.other;
  const member = block.members.find(otherOf);
  if (!member) return block;
  const rounds = block.format.rounds ?? member.item.sets;
  const halves = [member.exercise, otherOf(member)].map((exercise, index) => ({
    exercise,
    work: { ...member.work, label: everyOtherTurn(index + 1) },
    item: { ...member.item, exerciseId: exercise.id, exerciseName: exercise.name, sets: null },
  }));
  if (
    !(rounds > 1) ||
    (member.item.sets && (!isDoneOnce(block) || block.members.length > 1)) ||
    member.item.upTo?.sets
  ) {
    context.report.doubt(
      member.work.line,
      'How often do they alternate? Write it as rounds of both',
    );
    return block;
  }
  const members = block.members.flatMap((each) => (each === member ? halves : each));
  const format = { ...block.format, rounds };
  return withTurnsPlaced({ header: member.work, ...block, members, format }, context);
}
