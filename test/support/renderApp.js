// The whole app under Jest, on services that need no network.
import { act, render } from '@testing-library/react-native';
import { Routes, TABS } from '../../src/constants/routes.js';
// Compiled here, and not inside the first test's time limit.
import '../../src/laterCode.js';
import AppFrame from '../../src/navigation/AppFrame.js';
import AppShell from '../../src/navigation/AppShell.js';
import { openMemoryDevice } from './memoryServices.js';

const stateAt = (route) => ({
  routes: TABS.includes(route.name)
    ? [{ name: Routes.Tabs, state: { routes: [route] } }]
    : [{ name: Routes.Tabs }, route],
});

/**
 * Opens at `route` and gives the device. `actions` replace the stores' own, such as `pickFiles`.
 * Other options go to `openMemoryDevice`.
 */
export async function renderApp({ route, params, actions, ...options } = {}) {
  const device = await openMemoryDevice(options);
  Object.assign(device.stores, actions);
  render(
    <AppFrame errors={device.stores.errors}>
      <AppShell stores={device.stores} initialState={route && stateAt({ name: route, params })} />
    </AppFrame>,
  );
  await act(async () => {});
  return device;
}
