// A phone in the middle of a block, and what its suggestions would do.
import { logDone, midBlockAthlete } from '../../dev/athletes/midBlock.js';
import { logWith } from '../../dev/eval/chatAthlete.js';
import { startedSessionIds } from '../../src/domain/drafts/logDrafts.js';
import { findingsOf } from '../../src/domain/plan/planCheck.js';
import { totalsOf } from '../../src/domain/plan/volume.js';
import { patch, put } from '../../src/domain/records/changes.js';
import { rememberAims } from '../../src/domain/suggestions/aim.js';
import { faultsIn } from '../../src/domain/suggestions/faults.js';
import { revisePlan } from '../../src/domain/suggestions/revise.js';
import { answerChange, suggestionFor } from '../../src/domain/suggestions/suggestions.js';
import { plannedBetween, stillToDo, trainingOf } from '../../src/domain/suggestions/training.js';
import { addDays, toDate } from '../../src/utils/days.js';
import { openMemoryDevice } from './memoryServices.js';

export const MONDAY = '2027-02-08';
export const SOURCES = ['manual', 'planner', 'ai'];

export const day = (offset) => addDays(MONDAY, offset);
export const RACE = day(69);
export const log = (fields) =>
  put('loggedSessions', logWith({ id: 'extra', date: day(-1), ...fields }));
export const kilometreIn = (durationSec) =>
  log({ purpose: 'test', work: [['run', { distanceM: 1000, durationSec }]] });
export const note = (words) => log({ work: [], debrief: { note: words } });

export const itemsAhead = (phone) => phone.ahead().flatMap(({ items }) => items);
export const weekFrom = (from, phone) =>
  plannedBetween(phone.training().sessions, { from, to: addDays(from, 6) });
export const minutesFrom = (from, phone) =>
  totalsOf(weekFrom(from, phone), phone.training()).minutes;
export const rulesBroken = (phone) =>
  phone.findings().flatMap(({ rule, fix }) => (fix ? rule : []));
/** Logs the last `days` with this debrief, and everything before them as planned. */
export const lately = (days, debrief) => (session, ago) =>
  logDone(session, ago <= days ? debrief : {});
export const until = (days) => (session, ago) => ago > days && logDone(session);

/** The options are those of `midBlockAthlete`, or the `changes` to start from. `today` can be set. */
export async function openTraining({ today = MONDAY, changes, ...options } = {}) {
  const phone = { today };
  const device = await openMemoryDevice({
    changes: changes ?? midBlockAthlete({ today, ...options }),
    now: () => toDate(phone.today).getTime(),
    ai: options.ai,
  });

  function training() {
    const records = device.state('records');
    const startedIds = startedSessionIds(device.state('drafts').all, records.loggedSessions);
    return trainingOf({ records, startedIds, today: phone.today });
  }
  const commit = (some) => device.state('records').commit(some);
  const suggestion = () => suggestionFor(training());

  return Object.assign(phone, {
    device,
    training,
    commit,
    suggestion,
    ahead: () => stillToDo(training()),
    findings: () => findingsOf(faultsIn([...training().blocks.values()][0], training())),
    dismiss: () => commit([answerChange(suggestion(), training())]),

    /** Applies Today's suggestion, and gives its revision with the changes that `undo` it. */
    async apply(choices) {
      const { intent, ...shown } = suggestion();
      const revision = revisePlan(intent, training(), choices);
      const undo = await commit([...revision.changes, answerChange(shown, training(), intent)]);
      return { ...revision, undo };
    },

    /** Saves a new `raceDate`, `division` or `goalSec` as Settings does. */
    changeAim({ goalSec, ...fields }) {
      const { profile, targets } = training();
      const saved = goalSec
        ? [patch('targets', targets.get('raceTotal'), { targetSec: goalSec })]
        : [patch('profile', profile, fields)];
      return commit([...saved, ...rememberAims(saved, training())]);
    },
  });
}
