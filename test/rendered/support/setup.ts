// Each library's own stand-in for its native half.
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));

// The native halves of Android's date and time dialogs.
for (const dialog of ['Date', 'Time', 'MaterialDate', 'MaterialTime']) {
  jest.doMock(
    `@react-native-community/datetimepicker/src/specs/NativeModule${dialog}Picker`,
    () => ({
      open: jest.fn(),
      dismiss: async () => true,
    }),
  );
}

// The presets' window is a tablet's.
const phone = { width: 390, height: 844, scale: 3, fontScale: 1 };
jest.requireActual('react-native').Dimensions.set({ window: phone, screen: phone });
