// A stand-in model of a test's own, reached through the real provider code.
import { STAND_IN } from '../../dev/model/faults.js';
import { startStandIn } from '../../dev/model/standIn.js';
import { createCaller } from '../../functions/src/ai/caller.js';
import { createModel } from '../../functions/src/ai/provider.js';

/** A second's wait takes this long. */
export const SECOND_MS = 5;

/** `newCaller(options)` starts a run, whose failures go to `logged`. */
export async function openModel(t, { settings, ...options } = {}) {
  const { baseUrl, close } = await startStandIn({ minuteMs: 60 * SECOND_MS, ...options });
  t.after(close);
  const model = createModel({ ...STAND_IN, baseUrl, ...settings });
  const logged = [];
  const newCaller = ({ waits, ...more } = {}) =>
    createCaller(model, {
      log: (what, { details }) => logged.push({ what, ...details }),
      waits: { retryMs: SECOND_MS, ...waits },
      ...more,
    });
  return { model, logged, newCaller };
}
