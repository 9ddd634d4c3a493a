// A block as items, each with the `group` that it is stored under.
import isNil from 'lodash/isNil.js';
import omitBy from 'lodash/omitBy.js';
import pickBy from 'lodash/pickBy.js';
import sumBy from 'lodash/sumBy.js';
import uniq from 'lodash/uniq.js';
import { LIMITS } from '../../records/limits.js';
import { choice, orRefusal } from '../refusal.js';
import { checkGroupLimits } from '../work.js';
import { emomFields, leastSec } from './emom.js';
import { addToNote } from './notes.js';
import { withTops } from './series.js';
import { typedOf } from './shapes.js';
import { firstSetsAsRounds } from './turns.js';

const USUAL_MINUTES = [10, 12, 20, 30];

function askLength({ header }, name, report) {
  report.doubt(
    header.line,
    `How long is the ${name}?`,
    USUAL_MINUTES.map((minutes) =>
      choice(`${minutes} min`, header, `${typedOf(header)} for ${minutes} min`),
    ),
  );
}

/** "5 x 500m row every 3 min" counts its rounds as sets. */
function withSetsAsRounds(block) {
  const { format, members } = block;
  const [{ item }] = members;
  if (
    format.kind !== 'emom' ||
    format.rounds ||
    format.totalSec ||
    format.intervals ||
    members.length > 1 ||
    !item.sets ||
    item.upTo?.sets
  )
    return block;
  return firstSetsAsRounds(block);
}

/** Under "Every 2 min x 3", the three sets of "squat 5-3-1" take an interval each. */
function withSetsShared({ item, work }, { kind, rounds, intervalsPerRound }) {
  const isShared =
    kind === 'emom' &&
    item.sets === rounds &&
    !(intervalsPerRound && item.distanceM) &&
    !item.upTo?.sets &&
    !work.printed;
  return isShared ? { ...item, sets: null } : item;
}

/** The top of each figure that was given as a range. */
function topsOf({ format, headers = [], roundRest, restAfter }, { rounds }) {
  const topOf = (foot) => foot && headers.find(({ range }) => range?.from === foot)?.range.to;
  const length = format.totalSec ?? format.intervals;
  const timedRounds = (rounds * topOf(length)) / length;
  return pickBy({
    rounds: format.roundsUpTo ?? (Number.isInteger(timedRounds) && timedRounds),
    capSec: topOf(format.capSec),
    restSec: roundRest?.upTo?.sec,
    restAfterSec: restAfter?.upTo?.sec,
  });
}

function groupFields(block, { isOnly, report }) {
  const { kind, ladder, capSec, result } = block.format;
  const steps = ladder?.[0].steps.length ?? block.format.plannedRounds;
  const fields = {
    kind: kind ?? (capSec ? 'forTime' : 'rounds'),
    rounds: steps ?? (kind === 'amrap' ? null : (block.format.rounds ?? 1)),
    capSec,
    result,
    restSec: block.roundRest?.sec,
    restAfterSec: block.restAfter?.sec,
    ...(kind === 'emom' && emomFields(block, report)),
    ...(!kind && block.format.rounds && { kind: 'rounds' }),
  };
  const roundSec = sumBy(block.members, leastSec);
  const isForAll = block.headers?.some(({ line }) => /cap(?! per| each)/.test(line.text));
  if (
    capSec &&
    fields.kind !== 'amrap' &&
    !isForAll &&
    roundSec < capSec &&
    roundSec * fields.rounds > capSec * 1.2
  )
    report.doubt(
      block.header.line,
      'Those rounds take longer than that time. If it is for each, write Every in front of it',
    );
  if (kind === 'amrap' && !capSec) askLength(block, 'AMRAP', report);
  // "Every 4 min do 8 squats" lasts as long as the work beside it.
  if (kind === 'emom' && !fields.rounds && (isOnly || fields.intervalsPerRound))
    askLength(block, 'EMOM', report);
  return withTops(omitBy(fields, isNil), topsOf(block, fields));
}

/** "4 x" above one exercise is its sets, and a list done once needs no group. */
function asLoneItems(
  { members, roundRest, restAfter, headers = [] },
  { kind, rounds, capSec, result, upTo: { rounds: roundsUpTo } = {} },
) {
  const { item, work } = members.at(-1);
  const rest = roundRest ?? restAfter;
  const isSets =
    members.length === 1 &&
    !item.sets &&
    !restAfter &&
    !headers.some(({ text }) => /r(oun|n)?d/.test(text));
  if (
    kind !== 'rounds' ||
    capSec ||
    result ||
    (rest && item.restSec !== null) ||
    (roundRest && restAfter)
  )
    return null;
  if ((rounds > 1 || roundsUpTo) && (!isSets || work.printed)) return null;
  const upTo = omitBy({ sets: roundsUpTo, restSec: rest?.upTo?.sec, ...item.upTo }, isNil);
  const last = withTops(
    {
      ...item,
      ...((rounds > 1 || roundsUpTo) && { sets: rounds }),
      ...(rest && { restSec: rest.sec }),
    },
    upTo,
  );
  if (rest?.kept) addToNote(last, rest);
  return [...members.slice(0, -1).map((member) => member.item), last];
}

/** "3 x 5 min AMRAP" and "2 rounds of 21-15-9" are that many groups. */
function timesOver({ format, members, header }, { next, report }) {
  const { kind, rounds, ladder } = format;
  const steps = ladder?.[0].steps.length;
  if (rounds === undefined || (kind !== 'amrap' && (!ladder || steps === rounds))) return 1;
  const lines = uniq(members.map(({ work }) => work.line));
  const mayDiffer =
    members.some(({ work }) => work.label) ||
    (lines.length === rounds && members.length > rounds) ||
    (next &&
      !next.header &&
      !next.members[0].item.easy &&
      !next.members[0].work.needsNoAmount &&
      next.members[0].exercise.category !== 'mobility');
  if (
    !mayDiffer &&
    !format.roundsUpTo &&
    Number.isInteger(rounds) &&
    rounds * members.length <= LIMITS.sessionItems
  )
    return rounds;
  report.doubt(header.line, 'What is repeated? Give each part its own heading, like AMRAP 6 min');
  return 1;
}

/** `id` is for the block's group, `next` is the block after it, and `isOnly` says that it is alone. */
export function itemsOf(written, { id, ...context }) {
  const { report } = context;
  const block = withSetsAsRounds(written);
  const { members, roundRest, restAfter } = block;
  const fields = groupFields(block, context);
  const { error } = orRefusal(() => checkGroupLimits(fields)) ?? {};
  if (error) {
    for (const { line } of [
      ...(block.headers ?? [members[0].work]),
      roundRest ?? [],
      restAfter ?? [],
    ].flat())
      report.doubt(line, error);
    return members.map(({ item }) => item);
  }
  const times = timesOver(block, context);
  const lone = times === 1 && asLoneItems(block, fields);
  if (lone) return lone;

  // A group's rest has no note.
  for (const rest of [roundRest, restAfter]) if (rest?.kept) report.note(rest);
  return Array.from({ length: times }, (_, time) => {
    // The rest between copies of a group comes after each.
    const after = (time < times - 1 && roundRest) || restAfter;
    const group =
      times === 1
        ? { ...fields, id }
        : {
            ...groupFields({ ...block, roundRest: null, restAfter: after }, context),
            id: `${id}-${time + 1}`,
          };
    return members.map((member) => ({ ...withSetsShared(member, fields), group }));
  }).flat();
}
