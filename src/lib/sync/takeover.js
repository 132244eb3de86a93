import { replaceAnswers } from '../audit/answer-pages';
import { unpackChecklist } from '../audit/checklist';
import { deriveRunId } from '../audit/run-id';
import { AppError } from '../errors';
import { downloadChecklist } from './download';
import { fetchRunRecords, restoreAnswers } from './restore';

function canTakeOver({ status, invalidField }) {
  return status === 'in_progress' && !invalidField;
}

/**
 * "Continue on this phone". It claims a new run first, so the other phone can
 * write nothing more, and then restores what that phone had uploaded.
 */
export async function takeOverAudit(
  context,
  { auditId, snapshotId, signal, onProgress },
) {
  const { server, services, planStore } = context;
  const getClaimFields = serverAudit =>
    canTakeOver(serverAudit)
      ? {
          status: 'in_progress',
          runId: deriveRunId(serverAudit.runId, services.crypto.createUuid()),
          startedAt: serverAudit.startedAt ?? Date.now(),
          downloadedAt: Date.now(),
        }
      : null;
  const claimedAudit = await server.updateAuditAtomically(
    auditId,
    getClaimFields,
  );
  await planStore.getState().applyServerAudit(auditId, claimedAudit);
  const { status, runId, startedAt } = claimedAudit;
  if (!canTakeOver(claimedAudit)) {
    throw new AppError(
      'audit_changed',
      `Audit ${auditId} cannot be continued in status ${status}`,
    );
  }

  const { answers, attachments, startStamp } = await fetchRunRecords(server, {
    auditId,
    runId,
  });
  // The answers name the version that the audit started with.
  const { templateId, templateVersion } = answers[0] ?? claimedAudit;
  const audit = { ...claimedAudit, templateId, templateVersion };
  const download = await downloadChecklist({
    server,
    template: audit,
    signal,
    onProgress,
  });
  const checklist = unpackChecklist(download.packedChecklist);
  const entries = await restoreAnswers(context, {
    snapshotId,
    checklist,
    answers,
    attachments,
  });

  return {
    ...download,
    audit,
    runId,
    startedAt,
    startStamp,
    answerPages: replaceAnswers({}, entries),
  };
}
