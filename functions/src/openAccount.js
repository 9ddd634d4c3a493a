// The callable that creates users/{uid}, which no client may write.
import { onCall } from 'firebase-functions/https';
import { callerOf, openAccountOf } from './accounts.js';
import { auth, firestore } from './admin.js';

export const openAccount = onCall({ cors: true }, (request) =>
  openAccountOf(callerOf(request), { auth, firestore }),
);
