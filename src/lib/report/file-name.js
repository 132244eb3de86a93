import { format } from 'date-fns/format';
import { truncateText } from '../audit/text';

// Keeps letters of any script; drops what a path, a URI or a bidi control could use.
const UNSAFE_CHARACTERS = /[^\w\u00c0-\u1fff\u2070-\ud7ff-]+/g;
const MAX_CLIENT_NAME_LENGTH = 60;

export function buildReportFileName({ clientName }, { startedAt, signedAt }) {
  const client = truncateText(
    clientName.normalize('NFC').replace(UNSAFE_CHARACTERS, ' '),
    MAX_CLIENT_NAME_LENGTH,
  );
  const date = format(signedAt ?? startedAt, 'yyyy-MM-dd');
  const name = `${signedAt ? 'Stock audit' : 'DRAFT stock audit'} ${client} ${date}`;
  return `${name.replace(/[ -]+/g, '-')}.pdf`;
}
