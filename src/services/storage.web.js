// A browser's tabs share one storage and would overwrite each other's unsynced work in it.
import AsyncStorage from '@react-native-async-storage/async-storage';

/** The newest tab takes the storage, and any other leaves the app. */
export function claimStorage() {
  const tabs = new BroadcastChannel('sledline');
  tabs.onmessage = () => window.location.replace('elsewhere.html');
  tabs.postMessage('claimed');
  return AsyncStorage;
}
