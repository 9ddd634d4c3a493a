// Reads what the coach may know about one athlete. It has no way to write.
import uniqBy from 'lodash/uniqBy.js';
import { buildLibrary } from '../../../src/domain/library/library.js';
import { PROFILE_ID } from '../../../src/domain/records/profileSchemas.js';
import { readVersion } from '../../../src/domain/sync/versions.js';
import { addDays } from '../../../src/utils/days.js';
import { firestore } from '../admin.js';

const PLAN_DAYS = 14;
const RECENT_LOGS = 30;

const liveIn = (kind, documents) =>
  documents
    .map((document) => readVersion(kind, document.data()))
    .filter((record) => record && !record.deleted);

async function readKind(parent, kind, narrow = (all) => all) {
  return liveIn(kind, (await narrow(parent.collection(kind)).get()).docs);
}

async function readByIds(parent, kind, ids) {
  const documents = ids.map((id) => parent.collection(kind).doc(id));
  return documents.length ? liveIn(kind, await firestore.getAll(...documents)) : [];
}

async function readPlan(account, today) {
  const lastDay = addDays(today, PLAN_DAYS - 1);
  const unfinished = await readKind(account, 'blocks', (all) => all.where('endDate', '>=', today));
  const blocks = unfinished.filter((block) => block.startDate <= lastDay);
  const sessions = await Promise.all(
    blocks.map((block) =>
      readKind(account.collection('blocks').doc(block.id), 'plannedSessions', (all) =>
        all.where('date', '>=', today).where('date', '<=', lastDay),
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
      const [[profile], exercises] = await Promise.all([
        readByIds(account, 'profile', [PROFILE_ID]),
        readKind(account, 'exercises'),
      ]);
      return { profile, library: buildLibrary(exercises) };
    },

    async training() {
      const [targets, plan, logs, bestLogs] = await Promise.all([
        readKind(account, 'targets'),
        readPlan(account, today),
        // A tombstone has no date, so this order leaves deleted logs out.
        readKind(account, 'loggedSessions', (all) =>
          all.orderBy('date', 'desc').limit(RECENT_LOGS),
        ),
        readByIds(account, 'loggedSessions', bestLogIds),
      ]);
      return {
        ...plan,
        targets: new Map(targets.map((target) => [target.metric, target])),
        logs,
        scoredLogs: uniqBy([...logs, ...bestLogs], 'id'),
      };
    },
  };
}
