/** The specification's eleven acceptance checks. */
import { planAudit } from '../support/back-office';
import {
  buildItems,
  buildPdfBytes,
  NEEDS_PHOTO,
  PRESENT,
  SOLD,
} from '../support/templates';
import { expect, SITE_POSITION, test } from './support/fixtures';

test('1. a new account sees its one assigned audit', async ({
  app,
  auditor,
}) => {
  await planAudit(auditor, { status: 'assigned' });
  await app.signIn();

  await expect(app.getById(/^audit-row-/)).toHaveCount(1);
  await expect(app.getById(/^audit-row-/)).toContainText('Assigned');
});

test('2. Accept is disabled offline', async ({ app, auditor }) => {
  await app.signInAndOpen(await planAudit(auditor, { status: 'assigned' }));
  await app.setOffline(true);

  await expect(app.getById('accept')).toBeDisabled();
  await expect(app.getById('decline')).toBeDisabled();
  await expect(app.getText('Connect to respond.')).toBeVisible();
});

test('3. a downloaded audit starts offline with all its items', async ({
  app,
  auditor,
}) => {
  const audit = await planAudit(auditor);
  await app.signInAndStart(audit, { isOffline: true });

  await expect(app.getItemRows()).toHaveCount(audit.items.length);
  await app.returnToPlanning();
  await expect(app.getAuditCard(audit)).toContainText('In progress');
});

test('4. a choice without its required photo blocks Finish', async ({
  app,
  auditor,
}) => {
  await app.signInAndStart(await planAudit(auditor, { items: buildItems(1) }));
  await app.answerItem(0, NEEDS_PHOTO);

  await expect(app.getItemRow(0)).toContainText('Needs evidence');
  await expect(app.getById('finish')).toBeDisabled();
});

test('5. a 25 MB PDF is rejected', async ({ app, auditor }) => {
  await app.signInAndStart(await planAudit(auditor));
  await app.getItemRow(0).click();
  await app.attachFile('scan.pdf', buildPdfBytes(25 * 1024 * 1024));

  await expect(app.getText('File too large (max 20 MB)')).toBeVisible();
  await expect(app.getById('file')).toHaveCount(0);
});

test('6. an audit starts without location permission', async ({
  app,
  auditor,
  context,
}) => {
  const audit = await planAudit(auditor);
  await context.clearPermissions();
  await context.grantPermissions(['local-network-access']);
  await app.signInAndStart(audit);

  await expect
    .poll(() => audit.readRecords('geoStamps'))
    .toMatchObject([
      { event: 'start', source: 'unavailable', lat: null, lng: null },
    ]);
});

test('7. signing is disabled while the customer pad is empty', async ({
  app,
  auditor,
}) => {
  await app.signInAndReview(await planAudit(auditor));
  await app.completeSignature('auditor');
  await app.getById('printed-name-customer').fill('Sam Carter');

  await expect(
    app.getText("The customer's signature is missing."),
  ).toBeVisible();
  await expect(app.getById('sign')).toBeDisabled();
});

test('8. signing offline shows the report and locks the answers', async ({
  app,
  auditor,
}) => {
  await app.signInAndReview(await planAudit(auditor), { isOffline: true });
  await app.completeBothSignatures();
  await app.tap('sign');

  await expect(app.getById('report-preview')).toBeVisible({ timeout: 5000 });
  await app.pressButton('View answers');
  await app.getItemRow(0).click();
  await expect(app.getChoice(0, PRESENT)).toBeChecked();
  await expect(app.getChoice(0, SOLD)).toBeDisabled();
  await expect(app.getById('comment')).not.toBeEditable();
});

test('9. an audit signed offline syncs on reconnect', async ({
  app,
  auditor,
}) => {
  const audit = await planAudit(auditor, { items: buildItems(1) });
  await app.signInAndStart(audit, { isOffline: true });
  await app.openItemAndChoose(0, NEEDS_PHOTO);
  await app.takePhoto();
  await app.tap('back');
  await app.tap('finish');
  await app.signAudit();
  await expect(app.getById('upload-status')).toContainText(
    '1 answer and 2 files to send',
  );
  await app.setOffline(false);

  await expect(app.getById('upload-status')).toHaveText('Synced');
  expect(await audit.readStatus()).toBe('synced');
  expect(await audit.readRecords('attachments')).toMatchObject([
    { remoteKey: expect.any(String) },
  ]);
  expect(await audit.readRecords('reports')).toMatchObject([
    { remoteKey: expect.any(String) },
  ]);
});

test('10. sign-out with unsynced data waits for a confirmation', async ({
  app,
  auditor,
}) => {
  await app.signInAndStart(await planAudit(auditor), { isOffline: true });
  await app.answerItem(0);
  await app.returnToPlanning();
  await app.getTab('Settings').click();
  await app.pressButton('Sign out');

  await expect(app.getText('You have unsynced work')).toBeVisible();
  await expect(app.getById('sign-in')).toBeHidden();
  await app.pressButton('Sign out anyway');
  await expect(app.getById('sign-in')).toBeVisible();
});

test('11. signing 3 km from the site warns and succeeds', async ({
  app,
  auditor,
  context,
}) => {
  const audit = await planAudit(auditor);
  await context.setGeolocation({
    ...SITE_POSITION,
    latitude: SITE_POSITION.latitude + 0.027,
  });
  await app.signInAndReview(audit);

  await expect(app.getText('You are 3.0 km from the site')).toBeVisible();
  await app.signAudit();
  await expect.poll(audit.readStatus).toBe('synced');
});
