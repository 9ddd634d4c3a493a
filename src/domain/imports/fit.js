// Reads a FIT file's summaries. Its track is looked at only when it has none.
import meanBy from 'lodash/meanBy.js';
import partition from 'lodash/partition.js';
import sumBy from 'lodash/sumBy.js';
import { countOf } from '../../utils/words.js';
import { fitExerciseName } from './fitExercises.js';
import { UnreadableFile } from './limits.js';
import { sportOf } from './sports.js';

// Below this, FIT counts seconds since the device was switched on.
const FIRST_REAL_DATE = Date.UTC(1989, 11, 31) + 0x10000000 * 1000;
const WIDEST_ZONE_MS = 15 * 3_600_000;
const AUTOMATIC = /^(time|distance|position)/;

export const isFit = (bytes) => String.fromCharCode(...bytes.subarray(8, 12)) === '.FIT';

function figuresOf({ total_timer_time: timer, total_elapsed_time: elapsed, ...message }) {
  // Some devices swap the two.
  const times = [timer, elapsed].filter(Boolean);
  return {
    durationSec: times.length ? Math.min(...times) : 0,
    elapsedSec: Math.max(0, ...times),
    distanceM: message.total_distance ?? 0,
    heartRate: message.avg_heart_rate,
  };
}

const lapOf = (lap) => ({
  ...figuresOf(lap),
  isAutomatic: AUTOMATIC.test(lap.lap_trigger) && lap.wkt_step_index === undefined,
  isRest: ['rest', 'recovery'].includes(lap.intensity),
  warmUp: lap.intensity === 'warmup',
});

/** A watch that died before it saved has no session, and perhaps no laps. */
function unsummarised({ laps, records, sports }) {
  const timed = records.filter(({ timestamp }) => timestamp);
  const session = { ...laps[0], ...sports[0] };
  if (timed.length < 2) {
    const total = (field) => ({ [field]: sumBy(laps, field) });
    return {
      ...session,
      ...total('total_timer_time'),
      ...total('total_elapsed_time'),
      ...total('total_distance'),
    };
  }
  const seconds = (timed.at(-1).timestamp - timed[0].timestamp) / 1000;
  return {
    ...session,
    start_time: timed[0].timestamp,
    total_timer_time: seconds,
    total_elapsed_time: seconds,
    total_distance: timed.findLast(({ distance }) => distance)?.distance,
    avg_heart_rate: meanBy(
      timed.filter((record) => record.heart_rate),
      'heart_rate',
    ),
  };
}

function localDay(startedAt, { timestamp, local_timestamp: local } = {}) {
  const offsetMs = local - timestamp;
  return Math.abs(offsetMs) <= WIDEST_ZONE_MS
    ? new Date(startedAt + offsetMs).toISOString().slice(0, 10)
    : null;
}

export async function readFit(bytes) {
  const { default: FitParser } = await import('./fitParser.js');
  const fit = await new FitParser({ force: false }).parseAsync(bytes);
  const kind = fit.file_ids[0]?.type ?? 'activity';
  if (kind !== 'activity' && fit.sessions.length === 0) {
    throw new UnreadableFile(
      `it is a watch’s ${String(kind).split('_')[0]} file, not a recorded activity`,
    );
  }
  const sessions = fit.sessions.length > 0 ? fit.sessions : [unsummarised(fit)];
  const ownerOf = (lap) =>
    sessions.findLast((session) => session.start_time <= lap.start_time) ?? sessions[0];
  const start = Number(sessions[0].start_time ?? fit.records[0]?.timestamp);
  const startedAt = start >= FIRST_REAL_DATE ? start : null;
  const [counted, uncounted] = partition(
    fit.sets.filter((set) => set.set_type === 'active'),
    (set) => set.repetitions || set.weight,
  );

  const activity = {
    from: 'fit',
    startedAt,
    date: startedAt && localDay(startedAt, fit.activity),
    title: fit.workout?.wkt_name,
    parts: sessions.map((session) => ({
      ...figuresOf(session),
      sport: sportOf(`${session.sport ?? ''} ${session.sub_sport ?? ''}`),
      isTransition: session.sport === 'transition',
      laps: fit.laps.filter((lap) => ownerOf(lap) === session).map(lapOf),
    })),
    sets: counted.map((set) => ({
      name: fitExerciseName(set, fit.messages.exercise_title),
      reps: set.repetitions,
      weight: set.weight,
      weightUnit: 'kg',
    })),
  };
  const leftOut = `${countOf(uncounted.length, 'set')} left out, with no reps or load`;
  return { activities: [activity], remarks: uncounted.length > 0 ? [leftOut] : [] };
}
