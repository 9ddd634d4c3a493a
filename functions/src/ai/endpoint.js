// What both AI functions share: the guards, and an answer in lines that always has a closing line.
import { onRequest } from 'firebase-functions/v2/https';
import { AiFailure } from '../../../src/domain/ai/failures.js';
import { createCaller } from './caller.js';
import { readBody, requirePermission, stopRun, verifyCaller, watchForHalt } from './guards.js';
import { logFailure } from './logFailure.js';
import { charge } from './meter.js';
import { configuredModel } from './provider.js';
import { MODEL_API_KEY } from './settings.js';

const HEARTBEAT_MS = 10_000;
const CLOSING_SEC = 10;
// iOS holds a response back until it has this much to guess its type from.
const SNIFFED_BYTES = 512;

const HOSTING = { cors: true, memory: '512MiB', concurrency: 20 };

const HEADERS = {
  'Content-Type': 'application/x-ndjson; charset=utf-8',
  'Cache-Control': 'no-store, no-transform',
  'X-Content-Type-Options': 'nosniff',
};

const STATUS = {
  invalid: 400,
  outdated: 400,
  signedOut: 401,
  closed: 403,
  consent: 403,
  stopped: 409,
  tooLarge: 413,
  allowance: 429,
  capacity: 429,
  model: 502,
  busy: 503,
};

async function* runLines(answer, { uid, body, work }) {
  const beforeCall = () => requirePermission(uid, body.runId);
  let finish = null;

  async function takeModel(requests) {
    const model = configuredModel();
    const settle = await charge(uid, { ...model.settings, requests });
    const caller = createCaller(model, { signal: work.signal, beforeCall });
    const unwatch = watchForHalt(uid, { runId: body.runId, onHalt: (halt) => work.abort(halt) });
    finish = () => {
      unwatch();
      return settle(caller.tally());
    };
    return caller;
  }

  try {
    await beforeCall();
    yield* answer({ uid, body, takeModel });
  } finally {
    await finish?.().catch((error) => logFailure('An allowance could not be given back', error));
  }
}

/**
 * Makes an HTTP function of `answer({ uid, body, takeModel })`, an async generator of lines.
 * `takeModel(requests)` charges the allowance and is the only way to get a caller of the model.
 */
export function aiEndpoint({ schema, maxBodyBytes, timeoutSeconds, answer }) {
  async function* linesFor(request, work) {
    try {
      const uid = await verifyCaller(request);
      const body = readBody(request, { schema, maxBodyBytes });
      if (body.stopRun) await stopRun(uid, body.stopRun);
      else yield* runLines(answer, { uid, body, work });
      yield { type: 'done' };
    } catch (error) {
      if (error.code !== 'stopped') logFailure('An AI request failed', error);
      const { code, message } = error instanceof AiFailure ? error : new AiFailure('server');
      yield { type: 'error', code, message };
    }
  }

  const options = { ...HOSTING, secrets: [MODEL_API_KEY], timeoutSeconds };
  return onRequest(options, async (request, response) => {
    const write = (text) =>
      response.write(`${response.headersSent ? text : text.padEnd(SNIFFED_BYTES)}\n`);
    function send(line) {
      if (line.type === 'error' && !response.headersSent) {
        response.statusCode = STATUS[line.code] ?? 500;
      }
      write(JSON.stringify(line));
    }

    const work = new AbortController();
    const lastsMs = (timeoutSeconds - CLOSING_SEC) * 1000;
    const deadline = setTimeout(() => work.abort(new AiFailure('model')), lastsMs);
    const heartbeat = setInterval(write, HEARTBEAT_MS, '');
    response.on('close', () => work.abort(new AiFailure('stopped')));
    response.setHeaders(new Map(Object.entries(HEADERS)));
    for await (const line of linesFor(request, work)) send(line);
    clearTimeout(deadline);
    clearInterval(heartbeat);
    response.end();
  });
}
