import { getAnswer, listAnswerEntries } from '../../audit/answer-pages';

/** Records what the server has received. No action here changes content. */
export function createAcknowledgementSlice({
  get,
  getView,
  storeAnswers,
  updateLocalAudit,
}) {
  function buildEntry(itemIndex, getFields) {
    const answer = getAnswer(get().answerPages, itemIndex);
    return { itemIndex, answer: { ...answer, ...getFields(answer) } };
  }

  return {
    /** Marks the revisions that were sent, so a newer edit stays pending. */
    acknowledgeAnswers(sentEntries) {
      storeAnswers(
        sentEntries.map(({ itemIndex, answer }) =>
          buildEntry(itemIndex, () => ({ syncedRevision: answer.revision })),
        ),
      );
    },

    resetAcknowledgements() {
      const { report } = getView().localAudit;
      const sentEntries = listAnswerEntries(get().answerPages).filter(
        ({ answer }) => answer.syncedRevision > 0,
      );
      storeAnswers(
        sentEntries.map(({ itemIndex }) =>
          buildEntry(itemIndex, () => ({ syncedRevision: 0 })),
        ),
      );
      updateLocalAudit({
        isStartStampSent: false,
        report: report && { ...report, isRecordSent: false },
      });
    },

    acknowledgeFileUpload(file, remoteKey) {
      const entry = buildEntry(file.itemIndex, ({ attachments }) => ({
        attachments: attachments.map(attachment =>
          attachment.id === file.id ? { ...attachment, remoteKey } : attachment,
        ),
      }));
      storeAnswers([entry]);
    },

    acknowledgeFileRemoval(file) {
      const entry = buildEntry(file.itemIndex, ({ removedAttachments }) => ({
        removedAttachments: removedAttachments.filter(
          ({ id }) => id !== file.id,
        ),
      }));
      storeAnswers([entry]);
    },
  };
}
