import { createStore } from 'zustand/vanilla';
import { runWithErrorCode } from '../errors';
import { createAuthApi } from '../firebase/auth-api';
import { createSessionStorage } from '../storage/session-storage';
import { openAccount } from './account';

/**
 * `status` is 'loading', 'failed', 'signed_out' or 'signed_in'. It follows the
 * cached profile and never Firebase Auth, which can stall or drop its session.
 */
export function createSessionStore(services) {
  const sessionStorage = createSessionStorage(services.keyValueStorage);
  const authApi = createAuthApi(services.firebase);

  return createStore((set, get) => {
    async function enterAccount(profile) {
      set({
        status: 'signed_in',
        account: await openAccount(services, authApi, profile),
      });
    }

    return {
      status: 'loading',
      account: null,
      error: null,

      async restoreSession() {
        set({ status: 'loading' });
        try {
          const profile = await sessionStorage.loadProfile();
          if (profile) await enterAccount(profile);
          else set({ status: 'signed_out' });
        } catch (error) {
          set({ status: 'failed', error });
        }
      },

      async signIn(email, password) {
        const profile = await authApi.signIn(email, password);
        await runWithErrorCode('storage_failed', () =>
          sessionStorage.saveProfile(profile),
        );
        await enterAccount(profile);
      },

      sendPasswordReset: authApi.sendPasswordReset,

      /** Deletes no work: it stays under the account until that returns. */
      async signOut() {
        await sessionStorage.removeProfile();
        get().account.close();
        set({ status: 'signed_out', account: null });
        await authApi.signOut();
      },
    };
  });
}
