// Starting other programs, waiting for them to answer, and stopping them all on the way out.
import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { openSync, readFileSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';

const START_LIMIT_MS = 300_000;
const QUIET = { METADATA_SERVER_DETECTION: 'none', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

const running = new Set();
let stopping = null;

export const isOnPath = (program) => spawnSync('which', [program]).status === 0;

/** Ends every background program, letting each finish what it does on Ctrl-C. */
export function stopAll() {
  stopping ??= Promise.all(
    [...running].map((child) => {
      process.kill(-child.pid, 'SIGINT');
      return once(child, 'exit');
    }),
  );
  return stopping;
}

/** Says what is wrong, stops everything and exits. */
export async function quit(sentence) {
  console.error(sentence);
  await stopAll();
  process.exit(1);
}

/** Runs a program to its end with its output shown, and says whether it succeeded. */
export async function run([program, ...args], env) {
  const child = spawn(program, args, {
    stdio: 'inherit',
    env: { ...process.env, ...QUIET, ...env },
  });
  const [code] = await once(child, 'exit');
  return code === 0;
}

/** Starts a program that writes to the file `log`. If it dies, everything stops. */
export function startInBackground([program, ...args], { name, log, env, cwd }) {
  if (running.size === 0) {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
      process.on(signal, () => stopAll().then(() => process.exit(130)));
    }
    process.on('uncaughtException', (error) => quit(error.stack));
  }
  const output = openSync(log, 'w');
  // Its own process group keeps Ctrl-C from reaching it twice, which would cut off the data export.
  const child = spawn(program, args, {
    cwd,
    detached: true,
    stdio: ['ignore', output, output],
    env: { ...process.env, ...QUIET, ...env },
  });
  running.add(child);
  child.on('exit', () => {
    running.delete(child);
    if (!stopping) quit(`${readFileSync(log, 'utf8').slice(-2000)}\n${name} stopped; see ${log}.`);
  });
}

export async function waitUntil(name, isReady) {
  const deadline = Date.now() + START_LIMIT_MS;
  while (!(await isReady())) {
    if (Date.now() > deadline) await quit(`${name} did not start within five minutes.`);
    await sleep(250);
  }
}

export const answers = (url) =>
  fetch(url).then(
    () => true,
    () => false,
  );
