// Reads the lines together: amounts find the name above them, a name with no amount may be
// a heading, and what stands under "Scaling:" or "Or" is not more work.
import { isQuoted } from './asides.js';
import { withBookends } from './bookends.js';
import { withAmountsJoined } from './joining.js';
import { isSentence } from './prose.js';
import { sizeOf } from './series.js';
import { allOf, FIGURE, firstOf, fits, WORK } from './shapes.js';
import {
  hasAmount,
  idsIn,
  isNamed,
  isPreparation,
  isWork,
  lacksAmount,
  tokensIn,
} from './works.js';

const HIGHEST_TITLE_NUMBER = 20;
const FORFEIT =
  /\b(penalty|forfeit|(each|every|per) (break|drop|miss|no.rep))|^\W*[io]n the (last|final|\d\w\w) round/;

const isBare = (work) => !fits(tokensIn(work), `${FIGURE}|max`);
const asType = (type, work) => ({
  type,
  line: work.line,
  tokens: [...tokensIn(work), ...work.remarks],
});

/** The 2 of "Engine builder 2" is not reps, and a title may repeat the figures of the work below. */
function withNumberedTitle([first, ...others]) {
  if (!first) return [];
  const { tokens } = first.line;
  const isTitle =
    fits(tokens, '^ (word|section|prose|particle|exercise|manner)+ number colon? $') &&
    fits(tokens, 'word|section') &&
    firstOf(tokens, 'number').count <= HIGHEST_TITLE_NUMBER &&
    others.some(isWork) &&
    !others.some(({ line }) => fits(line.tokens, '(exercise|word) number $'));
  const isCaption = fits(tokens, '^ (word|prose)* number word+ of (word|section|prose)+ colon $');
  const below = others.filter(isWork).flatMap(tokensIn).map(sizeOf);
  const figures = allOf(tokens, FIGURE);
  const sumsUp =
    first.type === 'doubt' &&
    first.line !== others[0]?.line &&
    figures.length > 0 &&
    !fits(tokens, 'format|rest') &&
    figures.every((figure) => sizeOf(figure) && below.includes(sizeOf(figure)));
  return [
    isTitle || isCaption || sumsUp ? { type: 'heading', line: first.line, tokens } : first,
    ...others,
  ];
}

function isHeading(work, { before, after }) {
  const next = after.find(({ type }) => ['work', 'format'].includes(type));
  if (isPreparation(work) && isBare(work)) {
    return [...before, ...after].some((other) => isWork(other) && hasAmount(other));
  }
  if (!next) return false;
  const { closer } = work.parts.at(-1);
  const headsList = closer === 'colon' || next.line.depth > work.line.depth + 1;
  if (isPreparation(work)) {
    const isInBrackets = work.parts.at(-1).aside && !fits(work.parts[0].tokens, WORK);
    const isLettered = next.line.numbering === 'letter';
    const isNext = after.find(({ type }) => type !== 'remark') === next;
    return (
      (isInBrackets || (headsList && !isLettered)) && isNext && (!isWork(next) || hasAmount(next))
    );
  }
  if (
    !isBare(work) ||
    (fits(work.line.tokens, '(prose|verb) .* stop $') && !fits(work.line.tokens, FIGURE))
  )
    return false;
  if (headsList || /^\s*(#|\*\*)/.test(work.line.typed) || isQuoted(work.line)) return true;
  const titlesDay = work.line.isFirst && /^\W*(day|week|workout|session) \d/.test(work.line.text);
  if (
    idsIn(work).includes('warmUp') ||
    (titlesDay &&
      !fits(work.line.tokens, FIGURE) &&
      after.some((each) => isWork(each) && hasAmount(each)))
  )
    return true;
  // "Run and wall balls" is one heading.
  const above = before.filter(
    (other) => !(other.line === work.line && isWork(other) && isBare(other)),
  );
  const opens = !above.some(({ type }) => ['work', 'format'].includes(type)) || work.line.gap > 1;
  const later = after.filter(isWork);
  const isListed = work.line.depth > 0 && !(work.line.isFirst && next.line.depth === 0);
  if (!opens || isListed || !later.some(hasAmount))
    return opens && next.type === 'format' && idsIn(work).length === 0;
  return (
    fits(tokensIn(work), 'word|manner') ||
    next.type === 'format' ||
    idsIn(work).some((id) => id === 'race' || later.some((other) => idsIn(other).includes(id)))
  );
}

/** Whether the list that these statements leave open has a header with its amounts. */
function givesAmounts(before) {
  const listed = before.slice(
    before.findLastIndex(({ type }) => ['heading', 'break'].includes(type)) + 1,
  );
  return listed.some(({ format }) => format?.ladder || format?.workSec || format?.amount);
}

/** A few words amid the bare names of such a list may be one more of them. */
function withStrayNames(statements) {
  return statements.map((statement, index) => {
    const { type, tokens, line } = statement;
    const isBareName = (other, step) =>
      isWork(other) && lacksAmount(other) && other.line.number === line.number + step;
    const mayBeName =
      type === 'remark' &&
      !isSentence(tokens) &&
      !fits(line.tokens, '^ open') &&
      isBareName(statements[index - 1], -1) &&
      isBareName(statements[index + 1], 1) &&
      givesAmounts(statements.slice(0, index));
    return mayBeName ? { ...statement, type: 'doubt' } : statement;
  });
}

/** Unknown words with no amount are an exercise only where a format gives the amount. */
function settleBare(work, { before, after }) {
  if (isHeading(work, { before, after })) {
    const labelled =
      idsIn(work)[0] !== 'mobilityFlow' &&
      after.find((next) => isWork(next) && next.line === work.line);
    if (
      labelled &&
      isPreparation(work) &&
      isBare(work) &&
      !['stop', 'then'].includes(labelled.opener)
    )
      labelled.parts.push({ ...work.parts[0], opener: 'comma', isLabel: true });
    return { ...asType('heading', work), subject: !isPreparation(work) && work };
  }
  if (isBare(work) && fits(work.line.tokens, 'format .* colon $') && !givesAmounts(before))
    return asType('remark', work);
  if (!isBare(work) || idsIn(work).length > 0 || !isNamed(work)) return work;
  const header = before.findLast(({ type }) => ['format', 'heading'].includes(type));
  if (header?.type !== 'format' || work.line.gap > 1) return asType('remark', work);
  if (
    work.parts[0].aside ||
    (header.line === work.line && work.opener !== 'colon' && !before.some(isWork))
  )
    return asType('remark', work);
  const isListed =
    work.line.depth > 0 ||
    after.some(
      (next) => isWork(next) && hasAmount(next) && next.line.number === work.line.number + 1,
    );
  if (givesAmounts(before) || before.at(-1).type === 'label') return work;
  return asType(isListed ? 'doubt' : 'remark', work);
}

/** A forfeit may never be done, and a change to one round is not more work. */
const withoutForfeits = (statements) =>
  statements.map((statement, index) =>
    isWork(statement) &&
    !statement.printed &&
    FORFEIT.test(statement.line.text.replace(/\(.*?\)/g, '')) &&
    !statements.slice(index + 1).some((later) => isWork(later) && later.line === statement.line)
      ? asType('doubt', statement)
      : statement,
  );

/** Work with no name gets the `subject` that a heading or "Row:" above it gave. */
function withSubjects(statements) {
  let subject = null;
  let previousId;
  return statements.map((statement) => {
    if (statement.type === 'heading' && statement.subject) subject = statement.subject;
    if (!isWork(statement)) return statement;
    if (isNamed(statement) && !isPreparation(statement)) {
      subject = hasAmount(statement) && !fits(statement.parts[0].tokens, WORK) ? statement : null;
      [previousId] = idsIn(statement);
      return statement;
    }
    const goesOn =
      statement.follows ||
      (statement.opener === 'then' && !fits(tokensIn(statement), 'distance|time'));
    const before = statements.filter(
      (other) =>
        isWork(other) &&
        other.line === statement.line &&
        isNamed(other) &&
        !isPreparation(other) &&
        goesOn &&
        tokensIn(other)[0].start < tokensIn(statement)[0].start,
    );
    // In "lunges + 500m row + 1km at race pace" the last is unlikely to be a row.
    const onLine =
      before.length > 1 && fits(tokensIn(statement), 'distance') && statement.opener === 'plus'
        ? null
        : before.at(-1);
    // Unread words in front of it may have named another exercise.
    const followsWords = statements.some(
      ({ type, line, tokens }) =>
        (type === 'doubt' || (type === 'remark' && fits(tokens, 'exercise|word'))) &&
        line === statement.line &&
        tokens[0].start < tokensIn(statement)[0].start,
    );
    const named = onLine ?? (followsWords ? null : subject);
    const [exerciseId, other] = named ? idsIn(named) : [];
    return { ...statement, previousId, subjectId: other ? undefined : exerciseId };
  });
}

/** "On the rower" at the end of a line names the work before it. */
function withMachinesFirst(statements) {
  const ordered = [];
  for (const statement of statements) {
    const start = ordered.findIndex(({ line }) => line === statement.line);
    if (start >= 0 && isWork(statement) && fits(tokensIn(statement), '^ on exercise $'))
      ordered.splice(start, 0, { ...asType('heading', statement), subject: statement });
    else ordered.push(statement);
  }
  return ordered;
}

export function readTogether(statements) {
  const joined = withAmountsJoined(withMachinesFirst(withNumberedTitle(statements)));
  const settled = joined.map((statement, index) =>
    isWork(statement) && !statement.printed && (isBare(statement) || isPreparation(statement))
      ? settleBare(statement, { before: joined.slice(0, index), after: joined.slice(index + 1) })
      : statement,
  );
  return withSubjects(withBookends(withStrayNames(withoutForfeits(settled))));
}
