// The athlete's consent to sending their data to the AI, asked before its first use.
import { useState } from 'react';
import { consentChange } from '../domain/sync/consent.js';
import { useProfile } from './useRecords.js';
import { useSave } from './useSave.js';
import { useStores } from './useStores.js';

/** `withConsent(action)` runs the action now, or once the athlete agrees in an AiConsentSheet given `sheet`. */
export function useAiConsent() {
  const { now } = useStores();
  const profile = useProfile();
  const save = useSave();
  const [waiting, setWaiting] = useState(null);
  const consented = Boolean(profile?.aiConsentAt);

  const setConsent = (given) => save([consentChange(profile, { given, now: now() })]);

  async function allow() {
    if (!(await setConsent(true))) return;
    setWaiting(null);
    waiting.action();
  }

  return {
    consented,
    setConsent,
    withConsent: (action) => (consented ? action() : setWaiting({ action })),
    sheet: { visible: waiting !== null, onAllow: allow, onClose: () => setWaiting(null) },
  };
}
