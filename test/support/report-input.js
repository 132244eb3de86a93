import { EMPTY_ANSWER, replaceAnswers } from '../../src/lib/audit/answer-pages';
import { packChecklist, unpackChecklist } from '../../src/lib/audit/checklist';

const TIME = Date.parse('2027-03-10T23:30:00-05:00');

export function buildChecklist(items) {
  return unpackChecklist(packChecklist(items));
}

/** `answers` holds the fields of each item's answer, by item index. */
export function buildWork(items, answers) {
  const entries = answers.map((fields, itemIndex) => ({
    itemIndex,
    answer: { ...EMPTY_ANSWER, ...fields },
  }));
  return {
    checklist: buildChecklist(items),
    answerPages: replaceAnswers({}, entries),
  };
}

/** The input of `buildReportHtml` for an audit that was signed 3 km from its site. */
export function buildReportInput({
  items,
  answers,
  clientName = 'Harbour Foods',
  thumbnails = new Map(),
}) {
  const buildSignature = printedName => ({
    printedName,
    pathData: 'M60 180Q200 20 300 150L520 90',
    signedAt: TIME,
  });
  return {
    ...buildWork(items, answers),
    thumbnails,
    sha256: '0123456789abcdef'.repeat(4),
    audit: {
      id: 'audit-1',
      clientName,
      type: 'onsite',
      siteAddress: '4 Dock Street',
      siteLat: 53.8,
      siteLng: -1.5,
      scheduledStart: TIME,
      scheduledEnd: TIME,
      templateVersion: 7,
    },
    localAudit: {
      startedAt: TIME,
      signedAt: TIME,
      startStamp: { source: 'unavailable', takenAt: TIME },
      signStamp: {
        source: 'gps',
        lat: 53.827,
        lng: -1.5,
        accuracyM: 9,
        takenAt: TIME,
      },
      signatures: {
        auditor: buildSignature('Robin Hale'),
        customer: buildSignature('Sam Carter'),
      },
    },
  };
}
