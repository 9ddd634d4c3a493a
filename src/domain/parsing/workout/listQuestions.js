// Asks about work that may or may not belong to a list, where nothing in the text says.
import groupBy from 'lodash/groupBy.js';
import { choice, quote } from '../refusal.js';
import { addToNote } from './notes.js';
import { isTurn } from './placeholders.js';
import { fits, spanOf, typedOf } from './shapes.js';
import { isBookend, isSameWork, isWork, tokensIn } from './works.js';

const HOW_OFTEN =
  /(?<=^|, )((only )?[io]n (the )?((first|last|final|\d\w\w|and) )+rounds?|(only )?([io]n )?rounds? \d\D*\d? only|every (other|second|third|\d\w\w) round)\b/i;
const MARKED = 'then|into|end|bookend';

/** The last of the list is just like the work before the rounds, and may close the workout. */
function mayBeCashOut({ header, members }, above) {
  const [buyIn, last] = [above?.members.at(-1), members.at(-1)];
  return (
    buyIn &&
    !above.header &&
    members.length > 2 &&
    isSameWork(buyIn.item, last.item) &&
    last.work.line.depth <= header.line.depth &&
    !fits(
      [...buyIn.work.line.tokens, ...header.line.tokens, ...tokensIn(last.work)],
      `${MARKED}|scope`,
    )
  );
}

/** A blank line may not end a list whose header has one beneath it too. */
function mayGoOn({ members }, below) {
  const [{ work, item } = {}] = below?.members ?? [];
  return (
    work &&
    !below.header &&
    !below.heading &&
    !item.sets &&
    !item.easy &&
    members[0].work.line.gap > 1 &&
    members[0].work.opener === 'line' &&
    work.line.gap === members[0].work.line.gap &&
    work.line.number === members.at(-1).work.line.number + work.line.gap &&
    work.line.depth === members[0].work.line.depth &&
    !fits([...members.at(-1).work.line.tokens, ...work.line.tokens], MARKED) &&
    !work.line.tokens.some(isBookend) &&
    !work.printed
  );
}

function ask({ work }, report) {
  const span = spanOf(work.parts[0].tokens);
  const typed = typedOf(span);
  report.doubt(work.line, `Is ${quote({ text: typed })} in every round?`, [
    choice('In every round', span, `${typed} each round`),
    choice('Once, after them', span, `after that ${typed}`),
  ]);
}

/** In a list with an exercise on each line, "9 dips / 12 push-ups" may offer a choice. */
function askSlashes({ header, members }, report) {
  const lines = Object.values(groupBy(members, 'work.line.number'));
  if (!header || lines.filter(({ length }) => length === 1).length < 2) return;
  for (const [first, second, third] of lines) {
    if (
      second?.work.opener !== 'slash' ||
      third ||
      second.work.source.label ||
      first.exercise.id === second.exercise.id
    )
      continue;
    const slash = second.work.line.tokens.findLast(
      ({ end }) => end <= tokensIn(second.work.source)[0].start,
    );
    if (slash)
      report.doubt(slash.line, 'Are both done, or one of them?', [
        choice('Both', slash, '+'),
        choice('One of them', slash, 'or'),
      ]);
  }
}

/** Rounds cannot hold the repeats of "8 x 50s hard / 20s steady", unless the second is a rest. */
function settleInnerRepeats(block, report) {
  block.members = block.members.filter(({ work, item }, index) => {
    const before = block.members[index - 1]?.item;
    if (
      !block.header ||
      !(work.follows || item.easy) ||
      work.opener !== 'slash' ||
      !before?.sets ||
      item.sets
    )
      return true;
    if (!item.easy || !item.durationSec || before.restSec) {
      report.doubt(work.line, 'Rounds inside rounds can’t be stored. Write each list out');
      return true;
    }
    before.restSec = item.durationSec;
    addToNote(
      before,
      spanOf([...tokensIn(work), ...work.remarks].filter(({ line }) => line === work.line)),
    );
    return false;
  });
}

/** Words in an item's note that would change how often it is done. */
function doubtNotes({ members }, report) {
  for (const { work, item } of members) {
    const [words] = (!work.printed && !isTurn(work) && HOW_OFTEN.exec(item.note)) || [];
    if (words)
      report.doubt(work.line, `Can’t read ${quote({ text: words })}. Write those rounds out`);
  }
}

export function askWhatIsListed(blocks, report) {
  blocks.forEach((block, index) => {
    doubtNotes(block, report);
    settleInnerRepeats(block, report);
    askSlashes(block, report);
    if (!(block.format.rounds > 1) || block.members.length === 0 || !isWork(block.entries.at(-1)))
      return;
    if (mayBeCashOut(block, blocks[index - 1])) ask(block.members.at(-1), report);
    if (mayGoOn(block, blocks[index + 1])) ask(blocks[index + 1].members[0], report);
  });
}
