// Step 5. Reads the lines together: amounts find the name above them, a name with no amount may be
// a heading, and what stands under "Scaling:" or "Or" is not more work.
import { allOf, FIGURE, firstOf, fits, WORK } from './shapes.js';
import { hasAmount, isNamed, isWork, tokensIn } from './statements.js';

const isBare = (work) =>
  !fits(tokensIn(work), `${FIGURE}|max`) && work.parts.every(({ opener }) => opener !== 'dot');
const idsIn = (work) => allOf(tokensIn(work), 'exercise').map(({ exerciseId }) => exerciseId);
const isBookend = (work) =>
  idsIn(work).length > 0 &&
  idsIn(work).every((id) => ['warmUp', 'coolDown', 'mobilityFlow'].includes(id));
const asType = (type, work) => ({
  type,
  line: work.line,
  tokens: [...tokensIn(work), ...work.remarks],
});

/** The lines of another version of the workout, or of advice under its own heading. */
export function linesAside(lines) {
  const aside = new Set();
  lines.forEach((line, index) => {
    const heads = fits(line.tokens, '^ (advice (advice|word|plus)* | dash? or dash?) colon? $');
    if (
      !heads ||
      !lines.slice(0, index).some(({ tokens }) => fits(tokens, WORK) && fits(tokens, 'exercise'))
    )
      return;
    const below = lines.slice(index + 1);
    const isOneLine = fits(line.tokens, 'or') && !fits(below[0]?.tokens ?? [], 'format');
    const end = below.findIndex(
      ({ gap, tokens }, place) =>
        place > 0 && (gap > 1 || isOneLine || fits(tokens, '^ section+ colon? $')),
    );
    [line, ...below.slice(0, end < 0 ? undefined : end)].forEach((each) => aside.add(each));
  });
  return aside;
}

/** Whether a line with no name says more about the exercise above it. */
function continues(work, above) {
  if (!hasAmount(above)) return !isBookend(above) || !fits(tokensIn(work), 'times');
  const tokens = tokensIn(work);
  const isOwnLine = !fits(above.parts[0].tokens, WORK);
  if (!fits(tokens, WORK))
    return isOwnLine || work.line.depth > above.line.depth || fits(tokensIn(above), 'times|sets');
  if (fits(tokens, 'distance|time')) {
    const { twoPart } = firstOf(tokens, 'distance|time');
    return Boolean(twoPart) && fits(tokens, '^ in? time $') && !fits(tokensIn(above), 'time');
  }
  return fits(above.parts[0].tokens, '^ (manner|tag)* (exercise|word)');
}

function joinAmounts(statements) {
  const joined = [];
  for (const statement of statements) {
    const label = joined.at(-1)?.label?.type === 'turn' && joined.at(-1);
    const above = joined.at(label ? -2 : -1);
    const isMore =
      isWork(statement) &&
      isWork(above) &&
      above.line !== statement.line &&
      isNamed(above) &&
      (label
        ? !isNamed(statement) || isBookend(statement)
        : !isNamed(statement) && continues(statement, above));
    if (!isMore) {
      joined.push(statement);
      continue;
    }
    if (label) joined.pop();
    const [first, ...others] = statement.parts;
    above.parts.push({ ...first, opener: 'line', isSet: Boolean(label) }, ...others);
    above.remarks.push(...statement.remarks);
  }
  return joined;
}

function isHeading(work, { before, after }) {
  const next = after.find(({ type }) => ['work', 'format'].includes(type));
  if (!next) return false;
  const { closer } = work.parts.at(-1);
  const headsList = closer === 'colon' || next.line.depth > work.line.depth;
  if (isBookend(work))
    return isBare(work)
      ? work.line.depth === 0 || headsList
      : headsList && (!isWork(next) || hasAmount(next));
  if (!isBare(work)) return false;
  if (headsList || /^\s*(#|\*\*)/.test(work.line.typed)) return true;
  const opens = !before.some(({ type }) => ['work', 'format'].includes(type)) || work.line.gap > 1;
  const later = after.filter(isWork);
  if (!opens || work.line.depth > 0 || !later.some(hasAmount))
    return opens && next.type === 'format' && idsIn(work).length === 0;
  return (
    fits(tokensIn(work), 'word|manner') ||
    next.type === 'format' ||
    idsIn(work).some((id) => id === 'race' || later.some((other) => idsIn(other).includes(id)))
  );
}

/** Unknown words with no amount are an exercise only where a format gives the amount. */
function settleBare(work, { before, after }) {
  if (isHeading(work, { before, after })) {
    const labelled = after.find((next) => isWork(next) && next.line === work.line);
    if (labelled && isBookend(work) && isBare(work))
      labelled.parts.push({ ...work.parts[0], opener: 'comma', isLabel: true });
    return { ...asType('heading', work), subject: !isBookend(work) && work };
  }
  if (!isBare(work) || idsIn(work).length > 0) return work;
  const header = before.findLast(({ type }) => ['format', 'heading'].includes(type));
  if (header?.type !== 'format' || work.line.gap > 1) return asType('remark', work);
  const { ladder, workSec } = header.format;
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
  if (ladder || workSec || before.at(-1).type === 'label') return work;
  return asType(isListed ? 'doubt' : 'remark', work);
}

/** Work with no name gets the `subject` that a heading or "Row:" above it gave. */
function withSubjects(statements) {
  let subject = null;
  return statements.map((statement) => {
    if (statement.type === 'heading' && statement.subject) subject = statement.subject;
    if (!isWork(statement)) return statement;
    if (isNamed(statement) && !isBookend(statement)) {
      subject = fits(statement.parts[0].tokens, WORK) ? null : statement;
      return statement;
    }
    const onLine = statements.findLast(
      (other) =>
        isWork(other) &&
        other.line === statement.line &&
        isNamed(other) &&
        !isBookend(other) &&
        statement.follows &&
        tokensIn(other)[0].start < tokensIn(statement)[0].start,
    );
    const named = onLine ?? subject;
    const [exerciseId, other] = named ? idsIn(named) : [];
    return { ...statement, subjectId: other ? undefined : exerciseId };
  });
}

export function readTogether(statements) {
  const joined = joinAmounts(statements);
  return withSubjects(
    joined.map((statement, index) =>
      isWork(statement) && (isBare(statement) || isBookend(statement))
        ? settleBare(statement, { before: joined.slice(0, index), after: joined.slice(index + 1) })
        : statement,
    ),
  );
}
