// A workout as the steps that the timer takes one at a time.
//
// A step is 'work' with its `sets`, or a 'rest', 'transition' or 'leadIn'. One with a `limitSec`
// ends by itself. Steps that share a `window` share one clock, as an EMOM's minute or a time cap
// does, and end together.
import chunk from 'lodash/chunk.js';
import compact from 'lodash/compact.js';
import groupBy from 'lodash/groupBy.js';
import times from 'lodash/times.js';
import { weakMemo } from '../../utils/weakMemo.js';
import { isTimedWork, partsOf } from '../items/items.js';
import { emomOf, setsOf } from '../items/sets.js';
import { LIMITS } from '../records/limits.js';
import { isRaceLeg } from './simulation.js';

const LEAD_IN_SEC = 10;

const rest = (limitSec) => limitSec && { kind: 'rest', limitSec };

const work = (sets, more) => ({
  kind: 'work',
  sets,
  limitSec: sets.length === 1 && isTimedWork(sets[0]) ? sets[0].durationSec : null,
  ...more,
});

function inRounds({ group, items }, rounds) {
  const sets = setsOf({ items, groups: [{ ...group, rounds, result: undefined }] });
  return chunk(sets, sets.length / rounds);
}

function setBySet({ group, items }, window) {
  const sets = setsOf({ items, groups: compact([group]) }).filter(({ done }) => !done);
  return sets.flatMap((set, place) => {
    const next = sets[place + 1];
    if (!next) return [work([set], { window }), rest(group ? group.restAfterSec : set.restSec)];
    const pause = rest((next.round > set.round && group.restSec) || set.restSec);
    return [work([set], { window }), pause && { ...pause, window }];
  });
}

function onTheMinute(part) {
  const { rounds, intervalSec, intervalsPerRound } = emomOf(part.group);
  const intervals = inRounds(part, rounds).flatMap((sets) => {
    const turnOf = ({ item }) => Math.min(part.items.indexOf(item), intervalsPerRound - 1);
    const turns = groupBy(sets, turnOf);
    return times(intervalsPerRound, (turn) => turns[turn]);
  });
  const steps = intervals.flatMap((sets) => {
    const window = { sec: intervalSec };
    return [sets && work(sets, { window }), { kind: 'rest', window }];
  });
  return [...steps, rest(part.group.restAfterSec)];
}

function roundByRound(part) {
  const window = { sec: part.group.capSec ?? Infinity };
  const rounds = inRounds(part, LIMITS.rounds).map((sets) => work(sets, { window }));
  return [...rounds, rest(part.group.restAfterSec)];
}

const AGAINST_THE_CLOCK = {
  emom: onTheMinute,
  amrap: roundByRound,
  forTime: (part) => setBySet(part, { sec: part.group.capSec ?? Infinity }),
};

function withTransitions(steps) {
  const isLeg = (step) => step?.sets?.length === 1 && isRaceLeg(step.sets[0]);
  return steps.flatMap((step, index) => {
    const { part, window } = step;
    return isLeg(step) && isLeg(steps[index + 1])
      ? [step, { kind: 'transition', part, window }]
      : step;
  });
}

/** A workout is { session, transitions }, or { restSec } for a rest on its own. */
export const stepsOf = weakMemo(({ session, transitions, restSec }) => {
  if (!session) return [rest(restSec)];
  const steps = [];
  for (const part of partsOf(session)) {
    const clocked = AGAINST_THE_CLOCK[part.group?.kind];
    const leadIn = clocked &&
      steps.at(-1)?.kind !== 'rest' && { kind: 'leadIn', limitSec: LEAD_IN_SEC };
    const own = compact([leadIn, ...(clocked ?? setBySet)(part)]);
    const named = (step) => step.kind === 'rest' && session.restName && { name: session.restName };
    steps.push(...own.map((step) => ({ ...step, ...named(step), part })));
  }
  const untilLastWork = steps.slice(0, steps.findLastIndex(({ sets }) => sets) + 1);
  return transitions ? withTransitions(untilLastWork) : untilLastWork;
});
