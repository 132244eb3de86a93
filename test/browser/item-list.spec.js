import { planAudit } from '../support/back-office';
import { buildItems, NEEDS_PHOTO, PRESENT, SOLD } from '../support/templates';
import { expect, test } from './support/fixtures';

test.beforeEach(async ({ app, auditor }) => {
  const items = buildItems(200, index => ({ mandatory: index < 2 }));
  await app.signInAndStart(await planAudit(auditor, { items }), {
    isOffline: true,
  });
});

async function jumpToSection(app, name) {
  await app.pressButton('Jump to a section');
  await app.page.getByRole('dialog').getByText(name).click();
}

test('a section counts its own answers', async ({ app }) => {
  await app.answerItem(0);
  await expect(app.getById('section-0')).toContainText('1/20');
});

test('a collapsed section hides its items', async ({ app }) => {
  await app.tap('section-0');
  await expect(app.getItemRow(0)).toBeHidden();
  await expect(app.getItemRow(20)).toBeInViewport();
});

test('a jump brings a section into view', async ({ app }) => {
  await jumpToSection(app, 'Aisle 8');
  await expect(app.getItemRow(140)).toBeInViewport();
});

test('coming back keeps the scroll position and the filter', async ({
  app,
}) => {
  await app.getTab('Unanswered').click();
  await jumpToSection(app, 'Aisle 8');
  await app.answerItem(142);

  await expect(app.getTab('Unanswered (199)')).toHaveAttribute(
    'aria-selected',
    'true',
  );
  await expect(app.getItemRow(140)).toBeInViewport();
  await expect(app.getItemRow(143)).toBeInViewport();
});

test('a classification filter lists the items with that label', async ({
  app,
}) => {
  await app.answerItem(0, PRESENT);
  await app.answerItem(2, SOLD);
  await app.getTab('Sold (1)').click();

  await expect(app.getItemRows()).toHaveText([/Pallet 2/]);
});

test('Previous and Next follow the filtered list', async ({ app }) => {
  await app.answerItem(1);
  await app.getTab('Unanswered').click();
  await app.openItemAndChoose(0, PRESENT);
  await app.tap('next');
  await expect(app.getById('item-title')).toHaveText('Pallet 2');
  await app.tap('previous');
  await expect(app.getById('item-title')).toHaveText('Pallet 0');
});

test('the line beside Finish says what is left and leads there', async ({
  app,
}) => {
  await app.answerItem(0);
  await app.answerItem(3, NEEDS_PHOTO);
  await expect(app.getById('remaining')).toHaveText(
    '1 left to answer, 1 needs evidence',
  );
  await app.tap('remaining');

  await expect
    .poll(() => app.readTextsTopDown(app.getItemRows()))
    .toEqual(['Pallet 1', 'Pallet 3']);
});

test('Enter opens the best match, whatever its spaces and case', async ({
  app,
}) => {
  await app.getById('item-search').fill('sn 70 177');
  await app.page.keyboard.press('Enter');
  await expect(app.getById('item-title')).toHaveText('Pallet 177');
});

test('Enter lists tied matches and opens none', async ({ app }) => {
  await app.getById('item-search').fill('7017');
  await app.page.keyboard.press('Enter');
  await expect(
    app.getText('10 matches. Pick one, or type more.'),
  ).toBeVisible();
});

test('scrolling reaches the last of many search results', async ({ app }) => {
  await app.getById('item-search').fill('pallet');
  await app.getById('item-list').hover();
  await expect(async () => {
    await app.page.mouse.wheel(0, 20000);
    await expect(app.getItemRow(199)).toBeInViewport({ timeout: 500 });
  }).toPass();
});

test('after a restart, Continue offers the last item worked on', async ({
  app,
}) => {
  await app.answerItem(4);
  await app.answerItem(2);
  await app.restart();
  await app.pressButton('Continue');
  await app.tap('resume');

  await expect(app.getById('item-title')).toHaveText('Pallet 2');
});

test('a scan opens its item and does not answer it', async ({ app }) => {
  await app.tap('scan');
  await app.scanCode('SN70150');

  await expect(app.getById('item-title')).toHaveText('Pallet 150');
  await expect(app.getById('item-state')).toHaveText('Unanswered');
});

test('a scan of an unknown code says so', async ({ app }) => {
  await app.tap('scan');
  await app.scanCode('N70150');
  await expect(app.getText('This code is not in the audit')).toBeVisible();
});

test('a scan of an answered unit says so', async ({ app }) => {
  await app.answerItem(0, SOLD);
  await app.tap('scan');
  await app.scanCode('SN-70000');
  await expect(app.getText('Already answered: Sold')).toBeVisible();
});

test('the scanner explains a refused camera', async ({ app }) => {
  await app.setDevControl('camera', 'refused');
  await app.tap('scan');

  await expect(app.getText('Camera access is off')).toBeVisible();
  await expect(app.getButton('Open Settings')).toBeVisible();
});
