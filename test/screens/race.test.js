import { act, fireEvent, screen } from '@testing-library/react-native';
import { effort, effortLog, raceLog } from '../../dev/athletes/efforts.js';
import { ALEX, BEST_RESULT, doublesRacer, singlesRacer } from '../../dev/athletes/racers.js';
import { Routes } from '../../src/constants/routes.js';
import { put, remove } from '../../src/domain/records/changes.js';
import { addDays, toDay } from '../../src/utils/days.js';
import { renderApp } from '../support/renderApp.js';

const today = toDay(Date.now());
const RACE_DAY = { today: addDays(today, -80), raceDate: today };
const RESULT = raceLog(today, BEST_RESULT);

async function press(name, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

test('race morning leads to the plan, whose picture says so when it cannot be shared', async () => {
  const { services } = await renderApp({ changes: singlesRacer(RACE_DAY) });
  services.capturePng = () => Promise.reject(new Error('The view cannot be captured.'));
  expect(screen.queryByText('Build my plan')).toBeNull();
  await press('Race plan');
  await press(/^Goal/, 'radio');
  await screen.findByLabelText(/^Wall balls, .*Clock 1:25:00/);
  await press('Share');
  await press('Share picture');
  await screen.findByText('The picture was not shared. Try again.');
});

test('a beaten goal and a past race date give way, and the findings reach the block', async () => {
  const { stores } = await renderApp({
    changes: singlesRacer({ ...RACE_DAY, goalSec: 5400, logs: [RESULT] }),
  });
  await press('Plan what’s next');
  await press('Save and continue');
  await screen.findByRole('button', { name: 'Build my plan' });
  const { profile, targets } = stores.records.getState();
  expect(profile.get('me')).toMatchObject({
    raceDate: null,
    planPrefs: { emphasis: ['wallBall', 'sandbagLunge'] },
  });
  expect(targets.get('raceTotal').targetSec).toBeLessThan(BEST_RESULT.totalSec);
});

test('race day gives its result once, and the review a plan that was the goal once', async () => {
  const aim = { planSec: 5100, goalSec: 5100 };
  const logs = [{ ...RESULT, aim }];
  await renderApp({ changes: singlesRacer({ ...RACE_DAY, logs }) });
  expect(await screen.findAllByText('1:29:12')).toHaveLength(1);
  await press('Review');
  expect(await screen.findAllByText('4:12 behind')).toHaveLength(1);
});

test('the day after, the projection gives way to the result until it moves', async () => {
  const raceDate = addDays(today, -1);
  const logs = [raceLog(raceDate, BEST_RESULT)];
  const device = await renderApp({ changes: singlesRacer({ ...RACE_DAY, raceDate, logs }) });
  expect(await screen.findAllByText('1:29:12')).toHaveLength(1);
  await act(() => device.commit([put('loggedSessions', effortLog(today, [effort('row', 220)]))]));
  await screen.findByText('Projected finish');
});

test('a review and its comparison close when the race is deleted', async () => {
  const { stores } = await renderApp({ changes: singlesRacer({ ...RACE_DAY, logs: [RESULT] }) });
  await press('Review');
  await press(/Compare/);
  await screen.findByLabelText('Finish, This 1:29:12, Against 1:31:40, Gap −2:28');
  await act(() => stores.records.getState().commit([remove('loggedSessions', RESULT)]));
  await screen.findByRole('button', { name: 'Log result' });
});

test('only a share that was changed is kept, so the others go on following the times', async () => {
  const changes = doublesRacer({ ...RACE_DAY, partner: ALEX });
  const { stores } = await renderApp({ changes, route: Routes.Shares });
  await press(/^Sled push/);
  await press('Do more');
  expect(screen.getByRole('button', { name: 'More swaps' })).toBeDisabled();
  await press('Done');
  await press('Save');
  await screen.findByText('Shares saved');
  expect(stores.records.getState().profile.get('me').partner).toEqual({
    ...ALEX,
    shares: { sledPush: { own: 50, swaps: 0 } },
  });
});
