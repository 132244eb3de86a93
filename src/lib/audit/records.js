/**
 * The phone's data in the shape of the server's records. The uploader sends
 * these and the report's hash covers them, so the two cannot drift apart.
 */
import { getChoice } from './item-state';
import { buildSignatureSvg, SIGNER_ROLES } from './signature';

export function buildAnswerRecord(audit, item, answer) {
  const choice = getChoice(item, answer);
  return {
    id: item.id,
    itemId: item.id,
    templateId: audit.templateId,
    templateVersion: audit.templateVersion,
    choiceIndex: answer.choiceIndex,
    choiceCode: choice?.code ?? null,
    choiceLabel: choice?.label ?? null,
    comment: answer.comment,
    answeredAt: answer.answeredAt,
    answeredBy: answer.answeredBy,
    updatedAt: answer.updatedAt,
    revision: answer.revision,
  };
}

export function buildAttachmentRecord(item, attachment) {
  const { id, kind, name, mime, sizeBytes, sha256, capturedAt, remoteKey } =
    attachment;
  return {
    id,
    answerId: item.id,
    kind,
    name,
    mime,
    sizeBytes,
    sha256,
    capturedAt,
    remoteKey,
  };
}

export function buildSignatureRecords({ signatures }) {
  return SIGNER_ROLES.map(role => ({
    id: signatures[role].id,
    role,
    printedName: signatures[role].printedName.trim(),
    strokesSvg: buildSignatureSvg(signatures[role].pathData),
    signedAt: signatures[role].signedAt,
  }));
}

/** The audit's details as they were signed. A planner can edit them later. */
export function buildSignedAudit({ audit, runId, startedAt, signedAt }) {
  return {
    id: audit.id,
    auditorId: audit.auditorId,
    clientName: audit.clientName,
    siteAddress: audit.siteAddress,
    type: audit.type,
    scheduledStart: audit.scheduledStart,
    scheduledEnd: audit.scheduledEnd,
    templateId: audit.templateId,
    templateVersion: audit.templateVersion,
    runId,
    startedAt,
    signedAt,
  };
}

export function buildReportRecord(localAudit) {
  const { id, sha256, fileSha256, createdAt, remoteKey } = localAudit.report;
  return {
    id,
    sha256,
    fileSha256,
    createdAt,
    remoteKey,
    signedAudit: buildSignedAudit(localAudit),
  };
}
