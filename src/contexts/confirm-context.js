import { createContext, useContext } from 'react';

export const ConfirmContext = createContext(null);

/** Returns `confirm({ title, message, confirmLabel })`, which resolves with the answer. */
export function useConfirm() {
  return useContext(ConfirmContext);
}
