// The root component. Its code and fonts load while the stores read the device copy.
import { loadAsync } from 'expo-font';
import noop from 'lodash/noop.js';
import { lazy } from 'react';
import { FONT_FILES } from './constants/fontFiles.js';

/** Takes the `stores`, or else the `problems` with the build's settings. */
export function createApp(props) {
  // The frame joins this load, and carries on if it fails.
  loadAsync(FONT_FILES).catch(noop);
  const loading = import('./navigation/Root.js');
  const Root = lazy(() => loading);
  return function App() {
    return <Root {...props} />;
  };
}
