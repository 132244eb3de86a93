/**
 * Answers are held in pages, `{ [pageIndex]: { [itemIndex]: answer } }`, so
 * that an edit copies and stores one small page at any audit size.
 */

// Part of the stored format: another value needs a migration.
const ITEMS_PER_PAGE = 16;

export const EMPTY_ANSWER = Object.freeze({
  choiceIndex: null,
  comment: '',
  attachments: [],
  removedAttachments: [],
  answeredAt: null,
  answeredBy: null,
  updatedAt: null,
  revision: 0,
  syncedRevision: 0,
});

export function getPageIndex(itemIndex) {
  return Math.floor(itemIndex / ITEMS_PER_PAGE);
}

export function getAnswer(answerPages, itemIndex) {
  return answerPages[getPageIndex(itemIndex)]?.[itemIndex] ?? EMPTY_ANSWER;
}

/** `entries` holds `{ itemIndex, answer }`. The input is left unchanged. */
export function replaceAnswers(answerPages, entries) {
  const updatedPages = { ...answerPages };
  for (const { itemIndex, answer } of entries) {
    const pageIndex = getPageIndex(itemIndex);
    updatedPages[pageIndex] = {
      ...updatedPages[pageIndex],
      [itemIndex]: answer,
    };
  }
  return updatedPages;
}

/** Returns `{ itemIndex, answer }` for every edited item, in item order. */
export function listAnswerEntries(answerPages) {
  const entries = [];
  for (const page of Object.values(answerPages)) {
    for (const key of Object.keys(page)) {
      entries.push({ itemIndex: Number(key), answer: page[key] });
    }
  }
  return entries;
}

/** Revisions count edits across the audit, so the highest is the latest. */
export function findLastEdit(answerPages) {
  let lastEdit = { itemIndex: null, revision: 0 };
  for (const { itemIndex, answer } of listAnswerEntries(answerPages)) {
    if (answer.revision > lastEdit.revision) {
      lastEdit = { itemIndex, revision: answer.revision };
    }
  }
  return lastEdit;
}

export function listAttachments(answer, kind) {
  return answer.attachments.filter(attachment => attachment.kind === kind);
}
