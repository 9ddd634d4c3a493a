// Shorthands for the tests of generation.
import { BLOCK_ID, factsIn, outlineIn, planIn, startRun, untilRun } from '../../dev/generate.js';
import { inDateOrder } from '../../src/domain/blocks/schedule.js';
import { buildChanges } from '../../src/domain/generation/build.js';
import { outlineRemaining } from '../../src/domain/generation/outlining.js';
import { newItem, numberItems } from '../../src/domain/items/items.js';

export const datesOf = (dated) => dated.map(({ date }) => date);
export const sessionsIn = (stores) => inDateOrder(planIn(stores).sessions);
export const statusIn = (stores) => planIn(stores).block.genStatus;
export const slotDatesIn = (stores, ask) => datesOf(outlineIn(stores, ask).slots);

export async function generate(stores, ask) {
  await startRun(stores, ask);
  return untilRun(stores);
}

export async function retry(stores) {
  await stores.generation.getState().retry(BLOCK_ID);
  return untilRun(stores);
}

const buildOutline = (stores, outline) =>
  stores.records.getState().commit(buildChanges(planIn(stores), { outline, now: stores.now() }));

export const build = (stores, ask) => buildOutline(stores, outlineIn(stores, ask));

export const buildTheRest = (stores) =>
  buildOutline(stores, outlineRemaining(planIn(stores), { facts: factsIn(stores) }));

/** A line as generateBlock would send it for this slot. */
export const sessionLine = (
  { date },
  { exercises = [{ id: 'run', name: 'Run' }], ...more } = {},
) => ({
  type: 'session',
  session: {
    date,
    title: 'Steady work',
    notes: 'Keep it smooth.',
    items: numberItems(exercises.map((exercise) => newItem(exercise, { distanceM: 400 }))),
    ...more,
  },
});

/** An AI service whose lines come from its `answer(request)`, which a test may replace. */
export function scriptedAi(answer = ({ slots }) => slots.map((slot) => sessionLine(slot))) {
  const ai = {
    answer,
    requests: [],
    async *stream(functionName, request, { signal }) {
      ai.requests.push(request);
      yield* ai.answer(request, signal);
    },
  };
  return ai;
}
