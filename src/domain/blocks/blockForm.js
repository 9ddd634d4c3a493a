// The Block Form's rules: its starting values, and the changes that saving it makes.
import pick from 'lodash/pick.js';
import { addDays, daysBetween, formatDay } from '../../utils/days.js';
import { countOf, listOf } from '../../utils/words.js';
import { shiftedOpenings, withOpenings } from '../generation/refit.js';
import { put } from '../records/changes.js';
import { checkForm } from '../records/fields.js';
import { LIMITS, fitsOneBlock } from '../records/limits.js';
import { Block } from '../records/schemas.js';
import { refitSessions } from './stranded.js';

export const WEEK_CHOICES = [4, 8, 12, 16];
const USUAL_WEEKS = 12;
const FIELDS = ['name', 'description', 'startDate', 'endDate', 'source', 'writeId'];

const endAfter = (startDate, weeks) => addDays(startDate, weeks * 7 - 1);

/** Whether one block can run from this day through race day. */
export const canReachRace = (startDate, raceDate) =>
  Boolean(raceDate) && raceDate >= startDate && fitsOneBlock(startDate, raceDate);

// `weeks` is a length chosen by chip, which a new start date keeps.
export const withLength = ({ startDate }, weeks) => ({
  weeks,
  endDate: endAfter(startDate, weeks),
});
export const withEnd = (endDate) => ({ weeks: null, endDate });
export const withStart = ({ weeks }, startDate) => ({
  startDate,
  shiftDays: 0,
  ...(weeks && withLength({ startDate }, weeks)),
});

function defaultEnd(today, raceDate) {
  if (!raceDate || raceDate <= today) return withLength({ startDate: today }, USUAL_WEEKS);
  return withEnd(canReachRace(today, raceDate) ? raceDate : addDays(today, LIMITS.blockDays - 1));
}

/** "Race build to 17 Apr", or "Training to 3 Apr" for a block that stops short of a race. */
export function suggestedName({ startDate, endDate }, raceDate) {
  const races = raceDate > startDate && raceDate <= endDate;
  return `${races ? 'Race build' : 'Training'} to ${formatDay(races ? raceDate : endDate, 'd MMM')}`;
}

/** A block for the planner, but for its `id` and `createdAt`, from today through race day. */
export function suggestedBlock({ today, raceDate }) {
  const dates = { startDate: today, endDate: defaultEnd(today, raceDate).endDate };
  return { ...dates, name: suggestedName(dates, raceDate), source: 'planner', genStatus: 'none' };
}

/** The form for a block, or for a new one that runs from today through race day. */
export function blockToForm(block, { today, raceDate }) {
  const values = block
    ? { ...pick(block, FIELDS), weeks: null }
    : {
        name: '',
        description: '',
        source: 'manual',
        startDate: today,
        ...defaultEnd(today, raceDate),
      };
  return { ...values, shiftDays: 0, fixes: [] };
}

/**
 * Reads the form over `block`, which for a new one is just { id, createdAt }. Gives `errors` by
 * field, or else the `changes` to commit; and, once the dates are valid, the sessions' `refit`.
 */
export function readBlockForm(form, { block, sessions, ...begun }) {
  const fields = { ...pick(form, FIELDS), description: form.description.trim() };
  const { value, errors = {} } = checkForm(Block, {
    genStatus: 'none',
    ...block,
    ...fields,
    source: block.source ?? form.source,
  });
  if (errors.startDate || errors.endDate) return { errors };

  const refit = refitSessions(sessions, { ...form, ...begun });
  if (refit.unsettled) {
    errors.sessions = `Move or delete ${countOf(refit.unsettled, 'session')} before saving`;
  }
  if (Object.keys(errors).length) return { errors, refit };
  const openings = shiftedOpenings(value, { days: form.shiftDays, moved: refit.movable });
  const saved = { ...withOpenings(value, openings), writeId: form.writeId };
  return { changes: [put('blocks', saved), ...refit.changes], refit };
}

/** "11 weeks and 6 days, ending on race day". */
export function describeLength({ startDate, endDate }, raceDate) {
  const days = daysBetween(startDate, endDate) + 1;
  const length = listOf(
    [
      days >= 7 && countOf(Math.floor(days / 7), 'week'),
      days % 7 && countOf(days % 7, 'day'),
    ].filter(Boolean),
  );
  if (endDate === raceDate) return `${length}, ending on race day`;
  if (!raceDate || raceDate < endDate) return length;
  return `${length}, ending ${countOf(daysBetween(endDate, raceDate), 'day')} before your race`;
}
