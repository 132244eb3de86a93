import {
  Accuracy,
  getCurrentPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

export const location = {
  requestPermission: async () =>
    (await requestForegroundPermissionsAsync()).granted,

  /** Has no timeout. Rejects without permission, or with location services off. */
  async getPosition() {
    const { coords, mocked } = await getCurrentPositionAsync({
      accuracy: Accuracy.High,
      mayShowUserSettingsDialog: false,
    });
    return {
      lat: coords.latitude,
      lng: coords.longitude,
      accuracyM: coords.accuracy,
      mocked,
    };
  },
};
