// The app on the local backend: live from Metro, or built as a release is.
import { once } from 'node:events';
import { createServer } from 'node:http';
import path from 'node:path';
import sirv from 'sirv';
import { APP_URL, HOST, PORTS } from '../ports.js';
import { STACK_FOLDER } from './backend.js';
import { answers, quit, run, startInBackground, waitUntil } from './processes.js';

/** Resolves once the page and its script load. */
export async function startLiveApp({ entry, lan }) {
  const log = path.join(STACK_FOLDER, 'app.log');
  startInBackground(
    ['npx', 'expo', 'start', lan ? '--lan' : '--localhost', '--port', String(PORTS.app)],
    {
      name: 'The app',
      log,
      env: {
        SLEDLINE_ENTRY: entry,
        EXPO_UNSTABLE_HEADLESS: '1',
        NODE_OPTIONS: '--dns-result-order=ipv4first',
      },
    },
  );
  await waitUntil('The app', () => answers(APP_URL));
  const page = await (await fetch(APP_URL)).text();
  const [, script] = /<script src="([^"]+)"/.exec(page);
  const bundle = await fetch(new URL(script.replaceAll('&amp;', '&'), APP_URL));
  await bundle.arrayBuffer();
  if (!bundle.ok) console.error(`The app did not build; see ${log}.`);
}

/** Builds the web app in production mode and serves it for as long as this process lives. */
export async function startBuiltApp() {
  const folder = path.join(STACK_FOLDER, 'web');
  const command = ['npx', 'expo', 'export', '--platform', 'web', '--output-dir', folder];
  if (!(await run(command, { SLEDLINE_ENTRY: 'local' }))) await quit('The app did not build.');
  const server = createServer(sirv(folder, { single: true, etag: true }));
  await once(server.listen(PORTS.app, HOST).unref(), 'listening');
}
