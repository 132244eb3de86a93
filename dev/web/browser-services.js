import { browserLocalPersistence } from 'firebase/auth';
import { connectFirebase } from '../../src/lib/firebase/connection';
import { connectEmulators, FIREBASE_CONFIG } from '../emulator-project.mjs';
import { createLocalMediaStore } from '../local-media-store';
import { getDevSettings } from './dev-settings';
import { crypto } from './stand-ins/crypto';
import { camera, picker } from './stand-ins/file-inputs';
import { images } from './stand-ins/images';
import { location } from './stand-ins/location';
import { blockRequestsInAirplaneMode, network } from './stand-ins/network';
import { PdfView } from './stand-ins/PdfView';
import { printer } from './stand-ins/printer';
import { ScannerView } from './stand-ins/ScannerView';
import { files, keyValueStorage } from './stand-ins/storage';
import { haptics, linking, sharing } from './stand-ins/system';

const MEDIA_FAULTS = {
  working: {},
  slow: { delayMs: 5000 },
  failing: { shouldFail: true },
};

export function createBrowserServices() {
  blockRequestsInAirplaneMode();
  const firebase = connectFirebase({
    config: FIREBASE_CONFIG,
    persistence: browserLocalPersistence,
  });
  connectEmulators(firebase, getDevSettings().emulatorPorts);
  return {
    firebase,
    mediaStore: createLocalMediaStore(
      files,
      () => MEDIA_FAULTS[getDevSettings().mediaStore],
    ),
    keyValueStorage,
    files,
    crypto,
    network,
    camera,
    picker,
    images,
    location,
    printer,
    sharing,
    linking,
    haptics,
    ScannerView,
    PdfView,
  };
}
