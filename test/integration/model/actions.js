/** What the auditor and the environment can do in a schedule. */
import * as fc from 'fast-check';
import { getItemState } from '../../../src/lib/audit/item-state';
import { buildPdfBytes, CHOICES, PRESENT } from '../../support/templates';
import { waitUntil } from '../../support/wait-until';

export const ITEM_COUNT = 20;
// Few items, on two storage pages, so that edits often hit the same answer.
const itemIndex = fc.constantFrom(0, 1, 18);

function isUploaderIdle({ account }) {
  const jobs = Object.values(account.uploader.jobStore.getState()).flatMap(
    Object.values,
  );
  return jobs.every(job => job.state !== 'running');
}

/** Applies `handleWrite` to the server write after `skipCount` others. */
function interceptWrite({ phone }, skipCount, handleWrite) {
  if (!phone.isOnline) return;
  let writeCount = 0;
  phone.proxy.handleRequest = request => {
    if (request.isWrite) writeCount += 1;
    return request.isWrite && writeCount === skipCount + 1
      ? handleWrite(request)
      : request.forward();
  };
}

const ACTIONS = {
  choose: {
    weight: 6,
    input: { itemIndex, choiceIndex: fc.nat(CHOICES.length - 1) },
    run: ({ model }, input) =>
      model.selectChoice(input.itemIndex, input.choiceIndex),
  },
  clear: {
    weight: 1,
    input: { itemIndex },
    run: ({ model }, input) => model.clearChoice(input.itemIndex),
  },
  comment: {
    weight: 3,
    input: { itemIndex, text: fc.string({ unit: 'grapheme', maxLength: 14 }) },
    run: ({ model }, input) => model.setComment(input.itemIndex, input.text),
  },
  photo: {
    weight: 2,
    input: { itemIndex },
    run: ({ model, driver }, input) =>
      model.addAttachment(input.itemIndex, () =>
        driver.work.takePhoto(input.itemIndex),
      ),
  },
  file: {
    weight: 1,
    input: { itemIndex },
    run: ({ model, driver }, input) =>
      model.addAttachment(input.itemIndex, () =>
        driver.attachFile(input.itemIndex, 'note.pdf', buildPdfBytes(40)),
      ),
  },
  removeAttachment: {
    weight: 2,
    input: { itemIndex },
    run: ({ model }, input) => model.removeAttachment(input.itemIndex),
  },
  sign: { weight: 1, run: completeAndSign },
  startSync: { weight: 2, run: ({ phone }) => phone.sync() },
  finishSync: {
    weight: 4,
    async run({ phone }) {
      const { appProcess } = phone;
      await phone.sync();
      await waitUntil(() => !appProcess.isAlive || isUploaderIdle(phone));
    },
  },
  editDuringUpload: {
    weight: 2,
    input: { itemIndex, text: fc.uuid() },
    run: (scenario, input) =>
      interceptWrite(scenario, 0, request => {
        const { phone, driver, model } = scenario;
        if (
          phone.appProcess.isAlive &&
          model.isVerified &&
          driver.view.isEditable
        )
          model.setComment(input.itemIndex, input.text);
        return request.forward();
      }),
  },
  loseReply: {
    weight: 2,
    input: { skipCount: fc.nat(3) },
    run: (scenario, input) =>
      interceptWrite(scenario, input.skipCount, request =>
        request.forward().then(() => null),
      ),
  },
  delayWrite: {
    weight: 1,
    input: { skipCount: fc.nat(3) },
    run: (scenario, input) =>
      interceptWrite(scenario, input.skipCount, request => {
        scenario.delayedWrites.push(request);
      }),
  },
  deliverDelayedWrite: {
    weight: 1,
    run: ({ delayedWrites }) => delayedWrites.shift()?.forward(),
  },
  setOnline: {
    weight: 2,
    input: { isOnline: fc.boolean() },
    run: ({ phone }, input) => phone.setOnline(input.isOnline),
  },
  setDiskFull: {
    weight: 1,
    input: { isFull: fc.boolean() },
    run({ phone }, input) {
      phone.disk.isFull = input.isFull;
    },
  },
  failNextPut: {
    weight: 1,
    run({ media }) {
      media.beforePut = jest
        .fn()
        .mockRejectedValueOnce(new Error('Simulated upload failure'));
    },
  },
  kill: { weight: 1, run: ({ phone }) => phone.kill() },
  killAtWrite: {
    weight: 2,
    input: { writeCount: fc.nat(6) },
    run({ phone }, input) {
      phone.writesUntilKill = input.writeCount;
    },
  },
};

export async function completeAndSign({ driver, model }) {
  if (!driver.view.isEditable) return;
  driver.work.checklist.items.forEach((item, index) => {
    if (getItemState(item, driver.getAnswer(index)) === 'needs_evidence')
      model.selectChoice(index, PRESENT);
  });
  await driver.sign();
}

export const stepArbitrary = fc.oneof(
  ...Object.entries(ACTIONS).map(([name, { weight, input }]) => ({
    weight,
    arbitrary: fc.record({ name: fc.constant(name), ...input }),
  })),
);

export async function runStep(scenario, step) {
  await ACTIONS[step.name].run(scenario, step);
}
