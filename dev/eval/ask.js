// Runs the AI functions' own pipelines without Firebase, and gathers what the app would receive.
import { writeBlock } from '../../functions/src/ai/writeBlock.js';
import { answerMessage } from '../../functions/src/coach/answer.js';
import { AiFailure } from '../../src/domain/ai/failures.js';
import { asRead, chatAthlete } from './chatAthlete.js';
import { TODAY } from './chatCases.js';

async function gather(stream) {
  const lines = [];
  try {
    for await (const line of stream) lines.push(line);
    return { lines, failure: null };
  } catch (failure) {
    if (!(failure instanceof AiFailure)) throw failure;
    return { lines, failure };
  }
}

/** The `written` lines in date order, the `skipped` dates, and any `failure`. */
export async function askForBlock(request, caller) {
  const { lines, failure } = await gather(writeBlock(request, caller));
  const written = lines.filter(({ session }) => session);
  return {
    written: written.sort((a, b) => a.session.date.localeCompare(b.session.date)),
    skipped: lines.flatMap(({ date }) => date ?? []),
    failure,
  };
}

/** The reply's `text`, `action` and `failure`, and all of its `lines`. */
export async function askCoach(message, caller, { changes, turns = [] } = {}) {
  const request = { today: TODAY, message, turns };
  const athlete = asRead(changes ?? chatAthlete({ today: TODAY }), request);
  let usedModel = false;
  const { lines, failure } = await gather(
    answerMessage(athlete, {
      reader: { basics: () => athlete, training: () => athlete },
      now: athlete.now,
      takeModel() {
        usedModel = true;
        return caller;
      },
    }),
  );
  const retractedAt = lines.findLastIndex(({ type }) => type === 'retract');
  const kept = lines.filter(({ type }, at) => type === 'advice' || at > retractedAt);
  return {
    text: kept.map(({ text = '' }) => text).join(''),
    action: lines.find(({ type }) => type === 'action')?.proposedAction ?? null,
    lines,
    usedModel,
    failure,
  };
}
