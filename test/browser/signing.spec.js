import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { planAudit } from '../support/back-office';
import { buildItems, SOLD } from '../support/templates';
import { expect, test } from './support/fixtures';

const planOneItem = (auditor, fields) =>
  planAudit(auditor, { items: buildItems(1), ...fields });
const getInk = (app, role) =>
  app.getById(`signature-pad-${role}`).locator('path[stroke-linecap]');

test('Review summarizes the labels, the sections and the location', async ({
  app,
  auditor,
}) => {
  const items = buildItems(3, index => ({
    section: index < 2 ? 'Yard' : 'Shed',
    mandatory: false,
  }));
  await app.signInAndStart(await planAudit(auditor, { items }));
  await app.answerItem(0, SOLD);
  await app.tap('finish');

  await expect(app.getById('summary')).toContainText(
    /Sold1Not answered2.*YardSold: 1 · Not answered: 1/,
  );
  await expect(
    app.getText('53.79250, -1.53890 (accuracy ±12 m)'),
  ).toBeVisible();
});

test('a single dot is a signature, and Clear removes it', async ({
  app,
  auditor,
}) => {
  await app.signInAndReview(await planOneItem(auditor));
  await app.completeSignature('customer');
  await app.tap('signature-pad-auditor');
  await expect(app.getById('sign')).toBeEnabled();
  await app.getById('signature-card-auditor').getByText('Clear').click();

  await expect(app.getById('sign')).toBeDisabled();
});

test('a signature survives a restart', async ({ app, auditor }) => {
  await app.signInAndReview(await planOneItem(auditor));
  await app.drawSignature('customer');
  await app.restart();
  await app.pressButton('Continue');
  await app.tap('finish');

  await expect(getInk(app, 'customer')).toHaveCount(1);
});

test('changing an answer clears both signatures, after a warning', async ({
  app,
  auditor,
}) => {
  await app.signInAndReview(await planOneItem(auditor));
  await app.completeBothSignatures();
  await app.tap('back');
  await app.openItemAndChoose(0, SOLD);
  await expect(app.getChoice(0, SOLD)).not.toBeChecked();
  await app.pressButton('Change and clear');
  await app.tap('back');
  await app.tap('finish');

  await expect(
    app.getText("The auditor's signature is missing."),
  ).toBeVisible();
  await expect(getInk(app, 'customer')).toHaveCount(0);
});

test('a double tap on Sign makes one report', async ({ app, auditor }) => {
  const audit = await planOneItem(auditor);
  await app.signInAndReview(audit);
  await app.completeBothSignatures();
  await app.getById('sign').dblclick();

  await expect.poll(audit.readStatus).toBe('synced');
  expect(await audit.readRecords('reports')).toHaveLength(1);
});

test('Share hands over the recorded PDF under a readable name', async ({
  app,
  auditor,
}) => {
  const audit = await planOneItem(auditor, {
    clientName: '../Dock & Co: 100%',
  });
  await app.signInAndReview(audit);
  await app.signAudit();
  const downloadEvent = app.page.waitForEvent('download');
  await app.tap('share');
  const download = await downloadEvent;

  expect(download.suggestedFilename()).toMatch(
    /^Stock-audit-Dock-Co-100-\d{4}-\d\d-\d\d\.pdf$/,
  );
  const fileSha256 = createHash('sha256')
    .update(await readFile(await download.path()))
    .digest('hex');
  await expect
    .poll(() => audit.readRecords('reports'))
    .toMatchObject([{ fileSha256 }]);
});

test('without a fix, signing is possible after 30 s', async ({
  app,
  auditor,
}) => {
  await app.page.clock.install();
  await app.setDevControl('location', 'no_fix');
  await app.signInAndReview(await planOneItem(auditor), { isOffline: true });
  await app.completeBothSignatures();
  await expect(app.getById('sign')).toBeDisabled();
  await app.page.clock.fastForward(30000);

  await expect(app.getText('Location unavailable')).toBeVisible();
  await expect(app.getById('sign')).toBeEnabled();
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true });

  test('a vertical stroke draws and does not scroll the page', async ({
    app,
    auditor,
    context,
  }) => {
    await app.signInAndReview(await planOneItem(auditor));
    const pad = app.getById('signature-pad-auditor');
    await expect(app.getText('accuracy')).toBeVisible();
    const box = await pad.boundingBox();
    const session = await context.newCDPSession(app.page);
    const sendTouch = (type, offsets) =>
      session.send('Input.dispatchTouchEvent', {
        type,
        touchPoints: offsets.map(offset => ({ x: 200, y: box.y + offset })),
      });
    await sendTouch('touchStart', [120]);
    for (const offset of [90, 60, 30, 10])
      await sendTouch('touchMove', [offset]);
    await sendTouch('touchEnd', []);

    await expect(getInk(app, 'auditor')).toHaveAttribute('d', /Q/);
    expect(await pad.boundingBox()).toEqual(box);
  });
});
