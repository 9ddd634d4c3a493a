// What a plan must fit around, as the form holds it: weekly classes, trips, other races and lifts.
import mapKeys from 'lodash/mapKeys.js';
import mapValues from 'lodash/mapValues.js';
import pickBy from 'lodash/pickBy.js';
import * as v from 'valibot';
import { addDays } from '../../utils/days.js';
import { readMinutes } from '../../utils/durations.js';
import { readNumber } from '../../utils/numbers.js';
import { fromKg, toKg } from '../../utils/units.js';
import { checkForm } from '../records/fields.js';
import { LIMITS } from '../records/limits.js';
import { PlanPrefs, STATED_LIFTS } from '../records/planPrefs.js';

export const TRAINING_AWAY = { none: 'Rest', bare: 'No kit', kit: 'Some kit' };

/** What each list's new entry starts as. */
export const BLANKS = {
  fixedSessions: { title: '', weekday: 2, type: 'mixed', minutes: '60', intensity: 'hard' },
  away: { from: null, to: null, training: 'bare', kit: ['weights'] },
  otherRaces: { date: null, title: '' },
};

export const usualTitleOf = ({ type }) => (type === 'run' ? 'Run club' : 'Class');

/** A trip's new first day. Until it has a last day after that, it lasts a week. */
export const withFirstDay = ({ to }, from) => ({ from, to: to >= from ? to : addDays(from, 6) });

function awayToForm({ from, to, kit }) {
  if (kit?.length) return { from, to, training: 'kit', kit };
  return { ...BLANKS.away, from, to, training: kit ? 'bare' : 'none' };
}

/** Trips and races that are over are left out. */
export function lifeToForm(prefs, { today, weightUnit }) {
  const { fixedSessions = [], away = [], otherRaces = [], lifts = [] } = prefs ?? {};
  function liftToForm(id) {
    const lift = lifts.find(({ exerciseId }) => exerciseId === id);
    if (!lift) return { load: '', reps: '' };
    return { load: String(fromKg(lift.loadKg, weightUnit)), reps: String(lift.reps) };
  }
  return {
    fixedSessions: fixedSessions.map((each) => ({ ...each, minutes: String(each.minutes) })),
    away: away.filter(({ to }) => to >= today).map(awayToForm),
    otherRaces: otherRaces.filter(({ date }) => date >= today),
    weightUnit,
    lifts: Object.fromEntries(STATED_LIFTS.map((id) => [id, liftToForm(id)])),
  };
}

// Each gives what to check and any errors of its own, or null for an entry that says nothing yet.
const READERS = {
  fixedSessions(typed) {
    const minutes = readMinutes(typed.minutes);
    const title = typed.title.trim() || usualTitleOf(typed);
    return {
      input: { ...typed, title, minutes: minutes.value ?? undefined },
      errors: { minutes: minutes.error },
    };
  },
  away: ({ from, to, training, kit }) =>
    (from || to) && { input: { from, to, kit: { none: null, bare: [], kit }[training] } },
  otherRaces: ({ date, title }) =>
    (date || title.trim()) && { input: { date, title: title.trim() } },
  lifts(typed, { key: exerciseId, weightUnit }) {
    const load = readNumber(typed.load.toLowerCase().replace(new RegExp(`${weightUnit}s?`), ''));
    if (load.value === null) return null;
    const reps = readNumber(typed.reps);
    const loadKg = toKg(load.value ?? 0, weightUnit);
    const [least, most] = [1, LIMITS.loadKg].map((limit) => fromKg(limit, weightUnit));
    const range = `Enter ${Math.ceil(least)} to ${Math.floor(most)} ${weightUnit}`;
    return {
      input: { exerciseId, loadKg, reps: reps.value ?? undefined },
      errors: {
        loadKg: load.error ?? ((load.value < least || load.value > most) && range),
        reps: reps.error,
      },
    };
  },
};

/** Gives { prefs, errors }, with errors keyed as "away.0.to". An entry in error is left out. */
export function readLifeForm(form) {
  const errors = {};
  const prefs = mapValues(READERS, (reader, list) =>
    Object.entries(form[list]).flatMap(([key, typed]) => {
      const read = reader(typed, { key, weightUnit: form.weightUnit });
      if (!read) return [];
      const checked = checkForm(v.unwrap(PlanPrefs.entries[list]), [read.input]);
      const found = Object.entries({
        ...mapKeys(checked.errors, (_, path) => path.split('.').at(-1)),
        ...pickBy(read.errors),
      });
      for (const [field, message] of found) errors[`${list}.${key}.${field}`] = message;
      return found.length > 0 ? [] : checked.value;
    }),
  );
  return { prefs, errors };
}

/** The errors of one entry, such as "away.0", by field. */
export function errorsUnder(errors, path) {
  const own = pickBy(errors, (_, key) => key.startsWith(`${path}.`));
  return mapKeys(own, (_, key) => key.slice(path.length + 1));
}
