// Days in several time zones.
import { test } from 'node:test';
import { expect } from 'expect';
import * as days from '../../src/utils/days.js';

const ZONES = [
  'America/Los_Angeles',
  'America/Santiago',
  'Europe/Berlin',
  'Asia/Kolkata',
  'Pacific/Kiritimati',
];

for (const zone of ZONES) {
  test(`everyday: in ${zone}, 11 Jan to 3 Apr keeps its dates and a year has each day once`, () => {
    process.env.TZ = zone;
    expect(days.formatDayRange('2027-01-11', '2027-04-03')).toBe('11 Jan – 3 Apr');
    expect(days.daysBetween('2027-01-11', '2027-04-03')).toBe(82);
    const year = days.listDays('2027-01-01', 365);
    expect([new Set(year).size, year.at(-1)]).toEqual([365, '2027-12-31']);
    expect(year.map((day) => days.toDay(days.toDate(day)))).toEqual(year);
  });
}

test('everyday: 00:55 on 8 Jan in Kolkata is 8 Jan', () => {
  process.env.TZ = 'Asia/Kolkata';
  expect(days.toDay(Date.parse('2027-01-07T19:25:00Z'))).toBe('2027-01-08');
});

test('everyday: 7 days from 28 Oct 2027 in Berlin hold 31 Oct once and end on 3 Nov', () => {
  process.env.TZ = 'Europe/Berlin';
  const week = days.listDays('2027-10-28', 7);
  expect(week.filter((day) => day === '2027-10-31')).toHaveLength(1);
  expect(week.at(-1)).toBe('2027-11-03');
});

test('a week starts on Monday, and only real days are days', () => {
  expect(['2027-01-10', '2027-01-11'].map(days.mondayOf)).toEqual(['2027-01-04', '2027-01-11']);
  expect(['2028-02-29', '2027-02-29', '2027-1-5', '0002-01-05'].map(days.isDay)).toEqual([
    true,
    false,
    false,
    false,
  ]);
});
