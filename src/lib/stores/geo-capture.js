import pTimeout from 'p-timeout';
import { buildGeoStamp } from '../audit/geo';

const FIX_TIMEOUT_MS = 30000;
const REFRESH_INTERVAL_MS = 15000;
const MAX_FIX_AGE_MS = 5 * 60 * 1000;

async function findPosition(location, mayPrompt) {
  try {
    if (mayPrompt && !(await location.requestPermission())) return null;
    return await pTimeout(location.getPosition(), {
      milliseconds: FIX_TIMEOUT_MS,
    });
  } catch {
    // No permission, location services off, or no fix in time.
    return null;
  }
}

/** Never rejects: without a fix, the stamp's source is 'unavailable'. */
export async function captureGeoStamp(
  { location, crypto },
  event,
  { mayPrompt = true } = {},
) {
  const position = await findPosition(location, mayPrompt);
  return buildGeoStamp({ id: crypto.createUuid(), event, position });
}

export function buildUnavailableStamp({ crypto }, event) {
  return buildGeoStamp({ id: crypto.createUuid(), event, position: null });
}

/** Calls `onStamp` with a fresh sign stamp until the returned function is called. */
export function watchSignStamp(services, onStamp) {
  let lastFix = null;
  let refreshTimer = null;
  let isStopped = false;

  async function refreshStamp(options) {
    const stamp = await captureGeoStamp(services, 'sign', options);
    if (isStopped) return;
    if (stamp.source === 'gps') lastFix = stamp;
    // Stepping indoors to sign must not discard the fix taken just outside.
    const hasRecentFix =
      lastFix && stamp.takenAt - lastFix.takenAt <= MAX_FIX_AGE_MS;
    onStamp(hasRecentFix ? lastFix : stamp);
    refreshTimer = setTimeout(
      () => refreshStamp({ mayPrompt: false }),
      REFRESH_INTERVAL_MS,
    );
  }

  refreshStamp({ mayPrompt: true });
  return () => {
    isStopped = true;
    clearTimeout(refreshTimer);
  };
}
