import 'react-native-gesture-handler/jestSetup';

import { Platform } from 'react-native';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest')
);

// Without Nitro, MMKV uses its own in-memory implementation.
jest.mock('react-native-nitro-modules', () => ({}));

// Modalize selects its listener API by version, and the preset reports version 1000.0.
Platform.constants.reactNativeVersion.minor = 86;

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() }
}));
