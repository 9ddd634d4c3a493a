// Watch files and loggers' tables, as logs.
import { test } from 'node:test';
import { csvFormatRows, dsvFormat } from 'd3-dsv';
import { expect } from 'expect';
import * as fc from 'fast-check';
import { gzipSync, zipSync } from 'fflate';
import range from 'lodash/range.js';
import sumBy from 'lodash/sumBy.js';
import { EASY_LAPS, fitFile, hevyFile, STRONG_ROWS } from '../../dev/athletes/files.js';
import { bestsOf } from '../../src/domain/bests/exerciseBests.js';
import { readActivities, setsOf } from '../../src/domain/index.js';
import { describeItem } from '../../src/domain/items/describe.js';
import { BUILT_IN_LIBRARY as library } from '../../src/domain/library/library.js';
import { logFormFrom, readLogForm } from '../../src/domain/logs/logForm.js';
import { countingEfforts, estimatedEfforts } from '../../src/domain/scoreboard/efforts.js';

const units = { weightUnit: 'kg', distanceUnit: 'km' };
const division = 'openMen';
const now = new Date('2027-01-07T12:00').getTime();
const at = '2026-11-02T07:00';

const read = (contents, name = 'file', options) =>
  readActivities(Buffer.from(contents), { name, library, units, now, ...options });
const logOf = async (contents) => (await read(contents)).logs[0];
const figures = (log, ...fields) => setsOf(log).map((set) => fields.map((field) => set[field]));

const point = (minute, inside) =>
  `<Trackpoint><Time>2026-11-02T07:${minute}:00Z</Time>${inside}</Trackpoint>`;
const lap = (from, metres) =>
  `<Lap StartTime="2026-11-02T07:${from}:00Z"><TotalTimeSeconds>240</TotalTimeSeconds><Track>${metres.map((m, step) => point(from + 2 * step, `<DistanceMeters>${m}</DistanceMeters>`)).join('')}</Track></Lap>`;
const TCX = `<?xml version="1.0"?><TrainingCenterDatabase><Activities><Activity Sport="Running">${lap(10, [0, 400, 800])}${lap(14, [800, 1150, 1500])}</Activity></Activities></TrainingCenterDatabase>`;

const fix = ([lat, clock]) =>
  `<trkpt lat="${lat}" lon="-0.12"><time>2026-11-02T07:${clock}Z</time><extensions><x:TrackPointExtension><x:hr>140</x:hr></x:TrackPointExtension></extensions></trkpt>`;
const TRACK = [
  [51.5, '00:00'],
  [51.509, '05:00'],
  [51.509, '10:00'],
  [51.518, '15:00'],
];
const GPX = `<gpx><trk><name>Tom &amp; me</name><type>running</type><trkseg>${TRACK.map(fix).join('')}</trkseg></trk></gpx>`;

test('a watch’s automatic kilometres are kept as sets, and judged as one run', async () => {
  for (const laps of [EASY_LAPS, EASY_LAPS.map(({ automatic, ...manual }) => manual)]) {
    const log = await logOf(fitFile({ at, laps }));
    expect(figures(log, 'distanceM', 'durationSec', 'heartRate')).toEqual(
      laps.map(({ m, sec }) => [m, sec, 150]),
    );
    expect(describeItem(log.items[0], { library, units })).toBe('5.02 km · 26:54 · 6 laps');

    const itemFormat = { library, units };
    const { value: edited } = readLogForm(logFormFrom(log, itemFormat), {
      today: '2027-01-07',
      division,
      itemFormat,
    });
    expect(countingEfforts(edited, division)).toEqual([]);
    expect(estimatedEfforts(edited, division)).toMatchObject([{ amount: 5020, sec: 1614 }]);
    expect(bestsOf(library.get('run'), { logs: [edited], division, units })[0]).toMatchObject({
      label: 'Fastest 5 km',
      value: '26:54',
    });
  }
});

test('kilometre repeats count, with jogs between or the watch stopped', async () => {
  const repeats = [250, 246, 248].map((sec) => ({ m: 1000, sec }));
  for (const laps of [
    repeats.flatMap((each) => [each, { m: 200, sec: 90 }]),
    repeats.map((each) => ({ ...each, pausedSec: 90 })),
  ]) {
    expect(countingEfforts(await logOf(fitFile({ at, laps })), division)).toMatchObject([
      { sec: 246 },
    ]);
  }
});

test('everyday: a run with a five-minute pause takes its pace from the timer’s time', async () => {
  const log = await logOf(fitFile({ at, laps: [{ m: 5000, sec: 1500, pausedSec: 300 }] }));
  expect(log).toMatchObject({ minutes: 25, elapsedSec: 1800, items: [{ durationSec: 1500 }] });
  expect(await logOf(GPX)).toMatchObject({
    title: 'Tom & me',
    elapsedSec: 900,
    heartRate: 140,
    items: [{ exerciseId: 'run', distanceM: 2001.5, durationSec: 600 }],
  });
});

test('everyday: an indoor file is on the phone’s day, unless it has a time zone of its own', async () => {
  const row = { sport: 'fitness_equipment', subSport: 'indoor_rowing', laps: [{ sec: 1707 }] };
  expect(await logOf(fitFile({ ...row, at: '2026-11-02T23:50' }))).toMatchObject({
    date: '2026-11-02',
    items: [{ exerciseId: 'row', durationSec: 1707 }],
  });
  expect((await logOf(fitFile({ ...row, at: '2026-11-02T20:00Z', zoneHours: 11 }))).date).toBe(
    '2026-11-03',
  );
});

test('everyday: a TCX whose points hold cumulative distance gives the last, not their sum', async () => {
  expect(figures(await logOf(TCX), 'distanceM', 'durationSec')).toEqual([
    [800, 240],
    [700, 240],
  ]);
});

test('everyday: of a planned and an actual distance, the actual one is kept', async () => {
  const course =
    '<Courses><Course><Lap><DistanceMeters>9000</DistanceMeters></Lap></Course></Courses>';
  expect(sumBy(setsOf(await logOf(TCX.replace('<Activities>', `${course}$&`))), 'distanceM')).toBe(
    1500,
  );
});

test('no position is kept', async () => {
  for (const file of [GPX, fitFile({ at, laps: EASY_LAPS })]) {
    expect(JSON.stringify(await logOf(file))).not.toMatch(
      /51\.[45]\d|0\.1[12]|"(lat|lon|position)/,
    );
  }
});

test('a watch’s strength sets keep their reps, and any other sport is a timed session', async () => {
  const sets = [
    { reps: 5, kg: 80, category: 28, number: 6 },
    { reps: 0, kg: 0, category: 7 },
    { reps: 10, kg: 22.5, category: 23 },
  ];
  const gym = await read(
    fitFile({ at, sport: 'training', subSport: 'strength_training', laps: [{ sec: 3000 }], sets }),
  );
  expect(figures(gym.logs[0], 'exerciseName', 'reps', 'loadKg')).toEqual([
    ['Back squat', 5, 80],
    ['Row (watch’s guess)', 10, 22.5],
  ]);
  expect(gym.remarks).toEqual(['file: 1 set left out, with no reps or load.']);
  expect(await logOf(fitFile({ at, sport: 'tennis', laps: [{ sec: 3600 }] }))).toMatchObject({
    title: 'Tennis',
    minutes: 60,
    items: [],
  });
});

test('a Strong export gives every set, matched to the library', async () => {
  const { logs, exercises, remarks } = await read(csvFormatRows(STRONG_ROWS));
  expect(logs).toMatchObject([
    { date: '2026-03-14', title: 'Legs', minutes: 78, debrief: { note: 'Felt good' } },
    { title: 'Früh' },
  ]);
  expect(logs.flatMap(setsOf)).toMatchObject([
    { exerciseId: 'backSquat', loadKg: 60, reps: 8, warmUp: true, note: 'Belt, from set 2' },
    { loadKg: 102.5, reps: 5, rpe: 8.5, restSec: 120 },
    { loadKg: 102.5, reps: 3 },
    { exerciseId: 'assistedPullUp', assistKg: 20, loadKg: null },
    { exerciseName: 'Zercher Squat (Barbell)' },
    { exerciseId: 'row', distanceM: 1500, durationSec: 372 },
  ]);
  expect(exercises).toMatchObject([{ name: 'Zercher Squat (Barbell)' }]);
  expect(remarks).toEqual([]);
});

test('it gives the same however it was saved, and in whatever language', async () => {
  const [header, ...rows] = STRONG_ROWS;
  const withCells = (change) => [
    header,
    ...rows.map((row) => row.map((cell) => change(String(cell)))),
  ];
  const dated = (pattern) =>
    withCells((cell) => cell.replace(/^20(\d\d)-(\d\d)-(\d\d) (\d\d:\d\d).*/, pattern));
  const german =
    'Datum,Workout-Name,Dauer,Name der Übung,Reihenfolge,Gewicht,Wiederh.,Entfernung,Sekunden,Notizen,Workout-Notizen,RPE';
  const plain = csvFormatRows(STRONG_ROWS);
  for (const saved of [
    dsvFormat(';').formatRows(withCells((cell) => cell.replace(/^(\d+)\.(\d)$/, '$1,$2'))),
    dsvFormat('\t').formatRows(STRONG_ROWS),
    STRONG_ROWS.map((row) => `"${row.join('","')}"`).join('\r\n'),
    `\uFEFFsep=,\nMy lifts\n\n${plain.replaceAll('\n', '\n\n')}\n,,,\n`,
    Buffer.from(`\uFEFF${plain}`, 'utf16le'),
    csvFormatRows([header.map((cell) => cell.toUpperCase()), ...rows]),
    csvFormatRows([german.split(','), ...rows]),
    csvFormatRows(STRONG_ROWS.map((row) => row.toReversed())),
    ...['$3.$2.20$1 $4', '$3/$2/20$1 $4', '$2/$3/$1 $4'].map((pattern) =>
      csvFormatRows(dated(pattern)),
    ),
  ]) {
    expect(await read(saved)).toEqual(await read(plain));
  }
});

test('a unit comes from the file, else from the athlete, and an unclear date is a question', async () => {
  const topKg = async (...inputs) => setsOf((await read(...inputs)).logs[0])[1].loadKg;
  const plain = csvFormatRows(STRONG_ROWS);
  expect(await topKg(plain, 'a', { units: { ...units, weightUnit: 'lb' } })).toBe(46.49);
  expect(
    await topKg(
      hevyFile({ workouts: 1, lastDay: '2026-12-19' }).replace('weight_kg', 'weight_lbs'),
    ),
  ).toBe(31.75);
  expect((await read(plain, 'a.csv', { units: {} })).error).toMatch(/^a\.csv: .*kg or lb/);
  expect((await read(plain.replace(/2026-\d\d-\d\d/g, '03/04/2026'))).error).toMatch(
    /03\/04\/2026.*day or the month first/,
  );
});

test('no row is dropped unannounced', async () => {
  const row = (changes) => Object.assign([...STRONG_ROWS[2]], changes);
  const odd = [
    row({ 0: 'soon' }),
    row({ 5: 'heavy' }),
    row({ 5: 0, 6: 0, 11: '' }),
    row({ 5: 1025 }),
  ];
  expect((await read(csvFormatRows([...STRONG_ROWS, ...odd]), 'a')).remarks).toEqual([
    'a: 1 row left out, with no readable date.',
    'a: 1 row left out, with a figure that is not a number.',
    'a: 1 row left out, with no reps, load, distance or time.',
    'a: 1 impossible figure left blank, the first in Back squat on 14 Mar 2026.',
  ]);
});

test('an archive goes on past a bad file, and names it', async () => {
  const run = fitFile({ at: '2026-11-03T07:00', laps: EASY_LAPS });
  const archive = zipSync({
    activities: {
      '1.fit.gz': gzipSync(run),
      '2.tcx.gz': gzipSync(Buffer.from(`   ${TCX}`)),
      '3.fit': run.subarray(0, 99),
      '4.gpx': new Uint8Array(),
    },
    'photo.jpg': Uint8Array.of(255, 216, 255, 0),
    '__MACOSX/._1.fit': Uint8Array.of(1),
  });
  const { logs, remarks } = await read(archive, 'all.zip');
  expect(logs).toHaveLength(2);
  expect(remarks).toEqual([
    '3.fit in all.zip: it is damaged or cut short.',
    '4.gpx in all.zip: it is empty.',
    expect.stringMatching(/^photo\.jpg in all\.zip: it is not a FIT/),
  ]);
});

test('past a limit it refuses', async () => {
  const huge = new Uint8Array(50_000_001);
  const many = Object.fromEntries(range(10_001).map((index) => [index, new Uint8Array()]));
  expect((await read(huge)).error).toBe('file: it is larger than 50 MB.');
  expect((await read(gzipSync(huge, { level: 1 }))).error).toBe(
    'file: unpacked, it is larger than 50 MB.',
  );
  expect((await read(zipSync(many, { level: 0 }))).error).toMatch(/at most 10,000 files/);
});

test('a cut or altered file gives logs or a sentence, and never throws', async () => {
  const fit = fitFile({ at, laps: EASY_LAPS });
  const backup = JSON.stringify({
    format: 'sledline-export',
    version: 2,
    loggedSessions: [await logOf(TCX)],
  });
  const files = [
    fit,
    TCX,
    GPX,
    backup,
    csvFormatRows(STRONG_ROWS),
    hevyFile({ workouts: 1, lastDay: '2026-12-19' }),
    gzipSync(fit),
    zipSync({ 'a.fit': fit }),
  ];
  const edits = fc.array(
    fc.tuple(fc.nat(), fc.oneof(fc.nat(255), fc.integer({ min: 44, max: 57 }))),
    { maxLength: 6 },
  );
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...files),
      edits,
      fc.option(fc.nat(), { freq: 2 }),
      async (file, changes, cut) => {
        const bytes = Buffer.from(file);
        for (const [place, byte] of changes) bytes[place % bytes.length] = byte;
        const { logs, error } = await read(
          bytes.subarray(0, cut === null ? undefined : cut % bytes.length),
        );
        expect(logs?.length > 0 || /file: .+\.$/s.test(error)).toBe(true);
      },
    ),
    { seed: 21, numRuns: 1500 },
  );
});
