// How the reader gives up: from any depth, with a sentence for the athlete.
import truncate from 'lodash/truncate.js';

class Refusal extends Error {}

export function refuse(sentence) {
  throw new Refusal(sentence);
}

/** The words of some tokens, as a refusal shows them. */
export function quote(...tokens) {
  const words = tokens.map(({ text }) => text).join(' ');
  return `“${truncate(words, { length: 40, omission: '…' })}”`;
}

/** What `read` returns, or { error } when it refuses. */
export function orRefusal(read) {
  try {
    return read();
  } catch (error) {
    if (error instanceof Refusal) return { error: error.message };
    throw error;
  }
}
