// Suggestions 3, 4 and 5: missed training, pain or illness, and a new race or goal.
import { DIVISIONS } from '../../../data/race.js';
import { addDays, daysBetween, formatDay, formatDayFrom, toDay } from '../../../utils/days.js';
import { formatDuration } from '../../../utils/durations.js';
import { countOf } from '../../../utils/words.js';
import { shorten } from '../../ai/shorten.js';
import { speaksOfHarm } from '../../health/pain.js';
import { isSession } from '../../items/items.js';
import { awayOn } from '../../plan/life.js';
import { RETURN } from '../../plan/thresholds.js';
import { aimOf, aimsChanged } from '../aim.js';
import { MISSED_SESSIONS } from '../revisions/load.js';
import { stillToDo, whyKept } from '../training.js';

const HARM_DAYS = 7;
const QUOTE_LENGTH = 60;

export function absence(training, { settledTo = '' }) {
  const { today, logs, profile, blocks } = training;
  const away = awayOn(today, profile.planPrefs ?? {});
  if (away && !away.kit) return null;
  const lastTrained = logs.find(isSession)?.date ?? '';
  const missed = training.sessions.filter(
    (session) =>
      session.date > lastTrained &&
      session.date > settledTo &&
      session.type !== 'recovery' &&
      whyKept(session, training) === 'past' &&
      blocks.get(session.blockId).endDate >= addDays(today, -RETURN.missedDays) &&
      // A plan joined part-way holds days that were never the athlete's to do.
      session.date >= toDay(blocks.get(session.blockId).createdAt) &&
      !awayOn(session.date, profile.planPrefs ?? {}),
  );
  if (missed.length === 0) return null;
  const lastDay = lastTrained || addDays(missed[0].date, -1);
  const daysOff = daysBetween(lastDay, today) - 1;
  if (missed.length < MISSED_SESSIONS && daysOff < RETURN.missedDays) return null;

  const count = countOf(missed.length, 'session');
  const since = lastTrained
    ? `since you last trained, ${countOf(daysOff + 1, 'day')} ago`
    : `since ${formatDay(missed[0].date)}`;
  return {
    evidence: [`${lastDay} ${Math.floor(missed.length / MISSED_SESSIONS)}`],
    intent: { type: 'pickUp', from: today, lastDay },
    title: 'Welcome back',
    detail: `${count} missed ${since}. Pick up gently?`,
    heading: 'Pick up gently',
    reason: ['You have missed ', count, ` ${since}. There is no need to make anything up.`],
    assurance: 'Race day stays as it is.',
  };
}

/** It has no intent: only the athlete can say what they need. */
export function harm({ logs, today }) {
  const since = addDays(today, -HARM_DAYS);
  const telling = logs.filter(({ date, debrief }) => date > since && speaksOfHarm(debrief?.note));
  if (telling.length === 0) return null;
  const [{ date, debrief }] = telling;
  const sentence = debrief.note.split(/[.!?]\s+|\n/).find(speaksOfHarm) ?? debrief.note;
  const when = formatDayFrom(date, today).split(',')[0].replace(/^.*\d/, 'On $&');
  return {
    evidence: telling.map(({ id }) => id),
    title: 'Are you hurt or ill?',
    detail: `${when} you wrote “${shorten(sentence.trim(), QUOTE_LENGTH)}”`,
    notes: telling.map((log) => log.debrief.note),
  };
}

const AIMS = {
  raceDate: { noun: 'race date', show: (day) => (day ? formatDay(day) : 'not set') },
  division: { noun: 'division', show: (division) => DIVISIONS[division].label },
  goalSec: { noun: 'goal', show: formatDuration },
};

export function newAim(training) {
  const planned = new Set(stillToDo(training).map(({ blockId }) => training.blocks.get(blockId)));
  const block = [...planned].find((each) => aimsChanged(each, training).length > 0);
  if (!block) return null;
  const now = aimOf(training);
  const moves = aimsChanged(block, training).map((part) => {
    const { noun, show } = AIMS[part];
    return { noun, was: show(block.madeFor[part]), is: show(now[part]) };
  });
  const reason = [''];
  for (const { noun, was, is } of moves) {
    reason.push(`${reason.pop()}Your ${noun} was ${was} and is now `, is, '. ');
  }
  return {
    evidence: [Object.values(now).join(' ')],
    intent: { type: 'refit' },
    // That the plan still fits is worth knowing too.
    showsAnyway: true,
    title: `Your ${moves[0].noun} has changed`,
    detail: `It is now ${moves[0].is}. Refit the remaining weeks?`,
    heading: 'Refit the remaining weeks',
    reason,
    assurance: 'Everything you have done stays as it is.',
  };
}
