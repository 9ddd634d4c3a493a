// A phone in the middle of a block, and what its suggestions would do.
import { midBlockAthlete } from '../../dev/athletes/midBlock.js';
import { startedSessionIds } from '../../src/domain/drafts/logDrafts.js';
import { findingsOf } from '../../src/domain/plan/planCheck.js';
import { patch } from '../../src/domain/records/changes.js';
import { rememberAims } from '../../src/domain/suggestions/aim.js';
import { faultsIn } from '../../src/domain/suggestions/faults.js';
import { revisePlan } from '../../src/domain/suggestions/revise.js';
import { answerChange, suggestionFor } from '../../src/domain/suggestions/suggestions.js';
import { stillToDo, trainingOf } from '../../src/domain/suggestions/training.js';
import { toDate } from '../../src/utils/days.js';
import { openMemoryDevice } from './memoryServices.js';

export const MONDAY = '2027-02-08';
export const SOURCES = ['manual', 'planner', 'ai'];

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
