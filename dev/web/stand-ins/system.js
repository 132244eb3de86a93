import { Linking } from 'react-native';
import { getBlob } from './blob-uris';

export const sharing = {
  /** A download stands in for the share sheet. */
  async sharePdf(uri) {
    Object.assign(document.createElement('a'), {
      href: uri,
      download: getBlob(uri).name,
    }).click();
  },
};

export const linking = {
  openURL: url => Linking.openURL(url),
  /** The dev panel stands in for the phone's settings. */
  openSettings: async () =>
    document.querySelector('.dev-panel [aria-expanded=false]')?.click(),
};

export const haptics = {
  playTick: () => navigator.vibrate?.(10),
};
