import { createStore } from 'zustand/vanilla';
import { AppError, runWithErrorCode } from '../errors';

// On iOS, all values of up to 1,024 characters share one manifest that each
// write rewrites whole. A longer value gets its own atomically written file.
const MIN_VALUE_LENGTH = 1025;

/**
 * Writes JSON values one at a time, in order, and stops at a failure, so a
 * value is never stored ahead of an earlier one. Unwritten values stay queued
 * until the next write or flush.
 */
export function createWriteQueue(keyValueStorage) {
  const pendingWrites = new Map();
  const statusStore = createStore(() => ({ status: 'saved' }));
  let activeDrain = null;
  let isClosed = false;

  function setStatus(status) {
    if (statusStore.getState().status !== status)
      statusStore.setState({ status });
  }

  async function storeValue(key, value) {
    if (value === null) await keyValueStorage.removeItem(key);
    else
      await keyValueStorage.setItem(
        key,
        JSON.stringify(value).padEnd(MIN_VALUE_LENGTH),
      );
  }

  /** Resolves with the error that stopped it, or with null. */
  async function drainQueue() {
    try {
      // A Map iterator also visits the entries added while it runs.
      for (const [key, pendingWrite] of pendingWrites) {
        await storeValue(key, pendingWrite.value);
        if (pendingWrites.get(key) === pendingWrite) pendingWrites.delete(key);
      }
      return null;
    } catch (error) {
      return error;
    } finally {
      activeDrain = null;
      setStatus(pendingWrites.size === 0 ? 'saved' : 'failed');
    }
  }

  function startDrain() {
    if (!activeDrain && pendingWrites.size > 0) activeDrain = drainQueue();
    return activeDrain;
  }

  /** Resolves once every queued value is stored. */
  async function flush() {
    const error = await startDrain();
    if (isClosed)
      throw new AppError('account_closed', 'The write queue is closed');
    if (error)
      throw new AppError('storage_failed', error.message, { cause: error });
  }

  return {
    statusStore,
    flush,

    /** Queues `value`, which must not be mutated. Null removes the key. */
    enqueue(key, value) {
      if (isClosed) return;
      pendingWrites.delete(key);
      pendingWrites.set(key, { value });
      if (statusStore.getState().status === 'saved') setStatus('saving');
      startDrain();
    },

    /** Stores `value` after the queued ones. A failure is not retried. */
    async writeOnce(key, value) {
      await flush();
      await runWithErrorCode('storage_failed', () => storeValue(key, value));
    },

    /** Keeps a signed-out account's late results from overwriting newer data. */
    close() {
      isClosed = true;
      pendingWrites.clear();
    },
  };
}
