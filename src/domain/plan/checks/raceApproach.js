// Tests and simulations on the way to the race, and the taper into it.
import difference from 'lodash/difference.js';
import intersection from 'lodash/intersection.js';
import maxBy from 'lodash/maxBy.js';
import minBy from 'lodash/minBy.js';
import sumBy from 'lodash/sumBy.js';
import { addDays, listDays } from '../../../utils/days.js';
import { formatMinutes } from '../../../utils/durations.js';
import { within } from '../../../utils/numbers.js';
import { metricInSentence } from '../../race/standards.js';
import { metricOfExercise } from '../../scoreboard/efforts.js';
import { isDisturbed } from '../life.js';
import { stationChoices } from '../substitutes.js';
import {
  FIRST_TEST_DAYS,
  LONG_BLOCK_DAYS,
  QUIET_DAYS,
  RETURN,
  SIMULATION_DAYS_OUT,
  TAPER_DAYS,
  TAPER_WEEKS,
  TEST_GAP_DAYS,
  TOUCH_DAYS_OUT,
} from '../thresholds.js';
import { sessionsFrom, sessionsOf, percent, trimTo } from './survey.js';
import { tooLong } from './tolerances.js';

const outBy = (sessions, days) => sessions.filter(({ daysOut }) => within(daysOut, days));
const isSimulation = (session) => session.purpose === 'simulation';
const measures = (session) => session.purpose !== 'training';

/** Whether the athlete is at home and has no other race on all of these days before the race. */
const areFree = ({ least, most }, options) =>
  !listDays(addDays(options.raceDate, -most), most - least + 1).some((date) =>
    isDisturbed(date, options),
  );

export function* taperVolume({ sessions, weeks, trainingWeeks, calendar, replanDay, options }) {
  const leadsIn = ({ firstDay }) =>
    firstDay >= replanDay && firstDay < calendar.raceDay - TAPER_DAYS;
  if (!trainingWeeks.some(leadsIn)) return;
  const peak = maxBy(weeks.filter(leadsIn), 'minutes').minutes;
  for (const { daysOut, share } of TAPER_WEEKS) {
    const week = outBy(sessions, daysOut);
    const minutes = sumBy(week, 'minutes');
    const over = tooLong(minutes, peak * share.most);
    const whole =
      week.length > 1 &&
      calendar.raceDay - daysOut.least < calendar.dayCount &&
      areFree({ ...daysOut, most: daysOut.most + 7 }, options);
    if (!peak || !(over || (whole && tooLong(peak * share.least, minutes)))) continue;
    const [from, to] = [share.least, share.most].map((part) => formatMinutes(peak * part));
    yield {
      rule: 'taper',
      session: maxBy(week, 'minutes'),
      headline: over ? 'Not enough taper before the race' : 'The taper cuts too deep',
      advice: `Days ${daysOut.most} to ${daysOut.least} before the race hold ${percent(minutes / peak)} of your biggest week. Aim for ${from} to ${to}.`,
      ...(over && trimTo({ minutes: peak * share.most }, week)),
    };
  }
}

export function* lastDays({ own }) {
  for (const session of own.filter(({ daysOut }) => daysOut > 0)) {
    if (session.hard && session.daysOut <= QUIET_DAYS) {
      const advice = 'Rest or jog in the last 2 days, so that you start fresh.';
      yield {
        rule: 'taper',
        session,
        headline: 'A hard session just before the race',
        advice,
        fix: 'ease',
      };
    }
    if (isSimulation(session) && session.daysOut < SIMULATION_DAYS_OUT.least) {
      const advice = 'It takes up to two weeks to recover from one. Move it 14–42 days out.';
      yield {
        rule: 'tests',
        session,
        headline: 'A simulation too close to the race',
        advice,
        fix: 'ease',
      };
    }
  }
}

export function* racePaceTouch({ sessions, trainingWeeks, calendar, options }) {
  const days = outBy(sessions, TOUCH_DAYS_OUT);
  const inBlock = calendar.raceDay - TOUCH_DAYS_OUT.least < calendar.dayCount;
  if (!inBlock || days.length === 0 || trainingWeeks.length === 0) return;
  if (!areFree(TOUCH_DAYS_OUT, options)) return;
  if (days.some(({ hard, type }) => hard || type === 'compromisedRun')) return;
  const advice = 'A few short rounds at race pace, 3–6 days out, keep you sharp.';
  yield { rule: 'taper', session: days.at(-1), headline: 'No race-pace work in race week', advice };
}

export function* simulation({ sessions, calendar, trainingWeeks }) {
  if (!calendar.tapers || Math.min(calendar.dayCount, calendar.raceDay + 7) < LONG_BLOCK_DAYS)
    return;
  const open = outBy(sessionsOf(trainingWeeks), SIMULATION_DAYS_OUT).filter(({ day }) => day >= 7);
  if (open.length === 0 || outBy(sessions, SIMULATION_DAYS_OUT).some(isSimulation)) return;
  yield {
    rule: 'tests',
    session: minBy(open, ({ daysOut }) => Math.abs(daysOut - SIMULATION_DAYS_OUT.aim)),
    headline: 'No simulation before the race',
    advice: 'Rehearse with a half or full simulation 14–42 days out.',
  };
}

const testedIn = (session) =>
  session.items.flatMap((item) => (!item.easy && metricOfExercise(item.exerciseId)) || []);

export function* tests({ sessions, trainingWeeks, calendar, library, options, today }) {
  const [missing] = options.untested ? stationChoices({ library, options }).untested : [];
  // The easy days after a break can put the first test back by a week.
  const dayCount = FIRST_TEST_DAYS + (options.daysMissed >= RETURN.missedDays ? 7 : 0);
  const opening = sessionsFrom(sessions, { first: 0, dayCount });
  const judged = trainingWeeks[0]?.number === 1 && calendar.dayCount >= FIRST_TEST_DAYS;
  if (missing && judged && !opening.some(measures)) {
    const advice = `You have no time for the ${metricInSentence(missing)}, so there is nothing to measure progress from.`;
    yield {
      rule: 'tests',
      session: opening.at(-1),
      headline: 'No test in the first 10 days',
      advice,
    };
  }

  const measuredDays = [...sessions.filter(measures).map(({ day }) => day), calendar.raceDay];
  for (const session of sessionsOf(trainingWeeks)) {
    const lastDay = Math.max(0, ...measuredDays.filter((day) => day <= session.day));
    if (session.day - lastDay <= TEST_GAP_DAYS.most) continue;
    const advice = 'Retest every 3–6 weeks, so that your paces keep up with you.';
    yield { rule: 'tests', session, message: 'A test is due', advice };
    measuredDays.push(session.day);
  }

  // A past test of something that still has no time was never done.
  const timedIn = (session) =>
    difference(testedIn(session), session.day < today ? options.untested : []);
  const planned = sessions.filter((session) => session.purpose === 'test');
  for (const [index, session] of planned.entries()) {
    const near = planned
      .slice(0, index)
      .filter(({ day }) => session.day - day < TEST_GAP_DAYS.least);
    const [again] = intersection(testedIn(session), near.flatMap(timedIn));
    if (!again) continue;
    const advice = `Leave 3 weeks between tests of the ${metricInSentence(again)}; it changes little in less.`;
    yield { rule: 'tests', session, message: 'A retest too soon', advice };
  }
}
