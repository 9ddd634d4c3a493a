// Sends pending entries, each in a transaction of its own.
import chunk from 'lodash/chunk.js';
import { inStages } from '../../domain/sync/versions.js';

const AT_ONCE = 12;
const ATTEMPTS = 3;

/** Failures that concern one record. Any other ends the pass. */
const REFUSALS = new Map([
  ['permission-denied', 'refused'],
  ['invalid-argument', 'refused'],
  ['failed-precondition', 'contended'],
  ['already-exists', 'contended'],
  ['aborted', 'contended'],
]);

const metAnother = ({ entry, winner, loser, refusal }) =>
  Boolean(loser || refusal || winner?.writeId !== entry?.record.writeId);

/** Resolves to whether another device turned out to have changed any of these records. */
export async function push(entries, { replica, cloud, errors, serverTime }) {
  // The cap is stored before anything is sent. Capped afresh on each try, an edit from a fast clock
  // whose reply was lost would go on to beat the edits made after it.
  const isEarly = ({ record }) => record.updatedAt <= serverTime;
  const capped = entries
    .filter((entry) => !isEarly(entry))
    .map((entry) => ({ ...entry, record: { ...entry.record, updatedAt: serverTime } }));
  await replica.amend(capped);

  async function send(entry, attempt = 1) {
    try {
      const answer = await cloud.push(entry, { serverTime, profile: replica.profile() });
      if (answer.refusal) replica.markRefused(entry, answer.refusal);
      return { entry, ...answer };
    } catch (error) {
      const refusal = REFUSALS.get(error.code);
      if (refusal === 'contended' && attempt < ATTEMPTS) return send(entry, attempt + 1);
      if (!refusal) return { error };
      if (refusal === 'refused') errors.report(`push/${entry.kind}`, error);
      replica.markRefused(entry, refusal);
      return {};
    }
  }

  let overtaken = false;
  const stages = inStages([...entries.filter(isEarly), ...capped]);
  for (const batch of stages.flatMap((stage) => chunk(stage, AT_ONCE))) {
    const results = await Promise.all(batch.map((entry) => send(entry)));
    const answers = results.filter(({ winner }) => winner);
    await replica.confirm(answers);
    const failure = results.find(({ error }) => error);
    if (failure) throw failure.error;
    overtaken ||= results.some(metAnother);
  }
  return overtaken;
}
