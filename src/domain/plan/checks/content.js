// Rules 7 to 10 and 13 to 16: what the sessions are made of.
import maxBy from 'lodash/maxBy.js';
import minBy from 'lodash/minBy.js';
import sumBy from 'lodash/sumBy.js';
import { DIVISIONS } from '../../../data/race.js';
import { listOf } from '../../../utils/words.js';
import { metricInSentence } from '../../race/standards.js';
import { itemFault } from '../itemRules.js';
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
  weakestStations,
} from '../thresholds.js';
import { entriesFrom, entriesOf, percent, spansOf } from './survey.js';

const RISING_SHARE = 1.05;

const named = (codes) => listOf(codes.map(metricInSentence));
const canRun = ({ avoid }) => !avoid?.includes('running');
const stationDayOf = (entries) => maxBy(entries, ({ stations }) => stations.size);
const trains = (entries, code) => entries.some(({ stations }) => stations.has(code));

function zonesOf({ purpose, type, intensity }) {
  if (purpose === 'test') return [];
  if (purpose === 'simulation' || type === 'compromisedRun') return ['compromised', 'easy'];
  return intensity === 'easy' || type === 'recovery' ? ['easy'] : Object.keys(PACE_ZONES);
}

export function* items({ entries, library, options, units }) {
  for (const entry of entries) {
    const context = { library, options, units, zones: zonesOf(entry.session) };
    for (const item of entry.session.items) {
      const fault = itemFault(item, context);
      if (fault) yield { ...fault, entry };
    }
  }
}

// Growth outranks balance, so running that is already being built up is not called too little.
const isRunningRising = (span) =>
  span.filter((week, index) => week.runM > span[index - 1]?.runM * RISING_SHARE).length >= 2;

export function* balance({ trainingWeeks, options }) {
  for (const weeks of spansOf(trainingWeeks, BALANCE_WEEKS)) {
    const entries = entriesOf(weeks);
    const total = (field) => sumBy(entries, field);
    const easyShare = 1 - total('effortMinutes') / total('enduranceMinutes');
    const least = leastEasyShare(Math.round(entries.length / BALANCE_WEEKS));
    if (easyShare < least) {
      const advice = `${percent(easyShare)} of your endurance work is easy. Aim for ${percent(least)} or more.`;
      const entry = maxBy(weeks.at(-1).entries, 'effortMinutes');
      yield { rule: 7, entry, weeks, message: 'Too little easy training', advice };
    }
    const runShare = total('runMinutes') / total('minutes');
    if (runShare < LEAST_RUN_SHARE && canRun(options) && !isRunningRising(weeks)) {
      const advice = `Running is half of the race and ${percent(runShare)} of this training. Build it to 45%.`;
      const entry = minBy(weeks.at(-1).entries, 'runMinutes');
      yield { rule: 7, entry, weeks, message: 'Too little running', advice };
    }
  }
}

const isCompromised = ({ session, changes }) =>
  session.type === 'compromisedRun' ||
  session.purpose === 'simulation' ||
  changes >= COMPROMISED.leastChanges;

export function* strength({ entries, trainingWeeks }) {
  const isHardRun = (one) => one.hard && (one.runMinutes > 0 || isCompromised(one));
  for (const entry of entries.filter(({ heavyLegs }) => heavyLegs)) {
    const run = entries.find((next) => next.day === entry.day + 1 && isHardRun(next));
    if (entry.daysOut > 0 && entry.daysOut <= NO_HEAVY_LEGS_DAYS) {
      const advice = 'Do your last heavy leg session more than 7 days before the race.';
      yield { rule: 8, entry, headline: 'Heavy legs in race week', advice };
    } else if (run) {
      const advice = `Lift after “${run.session.title}”, or leave a day between them.`;
      yield { rule: 8, entry, message: 'Heavy legs the day before a hard run', advice };
    }
  }
  for (const week of trainingWeeks) {
    if (week.entries.some(({ lifts }) => lifts)) continue;
    const advice = 'Lift once a week until the taper. It can share a session with an easy run.';
    yield { rule: 8, entry: week.entries.at(-1), message: 'No strength work', advice };
  }
}

export function* stationCycle({ trainingWeeks, library, options }) {
  const { trainable } = stationChoices({ library, options });
  const entries = entriesOf(trainingWeeks);
  for (const pair of spansOf(trainingWeeks, 2)) {
    const third = trainingWeeks.find(({ number }) => number === pair[1].number + 1);
    for (let shift = 0; shift < (third ? 7 : 1); shift += 1) {
      const first = pair[0].firstDay + shift;
      const fortnight = entriesFrom(entries, { first, dayCount: STATION_CYCLE_DAYS });
      const missing = trainable.filter((code) => !trains(fortnight, code));
      if (missing.length === 0) continue;
      const what = missing.length === trainable.length ? 'every station' : `the ${named(missing)}`;
      yield {
        rule: 9,
        entry: stationDayOf(pair[1].entries),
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
    (code) => trainable.includes(code) && trains(entriesOf(trainingWeeks), code),
  );
  for (const week of trainingWeeks.filter(
    ({ phase }) => phase === 'build' || phase === 'specific',
  )) {
    const missing = weakest.filter((code) => !trains(week.entries, code));
    if (missing.length === 0) continue;
    yield {
      rule: 9,
      entry: stationDayOf(week.entries),
      weeks: [week],
      message: 'No work on a weak station',
      advice: `You have most time to gain on the ${named(weakest)}. Add the ${named(missing)}.`,
    };
  }
}

export function* compromisedRuns({ entries, trainingWeeks, options }) {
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
  ].filter((weeks) => !entriesOf(weeks).some(isCompromised));
  for (const weeks of lacking) {
    const advice = 'Practise running off a station once a fortnight in base, then every week.';
    const entry = stationDayOf(weeks.at(-1).entries);
    yield { rule: 10, entry, weeks, message: 'No compromised run', advice };
  }
  for (const week of trainingWeeks) {
    const entry = week.entries.filter(isCompromised)[COMPROMISED.mostPerWeek];
    const advice = 'Two a week is the most that pays. Make one an easy run.';
    if (entry) yield { rule: 10, entry, message: 'Too many compromised runs', advice };
  }
  for (const entry of entries) {
    const { type, items: planned } = entry.session;
    const thin = planned.length > 0 && entry.changes < COMPROMISED.leastChanges;
    if (type !== 'compromisedRun' || !thin) continue;
    const advice = 'Go from a station straight into a run of 400 m or more, at least 3 times.';
    yield { rule: 10, entry, message: 'A compromised run with too few changes', advice };
  }
}

export function* raceLoads({ entries, trainingWeeks, calendar, library, options }) {
  const leading = trainingWeeks.filter(({ firstDay }) => firstDay < calendar.raceDay);
  const reachesTaper = calendar.phaseOn(leading.at(-1)?.firstDay + 13) === 'taper';
  if (!reachesTaper || leading.length < RACE_LOAD.fromWeeks) return;
  const raceKg = DIVISIONS[options.division].loadsKg;
  const before = entries.filter(
    ({ day, daysOut }) => daysOut > 0 && calendar.phaseOn(day) !== 'taper',
  );
  const timesMet = (code) =>
    before.filter(({ loadsKg }) => loadsKg[code] >= raceKg[code] * RACE_LOAD.share).length;
  const unmet = stationChoices({ library, options }).timed.filter(
    (code) => code in raceKg && trains(before, code) && timesMet(code) < RACE_LOAD.sessions,
  );
  if (unmet.length === 0) return;
  yield {
    rule: 14,
    entry: stationDayOf(leading.at(-1).entries),
    headline: 'Too little work at race load',
    advice: `Do the ${named(unmet)} at race load twice before the taper.`,
  };
}
