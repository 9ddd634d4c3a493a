// The account's callable functions. They are called by their documented HTTP protocol because the SDK can
// send only the current user's token, and finishing a deletion takes the token of a user who is gone.
import { ACCOUNT_DELETED, DELETION_SEC } from '../../domain/sync/account.js';

const OPEN_MS = 30_000;
const CHECK_MS = 10_000;

const outOfReach = (cause) =>
  Promise.reject(Object.assign(new Error('No answer', { cause }), { code: 'unavailable' }));

export function createAccountService({ functionsUrl, within }) {
  async function call(name, { token, data = null }) {
    const response = await fetch(`${functionsUrl}/${name}`, {
      method: 'POST',
      headers: {
        'Content-Type': 'application/json',
        ...(token && { Authorization: `Bearer ${token}` }),
      },
      body: JSON.stringify({ data }),
    }).catch(outOfReach);
    const { result, error } = await response.json().catch(outOfReach);
    if (result) return result.state;
    if (error.details === ACCOUNT_DELETED) return 'deleted';
    throw Object.assign(new Error(error.message), { code: error.status.toLowerCase() });
  }

  return {
    // These two resolve to the state that the account is left in: open, deleting or deleted.
    open: (token) => within(OPEN_MS, call('openAccount', { token })),
    delete: (token) => within(DELETION_SEC * 1000, call('deleteAccount', { token })),

    isDeleted: async (uid) =>
      (await within(CHECK_MS, call('checkAccount', { data: { uid } }))) === 'deleted',
  };
}
