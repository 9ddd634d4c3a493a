// The log that a workout has written: only what was done, with its real times.
import omit from 'lodash/omit.js';
import pick from 'lodash/pick.js';
import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import zipObject from 'lodash/zipObject.js';
import { assembleWork, newItem, partsOf } from '../items/items.js';
import { foldSets, setsOf } from '../items/sets.js';
import { newLog, TARGET_FIELDS } from '../logs/logForm.js';
import { itemsFor, LEGS } from '../logs/raceItems.js';
import { isPossibleTime } from '../race/plausibility.js';
import { LIMITS } from '../records/limits.js';
import { plansWholeRace } from '../scoreboard/efforts.js';
import { totalMs } from './progress.js';
import { isRaceLeg } from './simulation.js';
import { setsDone, withSeconds } from './splits.js';

function itemOf(sets, { rounds = 1, group }) {
  const [{ item }] = sets;
  const count = sets.length / rounds;
  return newItem(
    { id: item.exerciseId, name: item.exerciseName },
    {
      ...foldSets(sets.map((set) => (set.done ? set : omit(set, TARGET_FIELDS)))),
      ...pick(item, 'easy', 'plannedItemId', 'raceRun'),
      sets: count > 1 ? count : null,
      note: item.loggedNote ?? '',
      group,
    },
  );
}

/** The rounds that every member finished stay a group, and the sets after them follow it. */
function groupDone(part, { byItem, laps }) {
  const { kind, rounds: planned } = part.group;
  const group = omit(part.group, 'upTo');
  if (byItem.length === 0) {
    // Its clock ran, but the athlete kept the count.
    const uncounted = kind === 'amrap' && laps.some(({ outcome }) => outcome === 'cut');
    const sets = uncounted ? setsOf({ ...part, groups: [group] }) : [];
    return part.items.flatMap((item) =>
      uncounted
        ? itemOf(
            sets.filter((set) => set.item === item),
            { group },
          )
        : [],
    );
  }
  const perRound = ([{ item }]) => item.sets ?? 1;
  const rounds = Math.min(...byItem.map((sets) => Math.floor(sets.length / perRound(sets))));
  const isWhole = byItem.length === part.items.length && rounds === (planned ?? 1);
  const wasTimed = byItem.flat().every(({ doubted, done }) => !doubted && !done);
  const logged = {
    ...group,
    ...(kind === 'amrap' ? { result: { rounds } } : { rounds }),
    ...(kind === 'forTime' &&
      isWhole &&
      wasTimed && { result: { durationSec: sumBy(laps, 'sec') } }),
  };
  const inRounds = rounds ? byItem.map((sets) => sets.slice(0, rounds * perRound(sets))) : [];
  const after = byItem.map((sets) => sets.slice(rounds * perRound(sets)));
  return [
    ...inRounds.map((sets) => itemOf(sets, { rounds, group: logged })),
    ...after.filter((sets) => sets.length).map((sets) => itemOf(sets, {})),
  ];
}

function workDone(timed, { session, steps, laps }) {
  const sets = sortBy([...setsOf(session).filter(({ done }) => done), ...timed], 'index');
  return assembleWork(
    partsOf(session).flatMap((part) => {
      const byItem = part.items
        .map((item) => sets.filter((set) => set.item === item))
        .filter((own) => own.length);
      const onItsClock = ({ index }) =>
        steps[index].window && steps[index].part.group === part.group;
      return part.group
        ? groupDone(part, { byItem, laps: laps.filter(onItsClock) })
        : byItem.map((own) => itemOf(own, {}));
    }),
  );
}

/** A race's total runs from its first leg to its last, with all that lies between. */
function raceDone(timed, { division, steps, laps }) {
  const legs = timed.filter(isRaceLeg);
  const runs = legs.filter(({ exerciseId }) => exerciseId === 'run');
  const keys = legs.map((set) =>
    runs.includes(set) ? LEGS[runs.indexOf(set)]?.[0].key : set.exerciseId,
  );
  const isLeg = ({ index }) => steps[index].sets?.some(isRaceLeg);
  const total = sumBy(laps.slice(laps.findIndex(isLeg), laps.findLastIndex(isLeg) + 1), 'sec');
  const stands = isPossibleTime('raceTotal', total) && !legs.some(({ doubted }) => doubted);
  const splits = zipObject(
    keys,
    legs.map(({ durationSec }) => durationSec),
  );
  return assembleWork(itemsFor({ ...splits, total: stands ? total : null }, division));
}

/** Gives the unsaved `log`, and how many times it leaves `blank` because they cannot be right. */
export function timedLog(timing, library) {
  const { workout, steps, events, progress } = timing;
  const { id, session, division } = workout;
  const timed = setsDone(timing, library);
  const facts = { session, division, steps, laps: withSeconds(progress.laps) };
  const work = workDone(timed, facts);
  const isWholeRace = plansWholeRace(
    { ...work, purpose: session.purpose === 'training' ? null : 'simulation' },
    division,
  );
  const elapsedSec = Math.round(totalMs(progress) / 1000);
  const minutes = Math.round(elapsedSec / 60);
  const isKnown =
    minutes > 0 && minutes <= LIMITS.sessionMinutes && !progress.laps.some(({ unsure }) => unsure);
  const { day } = events.find(({ type }) => type === 'start');
  return {
    blank: timed.filter(({ doubted, isLift }) => doubted && !isLift).length,
    log: {
      ...newLog({ id, now: progress.startedAt, today: day }),
      ...pick(session, 'plannedSessionId', 'title', 'type', 'purpose', 'intensity', 'debrief'),
      ...(isWholeRace ? raceDone(timed, facts) : work),
      ...(isKnown && { minutes, elapsedSec }),
      source: 'timer',
      startedAt: progress.startedAt,
      division,
    },
  };
}
