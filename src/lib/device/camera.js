import {
  getPendingResultAsync,
  launchCameraAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

// A cancelled result has null assets, and a pending error result has none.
const getPhotoUri = result => result?.assets?.[0]?.uri ?? null;

export const camera = {
  requestPermission: async () =>
    (await requestCameraPermissionsAsync()).granted,
  /** Resolves with the URI of a cache file, or with null on cancel. */
  takePhoto: async () =>
    getPhotoUri(
      await launchCameraAsync({ mediaTypes: ['images'], quality: 1 }),
    ),
  /** Resolves, once, with a photo taken while Android had killed the app. */
  getPendingPhoto: async () => getPhotoUri(await getPendingResultAsync()),
};
