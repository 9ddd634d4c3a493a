// Quick add: a typed line or a pasted workout becomes work, notes and questions.
// docs/quick-add.md follows the steps, which are in ./workout.
import compact from 'lodash/compact.js';
import { unicodePattern } from '../../utils/letters.js';
import { formatNumber } from '../../utils/numbers.js';
import { assembleWork } from '../items/items.js';
import { BUILT_IN_LIBRARY } from '../library/library.js';
import { resolveItem } from '../plan/resolve.js';
import { LIMITS, TOO_MANY_ITEMS } from '../records/limits.js';
import { orRefusal, refuse } from './refusal.js';
import { linesAside } from './workout/asides.js';
import { doubtNoted, doubtUnplaced, noteOverruled } from './workout/audit.js';
import { gatherBlocks } from './workout/blocks.js';
import { withMovesNoted } from './workout/bookends.js';
import { markCommentary } from './workout/commentary.js';
import { itemsOf } from './workout/groups.js';
import { impliedBy } from './workout/implied.js';
import { withLegends } from './workout/legend.js';
import { askWhatIsListed } from './workout/listQuestions.js';
import { askAmounts, withMembers } from './workout/members.js';
import { withNeighbours } from './workout/neighbours.js';
import { withInnerRoundsWrittenOut } from './workout/nesting.js';
import { withParts } from './workout/parts.js';
import { filledPlaceholder, withTurns } from './workout/placeholders.js';
import { printedWork } from './workout/printed.js';
import { startReport } from './workout/report.js';
import { placeRests } from './workout/rests.js';
import { FIGURE, fits } from './workout/shapes.js';
import { plainLines } from './workout/spelling.js';
import { statementsOf } from './workout/statements.js';
import { readTogether } from './workout/subjects.js';
import { failsAsWork } from './workout/titles.js';
import { tokensOf } from './workout/tokens.js';
import { withoutTotals } from './workout/totals.js';
import { withSetsAsTurns } from './workout/turns.js';
import { askDeathBy, reportUnread } from './workout/unread.js';
import { chooseVariantLines, otherVersions } from './workout/variants.js';
import { withWindows } from './workout/windows.js';
import { hasAmount, isWork } from './workout/works.js';

const MOST_CHARACTERS = 8000;
const MOST_LINES = 300;
const TITLE_MARKS = unicodePattern(String.raw`^[\s\p{Cf}#*_"“]+|[\s*_:"”]+$`, 'g');
const METRIC = { weightUnit: 'kg', distanceUnit: 'km' };
const NOTHING = {
  items: [],
  groups: [],
  title: '',
  notes: [],
  unread: [],
  questions: [],
  newExercises: [],
};

function readStatements(lines, context) {
  const { library, division, report } = context;
  for (const line of lines) {
    const tokens = orRefusal(() => tokensOf(line, context));
    if (tokens.error) report.doubt(line, tokens.error);
    line.tokens = tokens.error ? [] : tokens;
    line.written = line.tokens;
  }
  const others = otherVersions(lines, division);
  chooseVariantLines(lines, context);
  const aside = new Set([...others, ...linesAside(lines)]);
  markCommentary(lines);
  const printed = compact(lines.map((line, index) => printedWork(lines.slice(index))));
  const said = lines.flatMap((line) => {
    const work = printed.find((each) => each.lines.includes(line));
    if (work) return work.line === line ? [work] : [];
    return aside.has(line) ? [] : statementsOf(line);
  });
  if (said.filter(isWork).length > MOST_LINES) refuse(TOO_MANY_ITEMS);
  const statements = withTurns(
    readTogether(withLegends(withMovesNoted(said, lines), { aside, library })),
  );
  const filled = filledPlaceholder(statements);
  for (const statement of statements) {
    if (['heading', 'remark'].includes(statement.type)) statement.tokens.forEach(report.note);
    if (statement.type === 'doubt' && statement !== filled) reportUnread(statement, context);
  }
  return statements;
}

function readItems(statements, context) {
  const { report } = context;
  const parts = withParts(
    gatherBlocks(withInnerRoundsWrittenOut(statements, report), report),
    report,
  );
  const gathered = withoutTotals(
    parts.map((block) => withSetsAsTurns(withMembers(block, context))),
    report,
  );
  askWhatIsListed(gathered, report);
  placeRests(gathered, report);
  const blocks = gathered
    .filter(({ members }) => members.length > 0)
    .flatMap((block) =>
      withNeighbours(block, { placeholder: filledPlaceholder(statements), report }),
    );
  const items = blocks.flatMap((block, index) =>
    itemsOf(block, {
      id: `g${index + 1}`,
      next: blocks[index + 1],
      isOnly: blocks.length === 1,
      report,
    }),
  );
  for (const { headers, members } of gathered) {
    const isUnsure = members.length === 0 || headers.some(({ line }) => report.doubts(line));
    if (isUnsure) headers.forEach(({ line }) => report.noteLine(line));
  }
  // A list of bare names is a way to pick exercises, whose figures are filled in afterwards.
  if (statements.some((each) => each.type === 'format' || (isWork(each) && hasAmount(each)))) {
    askAmounts(
      blocks.flatMap(({ members }) => members),
      report,
    );
  }
  return items;
}

/** A figure that was written stands, and a pace is not added to a distance with its time. */
function withOwnFigures(item, athlete) {
  if (!athlete.library.has(item.exerciseId)) return item;
  const resolved = resolveItem(item, athlete);
  const fill = (written, { loadKg, paceSecPerKm }) => ({
    ...written,
    ...(loadKg && !written.loadKg && !item.loadKg && { loadKg }),
    ...(paceSecPerKm &&
      !written.paceSecPerKm &&
      !item.paceSecPerKm &&
      !(item.distanceM && item.durationSec) && { paceSecPerKm }),
  });
  const each = item.each?.map((row, index) => fill(row, resolved.each[index]));
  const typed = [item, ...(item.each ?? [])].some((written) => {
    const { loadKg, paceSecPerKm, each: rows, ...asked } = { ...item, ...written };
    const ours = resolveItem(asked, athlete);
    return (
      (asked.effort && paceSecPerKm && !(Math.abs(paceSecPerKm - ours.paceSecPerKm) < 1)) ||
      (asked.loadShare && loadKg && !(Math.abs(loadKg - ours.loadKg) < 0.1))
    );
  });
  return { ...fill(item, resolved), ...(each && { each }), ...(typed && { typed }) };
}

function titleOf([first], { working, unread }) {
  const [, given] = /^title: *(.*)/i.exec(first?.typed) ?? [];
  if (given) return given.trim().slice(0, LIMITS.sessionTitle);
  if (
    !first ||
    working.has(first) ||
    unread[0]?.line === first.number ||
    fits(first.tokens, 'note|verb|comment')
  )
    return '';
  const title = first.typed.replace(TITLE_MARKS, '');
  return title.length <= LIMITS.sessionTitle && !/^warm.?up(:|$)/i.test(title) ? title : '';
}

function readLines(lines, options) {
  const { library, facts, date, now = 0 } = options;
  const units = { ...METRIC, ...options.units };
  const division = options.division ?? facts?.division ?? 'openMen';
  const report = startReport(library);

  const statements = orRefusal(() => readStatements(lines, { library, units, division, report }));
  if (statements.error) return { ...NOTHING, error: statements.error };
  const works = statements.filter(isWork);
  const inList = works.length > 1 || statements.some(({ type }) => type === 'format');
  const implied = impliedBy(lines, works, library);
  const items = readItems(statements, {
    library,
    units,
    division,
    now,
    inList,
    implied,
    report,
  });
  if (items.length > LIMITS.sessionItems) {
    return { ...NOTHING, error: TOO_MANY_ITEMS };
  }
  askDeathBy(lines, { items, report });
  for (const line of items.length === 0 && !lines.some(report.doubts) ? lines : []) {
    if (fits(line.tokens, FIGURE)) report.doubt(line, 'Name an exercise, like 100 wall balls 6kg');
  }
  noteOverruled(statements, { items, report });
  doubtUnplaced(lines, { statements, items, library, report });

  const working = new Set([
    ...statements
      .filter(({ type }) => !['heading', 'remark'].includes(type))
      .map(({ line }) => line),
    ...works.flatMap(({ parts }) =>
      parts.filter(({ isLabel }) => !isLabel).map(({ tokens }) => tokens[0].line),
    ),
  ]);
  doubtNoted(lines, { working, items, report });
  const said = report.finish(lines, working);
  const athlete = { library, units, date, facts: { ...facts, division } };
  return {
    ...assembleWork(items.map((item) => withOwnFigures(item, athlete))),
    title: titleOf(lines, { working, unread: said.unread }),
    ...said,
  };
}

/**
 * The work in `text` as { items, groups }, beside:
 * - `title`, its first line if that is a heading;
 * - `notes`, its headings, remarks and unread lines as typed;
 * - `unread`, { line, text, reason, choices } for each line that was not read whole;
 * - `questions`, those of them with choices, each a { label, text } to put in the line's place;
 * - `newExercises`, { exercise, line, text, choices } for names that the library lacks.
 * Past a limit there is only an `error`. `facts` are those of `athleteFacts`, which turn efforts
 * and percentages into figures for the session's `date`, and `now` dates the new exercises.
 */
export function readQuickAdd(text, options = {}) {
  if (text.length > MOST_CHARACTERS) {
    return { ...NOTHING, error: `Keep this to ${formatNumber(MOST_CHARACTERS)} characters` };
  }
  const { library = BUILT_IN_LIBRARY } = options;
  const lines = withWindows(plainLines(text, library));
  if (lines.length > MOST_LINES) return { ...NOTHING, error: `Keep this to ${MOST_LINES} lines` };
  const reading = readLines(lines, { ...options, library });
  if (reading.error || lines.length < 2 || !failsAsWork(lines, reading)) return reading;
  const [first, ...others] = withWindows(plainLines(text, library));
  const titled = readLines([{ ...first, isTitle: true }, ...others], { ...options, library });
  return titled.items.length > 0 && titled.unread.length <= reading.unread.length
    ? titled
    : reading;
}
