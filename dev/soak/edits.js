// What an athlete might do next, to any kind of record. Ids are few, so that devices often collide.
import { METRIC_CODES } from '../../src/data/race.js';
import { patch, remove } from '../../src/domain/records/changes.js';
import { consentChange } from '../../src/domain/sync/consent.js';
import {
  purgeChanges,
  recentlyDeleted,
  restoreChanges,
  undeleteChanges,
} from '../../src/domain/sync/copies.js';
import { TRASHED_KINDS } from '../../src/domain/sync/versions.js';
import {
  aBlock,
  aLog,
  aMessage,
  aProfile,
  aSession,
  aTarget,
  aTemplate,
  anExercise,
  anItem,
} from '../device/records.js';

/**
 * Gives the edit's `name` and its `changes`, the record that it is about first. `serial` makes each
 * edit's content its own, and `undo` would take back this device's last save.
 */
export function nextEdit(records, { dice, serial, undo }) {
  const words = `Edit ${serial}`;
  const number = 1 + (serial % 86_400);
  const idAmong = (name, count) => `${name}${dice.below(count)}`;
  const someLive = (kind) => dice.pick([...records[kind].values()]);

  function items() {
    const exercise = someLive('exercises');
    return exercise ? [anItem({ exerciseId: exercise.id, exerciseName: exercise.name })] : [];
  }
  function session() {
    const block = someLive('blocks');
    const fields = { blockId: block?.id, title: words, items: items() };
    return block && [aSession(idAmong(`${block.id}-session`, 4), fields)];
  }
  function deletion() {
    const kind = dice.pick([
      'exercises',
      'blocks',
      'plannedSessions',
      'loggedSessions',
      'chatMessages',
    ]);
    const record = someLive(kind);
    return record && [remove(kind, record)];
  }
  const onOneOf = (list, changesOf) =>
    list.length > 0 && changesOf(dice.pick(list), { records, now: Date.now() });
  const discardsWork = ({ kind, forGood }) => forGood && TRASHED_KINDS.includes(kind);
  const profile = someLive('profile');

  // `elapsedSec` is a field that the first release does not know.
  const log = () => [
    aLog(idAmong('log', 12), { title: words, elapsedSec: number, items: items() }),
  ];
  const edits = {
    // As an old form would save it, with whatever consent that form was opened under.
    wholeProfile: () => [aProfile({ displayName: words, aiConsentAt: number })],
    profileField: () => [patch('profile', profile, { onboardedAt: number })],
    consent: () => [consentChange(profile, { given: !profile.aiConsentAt, now: serial + 1 })],
    target: () => [aTarget(dice.pick(METRIC_CODES), { targetSec: number })],
    exercise: () => [anExercise(idAmong('exercise', 4), { name: words })],
    block: () => [aBlock(idAmong('block', 3), { name: words })],
    message: () => [aMessage(idAmong('message', 6), { text: words })],
    template: () => [aTemplate(idAmong('template', 3), { title: words })],
    session,
    log,
    logField: () =>
      onOneOf([...records.loggedSessions.values()], (record) => [
        patch('loggedSessions', record, { title: words }),
      ]),
    deletion,
    restore: () => onOneOf([...records.replaced.values()], restoreChanges),
    undelete: () => onOneOf(recentlyDeleted(records), undeleteChanges),
    purge: () => onOneOf(recentlyDeleted(records), (deleted) => purgeChanges([deleted], records)),
    undo: () => undo.length > 0 && !undo.some(discardsWork) && undo,
  };
  const name = dice.pick([...Object.keys(edits), 'session', 'deletion', 'deletion']);
  const changes = edits[name]();
  return changes ? { name, changes } : { name: 'log', changes: log() };
}
