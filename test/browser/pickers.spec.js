import { planAudit } from '../support/back-office';
import { buildItems } from '../support/templates';
import { expect, test } from './support/fixtures';

test.use({ viewport: { width: 320, height: 568 } });

test.beforeEach(async ({ app, auditor }) => {
  const items = buildItems(60, index => ({
    section: `Bay ${index}`,
    choices: [{ code: index, label: `Defect ${index}` }],
  }));
  await app.signInAndStart(await planAudit(auditor, { items }), {
    isOffline: true,
  });
});

test('a picker of sixty sections fits a small screen', async ({ app }) => {
  await app.pressButton('Jump to a section');
  await expect(app.page.getByRole('dialog')).toBeInViewport({ ratio: 1 });
});

test('"Collapse all" leaves only the section headers', async ({ app }) => {
  await app.pressButton('Jump to a section');
  await app.pressButton('Collapse all');
  await expect(app.getItemRows()).toHaveCount(0);
});

test('a seventh classification is filtered through "More…"', async ({
  app,
}) => {
  await app.getItemRow(0).click();
  for (let itemIndex = 0; itemIndex < 7; itemIndex += 1) {
    await app.getChoice(itemIndex, 0).click();
    await app.tap('next');
  }
  await app.tap('back');
  await app.getTab('More…').click();
  await app.page.getByRole('dialog').getByText('Defect 6').click();

  await expect(app.getItemRows()).toHaveText([/Pallet 6/]);
});
