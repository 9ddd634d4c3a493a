// The scoreboard mid-block, with nothing timed, for a Doubles pair, and after a race.
import { put } from '../../src/domain/records/changes.js';
import { addDays, listDays, toDay } from '../../src/utils/days.js';
import { effort, effortLog, raceLog } from '../athletes/efforts.js';
import { onboardedAthlete } from '../athletes/onboarded.js';
import { RACE_RESULT, RACED_BASELINES } from '../athletes/raceResult.js';
import { aiBlockAthlete } from '../athletes/aiBlock.js';
import { button, choice, tab } from '../browser.js';

const ago = (days) => addDays(toDay(Date.now()), -days);

const athlete = (options, logs = []) => ({
  changes: [...onboardedAthlete(options), ...logs.map((log) => put('loggedSessions', log))],
});

const scrollTo = (page, name) =>
  page.getByRole('group', { name, exact: true }).evaluate((card) => card.scrollIntoView());

const midBlock = {
  open: () =>
    athlete({ today: ago(37), raceDate: ago(-49), baselines: RACED_BASELINES }, [
      effortLog(ago(29), [effort('wallBall', 392), effort('sledPull', 280)]),
      effortLog(ago(21), [effort('run1k', 319), effort('skiErg', 262), effort('wallBall', 470)], {
        type: 'compromisedRun',
      }),
      effortLog(ago(15), [effort('run1k', 1405, { distanceM: 5000 })]),
      effortLog(ago(12), [effort('wallBall', 330, { loadKg: 4 })]),
      effortLog(ago(7), [effort('wallBall', 370, { loadKg: 6 })]),
      effortLog(ago(2), [effort('wallBall', 52, { sets: 5, reps: 20, loadKg: 6 })]),
    ]),
  async tour({ page, shot }) {
    await shot('today-rest');
    await tab(page, 'Progress').click();
    await shot('projection');
    await button(page, /^4 more/).click();
    await scrollTo(page, 'Where the time is');
    await shot('breakdown');
    await button(page, /^Wall balls baseline/).scrollIntoViewIfNeeded();
    await shot('table');
    await scrollTo(page, 'Trend');
    await shot('trend');
    await button(page, /^Wall balls baseline/).click();
    await shot('metric');
    await scrollTo(page, 'Did not count');
    await shot('metric-efforts');
  },
};

const onAPlan = {
  open: () => ({ changes: aiBlockAthlete() }),
  async tour({ page, shot }) {
    await tab(page, 'Progress').click();
    await shot('projection-on-a-plan');
    await scrollTo(page, 'Planned and done');
    await shot('weekly-running');
    await choice(page, 'Hours').click();
    await shot('weekly-hours');
  },
};

const onlyRuns = {
  open: () =>
    athlete(
      {
        today: ago(30),
        goalSec: 6240,
        baselines: {},
        others: { run1k: { sec: 1770, distanceM: 5000 } },
      },
      [
        [20, 1745],
        [12, 1900],
        [4, 1700],
      ].map(([days, sec]) => effortLog(ago(days), [effort('run1k', sec, { distanceM: 5000 })])),
    ),
  async tour({ page, shot }) {
    await tab(page, 'Progress').click();
    await shot('projection-from-runs');
    await button(page, /^Runs × 8/).click();
    await shot('metric-estimated');
    await scrollTo(page, 'Trend');
    await shot('trend-estimated');
  },
};

const nothingTimed = {
  open: () => athlete({ baselines: {} }),
  async tour({ page, shot }) {
    await shot('today-day-one');
    await tab(page, 'Progress').click();
    await shot('projection-empty');
    await button(page, /^Time your 1 km run next/).click();
    await shot('metric-empty');
  },
};

const doubles = {
  open: () =>
    athlete({ division: 'doublesMixed', weightUnit: 'lb' }, [
      effortLog(ago(9), [effort('sledPush', 170)]),
    ]),
  async tour({ page, shot }) {
    await tab(page, 'Progress').click();
    await button(page, /^Row baseline/).scrollIntoViewIfNeeded();
    await shot('table-doubles');
    await scrollTo(page, 'Trend');
    await shot('trend-one-point');
  },
};

const afterTheRace = {
  open: () =>
    athlete({ today: ago(504), raceDate: ago(3) }, [
      ...listDays(ago(503), 500).map((day, index) =>
        effortLog(day, [effort('row', Math.round(290 - index / 10 + 6 * Math.sin(index / 15)))]),
      ),
      raceLog(ago(3), RACE_RESULT),
    ]),
  async tour({ page, shot }) {
    await shot('today-after-race');
    await tab(page, 'Progress').click();
    await button(page, /^Row baseline/).click();
    await choice(page, 'All').click();
    await scrollTo(page, 'Trend');
    await shot('trend-500-points');
  },
};

export default [midBlock, onAPlan, onlyRuns, nothingTimed, doubles, afterTheRace];
