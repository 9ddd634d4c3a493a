// Calls the streamed AI functions as the signed-in athlete.
import debounce from 'lodash/debounce.js';
import { AiFailure } from '../../domain/ai/failures.js';
import { readStreamLines } from '../../domain/ai/streamLines.js';

// The server sends a blank line every 10 s, so this much silence is a dead connection.
const LONGEST_SILENCE_MS = 45_000;

async function* chunksOf(response, onChunk) {
  const reader = response.body.getReader();
  for (let read = await reader.read(); !read.done; read = await reader.read()) {
    onChunk();
    yield read.value;
  }
}

export function createAiService({ functionsUrl, getIdToken }) {
  /** Yields the function's lines. Ends quietly once `signal` aborts, else throws an AiFailure. */
  async function* stream(functionName, body, { signal } = {}) {
    if (signal?.aborted) return;
    const request = new AbortController();
    const hangUp = () => request.abort();
    const hangUpAfterSilence = debounce(hangUp, LONGEST_SILENCE_MS);
    signal?.addEventListener('abort', hangUp);
    try {
      hangUpAfterSilence();
      const response = await fetch(`${functionsUrl}/${functionName}`, {
        method: 'POST',
        headers: {
          Authorization: `Bearer ${await getIdToken()}`,
          'Content-Type': 'application/json',
        },
        body: JSON.stringify(body),
        signal: request.signal,
      });
      if (!response.headers.get('Content-Type')?.includes('ndjson')) throw new AiFailure('server');
      for await (const line of readStreamLines(chunksOf(response, hangUpAfterSilence))) {
        if (signal?.aborted) return;
        yield line;
        // A slow phone working through one large chunk is not a silent server.
        hangUpAfterSilence();
      }
    } catch (error) {
      if (signal?.aborted) return;
      throw error instanceof AiFailure ? error : new AiFailure('network');
    } finally {
      signal?.removeEventListener('abort', hangUp);
      hangUpAfterSilence.cancel();
      hangUp();
    }
  }

  return { stream };
}
