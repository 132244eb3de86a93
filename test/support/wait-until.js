import { setTimeout as sleep } from 'node:timers/promises';

const TIMEOUT_MS = 30000;
const POLL_INTERVAL_MS = 5;

export async function waitUntil(isSatisfied) {
  const deadline = Date.now() + TIMEOUT_MS;
  while (!(await isSatisfied())) {
    if (Date.now() > deadline)
      throw new Error(`Timed out after ${TIMEOUT_MS} ms: ${isSatisfied}`);
    await sleep(POLL_INTERVAL_MS);
  }
}
