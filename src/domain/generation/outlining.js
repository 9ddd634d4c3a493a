// Outlines a block's open days from what the athlete asked and what is known of them today.
import countBy from 'lodash/countBy.js';
import difference from 'lodash/difference.js';
import differenceBy from 'lodash/differenceBy.js';
import groupBy from 'lodash/groupBy.js';
import map from 'lodash/map.js';
import max from 'lodash/max.js';
import reject from 'lodash/reject.js';
import sortBy from 'lodash/sortBy.js';
import union from 'lodash/union.js';
import * as v from 'valibot';
import { EVERY_WEEKDAY, addDays, weekdayOf } from '../../utils/days.js';
import { isSession } from '../items/items.js';
import { outlineBlock, sketchBlock } from '../plan/outline.js';
import { OutlineOptions } from '../plan/outlineSchemas.js';
import { commitmentSessions, isCalledOff, isCommitment, lackedBy } from './commitments.js';
import { emptyOpenings, nextRound, reasonToKeep, writtenSessions } from './openings.js';
import { openingKey } from './sessions.js';

const NOTHING = { slots: [], commitments: [] };

export function startingVolume({ facts, prefs }) {
  const logged = facts.fewLogs ? {} : facts;
  return {
    weeklyRunM: prefs.weeklyRunM ?? logged.weeklyRunM ?? null,
    longestRunM: prefs.longestRunM ?? logged.longestRunM ?? null,
    weeklyMinutes: logged.weeklyMinutes ?? null,
  };
}

export const optionsOf = ({ startDate, endDate }, { facts, prefs, volume, fromDate }) =>
  v.parse(OutlineOptions, { ...facts, ...prefs, ...volume, startDate, endDate, fromDate });

/** Today, or for a replan tomorrow once today's training is done. */
function firstDayToPlan({ block, logs, today }, { replan }) {
  const isTraining = (log) => log.date === today && isSession(log);
  const day = replan && logs.some(isTraining) ? addDays(today, 1) : today;
  return day > block.startDate ? day : block.startDate;
}

/** Each session that goes is replaced by the first slot on or after its day. */
function openingsFor(slots, going) {
  const replacedOn = groupBy(
    going,
    (session) => (slots.find(({ date }) => date >= session.date) ?? slots.at(-1))?.date,
  );
  return slots.map(({ date }) => ({
    date,
    replaces: (replacedOn[date] ?? []).map(({ id, writeId }) => ({ id, writeId })),
    skipped: false,
  }));
}

/** Whether the athlete wrote or changed a session themselves. */
export const isOwn = (session) => session.edited || !session.id.startsWith(`${session.blockId}-`);

/**
 * An outline is { generation, options, slots, commitments }: what the block will store, a slot for
 * each of its openings, and the fixed sessions and races that it lacks. Days that keep a session
 * get no slot. Only `replan` lets a session go, and the athlete's `own` only with `replacesOwn`.
 * A `sketch` has no gym work, so it can be shown but not filled.
 */
export function outlinePlan(plan, { facts, prefs, focusNote = '', replan, replacesOwn, sketch }) {
  const fromDate = firstDayToPlan(plan, { replan });
  const asked = { prefs, focusNote, fromDate, volume: startingVolume({ facts, prefs }) };
  const options = optionsOf(plan.block, { ...asked, facts });
  const outline = sketch ? sketchBlock : outlineBlock;
  const outlined = fromDate > plan.block.endDate ? NOTHING : outline(options);
  const wanted = commitmentSessions(outlined, plan.block);

  const ahead = plan.sessions.filter(
    (session) => replan && session.date >= fromDate && !reasonToKeep(session, plan),
  );
  const own = ahead.filter((session) => isOwn(session) && !session.fixed);
  const going = ahead.filter((session) =>
    session.fixed ? isCalledOff(session, wanted) : replacesOwn || !isOwn(session),
  );
  const kept = difference(plan.sessions, going);
  const keptDays = new Set(kept.map(({ date }) => date));
  const slots = outlined.slots.filter(({ date }) => !keptDays.has(date));
  return {
    generation: { ...asked, round: nextRound(plan), openings: openingsFor(slots, going) },
    options,
    slots,
    commitments: lackedBy(kept, wanted),
    own,
  };
}

/** The training that other blocks have planned between an outline's first and last day. */
export const sessionsAlongside = ({ options }, { blockId, blocks, sessions }) =>
  sessions.filter(
    (session) =>
      session.blockId !== blockId &&
      blocks.has(session.blockId) &&
      !session.skipped &&
      session.purpose !== 'race' &&
      session.date >= options.fromDate &&
      session.date <= options.endDate,
  );

/** The weekdays that these sessions or openings fall on, the most used first. */
export function weekdaysOf(dated) {
  const counts = countBy(dated, ({ date }) => weekdayOf(date));
  return sortBy(Object.keys(counts), (weekday) => -counts[weekday]).map(Number);
}

/** What was asked, held to the weekdays that the block has now. */
function onItsOwnDays(plan, open) {
  const { prefs } = plan.block.generation;
  const needed = union(weekdaysOf(open), map(prefs.fixedSessions, 'weekday'));
  const trainingDays = union(
    needed,
    weekdaysOf(writtenSessions(plan)),
    prefs.trainingDays ?? EVERY_WEEKDAY,
  )
    .slice(0, Math.max(prefs.sessionsPerWeek, needed.length))
    .sort();
  return { ...prefs, trainingDays };
}

/**
 * The outline of what is still to write, with today's race date, paces and division. An open day
 * that now calls for rest, such as a moved race's eve, closes, and the old race's days open.
 */
export function outlineRemaining(plan, { facts }) {
  const { generation } = plan.block;
  const open = emptyOpenings(plan);
  const [fromDate] = [generation.fromDate, open[0]?.date].sort();
  function outlineWith(prefs) {
    const options = optionsOf(plan.block, { ...generation, facts, prefs, fromDate });
    return { options, ...(open.length > 0 ? outlineBlock(options) : NOTHING) };
  }
  const asAsked = outlineWith(generation.prefs);
  const fits = differenceBy(open, asAsked.slots, 'date').length === 0;
  const outlined = fits ? asAsked : outlineWith(onItsOwnDays(plan, open));

  const openOn = new Map(open.map((opening) => [opening.date, opening]));
  const lastPlanned = max([open[0]?.date, ...map(reject(plan.sessions, isCommitment), 'date')]);
  // A shifted opening is still known by its first day, so that day cannot open again.
  const takenDays = new Set([...map(plan.sessions, 'date'), ...open.map(openingKey)]);
  const slots = outlined.slots.filter(
    ({ date }) => openOn.has(date) || (date > lastPlanned && !takenDays.has(date)),
  );
  const going = open.flatMap(({ date, replaces }) => replaces.map((old) => ({ ...old, date })));
  const openings = openingsFor(slots, going).map((fresh) => ({
    ...openOn.get(fresh.date),
    ...fresh,
  }));
  // Commitments are saved with a round's first session, so any missing after that were deleted.
  const wanted = writtenSessions(plan).length > 0 ? [] : commitmentSessions(outlined, plan.block);
  return {
    generation: { ...generation, openings },
    options: outlined.options,
    slots,
    commitments: lackedBy(differenceBy(plan.sessions, going, 'id'), wanted),
  };
}
