import { test } from 'node:test';
import { expect } from 'expect';
import * as fc from 'fast-check';
import mapValues from 'lodash/mapValues.js';
import unzip from 'lodash/unzip.js';
import { detailRows, RACE_RESULT, resultPage, splitRows } from '../../dev/athletes/raceResult.js';
import { readRaceResult } from '../../src/domain/race/raceResult.js';
import { resultByMetric, reviewRaceResult } from '../../src/domain/race/resultReview.js';

const HEADER = ['Split', 'Time', 'Place'];
const ROWS = splitRows(RACE_RESULT);
const SPLITS_ONLY = { ...RACE_RESULT, totalSec: null };
const NO_TIMES = {
  totalSec: null,
  runsSec: Array(8).fill(null),
  stationsSec: mapValues(RACE_RESULT.stationsSec, () => null),
  transitionsSec: null,
};
const REPLAY = [
  ['Race replay'],
  ['Split', 'Time Of Day', 'Time', 'Diff'],
  ['Rox In', '09:04:49', '00:04:49', '04:49'],
  ['1000m SkiErg In', '09:05:01', '00:05:01', '00:12'],
  ['1000m SkiErg Out', '09:09:37', '00:09:37', '04:36'],
  ['Rox Out', '09:10:05', '00:10:05', '00:28'],
  ['80m Burpee Broad Jump In', '09:37:02', '00:37:02', '00:21'],
  ['Wall Balls In', '10:23:35', '01:23:35', '05:52'],
  ['Total time', '10:31:40', '01:31:40', '08:05'],
];

const byRows = (rows, between = '\t') => rows.map((row) => row.join(between)).join('\n');
const byColumns = (rows) => unzip(rows).flat().filter(Boolean).join('\n');

const tableOf = (result) => [HEADER, ...splitRows(result)];
const pageOf = (result) => [...detailRows(result), ...tableOf(result)];
const LAYOUTS = {
  tabs: (result) => resultPage(result),
  spaces: (result) => byRows(pageOf(result), ' '),
  'no-break spaces': (result) => byRows(pageOf(result), ' ').replaceAll(' ', '\u00a0'),
  commas: (result) => byRows(pageOf(result), ','),
  'a cell a line': (result) => byRows(pageOf(result), '\n'),
  'one line': (result) => pageOf(result).flat().join(' '),
  'columns, table by table': (result) =>
    `${byColumns(detailRows(result))}\n${byColumns(tableOf(result))}`,
  'a replay below': (result) => byRows([...pageOf(result), ...REPLAY]),
  'a replay above': (result) => byRows([...REPLAY, ...pageOf(result)], '\n'),
  'a replay in columns': (result) => `${resultPage(result)}\n${byColumns(REPLAY)}`,
};

for (const [name, layOut] of Object.entries(LAYOUTS)) {
  test(`reads a result laid out with ${name}`, () => {
    expect(readRaceResult(layOut(RACE_RESULT))).toStrictEqual(RACE_RESULT);
  });
}

test('any result reads back in any layout, letter case and line ending', () => {
  const time = (min, max) => fc.option(fc.integer({ min, max }), { freq: 8 });
  const result = fc.record({
    totalSec: time(3000, 14_000),
    runsSec: fc.array(time(150, 900), { minLength: 8, maxLength: 8 }),
    stationsSec: fc.record(mapValues(RACE_RESULT.stationsSec, () => time(60, 1200))),
    transitionsSec: time(200, 1200),
  });
  fc.assert(
    fc.property(
      result,
      fc.constantFrom(...Object.keys(LAYOUTS)),
      fc.constantFrom('toString', 'toUpperCase', 'toLowerCase'),
      fc.constantFrom('\n', '\r\n', '\r', ' \n\n'),
      (times, layout, recase, lineEnd) => {
        const text = LAYOUTS[layout](times)[recase]().replaceAll('\n', lineEnd);
        expect(readRaceResult(text)).toEqual(times);
      },
    ),
    { seed: 31, numRuns: 300 },
  );
});

test('reads a screenshot column by column, with or without headings and places', () => {
  const withoutPlaces = ROWS.map((row) => row.slice(0, 2));
  for (const text of [
    `9:41\n${byColumns([HEADER, ...ROWS])}`,
    `${HEADER.join(' ')}\n${byColumns(ROWS)}`,
    byColumns(withoutPlaces),
    byRows(unzip(withoutPlaces)),
  ]) {
    expect(readRaceResult(text)).toStrictEqual(SPLITS_ONLY);
  }
  expect(readRaceResult(byColumns(pageOf(RACE_RESULT)))).toStrictEqual(RACE_RESULT);
  expect(readRaceResult(byColumns(pageOf(SPLITS_ONLY)))).toStrictEqual(SPLITS_ONLY);
  expect(readRaceResult(byColumns([...ROWS, ...REPLAY]))).toStrictEqual(SPLITS_ONLY);
});

test('columns that have lost a time or a name are refused, never shifted', () => {
  const lostTime = ROWS.with(4, ['Running 3', '', '–']);
  const lostName = ROWS.with(4, ['Runnlng 3', '00:05:31', '–']);
  expect(readRaceResult(byColumns(lostTime))).toEqual({
    ...NO_TIMES,
    error: expect.stringContaining('19 split names but 18 times'),
  });
  expect(readRaceResult(byColumns(lostName)).error).toContain('18 split names but 19 times');
});

test('a blank or unknown row never lends its time to a neighbour', () => {
  const expected = { ...SPLITS_ONLY, runsSec: RACE_RESULT.runsSec.with(2, null) };
  for (const between of ['\t', '\n']) {
    for (const rows of [
      [['Running 3']],
      [['Running 3', '00:00:00']],
      [['Running 3'], ['Penalty', '00:03:00']],
      [
        ['Running 3', '--:--'],
        ['Штраф', '00:03:00'],
      ],
    ]) {
      expect(readRaceResult(byRows(ROWS.toSpliced(4, 1, ...rows), between))).toEqual(expected);
    }
  }
});

test('reads rows whose time comes first', () => {
  const result = { ...SPLITS_ONLY, runsSec: RACE_RESULT.runsSec.with(5, null) };
  expect(readRaceResult(byRows(splitRows(result).map((row) => row.toReversed())))).toEqual(result);
});

test('reads labels and times as other apps and athletes write them', () => {
  const text = `Finish time: 1:31:40
    Run 1 - 4:49 | Ski-Erg 1000m 4:36
    RUN2 5:18 | 2x25m Sled Push (152 kg) 3:12
    Run #3: 5:31 | Sled-Pull 4 x 12.5m 5:31
    Run 04 5m35s | Burpees 5.52
    Running 5 05:33 | Rowing 4:56.8
    run 6 5:29 | Farmer’s Walk 2x24kg 2:14
    Run 7 5:37 | Lunges 5:30
    Run 8 5:52 | 100 Wall Balls 8:05
    Avg. run 5:28, best lap 4:49, total running 43:44, Rox Zone 7:59`;
  expect(readRaceResult(text)).toStrictEqual(RACE_RESULT);
});

test('reads the sleds by their short names', () => {
  expect(readRaceResult('push: 2:51\npull: 4:49\npush-ups 1:10').stationsSec).toEqual({
    ...NO_TIMES.stationsSec,
    sledPush: 171,
    sledPull: 289,
  });
});

test('a penalty that names a split is not its time', () => {
  const rows = pageOf(RACE_RESULT).map((row) =>
    row[0].includes('Penalty') ? [row[0], 'RUN 3 (00:03:00)'] : row,
  );
  expect(rows).not.toEqual(pageOf(RACE_RESULT));
  for (const between of ['\t', '\n']) {
    expect(readRaceResult(byRows(rows, between))).toStrictEqual(RACE_RESULT);
  }
});

test('numbers unnumbered runs by the station they follow', () => {
  const rows = ROWS.map(([label, time]) => [
    label.replace(/Running \d/, '1 km Run'),
    time.slice(4),
  ]);
  expect(readRaceResult(byRows(rows, ' '))).toEqual(SPLITS_ONLY);
  expect(readRaceResult('Row 4:57\nRun 5:29').runsSec).toEqual(NO_TIMES.runsSec.with(5, 329));
});

test('two different results are refused, and the same one twice is not', () => {
  const other = resultPage({ ...RACE_RESULT, totalSec: 5400 });
  expect(readRaceResult(`${resultPage()}\n${other}`).error).toContain('two different times');
  expect(readRaceResult(`${resultPage()}\n${resultPage()}`)).toStrictEqual(RACE_RESULT);
});

test('text over 100 kB is refused, and text up to it is read', () => {
  const page = resultPage().replaceAll('–', '-');
  expect(readRaceResult(page.padEnd(100_000))).toStrictEqual(RACE_RESULT);
  for (const text of [page.padEnd(100_001), page + '–'.repeat(40_000)]) {
    expect(readRaceResult(text)).toEqual({ ...NO_TIMES, error: expect.stringContaining('100 kB') });
  }
});

test('a result’s 1 km time is the mean of its runs, and never one lap', () => {
  expect(resultByMetric(RACE_RESULT).run1k).toBe(328);
  expect(resultByMetric({ ...RACE_RESULT, runsSec: [240, null, 360] }).run1k).toBe(300);
  expect(resultByMetric({ ...RACE_RESULT, runsSec: [240, null] }).run1k).toBeNull();
});

test('the review names what is missing or impossible', () => {
  const stationsSec = { ...RACE_RESULT.stationsSec, row: 29, wallBall: null };
  const { result, notes } = reviewRaceResult(resultPage({ ...SPLITS_ONLY, stationsSec }));
  expect(notes).toEqual([
    'Not found: the overall time and wall balls.',
    'Left out as impossible: row (0:29).',
  ]);
  expect(result.stationsSec.row).toBeNull();
  expect(reviewRaceResult('See you at 10:30 for a run').error).toContain('No race times found');
});

test('the review lets parts pass the total by 12 seconds, and no more', () => {
  const notesAt = (totalSec) => reviewRaceResult(resultPage({ ...RACE_RESULT, totalSec })).notes;
  expect(notesAt(5488)).toEqual([]);
  expect(notesAt(5487)).toEqual(['The splits add up to 1:31:40, more than the overall time.']);
});

test('words in brackets do not part a label from its time', () => {
  const text =
    'Rowing (Machine): 4:40\nStation 1 (SkiErg): 4:31\nWall Ball (medicine ball) (6 kg) 7:02';
  expect(readRaceResult(text).stationsSec).toMatchObject({ row: 280, skiErg: 271, wallBall: 422 });
});
