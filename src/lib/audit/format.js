import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { BYTES_PER_MEGABYTE } from './limits';

export const AUDIT_TYPE_LABELS = {
  onsite: 'On site',
  remote: 'Remote',
  self: 'Self-audit',
};
export const SIGNER_LABELS = { auditor: 'Auditor', customer: 'Customer' };

export function formatNumber(integer) {
  return String(integer).replace(/\B(?=(\d{3})+$)/g, ',');
}

export function formatCount(count, singular, plural = `${singular}s`) {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

export function formatBytes(byteCount) {
  return byteCount < BYTES_PER_MEGABYTE
    ? `${Math.ceil(byteCount / 1024)} kB`
    : `${(byteCount / BYTES_PER_MEGABYTE).toFixed(1)} MB`;
}

export function formatDistance(distanceM) {
  return `${(distanceM / 1000).toFixed(1)} km`;
}

export function formatCoordinates(lat, lng) {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}

export function formatGeoStamp({ source, lat, lng, accuracyM, mocked }) {
  if (source === 'unavailable') return 'Location unavailable';
  const accuracy =
    accuracyM === null
      ? 'accuracy unknown'
      : `accuracy ±${formatNumber(Math.round(accuracyM))} m`;
  return `${formatCoordinates(lat, lng)} (${accuracy}${mocked ? ', simulated location' : ''})`;
}

export function formatDay(time) {
  return format(time, isThisYear(time) ? 'EEE d MMM' : 'EEE d MMM yyyy');
}

export function formatClockTime(time) {
  return format(time, 'HH:mm');
}

function formatDayAndTime(time) {
  return `${formatDay(time)}, ${formatClockTime(time)}`;
}

/** Leaves the date out for a time today. */
export function formatRecentTime(time) {
  return isToday(time) ? formatClockTime(time) : formatDayAndTime(time);
}

export function formatSchedule({ scheduledStart, scheduledEnd }) {
  const start = formatDayAndTime(scheduledStart);
  return isSameDay(scheduledStart, scheduledEnd)
    ? `${start}–${formatClockTime(scheduledEnd)}`
    : `${start} – ${formatDayAndTime(scheduledEnd)}`;
}

export function formatTimeWithOffset(time) {
  return format(time, "d MMM yyyy, HH:mm 'UTC'xxx");
}
