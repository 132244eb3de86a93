import { planAudit } from '../support/back-office';
import { buildPdfBytes, NEEDS_PHOTO } from '../support/templates';
import { expect, test } from './support/fixtures';
import { createPhotoFile, inspectPhoto } from './support/photos';

test.beforeEach(async ({ app, auditor }) => {
  await app.signInAndStart(await planAudit(auditor), { isOffline: true });
  await app.openItemAndChoose(1, NEEDS_PHOTO);
});

for (const orientation of [6, 8]) {
  test(`a large photo with EXIF orientation ${orientation} is stored upright at 2,048 px`, async ({
    app,
  }) => {
    await app.takePhoto({ width: 3000, height: 1500, orientation });
    expect(await inspectPhoto(app.getById('photo').locator('img'))).toEqual({
      width: 220,
      height: 110,
      isUpright: true,
    });
    await app.tap('photo');
    expect(
      await inspectPhoto(app.getById('full-photo').locator('img')),
    ).toEqual({ width: 2048, height: 1024, isUpright: true });
  });
}

test('removing the only photo makes the item need evidence again', async ({
  app,
}) => {
  await app.takePhoto();
  await expect(app.getById('item-state')).toHaveText('Answered');
  await app.tap('photo');
  await app.pressButton('Remove photo');
  await app.pressButton('Remove');

  await expect(app.getById('item-state')).toHaveText('Needs evidence');
});

test('a photo joins the item that it was started from', async ({ app }) => {
  const fileChooser = await app.openFileChooser('Take photo');
  await app.tap('next');
  await fileChooser.setFiles(await createPhotoFile(app.page));
  await app.tap('back');

  await expect(app.getItemRow(1).getByLabel('1 photo')).toBeVisible();
  await expect(app.getItemRow(2).getByLabel('1 photo')).toBeHidden();
});

test('the tenth photo reaches the limit, which is stated', async ({ app }) => {
  for (let photoCount = 0; photoCount < 10; photoCount += 1)
    await app.takePhoto();

  await expect(app.getText('Limit reached: 10 photos per item.')).toBeVisible();
  await expect(app.getButton('Take photo')).toBeDisabled();
});

test('the fifth file reaches the limit, which is stated', async ({ app }) => {
  for (let fileCount = 1; fileCount <= 5; fileCount += 1) {
    await app.attachFile('reçu 10%.pdf', buildPdfBytes(100 * fileCount));
    await expect(app.getText('reçu 10%.pdf')).toHaveCount(fileCount);
  }

  await expect(app.getText('Limit reached: 5 files per item.')).toBeVisible();
  await expect(app.getButton('Attach file')).toBeDisabled();
});

test('a refused camera is explained, and files still attach', async ({
  app,
}) => {
  await app.setDevControl('camera', 'refused');
  await app.pressButton('Take photo');
  await expect(app.getButton('Open Settings')).toBeVisible();
  await app.pressButton('Cancel');
  await app.attachFile('note.pdf', buildPdfBytes(100));

  await expect(app.getById('file')).toContainText('note.pdf');
});

test('after a kill with the camera open, the app returns to the item and asks for a retake', async ({
  app,
}) => {
  await app.openFileChooser('Take photo');
  await app.restart();

  await expect(app.getChoice(1, NEEDS_PHOTO)).toBeChecked();
  await expect(app.getText('Take the photo again')).toBeVisible();
});
