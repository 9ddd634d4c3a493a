// Generates a block for each of a dozen athletes with the configured model, and counts the plan
// rules that its sessions break as written and as saved.
import countBy from 'lodash/countBy.js';
import sumBy from 'lodash/sumBy.js';
import { correctWork } from '../../src/domain/generation/correct.js';
import { plannedSessionOf } from '../../src/domain/generation/sessions.js';
import {
  buildLibrary,
  exerciseFromAi,
  BUILT_IN_LIBRARY,
} from '../../src/domain/library/library.js';
import { checkPlan } from '../../src/domain/plan/planCheck.js';
import { askForBlock } from './ask.js';
import { ATHLETES, requestFor } from './blockAthletes.js';

// A fixed Monday, so that two runs or two models get the same outlines.
const START_DATE = '2027-01-11';

function libraryWith(sessions) {
  const added = sessions
    .flatMap(({ items }) => items)
    .filter(({ exerciseId }) => !BUILT_IN_LIBRARY.has(exerciseId));
  return buildLibrary(added.map(({ exerciseName }) => exerciseFromAi(exerciseName, { now: 0 })));
}

async function evalAthlete(athlete, newCaller) {
  const request = requestFor(athlete, START_DATE);
  const { options, slots, units } = request;
  const slotOf = ({ date }) => slots.find((slot) => slot.date === date);
  const { written: lines } = await askForBlock(request, newCaller());

  const sessions = lines.map(({ session }) =>
    plannedSessionOf(session, { blockId: 'eval', slot: slotOf(session) }),
  );
  const library = libraryWith(sessions);
  const block = { startDate: options.startDate, endDate: options.endDate, source: 'ai' };
  return {
    name: athlete.name,
    expected: slots.length,
    written: sessions.length,
    before: lines.flatMap(({ breaches }) => breaches),
    after: sessions.flatMap(
      (session) => correctWork(session, { slot: slotOf(session), options, library }).breaches,
    ),
    findings: checkPlan({ block, sessions, library, units, options }),
  };
}

const rowOf = (results) => ({
  sessions: `${sumBy(results, 'written')} of ${sumBy(results, 'expected')}`,
  'breaches as written': sumBy(results, 'before.length'),
  'after correction': sumBy(results, 'after.length'),
  'Plan check findings': sumBy(results, 'findings.length'),
});

export async function evalBlocks(newCaller) {
  const results = [];
  for (const athlete of ATHLETES) results.push(await evalAthlete(athlete, newCaller));
  const isWhole = results.every(({ written, expected }) => written === expected);
  return { total: rowOf(results), isWhole, print: () => print(results) };
}

function print(results) {
  console.table({
    ...Object.fromEntries(results.map((result) => [result.name, rowOf([result])])),
    All: rowOf(results),
  });
  const [before, after] = ['before', 'after'].map((when) =>
    countBy(
      results.flatMap((result) => result[when]),
      'rule',
    ),
  );
  for (const rule of Object.keys({ ...before, ...after })) {
    console.log(`${rule}: ${before[rule] ?? 0} as written, ${after[rule] ?? 0} after correction`);
  }
  for (const { name, findings } of results) {
    for (const { rule, message } of findings) console.log(`${name}: ${message} (${rule})`);
  }
}
