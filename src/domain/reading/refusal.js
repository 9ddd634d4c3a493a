// How the reader gives up: from any depth, with a sentence for the athlete.
import truncate from 'lodash/truncate.js';

class Refusal extends Error {}

export function refuse(sentence) {
  throw new Refusal(sentence);
}

/** A token's words, as a refusal shows them. */
export const quote = ({ text }) => `“${truncate(text, { length: 40, omission: '…' })}”`;

/** What `read` returns, or { error } when it refuses. */
export function orRefusal(read) {
  try {
    return read();
  } catch (error) {
    if (error instanceof Refusal) return { error: error.message };
    throw error;
  }
}
