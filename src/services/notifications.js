// Notifications that the phone gives itself. Nothing is pushed from a server.
import * as Notifications from 'expo-notifications';
import once from 'lodash/once.js';
import { createSerialQueue } from '../utils/tasks.js';

const CHANNELS = { timer: 'Timer', reminders: 'Training reminders' };
// iOS drops the milliseconds, and throws for a moment that has passed.
const SOONEST_MS = 1500;

export function createNotifications({ now }) {
  const inTurn = createSerialQueue();
  const requestOnce = once(() => Notifications.requestPermissionsAsync());

  async function isAllowed(channelId, request) {
    // Android asks only once a channel exists.
    await Notifications.setNotificationChannelAsync(channelId, {
      name: CHANNELS[channelId],
      importance: Notifications.AndroidImportance.HIGH,
    });
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    return granted || (canAskAgain && (await request()).granted);
  }

  async function replace(channelId, alerts) {
    for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
      if (identifier.startsWith(channelId))
        await Notifications.cancelScheduledNotificationAsync(identifier);
    }
    if (alerts.length === 0 || !(await isAllowed(channelId, requestOnce))) return;
    for (const { at, title, body } of alerts) {
      if (at < now() + SOONEST_MS) continue;
      await Notifications.scheduleNotificationAsync({
        identifier: `${channelId}-${at}`,
        content: { title, body, sound: true },
        trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: at, channelId },
      });
    }
  }

  return {
    /** Asks for the permission, and resolves to whether it is given. */
    ask: (channelId) => inTurn(() => isAllowed(channelId, Notifications.requestPermissionsAsync)),
    /** Puts these alerts, each { at, title, body }, in place of the channel's waiting ones. */
    replace: (channelId, alerts) => void inTurn(() => replace(channelId, alerts)),
  };
}
