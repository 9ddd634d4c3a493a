// One reply, as lines: any safety advice first, then text, then at most one checked proposal.
import uniqWith from 'lodash/uniqWith.js';
import isEqual from 'lodash/isEqual.js';
import { AiFailure } from '../../../src/domain/ai/failures.js';
import { safetyAdvice } from '../../../src/domain/health/safety.js';
import { readLogMessage } from '../../../src/domain/parsing/logMessage.js';
import { coachPrompts } from './prompt.js';
import { proposeFromCall, proposeReading } from './proposals.js';
import { Refusal } from './refusal.js';
import { callsInText, surelyWords } from './textCalls.js';

const ONE_AT_A_TIME = 'I make one change at a time. Here is the first; ask again for the rest.';
// Nothing is done until the athlete confirms, whatever the model says beside its card.
const CLAIMS_IT_IS_DONE =
  /(^|[.!] |\bI(['’]ve| have)? |\b(has|have) been )(logged|saved|deleted|removed|updated|changed|added|moved|swapped|skipped|shortened|eased|done)\b/i;

const paragraph = (text) => ({ type: 'text', text: `\n\n${text}` });

function proposalLine(propose) {
  try {
    return { type: 'action', proposedAction: propose() };
  } catch (error) {
    if (error instanceof Refusal) return paragraph(error.message);
    throw error;
  }
}

/** A reply that its prompt left no room for is taken back, and asked for with a smaller one. */
async function* askModel(caller, athlete) {
  const ask = () => caller.ask(() => coachPrompts(athlete));
  try {
    yield* ask();
  } catch (error) {
    if (!error.ranOutOfRoom) throw error;
    yield { type: 'retract' };
    yield* ask();
  }
}

/** Yields the model's words as they come, and gives all those `words` and its tool `calls`. */
async function* streamReply(parts) {
  const calls = [];
  let [text, shown] = ['', ''];

  function* show(words) {
    if (words.length > shown.length) yield { type: 'text', text: words.slice(shown.length) };
    shown = words;
  }

  for await (const part of parts) {
    if (part.type === 'tool-call') calls.push({ toolName: part.toolName, input: part.input });
    if (part.type === 'text') yield* show(surelyWords((text += part.text)));
    if (part.type === 'retract') {
      [text, shown] = ['', ''];
      yield part;
    }
  }
  const written = callsInText(text.slice(shown.length));
  if (written.length === 0) yield* show(text);
  return { words: shown.trim(), calls: uniqWith([...calls, ...written], isEqual) };
}

/** `reader` is an athleteReader, and `takeModel(requests)` gives a caller at that cost. */
export async function* answerMessage(request, { reader, takeModel, now }) {
  const advice = safetyAdvice(request.message);
  if (advice) yield { type: 'advice', text: advice };

  const basics = { ...request, ...(await reader.basics()), now };
  const reading = readLogMessage(request.message, basics);
  if (reading) {
    yield proposalLine(() => proposeReading(reading, basics));
    return;
  }

  const athlete = { ...basics, ...(await reader.training(basics)) };
  const caller = await takeModel(1);
  const { words, calls } = yield* streamReply(askModel(caller, athlete));
  if (calls.length === 0) {
    if (!words) throw new AiFailure('model');
    caller.deliver();
    return;
  }

  if (CLAIMS_IT_IS_DONE.test(words)) yield { type: 'retract' };
  const line = proposalLine(() => proposeFromCall(calls[0], athlete));
  if (line.type === 'action') caller.deliver();
  else caller.log('A tool call made no card', { details: { why: 'noCard' } });
  if (line.type === 'action' && calls.length > 1) yield paragraph(ONE_AT_A_TIME);
  yield line;
}
