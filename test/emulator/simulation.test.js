// A short run of what `npm run soak` does at length.
import { test } from 'node:test';
import { expect } from 'expect';
import { simulate } from '../../dev/soak/simulation.js';

test('three devices converge and lose no save through cuts, lost replies and kills', async () => {
  const result = await simulate({ seed: 1, saves: 150, interruptions: 30 });
  expect(result).toMatchObject({
    lost: 0,
    stranded: 0,
    disagreements: 0,
    dangling: 0,
    consentReturns: 0,
  });
  expect(result.restorable).toBeGreaterThan(0);
  expect(Object.keys(result.made)).toEqual(
    expect.arrayContaining(['consent', 'deletion', 'format1HeldBack']),
  );
});
