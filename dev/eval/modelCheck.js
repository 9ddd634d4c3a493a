// Asks a model for one week, one reply and one tool call, all about a made-up athlete.
import compact from 'lodash/compact.js';
import uniq from 'lodash/uniq.js';
import { createCaller } from '../../functions/src/ai/caller.js';
import { createModel } from '../../functions/src/ai/provider.js';
import { shorten } from '../../src/domain/ai/shorten.js';
import { askCoach, askForBlock } from './ask.js';
import { ATHLETES, requestFor } from './blockAthletes.js';

const LARGER_MODEL = 'Choose a larger instruction-tuned model in MODEL_NAME.';
const LESS_THINKING = 'set MODEL_REASONING_EFFORT to low or none';

/** By the `why` of a failure: what happened, then what to change. */
const ADVICE = {
  key: 'The server refused the key. Check MODEL_API_KEY, and that it may use this model.',
  credit: 'The provider’s account has no credit. Add some, or raise its spending limit.',
  notFound:
    'The server knows no such model or address. Check MODEL_NAME, and that MODEL_BASE_URL ends ' +
    'where /chat/completions would begin, usually in /v1.',
  unreachable: 'The server did not answer. Check MODEL_BASE_URL, and that the server is running.',
  down: 'The server failed three times running. Look at its status page or its log.',
  busy: 'The server stayed over its rate limit. Raise the limit, or lower MODEL_CONCURRENCY.',
  context: 'The prompt does not fit. Give the model a context of at least 4,096 tokens.',
  reasoning:
    'The server refused this reasoning effort. Change MODEL_REASONING_EFFORT, or unset it.',
  tools:
    'The server does not take tools for this model. Choose one that calls tools; start vLLM with ' +
    '--enable-auto-tool-choice and a --tool-call-parser, and llama.cpp with --jinja.',
  silent: `The server fell silent. Use a faster model, or ${LESS_THINKING}.`,
  cutOff:
    'The answer was cut off, or was not a chat-completions stream. Check MODEL_BASE_URL, raise ' +
    `the server’s context or output limit, or ${LESS_THINKING}.`,
  empty: `The model’s answer held no session. ${LARGER_MODEL}`,
  noCard: `The model’s tool call could not be made into a card. ${LARGER_MODEL}`,
};
const REFUSED = 'The server refused the request. Check that MODEL_NAME is a streaming chat model.';

const SETTING_RULES = {
  MODEL_BASE_URL: 'an https address, or an http one on this machine',
  MODEL_CONTEXT_TOKENS: 'a whole number, 4000 or more',
  MODEL_CONCURRENCY: 'a whole number, 1 or more',
  AI_DAILY_REQUESTS: 'a whole number',
};

/** Each gives what it `found`, and whether that `works`. */
const STEPS = {
  async 'One week'(caller) {
    const block = requestFor(ATHLETES[0], '2027-01-11');
    const slots = block.slots.filter(({ week }) => week === 6);
    const { written } = await askForBlock({ ...block, slots }, caller);
    const corrected = written.filter(({ breaches }) => breaches.length > 0).length;
    const found = `${written.length} of ${slots.length} sessions, ${corrected} corrected`;
    return { found, works: written.length === slots.length };
  },

  async 'One reply'(caller) {
    const { text, failure } = await askCoach('What have I got on today?', caller);
    const found = text ? `“${shorten(text.replace(/\s+/g, ' '), 80)}”` : 'no reply';
    return { found, works: !failure && /repeats|1,?000|1 ?km/i.test(text) };
  },

  async 'One tool call'(caller) {
    const { action } = await askCoach('Yesterday’s row was 4:09, not 4:12', caller);
    const works = action?.before?.id === 'ergs' && action.after?.items[0].durationSec === 249;
    return { found: works ? 'the right card' : `${action ? 'the wrong' : 'no'} card`, works };
  },
};

function explain(failures, { apiKey }) {
  const { details, serverSaid } = failures.findLast((each) => each.details.why) ?? {};
  const reasons = uniq(failures.flatMap((each) => each.details.reasons ?? []));
  if (reasons.length) return [`Sessions broke these rules twice: ${reasons}. ${LARGER_MODEL}`];
  if (!details) return [`The model answered, but not as it was asked. ${LARGER_MODEL}`];
  const { why, status, code, param, finishReason } = details;
  const facts = Object.entries({ status, code, parameter: param, 'finish reason': finishReason });
  return compact([
    ADVICE[why] ?? REFUSED,
    facts.flatMap(([name, value]) => (value ? `${name} ${value}` : [])).join(', '),
    serverSaid && `The server said: ${shorten(serverSaid.replaceAll(apiKey, '…'), 400)}`,
  ]);
}

const notesOn = ({ needs, settings, thinksUntagged }) =>
  compact([
    needs.contextTokens !== settings.contextTokens &&
      `Prompts were cut to ${needs.contextTokens} tokens, so the coach sees only the last few ` +
        'logs. Give the model 32,768 and set MODEL_CONTEXT_TOKENS to match. If the server answers ' +
        'one call at a time, set MODEL_CONCURRENCY=1 so that chat never waits behind a block.',
    needs.toolsWithoutThinking &&
      'This model takes tools only without reasoning, so chat asks for no reasoning.',
    needs.noSystemRole && 'This model has no system role, so instructions go in the first message.',
    thinksUntagged &&
      'The server sends thinking with no opening tag, so replies wait for its end. Turn on its ' +
        'reasoning parser.',
  ]);

/** Says a line for each step, and resolves to whether all three worked. */
export async function checkModel(settings, { say, waits }) {
  let model;
  try {
    model = createModel(settings);
  } catch ({ details: { param } }) {
    say(`✗ ${param} must be ${SETTING_RULES[param] ?? 'set'}.`);
    return false;
  }
  say(`Checking ${model.settings.name} at ${new URL(model.settings.baseUrl).origin}`);
  let allWork = true;
  for (const [name, step] of Object.entries(STEPS)) {
    const failures = [];
    const startedAt = performance.now();
    // A refusal that the pipeline learnt from is not what went wrong.
    const forget = () => failures.splice(0);
    model.events.on('learnt', forget);
    const { found, works } = await step(
      createCaller(model, {
        waits,
        log(what, failure) {
          if (failure.code === 'busy') say('  The server is over its rate limit. Waiting…');
          failures.push(failure);
        },
      }),
    );
    model.events.off('learnt', forget);
    const seconds = ((performance.now() - startedAt) / 1000).toFixed(1);
    say(`${works ? '✓' : '✗'} ${name}: ${found} (${seconds} s)`);
    for (const line of works ? [] : explain(failures, settings)) say(`  ${line}`);
    allWork &&= works;
  }
  for (const note of notesOn(model)) say(`Note: ${note}`);
  return allWork;
}
