import { initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import { getFirestore, setLogLevel } from 'firebase/firestore/lite';

/**
 * Uses Firestore Lite, which has no write queue and no cache: a request reaches
 * the server or fails, and the app's own storage holds the offline state.
 */
export function connectFirebase({ config, persistence, appName }) {
  // Failed requests are routine here, and each reaches the screen as an error.
  setLogLevel('silent');
  const app = initializeApp(config, appName);
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
  };
}
