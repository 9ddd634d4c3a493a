// One run's way to the model. It fits each prompt to the server, waits out its limits, and keeps
// count of which tasks (a week, or a reply) cost something and which gave something.
import { EventEmitter, setMaxListeners } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import noop from 'lodash/noop.js';
import uniqBy from 'lodash/uniqBy.js';
import { callOnce } from './callOnce.js';
import { logFailure } from './logFailure.js';
import { ModelFailure } from './modelFailure.js';
import { learnFromRefusal, LEAST_CONTEXT } from './provider.js';
import { firstThatFits, tokensIn } from './tokens.js';

const WAITS = {
  // Some servers send nothing while their model thinks or loads.
  firstWordMs: 180_000,
  nextWordMs: 45_000,
  retryMs: 1000,
  longestRetryMs: 90_000,
};

// Each pause doubles, so a busy server's first four add up to the minute that its limit may last.
const RETRIES = {
  busy: { most: 6, firstPause: 4 },
  down: { most: 2, firstPause: 1 },
  unreachable: { most: 2, firstPause: 1 },
};

/** How long to wait after the `pauses` so far, or null when it is time to give up. */
function nextPause({ details, retryAfterMs }, { pauses, waits }) {
  const { most = 0, firstPause } = RETRIES[details.why] ?? {};
  const pause = Math.max(retryAfterMs ?? firstPause * waits.retryMs, 2 * (pauses.at(-1) ?? 0));
  return pauses.length < most && pause <= waits.longestRetryMs ? pause : null;
}

/** `beforeCall()` is awaited before every request to the model, and throws to forbid it. */
export function createCaller(model, options = {}) {
  const { signal = new AbortController().signal, beforeCall = noop } = options;
  const { log = logFailure } = options;
  const waits = { ...WAITS, ...options.waits };
  const run = new EventEmitter();
  setMaxListeners(0, run, signal);
  const [billed, delivered] = [new Set(), new Set()];
  let heard = 0;
  run.on('heard', () => (heard += 1));
  // A prompt that only just fits is not refused: its answer is cut short. An output cap looks the
  // same, so what this shows holds for the run alone.
  let roomTokens = Infinity;

  // Calls that start together share one check, and so reach the server in the order they were asked.
  let checking = null;
  const mayCall = () =>
    (checking ??= Promise.resolve(beforeCall()).finally(() => (checking = null)));

  async function* ask(prompts, task) {
    let pauses = [];
    let heardBefore = heard;
    for (;;) {
      await mayCall();
      signal.throwIfAborted();
      const { needs } = model;
      const prompt = firstThatFits(
        prompts(),
        Math.min(roomTokens, needs.contextTokens ?? Infinity),
      );
      const call = { task };
      let hasAnswered = false;
      let answer = '';
      try {
        billed.add(call);
        yield { type: 'prompt', prompt };
        for await (const part of callOnce(prompt, { model, run, signal, waits })) {
          hasAnswered = true;
          answer += part.text ?? '';
          yield part;
        }
        return;
      } catch (failure) {
        if (!(failure instanceof ModelFailure)) throw failure;
        if (failure.details.why !== 'outdated') log('A model call failed', failure);
        if (failure.ranOutOfRoom) {
          const used = prompt.tokens - prompt.answerTokens + tokensIn(answer);
          roomTokens = Math.max(LEAST_CONTEXT, used);
        }
        if (hasAnswered || failure.brokeOff) throw failure;
        billed.delete(call);
        if (model.needs === needs) learnFromRefusal(model, failure, prompt);
        if (model.needs !== needs) continue;

        // While the run's other calls are answered, this one is only waiting for its turn.
        if (heard > heardBefore) pauses = [];
        heardBefore = heard;
        const pause = nextPause(failure, { pauses, waits });
        if (pause === null) throw failure;
        pauses.push(pause);
        // Spread out, so that a block's weeks do not all come back at once.
        await sleep(pause * (1 + Math.random() / 5), null, { signal }).catch(noop);
      }
    }
  }

  return {
    concurrency: model.settings.concurrency,
    log,

    /**
     * `prompts()` gives one request at several sizes, fullest first. Yields the `prompt` that is
     * sent, then the parts of `callOnce`. `task` is a week's number, and left out for a reply.
     */
    ask,

    /** Marks a task as having given the athlete something. */
    deliver: (task) => delivered.add(task),

    tally: () => ({ billed: uniqBy([...billed], 'task').length, delivered: delivered.size }),
  };
}
