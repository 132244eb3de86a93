import { createContext, useContext, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { createSessionStore } from '../lib/stores/session-store';

const SessionContext = createContext(null);

export function SessionProvider({ services, children }) {
  const [sessionStore] = useState(() => createSessionStore(services));
  useEffect(() => {
    sessionStore.getState().restoreSession();
    // Android can mount the app again in the same process.
    return () => sessionStore.getState().account?.close();
  }, [sessionStore]);
  return <SessionContext value={sessionStore}>{children}</SessionContext>;
}

export function useSession(selector) {
  return useStore(useContext(SessionContext), selector);
}
