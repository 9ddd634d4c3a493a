// Loads the rest of the app once the first screen has been painted.
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

/** { stores, parts }. Until the rest is loaded, those are the first stores and null. */
export function useLaterParts(first) {
  const [later, setLater] = useState({ stores: first, parts: null });
  const hasScreen = useStore(first.account, ({ status }) => status !== 'starting');

  useEffect(() => {
    if (!hasScreen) return;
    first
      .loadAfterPaint(importParts)
      .then(({ parts, createLaterStores }) =>
        setLater({ parts, stores: first.extend(createLaterStores) }),
      );
  }, [first, hasScreen]);

  return later;
}

const importParts = () => import('../laterCode.js');
