const FIELDS_BY_CHANGE = {
  time: ['scheduledStart', 'scheduledEnd'],
  location: ['siteAddress', 'siteLat', 'siteLng', 'remoteInfo'],
  template: ['templateId', 'templateVersion'],
};

/** Returns the kinds of change since `audit.baseline`, the last confirmed plan. */
export function listPlanChanges(audit) {
  if (!audit.baseline || audit.invalidField) return [];
  return Object.keys(FIELDS_BY_CHANGE).filter(change =>
    FIELDS_BY_CHANGE[change].some(
      field => audit[field] !== audit.baseline[field],
    ),
  );
}

/** Returns `fetchedAudit`, with a baseline if it differs from what was known. */
export function trackPlanChanges(cachedAudit, fetchedAudit) {
  const baseline = cachedAudit?.baseline ?? cachedAudit;
  if (!baseline || baseline.invalidField) return fetchedAudit;
  const trackedAudit = { ...fetchedAudit, baseline };
  const keepsBaseline =
    fetchedAudit.invalidField || listPlanChanges(trackedAudit).length > 0;
  return keepsBaseline ? trackedAudit : fetchedAudit;
}
