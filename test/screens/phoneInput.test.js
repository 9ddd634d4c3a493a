// Pickers, number pads and Android's Back, driven by the events that their native sides send.
import NativeDatePicker from '@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter, Platform } from 'react-native';
import { onboardedAthlete } from '../../dev/athletes/onboarded.js';
import { Routes } from '../../src/constants/routes.js';
import { toDate, toDay } from '../../src/utils/days.js';
import { renderApp } from '../support/renderApp.js';

const isIos = Platform.OS === 'ios';
const today = toDay(Date.now());

async function press(name, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}
const nativeView = (name) =>
  screen.UNSAFE_root.find(({ type }) => typeof type === 'string' && type === name);

async function openLog(line) {
  const device = await renderApp({ changes: onboardedAthlete(), route: Routes.LogSession });
  fireEvent.changeText(await screen.findByLabelText('Quick add'), line);
  await press('Add');
  return async function save() {
    await press('Save');
    await screen.findByText('Log unplanned');
    return [...device.state('records').loggedSessions.values()][0];
  };
}

describe('the date picker', () => {
  /** Picks a moment, or with none confirms the day that it opened on. Gives what it was told. */
  async function pick(label, timestamp) {
    NativeDatePicker.open.mockImplementationOnce(async ({ value }) => ({
      action: 'dateSetAction',
      timestamp: timestamp ?? value,
    }));
    await press(label);
    if (!isIos) return NativeDatePicker.open.mock.lastCall[0];

    const { props } = nativeView('RNDateTimePicker');
    if (timestamp) act(() => props.onChange({ nativeEvent: { timestamp } }));
    await press('Done');
    return props;
  }

  test('gives a log its local day, and offers no future one', async () => {
    const save = await openLog('5k run');
    const { maximumDate } = await pick('Date', toDate('2027-01-05').setHours(23, 59));
    expect(toDay(maximumDate)).toBe(today);
    expect((await save()).date).toBe('2027-01-05');
  });

  test('leaves an empty date empty when dismissed, and takes its opening day when confirmed', async () => {
    await renderApp({ changes: onboardedAthlete({ raceDate: null }), route: Routes.EditTargets });
    NativeDatePicker.open.mockResolvedValueOnce({ action: 'dismissedAction' });
    await press('Race date');
    if (isIos) await press('Close');
    expect(screen.queryByLabelText('Clear race date')).toBeNull();

    const { minimumDate } = await pick('Race date');
    expect(toDay(minimumDate)).toBe(today);
    expect(screen.getByLabelText('Race date')).toHaveAccessibilityValue({ text: /^Today/ });
  });
});

test('the choice picker saves the row that was chosen', async () => {
  const save = await openLog('5k run');
  if (isIos) await press('Type');
  const { props } = nativeView(isIos ? 'RNCPicker' : 'RNCAndroidDialogPicker');
  const row = props.items.findIndex(({ label }) => label === 'Compromised run');
  act(() => {
    if (isIos) props.onChange({ nativeEvent: { newIndex: row, newValue: props.items[row].value } });
    else props.onSelect({ nativeEvent: { position: row } });
  });
  if (isIos) await press('Done');
  expect((await save()).type).toBe('compromisedRun');
});

describe('a number pad, which has no colon,', () => {
  // A decimal pad has only its region's mark.
  const KEYS = { numeric: /^[\d⌫]+$/, decimal: /^([\d.⌫]+|[\d,⌫]+)$/ };

  /** Presses each key on the pad that the field asks for, and gives what the field then shows. */
  async function tapOut(label, keys) {
    const input = await screen.findByLabelText(label);
    expect(keys).toMatch(KEYS[input.props.inputMode]);
    fireEvent(input, 'focus', {});
    for (const key of keys) {
      const { value } = input.props;
      fireEvent.changeText(input, key === '⌫' ? value.slice(0, -1) : value + key);
    }
    fireEvent(input, 'blur', {});
    return input.props.value;
  }

  test('writes a whole log, with a slip rubbed out and a decimal comma', async () => {
    const save = await openLog('100 wall balls');
    expect(await tapOut('Time', '659⌫⌫58')).toBe('6:58');
    await tapOut('Load', '6,5');
    await tapOut('Minutes', '75');
    await tapOut('Sleep hours', '7,5');
    expect(await save()).toMatchObject({
      items: [{ reps: 100, durationSec: 418, loadKg: 6.5 }],
      minutes: 75,
      debrief: { sleepHours: 7.5 },
    });
  });

  test('writes a race’s hours, minutes and seconds, and can be put away', async () => {
    await renderApp({ changes: onboardedAthlete(), route: Routes.LogRace });
    expect(await tapOut('Total time', '12912')).toBe('1:29:12');
    expect(await tapOut('Run 1', '458')).toBe('4:58');
    // React Native gives iOS's pad a Done button only when the return key is named.
    expect(screen.getByLabelText('Run 1')).toHaveProp('enterKeyHint', 'done');
  });
});

describe('Back', () => {
  const leaveApp = jest.spyOn(BackHandler, 'exitApp').mockReturnValue();
  beforeEach(() => leaveApp.mockClear());

  /** An iPhone has no such key, so there it is the button on the screen. */
  const goBack = (onIos = 'Back') =>
    isIos ? press(onIos) : act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

  test('closes a sheet, then the form, which keeps what was typed', async () => {
    await renderApp({ changes: onboardedAthlete() });
    await press('Log unplanned');
    fireEvent.changeText(await screen.findByLabelText('Debrief note'), 'Heavy legs');
    await press('Exercise');
    await goBack('Close');
    expect(screen.queryByLabelText('Search exercises')).toBeNull();
    expect(screen.getByText('Log session')).toBeOnTheScreen();

    await goBack();
    await press('Log unplanned');
    expect(await screen.findByLabelText('Debrief note')).toHaveDisplayValue('Heavy legs');
    expect(leaveApp).not.toHaveBeenCalled();
  });

  test('steps back through onboarding, and leaves the app only from its first step', async () => {
    await renderApp();
    await press(/^Men Open/, 'radio');
    await press('Continue');
    await goBack();
    expect(screen.getByRole('radio', { name: /^Men Open/ })).toBeChecked();
    expect(leaveApp).not.toHaveBeenCalled();

    if (isIos) return;
    await goBack();
    expect(leaveApp).toHaveBeenCalledTimes(1);
  });
});
