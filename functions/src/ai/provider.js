// The language model: any server that speaks the chat-completions protocol.
import { createOpenAICompatible } from '@ai-sdk/openai-compatible';
import { streamText } from 'ai';
import { defineSecret, defineString } from 'firebase-functions/params';
import * as v from 'valibot';
import { AiFailure } from '../../../src/domain/ai/failures.js';
import { logFailure } from './logFailure.js';

const MODEL_BASE_URL = defineString('MODEL_BASE_URL', {
  description: 'The HTTPS address of a chat-completions API, without /chat/completions',
});
const MODEL_NAME = defineString('MODEL_NAME', { description: 'The model to ask for' });
export const MODEL_API_KEY = defineSecret('MODEL_API_KEY');

const CALL_TIMEOUT_MS = 120_000;
const LOOPBACK = /^(localhost|127(\.\d+){3}|\[::1\])$/;

function isPrivateInTransit(address) {
  if (!URL.canParse(address)) return false;
  const { protocol, hostname } = new URL(address);
  return protocol === 'https:' || (protocol === 'http:' && LOOPBACK.test(hostname));
}

const ModelSettings = v.object({
  baseUrl: v.pipe(v.string(), v.check(isPrivateInTransit)),
  name: v.pipe(v.string(), v.nonEmpty()),
  apiKey: v.pipe(v.string(), v.nonEmpty()),
});

export function createModel(settings) {
  if (!v.is(ModelSettings, settings)) {
    throw new AiFailure('settings', 'AI is not set up on this server yet.');
  }
  return createOpenAICompatible({
    name: 'model',
    baseURL: settings.baseUrl,
    apiKey: settings.apiKey,
    supportsStructuredOutputs: true,
  }).chatModel(settings.name);
}

export const configuredModel = () =>
  createModel({
    baseUrl: MODEL_BASE_URL.value(),
    name: MODEL_NAME.value(),
    apiKey: MODEL_API_KEY.value(),
  });

/** `streamText` with a time limit. Its streams end quietly on failure: see `assertFinished`. */
export const callModel = (options) =>
  streamText({
    timeout: CALL_TIMEOUT_MS,
    // Strict mode would make the model spell out every unused field as null.
    providerOptions: { model: { strictJsonSchema: false } },
    onError: ({ error }) => logFailure('A model call failed', error),
    ...options,
  });

/** Throws unless the model ended this call of its own accord. */
export async function assertFinished(call) {
  const reason = await call.finishReason.then(String, () => 'error');
  if (reason !== 'stop' && reason !== 'tool-calls') throw new AiFailure('model');
}
