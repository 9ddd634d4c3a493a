// The app without its screens, in Node: real stores and services against the running emulators.
import { inMemoryPersistence } from 'firebase/auth';
import mapValues from 'lodash/mapValues.js';
import { createBackend } from '../src/services/backend/createBackend.js';
import { servicesOn, startFirebase } from '../src/services/backend/firebase.js';
import { newId } from './device/documents.js';
import { openNetwork } from './device/network.js';
import { createPhone } from './device/phone.js';
import { emulatorWiring } from './emulatorWiring.js';
import { HOST } from './ports.js';

/** A killed app's code still runs in this process, so its calls are made to go nowhere. */
const whileAlive = (service, isAlive) =>
  mapValues(
    service,
    (call) =>
      (...inputs) =>
        isAlive() ? call(...inputs) : new Promise(() => {}),
  );

/**
 * Opens the app on a new phone and signs `login` in. Set `device.login` to choose who signs in next.
 * One Firebase app lasts through the device's kills, in place of Auth's stored sign-in.
 */
export async function openDevice({ login, skewMs = 0, signIn = true, realTimers = true, now }) {
  const network = await openNetwork();
  const wiringFor = (name) => emulatorWiring({ host: HOST, ports: network.ports, login: name });
  const { settings, connect } = wiringFor(login);
  const credentials = { obtain: () => wiringFor(device.login).credentials.obtain() };
  const persistence = inMemoryPersistence;
  const firebase = startFirebase({ settings, connect, persistence, name: newId() });
  const openFirebase = (options) => servicesOn(firebase, { ...options, credentials });

  function backendOf({ isAlive, ...timing }) {
    const backend = createBackend({ openFirebase, settings, ...timing });
    return {
      ...backend,
      auth: whileAlive(backend.auth, isAlive),
      accounts: whileAlive(backend.accounts, isAlive),
      cloudOf: (uid) => whileAlive(backend.cloudOf(uid), isAlive),
    };
  }

  const device = Object.assign(createPhone({ backendOf, network, realTimers, now }), {
    login,
    skewMs,
    firebase,
    credentials,
    close() {
      device.kill();
      network.close();
    },
  });
  await device.reopen();
  if (signIn) await device.signIn();
  return device;
}
