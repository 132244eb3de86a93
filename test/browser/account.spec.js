import {
  LOOPBACK_HOST,
  PROJECT_ID,
  TEST_PORTS,
} from '../../dev/emulator-project.mjs';
import { createAuditor, planAudit, planner } from '../support/back-office';
import { buildItems } from '../support/templates';
import { expect, test } from './support/fixtures';

test('an address with stray spaces and capitals signs in', async ({
  app,
  auditor,
}) => {
  await app.submitCredentials({
    ...auditor,
    email: ` ${auditor.email.toUpperCase()} `,
  });
  await expect(app.getTab('Planning')).toBeVisible();
});

test('an incomplete form shows each error beside its field', async ({
  app,
}) => {
  await app.submitCredentials({ email: 'robin', password: '' });

  await expect(app.getText('Enter an address like')).toBeVisible();
  await expect(app.getText('Enter your password.')).toBeVisible();
});

test('sign-in offline names the connection as the cause', async ({
  app,
  auditor,
}) => {
  await app.setOffline(true);
  await app.submitCredentials(auditor);
  await expect(app.getText('Check your connection')).toBeVisible();
});

test('an account without an auditor record is sent to its planner', async ({
  app,
  auditor,
}) => {
  await planner.deleteDocument(`auditors/${auditor.uid}`);
  await app.submitCredentials(auditor);
  await expect(
    app.getText('not set up as an auditor. Ask your planner.'),
  ).toBeVisible();
});

test('the reset link is sent to the address that was typed', async ({
  app,
  auditor,
}) => {
  await app.getById('email').fill(auditor.email);
  await app.pressButton('Forgot password?');
  await app.pressButton('Send link');
  await expect(app.getText('a reset link is on its way')).toBeVisible();

  const response = await fetch(
    `http://${LOOPBACK_HOST}:${TEST_PORTS.auth}/emulator/v1/projects/${PROJECT_ID}/oobCodes`,
  );
  expect((await response.json()).oobCodes).toContainEqual(
    expect.objectContaining({
      email: auditor.email,
      requestType: 'PASSWORD_RESET',
    }),
  );
});

test('a lost Auth session blocks no work, and a new sign-in uploads it', async ({
  app,
  auditor,
}) => {
  const audit = await planAudit(auditor);
  await app.signInAndStart(audit);
  await app.page.evaluate(() =>
    localStorage.removeItem(
      Object.keys(localStorage).find(key =>
        key.startsWith('firebase:authUser'),
      ),
    ),
  );
  await app.restart();
  await app.pressButton('Continue');
  await app.answerItem(0);
  await app.tap('back');
  await app.pressButton('Sign in again');
  await app.getById('password').fill(auditor.password);
  await app.pressButton('Sign in');

  await expect.poll(() => audit.readRecords('answers')).toHaveLength(1);
});

test("a second account on the phone sees none of the first one's audits", async ({
  app,
  auditor,
}) => {
  await app.signInAndStart(await planAudit(auditor));
  await app.returnToPlanning();
  await app.getTab('Settings').click();
  await app.pressButton('Sign out');
  await app.pressButton('Sign out anyway');
  await app.signIn(await createAuditor());

  await expect(app.getText('No audits planned.')).toBeVisible();
});

test('removing completed audits says what was freed', async ({
  app,
  auditor,
}) => {
  await app.signInAndReview(await planAudit(auditor, { items: buildItems(1) }));
  await app.signAudit();
  await app.returnToPlanning();
  await app.getTab('Settings').click();
  await app.pressButton('Remove downloaded completed audits');
  await app.pressButton('Remove');

  await expect(
    app.getText(/Removed 1 audit and freed [1-9]\d+ kB/),
  ).toBeVisible();
  await expect(
    app.getButton('Remove downloaded completed audits'),
  ).toBeDisabled();
});
