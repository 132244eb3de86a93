import { useEffect } from 'react';
import { AppState } from 'react-native';

export function useSyncOnForeground({ connectionStore }) {
  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') connectionStore.getState().syncIfOnline();
    });
    return () => subscription.remove();
  }, [connectionStore]);
}
