// The local backend: the Auth, Firestore and Functions emulators, and the stand-in model.
import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { copyFileSync, mkdirSync, readFileSync, watchFile, writeFileSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { context } from 'esbuild';
import pickBy from 'lodash/pickBy.js';
import { bundleOptions } from '../../functions/build.js';
import { settingsIn, VARIABLES } from '../../functions/src/ai/settings.js';
import { STAND_IN } from '../model/faults.js';
import { SERVERS } from '../model/servers.js';
import { HOST, PORTS, PROJECT_ID } from '../ports.js';
import { answers, isOnPath, quit, startInBackground, waitUntil } from './processes.js';

/** This stack's settings, logs and data. In a dot folder, the emulator would not see code change. */
export const STACK_FOLDER = path.resolve('local', `stack-${PORTS.app}`);
const inStack = (...parts) => path.join(STACK_FOLDER, ...parts);

async function checkMachine() {
  if (spawnSync('java', ['-version']).status !== 0) {
    await quit('The Firestore emulator needs Java 17 or newer: install it and try again.');
  }
  for (const port of Object.values(PORTS)) {
    const server = createServer().listen(port, HOST);
    await once(server, 'listening').catch(() =>
      quit(`Port ${port} is busy: stop what is using it, or set SLEDLINE_PORT to another number.`),
    );
    await once(server.close(), 'close');
  }
}

/** The model that the three MODEL_ variables name, or null when it is to be the stand-in. */
export async function modelFromEnvironment() {
  const settings = settingsIn(process.env);
  const missing = ['baseUrl', 'name', 'apiKey'].filter((setting) => !settings[setting]);
  const namesAStandIn = Object.hasOwn(SERVERS, settings.name ?? STAND_IN.name);
  if (namesAStandIn && !settings.baseUrl && !settings.apiKey) return null;
  const variables = missing.map((setting) => VARIABLES[setting]);
  if (missing.length) await quit(`To use a real model, also set ${variables.join(' and ')}.`);
  return settings;
}

async function prepareFunctions({ model, chosen, watch }) {
  mkdirSync(inStack('functions'), { recursive: true });
  copyFileSync('functions/package.json', inStack('functions/package.json'));
  const { apiKey, ...settings } = { ...model, ...pickBy(settingsIn(chosen)) };
  const lines = Object.entries(pickBy(settings)).map(
    ([key, value]) => `${VARIABLES[key]}=${value}\n`,
  );
  writeFileSync(inStack('functions/.env.local'), lines.join(''));
  writeFileSync(inStack('functions/.secret.local'), `MODEL_API_KEY=${apiKey}\n`, {
    mode: 0o600,
  });
  const bundler = await context(bundleOptions(inStack('functions')));
  await bundler.rebuild();
  await (watch ? bundler.watch() : bundler.dispose());
}

function writeFirebaseConfig({ host, watch }) {
  const copyRules = () => copyFileSync('firestore.rules', inStack('firestore.rules'));
  copyRules();
  if (watch) watchFile('firestore.rules', { interval: 500 }, copyRules);
  const emulators = {
    auth: { host, port: PORTS.auth },
    firestore: { host, port: PORTS.firestore, websocketPort: PORTS.firestoreSocket },
    functions: { host, port: PORTS.functions },
    ...Object.fromEntries(
      ['hub', 'logging', 'eventarc', 'tasks'].map((name) => [
        name,
        { host: HOST, port: PORTS[name] },
      ]),
    ),
    ui: { enabled: false },
    singleProjectMode: false,
  };
  const config = {
    firestore: { rules: 'firestore.rules' },
    functions: { source: 'functions' },
    emulators,
  };
  writeFileSync(inStack('firebase.json'), JSON.stringify(config));
}

/**
 * Resolves once everything answers. `lasting` keeps the data between runs and follows edits to the
 * code; without a `model`, the stand-in is started.
 */
export async function startBackend({ lasting, host = HOST, model, tokensPerSec } = {}) {
  await checkMachine();
  // Tests get the default stand-in, whatever the shell has set.
  const chosen = lasting ? process.env : {};
  await prepareFunctions({ model: model ?? STAND_IN, chosen, watch: lasting });
  writeFirebaseConfig({ host, watch: lasting });

  if (!model) {
    startInBackground(['node', ...(lasting ? ['--watch'] : []), 'dev/model/server.js'], {
      name: 'The stand-in model',
      log: inStack('model.log'),
      env: tokensPerSec && { STAND_IN_TOKENS_PER_SEC: String(tokensPerSec) },
    });
  }

  const firebase = isOnPath('firebase') ? ['firebase'] : ['npx', '--yes', 'firebase-tools@14'];
  const keepData = lasting ? ['--import', 'data', '--export-on-exit'] : [];
  const log = inStack('emulators.log');
  const scratch = path.join(tmpdir(), `sledline-${PORTS.app}`);
  for (const folder of [inStack('data'), scratch]) mkdirSync(folder, { recursive: true });
  startInBackground(
    [
      ...firebase,
      'emulators:start',
      '--only',
      'auth,firestore,functions',
      '--project',
      PROJECT_ID,
      ...keepData,
    ],
    // Stacks of one project find each other through the temporary folder, so each gets its own.
    {
      name: 'The Firebase emulators',
      log,
      cwd: STACK_FOLDER,
      env: { TMPDIR: scratch, FUNCTIONS_DISCOVERY_TIMEOUT: '120' },
    },
  );
  await waitUntil('The Firebase emulators', () =>
    readFileSync(log, 'utf8').includes('All emulators ready'),
  );
  if (!model) await waitUntil('The stand-in model', () => answers(STAND_IN.baseUrl));
}
