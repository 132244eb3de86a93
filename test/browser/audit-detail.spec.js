import { createAuditor, planAudit } from '../support/back-office';
import { expect, test } from './support/fixtures';

const COMMIT_URL = /documents:commit/;

async function recordOpenedUrls(page) {
  const openedUrls = [];
  await page.exposeFunction('recordOpenedUrl', url => openedUrls.push(url));
  await page.evaluate(() => {
    window.open = window.recordOpenedUrl;
  });
  return openedUrls;
}

test('the detail shows the item count and the version before a download', async ({
  app,
  auditor,
}) => {
  await app.signInAndOpen(await planAudit(auditor));

  await expect(app.getText('3 items')).toBeVisible();
  await expect(app.getText('Version 1')).toBeVisible();
  await expect(app.getById('start')).toBeDisabled();
});

test('a site at latitude and longitude 0 gets a pin', async ({
  app,
  auditor,
}) => {
  await app.signInAndOpen(await planAudit(auditor, { siteLat: 0, siteLng: 0 }));
  await expect(
    app.page.getByRole('img', { name: 'Site at 0.00000, 0.00000' }),
  ).toBeVisible();
});

test('"Open in maps" hands over the encoded address', async ({
  app,
  auditor,
}) => {
  await app.signInAndOpen(
    await planAudit(auditor, { siteAddress: 'A&B Yard #4' }),
  );
  const openedUrls = await recordOpenedUrls(app.page);
  await app.pressButton('Open in maps');

  await expect
    .poll(() => openedUrls)
    .toEqual(['https://maps.apple.com/?q=A%26B%20Yard%20%234']);
});

test('only the web link in the meeting info opens', async ({
  app,
  auditor,
}) => {
  const remoteInfo = 'Join https://meet.example.com/a?b=1, not tel:123';
  await app.signInAndOpen(
    await planAudit(auditor, { type: 'remote', remoteInfo }),
  );
  const openedUrls = await recordOpenedUrls(app.page);
  await app.page.getByRole('link').click();

  await expect
    .poll(() => openedUrls)
    .toEqual(['https://meet.example.com/a?b=1']);
});

test('a double tap on Accept writes once', async ({ app, auditor }) => {
  const audit = await planAudit(auditor, { status: ' ASSIGNED ' });
  await app.signInAndOpen(audit);
  const commitRequests = [];
  app.page.on(
    'request',
    request => COMMIT_URL.test(request.url()) && commitRequests.push(request),
  );
  await app.getById('accept').dblclick();

  await expect(app.getById('download')).toBeVisible();
  expect(await audit.readStatus()).toBe('accepted');
  expect(commitRequests).toHaveLength(1);
});

test('Decline needs a reason and says that it is final', async ({
  app,
  auditor,
}) => {
  const audit = await planAudit(auditor, { status: 'assigned' });
  await app.signInAndOpen(audit);
  await app.tap('decline');
  await expect(app.getText('Declining is final')).toBeVisible();
  await app.getById('decline-reason').fill('   ');
  await app.pressButton('Decline audit');
  await expect(app.getText('Give a reason.')).toBeVisible();
  await app.getById('decline-reason').fill(' On leave ');
  await app.pressButton('Decline audit');

  await expect(app.getText('This audit is closed.')).toBeVisible();
  expect(await audit.read()).toMatchObject({
    status: 'declined',
    declineReason: 'On leave',
  });
});

test('a refused Accept shows an error and leaves the status', async ({
  app,
  auditor,
}) => {
  const audit = await planAudit(auditor, { status: 'assigned' });
  await app.signInAndOpen(audit);
  await audit.update({ auditorId: (await createAuditor()).uid });
  await app.tap('accept');

  await expect(app.getText('The server refused this')).toBeVisible();
  expect(await audit.readStatus()).toBe('assigned');
});

test('an Accept whose read outlasts the timeout is never written', async ({
  app,
  auditor,
  context,
}) => {
  const audit = await planAudit(auditor, { status: 'assigned' });
  await app.signInAndOpen(audit);
  const heldRoutes = [];
  await context.route(/documents:batchGet/, route => heldRoutes.push(route));
  await app.tap('accept');
  await expect(app.getText('Connect to respond.')).toBeVisible();
  await expect(app.getById('accept')).toBeDisabled();
  await expect.poll(() => heldRoutes).toHaveLength(2);
  for (const route of heldRoutes) await route.continue();

  await expect(app.getById('accept')).toBeEnabled();
  expect(await audit.readStatus()).toBe('assigned');
});

test('an Accept that lands without a reply ends as accepted on the phone', async ({
  app,
  auditor,
  context,
}) => {
  const audit = await planAudit(auditor, { status: 'assigned' });
  await app.signInAndOpen(audit);
  await context.route(COMMIT_URL, route => route.fetch());
  await app.tap('accept');

  await expect(app.getById('download')).toBeVisible({ timeout: 30000 });
  expect(await audit.readStatus()).toBe('accepted');
});
