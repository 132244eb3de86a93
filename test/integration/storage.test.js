import { AuditDriver } from '../support/audit-driver';
import { planAudit } from '../support/back-office';
import {
  recomputeServerHash,
  setUpDownloadedAudit,
  setUpStartedAudit,
} from '../support/scenario';
import { buildItems, PRESENT, SOLD } from '../support/templates';
import { waitForever } from '../support/test-phone';

async function corruptFirstPage(driver, storedText = '{"0":{"choiceInd') {
  await driver.waitUntilSaved();
  const { disk } = driver.phone;
  disk.values.set(
    [...disk.values.keys()].find(key => /\/answers\/.*\/0$/.test(key)),
    storedText,
  );
  driver.phone.setOnline(false);
  await driver.restartApp();
}

test('the thousandth answer costs one write of the same size, and survives a kill', async () => {
  const { driver, phone } = await setUpStartedAudit({
    items: buildItems(1000),
    isOnline: false,
  });
  await driver.waitUntilSaved();
  phone.disk.writeLog = [];
  for (let itemIndex = 0; itemIndex < 1000; itemIndex += 1) {
    driver.work.selectChoice(itemIndex, PRESENT);
    await driver.waitUntilSaved();
  }
  const byteCounts = phone.disk.writeLog.map(write => write.byteCount);
  await driver.restartApp();

  expect(byteCounts).toHaveLength(1000);
  expect(Math.max(...byteCounts.slice(-50))).toBeLessThan(
    1.05 * Math.max(...byteCounts.slice(0, 50)),
  );
  expect(driver.work.progress.stateCounts.answered).toBe(1000);
});

test("twenty 2,500-item audits on different templates fit Android's limits", async () => {
  const { auditor, phone } = await setUpDownloadedAudit();
  const drivers = [];
  for (let auditIndex = 0; auditIndex < 20; auditIndex += 1) {
    const items = buildItems(2500, index => ({
      title: `Lot ${auditIndex}, unit ${index}`,
      choices: [{ code: 'ok', label: 'Present' }],
    }));
    const driver = new AuditDriver(
      phone,
      (await planAudit(auditor, { items })).id,
    );
    await phone.sync();
    await driver.download();
    drivers.push(driver);
  }
  phone.setOnline(false);
  await phone.restart();

  for (const [auditIndex, driver] of drivers.entries()) {
    await driver.start();
    driver.work.selectChoice(2499, PRESENT);
    await driver.waitUntilSaved();
    expect(driver.work.checklist.items[2499].title).toBe(
      `Lot ${auditIndex}, unit 2499`,
    );
  }
}, 600000);

test('a lost plan cache leaves a downloaded audit ready to start', async () => {
  const { driver, phone } = await setUpDownloadedAudit();
  phone.setOnline(false);
  phone.disk.fileContents.delete(phone.account.storage.paths.plan);
  await phone.restart();

  expect(driver.view.canStart).toBe(true);
});

test('a kill before the first fix saves the start stamp as unavailable', async () => {
  const { driver, phone } = await setUpDownloadedAudit();
  phone.devices.location.requestPermission = waitForever;
  await driver.start();
  await driver.waitUntilSaved();
  await driver.restartApp();

  expect(driver.view.localAudit.startStamp).toMatchObject({
    source: 'unavailable',
    lat: null,
    lng: null,
  });
});

test('with location services off, answers save and the stamp is unavailable', async () => {
  const { audit, driver, phone } = await setUpDownloadedAudit();
  phone.devices.location.getPosition = () =>
    Promise.reject(new Error('Location services are disabled'));
  await driver.start();
  driver.answerAll();
  await driver.syncUntil('up_to_date');

  expect(await audit.readRecords('geoStamps')).toMatchObject([
    { source: 'unavailable' },
  ]);
  expect(await audit.readRecords('answers')).toHaveLength(3);
});

test('removing a synced audit leaves none of its records or files', async () => {
  const { driver, phone } = await setUpStartedAudit();
  driver.answerAll();
  await driver.sign();
  await driver.waitForUploadState('synced');
  const { snapshotId } = driver.view.localAudit;
  await phone.account.localAuditStore.getState().removeSyncedAudits();
  await driver.waitUntilSaved();

  expect(
    [...phone.disk.values, ...phone.disk.fileContents.keys()].join(),
  ).not.toContain(snapshotId);
});

describe('an unreadable page of answers', () => {
  test('is set aside with its text', async () => {
    const { driver, phone } = await setUpStartedAudit({
      items: buildItems(20),
    });
    driver.answerAll();
    await corruptFirstPage(driver, 'garbled');
    await driver.waitUntilSaved();

    expect(
      [...phone.disk.values]
        .filter(([key]) => key.includes('/quarantine/'))
        .join(),
    ).toContain('garbled');
    expect(driver.work.progress.stateCounts.answered).toBe(4);
  });

  test('is reported when the platform cannot read it back', async () => {
    const { driver, phone } = await setUpStartedAudit();
    driver.answerAll();
    await corruptFirstPage(driver, 'x'.repeat(3e6));

    expect(driver.work.loadStatus).toBe('ready');
    expect(phone.account.storage.corruptionStore.getState().hasNotice).toBe(
      true,
    );
  });

  test('is refilled from the server, except where it was answered again', async () => {
    const { audit, driver, phone } = await setUpStartedAudit();
    driver.answerAll();
    await driver.work.takePhoto(1);
    await driver.work.takePhoto(2);
    await driver.syncUntil('up_to_date');
    await corruptFirstPage(driver);
    driver.work.selectChoice(2, SOLD);
    phone.setOnline(true);
    await driver.waitForUploadState('up_to_date');
    await driver.sign();
    await driver.waitForUploadState('synced');

    expect(await audit.readRecords('answers')).toMatchObject(
      [PRESENT, PRESENT, SOLD].map(choiceIndex => ({ choiceIndex })),
    );
    expect(await audit.readRecords('attachments')).toMatchObject([
      { answerId: 'item-1' },
    ]);
  });

  test('stays as it was signed, if it was signed before the repair', async () => {
    const { audit, driver, phone } = await setUpStartedAudit({
      items: buildItems(3, () => ({ mandatory: false })),
    });
    driver.answerAll();
    await driver.syncUntil('up_to_date');
    await corruptFirstPage(driver);
    await driver.sign();
    phone.setOnline(true);
    await driver.waitForUploadState('synced');

    expect(await recomputeServerHash(audit)).toBe(
      driver.view.localAudit.report.sha256,
    );
  });

  test('keeps a signed audit off the server if its answers were never uploaded', async () => {
    const { audit, driver, phone } = await setUpStartedAudit({
      isOnline: false,
    });
    driver.answerAll();
    await driver.sign();
    await corruptFirstPage(driver);
    phone.setOnline(true);
    await driver.waitForUploadState('failed');

    expect(driver.uploadSummary.error.code).toBe('signed_data_lost');
    expect(await audit.readStatus()).toBe('in_progress');
  });
});
