// The AI functions' settings. A deploy asks for the first three; the rest may be left out.
import { defineSecret, defineString } from 'firebase-functions/params';
import mapValues from 'lodash/mapValues.js';
import * as v from 'valibot';
import { AiFailure } from '../../../src/domain/ai/failures.js';

const MODEL_BASE_URL = defineString('MODEL_BASE_URL', {
  description: 'The HTTPS address of a chat-completions API, without /chat/completions',
});
const MODEL_NAME = defineString('MODEL_NAME', { description: 'The model to ask for' });
export const MODEL_API_KEY = defineSecret('MODEL_API_KEY');

/** The environment variable behind each setting. */
export const VARIABLES = {
  baseUrl: MODEL_BASE_URL.name,
  name: MODEL_NAME.name,
  apiKey: MODEL_API_KEY.name,
  concurrency: 'MODEL_CONCURRENCY',
  contextTokens: 'MODEL_CONTEXT_TOKENS',
  reasoningEffort: 'MODEL_REASONING_EFFORT',
  dailyRequests: 'AI_DAILY_REQUESTS',
};

const LOOPBACK = /^(localhost|127(\.\d+){3}|\[::1\])$/;

function isPrivateInTransit(address) {
  if (!URL.canParse(address)) return false;
  const { protocol, hostname } = new URL(address);
  return protocol === 'https:' || (protocol === 'http:' && LOOPBACK.test(hostname));
}

const words = v.pipe(v.string(), v.trim(), v.nonEmpty());
const atLeast = (least) => v.pipe(v.unknown(), v.transform(Number), v.integer(), v.minValue(least));

const Settings = v.object({
  baseUrl: v.pipe(
    words,
    v.check(isPrivateInTransit),
    v.transform((address) => address.replace(/\/chat\/completions\/?$/, '')),
  ),
  name: words,
  apiKey: words,
  concurrency: v.optional(atLeast(1), 32),
  contextTokens: v.optional(atLeast(4000)),
  reasoningEffort: v.optional(v.pipe(words, v.toLowerCase())),
  dailyRequests: v.optional(atLeast(0), 5000),
});

export const settingsIn = (environment) =>
  mapValues(VARIABLES, (variable) => environment[variable] || undefined);

/** The settings with their defaults. Throws an AiFailure whose `param` is the variable at fault. */
export function checkSettings(settings) {
  const { success, output, issues } = v.safeParse(Settings, settings);
  if (success) return output;
  const details = { param: VARIABLES[v.getDotPath(issues[0])] };
  throw Object.assign(new AiFailure('settings'), { details });
}
