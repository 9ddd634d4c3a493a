// A race plan as a session for the timer, with its times as the targets.
import { assembleWork } from '../items/items.js';
import { raceEffort } from '../logs/raceItems.js';
import { ownTurns, turnsOf } from '../race/turns.js';
import { describeRhythm, describeTurns } from './planWording.js';

const sessionOf = (title, items) => ({
  title,
  type: 'mixed',
  purpose: 'simulation',
  intensity: 'hard',
  ...assembleWork(items),
});

const runOf = ({ runSec }) => ({ ...raceEffort('run1k'), durationSec: runSec });

const turnsIn = ({ station, stationSec }, pair) =>
  turnsOf(station, { ...pair.stations[station], sec: stationSec });

/** The whole race. A pair is told its turns at each station. */
export function rehearsal(plan, division) {
  const { legs, pair } = plan;
  const items = legs.flatMap((leg) => {
    const note = pair
      ? describeTurns(leg.station, { turns: turnsIn(leg, pair), name: pair.name })
      : describeRhythm(leg, plan);
    return [
      runOf(leg),
      { ...raceEffort(leg.station, division), durationSec: leg.stationSec, note },
    ];
  });
  return sessionOf('Race rehearsal', items);
}

/** Every run, and the athlete's own turns with the partner's as rests. */
export function rehearsalAlone({ legs, pair }, division) {
  const items = legs.flatMap((leg) => {
    const { waitSec, figures } = ownTurns(leg.station, turnsIn(leg, pair));
    const run = { ...runOf(leg), restSec: waitSec };
    return figures ? [run, { ...raceEffort(leg.station, division), ...figures }] : run;
  });
  return { ...sessionOf('Rehearsal of my share', items), restName: `${pair.name}’s turn` };
}
