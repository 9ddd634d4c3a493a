// Calls the streamed AI functions as the signed-in athlete.
import debounce from 'lodash/debounce.js';
import noop from 'lodash/noop.js';
import uniqueId from 'lodash/uniqueId.js';
import { AiFailure } from '../../domain/ai/failures.js';
import { readStreamLines } from '../../domain/ai/streamLines.js';

// The server sends a blank line every 10 s, so this much silence is a dead connection.
const LONGEST_SILENCE_MS = 45_000;

const DEAD_SIGN_IN = ['auth/user-token-expired', 'auth/user-disabled', 'auth/invalid-user-token'];

function failureOf(error) {
  if (error instanceof AiFailure) return error;
  return new AiFailure(DEAD_SIGN_IN.includes(error.code) ? 'signedOut' : 'network');
}

async function* chunksOf(response, onChunk) {
  const reader = response.body.getReader();
  for (let read = await reader.read(); !read.done; read = await reader.read()) {
    onChunk();
    yield read.value;
  }
}

export function createAiService({ functionsUrl, getIdToken }) {
  const post = (functionName, { token, body, signal }) =>
    fetch(`${functionsUrl}/${functionName}`, {
      method: 'POST',
      headers: { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
      signal,
    });

  /**
   * Yields the function's lines. Ends quietly once `signal` aborts, else throws an AiFailure.
   * Hanging up does not reach the function, so a run that is left unfinished is told to stop.
   */
  async function* stream(functionName, body, { signal } = {}) {
    if (signal?.aborted) return;
    const runId = uniqueId(`${Date.now()}-`);
    const request = new AbortController();
    let token = null;
    let isRunning = false;

    function hangUp() {
      request.abort();
      // If this is lost too, the run ends by itself and costs no more than a finished one.
      if (isRunning) post(functionName, { token, body: { stopRun: runId } }).catch(noop);
      isRunning = false;
    }

    const hangUpAfterSilence = debounce(hangUp, LONGEST_SILENCE_MS);
    signal?.addEventListener('abort', hangUp);
    try {
      hangUpAfterSilence();
      token = await getIdToken();
      isRunning = !request.signal.aborted;
      const response = await post(functionName, {
        token,
        body: { ...body, runId },
        signal: request.signal,
      });
      if (!response.headers.get('Content-Type')?.includes('ndjson')) throw new AiFailure('server');
      for await (const line of readStreamLines(chunksOf(response, hangUpAfterSilence))) {
        if (signal?.aborted) return;
        yield line;
        // A slow phone working through one large chunk is not a silent server.
        hangUpAfterSilence();
      }
      isRunning = false;
    } catch (error) {
      if (signal?.aborted) return;
      const failure = failureOf(error);
      isRunning &&= failure.code === 'network';
      throw failure;
    } finally {
      signal?.removeEventListener('abort', hangUp);
      hangUpAfterSilence.cancel();
      hangUp();
    }
  }

  return { stream };
}
