// Sledline's own export, of either format, and the changes that restore it.
import { countOf } from '../../utils/words.js';
import { put } from '../records/changes.js';
import { FORMAT } from '../records/format.js';
import { COPY_KINDS, contentOf, readVersion } from '../sync/versions.js';
import { UnreadableFile } from './limits.js';

// In the order that they are restored, so that nothing is saved before what it points at.
export const BACKUP_KINDS = {
  exercises: 'exercise',
  blocks: 'block',
  plannedSessions: 'planned session',
  loggedSessions: 'log',
  templates: 'template',
  chatMessages: 'chat message',
};
const SETUP_KINDS = ['targets', 'profile'];
const STAMP = { userId: '', updatedAt: 0, writeId: 'backup', deleted: false };

/** Gives { backup, remarks }. A backup has a list of records for each kind. */
export function readBackup(data) {
  if (data.version > FORMAT)
    throw new UnreadableFile('a later version of Sledline wrote it. Update the app');
  const listOf = (kind) => data[kind] ?? [];
  const [profile] = listOf('profile');
  const backup = {};
  let damaged = 0;
  for (const kind of [...Object.keys(BACKUP_KINDS), ...SETUP_KINDS]) {
    const versions = listOf(kind).map((record) =>
      readVersion(kind, { ...record, ...STAMP, format: data.version }, profile),
    );
    backup[kind] = versions.filter(Boolean).map(contentOf);
    damaged += versions.length - backup[kind].length;
  }
  const remarks = [
    damaged > 0 && `${countOf(damaged, 'damaged record')} left out`,
    [...COPY_KINDS, 'reports'].some((kind) => listOf(kind).length > 0) &&
      'Recently deleted, replaced edits and reported replies are not restored',
  ];
  return { backup, remarks: remarks.filter(Boolean) };
}

/** Adds what the account lacks, and replaces nothing but, `withSetup`, the profile and targets. */
export function backupChanges(backups, { records, withSetup }) {
  const changes = new Map();
  const has = (kind, id) => records[kind].has(id) || changes.has(`${kind}/${id}`);
  for (const kind of [...Object.keys(BACKUP_KINDS), ...(withSetup ? SETUP_KINDS : [])]) {
    for (const record of backups.flatMap((backup) => backup[kind])) {
      if (kind in BACKUP_KINDS && has(kind, record.id)) continue;
      if (record.blockId && !has('blocks', record.blockId)) continue;
      const stopped = record.genStatus === 'generating' && { genStatus: 'partial' };
      changes.set(`${kind}/${record.id}`, put(kind, { ...record, ...stopped }));
    }
  }
  return [...changes.values()];
}
