import { useRef, useState } from 'react';

/** Runs one action at a time, so a double tap runs it once, and keeps its error. */
export function useAsyncAction() {
  const isRunningRef = useRef(false);
  const [state, setState] = useState({ isRunning: false, error: null });

  async function runAction(action) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setState({ isRunning: true, error: null });
    let error = null;
    try {
      await action();
    } catch (actionError) {
      error = actionError;
    }
    isRunningRef.current = false;
    setState({ isRunning: false, error });
  }

  return { ...state, runAction };
}
