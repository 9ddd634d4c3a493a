export { openAccount } from './openAccount.js';
export { deleteAccount } from './deleteAccount.js';
export { generateBlock } from './generateBlock.js';
export { coachChat } from './coachChat.js';
