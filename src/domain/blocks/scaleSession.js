// More or less of the same session. Volume changes; loads, paces and rests do not.
import chunk from 'lodash/chunk.js';
import clamp from 'lodash/clamp.js';
import pick from 'lodash/pick.js';
import times from 'lodash/times.js';
import { toStep } from '../../utils/numbers.js';
import { fromMetres, toMetres } from '../../utils/units.js';
import { distanceUnitOf } from '../items/describe.js';
import { partsOf } from '../items/items.js';
import { COMPROMISED } from '../plan/thresholds.js';
import { isMobility, isRun, sessionMinutes } from '../plan/volume.js';
import { LIMITS } from '../records/limits.js';

// Lifting progresses by load, which is the athlete's call.
const MOST_EXTRA_LIFTING_SETS = 1;
const AMOUNTS = ['distanceM', 'reps', 'calories', 'durationSec'];

/** Adds or takes off whole steps, so 12.5 m stays as it is until there is a step to add. */
function inWholeSteps(amount, { factor, step }) {
  const scaled = amount + toStep(amount * (factor - 1), step);
  return scaled > 0 ? scaled : amount;
}

function scaleDistance(distanceM, { factor, exercise, units }) {
  const scaledM = distanceM * factor;
  if (distanceUnitOf(exercise, { distanceM: scaledM, units }) === 'mi') {
    return toMetres(toStep(fromMetres(scaledM, 'mi'), 0.1), 'mi');
  }
  if (distanceM > 1000) return toStep(scaledM, 100);
  return inWholeSteps(distanceM, { factor, step: distanceM >= 200 ? 50 : 5 });
}

const scaleTime = (seconds, factor) =>
  Math.min(inWholeSteps(seconds, { factor, step: seconds >= 300 ? 60 : 5 }), LIMITS.durationSec);

function scaleAmount(field, amount, options) {
  if (field === 'distanceM') return scaleDistance(amount, options);
  if (field === 'durationSec') return scaleTime(amount, options.factor);
  return inWholeSteps(amount, { factor: options.factor, step: amount >= 25 ? 5 : 1 });
}

/** The top of a range moves by as much as its foot. */
const withFigure = (item, field, figure) => ({
  ...item,
  [field]: figure,
  ...(item.upTo?.[field] && {
    upTo: {
      ...item.upTo,
      [field]: Math.min(
        item.upTo[field] + figure - item[field],
        LIMITS[field] ?? LIMITS.durationSec,
      ),
    },
  }),
});

/** One unbroken piece of work. A time set beside its distance or reps keeps its rate. */
function scalePiece({ each, ...shared }, options) {
  const item = { ...shared, ...each?.[0] };
  const field = AMOUNTS.find((name) => item[name]);
  if (!field) return item;
  const exercise = options.library.get(item.exerciseId);
  const amount = Math.min(scaleAmount(field, item[field], { ...options, exercise }), LIMITS[field]);
  const scaled = withFigure(item, field, amount);
  if (field === 'durationSec' || !item.durationSec) return scaled;
  const seconds = Math.round((item.durationSec * amount) / item[field]);
  return withFigure(scaled, 'durationSec', clamp(seconds, 1, LIMITS.durationSec));
}

const scaleCount = (count, { factor, rounding }, most) =>
  clamp(Math.floor(count * factor + rounding), 1, Math.max(count, Math.floor(most)));

/** Sets or rounds that differ go from the end, and the last is the one repeated. */
const resized = (list, count) => times(count, (index) => list[index] ?? list.at(-1));

const rowsOf = (item, rounds = 1) =>
  times((item.sets ?? 1) * rounds, (index) => item.each?.[index] ?? {});

function scaleItem(item, options) {
  if (!(item.sets > 1)) return scalePiece(item, options);
  const rows = rowsOf(item);
  const warmUps = rows.findIndex(({ warmUp }) => !warmUp);
  if (warmUps < 0) return item;
  const working = item.sets - warmUps;
  const isLift = options.library.get(item.exerciseId)?.category === 'strength';
  const room = isLift ? working + MOST_EXTRA_LIFTING_SETS : Infinity;
  const sets = warmUps + scaleCount(working, options, Math.min(room, LIMITS.sets - warmUps));
  return { ...withFigure(item, 'sets', sets), ...(item.each && { each: resized(rows, sets) }) };
}

function scaleRounds({ group, items }, options) {
  const rowsInRound = Math.max(1, ...items.map((item) => (item.each ? (item.sets ?? 1) : 0)));
  const most = Math.min(LIMITS.rounds, LIMITS.setRows / rowsInRound);
  const rounds = scaleCount(group.rounds, options, most);
  const rowsAfter = (item) =>
    resized(chunk(rowsOf(item, group.rounds), item.sets ?? 1), rounds).flat();
  return {
    items: items.map((item) => (item.each ? { ...item, each: rowsAfter(item) } : item)),
    group: withFigure(withCap(group, rounds / group.rounds), 'rounds', rounds),
  };
}

function withCap(group, factor) {
  return group?.capSec ? withFigure(group, 'capSec', scaleTime(group.capSec, factor)) : group;
}

/** Too few rounds would no longer be a compromised run, so past that its pieces shorten instead. */
function easeCompromised(part, options) {
  const { rounds } = part.group;
  const factor = Math.max(options.factor, Math.min(1, (COMPROMISED.leastChanges + 1) / rounds));
  const { group, items } = scaleRounds(part, { ...options, factor });
  const left = Math.min(1, (options.factor * rounds) / group.rounds);
  const leastOf = (item) =>
    isRun(item, options.library) ? Math.min(1, COMPROMISED.leastRunM / item.distanceM) : 0;
  const shorten = (item) => scalePiece(item, { ...options, factor: Math.max(left, leastOf(item)) });
  return { group, items: items.map((item) => (item.each ? item : shorten(item))) };
}

function scalePart(part, options) {
  const { group, items } = part;
  if (!items.some(options.isMainWork)) return part;
  if (group?.kind === 'amrap') return { items, group: withCap(group, options.factor) };
  if (group?.rounds > 1) {
    const eases = options.type === 'compromisedRun' && options.factor < 1;
    return eases ? easeCompromised(part, options) : scaleRounds(part, options);
  }
  return {
    group: withCap(group, options.factor),
    items: items.map((item) => (options.isMainWork(item) ? scaleItem(item, options) : item)),
  };
}

/**
 * The session with its main work multiplied by `factor`. Sets and rounds are whole, and `rounding`
 * (from 0 up to 1) is how readily they go up. Tests and simulations stay comparable, so unchanged,
 * and a weekly class is as long as it is.
 */
export function scaleSession(session, { factor, rounding = 0.5, itemFormat }) {
  if (factor === 1 || session.purpose !== 'training' || session.fixed) return session;

  const { library } = itemFormat;
  const working = session.items.filter((item) => !item.warmUp && !isMobility(item, library));
  const allEasy = working.every((item) => item.easy);
  const isMainWork = (item) => working.includes(item) && (allEasy || !item.easy);
  const parts = partsOf(session).map((part) =>
    scalePart(part, { factor, rounding, isMainWork, type: session.type, ...itemFormat }),
  );
  const work = {
    items: parts.flatMap(({ items }) => items),
    groups: parts.flatMap(({ group }) => group ?? []),
  };
  if (!session.minutes) return { ...session, ...work };

  const before = sessionMinutes(pick(session, ['items', 'groups']), library);
  const minutes = session.minutes * (before ? sessionMinutes(work, library) / before : factor);
  return { ...session, ...work, minutes: clamp(Math.round(minutes), 1, LIMITS.sessionMinutes) };
}
