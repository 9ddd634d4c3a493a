// Asks about work at the end of a list of rounds, where nothing says whether it is one of them.
import { choice, quote } from '../refusal.js';
import { fits, spanOf, typedOf } from './shapes.js';
import { isBookend, isSameWork, isWork, tokensIn } from './works.js';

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

export function askListEnds(blocks, report) {
  blocks.forEach((block, index) => {
    if (!(block.format.rounds > 1) || block.members.length === 0 || !isWork(block.entries.at(-1)))
      return;
    if (mayBeCashOut(block, blocks[index - 1])) ask(block.members.at(-1), report);
    if (mayGoOn(block, blocks[index + 1])) ask(blocks[index + 1].members[0], report);
  });
}
