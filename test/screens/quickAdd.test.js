// Quick add's preview on each phone.
import { act, fireEvent, screen } from '@testing-library/react-native';
import { onboardedAthlete } from '../../dev/athletes/onboarded.js';
import { Routes } from '../../src/constants/routes.js';
import { renderApp } from '../support/renderApp.js';

const press = (label) => act(async () => fireEvent.press(screen.getByLabelText(label)));
const type = (label, text) =>
  act(async () => fireEvent.changeText(screen.getByLabelText(label), text));

test('a question is answered, a line is retyped, and one left unread goes in the note', async () => {
  const device = await renderApp({ changes: onboardedAthlete(), route: Routes.LogSession });
  await type(
    'Quick add',
    '4x500m row in 7:40\nsquat 100x5\n12 sissy squats\nDid 3 more after that\nGood day',
  );
  expect(screen.getByText('New exercise: Sissy squats')).toBeOnTheScreen();
  await press('All of them');
  await type('Line 2', 'squat 100kg x 5');
  await press('Add');
  await press('Save');

  const { loggedSessions, exercises } = device.state('records');
  expect([...exercises.values()]).toMatchObject([{ name: 'Sissy squats' }]);
  expect([...loggedSessions.values()]).toMatchObject([
    {
      items: [{ sets: 4, durationSec: 115 }, { reps: 5, loadKg: 100 }, { reps: 12 }],
      debrief: { note: 'Did 3 more after that\nGood day' },
    },
  ]);
});
