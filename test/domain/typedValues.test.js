// Times, numbers and units as athletes type them.
import { test } from 'node:test';
import { expect } from 'expect';
import * as fc from 'fast-check';
import { editTime } from '../../src/components/fields/timeTyping.js';
import {
  fillFromRight,
  formatDuration,
  formatGap,
  readDuration,
} from '../../src/utils/durations.js';
import { formatNumber, readNumber } from '../../src/utils/numbers.js';
import * as units from '../../src/utils/units.js';

const holds = (...property) => fc.assert(fc.property(...property), { seed: 8, numRuns: 500 });
const typedText = fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^[\d:.,hms ]{0,9}$/));

test('times read right however they are written', () => {
  const seconds = {
    405: 245,
    12500: 5100,
    45: 45,
    '1:25:00': 5100,
    '85:00': 5100,
    '1h25': 5100,
    '1H 25M': 5100,
    '4m05s': 245,
    4.05: 245,
    '4,05': 245,
    '1.25.00': 5100,
    ' 00:04:05 ': 245,
    '4:05.6': 246,
    '90s': 90,
    '1.5h': 5400,
    '4 min 35': 275,
    '4\'05"': 245,
    '': null,
  };
  for (const [text, value] of Object.entries(seconds))
    expect([text, readDuration(text)]).toEqual([text, { value }]);
});

test('an unclear time is refused with its cause', () => {
  expect(readDuration('475').error).toBe('Seconds go up to 59');
  expect(readDuration('1:75:00').error).toBe('Minutes go up to 59');
  expect(readDuration('4.30 min').error).toMatch(/could be a decimal/);
  for (const text of ['4.5', '4:5', '-4:05', 'soon', '9'.repeat(100_000)]) {
    expect(readDuration(text).error).toMatch(/like 4:05/);
  }
});

test('digits fill from the right, and gaps carry their sign', () => {
  expect(['4', '40', '405', '1250', '12500', '1h'].map(fillFromRight)).toEqual([
    '4',
    '40',
    '4:05',
    '12:50',
    '1:25:00',
    '1h',
  ]);
  expect([200, -2, 0.2].map(formatGap)).toEqual(['+3:20', '−0:02', '0:00']);
});

test('an edit anywhere in a time gives the time that the athlete sees', () => {
  const after = (value, ...texts) => fillFromRight(texts.reduce(editTime, value));
  expect(after('', '4', '40', '405', '4:0', '407')).toBe('4:07');
  expect(after('4:00', '4:0', '4:30')).toBe('4:30');
  expect(after('4:05', '4:105', '4:15')).toBe('4:15');
  expect(after('1:28', '1:282', '12:820')).toBe('1:28:20');
  expect(after('1:25:00', '125:00')).toBe('1:25:00');
  expect(after('125', '1:25:00')).toBe('1:25:00');
});

test('everyday: 22,5 and 22.5 are the same load', () => {
  expect([readNumber('22,5'), readNumber('22.5')]).toEqual([{ value: 22.5 }, { value: 22.5 }]);
});

test('everyday: 1,000 m is a thousand metres, and 1,250 km is asked about', () => {
  for (const text of ['1,000', '1.000', '1 000', '1000']) {
    expect(readNumber(text, { thousands: true })).toEqual({ value: 1000 });
  }
  expect(readNumber('1,250').error).toBe('Is that 1250 or 1.25? Write it that way');
  expect(readNumber('21.097')).toEqual({ value: 21.097 });
});

test('any text gives a value or a refusal', () => {
  holds(typedText, fc.constantFrom(readDuration, readNumber), (text, read) => {
    const { value, error } = read(text);
    return error ? value === undefined : value === null || (Number.isFinite(value) && value >= 0);
  });
});

test('a formatted time or number reads back, with seconds under 60', () => {
  holds(fc.double({ min: 0, max: 86_400, noNaN: true }), (seconds) => {
    expect(formatDuration(seconds)).toMatch(/:[0-5]\d$/);
    expect(readDuration(formatDuration(seconds)).value).toBe(Math.round(seconds));
  });
  holds(fc.integer({ min: 0, max: 30_000_000 }), (hundredths) => {
    const number = hundredths / 100;
    expect(readNumber(formatNumber(number), { thousands: true }).value).toBe(number);
  });
});

test('pounds, miles and mile paces read back as typed', () => {
  holds(fc.integer({ min: 1, max: 3000 }), (count) => {
    expect(units.fromKg(units.toKg(count / 10, 'lb'), 'lb')).toBe(count / 10);
    expect(units.fromMetres(units.toMetres(count / 100, 'mi'), 'mi')).toBe(count / 100);
    expect(units.fromPacePerKm(units.toPacePerKm(count, 'mi'), 'mi')).toBe(count);
  });
});
