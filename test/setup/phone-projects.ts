import 'react-native-gesture-handler/jestSetup';

import { configure } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/lib/module/mock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
// expo-router/testing-library installs this mock, which lacks useReducedMotion.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual<object>('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));
jest.mock('@legendapp/list/react-native', () => jest.requireActual('./measured-legend-list'));

// React Native's preset reports a tablet-sized window with a font scale of 2.
const PHONE_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };

beforeEach(() => Dimensions.set({ window: PHONE_WINDOW, screen: PHONE_WINDOW }));

// `renderApp` turns on fake timers, so this is fake time.
configure({ asyncUtilTimeout: 3000 });
