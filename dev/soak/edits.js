// What an athlete might do next, to any kind of record. Ids are few, so that devices often collide.
import { METRIC_CODES } from '../../src/data/race.js';
import { remove } from '../../src/domain/records/changes.js';
import { restoreChanges } from '../../src/domain/sync/copies.js';
import {
  aBlock,
  aLog,
  aMessage,
  aProfile,
  aSession,
  aTarget,
  anExercise,
  anItem,
} from '../device/records.js';

/** `serial` makes each edit's content its own. The record that the edit is about comes first. */
export function nextEdit(records, { dice, serial }) {
  const words = `Edit ${serial}`;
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
  function restoration() {
    const edit = someLive('replaced');
    return edit && restoreChanges(edit, { blocks: records.blocks, now: serial });
  }
  const log = () => [aLog(idAmong('log', 12), { title: words, items: items() })];

  const edit = dice.pick([
    () => [aProfile({ displayName: words })],
    () => [aTarget(dice.pick(METRIC_CODES), { targetSec: 1 + (serial % 86_400) })],
    () => [anExercise(idAmong('exercise', 4), { name: words })],
    () => [aBlock(idAmong('block', 3), { name: words })],
    () => [aMessage(idAmong('message', 6), { text: words })],
    session,
    session,
    log,
    log,
    deletion,
    restoration,
  ]);
  return edit() ?? log();
}
