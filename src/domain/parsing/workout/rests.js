// Gives each rest its place: after a set, between rounds, or between two blocks.
import takeRightWhile from 'lodash/takeRightWhile.js';
import takeWhile from 'lodash/takeWhile.js';
import uniqBy from 'lodash/uniqBy.js';
import { LIMITS } from '../../records/limits.js';
import { addToNote } from './notes.js';
import { isTurn } from './placeholders.js';
import { fits, opensSentence, spanOf } from './shapes.js';
import { isWork, tokensIn } from './works.js';

// The longest rest that ends a list and is still between its rounds, by what comes next.
const LONGEST_ROUND_REST_SEC = { header: 90, gap: 150, section: 180 };

const isRest = (entry) => entry?.type === 'rest';
const repeats = ({ format }) => Boolean(format.rounds || format.ladder || format.kind === 'amrap');

const coolsDown = ({ heading, members }) =>
  [...(heading?.tokens ?? []), ...members.flatMap(({ work }) => work.line.tokens)].some(
    ({ exerciseId }) => exerciseId === 'coolDown',
  );

function restItems(members, rest) {
  const free = members.filter(({ item }) => item.restSec === null);
  for (const member of free) {
    const { item } = member;
    member.rest = rest;
    item.restSec = rest.sec;
    if (rest.upTo) item.upTo = { ...item.upTo, restSec: rest.upTo.sec };
    if (rest.kept) addToNote(item, rest);
  }
  return members.some(({ item }) => item.restSec === rest.sec);
}

/** Sets a block's `roundRest` or `restAfter`, unless it has one. */
function restBlock(block, field, rest) {
  if (block[field]) return block[field].sec === rest.sec;
  block[field] = rest;
  return true;
}

/** Whether a rest that ends a list of rounds comes once, before the next block. */
function isBetweenBlocks(rest, { block, blocks, later }) {
  if (block.format.kind === 'amrap' && blocks.some(({ restAfter }) => restAfter?.sec === rest.sec))
    return true;
  const last = block.members.at(-1).work;
  if (later.length === 0 || (block.format.rounds && later.every(coolsDown))) return false;
  if (rest.apart || !repeats(block) || block.format.kind === 'amrap') return true;
  const isListed =
    rest.line === last.line || Math.min(rest.line.depth, last.line.depth) > block.header.line.depth;
  if (block.format.offSec && block.members.length === 1) return true;
  if (isListed || block.members.length === 1 || !later[0].header) return false;
  // Each list may end in a rest between its rounds, if they are of a size.
  const other = later.findLast(({ header }) => header).entries.at(-1);
  if (isRest(other) && !(rest.sec > other.sec * 3)) return false;
  const { header, section } = later[0];
  const isNewSection =
    header.line.numbering === 'letter' ||
    (section && !/^(block|part|circuit)/.test(section.tokens[0].text));
  const next = (isNewSection && 'section') || (header.line.gap > 1 ? 'gap' : 'header');
  return rest.sec > LONGEST_ROUND_REST_SEC[next];
}

function placeUnscoped(rest, place) {
  const { block, above } = place;
  const { entries, header, members } = block;
  // What "Round 1: ski" names beneath a list is done before the list's rest.
  const isFootnote = (work) => isTurn(work) && !above.some((member) => isTurn(member.work));
  const isLast = entries.slice(entries.indexOf(rest)).filter(isWork).every(isFootnote);
  if (above.length === 0 && header?.format?.sets) return restItems(members, rest);
  if (above.length === 0) return header ? restBlock(block, 'roundRest', rest) : false;
  // The rest that ends "2 x 800m, 4 x 400m" is for both.
  const alike = takeRightWhile(
    above,
    ({ work, item }) =>
      work.line === rest.line &&
      item.exerciseId === above.at(-1).item.exerciseId &&
      fits(tokensIn(work), 'number times'),
  );
  const own = () => restItems(alike.length > 0 ? alike : above.slice(-1), rest);
  if (!isLast || !header) return own();
  if (isBetweenBlocks(rest, place)) return restBlock(block, 'restAfter', rest);
  const othersRest =
    members.length > 1 && members.slice(0, -1).every(({ item }) => item.restSec === rest.sec);
  const isOwn =
    !repeats(block) ||
    othersRest ||
    (above.at(-1).item.sets > 1 && rest.line === above.at(-1).work.line);
  return (isOwn && own()) || restBlock(block, 'roundRest', rest);
}

const turnOf = ({ work }) => work.label ?? work.line;

/** The last of each line or labelled round, but for the final one. */
const endsOfTurns = (members) =>
  members.slice(0, -1).filter((member, index) => turnOf(member) !== turnOf(members[index + 1]));

/** The sets in the blocks beside this one that only blank lines part from it. */
function liftsAround(block, others, step) {
  const near = step < 0 ? [block, ...[...others].reverse()] : [block, ...others];
  const goesOn = (other, index) =>
    !other.header &&
    !near[index].header &&
    !(step < 0 ? near[index] : other).heading &&
    !other.entries.some(isRest);
  const members = takeWhile(near.slice(1), goesOn).map((other) => other.members);
  return (step < 0 ? members.reverse() : members).flat().filter(({ item }) => item.sets > 1);
}

function placeBetweenSets(rest, { block, above, earlier, later }) {
  if (rest.sec === block.format.offSec && !/round|set/.test(rest.text)) return true;
  const last = above.at(-1);
  const withSets = (members) => members.filter(({ item }) => item.sets > 1);
  if (last?.item.sets > 1 && last.item.restSec !== null && repeats(block))
    return restBlock(block, 'roundRest', rest);
  if (last?.item.sets > 1 && rest.line === last.work.line)
    return restItems(
      opensSentence(rest) ? withSets(above).filter(({ work }) => work.line === rest.line) : [last],
      rest,
    );
  if (repeats(block) && !(last?.item.sets > 1)) return restBlock(block, 'roundRest', rest);
  const listed = (
    last
      ? [...liftsAround(block, earlier, -1), ...above]
      : [...block.members, ...liftsAround(block, later, 1)]
  ).filter(
    ({ work: { line } }, index, all) =>
      !line.superset || line.superset !== all[index + 1]?.work.line.superset,
  );
  if (withSets(listed).length > 0) return restItems(withSets(listed), rest);
  const { length } = uniqBy(listed, turnOf);
  return restItems(length > 1 && length < listed.length ? endsOfTurns(listed) : listed, rest);
}

const PLACES = {
  sets: placeBetweenSets,
  rounds(rest, place) {
    const circuits = place.blocks.filter(({ section }) =>
      section?.tokens[0].text.startsWith('circuit'),
    );
    if (circuits.length > 1 && rest.text.includes('circuit')) return PLACES.blocks(rest, place);
    if (!repeats(place.block) && place.block.members.some(({ work }) => isTurn(work)))
      return restItems(
        endsOfTurns(
          place.blocks.flatMap(({ members }) => members).filter(({ work }) => isTurn(work)),
        ),
        rest,
      );
    return place.block.header || place.block.format.ladder
      ? restBlock(place.block, 'roundRest', rest)
      : placeBetweenSets(rest, place);
  },
  exercises: (rest, { block }) =>
    restItems(
      block.members.length > 1 && block.entries.some(({ scope }) => scope === 'rounds')
        ? block.members.slice(0, -1)
        : block.members,
      rest,
    ),
  turn: () => false,
  after: (rest, { block }) => restBlock(block, 'restAfter', rest),
  blocks(rest, { block, blocks }) {
    const parted = blocks.filter(({ header }) => header).slice(0, -1);
    return parted.length > 0
      ? parted.map((each) => restBlock(each, 'restAfter', rest)).includes(true)
      : restBlock(block, 'roundRest', rest);
  },
};

/** Whether a rest is one of an EMOM's intervals. */
export const isEmptyInterval = (entry, { format, header }) =>
  isRest(entry) &&
  format.kind === 'emom' &&
  !entry.apart &&
  !entry.scope &&
  (entry.sec === undefined || (entry.sec === format.intervalSec && entry.line !== header.line));

export function placeRests(blocks, report) {
  blocks.forEach((block, index) => {
    for (const rest of block.entries.filter(
      (entry) => isRest(entry) && !isEmptyInterval(entry, block),
    )) {
      if (rest.sec === undefined) {
        report.note(spanOf(rest.tokens));
        continue;
      }
      const before = block.entries.slice(0, block.entries.indexOf(rest));
      const above = block.members.filter(({ work }) => before.includes(work.source));
      const place = {
        block,
        blocks,
        above,
        earlier: blocks.slice(0, index),
        later: blocks.slice(index + 1),
      };
      if (Math.max(rest.sec, rest.upTo?.sec ?? 0) > LIMITS.restSec || rest.upTo?.sec === null)
        report.doubt(rest.line, 'A rest can last an hour at most');
      else if (
        rest.scope === 'rounds' &&
        !block.header &&
        !block.format.ladder &&
        block.members.length > 1 &&
        !block.members.some(({ item, work }) => item.sets || work.label)
      )
        report.doubt(rest.line, 'How many rounds are there? Write that above the list');
      else if (block.members.length === 0 || !(PLACES[rest.scope] ?? placeUnscoped)(rest, place)) {
        report.doubt(rest.line, 'What does this rest follow? Put it after its exercise');
      }
    }
  });
}
