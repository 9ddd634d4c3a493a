import { act, fireEvent, screen } from '@testing-library/react-native';
import { chatAthlete, logWith } from '../../dev/eval/chatAthlete.js';
import { Routes } from '../../src/constants/routes.js';
import { AiFailure } from '../../src/domain/ai/failures.js';
import { newMessage } from '../../src/domain/chat/messages.js';
import { put } from '../../src/domain/records/changes.js';
import { createAiService } from '../../src/services/ai/aiService.js';
import { toDay } from '../../src/utils/days.js';
import { renderApp } from '../support/renderApp.js';

const press = (name) => act(async () => fireEvent.press(screen.getByRole('button', { name })));
const type = (words) => fireEvent.changeText(screen.getByLabelText('Message'), words);

function openChat({ lines = [], messages = [], ...profile } = {}) {
  const stored = messages.map((message) => put('chatMessages', newMessage(message)));
  const ai = { stream: jest.fn(() => lines) };
  return renderApp({ route: Routes.Chat, changes: [...chatAthlete(profile), ...stored], ai });
}

const cardFor = (proposedAction) => ({
  id: 'c',
  proposedAction,
  actionState: 'pending',
  createdAt: 1,
});

test('a suggestion is sent, and the reply’s markup stays text', async () => {
  const markup = '<img src=x> [tap](https://a.example)';
  await openChat({ lines: [{ type: 'text', text: `Run **4:48**\n- ${markup}` }] });
  await press('How should I pace today?');
  expect(await screen.findByText('Run 4:48')).toBeOnTheScreen();
  expect(screen.getByText(markup)).toBeOnTheScreen();
  expect(screen.queryByRole('link')).toBeNull();
});

test('a message over 2,000 characters is kept whole and refused', async () => {
  await openChat();
  type('a'.repeat(2001));
  expect(screen.getByText('Keep this to 2,000 characters. This has 2,001.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  type('a'.repeat(2000));
  expect(screen.getByRole('button', { name: 'Send' })).toBeEnabled();
});

test('a delete takes a second confirmation', async () => {
  const { record: before } = chatAthlete().find(({ record }) => record.id === 'ergs');
  const device = await openChat({ messages: [cardFor({ type: 'delete', before, after: null })] });
  expect(screen.getByText(/Scoreboard: Row 4:12 → 4:47/)).toBeOnTheScreen();
  await press('Confirm');
  expect(device.state('records').loggedSessions.has('ergs')).toBe(true);
  await press('Delete');
  expect(await screen.findByText('Done')).toBeOnTheScreen();
  expect(device.state('records').loggedSessions.has('ergs')).toBe(false);
});

test('on a full device the message stays typed and the card stays open', async () => {
  const after = logWith({ id: 'new', date: toDay(Date.now()), work: [['plank', { sets: 3 }]] });
  const device = await openChat({ messages: [cardFor({ type: 'log', before: null, after })] });
  device.disk.capacity = 0;
  type('And tomorrow?');
  await press('Send');
  await press('Confirm');
  expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('And tomorrow?');
  expect(device.state('records').chatMessages.get('c').actionState).toBe('pending');
});

test('a message whose reply was cut short by a restart offers Retry', async () => {
  const messages = [{ id: 'q', role: 'user', text: 'Am I ready?', createdAt: 1 }];
  await openChat({ messages, lines: [{ type: 'text', text: 'Nearly.' }] });
  await press('Retry');
  expect(await screen.findByText('Nearly.')).toBeOnTheScreen();
  expect(screen.queryByText('Retry')).toBeNull();
});

describe('an expired sign-in', () => {
  const { code, message } = new AiFailure('signedOut');

  // As the function answers: a refusal is a line of the stream too.
  async function coachChat(url, { headers }) {
    const lines =
      headers.Authorization === 'Bearer good'
        ? [{ type: 'text', text: 'Nearly.' }, { type: 'done' }]
        : [{ type: 'error', code, message }];
    const chunks = lines.map((line) => Buffer.from(`${JSON.stringify(line)}\n`)).values();
    return {
      headers: new Map([['Content-Type', 'application/x-ndjson']]),
      body: { getReader: () => ({ read: async () => chunks.next() }) },
    };
  }

  const refused = Object.assign(new Error('Refused'), { code: 'auth/invalid-user-token' });
  test.each([
    ['the server', async () => 'revoked'],
    ['Firebase Auth', () => Promise.reject(refused)],
  ])('that %s refuses offers to sign in again, and then to retry', async (_, firstToken) => {
    jest.spyOn(globalThis, 'fetch').mockImplementation(coachChat);
    const getIdToken = jest.fn(async () => 'good').mockImplementationOnce(firstToken);
    const ai = createAiService({ functionsUrl: 'https://functions.example', getIdToken });
    const device = await renderApp({ route: Routes.Chat, changes: chatAthlete(), ai });
    type('Am I ready?');
    await press('Send');
    expect(await screen.findByText(/Your sign-in has expired/)).toBeOnTheScreen();
    expect(screen.queryByText('Retry')).toBeNull();

    await press('Sign in again');
    expect(screen.queryByText('Am I ready?')).toBeNull();
    await act(() => device.signIn());
    await act(async () => fireEvent.press(screen.getByRole('tab', { name: 'Chat' })));
    await press('Retry');
    expect(await screen.findByText('Nearly.')).toBeOnTheScreen();
  });
});

test('a reply is reported with its question, and the report can be withdrawn', async () => {
  const messages = [
    { id: 'q', role: 'user', text: 'Should I rest?', createdAt: 1 },
    { id: 'q-reply', text: 'Never.', createdAt: 3 },
  ];
  const device = await openChat({ messages });
  const reports = () => [...device.state('records').reports.values()];
  await press('Report this reply');
  await press('Report');
  expect(screen.getByText('Choose a reason')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('radio', { name: 'Unsafe advice' }));
  await press('Report');
  expect(reports()).toMatchObject([
    { id: 'q-reply', reason: 'unsafe', question: 'Should I rest?', reply: 'Never.' },
  ]);

  await press('Report this reply');
  await press('Withdraw report');
  expect(reports()).toEqual([]);
});

test('a warning sign gets its advice before consent is asked for', async () => {
  const device = await openChat({ aiConsentAt: null });
  type('I blacked out on the rower');
  await press('Send');
  expect(screen.getByText('Stop training and get medical help now.')).toBeOnTheScreen();
  await press('Continue to the coach');
  await press('Not now');
  expect(device.services.ai.stream).not.toHaveBeenCalled();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('I blacked out on the rower');
});

test('history older than the device keeps is paged in, without gaps or repeats', async () => {
  const messages = Array.from({ length: 245 }, (_, turn) => ({
    id: `m${1000 + turn}`,
    text: `Turn ${turn}`,
    createdAt: Math.floor(turn / 2),
  }));
  const device = await openChat({ messages });
  const list = () => screen.getByLabelText('Conversation');
  const reachTop = () => act(async () => fireEvent(list(), 'endReached'));
  expect(list().props.data).toHaveLength(200);

  act(() => device.setOnline(false));
  await reachTop();
  expect(screen.getByText('Earlier messages need a connection.')).toBeOnTheScreen();
  await act(async () => device.setOnline(true));
  await press('Load earlier messages');
  await reachTop();
  expect(list().props.data.map(({ id }) => id)).toEqual(messages.map(({ id }) => id).reverse());
});
