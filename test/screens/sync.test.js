// The Sync screen, and a form on a full device.
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { onboardedAthlete } from '../../dev/athletes/onboarded.js';
import {
  aBlock,
  aLog,
  aMessage,
  aProfile,
  aReplacedEdit,
  aSession,
  aTarget,
  anExercise,
  anItem,
} from '../../dev/device/records.js';
import { Routes } from '../../src/constants/routes.js';
import { remove } from '../../src/domain/records/changes.js';
import { renderApp } from '../support/renderApp.js';

const openSync = (changes = []) =>
  renderApp({ route: Routes.Sync, changes: [...onboardedAthlete(), ...changes] });
const press = (name) => act(async () => fireEvent.press(screen.getByRole('button', { name })));

test('an unsynced record shows its reason until Retry gets it through', async () => {
  const device = await openSync();
  expect(screen.getByText('Nothing is waiting')).toBeOnTheScreen();

  await act(async () => {
    device.setOnline(false);
    await device.commit([aLog('a', { title: 'Row test' })]);
  });
  expect(screen.getByLabelText(/^Row test.*Waiting for a connection/)).toBeOnTheScreen();

  device.server.refuses = ({ id }) => id === 'a';
  await act(async () => device.setOnline(true));
  await press('Retry');
  expect(screen.getByLabelText(/^Row test.*The server refused it/)).toBeOnTheScreen();
  expect(screen.getByText('1 change still not synced')).toBeOnTheScreen();

  device.server.refuses = () => false;
  await press('Retry');
  expect(screen.getByText('Nothing is waiting')).toBeOnTheScreen();
});

test('a replaced edit is compared with the current one, restored, and that undone', async () => {
  const noted = (note) => aLog('a', { title: 'Row test', debrief: { note } });
  const device = await openSync([noted('Theirs'), aReplacedEdit(noted('Mine'))]);
  const note = () => device.state('records').loggedSessions.get('a').debrief.note;

  await press(/^Row test.*30 days left/);
  expect(within(screen.getByLabelText('Replaced')).getByText('Mine')).toBeOnTheScreen();
  expect(within(screen.getByLabelText('Current')).getByText('Theirs')).toBeOnTheScreen();
  await press('Restore');
  expect(note()).toBe('Mine');

  await press('Undo');
  await press(/^Row test/);
  await press('Keep current');
  expect(note()).toBe('Theirs');
  expect(screen.getByText('Nothing is waiting')).toBeOnTheScreen();
});

test('every kind of replaced edit can be read, a deletion included', async () => {
  const edits = {
    'Women Pro': aProfile({ division: 'proWomen' }),
    '4:05': aTarget('row', { targetSec: 245 }),
    'Brace first': anExercise('yoke', { notes: 'Brace first' }),
    '1 Feb – 28 Mar': aBlock('spring'),
    'Row intervals': aSession('one'),
    Hello: aMessage('hi'),
    Deleted: remove('loggedSessions', { id: 'a' }),
  };
  await openSync([
    aLog('a'),
    ...Object.values(edits).map((change, age) =>
      aReplacedEdit(change, { at: Date.now() - age * 60_000 }),
    ),
  ]);
  for (const words of Object.keys(edits)) {
    await act(async () => fireEvent.press(screen.getAllByLabelText(/left to restore/)[0]));
    expect(within(screen.getByLabelText('Replaced')).getByText(words)).toBeOnTheScreen();
    await press('Keep current');
  }
});

test('fault 19: saving on a full device says so and keeps the form', async () => {
  const device = await renderApp({ route: Routes.ExerciseForm, changes: onboardedAthlete() });
  device.disk.capacity = 0;
  fireEvent.changeText(screen.getByLabelText('Name'), 'Keg toss');
  await press(/^Save/);
  expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Keg toss');

  device.disk.capacity = Infinity;
  await press(/^Save/);
  expect([...device.state('records').exercises.values()]).toMatchObject([{ name: 'Keg toss' }]);
});

test('fault 3: saving a log over an edit that arrived under its form keeps that edit', async () => {
  const timed = (durationSec) =>
    aLog('a', { date: '2026-01-05', items: [anItem({ durationSec })] });
  const device = await renderApp({
    route: Routes.LogSession,
    params: { logId: 'a' },
    changes: [...onboardedAthlete(), timed(250)],
  });
  fireEvent.changeText(screen.getByLabelText('Time'), '4:05');
  device.server.receive([timed(240)]);
  await act(device.syncNow);
  await press(/^Save/);

  const { loggedSessions, replaced } = device.state('records');
  expect(loggedSessions.get('a').items).toMatchObject([{ durationSec: 245 }]);
  expect([...replaced.values()]).toMatchObject([{ record: { items: [{ durationSec: 240 }] } }]);
});
