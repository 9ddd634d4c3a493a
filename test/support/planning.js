// The planning screens under Jest, on Wednesday 13 January.
import { act, fireEvent, screen } from '@testing-library/react-native';
import { onboardedAthlete } from '../../dev/athletes/onboarded.js';
import { inDateOrder } from '../../src/domain/blocks/schedule.js';
import { toDate } from '../../src/utils/days.js';
import { renderApp } from './renderApp.js';

const today = '2027-01-13';

export const openPlanning = (route, { changes = [], profile, ...options } = {}) =>
  renderApp({
    route,
    changes: [...onboardedAthlete({ today, ...profile }), ...changes],
    now: () => toDate(today).getTime(),
    ...options,
  });

export const press = (label) => act(async () => fireEvent.press(screen.getByLabelText(label)));
export const pressText = (words) => act(async () => fireEvent.press(screen.getByText(words)));

export const sessionsOn = (device) =>
  inDateOrder([...device.state('records').plannedSessions.values()]);

/** Each planned session's day of the month. */
export const daysOn = (device) => sessionsOn(device).map(({ date }) => date.slice(8));
