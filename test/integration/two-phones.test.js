import {
  recomputeServerHash,
  setUpStartedAudit,
  signInOnNewPhone,
} from '../support/scenario';
import { buildItems, NEEDS_PHOTO, SOLD } from '../support/templates';

test('of two phones that sign the same audit, the first to reach the server wins', async () => {
  const scenario = await setUpStartedAudit({ isOnline: false });
  const { audit, driver: lateDriver } = scenario;
  lateDriver.answerAll();
  lateDriver.work.selectChoice(0, SOLD);
  await lateDriver.sign();
  const firstDriver = await signInOnNewPhone(scenario);
  await firstDriver.download();
  await firstDriver.start();
  firstDriver.answerAll();
  await firstDriver.sign();
  await firstDriver.waitForUploadState('synced');
  lateDriver.phone.setOnline(true);
  await lateDriver.syncUntil('stopped');

  expect(lateDriver.view).toMatchObject({
    conflict: 'other_device',
    isUnsynced: true,
  });
  expect(await recomputeServerHash(audit)).toBe(
    firstDriver.view.localAudit.report.sha256,
  );
});

test('a run that gets the audit back resends what another run overwrote', async () => {
  const scenario = await setUpStartedAudit();
  const { audit, driver } = scenario;
  driver.answerAll();
  await driver.work.takePhoto(0);
  await driver.syncUntil('up_to_date');
  await audit.update({ status: 'accepted' });
  const otherDriver = await signInOnNewPhone(scenario);
  await otherDriver.download();
  await otherDriver.start();
  otherDriver.work.selectChoice(0, SOLD);
  await otherDriver.syncUntil('up_to_date');
  await audit.update({ status: 'accepted' });
  await driver.sign();
  await driver.waitForUploadState('synced');

  expect(await recomputeServerHash(audit)).toBe(
    driver.view.localAudit.report.sha256,
  );
});

describe('"Continue on this phone"', () => {
  let scenario;

  async function continueOnNewPhone() {
    const driver = await signInOnNewPhone(scenario);
    await driver.continueOnThisPhone();
    return driver;
  }

  beforeEach(async () => {
    scenario = await setUpStartedAudit();
    const { driver } = scenario;
    driver.answerAll();
    driver.work.selectChoice(1, NEEDS_PHOTO);
    driver.work.setComment(1, 'Crushed corner');
    await driver.work.takePhoto(1);
    await driver.syncUntil('up_to_date');
  });

  test('restores the uploaded work, which then signs and verifies', async () => {
    const driver = await continueOnNewPhone();
    const [{ sha256 }] = scenario.driver.getAnswer(1).attachments;
    expect(driver.getAnswer(1)).toMatchObject({
      choiceIndex: NEEDS_PHOTO,
      comment: 'Crushed corner',
      attachments: [{ sha256 }],
    });
    await driver.sign();
    await driver.waitForUploadState('synced');

    expect(await recomputeServerHash(scenario.audit)).toBe(
      driver.view.localAudit.report.sha256,
    );
  });

  test('asks again for evidence that cannot be restored', async () => {
    scenario.media.contents.clear();
    const driver = await continueOnNewPhone();
    expect(driver.work.progress.stateCounts.needs_evidence).toBe(1);
  });

  test('keeps the template version that the audit started with', async () => {
    await scenario.audit.publishVersion(2, buildItems(9));
    const driver = await continueOnNewPhone();
    expect(driver.work.checklist.items).toHaveLength(3);
  });

  test('stops the first phone from deleting evidence', async () => {
    await continueOnNewPhone();
    const { audit, driver, media } = scenario;
    await driver.work.removeAttachment(1, driver.getAnswer(1).attachments[0]);
    await driver.syncUntil('stopped');

    expect(await audit.readRecords('attachments')).toHaveLength(1);
    expect(media.contents.size).toBe(1);
  });

  test('restores everything after a first attempt that claimed and then failed', async () => {
    const { phone } = await signInOnNewPhone(scenario);
    const { runId } = await scenario.audit.read();
    phone.disk.isFull = true;
    await phone.account.downloadStore
      .getState()
      .continueOnThisPhone(scenario.audit.id);
    expect((await scenario.audit.read()).runId).not.toBe(runId);

    const driver = await continueOnNewPhone();
    expect(driver.work.progress.stateCounts.answered).toBe(3);
  });

  test('restores nothing from an attempt that the planner reset', async () => {
    scenario.phone.kill();
    await scenario.audit.update({ status: 'accepted' });
    const secondAttempt = await signInOnNewPhone(scenario);
    await secondAttempt.download();
    await secondAttempt.start();
    await secondAttempt.waitForUploadState('up_to_date');

    const driver = await continueOnNewPhone();
    expect(driver.work.progress.stateCounts.unanswered).toBe(3);
  });
});
