// Streams a session for each slot of an outline. It saves nothing: the app does.
import { BlockRequest, GENERATION_TIMEOUT_SEC } from '../../src/domain/generation/request.js';
import { weeksOf } from './ai/batches.js';
import { aiEndpoint } from './ai/endpoint.js';
import { writeBlock } from './ai/writeBlock.js';

export const generateBlock = aiEndpoint({
  schema: BlockRequest,
  maxBodyBytes: 512 * 1024,
  timeoutSeconds: GENERATION_TIMEOUT_SEC,
  async *answer({ body, takeModel }) {
    const caller = await takeModel(weeksOf(body).length);
    for await (const { type, session, date } of writeBlock(body, caller)) {
      yield { type, session, date };
    }
  },
});
