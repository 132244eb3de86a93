import { listPlanChanges } from './plan-changes';

const CLAIMED_STATUSES = ['in_progress', 'signed', 'synced'];

/** Returns why the phone's copy can no longer be edited or uploaded, or null. */
function findConflict(serverAudit, localAudit) {
  if (!localAudit || localAudit.syncedAt) return null;
  if (!serverAudit || serverAudit.status === 'declined') return 'withdrawn';
  if (serverAudit.status === 'cancelled') return 'cancelled';
  const isClaimedByOtherRun =
    localAudit.runId !== null &&
    serverAudit.runId !== null &&
    serverAudit.runId !== localAudit.runId &&
    CLAIMED_STATUSES.includes(serverAudit.status);
  return isClaimedByOtherRun ? 'other_device' : null;
}

/** Local progress wins, so a refresh never moves work backwards. */
function getStatus(serverAudit, localAudit, conflict) {
  if (conflict === 'withdrawn' || conflict === 'cancelled') return conflict;
  if (conflict === 'other_device') return serverAudit.status;
  if (localAudit?.syncedAt) return 'synced';
  if (localAudit?.signedAt) return 'signed';
  if (localAudit?.startedAt) return 'in_progress';
  if (serverAudit.invalidField && !localAudit) return 'invalid';
  return serverAudit.status ?? localAudit.audit.status;
}

/** The template is frozen at Start, and every other detail at signing. */
function getDetails(serverAudit, localAudit) {
  if (!localAudit) return serverAudit;
  if (localAudit.signedAt || !serverAudit || serverAudit.invalidField)
    return localAudit.audit;
  if (!localAudit.startedAt) return serverAudit;
  const { templateId, templateVersion } = localAudit.audit;
  return { ...serverAudit, templateId, templateVersion };
}

export function getTemplateKey({ templateId, templateVersion }) {
  return `${templateId}/${templateVersion}`;
}

function getDownloadState(audit, localAudit) {
  if (!localAudit) return 'missing';
  return getTemplateKey(audit) === getTemplateKey(localAudit.audit)
    ? 'ready'
    : 'outdated';
}

/**
 * Combines the server's last known audit with the phone's copy. Either can be
 * undefined. Without both, there is no view.
 */
export function buildAuditView(serverAudit, localAudit) {
  if (!serverAudit && !localAudit) return undefined;
  const audit = getDetails(serverAudit, localAudit);
  const conflict = findConflict(serverAudit, localAudit);
  const status = getStatus(serverAudit, localAudit, conflict);
  const downloadState = getDownloadState(audit, localAudit);
  const isStarted = Boolean(localAudit?.startedAt);
  const isOpen = ['assigned', 'accepted', 'in_progress'].includes(status);
  return {
    id: audit.id,
    audit,
    serverAudit,
    localAudit,
    status,
    conflict,
    downloadState,
    isOpen,
    isStarted,
    isEditable: isStarted && status === 'in_progress' && !conflict,
    isUnsynced: isStarted && !localAudit.syncedAt,
    canStart: status === 'accepted' && downloadState === 'ready',
    changes: isOpen ? listPlanChanges(serverAudit) : [],
  };
}

export function listAuditViews(serverAudits, localAudits) {
  const auditIds = new Set([
    ...Object.keys(serverAudits),
    ...Object.keys(localAudits),
  ]);
  return [...auditIds].map(auditId =>
    buildAuditView(serverAudits[auditId], localAudits[auditId]),
  );
}
