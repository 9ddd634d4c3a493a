// What the sessions are made of.
import maxBy from 'lodash/maxBy.js';
import minBy from 'lodash/minBy.js';
import sumBy from 'lodash/sumBy.js';
import { DIVISIONS } from '../../../data/race.js';
import { listOf } from '../../../utils/words.js';
import { metricInSentence } from '../../race/standards.js';
import { itemFault } from '../itemRules.js';
import { awayOn } from '../life.js';
import { PACE_ZONES } from '../paces.js';
import { stationChoices } from '../substitutes.js';
import {
  BALANCE_WEEKS,
  COMPROMISED,
  LEAST_RUN_SHARE,
  NO_HEAVY_LEGS_DAYS,
  RACE_LOAD,
  STATION_CYCLE_DAYS,
  leastEasyShare,
  ownShareOf,
  weakestStations,
} from '../thresholds.js';
import { canRun, hasOwnTraining, sessionsFrom, sessionsOf, percent, spansOf } from './survey.js';
import { tooLow } from './tolerances.js';

const RISING_SHARE = 1.05;

const named = (codes) => listOf(codes.map(metricInSentence));
const stationDayOf = (sessions) => maxBy(sessions, ({ stations }) => stations.size);
const trains = (sessions, code) => sessions.some(({ stations }) => stations.has(code));

function zonesOf({ purpose, type, intensity }) {
  if (purpose === 'test') return [];
  if (purpose === 'simulation' || type === 'compromisedRun') return ['compromised', 'easy'];
  return intensity === 'easy' || type === 'recovery' ? ['easy'] : Object.keys(PACE_ZONES);
}

export function* items({ own, library, options, units }) {
  for (const session of own) {
    const equipment = awayOn(session.date, options)?.kit ?? options.equipment;
    const context = { library, options: { ...options, equipment }, units, zones: zonesOf(session) };
    for (const item of session.items) {
      const fault = itemFault(item, context);
      // With no baseline, the cure is a test and not the loss of a typed pace.
      const fix = (fault?.rule !== 'pace' || options.paces) && 'replaceItem';
      if (fault) yield { ...fault, session, item, fix };
    }
  }
}

const rises = (metres) =>
  metres.filter((one, index) => one > metres[index - 1] * RISING_SHARE).length >= 2 ||
  Math.max(...metres) > metres[0] * RISING_SHARE ** 2;

// Growth outranks balance, so running that is already being built up is not called too little.
const isRunningRising = (span) =>
  rises(span.map(({ runM }) => runM)) ||
  rises(span.map(({ sessions }) => maxBy(sessions, 'runM').runM));

export function* balance({ trainingWeeks, options }) {
  for (const weeks of spansOf(trainingWeeks, BALANCE_WEEKS)) {
    const sessions = sessionsOf(weeks);
    // Nobody knows what a weekly class will hold.
    const known = sessions.filter(({ fixed }) => !fixed);
    if (known.length <= sessions.length / 2) continue;
    const total = (field) => sumBy(known, field);
    const easyShare = 1 - total('effortMinutes') / total('enduranceMinutes');
    const least = leastEasyShare(Math.round(known.length / BALANCE_WEEKS));
    if (tooLow(easyShare, least)) {
      const advice = `${percent(easyShare)} of your endurance work is easy. Aim for ${percent(least)} or more.`;
      const session = maxBy(weeks.at(-1).sessions, 'effortMinutes');
      yield { rule: 'mostlyEasy', session, weeks, message: 'Too little easy training', advice };
    }
    const clubMinutes = sumBy(sessions, 'runMinutes') - total('runMinutes');
    const runShare = (total('runMinutes') + clubMinutes) / (total('minutes') + clubMinutes);
    if (tooLow(runShare, LEAST_RUN_SHARE) && canRun(options) && !isRunningRising(weeks)) {
      const advice = `Running is half of the race and ${percent(runShare)} of this training. Build it to 45%.`;
      const session = minBy(weeks.at(-1).sessions, 'runMinutes');
      yield { rule: 'mostlyEasy', session, weeks, message: 'Too little running', advice };
    }
  }
}

const isCompromised = ({ type, purpose, changes }) =>
  type === 'compromisedRun' || purpose === 'simulation' || changes >= COMPROMISED.leastChanges;

export function* strength({ around, trainingWeeks }) {
  const isHardRun = (one) => one.hard && (one.runMinutes > 0 || isCompromised(one));
  for (const session of around.filter(({ heavyLegs }) => heavyLegs)) {
    const run = around.find((next) => next.day === session.day + 1 && isHardRun(next));
    if (session.own && session.daysOut > 0 && session.daysOut <= NO_HEAVY_LEGS_DAYS) {
      const advice = 'Do your last heavy leg session more than 7 days before the race.';
      yield {
        rule: 'strength',
        session,
        headline: 'Heavy legs in race week',
        advice,
        fix: 'lightLegs',
      };
    } else if (run && (session.own || run.own)) {
      const advice = `Lift after “${run.title}”, or leave a day between them.`;
      yield {
        rule: 'strength',
        session: session.own ? session : run,
        message: 'Heavy legs the day before a hard run',
        advice,
      };
    }
  }
  for (const week of trainingWeeks.filter(hasOwnTraining)) {
    if (week.sessions.some(({ lifts }) => lifts)) continue;
    const advice = 'Lift once a week until the taper. It can share a session with an easy run.';
    yield { rule: 'strength', session: week.sessions.at(-1), message: 'No strength work', advice };
  }
}

export function* stationCycle({ trainingWeeks, library, options }) {
  const trainable = stationChoices({ library, options }).trainable.filter((code) =>
    ownShareOf(code, options.turns),
  );
  const sessions = sessionsOf(trainingWeeks);
  for (const pair of spansOf(trainingWeeks, 2)) {
    const third = trainingWeeks.find(({ number }) => number === pair[1].number + 1);
    for (let shift = 0; shift < (third ? 7 : 1); shift += 1) {
      const first = pair[0].firstDay + shift;
      const fortnight = sessionsFrom(sessions, { first, dayCount: STATION_CYCLE_DAYS });
      const missing = trainable.filter((code) => !trains(fortnight, code));
      if (missing.length === 0) continue;
      const what = missing.length === trainable.length ? 'every station' : `the ${named(missing)}`;
      yield {
        rule: 'stations',
        session: stationDayOf(pair[1].sessions),
        weeks: shift > 0 ? [pair[1]] : pair,
        message: 'Stations left out',
        advice: `Train ${what} at least once in 14 days. A substitute counts.`,
      };
      break;
    }
  }
}

export function* largestGaps({ trainingWeeks, library, options }) {
  const { trainable } = stationChoices({ library, options });
  // A station that the block never trains is already reported as left out.
  const weakest = weakestStations(options).filter(
    (code) => trainable.includes(code) && trains(sessionsOf(trainingWeeks), code),
  );
  for (const week of trainingWeeks.filter(
    ({ phase }) => phase === 'build' || phase === 'specific',
  )) {
    const missing = weakest.filter((code) => !trains(week.sessions, code));
    if (missing.length === 0 || !hasOwnTraining(week)) continue;
    yield {
      rule: 'stations',
      session: stationDayOf(week.sessions),
      weeks: [week],
      message: 'No work on a weak station',
      advice: `You have most time to gain on the ${named(weakest)}. Add the ${named(missing)}.`,
    };
  }
}

export function* compromisedRuns({ own, trainingWeeks, options }) {
  if (!canRun(options)) return;
  const lacking = [
    ...spansOf(
      trainingWeeks.filter(({ phase }) => phase === 'base'),
      2,
    ),
    ...spansOf(
      trainingWeeks.filter(({ phase }) => phase !== 'base'),
      1,
    ),
  ].filter((weeks) => weeks.every(hasOwnTraining) && !sessionsOf(weeks).some(isCompromised));
  for (const weeks of lacking) {
    const advice = 'Practise running off a station once a fortnight in base, then every week.';
    const session = stationDayOf(weeks.at(-1).sessions);
    yield { rule: 'compromisedRuns', session, weeks, message: 'No compromised run', advice };
  }
  for (const week of trainingWeeks) {
    const session = week.sessions.filter(isCompromised)[COMPROMISED.mostPerWeek];
    const advice = 'Two a week is the most that pays. Make one an easy run.';
    if (session)
      yield { rule: 'compromisedRuns', session, message: 'Too many compromised runs', advice };
  }
  for (const session of own) {
    const { type, items: planned } = session;
    const thin = planned.length > 0 && session.changes < COMPROMISED.leastChanges;
    if (type !== 'compromisedRun' || !thin) continue;
    const advice = 'Go from a station straight into a run of 400 m or more, at least 3 times.';
    yield {
      rule: 'compromisedRuns',
      session,
      message: 'A compromised run with too few changes',
      advice,
    };
  }
}

export function* raceLoads({ sessions, trainingWeeks, calendar, library, options }) {
  const leading = trainingWeeks.filter(({ firstDay }) => firstDay < calendar.raceDay);
  const reachesTaper = calendar.phaseOn(leading.at(-1)?.firstDay + 13) === 'taper';
  if (!reachesTaper || leading.length < RACE_LOAD.fromWeeks) return;
  const raceKg = DIVISIONS[options.division].loadsKg;
  const before = sessions.filter(
    ({ day, daysOut }) => daysOut > 0 && calendar.phaseOn(day) !== 'taper',
  );
  const timesMet = (code) =>
    before.filter(({ loadsKg }) => loadsKg[code] >= raceKg[code] * RACE_LOAD.share).length;
  const unmet = stationChoices({ library, options }).timed.filter(
    (code) => code in raceKg && trains(before, code) && timesMet(code) < RACE_LOAD.sessions,
  );
  if (unmet.length === 0) return;
  yield {
    rule: 'load',
    session: stationDayOf(leading.at(-1).sessions),
    headline: 'Too little work at race load',
    advice: `Do the ${named(unmet)} at race load twice before the taper.`,
  };
}
