// Paste a plan's rules: the form, and what it would save.
import max from 'lodash/max.js';
import memoize from 'lodash/memoize.js';
import min from 'lodash/min.js';
import uniqBy from 'lodash/uniqBy.js';
import { addDays, daysBetween, formatDay, sundayOf } from '../../../utils/days.js';
import { formatNumber } from '../../../utils/numbers.js';
import { decodeText } from '../../../utils/tables.js';
import { readQuickAdd } from '../../parsing/quickAdd.js';
import { put } from '../../records/changes.js';
import { checkForm } from '../../records/fields.js';
import { LIMITS, fitsOneBlock } from '../../records/limits.js';
import { Block } from '../../records/schemas.js';
import { addSession } from '../schedule.js';
import { daySession, withHeading } from './daySession.js';
import { needingLook } from './doubts.js';
import { numberedWeekdays, placeEntries } from './place.js';
import { PLAN_LIMITS, TOO_LONG } from './readPlan.js';

const BARE_NUMBER = /^\d+([.,]\d+)?$/;
const BARE_DISTANCE = /^[\d.,–-]+ ?(km?|mi|miles?)$/i;
const OTHER_SPORT = /\b(bik|cycl|ride|swim|row|ski|walk|hik|cross|strength|gym|yoga)/i;
const USUAL_NAME = 'My plan';
const MESSAGE = /^(hi|hey|hello|dear|here)\b|[!?] /i;

/** Null leaves a choice to the plan. `edits` are pairs of a day's text as pasted and as corrected. */
export const BLANK_PASTE = {
  text: '',
  fileName: '',
  name: null,
  fit: null,
  startDate: null,
  keepWeekdays: true,
  weekdays: null,
  bareUnit: null,
  edits: [],
};

/** UTF-16 takes two bytes for each character. */
export const MOST_FILE_BYTES = PLAN_LIMITS.characters * 2 + 2;

/** A picked file as the form's { text, fileName }, or { error }. One too large has no `bytes`. */
export function readPlanFile({ name, bytes }) {
  const text = bytes && decodeText(bytes);
  if (/\.(xlsx?|numbers|ods|pdf|docx?)$/i.test(name) || text?.includes('\0')) {
    return {
      error: `“${name}” is not a CSV or text file. Save it as CSV, or copy its cells and paste them`,
    };
  }
  if (!bytes || text.length > PLAN_LIMITS.characters) return { error: TOO_LONG };
  if (!text.trim()) return { error: `“${name}” is empty` };
  return { text, fileName: name.replace(/\.\w+$/, '').replace(/[_-]+/g, ' ') };
}

/** Reads each distinct text once, however many weeks repeat it. */
export const dayReader = (athlete) => memoize((text) => readQuickAdd(text, athlete));

/** A day that is only "5" or "5 miles" is a run, unless its title names another sport. */
function spelledOut({ text, title }, unit) {
  const distance = text.replace(BARE_NUMBER, `$& ${unit}`);
  return OTHER_SPORT.test(title) ? text : distance.replace(BARE_DISTANCE, '$& run');
}

/** Takes as many of the `waiting` lines as fit after `lines`, a long one in parts. */
function filled(lines, { waiting, most }) {
  let text = lines.filter(Boolean).join('\n');
  while (waiting.length > 0) {
    const room = most - text.length - 1;
    const fits = waiting[0].length <= room;
    if (!fits && (waiting[0].length < most || room < most / 2)) break;
    const end = fits ? room : waiting[0].lastIndexOf(' ', room - 1) + 1 || room;
    const [taken, left] = [waiting[0].slice(0, end), waiting[0].slice(end)];
    waiting.splice(0, 1, ...(left ? [left] : []));
    text += text ? `\n${taken}` : taken;
  }
  return text;
}

/** Whole weeks where they fit, ending on race day where the plan does. */
function datesOver(days, { start, block, raceDate }) {
  const last = days.at(-1);
  const sunday = sundayOf(last);
  const end = raceDate >= last && raceDate <= addDays(sunday, 1) ? raceDate : sunday;
  const needed = [days[0], last, block.startDate, block.endDate];
  const whole = [...needed, block.startDate ?? start, last <= block.endDate ? last : end];
  const span = fitsOneBlock(min(whole), max(whole)) ? whole : needed;
  return { startDate: min(span), endDate: max(span) };
}

/**
 * What saving a `plan` from `readPlan` would do to `block`, which for a new one is { id, createdAt }
 * and otherwise has `sessions` already. Gives the `block`, its `rows` of { session, reading, text },
 * those that need a look (`looks`), how they were placed, and the `changes`, or else `errors`.
 */
export function readPasteForm(form, { plan, block, sessions, readDay, batchId, ...athlete }) {
  const { today, raceDate, facts, library, units } = athlete;
  const bareUnit = form.bareUnit ?? plan.unit ?? units.distanceUnit;
  const edits = new Map(form.edits);
  const entries = plan.entries.map((written) => {
    const entry = withHeading({ ...written, text: spelledOut(written, bareUnit) });
    const pasted = entry.text;
    const text = edits.get(pasted) ?? pasted;
    const reading = readDay(text);
    return {
      ...entry,
      pasted,
      text,
      reading,
      session: daySession({ ...entry, text }, { reading, facts, library, units }),
    };
  });
  const freeFrom = max([
    today,
    block.startDate,
    sessions.at(-1) && addDays(sessions.at(-1).date, 1),
  ]);
  const { placed, ...placing } = placeEntries(
    { ...plan, entries },
    { choices: form, today, freeFrom, raceDate },
  );

  const [heading] = plan.about;
  const isName = heading?.length <= LIMITS.blockName && !MESSAGE.test(heading);
  const ownName = isName ? heading : form.fileName.slice(0, LIMITS.blockName);
  const name = block.name ?? form.name ?? (ownName || USUAL_NAME);
  const waiting = plan.about.slice(heading === name ? 1 : 0);
  const shown = {
    ...{ source: 'manual', genStatus: 'none', ...block, name },
    ...datesOver(
      placed.map(({ date }) => date),
      { ...placing, block, raceDate },
    ),
    description: filled([block.description], { waiting, most: LIMITS.blockDescription }),
  };

  const added = [];
  const rows = placed.map(({ session: content, date, weekNotes, ...row }, index) => {
    waiting.unshift(...weekNotes);
    const notes = filled(content.notes, { waiting, most: LIMITS.sessionNotes });
    const passed = date < today;
    const values = { id: `${batchId}-${index}`, notes, skipped: Boolean(passed || row.displaced) };
    const session = addSession(
      { ...content, ...values },
      { block: shown, date, sessions: [...sessions, ...added] },
    );
    added.push(session);
    const isOver = notes.length > LIMITS.sessionNotes;
    const problem =
      row.reading.error ??
      (isOver && `Keep its notes to ${formatNumber(LIMITS.sessionNotes)} characters`);
    return { ...row, session, passed, isOver, problem };
  });

  const { errors = {} } = checkForm(Block, shown);
  if (errors.endDate)
    errors.plan = `${errors.endDate}, and this would be ${Math.ceil((daysBetween(shown.startDate, shown.endDate) + 1) / 7)}. Paste it in parts`;
  const over = rows.find(({ isOver }) => isOver);
  if (over) errors.plan ??= `Shorten the session on ${formatDay(over.session.date)} first`;
  if (waiting.length > 0)
    errors.plan ??=
      'There is more text around the sessions than their notes can hold. Take some out';

  const exercises = uniqBy(
    rows.flatMap(({ reading }) => reading.newExercises),
    'exercise.id',
  );
  const isUnchanged = ['startDate', 'endDate', 'description'].every(
    (field) => shown[field] === block[field],
  );
  const changes = [
    ...(isUnchanged ? [] : [put('blocks', shown)]),
    ...exercises.map(({ exercise }) => put('exercises', exercise)),
    ...added.map((session) => put('plannedSessions', session)),
  ];
  return {
    ...placing,
    block: shown,
    rows,
    looks: needingLook(rows),
    weekdays: numberedWeekdays(entries, form.weekdays),
    bareUnit: plan.entries.some(({ text }) => BARE_NUMBER.test(text)) ? bareUnit : null,
    errors,
    changes: Object.keys(errors).length ? null : changes,
  };
}
