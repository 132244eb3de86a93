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
  async function addPageItems({ parseItems }) {
    // Yields first, so the next request is under way during the parsing.
    await new Promise(resolve => setTimeout(resolve));
    assertNotCancelled(signal);
    items.push(...parseItems());
    onProgress({ receivedCount: items.length, itemCount });
  }

  assertNotCancelled(signal);
  onProgress({ receivedCount: 0, itemCount });
  let page = await server.fetchTemplatePage(template);
  while (page && items.length <= itemCount) {
    const nextPage = page.isLastPage
      ? null
      : server.fetchTemplatePage(template, page.lastItemId);
    [page] = await Promise.all([nextPage, addPageItems(page)]);
  }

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
