// Waits for something that another process will do.
export { eventually } from '../../dev/waiting.js';
