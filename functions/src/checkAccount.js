// The callable that tells a signed-out device whether an account it still holds data of is gone.
import { onCall } from 'firebase-functions/https';
import { stateOfUser } from './accounts.js';
import { auth } from './admin.js';

// A deleted user has no token to show, so anyone may ask. Two instances bound what that can cost.
export const checkAccount = onCall({ cors: true, maxInstances: 2 }, (request) =>
  stateOfUser(request, { auth }),
);
