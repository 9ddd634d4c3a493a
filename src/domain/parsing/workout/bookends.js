// The work that stands under a "Warm-up" or "Cool-down" heading.
import { firstOf, fits } from './shapes.js';
import { isBookend, isWork, tokensIn } from './works.js';

/** "Buy-in and cash-out: 800m run" is done again at the end. */
function withCashOut(statements) {
  const place = statements.findIndex(({ type, tokens }) => type === 'heading' && tokens[0].isBoth);
  const { line } = statements[place + 1] ?? {};
  const again = statements.slice(place).filter((each, index) => index === 0 || each.line === line);
  const end = statements.findIndex(
    (each, index) => index > place && each.line.tokens.some(isBookend),
  );
  if (place < 0) return statements;
  // Said last, as in "10 min jog either side", it is the start that lacks it.
  if (statements.findLast(isWork)?.line === line)
    statements.splice(
      statements.findIndex((each) => isWork(each) || each.format),
      0,
      ...again,
      { type: 'break', opener: 'end', line },
    );
  else statements.splice(end < 0 ? Infinity : end, 0, ...again);
  return statements;
}

/** A note may say that a listed exercise is the cash-out, or that it opens each round. */
export function withMovesNoted(statements, lines) {
  for (const { text, tokens } of lines) {
    const [, isOnce] = /\b(once),? as a cash|^\W*each round (?:starts|begins) with/.exec(text) ?? [
      0,
      null,
    ];
    const isNamed = (work) =>
      isWork(work) && text.includes(firstOf(tokensIn(work), 'exercise')?.text);
    const place =
      isOnce === null
        ? -1
        : statements.findLastIndex((work) => work.line.tokens !== tokens && isNamed(work));
    if (place < 0) continue;
    if (isOnce)
      statements.splice(place, 0, { type: 'break', opener: 'end', line: statements[place].line });
    else if (statements[place + 1]?.format)
      statements.splice(place, 2, statements[place + 1], statements[place]);
  }
  return statements;
}

/** Such work needs no amount, and is marked as a warm-up where a later heading shows its end. */
export function withBookends(statements) {
  statements.forEach((heading, index) => {
    const [label] = heading.type === 'heading' ? heading.tokens : [];
    if (!label || !isBookend(label)) return;
    const below = statements.slice(index + 1);
    const end = below.findIndex(
      ({ type, line }, place) =>
        type === 'heading' || (place > 0 && line.gap > 1 && line !== below[0].line),
    );
    const isClosed = below[end]?.type === 'heading' && fits(below[end].tokens, 'section');
    const isInline = below[0]?.line === heading.line || heading.tokens.length > 1;
    for (const work of below.slice(0, end < 0 ? undefined : end).filter(isWork)) {
      if (work.printed) return;
      if (isInline && work.line !== heading.line) return;
      work.needsNoAmount = isInline || isClosed || label.exerciseId === 'coolDown';
      if (isClosed && label.exerciseId === 'warmUp' && !tokensIn(work).some(isBookend)) {
        work.parts.push({ opener: 'comma', tokens: [label], isLabel: true });
      }
    }
  });
  return withCashOut(statements);
}
