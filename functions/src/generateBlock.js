// Streams a session for each slot of an outline. It saves nothing: the app does.
import { defineInt } from 'firebase-functions/params';
import { AiFailure } from '../../src/domain/ai/failures.js';
import { BlockRequest, GENERATION_TIMEOUT_SEC } from '../../src/domain/generation/request.js';
import { aiEndpoint } from './ai/endpoint.js';
import { DEFAULT_CONCURRENCY, weeksOf, writeBlock } from './ai/writeBlock.js';

const MODEL_CONCURRENCY = defineInt('MODEL_CONCURRENCY', {
  default: DEFAULT_CONCURRENCY,
  description: 'How many weeks of one block the model writes at once',
});

export const generateBlock = aiEndpoint({
  schema: BlockRequest,
  maxBodyBytes: 512 * 1024,
  timeoutSeconds: GENERATION_TIMEOUT_SEC,
  async *answer({ body, signal, takeModel }) {
    const model = await takeModel(weeksOf(body).length);
    const concurrency = Math.max(1, MODEL_CONCURRENCY.value());
    let answered = 0;
    for await (const { type, session, date } of writeBlock(body, { model, concurrency, signal })) {
      answered += 1;
      yield { type, session, date };
    }
    if (answered < body.slots.length) throw new AiFailure('model');
  },
});
