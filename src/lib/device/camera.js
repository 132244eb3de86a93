import { reloadAppAsync } from 'expo';
import {
  getPendingResultAsync,
  launchCameraAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

let isLaunchPending = false;

// A cancelled result has null assets, and a pending error result has none.
const getPhotoUri = result => result?.assets?.[0]?.uri ?? null;

export const camera = {
  requestPermission: async () =>
    (await requestCameraPermissionsAsync()).granted,

  /** Resolves with the URI of a cache file, or with null on cancel. */
  async takePhoto() {
    // If Android destroyed the activity behind the camera, that launch never
    // ends, and the module cancels every later one until the app is reloaded.
    if (isLaunchPending) await reloadAppAsync('Camera launch did not end');
    isLaunchPending = true;
    try {
      return getPhotoUri(
        await launchCameraAsync({ mediaTypes: ['images'], quality: 1 }),
      );
    } finally {
      isLaunchPending = false;
    }
  },

  /** Resolves, once, with a photo taken while Android had killed the app. */
  getPendingPhoto: async () => getPhotoUri(await getPendingResultAsync()),
};
