// A phone has no `crypto`, and the calendar library asks it for an id for each event.
import { getRandomValues, randomUUID } from 'expo-crypto';

export function provideWebCrypto() {
  globalThis.crypto ??= { getRandomValues, randomUUID };
}
