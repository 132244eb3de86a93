/** Plans test data in the emulators. Every id is new, so tests share nothing. */
import { randomUUID } from 'node:crypto';
import { TEST_PORTS } from '../../dev/emulator-project.mjs';
import { createPlanner } from '../../dev/seed/planner.mjs';
import { buildAuditDocument } from '../../dev/seed/sample-week.mjs';
import { buildItems } from './templates';

export const planner = createPlanner(TEST_PORTS);

export async function createAuditor() {
  const uid = randomUUID();
  const auditor = {
    uid,
    email: `${uid}@stockwalk.test`,
    password: 'correct horse',
    displayName: 'Robin Hale',
  };
  await planner.createAuditor(auditor);
  return auditor;
}

/** Plans an accepted audit on its own template. `fields` override the document. */
export async function planAudit(
  auditor,
  { items = buildItems(3), ...fields } = {},
) {
  const [id, templateId] = [randomUUID(), randomUUID()];
  const path = `audits/${id}`;
  await planner.publishTemplate({ templateId, version: 1, items });
  await planner.setDocument(
    path,
    buildAuditDocument({
      auditorId: auditor.uid,
      clientName: 'Harbour Foods',
      status: 'accepted',
      templateId,
      ...fields,
    }),
  );
  return {
    id,
    templateId,
    items,
    read: () => planner.readDocument(path),
    readStatus: async () => (await planner.readDocument(path)).status,
    readRecords: collectionName =>
      planner.readCollection(`${path}/${collectionName}`),
    update: changedFields => planner.updateDocument(path, changedFields),
    delete: () => planner.deleteDocument(path),

    async publishVersion(version, newItems) {
      const versionItems = newItems.map(item => ({
        ...item,
        id: `v${version}-${item.id}`,
      }));
      await planner.publishTemplate({
        templateId,
        version,
        items: versionItems,
      });
      await planner.updateDocument(path, { templateVersion: version });
    },
  };
}
