// The local backend: the Auth, Firestore and Functions emulators, and the stand-in model.
import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { copyFileSync, mkdirSync, readFileSync, watchFile, writeFileSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { context } from 'esbuild';
import { bundleOptions } from '../../functions/build.js';
import { STAND_IN } from '../model/faults.js';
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

/** The model that the three MODEL_ variables name, or null when none of them is set. */
export async function modelFromEnvironment() {
  const names = ['MODEL_BASE_URL', 'MODEL_NAME', 'MODEL_API_KEY'];
  const missing = names.filter((name) => !process.env[name]);
  if (missing.length === names.length) return null;
  if (missing.length) await quit(`To use a real model, also set ${missing.join(' and ')}.`);
  const [baseUrl, name, apiKey] = names.map((variable) => process.env[variable]);
  return { baseUrl, name, apiKey };
}

async function prepareFunctions({ model, watch }) {
  mkdirSync(inStack('functions'), { recursive: true });
  copyFileSync('functions/package.json', inStack('functions/package.json'));
  const concurrency = process.env.MODEL_CONCURRENCY ?? 13;
  writeFileSync(
    inStack('functions/.env.local'),
    `MODEL_BASE_URL=${model.baseUrl}\nMODEL_NAME=${model.name}\nMODEL_CONCURRENCY=${concurrency}\n`,
  );
  writeFileSync(inStack('functions/.secret.local'), `MODEL_API_KEY=${model.apiKey}\n`, {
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
  await prepareFunctions({ model: model ?? STAND_IN, watch: lasting });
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
