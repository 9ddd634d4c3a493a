// The stand-in model: a chat-completions server, so the real provider code runs in development.
import { EventEmitter, once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import attempt from 'lodash/attempt.js';
import memoize from 'lodash/memoize.js';
import noop from 'lodash/noop.js';
import { HOST } from '../ports.js';
import { answerBlock } from './blockAnswer.js';
import { answerCoach } from './coach.js';
import { MODEL_TAG, readModelTag } from './faults.js';
import { SERVERS, withinWindow } from './servers.js';
import { createTraffic } from './traffic.js';
import { refuse, sendAnswer } from './wire.js';

/** What a thinking stand-in thinks. It must never reach the app. */
export const THOUGHT = 'Okay, the user wants {"date":"this"}. Mulling it over in private.';

/** The app's JSON, which follows the instructions when a server has no system role. */
export const dataIn = ({ content }) =>
  attempt(JSON.parse, content.slice(content.lastIndexOf('\n') + 1));

function answerByRule({ messages, tools }, wishes) {
  const [first, ...turns] = messages.filter(({ role }) => role !== 'system');
  const data = dataIn(first);
  // A small window drops the oldest message without a word.
  if (data instanceof Error) return { text: 'I know nothing about your training.' };
  if (!tools) return answerBlock(data, wishes);
  const said = turns.map(({ content }) => content.replace(MODEL_TAG, ''));
  const { text = '', toolCall } = answerCoach(said, data);
  return { text, toolCall, breakAt: Math.ceil(text.length / 2) };
}

function inServersManner({ text = '', toolCall, breakAt = null }, { server, room, fault }) {
  const thinking = server.thinks === undefined ? '' : `${server.thinks}${THOUGHT}\n</think>\n\n`;
  const spelt = server.toolCallsAsText && toolCall;
  const call = spelt && JSON.stringify({ name: toolCall.name, arguments: toolCall.input });
  const whole = thinking + text + (spelt ? `\n<tool_call>\n${call}\n</tool_call>` : '');
  if (whole.length > room) return { answer: { text: whole, breakAt: room }, fault: 'length' };
  const answer = {
    text: whole,
    toolCall: spelt ? null : toolCall,
    breakAt: breakAt === null ? null : thinking.length + breakAt,
  };
  return { answer, fault };
}

/**
 * Resolves to its { baseUrl, close } once it listens. `answerOf(call, wishes)` gives the
 * { text, toolCall } to send, and a test may lower the rate limit or shorten its minute.
 */
export async function startStandIn(options = {}) {
  const { port = 0, tokensPerSec = 1e6, answerOf = answerByRule } = options;
  const { callsPerMinute = 60, minuteMs = 60_000 } = options;
  const watchOf = memoize(() => {
    const events = new EventEmitter();
    return { calls: [], isLifted: false, events, lifted: once(events, 'lift') };
  });
  // Calls with one tag have a server to themselves, so that tests side by side never share a queue.
  const trafficOf = memoize(() => createTraffic({ callsPerMinute, minuteMs }), JSON.stringify);

  async function complete(request, response) {
    const call = await json(request);
    const tag = readModelTag(call.messages.at(-1).content);
    const server = SERVERS[tag.server ?? call.model] ?? SERVERS['stand-in'];
    const body = server.refuses?.map((refusal) => refusal(call)).find(Boolean);
    if (body) return refuse(response, 400, { body });
    const traffic = trafficOf(tag);
    if (server.hasRateLimit && traffic.isOverLimit()) return refuse(response, 429);

    const watch = watchOf(tag.key);
    if (tag.key) watch.calls.push(call);
    const wishes = { shape: server.shape, ...(watch.isLifted ? { pace: tag.pace } : tag) };
    const { fault, pace = tokensPerSec } = wishes;
    if (/^\d{3}$/.test(fault)) return refuse(response, Number(fault), { retryAfterMs: 5 });

    const leaveQueue = server.oneAtATime ? await traffic.takeTurn() : noop;
    try {
      const { messages, room } = withinWindow(call, server);
      const written = await answerOf({ ...call, messages }, wishes);
      return await sendAnswer(response, {
        ...inServersManner(written, { server, room, fault }),
        server,
        tokensPerSec: Number(pace),
        // It is the connection that stalls. The server goes on to its next call.
        stall() {
          leaveQueue();
          return watch.lifted;
        },
      });
    } finally {
      leaveQueue();
    }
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

  const listener = createServer((request, response) =>
    route(request, response).catch((error) => {
      if (!request.errored) console.error(error);
      response.destroy();
    }),
  );
  await once(listener.listen(port, HOST), 'listening');
  return {
    baseUrl: `http://${HOST}:${listener.address().port}/v1`,
    close: () => listener.close().closeAllConnections(),
  };
}
