// What a browser cannot show: each phone's pickers, Back, safe areas and keyboard.
import NativeDatePicker from '@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker';
import { Picker } from '@react-native-picker/picker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  BackHandler,
  DeviceEventEmitter,
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  TextInput,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { onboardedAthlete } from '../../dev/athletes/onboarded.js';
import { Routes } from '../../src/constants/routes.js';
import { addDays, toDate, toDay } from '../../src/utils/days.js';
import { renderApp } from '../support/renderApp.js';

const today = toDay(Date.now());
const press = (label) => act(async () => fireEvent.press(screen.getByLabelText(label)));
const openLog = () => renderApp({ changes: onboardedAthlete(), route: Routes.LogSession });
const frontmost = (type) => screen.UNSAFE_getAllByType(type).at(-1);

test('the system date picker gives the local day, and offers no future one', async () => {
  await openLog();
  const lateYesterday = toDate(addDays(today, -1)).setHours(23, 59);
  NativeDatePicker.open.mockResolvedValue({ action: 'dateSetAction', timestamp: lateYesterday });
  await press('Date');

  if (Platform.OS === 'ios') {
    const calendar = screen.UNSAFE_getByProps({ display: 'inline' });
    expect(toDay(calendar.props.maximumDate)).toBe(today);
    fireEvent(calendar, 'valueChange', {}, new Date(lateYesterday));
    await press('Done');
  } else {
    expect(toDay(NativeDatePicker.open.mock.calls[0][0].maximumDate)).toBe(today);
  }
  expect(screen.getByText(/^Yesterday/)).toBeOnTheScreen();
});

test('the system picker sets a choice', async () => {
  await openLog();
  if (Platform.OS === 'ios') await press('Type');
  fireEvent(frontmost(Picker), 'valueChange', 'compromisedRun');
  expect(frontmost(Picker).props.selectedValue).toBe('compromisedRun');
});

test('Back closes an open sheet and leaves the screen where it is', async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  await openLog();
  await press('Exercise');
  const [, onBack] = listen.mock.calls.at(-1);
  act(() => expect(onBack()).toBe(true));

  expect(screen.queryByLabelText('Search exercises')).toBeNull();
  expect(screen.getByText('Log session')).toBeOnTheScreen();
});

test('the keyboard scrolls the focused field into what is left of the screen', async () => {
  await openLog();
  const { instance: scroll } = frontmost(ScrollView);
  scroll.getNativeScrollRef.mockReturnValue({ measure: (give) => give(0, 0, 390, 300) });
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (within, give) => give(20, 1000, 350, 100),
  });
  await act(async () =>
    DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { screenY: 500 } }),
  );

  const [{ y }] = scroll.scrollTo.mock.calls.at(-1);
  expect([y <= 1000, y + 300 >= 1100]).toEqual([true, true]);
});

test('a screen keeps clear of the status bar and the home bar', async () => {
  useSafeAreaInsets.mockReturnValue({ top: 59, bottom: 34, left: 0, right: 0 });
  await openLog();
  expect(frontmost(KeyboardAvoidingView).props.children.props.style).toContainEqual({
    paddingTop: 59,
    paddingBottom: 34,
  });
});
