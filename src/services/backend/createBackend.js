// Every service that talks to the server.
import { createAiService } from '../ai/aiService.js';
import { deadlinesOn } from '../time.js';
import { createAccountService } from './accountService.js';
import { createAuthService } from './authService.js';
import { createCloudCopy } from './cloudCopy.js';
import { createDatabase } from './database.js';

export function createBackend({ firebase, settings, credentials, schedule, newId }) {
  const { functionsUrl } = settings;
  const within = deadlinesOn(schedule);
  const auth = createAuthService({ auth: firebase.auth, credentials, settings, within });
  const database = createDatabase({ firestore: firebase.firestore, within });
  return {
    auth,
    accounts: createAccountService({ functionsUrl, within }),
    cloudOf: (uid) => createCloudCopy({ database, uid, newId }),
    ai: createAiService({ functionsUrl, getIdToken: auth.getIdToken }),
  };
}
