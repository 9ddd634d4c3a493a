// Whether an imported log is one that the athlete already has, or the doing of a planned session.
import minBy from 'lodash/minBy.js';
import pick from 'lodash/pick.js';
import sumBy from 'lodash/sumBy.js';
import { mainWork } from '../items/describe.js';
import { isSession } from '../items/items.js';
import { setsOf } from '../items/sets.js';
import { sessionMinutes } from '../plan/volume.js';
import { isRaceLog, isRacePurpose, isRaceTotal } from '../scoreboard/efforts.js';

const SAME_START_MS = 90_000;
const ALIKE = 1.25;
const LEAST_OF_PLAN = 0.4;
// A watch calls all of these a workout.
const CIRCUITS = ['mixed', 'stations', 'compromisedRun'];
const FROM_A_WATCH = [
  'startedAt',
  'elapsedSec',
  'heartRate',
  'minutes',
  'type',
  'debrief',
  'imported',
];

const isAlike = (one, other) => Math.max(one, other) <= Math.min(one, other) * ALIKE;
const exercisesOf = (work, library) =>
  new Set(mainWork(work.items, library).map(({ exerciseId }) => exerciseId));
const totalOf = (work, field) => sumBy(setsOf(work), (set) => set[field] ?? 0);

/** Two recordings of one effort share most of their time. */
function overlap(one, other) {
  const logs = [one, other];
  const starts = logs.map(({ startedAt }) => startedAt);
  const lengths = logs.map(({ elapsedSec }) => elapsedSec * 1000);
  if (lengths.includes(0)) return Math.abs(starts[0] - starts[1]) <= SAME_START_MS;
  const shared = Math.min(starts[0] + lengths[0], starts[1] + lengths[1]) - Math.max(...starts);
  return shared >= Math.max(...lengths) / 2;
}

const typesFit = (session, log) =>
  Boolean(log.type) &&
  (session.type === log.type || (log.type === 'mixed' && CIRCUITS.includes(session.type)));

function tellsTheSame(typed, log, library) {
  const raceSec = typed.items.find(isRaceTotal)?.durationSec;
  if (raceSec) return isAlike(raceSec, log.elapsedSec);
  const [mine, theirs] = [typed, log].map((each) => exercisesOf(each, library));
  if (mine.size === 0 || theirs.size === 0) {
    const lastsAsLong = typed.minutes && isAlike(typed.minutes, log.minutes);
    if (typed.type) return typesFit(typed, log) && (lastsAsLong || !typed.minutes);
    const lifts = [...mine].some((id) => library.get(id)?.category === 'strength');
    return theirs.size === 0 && (lastsAsLong || (lifts && log.type === 'strength'));
  }
  const shared = [...mine].filter((id) => theirs.has(id)).length;
  if (log.type === 'strength') return shared >= mine.size / 2;
  const field = ['distanceM', 'durationSec'].find(
    (each) => totalOf(typed, each) && totalOf(log, each),
  );
  return shared === mine.size && (!field || isAlike(totalOf(typed, field), totalOf(log, field)));
}

/** The one of these logs, from around its day, that records the same training. */
export function twinOf(log, { logs, library }) {
  const fromOneLogger = (other) =>
    ['strong', 'hevy'].includes(log.imported.from) && other.imported?.from === log.imported.from;
  return (
    logs.find((other) => other.imported?.key === log.imported.key) ??
    logs.find(
      (other) => other.startedAt && log.startedAt && !fromOneLogger(other) && overlap(other, log),
    ) ??
    logs.find(
      (other) =>
        !other.startedAt &&
        !other.imported &&
        other.date === log.date &&
        isSession(other) &&
        tellsTheSame(other, log, library),
    )
  );
}

function filledItems(twin, log) {
  if (isRaceLog(twin))
    return isRaceLog(log) && twin.items.length === 1
      ? [...twin.items, ...log.items.slice(1)]
      : twin.items;
  const has = (work, { exerciseId }) => work.items.some((item) => item.exerciseId === exerciseId);
  // "5k run" says nothing that the watch does not say better.
  const isBare = (item) =>
    has(log, item) &&
    !item.note &&
    !item.groupId &&
    setsOf({ items: [item] }).every(
      (set) => !set.durationSec && !set.paceSecPerKm && !set.loadKg && !set.reps && !set.rpe,
    );
  const kept = { items: twin.items.filter((item) => !isBare(item)) };
  const easy = twin.items.length > 0 && twin.items.every((item) => item.easy);
  return [
    ...kept.items,
    ...log.items.filter((item) => !has(kept, item)).map(({ id, ...item }) => ({ ...item, easy })),
  ];
}

/** The twin with whatever it lacked. Nothing that was typed is replaced, and no work is added to a recording's. */
export function filledIn(twin, log) {
  const isRecorded = twin.items.length > 0 && (twin.imported || twin.source === 'timer');
  return {
    ...twin,
    ...pick(
      log,
      FROM_A_WATCH.filter((field) => !twin[field]),
    ),
    items: isRecorded ? twin.items : filledItems(twin, log),
  };
}

/** Of a day's open sessions, the one that this log is most like. */
export function sessionFor(log, { sessions, library }) {
  const done = exercisesOf(log, library);
  const minutes = sessionMinutes(log, library);
  function fits(session) {
    if (isRacePurpose(session.purpose) || isRacePurpose(log.purpose)) {
      return isRacePurpose(session.purpose) && isRacePurpose(log.purpose);
    }
    const planned = [...exercisesOf(session, library)];
    const sameWork = planned.length > 0 && planned.every((id) => done.has(id));
    const sameKind = typesFit(session, log) && (log.type !== 'stations' || planned.length === 0);
    return (sameWork || sameKind) && minutes >= LEAST_OF_PLAN * sessionMinutes(session, library);
  }
  return minBy(sessions.filter(fits), (session) =>
    Math.abs(sessionMinutes(session, library) - minutes),
  );
}

export const linkedTo = (session, log) => ({
  ...log,
  ...pick(session, 'title', 'type', 'intensity'),
  plannedSessionId: session.id,
});
