import { createStore } from 'zustand/vanilla';
import { AppError } from '../errors';

export function createConnectionStore(account) {
  return createStore((set, get) => ({
    isOnline: true,
    needsSignIn: false,

    handleNetworkChange(isConnected) {
      set({ isOnline: isConnected });
      get().syncIfOnline();
    },

    syncIfOnline() {
      if (get().isOnline) get().syncNow();
    },

    /** Also tries while offline: the platform's network state is only a hint. */
    async syncNow() {
      const { isOnline, needsSignIn } = get();
      account.uploader.retryAll();
      const hasRefreshed = await account.planStore.getState().refreshPlan();
      if (!hasRefreshed) return;
      if (!isOnline || needsSignIn) set({ isOnline: true, needsSignIn: false });
      // The refresh may have lifted a cancellation.
      account.uploader.uploadAll();
    },

    async reauthenticate(password) {
      const { uid } = await account.authApi.signIn(
        account.profile.email,
        password,
      );
      if (uid !== account.profile.uid) {
        throw new AppError(
          'account_replaced',
          `Expected uid ${account.profile.uid}, got ${uid}`,
        );
      }
      set({ needsSignIn: false });
      get().syncNow();
    },
  }));
}
