// Today, logging, History and Patterns on each phone.
import { act, fireEvent, screen } from '@testing-library/react-native';
import { onboardedAthlete } from '../../dev/athletes/onboarded.js';
import { aiBlockAthlete } from '../../dev/athletes/aiBlock.js';
import { Routes } from '../../src/constants/routes.js';
import { put } from '../../src/domain/records/changes.js';
import { renderApp } from '../support/renderApp.js';

const press = (label) => act(async () => fireEvent.press(screen.getByLabelText(label)));
const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);
const logsOn = (device) => [...device.state('records').loggedSessions.values()];

test('a planned session is logged from Today, with its debrief', async () => {
  const device = await renderApp({ changes: aiBlockAthlete() });
  await press('Start/Log');
  fireEvent(screen.getByLabelText('RPE'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
  type('Sleep hours', '7,5');
  await press('Save');

  expect(await screen.findByText('Logged today')).toBeOnTheScreen();
  expect(logsOn(device).at(-1).debrief).toEqual({
    note: '',
    rpe: 1,
    energy: null,
    sleepHours: 7.5,
  });
});

test('with storage full, the save says so and the form stays as typed', async () => {
  const device = await renderApp({ changes: onboardedAthlete(), route: Routes.LogSession });
  type('Debrief note', 'Slept badly');
  device.disk.capacity = 0;
  await press('Save');

  expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Slept badly')).toBeOnTheScreen();
  expect(logsOn(device)).toEqual([]);
});

async function openSavedRow() {
  const device = await renderApp({ changes: onboardedAthlete(), route: Routes.LogSession });
  type('Quick add', '1k row in 4:05');
  const draft = device.state('drafts').read('log/new');
  await press('Save');
  const reopen = () => act(async () => fireEvent.press(screen.getByText('1,000 m · 4:05')));
  return { device, draft, reopen };
}

test('an old draft of a log keeps the debrief that was added since', async () => {
  const { device, reopen } = await openSavedRow();
  await reopen();
  type('Time', '401');
  await press('Back');
  const [log] = logsOn(device);
  await act(() =>
    device.state('records').commit([put('loggedSessions', { ...log, debrief: { rpe: 8 } })]),
  );
  await reopen();
  await press('Save');

  expect(logsOn(device)).toMatchObject([{ items: [{ durationSec: 241 }], debrief: { rpe: 8 } }]);
});

test('a draft that outlived its own save does not come back over that log', async () => {
  const { device, draft } = await openSavedRow();
  device.state('drafts').write('log/new', draft);
  await press('Log unplanned');
  type('Quick add', '5k run');
  await press('Save');

  expect(logsOn(device)).toHaveLength(2);
});

test('a double tap on Delete leaves Undo working', async () => {
  const { device, reopen } = await openSavedRow();
  await reopen();
  const bin = screen.getByLabelText('Delete log');
  await act(async () => [bin, bin].forEach((each) => fireEvent.press(each)));
  await press('Undo');

  expect(logsOn(device)).toHaveLength(1);
});

test('a test of one station opens at race distance and load', async () => {
  await renderApp({
    changes: onboardedAthlete(),
    route: Routes.LogSession,
    params: { testMetric: 'sledPush' },
  });
  type('Time', '251');
  expect(screen.getByLabelText('Load')).toHaveDisplayValue('152');
  expect(screen.getByText('Counts for your scoreboard')).toBeOnTheScreen();
});

test('an impossible race total is refused, and a real one reaches Today', async () => {
  await renderApp({ changes: onboardedAthlete(), route: Routes.LogRace });
  type('Total time', '128');
  await press('Save');
  expect(screen.getByText('Check “Total time”')).toBeOnTheScreen();

  type('Total time', '1:2820');
  await press('Save');
  expect((await screen.findAllByText('1:28:20')).length).toBe(2);
});

test.each([
  [Routes.History, /^\d+ logs$/, 'Nothing logged yet'],
  [Routes.Patterns, 'Last week', 'No debriefs yet'],
])('%s draws filled and empty', async (route, filled, empty) => {
  await renderApp({ changes: aiBlockAthlete(), route });
  expect(screen.getByText(filled)).toBeOnTheScreen();
  screen.unmount();
  await renderApp({ changes: onboardedAthlete(), route });
  expect(screen.getByText(empty)).toBeOnTheScreen();
});
