// `npm run soak [-- --seed 2 --saves 500 --interruptions 100 --running]`: the long simulation.
import { parseArgs } from 'node:util';
import mapValues from 'lodash/mapValues.js';
import omit from 'lodash/omit.js';
import pick from 'lodash/pick.js';
import { simulate } from './soak/simulation.js';
import { startBackend } from './stack/backend.js';
import { quit, stopAll } from './stack/processes.js';

const REPORT_EVERY = 500;
const FAILURES = ['lost', 'stranded', 'disagreements', 'dangling', 'consentReturns'];

const { running, ...sizes } = parseArgs({
  options: {
    seed: { type: 'string', default: '1' },
    saves: { type: 'string', default: '10000' },
    interruptions: { type: 'string', default: '2000' },
    running: { type: 'boolean' },
  },
}).values;
for (const [name, value] of Object.entries(sizes)) {
  if (!/^[1-9]\d*$/.test(value)) await quit(`--${name} takes a whole number from 1.`);
}

function onProgress({ saves, interruptions }) {
  if (saves % REPORT_EVERY === 0) console.log(`${saves} saves, ${interruptions} interruptions…`);
}

if (!running) await startBackend();
const result = await simulate({ ...mapValues(sizes, Number), onProgress }).finally(stopAll);

const { saves, interruptions, struck, made, ...audit } = result;
const failures = pick(audit, FAILURES);
const listed = (counts) =>
  Object.entries(counts)
    .map(([name, count]) => `${name} ${count}`)
    .join(', ');

console.log(`Interruptions: ${listed(struck)}`);
console.log(`Edits: ${listed(made)}`);
console.log(`Saves: ${listed(omit(audit, FAILURES))}`);
console.log(listed({ saves, interruptions, ...failures }));
process.exitCode = Object.values(failures).some(Boolean) ? 1 : 0;
