import { format } from 'node:util';

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
// Jest computes no layout, and FlashList renders no row until it has measured itself.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 0 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 60 }),
}));

// On Android, the date picker requires its native modules at import.
for (const name of ['DatePicker', 'TimePicker', 'MaterialDatePicker', 'MaterialTimePicker']) {
  jest.doMock(`@react-native-community/datetimepicker/src/specs/NativeModule${name}`, () => ({}));
}
// The test renderer has no native view tags.
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({ findNodeHandle: () => 1 }));

// Any console warning or error fails the test that caused it.
let consoleMessages = [];

beforeEach(() => {
  consoleMessages = [];
  for (const method of ['warn', 'error']) {
    jest.spyOn(console, method).mockImplementation((...parts) => {
      consoleMessages.push(format(...parts));
    });
  }
});

afterEach(() => {
  if (consoleMessages.length > 0) {
    throw new Error(`Unexpected console output:\n${consoleMessages.join('\n')}`);
  }
});
