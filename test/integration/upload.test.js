import { planAudit } from '../support/back-office';
import { AuditDriver } from '../support/audit-driver';
import { setUpDownloadedAudit, setUpStartedAudit } from '../support/scenario';
import { buildItems, PRESENT, SOLD } from '../support/templates';
import { waitUntil } from '../support/wait-until';

test('an answer uploads by itself while the audit is under way', async () => {
  const { audit, driver } = await setUpStartedAudit();
  driver.work.selectChoice(1, SOLD);
  await driver.waitForUploadState('up_to_date');

  expect(await audit.readRecords('answers')).toMatchObject([
    { id: 'item-1', choiceCode: 'sold', choiceLabel: 'Sold' },
  ]);
});

test('a comment of 2,000 multi-byte characters arrives unchanged', async () => {
  const { audit, driver } = await setUpStartedAudit();
  driver.work.setComment(0, `${'مفقود'.repeat(399)}損傷損傷🚚`);
  await driver.syncUntil('up_to_date');

  expect(await audit.readRecords('answers')).toMatchObject([
    { comment: driver.getAnswer(0).comment },
  ]);
});

test('losing the first reply of every write leaves one copy of each record', async () => {
  const { audit, driver, phone } = await setUpDownloadedAudit();
  const seenWrites = new Set();
  phone.proxy.handleRequest = async ({ isWrite, body, forward }) => {
    const reply = await forward();
    const write = body.replace(/"timestampValue":"[^"]+"/g, '');
    if (!isWrite || seenWrites.has(write)) return reply;
    seenWrites.add(write);
  };
  await driver.start();
  driver.answerAll();
  await driver.work.takePhoto(0);
  await driver.sign();
  await waitUntil(async () => {
    await phone.sync();
    return driver.view.status === 'synced';
  });

  const expectedCounts = {
    answers: 3,
    attachments: 1,
    geoStamps: 2,
    signatures: 2,
    reports: 1,
  };
  for (const [collectionName, count] of Object.entries(expectedCounts)) {
    expect(await audit.readRecords(collectionName)).toHaveLength(count);
  }
  expect(await audit.readStatus()).toBe('synced');
});

test('an edit made during its own upload is sent afterwards', async () => {
  const { audit, driver, phone } = await setUpStartedAudit();
  phone.proxy.handleRequest = ({ isWrite, forward }) => {
    if (isWrite) driver.work.selectChoice(0, SOLD);
    return forward();
  };
  driver.work.selectChoice(0, PRESENT);
  await driver.syncUntil('up_to_date');

  expect(await audit.readRecords('answers')).toMatchObject([
    { choiceIndex: SOLD },
  ]);
});

test('a delayed write cannot undo a newer one', async () => {
  const { audit, driver, phone } = await setUpStartedAudit();
  let delayedWrite;
  phone.proxy.handleRequest = request => {
    if (!request.isWrite) return request.forward();
    delayedWrite = request;
  };
  driver.work.selectChoice(0, PRESENT);
  await driver.syncUntil('failed');
  phone.proxy.removeFaults();
  driver.work.selectChoice(0, SOLD);
  await driver.syncUntil('up_to_date');
  await delayedWrite.forward();

  expect(await audit.readRecords('answers')).toMatchObject([
    { choiceIndex: SOLD },
  ]);
});

test('a file that was uploading when the app was killed finishes after a restart', async () => {
  const { audit, driver, media } = await setUpStartedAudit();
  const { appProcess } = driver.phone;
  media.beforePut = jest.fn().mockImplementationOnce(async () => {
    await waitUntil(() => !appProcess.isAlive);
    throw new Error('The upload ended with its process');
  });
  await driver.work.takePhoto(0);
  await waitUntil(() => media.beforePut.mock.calls.length === 1);
  await driver.restartApp();
  await driver.waitForUploadState('up_to_date');

  expect(await audit.readRecords('attachments')).toMatchObject([
    { remoteKey: [...media.contents.keys()][0] },
  ]);
});

test('at most three files upload at once', async () => {
  const { driver, media, phone } = await setUpStartedAudit({ isOnline: false });
  media.beforePut = jest.fn(() => waitUntil(() => !phone.appProcess.isAlive));
  for (let photoCount = 0; photoCount < 6; photoCount += 1)
    await driver.work.takePhoto(0);
  phone.setOnline(true);
  await waitUntil(() => media.beforePut.mock.calls.length >= 3);
  await phone.sync();

  expect(media.beforePut).toHaveBeenCalledTimes(3);
});

describe("when only the fifth photo's upload fails", () => {
  let audit, driver, media, phone;

  beforeEach(async () => {
    ({ audit, driver, media, phone } = await setUpStartedAudit({
      isOnline: false,
    }));
    driver.answerAll();
    for (let photoCount = 0; photoCount < 7; photoCount += 1)
      await driver.work.takePhoto(0);
    const fifthPhoto = driver.getAnswer(0).attachments[4];
    media.beforePut = async key => {
      if (key.endsWith(fifthPhoto.id))
        throw new Error('Simulated upload failure');
    };
    await driver.sign();
    phone.setOnline(true);
    await waitUntil(() => driver.uploadSummary.fileCount === 1);
  });

  test('the other photos and the report upload, and the audit is not synced', async () => {
    expect(media.contents.size).toBe(7);
    expect(driver.uploadSummary).toMatchObject({
      state: 'failed',
      error: { code: 'media_failed' },
    });
    expect(await audit.readStatus()).toBe('signed');
  });

  test('clean-up keeps the audit', async () => {
    expect(
      await phone.account.localAuditStore.getState().removeSyncedAudits(),
    ).toEqual({ auditCount: 0, freedBytes: 0 });
  });

  test('Retry completes the audit', async () => {
    media.beforePut = async () => {};
    await driver.syncUntil('synced');
    expect(await audit.readStatus()).toBe('synced');
  });
});

test('a failing audit holds up no other', async () => {
  const { auditor, audit, driver, phone } = await setUpStartedAudit();
  const otherAudit = await planAudit(auditor, { items: buildItems(1) });
  const otherDriver = new AuditDriver(phone, otherAudit.id);
  phone.proxy.handleRequest = ({ body, forward }) =>
    body.includes(audit.id) ? null : forward();
  driver.answerAll();
  await driver.syncUntil('failed');
  await otherDriver.download();
  await otherDriver.start();
  otherDriver.answerAll();
  await otherDriver.sign();
  await otherDriver.waitForUploadState('synced');

  expect(await otherAudit.readStatus()).toBe('synced');
});

test('removing an uploaded attachment removes its record and its file', async () => {
  const { audit, driver, media } = await setUpStartedAudit();
  await driver.work.takePhoto(0);
  await driver.syncUntil('up_to_date');
  expect(media.contents.size).toBe(1);
  await driver.work.removeAttachment(0, driver.getAnswer(0).attachments[0]);
  await driver.syncUntil('up_to_date');

  expect(await audit.readRecords('attachments')).toEqual([]);
  expect(media.contents.size).toBe(0);
});

test('without a MediaStore the records upload and the audit stays signed', async () => {
  const { audit, driver } = await setUpStartedAudit({ media: null });
  driver.answerAll();
  await driver.work.takePhoto(0);
  await driver.sign();
  await driver.waitForUploadState('files_on_phone');

  expect(await audit.readStatus()).toBe('signed');
  expect(await audit.readRecords('attachments')).toMatchObject([
    { remoteKey: null },
  ]);
  expect(await audit.readRecords('reports')).toMatchObject([
    { remoteKey: null },
  ]);
});
