// A request's block as the app would save it, through everything in generation but the network.
import groupBy from 'lodash/groupBy.js';
import * as v from 'valibot';
import { writeSessions } from '../../dev/model/sessions.js';
import { readAnswer } from '../../src/domain/generation/answer.js';
import { briefOf } from '../../src/domain/generation/brief.js';
import { plannedSessionOf } from '../../src/domain/generation/sessions.js';
import { BUILT_IN_LIBRARY as library } from '../../src/domain/library/library.js';
import { isHardKind, SLOT_KINDS } from '../../src/domain/plan/kinds.js';
import { Slot } from '../../src/domain/plan/outlineSchemas.js';

/** An hour's slot that asks for nothing but these `values`. */
export const slotWith = (kind, values) =>
  v.parse(Slot, {
    ...{ date: '2027-01-11', week: 1, phase: 'build', deload: false, minutes: 60, runM: 0 },
    ...{ strength: 'none', stations: [], paces: null, loadsKg: {}, stationSec: {} },
    ...{ ...SLOT_KINDS[kind], kind, hard: isHardKind(kind) },
    ...values,
  });

/** The arguments of `checkPlan`, with the `breaches` found in the sessions as written. */
export function generatedBlock(request) {
  const { options, slots, units } = request;
  const answers = Object.values(groupBy(slots, 'week')).flatMap((week) =>
    writeSessions(briefOf(request, { slots: week })),
  );
  const read = slots.map((slot, index) => {
    const { session, breaches, problem } = readAnswer(answers[index], { slot, options, library });
    if (!session) throw new Error(`The ${slot.kind} of ${slot.date} is unusable: ${problem}`);
    return { breaches, session: plannedSessionOf(session, { blockId: 'b', slot }) };
  });
  return {
    block: { id: 'b', startDate: options.startDate, endDate: options.endDate, source: 'ai' },
    sessions: read.map(({ session }) => session),
    breaches: read.flatMap(({ breaches }) => breaches),
    library,
    units,
    options,
  };
}
