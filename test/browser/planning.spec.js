import { planAudit } from '../support/back-office';
import { FIRESTORE_URL } from './support/app-page';
import { expect, test } from './support/fixtures';

test.use({ viewport: { width: 390, height: 1800 } });

const readList = app =>
  app.readTextsTopDown(
    app.page.getByRole('heading', { level: 2 }).or(app.getById(/^audit-row-/)),
  );

test('an empty plan says so', async ({ app }) => {
  await app.signIn();
  await expect(app.getText('No audits planned.')).toBeVisible();
});

test('each filter has its own empty state', async ({ app }) => {
  await app.signIn();
  const titlesByFilter = {
    Assigned: 'Nothing to respond to',
    Accepted: 'No accepted audits',
    'In progress': 'No audits in progress',
    Done: 'No finished audits',
  };
  for (const [filter, title] of Object.entries(titlesByFilter)) {
    await app.getTab(filter).click();
    await expect(app.getText(title)).toBeVisible();
  }
});

test('started and overdue work comes first, and finished work last', async ({
  app,
  auditor,
}) => {
  await planAudit(auditor, {
    clientName: 'Finished',
    status: 'synced',
    dayOffset: -1,
  });
  await planAudit(auditor, { clientName: 'Later', dayOffset: 1 });
  await planAudit(auditor, {
    clientName: 'Three days long',
    dayOffset: -1,
    hours: [9, 60],
  });
  await planAudit(auditor, { clientName: 'Missed', dayOffset: -3 });
  await planAudit(auditor, {
    clientName: 'Started',
    status: 'in_progress',
    dayOffset: 5,
  });
  await app.signIn();

  await expect
    .poll(() => readList(app))
    .toEqual([
      'Under way',
      'Started',
      'Overdue',
      'Missed',
      'Today',
      'Three days long',
      'Tomorrow',
      'Later',
      'Yesterday',
      'Finished',
    ]);
});

test('Done holds signed, synced, declined and cancelled audits', async ({
  app,
  auditor,
}) => {
  for (const status of [
    'assigned',
    'signed',
    'synced',
    'declined',
    'cancelled',
  ])
    await planAudit(auditor, { status });
  await app.signIn();
  await app.getTab('Done (4)').click();

  await expect(app.getById(/^audit-row-/)).toHaveCount(4);
  await expect(app.getTab('All (5)')).toBeVisible();
});

test('search ignores case and accents in the client and the site', async ({
  app,
  auditor,
}) => {
  await planAudit(auditor, {
    clientName: 'Café Lumière',
    siteAddress: 'Große Straße 1',
  });
  await planAudit(auditor);
  await app.signIn();
  await app.getById('audit-search').fill(' LUMIERE strasse');

  await expect(app.getById(/^audit-row-/)).toHaveText([/Café Lumière/]);
});

test('the plan opens from its copy while the server never answers', async ({
  app,
  auditor,
  context,
}) => {
  const audit = await planAudit(auditor);
  await app.signIn();
  await context.route(FIRESTORE_URL, () => {});
  await context.route(/identitytoolkit/, () => {});
  await app.restart();

  await expect(app.getAuditCard(audit)).toBeVisible();
  await expect(app.getText(/^Syncing/)).toBeVisible();
});

test('a truncated refresh keeps the list', async ({
  app,
  auditor,
  context,
}) => {
  const audit = await planAudit(auditor);
  await app.signIn();
  await context.route(FIRESTORE_URL, route =>
    route.fulfill({ body: '[{"document":' }),
  );
  await app.tap('sync');

  await expect(app.getText('Your plan may be out of date')).toBeVisible();
  await expect(app.getAuditCard(audit)).toBeVisible();
});

test('a restart offline shows the plan and its last sync', async ({
  app,
  auditor,
}) => {
  const audit = await planAudit(auditor);
  await app.signIn();
  await app.setOffline(true);
  await app.restart();

  await expect(app.getAuditCard(audit)).toBeVisible();
  await expect(app.getText(/^Offline · Last sync \d/)).toBeVisible();
});

test('a reconnect refreshes the plan', async ({ app, auditor }) => {
  await app.signIn();
  await app.setOffline(true);
  const audit = await planAudit(auditor);
  await app.setOffline(false);

  await expect(app.getAuditCard(audit)).toBeVisible();
});

test('a return to the foreground refreshes the plan', async ({
  app,
  auditor,
}) => {
  await app.signIn();
  const audit = await planAudit(auditor);
  await app.page.evaluate(() =>
    document.dispatchEvent(new Event('visibilitychange')),
  );

  await expect(app.getAuditCard(audit)).toBeVisible();
});

test('only an audit due by tomorrow stands out as not downloaded', async ({
  app,
  auditor,
}) => {
  const dueAudit = await planAudit(auditor, { dayOffset: 1 });
  const laterAudit = await planAudit(auditor, { dayOffset: 2 });
  await app.signIn();

  await expect(app.getAuditCard(dueAudit)).toContainText('Due: not downloaded');
  await expect(app.getAuditCard(laterAudit)).toContainText('Not downloaded');
});

test("a planner's change is marked until the auditor confirms it", async ({
  app,
  auditor,
}) => {
  const audit = await planAudit(auditor);
  await app.signIn();
  await audit.update({
    siteAddress: '9 New Quay',
    scheduledEnd: '2099-01-01T10:00:00Z',
    templateVersion: 2,
  });
  await app.tap('sync');
  await expect(app.getAuditCard(audit)).toContainText('Changed');
  await app.openAudit(audit);

  await expect(
    app.getText(
      /Time: was.*2099.*Place: was Unit 4.*now 9 New Quay.*was version 1, now version 2/s,
    ),
  ).toBeVisible();
  await app.pressButton('Got it');
  await app.tap('back');
  await expect(app.getAuditCard(audit)).not.toContainText('Changed');
});

test('an unreadable audit names its field, and the others still list', async ({
  app,
  auditor,
}) => {
  const invalidAudit = await planAudit(auditor, {
    scheduledStart: '03/04/2027',
  });
  const validAudit = await planAudit(auditor);
  await app.signIn();

  await expect(app.getAuditCard(invalidAudit)).toContainText('scheduledStart');
  await expect(app.getAuditCard(validAudit)).toBeVisible();
});

test('a started audit shows its progress and what waits to upload', async ({
  app,
  auditor,
}) => {
  const audit = await planAudit(auditor);
  await app.signInAndStart(audit, { isOffline: true });
  await app.answerItem(0);
  await app.returnToPlanning();

  await expect(app.getAuditCard(audit)).toContainText('1 of 3 answered');
  await expect(app.getAuditCard(audit)).toContainText('1 answer to send');
});

test.describe('on a phone in Berlin', () => {
  test.use({ timezoneId: 'Europe/Berlin' });

  test('audits list under the local day, also across a clock change', async ({
    app,
    auditor,
  }) => {
    await planAudit(auditor, {
      clientName: 'Late',
      scheduledStart: '2099-03-10T23:30:00-05:00',
      scheduledEnd: '2099-03-11T01:00:00-05:00',
    });
    const clockChangeAudit = await planAudit(auditor, {
      clientName: 'Clock change',
      scheduledStart: '2099-03-28T23:30:00Z',
      scheduledEnd: '2099-03-29T02:30:00Z',
    });
    await app.signIn();

    await expect
      .poll(() => readList(app))
      .toEqual(['Wed 11 Mar 2099', 'Late', 'Sun 29 Mar 2099', 'Clock change']);
    await expect(app.getAuditCard(clockChangeAudit)).toContainText(
      '00:30–04:30',
    );
  });
});
