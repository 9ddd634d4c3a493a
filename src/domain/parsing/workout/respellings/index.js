// Other ways to write what the rules read. Each is a pattern and its replacement, applied in turn.
import { AMOUNTS } from './amounts.js';
import { CHARACTERS } from './characters.js';
import { HEADERS } from './headers.js';
import { LOADS } from './loads.js';
import { WORDS } from './words.js';

export { CASED_RESPELLINGS } from './characters.js';
export { IN_USUAL_WORDS } from './words.js';

export const RESPELLINGS = [...CHARACTERS, ...WORDS, ...HEADERS, ...AMOUNTS, ...LOADS];
