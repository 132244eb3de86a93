/** The fixture is a phone's storage in format 1. It must never be regenerated. */
import formatOneSnapshot from '../fixtures/storage-format-1.json';
import { AuditDriver } from '../support/audit-driver';
import { createAuditor, planAudit } from '../support/back-office';
import { createPhone, recomputeServerHash } from '../support/scenario';
import { buildItems, NEEDS_COMMENT } from '../support/templates';

let auditor, audit, driver, phone;

beforeEach(async () => {
  auditor = await createAuditor();
  audit = await planAudit(auditor, { items: buildItems(20) });
  const { values, files } = JSON.parse(
    JSON.stringify(formatOneSnapshot)
      .replaceAll('AUDITOR_UID', auditor.uid)
      .replaceAll('AUDIT_ID', audit.id)
      .replaceAll('TEMPLATE_ID', audit.templateId),
  );
  phone = await createPhone();
  for (const [key, value] of Object.entries(values))
    phone.disk.values.set(key, value);
  for (const [path, text] of Object.entries(files))
    phone.disk.fileContents.set(path, Buffer.from(text));
  phone.setOnline(false);
  driver = new AuditDriver(phone, audit.id);
  await driver.restartApp();
});

test('a half-done audit in format 1 opens whole', () => {
  expect(driver.view.status).toBe('in_progress');
  expect(driver.work.progress.stateCounts).toEqual({
    answered: 10,
    unanswered: 10,
    needs_evidence: 0,
  });
  expect(driver.getAnswer(18)).toMatchObject({
    choiceIndex: NEEDS_COMMENT,
    comment: 'Moved to the Hull depot',
    attachments: [{ name: 'reçu 10%.pdf' }],
  });
});

test('a half-done audit in format 1 can be finished and synced with its files', async () => {
  driver.answerAll();
  await driver.sign();
  phone.setOnline(true);
  await phone.account.connectionStore
    .getState()
    .reauthenticate(auditor.password);
  await driver.waitForUploadState('synced');

  expect(phone.media.contents.size).toBe(3);
  expect(await recomputeServerHash(audit)).toBe(
    driver.view.localAudit.report.sha256,
  );
});

test('storage in a newer format is not opened', async () => {
  phone.disk.values.set('stockwalk/format', '2');
  await phone.restart();
  expect(phone.session).toMatchObject({
    status: 'failed',
    error: { code: 'newer_format' },
  });
});
