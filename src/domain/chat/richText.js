// The little formatting a reply may have: bold and lists. Everything else, links, images and HTML
// included, stays the characters it is.

const BULLET = /^\s*[-*•+]\s+(.*)$/;
const NUMBERED = /^\s*(\d{1,2})[.)]\s+(.*)$/;
const HEADING = /^#{1,6}\s+(.*)$/;

// An opening mark with no closing one is bold to the line's end, so text does not flicker as it
// streams in.
const spansOf = (line) =>
  line
    .split('**')
    .map((text, index) => ({ text, bold: index % 2 === 1 }))
    .filter(({ text }) => text !== '');

function readLine(line) {
  const [, bulleted] = BULLET.exec(line) ?? [];
  if (bulleted) return { marker: '•', spans: spansOf(bulleted) };
  const [, number, numbered] = NUMBERED.exec(line) ?? [];
  if (numbered) return { marker: `${number}.`, spans: spansOf(numbered) };
  const [, heading] = HEADING.exec(line) ?? [];
  return { marker: null, spans: spansOf(heading ? `**${heading.replaceAll('**', '')}` : line) };
}

/** A reply as lines of { marker, spans: [{ text, bold }] }. Only list items have a marker. */
export const readRichText = (text) =>
  text
    .split('\n')
    .map((line) => readLine(line.trim()))
    .filter(({ spans }) => spans.length > 0);
