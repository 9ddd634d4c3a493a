// Who may do what to which document: every collection, every kind of caller, every operation.
import { after, test } from 'node:test';
import { expect } from 'expect';
import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore/lite';
import { admin } from '../../dev/seed.js';
import { NEW_ACCOUNT } from '../../src/domain/sync/account.js';
import { SYNCED_KINDS } from '../../src/domain/sync/versions.js';
import { allowed, callerFor, documentOf, SYNCED_NOW } from '../support/rules.js';

const [owner, stranger, nobody] = await Promise.all([
  callerFor(),
  callerFor(),
  callerFor({ signIn: false }),
]);
after(() => [owner, stranger, nobody].forEach((caller) => caller.close()));

const ROOT = `users/${owner.uid}`;
const documentsOf = (uid) => ({
  ...Object.fromEntries(SYNCED_KINDS.map((kind) => [kind, documentOf(kind, { uid })])),
  clock: { path: `users/${uid}/meta/clock`, data: SYNCED_NOW },
  account: { path: `users/${uid}`, data: NEW_ACCOUNT },
});
const DOCUMENTS = documentsOf(owner.uid);

const place = ({ path, data }) => admin.firestore.doc(path).set({ ...data, syncedAt: new Date() });

/** Tries a write where there is no document yet, and then puts the valid one there. */
async function allowedAnew(document, write) {
  await admin.firestore.doc(document.path).delete();
  const result = await allowed(write());
  await place(document);
  return result;
}

async function operationsOpenTo({ firestore }, document) {
  const reference = doc(firestore, document.path);
  const results = {
    create: await allowedAnew(document, () => setDoc(reference, document.data)),
    get: await allowed(getDoc(reference)),
    list: await allowed(getDocs(reference.parent)),
    update: await allowed(updateDoc(reference, document.data)),
    delete: await allowed(deleteDoc(reference)),
  };
  return Object.keys(results).filter((operation) => results[operation]);
}

const RECORD_RIGHTS = ['create', 'get', 'list', 'update'];
const OWNER_RIGHTS = {
  replaced: [...RECORD_RIGHTS, 'delete'],
  trash: [...RECORD_RIGHTS, 'delete'],
  clock: ['create', 'get', 'update'],
  account: ['get'],
};
const PRIVILEGES = [
  { role: 'admin' },
  { role: 'athlete' },
  { plan: 'pro' },
  { aiUsage: { used: 0 } },
  { state: 'open' },
];

for (const [name, document] of Object.entries(DOCUMENTS)) {
  const rights = OWNER_RIGHTS[name] ?? RECORD_RIGHTS;

  test(`fault 20: ${name} lets its owner ${rights.join(', ')}, and nobody else anything`, async () => {
    expect(await operationsOpenTo(owner, document)).toEqual(rights);
    expect(await operationsOpenTo(stranger, document)).toEqual([]);
    expect(await operationsOpenTo(nobody, document)).toEqual([]);
  });

  test(`fault 20: ${name} takes no role, plan, usage or state by create, update or merge`, async () => {
    const reference = doc(owner.firestore, document.path);
    for (const privilege of PRIVILEGES) {
      const patch = { ...privilege, ...SYNCED_NOW };
      expect({
        ...privilege,
        create: await allowedAnew(document, () =>
          setDoc(reference, { ...document.data, ...privilege }),
        ),
        update: await allowed(updateDoc(reference, patch)),
        merge: await allowed(setDoc(reference, patch, { merge: true })),
      }).toEqual({ ...privilege, create: false, update: false, merge: false });
    }
  });
}

for (const kind of SYNCED_KINDS) {
  test(`${kind} refuses a forged userId, from the owner and from the user it names`, async () => {
    const { path, data } = DOCUMENTS[kind];
    for (const { firestore } of [owner, stranger]) {
      expect(await allowed(setDoc(doc(firestore, path), { ...data, userId: stranger.uid }))).toBe(
        false,
      );
    }
  });
}

test('fault 20: unknown paths can be neither read nor written', async () => {
  const { data } = DOCUMENTS.loggedSessions;
  const collections = [
    'admins',
    'loggedSessions',
    `${ROOT}/notes`,
    `${ROOT}/meta`,
    `${ROOT}/plannedSessions`,
    `${ROOT}/blocks/spring/loggedSessions`,
    `${ROOT}/loggedSessions/one/items`,
  ];
  for (const path of collections) {
    const reference = doc(owner.firestore, path, data.id);
    const attempts = [
      setDoc(reference, data),
      getDoc(reference),
      getDocs(collection(owner.firestore, path)),
    ];
    expect([path, ...(await Promise.all(attempts.map(allowed)))]).toEqual([
      path,
      false,
      false,
      false,
    ]);
  }
});

test('no collection-group query is answered, even one for the caller’s own records', async () => {
  for (const { firestore } of [owner, stranger, nobody]) {
    for (const name of [...SYNCED_KINDS, 'meta', 'users']) {
      const everyones = collectionGroup(firestore, name);
      const owners = query(everyones, where('userId', '==', owner.uid));
      expect([name, await allowed(getDocs(everyones)), await allowed(getDocs(owners))]).toEqual([
        name,
        false,
        false,
      ]);
    }
  }
});

test('an account that is being deleted, or is gone, takes no write', async () => {
  const root = admin.firestore.doc(`users/${stranger.uid}`);
  for (const close of [() => root.set({ state: 'deleting' }), () => root.delete()]) {
    await close();
    for (const { path, data } of Object.values(documentsOf(stranger.uid))) {
      expect([path, await allowed(setDoc(doc(stranger.firestore, path), data))]).toEqual([
        path,
        false,
      ]);
    }
  }
});
