// Everything that Today's first paint does without. A browser fetches it as one more file.
export { parts } from './navigation/laterParts.js';
export { createLaterStores } from './stores/createLaterStores.js';
