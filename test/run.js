// `npm test [-- part…]`: every check, or only the parts named.
import { readdirSync } from 'node:fs';
import { availableParallelism } from 'node:os';

// Set before the stack's modules read it, so that tests can run beside `npm start`.
process.env.SLEDLINE_PORT ??= '8500';
process.env.TZ = 'UTC';
const { installChromium } = await import('../dev/chromium.js');
const { startBuiltApp } = await import('../dev/stack/app.js');
const { startBackend } = await import('../dev/stack/backend.js');
const { quit, run, stopAll } = await import('../dev/stack/processes.js');

const FAST_TOKENS_PER_SEC = 20_000;
const SIDE_BY_SIDE = Math.max(2, availableParallelism() - 1);

function nodeTests(folder, { fixDate = true } = {}) {
  const files = readdirSync(`test/${folder}`, { recursive: true })
    .filter((file) => file.endsWith('.test.js'))
    .map((file) => `test/${folder}/${file}`);
  return run([
    'node',
    ...(fixDate ? ['--import=./dev/fixDate.js'] : []),
    '--test',
    '--test-reporter=spec',
    `--test-concurrency=${SIDE_BY_SIDE}`,
    ...files,
  ]);
}

let backend;
const needBackend = () => (backend ??= startBackend({ tokensPerSec: FAST_TOKENS_PER_SEC }));

const PARTS = {
  lint: () => run(['npx', 'eslint', '--max-warnings', '0', '.']),
  format: () => run(['npx', 'prettier', '--check', '.']),
  knip: () => run(['npx', 'knip']),
  // ESLint's rule for this walks the whole import graph again for each file.
  cycles: () => run(['npx', 'knip', '--cycles']),
  domain: () => nodeTests('domain'),
  stores: () => nodeTests('stores'),
  screens: () => run(['npx', 'jest', `--maxWorkers=${SIDE_BY_SIDE}`]),
  release: () => nodeTests('release'),
  // These compare a phone's clock with the server's. Those that count on the day fix it themselves.
  emulator: () => needBackend().then(() => nodeTests('emulator', { fixDate: false })),
  async acceptance() {
    installChromium();
    await Promise.all([needBackend(), startBuiltApp()]);
    return nodeTests('acceptance');
  },
};

// Each of these leaves a core idle for much of its time, and none depends on how quickly it runs.
const AT_ONCE = [['lint', 'format', 'knip', 'cycles'], ['release']];

const names = Object.keys(PARTS);
const chosen = process.argv.length > 2 ? process.argv.slice(2) : names;
const unknown = chosen.find((name) => !names.includes(name));
if (unknown) await quit(`There is no part “${unknown}”. The parts are ${names.join(', ')}.`);

const results = [];
async function runInTurn(parts) {
  for (const name of parts.filter((part) => chosen.includes(part))) {
    console.log(`\n── ${name}`);
    const began = Date.now();
    const passed = await PARTS[name]();
    results.push({ part: name, passed, seconds: Math.round((Date.now() - began) / 1000) });
  }
}
await Promise.all(AT_ONCE.map(runInTurn));
await runInTurn(names.filter((name) => !AT_ONCE.flat().includes(name)));
await stopAll();
console.table(results);
process.exit(results.every(({ passed }) => passed) ? 0 : 1);
