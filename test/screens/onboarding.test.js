import { act, fireEvent, screen } from '@testing-library/react-native';
import { onboardedAthlete } from '../../dev/athletes/onboarded.js';
import { RACE_RESULT, RACED_BASELINES, resultPage } from '../../dev/athletes/raceResult.js';
import { Routes } from '../../src/constants/routes.js';
import { renderApp } from '../support/renderApp.js';

const press = (name, role = 'button') =>
  act(async () => fireEvent.press(screen.getByRole(role, { name })));
const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);
const targetOf = (stores, metric) => stores.records.getState().targets.get(metric);
const openSettings = (route) =>
  renderApp({ changes: onboardedAthlete({ baselines: RACED_BASELINES }), route });

test('onboarding refuses each slip at its field, offers the fix, and saves what was meant', async () => {
  const { stores } = await renderApp();
  await press('Continue');
  screen.getByText('Choose your division');
  await press('lb', 'radio');
  await press(/^Women Open/, 'radio');
  await press('Continue');

  screen.getByText('50 m · 225 lb');
  type('1 km run', '445');
  type('Row', '0:30');
  await press('Continue');
  screen.getByText('0:30 is too fast for the row. Did you mean 3:00?');
  type('Row', '4m40s');
  await press(/Row/, 'switch');
  await press('Continue');

  type('Goal race time', '1:25');
  await press('Save and start');
  await press('Use 1:25:00');
  await press(/^Wall balls/);
  type('Wall balls goal', '600');
  await press('Save and start');

  await screen.findByText('Target 1:25:00');
  expect(targetOf(stores, 'run1k')).toMatchObject({ baselineSec: 285, baselineKind: 'fresh' });
  expect(targetOf(stores, 'row')).toMatchObject({ baselineKind: 'raceDay', targetSec: 280 });
  expect(targetOf(stores, 'wallBall')).toMatchObject({ targetSec: 360, targetTyped: true });
});

test('a result pasted in Settings names what it lacks, and changes only what it has', async () => {
  const { stores } = await openSettings(Routes.EditBaseline);
  await press(/Paste a race result/);
  type('Result text', 'x'.repeat(100_001));
  screen.getByText(/over 100 kB/);
  type('Result text', resultPage({ ...RACE_RESULT, totalSec: null, runsSec: Array(8).fill(320) }));
  screen.getByText(/Not found: the overall time/);
  await press('Use these times');
  await press('Save');
  expect(targetOf(stores, 'run1k').baselineSec).toBe(320);
  expect(targetOf(stores, 'raceTotal').baselineSec).toBe(5500);
});

test('a new goal in Settings moves the splits, and impossible ones are not saved', async () => {
  const { stores } = await openSettings(Routes.EditTargets);
  type('Goal race time', '1:20:00');
  await press(/^1 km run/);
  type('1 km run goal', '230');
  screen.getByText(/impossible run pace/);
  await press('Save');
  expect(targetOf(stores, 'raceTotal').targetSec).toBe(5100);

  await press('Use the suggested 1 km run split');
  await press('Save');
  expect(targetOf(stores, 'raceTotal').targetSec).toBe(4800);
  expect(targetOf(stores, 'run1k').targetSec).toBeLessThan(300);
});

test.each([
  ['Clear them and save', null],
  ['Keep them and save', 192],
])('a change of division names the stale baselines: %s', async (answer, sledPushSec) => {
  const { stores } = await openSettings(Routes.EditProfile);
  await press(/^Men Pro/, 'radio');
  await press('Save');
  screen.getByText('Sled push');
  expect(screen.queryByText('Row')).toBeNull();
  await press(answer);
  expect(stores.records.getState().profile.get('me').division).toBe('proMen');
  expect(targetOf(stores, 'sledPush').baselineSec).toBe(sledPushSec);
  expect(targetOf(stores, 'row').baselineSec).toBe(297);
});
