// How the reader gives up: from any depth, with a sentence for the athlete.

const LONGEST_QUOTE = 40;

class Refusal extends Error {}

export function refuse(sentence, choices = []) {
  throw Object.assign(new Refusal(sentence), { choices });
}

/** An answer to a refusal's question: the `text` to write in place of the token or `span`. */
export const choice = (label, span, text = label) => ({ label, span, text });

/** The words of some tokens, as a refusal shows them. */
export function quote(...tokens) {
  const letters = [...tokens.map(({ text }) => text).join(' ')];
  if (letters.length > LONGEST_QUOTE) letters.splice(LONGEST_QUOTE - 1, Infinity, '…');
  return `“${letters.join('')}”`;
}

/** What `read` returns, or { error, choices } when it refuses. */
export function orRefusal(read) {
  try {
    return read();
  } catch (error) {
    if (error instanceof Refusal) return { error: error.message, choices: error.choices };
    throw error;
  }
}
