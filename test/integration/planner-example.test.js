import { randomUUID } from 'node:crypto';
import exampleDocuments from '../../docs/examples/planned-audit.json';
import { createAuditor, planner } from '../support/back-office';
import { signInOnNewPhone } from '../support/scenario';

test("the planner guide's example runs from assigned to synced", async () => {
  const auditor = await createAuditor();
  const audit = { id: randomUUID() };
  const documentsJson = JSON.stringify(exampleDocuments)
    .replaceAll('AUDITOR_UID', auditor.uid)
    .replaceAll('AUDIT_ID', audit.id)
    .replaceAll('TEMPLATE_ID', randomUUID());
  for (const [path, data] of Object.entries(JSON.parse(documentsJson)))
    await planner.setDocument(path, data);

  const driver = await signInOnNewPhone({ auditor, audit });
  await driver.phone.account.responseStore.getState().acceptAudit(audit.id);
  await driver.download();
  await driver.start();
  driver.answerAll();
  await driver.sign();
  await driver.waitForUploadState('synced');

  expect(
    await planner.readCollection(`audits/${audit.id}/answers`),
  ).toMatchObject([{ id: 'v1-0001', choiceCode: 'seen' }]);
});
