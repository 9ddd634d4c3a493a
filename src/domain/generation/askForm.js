// The questions asked before a block is planned, as the form holds them.
import clamp from 'lodash/clamp.js';
import countBy from 'lodash/countBy.js';
import isEqual from 'lodash/isEqual.js';
import max from 'lodash/max.js';
import pickBy from 'lodash/pickBy.js';
import union from 'lodash/union.js';
import uniqBy from 'lodash/uniqBy.js';
import * as v from 'valibot';
import { EQUIPMENT } from '../../data/vocabulary.js';
import { mondayOf } from '../../utils/days.js';
import { readNumber, roundTo } from '../../utils/numbers.js';
import { fromMetres, toMetres } from '../../utils/units.js';
import { checkForm, text } from '../records/fields.js';
import { LIMITS } from '../records/limits.js';
import { lifeToForm, readLifeForm } from './lifeForm.js';
import { weekdaysOf } from './outlining.js';

export const WEEKDAYS = { 1: 'Mon', 2: 'Tue', 3: 'Wed', 4: 'Thu', 5: 'Fri', 6: 'Sat', 7: 'Sun' };
const EVERY_DAY = Object.keys(WEEKDAYS);
const FULL_GYM = Object.keys(EQUIPMENT);
export const USUAL_SESSIONS_PER_WEEK = 4;

const Note = v.object({ note: text(LIMITS.focusNote) });

// "Sat" and "sun" are also words, so they count only where a day would stand.
const DAYS_IN_WORDS = [
  /\b((mon|tues|wednes|thurs|fri|satur|sun|week)days?|week-?ends?|mon|tues?|weds?|thu(rs?)?|fri)\b/i,
  /\b(on|every|except|never|no)\s+(sat|sun)s?\b|\bsat\W+(or\s+|and\s+)?sun\b|\b(sat|sun)s?\s+off\b/i,
];

/** Whether a note asks for days, which only the day picker can set. */
export const namesDays = (note) => DAYS_IN_WORDS.some((pattern) => pattern.test(note));

/** Running figures in metres, as the form's two fields. */
export function runningToForm(figures, distanceUnit) {
  const typed = (metres = null) =>
    metres === null ? '' : String(roundTo(fromMetres(metres, distanceUnit), 1));
  return { weeklyRun: typed(figures?.weeklyRunM), longestRun: typed(figures?.longestRunM) };
}

/** The same from the logs, or null while they are too few to overrule what the athlete said. */
export const loggedRunning = (facts, distanceUnit) =>
  !facts.fewLogs && facts.weeklyRunM ? runningToForm(facts, distanceUnit) : null;

/** The count and the weekdays that a block trains on now, whatever was last asked of another. */
export function ownDaysOf({ block, sessions }) {
  const training = uniqBy(
    sessions.filter(({ purpose }) => purpose !== 'race'),
    'date',
  );
  const fullestWeek = max(Object.values(countBy(training, ({ date }) => mondayOf(date))));
  const asked = block.generation?.prefs;
  const sessionsPerWeek = asked?.sessionsPerWeek ?? clamp(fullestWeek ?? 0, 2, 7);
  const since = block.generation?.fromDate ?? block.startDate;
  const days = [...training, ...(block.generation?.openings ?? [])];
  const used = weekdaysOf(days.filter(({ date }) => date >= since));
  const trainingDays =
    used.length < sessionsPerWeek ? asked?.trainingDays : used.slice(0, sessionsPerWeek).sort();
  return { sessionsPerWeek, trainingDays };
}

/** A replan's answers for next time. Days that only echo the block's own are no limit on another. */
export function rememberedOfReplan(prefs, { plan, stated }) {
  const areOwnDays = isEqual(prefs.trainingDays, ownDaysOf(plan).trainingDays);
  const trainingDays = stated?.trainingDays ?? null;
  const haveRoom = !trainingDays || trainingDays.length >= prefs.sessionsPerWeek;
  return areOwnDays && haveRoom ? { ...prefs, trainingDays } : prefs;
}

export const limitsToForm = (prefs) => ({
  equipment: prefs?.equipment ?? FULL_GYM,
  avoid: prefs?.avoid ?? [],
});

export const readLimits = ({ equipment, avoid }) => ({
  equipment: equipment.length === FULL_GYM.length ? null : equipment,
  avoid,
});

export const noteError = (note) => checkForm(Note, { note: note.trim() }).errors?.note;

/** Last time's answers, with the running figures taken from the logs once they tell them. */
export function newAskForm({ prefs, facts, units, note = '' }) {
  const { distanceUnit, weightUnit } = units;
  return {
    sessionsPerWeek: prefs?.sessionsPerWeek ?? USUAL_SESSIONS_PER_WEEK,
    note,
    trainingDays: prefs?.trainingDays?.map(String) ?? EVERY_DAY,
    sessionMinutes: prefs?.sessionMinutes ?? null,
    longDay: prefs?.longDay ?? null,
    longMinutes: prefs?.longMinutes ?? null,
    emphasis: prefs?.emphasis ?? [],
    distanceUnit,
    ...(loggedRunning(facts, distanceUnit) ?? runningToForm(prefs, distanceUnit)),
    ...limitsToForm(prefs),
    ...lifeToForm(prefs, { today: facts.today, weightUnit }),
  };
}

function readDistance(typed, unit) {
  const { value, error } = readNumber(typed.trim().toLowerCase().replace(unit, ''));
  if (error || value === null) return { value: null, error };
  const most = Math.floor(fromMetres(LIMITS.distanceM, unit));
  return value > most
    ? { value: null, error: `Enter 0 to ${most} ${unit}` }
    : { value: toMetres(value, unit) };
}

/** Gives { prefs, errors }. A field in error is left to the outline, so `prefs` can always be previewed. */
export function readAskForm(form) {
  const { sessionsPerWeek, sessionMinutes, longDay, longMinutes, emphasis } = form;
  const life = readLifeForm(form);
  const weekly = readDistance(form.weeklyRun, form.distanceUnit);
  const longest = readDistance(form.longestRun, form.distanceUnit);
  const fixedDays = life.prefs.fixedSessions.map(({ weekday }) => weekday);
  const days = union(form.trainingDays.map(Number), fixedDays).sort();
  const tooFewDays = days.length < sessionsPerWeek;
  const errors = {
    note: noteError(form.note),
    sessionsPerWeek:
      fixedDays.length >= sessionsPerWeek &&
      `Weekly classes count too, so choose at least ${fixedDays.length + 1}`,
    trainingDays:
      tooFewDays && `Choose at least ${sessionsPerWeek} days, or fewer sessions per week`,
    longDay: longDay && !days.includes(longDay) && 'Choose one of the days you can train',
    weeklyRun: weekly.error,
    longestRun: longest.error,
    ...life.errors,
  };
  return {
    prefs: {
      sessionsPerWeek,
      trainingDays: tooFewDays || days.length === EVERY_DAY.length ? null : days,
      sessionMinutes,
      longDay: errors.longDay ? null : longDay,
      longMinutes,
      emphasis,
      weeklyRunM: weekly.value,
      longestRunM: longest.value,
      ...readLimits(form),
      ...life.prefs,
    },
    errors: pickBy(errors),
  };
}
