import {
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  signOut,
} from 'firebase/auth';
import { doc, getDoc } from 'firebase/firestore/lite';
import { AppError } from '../errors';
import { sendRequest } from './request';
import { parseAuditor } from './schemas';

export function createAuthApi({ auth, firestore }) {
  return {
    /** Resolves with the auditor's profile. */
    async signIn(email, password) {
      const { user } = await sendRequest(() =>
        signInWithEmailAndPassword(auth, email, password),
      );
      const snapshot = await sendRequest(() =>
        getDoc(doc(firestore, 'auditors', user.uid)),
      );
      const auditor = parseAuditor(snapshot.data());
      if (!auditor) {
        await signOut(auth);
        throw new AppError(
          'not_an_auditor',
          `auditors/${user.uid} has no auditor role`,
        );
      }
      return {
        uid: user.uid,
        email: user.email,
        displayName: auditor.displayName,
      };
    },

    signOut: () => signOut(auth),

    async sendPasswordReset(email) {
      try {
        await sendRequest(() => sendPasswordResetEmail(auth, email));
      } catch (error) {
        // The result must not reveal whether the address has an account.
        if (error.code !== 'invalid_credentials') throw error;
      }
    },
  };
}
