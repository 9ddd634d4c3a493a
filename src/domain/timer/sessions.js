// What the timer is given to run: its own copy of a planned session.
import pick from 'lodash/pick.js';

export const ABOUT = ['title', 'type', 'purpose', 'intensity'];

export const sessionFromPlan = (planned) => ({
  ...pick(planned, ABOUT, 'groups'),
  plannedSessionId: planned.id,
  items: planned.items.map((item) => ({ ...item, plannedItemId: item.id })),
});
