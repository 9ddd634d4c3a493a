import { act, fireEvent, screen } from '@testing-library/react-native';
import { athleteWithBlock, BLOCK_ID, untilRun } from '../../dev/generate.js';
import { Routes } from '../../src/constants/routes.js';
import { AiFailure } from '../../src/domain/ai/failures.js';
import { put } from '../../src/domain/records/changes.js';
import { toDay } from '../../src/utils/days.js';
import { scriptedAi, sessionLine, sessionsIn, statusIn } from '../support/generation.js';
import { renderApp } from '../support/renderApp.js';

const date = toDay(Date.now());
const session = {
  ...sessionLine({ date }).session,
  id: 'mine',
  blockId: BLOCK_ID,
  type: 'run',
  title: 'My run',
};
const REWRITE = {
  params: { mode: 'rewrite', sessionId: 'mine' },
  more: [put('plannedSessions', session)],
};

const button = (name) => screen.getByRole('button', { name });
const press = (name, role = 'button') =>
  act(async () => fireEvent.press(screen.getByRole(role, { name })));

function openAsk({ ai = scriptedAi(), params, more = [], ...athlete } = {}) {
  const changes = [...athleteWithBlock(athlete), ...more];
  return renderApp({
    ai,
    changes,
    route: Routes.GenerateAsk,
    params: { blockId: BLOCK_ID, ...params },
  });
}

test('the preview follows the answers, and a problem is shown at its field', async () => {
  await openAsk();
  expect(screen.getByText('8 sessions')).toBeOnTheScreen();
  await press('7', 'radio');
  expect(screen.getByText('14 sessions')).toBeOnTheScreen();

  await press(/Days, equipment and limits/);
  await press('Sun', 'checkbox');
  fireEvent.changeText(screen.getByLabelText('Focus note (optional)'), 'x'.repeat(501));
  fireEvent.changeText(screen.getByLabelText('Weekly running (km)'), '301');
  expect(screen.getAllByRole('alert').map(({ props }) => props.children)).toEqual([
    'Keep this to 500 characters',
    'Choose at least 7 days, or fewer sessions per week',
    'Enter 0 to 300 km',
  ]);
  expect(button('Generate')).toBeDisabled();
});

test('nothing is sent until the athlete allows it, and then what they typed is', async () => {
  const ai = scriptedAi(() => []);
  await openAsk({ ai, aiConsentAt: null, distanceUnit: 'mi' });
  await press(/Days, equipment and limits/);
  fireEvent.changeText(screen.getByLabelText('Weekly running (mi)'), '12,5 MI');
  await press('Generate');
  await press('Not now');
  expect(ai.requests).toEqual([]);

  await press('Generate');
  await press('Allow');
  expect(await screen.findByText('0 of 8 sessions')).toBeOnTheScreen();
  expect(ai.requests).toMatchObject([{ options: { weeklyRunM: 20116.8 } }]);
});

test.each([
  ['Generate', 'Generating needs a connection', {}],
  ['Replan', 'Replanning needs a connection', { params: { mode: 'replan' } }],
  ['Rewrite', 'Rewriting needs a connection', REWRITE],
])('offline, %s is disabled and says why', async (action, reason, options) => {
  const device = await openAsk(options);
  expect(button(action)).toBeEnabled();
  await act(async () => device.setOnline(false));
  expect(button(action)).toBeDisabled();
  expect(screen.getByText(reason)).toBeOnTheScreen();
});

test('offline, the block can still be planned by hand', async () => {
  const device = await openAsk();
  await act(async () => device.setOnline(false));
  await press('Plan by hand');
  expect(button('Add session')).toBeEnabled();
});

test('an error keeps the cards and shows the skip, and offline Retry remaining says why it cannot', async () => {
  const ai = scriptedAi(function* answer({ slots }) {
    yield sessionLine(slots[0]);
    yield { type: 'skipped', date: slots[1].date };
    throw new AiFailure('network');
  });
  const device = await openAsk({ ai });
  await press('Generate');
  expect(await screen.findByText(/The connection dropped/)).toBeOnTheScreen();
  expect(screen.getByText('1 of 8 sessions · 1 skipped')).toBeOnTheScreen();
  expect(button(/^Steady work/)).toBeOnTheScreen();
  expect(button('Retry remaining')).toBeEnabled();

  await act(async () => device.setOnline(false));
  expect(button('Retry remaining')).toBeDisabled();
  expect(screen.getByText('Retrying needs a connection')).toBeOnTheScreen();
  await press('View block');
  expect(screen.getByText('Partial: 7 sessions still to write')).toBeOnTheScreen();
  expect(button('Retry remaining')).toBeDisabled();
  expect(screen.getByText('Retrying needs a connection')).toBeOnTheScreen();
});

test('leaving the screen does not stop the run', async () => {
  let carryOn;
  const ai = scriptedAi(async function* answer({ slots }) {
    await new Promise((resolve) => (carryOn = resolve));
    yield* slots.map((slot) => sessionLine(slot));
  });
  const { stores } = await openAsk({ ai, weeks: 1 });
  await press('Generate');
  expect(await screen.findByText('Writing week 1')).toBeOnTheScreen();
  await press('Back');
  expect(screen.getByText('Writing sessions')).toBeOnTheScreen();

  await act(async () => {
    carryOn();
    await untilRun(stores);
  });
  expect([statusIn(stores), sessionsIn(stores).length]).toEqual(['complete', 4]);
});

test('a rewritten session can be undone', async () => {
  const { stores } = await openAsk(REWRITE);
  await press('Rewrite');
  expect(sessionsIn(stores)).toMatchObject([{ id: 'mine', title: 'Steady work' }]);
  await press('Undo');
  expect(sessionsIn(stores)).toMatchObject([{ id: 'mine', title: 'My run' }]);
});

test('a logged session is not offered for rewriting', async () => {
  const log = {
    id: 'log',
    plannedSessionId: 'mine',
    date,
    items: [],
    source: 'form',
    createdAt: 1,
  };
  await openAsk({ ...REWRITE, more: [...REWRITE.more, put('loggedSessions', log)] });
  expect(screen.getByText('This session is logged')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Rewrite' })).toBeNull();
});
