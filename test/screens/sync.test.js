// The Sync screen, Recently deleted, and a form on a full device.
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
  expect(await screen.findByText('Nothing is waiting')).toBeOnTheScreen();
});

test('two versions that differ only in Type are told apart, and each can be restored', async () => {
  const typed = (type) => aSession('one', { type });
  const device = await openSync([
    aBlock('spring'),
    typed('mixed'),
    aReplacedEdit(typed('strength')),
  ]);
  for (const [replaced, current] of [
    ['Strength', 'Mixed'],
    ['Mixed', 'Strength'],
  ]) {
    await press(/^Row intervals.*left to restore/);
    expect(within(screen.getByLabelText('Replaced')).getByText(replaced)).toBeOnTheScreen();
    expect(within(screen.getByLabelText('Current')).getByText(current)).toBeOnTheScreen();
    await press('Restore');
  }
  expect(device.state('records').plannedSessions.get('one').type).toBe('mixed');
});

test('returning to a screen finds another phone’s edit, and says that it replaced one', async () => {
  const titled = (title) => aLog('a', { title });
  const device = await renderApp({ changes: [...onboardedAthlete(), titled('Mine')] });
  await press('Settings');
  await act(async () => device.skip(60_000));
  device.server.receive([titled('Theirs'), aReplacedEdit(titled('Mine'))]);
  await press('Back');
  expect(await screen.findByText('1 replaced edit to review')).toBeOnTheScreen();
  expect(device.state('records').loggedSessions.get('a').title).toBe('Theirs');
  await press('Review');
  expect(screen.getByLabelText(/^Mine.*left to restore/)).toBeOnTheScreen();
});

test('a deleted log is restored from Settings, and the rest deleted for good', async () => {
  const logs = ['Row test', 'Easy run', 'Sleds'].map((title, n) =>
    aLog(`log${n}`, { title, date: '2026-01-05' }),
  );
  const device = await renderApp({
    route: Routes.LogSession,
    params: { logId: 'log0' },
    changes: [...onboardedAthlete(), ...logs],
  });
  await press('Delete log');
  await act(() => device.commit(logs.slice(1).map(({ kind, record }) => remove(kind, record))));
  await press('Settings');
  await press(/^Recently deleted/);
  await press(/^Row test.*30 days left/);
  await press('Restore');
  await press('Delete all now');
  await press('Delete for good');
  expect(screen.getByText('Nothing deleted lately')).toBeOnTheScreen();
  const { loggedSessions, trash } = device.state('records');
  expect([...loggedSessions.keys(), ...trash.keys()]).toEqual(['log0']);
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
