import { fireEvent, render, screen } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';
import { DeviceEventEmitter, Platform } from 'react-native';
import { camera } from '../../src/lib/device/camera';
import { crypto } from '../../src/lib/device/crypto';
import { files } from '../../src/lib/device/files';
import { haptics } from '../../src/lib/device/haptics';
import { images } from '../../src/lib/device/images';
import { location } from '../../src/lib/device/location';
import { network } from '../../src/lib/device/network';
import { picker } from '../../src/lib/device/picker';
import { printer } from '../../src/lib/device/printer';
import { ScannerView } from '../../src/lib/device/ScannerView';
import { sharing } from '../../src/lib/device/sharing';
import { REPORT_PAGE } from '../../src/lib/report/report-style';
import { captureGeoStamp } from '../../src/lib/stores/geo-capture';
import { waitUntil } from '../support/wait-until';
import { FileSystem, writeFile } from './support/native-file-system';
import {
  DENIED,
  documentPicker,
  expoModules,
  readImage,
  writeImage,
} from './support/native-modules';

jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  reloadAppAsync: jest.fn(),
}));

const {
  ExpoHaptics,
  ExpoImageManipulator,
  ExpoLocation,
  ExponentImagePicker,
  ExpoPrint,
} = expoModules;

describe('camera', () => {
  test('reports a refusal', async () => {
    ExponentImagePicker.requestCameraPermissionsAsync.mockResolvedValueOnce(
      DENIED,
    );
    expect(await camera.requestPermission()).toBe(false);
  });

  test('returns null on cancel', async () => {
    ExponentImagePicker.launchCameraAsync.mockResolvedValueOnce({
      canceled: true,
      assets: null,
    });
    expect(await camera.takePhoto()).toBeNull();
  });

  test('rejects on a failure', async () => {
    ExponentImagePicker.launchCameraAsync.mockRejectedValueOnce(
      new Error('No camera'),
    );
    await expect(camera.takePhoto()).rejects.toThrow('No camera');
  });

  test('reloads the app only after a launch that never ended', async () => {
    ExponentImagePicker.launchCameraAsync.mockReturnValueOnce(
      new Promise(() => {}),
    );
    camera.takePhoto();
    await camera.takePhoto();
    await camera.takePhoto();
    expect(reloadAppAsync).toHaveBeenCalledTimes(1);
  });

  test('has a pending photo on Android only', async () => {
    ExponentImagePicker.getPendingResultAsync?.mockResolvedValueOnce({
      assets: [{ uri: 'file:///cache/a' }],
    });
    expect(await camera.getPendingPhoto()).toBe(
      Platform.select({ android: 'file:///cache/a', ios: null }),
    );
  });

  test('treats a pending error as no photo', async () => {
    ExponentImagePicker.getPendingResultAsync?.mockResolvedValueOnce({
      code: 'ERR',
      message: 'Failed',
    });
    expect(await camera.getPendingPhoto()).toBeNull();
  });
});

describe('images', () => {
  test.each([
    [4000, 3000, { width: 2048, height: 1536 }],
    [3000, 4000, { width: 1536, height: 2048 }],
    [800, 600, { width: 800, height: 600 }],
  ])('encodes %i by %i as %j', async (width, height, expectedSize) => {
    const uri = await images.encodeJpeg(writeImage(width, height), {
      maxEdgePx: 2048,
      quality: 0.8,
    });
    expect(readImage(uri)).toEqual(expectedSize);
  });

  test('releases native memory after a failure', async () => {
    await expect(
      images.encodeJpeg('file:///cache/missing', {}),
    ).rejects.toThrow('No such file');
    expect(
      ExpoImageManipulator.manipulate.mock.results.at(-1).value.release,
    ).toHaveBeenCalled();
  });
});

describe('picker', () => {
  test('returns a local copy of a document whose fields are null', async () => {
    expect(await picker.pickFile()).toEqual({
      uri: expect.stringMatching('^file:///cache/'),
      name: null,
    });
  });

  test('returns null on cancel', async () => {
    documentPicker.pick.mockRejectedValueOnce({ code: 'OPERATION_CANCELED' });
    expect(await picker.pickFile()).toBeNull();
  });

  test('rejects when the copy reports an error', async () => {
    documentPicker.keepLocalCopy.mockResolvedValueOnce([
      { status: 'error', copyError: 'Provider is offline' },
    ]);
    await expect(picker.pickFile()).rejects.toThrow('Provider is offline');
  });
});

describe('location', () => {
  const captureStamp = () => captureGeoStamp({ location, crypto }, 'start');

  test('gives a stamp without undefined fields when the accuracy is unknown', async () => {
    expect(await captureStamp()).toMatchObject({
      source: 'gps',
      lat: 53.7925,
      accuracyM: null,
      mocked: false,
    });
  });

  test('asks for high accuracy without a settings dialog', async () => {
    await location.getPosition();
    expect(ExpoLocation.getCurrentPositionAsync).toHaveBeenLastCalledWith({
      accuracy: 4,
      mayShowUserSettingsDialog: false,
    });
  });

  test('gives an unavailable stamp after a refusal', async () => {
    ExpoLocation.requestForegroundPermissionsAsync.mockResolvedValueOnce(
      DENIED,
    );
    expect(await captureStamp()).toMatchObject({ source: 'unavailable' });
  });

  test('gives an unavailable stamp after a failure', async () => {
    ExpoLocation.getCurrentPositionAsync.mockRejectedValueOnce(
      new Error('Location services are disabled'),
    );
    expect(await captureStamp()).toMatchObject({ source: 'unavailable' });
  });
});

describe('files', () => {
  test('replaces a file in a new directory', async () => {
    await files.write('a/b/plan.json', 'old');
    await files.write('a/b/plan.json', 'new');
    expect(await files.readText('a/b/plan.json')).toBe('new');
  });

  test('keeps the old content when a write stops halfway', async () => {
    await files.write('plan.json', 'old');
    jest
      .spyOn(FileSystem.FileSystemFile.prototype, 'write')
      .mockImplementationOnce(function writeHalf() {
        writeFile(this.uri, 'n');
        throw new Error('No space left');
      });
    await expect(files.write('plan.json', 'new')).rejects.toThrow(
      'No space left',
    );
    expect(await files.readText('plan.json')).toBe('old');
  });

  test('measures a removed directory as empty, and removes it again', async () => {
    await files.write('audit/photo', 'bytes');
    await files.removeDirectory('audit');
    await files.removeDirectory('audit');
    expect(await files.getDirectorySize('audit')).toBe(0);
  });

  test('reports unknown free space as null', async () => {
    expect(await files.getFreeBytes()).toBeNull();
  });
});

describe('printer', () => {
  test('asks for A4 with margins', async () => {
    await printer.printToFile('<p>Report</p>', REPORT_PAGE);
    expect(ExpoPrint.printToFileAsync.mock.lastCall).toMatchObject([
      { width: 595, height: 842, margins: { top: 36, left: 36 } },
    ]);
  });

  test('rejects on a failure', async () => {
    ExpoPrint.printToFileAsync.mockRejectedValueOnce(
      new Error('Out of memory'),
    );
    await expect(printer.printToFile('', REPORT_PAGE)).rejects.toThrow(
      'Out of memory',
    );
  });
});

describe('scanner', () => {
  test('passes on the text of a code', () => {
    const onScan = jest.fn();
    render(<ScannerView onScan={onScan} />);
    fireEvent(screen.root, 'barcodeScanned', {
      nativeEvent: { type: 'code39', data: 'VIN1' },
    });
    expect(onScan).toHaveBeenCalledWith('VIN1');
  });

  test('reports a camera that does not start', () => {
    const onError = jest.fn();
    render(<ScannerView onError={onError} />);
    fireEvent(screen.root, 'mountError', {
      nativeEvent: { message: 'In use' },
    });
    expect(onError).toHaveBeenCalledWith({ message: 'In use' });
  });
});

test('crypto hashes text and bytes to the same hexadecimal SHA-256', async () => {
  const expectedHash =
    'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad';
  expect(await crypto.hashText('abc')).toBe(expectedHash);
  expect(await crypto.hashBytes(Uint8Array.of(97, 98, 99))).toBe(expectedHash);
});

test('sharing rejects for a missing file', async () => {
  await expect(
    sharing.sharePdf('file:///documents/missing.pdf'),
  ).rejects.toThrow('No such file');
});

test('haptics ignore a failure', async () => {
  ExpoHaptics.selectionAsync.mockRejectedValueOnce(new Error('No vibrator'));
  await expect(haptics.playTick()).resolves.toBeUndefined();
});

test('network reports changes of connection only, and polls no address', async () => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockResolvedValue({});
  const listener = jest.fn();
  const unsubscribe = network.subscribe(listener);
  await waitUntil(() => listener.mock.calls.length === 1);
  for (const state of [
    { type: 'wifi', isConnected: true, details: { strength: 20 } },
    { type: 'none', isConnected: false },
    { type: 'unknown', isConnected: null },
  ]) {
    DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);
  }
  unsubscribe();

  expect(listener.mock.calls.flat()).toEqual([true, false, true]);
  expect(fetchSpy).not.toHaveBeenCalled();
});
