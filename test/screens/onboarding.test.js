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

  await press(/^Race and station times/);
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

test('a baseline marked fresh is saved so, and a total under its splits is not saved', async () => {
  const { stores } = await openSettings(Routes.EditBaseline);
  await press(/Row/, 'switch');
  type('Race time', '1:08:57');
  await press('Save');
  screen.getByText('The splits add up to 1:23:41, more than this total');
  expect(targetOf(stores, 'raceTotal').baselineSec).toBe(5500);

  type('Race time', '1:30:00');
  await press('Save');
  expect(targetOf(stores, 'row').baselineKind).toBe('fresh');
  await screen.findByText('Baseline saved. Projected finish 1:30:00, 1:40 faster');
});

test('a goal and a split far out of reach say so, and can still be kept', async () => {
  const { stores } = await openSettings(Routes.EditTargets);
  type('Goal race time', '1:10:00');
  fireEvent(screen.getByLabelText('Goal race time'), 'blur');
  screen.getByText(/22 minutes under today’s estimate/);
  await press(/^Wall balls/);
  type('Wall balls goal', '4:00');
  fireEvent(screen.getByLabelText('Wall balls goal'), 'blur');
  screen.getByText(/you would now take 8:05/);
  await press('Save');
  expect(targetOf(stores, 'wallBall').targetSec).toBe(240);
});

test('a change of division shows what is set aside, and takes a goal for the new one', async () => {
  const { stores } = await openSettings(Routes.EditProfile);
  await press(/^Men Pro/, 'radio');
  await press('Save');
  expect(screen.getByLabelText('Set aside')).toHaveTextContent(
    /Race goal1:25:00.*Sled push time3:12/,
  );
  expect(screen.queryByText('Row time')).toBeNull();
  type('Goal race time', '1:35:00');
  await press('Change division');
  expect(stores.records.getState().profile.get('me').division).toBe('proMen');
  expect(targetOf(stores, 'raceTotal').targetSec).toBe(5700);
  expect(targetOf(stores, 'sledPush')).toMatchObject({
    baselineSec: null,
    baselinesAside: [{ sec: 192, division: 'openMen' }],
  });
  expect(targetOf(stores, 'row').baselineSec).toBe(297);
});
