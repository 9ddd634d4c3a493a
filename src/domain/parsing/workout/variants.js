// Figures given for several divisions or levels, as in "(men 9kg, women 6kg)". The athlete's own are
// read, or else the first level's, and the others stay in the notes.
import takeWhile from 'lodash/takeWhile.js';
import uniqBy from 'lodash/uniqBy.js';
import { FIGURE, firstOf, fits, fuse, is, placeOf, spanOf, WORK } from './shapes.js';

const MEN = /\b((men|male|guy|lad|gent|boy)s?|m)\b|♂/;
const WOMEN = /\b((women|female|girl)s?|ladies|[fw])\b(?!\/)|♀/;
const DIVISION = /\b(open|pro)\b/;
const LEVEL = /^(beginners?|novice|intermediate|advanced|elite|rxd?|scaled)$/;
const MARK = '(comma|slash|stroke|dash|hyphen|plus|dot|or)';
const VALUE = `(${FIGURE}|detail)`;

export const isWomens = (division) => division.endsWith('Women');

const isForDivision = ({ text }) => [MEN, WOMEN, DIVISION].some((who) => who.test(text));
const isLabel = (token) =>
  is(token, 'word|prose|advice|manner|with') && (isForDivision(token) || LEVEL.test(token.text));

const suits = ({ text }, division) =>
  text
    .split(/ ?\/ ?(?=open|pro)/)
    .some(
      (who) =>
        !(isWomens(division) ? MEN : WOMEN).test(who) &&
        DIVISION.exec(who)?.[0] !== (division.startsWith('pro') ? 'open' : 'pro'),
    );

const withLabels = (tokens) =>
  fuse(
    tokens.map((token) => (isLabel(token) ? { ...token, type: 'who' } : token)),
    [
      '^ who who (slash|stroke) who who colon | open for? who+ close | for? who+ (colon|hyphen)?',
      () => ({ type: 'who' }),
    ],
  );

/** The tokens of each label's variant, with the label and the marks that part it from the next. */
function variantsIn(tokens, labels) {
  const places = labels.map((label) => tokens.indexOf(label));
  const between = places.slice(1).map((place, index) => tokens.slice(places[index] + 1, place));
  const [before, after] = [tokens.slice(0, places[0]), tokens.slice(places.at(-1) + 1)];
  if ([...between, after].every((said) => fits(said, `^ dash? ${VALUE}`))) {
    const end = fits(between[0], 'exercise') ? 'close|stop' : 'close|stop|exercise|resting';
    const last = takeWhile(after, (token) => !is(token, end));
    const isLonger = fits(last, 'comma') && !fits(between[0], 'comma .');
    return [...between, isLonger ? last.slice(0, placeOf(last, 'comma')) : last];
  }
  const count = between[0].filter((token) => is(token, VALUE)).length;
  const first = before.filter((token) => is(token, VALUE)).at(-count);
  return count > 0 && first ? [before.slice(before.indexOf(first)), ...between] : [];
}

/** A line's tokens, with those of every variant but one as details. */
export function withOneVariant(written, division) {
  const tokens = withLabels(written);
  const labels = tokens.filter(({ type }) => type === 'who');
  if (uniqBy(labels, 'text').length < 2) return written;
  const variants = variantsIn(tokens, labels);
  // Levels in brackets say how to scale the amount before them.
  const onlyScales =
    !labels.some(isForDivision) && fits(tokens, `^ ${WORK} exercise open who [^ load]* $`);
  const own = onlyScales ? [] : variants[labels.findIndex((label) => suits(label, division))];
  if (!own || variants.some((said) => !fits(said, `^ ${MARK}? ${VALUE} [^ verb stop]* $`)))
    return written;
  const others = variants.filter((said) => said !== own).flat();
  const marks = [own[0], own.at(-1)].filter((token) => is(token, MARK));
  const isShared = (token) => is(token, 'exercise') && !fits(own, 'exercise');
  return tokens.map((token) => {
    if ([...labels, ...marks, ...others].includes(token) && !isShared(token))
      return { ...spanOf([token]), type: 'detail' };
    return own.includes(token) && is(token, FIGURE) ? { ...token, kept: true } : token;
  });
}

/** Of lines such as "Women: 14 lb ball", the athlete's loses its label, and the others their tokens. */
export function chooseVariantLines(lines, { division, report }) {
  const opening = lines.findIndex(({ tokens }) => !isLabel(tokens[0]) && fits(tokens, 'exercise'));
  const labelled = lines.filter(
    ({ tokens, text }) =>
      fits(
        withLabels(tokens),
        `^ (open | (word|manner|prose){1,2})? who [^ who]* (${FIGURE}|format) [^ who]* $`,
      ) &&
      (fits(withLabels(tokens), '^ open? who') || /^\D*:/.test(text)),
  );
  // Levels beneath the work say how to scale it, where it has figures of its own.
  const levels = labelled.filter(
    ({ tokens }) => !isForDivision(firstOf(withLabels(tokens), 'who')),
  );
  const isCounted = lines.some((line) => !levels.includes(line) && fits(line.tokens, 'format'));
  const [level] = levels.filter(
    ({ tokens }) => opening < 0 || (!isCounted && fits(tokens, '^ . (colon|dash)? format')),
  );
  for (const line of labelled) {
    const label = firstOf(withLabels(line.tokens), 'who');
    const listsLoads = fits(line.tokens, 'load') && !fits(line.tokens, `${WORK} exercise`);
    if (line !== level && levels.includes(line)) continue;
    const isAlone = labelled.length - levels.length === 1 && line !== level && !listsLoads;
    if (isAlone && suits(label, division)) {
      if (fits(line.tokens, 'exercise'))
        report.doubt(line, 'Put this in place of the line that it changes');
      else continue;
    }
    line.isVariant = true;
    line.tokens = line.tokens.filter(
      ({ start }) => start >= label.end && !isAlone && suits(label, division),
    );
  }
}

const VERSION =
  /^\W*(?:(?:\w+ )?(?:option|version|variation)(?: [a-d1-4])?|level [1-4]|rx|group [a-d](?=\W+[\d.]+ ?(?:k|mi)\w* (?:@|at)))\b(?: \([^)]*\))? ?(?::|-(?= )|$)/;

/** The lines under "Option B", "Level 2" or "Women", where another such heading has the athlete's. */
export function otherVersions(lines, division) {
  const labelOf = ({ text, tokens }) =>
    VERSION.exec(text)?.[0] ?? (fits(withLabels(tokens), '^ who $') ? text : null);
  const headings = lines.filter(labelOf);
  const versions = headings.map((heading) => [
    heading,
    ...takeWhile(
      lines.slice(lines.indexOf(heading) + 1),
      (line) =>
        !labelOf(line) &&
        !fits(heading.tokens, 'colon .') &&
        !/^\W*(cool|finisher)/.test(line.text),
    ),
  ]);
  const own = versions.find(([heading]) => suits({ text: labelOf(heading) }, division));
  const isWork = (version) =>
    fits(
      version.flatMap(({ tokens }) => tokens),
      `${WORK} exercise | exercise colon? ${WORK} | distance at`,
    );
  if (versions.length < 2 || !own || !versions.every(isWork)) return [];
  const [heading] = own;
  const isScaling =
    lines.slice(0, lines.indexOf(headings[0])).some(({ tokens }) => fits(tokens, 'format')) &&
    isWork(lines.slice(0, lines.indexOf(headings[0]))) &&
    !lines.some(({ text }) => text.includes('warm'));
  if (isScaling) return versions.flat();
  heading.isVariant = true;
  heading.tokens = heading.tokens.filter(
    ({ start }) => start >= heading.spans[labelOf(heading).length - 1].end,
  );
  return versions.filter((version) => version !== own).flat();
}
