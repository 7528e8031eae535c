// Loading expo-router's testing library mocks gesture handler, and replaces Reanimated with a no-op.
// It is loaded first so that `dontMock` can restore Reanimated.
const { configure } = require('expo-router/testing-library');

jest.dontMock('react-native-reanimated');
require('react-native-reanimated').setUpTests();

configure({ asyncUtilTimeout: 10_000 });

jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));

jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn(async () => true) },
}));

jest.mock('expo-font', () => ({ ...jest.requireActual('expo-font'), useFonts: jest.fn(() => [true, null]) }));

// FlashList renders no rows until it has measured its viewport. Its own `jestSetup` mocks the same module, but in
// version 2.0.2 it also replaces `FlashList` with an export that does not exist.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 64 }),
}));
