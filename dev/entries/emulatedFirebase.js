// The app's own Firebase, on the emulators. Like that, it is loaded once Today is showing.
import { openFirebase } from '../../src/services/backend/openFirebase.js';
import { emulatorWiring } from '../emulatorWiring.js';

export const firebaseAt = (place) => ({
  openFirebase: (options) => openFirebase({ ...options, ...emulatorWiring(place) }),
});
