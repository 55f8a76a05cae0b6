/** Stands in for the native modules that jest-expo omits. The libraries' JavaScript is real. */
import { jest } from '@jest/globals';
import { NativeModules } from 'react-native';

const INERT_MODULE_NAMES = [
  'MLRNCameraModule',
  'MLRNGeoJSONSourceModule',
  'MLRNImagesModule',
  'MLRNLocationModule',
  'MLRNLogModule',
  'MLRNMapViewModule',
  'MLRNNetworkModule',
  'MLRNOfflineModule',
  'MLRNStaticMapModule',
  'MLRNTransformRequestModule',
  'MLRNVectorSourceModule',
  'RNCDatePicker',
  'RNCMaterialDatePicker',
  'RNCMaterialTimePicker',
  'RNCTimePicker',
];

for (const name of INERT_MODULE_NAMES) {
  NativeModules[name] = new Proxy({}, { get: () => () => ({ remove() {} }) });
}

// It connects to Metro.
jest.mock('@expo/metro-runtime', () => ({}));

jest.mock('expo-background-task', () => ({
  ...jest.requireActual('expo-background-task'),
  unregisterTaskAsync: async () => undefined,
}));

jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));

// The dev switches supply the orientation.
jest.mock('expo-sensors', () => ({}));

jest.mock('expo-camera', () => ({
  ...jest.requireActual('expo-camera'),
  useCameraPermissions: () => [{ granted: true }],
}));

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  getLinkingURL: jest.fn(),
}));

jest.mock('expo-notifications', () => ({
  setNotificationHandler() {},
  getPermissionsAsync: async () => ({ status: 'denied' }),
  getLastNotificationResponse: () => null,
  addNotificationResponseReceivedListener: () => ({ remove() {} }),
}));

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: { scheme: 'fellglow', version: '1.0.0', hostUri: '127.0.0.1' } },
}));

jest.mock('expo-sqlite/kv-store', () => ({
  Storage: { getItemSync: () => null, setItemSync() {} },
}));

jest.mock('@/db/openDatabase', () => ({
  DatabaseInUseError: class extends Error {},
  async openDatabase() {
    const { memoryDatabase } = jest.requireActual('@fellglow/mobile/test/memoryDatabase');
    return (await memoryDatabase()).db;
  },
}));

// Copies the real asset into jest-expo's in-memory file system.
jest.mock('@/map/assetFile', () => ({
  async loadAssetFile(assetPath) {
    const { File, Paths } = jest.requireActual('expo-file-system');
    const file = new File(Paths.cache, jest.requireActual('node:path').basename(assetPath));
    file.write(jest.requireActual('node:fs').readFileSync(assetPath));
    return file;
  },
}));

// The polyfill takes Node's Buffer for a sign of a native TextDecoder, and Hermes has neither.
jest.mock('@exodus/bytes/encoding-lite.js', () => {
  const { Buffer } = globalThis;
  globalThis.Buffer = undefined;
  const polyfill = jest.requireActual('@exodus/bytes/encoding-lite.js');
  globalThis.Buffer = Buffer;
  return polyfill;
});

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 700 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 700 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 80 }),
}));
