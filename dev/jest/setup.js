/* eslint-env jest */
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
// The bottom sheet passes dependency arrays to Reanimated, which logs dozens of warnings per sheet.
jest.mock('react-native-reanimated', () => {
  const reanimated = jest.requireActual('react-native-reanimated');
  reanimated.configureReanimatedLogger({ level: reanimated.ReanimatedLogLevel.error });
  return reanimated;
});
