// The language model: any server that speaks the chat-completions protocol. A request holds only
// what all of them take: the model's name, alternating messages, `stream`, and tools in chat.
import { EventEmitter } from 'node:events';
import { createOpenAICompatible } from '@ai-sdk/openai-compatible';
import { checkSettings, settingsIn } from './settings.js';

/** What local servers give a model unless they are told otherwise. */
const SMALL_CONTEXT = 4096;
export const LEAST_CONTEXT = 3000;

/**
 * `needs` holds what cannot be common to all servers, as this one turns out to need it:
 * `contextTokens`, `noSystemRole` and `toolsWithoutThinking`. It is replaced, never changed.
 */
export function createModel(given) {
  const settings = checkSettings(given);
  const { baseUrl: baseURL, name, apiKey, contextTokens } = settings;
  return {
    settings,
    chat: createOpenAICompatible({ name: 'model', baseURL, apiKey }).chatModel(name),
    needs: { contextTokens },
    events: new EventEmitter().setMaxListeners(0),
    thinksUntagged: false,
  };
}

let configured = {};

/** One model for the life of the instance, so that what it needs is learnt once. */
export function configuredModel() {
  const settings = settingsIn(process.env);
  const key = JSON.stringify(settings);
  if (configured.key !== key) configured = { key, model: createModel(settings) };
  return configured.model;
}

function learn(model, needs) {
  model.needs = { ...model.needs, ...needs };
  model.events.emit('learnt');
}

/** Ollama drops what does not fit without a word, so it is known by its mark on every chunk. */
export function learnFromChunk(model, chunk) {
  if (chunk?.system_fingerprint === 'fp_ollama' && !model.needs.contextTokens) {
    learn(model, { contextTokens: SMALL_CONTEXT });
  }
}

/** `tokens` is what the refused request was thought to need, its answer included. */
export function learnFromRefusal(model, { details: { why, contextTokens } }, { tokens, tools }) {
  const { needs } = model;
  if (why === 'systemRole' && !needs.noSystemRole) learn(model, { noSystemRole: true });
  if (why === 'reasoning' && tools && !needs.toolsWithoutThinking) {
    learn(model, { toolsWithoutThinking: true });
  }
  if (why !== 'context') return;
  const stated = contextTokens ?? needs.contextTokens ?? SMALL_CONTEXT;
  // A request that should have fitted means that this model's tokens are shorter than we count.
  const room = tokens > stated ? stated : Math.floor(tokens * 0.85);
  if (room >= LEAST_CONTEXT && !(room >= needs.contextTokens))
    learn(model, { contextTokens: room });
}

/** The options of `streamText` that ask this model for this prompt. */
export function requestFor({ chat, needs, settings }, { system, messages, tools }) {
  const [first, ...rest] = messages;
  const reasoningEffort = tools && needs.toolsWithoutThinking ? 'none' : settings.reasoningEffort;
  return {
    model: chat,
    tools,
    providerOptions: { model: { reasoningEffort } },
    ...(needs.noSystemRole
      ? { messages: [{ ...first, content: `${system}\n\n${first.content}` }, ...rest] }
      : { system, messages }),
  };
}
