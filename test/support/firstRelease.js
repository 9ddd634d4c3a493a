// What the first release stored. Never edit a fixture: when a test of one fails, mend the migration.
import { readFileSync } from 'node:fs';

/** The records of release-1.json that tests name. */
export const LEFT = {
  blockId: 'is1pc40p7b572la0fkoh',
  todaysSessionId: 'is1pc40p7b572la0fkoh-1-2027-01-08',
  nextSessionId: 'is1pc40p7b572la0fkoh-1-2027-01-09',
  emptyDays: ['2027-01-16', '2027-01-18', '2027-01-20'],
  exerciseId: 'dm95ro3eddbglklnluv1',
  logId: 'mjh36t2gjho9v23n839t',
  cardId: 'eg5dq0g7vqvgseqkitna-reply',
  cardLogId: 'su3kijgdldqm1uesjefk',
};

/** Gives the `device`'s keys and the `firestore` documents, as this athlete's. */
export function readFixture(name, { uid = 'sam', login = 'sam' } = {}) {
  const text = readFileSync(`test/fixtures/${name}.json`, 'utf8');
  return JSON.parse(text.replaceAll('LOGIN', login).replaceAll('UID', uid), (key, value) =>
    ['syncedAt', 'expiresAt', 'savedAt'].includes(key) ? new Date(value) : value,
  );
}

/** Options for `openMemoryDevice`: the phone of release-1.json, just after its update. */
export function justUpdated() {
  const stored = readFixture('release-1');
  return { stored, now: () => stored.savedAt.getTime() };
}
