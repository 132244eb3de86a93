import * as fc from 'fast-check';
import { EMPTY_ANSWER } from '../../src/lib/audit/answer-pages';
import { getItemState } from '../../src/lib/audit/item-state';
import {
  canFinish,
  countProgress,
  updateProgress,
} from '../../src/lib/audit/progress';
import { buildChecklist, buildWork } from '../support/report-input';
import {
  buildItems,
  CHOICES,
  NEEDS_COMMENT,
  NEEDS_PHOTO,
  PRESENT,
} from '../support/templates';

test.each([
  ['unanswered', { comment: 'A long enough comment' }],
  ['answered', { choiceIndex: PRESENT }],
  [
    'needs_evidence',
    { choiceIndex: NEEDS_COMMENT, comment: '   123456789   ' },
  ],
  ['needs_evidence', { choiceIndex: NEEDS_COMMENT, comment: '🚚🚚🚚🚚🚚' }],
  ['answered', { choiceIndex: NEEDS_COMMENT, comment: '1234567890' }],
  [
    'needs_evidence',
    {
      choiceIndex: NEEDS_PHOTO,
      attachments: [{ kind: 'file', mime: 'image/jpeg' }],
    },
  ],
  ['answered', { choiceIndex: NEEDS_PHOTO, attachments: [{ kind: 'photo' }] }],
])('an item is %s with %j', (expectedState, fields) => {
  expect(
    getItemState({ choices: CHOICES }, { ...EMPTY_ANSWER, ...fields }),
  ).toBe(expectedState);
});

test('the running counts and Finish always equal a full recount', () => {
  const items = buildItems(6, index => ({
    section: `Row ${Math.floor(index / 2)}`,
    mandatory: index < 2,
  }));
  const checklist = buildChecklist(items);
  const editArbitrary = fc.record({
    itemIndex: fc.nat(items.length - 1),
    choiceIndex: fc.option(fc.nat(CHOICES.length - 1)),
    comment: fc.constantFrom('', 'short', 'long enough to count'),
    attachments: fc.subarray([{ kind: 'photo' }, { kind: 'file' }]),
  });

  fc.assert(
    fc.property(fc.array(editArbitrary, { minLength: 20 }), edits => {
      const answers = items.map(() => EMPTY_ANSWER);
      let progress = countProgress(checklist, {});
      for (const { itemIndex, ...answer } of edits) {
        progress = updateProgress(
          progress,
          checklist.items[itemIndex],
          answers[itemIndex],
          answer,
        );
        answers[itemIndex] = answer;
        const isComplete = items.every((item, index) =>
          answers[index].choiceIndex === null
            ? !item.mandatory
            : getItemState(item, answers[index]) === 'answered',
        );
        expect(progress).toEqual(
          countProgress(checklist, buildWork(items, answers).answerPages),
        );
        expect(canFinish(progress)).toBe(isComplete);
      }
    }),
    { seed: 1, numRuns: 200 },
  );
});
