// Rules 18 to 23: whether a long block's biggest weeks come up to what the race asks.
import maxBy from 'lodash/maxBy.js';
import meanBy from 'lodash/meanBy.js';
import reject from 'lodash/reject.js';
import sum from 'lodash/sum.js';
import { amountFieldOf, raceAmountOf } from '../../../data/race.js';
import { toStep } from '../../../utils/numbers.js';
import { formatDistance } from '../../../utils/units.js';
import { listOf } from '../../../utils/words.js';
import { metricInSentence } from '../../race/standards.js';
import { hasWallBallsAfterRun } from '../measure.js';
import { stationChoices } from '../substitutes.js';
import { ENDURANCE, longestRunLimitM, ownShareOf, peakDoseOf, peakSetOf } from '../thresholds.js';
import { canRun, sessionsOf } from './survey.js';

// These rules give way to growth and to the length of a session, so a small plan owes none of them.
const ROOM = { weeks: 8, sessions: 2.5, sessionMinutes: 45, allowedMinutes: 60 };
const NEAR_ENOUGH = { stations: 0.6, run: 0.85 };
const MOST_NAMED = 3;

const ownPerWeek = (weeks) => meanBy(weeks, ({ sessions }) => reject(sessions, 'fixed').length);

const hasRoom = ({ trainingWeeks, calendar, options }) =>
  calendar.tapers &&
  (options.sessionMinutes ?? Infinity) >= ROOM.allowedMinutes &&
  trainingWeeks.length >= ROOM.weeks &&
  ownPerWeek(trainingWeeks) >= ROOM.sessions &&
  meanBy(sessionsOf(trainingWeeks), 'minutes') >= ROOM.sessionMinutes;

/** The size of each set of a station. One given in time or calories has none. */
const amountsOf = (code, sessions) =>
  sessions
    .flatMap(({ sets }) => sets.filter(({ exerciseId }) => exerciseId === code))
    .map((set) => set[amountFieldOf(code)]);

/** A station that is never trained is reported as left out, and one in other units cannot be added up. */
function countableStations({ trainingWeeks, library, options }) {
  return stationChoices({ library, options }).timed.filter((code) => {
    const amounts = amountsOf(code, sessionsOf(trainingWeeks));
    return amounts.length > 0 && amounts.every(Boolean) && ownShareOf(code, options.turns) > 0;
  });
}

const lastWith = (code, weeks) => sessionsOf(weeks).findLast(({ stations }) => stations.has(code));

export function* stationWork(survey) {
  if (!hasRoom(survey)) return;
  const { trainingWeeks: weeks, options } = survey;
  const athlete = {
    level: options.level ?? 'first',
    turns: options.turns,
    sessionsPerWeek: Math.round(ownPerWeek(weeks)),
  };
  const codes = countableStations(survey);
  // A week that a trip cuts short may still be the biggest.
  const peakOf = (code) =>
    Math.max(...survey.weeks.map(({ sessions }) => sum(amountsOf(code, sessions))));
  const short = codes.filter(
    (code) => peakOf(code) < peakDoseOf(code, athlete) * NEAR_ENOUGH.stations,
  );
  if (short.length > 0) {
    const gaps = short.slice(0, MOST_NAMED).map((code) => {
      const unit = code === 'wallBall' ? 'reps' : 'm';
      return `the ${metricInSentence(code)} from ${Math.round(peakOf(code))} to ${toStep(peakDoseOf(code, athlete), raceAmountOf(code) / 10)} ${unit}`;
    });
    yield {
      rule: 'stationDose',
      session: lastWith(short[0], weeks),
      headline: 'Too little station work at the peak',
      advice: `In your biggest week, build ${listOf(gaps)}.`,
    };
  }

  // A pair breaks the wall balls into turns.
  if (options.turns) return;
  const biggest = Math.max(...amountsOf('wallBall', sessionsOf(weeks)));
  const wanted = peakSetOf('wallBall', athlete);
  if (codes.includes('wallBall') && biggest < wanted * NEAR_ENOUGH.stations) {
    yield {
      rule: 'setSize',
      session: lastWith('wallBall', weeks),
      headline: 'Wall-ball sets stay small',
      advice: `Your biggest set is ${biggest}. Build to ${wanted} in one go before the taper.`,
    };
  }
}

export function* wallBallsAfterRuns(survey) {
  const { trainingWeeks, library, options } = survey;
  const session = lastWith('wallBall', trainingWeeks);
  if (!session || !hasRoom(survey) || !canRun(options)) return;
  if (sessionsOf(trainingWeeks).some(({ sets }) => hasWallBallsAfterRun(sets, library))) return;
  const advice = 'The race ends that way. Practise it once a week in the second half of the block.';
  yield { rule: 'raceLike', session, headline: 'No wall balls straight after a run', advice };
}

export function* longRun(survey) {
  const { trainingWeeks, weeks, options, units } = survey;
  if (weeks.length < ENDURANCE.fromWeeks || !hasRoom(survey) || !canRun(options)) return;
  const session = maxBy(sessionsOf(trainingWeeks).reverse(), 'runM');
  const firstM = maxBy(trainingWeeks[0].sessions, 'runM').runM;
  // It can grow in about every other week.
  const reachableM = firstM * longestRunLimitM(1) ** (trainingWeeks.length / 2);
  if (session.runM >= ENDURANCE.longRunM * NEAR_ENOUGH.run || reachableM < ENDURANCE.longRunM)
    return;
  const [longest, race] = [session.runM, ENDURANCE.longRunM].map((metres) =>
    formatDistance(metres, units.distanceUnit, 1),
  );
  const advice = `The race has ${race} of running, and your longest run is ${longest}. Build one run a week towards it.`;
  yield { rule: 'endurance', session, headline: 'No long run', advice };
}
