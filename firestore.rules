rules_version = '2';

// Written by `npm run rules` from dev/rules and the records' schemas. Make changes there.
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
          && whole(data.get('format', 1), leastFormat, 2);
      }

      allow get: if isOwner();

      // A record is never deleted, only overwritten by a tombstone that other devices can pull.

      match /profile/{id} {
        allow read: if isOwner();
        allow create, update: if maySave(id)
          && id == 'me'
          && !sent().deleted
          && (sent().deleted ? holdsOnly(sent(), []) : fitsProfile(sent()));
      }
      function fitsProfile(data) {
        return holdsOnly(data, ['displayName', 'weightUnit', 'distanceUnit', 'division', 'raceDate',
              'racesDone', 'lifting', 'aiConsentAt', 'planPrefs', 'partner', 'raceChoices',
              'onboardedAt', 'createdAt', 'aiWithdrawnAt', 'olderLogsDivision', 'answers'])
          && nameUpTo(data.displayName, 60)
          && data.weightUnit in ['kg', 'lb']
          && data.distanceUnit in ['km', 'mi']
          && data.division in ['openWomen', 'openMen', 'proWomen', 'proMen', 'doublesWomen',
              'doublesMen', 'doublesMixed', 'proDoublesWomen', 'proDoublesMen']
          && (data.get('raceDate', null) == null || isDay(data.raceDate))
          && (data.get('racesDone', null) == null || data.racesDone in ['none', 'few', 'many'])
          && (data.get('lifting', null) == null || data.lifting in ['new', 'some', 'years'])
          && (data.get('aiConsentAt', null) == null || isMoment(data.aiConsentAt))
          && (data.get('planPrefs', null) == null || data.planPrefs is map)
          && (data.get('partner', null) == null || data.partner is map)
          && (data.get('raceChoices', null) == null || (data.raceChoices.keys().hasOnly(['raceDate',
              'basis', 'typedSec', 'startMinute'])
            && (data.raceChoices.get('raceDate', null) == null || isDay(data.raceChoices.raceDate))
            && data.raceChoices.basis in ['projection', 'goal', 'typed']
            && (data.raceChoices.get('typedSec', null) == null || whole(data.raceChoices.typedSec,
              1, 86400))
            && (data.raceChoices.get('startMinute',
              null) == null || whole(data.raceChoices.startMinute, 0, 1439))))
          && isMoment(data.onboardedAt)
          && isMoment(data.createdAt)
          && (data.get('aiWithdrawnAt', null) == null || isMoment(data.aiWithdrawnAt))
          && (data.get('olderLogsDivision', null) == null || data.olderLogsDivision in ['openWomen',
              'openMen', 'proWomen', 'proMen', 'doublesWomen', 'doublesMen', 'doublesMixed',
              'proDoublesWomen', 'proDoublesMen'])
          && (data.get('answers', null) == null || data.answers is map);
      }

      match /targets/{id} {
        allow read: if isOwner();
        allow create, update: if maySave(id)
          && (sent().deleted ? holdsOnly(sent(), []) : fitsTargets(sent()));
      }
      function fitsTargets(data) {
        return holdsOnly(data, ['metric', 'baselineSec', 'baselineKind', 'baselineDate',
              'baselineDivision', 'otherBaseline', 'targetSec', 'targetTyped', 'baselinesAside',
              'goalsAside'])
          && data.metric in ['raceTotal', 'run1k', 'skiErg', 'sledPush', 'sledPull',
              'burpeeBroadJump', 'row', 'farmersCarry', 'sandbagLunge', 'wallBall']
          && (data.get('baselineSec', null) == null || whole(data.baselineSec, 1, 86400))
          && (!('baselineKind' in data) || data.baselineKind in ['fresh', 'raceDay'])
          && (data.get('baselineDate', null) == null || isDay(data.baselineDate))
          && (data.get('baselineDivision', null) == null || data.baselineDivision in ['openWomen',
              'openMen', 'proWomen', 'proMen', 'doublesWomen', 'doublesMen', 'doublesMixed',
              'proDoublesWomen', 'proDoublesMen'])
          && (data.get('otherBaseline', null) == null || (data.otherBaseline.keys().hasOnly(['sec',
              'distanceM', 'date'])
            && whole(data.otherBaseline.sec, 1, 86400)
            && amount(data.otherBaseline.distanceM, 1, 300000)
            && (data.otherBaseline.get('date', null) == null || isDay(data.otherBaseline.date))))
          && whole(data.targetSec, 1, 86400)
          && (!('targetTyped' in data) || data.targetTyped is bool)
          && (!('baselinesAside' in data) || listUpTo(data.baselinesAside, 9))
          && (!('goalsAside' in data) || listUpTo(data.goalsAside, 9))
          && data.metric == data.id;
      }

      match /exercises/{id} {
        allow read: if isOwner();
        allow create, update: if maySave(id)
          && (sent().deleted ? holdsOnly(sent(), []) : fitsExercises(sent()));
      }
      function fitsExercises(data) {
        return holdsOnly(data, ['name', 'category', 'measure', 'stationCode', 'notes', 'archived',
              'createdAt'])
          && nameUpTo(data.name, 60)
          && data.category in ['run', 'station', 'strength', 'conditioning', 'mobility']
          && data.measure in ['reps', 'distance', 'time', 'load']
          && (data.get('stationCode', null) == null || data.stationCode in ['skiErg', 'sledPush',
              'sledPull', 'burpeeBroadJump', 'row', 'farmersCarry', 'sandbagLunge', 'wallBall'])
          && (!('notes' in data) || textUpTo(data.notes, 1000))
          && (!('archived' in data) || data.archived is bool)
          && isMoment(data.createdAt);
      }

      match /blocks/{id} {
        allow read: if isOwner();
        allow create, update: if maySave(id)
          && (sent().deleted ? holdsOnly(sent(), []) : fitsBlocks(sent()));
      }
      function fitsBlocks(data) {
        return holdsOnly(data, ['name', 'description', 'startDate', 'endDate', 'source',
              'genStatus', 'generation', 'madeFor', 'createdAt'])
          && nameUpTo(data.name, 80)
          && (!('description' in data) || textUpTo(data.description, 1000))
          && isDay(data.startDate)
          && isDay(data.endDate)
          && data.source in ['manual', 'ai', 'planner']
          && data.genStatus in ['none', 'generating', 'complete', 'partial', 'failed']
          && (data.get('generation', null) == null || data.generation is map)
          && (data.get('madeFor', null) == null || (data.madeFor.keys().hasOnly(['raceDate',
              'division', 'goalSec', 'round'])
            && (data.madeFor.get('raceDate', null) == null || isDay(data.madeFor.raceDate))
            && data.madeFor.division in ['openWomen', 'openMen', 'proWomen', 'proMen',
              'doublesWomen', 'doublesMen', 'doublesMixed', 'proDoublesWomen', 'proDoublesMen']
            && (data.madeFor.get('goalSec', null) == null || whole(data.madeFor.goalSec, 1, 86400))
            && whole(data.madeFor.round, 0, 100000)))
          && isMoment(data.createdAt)
          && data.endDate >= data.startDate
          && dateOf(data.endDate) - dateOf(data.startDate) < duration.value(182, 'd');
      }

      match /blocks/{blockId}/plannedSessions/{id} {
        allow read: if isOwner();
        allow create, update: if maySave(id)
          && sent().blockId == blockId
          && (sent().deleted ? holdsOnly(sent(), ['blockId']) : fitsPlannedSessions(sent()));
      }
      function fitsPlannedSessions(data) {
        return holdsOnly(data, ['purpose', 'minutes', 'intensity', 'items', 'groups', 'title',
              'type', 'notes', 'date', 'blockId', 'order', 'phase', 'skipped', 'edited', 'fixed'])
          && (!('purpose' in data) || data.purpose in ['training', 'test', 'simulation', 'race'])
          && (data.get('minutes', null) == null || whole(data.minutes, 1, 600))
          && (data.get('intensity', null) == null || data.intensity in ['easy', 'moderate', 'hard'])
          && listUpTo(data.items, 50)
          && (!('groups' in data) || listUpTo(data.groups, 50))
          && nameUpTo(data.title, 80)
          && data.type in ['run', 'compromisedRun', 'stations', 'strength', 'recovery', 'mixed']
          && (!('notes' in data) || textUpTo(data.notes, 2000))
          && isDay(data.date)
          && isId(data.blockId)
          && (!('order' in data) || whole(data.order, 0, 1000))
          && (data.get('phase', null) == null || data.phase in ['base', 'build', 'specific',
              'taper', 'recovery'])
          && (!('skipped' in data) || data.skipped is bool)
          && (!('edited' in data) || data.edited is bool)
          && (!('fixed' in data) || data.fixed is bool);
      }

      match /loggedSessions/{id} {
        allow read: if isOwner();
        allow create, update: if maySave(id)
          && (sent().deleted ? holdsOnly(sent(), []) : fitsLoggedSessions(sent()));
      }
      function fitsLoggedSessions(data) {
        return holdsOnly(data, ['purpose', 'minutes', 'intensity', 'items', 'groups', 'date',
              'plannedSessionId', 'title', 'type', 'source', 'division', 'debrief', 'startedAt',
              'elapsedSec', 'heartRate', 'imported', 'aim', 'createdAt'])
          && (!('purpose' in data) || data.purpose in ['training', 'test', 'simulation', 'race'])
          && (data.get('minutes', null) == null || whole(data.minutes, 1, 600))
          && (data.get('intensity', null) == null || data.intensity in ['easy', 'moderate', 'hard'])
          && listUpTo(data.items, 50)
          && (!('groups' in data) || listUpTo(data.groups, 50))
          && isDay(data.date)
          && (data.get('plannedSessionId', null) == null || isId(data.plannedSessionId))
          && (!('title' in data) || textUpTo(data.title, 80))
          && (data.get('type', null) == null || data.type in ['run', 'compromisedRun', 'stations',
              'strength', 'recovery', 'mixed'])
          && data.source in ['form', 'chat', 'timer', 'import']
          && (data.get('division', null) == null || data.division in ['openWomen', 'openMen',
              'proWomen', 'proMen', 'doublesWomen', 'doublesMen', 'doublesMixed', 'proDoublesWomen',
              'proDoublesMen'])
          && (data.get('debrief', null) == null || (data.debrief.keys().hasOnly(['note', 'rpe',
              'energy', 'sleepHours'])
            && (!('note' in data.debrief) || textUpTo(data.debrief.note, 2000))
            && (data.debrief.get('rpe', null) == null || whole(data.debrief.rpe, 1, 10))
            && (data.debrief.get('energy', null) == null || whole(data.debrief.energy, 1, 5))
            && (data.debrief.get('sleepHours', null) == null || amount(data.debrief.sleepHours, 0,
              24))))
          && (data.get('startedAt', null) == null || isMoment(data.startedAt))
          && (data.get('elapsedSec', null) == null || whole(data.elapsedSec, 1, 86400))
          && (data.get('heartRate', null) == null || whole(data.heartRate, 20, 250))
          && (data.get('imported', null) == null || (data.imported.keys().hasOnly(['from', 'key'])
            && data.imported.from in ['fit', 'tcx', 'gpx', 'strong', 'hevy', 'sledline']
            && (!('key' in data.imported) || textUpTo(data.imported.key, 200))))
          && (!('aim' in data) || (data.aim.keys().hasOnly(['planSec', 'goalSec'])
            && whole(data.aim.planSec, 1, 86400)
            && whole(data.aim.goalSec, 1, 86400)))
          && isMoment(data.createdAt);
      }

      match /chatMessages/{id} {
        allow read: if isOwner();
        allow create, update: if maySave(id)
          && (sent().deleted ? holdsOnly(sent(), []) : fitsChatMessages(sent()));
      }
      function fitsChatMessages(data) {
        return holdsOnly(data, ['role', 'text', 'status', 'proposedAction', 'actionState',
              'createdAt'])
          && data.role in ['user', 'assistant']
          && (!('text' in data) || textUpTo(data.text, 8000))
          && (!('status' in data) || data.status in ['sent', 'stopped', 'failed'])
          && (data.get('proposedAction', null) == null || data.proposedAction is map)
          && (!('actionState' in data) || data.actionState in ['none', 'pending', 'confirmed',
              'cancelled', 'failed'])
          && isMoment(data.createdAt);
      }

      match /templates/{id} {
        allow read: if isOwner();
        allow create, update: if maySave(id)
          && (sent().deleted ? holdsOnly(sent(), []) : fitsTemplates(sent()));
      }
      function fitsTemplates(data) {
        return holdsOnly(data, ['purpose', 'minutes', 'intensity', 'items', 'groups', 'title',
              'type', 'notes', 'createdAt'])
          && (!('purpose' in data) || data.purpose in ['training', 'test', 'simulation', 'race'])
          && (data.get('minutes', null) == null || whole(data.minutes, 1, 600))
          && (data.get('intensity', null) == null || data.intensity in ['easy', 'moderate', 'hard'])
          && listUpTo(data.items, 50)
          && (!('groups' in data) || listUpTo(data.groups, 50))
          && nameUpTo(data.title, 80)
          && data.type in ['run', 'compromisedRun', 'stations', 'strength', 'recovery', 'mixed']
          && (!('notes' in data) || textUpTo(data.notes, 2000))
          && isMoment(data.createdAt);
      }

      match /reports/{id} {
        allow read: if isOwner();
        allow create, update: if maySave(id)
          && (sent().deleted ? holdsOnly(sent(), []) : fitsReports(sent()));
      }
      function fitsReports(data) {
        return holdsOnly(data, ['reason', 'note', 'question', 'reply', 'createdAt'])
          && data.reason in ['unsafe', 'wrong', 'offensive', 'other']
          && (!('note' in data) || textUpTo(data.note, 500))
          && (!('question' in data) || textUpTo(data.question, 2000))
          && (!('reply' in data) || textUpTo(data.reply, 8000))
          && isMoment(data.createdAt);
      }

      match /replaced/{id} {
        allow read: if isOwner();
        allow create, update: if maySave(id)
          && sent().expiresAt is timestamp
          && (sent().deleted ? holdsOnly(sent(), ['expiresAt']) : fitsReplaced(sent()));
        allow delete: if mayWrite();
      }
      function fitsReplaced(data) {
        return holdsOnly(data, ['kind', 'record', 'replacedAt', 'byRestore', 'expiresAt'])
          && data.kind in ['profile', 'targets', 'exercises', 'blocks', 'plannedSessions',
              'loggedSessions', 'chatMessages', 'templates', 'reports']
          && data.record is map
          && isMoment(data.replacedAt)
          && (!('byRestore' in data) || data.byRestore is bool)
          && data.record.userId == data.userId
          && data.record.writeId == data.id;
      }

      match /trash/{id} {
        allow read: if isOwner();
        allow create, update: if maySave(id)
          && sent().expiresAt is timestamp
          && (sent().deleted ? holdsOnly(sent(), ['expiresAt']) : fitsTrash(sent()));
        allow delete: if mayWrite();
      }
      function fitsTrash(data) {
        return holdsOnly(data, ['kind', 'record', 'deletedAt', 'withBlock', 'expiresAt'])
          && data.kind in ['blocks', 'plannedSessions', 'loggedSessions']
          && data.record is map
          && isMoment(data.deletedAt)
          && (!('withBlock' in data) || data.withBlock is bool)
          && data.record.userId == data.userId
          && data.record.writeId == data.id;
      }

      match /meta/clock {
        allow get: if isOwner();
        allow create, update: if mayWrite() && sent() == { 'syncedAt': request.time };
      }
    }
  }
}
