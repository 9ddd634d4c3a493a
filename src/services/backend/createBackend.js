// Every service that talks to the server. Firebase is started by the first call that needs it.
import once from 'lodash/once.js';
import { createAiService } from '../ai/aiService.js';
import { deadlinesOn } from '../time.js';
import { createAccountService } from './accountService.js';
import { createCloudCopy } from './cloudCopy.js';

/** `openFirebase({ settings, within })` resolves to its `auth` and `database`. */
export function createBackend({ openFirebase, settings, schedule, newId }) {
  const { functionsUrl } = settings;
  const within = deadlinesOn(schedule);
  const firebase = once(() => openFirebase({ settings, within }));
  const onceOpen = (service, calls) =>
    Object.fromEntries(
      calls.map((call) => [
        call,
        async (...inputs) => (await firebase())[service][call](...inputs),
      ]),
    );

  const auth = onceOpen('auth', ['onUser', 'signIn', 'signOut', 'getIdToken', 'revokeProvider']);
  const database = onceOpen('database', ['get', 'set', 'remove', 'transact', 'list']);
  return {
    auth,
    accounts: createAccountService({ functionsUrl, within }),
    cloudOf: (uid) => createCloudCopy({ database, uid, newId }),
    ai: createAiService({ functionsUrl, getIdToken: auth.getIdToken }),
  };
}
