// Bundles the functions with the app's own rules, since a deploy uploads this folder alone.
import path from 'node:path';
import { build } from 'esbuild';

export const bundleOptions = (folder) => ({
  entryPoints: [path.join(import.meta.dirname, 'src/index.js')],
  outfile: path.join(folder, 'lib/index.js'),
  bundle: true,
  platform: 'node',
  format: 'esm',
  external: ['firebase-admin', 'firebase-functions', 'ai', '@ai-sdk/*', 'jsonrepair', 'valibot'],
});

if (process.argv[1] === import.meta.filename) await build(bundleOptions(import.meta.dirname));
