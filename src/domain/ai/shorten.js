// Record limits count UTF-16 units and lodash's truncate counts symbols, so it can overshoot them.

const HALF_A_CHARACTER = /[\uD800-\uDBFF]$/;

export const shorten = (words, length) =>
  words.length > length ? `${words.slice(0, length - 1).replace(HALF_A_CHARACTER, '')}…` : words;
