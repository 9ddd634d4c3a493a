// What an athlete's times and logs say about the training they can start from.
import mapValues from 'lodash/mapValues.js';
import maxBy from 'lodash/maxBy.js';
import minBy from 'lodash/minBy.js';
import once from 'lodash/once.js';
import pickBy from 'lodash/pickBy.js';
import range from 'lodash/range.js';
import sumBy from 'lodash/sumBy.js';
import { STATION_CODES } from '../../data/race.js';
import { addDays, daysBetween } from '../../utils/days.js';
import { weakMemo } from '../../utils/weakMemo.js';
import { isSession } from '../items/items.js';
import { SPLIT_METRICS } from '../race/curves.js';
import { ownPlan } from '../race/ownPlan.js';
import { raceDayEquivalent } from '../race/standards.js';
import { turnsOf } from '../race/turns.js';
import { buildScoreboard } from '../scoreboard/scoreboard.js';
import { athleteLevel } from '../targets/level.js';
import { pacesOfProjection } from './impliedPaces.js';
import { loggedLifts } from './liftFacts.js';
import { GROWTH_WEEKS, LONGEST_RUN_DAYS, RETURN } from './thresholds.js';
import { runMetres, sessionMinutes } from './volume.js';

// Volume from before a longer break than this is no guide to what the athlete can do now.
const FITNESS_KEPT_DAYS = 42;

// In Doubles a solo effort is no team time, but it is the right one to train by.
function trainingSecOf({ metric, latest, raceDaySec }, part) {
  if (latest?.kind !== 'solo') return part && !part.assumed ? part.sec : raceDaySec;
  return raceDayEquivalent(metric, { sec: latest.sec, kind: 'fresh' });
}

/**
 * A figure the logs do not give is left out, so that it never overwrites one the athlete stated.
 * `fewLogs` says that they cover less than two full weeks, so the athlete may well do more.
 */
function recentVolume(logs, { today, library, paces }) {
  const trained = logs.filter((log) => log.date <= today && isSession(log));
  const lastDate = maxBy(trained, 'date')?.date;
  const daysMissed = lastDate ? Math.max(0, daysBetween(lastDate, today) - 1) : 0;
  if (!lastDate || daysMissed > FITNESS_KEPT_DAYS) return { daysMissed };

  const loggedIn = (dayCount, last) => {
    const before = addDays(last, -dayCount);
    return trained.filter(({ date }) => date > before && date <= last);
  };
  const weekOf = (back) => loggedIn(7, addDays(lastDate, -7 * back));
  const weeks = range(GROWTH_WEEKS).map(weekOf);
  const runM = (log) => runMetres(log, { library, paces });
  const minutes = weeks.map((week) => sumBy(week, (log) => sessionMinutes(log, library)));
  const highest = (values) => Math.round(Math.max(...values));
  const isSecondInARow = (back) => weekOf(back).length > 0 && weekOf(back + 1).length > 0;
  const fewLogs =
    daysBetween(minBy(trained, 'date').date, today) < 14 ||
    !range(FITNESS_KEPT_DAYS / 7).some(isSecondInARow);
  const usualMinutes = daysMissed >= RETURN.missedDays ? minutes[0] : highest(minutes);
  return {
    daysMissed,
    ...pickBy({
      fewLogs,
      weeklyRunM: highest(weeks.map((week) => sumBy(week, runM))),
      longestRunM: highest(loggedIn(LONGEST_RUN_DAYS, lastDate).map(runM)),
      weeklyMinutes: !fewLogs && usualMinutes,
    }),
  };
}

/** Plain JSON for the options of `outlineBlock` and `checkPlan`. Training paces never come from a goal. */
export function athleteFacts({
  profile,
  targets,
  logs,
  library,
  today,
  plannedSessions,
  scoreboard,
}) {
  const { division, partner, raceDate, weightUnit = 'kg', distanceUnit = 'km' } = profile;
  const { rows, gaps, projection, pair } =
    scoreboard ?? buildScoreboard({ division, partner, targets, logs, today });
  const paces = pacesOfProjection(projection);
  return {
    today,
    division,
    raceDate,
    units: { weightUnit, distanceUnit },
    level: athleteLevel({ profile, projection }),
    newLifter: profile.lifting ? profile.lifting === 'new' : null,
    paces,
    racePace: projection && {
      nowSecPerKm: projection.parts.run1k.sec,
      goalSecPerKm: rows.run1k.targetSec,
      planSecPerKm: ownPlan({ profile, targets, scoreboard: { rows, projection } }).paceSecPerKm,
    },
    raceSec: projection?.sec ?? null,
    gaps,
    untested: SPLIT_METRICS.filter((metric) => !rows[metric].latestSec),
    stationSec: pickBy(
      Object.fromEntries(
        STATION_CODES.map((code) => [
          code,
          pair ? pair.stations[code].ownSec : trainingSecOf(rows[code], projection?.parts[code]),
        ]),
      ),
    ),
    ...(pair && {
      turns: mapValues(pair.stations, (shared, code) =>
        turnsOf(code, { ...shared, sec: projection?.parts[code].sec ?? shared.sec }),
      ),
    }),
    lifts: profile.planPrefs?.lifts ?? [],
    ...loggedLifts(logs, { today, library, plannedSessions }),
    ...recentVolume(logs, { today, library, paces }),
  };
}

// The scoreboard is made anew for other targets, logs or day, so it stands for them here.
const slotFor = weakMemo(() => weakMemo(() => weakMemo(() => weakMemo(() => once(athleteFacts)))));

/** The same, worked out once for every card and screen that has this `scoreboard`. */
export const rememberedFacts = (athlete) =>
  slotFor(athlete.scoreboard)(athlete.profile)(athlete.library)(athlete.plannedSessions)(athlete);
