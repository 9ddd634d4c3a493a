// Tests that each text reads whole, as the work written beside it.
import { describe, test } from 'node:test';
import { expect } from 'expect';
import { readQuickAdd } from '../../src/domain/index.js';
import { workInWords } from './workInWords.js';

export function expectReading(text, meant) {
  const reading = readQuickAdd(text);
  expect([workInWords(reading), ...reading.unread]).toEqual([meant]);
  return reading;
}

export function describeReadings(kinds) {
  for (const [kind, readings] of Object.entries(kinds)) {
    describe(kind, () => {
      for (const [text, meant] of Object.entries(readings)) {
        test(JSON.stringify(text), () => expectReading(text, meant));
      }
    });
  }
}
