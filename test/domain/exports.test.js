// A block as a calendar, and logs as a spreadsheet.
import { test } from 'node:test';
import { csvParse } from 'd3-dsv';
import { expect } from 'expect';
import { calendarFile } from '../../src/domain/exports/calendarFile.js';
import { logsFile } from '../../src/domain/exports/logsFile.js';
import { readQuickAdd } from '../../src/domain/index.js';
import { BUILT_IN_LIBRARY as library } from '../../src/domain/library/library.js';

const itemFormat = { library, units: { weightUnit: 'lb', distanceUnit: 'km' } };
function session(line, fields) {
  const { items, groups } = readQuickAdd(line, itemFormat);
  return {
    id: 's1',
    date: '2027-01-31',
    title: 'Legs',
    updatedAt: 1_800_000_000_000,
    items,
    groups,
    ...fields,
  };
}

test('a session is an all-day event with its whole workout, and keeps its id when it moves', () => {
  const planned = session('4 rounds 800m run + 25 wall balls', { title: 'Hard; fast\nEND:VEVENT' });
  const linesOf = (...sessions) =>
    calendarFile({ name: 'Winter' }, { sessions, itemFormat })
      .text.replaceAll('\r\n ', '')
      .split('\r\n');
  const lines = linesOf(planned, { ...planned, id: 's2', skipped: true });

  expect(lines).toEqual(
    expect.arrayContaining([
      'UID:s1@sledline',
      'DTSTART;VALUE=DATE:20270131',
      'DTEND;VALUE=DATE:20270201',
      'SUMMARY:Hard\\; fast\\nEND:VEVENT',
    ]),
  );
  expect(lines.filter((line) => line === 'END:VEVENT')).toHaveLength(1);
  expect(lines.find((line) => line.startsWith('DESCRIPTION'))).toMatch(/4 rounds.*800 m.*25/);
  expect(linesOf({ ...planned, date: '2027-02-02' })).toContain('UID:s1@sledline');
});

test('logs give a row for each set, in which the athlete’s text stays text', () => {
  const lift = session('squat 135lb x 8, 225lb x 5', {
    title: '=1+1',
    debrief: { note: 'Said "go",\nwent' },
  });
  const restDay = { date: '2027-02-01', title: '3/4', items: [], debrief: { note: '@home' } };
  expect([...csvParse(logsFile([lift, restDay], itemFormat).text.slice(1))]).toMatchObject([
    { Session: "'=1+1", Exercise: 'Back squat', Set: '1', Reps: '8', 'Load (lb)': '135' },
    { Set: '2', Reps: '5', 'Load (lb)': '225', Debrief: 'Said "go",\nwent' },
    { Day: '2027-02-01', Session: "'3/4", Exercise: '', Debrief: "'@home" },
  ]);
});
