// Reads what the coach may know about one athlete. It has no way to write.
import uniqBy from 'lodash/uniqBy.js';
import { buildLibrary } from '../../../src/domain/library/library.js';
import { PROFILE_ID } from '../../../src/domain/records/profileSchemas.js';
import { readVersion } from '../../../src/domain/sync/versions.js';
import { addDays } from '../../../src/utils/days.js';
import { firestore } from '../admin.js';

const PLAN_DAYS = { before: 7, from: 14 };
const RECENT_LOGS = 30;

const liveIn = (kind, documents, profile) =>
  documents
    .map((document) => readVersion(kind, document.data(), profile))
    .filter((record) => record && !record.deleted);

async function readKind(parent, kind, narrow = (all) => all) {
  return liveIn(kind, (await narrow(parent.collection(kind)).get()).docs);
}

const documentsById = (collection, ids) =>
  ids.length ? firestore.getAll(...ids.map((id) => collection.doc(id))) : [];

async function readPlan(account, today) {
  const firstDay = addDays(today, -PLAN_DAYS.before);
  const lastDay = addDays(today, PLAN_DAYS.from - 1);
  const unfinished = await readKind(account, 'blocks', (all) =>
    all.where('endDate', '>=', firstDay),
  );
  const blocks = unfinished.filter((block) => block.startDate <= lastDay);
  const sessions = await Promise.all(
    blocks.map((block) =>
      readKind(account.collection('blocks').doc(block.id), 'plannedSessions', (all) =>
        all.where('date', '>=', firstDay).where('date', '<=', lastDay),
      ),
    ),
  );
  return { blocks, sessions: sessions.flat() };
}

/** `basics` is all that a plain log command needs; `training` is read only for the model. */
export function athleteReader(uid, { today, bestLogIds }) {
  const account = firestore.doc(`users/${uid}`);
  return {
    async basics() {
      const [profiles, exercises] = await Promise.all([
        documentsById(account.collection('profile'), [PROFILE_ID]),
        readKind(account, 'exercises'),
      ]);
      const [profile] = liveIn('profile', profiles);
      return { profile, library: buildLibrary(exercises) };
    },

    async training({ profile }) {
      const allLogs = account.collection('loggedSessions');
      const [targets, plan, recent, best] = await Promise.all([
        readKind(account, 'targets'),
        readPlan(account, today),
        // A tombstone has no date, so this order leaves deleted logs out.
        allLogs.orderBy('date', 'desc').limit(RECENT_LOGS).get(),
        documentsById(allLogs, bestLogIds),
      ]);
      const [logs, bestLogs] = [recent.docs, best].map((each) =>
        liveIn('loggedSessions', each, profile),
      );
      return {
        ...plan,
        targets: new Map(targets.map((target) => [target.metric, target])),
        logs,
        scoredLogs: uniqBy([...logs, ...bestLogs], 'id'),
      };
    },
  };
}
