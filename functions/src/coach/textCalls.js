// A local server that does not know its model's tool format passes a call on as plain text.
import { fieldIn } from '../../../src/domain/ai/written.js';
import { createObjectFinder, readObject } from '../ai/jsonObjects.js';
import { TOOLS } from './tools.js';

const TOOL_NAME = new RegExp(Object.keys(TOOLS).join('|'));
const PERHAPS_A_CALL = /[{`]|[<[](?![\d\s])|\bpropose[A-Z]|\bp(r(o(p(o(se?)?)?)?)?)?$/;

/** The text up to the first mark that could open a tool call. */
export const surelyWords = (text) => text.slice(0, PERHAPS_A_CALL.exec(text)?.index);

/** The call that a text spells out, as a list of none or one. Its input is null if unreadable. */
export function callsInText(text) {
  const [toolName] = TOOL_NAME.exec(text) ?? [];
  if (!toolName) return [];
  const sources = createObjectFinder()(text).map(({ source }) => source);
  const outermost = sources.findLast((source) => source.includes(sources[0]));
  const written = outermost ? readObject(outermost) : null;
  const call = fieldIn(written, 'function') ?? written;
  return [{ toolName, input: fieldIn(call, 'arguments', 'parameters', 'input') ?? call }];
}
