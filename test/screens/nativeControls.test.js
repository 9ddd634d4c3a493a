// What a browser cannot show: each phone's screen reader, safe areas, keyboard and storage.
import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  AccessibilityInfo,
  DeviceEventEmitter,
  Keyboard,
  KeyboardAvoidingView,
  ScrollView,
  TextInput,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { onboardedAthlete } from '../../dev/athletes/onboarded.js';
import TimeCell from '../../src/components/fields/TimeCell.js';
import { Routes } from '../../src/constants/routes.js';
import { createDevice } from '../../src/services/deviceCopy.js';
import { renderApp } from '../support/renderApp.js';

const press = (label) => act(async () => fireEvent.press(screen.getByLabelText(label)));
const openLog = () => renderApp({ changes: onboardedAthlete(), route: Routes.LogSession });
const frontmost = (type) => screen.UNSAFE_getAllByType(type).at(-1);

test('a screen reader moves to the title of a sheet that opens', async () => {
  await openLog();
  await press('Exercise');
  fireEvent(screen.getByText('Choose an exercise'), 'layout');

  const [heading, event] = AccessibilityInfo.sendAccessibilityEvent.mock.calls.at(-1);
  expect([heading.props.children, event]).toEqual(['Choose an exercise', 'focus']);
});

describe('the focused field is scrolled clear of the keyboard', () => {
  const FIELD_HEIGHT = 100;
  const keyboard = (event) =>
    act(async () => DeviceEventEmitter.emit(event, { endCoordinates: { screenY: 500 } }));
  afterEach(() => keyboard('keyboardDidHide'));

  /** The form's `height` and `fieldTop` can be changed, and are what measuring then gives. */
  async function openForm(sizes) {
    await renderApp();
    const { instance: scroll } = frontmost(ScrollView);
    const form = {
      ...sizes,
      showsField() {
        const y = scroll.scrollTo.mock.calls.at(-1)?.[0].y ?? 0;
        return y <= form.fieldTop && y + form.height >= form.fieldTop + FIELD_HEIGHT;
      },
    };
    scroll.scrollTo.mockClear();
    scroll.getNativeScrollRef.mockReturnValue({ measure: (give) => give(0, 0, 390, form.height) });
    jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
      measureLayout: (within, give) => give(20, form.fieldTop, 350, FIELD_HEIGHT),
    });
    return form;
  }

  test('when the form shrinks before the keyboard has shown, as on iOS', async () => {
    const form = await openForm({ height: 300, fieldTop: 500 });
    await keyboard('keyboardDidShow');
    expect(form.showsField()).toBe(true);
  });

  test('when the form shrinks after it, as on Android', async () => {
    const form = await openForm({ height: 700, fieldTop: 500 });
    await keyboard('keyboardDidShow');
    form.height = 300;
    fireEvent(frontmost(ScrollView), 'layout');
    expect(form.showsField()).toBe(true);
  });

  test('when the focus moves while the keyboard stays up', async () => {
    const form = await openForm({ height: 300, fieldTop: 0 });
    await keyboard('keyboardDidShow');
    form.fieldTop = 280;
    fireEvent(frontmost(ScrollView), 'focus');
    expect(form.showsField()).toBe(true);
  });
});

test('a large account is read from storage a few hundred keys at a time', async () => {
  const keys = Array.from({ length: 2001 }, (_, index) => `v1/sam/drafts/${index}`);
  const multiGet = jest.fn(async (asked) => asked.map((key) => [key, '{}']));
  const { drafts } = await createDevice({
    getAllKeys: async () => keys,
    getItem: async () => null,
    multiGet,
  })
    .copyOf('sam')
    .open('2027-01-08');

  expect(drafts.size).toBe(keys.length);
  expect(multiGet.mock.calls.filter(([asked]) => asked.length > 500)).toEqual([]);
});

test('a screen keeps clear of the status bar and the home bar', async () => {
  useSafeAreaInsets.mockReturnValue({ top: 59, bottom: 34, left: 0, right: 0 });
  await openLog();
  expect(frontmost(KeyboardAvoidingView).props.children.props.style).toContainEqual({
    paddingTop: 59,
    paddingBottom: 34,
  });
});

test('a button that shares a row keeps its height', async () => {
  await openLog();
  for (const layer of screen.getAllByTestId('button-container')) {
    expect(layer).not.toHaveStyle({ flexBasis: 0 });
  }
});

test('a time typed faster than its colons move is still read', async () => {
  await renderApp({ changes: onboardedAthlete(), route: Routes.LogRace });
  const [cell] = screen.UNSAFE_getAllByType(TimeCell);
  const input = cell.findByType(TextInput);
  for (const text of ['1', '12', '125', '1:250', '1:2500']) fireEvent.changeText(input, text);
  expect(input.props.value).toBe('1:25:00');
});

test('a failed save is not left under the keyboard', async () => {
  const device = await openLog();
  fireEvent.changeText(screen.getByLabelText('Debrief note'), 'Slept badly');
  jest.spyOn(device.state('records'), 'commit').mockRejectedValue(new Error('No room'));
  jest.spyOn(Keyboard, 'isVisible').mockReturnValue(true);
  const dismiss = jest.spyOn(Keyboard, 'dismiss').mockReturnValue();
  await press('Save');

  expect(await screen.findByText('No room')).toBeOnTheScreen();
  expect(dismiss).toHaveBeenCalledTimes(1);
});
