// Sign-in, opening an account, and Settings on each phone.
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { onboardedAthlete } from '../../dev/athletes/onboarded.js';
import { Routes } from '../../src/constants/routes.js';
import AppFrame from '../../src/navigation/AppFrame.js';
import MissingSettingsScreen from '../../src/screens/account/MissingSettingsScreen.js';
import { renderApp } from '../support/renderApp.js';

const SIGN_IN = Platform.select({ ios: 'Continue with Apple', android: 'Continue with Google' });

const press = (element) => act(async () => fireEvent.press(element));

test('a refused sign-in shows its error, and Retry opens Today', async () => {
  const device = await renderApp({ changes: onboardedAthlete(), signIn: false });
  device.server.signInError = 'auth/network-request-failed';
  await press(screen.getByLabelText(SIGN_IN));
  expect(await screen.findByText(/needs a connection/)).toBeOnTheScreen();

  device.server.signInError = null;
  await press(screen.getByLabelText('Retry'));
  expect(await screen.findByText('No session planned today')).toBeOnTheScreen();
});

test('how data is used can be read before signing in', async () => {
  await renderApp({ signIn: false });
  await press(screen.getByText('How your data is used'));
  expect(screen.getByText(/not affiliated with HYROX/)).toBeOnTheScreen();
});

test('AI consent is withdrawn in Settings, and signing out warns that this has not synced', async () => {
  const device = await renderApp({
    changes: onboardedAthlete({ aiConsentAt: 1 }),
    route: Routes.Settings,
  });
  expect(await screen.findByText(/^0 of 150 requests used/)).toBeOnTheScreen();
  await act(async () => device.setOnline(false));
  await press(screen.getByRole('switch', { name: 'Share training with AI' }));
  expect(await screen.findByText('Off: nothing is sent')).toBeOnTheScreen();

  await press(screen.getByText('Sign out'));
  expect(await screen.findByText('1 change has not synced')).toBeOnTheScreen();
  await press(screen.getByLabelText('Sign out anyway'));
  expect(await screen.findByLabelText(SIGN_IN)).toBeOnTheScreen();
});

test('offline, deleting the account says that nothing was deleted', async () => {
  const device = await renderApp({ changes: onboardedAthlete(), route: Routes.Settings });
  await act(async () => device.setOnline(false));
  await press(screen.getByText('Delete my account and data'));
  fireEvent.changeText(screen.getByLabelText('Type DELETE to confirm'), 'delete ');
  await press(screen.getByLabelText('Delete everything'));
  expect(await screen.findByText(/Nothing was deleted/)).toBeOnTheScreen();
});

test('offline, the export first says what it would leave out', async () => {
  const device = await renderApp({ changes: onboardedAthlete(), route: Routes.Settings });
  await act(async () => device.setOnline(false));
  await press(screen.getByText('Export my data'));
  expect(await screen.findByText(/^Changes on other devices/)).toBeOnTheScreen();
  expect(device.sharedFiles).toEqual([]);
  await press(screen.getByLabelText('Export anyway'));
  expect(JSON.parse(device.sharedFiles[0].text).missing).toHaveLength(1);
});

test('an error in sync is named as one, and its report is shared from Settings', async () => {
  const device = await renderApp({ changes: onboardedAthlete(), route: Routes.Settings });
  device.server.refuses = () => null.crash;
  await act(device.syncNow);
  expect(screen.getByText(/^Sync error/)).toBeOnTheScreen();
  await press(await screen.findByText(/^1 error, last on/));
  await press(screen.getByLabelText('Share error report'));
  const { errors } = JSON.parse(device.sharedFiles[0].text);
  expect(errors).toMatchObject([{ where: 'sync', name: 'TypeError' }]);
  await press(screen.getByLabelText('Clear'));
  expect(await screen.findByText('No errors on this device')).toBeOnTheScreen();
});

test('an error that keeps the account from opening can be shared too', async () => {
  const device = await renderApp({ changes: onboardedAthlete(), signIn: false });
  device.server.refuses = () => null.crash;
  await press(screen.getByLabelText(SIGN_IN));
  await press(await screen.findByLabelText('Share error report'));
  expect(device.sharedFiles).toMatchObject([{ name: 'sledline-errors.json' }]);
});

test('a screen that fails to draw is reported, and can be opened again', async () => {
  console.error.mockImplementation(() => {});
  const errors = { report: jest.fn() };
  const app = (problems) => (
    <AppFrame errors={errors}>
      <MissingSettingsScreen problems={problems} />
    </AppFrame>
  );
  render(app(null));
  screen.rerender(app(['The key is missing.']));
  await press(screen.getByLabelText('Reopen Sledline'));
  expect(screen.getByText('The key is missing.')).toBeOnTheScreen();
  expect(errors.report).toHaveBeenCalledWith('screen', expect.any(TypeError));
});
