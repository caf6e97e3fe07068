import 'react-native-gesture-handler/jestSetup';
import '@rnmapbox/maps/setup-jest';
import '@testing-library/react-native/dont-cleanup-after-each';

import { createHash as mockCreateHash, randomUUID as mockRandomUuid } from 'node:crypto';

import { cleanupAsync, configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 15_000 });

// The library's own hook yields to the event loop first, so the app's timers would fire outside act().
afterEach(cleanupAsync);

jest.mock('react-native-worklets', () =>
  jest.requireActual<object>('react-native-worklets/src/mock'),
);

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<{ default: object }>('react-native-safe-area-context/jest/mock').default,
);

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual<object>('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual<object>('@react-native-community/netinfo/jest/netinfo-mock'),
);

// The preset's mock returns all-zero digests and undefined UUIDs.
jest.mock('expo-crypto', () => ({
  ...jest.requireActual<object>('expo-crypto'),
  randomUUID: () => mockRandomUuid(),
  digest: (algorithm: string, bytes: Uint8Array) =>
    Promise.resolve(Uint8Array.from(mockCreateHash(algorithm).update(bytes).digest()).buffer),
}));

// FlashList renders no row without a measured size, and its own jestSetup breaks the export.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual<object>('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 60 }),
}));

// The test renderer has no native view tags, and the sheet logs a warning for each missing one.
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({ findNodeHandle: () => 1 }));
