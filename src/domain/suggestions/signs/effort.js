// Suggestions 2 and 6: how recent sessions felt, against how they were meant to.
import compact from 'lodash/compact.js';
import meanBy from 'lodash/meanBy.js';
import uniqBy from 'lodash/uniqBy.js';
import { addDays, formatDay, mondayOf, sundayOf } from '../../../utils/days.js';
import { formatNumber } from '../../../utils/numbers.js';
import { speaksOfHarm } from '../../health/pain.js';
import { mainWork } from '../../items/describe.js';
import { setsOf } from '../../items/sets.js';
import { SHORT_SLEEP_HOURS } from '../../patterns/weeks.js';
import { runMetres } from '../../plan/volume.js';
import { isAroundRace, plannedBetween, stillToDo } from '../training.js';

const PLANNED_RPE = { easy: 4, moderate: 6, hard: 8 };
const WELL_OFF_RPE = 2;
const LOW_ENERGY = 2;
// Three of the last four readings, the newest of them in the past week.
const RECENT = { readings: 4, several: 3, days: 21, newestDays: 7 };
const FORTNIGHT = { days: 14, leastPerWeek: 2, ratedShare: 0.75, doneShare: 0.9 };
const COUNT_WORDS = { 3: 'three', 4: 'four' };

const show = (number) => formatNumber(number, 1);

/** A log's { rpe, planned, over }, or nothing. Tests and races are meant to be flat out. */
function effortOf(log, { plannedSessions }) {
  const { intensity, purpose } = plannedSessions.get(log.plannedSessionId) ?? log;
  const [rpe, planned] = [log.debrief?.rpe, PLANNED_RPE[intensity]];
  if (!rpe || !planned || purpose !== 'training' || log.purpose !== 'training') return [];
  return { log, rpe, planned, over: rpe - planned };
}

/** A day counts once, as it was last described. */
const readingsOf = (logs, field) =>
  uniqBy(
    logs.filter(({ debrief }) => Number.isFinite(debrief?.[field])),
    'date',
  )
    .slice(0, RECENT.readings)
    .map((log) => ({ log, value: log.debrief[field] }));

/** The last few efforts, energies and nights, each only if it shows strain, and the logs that do. */
function strainIn(training, settledTo = '') {
  const { today } = training;
  const since = addDays(today, -RECENT.days);
  const logs = training.logs.filter(({ date }) => date > since && date > settledTo);
  const efforts = logs.flatMap((log) => effortOf(log, training)).slice(0, RECENT.readings);
  const evidence = [];

  function ifStrained(readings, isBad, several = RECENT.several) {
    const bad = readings.filter(isBad).map(({ log }) => log);
    const isCurrent = bad[0]?.date > addDays(today, -RECENT.newestDays);
    if (readings.length < RECENT.several || bad.length < several || !isCurrent) return null;
    evidence.push(...bad.map(({ id }) => id));
    return readings;
  }

  // A hard session has little room above its plan, so two far over can speak for the rest.
  const isFarOver = meanBy(efforts, 'over') >= WELL_OFF_RPE;
  return {
    efforts: ifStrained(efforts, ({ over }) => over >= WELL_OFF_RPE, isFarOver ? 2 : undefined),
    energies: ifStrained(readingsOf(logs, 'energy'), ({ value }) => value <= LOW_ENERGY),
    nights: ifStrained(readingsOf(logs, 'sleepHours'), ({ value }) => value < SHORT_SLEEP_HOURS),
    evidence,
  };
}

const againstPlan = (efforts) => [
  `RPE ${show(meanBy(efforts, 'rpe'))}`,
  ` where ${show(meanBy(efforts, 'planned'))} was planned`,
];

function describeStrain({ efforts, energies, nights }) {
  const meanOf = (readings) => show(meanBy(readings, 'value'));
  const last = (readings, noun) => `Your last ${COUNT_WORDS[readings.length]} ${noun} averaged `;
  const [[opening, ...first], ...others] = compact([
    efforts && [last(efforts, 'sessions'), ...againstPlan(efforts)],
    nights && [last(nights, 'nights'), `${meanOf(nights)} h`, ' of sleep'],
    energies && [last(energies, 'days'), `${meanOf(energies)} of 5`, ' for energy'],
  ]);
  const reason = [opening, ...first];
  others.forEach(([, figure, rest], at) => {
    reason.push(`${reason.pop()}${at === 0 ? ', with ' : ' and '}`, figure, rest);
  });
  reason.push(`${reason.pop()}.`);
  return { reason, detail: `${first.join('')}, on average.` };
}

export function tiredness(training, { settledTo }) {
  const { today } = training;
  const { evidence, ...strain } = strainIn(training, settledTo);
  if (evidence.length === 0) return null;

  const sunday = sundayOf(today);
  const hasRoom = stillToDo(training).filter(({ date }) => date <= sunday).length > 1;
  const to = hasRoom ? sunday : addDays(today, 6);
  const heading = to === sunday ? 'Ease this week' : 'Ease the week ahead';
  const { reason, detail } = describeStrain(strain);
  return {
    evidence,
    intent: { type: 'ease', from: today, to },
    title: 'You may need a lighter week',
    detail: `${detail} ${heading}?`,
    heading,
    reason,
    assurance:
      to === sunday
        ? 'Next week and race day stay as they are.'
        : `Everything after ${formatDay(to)} stays as it is.`,
  };
}

function isDoneInFull(session, log, training) {
  const main = { ...session, items: mainWork(session.items, training.library) };
  const sizesOf = (work) => [setsOf(work).length, runMetres(work, training)];
  const done = sizesOf(log);
  return sizesOf(main).every((size, at) => done[at] >= size * FORTNIGHT.doneShare);
}

export function freshness(training, { settledTo = '' }) {
  const { today, loggedIds, logs, profile } = training;
  const [from, midway] = [1, 0.5].map((share) => addDays(today, -FORTNIGHT.days * share));
  const planned = training.sessions.filter(({ date }) => date >= from && date < today);
  const earlier = planned.filter(({ date }) => date < midway).length;
  const isWhole =
    Math.min(earlier, planned.length - earlier) >= FORTNIGHT.leastPerWeek &&
    plannedBetween(planned, { from }).length === planned.length &&
    planned.every((session) => loggedIds.has(session.id) && !isAroundRace(session, training));
  // A week that was made easy is bound to feel so.
  const wasEased = ['tiredness', 'absence', 'harm'].some(
    (kind) => profile.answers?.[kind]?.settledTo >= addDays(from, -7),
  );
  if (!isWhole || wasEased || settledTo >= from) return null;

  const efforts = planned.flatMap(({ id }) => effortOf(loggedIds.get(id), training));
  const isEasy =
    efforts.length >= planned.length * FORTNIGHT.ratedShare &&
    meanBy(efforts, 'over') <= -WELL_OFF_RPE &&
    efforts.every(({ over }) => over <= 0) &&
    planned.every((session) => isDoneInFull(session, loggedIds.get(session.id), training));
  const isWell = () =>
    strainIn(training).evidence.length === 0 &&
    !logs.some(({ date, debrief }) => date >= from && speaksOfHarm(debrief?.note));
  if (!isEasy || !isWell()) return null;

  const [figure, rest] = againstPlan(efforts);
  return {
    // Once a week is often enough to ask.
    evidence: [mondayOf(planned.at(-1).date)],
    intent: { type: 'stepUp', from: today },
    title: 'You have room for more',
    detail: `Two full weeks at ${figure}${rest}. Step up?`,
    heading: 'Step up',
    reason: [
      `You did all ${planned.length} sessions of the last two weeks, at `,
      figure,
      `${rest}.`,
    ],
    assurance: 'No week outgrows the plan rules. Lighter weeks and the taper stay.',
  };
}
