// Firebase with this platform's own sign-in. The entry loads it once Today is showing.
import { credentials } from './credentials';
import { servicesOn, startFirebase } from './firebase.js';
import { persistence } from './persistence';

export const openFirebase = (options) =>
  servicesOn(startFirebase({ persistence, ...options }), { credentials, ...options });
