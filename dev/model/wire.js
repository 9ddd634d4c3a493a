// Sends an answer as chat-completions events at a given pace, and breaks off where it is asked to.
import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises';

const CHARACTERS_PER_TOKEN = 4;
const EVENTS_PER_SEC = 25;

/** The text of every provider error here. It must never reach the app or a log. */
export const PROVIDER_ERROR = 'upstream detail for account org-7731';

const BREAKS = new Set(['length', 'content_filter', 'error', 'silent', 'drop', 'stall']);

/** Cuts an event after the first byte of each multi-byte character, and before its line ends. */
function splitBytes(event) {
  const bytes = Buffer.from(event);
  const cuts = [...bytes.keys()].filter((at) => bytes[at - 1] >= 0xc0 || at === bytes.length - 9);
  return [0, ...cuts].map((from, index) => bytes.subarray(from, cuts[index]));
}

const AN_ERROR = { error: { message: PROVIDER_ERROR, code: 'asked_for', param: 'messages' } };

export function refuse(response, status, { body = AN_ERROR, retryAfterMs } = {}) {
  if (retryAfterMs) response.setHeader('Retry-After-Ms', retryAfterMs);
  response.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));
}

export async function sendAnswer(response, { answer, fault, server, tokensPerSec, stall }) {
  async function send(data) {
    const event = `data: ${JSON.stringify(data)}\n\n`;
    for (const piece of fault === 'split' ? splitBytes(event) : [event]) {
      response.write(piece);
      await nextTurn();
    }
  }
  const sendDelta = (delta, reason = null) =>
    send({
      object: 'chat.completion.chunk',
      system_fingerprint: server.fingerprint,
      choices: [{ index: 0, delta, finish_reason: reason }],
    });

  async function sendText(text) {
    const characters = [...text];
    const perSec = tokensPerSec * CHARACTERS_PER_TOKEN;
    const size = Math.ceil(perSec / EVENTS_PER_SEC);
    const startedAt = performance.now();
    for (let sent = 0; sent < characters.length && !response.destroyed; sent += size) {
      const piece = characters.slice(sent, sent + size);
      const dueAt = startedAt + ((sent + piece.length) / perSec) * 1000;
      await sleep(Math.max(0, dueAt - performance.now()));
      await sendDelta({ content: piece.join('') });
    }
  }

  async function finish(reason) {
    await sendDelta({}, reason);
    response.end('data: [DONE]\n\n');
  }

  const { text, toolCall, breakAt } = answer;
  const breaks = BREAKS.has(fault) && breakAt !== null;
  response.writeHead(200, { 'Content-Type': 'text/event-stream' });
  await sendDelta({ role: 'assistant' });
  if (breaks) {
    await sendText(text.slice(0, breakAt));
    if (fault === 'length' || fault === 'content_filter') return finish(fault);
    if (fault === 'drop') return response.destroy();
    if (fault === 'error') await send(AN_ERROR);
    if (fault !== 'stall') return response.end();
    await stall();
  }
  await sendText(breaks ? text.slice(breakAt) : text);
  if (!toolCall) return finish('stop');
  const call = { name: toolCall.name, arguments: JSON.stringify(toolCall.input) };
  if (server.bareToolCalls) {
    await sendDelta({ tool_calls: [{ id: '', type: 'function', function: call }] });
    return finish('stop');
  }
  const opening = { ...call, arguments: call.arguments.slice(0, 9) };
  await sendDelta({
    tool_calls: [{ index: 0, id: 'call_1', type: 'function', function: opening }],
  });
  await sendDelta({ tool_calls: [{ index: 0, function: { arguments: call.arguments.slice(9) } }] });
  return finish('tool_calls');
}
