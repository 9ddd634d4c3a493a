// The snackbar.
import { act, render, screen } from '@testing-library/react-native';
import { useEffect } from 'react';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { createStore } from 'zustand';
import Notices from '../../src/components/kit/Notices.js';
import TapShieldHost from '../../src/components/kit/TapShieldHost.js';
import { useNotice } from '../../src/hooks/useNotice.js';
import { StoresContext } from '../../src/hooks/useStores.js';

function Sender({ onReady }) {
  const notify = useNotice();
  useEffect(() => void onReady(notify), [notify, onReady]);
  return null;
}

test('a notice that runs out does not take the next one with it', () => {
  jest.useFakeTimers();
  let notify;
  render(
    <StoresContext value={{ account: createStore(() => ({})) }}>
      <SafeAreaInsetsContext value={{ bottom: 0 }}>
        <TapShieldHost>
          <Notices>
            <Sender onReady={(given) => (notify = given)} />
          </Notices>
        </TapShieldHost>
      </SafeAreaInsetsContext>
    </StoresContext>,
  );
  act(() => notify({ message: 'Log saved' }));
  act(() => {
    notify({ message: 'Log deleted' });
    jest.advanceTimersByTime(4000);
  });
  expect(screen.getByText('Log deleted')).toBeOnTheScreen();

  act(() => jest.advanceTimersByTime(4000));
  expect(screen.queryByText('Log deleted')).toBeNull();
});
