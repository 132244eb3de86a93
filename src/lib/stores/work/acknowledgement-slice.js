import { getAnswer } from '../../audit/answer-pages';

/** Records what the server has received. No action here changes content. */
export function createAcknowledgementSlice({ get, storeAnswers }) {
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
