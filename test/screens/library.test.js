import { act, fireEvent, screen } from '@testing-library/react-native';
import { onboardedAthlete } from '../../dev/athletes/onboarded.js';
import { loggedAsPlanned } from '../../dev/athletes/plannedBlock.js';
import { Routes } from '../../src/constants/routes.js';
import { newItem, numberItems } from '../../src/domain/items/items.js';
import { BUILT_IN_LIBRARY, exerciseFromAi } from '../../src/domain/library/library.js';
import { put, remove } from '../../src/domain/records/changes.js';
import { renderApp } from '../support/renderApp.js';

const drag = exerciseFromAi('Sled drag', { now: 1 });

const press = (name) => act(async () => fireEvent.press(screen.getByRole('button', { name })));
const type = (label, text) =>
  act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
const storedExercises = (device) => [...device.state('records').exercises.values()];

test('a search that finds nothing becomes a new exercise, once its name is its own', async () => {
  const device = await renderApp({ changes: onboardedAthlete(), route: Routes.Library });
  await type('Search exercises', 'bbj');
  expect(screen.getByText('Burpee broad jumps')).toBeOnTheScreen();
  await type('Search exercises', 'tyre press');
  expect(screen.getByText('No exercise found')).toBeOnTheScreen();

  await press('Add exercise');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Tyre press');
  await type('Name', 'Wall-Ball');
  await press('Save');
  expect(screen.getByText('Wall balls is already in your library')).toBeOnTheScreen();
  expect(storedExercises(device)).toEqual([]);

  await type('Name', 'Tyre press');
  await press('Save');
  expect(storedExercises(device)).toMatchObject([
    { name: 'Tyre press', category: 'strength', measure: 'load' },
  ]);
});

test('a station shows its cue, standard, best and logs in the athlete’s units', async () => {
  const sledPush = BUILT_IN_LIBRARY.get('sledPush');
  const items = numberItems([
    newItem(sledPush, { distanceM: 50, loadKg: 151.95, durationSec: 171 }),
  ]);
  const log = loggedAsPlanned({
    id: 'a',
    date: '2026-01-05',
    title: 'Sled day',
    type: 'stations',
    items,
  });
  await renderApp({
    changes: [...onboardedAthlete({ weightUnit: 'lb', division: 'doublesMixed' }), log],
    route: Routes.ExerciseDetail,
    params: { exerciseId: 'sledPush' },
  });
  for (const words of [sledPush.cue, 'Mixed Doubles race', '335 lb', 'Wall drive', 'Sled day']) {
    expect(screen.getByText(words)).toBeOnTheScreen();
  }
  expect(screen.getByLabelText('Your best')).toHaveTextContent(/2:51Fastest 50 m/);
});

test('a deleted exercise comes back with Undo', async () => {
  const device = await renderApp({
    changes: [...onboardedAthlete(), put('exercises', drag)],
    route: Routes.ExerciseDetail,
    params: { exerciseId: drag.id },
  });
  await press('Delete');
  expect(storedExercises(device)).toEqual([]);
  await press('Undo');
  expect(storedExercises(device)).toMatchObject([drag]);
});

test('overlong notes are kept and explained, and a form whose exercise goes says so', async () => {
  const device = await renderApp({
    changes: [...onboardedAthlete(), put('exercises', drag)],
    route: Routes.ExerciseForm,
    params: { exerciseId: drag.id },
  });
  await type('Notes', 'n'.repeat(1001));
  await press('Save');
  expect(screen.getByText('Keep this to 1,000 characters')).toBeOnTheScreen();
  expect(screen.getByLabelText('Notes').props.value).toHaveLength(1001);

  await act(() => device.commit([remove('exercises', drag)]));
  expect(screen.getByText('This exercise was deleted')).toBeOnTheScreen();
});

test('the picker offers an archived namesake back instead of a second exercise', async () => {
  const device = await renderApp({
    changes: [...onboardedAthlete(), put('exercises', { ...drag, archived: true })],
    route: Routes.LogSession,
  });
  await press('Exercise');
  await type('Search exercises', 'sled-drags');
  expect(screen.queryByText('Create and add')).toBeNull();
  await press('Restore and add');
  expect(storedExercises(device)).toMatchObject([{ id: drag.id, archived: false }]);
  expect(screen.getByLabelText('1 Sled drag')).toBeOnTheScreen();
});
