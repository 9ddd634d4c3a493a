// What the phone says about its network, and about the app being in front.
import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

export function createConnection() {
  // Left on, NetInfo polls a Google address. Whether our own server answers is all that matters.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    onOnline(listener) {
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
    },
    onForeground(listener) {
      AppState.addEventListener('change', (state) => listener(state === 'active'));
    },
  };
}
