// The stand-in model: a chat-completions server, so the real provider code runs in development.
import { EventEmitter, once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import memoize from 'lodash/memoize.js';
import { HOST, PORTS } from '../ports.js';
import { answerBlock } from './blockAnswer.js';
import { answerCoach } from './coach.js';
import { MODEL_TAG, readModelTag } from './faults.js';
import { refuse, sendAnswer } from './wire.js';

const TOKENS_PER_SEC = process.env.STAND_IN_TOKENS_PER_SEC ?? 400;

const watchOf = memoize(() => {
  const events = new EventEmitter();
  return { calls: [], isLifted: false, events, lifted: once(events, 'lift') };
});

function answerChat({ messages, tools }) {
  const untagged = messages.map((message) =>
    message.role === 'user'
      ? { ...message, content: message.content.replace(MODEL_TAG, '') }
      : message,
  );
  const { text = '', toolCall } = answerCoach({ messages: untagged, tools });
  return { text, toolCall, breakAt: Math.ceil(text.length / 2) };
}

async function complete(request, response) {
  const call = await json(request);
  const { content } = call.messages.findLast(({ role }) => role === 'user');
  const tag = readModelTag(content);
  const watch = watchOf(tag.key);
  if (tag.key) watch.calls.push(call);
  const wishes = watch.isLifted ? { pace: tag.pace } : tag;
  if (/^\d{3}$/.test(wishes.fault)) return refuse(response, Number(wishes.fault));
  return sendAnswer(response, {
    answer: call.tools ? answerChat(call) : answerBlock(JSON.parse(content), wishes),
    fault: wishes.fault,
    tokensPerSec: Number(wishes.pace ?? TOKENS_PER_SEC),
    lifted: watch.lifted,
  });
}

async function route(request, response) {
  if (request.url === '/v1/chat/completions') return complete(request, response);
  const [, key] = /^\/v1\/tags\/(\w+)$/.exec(request.url) ?? [];
  if (!key) return refuse(response, 404);
  const watch = watchOf(key);
  if (request.method === 'DELETE') {
    watch.isLifted = true;
    watch.events.emit('lift');
  }
  return response.end(JSON.stringify(watch.calls));
}

createServer((request, response) =>
  route(request, response).catch((error) => {
    console.error(error);
    response.destroy();
  }),
).listen(PORTS.model, HOST);
