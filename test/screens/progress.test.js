import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { effort, effortLog } from '../../dev/athletes/efforts.js';
import { onboardedAthlete } from '../../dev/athletes/onboarded.js';
import { RACED_BASELINES } from '../../dev/athletes/raceResult.js';
import { Routes } from '../../src/constants/routes.js';
import { put, remove } from '../../src/domain/records/changes.js';
import { addDays, toDay } from '../../src/utils/days.js';
import { renderApp } from '../support/renderApp.js';

const ago = (days) => addDays(toDay(Date.now()), -days);
const button = (name) => screen.getByRole('button', { name });
const commit = ({ stores }, change) => act(() => stores.records.getState().commit([change]));

// The chart library starts animations that it never stops, and they would outlive the test.
function fireOnChart(...event) {
  jest.useFakeTimers();
  fireEvent(...event);
  jest.useRealTimers();
}

const ROW_TEST = effortLog(ago(1), [effort('row', 245)]);
const changes = [
  ...onboardedAthlete({ today: ago(40), baselines: RACED_BASELINES }),
  put('loggedSessions', ROW_TEST),
  put('loggedSessions', effortLog(ago(0), [effort('row', 48, { sets: 4, distanceM: 250 })])),
];

test('Progress follows a log as it is edited and deleted', async () => {
  const app = await renderApp({ changes, route: Routes.Progress });
  expect(button('latest 4:05')).toHaveTextContent(/−0:46Fresh$/);
  expect(screen.getByLabelText('Projected finish')).toHaveTextContent(
    /0:20 faster in 6 weeks1:31:206:20 behind/,
  );
  await act(async () => fireEvent.press(button(/4 more/)));
  expect(screen.getByLabelText('Where the time is')).toHaveTextContent(
    /6:20 in all.*Transitions\+0:56.*RowEstimate−0:14$/,
  );

  await commit(app, put('loggedSessions', effortLog(ago(1), [effort('row', 280)])));
  expect(button('latest 4:40')).toHaveTextContent(/−0:11Fresh$/);
  expect(screen.getByLabelText('Where the time is')).toHaveTextContent(/6:40 in all.*Row\+0:06/);
  expect(screen.getByLabelText('Trend')).not.toHaveTextContent(/slower|faster/);
  await commit(app, remove('loggedSessions', ROW_TEST));
  expect(button('latest 4:57')).toHaveTextContent(/\+0:06$/);
});

test('with nothing timed, Progress names the test to do and opens it', async () => {
  await renderApp({ changes: onboardedAthlete({ baselines: {} }), route: Routes.Progress });
  expect(screen.getAllByText('Not tested')).toHaveLength(10);
  screen.getByText('No times yet');
  await act(async () => fireEvent.press(button(/Time your 1 km run next/)));
  expect(button('Log a test')).toBeOnTheScreen();
});

test('a metric shows where its number came from, its trend, and what did not count', async () => {
  await renderApp({ changes, route: Routes.Metric, params: { metric: 'row' } });
  expect(screen.getByLabelText('Where it comes from')).toHaveTextContent(
    /Yesterday.*Fresh.*Estimate from 1,000 m row in 4:054:37/,
  );
  expect(screen.getByLabelText('Did not count')).toHaveTextContent(/4 × 250 m.*asks for 1,000 m/);

  const chart = screen.getByRole('img', { name: /^Row chart: 2 times, from 4:57/ });
  const [plot] = chart.findAll((node) => node.props.onLayout);
  fireOnChart(plot, 'layout', { nativeEvent: { layout: { width: 280 } } });
  within(chart).getByText('Target 4:51');
  fireEvent.press(button('Earlier time'));
  screen.getByText('4:57 · Your baseline');
  fireOnChart(screen.getByRole('radio', { name: '4 weeks' }), 'press');
  expect(screen.getByRole('img', { name: /^Row chart: one time, 4:05/ })).toBeOnTheScreen();
});
