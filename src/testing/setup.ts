import 'react-native-gesture-handler/jestSetup';

import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

import { installIdleCallbacks } from './idle-callbacks';

setUpTests();
installIdleCallbacks();
// The first test of a file also compiles the screens that it opens.
configure({ asyncUtilTimeout: 20_000 });

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Jest has no layout engine, and FlashList renders nothing until it has measured itself.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 2000 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 2000 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 60 }),
}));

// expo-linking reads the URL scheme from a manifest that exists only in a built app.
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path) => `runup://${path}`,
}));
