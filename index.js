import { registerRootComponent } from 'expo';
import App from './App';
import { firebaseConfig, missingSettingNames } from './src/config';
import { createPhoneServices } from './src/lib/device/phone-services';
import { MissingSettingsScreen } from './src/screens/auth/MissingSettingsScreen';

// Until a MediaStore is passed, files stay on the phone (docs/media-store.md).
const services =
  missingSettingNames.length === 0
    ? createPhoneServices({ firebaseConfig, mediaStore: null })
    : null;

function Root() {
  return services ? (
    <App services={services} />
  ) : (
    <MissingSettingsScreen names={missingSettingNames} />
  );
}

registerRootComponent(Root);
