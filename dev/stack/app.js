// The app on the local backend: live from Metro, or built as a release is.
import { once } from 'node:events';
import { createServer } from 'node:http';
import path from 'node:path';
import sirv from 'sirv';
import { APP_URL, HOST, PORTS } from '../ports.js';
import { STACK_FOLDER } from './backend.js';
import { exportApp } from './exportApp.js';
import { answers, quit, startInBackground, waitUntil } from './processes.js';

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
        // Expo Go on an iPhone needs the name of the Expo account, which offline mode leaves out.
        ...(lan && { EXPO_OFFLINE: process.env.EXPO_OFFLINE ?? '0' }),
        NODE_OPTIONS: '--dns-result-order=ipv4first',
      },
    },
  );
  await waitUntil('The app', () => answers(APP_URL));
  const page = await (await fetch(APP_URL)).text();
  const [, script] = /<script src="([^"]+)"/.exec(page);
  const bundle = await fetch(new URL(script.replaceAll('&amp;', '&'), APP_URL));
  await bundle.arrayBuffer();
  if (!bundle.ok) await quit(`The app did not build; see ${log}.`);
}

/** Serves a web build for as long as this process lives, and gives its address. */
export async function serveFolder(folder, port = 0) {
  const server = createServer(sirv(folder, { single: true, etag: true }));
  await once(server.listen(port, HOST).unref(), 'listening');
  return `http://${HOST}:${server.address().port}`;
}

export async function startBuiltApp() {
  const folder = path.join(STACK_FOLDER, 'web');
  await exportApp(folder, { platform: 'web', entry: 'local' });
  await serveFolder(folder, PORTS.app);
}
