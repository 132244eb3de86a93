import { MAX_SITE_DISTANCE_M } from './limits';

const EARTH_RADIUS_M = 6371000;
const RADIANS_PER_DEGREE = Math.PI / 180;

export function hasSiteCoordinates(audit) {
  return audit.siteLat !== null && audit.siteLng !== null;
}

/** Haversine distance in metres between two `{ lat, lng }` points. */
export function measureDistance(from, to) {
  const computeHaversine = degrees =>
    Math.sin((degrees * RADIANS_PER_DEGREE) / 2) ** 2;
  const haversine =
    computeHaversine(to.lat - from.lat) +
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
      Math.cos(to.lat * RADIANS_PER_DEGREE) *
      computeHaversine(to.lng - from.lng);
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Returns metres from the site if that calls for a warning, otherwise null. */
export function getOffSiteDistance(audit, geoStamp) {
  if (audit.type !== 'onsite' || !hasSiteCoordinates(audit)) return null;
  if (geoStamp?.source !== 'gps') return null;
  const distanceM = measureDistance(
    { lat: audit.siteLat, lng: audit.siteLng },
    geoStamp,
  );
  return distanceM > MAX_SITE_DISTANCE_M ? distanceM : null;
}

/** A null `position` gives an unavailable stamp with null coordinates. */
export function buildGeoStamp({ id, event, position }) {
  return {
    id,
    event,
    lat: position?.lat ?? null,
    lng: position?.lng ?? null,
    accuracyM: position?.accuracyM ?? null,
    mocked: position?.mocked ?? false,
    takenAt: Date.now(),
    source: position ? 'gps' : 'unavailable',
  };
}
