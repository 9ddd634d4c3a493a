// Shorthands for the tests of generation.
import { BLOCK_ID, outlineIn, planIn, startRun, untilRun } from '../../dev/generate.js';
import { inDateOrder } from '../../src/domain/blocks/schedule.js';
import { newItem, numberItems } from '../../src/domain/items/items.js';

export const datesOf = (dated) => dated.map(({ date }) => date);
export const sessionsIn = (stores) => inDateOrder(planIn(stores).sessions);
export const statusIn = (stores) => planIn(stores).block.genStatus;
export const slotDatesIn = (stores, ask) =>
  outlineIn(stores, ask).openings.map(({ slot }) => slot.date);

export async function generate(stores, ask) {
  await startRun(stores, ask);
  return untilRun(stores);
}

export async function retry(stores) {
  await stores.generation.getState().retry(BLOCK_ID);
  return untilRun(stores);
}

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
