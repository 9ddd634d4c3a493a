// The real servers that the stand-in can be, chosen by the model's name. docs/stand-in.md lists
// them. A refusal gives the body of its 400, or nothing for a request that it takes.

const CHARACTERS_PER_TOKEN = 3.5;

const invalid = (message, more) => ({ error: { message, type: 'invalid_request_error', ...more } });
const schemasIn = ({ tools, response_format }) => JSON.stringify([tools, response_format]);

const tokensIn = ({ messages, tools = [] }) =>
  (messages.map(({ content }) => content).join('').length + JSON.stringify(tools).length) /
  CHARACTERS_PER_TOKEN;

const REFUSALS = {
  maxTokens: (call) =>
    'max_tokens' in call &&
    invalid('max_tokens is not supported with this model.', {
      param: 'max_tokens',
      code: 'unsupported_parameter',
    }),
  maxCompletionTokens: (call) =>
    'max_completion_tokens' in call && { object: 'error', message: 'Extra inputs', code: 400 },
  toolsWithReasoning: (call) =>
    call.tools &&
    call.reasoning_effort !== 'none' &&
    invalid('Function tools with reasoning_effort are not supported.', {
      param: 'reasoning_effort',
    }),
  looseSchema: (call) => /"strict":false/.test(schemasIn(call)) && invalid('strict must be true'),
  blankMessage: ({ messages }) =>
    messages.some(({ content }) => !content.trim()) && invalid('text must not be empty'),
  richSchema: (call) =>
    /"(maxItems|\$schema|additionalProperties)"/.test(schemasIn(call)) && [
      { error: { code: 400, message: 'Invalid argument.', status: 'INVALID_ARGUMENT' } },
    ],
  streamedSchema: (call) =>
    call.stream &&
    call.response_format?.type === 'json_schema' &&
    invalid('json_schema cannot be streamed', { param: 'response_format' }),
  pattern: (call) => /"pattern"/.test(schemasIn(call)) && invalid('Schema conversion failed'),
  repeatedRole: ({ messages }) =>
    messages
      .slice(messages[0].role === 'system' ? 1 : 0)
      .some(({ role }, at) => role !== (at % 2 ? 'assistant' : 'user')) && {
      object: 'error',
      message: 'Conversation roles must alternate',
      code: 400,
    },
};

const noEffortOfNone = (call) =>
  call.reasoning_effort === 'none' &&
  invalid('reasoning_effort does not support none with this model.', { param: 'reasoning_effort' });

const noSystemRole = ({ messages }) =>
  messages[0].role === 'system' && { object: 'error', message: 'System role not supported' };

const noMoreThan = (tokens) => (call) =>
  tokensIn(call) > tokens &&
  invalid('The request exceeds the available context size', {
    type: 'exceed_context_size_error',
    n_ctx: tokens,
  });

/**
 * Beside what it `refuses`, a server may have `contextTokens`, answer `oneAtATime`, `think` aloud,
 * cut answers at `answerTokens`, or have a rate limit.
 */
const REAL_SERVERS = {
  openai: { refuses: [REFUSALS.maxTokens, noEffortOfNone] },
  'openai-newest': { refuses: [REFUSALS.maxTokens, REFUSALS.toolsWithReasoning] },
  anthropic: { refuses: [REFUSALS.looseSchema, REFUSALS.blankMessage], shape: 'chatty' },
  gemini: { refuses: [REFUSALS.richSchema], shape: 'fence', bareToolCalls: true },
  groq: { refuses: [REFUSALS.streamedSchema], shape: 'array' },
  'llama.cpp': {
    refuses: [REFUSALS.pattern, noMoreThan(4096)],
    contextTokens: 4096,
    oneAtATime: true,
  },
  vllm: { refuses: [REFUSALS.repeatedRole, REFUSALS.maxCompletionTokens, noSystemRole] },
  ollama: { contextTokens: 4096, oneAtATime: true, fingerprint: 'fp_ollama', shape: 'flat' },
  reasoning: { thinks: '<think>', answerTokens: 1200 },
  'reasoning-untagged': { thinks: '', toolCallsAsText: true },
  'rate-limited': { hasRateLimit: true },
};

// One server needs an effort of none with tools, which another refuses, so that one refusal is
// kept for calls without them.
const allRefusals = Object.values(REAL_SERVERS)
  .flatMap(({ refuses = [] }) => refuses)
  .map((refusal) =>
    refusal === noEffortOfNone ? (call) => !call.tools && refusal(call) : refusal,
  );

export const SERVERS = {
  'stand-in': {
    ...REAL_SERVERS.gemini,
    ...REAL_SERVERS.anthropic,
    ...REAL_SERVERS['llama.cpp'],
    ...REAL_SERVERS.reasoning,
    ...REAL_SERVERS['rate-limited'],
    refuses: allRefusals,
  },
  ...REAL_SERVERS,
};

/** The call as a server with a small window reads it, and the characters left for its answer. */
export function withinWindow(call, { contextTokens = Infinity, answerTokens = Infinity }) {
  const messages = [...call.messages];
  while (messages.length > 2 && tokensIn({ ...call, messages }) > contextTokens) {
    messages.splice(1, 1);
  }
  const room = Math.min(answerTokens, contextTokens - tokensIn({ ...call, messages }));
  return { messages, room: Math.max(0, Math.floor(room * CHARACTERS_PER_TOKEN)) };
}
