import { planAudit, planner } from '../support/back-office';
import { buildItems, CHOICES } from '../support/templates';
import { expect, test } from './support/fixtures';

const PAGE_URL = /templates\/.*:runQuery/;
const COUNT_URL = /:runAggregationQuery/;
const TWO_PAGE_ITEM_COUNT = 1100;

/** Starts a two-page download, and resolves with the second page's held route. */
async function downloadFirstPage(app) {
  const audit = await planAudit(app.auditor, {
    items: buildItems(TWO_PAGE_ITEM_COUNT),
  });
  await app.signInAndOpen(audit);
  const heldRoutes = [];
  await app.page.route(PAGE_URL, route => {
    const shouldHold =
      heldRoutes.length === 0 && route.request().postData().includes('startAt');
    return shouldHold ? heldRoutes.push(route) : route.continue();
  });
  await app.tap('download');
  await expect(
    app.getText('Downloading 1,000 of 1,100 items').first(),
  ).toBeVisible();
  await expect.poll(() => heldRoutes).toHaveLength(1);
  return { audit, secondPage: heldRoutes[0] };
}

function reportItemCount(app, itemCount) {
  return app.page.route(COUNT_URL, async route => {
    const body = (await (await route.fetch()).text()).replace(
      /"integerValue": ?"\d+"/,
      `"integerValue":"${itemCount}"`,
    );
    await route.fulfill({ body });
  });
}

test('a download goes on after the auditor leaves the screen', async ({
  app,
}) => {
  const { audit, secondPage } = await downloadFirstPage(app);
  await app.tap('back');
  await secondPage.continue();

  await expect(app.getAuditCard(audit)).toContainText('Downloaded');
});

test('a cancelled download leaves nothing ready', async ({ app }) => {
  const { secondPage } = await downloadFirstPage(app);
  await app.pressButton('Cancel download');
  await secondPage.continue();
  await (await secondPage.request().response()).finished();
  await app.restart();

  await expect(app.getText('0 of 1 ready offline')).toBeVisible();
});

test('a cut download is not ready, and can be retried', async ({ app }) => {
  const { secondPage } = await downloadFirstPage(app);
  await secondPage.abort();
  await expect(app.getButton('Retry download')).toBeVisible();
  await expect(app.getById('start')).toBeDisabled();
  await app.download();
  await app.tap('start');

  await expect(app.getTab('All (1,100)')).toBeVisible();
});

test('a kill during a download leaves nothing ready', async ({ app }) => {
  await downloadFirstPage(app);
  await app.restart();
  await expect(app.getText('0 of 1 ready offline')).toBeVisible();
});

test('a full disk leaves nothing ready', async ({ app, auditor }) => {
  await app.signInAndOpen(await planAudit(auditor));
  await app.setDevControl('freeSpace', 'full');
  await app.tap('download');
  await app.pressButton('Download anyway');

  await expect(app.getText('Free some space and try again')).toBeVisible();
  await expect(app.getById('start')).toBeDisabled();
});

test('"Download all" warns below 200 MB, then makes every accepted audit ready', async ({
  app,
  auditor,
}) => {
  await planAudit(auditor);
  await planAudit(auditor);
  await app.setDevControl('freeSpace', 'low');
  await app.signIn();
  await app.pressButton('Download all');
  await expect(app.getText('150.0 MB free')).toBeVisible();
  await app.pressButton('Download anyway');

  await expect(app.getText('2 of 2 ready offline')).toBeVisible();
});

test('a version edited in place arrives with a new download', async ({
  app,
  auditor,
}) => {
  const audit = await planAudit(auditor);
  await app.signInAndOpen(audit);
  await app.download();
  await planner.updateDocument(`templates/${audit.templateId}/items/item-0`, {
    title: 'Corrected title',
  });
  await app.tap('download');
  await app.page.waitForResponse(PAGE_URL);
  await app.tap('start');

  await expect(app.getItemRow(0)).toContainText('Corrected title');
});

test('a new version before Start needs a new download', async ({
  app,
  auditor,
}) => {
  const audit = await planAudit(auditor);
  await app.signInAndOpen(audit);
  await app.download();
  await audit.publishVersion(2, buildItems(5));
  await app.restart();
  await app.openAudit(audit);

  await expect(app.getText('The template has changed')).toBeVisible();
  await expect(app.getById('start')).toBeDisabled();
  await app.download();
  await app.tap('start');
  await expect(app.getItemRows()).toHaveCount(5);
});

test('a started audit keeps its version when a new one is published', async ({
  app,
  auditor,
}) => {
  const audit = await planAudit(auditor);
  await app.signInAndStart(audit);
  await audit.publishVersion(2, buildItems(5));
  await app.restart();
  await app.openAudit(audit);

  await expect(app.getText('keeps the version it started with')).toBeVisible();
  await app.tap('start');
  await expect(app.getItemRows()).toHaveCount(3);
});

test('a template entered from a spreadsheet works like a clean one', async ({
  app,
  auditor,
}) => {
  const choices = [{ code: 0, label: ' Broken ', requiresPhoto: 'TRUE' }];
  const items = [
    {
      id: 'item-0',
      order: '10',
      title: ' Third ',
      section: 'Yard ',
      mandatory: 'false',
      choices,
    },
    {
      id: 'item-1',
      order: '2',
      title: 'Second',
      mandatory: 'TRUE',
      choices,
      colour: 'red',
    },
    {
      id: 'item-2',
      order: 1,
      title: 'First',
      section: 'Yard',
      mandatory: true,
      choices,
    },
  ];
  await app.signInAndStart(
    await planAudit(auditor, {
      items,
      type: 'OnSite',
      status: 'Accepted',
      templateVersion: '1',
      siteLat: '53.79',
    }),
  );

  await expect
    .poll(() => app.readTextsTopDown(app.getById(/^(item-row|section)-/)))
    .toEqual(['Yard', 'First', 'Third', 'General', 'Second']);
  await app.answerItem(0, 0);
  await expect(app.getItemRow(0)).toContainText(
    'Needs evidence · Broken · Optional',
  );
});

const REFUSALS = {
  'an item without choices': {
    items: buildItems(1, () => ({ choices: [] })),
    message: 'The item “Pallet 0” has no choices',
  },
  'an item with 101 choices': {
    items: buildItems(1, () => ({ choices: Array(101).fill(CHOICES[0]) })),
    message: 'more than 100 choices',
  },
  'an empty version': { items: [], message: 'Template version 1 has no items' },
  'more than 20,000 items': {
    reportedCount: 20001,
    message: 'the limit is 20,000',
  },
  "fewer items than the server's count": {
    reportedCount: 4,
    message: 'The items changed during the download',
  },
};

for (const [name, { items, reportedCount, message }] of Object.entries(
  REFUSALS,
)) {
  test(`Download refuses ${name}`, async ({ app, auditor }) => {
    if (reportedCount) await reportItemCount(app, reportedCount);
    await app.signInAndOpen(await planAudit(auditor, { items }));
    await app.tap('download');

    await expect(app.getText(message)).toBeVisible();
    await expect(app.getById('start')).toBeDisabled();
  });
}
