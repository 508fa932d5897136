import 'react-native-gesture-handler/jestSetup';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@expo/vector-icons/Feather', () => () => null);
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated/src/initializers', () => ({ initializeReanimatedModule() {} }));
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));
// Jest cannot load the pictures that these two are drawn with.
jest.mock('reanimated-color-picker', () => ({
  __esModule: true,
  ...jest.requireActual('reanimated-color-picker'),
  Panel1: () => null,
  HueSlider: () => null,
}));
