import { planAudit } from '../support/back-office';
import { buildItems } from '../support/templates';
import { expect, test } from './support/fixtures';

async function handToCustomer(app) {
  await planAudit(app.auditor, { clientName: 'Another Client', dayOffset: 1 });
  const audit = await planAudit(app.auditor, {
    type: 'self',
    items: buildItems(1),
  });
  await app.signInAndStart(audit);
  await app.pressButton('Hand to customer');
  await app.getById('pin').fill('2468');
  await app.pressButton('Hand over');
  await expect(app.getButton('Auditor')).toBeVisible();
  return audit;
}

async function submitTakeBack(app, testId, secret) {
  await app.getById(testId).fill(secret);
  await app.pressButton('Take back');
}

test('the customer is confined to one audit, also after a restart', async ({
  app,
}) => {
  await handToCustomer(app);
  await app.restart();

  await expect(app.getItemRow(0)).toBeVisible();
  await expect(app.getById('back')).toBeHidden();
  await expect(app.page.locator('body')).not.toContainText('Another Client');
});

test("the customer cannot open the phone's file picker", async ({ app }) => {
  await handToCustomer(app);
  await app.getItemRow(0).click();

  await expect(app.getButton('Take photo')).toBeVisible();
  await expect(app.getButton('Attach file')).toBeHidden();
});

test('the customer answers and signs, then the auditor takes back and co-signs', async ({
  app,
}) => {
  const audit = await handToCustomer(app);
  await app.answerItem(0);
  await app.tap('finish');
  await app.completeSignature('customer');
  await expect(app.getById('signature-pad-auditor')).toBeHidden();
  await app.pressButton('Hand back to auditor');
  await submitTakeBack(app, 'pin', '2468');
  await app.tap('finish');
  await app.drawSignature('auditor');
  await app.tap('sign');

  await expect.poll(audit.readStatus).toBe('synced');
  expect(await audit.readRecords('answers')).toMatchObject([
    { answeredBy: 'customer' },
  ]);
});

test('a wrong PIN is refused, and the account password works instead', async ({
  app,
  auditor,
}) => {
  await handToCustomer(app);
  await app.pressButton('Auditor');
  await submitTakeBack(app, 'pin', '1111');
  await expect(app.getText('Wrong PIN.')).toBeVisible();
  await app.pressButton('Use account password');
  await submitTakeBack(app, 'password', auditor.password);
  await app.tap('back');

  await expect(app.getText('Another Client')).toBeVisible();
});
