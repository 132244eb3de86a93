import { MAX_FILE_BYTES } from '../../src/lib/audit/limits';
import { setUpStartedAudit } from '../support/scenario';
import { buildPdfBytes } from '../support/templates';
import { hashContent, waitForever } from '../support/test-phone';
import { waitUntil } from '../support/wait-until';

let audit, driver, phone;

beforeEach(async () => {
  ({ audit, driver, phone } = await setUpStartedAudit());
});

test('a file of exactly 20 MB is attached and uploaded', async () => {
  await driver.attachFile(0, 'scan.pdf', buildPdfBytes(MAX_FILE_BYTES));
  await driver.syncUntil('up_to_date');
  expect(await audit.readRecords('attachments')).toMatchObject([
    { sizeBytes: MAX_FILE_BYTES, mime: 'application/pdf' },
  ]);
});

test.each([
  ['file_too_large', () => buildPdfBytes(MAX_FILE_BYTES + 1)],
  ['file_type', () => 'MZ an executable'],
  ['file_unreadable', () => ''],
])(
  'a file is rejected as %s, and its copy is deleted',
  async (code, buildContent) => {
    const fileCount = phone.disk.fileContents.size;
    await expect(
      driver.attachFile(0, 'scan.pdf', buildContent()),
    ).rejects.toMatchObject({ code });
    expect(phone.disk.fileContents.size).toBe(fileCount);
  },
);

test('a file without a name gets one', async () => {
  await driver.attachFile(0, null, buildPdfBytes(50));
  expect(driver.getAnswer(0).attachments).toMatchObject([
    { name: 'Unnamed file' },
  ]);
});

test('two different files with the same name both arrive intact', async () => {
  const contents = [buildPdfBytes(50, 'a'), buildPdfBytes(50, 'b')];
  for (const content of contents)
    await driver.attachFile(0, 'reçu 10%.pdf', content);
  await driver.syncUntil('up_to_date');

  expect(
    (await audit.readRecords('attachments')).map(record => record.name),
  ).toEqual(['reçu 10%.pdf', 'reçu 10%.pdf']);
  expect([...phone.media.contents.values()].map(hashContent).sort()).toEqual(
    contents.map(hashContent).sort(),
  );
});

test('the store refuses an eleventh photo', async () => {
  for (let photoCount = 0; photoCount < 10; photoCount += 1)
    await driver.work.takePhoto(0);
  await expect(driver.work.takePhoto(0)).rejects.toMatchObject({
    code: 'photo_limit',
  });
});

test('a photo taken while the app was killed joins its item after the restart', async () => {
  const { camera } = phone.devices;
  camera.takePhoto = jest.fn(waitForever);
  driver.work.takePhoto(2);
  await waitUntil(() => camera.takePhoto.mock.calls.length === 1);
  camera.getPendingPhoto = async () => phone.disk.addCacheFile('pending photo');
  await driver.restartApp();
  await driver.work.recoverInterruptedPhoto();

  expect(driver.getAnswer(2).attachments).toMatchObject([{ kind: 'photo' }]);
});
