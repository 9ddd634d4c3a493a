// The timer on each phone, with the real sound, notification and keep-awake libraries down to their
// native modules.
import { act, fireEvent, screen } from '@testing-library/react-native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Linking } from 'react-native';
import { athleteWithWorkout } from '../../dev/athletes/workouts.js';
import { Routes } from '../../src/constants/routes.js';
import { createCues } from '../../src/services/cues.js';
import { createNotifications } from '../../src/services/notifications.js';
import { renderApp } from '../support/renderApp.js';

jest.mock('expo-audio/build/AudioModule', () => {
  class AudioPlayer {}
  Object.assign(AudioPlayer.prototype, { seekTo: jest.fn(), play: jest.fn() });
  return { AudioPlayer, AudioRecorder: class {}, setAudioModeAsync: jest.fn() };
});
jest.mock('expo-keep-awake', () => {
  const { activateKeepAwakeAsync, deactivateKeepAwake } = jest.requireActual('expo-keep-awake');
  return {
    activateKeepAwakeAsync: jest.fn(activateKeepAwakeAsync),
    deactivateKeepAwake: jest.fn(deactivateKeepAwake),
  };
});
jest.mock('expo-notifications/build/NotificationChannelManager', () => ({
  setNotificationChannelAsync: jest.fn(),
}));
jest.mock('expo-notifications/build/NotificationChannelGroupManager', () => ({}));
jest.mock('expo-notifications/build/DevicePushTokenAutoRegistration.fx', () => ({}));

const START = new Date('2027-01-07T06:00:00').getTime();
const audio = jest.requireMock('expo-audio/build/AudioModule');
const nativePart = (name) => jest.requireActual(`expo-notifications/build/${name}`).default;
const scheduler = nativePart('NotificationScheduler');
const permissions = nativePart('NotificationPermissionsModule');

const settle = () => act(() => new Promise((resolve) => setTimeout(resolve)));
async function press(label) {
  fireEvent.press(screen.getByLabelText(label));
  await settle();
}

/** The phone's own list of waiting notifications, behind a question that gets this `answer`. */
function notificationCentre(answer) {
  const waiting = new Map();
  let status = 'undetermined';
  const state = async () => ({
    status,
    granted: status === 'granted',
    canAskAgain: status === 'undetermined',
  });
  permissions.getPermissionsAsync.mockImplementation(state);
  permissions.requestPermissionsAsync.mockImplementation(() => state((status = answer)));
  scheduler.scheduleNotificationAsync.mockImplementation(async (identifier, content, trigger) =>
    waiting.set(identifier, { identifier, content, trigger }),
  );
  scheduler.cancelScheduledNotificationAsync.mockImplementation(async (id) => waiting.delete(id));
  scheduler.getAllScheduledNotificationsAsync.mockImplementation(async () => [...waiting.values()]);
  return () =>
    [...waiting.values()].map(({ content, trigger }) => [
      (trigger.timestamp - START) / 1000,
      content.title,
    ]);
}

async function openGym({ answer = 'granted', route } = {}) {
  jest.clearAllMocks();
  jest.spyOn(console, 'debug').mockImplementation();
  let at = START;
  const changes = athleteWithWorkout('Intervals', { today: '2027-01-07' });
  const device = await renderApp({ changes, route, now: () => at });
  Object.assign(
    device.services.cues,
    createCues({ ...device.services, loadCode: (load) => load() }),
  );
  Object.assign(device.services.notifications, createNotifications(device.services));
  async function pass(seconds) {
    at += seconds * 1000;
    act(() => device.skip(Math.min(seconds, 2) * 1000));
    await settle();
  }
  return { device, pass, waiting: notificationCentre(answer) };
}

async function runFirstInterval({ pass }) {
  await press('Timer');
  await press('Start');
  await pass(260);
  await press('Done');
}

test('timer 5: music is asked to dip for each cue, and mute plays nothing', async () => {
  const gym = await openGym();
  await runFirstInterval(gym);
  for (const seconds of [87, 1, 1, 1]) await gym.pass(seconds);

  const { play } = audio.AudioPlayer.prototype;
  expect(audio.setAudioModeAsync.mock.calls).toMatchObject([[{ interruptionMode: 'duckOthers' }]]);
  expect(play).toHaveBeenCalledTimes(4);

  await press('Sound');
  await gym.pass(260);
  await press('Done');
  for (const seconds of [89, 1]) await gym.pass(seconds);
  expect(play).toHaveBeenCalledTimes(4);
});

test('the screen stays on while the clock runs, and no longer', async () => {
  await runFirstInterval(await openGym());
  expect(activateKeepAwakeAsync.mock.calls).toEqual([['timer']]);
  expect(deactivateKeepAwake).not.toHaveBeenCalled();
  await press('Pause');
  expect(deactivateKeepAwake.mock.calls).toEqual([['timer']]);
});

test('timer 4: notifications are asked for at the first rest, and a pause takes its one back', async () => {
  const { pass, waiting } = await openGym();
  await press('Timer');
  await press('Start');
  expect(permissions.requestPermissionsAsync).not.toHaveBeenCalled();

  await pass(260);
  await press('Done');
  expect(waiting()).toEqual([[350, 'Rest is over']]);
  await press('Pause');
  expect(waiting()).toEqual([]);
  await pass(10);
  await press('Resume');
  expect(waiting()).toEqual([[360, 'Rest is over']]);
});

test('with notifications refused, it asks no more and the workout is still saved', async () => {
  const gym = await openGym({ answer: 'denied' });
  await runFirstInterval(gym);
  for (const seconds of [90 + 255, 90 + 250]) {
    await gym.pass(seconds);
    await press('Done');
  }
  await press('Save');

  expect(permissions.requestPermissionsAsync).toHaveBeenCalledTimes(1);
  expect(scheduler.scheduleNotificationAsync).not.toHaveBeenCalled();
  expect([...gym.device.state('records').loggedSessions.values()]).toMatchObject([
    { elapsedSec: 945 },
  ]);
});

test('the reminder is set for 7:00 on a training day', async () => {
  const { pass, waiting } = await openGym({ route: Routes.Settings });
  await press('Remind me on training days');
  await pass(2);
  expect(waiting()).toEqual([[3600, 'Training today']]);
  await press('Remind me on training days');
  expect(waiting()).toEqual([]);
});

test('a refused reminder stays off, and leads to the phone’s settings', async () => {
  await openGym({ route: Routes.Settings, answer: 'denied' });
  await press('Remind me on training days');
  expect(screen.getByLabelText('Remind me on training days')).not.toBeChecked();
  await press('Settings');
  expect(Linking.openSettings).toHaveBeenCalled();
});
