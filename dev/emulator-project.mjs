import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore/lite';

// The "demo-" prefix keeps Firebase's tools away from any real project.
export const PROJECT_ID = 'demo-stockwalk';
export const FIREBASE_CONFIG = {
  apiKey: 'emulator-key',
  projectId: PROJECT_ID,
};
export const LOOPBACK_HOST = '127.0.0.1';

// As in firebase.json and firebase.test.json. Tests have their own emulators,
// so they can run beside `npm run dev`.
export const DEV_PORTS = { auth: 9099, firestore: 8080 };
export const TEST_PORTS = { auth: 9199, firestore: 8180 };

export function connectEmulators({ auth, firestore }, ports) {
  connectAuthEmulator(auth, `http://${LOOPBACK_HOST}:${ports.auth}`, {
    disableWarnings: true,
  });
  connectFirestoreEmulator(firestore, LOOPBACK_HOST, ports.firestore);
}
