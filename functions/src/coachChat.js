// Answers a chat message from the athlete's own data. It proposes; only the app writes.
import { ChatRequest } from '../../src/domain/chat/request.js';
import { aiEndpoint } from './ai/endpoint.js';
import { answerMessage } from './coach/answer.js';
import { athleteReader } from './coach/athleteReader.js';

export const coachChat = aiEndpoint({
  schema: ChatRequest,
  maxBodyBytes: 200_000,
  timeoutSeconds: 300,
  answer: ({ uid, body, takeModel }) =>
    answerMessage(body, { reader: athleteReader(uid, body), takeModel, now: Date.now() }),
});
