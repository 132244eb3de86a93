import { recomputeReportHash } from '../../docs/examples/report-hash.mjs';
import { AuditDriver } from './audit-driver';
import { createAuditor, planAudit, planner } from './back-office';
import { TestPhone } from './test-phone';

const openPhones = [];

export async function closePhones() {
  await Promise.all(openPhones.splice(0).map(phone => phone.close()));
}

afterEach(closePhones);

export async function createPhone(options) {
  const phone = await TestPhone.create(options);
  openPhones.push(phone);
  return phone;
}

export async function signInOnNewPhone({ auditor, audit, media }) {
  const phone = await createPhone({ media });
  await phone.signIn(auditor);
  return new AuditDriver(phone, audit.id);
}

export async function setUpDownloadedAudit({ media, ...auditFields } = {}) {
  const auditor = await createAuditor();
  const audit = await planAudit(auditor, auditFields);
  const driver = await signInOnNewPhone({ auditor, audit, media });
  await driver.download();
  return {
    auditor,
    audit,
    driver,
    phone: driver.phone,
    media: driver.phone.media,
  };
}

export async function setUpStartedAudit({ isOnline = true, ...options } = {}) {
  const scenario = await setUpDownloadedAudit(options);
  if (!isOnline) scenario.phone.setOnline(false);
  await scenario.driver.start();
  if (isOnline) await scenario.driver.waitForUploadState('up_to_date');
  return scenario;
}

export async function recomputeServerHash(audit) {
  const [report] = await audit.readRecords('reports');
  return recomputeReportHash(planner.readCollection, report);
}
