import pTimeout from 'p-timeout';
import { AppError } from '../errors';

export const REQUEST_TIMEOUT_MS = 15000;

const APP_CODES_BY_FIREBASE_CODE = {
  // Firestore Lite reports a network failure as 'unknown'.
  unknown: 'unreachable',
  unavailable: 'unreachable',
  'deadline-exceeded': 'unreachable',
  'permission-denied': 'permission_denied',
  unauthenticated: 'unauthenticated',
  aborted: 'audit_changed',
  'failed-precondition': 'audit_changed',
  'auth/network-request-failed': 'unreachable',
  'auth/invalid-credential': 'invalid_credentials',
  'auth/invalid-login-credentials': 'invalid_credentials',
  'auth/invalid-email': 'invalid_credentials',
  'auth/user-not-found': 'invalid_credentials',
  'auth/wrong-password': 'invalid_credentials',
  'auth/user-disabled': 'account_disabled',
  'auth/too-many-requests': 'too_many_attempts',
};

/**
 * Runs a Firebase call with a timeout, and maps its failure to an AppError.
 * After 'unreachable' the outcome is unknown: a sent write can still commit.
 */
export async function sendRequest(operation, timeoutMs = REQUEST_TIMEOUT_MS) {
  try {
    return await pTimeout(operation(), {
      milliseconds: timeoutMs,
      message: new AppError(
        'unreachable',
        `Request timed out after ${timeoutMs} ms`,
      ),
    });
  } catch (error) {
    if (error instanceof AppError) throw error;
    const code = APP_CODES_BY_FIREBASE_CODE[error.code] ?? 'server_error';
    throw new AppError(code, error.message, { cause: error });
  }
}

/** Returns a `sendRequest` that runs only while `uid` is the signed-in user. */
export function bindRequestsToUser(auth, uid, onSessionLost) {
  function assertCurrentUser() {
    if (auth.currentUser?.uid !== uid) {
      onSessionLost();
      throw new AppError('unauthenticated', `User ${uid} has no Auth session`);
    }
  }

  return (operation, timeoutMs) =>
    sendRequest(async () => {
      await auth.authStateReady();
      assertCurrentUser();
      try {
        return await operation();
      } catch (error) {
        // Auth drops the user when the server refuses to renew the token.
        assertCurrentUser();
        if (error.code === 'unauthenticated') onSessionLost();
        throw error;
      }
    }, timeoutMs);
}
