import { planAudit } from '../support/back-office';
import { buildItems, NEEDS_PHOTO, PRESENT, SOLD } from '../support/templates';
import { expect, launchApp, test } from './support/fixtures';

async function startThenCancel(app) {
  const audit = await planAudit(app.auditor);
  await app.signInAndStart(audit, { isOffline: true });
  await app.answerItem(0);
  await audit.update({ status: 'cancelled' });
  await app.setOffline(false);
  await expect(app.getText('The planner cancelled this audit')).toBeVisible();
  return audit;
}

function rewriteStoredValue(app, keyPattern, [searchPattern, replacement]) {
  return app.page.evaluate(
    ([pattern, search, text]) => {
      const key = Object.keys(localStorage).find(storedKey =>
        pattern.test(storedKey),
      );
      localStorage.setItem(
        key,
        localStorage.getItem(key).replace(search, text),
      );
    },
    [keyPattern, searchPattern, replacement],
  );
}

test('a cancelled audit can be shared as a draft', async ({ app }) => {
  await startThenCancel(app);
  const download = app.page.waitForEvent('download');
  await app.pressButton('Share draft PDF');

  expect((await download).suggestedFilename()).toMatch(/^DRAFT-/);
});

test('a cancelled audit is removed only after a confirmation that names the loss', async ({
  app,
}) => {
  const audit = await startThenCancel(app);
  await app.pressButton('Remove from phone');
  await expect(
    app.getText('Never uploaded: 1 answer and 0 attachments'),
  ).toBeVisible();
  await app.pressButton('Remove');

  await expect(app.getAuditCard(audit)).toContainText('Cancelled');
  await expect(app.getById('upload-status')).toBeHidden();
});

test('a failed upload says why and when, and Retry finishes it', async ({
  app,
  auditor,
}) => {
  await app.setDevControl('mediaStore', 'failing');
  await app.signInAndReview(await planAudit(auditor, { items: buildItems(1) }));
  await app.signAudit();
  await expect(app.getById('upload-status')).toContainText(
    /1 file to send.*could not be reached.*Next try at \d/,
  );
  await app.setDevControl('mediaStore', 'working');
  await app.pressButton('Retry');

  await expect(app.getById('upload-status')).toHaveText('Synced');
});

test('"Continue on this phone" restores the answers and locks the first phone', async ({
  app,
  auditor,
  browser,
}) => {
  const audit = await planAudit(auditor);
  await app.signInAndStart(audit);
  await app.answerItem(0, SOLD);
  await app.openItemAndChoose(1, NEEDS_PHOTO);
  await app.takePhoto();
  await expect(app.getById('photo')).toContainText('Uploaded');

  const secondApp = await launchApp(await browser.newContext());
  await secondApp.signIn(auditor);
  await secondApp.openAudit(audit);
  await secondApp.pressButton('Continue on this phone');
  await secondApp.pressButton('Move it here');
  await secondApp.tap('start');
  await expect(secondApp.getItemRow(0)).toContainText('Answered · Sold');
  // Each browser has its own local MediaStore, so the photo cannot be restored.
  await expect(secondApp.getItemRow(1)).toContainText('Needs evidence');
  await secondApp.page.context().close();

  await app.getChoice(1, PRESENT).click();
  await expect(
    app.getText('This audit continues on another phone'),
  ).toBeVisible();
});

test('an unreadable page of answers is reported, and the other answers open', async ({
  app,
  auditor,
}) => {
  await app.signInAndStart(
    await planAudit(auditor, { items: buildItems(21) }),
    { isOffline: true },
  );
  await app.answerItem(0);
  await app.tap('section-0');
  await app.answerItem(20);
  await rewriteStoredValue(app, /answers\/.*\/0$/, [/}/g, '']);
  await app.restart();

  await expect(app.getText('Some saved data could not be read')).toBeVisible();
  await expect(app.getText('1 of 21 answered')).toBeVisible();
});

test('a screen that crashes shows a way back', async ({ app, auditor }) => {
  await app.signInAndStart(await planAudit(auditor), { isOffline: true });
  await app.answerItem(0);
  await rewriteStoredValue(app, /answers\//, [
    '"comment":""',
    '"comment":null',
  ]);
  await app.restart();
  await app.pressButton('Continue');
  await expect(app.getText('This screen stopped working')).toBeVisible();
  await app.pressButton('Go back');

  await expect(app.getTab('Planning')).toBeVisible();
  expect(app.consoleErrors.splice(0)).toContainEqual(
    expect.stringContaining('TypeError'),
  );
});
