// The reminder on training days. It is this phone's own setting, and follows the plan.
import { createStore } from 'zustand/vanilla';
import { remindersFor } from '../domain/today/reminders.js';

const KEY = 'reminder';
const SETTLE_MS = 2000;

export function createRemindersStore({ services, account, records, drafts }) {
  const { notifications, connection, schedule, now } = services;
  let cancel = null;

  function setReminders() {
    const { hour } = store.getState();
    const { plannedSessions, loggedSessions } = records.getState();
    const logs = [...loggedSessions.values()];
    notifications.replace(
      'reminders',
      hour ? remindersFor([...plannedSessions.values()], { logs, hour, now: now() }) : [],
    );
  }

  function follow() {
    cancel?.();
    if (store.getState().hour) cancel = schedule(setReminders, SETTLE_MS);
  }

  const store = createStore((set) => ({
    hour: null,

    /** Null turns it off. Resolves to false if the phone allows no notifications. */
    async setHour(hour) {
      if (hour && !(await notifications.ask('reminders'))) return false;
      drafts.getState().write(KEY, { hour });
      set({ hour });
      return true;
    },
  }));

  account.subscribe(({ status }) =>
    store.setState({ hour: (status === 'ready' && drafts.getState().read(KEY)?.hour) || null }),
  );
  store.subscribe(({ hour }, before) => hour === before.hour || (hour ? follow() : setReminders()));
  records.subscribe(follow);
  connection.onForeground(() => store.getState().hour && setReminders());
  return store;
}
