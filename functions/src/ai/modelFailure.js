// Why a model call failed, as `details` that are safe to log. `serverSaid` is not: it can quote the prompt.
import attempt from 'lodash/attempt.js';
import { AiFailure } from '../../../src/domain/ai/failures.js';

const BUSY = [429, 503, 529];
const BY_STATUS = { 401: 'key', 402: 'credit', 403: 'key', 404: 'notFound', 413: 'context' };
const BY_WORDS = {
  credit: /insufficient_quota|credit balance/i,
  context: /context.(size|length|window)|maximum model length|prompt is too long/i,
  reasoning: /reasoning.effort/i,
  // Our roles always alternate, so a template that says otherwise has tripped on the system message.
  systemRole: /system role|developer instruction|roles must alternate/i,
  tools: /not support tools|tool.choice|--jinja/i,
  key: /api.key/i,
};
const STATED_CONTEXT = /(?:n_ctx"?:|context (?:length|size) (?:is|of only|of|\())\s*(\d{4,})/i;

/** `details` has `why`, and any of `status`, `code`, `param`, `finishReason` and `contextTokens`. */
export class ModelFailure extends AiFailure {
  constructor(details, { retryAfterMs, serverSaid } = {}) {
    super(details.why === 'busy' ? 'busy' : 'model');
    this.details = details;
    this.retryAfterMs = retryAfterMs;
    this.serverSaid = serverSaid;
  }

  /** Whether the server took the request, so that another like it may fare better. */
  get brokeOff() {
    return ['cutOff', 'silent'].includes(this.details.why);
  }

  get ranOutOfRoom() {
    return this.details.finishReason === 'length';
  }
}

const identifier = (value) => (/^[\w.[\]-]{1,60}$/.test(value ?? '') ? String(value) : undefined);

function retryAfterMsOf({ 'retry-after-ms': ms, 'retry-after': after } = {}) {
  return [Number(ms), after * 1000, Date.parse(after) - Date.now()].find((wait) => wait > 0);
}

function whyOf({ status, words, isConnected }) {
  const said = Object.keys(BY_WORDS).find((why) => BY_WORDS[why].test(words));
  if (BUSY.includes(status) && said !== 'credit') return 'busy';
  if (BY_STATUS[status] ?? said) return BY_STATUS[status] ?? said;
  if (status >= 400) return status >= 500 || status === 408 ? 'down' : 'refused';
  return isConnected ? 'cutOff' : 'unreachable';
}

/** From the SDK's error for a response, or from an error event inside a stream. */
export function failureOf(error, { isConnected }) {
  const body = error.responseBody ? attempt(JSON.parse, error.responseBody) : error;
  // Gemini wraps its error in a list, and vLLM wraps it in nothing.
  const [outer] = [body].flat();
  const { code, type, status: name, param } = outer?.error ?? outer ?? {};
  const status = error.statusCode ?? (Number(code) || undefined);
  const words = error.responseBody ?? (error instanceof Error ? '' : JSON.stringify(error));
  const details = {
    why: whyOf({ status, words, isConnected }),
    status,
    code: [code, type, name, error.cause?.code].filter(isNaN).map(identifier).find(Boolean),
    param: identifier(param),
    contextTokens: Number(STATED_CONTEXT.exec(words)?.[1]) || undefined,
  };
  const retryAfterMs = retryAfterMsOf(error.responseHeaders);
  return new ModelFailure(details, { retryAfterMs, serverSaid: words });
}
