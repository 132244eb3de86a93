import { planner } from '../support/back-office';
import {
  recomputeServerHash,
  setUpDownloadedAudit,
  setUpStartedAudit,
} from '../support/scenario';
import { PRESENT, SOLD } from '../support/templates';

const PLANNER_ACTIONS = [
  ['cancels', 'cancelled', audit => audit.update({ status: 'Cancelled' })],
  [
    'reassigns',
    'withdrawn',
    audit => audit.update({ auditorId: 'someone-else' }),
  ],
  ['deletes', 'withdrawn', audit => audit.delete()],
];

describe.each(PLANNER_ACTIONS)(
  'when the planner %s an audit',
  (verb, conflict, changeAudit) => {
    test('before Start, the download stays and cannot start', async () => {
      const { audit, driver, phone } = await setUpDownloadedAudit();
      await changeAudit(audit);
      await phone.sync();

      expect(driver.view).toMatchObject({
        conflict,
        downloadState: 'ready',
        canStart: false,
      });
    });

    test('during the audit, the work stays and is read-only', async () => {
      const { audit, driver } = await setUpStartedAudit();
      await changeAudit(audit);
      driver.work.selectChoice(0, PRESENT);
      await driver.waitForUploadState('stopped');

      expect(() => driver.work.selectChoice(0, SOLD)).toThrow('read-only');
      expect(driver.getAnswer(0).choiceIndex).toBe(PRESENT);
    });

    test('after signing offline, nothing uploads and the report stays', async () => {
      const { audit, driver, phone, media } = await setUpStartedAudit({
        isOnline: false,
      });
      driver.answerAll();
      await driver.sign();
      await changeAudit(audit);
      phone.setOnline(true);
      await driver.syncUntil('stopped');

      expect(await audit.readRecords('answers')).toEqual([]);
      expect(media.contents.size).toBe(0);
      expect(
        phone.disk.fileContents.has(driver.view.localAudit.report.localPath),
      ).toBe(true);
    });
  },
);

test.each(['assigned', 'accepted', 'in_progress'])(
  'work goes on when the planner restores the audit as %s',
  async status => {
    const { audit, driver, phone } = await setUpStartedAudit();
    await audit.update({ status: 'cancelled' });
    await driver.syncUntil('stopped');
    await audit.update({ status });
    await phone.sync();
    driver.answerAll();
    await driver.sign();
    await driver.waitForUploadState('synced');

    expect(await audit.readStatus()).toBe('synced');
  },
);

test('records that the planner deleted are sent again before the audit is synced', async () => {
  const { audit, driver } = await setUpStartedAudit();
  driver.answerAll();
  await driver.work.takePhoto(0);
  await driver.syncUntil('up_to_date');
  for (const collectionName of ['answers', 'attachments', 'geoStamps']) {
    for (const { id } of await audit.readRecords(collectionName)) {
      await planner.deleteDocument(
        `audits/${audit.id}/${collectionName}/${id}`,
      );
    }
  }
  await driver.sign();
  await driver.waitForUploadState('synced');

  expect(await recomputeServerHash(audit)).toBe(
    driver.view.localAudit.report.sha256,
  );
});

test('a started audit still syncs after the planner makes its date unreadable', async () => {
  const { audit, driver, phone } = await setUpStartedAudit();
  await audit.update({ scheduledStart: '03/04/2027' });
  await phone.sync();
  driver.answerAll();
  await driver.sign();
  await driver.waitForUploadState('synced');

  expect(await audit.readStatus()).toBe('synced');
});
