// Fits what is left of each block to a new race date, division or goal.
import max from 'lodash/max.js';
import maxBy from 'lodash/maxBy.js';
import min from 'lodash/min.js';
import partition from 'lodash/partition.js';
import range from 'lodash/range.js';
import * as v from 'valibot';
import { addDays, daysBetween, toDate } from '../../../utils/days.js';
import { toStep, within } from '../../../utils/numbers.js';
import { suggestedName } from '../../blocks/blockForm.js';
import { coversDay } from '../../calendar/weeks.js';
import { ownDaysOf } from '../../generation/askForm.js';
import { buildChanges } from '../../generation/build.js';
import { isOwn, outlinePlan } from '../../generation/outlining.js';
import { isWritten } from '../../generation/sessions.js';
import { blockCalendar, isLoadingPhase } from '../../plan/phases.js';
import { resolveItem } from '../../plan/resolve.js';
import { DELOAD_SHARE, GROWTH_WEEKS, RECOVERY_DAYS, TAPER_DAYS } from '../../plan/thresholds.js';
import { isRun, runMetres, totalsOf } from '../../plan/volume.js';
import { put } from '../../records/changes.js';
import { LIMITS } from '../../records/limits.js';
import { PlanPrefs } from '../../records/planPrefs.js';
import { aimsChanged } from '../aim.js';
import { daysToRace, plannedBetween, sessionsAfter } from '../training.js';
import { repaced } from './figures.js';
import { withFixes } from './fixes.js';

const RUN_IN_RULES = ['calendar', 'taper', 'tests', 'strength'];
// A session this near its new slot's size is left as it was written.
const ALIKE = { least: 0.93, most: 1.03 };

const sessionsOf = (block, { sessions }) => sessions.filter(({ blockId }) => blockId === block.id);

const weeksBefore = (day, sessions) =>
  range(GROWTH_WEEKS).map((back) =>
    plannedBetween(sessions, {
      from: addDays(day, -7 * back - 7),
      to: addDays(day, -7 * back - 1),
    }),
  );

const endsAtOldRace = ({ endDate, madeFor: { raceDate } }) =>
  Boolean(raceDate) && Math.abs(daysBetween(raceDate, endDate)) <= RECOVERY_DAYS;

/** A name that the app gave holds the race's date, and follows it. The athlete's own stays. */
const nameAfter = (block, refitted, { profile }) =>
  block.name === suggestedName(block, block.madeFor.raceDate)
    ? suggestedName(refitted, profile.raceDate)
    : block.name;

/** A block that ended with its race reaches the new one, or the next block if that comes first. */
function stretched(block, { profile: { raceDate }, blocks }) {
  if (!raceDate || !endsAtOldRace(block)) return block;
  const starts = [...blocks.values()].map(({ startDate }) => startDate);
  const stops = [
    addDays(block.startDate, LIMITS.blockDays),
    ...starts.filter((day) => day > block.endDate),
  ];
  return { ...block, endDate: max([block.endDate, min([raceDate, addDays(min(stops), -1)])]) };
}

/** The running that the athlete has reached: by their logs, or with few of those by the plan. */
function runningNow(own, training) {
  const { facts, today } = training;
  if (!facts.fewLogs && facts.weeklyRunM) return facts;
  const weeks = weeksBefore(addDays(max([today, own[0].date]), 7), own);
  return {
    weeklyRunM: max(weeks.map((week) => totalsOf(week, training).runM)),
    longestRunM: max(weeks.flat().map((session) => runMetres(session, training))),
  };
}

/** A week that was made gentle stays so, unless the race is now too near. */
const isInEasedWeek = (session, training) =>
  daysToRace(session, training) > TAPER_DAYS &&
  ['tiredness', 'absence'].some(
    (kind) => training.profile.answers?.[kind]?.settledTo > addDays(session.date, -7),
  );

/** The planner outlines the rest again, and writes the days whose session no longer suits them. */
function replanned(block, training) {
  const { profile, facts, logs, library, today, mayChange } = training;
  const sessions = sessionsOf(block, training);
  const { weeklyRunM, longestRunM } = runningNow(sessions, training);
  const prefs = v.parse(PlanPrefs, {
    ...profile.planPrefs,
    ...block.generation?.prefs,
    ...(profile.planPrefs && { away: profile.planPrefs.away }),
    ...ownDaysOf({ block, sessions }),
    weeklyRunM,
    longestRunM,
  });
  const keeping = (kept) => {
    return { block, sessions, logs, today, startedIds: new Set(kept.map(({ id }) => id)) };
  };
  const outlineOf = (plan) => outlinePlan(plan, { facts, prefs, replan: true, replacesOwn: true });

  const staying = sessions.filter(
    (session) =>
      session.skipped ||
      isInEasedWeek(session, training) ||
      !mayChange({ ...session, edited: isOwn(session) }),
  );
  const { slots } = outlineOf(keeping(staying));
  const suits = (session, slot) =>
    ['date', 'type', 'purpose', 'intensity', 'phase'].every((key) => session[key] === slot[key]) &&
    within(session.minutes / slot.minutes, ALIKE) &&
    within((runMetres(session, training) || 1) / (slot.runM || 1), ALIKE);
  // Whatever follows the last slot goes with it, so that slot is always written.
  const suited = sessions.filter((one) => slots.slice(0, -1).some((slot) => suits(one, slot)));

  const plan = keeping([...staying, ...suited]);
  const now = toDate(today).getTime();
  const [built, ...changes] = buildChanges(plan, { outline: outlineOf(plan), library, now });
  const [removed, revised] = partition(changes, 'deleted').map((some) =>
    some.map(({ record }) => record),
  );
  return { block: built.record, revised, removed };
}

/** The run-in of a block made by hand moves by whole weeks, and its fullest week fills any gap. */
function shifted(block, training) {
  const { profile, today, mayChange } = training;
  const oldRace = block.madeFor.raceDate;
  if (!profile.raceDate || !endsAtOldRace(training.blocks.get(block.id))) return {};
  const days = toStep(daysBetween(oldRace, profile.raceDate), 7);
  const own = sessionsOf(block, training);
  const minutesOf = (sessions) => totalsOf(sessions, training).minutes;
  const taperFrom = addDays(oldRace, -TAPER_DAYS);
  const peak = max(weeksBefore(taperFrom, own).map(minutesOf));
  const tapers = minutesOf(weeksBefore(oldRace, own)[0]) <= peak * DELOAD_SHARE.most;
  if (days === 0 || (days < 0 && !tapers)) return {};

  const cut = tapers ? taperFrom : oldRace;
  const reach = addDays(cut, days);
  const going = plannedBetween(own, { from: min([cut, reach]) }).filter(
    (session) => mayChange(session) && !session.fixed,
  );
  const moved = going
    .filter(({ date }) => date >= cut)
    .map((session) => ({ ...session, date: addDays(session.date, days) }));
  const trainingIn = (week) => week.filter(({ purpose }) => purpose === 'training');
  const copies = maxBy(weeksBefore(cut, own).map(trainingIn), minutesOf).flatMap((session) =>
    range(7, daysBetween(session.date, reach), 7)
      .map((later) => addDays(session.date, later))
      .filter((date) => date >= cut)
      .map((date) => {
        const id = `${profile.raceDate}-${date}-${session.order}-${block.id}`;
        return { ...session, id, date, edited: false };
      })
      .filter(({ id }) => !training.plannedSessions.has(id)),
  );

  const taken = new Set(own.flatMap((session) => (going.includes(session) ? [] : session.date)));
  const revised = [...moved, ...copies].filter(
    ({ date }) => date >= today && coversDay(block, date) && !taken.has(date),
  );
  return { revised, removed: going.filter(({ id }) => !revised.some((one) => one.id === id)) };
}

function reshaped(block, training) {
  const { removed, ...moves } = shifted(block, training);
  const sessions = sessionsAfter(training.sessions, { ...moves, removed });
  const isInRunIn = ({ rule, session: { daysOut } }) =>
    RUN_IN_RULES.includes(rule) && within(daysOut, { least: -RECOVERY_DAYS, most: TAPER_DAYS });
  const fixed = withFixes(block, isInRunIn, { ...training, sessions });

  const { phaseOn } = blockCalendar({ ...block, raceDate: training.profile.raceDate });
  function relabelled(session) {
    const phase = phaseOn(daysBetween(block.startDate, session.date));
    const isWrong = session.phase && ![phase, session.phase].every(isLoadingPhase);
    return isWrong && training.mayChange(session) ? { ...session, phase } : session;
  }
  return { block, removed, revised: sessionsOf(block, { sessions: fixed }).map(relabelled) };
}

function refigured(session, changed, training) {
  const { library, units, profile } = training;
  function refigure(item) {
    const isRacePace =
      changed.includes('goalSec') && item.effort === 'race' && isRun(item, library);
    if (isRacePace) return repaced(item, session, training);
    const facts = { division: profile.division };
    return changed.includes('division') ? resolveItem(item, { library, units, facts }) : item;
  }
  return { ...session, items: session.items.map(refigure) };
}

export function refit(intent, training) {
  const changes = [];
  let { sessions } = training;
  for (const block of training.blocks.values()) {
    const changed = aimsChanged(block, training);
    const own = sessionsOf(block, training);
    if (changed.length === 0 || own.length === 0) continue;

    const refitDates = own.some(isWritten) ? replanned : reshaped;
    const dated = changed.includes('raceDate')
      ? refitDates(stretched(block, training), { ...training, sessions })
      : { block };
    const isOpen = (session) => session.blockId === block.id && training.mayChange(session);
    // A class that is written anew keeps its id, so what goes must go first.
    const left = sessionsAfter(sessions, { removed: dated.removed });
    sessions = sessionsAfter(left, { revised: dated.revised }).map((session) =>
      isOpen(session) ? refigured(session, changed, training) : session,
    );
    changes.push(
      put('blocks', {
        ...dated.block,
        name: nameAfter(block, dated.block, training),
        madeFor: null,
      }),
    );
  }
  const keptIds = new Set(sessions.map(({ id }) => id));
  const removed = training.sessions.filter(({ id }) => !keptIds.has(id));
  return { revised: sessions, removed, changes };
}
