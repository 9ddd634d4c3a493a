// The one way that components reach the stores.
import { createContext, use } from 'react';
import { useStore } from 'zustand';

export const StoresContext = createContext(null);

/** Every store, with `newId` and `now`. For actions; it does not subscribe. */
export const useStores = () => use(StoresContext);

/** Subscribes to part of the named store. */
export const useStoreState = (name, select) => useStore(useStores()[name], select);

/** False at a start, while the records are only those that Today needs. */
export const useHasHistory = () => useStoreState('account', ({ status }) => status !== 'reading');

export const useOnline = () => useStoreState('sync', (state) => state.online);
