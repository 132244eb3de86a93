import AsyncStorage from '@react-native-async-storage/async-storage';
import { Linking } from 'react-native';
import { connectFirebase } from '../firebase/connection';
import { getReactNativePersistence } from '../firebase/phone-persistence';
import { camera } from './camera';
import { crypto } from './crypto';
import { files } from './files';
import { haptics } from './haptics';
import { images } from './images';
import { location } from './location';
import { network } from './network';
import { PdfView } from './PdfView';
import { picker } from './picker';
import { printer } from './printer';
import { ScannerView } from './ScannerView';
import { sharing } from './sharing';

export function createPhoneServices({ firebaseConfig, mediaStore }) {
  return {
    firebase: connectFirebase({
      config: firebaseConfig,
      persistence: getReactNativePersistence(AsyncStorage),
    }),
    keyValueStorage: AsyncStorage,
    linking: Linking,
    mediaStore,
    camera,
    crypto,
    files,
    haptics,
    images,
    location,
    network,
    picker,
    printer,
    sharing,
    PdfView,
    ScannerView,
  };
}
