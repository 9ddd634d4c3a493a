// The questions asked before generating, as the form holds them.
import * as v from 'valibot';
import { EQUIPMENT, MOVEMENTS } from '../../data/vocabulary.js';
import { readNumber, roundTo } from '../../utils/numbers.js';
import { fromMetres, toMetres } from '../../utils/units.js';
import { countOf, listOf } from '../../utils/words.js';
import { checkForm, text } from '../records/fields.js';
import { LIMITS } from '../records/limits.js';

export const WEEKDAYS = { 1: 'Mon', 2: 'Tue', 3: 'Wed', 4: 'Thu', 5: 'Fri', 6: 'Sat', 7: 'Sun' };
const EVERY_DAY = Object.keys(WEEKDAYS);
const FULL_GYM = Object.keys(EQUIPMENT);
const DEFAULT_SESSIONS_PER_WEEK = 4;

const Note = v.object({ note: text(LIMITS.focusNote) });

/** Last time's answers, with the running figures taken from the logs when they give any. */
export function newAskForm({ prefs, facts, units, note = '' }) {
  const { distanceUnit } = units;
  const distanceText = (metres = null) =>
    metres === null ? '' : String(roundTo(fromMetres(metres, distanceUnit), 1));
  return {
    sessionsPerWeek: prefs?.sessionsPerWeek ?? DEFAULT_SESSIONS_PER_WEEK,
    note,
    trainingDays: prefs?.trainingDays?.map(String) ?? EVERY_DAY,
    sessionMinutes: prefs?.sessionMinutes ?? null,
    equipment: prefs?.equipment ?? FULL_GYM,
    avoid: prefs?.avoid ?? [],
    distanceUnit,
    weeklyRun: distanceText(facts.weeklyRunM ?? prefs?.weeklyRunM),
    longestRun: distanceText(facts.longestRunM ?? prefs?.longestRunM),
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
  const { sessionsPerWeek, trainingDays, sessionMinutes, equipment, avoid } = form;
  const weekly = readDistance(form.weeklyRun, form.distanceUnit);
  const longest = readDistance(form.longestRun, form.distanceUnit);
  const tooFewDays = trainingDays.length < sessionsPerWeek;
  const anyDay = tooFewDays || trainingDays.length === EVERY_DAY.length;
  return {
    prefs: {
      sessionsPerWeek,
      trainingDays: anyDay ? null : trainingDays.map(Number).sort(),
      sessionMinutes,
      equipment: equipment.length === FULL_GYM.length ? null : equipment,
      avoid,
      weeklyRunM: weekly.value,
      longestRunM: longest.value,
    },
    errors: {
      ...checkForm(Note, { note: form.note.trim() }).errors,
      ...(tooFewDays && {
        trainingDays: `Choose at least ${sessionsPerWeek} days, or fewer sessions per week`,
      }),
      ...(weekly.error && { weeklyRun: weekly.error }),
      ...(longest.error && { longestRun: longest.error }),
    },
  };
}

function describeEquipment(equipment) {
  if (!equipment) return 'Full gym';
  return equipment.length ? `${countOf(equipment.length, 'kind')} of equipment` : 'No equipment';
}

/** "Full gym · No jumping or lunging". */
export function describeLimits({ equipment, avoid }) {
  const avoided = avoid.map((movement) => MOVEMENTS[movement].toLowerCase());
  return describeEquipment(equipment) + (avoid.length ? ` · No ${listOf(avoided, 'or')}` : '');
}

/** The folded answers in one line. */
export const describePrefs = (prefs) =>
  [
    prefs.trainingDays?.map((day) => WEEKDAYS[day]).join(', ') ?? 'Any day',
    prefs.sessionMinutes && `${prefs.sessionMinutes} min`,
    describeLimits(prefs),
  ]
    .filter(Boolean)
    .join(' · ');
