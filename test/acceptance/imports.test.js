// Files in and out, in the browser.
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { expect } from 'expect';
import { EASY_LAPS, fitFile, hevyFile } from '../../dev/athletes/files.js';
import { button, field, tab, text } from '../../dev/browser.js';
import { readServer, signInAs } from '../../dev/seed.js';
import { chooseFiles, openImport } from '../../dev/tour/importFiles.js';
import { onboard } from '../../dev/tour/onboard.js';
import { withWorkout } from '../../dev/tour/timer.js';
import { contentOf } from '../../src/domain/sync/versions.js';
import { openAppFor } from '../support/browser.js';
import { eventually } from '../../dev/waiting.js';

const KINDS = ['exercises', 'blocks', 'plannedSessions', 'loggedSessions', 'targets'];

async function trainingOf(uid) {
  const lists = await Promise.all(KINDS.map((kind) => readServer(uid, kind)));
  return lists.map((list) =>
    Object.fromEntries(list.map(({ syncedAt, ...record }) => [record.id, contentOf(record)])),
  );
}

async function download(page, name) {
  const [file] = await Promise.all([page.waitForEvent('download'), button(page, name).click()]);
  return readFileSync(await file.path(), 'utf8');
}

test('imported training goes out again, and comes back whole after the account is deleted', async (t) => {
  const { page, uid, login } = await openAppFor(t, withWorkout('Intervals'));
  await openImport(page);
  await chooseFiles(page, {
    'run.fit': fitFile({ at: '2027-01-07T06:00', laps: EASY_LAPS }),
    'hevy.csv': hevyFile({ workouts: 3, lastDay: '2027-01-06' }),
  });
  await text(page, 'Ticks off the planned session').waitFor();
  await button(page, 'Save').click();
  await text(page, 'Logged today').waitFor();
  await eventually(async () => expect(await readServer(uid, 'loggedSessions')).toHaveLength(4));
  const before = await trainingOf(uid);

  await tab(page, 'Plan').click();
  await button(page, /^Week 2 of/i).click();
  await button(page, 'Block options').click();
  expect(await download(page, /^Add to your calendar/)).toContain('DTSTART;VALUE=DATE:20270107');
  await button(page, 'Options for Intervals').click();
  expect(await download(page, 'Share as text')).toMatch(/^Intervals\n.*3 [x×] 1,?000 m/s);
  await button(page, 'Back').click();
  await tab(page, 'Today').click();
  await button(page, 'Settings').click();
  expect((await download(page, /^Logs as a spreadsheet/)).split('\n')).toHaveLength(1 + 6 + 45);
  const backup = await download(page, /^Export my data/);

  await button(page, 'Delete my account and data').click();
  await field(page, 'Type DELETE to confirm').fill('DELETE');
  await button(page, 'Delete everything').click();
  await button(page, 'Continue with Google').click();
  await onboard(page);
  await openImport(page);
  await chooseFiles(page, { 'sledline-export.json': backup });
  await button(page, 'Save').click();
  await text(page, '5.02 km · 26:54 · 6 laps').waitFor();
  const again = await signInAs(login);
  expect(again.uid).not.toBe(uid);
  await eventually(async () => expect(await trainingOf(again.uid)).toEqual(before));
});
