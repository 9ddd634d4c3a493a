import { act, fireEvent, screen } from '@testing-library/react-native';
import { logDone, midBlockAthlete } from '../../dev/athletes/midBlock.js';
import { Routes } from '../../src/constants/routes.js';
import { newMessage } from '../../src/domain/chat/messages.js';
import { versionsFor } from '../../src/domain/chat/planCards.js';
import { patch, put } from '../../src/domain/records/changes.js';
import { toDate } from '../../src/utils/days.js';
import { press, pressText, sessionsOn } from '../support/planning.js';
import { renderApp } from '../support/renderApp.js';

const today = '2027-02-08';

const open = ({ route, params, debrief, ...athlete }) =>
  renderApp({
    route,
    params,
    now: () => toDate(today).getTime(),
    changes: midBlockAthlete({
      today,
      source: 'manual',
      logOf: (session, daysAgo) => logDone(session, daysAgo <= 7 ? debrief : {}),
      ...athlete,
    }),
  });
const todaysOn = (device) => sessionsOn(device).find(({ date }) => date === today);

test('Today offers one suggestion at a time, and an edited session changes only by its switch', async () => {
  const device = await open({ debrief: { rpe: 9, sleepHours: 5, note: 'shin sore' } });
  const renamed = { title: 'My parkrun', edited: true };
  await act(() => device.commit([patch('plannedSessions', todaysOn(device), renamed)]));
  expect(screen.queryByText('You may need a lighter week')).toBeNull();
  await pressText('Are you hurt or ill?');
  await press('Not now');

  await pressText('You may need a lighter week');
  expect(screen.getByText(/averaged RPE 9 where 6.5 was planned, with 5 h/)).toBeOnTheScreen();
  expect(screen.queryByText('Easy run · 30 min')).toBeNull();
  fireEvent.press(screen.getByRole('switch', { name: /“My parkrun”/ }));
  expect(screen.getByText('Easy run · 30 min')).toBeOnTheScreen();
  await press('Apply');
  expect(todaysOn(device).title).toBe('Easy run');
  await press('Undo');
  expect(todaysOn(device).title).toBe('My parkrun');
});

test('a missed session is not offered beside a welcome back, or after it', async () => {
  await open({ logOf: (session, daysAgo) => daysAgo > 10 && logDone(session) });
  await screen.findByText('Welcome back');
  expect(screen.queryByText(/^Missed: /)).toBeNull();
  await pressText('Welcome back');
  await press('Apply');
  expect(screen.queryByText(/^Missed: |Welcome back/)).toBeNull();
});

test('one missed session can be moved to today', async () => {
  const device = await open({ logOf: (session, daysAgo) => daysAgo > 2 && logDone(session) });
  await screen.findByText(/^Missed: /);
  await press('Move');
  await press(/^Move to/);
  expect(sessionsOn(device).filter(({ date }) => date === today)).toHaveLength(2);
});

test('a warning sign in a debrief gets the safety advice, and only rest is offered', async () => {
  const device = await open({ debrief: { note: 'Chest went tight on the last rep' } });
  await press('I’m hurt or ill');
  expect(screen.getByText('Stop training and get medical help now.')).toBeOnTheScreen();
  expect(screen.queryByText('Train around it')).toBeNull();

  device.disk.capacity = 0;
  await press('Apply');
  expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
  device.disk.capacity = Infinity;
  await press('Apply');
  expect(todaysOn(device).skipped).toBe(true);
});

test('Fix it takes a hard session off the eve of the race', async () => {
  const params = { blockId: 'spring' };
  const device = await open({ route: Routes.PlanCheck, params, raceDate: '2027-02-09' });
  await press('Fix it: A hard session just before the race');
  await press('Apply');
  expect(todaysOn(device)).toMatchObject({ title: 'Shakeout', intensity: 'easy' });
});

test('a preview whose reason has gone says so', async () => {
  await open({ route: Routes.Suggestion, params: { kind: 'tiredness' } });
  expect(screen.getByText('Nothing to change')).toBeOnTheScreen();
});

test('a plan card shows its new finding, and is confirmed and undone', async () => {
  const device = await open({ route: Routes.Chat });
  const intent = { type: 'move', sessionId: todaysOn(device).id, date: '2027-02-10' };
  const seen = versionsFor(intent, sessionsOn(device));
  const proposedAction = { type: 'plan', intent, seen, summary: 'Move it' };
  const card = newMessage({ id: 'c', proposedAction, actionState: 'pending', createdAt: 1 });
  await act(() => device.commit([put('chatMessages', card)]));
  expect(screen.getByText('Plan check: Two hard days in a row in week 3')).toBeOnTheScreen();
  await press('Confirm');
  expect(todaysOn(device)).toBeUndefined();
  await press('Undo');
  expect(todaysOn(device).id).toBe(intent.sessionId);
  expect(screen.getByText('Cancelled')).toBeOnTheScreen();
});
