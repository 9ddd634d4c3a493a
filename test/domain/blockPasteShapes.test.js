// The shapes in which plans are pasted: headings, grids, rows and dates.
import { describe, test } from 'node:test';
import { expect } from 'expect';
import * as fc from 'fast-check';
import { readPlan } from '../../src/domain/blocks/paste/readPlan.js';
import { readTable } from '../../src/utils/tables.js';

const read = (text) =>
  readPlan(text, { today: '2027-01-07', units: { weightUnit: 'kg', distanceUnit: 'km' } });
/** Each session as "week.weekday text", with "#2" for a day that has only a number. */
function shape(text) {
  const { error, entries } = read(text);
  return (
    error ??
    entries.map((each) => `${each.week + 1}.${each.weekday ?? `#${each.number}`} ${each.text}`)
  );
}

describe('the same two weeks', () => {
  const TWO_WEEKS = ['1.1 5 km run', '1.3 squat 3x5', '2.1 6 km run', '2.3 squat 4x5'];
  const GRID = [
    ['Week', 'Mon', 'Tue', 'Wed'],
    ['1', '5 km run', 'Rest', 'squat 3x5'],
    ['2', '6 km run', '', 'squat 4x5'],
  ];
  const joined = (separator) => GRID.map((row) => row.join(separator));
  const FORMS = {
    headings:
      'Week 1\nMon: 5 km run\nTue: rest\nWed: squat 3x5\nWeek 2\nMon: 6 km run\nWed: squat 4x5',
    Markdown:
      '## WEEK ONE\r\n- **Monday** – 5 km run\r\n### Weds\r\n\r\nsquat 3x5\r\n---\r\n## Wk 2 of 2\r\n🏃 Monday\r\n6 km run\r\n* *Wed.* squat 4x5',
    'no week headings': 'Mon 5 km run\nWed squat 3x5\nMon 6 km run\nWed squat 4x5',
    'a line for each week':
      'Week 1: Mon 5 km run; Tue off; Wed: squat 3x5\nWeek 2: Mon: 6 km run, Wed: squat 4x5',
    commas: joined(',').join('\n'),
    semicolons: `sep=;\n${joined(';').join('\n')}`,
    tabs: joined('\t').join('\r\n'),
    'a title row and blank rows': `\uFEFFMy plan,,,\n,,,\n${joined(',').join('\n\n')}\n,,,`,
    'a Markdown table': joined(' | ')
      .toSpliced(1, 0, '---|---|---|---')
      .map((row) => `| ${row} |`)
      .join('\n'),
    'exported numbers and a row of units':
      'Week,Day,Workout,Distance\n,,,(km)\n1.0,Mon,5 km run,\n1.0,Wed,squat 3x5,\n２,Mon,6 km run,\n2.0E+00,Wed,squat 4x5,',
    initials: 'Wk,M,T,W,T,F,S,S\n1,5 km run,-,squat 3x5,,,,\n2,6 km run,-,squat 4x5,,,,',
    'a grid with no week column': 'Mon,Tue,Wed\n5 km run,,squat 3x5\n6 km run,,squat 4x5',
    'a spaced grid whose header lacks its corner':
      'Mon | Tue | Wed |\n\nWeek 1 | 5 km run | Rest | squat 3x5 |\n\nWeek 2 | 6 km run | Rest | squat 4x5 |',
    'a column for each week':
      'Day,Week 1,Week 2\nMonday,5 km run,6 km run\nWednesday,squat 3x5,squat 4x5',
    'a row for each session':
      'Week,Day,Workout\n1,Mon,5 km run\n,Wed,squat 3x5\n2,Mon,6 km run\n,Wed,squat 4x5',
    'dated rows':
      'Date;Session\n01.02.2027;5 km run\n03.02.2027;squat 3x5\n08.02.2027;6 km run\n10.02.2027;squat 4x5',
    'the month first':
      'Date,Workout\n2/1/27,5 km run\n2/3/27,squat 3x5\n2/8/27,6 km run\n2/10/27,squat 4x5',
    'dated headings':
      'Mon 1 Feb: 5 km run\nFeb 3rd - squat 3x5\n2027-02-08\n6 km run\nWednesday: squat 4x5',
  };
  for (const [name, text] of Object.entries(FORMS)) {
    test(`as ${name}`, () => expect(shape(text)).toEqual(TWO_WEEKS));
  }
});

describe('headings', () => {
  for (const [name, text, expected] of [
    ['a range of weeks', 'Weeks 1-2\nTue: A\nWeek 3 - 20 km\nTue: B', ['1.2 A', '2.2 A', '3.2 B']],
    [
      'a day of no miles, and a total',
      'Fri: 0 miles\nSun: 6 miles\nTotal: 6 miles',
      ['1.7 6 miles'],
    ],
    ['a repeated week', 'Week 1\nTue: A\nWeek 2: repeat week 1', ['1.2 A', '2.2 A']],
    ['several days', 'Mon/Thu: A\nFri-Sat: B', ['1.1 A', '1.4 A', '1.5 B', '1.6 B']],
    [
      'days above a workout',
      'Monday, Wednesday, Friday\nsquat 3x5',
      ['1.1 squat 3x5', '1.3 squat 3x5', '1.5 squat 3x5'],
    ],
    ['weeks from Sunday', 'Week 1\nSun: A\nMon: B\nWeek 2\nSun: C', ['1.0 A', '1.1 B', '2.0 C']],
    [
      'weeks that count down',
      'Week 3\nMon: A\nWeek 2\nMon: B\nWeek 1\nMon: C',
      ['1.1 A', '2.1 B', '3.1 C'],
    ],
    [
      'phases that each count from 1',
      'Phase 1\nWeek 1\nMon: A\nPhase 2\nWeek 1\nMon: B',
      ['1.1 A', '2.1 B'],
    ],
    [
      'cycles that each count from 1',
      'First 2 week cycle: easy\nWeek 1\nMon = A\nSecond 2 week cycle\nWeek 1\nMon = B',
      ['1.1 A', '2.1 B'],
    ],
    [
      'two sessions in a day',
      'Mon\nAM: 5k run\nPM: squat 3x5',
      ['1.1 AM: 5k run', '1.1 PM: squat 3x5'],
    ],
    ['numbered sessions', 'W1D1: A\nW1D2: B\nWeek 2, Day 1\nC', ['1.#1 A', '1.#2 B', '2.#1 C']],
    ['numbered days with rest', 'Day 1: A\nDay 2: Rest\nDay 3: B', ['1.1 A', '1.3 B']],
    [
      'words that only look like them',
      'Mon\nSun salutations x5\nWorkout 4 rounds\nD1. Row 3x8\nFriday is hard',
      ['1.1 Sun salutations x5\nWorkout 4 rounds\nD1. Row 3x8\nFriday is hard'],
    ],
    ['a rest day that may hold work', 'Mon: Rest or 30 min walk', ['1.1 Rest or 30 min walk']],
  ]) {
    test(name, () => expect(shape(text)).toEqual(expected));
  }

  test('keep what is said of the plan, a week or a rest day out of the work', () => {
    const plan = read(
      '# Club plan\n## Week 1: Base\nGo gently\nMon: 5k run\nTue: Rest, and stretch\nWeekly total: 5 km\n## Food\nDrink 2 l a day',
    );
    expect(plan.about).toEqual(['Club plan', 'Food', 'Drink 2 l a day']);
    expect(plan.entries).toMatchObject([
      {
        text: '5k run',
        phase: 'base',
        weekNotes: ['Base', 'Go gently', 'Weekly total: 5 km', 'Rest day: Rest, and stretch'],
      },
    ]);
  });
});

describe('spreadsheets', () => {
  test('a cell keeps its lines, commas and decimal commas', () => {
    expect(shape('Week;Mon;Tue\n1;5,5 km run;"3 rounds\n10 burpees, 200m run"')).toEqual([
      '1.1 5,5 km run',
      '1.2 3 rounds\n10 burpees, 200m run',
    ]);
  });

  test('a row for each exercise makes one session, with units from the header', () => {
    const sheet =
      'Day,Exercise,Sets,Reps,Weight (lb),Cue\nMon,Back squat,3,5,225,Brace\n,Pull-ups,3,8,,';
    expect(read(sheet).entries).toMatchObject([
      { text: 'Back squat 3 x 5 225 lb\nPull-ups 3 x 8', notes: ['Cue: Brace'] },
    ]);
  });

  test('an exercise takes its amounts from the cell beside it, and prose is a note', () => {
    expect(shape('workoutDay,exerciseName,exerciseDetails\n1,Squat,3x5\n1,Plank,60s')).toEqual([
      '1.#1 Squat 3x5\nPlank 60s',
    ]);
    expect(read('Day,Workout,Km,Description\nMon,Run,6,Steady run').entries).toMatchObject([
      { text: 'Run 6 km', notes: ['Steady run'] },
    ]);
  });

  test('rows that count exercises are one week', () => {
    expect(shape('Exercise,Mon,Wed,Fri\n1,A,,\n2,B,,')).toEqual(['1.1 A\nB']);
  });

  test('columns that name sessions are numbered days, with the long run last', () => {
    expect(shape('Week,Long run,Key workout,Long run pace\n1,14,3x2k,5:30')).toEqual([
      '1.#2 14',
      '1.#1 3x2k',
    ]);
  });

  test('a total beside detailed work is not read as more work', () => {
    const sheet =
      'Day,Type,Details,Miles,Duration\nMon,Intervals,6x800m run,5,1:00\nTue,Easy run,,4,';
    expect(read(sheet).entries).toMatchObject([
      {
        title: 'Intervals',
        text: '6x800m run',
        minutes: 60,
        notes: ['Miles: 5', 'Duration: 1:00'],
      },
      { title: 'Easy run', text: 'Easy run 4 miles' },
    ]);
  });

  test('a file is read as UTF-8 or by its byte-order mark', () => {
    for (const encoding of ['utf8', 'utf16le']) {
      expect(
        readTable(Buffer.from('\uFEFFTitle\n\nA;B\n3×5;é', encoding), ([first]) => first === 'A'),
      ).toEqual({ above: [['Title']], header: ['A', 'B'], below: [['3×5', 'é']] });
    }
  });
});

describe('a refusal names its cause', () => {
  for (const [text, message] of [
    ['5 km run', /^No days found/],
    ['Date,Workout\n03/04/2027,5k run', /^Is “03\/04\/2027” day first or month first/],
    ['Date,Workout\n31/02/2027,5k run', /^“31\/02\/2027” is not a date/],
    ['Date,Workout\n46400,5k run', /^Can’t read the date “46400”/],
    ['Mon: run\nTue: 3\uFFFD5 squat', /^Line 2 has a character/],
    ['Mon: 5k run\n'.repeat(20_000), /at most 200,000 characters/],
    ['Weeks 1-999\nMon-Sun: 5k run', /at most 400 sessions/],
  ]) {
    test(String(message), () => expect(shape(text)).toMatch(message));
  }
});

test('no mix of headings, rows and words throws or loses a word', () => {
  const start = fc.constantFrom(
    '',
    '',
    'Week 1 ',
    'Week 2: ',
    'Weeks 2-4 ',
    'Mon: ',
    'Sun ',
    'Day 2 ',
    'Session 1 ',
    'Tue: Rest ',
    '## ',
    'Phase 2 ',
    '1,',
    '2,Mon,',
    ',,',
    '| Wed | ',
    '| 1 | ',
    '14 Feb ',
  );
  const header = fc.constantFrom(
    'Week,Mon,Tue',
    'Week,Day,Workout,Notes',
    'Day,Week 1,Week 2',
    '| Day | Exercise | Sets |',
    '| Exercise | Reps |',
    'Week,Day,Type,Distance',
  );
  const line = fc.oneof(
    { weight: 6, arbitrary: fc.tuple(start, fc.constantFrom('@', '@,@', '@ | @')) },
    header.map((cells) => [cells]),
  );
  fc.assert(
    fc.property(fc.array(line, { minLength: 3, maxLength: 12 }), (lines) => {
      const words = [];
      const text = lines
        .map((parts) => parts.join(''))
        .join('\n')
        .replaceAll(
          '@',
          () => words[words.push(`zq${String.fromCharCode(97 + words.length)}`) - 1],
        );
      const plan = read(text);
      if (!plan.error)
        expect(words.filter((word) => !JSON.stringify(plan).includes(word))).toEqual([]);
    }),
    { seed: 16, numRuns: 2000 },
  );
});

test('a grid with only spaces or line breaks between its cells is refused', () => {
  const cells = 'WEEK,MON,TUES,WED,THU,FRI,SAT,SUN,1,Rest,5 km,Rest,Rest,Rest,8 km,Rest';
  expect(shape(cells.replaceAll(',', '\n\n  '))).toMatch(/lost its columns/);
  expect(
    shape('Mon Tue Wed Thu Fri Sat Sun\nWeek 1 Rest 5 km easy Rest Rest Rest 8 km easy Rest'),
  ).toMatch(/lost its columns/);
});
