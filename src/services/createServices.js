// All of the app's input and output, built once and handed to the stores.
import Constants from 'expo-constants';
import { getRandomValues } from 'expo-crypto';
import { Platform } from 'react-native';
import { createBackend } from './backend/createBackend.js';
import { capturePng } from './capturePng.js';
import { createConnection } from './connection.js';
import { createCues } from './cues.js';
import { createDevice } from './deviceCopy.js';
import { createErrorLog } from './errorLog.js';
import { createNotifications } from './notifications';
import { pickFiles } from './pickFiles.js';
import { forgetSharedFiles, shareFile } from './shareFile';
import { shareText } from './shareText';
import { createStartUp } from './startUp.js';
import { claimStorage } from './storage';
import { schedule } from './time.js';
import { onUncaught } from './uncaught';
import { provideWebCrypto } from './webCrypto.js';

/** 100 random bits in 20 characters: ids repeat in every key and entry, so a UUID's 36 add up. */
const newId = () =>
  Array.from(getRandomValues(new Uint8Array(20)), (byte) => (byte % 32).toString(32)).join('');

/** `importFirebase` loads the module that has `openFirebase`. */
export function createServices({ settings, importFirebase }) {
  provideWebCrypto();
  const storage = claimStorage();
  const now = () => Date.now();
  const errors = createErrorLog({ storage, now });
  onUncaught((error) => errors.report('uncaught', error));
  const startUp = createStartUp({ errors });
  const openFirebase = async (options) =>
    (await startUp.loadCode(importFirebase)).openFirebase(options);
  return {
    ...startUp,
    ...createBackend({ openFirebase, settings, schedule, newId }),
    device: createDevice(storage),
    errors,
    release: {
      version: Constants.expoConfig.version,
      system: `${Platform.OS} ${Platform.Version}`,
    },
    connection: createConnection(),
    cues: createCues(startUp),
    notifications: createNotifications({ now }),
    pickFiles,
    capturePng,
    shareFile,
    forgetSharedFiles,
    shareText,
    disclosure: settings.disclosure,
    schedule,
    newId,
    now,
    uptime: () => performance.now(),
  };
}
