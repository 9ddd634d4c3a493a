// What one caller's use of the model costs: charged up front, and given back for what never came.
import { wrapLanguageModel } from 'ai';
import once from 'lodash/once.js';
import { chargeAllowance, refundAllowance } from './guards.js';
import { logFailure } from './logFailure.js';
import { configuredModel } from './provider.js';

/** Calls `onAnswer` once for each model call in which anything is written, usable or not. */
const noticingAnswers = (onAnswer) => ({
  specificationVersion: 'v3',
  async wrapStream({ doStream }) {
    const { stream, ...call } = await doStream();
    const notice = once(onAnswer);
    const watcher = new TransformStream({
      transform(part, parts) {
        if (part.delta || part.type === 'tool-call') notice();
        parts.enqueue(part);
      },
    });
    return { ...call, stream: stream.pipeThrough(watcher) };
  },
});

export function createMeter(uid) {
  let charge = { requests: 0 };
  let answers = 0;
  return {
    async takeModel(requests) {
      const model = configuredModel();
      charge = await chargeAllowance(uid, requests);
      return wrapLanguageModel({ model, middleware: noticingAnswers(() => (answers += 1)) });
    },

    async refundUnanswered() {
      if (answers >= charge.requests) return;
      await refundAllowance(uid, { ...charge, requests: charge.requests - answers }).catch(
        (error) => logFailure('An allowance could not be given back', error),
      );
    },
  };
}
