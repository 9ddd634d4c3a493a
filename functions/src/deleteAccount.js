// The callable that removes every document of the caller's, and their Auth user.
import { onCall } from 'firebase-functions/https';
import { DELETION_SEC } from '../../src/domain/sync/account.js';
import { callerOf, deleteAccountOf } from './accounts.js';
import { auth, firestore } from './admin.js';

export const deleteAccount = onCall({ cors: true, timeoutSeconds: DELETION_SEC }, (request) =>
  deleteAccountOf(callerOf(request), { auth, firestore }),
);
