// A session is shown alike wherever it appears.
import { screen } from '@testing-library/react-native';
import { onboardedAthlete } from '../../dev/athletes/onboarded.js';
import { Routes } from '../../src/constants/routes.js';
import { assembleWork, newItem } from '../../src/domain/items/items.js';
import { BUILT_IN_LIBRARY } from '../../src/domain/library/library.js';
import { put } from '../../src/domain/records/changes.js';
import { addDays, toDay } from '../../src/utils/days.js';
import { renderApp } from '../support/renderApp.js';

const today = toDay(Date.now());
const item = (id, values) => newItem(BUILT_IN_LIBRARY.get(id), values);
const work = assembleWork([
  item('warmUp', { durationSec: 600 }),
  item('plank', { durationSec: 300 }),
]);

test('on a free day, Today names the next session', async () => {
  const date = addDays(today, 3);
  const block = { id: 'b', name: 'Spring', startDate: today, endDate: date, createdAt: 1 };
  await renderApp({
    changes: [
      ...onboardedAthlete(),
      put('blocks', { ...block, source: 'manual', genStatus: 'none' }),
      put('plannedSessions', {
        id: 's',
        blockId: 'b',
        date,
        title: 'Core',
        type: 'strength',
        ...work,
      }),
    ],
  });
  expect(await screen.findByText('Next: Core')).toBeOnTheScreen();
});

test('a log with no type takes its icon from its main work, and not from its warm-up', async () => {
  const log = { id: 'l', date: addDays(today, -1), source: 'form', createdAt: 1, ...work };
  await renderApp({
    changes: [...onboardedAthlete(), put('loggedSessions', log)],
    route: Routes.History,
  });
  await screen.findByText('1 log');
  expect(screen.UNSAFE_getAllByProps({ title: 'Warm-up + Plank' })[0].props.icon).toBe('barbell');
});
