// The text of firestore.rules: who may do what is written here, and each kind's fields come from its schema.
import omit from 'lodash/omit.js';
import upperFirst from 'lodash/upperFirst.js';
import { FORMAT } from '../../src/domain/records/format.js';
import { LIMITS } from '../../src/domain/records/limits.js';
import { COPY_KINDS, SYNCED_KINDS, contentSchema } from '../../src/domain/sync/versions.js';
import { fieldChecks, literal } from './fieldChecks.js';

export const RULES_FILE = new URL('../../firestore.rules', import.meta.url);

const WIDTH = 100;
const HOLDS_OWN_VERSION = ['data.record.userId == data.userId', 'data.record.writeId == data.id'];

/** What must hold between a record's fields. */
const BETWEEN_FIELDS = {
  targets: ['data.metric == data.id'],
  blocks: [
    'data.endDate >= data.startDate',
    `dateOf(data.endDate) - dateOf(data.startDate) < duration.value(${LIMITS.blockDays}, 'd')`,
  ],
  replaced: HOLDS_OWN_VERSION,
  trash: HOLDS_OWN_VERSION,
};

/** What must hold of a tombstone too. */
const ALWAYS = {
  profile: ["id == 'me'", '!sent().deleted'],
  plannedSessions: ['sent().blockId == blockId'],
};

function wrapped(line) {
  const cut = line.lastIndexOf(', ', WIDTH - 1) + 1;
  if (line.length <= WIDTH || cut === 0) return line;
  return `${line.slice(0, cut)}\n${wrapped(' '.repeat(13) + line.slice(cut))}`;
}

const allOf = (conditions) => conditions.join('\n&& ').replaceAll('\n', `\n${' '.repeat(10)}`);

function rulesFor(kind) {
  const isCopy = COPY_KINDS.includes(kind);
  const fieldsOf = (deleted) => omit(contentSchema(kind, deleted).entries, 'id');
  const keysOf = (deleted) =>
    literal([...Object.keys(fieldsOf(deleted)), ...(isCopy ? ['expiresAt'] : [])]);
  const fits = `fits${upperFirst(kind)}`;
  const content = [
    `holdsOnly(data, ${keysOf(false)})`,
    ...fieldChecks('data', fieldsOf(false)),
    ...(BETWEEN_FIELDS[kind] ?? []),
  ];
  const write = [
    'maySave(id)',
    ...(isCopy ? ['sent().expiresAt is timestamp'] : (ALWAYS[kind] ?? [])),
    `(sent().deleted ? holdsOnly(sent(), ${keysOf(true)}) : ${fits}(sent()))`,
  ];
  return `
      match ${kind === 'plannedSessions' ? '/blocks/{blockId}' : ''}/${kind}/{id} {
        allow read: if isOwner();
        allow create, update: if ${allOf(write)};${isCopy ? '\n        allow delete: if mayWrite();' : ''}
      }
      function ${fits}(data) {
        return ${allOf(content)};
      }`;
}

export const rulesText = () =>
  `rules_version = '2';

// Written by \`npm run rules\` from dev/rules and the records' schemas. Make changes there.
//
// Only its owner reads or writes an account, and only the server writes the account document.
// A request may evaluate 1,000 expressions, which would cover just five items. So these rules check
// each record's own fields, and the app's schemas check what is nested in them.
service cloud.firestore {
  match /databases/{database}/documents {
    function textUpTo(value, most) {
      return value is string && value.size() <= most;
    }
    function nameUpTo(value, most) {
      return textUpTo(value, most) && value != '';
    }
    function listUpTo(value, most) {
      return value is list && value.size() <= most;
    }
    function amount(value, least, most) {
      return value is number && value >= least && value <= most;
    }
    function whole(value, least, most) {
      return value is int && value >= least && value <= most;
    }
    function isId(value) {
      return value.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,${LIMITS.id - 1}}');
    }
    function isMoment(value) {
      return value is int && value >= 0;
    }
    function isDay(value) {
      return value.matches('20[0-9]{2}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])');
    }
    function dateOf(day) {
      return timestamp.date(int(day[0:4]), int(day[5:7]), int(day[8:10]));
    }
    function holdsOnly(data, fields) {
      return data.keys().hasOnly(
        fields.concat(['id', 'userId', 'updatedAt', 'writeId', 'deleted', 'format', 'syncedAt']));
    }

    match /users/{uid} {
      function isOwner() {
        return request.auth != null && request.auth.uid == uid;
      }

      // A token outlives its user by an hour. Without the state, a second phone's unsynced records
      // would bring a deleted account's data back.
      function mayWrite() {
        return isOwner() && get(/databases/$(database)/documents/users/$(uid)).data.state == 'open';
      }

      function sent() {
        return request.resource.data;
      }

      // A stamp from the future would beat every edit until then. A lower format comes from a
      // release that has dropped the fields it does not know, and a record with none is format 1.
      function maySave(id) {
        let data = sent();
        let leastFormat = resource == null ? 1 : resource.data.get('format', 1);
        return mayWrite()
          && isId(id)
          && data.id == id
          && data.userId == uid
          && isId(data.writeId)
          && data.deleted is bool
          && data.syncedAt == request.time
          && whole(data.updatedAt, 0, request.time.toMillis() + 60000)
          && whole(data.get('format', 1), leastFormat, ${FORMAT});
      }

      allow get: if isOwner();

      // A record is never deleted, only overwritten by a tombstone that other devices can pull.
${SYNCED_KINDS.map(rulesFor).join('\n').split('\n').map(wrapped).join('\n')}

      match /meta/clock {
        allow get: if isOwner();
        allow create, update: if mayWrite() && sent() == { 'syncedAt': request.time };
      }
    }
  }
}
`;
