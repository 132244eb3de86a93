import { packChecklist } from '../audit/checklist';
import { MAX_ITEM_COUNT } from '../audit/limits';
import { AppError } from '../errors';

export function assertNotCancelled(signal) {
  if (signal.aborted)
    throw new AppError('cancelled', 'The download was cancelled');
}

function assertItemCount(itemCount, { templateId, templateVersion }) {
  const message = `Template ${templateId} version ${templateVersion} has ${itemCount} items`;
  if (itemCount === 0)
    throw new AppError('empty_template', message, { templateVersion });
  if (itemCount > MAX_ITEM_COUNT)
    throw new AppError('too_many_items', message, { itemCount });
}

/** Resolves with the packed checklist only if it matches the server's count. */
export async function downloadChecklist({
  server,
  template,
  signal,
  onProgress,
}) {
  const itemCount = await server.countTemplateItems(template);
  assertItemCount(itemCount, template);

  const items = [];
  let page;
  do {
    assertNotCancelled(signal);
    onProgress({ receivedCount: items.length, itemCount });
    page = await server.fetchTemplatePage(template, items.at(-1)?.id);
    items.push(...page.items);
  } while (!page.isLastPage && items.length <= itemCount);

  if (items.length !== itemCount) {
    throw new AppError(
      'template_changed',
      `Received ${items.length} items, expected ${itemCount}`,
    );
  }
  return { packedChecklist: packChecklist(items), itemCount };
}

/** Reads the audit again first, so the snapshot has the planner's latest version. */
export async function downloadAcceptedAudit(
  context,
  { auditId, signal, onProgress },
) {
  await context.planStore.getState().refreshAudit(auditId);
  const audit = context.planStore.getState().audits[auditId];
  if (audit?.status !== 'accepted' || audit.invalidField) {
    throw new AppError(
      'audit_changed',
      `Audit ${auditId} cannot be downloaded in status ${audit?.status}`,
    );
  }
  const download = await downloadChecklist({
    server: context.server,
    template: audit,
    signal,
    onProgress,
  });
  return { ...download, audit, answerPages: {} };
}
