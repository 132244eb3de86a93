/** Times are epoch milliseconds on the phone and Timestamps in Firestore. */
import { Timestamp } from 'firebase/firestore/lite';

const TIME_FIELD = /At$|^scheduled(Start|End)$/;

function mapTimeFields(record, convertTime) {
  const result = {};
  for (const [field, value] of Object.entries(record)) {
    if (value === null) result[field] = null;
    else if (TIME_FIELD.test(field)) result[field] = convertTime(value);
    else if (typeof value === 'object')
      result[field] = mapTimeFields(value, convertTime);
    else result[field] = value;
  }
  return result;
}

export function encodeTimes(record) {
  return mapTimeFields(record, millis => Timestamp.fromMillis(millis));
}

export function decodeTimes(data) {
  return mapTimeFields(data, timestamp => timestamp.toMillis());
}
