// Which days are trained, and in what phases.
import countBy from 'lodash/countBy.js';
import { PHASES } from '../../../data/vocabulary.js';
import { formatDay, weekdayOf } from '../../../utils/days.js';
import { countOf } from '../../../utils/words.js';
import { weekNumberOf } from '../../calendar/weeks.js';
import {
  DELOAD_SHARE,
  LIGHTER_WEEK_FROM_SESSIONS,
  PHASED_FROM_DAYS,
  PHASE_SHARE,
  RECOVERY_DAYS,
  SPECIFIC_DAYS,
} from '../thresholds.js';

const PHASE_ORDER = Object.keys(PHASES);

export function* raceDays({ own }) {
  for (const session of own) {
    if (session.daysOut === 0) {
      const advice = 'Move this session, or mark it as the race.';
      yield { rule: 'calendar', session, headline: 'Training on race day', advice, fix: 'skip' };
    }
    if (session.daysOut < 0 && session.daysOut >= -RECOVERY_DAYS && session.type !== 'recovery') {
      const advice = 'Keep to recovery sessions for the 7 days after a race.';
      yield {
        rule: 'calendar',
        session,
        headline: 'Training too soon after the race',
        advice,
        fix: 'recover',
      };
    }
  }
}

export function* doubleDays({ sessions }) {
  for (const [index, second] of sessions.entries()) {
    const pair = [second, sessions[index - 1]];
    const session = pair[1]?.day === second.day && pair.find(({ own }) => own);
    if (!session) continue;
    const whose = pair.every(({ own }) => own) ? '' : ' One is in another block.';
    const advice = `Move one of the sessions on ${formatDay(session.date)} to a free day.${whose}`;
    yield { rule: 'calendar', session, message: 'Two sessions on one day', advice };
  }
}

// Only a generated block was asked for a count and for weekdays.
export function* requestedDays({ block, uncounted, options, calendar, ...survey }) {
  const { sessions, weeks, weekOf, replanDay } = survey;
  if (block.source === 'manual') return;
  const { sessionsPerWeek, trainingDays } = block.generation?.prefs ?? options;
  for (const session of sessions.filter(({ own, fixed }) => own && !fixed)) {
    const { date } = session;
    if (!trainingDays?.length || trainingDays.includes(weekdayOf(date))) continue;
    const advice = `${formatDay(date, 'EEEE')} is not one of your training days.`;
    yield { rule: 'calendar', session, message: 'A session on a day off', advice };
  }

  const asked = Math.min(sessionsPerWeek, trainingDays?.length || 7);
  // A session that the athlete chose to skip is not one that the plan lacks.
  const counts = countBy([...sessions, ...uncounted], ({ date }) => weekNumberOf(block, date));
  for (const [index, week] of weeks.entries()) {
    const lighter = !week.loading || week.minutes <= weeks[index - 1]?.minutes * DELOAD_SHARE.most;
    const oneFewer =
      week.number === weekOf(calendar.raceDay) || (lighter && asked >= LIGHTER_WEEK_FROM_SESSIONS);
    // A weekly class is dropped in the days round a race.
    const dropsClass = !week.loading && sessions.some(({ fixed }) => fixed);
    const isWhole = !dropsClass && week.full && week.firstDay >= replanDay;
    if (isWhole && week.sessions.length > 0 && counts[week.number] < asked - Number(oneFewer)) {
      const advice = `You asked for ${countOf(asked, 'session')} a week.`;
      yield {
        rule: 'calendar',
        session: week.sessions.at(-1),
        message: 'Sessions missing',
        advice,
      };
    }
  }
}

export function* emptyWeeks({ weeks }) {
  const planned = weeks.filter((week) => week.planned);
  for (const week of weeks) {
    const next = planned.find(({ number }) => number > week.number);
    if (week.sessions.length > 0 || !week.full || !week.loading || !next || next === planned[0])
      continue;
    yield {
      rule: 'calendar',
      session: next.sessions[0],
      weeks: [week],
      message: 'Nothing planned',
      advice: 'Even two short, easy sessions keep what you have built.',
    };
  }
}

export function* phaseOrder({ own, calendar }) {
  const labelled = own.filter(({ phase, daysOut }) => phase && daysOut > 0);
  let reached = 0;
  for (const session of labelled) {
    const { phase } = session;
    if (phase === 'taper' && !calendar.tapers) {
      const advice = 'A taper pays off only before a race. Set your race date, or keep building.';
      yield { rule: 'phases', session, message: 'A taper with no race', advice };
    } else if (PHASE_ORDER.indexOf(phase) < reached) {
      const advice = 'Go from base to build to specific, and taper last.';
      yield { rule: 'phases', session, message: 'Phases out of order', advice };
    }
    if (phase !== 'recovery') reached = PHASE_ORDER.indexOf(phase);
  }
}

// A phase begins somewhere between its first session and the one before, so its length is a range.
export function* phaseLengths({ own, calendar, weeks }) {
  const { span, dayCount } = calendar;
  const before = own.filter(({ day }) => day < span);
  const complete = weeks.every(({ planned, full, loading }) => planned || !full || !loading);
  if (span < PHASED_FROM_DAYS || !complete || before.some((session) => !session.phase)) return;
  const share = { least: span * PHASE_SHARE.least, most: span * PHASE_SHARE.most };
  const advice = 'Give base and build 25–45% of the time each, and the specific phase 2–4 weeks.';
  for (const [phase, days] of Object.entries({
    base: share,
    build: share,
    specific: SPECIFIC_DAYS,
  })) {
    const first = before.findIndex((session) => session.phase === phase);
    const last = before.findLastIndex((session) => session.phase === phase);
    if (first < 0) {
      yield {
        rule: 'phases',
        session: before.at(-1),
        headline: 'The phases are out of balance',
        advice,
      };
      continue;
    }
    const shortest = before[last].day - before[first].day + 1;
    const longest =
      (before[last + 1]?.day ?? Math.max(span, dayCount)) - (before[first - 1]?.day ?? -1) - 1;
    if (shortest > days.most || longest < days.least) {
      yield {
        rule: 'phases',
        session: before[last],
        headline: 'The phases are out of balance',
        advice,
      };
    }
  }
}
