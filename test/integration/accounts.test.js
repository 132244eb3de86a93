import { createAuditor, planner } from '../support/back-office';
import { setUpStartedAudit } from '../support/scenario';
import { PRESENT } from '../support/templates';
import { waitUntil } from '../support/wait-until';

describe('after a switch of accounts during an upload', () => {
  let auditor, audit, driver, phone, requestBodies;

  beforeEach(async () => {
    ({ auditor, audit, driver, phone } = await setUpStartedAudit());
    const otherAuditor = await createAuditor();
    phone.media.beforePut = jest
      .fn()
      .mockImplementationOnce(() =>
        waitUntil(() => phone.account?.profile.uid === otherAuditor.uid),
      );
    await driver.work.takePhoto(0);
    await phone.sync();
    await waitUntil(() => phone.media.beforePut.mock.calls.length === 1);
    driver.work.selectChoice(2, PRESENT);
    await phone.session.signOut();

    requestBodies = [];
    phone.proxy.handleRequest = ({ body, forward }) => {
      requestBodies.push(body);
      return forward();
    };
    await phone.signIn(otherAuditor);
    await waitUntil(() => phone.media.contents.size === 1);
    await phone.sync();
  });

  test("the second account sees and sends nothing of the first one's", () => {
    expect(driver.view).toBeUndefined();
    expect(requestBodies.join()).not.toContain(audit.id);
  });

  test("the first account's work uploads on its return", async () => {
    await phone.session.signOut();
    await phone.signIn(auditor);
    await driver.waitForUploadState('up_to_date');

    expect(await audit.readRecords('answers')).toHaveLength(2);
    expect(await audit.readRecords('attachments')).toMatchObject([
      { remoteKey: expect.any(String) },
    ]);
  });
});

test('a disabled account keeps working, and uploads after a new sign-in', async () => {
  const { auditor, audit, driver, phone } = await setUpStartedAudit();
  await planner.updateAccount(auditor.uid, { disableUser: true });
  await expect(
    phone.appProcess.firebase.auth.currentUser.getIdToken(true),
  ).rejects.toThrow('user-disabled');
  driver.answerAll();
  await driver.sign();
  await driver.waitForUploadState('needs_sign_in');

  await planner.updateAccount(auditor.uid, { disableUser: false });
  await phone.account.connectionStore
    .getState()
    .reauthenticate(auditor.password);
  await driver.waitForUploadState('synced');
  expect(await audit.readStatus()).toBe('synced');
});

test('a manual sync uploads although the platform reports no connection', async () => {
  const { audit, driver, phone } = await setUpStartedAudit({ isOnline: false });
  driver.answerAll();
  phone.proxy.removeFaults();
  await driver.syncUntil('up_to_date');

  expect(await audit.readRecords('answers')).toHaveLength(3);
});

test('ten wrong PINs lock the PIN, also after a restart', async () => {
  const { audit, driver, phone } = await setUpStartedAudit({ type: 'self' });
  const getHandover = () => phone.account.handoverStore.getState();
  await getHandover().handToCustomer(audit.id, '2468');
  for (let attempt = 0; attempt < 10; attempt += 1) {
    await expect(
      getHandover().takeBackWithPin(`000${attempt}`),
    ).rejects.toMatchObject({ code: 'wrong_pin' });
  }
  await driver.waitUntilSaved();
  await driver.restartApp();

  await expect(getHandover().takeBackWithPin('2468')).rejects.toMatchObject({
    code: 'pin_locked',
  });
});
