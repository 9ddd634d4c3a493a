// What both AI functions share: the guards, and an answer in lines that always has a closing line.
import { onRequest } from 'firebase-functions/v2/https';
import { AiFailure } from '../../../src/domain/ai/failures.js';
import { readBody, requireConsent, verifyCaller } from './guards.js';
import { logFailure } from './logFailure.js';
import { createMeter } from './meter.js';
import { MODEL_API_KEY } from './provider.js';

const HEARTBEAT_MS = 10_000;
const CLOSING_SEC = 10;

const STATUS = {
  invalid: 400,
  signedOut: 401,
  closed: 403,
  consent: 403,
  tooLarge: 413,
  allowance: 429,
  model: 502,
};

/**
 * Makes an HTTP function of `answer({ uid, body, signal, takeModel })`, an async generator of lines.
 * `takeModel(requests)` charges the allowance and is the only way to get the model. A caller's abort
 * may never arrive, so `signal` also ends the work just before the function's own timeout.
 */
export function aiEndpoint({ schema, maxBodyBytes, timeoutSeconds, answer }) {
  async function* linesFor(request, signal) {
    let meter = null;
    try {
      const uid = await verifyCaller(request);
      const body = readBody(request, { schema, maxBodyBytes });
      await requireConsent(uid);
      meter = createMeter(uid);
      yield* answer({ uid, body, signal, takeModel: meter.takeModel });
      yield { type: 'done' };
    } catch (error) {
      logFailure('An AI request failed', error);
      // A call that the athlete stopped has been paid for, though it wrote nothing.
      if (!signal.aborted) await meter?.refundUnanswered();
      const { code, message } = error instanceof AiFailure ? error : new AiFailure('server');
      yield { type: 'error', code, message };
    }
  }

  const options = { cors: true, memory: '512MiB', secrets: [MODEL_API_KEY], timeoutSeconds };
  return onRequest(options, async (request, response) => {
    const work = new AbortController();
    const deadline = setTimeout(() => work.abort(), (timeoutSeconds - CLOSING_SEC) * 1000);
    const heartbeat = setInterval(() => response.write('\n'), HEARTBEAT_MS);
    response.on('close', () => work.abort());
    response.setHeader('Content-Type', 'application/x-ndjson; charset=utf-8');
    response.setHeader('Cache-Control', 'no-store, no-transform');
    for await (const line of linesFor(request, work.signal)) {
      if (line.type === 'error' && !response.headersSent) {
        response.statusCode = STATUS[line.code] ?? 500;
      }
      response.write(`${JSON.stringify(line)}\n`);
    }
    clearTimeout(deadline);
    clearInterval(heartbeat);
    response.end();
  });
}
