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

    /** `remoteKeys` holds the server's remoteKey of each file, by id. */
    resetAcknowledgements(remoteKeys) {
      const addRemoteKey = file => ({
        ...file,
        remoteKey: remoteKeys.get(file.id) ?? null,
      });
      const { report } = getView().localAudit;
      updateLocalAudit({
        isStartStampSent: false,
        report: report && { ...addRemoteKey(report), isRecordSent: false },
      });
      storeAnswers(
        listAnswerEntries(get().answerPages).map(({ itemIndex }) =>
          buildEntry(itemIndex, ({ attachments }) => ({
            syncedRevision: 0,
            attachments: attachments.map(addRemoteKey),
          })),
        ),
      );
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
