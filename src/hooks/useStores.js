// The one way that components reach the stores.
import { createContext, use } from 'react';
import { useStore } from 'zustand';

export const StoresContext = createContext(null);

/** Every store, with `newId` and `now`. For actions; it does not subscribe. */
export const useStores = () => use(StoresContext);

/** Subscribes to part of the named store. */
export const useStoreState = (name, select) => useStore(useStores()[name], select);

export const useOnline = () => useStoreState('sync', (state) => state.online);
