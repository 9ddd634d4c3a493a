// What Today shows.
import { inDateOrder } from '../blocks/schedule.js';
import { coversDay, weekCountOf, weekNumberOf } from '../calendar/weeks.js';
import { summariseWeek } from '../patterns/weeks.js';
import { addDays, mondayOf } from '../../utils/days.js';

const MISSED_DAYS = 3;

function placeInBlock({ blocks, sessions, today }) {
  const active = blocks.filter((block) => coversDay(block, today));
  const soonest = sessions.find(({ date }) => date >= today);
  const block = active.find(({ id }) => id === soonest?.blockId) ?? active[0];
  if (!block) return null;
  const week = weekNumberOf(block, today);
  const own = sessions.filter(({ blockId, phase }) => blockId === block.id && phase);
  const nearest = own.find(({ date }) => date >= today && weekNumberOf(block, date) === week);
  const { phase = null } = nearest ?? own.findLast(({ date }) => date < today) ?? {};
  return { week, weeks: weekCountOf(block), phase };
}

/**
 * Today's sessions from every block (`due` and `skipped`) and `logs`, the latest session `missed`
 * in the last three days, the `next` one planned, this calendar `week`, and the `place` in a block.
 */
export function todayAgenda({ today, blocks, sessions: allSessions, logs, ...links }) {
  const monday = mondayOf(today);
  const [sunday, lately, lastWeek] = [
    addDays(monday, 6),
    addDays(today, -MISSED_DAYS),
    addDays(today, -7),
  ];
  const thisWeek = ({ date }) => date >= monday && date <= sunday;
  const sessions = inDateOrder(allSessions.filter(({ date }) => date >= lastWeek));
  const unlogged = sessions.filter((session) => !links.isLogged(session));
  const open = unlogged.filter(({ skipped }) => !skipped);

  return {
    due: open.filter(({ date }) => date === today),
    skipped: unlogged.filter(({ date, skipped }) => skipped && date === today),
    nothingPlanned: !sessions.some(({ date }) => date === today),
    logs: logs.filter(({ date }) => date === today),
    missed: open.findLast(({ date }) => date < today && date >= lately) ?? null,
    next: open.find(({ date }) => date > today) ?? null,
    week: summariseWeek({
      logs: logs.filter(thisWeek),
      sessions: sessions.filter(thisWeek),
      ...links,
    }),
    place: placeInBlock({ blocks, sessions, today }),
  };
}
