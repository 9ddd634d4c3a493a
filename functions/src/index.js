import './limits.js';

export { openAccount } from './openAccount.js';
export { checkAccount } from './checkAccount.js';
export { deleteAccount } from './deleteAccount.js';
export { generateBlock } from './generateBlock.js';
export { coachChat } from './coachChat.js';
