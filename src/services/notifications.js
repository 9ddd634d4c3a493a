// Notifications that the phone gives itself. Nothing is pushed from a server.
import once from 'lodash/once.js';
import { createSerialQueue } from '../utils/tasks.js';

export function createNotifications({ now }) {
  const inTurn = createSerialQueue();
  // The library has side effects, so a release would run a plain import of it at every start.
  const centre = once(async () =>
    (await import('./notificationCentre.js')).openNotificationCentre({ now }),
  );

  return {
    /** Asks for the permission, and resolves to whether it is given. */
    ask: (channelId) => inTurn(async () => (await centre()).ask(channelId)),
    /** Puts these alerts, each { at, title, body }, in place of the channel's waiting ones. */
    replace: (channelId, alerts) =>
      void inTurn(async () => (await centre()).replace(channelId, alerts)),
  };
}
