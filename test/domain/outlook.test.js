import { test } from 'node:test';
import { expect } from 'expect';
import {
  describeOutlook,
  goalOutOfReach,
  outlookOf,
  splitOutOfReach,
} from '../../src/domain/scoreboard/outlook.js';
import { athleteLevel } from '../../src/domain/targets/level.js';
import { addDays } from '../../src/utils/days.js';
import { formatDuration } from '../../src/utils/durations.js';
import { athlete, board, DAY, FIVE_K, fresh } from '../support/scoredAthlete.js';

const units = { distanceUnit: 'km' };

function outlook({ weeks, division = 'openMen', ...options }) {
  const profile = { division, raceDate: weeks ? addDays(DAY, weeks * 7) : null };
  return outlookOf({ ...athlete({ division, ...options }), profile });
}
const goalsOf = (options) => outlook(options).goals.map(({ sec }) => formatDuration(sec));

test('three goals follow the baseline, the level and the weeks left', () => {
  expect(goalsOf({ ...FIVE_K, weeks: 12 })).toEqual(['1:48:00', '1:44:00', '1:40:00']);
  expect(goalsOf({ ...FIVE_K })).toEqual(goalsOf({ ...FIVE_K, weeks: 12 }));
  expect(goalsOf({ ...FIVE_K, weeks: 2 })).toEqual(['1:49:00', '1:48:00', '1:47:00']);
  expect(goalsOf({ weeks: 12 })).toEqual(['1:30:00', '1:28:00', '1:25:00']);
  expect(goalsOf({ baselines: { raceTotal: { sec: 3900 } }, weeks: 12 })).toEqual([
    '1:04:00',
    '1:03:00',
    '1:02:00',
  ]);
  expect(goalsOf({ weeks: 100 })).toEqual(goalsOf({ weeks: 26 }));
});

test('today’s estimate is as wide as what it stands on is thin', () => {
  const say = (options) => describeOutlook(outlook({ ...options, weeks: 12 }), units).join('');
  expect(say(FIVE_K)).toBe(
    'From your 5 km, you would finish today in about 1 h 50 min, give or take 13 minutes.',
  );
  expect(say()).toMatch(/^From your 1:31:40 race.*2 minutes/);
  expect(say({ baselines: {}, others: { row: { sec: 520, distanceM: 2000 } } })).toMatch(
    /rough guess.*give or take 1\d minutes/,
  );
  expect(say({ baselines: {} })).toContain('With nothing timed');
  expect(goalsOf({ baselines: {}, division: 'proDoublesMen' })).toHaveLength(3);
});

test('a goal or a split far out of reach is named, and an ambitious one is not', () => {
  const racer = outlook({ weeks: 12 });
  expect(goalOutOfReach(5100, racer)).toBeNull();
  expect(goalOutOfReach(4500, racer)).toContain(
    '17 minutes under today’s estimate: probably out of reach in 12 weeks',
  );
  expect(goalOutOfReach(5100, outlook({ weeks: 2 }))).toContain('in 2 weeks');
  expect(splitOutOfReach({ metric: 'wallBall', sec: 406 }, racer)).toBeNull();
  expect(splitOutOfReach({ metric: 'wallBall', sec: 270 }, racer)).toContain('now take 8:05');
  expect(splitOutOfReach({ metric: 'row', sec: 235 }, racer)).toContain('now take 4:57');
  expect(splitOutOfReach({ metric: 'run1k', sec: 270 }, outlook({ ...FIVE_K }))).toContain('6:35');
});

test('the level comes from races, lifting and times, and never from the goal', () => {
  const levelOf = (baselines, answers) =>
    athleteLevel({
      profile: { division: 'openMen', ...answers },
      projection: board({ baselines, goalSec: 3600 }).projection,
    });
  const raced = (sec) => ({ raceTotal: { sec } });
  expect(levelOf({ run1k: fresh(190) }, { racesDone: 'none', lifting: 'years' })).toBe('first');
  expect(levelOf({}, { racesDone: 'many' })).toBe('raced');
  expect(levelOf(raced(5000))).toBe('raced');
  expect(levelOf(raced(5000), { racesDone: 'many' })).toBe('competitive');
  expect(levelOf(raced(4200))).toBe('competitive');
  expect(levelOf(raced(4200), { lifting: 'new' })).toBe('raced');
});
