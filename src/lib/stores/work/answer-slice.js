import { getAnswer } from '../../audit/answer-pages';
import { MAX_COMMENT_LENGTH } from '../../audit/limits';
import { updateProgress } from '../../audit/progress';
import { hasAnyStrokes } from '../../audit/signature';
import { truncateText } from '../../audit/text';
import { assertEditable } from './assert-editable';

const NO_CHOICE = { choiceIndex: null, answeredAt: null, answeredBy: null };

export function createAnswerSlice({
  account,
  auditId,
  get,
  getView,
  storeAnswers,
}) {
  function editChoice(itemIndex, fields) {
    const { choiceIndex, answeredAt, answeredBy } = getAnswer(
      get().answerPages,
      itemIndex,
    );
    if (choiceIndex === fields.choiceIndex) return;
    get().editAnswer(itemIndex, fields, {
      itemIndex,
      fields: { choiceIndex, answeredAt, answeredBy },
    });
  }

  return {
    /** `{ itemIndex, fields }` that revert the last change, or null. */
    undoEntry: null,

    getNextRevision: () => get().lastEdit.revision + 1,

    /** The one path by which an answer changes. */
    editAnswer(itemIndex, fields, undoEntry = null) {
      const view = getView();
      assertEditable(view);
      // Queued first, so no crash leaves a signature over changed content.
      if (hasAnyStrokes(view.localAudit.signatures)) get().clearSignatures();

      const { checklist, answerPages, progress } = get();
      const revision = get().getNextRevision();
      const previousAnswer = getAnswer(answerPages, itemIndex);
      const answer = {
        ...previousAnswer,
        ...fields,
        revision,
        updatedAt: Date.now(),
      };
      storeAnswers([{ itemIndex, answer }], {
        progress: updateProgress(
          progress,
          checklist.items[itemIndex],
          previousAnswer,
          answer,
        ),
        lastEdit: { itemIndex, revision },
        undoEntry,
      });
      account.uploader.scheduleUpload(auditId);
    },

    selectChoice(itemIndex, choiceIndex) {
      const answeredBy = account.handoverStore.getState().handover
        ? 'customer'
        : 'auditor';
      editChoice(itemIndex, {
        choiceIndex,
        answeredAt: Date.now(),
        answeredBy,
      });
    },

    clearChoice: itemIndex => editChoice(itemIndex, NO_CHOICE),

    setComment(itemIndex, text) {
      const { answerPages, undoEntry } = get();
      const previousComment = getAnswer(answerPages, itemIndex).comment;
      const comment = truncateText(text, MAX_COMMENT_LENGTH);
      if (comment === previousComment) return;
      // Consecutive keystrokes in one comment are undone together.
      const isSameComment =
        undoEntry?.itemIndex === itemIndex && 'comment' in undoEntry.fields;
      get().editAnswer(
        itemIndex,
        { comment },
        isSameComment
          ? undoEntry
          : { itemIndex, fields: { comment: previousComment } },
      );
    },

    undoLastChange(itemIndex) {
      const { undoEntry } = get();
      if (undoEntry?.itemIndex !== itemIndex) return;
      get().editAnswer(itemIndex, undoEntry.fields);
    },
  };
}
