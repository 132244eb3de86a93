import { MAX_THUMBNAIL_CHARACTERS } from '../../src/lib/report/thumbnails';
import { planner } from '../support/back-office';
import { recomputeServerHash, setUpStartedAudit } from '../support/scenario';
import { buildItems, SOLD } from '../support/templates';
import { waitUntil } from '../support/wait-until';

const readReport = driver =>
  driver.phone.disk
    .readFile(driver.view.localAudit.report.localPath)
    .toString();

describe('a synced audit', () => {
  let audit, driver;

  beforeEach(async () => {
    ({ audit, driver } = await setUpStartedAudit({
      items: buildItems(3, index => ({
        title: ` Pallet ${index} `,
        ref: index,
      })),
    }));
    driver.answerAll();
    await driver.work.takePhoto(0);
    await driver.sign();
    await driver.waitForUploadState('synced');
  });

  test('prints the hash that Firestore alone gives', async () => {
    expect(readReport(driver)).toContain(await recomputeServerHash(audit));
  });

  test('gives another hash when one answer differs', async () => {
    await planner.updateDocument(`audits/${audit.id}/answers/item-2`, {
      choiceLabel: 'Sold',
    });
    expect(readReport(driver)).not.toContain(await recomputeServerHash(audit));
  });

  test('keeps its hash when the planner renames the client', async () => {
    await audit.update({ clientName: 'Renamed' });
    expect(readReport(driver)).toContain(await recomputeServerHash(audit));
  });

  test('refuses every change in the store', async () => {
    const { work } = driver;
    const changes = [
      async () => work.selectChoice(0, SOLD),
      async () => work.clearChoice(0),
      async () => work.setComment(0, 'Later'),
      async () => work.addStroke('customer', 'M0 0h1'),
      async () => work.setPrintedName('customer', 'Someone'),
      async () => work.clearSignatures(),
      () => work.takePhoto(0),
      () => work.attachFile(0),
      () => work.removeAttachment(0, driver.getAnswer(0).attachments[0]),
    ];
    for (const applyChange of changes)
      await expect(applyChange()).rejects.toMatchObject({ code: 'read_only' });
  });

  test('never prints its report again', async () => {
    driver.phone.devices.printer.printToFile = jest.fn();
    await driver.restartApp();
    await driver.work.createReport();
    expect(driver.phone.devices.printer.printToFile).not.toHaveBeenCalled();
  });
});

describe('after printing has failed', () => {
  let driver;

  beforeEach(async () => {
    ({ driver } = await setUpStartedAudit({ isOnline: false }));
    jest
      .spyOn(driver.phone.devices.printer, 'printToFile')
      .mockRejectedValueOnce(new Error('Out of memory'));
    driver.answerAll();
    await driver.sign();
  });

  test('the audit stays signed, and another try makes the report', async () => {
    expect(driver.view.status).toBe('signed');
    expect(driver.work.reportError.code).toBe('print_failed');
    await driver.work.createReport();
    expect(readReport(driver)).toContain('Harbour Foods');
  });

  test('the next start finishes the report', async () => {
    await driver.restartApp();
    await waitUntil(() => driver.view.localAudit.report);
    expect(readReport(driver)).toContain('Harbour Foods');
  });
});

test('of two choices with the same code, the tapped one is uploaded and printed', async () => {
  const choices = [
    { code: 'a', label: 'Insecure' },
    { code: 'a', label: 'Leaking' },
  ];
  const { audit, driver } = await setUpStartedAudit({
    items: buildItems(1, () => ({ choices })),
  });
  driver.work.selectChoice(0, 1);
  await driver.sign();
  await driver.waitForUploadState('synced');

  expect(await audit.readRecords('answers')).toMatchObject([
    { choiceIndex: 1, choiceLabel: 'Leaking' },
  ]);
  expect(readReport(driver)).toContain('Leaking');
  expect(readReport(driver)).not.toContain('Insecure');
});

test('the store refuses to sign with a mandatory item unanswered', async () => {
  const { driver } = await setUpStartedAudit();
  await expect(driver.sign()).rejects.toMatchObject({
    code: 'not_ready_to_sign',
  });
});

test('the report of 300 photos holds their thumbnails and stays under the size limit', async () => {
  const { driver, phone } = await setUpStartedAudit({
    items: buildItems(30),
    isOnline: false,
  });
  driver.answerAll();
  for (let photoIndex = 0; photoIndex < 300; photoIndex += 1)
    await driver.work.takePhoto(photoIndex % 30);
  await driver.sign();

  const html = readReport(driver);
  const thumbnail = phone.disk
    .readFile(driver.getAnswer(0).attachments[0].thumbnailPath)
    .toString('base64');
  const imageLengths = [...html.matchAll(/jpeg;base64,([^"]+)/g)].map(
    ([, base64]) => base64.length,
  );
  expect(imageLengths).toEqual(Array(300).fill(thumbnail.length));
  expect(html.length).toBeLessThan(MAX_THUMBNAIL_CHARACTERS);
});
