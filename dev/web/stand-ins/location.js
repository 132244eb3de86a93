import { buildAccountKeys, SESSION_KEY } from '../../../src/lib/storage/layout';
import { getDevSettings } from '../dev-settings';

const DEGREES_NORTH_OF_SITE = { at_site: 0, off_site: 0.027 };

/** "The site" is that of the audit that was started last and is not yet signed. */
function findCurrentSite() {
  const { uid } = JSON.parse(localStorage.getItem(SESSION_KEY));
  const [localAudit] = Object.keys(localStorage)
    .filter(key => key.startsWith(buildAccountKeys(uid).auditPrefix))
    .map(key => JSON.parse(localStorage.getItem(key)))
    .filter(({ audit, signedAt }) => audit.siteLat !== null && !signedAt)
    .sort((left, right) => right.startedAt - left.startedAt);
  return localAudit?.audit ?? { siteLat: 53.8, siteLng: -1.55 };
}

async function getBrowserPosition() {
  const { coords } = await new Promise((resolve, reject) =>
    navigator.geolocation.getCurrentPosition(resolve, reject, {
      enableHighAccuracy: true,
    }),
  );
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy,
  };
}

export const location = {
  requestPermission: async () => getDevSettings().location !== 'refused',

  async getPosition() {
    const mode = getDevSettings().location;
    if (mode === 'browser') return getBrowserPosition();
    if (mode === 'refused')
      throw new Error('Location permission is not granted');
    if (mode === 'no_fix') return new Promise(() => {});
    const { siteLat, siteLng } = findCurrentSite();
    return {
      lat: siteLat + DEGREES_NORTH_OF_SITE[mode],
      lng: siteLng,
      accuracyM: 8,
    };
  },
};
