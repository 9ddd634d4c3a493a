// Days of rest or away from home, and training round a movement that hurts.
import max from 'lodash/max.js';
import { MOVEMENTS } from '../../../data/vocabulary.js';
import { addDays } from '../../../utils/days.js';
import { listOf } from '../../../utils/words.js';
import { shorten } from '../../ai/shorten.js';
import { USUAL_SESSIONS_PER_WEEK } from '../../generation/askForm.js';
import { isSession, newItem, withItems } from '../../items/items.js';
import { exerciseFault, placeOf } from '../../plan/itemRules.js';
import { isRunningType } from '../../plan/kinds.js';
import { avoidedIn, isAllowed } from '../../plan/substitutes.js';
import { exerciseOf, isMobility, isRun, sessionMinutes, setSeconds } from '../../plan/volume.js';
import { MACHINES, machineSeconds } from '../../planner/context.js';
import { patch } from '../../records/changes.js';
import { LIMITS } from '../../records/limits.js';
import { PREF_LIMITS } from '../../records/planPrefs.js';
import { openBetween, plannedBetween, sessionsAfter } from '../training.js';
import { pickUp } from './load.js';

/** Skips these days, and makes the way back gentle. */
export function rest({ from, to }, training) {
  const { logs, today } = training;
  const skipped = openBetween({ from, to }, training).map((session) => ({
    ...session,
    skipped: true,
  }));
  const lastDay =
    max([
      logs.find(isSession)?.date,
      plannedBetween(training.sessions, { from: today, to: addDays(from, -1) }).at(-1)?.date,
    ]) ?? addDays(from, -1);
  const sessions = sessionsAfter(training.sessions, { revised: skipped });
  const { revised = [] } = pickUp({ from: addDays(to, 1), lastDay }, { ...training, sessions });
  return { revised: [...skipped, ...revised] };
}

/** The same time on a machine, at the same effort. */
const offFeet = (item, { machine, ...training }) =>
  newItem(machine, {
    ...placeOf(item),
    durationSec: machineSeconds(setSeconds(item, training)),
    note: 'In place of running, at the same effort.',
  });

/** The session without what these `options` rule out, or skipped when that is all of it. */
function restricted(session, options, training) {
  const { library } = training;
  const barred = session.items.filter((item) => exerciseFault(item, { library, options }));
  if (barred.length === 0) {
    const isRuledOut = isRunningType(session.type) && options.avoid.includes('running');
    return isRuledOut ? { ...session, skipped: true } : session;
  }

  const machine = Object.keys(MACHINES)
    .map((id) => library.get(id))
    .find((exercise) => isAllowed(exercise, options));
  const inPlaceOf = (item) =>
    isRun(item, library) && machine
      ? offFeet(item, { ...training, machine })
      : (exerciseFault(item, { library, options }).fixed ?? []);
  const { items, groups } = withItems(
    session,
    session.items.flatMap((item) => (barred.includes(item) ? inPlaceOf(item) : item)),
  );
  if (items.every((item) => isMobility(item, library))) return { ...session, skipped: true };

  const lost =
    sessionMinutes({ ...session, minutes: null }, library) -
    sessionMinutes({ items, groups }, library);
  const avoided = new Set(barred.map((item) => avoidedIn(exerciseOf(item, library), options)));
  const lacking = [...avoided].map((movement) => MOVEMENTS[movement]?.toLowerCase() ?? 'kit');
  const renamed =
    avoided.has('running') && machine
      ? session.title.replace(/\brun( and strides)?\b/, MACHINES[machine.id])
      : session.title;
  const title = renamed === session.title ? `${renamed}, no ${listOf(lacking, 'or')}` : renamed;
  return {
    ...session,
    items,
    groups,
    title: shorten(title, LIMITS.sessionTitle),
    type: avoided.has('running') && isRunningType(session.type) ? 'mixed' : session.type,
    minutes: session.minutes && Math.max(5, session.minutes - Math.max(0, lost)),
  };
}

/** What it changes counts as the athlete's own, so that no replan brings the movement back. */
export function avoid({ movements, ...days }, training) {
  const { equipment, avoid: always = [] } = training.profile.planPrefs ?? {};
  const options = { equipment, avoid: [...movements, ...always] };
  const hasOne = (session) =>
    session.items.length === 0 ||
    session.items.some((item) =>
      avoidedIn(exerciseOf(item, training.library), { avoid: movements }),
    );
  return {
    revised: openBetween(days, training)
      .filter(hasOne)
      .map((session) => {
        const safe = restricted(session, options, training);
        return safe === session ? session : { ...safe, edited: true };
      }),
  };
}

/** `kit` is the equipment there, or null for no training. Later plans know of the trip too. */
export function away({ from, to, kit }, training) {
  const { profile, today } = training;
  const prefs = { sessionsPerWeek: USUAL_SESSIONS_PER_WEEK, avoid: [], ...profile.planPrefs };
  const others = (prefs.away ?? []).filter(
    (trip) => trip.to >= today && (trip.from < from || trip.to > to),
  );
  if (to < today) return { problem: 'Those days have passed.' };
  if (others.length >= PREF_LIMITS.away) {
    return { problem: `A plan holds at most ${PREF_LIMITS.away} trips.` };
  }
  const planPrefs = { ...prefs, away: [...others, { from, to, kit }] };
  const changes = [patch('profile', profile, { planPrefs })];
  if (!kit) return { ...rest({ from, to }, training), changes };

  const options = { equipment: kit, avoid: prefs.avoid };
  const revised = openBetween({ from, to }, training).map((session) =>
    session.fixed ? { ...session, skipped: true } : restricted(session, options, training),
  );
  return { revised, changes };
}
