// The simulation's own account of every save, kept by watching the disks, and its final audit.
import isEqual from 'lodash/isEqual.js';
import keyBy from 'lodash/keyBy.js';
import { SYNCED_KINDS, sameContent } from '../../src/domain/sync/versions.js';
import { readServer } from '../seed.js';

const recordIn = (text) => JSON.parse(text ?? '{}').record;

export function createLedger() {
  const versions = new Map();
  const acknowledged = [];

  /** A version's parent is whatever its device held for that record when it was first written. */
  function noteWrite({ key, text, overwritten }) {
    if (!SYNCED_KINDS.includes(key.split('/')[2])) return;
    const record = recordIn(text);
    if (versions.has(record.writeId)) return;
    versions.set(record.writeId, { key, record, parent: recordIn(overwritten)?.writeId });
  }

  function* lineOf(writeId) {
    for (let id = writeId; id; id = versions.get(id)?.parent) yield id;
  }

  function fatesOf(server) {
    const fates = new Map();
    for (const { parent } of versions.values()) fates.set(parent, 'builtUpon');
    for (const { id } of server.replaced) fates.set(id, 'restorable');
    for (const { writeId } of Object.values(server).flat()) fates.set(writeId, 'current');

    // Two devices that both delete a record have made the same change, and one stands for both.
    function fateOfTwin(writeId) {
      const mine = versions.get(writeId);
      const line = new Set(lineOf(writeId));
      const twin = [...versions.values()].find(
        ({ key, record }) =>
          key === mine?.key &&
          !line.has(record.writeId) &&
          fates.has(record.writeId) &&
          sameContent(record, mine.record),
      );
      return twin ? 'identical' : 'lost';
    }

    const counts = { current: 0, builtUpon: 0, restorable: 0, identical: 0, lost: 0 };
    for (const writeId of acknowledged) counts[fates.get(writeId) ?? fateOfTwin(writeId)] += 1;
    return counts;
  }

  /** Counts each acknowledged save's fate, and everything that is wrong with the final state. */
  async function audit(devices) {
    const server = {};
    const live = {};
    for (const kind of SYNCED_KINDS) {
      server[kind] = await readServer(devices[0].uid, kind, { tombstones: true });
      live[kind] = keyBy(
        server[kind].filter(({ deleted }) => !deleted),
        'id',
      );
    }
    const shown = devices.map((device) => device.state('records'));
    const disagreements = shown.flatMap((records) =>
      SYNCED_KINDS.filter((kind) => !isEqual(Object.fromEntries(records[kind]), live[kind])),
    );
    const dangling = Object.values({ ...live.plannedSessions, ...live.loggedSessions }).filter(
      ({ blockId, items }) =>
        (blockId && !live.blocks[blockId]) ||
        items.some((item) => !live.exercises[item.exerciseId]),
    );
    return {
      ...fatesOf(server),
      stranded: shown.reduce((sum, { pending }) => sum + pending.size, 0),
      disagreements: disagreements.length,
      dangling: dangling.length,
    };
  }

  return { noteWrite, acknowledged, audit };
}
