// What one piece of work says about the others in its block: a jog between repeats, a run between
// stations, or a station for each round.
import omit from 'lodash/omit.js';
import partition from 'lodash/partition.js';
import { choice } from '../refusal.js';
import { isPaced } from '../speeds.js';
import { mayBeRecovery, mayTimeBoth } from '../work.js';
import { withoutMainPiece } from './emom.js';
import { breakUp, placeBursts } from './inside.js';
import { isChipper } from './layout.js';
import { addToNote } from './notes.js';
import { withTops } from './series.js';
import { firstOf, fits, spanOf, typedOf } from './shapes.js';
import { withAlternates, withTurnsPlaced } from './turns.js';
import { hasAmount, isBookend, tokensIn } from './works.js';

// A longer jog on a line of its own may be the cool-down.
const LONGEST_PLAIN_RECOVERY_SEC = 180;

const scopeOf = ({ work }) =>
  firstOf(tokensIn(work), 'scope') ?? firstOf(work.line.tokens, '^ scope');
const placeOf = ({ work }) => spanOf(work.source.parts[0].tokens);

/** Where on their line the words that may be about `second` start. */
function wordsStart([first, ...between], second) {
  if (second.work.opener === 'then' && first.item.restSec) return placeOf(second).start;
  const closed = between.findLast(({ work }) => work.parts[0].aside);
  return closed ? tokensIn(closed.work).at(-1).end : placeOf(first).end;
}

/** Whether `second` is done after every set of `first`. */
function followsEachSet([first, ...between], second) {
  if (!(first.item.sets > 1) || second.work.printed) return false;
  const tokens = tokensIn(second.work);
  const recovers = tokens.some((token) => token.recovers);
  const { superset } = second.work.line;
  const isPaired = superset
    ? superset === first.work.line.superset
    : second.work.line.text.includes('superset') && first.work.line === second.work.line;
  if (isPaired && second.item.sets > 1)
    return first.item.sets === second.item.sets && !second.item.upTo?.sets;
  if (second.item.sets > 1) return recovers && second.item.sets === first.item.each?.length;
  // "After each run" is for all the work behind it, and for all on a line of its own.
  const isOnLine = first.work.line === second.work.line;
  const from = wordsStart([first, ...between], second);
  const said = second.work.line.tokens.filter(
    ({ start }) =>
      !isOnLine || (start >= from && start <= Math.max(...tokens.map((token) => token.start))),
  );
  if (recovers || ['sets', 'rounds', 'exercises'].includes(firstOf(said, 'scope')?.scope))
    return true;
  if (
    second.work.line.text.startsWith('superset with') ||
    second.work.line.tokens.some(({ every }) => every)
  )
    return true;
  if (
    isOnLine &&
    !first.item.restSec &&
    ((/(straight|directly|immediately) into/.test(second.work.line.text) &&
      second.work.opener === 'into') ||
      tokens.at(-1).text === 'each time')
  )
    return true;
  const isLastGentle = /\d[^,;+/]* (jog|walk)$/.test(second.work.line.text);
  if (
    isOnLine &&
    !first.item.restSec &&
    first.exercise.category === 'run' &&
    second.exercise.category !== 'run' &&
    (second.work.opener === 'with' ||
      (isLastGentle && ['plus', 'slash'].includes(second.work.opener)))
  )
    return true;
  const { easy, exerciseId } = second.item;
  // The other half of "8 x 1 min fast / 1 min slow".
  if (isOnLine && second.work.follows && /^(slash|stroke)$/.test(second.work.opener)) return true;
  const isGentle = easy || tokens.some(({ text }) => /^(jog|walk|float)/.test(text));
  const isShort =
    (isOnLine && second.work.parts[0].aside) ||
    mayBeRecovery(
      { ...second.item, exerciseId: exerciseId === first.item.exerciseId ? 'run' : exerciseId },
      first.item,
    );
  const isBrief = second.item.durationSec
    ? second.item.durationSec <= LONGEST_PLAIN_RECOVERY_SEC
    : second.item.distanceM <= (first.item.distanceM ?? Infinity);
  const isBeside = isOnLine || (isBrief && isPaced(first.exercise) && second.work.line.gap === 1);
  return (
    isGentle && isShort && isBeside && second.work.opener !== 'then' && !tokens.some(isBookend)
  );
}

function askReach(first, second, report) {
  const { line, opener } = second.work;
  const next = placeOf(second);
  const once = (label) => choice(label, next, `then ${typedOf(next)}`);
  if (second.work.printed || opener === 'then') return;
  if (line !== first.work.line) {
    if (
      mayBeRecovery(second.item, first.item) &&
      first.exercise.category === 'run' &&
      /jog|walk/.test(line.text)
    ) {
      report.doubt(line, 'Is that the recovery between repeats?', [
        choice('Between repeats', next, `${typedOf(next)} between`),
        once('Once, after them'),
      ]);
    }
    return;
  }
  const opening = first.work.parts[0].tokens;
  const joined =
    ['plus', 'into', 'slash'].includes(opener) ||
    (opener === 'comma' && first.item.exerciseId !== second.item.exerciseId);
  const mayRepeat =
    fits(opening, '^ (number times | sets)') &&
    !first.item.restSec &&
    !second.item.sets &&
    hasAmount(second.work) &&
    second.exercise.category !== 'mobility' &&
    (first.exercise.measure !== 'load' || second.item.reps);
  if (joined && mayRepeat && first.item.sets > 1) {
    const count = spanOf(opening.slice(0, fits(opening, '^ sets') ? 1 : 2));
    report.doubt(line, 'Do both exercises repeat?', [
      choice('Both repeat', count, `${typedOf(opening[0]).replace(/\s*sets?/i, '')} rounds `),
      once(`Only ${first.exercise.name}`),
    ]);
  } else if (
    joined &&
    !first.item.sets &&
    second.item.sets > 1 &&
    fits(
      second.work.parts[0].tokens,
      '^ [^ exercise] .* exercise .* (times number | sets | repeats) $',
    )
  ) {
    const count = second.work.parts[0].tokens.findLast(
      ({ kind, type }) => kind === 'times' || type === 'sets' || type === 'repeats',
    );
    report.doubt(line, 'Do both exercises repeat?', [
      choice('Both repeat', count, `, ${typedOf(count)}`),
      once(`Only ${second.exercise.name}`),
    ]);
  } else if (mayTimeBoth(first, second)) {
    report.doubt(line, `Is that time for ${second.exercise.name} alone?`, [
      once(`${second.exercise.name} alone`),
    ]);
  }
}

/** "1km run between each station" stands between the others, or before or after each. */
function interleaved({ members, header, format }, report) {
  // Where nothing repeats, "between each" can only mean each exercise.
  const repeats = header || format.ladder || members.some(({ item }) => item.sets > 1);
  const [woven, others] = partition(members, (member) => {
    const { scope } = scopeOf(member) ?? {};
    return scope === 'exercises' || (!repeats && scope === 'sets' && members.length > 2);
  });
  if (others.length === 1 && others[0].item.sets > 1) return members;
  const [between] = woven;
  if (!between || woven.some((each) => scopeOf(each) !== scopeOf(between))) return members;
  if (others.length < 2) {
    report.doubt(between.work.line, 'Between which exercises? List them beside this line');
    return members;
  }
  const { text } = scopeOf(between);
  // A "set" of "400m run / 10 dips" is its whole line.
  const endsSet = (member) =>
    !/set$/.test(text) || member === others.findLast(({ work }) => work.line === member.work.line);
  const isMain = (member) => !tokensIn(member.work).some(isBookend) && endsSet(member);
  const [first, last] = [others.find(isMain), others.findLast(isMain)];
  const leads = /^(before|with)|preceded/.test(text);
  const isAround = text.includes('and after');
  return others.flatMap((member) => {
    if (!isMain(member)) return member;
    const isBefore = leads || (isAround && member === first);
    const isAfter = member === last ? isAround || (!leads && /^(after|each)/.test(text)) : !leads;
    return [...(isBefore ? woven : []), member, ...(isAfter ? woven : [])];
  });
}

/** Sets with work between them are rounds, and a timed jog between them is their rest. */
function splitAtRecoveries(block, report) {
  const blocks = [];
  for (const member of block.members) {
    const last = blocks.at(-1);
    const first = last?.members[0];
    const isAfter =
      last?.members.length > 1 &&
      member.work.line !== last.members[1].work.line &&
      /^(jog|walk)/.test(member.work.line.text);
    if (!first || isAfter || !followsEachSet(last.members, member)) {
      if (first) askReach(last.members.at(-1), member, report);
      blocks.push({ format: {}, members: [member] });
    } else if (
      member.item.durationSec &&
      last.members.every(({ item }) => item.restSec === null) &&
      !member.item.restSec &&
      !member.work.line.superset &&
      /jog|walk|rec|float/.test(placeOf(member).text)
    ) {
      const { item } = last.members.at(-1);
      item.restSec = member.item.durationSec;
      addToNote(
        item,
        spanOf(tokensIn(member.work).filter(({ line }) => line === member.work.line)),
      );
      member.work.remarks.forEach(report.note);
    } else last.members.push(member);
  }
  blocks.slice(1).forEach(({ members }, index) => {
    if (blocks[index].members.length > 0)
      placeBursts(blocks[index].members.at(-1), members, report);
  });
  return blocks
    .filter(({ members }) => members.length > 0)
    .map(({ members: [first, ...others] }, index, { length }) => {
      const restAfter = index === length - 1 ? block.restAfter : null;
      if (others.length === 0) return { format: {}, members: [first], restAfter };
      const { sets: roundsUpTo, ...upTo } = first.item.upTo ?? {};
      // A rest beneath "10 x 1 min hard / 1 min easy" comes after all ten.
      const { rest, work, item: recovery } = others.at(-1);
      const isAfterAll =
        recovery.easy && rest && rest.line !== work.line && !rest.scope && !rest.upTo;
      if (isAfterAll) recovery.restSec = null;
      const item = { ...withTops(omit(first.item, 'upTo'), upTo), sets: null };
      return {
        format: { rounds: first.item.sets, roundsUpTo },
        header: first.work,
        members: [
          { ...first, item },
          ...others.map((other) => ({ ...other, item: { ...other.item, sets: null } })),
        ],
        restAfter: isAfterAll ? rest : restAfter,
      };
    });
}

function splitBlock(written, { placeholder, report }) {
  const block = withTurnsPlaced(
    { ...written, members: interleaved(written, report) },
    { placeholder, report },
  );
  breakUp(block, report);
  if (
    isChipper(block) &&
    !block.roundRest &&
    block.members.some(({ work }) =>
      fits(work.line.tokens, 'scope | number times .* plus .* format'),
    )
  ) {
    const parts = splitAtRecoveries(block, report);
    const timed = parts.find(({ header }) => header);
    if (!timed) return [{ ...block, members: parts.flatMap(({ members }) => members) }];
    Object.assign(timed.format, block.format);
    return parts;
  }
  return Object.keys(block.format).length > 0 || block.roundRest
    ? [block]
    : splitAtRecoveries(block, report);
}

/** The blocks that this one comes to. */
export const withNeighbours = (block, context) =>
  splitBlock(block, context)
    .flatMap(withoutMainPiece)
    .map((part) => withAlternates(part, context));
