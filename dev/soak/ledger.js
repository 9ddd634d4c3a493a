// The simulation's own account of every save, kept by watching the disks, and its final audit.
import isEqual from 'lodash/isEqual.js';
import keyBy from 'lodash/keyBy.js';
import omit from 'lodash/omit.js';
import {
  COPY_KINDS,
  SYNCED_KINDS,
  TRASHED_KINDS,
  contentOf,
  keyOf,
  readVersion,
  sameContent,
} from '../../src/domain/sync/versions.js';
import { readServer } from '../seed.js';

// Consent has its own watch, and the rest is filled in by reading.
const NOT_TYPED = ['aiConsentAt', 'aiWithdrawnAt', 'olderLogsDivision', 'division'];

/** A mark is one value of one field of one record. Edits write values that no other edit does. */
const marksOf = (version) =>
  Object.entries(omit(contentOf(version.record), NOT_TYPED)).map(
    (field) => `${keyOf(version)} ${JSON.stringify(field)}`,
  );

export function createLedger() {
  const versions = new Map();
  const builtUpon = new Set();
  const typedOver = new Set();
  const acknowledged = [];

  /** A version that a device holds. If it was saved there, `madeFrom` is what the athlete saw. */
  function note({ kind, record: stored, madeFrom }) {
    if (versions.has(stored.writeId)) return;
    const [version, parent] = [stored, madeFrom].map(
      (data) => data && { kind, record: readVersion(kind, data) },
    );
    const [marks, before] = [version, parent].map((each) => (each ? marksOf(each) : []));
    const changed = marks.filter((mark) => !before.includes(mark));
    versions.set(stored.writeId, { ...version, changed, parent: madeFrom?.writeId });

    // What is deleted must wait in Recently deleted, and format 1 answers only for what it showed.
    if (stored.format && stored.deleted && TRASHED_KINDS.includes(kind)) return;
    if (stored.format && madeFrom?.format) builtUpon.add(madeFrom.writeId);
    for (const mark of before) if (!marks.includes(mark)) typedOver.add(mark);
    if (madeFrom?.deleted) builtUpon.add(madeFrom.writeId);
  }

  function* lineOf(writeId) {
    for (let id = writeId; id; id = versions.get(id)?.parent) yield id;
  }

  function fatesOf(server) {
    const fates = new Map([...builtUpon].map((writeId) => [writeId, 'builtUpon']));
    for (const { id } of COPY_KINDS.flatMap((kind) => server[kind])) fates.set(id, 'restorable');
    for (const { writeId } of Object.values(server).flat()) fates.set(writeId, 'current');

    const copies = [...versions.values()].flatMap(({ record }) => (record.record ? record : []));
    const standing = SYNCED_KINDS.flatMap((kind) =>
      server[kind].map((record) => ({ kind, record })),
    );
    const kept = new Set([...typedOver, ...[...copies, ...standing].flatMap(marksOf)]);

    function fateByContent(writeId) {
      const mine = versions.get(writeId);
      const isCopy = COPY_KINDS.includes(mine.kind);
      if (!mine.record.deleted && !isCopy) {
        return mine.changed.every((mark) => kept.has(mark)) ? 'merged' : 'lost';
      }
      // Two devices that both delete a record have made the same change, and one stands for both.
      // So does the later word on whether a copy is still wanted.
      const line = new Set(lineOf(writeId));
      const hasTwin = [...versions.values()].some(
        (other) =>
          keyOf(other) === keyOf(mine) &&
          !line.has(other.record.writeId) &&
          fates.has(other.record.writeId) &&
          (isCopy || sameContent(other.record, mine.record)),
      );
      return hasTwin ? 'identical' : 'lost';
    }

    const counts = { current: 0, builtUpon: 0, restorable: 0, merged: 0, identical: 0, lost: 0 };
    for (const writeId of acknowledged) counts[fates.get(writeId) ?? fateByContent(writeId)] += 1;
    return counts;
  }

  /** Counts each acknowledged save's fate, and everything that is wrong with the final state. */
  async function audit(devices) {
    const shown = devices.map((device) => device.state('records'));
    const [profile] = await readServer(devices[0].uid, 'profile');
    const server = {};
    const live = {};
    for (const kind of SYNCED_KINDS) {
      server[kind] = await readServer(devices[0].uid, kind, { tombstones: true, profile });
      live[kind] = keyBy(
        server[kind].filter(({ deleted }) => !deleted),
        'id',
      );
    }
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

  return { note, acknowledged, audit };
}
