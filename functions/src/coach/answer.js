// One reply, as lines: any safety advice first, then text, then at most one checked proposal.
import { AiFailure } from '../../../src/domain/ai/failures.js';
import { safetyAdvice } from '../../../src/domain/chat/safety.js';
import { readLogMessage } from '../../../src/domain/parsing/logMessage.js';
import { assertFinished, callModel } from '../ai/provider.js';
import { coachMessages, INSTRUCTIONS } from './prompt.js';
import { proposeFromCall, proposeReading } from './proposals.js';
import { Refusal } from './refusal.js';
import { TOOLS } from './tools.js';

const MAX_OUTPUT_TOKENS = 4000;
const ONE_AT_A_TIME = 'I make one change at a time. Here is the first; ask again for the rest.';

const paragraph = (text) => ({ type: 'text', text: `\n\n${text}` });

function proposalLine(propose) {
  try {
    return { type: 'action', proposedAction: propose() };
  } catch (error) {
    if (error instanceof Refusal) return paragraph(error.message);
    throw error;
  }
}

/** `reader` is an athleteReader, and `takeModel(requests)` gives the model at that cost. */
export async function* answerMessage(request, { reader, takeModel, signal, now }) {
  const advice = safetyAdvice(request.message);
  if (advice) yield { type: 'advice', text: advice };

  const basics = { ...request, ...(await reader.basics()), now };
  const reading = readLogMessage(request.message, basics);
  if (reading) {
    yield proposalLine(() => proposeReading(reading, basics));
    return;
  }

  const athlete = { ...basics, ...(await reader.training()) };
  const call = callModel({
    messages: coachMessages(athlete),
    model: await takeModel(1),
    system: INSTRUCTIONS,
    tools: TOOLS,
    maxOutputTokens: MAX_OUTPUT_TOKENS,
    abortSignal: signal,
  });
  const toolCalls = [];
  let spoke = false;
  for await (const part of call.fullStream) {
    if (part.type === 'tool-call') toolCalls.push(part);
    if (part.type !== 'text-delta') continue;
    spoke ||= part.text.trim() !== '';
    yield { type: 'text', text: part.text };
  }
  await assertFinished(call);
  if (toolCalls.length === 0) {
    if (!spoke) throw new AiFailure('model');
    return;
  }
  const line = proposalLine(() => proposeFromCall(toolCalls[0], athlete));
  if (line.type === 'action' && toolCalls.length > 1) yield paragraph(ONE_AT_A_TIME);
  yield line;
}
