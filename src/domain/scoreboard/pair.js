// A Doubles pair: what each could do alone, who does what, and the projection's parts from that.
import mapValues from 'lodash/mapValues.js';
import min from 'lodash/min.js';
import { DIVISIONS, STATIONS } from '../../data/race.js';
import { fitShare, singlesOf, suggestShare, teamSec } from '../race/doubles.js';
import { estimatedEffort } from '../race/estimates.js';
import { splitsFromField, splitsOfRace } from '../race/projection.js';
import { raceDayEquivalent } from '../race/standards.js';

export const FIVE_K_M = 5000;

export const racesAsPair = ({ division, partner }) =>
  Boolean(partner) && DIVISIONS[division].doubles;

/** The same athlete in singles, where their solo times count and their team's do not. */
export function asSingles({ division, targets, logs }) {
  const named = (target) => ({ ...target, baselineDivision: target.baselineDivision ?? division });
  return {
    division: singlesOf(division),
    targets: new Map([...targets].map(([metric, target]) => [metric, named(target)])),
    logs,
  };
}

/** The partner's singles `splits`. With no run or race to go by, they run as the athlete does. */
function partnerAlone({ fiveKSec, timesSec, kind }, { singles, ownRunSec }) {
  const { raceTotal: raceSec, ...given } = timesSec;
  const timed = {
    ...(fiveKSec && {
      run1k: estimatedEffort('run1k', { sec: fiveKSec, amount: FIVE_K_M }).raceDaySec,
    }),
    ...mapValues(given, (sec, metric) => raceDayEquivalent(metric, { sec, kind })),
  };
  return {
    knows: (metric) => Boolean(raceSec) || metric in timed,
    splits: raceSec
      ? splitsOfRace(singles, { raceSec, timed })
      : { ...splitsFromField(singles, { run1k: timed.run1k ?? ownRunSec }), ...timed },
  };
}

/** The partner's race-day kilometre, or 0 when nothing is known of their running. */
export const partnerPace = ({ division, partner }) =>
  partner.fiveKSec || partner.timesSec.run1k || partner.timesSec.raceTotal
    ? partnerAlone(partner, { singles: singlesOf(division) }).splits.run1k
    : 0;

/**
 * { name, run, stations }, or null with no run pace. `alone` is the athlete's singles projection,
 * and `runSec` any pace known besides. The run and each station have `ownSec`, `partnerSec`, the
 * pair's `sec`, and whether either was `timed`. A station also has its share.
 */
export function pairOf({ division, partner }, { alone, runSec }) {
  const ownRunSec = min([alone?.parts.run1k.sec, runSec]);
  if (!ownRunSec) return null;
  const singles = singlesOf(division);
  const own = alone ? mapValues(alone.parts, 'sec') : splitsFromField(singles, { run1k: runSec });
  const theirs = partnerAlone(partner, { singles, ownRunSec });
  const isTimed = (metric) =>
    theirs.knows(metric) || Boolean(alone && (alone.anchor || !alone.parts[metric].assumed));
  const soloAt = (metric, ownSec) => ({
    ownSec: Math.round(ownSec),
    partnerSec: Math.round(theirs.splits[metric]),
    timed: isTimed(metric),
  });

  const run = soloAt('run1k', ownRunSec);
  return {
    name: partner.name,
    run: { ...run, sec: Math.max(run.ownSec, run.partnerSec), timed: run.timed || Boolean(runSec) },
    stations: mapValues(STATIONS, (_, code) => {
      const solo = soloAt(code, own[code]);
      const chosen = partner.shares[code];
      const shared = { ...solo, ...(chosen ? fitShare(code, chosen) : suggestShare(code, solo)) };
      return { ...shared, sec: teamSec(code, shared) };
    }),
  };
}

/** Every part of the race. A station that the two were timed at together keeps that time. */
export function partsOfPair(pair, { division, parts, proven }) {
  const typical = splitsFromField(division, { run1k: pair.run.sec });
  const estimate = ({ sec, timed }) => ({ sec, source: 'pair', estimated: timed, assumed: !timed });
  return {
    run1k: estimate(pair.run),
    ...mapValues(pair.stations, (shared, code) =>
      code in proven || parts[code]?.sec <= shared.sec ? parts[code] : estimate(shared),
    ),
    transitions: { sec: typical.transitions, assumed: true },
  };
}
