// Stands in for native modules, and fails any screen test that logs an error or a warning.
import '../../dev/fixDate.js';
import 'react-native-gesture-handler/jestSetup.js';
import { format } from 'node:util';
import { configure } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-font', () => ({
  useFonts: () => [true],
  isLoaded: () => true,
  loadAsync: async () => {},
}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker', () => ({
  open: jest.fn(),
}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker', () => ({}));
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker',
  () => ({}),
);
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker',
  () => ({}),
);
// A phone has no Buffer. Seeing Node's, this library would take Expo's TextDecoder for Node's too.
jest.mock('@exodus/bytes/encoding-lite.js', () => {
  const { Buffer } = globalThis;
  globalThis.Buffer = undefined;
  const library = jest.requireActual('@exodus/bytes/encoding-lite.js');
  globalThis.Buffer = Buffer;
  return library;
});
// Animations would outlive their test.
AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(true);

// React takes a stack for every element that it makes, and Jest asks for 100 frames of each.
Error.stackTraceLimit = 15;
configure({ asyncUtilTimeout: 15_000 });

// The stores and the navigator update on their own timers, as they do on a phone, and the stack
// navigator still reads InteractionManager.
const NOT_OURS = /not wrapped in act|^InteractionManager has been deprecated/;

const complaints = [];
function listen() {
  for (const level of ['error', 'warn']) {
    jest
      .spyOn(console, level)
      .mockImplementation((...words) => complaints.push(format(...words).slice(0, 800)));
  }
}
listen();
beforeEach(listen);
afterEach(() => expect(complaints.splice(0).filter((words) => !NOT_OURS.test(words))).toEqual([]));
