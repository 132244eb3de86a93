/** Every storage key and file path of the stored format. */

export const FORMAT_VERSION = 1;
export const FORMAT_KEY = 'stockwalk/format';
export const SESSION_KEY = 'stockwalk/session';

/** Ids are opaque, so any character that a path could interpret is encoded. */
function encodeSegment(id) {
  return id.replace(
    /[^\w-]/g,
    character => `~${character.charCodeAt(0).toString(16)}~`,
  );
}

export function buildAccountKeys(uid) {
  const prefix = `stockwalk/accounts/${encodeSegment(uid)}/`;
  return {
    handover: `${prefix}handover`,
    pendingCapture: `${prefix}pending-capture`,
    corruptionNotice: `${prefix}corruption-notice`,
    auditPrefix: `${prefix}audits/`,
    getAnswerPrefix: snapshotId => `${prefix}answers/${snapshotId}/`,
    getQuarantineKey: key => `${prefix}quarantine/${key.slice(prefix.length)}`,
  };
}

/** Paths are relative, because iOS moves the app's container on an update. */
export function buildAccountPaths(uid) {
  const accountDirectory = `accounts/${encodeSegment(uid)}`;
  const getAuditDirectory = snapshotId =>
    `${accountDirectory}/audits/${snapshotId}`;
  return {
    accountDirectory,
    plan: `${accountDirectory}/plan.json`,
    getAuditDirectory,
    getChecklistPath: snapshotId =>
      `${getAuditDirectory(snapshotId)}/checklist.json`,
    getAttachmentPath: (snapshotId, attachmentId, extension) =>
      `${getAuditDirectory(snapshotId)}/attachments/${encodeSegment(attachmentId)}.${extension}`,
    getReportPath: (snapshotId, reportId, fileName) =>
      `${getAuditDirectory(snapshotId)}/reports/${reportId}/${fileName}`,
  };
}
