// The sample athlete has something to show of every feature, whichever day it is opened.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sampleAthlete } from '../../dev/athletes/sample.js';
import { recordsOf } from '../../dev/device/documents.js';
import { resultOf } from '../../src/domain/raceDay/results.js';
import { suggestionFor } from '../../src/domain/suggestions/suggestions.js';
import { trainingOf } from '../../src/domain/suggestions/training.js';
import { formatDay, listDays } from '../../src/utils/days.js';

for (const today of listDays('2027-02-08', 7)) {
  test(`the sample athlete on a ${formatDay(today, 'EEEE')}`, async () => {
    const records = recordsOf(await sampleAthlete({ today }));
    const training = trainingOf({ records, today, startedIds: new Set() });
    const { sessions, logs } = training;
    const imported = logs.filter((log) => log.imported);

    assert.ok(sessions.some(({ date, items }) => date === today && items.length > 0));
    assert.ok(logs.some(({ items, imported: from }) => !from && items.some(({ each }) => each)));
    assert.ok(logs.some(({ groups }) => groups.length > 0));
    assert.equal(imported.length, 5);
    assert.ok(imported.every((log) => records.plannedSessions.get(log.plannedSessionId)?.fixed));
    assert.equal(suggestionFor(training)?.title, 'You’re faster than your plan');
    assert.ok(resultOf(records.loggedSessions.get('race')).splits.transitions > 0);
    assert.equal(records.templates.size, 1);
  });
}
