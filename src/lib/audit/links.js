import { hasSiteCoordinates } from './geo';

// Sentence punctuation after a link is not part of it.
const WEB_LINK = /(https?:\/\/[^\s<>"]*[^\s<>".,;:!?')\]])/i;

/** Returns the map app's URL for `platform`, or null without a location. */
export function buildMapUrl(audit, platform) {
  const coordinates = hasSiteCoordinates(audit)
    ? `${audit.siteLat},${audit.siteLng}`
    : null;
  const address =
    audit.siteAddress &&
    encodeURIComponent(audit.siteAddress.replace(/\s+/g, ' '));
  if (!address && !coordinates) return null;
  if (platform === 'android') {
    return `geo:${coordinates ?? '0,0'}?q=${address ?? coordinates}`;
  }
  return address
    ? `https://maps.apple.com/?q=${address}`
    : `https://maps.apple.com/?ll=${coordinates}&q=${coordinates}`;
}

/** Splits text into `{ text, isLink }` parts. Only http(s) counts as a link. */
export function splitLinks(text) {
  return text
    .split(WEB_LINK)
    .map((part, index) => ({ text: part, isLink: index % 2 === 1 }))
    .filter(part => part.text !== '');
}
