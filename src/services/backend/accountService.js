// The two callable functions. They are called by their documented HTTP protocol because the SDK can
// send only the current user's token, and finishing a deletion takes the token of a user who is gone.
import { ACCOUNT_DELETED, DELETION_SEC } from '../../domain/sync/account.js';

const OPEN_MS = 30_000;

export function createAccountService({ functionsUrl, within }) {
  async function call(name, token) {
    const response = await fetch(`${functionsUrl}/${name}`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', Authorization: `Bearer ${token}` },
      body: JSON.stringify({ data: null }),
    });
    const { result, error } = await response.json();
    if (result) return result.state;
    if (error.details === ACCOUNT_DELETED) return 'deleted';
    throw Object.assign(new Error(error.message), { code: error.status.toLowerCase() });
  }

  // Both resolve to the state that the account is left in: open, deleting or deleted.
  return {
    open: (token) => within(OPEN_MS, call('openAccount', token)),
    delete: (token) => within(DELETION_SEC * 1000, call('deleteAccount', token)),
  };
}
