rules_version = '2';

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
    function whole(value, least, most) {
      return value is int && value >= least && value <= most;
    }
    function isId(value) {
      return value.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,199}');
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
    function isStation(value) {
      return value in ['skiErg', 'sledPush', 'sledPull', 'burpeeBroadJump', 'row', 'farmersCarry',
        'sandbagLunge', 'wallBall'];
    }
    function isDivision(value) {
      return value in ['openWomen', 'openMen', 'proWomen', 'proMen', 'doublesWomen', 'doublesMen',
        'doublesMixed', 'proDoublesWomen', 'proDoublesMen'];
    }
    function isSessionType(value) {
      return value in ['run', 'compromisedRun', 'stations', 'strength', 'recovery', 'mixed'];
    }

    function holdsOnly(data, fields) {
      return data.keys().hasOnly(
        fields.concat(['id', 'userId', 'updatedAt', 'writeId', 'deleted', 'syncedAt']));
    }

    function isProfile(data) {
      return holdsOnly(data, ['displayName', 'weightUnit', 'distanceUnit', 'division', 'raceDate',
          'aiConsentAt', 'planPrefs', 'onboardedAt', 'createdAt'])
        && nameUpTo(data.displayName, 60)
        && data.weightUnit in ['kg', 'lb']
        && data.distanceUnit in ['km', 'mi']
        && isDivision(data.division)
        && (data.raceDate == null || isDay(data.raceDate))
        && (data.aiConsentAt == null || isMoment(data.aiConsentAt))
        && (data.planPrefs == null || data.planPrefs is map)
        && isMoment(data.onboardedAt)
        && isMoment(data.createdAt);
    }

    function isTarget(data) {
      return holdsOnly(data, ['metric', 'baselineSec', 'baselineKind', 'targetSec', 'targetTyped'])
        && data.metric == data.id
        && (data.metric in ['raceTotal', 'run1k'] || isStation(data.metric))
        && (data.baselineSec == null || whole(data.baselineSec, 1, 86400))
        && data.baselineKind in ['fresh', 'raceDay']
        && whole(data.targetSec, 1, 86400)
        && data.targetTyped is bool;
    }

    function isExercise(data) {
      return holdsOnly(data, ['name', 'category', 'measure', 'stationCode', 'notes', 'archived',
          'createdAt'])
        && nameUpTo(data.name, 60)
        && data.category in ['run', 'station', 'strength', 'conditioning', 'mobility']
        && data.measure in ['reps', 'distance', 'time', 'load']
        && (data.stationCode == null || isStation(data.stationCode))
        && textUpTo(data.notes, 1000)
        && data.archived is bool
        && isMoment(data.createdAt);
    }

    function isBlock(data) {
      return holdsOnly(data, ['name', 'description', 'startDate', 'endDate', 'source', 'genStatus',
          'generation', 'createdAt'])
        && nameUpTo(data.name, 80)
        && textUpTo(data.description, 1000)
        && isDay(data.startDate)
        && isDay(data.endDate)
        && data.endDate >= data.startDate
        && dateOf(data.endDate) - dateOf(data.startDate) < duration.value(182, 'd')
        && data.source in ['manual', 'ai']
        && data.genStatus in ['none', 'generating', 'complete', 'partial', 'failed']
        && (data.generation == null || data.generation is map)
        && isMoment(data.createdAt);
    }

    function isSession(data, moreFields) {
      return holdsOnly(data, moreFields.concat(['date', 'purpose', 'minutes', 'intensity', 'items',
          'groups']))
        && isDay(data.date)
        && data.purpose in ['training', 'test', 'simulation', 'race']
        && (data.minutes == null || whole(data.minutes, 1, 600))
        && data.intensity in [null, 'easy', 'moderate', 'hard']
        && data.items is list
        && data.items.size() <= 50
        && data.get('groups', []).size() <= 50;
    }

    function isPlannedSession(data) {
      return isSession(data, ['blockId', 'title', 'type', 'notes', 'order', 'phase', 'skipped'])
        && nameUpTo(data.title, 80)
        && isSessionType(data.type)
        && textUpTo(data.notes, 2000)
        && whole(data.order, 0, 1000)
        && data.phase in [null, 'base', 'build', 'specific', 'taper', 'recovery']
        && data.skipped is bool;
    }

    function isDebrief(debrief) {
      return debrief.keys().hasOnly(['note', 'rpe', 'energy', 'sleepHours'])
        && textUpTo(debrief.note, 2000)
        && (debrief.rpe == null || whole(debrief.rpe, 1, 10))
        && (debrief.energy == null || whole(debrief.energy, 1, 5))
        && (debrief.sleepHours == null || (debrief.sleepHours >= 0 && debrief.sleepHours <= 24));
    }

    function isLoggedSession(data) {
      return isSession(data, ['plannedSessionId', 'title', 'type', 'division', 'source', 'debrief',
          'createdAt'])
        && (data.plannedSessionId == null || isId(data.plannedSessionId))
        && textUpTo(data.title, 80)
        && (data.type == null || isSessionType(data.type))
        && (data.division == null || isDivision(data.division))
        && data.source in ['form', 'chat']
        && (data.debrief == null || isDebrief(data.debrief))
        && isMoment(data.createdAt);
    }

    // A message's `role` says who spoke. It has nothing to do with an account's.
    function isChatMessage(data) {
      return holdsOnly(data, ['role', 'text', 'status', 'proposedAction', 'actionState', 'createdAt'])
        && data.role in ['user', 'assistant']
        && textUpTo(data.text, 8000)
        && data.status in ['sent', 'stopped', 'failed']
        && (data.proposedAction == null || data.proposedAction is map)
        && data.actionState in ['none', 'pending', 'confirmed', 'cancelled', 'failed']
        && isMoment(data.createdAt);
    }

    function isReplacedEdit(data) {
      return holdsOnly(data, ['kind', 'record', 'replacedAt', 'expiresAt'])
        && data.kind in ['profile', 'targets', 'exercises', 'blocks', 'plannedSessions',
          'loggedSessions', 'chatMessages']
        && data.record.userId == data.userId
        && data.record.writeId == data.id
        && isMoment(data.replacedAt);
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

      // A stamp from the future would beat every edit until then.
      function maySave(id) {
        return mayWrite()
          && isId(id)
          && sent().id == id
          && sent().userId == uid
          && isId(sent().writeId)
          && sent().deleted is bool
          && sent().syncedAt == request.time
          && whole(sent().updatedAt, 0, request.time.toMillis() + 60000);
      }

      allow get: if isOwner();

      // Records are never deleted, only overwritten by a tombstone that other devices can pull.

      match /profile/{id} {
        allow read: if isOwner();
        allow create, update: if maySave(id) && id == 'me' && !sent().deleted && isProfile(sent());
      }

      match /targets/{id} {
        allow read: if isOwner();
        allow create, update: if maySave(id)
          && (sent().deleted ? holdsOnly(sent(), []) : isTarget(sent()));
      }

      match /exercises/{id} {
        allow read: if isOwner();
        allow create, update: if maySave(id)
          && (sent().deleted ? holdsOnly(sent(), []) : isExercise(sent()));
      }

      match /blocks/{blockId} {
        allow read: if isOwner();
        allow create, update: if maySave(blockId)
          && (sent().deleted ? holdsOnly(sent(), []) : isBlock(sent()));

        match /plannedSessions/{id} {
          allow read: if isOwner();
          allow create, update: if maySave(id)
            && sent().blockId == blockId
            && (sent().deleted ? holdsOnly(sent(), ['blockId']) : isPlannedSession(sent()));
        }
      }

      match /loggedSessions/{id} {
        allow read: if isOwner();
        allow create, update: if maySave(id)
          && (sent().deleted ? holdsOnly(sent(), []) : isLoggedSession(sent()));
      }

      match /chatMessages/{id} {
        allow read: if isOwner();
        allow create, update: if maySave(id)
          && (sent().deleted ? holdsOnly(sent(), []) : isChatMessage(sent()));
      }

      match /replaced/{id} {
        allow read: if isOwner();
        allow create, update: if maySave(id)
          && sent().expiresAt is timestamp
          && (sent().deleted ? holdsOnly(sent(), ['expiresAt']) : isReplacedEdit(sent()));
        allow delete: if mayWrite();
      }

      match /meta/clock {
        allow get: if isOwner();
        allow create, update: if mayWrite() && sent() == { 'syncedAt': request.time };
      }
    }
  }
}
