// The entry of `npm start -- --sample`: it opens signed in as the sample athlete.
import { SAMPLE_LOGIN } from '../ports.js';
import { createDevApp } from './createDevApp.js';

function signInAtStart({ account }) {
  const stop = account.subscribe(async ({ status, user, signIn, signOut }) => {
    if (status === 'starting') return;
    stop();
    if (user?.email.startsWith(SAMPLE_LOGIN)) return;
    if (user) await signOut({ force: true });
    await signIn();
  });
}

export default createDevApp({ login: SAMPLE_LOGIN, onStores: signInAtStart });
