// A pasted plan on its dates, what needs a look, and what saving it would write.
import { describe, test } from 'node:test';
import { expect } from 'expect';
import { pastedPlan } from '../../dev/athletes/pastedPlan.js';
import { placesOf, withFix, withText } from '../../src/domain/blocks/paste/doubts.js';
import {
  BLANK_PASTE,
  dayReader,
  readPasteForm,
  readPlanFile,
} from '../../src/domain/blocks/paste/pasteForm.js';
import { readPlan } from '../../src/domain/blocks/paste/readPlan.js';
import { BUILT_IN_LIBRARY as library } from '../../src/domain/library/library.js';
import { isFullRace } from '../../src/domain/logs/logs.js';
import { runMetres, sessionMinutes } from '../../src/domain/plan/volume.js';

const units = { weightUnit: 'kg', distanceUnit: 'km' };
const THURSDAY = '2027-01-07';

function preview(text, { form, today = THURSDAY, ...options } = {}) {
  const read = readPasteForm(
    { ...BLANK_PASTE, ...form },
    {
      ...{ today, library, units, raceDate: null, sessions: [], batchId: 'batch' },
      facts: { division: 'openWomen' },
      plan: readPlan(text, { today, units }),
      block: { id: 'new', createdAt: 1 },
      readDay: dayReader({ library, units, division: 'openWomen', now: 1 }),
      ...options,
    },
  );
  return { ...read, sessions: read.rows.map(({ session }) => session) };
}
const days = ({ sessions }) =>
  sessions.map(({ date, skipped }) => date.slice(5) + (skipped ? ' skipped' : ''));
const span = ({ block }) => [block.startDate, block.endDate];

describe('a day', () => {
  for (const [text, expected] of [
    ['Mon: 6 km easy run', { title: 'Easy run', type: 'run', intensity: 'easy', notes: '' }],
    ['Mon: 6 miles', { title: 'Run', items: [{ exerciseId: 'run' }] }],
    ['Day,Type,Details\nMon,Bike,20 km', { items: [{ exerciseId: 'bike' }] }],
    [
      'Day,Type,Name,Km,Time\nMon,run,Long run,12,7:00 AM',
      { title: 'Long run', notes: 'run\nTime: 7:00 AM' },
    ],
    ['Mon: Tempo run 20 min', { title: 'Tempo run', intensity: 'hard' }],
    ['Mon: Yoga with Jo', { title: 'Yoga with Jo', type: 'recovery' }],
    ['Mon: Heavy squats + easy run\nsquat 5x5\n3k run', { type: 'mixed', intensity: 'moderate' }],
    [
      'Mon\nLegs (45 min)\nsquat 5x5\ndeadlift 3x5',
      { title: 'Legs', minutes: 45, items: [{}, {}] },
    ],
    [
      'Mon: Full Hyrox simulation (or close to it).\nTreat it as a rehearsal',
      { title: 'Full Hyrox simulation (or close to it)', purpose: 'simulation' },
    ],
    ['Day,Type,Details\nMon,Intervals,30 min easy run', { intensity: 'easy' }],
    ['Mon: Half simulation', { purpose: 'simulation', intensity: 'hard' }],
    ['Mon: 25 wall balls 9/6 kg', { items: [{ exerciseId: 'wallBall', loadKg: 6 }] }],
    ['Day,Type,Details\nMon,Row,5x500m', { title: 'Row', items: [{ exerciseId: 'row', sets: 5 }] }],
    [
      'Mon: Run and wall balls\n4 rounds\n800m run\n25 wall balls',
      { title: 'Run and wall balls', type: 'compromisedRun', notes: '', items: [{}, {}] },
    ],
  ]) {
    test(JSON.stringify(text), () =>
      expect(preview(text)).toMatchObject({ sessions: [expected], looks: [] }),
    );
  }

  test('that names a simulation has its legs, and only the whole course is a race', () => {
    const shapeOf = (text) => {
      const [session] = preview(`Sat: ${text}`).sessions;
      return [isFullRace(session), runMetres(session, { library })];
    };
    expect(shapeOf('Full Hyrox simulation')).toEqual([true, 8000]);
    expect(shapeOf('Full Hyrox simulation (or close to it).\nTreat it as a rehearsal')).toEqual([
      true,
      8000,
    ]);
    expect(shapeOf('Half simulation')).toEqual([false, 4000]);
    expect(shapeOf('Mini simulation')).toEqual([false, 0]);
    expect(shapeOf('Half simulation\n1km run\n1000m ski')).toEqual([false, 1000]);
    expect(shapeOf('Full simulation in 1:25:00')[0]).toBe(true);
  });

  test('of lifts and sleds in equal parts is strength', () => {
    const [session] = preview('Mon: squat 4x5\nRDL 3x8\nsled push 4x25m\nsled pull 4x25m').sessions;
    expect(session.type).toBe('strength');
  });

  test('takes its column’s title, unless it is a rest, a simulation or the race', () => {
    const { sessions } = preview(
      [
        'Week,Thu - Strength,Sat - Long run,Sun - Active recovery / Rest',
        'Wk 1 (Start taper),squat 3x5,Full simulation,Active recovery or rest.',
        'Wk 2,Rest. Final gear check.,HYROX RACE DAY!,Celebrate!',
      ].join('\n'),
    );
    expect(sessions).toMatchObject([
      { title: 'Strength' },
      { title: 'Full simulation', purpose: 'simulation' },
      { purpose: 'race', phase: 'taper', notes: expect.stringContaining('Final gear check') },
    ]);
  });

  test('of lifts with no rest written is not over in two minutes', () => {
    expect(sessionMinutes(preview('Mon: squat 5x5').sessions[0], library)).toBe(16);
  });

  test('that is a bare number is a run, in the header’s unit unless the athlete says otherwise', () => {
    const sheet = 'Week,Mon,Wed,Total (miles)\n1,3,5,8';
    const metres = (form) => preview(sheet, { form }).sessions[0].items[0].distanceM;
    expect([metres(), metres({ bareUnit: 'km' })].map(Math.round)).toEqual([4828, 3000]);
  });
});

test('a coach’s greeting is no name, a deload stays in its phase, and race week is the taper', () => {
  const weeks = ['Base', 'Deload', 'Build', 'Race week'].map(
    (name, index) => `Week ${index + 1} – ${name}\nSat: 5k run`,
  );
  const { block, sessions } = preview(['Hi Ravi! Here is your plan', ...weeks].join('\n'));
  expect(block).toMatchObject({ name: 'My plan', description: 'Hi Ravi! Here is your plan' });
  expect(sessions.map(({ phase }) => phase)).toEqual(['base', 'base', 'build', 'taper']);
});

describe('dates', () => {
  const TO_SUNDAY = 'Week 1\nTue: 5k run\nWeek 2\nTue: 4k run\nSat: 2k run\nSun: Race day';

  test('begin in the first week that loses nothing, or the one chosen', () => {
    expect(days(preview('Thu: 5k run\nSat: 8k run'))).toEqual(['01-07', '01-09']);
    expect(days(preview('Wed: 5k run\nSat: 8k run'))).toEqual(['01-13', '01-16']);
    const form = { startDate: '2027-01-04' };
    expect(days(preview('Wed: 5k run\nSat: 8k run', { form }))).toEqual(['01-06 skipped', '01-09']);
  });

  test('are the plan’s own, unless they have all passed', () => {
    expect(days(preview('Date,Workout\n2027-02-03,5k run'))).toEqual(['02-03']);
    expect(days(preview('Date,Workout\n2021-02-03,5k run'))).toEqual(['01-13']);
    const from2023 = 'Monday, December 11: 5k\nFriday, December 15: 6k';
    expect(days(preview(from2023))).toEqual(['01-11', '01-15']);
  });

  test('of numbered days are spread, or go on the weekdays chosen', () => {
    const text = 'Day 1: 5k run\nDay 2: 6k run\nDay 3: 7k run';
    expect(days(preview(text))).toEqual(['01-11', '01-13', '01-16']);
    expect(days(preview(text, { form: { weekdays: [7, 4, 5] } }))).toEqual([
      '01-07',
      '01-08',
      '01-10',
    ]);
  });

  test('end on race day, keeping their weekdays or sliding with the race', () => {
    const raceDate = '2027-01-30';
    const kept = preview(TO_SUNDAY, { raceDate });
    expect(days(kept)).toEqual(['01-19', '01-26', '01-29 skipped', '01-30']);
    expect(span(kept)).toEqual(['2027-01-18', raceDate]);
    const slid = preview(TO_SUNDAY, { raceDate, form: { keepWeekdays: false } });
    expect(days(slid)).toEqual(['01-18', '01-25', '01-29', '01-30']);
  });

  test('before today are skipped and not missed, when the race is nearer than the plan is long', () => {
    expect(days(preview(TO_SUNDAY, { raceDate: '2027-01-17' }))).toEqual([
      '01-05 skipped',
      '01-12',
      '01-16',
      '01-17',
    ]);
  });

  test('hold all of a 26-week plan for a race on any weekday', () => {
    for (let day = 12; day <= 18; day += 1) {
      const raceDate = `2027-07-${day}`;
      const { block, sessions, errors } = preview(pastedPlan(26), { raceDate });
      expect([errors, block.endDate, sessions.length]).toEqual([{}, raceDate, 104]);
      expect(sessions.filter(({ date }) => date < block.startDate || date >= raceDate)).toEqual([]);
    }
  });
});

describe('saving', () => {
  test('writes the block, each new exercise once, and the sessions', () => {
    const { changes, block } = preview('Club plan\nFrom Jo\nWeeks 1-2\nMon: Tyre drags 3x20m');
    expect(changes.map(({ kind }) => kind)).toEqual([
      'blocks',
      'exercises',
      'plannedSessions',
      'plannedSessions',
    ]);
    expect(block).toMatchObject({ name: 'Club plan', description: 'From Jo', source: 'manual' });
  });

  test('into a block follows its last session, and lengthens it', () => {
    const { block, sessions } = preview('Mon: 5k run');
    const more = preview('Mon: 6k run', { block, sessions, batchId: 'more' });
    expect([days(more), span(more)]).toEqual([['01-18'], ['2027-01-11', '2027-01-24']]);
  });

  test('keeps an introduction that the description cannot hold in the first notes', () => {
    const { block, sessions, errors } = preview(`${'word '.repeat(400)}\nMon: 5k run`);
    expect(errors).toEqual({});
    expect(`${block.description} ${sessions[0].notes}`.match(/word/g)).toHaveLength(400);
  });

  for (const [text, message] of [
    [pastedPlan(27), 'A block can be at most 26 weeks long, and this would be 27'],
    [`Mon: 5k run\n${'Stay tall. '.repeat(200)}`, 'Shorten the session on Mon 11 Jan first'],
    [
      `${'word '.repeat(900)}\nMon: 5k run`,
      'more text around the sessions than their notes can hold',
    ],
  ]) {
    test(`is refused with “${message}”`, () => {
      expect(preview(text)).toMatchObject({
        changes: null,
        errors: { plan: expect.stringContaining(message) },
      });
    });
  }
});

describe('a doubt', () => {
  const fixed = (text, answer) => {
    const { rows } = preview(text);
    const places = placesOf({ row: rows[0], line: 2 }, rows);
    return preview(text, {
      form: withFix(BLANK_PASTE, { places, text: answer ?? places[0].choices[0].text }),
    });
  };

  test('about a name is asked once, and its answer keeps each week’s amounts', () => {
    const text = 'Mon: 1k row\nTyre drags 3x20m\nThu: Tyre drags 5x30m';
    expect(preview(text).looks).toEqual([{ id: 'batch-0', more: 1 }]);
    expect(fixed(text).sessions.map(({ items }) => items.at(-1))).toMatchObject([
      { exerciseId: 'sledDrag', sets: 3, distanceM: 20 },
      { exerciseId: 'sledDrag', sets: 5, distanceM: 30 },
    ]);
  });

  test('stays in the notes until it is retyped, which mends every line like it', () => {
    const text = 'Mon: 1k row\nsquat 3x5 100k\nThu: squat 3x5 100k\n2k row';
    expect(preview(text).sessions.map(({ notes }) => notes)).toEqual([
      'squat 3x5 100k',
      'squat 3x5 100k',
    ]);
    expect(fixed(text, 'squat 3x5 100kg')).toMatchObject({
      looks: [],
      sessions: [{ items: [{}, { loadKg: 100 }] }, { items: [{ loadKg: 100 }, {}] }],
    });
  });

  test('can be settled by rewriting the day, title and all', () => {
    const text = 'Mon: Legs\nsquat 3x5 100k';
    const form = withText(BLANK_PASTE, { ...preview(text).rows[0], text: '# Squats\nsquat 3x5' });
    expect(preview(text, { form })).toMatchObject({ looks: [], sessions: [{ title: 'Squats' }] });
  });
});

test('a file is read, or refused with its cause', () => {
  const file = (name, text) =>
    readPlanFile({ name, bytes: text === null ? null : Buffer.from(text) });
  expect(file('club_plan.csv', 'Mon: 5k')).toEqual({ text: 'Mon: 5k', fileName: 'club plan' });
  expect(file('plan.xlsx', null).error).toMatch(/not a CSV or text file/);
  expect(file('plan', 'PK\0\0').error).toMatch(/not a CSV or text file/);
  expect(file('plan.csv', ' \n').error).toBe('“plan.csv” is empty');
  expect(file('plan.csv', null).error).toMatch(/at most 200,000 characters/);
});

test('a misspelt week heading still starts its week', () => {
  for (const word of ['Wek', 'Weeek', 'Weak', 'Weke']) {
    const text = `Week 1\nMon: 5 km run\n${word} 2\nMon: 6 km run`;
    expect(days(preview(text))).toEqual(['01-11', '01-18']);
  }
});
