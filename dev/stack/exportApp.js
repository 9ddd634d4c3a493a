// Production builds for tests and benchmarks. None has Firebase settings.
import { mkdirSync, readdirSync } from 'node:fs';
import { availableParallelism, tmpdir } from 'node:os';
import path from 'node:path';
import { run } from './processes.js';

/** Runs `expo export` into `folder` and gives the path of every file it wrote. */
export async function exportApp(folder, { platform, entry = '', sourceMaps, flags = [] }) {
  // Metro caches inlined settings in the temporary folder, so these builds keep apart from real ones.
  const cache = path.join(tmpdir(), 'sledline-builds');
  mkdirSync(cache, { recursive: true });
  const options = [
    '--platform',
    platform,
    '--output-dir',
    folder,
    // Left to itself, Metro uses one core of two.
    `--max-workers=${Math.min(4, availableParallelism())}`,
    ...(sourceMaps ? ['--source-maps'] : []),
    ...flags,
  ];
  const env = { SLEDLINE_ENTRY: entry, EXPO_NO_DOTENV: '1', TMPDIR: cache };
  if (!(await run(['npx', 'expo', 'export', ...options], env)))
    throw new Error('The app did not build.');
  return readdirSync(folder, { recursive: true }).map((file) => path.join(folder, file));
}
