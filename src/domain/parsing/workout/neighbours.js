// What one piece of work says about the others in its block: a jog between repeats, a run between
// stations, or a station for each round.
import groupBy from 'lodash/groupBy.js';
import omit from 'lodash/omit.js';
import partition from 'lodash/partition.js';
import { choice } from '../refusal.js';
import { isPaced } from '../speeds.js';
import { mayBeRecovery, mayTimeBoth } from '../work.js';
import { addToNote } from './notes.js';
import { firstOf, fits, spanOf, typedOf } from './shapes.js';
import { hasAmount, isBookend, tokensIn } from './works.js';

// A longer jog on a line of its own may be the cool-down.
const LONGEST_PLAIN_RECOVERY_SEC = 180;

const INSIDE = /\b(includ\w+|within|during|throughout|middle|mid-run|pick.?ups|surges)\b/;
const JOINER = / ?(with|w\/|and|[+,&])? ?$/i;

const scopeOf = ({ work }) => firstOf(tokensIn(work), 'scope');
const placeOf = ({ work }) => spanOf(work.source.parts[0].tokens);

/** Whether `second` is done after every set of `first`. */
function followsEachSet(first, second) {
  if (!(first.item.sets > 1) || second.work.printed) return false;
  const tokens = tokensIn(second.work);
  const recovers = tokens.some((token) => token.recovers);
  if (second.item.sets > 1) return recovers && second.item.sets === first.item.each?.length;
  // On a line of its own, "after each run" is for all of that line's work.
  const said = second.work.line === first.work.line ? tokens : second.work.line.tokens;
  if (recovers || ['sets', 'rounds', 'exercises'].includes(firstOf(said, 'scope')?.scope))
    return true;
  const { easy, exerciseId } = second.item;
  const isGentle = easy || tokens.some(({ text }) => /^(jog|walk|float)/.test(text));
  const isShort = mayBeRecovery(
    { ...second.item, exerciseId: exerciseId === first.item.exerciseId ? 'run' : exerciseId },
    first.item,
  );
  const isBrief =
    second.item.durationSec <= LONGEST_PLAIN_RECOVERY_SEC ||
    second.item.distanceM <= first.item.distanceM;
  const isBeside =
    first.work.line === second.work.line ||
    (isBrief && isPaced(first.exercise) && second.work.line.gap === 1);
  return (
    isGentle && isShort && isBeside && second.work.opener !== 'then' && !tokens.some(isBookend)
  );
}

/** The bursts of "40 min run with 6 x 30s hard" may be in the 40 minutes, or on top of them. */
function askIfInside(first, second, report) {
  const { line, opener } = second.work;
  const mayHold =
    [first, second].every(({ exercise }) => exercise.category === 'run') &&
    !first.item.sets &&
    // Strides are too brief for it to matter.
    !placeOf(second).text.includes('stride') &&
    (second.item.sets > 1 ||
      second.exercise.id === 'strides' ||
      opener === 'with' ||
      placeOf(second).text.startsWith('includ'));
  if (!mayHold || !(opener === 'with' || INSIDE.test(line.text))) return;
  const next = placeOf(second);
  const above = line === first.work.line && tokensIn(first.work).at(-1);
  const span = above ? { ...next, start: line.typed.slice(0, next.start).search(JOINER) } : next;
  const lead = above ? ', ' : '';
  report.doubt(line, 'Is that part of the run, or after it?', [
    choice('Part of it', span, `${lead}note: ${typedOf(next)}`),
    choice('After it', span, `${lead}then ${typedOf(next)}`),
  ]);
}

function askReach(first, second, report) {
  const { line, opener } = second.work;
  const next = placeOf(second);
  const once = (label) => choice(label, next, `then ${typedOf(next)}`);
  if (second.work.printed || opener === 'then') return;
  askIfInside(first, second, report);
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
function interleaved({ members, header }, report) {
  // Where nothing repeats, "between each" can only mean each exercise.
  const repeats = header || members.some(({ item }) => item.sets > 1);
  const [[between], others] = partition(members, (member) => {
    const { scope, text } = scopeOf(member) ?? {};
    return scope === 'exercises' || (!repeats && /^(between|after) each$/.test(text));
  });
  if (others.length === 1 && others[0].item.sets > 1) return members;
  if (!between || others.length !== members.length - 1) return members;
  if (others.length < 2) {
    report.doubt(between.work.line, 'Between which exercises? List them beside this line');
    return members;
  }
  const { text } = scopeOf(between);
  const woven = others.flatMap((member) =>
    text.startsWith('before') ? [between, member] : [member, between],
  );
  return /^(before|after|each)/.test(text) ? woven : woven.slice(0, -1);
}

/** "Round 1: ski" and "Round 2: row" under "2 rounds" are each done once. */
function unrolled(block, { placeholder, report }) {
  const isTurn = ({ work }) => work.label?.type === 'turn';
  const turns = Object.values(groupBy(block.members.filter(isTurn), 'work.label.count'));
  const { rounds, kind } = block.format;
  if (turns.length === 0 || (!rounds && kind !== 'emom')) return block;
  if (turns.length !== rounds || kind === 'emom') {
    report.doubt(
      block.header.line,
      'These rounds differ. Write each one out, with no count above them',
    );
    return block;
  }
  const isLater = (member) => isTurn(member) || member.work.line.number > placeholder?.line.number;
  const before = block.members.slice(0, block.members.findIndex(isLater));
  const after = block.members.slice(before.length).filter((member) => !isTurn(member));
  const rested = (member, index, round) =>
    block.roundRest && index === round.length - 1
      ? { ...member, item: { ...member.item, restSec: block.roundRest.sec } }
      : member;
  const members = turns.flatMap((turn) => [...before, ...turn, ...after].map(rested));
  return { ...block, members, roundRest: null, format: omit(block.format, 'rounds') };
}

/** Sets with work between them are rounds, and a timed jog between them is their rest. */
function splitAtRecoveries(block, report) {
  const blocks = [];
  for (const member of block.members) {
    const last = blocks.at(-1);
    const first = last?.members[0];
    if (!first || !followsEachSet(first, member)) {
      if (first) askReach(last.members.at(-1), member, report);
      blocks.push({ format: {}, members: [member] });
    } else if (
      member.item.durationSec &&
      first.item.restSec === null &&
      !member.item.restSec &&
      /jog|walk|rec/.test(placeOf(member).text)
    ) {
      first.item.restSec = member.item.durationSec;
      addToNote(
        first.item,
        spanOf(tokensIn(member.work).filter(({ line }) => line === member.work.line)),
      );
      member.work.remarks.forEach(report.note);
    } else last.members.push(member);
  }
  return blocks.map(({ members: [first, ...others] }, index) => {
    const restAfter = index === blocks.length - 1 ? block.restAfter : null;
    if (others.length === 0) return { format: {}, members: [first], restAfter };
    const { sets: roundsUpTo, ...upTo } = first.item.upTo ?? {};
    const item = {
      ...omit(first.item, 'upTo'),
      ...(Object.keys(upTo).length > 0 && { upTo }),
      sets: null,
    };
    return {
      format: { rounds: first.item.sets, roundsUpTo },
      header: first.work,
      members: [
        { ...first, item },
        ...others.map((other) => ({ ...other, item: { ...other.item, sets: null } })),
      ],
      restAfter,
    };
  });
}

/** The blocks that this one comes to. */
export function withNeighbours(written, { placeholder, report }) {
  const block = unrolled(
    { ...written, members: interleaved(written, report) },
    { placeholder, report },
  );
  return Object.keys(block.format).length > 0 || block.roundRest
    ? [block]
    : splitAtRecoveries(block, report);
}
