import { registerRootComponent } from 'expo';
import App from '../../App';
import { files } from '../../src/lib/device/files';
import { createPhoneServices } from '../../src/lib/device/phone-services';
import {
  connectEmulators,
  DEV_PORTS,
  FIREBASE_CONFIG,
} from '../emulator-project.mjs';
import { createLocalMediaStore } from '../local-media-store';

const services = createPhoneServices({
  firebaseConfig: FIREBASE_CONFIG,
  mediaStore: createLocalMediaStore(files),
});
connectEmulators(services.firebase, DEV_PORTS);

registerRootComponent(() => <App services={services} />);
