/** The native halves of the device libraries. Their JavaScript runs unchanged. */
import { createHash, randomUUID } from 'node:crypto';
import { FileSystem, readFile, writeFile } from './native-file-system';

const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
export const DENIED = { status: 'denied', granted: false, canAskAgain: false };

const writeCacheFile = content =>
  writeFile(`file:///cache/${randomUUID()}`, content);

/** An image file here holds only its dimensions. */
export const writeImage = (width, height) =>
  writeCacheFile(JSON.stringify({ width, height }));
export const readImage = uri => JSON.parse(readFile(uri));

function createManipulatorContext(uri) {
  let targetSize = null;
  return {
    resize: size => (targetSize = size),
    release: jest.fn(),
    async renderAsync() {
      const source = readImage(uri);
      const [dimension, length] = Object.entries(targetSize ?? source)[0];
      const scale = length / source[dimension];
      const [width, height] = [source.width, source.height].map(edge =>
        Math.round(edge * scale),
      );
      return {
        width,
        height,
        release: jest.fn(),
        saveAsync: async () => ({ uri: writeImage(width, height) }),
      };
    },
  };
}

export const expoModules = {
  FileSystem,
  ExpoImageManipulator: { manipulate: jest.fn(createManipulatorContext) },
  ExponentImagePicker: {
    requestCameraPermissionsAsync: jest.fn(async () => GRANTED),
    launchCameraAsync: jest.fn(async () => ({
      canceled: false,
      assets: [{ uri: writeImage(4000, 3000) }],
    })),
    // Only Android's module has this function.
    ...(process.env.EXPO_OS === 'android' && {
      getPendingResultAsync: jest.fn(async () => null),
    }),
  },
  ExpoLocation: {
    requestForegroundPermissionsAsync: jest.fn(async () => GRANTED),
    getCurrentPositionAsync: jest.fn(async () => ({
      coords: { latitude: 53.7925, longitude: -1.5389, accuracy: null },
    })),
  },
  ExpoCrypto: {
    randomUUID,
    digestStringAsync: async (algorithm, text) =>
      createHash('sha256').update(text).digest('hex'),
    digest: (algorithm, output, bytes) =>
      output.set(createHash('sha256').update(bytes).digest()),
  },
  ExpoPrint: {
    printToFileAsync: jest.fn(async ({ html }) => ({
      uri: writeCacheFile(`%PDF-${html}`),
      numberOfPages: 1,
    })),
  },
  ExpoSharing: { shareAsync: jest.fn(async uri => void readFile(uri)) },
  ExpoHaptics: { selectionAsync: jest.fn(async () => {}) },
};

export const documentPicker = {
  pick: jest.fn(async () => [
    {
      uri: 'content://provider/1',
      name: null,
      size: null,
      type: null,
      nativeType: null,
    },
  ]),
  keepLocalCopy: jest.fn(async ({ files }) => [
    {
      status: 'success',
      sourceUri: files[0].uri,
      localUri: writeCacheFile('%PDF-1.7'),
    },
  ]),
};

export const netInfo = {
  configure: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  getCurrentState: async () => ({
    type: 'wifi',
    isConnected: true,
    details: {},
  }),
};
