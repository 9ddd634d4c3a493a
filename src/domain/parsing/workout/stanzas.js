// A list may go on past a blank line or a small heading, as when each run and station is a stanza.
import { isChipper, worksOf } from './layout.js';
import { fits } from './shapes.js';
import { idsIn, isBookend, isWork, tokensIn } from './works.js';

function goesOn(list, below) {
  const [[first, second], [next, another]] = [worksOf(list), worksOf(below)];
  if (!list.header || !first || below.header || !next || next.printed) return false;
  const { tokens, depth, numbering } = next.line;
  const words = [
    ...list.entries.at(-1).line.tokens.slice(-2),
    ...(below.heading?.tokens ?? []),
    ...tokens,
  ];
  if (
    below.followsBreak ||
    depth !== first.line.depth ||
    first.line === list.header.line ||
    list.header.line.number > first.line.number ||
    words.some(isBookend) ||
    fits(words, 'bookend') ||
    fits(tokensIn(next), 'number times|sets')
  )
    return false;
  if (below.heading) {
    const isInline = list.heading?.line === first.line && below.heading.line === next.line;
    return (
      list.heading?.line.number > list.header.line.number &&
      !/^(finisher|then)/.test(below.heading.line.text) &&
      (isChipper(list) ||
        (isInline && !another) ||
        !/\d|\b[a-d]\b/.test(below.heading.line.text)) &&
      (isInline || isChipper(list) || !fits(below.heading.tokens, 'section'))
    );
  }
  return (
    isWork(list.entries.at(-1)) &&
    next.line.gap > 1 &&
    (below.entries.some(({ scope }) => scope === 'rounds') ||
      (numbering === 'number' &&
        first.line.numbering === numbering &&
        !/^\W*1\D/.test(next.line.typed)) ||
      (another && (idsIn(next)[0] === idsIn(first)[0] || first.line.gap > 1)) ||
      ((!second || second.line.gap > 1) &&
        list.format.rounds &&
        !list.format.kind &&
        !fits(tokens, 'easy')))
  );
}

export function withStanzasJoined(blocks) {
  const joined = [];
  for (const block of blocks) {
    if (joined.length > 0 && goesOn(joined.at(-1), block))
      joined.at(-1).entries.push(...block.entries);
    else joined.push(block);
  }
  return joined;
}
