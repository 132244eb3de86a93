import { registerRootComponent } from 'expo';

jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  registerRootComponent: jest.fn(),
}));

/** Runs index.js with these settings, and returns the component that it registers. */
export function loadPhoneEntry({ apiKey, projectId }) {
  Object.assign(process.env, {
    EXPO_PUBLIC_FIREBASE_API_KEY: apiKey,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: projectId,
  });
  require('../../../index');
  return registerRootComponent.mock.lastCall[0];
}
