// A stream that is slowed to groups keeps its order, and loses nothing to a failure.
import { test } from 'node:test';
import { expect } from 'expect';
import { inGroups } from '../../src/utils/inGroups.js';

test('a burst comes in order, in groups no larger than asked, and its failure after them', async () => {
  async function* burst() {
    yield* [1, 2, 3, 4, 5, 6];
    throw new Error('Cut off');
  }
  const groups = [];
  const reading = async () => {
    for await (const group of inGroups(burst(), { gapMs: 1, most: 3 })) groups.push(group);
  };
  await expect(reading()).rejects.toThrow('Cut off');
  expect(groups).toEqual([[1], [2, 3, 4], [5, 6]]);
});

test('what has arrived does not wait for a stream that has gone quiet', async () => {
  async function* stalling() {
    yield* [1, 2, 3];
    await new Promise(() => {});
  }
  const groups = inGroups(stalling(), { gapMs: 1, most: 9 });
  expect([(await groups.next()).value, (await groups.next()).value]).toEqual([[1], [2, 3]]);
});
