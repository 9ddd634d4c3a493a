// Rules 1, 2 and 6: which days are trained, in what phases, and how many are hard.
import countBy from 'lodash/countBy.js';
import uniqBy from 'lodash/uniqBy.js';
import { PHASES } from '../../../data/vocabulary.js';
import { formatDay, weekdayOf } from '../../../utils/days.js';
import { countOf } from '../../../utils/words.js';
import { weekNumberOf, weekOfDay } from '../../calendar/weeks.js';
import {
  DELOAD_SHARE,
  LIGHTER_WEEK_FROM_SESSIONS,
  PHASED_FROM_DAYS,
  PHASE_SHARE,
  RECOVERY_DAYS,
  SPECIFIC_DAYS,
  hardDayLimit,
} from '../thresholds.js';

const PHASE_ORDER = Object.keys(PHASES);

export function* raceDays({ entries }) {
  for (const entry of entries) {
    if (entry.daysOut === 0) {
      const advice = 'Move this session, or mark it as the race.';
      yield { rule: 1, entry, headline: 'Training on race day', advice };
    }
    if (entry.daysOut < 0 && entry.daysOut >= -RECOVERY_DAYS && entry.session.type !== 'recovery') {
      const advice = 'Keep to recovery sessions for the 7 days after a race.';
      yield { rule: 1, entry, headline: 'Training too soon after the race', advice };
    }
  }
}

export function* doubleDays({ entries }) {
  for (const [index, entry] of entries.entries()) {
    if (entries[index - 1]?.day !== entry.day) continue;
    const advice = `Move one of the sessions on ${formatDay(entry.session.date)} to a free day.`;
    yield { rule: 1, entry, message: 'Two sessions on one day', advice };
  }
}

// Only a generated block was asked for a count and for weekdays.
export function* requestedDays({ block, sessions, options, calendar, entries, weeks }) {
  if (block.source !== 'ai') return;
  const { sessionsPerWeek, trainingDays } = block.generation?.options ?? options;
  for (const entry of entries) {
    const { date } = entry.session;
    if (!trainingDays?.length || trainingDays.includes(weekdayOf(date))) continue;
    const advice = `${formatDay(date, 'EEEE')} is not one of your training days.`;
    yield { rule: 1, entry, message: 'A session on a day off', advice };
  }

  const asked = Math.min(sessionsPerWeek, trainingDays?.length || 7);
  // A session that the athlete chose to skip is not one that the plan lacks.
  const counts = countBy(sessions, ({ date }) => weekNumberOf(block, date));
  for (const [index, week] of weeks.entries()) {
    const lighter = !week.loading || week.minutes <= weeks[index - 1]?.minutes * DELOAD_SHARE.most;
    const oneFewer =
      week.number === weekOfDay(calendar.raceDay) ||
      (lighter && asked >= LIGHTER_WEEK_FROM_SESSIONS);
    if (week.full && week.entries.length > 0 && counts[week.number] < asked - Number(oneFewer)) {
      const advice = `You asked for ${countOf(asked, 'session')} a week.`;
      yield { rule: 1, entry: week.entries.at(-1), message: 'Sessions missing', advice };
    }
  }
}

export function* emptyWeeks({ weeks }) {
  const planned = weeks.filter((week) => week.planned);
  for (const week of weeks) {
    const next = planned.find(({ number }) => number > week.number);
    if (week.entries.length > 0 || !week.loading || !next || next === planned[0]) continue;
    yield {
      rule: 1,
      entry: next.entries[0],
      weeks: [week],
      message: 'Nothing planned',
      advice: 'Even two short, easy sessions keep what you have built.',
    };
  }
}

export function* phaseOrder({ entries, calendar }) {
  const labelled = entries.filter(({ session, daysOut }) => session.phase && daysOut > 0);
  let reached = 0;
  for (const entry of labelled) {
    const { phase } = entry.session;
    if (phase === 'taper' && !calendar.tapers) {
      const advice = 'A taper pays off only before a race. Set your race date, or keep building.';
      yield { rule: 2, entry, message: 'A taper with no race', advice };
    } else if (PHASE_ORDER.indexOf(phase) < reached) {
      const advice = 'Go from base to build to specific, and taper last.';
      yield { rule: 2, entry, message: 'Phases out of order', advice };
    }
    if (phase !== 'recovery') reached = PHASE_ORDER.indexOf(phase);
  }
}

// A phase begins somewhere between its first session and the one before, so its length is a range.
export function* phaseLengths({ entries, calendar, weeks }) {
  const { span, dayCount } = calendar;
  const before = entries.filter(({ day }) => day < span);
  const complete = weeks.every(({ planned, full, loading }) => planned || !full || !loading);
  if (span < PHASED_FROM_DAYS || !complete || before.some(({ session }) => !session.phase)) return;
  const share = { least: span * PHASE_SHARE.least, most: span * PHASE_SHARE.most };
  const advice = 'Give base and build 25–45% of the time each, and the specific phase 2–4 weeks.';
  for (const [phase, days] of Object.entries({
    base: share,
    build: share,
    specific: SPECIFIC_DAYS,
  })) {
    const first = before.findIndex(({ session }) => session.phase === phase);
    const last = before.findLastIndex(({ session }) => session.phase === phase);
    if (first < 0) {
      yield { rule: 2, entry: before.at(-1), headline: 'The phases are out of balance', advice };
      continue;
    }
    const shortest = before[last].day - before[first].day + 1;
    const longest =
      (before[last + 1]?.day ?? Math.max(span, dayCount)) - (before[first - 1]?.day ?? -1) - 1;
    if (shortest > days.most || longest < days.least) {
      yield { rule: 2, entry: before[last], headline: 'The phases are out of balance', advice };
    }
  }
}

export function* hardDays({ entries, weeks }) {
  const hard = uniqBy(
    entries.filter((entry) => entry.hard),
    'day',
  );
  for (const [index, entry] of hard.entries()) {
    const eve = hard[index - 1];
    if (eve?.day !== entry.day - 1) continue;
    const advice = `Put an easy day between “${eve.session.title}” and “${entry.session.title}”.`;
    yield { rule: 6, entry, message: 'Two hard days in a row', advice };
  }
  for (const week of weeks) {
    const count = week.entries.length;
    const limit = hardDayLimit(count);
    const hardOnes = hard.filter((entry) => entry.week === week.number);
    if (hardOnes.length > limit) {
      const advice = `A week of ${count} sessions has room for ${countOf(limit, 'hard day')}.`;
      yield { rule: 6, entry: hardOnes.at(-1), message: 'Too many hard days', advice };
    }
    const working = week.entries.filter(({ session }) => session.type !== 'recovery');
    if (uniqBy(working, 'day').length === 7) {
      const advice = 'Take one day off, or make it a recovery session.';
      yield { rule: 6, entry: working.at(-1), message: 'No rest day', advice };
    }
  }
}
