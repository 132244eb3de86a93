import * as fc from 'fast-check';
import {
  closePhones,
  recomputeServerHash,
  setUpDownloadedAudit,
} from '../../support/scenario';
import { buildItems } from '../../support/templates';
import { hashContent } from '../../support/test-phone';
import { waitUntil } from '../../support/wait-until';
import { completeAndSign, ITEM_COUNT, runStep, stepArbitrary } from './actions';
import { AnswerModel } from './answer-model';

const SCHEDULE_COUNT = Number(process.env.MODEL_SCHEDULES ?? 25);
const SEED = Number(process.env.MODEL_SEED ?? 1);
const TIMEOUT_PER_SCHEDULE_MS = 40000;
// What the stores may answer to an auditor who is out of room, or has signed.
const EXPECTED_REFUSALS = [
  'read_only',
  'storage_failed',
  'photo_not_saved',
  'file_unreadable',
  'photo_limit',
  'file_limit',
];

/** A killed process never settles its promises, so this also ends on a kill. */
async function runStepUntilKilled(scenario, step) {
  const { appProcess } = scenario.phone;
  let outcome = null;
  Promise.allSettled([runStep(scenario, step)]).then(
    ([result]) => (outcome = result),
  );
  await waitUntil(() => outcome || !appProcess.isAlive);
  if (!appProcess.isAlive) return;
  if (outcome.reason && !EXPECTED_REFUSALS.includes(outcome.reason.code))
    throw outcome.reason;
}

async function expectCompleteServerCopy({ audit, driver, media, model }) {
  const [answers, attachments, geoStamps, signatures, reports] =
    await Promise.all(
      ['answers', 'attachments', 'geoStamps', 'signatures', 'reports'].map(
        audit.readRecords,
      ),
    );
  const serverAnswers = audit.items.map(({ id }) => {
    const { choiceIndex = null, comment = '' } =
      answers.find(answer => answer.id === id) ?? {};
    const attachmentIds = attachments
      .filter(({ answerId }) => answerId === id)
      .map(attachment => attachment.id)
      .sort();
    return { choiceIndex, comment, attachmentIds };
  });
  const recordedHashes = [...attachments, ...reports].map(record => [
    record.remoteKey,
    record.fileSha256 ?? record.sha256,
  ]);
  const storedHashes = [...media.contents].map(([key, bytes]) => [
    key,
    hashContent(bytes),
  ]);

  expect(serverAnswers).toEqual(model.expectedAnswers);
  expect([geoStamps.length, signatures.length, reports.length]).toEqual([
    2, 2, 1,
  ]);
  expect(Object.fromEntries(storedHashes)).toEqual(
    Object.fromEntries(recordedHashes),
  );
  expect(await recomputeServerHash(audit)).toBe(
    driver.view.localAudit.report.sha256,
  );
}

async function checkInvariants(scenario) {
  const { audit, driver, phone, model } = scenario;
  if (!phone.appProcess.isAlive) await model.restartAndVerify();
  const isSyncedAnywhere = [
    driver.view.status,
    await audit.readStatus(),
  ].includes('synced');
  if (isSyncedAnywhere) await expectCompleteServerCopy(scenario);
}

async function runSchedule(steps) {
  const scenario = await setUpDownloadedAudit({
    items: buildItems(ITEM_COUNT, () => ({ mandatory: false })),
  });
  const { audit, driver, phone } = scenario;
  await driver.start();
  await driver.waitUntilSaved();
  Object.assign(scenario, {
    model: new AnswerModel(driver),
    delayedWrites: [],
  });

  for (const step of steps) {
    if (phone.appProcess.isAlive) await runStepUntilKilled(scenario, step);
    await checkInvariants(scenario);
  }

  phone.writesUntilKill = Infinity;
  phone.disk.isFull = false;
  await checkInvariants(scenario);
  phone.setOnline(true);
  await completeAndSign(scenario);
  await waitUntil(async () => {
    await driver.work.createReport();
    await phone.sync();
    return driver.view.status === 'synced';
  });
  for (const delayedWrite of scenario.delayedWrites)
    await delayedWrite.forward();

  expect(await audit.readStatus()).toBe('synced');
  await expectCompleteServerCopy(scenario);
}

test(
  `saved edits survive and reach the server once, in ${SCHEDULE_COUNT} random schedules`,
  () =>
    fc.assert(
      fc
        .asyncProperty(
          fc.array(stepArbitrary, { minLength: 15, maxLength: 45 }),
          runSchedule,
        )
        .afterEach(closePhones),
      {
        seed: SEED,
        numRuns: SCHEDULE_COUNT,
        // Replies arrive in real time, so a shrunk schedule may not fail alike.
        endOnFailure: true,
        includeErrorInReport: true,
      },
    ),
  SCHEDULE_COUNT * TIMEOUT_PER_SCHEDULE_MS,
);
