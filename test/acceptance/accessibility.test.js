// Every screen and state, on the narrowest phone: axe-core, target sizes and content cut off.
import { describe, test } from 'node:test';
import { expect } from 'expect';
import { audit } from '../../dev/tour/audit.js';
import { playScenes, SUBJECTS } from '../../dev/tour/scenes.js';

// A tour spends half its time waiting, and this file is the longest.
describe('the tours', { concurrency: 2 }, () => {
  for (const subject of SUBJECTS) {
    test(`the ${subject} screens shut no one out`, async () => {
      const findings = [];
      const problems = await playScenes(subject, {
        viewport: { width: 320, height: 640 },
        async onShot(page, name) {
          findings.push(...(await audit(page)).map((finding) => `${name}: ${finding}`));
        },
      });
      expect([...problems, ...findings]).toEqual([]);
    });
  }
});
