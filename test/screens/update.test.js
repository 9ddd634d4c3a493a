// Every kind of draft that the first release left opens in its form.
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Routes } from '../../src/constants/routes.js';
import { setsOf } from '../../src/domain/items/sets.js';
import { LEFT, justUpdated, readFixture } from '../support/firstRelease.js';
import { renderApp } from '../support/renderApp.js';

const { blockId, exerciseId, logId, nextSessionId: sessionId, todaysSessionId } = LEFT;

const press = (name) => act(async () => fireEvent.press(screen.getByRole('button', { name })));

test.each([
  [Routes.GenerateAsk, { blockId, mode: 'replan' }, 'Back from a cold.'],
  [Routes.GenerateAsk, { blockId, mode: 'rewrite', sessionId }, 'No sled on that day'],
  [Routes.BlockForm, { blockId }, 'Spring, renamed'],
  [Routes.BlockForm, undefined, 'Summer base'],
  [Routes.Chat, undefined, 'How should I pace'],
  [Routes.ExerciseForm, { exerciseId }, 'Brace first.'],
  [Routes.ExerciseForm, undefined, 'Tyre drag'],
  [Routes.LogSession, { plannedSessionId: todaysSessionId }, 'Half way through.'],
  [Routes.LogSession, { logId }, '7,5'],
  [Routes.LogRace, undefined, '5:05'],
  [Routes.SessionEditor, { blockId }, 'Half-made session'],
  [Routes.EditBaseline, undefined, '4:20'],
  [Routes.EditProfile, undefined, 'Samuel'],
  [Routes.EditTargets, undefined, '1:23:00'],
])('%s with %j shows “%s”', async (route, params, typed) => {
  await renderApp({ route, params, ...justUpdated() });
  expect(screen.getByDisplayValue(typed)).toBeOnTheScreen();
});

test('an unplanned log saves its rounds, and its half-typed line in the unit it was typed in', async () => {
  const device = await renderApp({ route: Routes.LogSession, ...justUpdated() });
  await press('Save');
  const log = [...device.state('records').loggedSessions.values()].at(-1);
  const round = [{ distanceM: 500 }, { reps: 10 }];
  const squats = Array(3).fill({ reps: 5, loadKg: expect.closeTo(45.36) });
  expect(setsOf(log)).toMatchObject([...round, ...round, ...round, ...squats]);
});

test('an edited session saves its new title and group', async () => {
  const params = { blockId, sessionId };
  const device = await renderApp({ route: Routes.SessionEditor, params, ...justUpdated() });
  await press(/^Save( session)?$/);
  const { plannedSessions, replaced } = device.state('records');
  expect(plannedSessions.get(sessionId)).toMatchObject({
    title: 'My own intervals',
    date: '2027-01-09',
    items: { length: 6 },
    groups: [{ rounds: 2 }],
  });
  expect(replaced.size).toBe(1);
});

test('onboarding carries on at the step that it was left on', async () => {
  const { device, onboardingDrafts } = readFixture('release-1');
  const left = { ...onboardingDrafts, 'v1/session': device['v1/session'] };
  await renderApp({ stored: { device: left, firestore: {} } });
  expect(screen.getByText('Step 2 of 3')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('5:10')).toBeOnTheScreen();
});
