// What the app and the functions agree on about an account.

export const NEW_ACCOUNT = { state: 'open', role: 'athlete', plan: 'free', aiUsage: null };

/** The detail of a refusal that means the token is good but its user is gone. */
export const ACCOUNT_DELETED = 'account-deleted';

/** How long a deletion may run, and how long the app waits for it. */
export const DELETION_SEC = 540;
