// How fast the load rises, when it eases, and how it comes back after a break.
import maxBy from 'lodash/maxBy.js';
import range from 'lodash/range.js';
import sumBy from 'lodash/sumBy.js';
import { formatMinutes } from '../../../utils/durations.js';
import { formatDistance } from '../../../utils/units.js';
import {
  DELOAD_SHARE,
  GROWTH_WEEKS,
  LONGEST_RUN_DAYS,
  LONG_BLOCK_DAYS,
  MOST_LOADING_WEEKS,
  RETURN,
  TAPER_WEEKS,
  longestRunLimitM,
  starterWeek,
  usualWeek,
  weeklyMinutesLimit,
  weeklyRunLimitM,
} from '../thresholds.js';
import { sumTotals } from '../volume.js';
import { sessionsFrom, percent, trimTo } from './survey.js';
import { tooFar, tooLong } from './tolerances.js';

const distanceIn = (units) => (metres) => formatDistance(metres, units.distanceUnit, 1);

/** The weeks that other blocks still have planned before this one starts, as far back as growth looks. */
const weeksLeadingIn = ({ around, today }) =>
  range(-GROWTH_WEEKS * 7, 0, 7).map((first) => {
    const sessions = first + 7 > today ? sessionsFrom(around, { first, dayCount: 7 }) : [];
    return { ...sumTotals(sessions), planned: sessions.length > 1, full: true };
  });

/** The taper outranks growth: it is a share of the peak, whatever has cut the weeks since. */
function isWithinTaper(week, field, { weeks, calendar }) {
  const earlier = weeks.filter(({ number }) => number < week.number);
  return (
    week.sessions.some(({ day }) => calendar.phaseOn(day) === 'taper') &&
    week[field] <= maxBy(earlier, field)?.[field] * TAPER_WEEKS[0].share.most
  );
}

export function* weeklyGrowth(survey) {
  const { weeks, around, options, units, today } = survey;
  const returns = [...comebacks(survey)];
  const earlier = [...weeksLeadingIn({ around, today }), ...weeks];
  const far = distanceIn(units);
  const opening = weeks.find(({ planned }) => planned);
  const usualUntil = Math.max(today, opening?.firstDay) + 7 * (GROWTH_WEEKS + 1);
  for (const [index, week] of weeks.entries()) {
    if (!week.planned) continue;
    const usual = usualWeek(options, week.sessions.length);
    const starter = starterWeek(week.sessions.length);
    // A week that was cut short, or the first 7 days back, can raise the limit but never lower it.
    const recent = [
      ...earlier.slice(index, index + GROWTH_WEEKS),
      ...returns
        .filter(
          ({ first }) => first < week.firstDay && first + 7 * (GROWTH_WEEKS + 1) > week.firstDay,
        )
        .map(({ first }) => sumTotals(sessionsFrom(around, { first, dayCount: 7 }))),
    ];
    const before = recent.filter(({ planned, full }) => planned && full);
    const highestOf = (field) => maxBy(recent, field)[field];
    const remembered = before.length === 0 || week.firstDay < usualUntil;
    const known = [...before, remembered && usual, before.length > 0 && starter].filter(Boolean);

    const guessed = before.length === 0 && !usual.runKnown;
    const highestM = maxBy(usual.runKnown || guessed ? known : [...before, starter], 'runM').runM;
    const afterM = Math.max(guessed ? 0 : highestM, highestOf('runM'));
    const limitM = Math.max(highestM, weeklyRunLimitM(afterM));
    if (tooFar(week.runM, limitM) && !isWithinTaper(week, 'runM', survey)) {
      const from = guessed ? 'with no running logged' : `after ${far(afterM)}`;
      yield {
        rule: 'weeklyGrowth',
        session: maxBy(week.sessions, 'runM'),
        weeks: [week],
        message: guessed ? 'A lot of running to start with' : 'Running jumps too fast',
        advice: `That is ${far(week.runM)} ${from}. Keep the week to ${far(limitM)}.`,
        ...trimTo({ runM: limitM }, week.sessions),
      };
    }

    const knownMinutes = maxBy(known, 'minutes')?.minutes;
    const highest = knownMinutes && Math.max(knownMinutes, highestOf('minutes'));
    const jumps = highest && tooLong(week.minutes, weeklyMinutesLimit(highest));
    if (jumps && !isWithinTaper(week, 'minutes', survey)) {
      const [now, was, limit] = [week.minutes, highest, weeklyMinutesLimit(highest)].map(
        formatMinutes,
      );
      yield {
        rule: 'weeklyGrowth',
        session: maxBy(week.sessions, 'minutes'),
        weeks: [week],
        message: 'Training time jumps too fast',
        advice: `That is ${now} after ${was}. Keep the week to ${limit}.`,
        ...trimTo({ minutes: weeklyMinutesLimit(highest) }, week.sessions),
      };
    }
  }
}

export function* longestRun({ around, options, units, today }) {
  const far = distanceIn(units);
  // What another block planned for days gone by is in the logs, if it was run.
  const runs = around.filter(({ runM, own, day }) => runM > 0 && (own || day >= today));
  const { longestRunM, runKnown } = usualWeek(options, 0);
  for (const session of runs.filter(({ own }) => own)) {
    const first = session.day - LONGEST_RUN_DAYS;
    const recent = sessionsFrom(runs, { first, dayCount: LONGEST_RUN_DAYS }).map(
      ({ runM }) => runM,
    );
    const remembered = recent.length === 0 || first < Math.max(today, runs[0].day);
    const longestM = Math.max(...recent, remembered ? longestRunM : starterWeek(0).longestRunM);
    const limitM = longestRunLimitM(longestM);
    if (!tooFar(session.runM, limitM)) continue;
    const guessed = recent.length === 0 && !runKnown && !options.longestRunM;
    const from = guessed ? 'with no run logged' : `up from ${far(longestM)}`;
    yield {
      rule: 'longestRun',
      session,
      message: guessed ? 'A long run to start with' : 'Longest run jumps too far',
      advice: `That is ${far(session.runM)} in one session, ${from}. Keep it to ${far(limitM)}.`,
      ...trimTo({ runM: limitM }, [session]),
    };
  }
}

export function* deloads({ weeks, calendar, replanDay }) {
  if (calendar.dayCount < LONG_BLOCK_DAYS) return;
  let loaded = 0;
  for (const [index, week] of weeks.entries()) {
    const before = weeks[index - 1]?.minutes ?? 0;
    const judged = week.full && week.planned && week.loading && week.minutes > 0;
    const finding = { rule: 'deload', session: maxBy(week.sessions, 'minutes'), weeks: [week] };
    const midPlan = loaded > 1 && week.firstDay >= replanDay + 7 && weeks[index + 1]?.planned;
    if (judged && midPlan && tooLong(before * DELOAD_SHARE.least, week.minutes)) {
      const advice = `It holds ${percent(week.minutes / before)} of the week before; 60–80% is rest enough.`;
      yield { ...finding, message: 'A very deep drop in training', advice };
    }
    const lighter = week.minutes < before && !tooLong(week.minutes, before * DELOAD_SHARE.most);
    loaded = judged && !lighter ? loaded + 1 : 0;
    if (loaded > MOST_LOADING_WEEKS) {
      const advice = `Weeks ${week.number - MOST_LOADING_WEEKS}–${week.number} are ${loaded} full weeks in a row. Cut the last to 60–80% of the one before.`;
      const cut = trimTo({ minutes: before * DELOAD_SHARE.most }, week.sessions);
      yield { ...finding, message: 'A lighter week is due', advice, ...cut };
      loaded = 0;
    }
  }
}

// A break is either the one the logs show up to today, or one that the plan itself leaves.
function* comebacks({ sessions, options, today }) {
  const next = sessions.find(({ day }) => day >= today);
  if (next && options.daysMissed >= RETURN.missedDays && today >= -7) {
    const count = sessionsFrom(sessions, { first: next.day, dayCount: 7 }).length;
    yield { first: next.day, fullMinutes: usualWeek(options, count).minutes };
  }
  for (const [index, { day }] of sessions.entries()) {
    const lastDay = sessions[index - 1]?.day;
    if (!(day - lastDay > RETURN.missedDays)) continue;
    const lastWeek = sessionsFrom(sessions, { first: lastDay - 6, dayCount: 7 });
    const raced = sessions[index - 1].daysOut > 0 && sessions[index].daysOut < 0;
    if (lastWeek.length < 2) continue;
    yield { first: day, fullMinutes: raced || lastDay < 6 ? null : sumBy(lastWeek, 'minutes') };
  }
}

export function* returnAfterBreak(survey) {
  for (const { first, fullMinutes } of comebacks(survey)) {
    const week = sessionsFrom(survey.sessions, { first, dayCount: 7 });
    const early = week.find(({ hard, day }) => hard && day < first + RETURN.quietDays);
    if (early) {
      const advice = 'After a week or more off, keep your first 3 days back easy.';
      yield {
        rule: 'avoidAndReturn',
        session: early,
        message: 'A hard day straight after a break',
        advice,
        fix: 'ease',
      };
    }
    if (fullMinutes && sumBy(week, 'minutes') > fullMinutes * RETURN.share) {
      const advice = `Keep your first 7 days back to ${formatMinutes(fullMinutes * RETURN.share)}.`;
      const session = maxBy(week, 'minutes');
      const cut = trimTo({ minutes: fullMinutes * RETURN.share }, week);
      const message = 'Too much straight after a break';
      yield { rule: 'avoidAndReturn', session, message, advice, ...cut };
    }
  }
}
