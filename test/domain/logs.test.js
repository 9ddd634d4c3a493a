// The rules of logging: prefilling, races, debriefs and bests.
import { test } from 'node:test';
import { expect } from 'expect';
import { onboardedAthlete } from '../../dev/athletes/onboarded.js';
import { STATION_CODES } from '../../src/data/race.js';
import { newItem } from '../../src/domain/items/items.js';
import { BUILT_IN_LIBRARY as library } from '../../src/domain/library/library.js';
import { debriefFormFrom, readDebriefForm } from '../../src/domain/logs/debriefForm.js';
import { logsBefore } from '../../src/domain/logs/lastTime.js';
import { logFormFrom, newLog, readLogForm } from '../../src/domain/logs/logForm.js';
import { logTitle } from '../../src/domain/logs/logs.js';
import * as race from '../../src/domain/logs/raceForm.js';
import { fitsRaceForm } from '../../src/domain/logs/raceItems.js';
import { celebration, itemRemarks } from '../../src/domain/logs/remarks.js';
import { buildRows } from '../../src/domain/scoreboard/scoreboard.js';

const today = '2027-02-13';
const division = 'openMen';
const itemFormat = { library, units: { weightUnit: 'kg', distanceUnit: 'km' } };
const blank = newLog({ id: 'log', now: 1, today });
const baselines = { row: { sec: 250, kind: 'fresh' } };
const targets = new Map(onboardedAthlete({ baselines }).map(({ record }) => [record.id, record]));

const item = (id, values) => newItem(library.get(id), values);
const read = (fields) =>
  readLogForm(logFormFrom({ ...blank, ...fields }, itemFormat), { today, itemFormat });
const rowed = (durationSec, fields) =>
  read({ items: [item('row', { distanceM: 1000, durationSec })], ...fields }).value;
const rowsOf = (...logs) => buildRows({ division, targets, logs });

function raceWith(result) {
  const form = race.raceFormFrom(blank, { division });
  return { ...form, ...race.withResult(form, { runsSec: [], stationsSec: {}, ...result }) };
}
const SPLITS = {
  runsSec: [270, 310, 320, 330, 330, 330, 330, 340],
  stationsSec: Object.fromEntries(STATION_CODES.map((code) => [code, 280])),
};

test('a planned time or pace is offered and never prefilled, unless time is the work', () => {
  const planned = {
    items: [
      item('row', { sets: 2, distanceM: 1000, durationSec: 240 }),
      item('run', { distanceM: 800, paceSecPerKm: 315 }),
      item('skiErg', { durationSec: 1200, paceSecPerKm: 280 }),
    ],
  };
  const form = logFormFrom(blank, itemFormat, planned);
  expect(form.work.entries.map(({ rows }) => rows[0].target.durationSec)).toEqual([240, 252, null]);
  expect(readLogForm(form, { today, itemFormat }).value.items).toMatchObject([
    { sets: 2, distanceM: 1000, durationSec: null },
    { distanceM: 800, durationSec: null, paceSecPerKm: null },
    { distanceM: null, durationSec: 1200, paceSecPerKm: null },
  ]);
});

test('a missed session is logged on its own day, and one still to come on today', () => {
  const dated = (date) => newLog({ today, planned: { date } }).date;
  expect([dated('2027-02-11'), dated('2027-02-15')]).toEqual(['2027-02-11', today]);
});

test('a future date and an empty log are refused; a debrief alone is a rest-day note', () => {
  expect(read({ date: '2027-02-14', debrief: { rpe: 3 } }).errors.date).toMatch(/future/);
  expect(read({}).problem).toBe('Add an exercise, or write a debrief');
  expect(logTitle(read({ debrief: { sleepHours: 0 } }).value, library)).toBe('Rest-day note');
  expect(rowed(245).debrief).toBeNull();
});

test('a planned session with no items can be logged as done', () => {
  const planned = { id: 'class', date: today, title: 'Gym class', type: 'mixed' };
  expect(logTitle(read(newLog({ id: 'log', now: 1, today, planned })).value, library)).toBe(
    'Gym class',
  );
});

test('sleep reads as hours however it is typed', () => {
  const slept = (sleepHours) => readDebriefForm({ ...debriefFormFrom(null), sleepHours });
  for (const text of ['7,5', '7.5', '7:30', '7h30', '7.5 h'])
    expect(slept(text).value.sleepHours).toBe(7.5);
  expect(slept('75').errors.sleepHours).toBe('Enter 0 to 24');
  expect(slept('lots').errors.sleepHours).toBe('Enter hours, like 7.5 or 7:30');
});

test('a total alone moves the race row', () => {
  const { value } = race.readRaceForm(raceWith({ totalSec: 5300 }), { today, itemFormat });
  expect(rowsOf(value).raceTotal.latestSec).toBe(5300);
});

test('16 splits give transitions as the remainder, and race-day times', () => {
  const form = raceWith({ totalSec: 5300, ...SPLITS });
  expect(race.readRaceTimes(form).transitionsSec).toBe(500);
  const rows = rowsOf(race.readRaceForm(form, { today, itemFormat }).value);
  expect(rows.run1k).toMatchObject({ latestSec: 320, latestKind: 'raceDay' });
  expect(rows.wallBall).toMatchObject({ latestSec: 280, latestKind: 'raceDay' });
});

test('splits past the total are refused, and a pasted result without one offers its sum', () => {
  expect(race.readRaceTimes(raceWith({ totalSec: 4500, ...SPLITS })).verdicts.total.error).toMatch(
    '1:20:00',
  );
  const reading = race.readRaceTimes(raceWith({ transitionsSec: 400, ...SPLITS }));
  expect([reading.impliedTotalSec, reading.seconds.total]).toEqual([5200, null]);
});

test('a race with gaps reopens with each split in its place; one with more in it opens as a session', () => {
  const form = raceWith({ runsSec: [null, null, 320, null, 333], stationsSec: { skiErg: 270 } });
  const { value } = race.readRaceForm(form, { today, itemFormat });
  expect(fitsRaceForm(value)).toBe(true);
  expect(race.raceFormFrom(value, { division }).times).toEqual(form.times);
  expect(fitsRaceForm({ ...value, items: [...value.items, item('plank')] })).toBe(false);
  const twice = value.items.map((each) => ({ ...each, sets: 2 }));
  expect(fitsRaceForm({ ...value, items: twice })).toBe(false);
});

test('a best is celebrated once, and only when it beats the baseline too', () => {
  const best = rowed(245);
  expect(celebration(best, { rows: rowsOf(), division })).toBe('New best: Row 4:05, 0:05 faster');
  expect(celebration(best, { rows: rowsOf(best), division })).toBeNull();
  expect(celebration(rowed(255), { rows: rowsOf(rowed(260)), division })).toBeNull();
});

test('a fresh time is a best over a race split only if it is better on race day too', () => {
  const rows = rowsOf(rowed(240, { type: 'compromisedRun' }));
  expect(celebration(rowed(235), { rows, division })).toBeNull();
  expect(celebration(rowed(205), { rows, division })).toBe('New best: Row 3:25');
});

test('an item says whether it counts, and why not only for a near miss', () => {
  const logs = [rowed(241, { id: 'later' }), rowed(262, { id: 'earlier', date: '2027-02-01' })];
  const log = read({
    date: '2027-02-10',
    items: [
      item('row', { distanceM: 1000, durationSec: 258 }),
      item('row', { distanceM: 250, durationSec: 52 }),
      item('plank'),
      item('sledPush', { distanceM: 50, loadKg: 125, durationSec: 150 }),
    ],
  }).value;
  const earlier = logsBefore(log, logs);
  expect(itemRemarks(log, { rows: rowsOf(), earlier, division, itemFormat })).toEqual([
    {
      lastTimes: [{ text: '4:22', values: { distanceM: 1000, durationSec: 262 } }],
      verdict: 'Counts for your scoreboard',
    },
    { lastTimes: [] },
    { lastTimes: [] },
    { lastTimes: [], reason: expect.stringContaining('152 kg') },
  ]);
});

test('only the fastest item is a new best, and only until it is saved', () => {
  const log = read({
    items: [247, 243].map((durationSec) => item('row', { distanceM: 1000, durationSec })),
  }).value;
  const verdicts = (stored) =>
    itemRemarks(log, { rows: rowsOf(), earlier: [], stored, division, itemFormat }).map(
      ({ verdict }) => verdict,
    );
  expect(verdicts()).toEqual(['Counts for your scoreboard', 'New best · on your scoreboard']);
  expect(verdicts(log)[1]).toBe('Your best · on your scoreboard');
});
