import { createContext, useContext } from 'react';
import { useScreenStore } from './use-screen-store';

/** Holds the work store of the audit on screen, once that has loaded. */
export const WorkContext = createContext(null);

export function useWorkStore() {
  return useContext(WorkContext);
}

export function useWork(selector) {
  return useScreenStore(useWorkStore(), selector);
}
