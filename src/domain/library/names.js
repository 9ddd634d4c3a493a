// When two spellings name the same exercise.
import deburr from 'lodash/deburr.js';
import { unicodePattern } from '../../utils/letters.js';
import { inDigits } from './numberWords.js';

const INNER_APOSTROPHE = unicodePattern(String.raw`(?<=\p{L})['’]`, 'g');

/** Lower case, without accents or the apostrophes inside words. */
export const foldText = (text) =>
  deburr(text.normalize('NFC')).toLowerCase().replace(INNER_APOSTROPHE, '');

export const singularOf = (word) =>
  word
    .replace(/(?<=..)(ies?|yes?)$/, 'y')
    .replace(/(?<=ss|sh|ch|x)es$/, '')
    .replace(/(?<=[^s\d])s$/, '');

export const WORD = unicodePattern(String.raw`[\p{L}\p{M}]+|\p{N}+`, 'g');

export const wordsOf = (name) => foldText(name).match(WORD) ?? [];

/** The same for "Wall-Ball", "wall balls" and "wallballs". A name of symbols alone is its own key. */
export const nameKey = (name) =>
  wordsOf(inDigits(name.toLowerCase())).map(singularOf).join('') || name.trim();

export const tidyName = (name) => name.trim().replace(/\s+/g, ' ');
