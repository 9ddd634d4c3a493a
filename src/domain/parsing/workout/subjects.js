// Reads the lines together: amounts find the name above them, a name with no amount may be
// a heading, and what stands under "Scaling:" or "Or" is not more work.
import partition from 'lodash/partition.js';
import { isQuoted } from './asides.js';
import { withBookends } from './bookends.js';
import { withAmountsJoined } from './joining.js';
import { SHORTEST_BREAK_SEC } from './layout.js';
import { givesAmounts, withListedNames } from './listedNames.js';
import { isAction, namesMovement } from './movements.js';
import { withProgressions, withReversals } from './progressions.js';
import { allOf, FIGURE, firstOf, fits, WORK } from './shapes.js';
import { withoutStrayWords } from './strayWords.js';
import { withTimedLists } from './timedLists.js';
import { withTitles } from './titles.js';
import {
  hasAmount,
  idsIn,
  isBookend,
  isNamed,
  isPreparation,
  isWarmUp,
  isWork,
  tokensIn,
} from './works.js';

const MAIN = /^(main|workout|wod|metcon|conditioning)/;

const isBare = (work) => !fits(tokensIn(work), `${FIGURE}|max`);
const asType = (type, work) => ({
  type,
  line: work.line,
  tokens: [...tokensIn(work), ...work.remarks],
});

/** "8 stations" above a list of 8 only counts them, and "repeat" under rounds says nothing new. */
const withCountsAsRemarks = (statements) =>
  statements.map((statement, index) => {
    const { type, tokens, line } = statement;
    const goesOn = ({ format }) => format?.rounds || ['amrap', 'emom'].includes(format?.kind);
    const { format } =
      statements.slice(0, index).findLast(goesOn) ??
      statements
        .slice(index)
        .find((each) => each.looksBack || (each === statements.at(-1) && each.format)) ??
      {};
    const goesRound = format?.rounds
      ? !fits(line.tokens, 'then') || !(firstOf(line.tokens, 'rest')?.sec >= SHORTEST_BREAK_SEC)
      : ['amrap', 'emom'].includes(format?.kind) && !fits(line.tokens, 'rest');
    if (type === 'doubt' && fits(tokens, '^ repeat $') && goesRound)
      return { ...statement, type: 'remark' };
    // "*10 each leg" explains the line with the star.
    if (isWork(statement) && /^\*\d/.test(line.typed) && fits(line.tokens, '^ (number|reps) tag $'))
      return asType('remark', statement);
    if (type !== 'doubt' || !fits(tokens, '^ number (word|manner|section)* vague times? $'))
      return statement;
    const listed = statements
      .slice(index)
      .filter((each) => ['work', 'rest'].includes(each.type) && each.line !== line);
    const { count } = tokens[0];
    return count > 1 && listed.length >= count ? { ...statement, type: 'remark' } : statement;
  });

function isHeading(work, { before, after }) {
  const next = after.find(({ type }) => ['work', 'format'].includes(type));
  if (isPreparation(work) && isBare(work)) {
    return [...before, ...after].some((other) => isWork(other) && hasAmount(other));
  }
  if (!next) return false;
  const { closer } = work.parts.at(-1);
  // "B) Lunges: bodyweight" has nothing under it when "C)" comes next.
  const isItem =
    work.line.numbering &&
    next.line !== work.line &&
    next.line.numbering === work.line.numbering &&
    next.line.depth === work.line.depth &&
    !work.line.text.endsWith(':');
  const headsList =
    (closer === 'colon' && !isItem) ||
    (next.line.depth > work.line.depth + 1 && !(givesAmounts(before) && work.line.gap === 1));
  if (isPreparation(work)) {
    const isInBrackets =
      work.parts.at(-1).aside &&
      !fits(work.parts[0].tokens, WORK) &&
      (!isWarmUp(work) ||
        after.some(
          ({ type, line }, index) =>
            index > 0 &&
            (['heading', 'format'].includes(type) || line.gap > 1) &&
            !line.tokens.some(isBookend),
        ));
    const isApart = next.line.numbering === 'letter' || work.line.text.endsWith('.');
    const isNext = after.find(({ type }) => type !== 'remark') === next;
    const isPart =
      next.format &&
      next.line.gap === 1 &&
      after.some(({ type, line }) => type === 'heading' && line.gap > 1 && MAIN.test(line.text));
    return (
      (isInBrackets || isPart || (headsList && !isApart)) &&
      isNext &&
      (!isWork(next) || hasAmount(next))
    );
  }
  if (
    !isBare(work) ||
    (fits(work.line.tokens, '(prose|verb) .* stop $') && !fits(work.line.tokens, FIGURE))
  )
    return false;
  const isMarked =
    /^\s*(#|\*\*)/.test(work.line.typed) && !(givesAmounts(before) && work.line.gap === 1);
  const namesRounds = next.format && !givesAmounts(before) && !isNamed(after.find(isWork) ?? work);
  if (headsList || isMarked || namesRounds || isQuoted(work.line)) return true;
  if (givesAmounts(before) && !isWork(before.findLast(({ type }) => type !== 'remark')))
    return false;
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
  const isCue =
    isBare(work) &&
    work.line.tokens.length > 1 &&
    (work.line.gap > before.at(-1)?.line.gap ||
      before.at(-1)?.type === 'remark' ||
      fits(work.line.tokens, '^ . . ? colon . .')) &&
    !after.some((each) => isWork(each) && hasAmount(each)) &&
    !fits(work.line.tokens, 'load|same') &&
    before.some((each) => isWork(each) && idsIn(each).includes(idsIn(work)[0]));
  if (isCue) return asType('remark', work);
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
  return asType(
    isListed && (work.opener !== 'plus' || namesMovement(tokensIn(work))) ? 'doubt' : 'remark',
    work,
  );
}

/** The "sprints" of "Rower sprints" are not a second exercise. */
function subjectsIn(work) {
  const [loose, exact] = partition(allOf(tokensIn(work), 'exercise'), 'loose');
  return (exact.length > 0 ? exact : loose).map(({ exerciseId }) => exerciseId);
}

/** "30s sprint" may be on any machine. */
const isOnlyEffort = (work) =>
  allOf(tokensIn(work), 'exercise|word').every(
    ({ loose, exerciseId }) => loose && exerciseId === 'run',
  );

/** Work with no name gets the `subject` that a heading or "Row:" above it gave. */
function withSubjects(statements) {
  let subject = null;
  let previous;
  return statements.map((statement) => {
    if (statement.type === 'heading' && statement.subject) subject = statement.subject;
    if (isWork(statement) && isWarmUp(statement) && !hasAmount(statement)) return statement;
    if (!isWork(statement)) return statement;
    const machine = subject && !isOnlyEffort(subject);
    if (isNamed(statement) && !isPreparation(statement) && !(machine && isOnlyEffort(statement))) {
      subject = hasAmount(statement) && !fits(statement.parts[0].tokens, WORK) ? statement : null;
      previous = statement;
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
        !other.parts[0].aside &&
        !(machine && isOnlyEffort(other)) &&
        !isPreparation(other) &&
        goesOn &&
        tokensIn(other)[0].start < tokensIn(statement)[0].start,
    );
    // In "lunges + 500m row + 1km at race pace" the last is unlikely to be a row.
    const onLine =
      (before.length > 1 ||
        before[0] !== statements.find((other) => isWork(other) && other.line === statement.line)) &&
      fits(tokensIn(statement), 'distance') &&
      statement.opener === 'plus'
        ? null
        : before.at(-1);
    // Unread words in front of it may have named another exercise.
    const followsWords = statements.some(
      ({ type, line, tokens }) =>
        (type === 'doubt' ||
          (type === 'remark' && fits(tokens, 'exercise|word')) ||
          (type === 'heading' && tokens.some(isAction))) &&
        line === statement.line &&
        tokens[0].start < tokensIn(statement)[0].start,
    );
    // Nothing else can be meant by "then 2 x 15".
    const above =
      fits(tokensIn(statement), '^ number times (number|reps) [^ distance time]* $') && previous;
    const named = onLine ?? (followsWords ? null : (subject ?? above));
    const [exerciseId, other] =
      named && !(named === onLine && isOnlyEffort(named)) ? subjectsIn(named) : [];
    return {
      ...statement,
      previousId: previous && idsIn(previous)[0],
      subjectId: other ? undefined : exerciseId,
      subjectTokens: named ? tokensIn(named) : undefined,
    };
  });
}

/** "On the rower" at the end of a line names the work before it. */
function withMachinesFirst(statements) {
  const ordered = [];
  for (const statement of statements) {
    const start = ordered.findIndex(({ line }) => line === statement.line);
    const tokens = isWork(statement) && start >= 0 ? tokensIn(statement) : [];
    if (
      fits(tokens, 'on exercise $') &&
      (tokens.length === 2 || ordered.slice(start).some((each) => isWork(each) && !isNamed(each)))
    )
      ordered.splice(start, 0, { ...asType('heading', statement), subject: statement });
    if (!fits(tokens, '^ on exercise $') || ordered[start].subject !== statement)
      ordered.push(statement);
  }
  return ordered;
}

export function readTogether(statements) {
  const joined = [
    withTitles,
    withoutStrayWords,
    withMachinesFirst,
    withAmountsJoined,
    withTimedLists,
    withProgressions,
    withListedNames,
  ].reduce((read, step) => step(read), statements);
  const settled = joined.map((statement, index) =>
    isWork(statement) &&
    !statement.printed &&
    !statement.isListed &&
    (isBare(statement) || isPreparation(statement))
      ? settleBare(statement, { before: joined.slice(0, index), after: joined.slice(index + 1) })
      : statement,
  );
  return withSubjects(withBookends(withCountsAsRemarks(withReversals(settled))));
}
