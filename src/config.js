// Expo inlines only variables that are written out in full as process.env.NAME.
const settings = {
  EXPO_PUBLIC_FIREBASE_API_KEY:
    process.env.EXPO_PUBLIC_FIREBASE_API_KEY?.trim(),
  EXPO_PUBLIC_FIREBASE_PROJECT_ID:
    process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID?.trim(),
};

export const missingSettingNames = Object.keys(settings).filter(
  name => !settings[name],
);

export const firebaseConfig = {
  apiKey: settings.EXPO_PUBLIC_FIREBASE_API_KEY,
  projectId: settings.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
};
