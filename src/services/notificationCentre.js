// The phone's permission to notify, and its list of waiting notifications.
import {
  AndroidImportance,
  SchedulableTriggerInputTypes,
  cancelScheduledNotificationAsync,
  getAllScheduledNotificationsAsync,
  getPermissionsAsync,
  requestPermissionsAsync,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';
import once from 'lodash/once.js';

const CHANNELS = { timer: 'Timer', reminders: 'Training reminders' };
// iOS drops the milliseconds, and throws for a moment that has passed.
const SOONEST_MS = 1500;

export function openNotificationCentre({ now }) {
  const requestOnce = once(() => requestPermissionsAsync());

  async function isAllowed(channelId, request) {
    // Android asks only once a channel exists.
    await setNotificationChannelAsync(channelId, {
      name: CHANNELS[channelId],
      importance: AndroidImportance.HIGH,
    });
    const { granted, canAskAgain } = await getPermissionsAsync();
    return granted || (canAskAgain && (await request()).granted);
  }

  async function replace(channelId, alerts) {
    for (const { identifier } of await getAllScheduledNotificationsAsync()) {
      if (identifier.startsWith(channelId)) await cancelScheduledNotificationAsync(identifier);
    }
    if (alerts.length === 0 || !(await isAllowed(channelId, requestOnce))) return;
    for (const { at, title, body } of alerts) {
      if (at < now() + SOONEST_MS) continue;
      await scheduleNotificationAsync({
        identifier: `${channelId}-${at}`,
        content: { title, body, sound: true },
        trigger: { type: SchedulableTriggerInputTypes.DATE, date: at, channelId },
      });
    }
  }

  return { ask: (channelId) => isAllowed(channelId, requestPermissionsAsync), replace };
}
