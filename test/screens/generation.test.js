import { act, fireEvent, screen } from '@testing-library/react-native';
import { onboardedAthlete } from '../../dev/athletes/onboarded.js';
import { logWith } from '../../dev/eval/chatAthlete.js';
import { athleteWithBlock, BLOCK_ID, untilRun } from '../../dev/generate.js';
import { Routes } from '../../src/constants/routes.js';
import { AiFailure } from '../../src/domain/ai/failures.js';
import { put } from '../../src/domain/records/changes.js';
import { addDays } from '../../src/utils/days.js';
import { button, date, openAsk, press, REWRITE } from '../support/askScreen.js';
import { scriptedAi, sessionLine, sessionsIn, statusIn } from '../support/generation.js';
import { renderApp } from '../support/renderApp.js';

test('the preview follows the answers, and a problem is shown at its field', async () => {
  await openAsk();
  expect(screen.getByText('8 sessions')).toBeOnTheScreen();
  await press('7', 'radio');
  expect(screen.getByText('14 sessions')).toBeOnTheScreen();

  await press(/Days, equipment and limits/);
  await press('Sun', 'checkbox');
  fireEvent.changeText(screen.getByLabelText('Focus note (optional)'), 'x'.repeat(501));
  await press(/Running and lifts now/);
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
  await press(/Running and lifts now/);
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
  ['Replan', 'Replanning with AI needs a connection', { params: { mode: 'replan' } }],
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

test('a stalled run says that it is taking longer, and its rest can be built offline', async () => {
  const ai = scriptedAi(async function* answer({ slots }, signal) {
    yield sessionLine(slots.at(-1));
    await new Promise((resolve) => signal.addEventListener('abort', resolve));
  });
  const device = await openAsk({ ai });
  await press('Generate');
  await screen.findByText('1 of 8 sessions');
  expect(screen.queryByText(/taking longer/)).toBeNull();
  await act(async () => device.skip(20_000));
  expect(screen.getByText(/taking longer/)).toBeOnTheScreen();

  await press('Stop');
  await act(async () => device.setOnline(false));
  await press('Build the rest');
  expect([statusIn(device.stores), sessionsIn(device.stores).length]).toEqual(['complete', 8]);
});

test('a replan that fails says the plan is unchanged, and keeps the note for another try', async () => {
  const ai = scriptedAi(() => {
    throw new AiFailure('allowance');
  });
  await openAsk({ ...REWRITE, ai, params: { mode: 'replan' } });
  fireEvent.changeText(screen.getByLabelText('Focus note (optional)'), 'Sore calf');
  await press('Replan');
  expect(await screen.findByText('Couldn’t replan; your plan is unchanged')).toBeOnTheScreen();
  expect(screen.getByText('You have used today’s AI allowance.')).toBeOnTheScreen();
  await press('Try AI again');
  expect(screen.getByLabelText('Focus note (optional)')).toHaveDisplayValue('Sore calf');
});

test('a note that names days opens the day picker', async () => {
  await openAsk();
  expect(screen.queryByRole('checkbox', { name: 'Sat' })).toBeNull();
  fireEvent.changeText(
    screen.getByLabelText('Focus note (optional)'),
    'no training on Saturday or Sunday',
  );
  expect(screen.getByText('Days are set here')).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: 'Sat' })).toBeChecked();
});

describe('with 30 km a week stated', () => {
  const runsOn = (daysAgo) =>
    daysAgo.map((days) =>
      put(
        'loggedSessions',
        logWith({
          id: `run${days}`,
          date: addDays(date, -days),
          work: [['run', { distanceM: 5700 }]],
        }),
      ),
    );
  const planPrefs = { sessionsPerWeek: 4, weeklyRunM: 30_000, longestRunM: 12_000 };

  test('one logged run changes nothing', async () => {
    const ai = scriptedAi(() => []);
    const device = await openAsk({ ai, planPrefs, more: runsOn([1]), params: { mode: 'replan' } });
    await press('Replan');
    expect(ai.requests).toMatchObject([{ options: { weeklyRunM: 30_000, longestRunM: 12_000 } }]);
    expect(device.state('records').profile.get('me').planPrefs.weeklyRunM).toBe(30_000);
  });

  test('two weeks of logs replace it in plain sight, and it can be put back', async () => {
    await openAsk({ planPrefs, more: runsOn([1, 4, 8, 11, 15]) });
    expect(
      screen.getByText('From your logs: 11.4 km a week, longest run 5.7 km'),
    ).toBeOnTheScreen();
    await press('Keep what I said');
    expect(screen.getByText('30 km a week')).toBeOnTheScreen();
  });
});

test('a first plan is built offline with no consent, and is saved only once it is built', async () => {
  const ai = scriptedAi();
  const device = await renderApp({
    ai,
    changes: onboardedAthlete({ raceDate: addDays(date, 34) }),
  });
  await act(async () => device.setOnline(false));
  await press('Build my plan');
  expect(device.state('records').blocks.size).toBe(0);
  await press('Build my plan');

  const { blocks, plannedSessions, profile } = device.state('records');
  expect([...blocks.values()]).toMatchObject([
    { source: 'planner', startDate: date, endDate: addDays(date, 34) },
  ]);
  expect(plannedSessions.size).toBeGreaterThan(15);
  expect([ai.requests, profile.get('me').aiConsentAt]).toEqual([[], null]);
});

test('a block that would come on top of another says so', async () => {
  const [{ record: session }] = REWRITE.more;
  const { record: block } = athleteWithBlock().at(-1);
  const other = [
    put('blocks', { ...block, id: 'winter', name: 'Winter base' }),
    put('plannedSessions', { ...session, id: 'theirs', blockId: 'winter' }),
  ];
  await openAsk({ more: [...REWRITE.more, ...other] });
  expect(screen.getByText('These dates already hold 1 session')).toBeOnTheScreen();
  expect(screen.getByText(/on top of “Winter base”/)).toBeOnTheScreen();
});

test('Undo takes back a build, and keeps the answers', async () => {
  const device = await openAsk({ params: { mode: 'build' } });
  await press(/^Emphasis/);
  await press('Wall balls', 'checkbox');
  await press('Build my plan');
  expect(sessionsIn(device.stores)).toHaveLength(8);
  await press('Undo');
  expect(sessionsIn(device.stores)).toEqual([]);
  expect(device.state('records').profile.get('me').planPrefs.emphasis).toEqual(['wallBall']);
});

test('the editor that a rewrite was asked from saves the rewrite, not the old workout', async () => {
  const { stores } = await renderApp({
    ai: scriptedAi(),
    changes: [...athleteWithBlock(), ...REWRITE.more],
    route: Routes.SessionEditor,
    params: { blockId: BLOCK_ID, sessionId: 'mine' },
  });
  await press('Session options');
  await press(/Rewrite with AI/);
  await press('Rewrite');
  await press('Keep rewrite');
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Steady work');
  await press('Save');
  expect(sessionsIn(stores)).toMatchObject([{ title: 'Steady work' }]);
});

test('a rewrite is shown beside the session, and can be dropped, kept and undone', async () => {
  const { stores } = await openAsk(REWRITE);
  await press('Rewrite');
  expect(screen.getByText('Steady work')).toBeOnTheScreen();
  expect(screen.getByText('My run')).toBeOnTheScreen();
  await press('Drop it');
  expect(sessionsIn(stores)).toMatchObject([{ id: 'mine', title: 'My run' }]);

  await press('Rewrite');
  await press('Keep rewrite');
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

test.each([
  ['Generate', 'Retry remaining', {}],
  ['Replan', 'Try AI again', { params: { mode: 'replan' } }],
  ['Rewrite', 'Rewrite', REWRITE],
])(
  'with an expired sign-in, %s offers Sign in again in place of %s',
  async (action, retry, options) => {
    const ai = scriptedAi(() => {
      throw new AiFailure('signedOut');
    });
    const device = await openAsk({ ai, ...options });
    await press(action);
    expect(await screen.findByText(/Your sign-in has expired/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: retry })).toBeNull();

    await press('Sign in again');
    expect(device.state('account').status).toBe('signedOut');
  },
);
