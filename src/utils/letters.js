// Letters of any script.

/** For a pattern with \p{L}. Written as a literal, each would ship its own 5 kB table of letters. */
export const unicodePattern = (source, flags = '') => new RegExp(source, `u${flags}`);

const LETTER = unicodePattern(String.raw`\p{L}`);

export const hasLetter = (text) => LETTER.test(text);
