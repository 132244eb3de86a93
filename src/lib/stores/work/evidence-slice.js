import { getAnswer, listAttachments } from '../../audit/answer-pages';
import { MAX_ATTACHMENT_COUNTS } from '../../audit/limits';
import { AppError, runWithErrorCode } from '../../errors';
import { assertEditable } from './assert-editable';

/** Evidence is bound to `itemIndex` when it starts, whatever is on screen later. */
export function createEvidenceSlice({
  account,
  auditId,
  snapshotId,
  set,
  get,
  getView,
}) {
  const { services, storage, attachmentFiles } = account;
  const { camera, picker } = services;

  function assertCanAttach(itemIndex, kind) {
    assertEditable(getView());
    const count = listAttachments(
      getAnswer(get().answerPages, itemIndex),
      kind,
    ).length;
    if (count >= MAX_ATTACHMENT_COUNTS[kind]) {
      throw new AppError(
        `${kind}_limit`,
        `Item ${itemIndex} has ${count} attachments of kind ${kind}`,
      );
    }
  }

  /** `acquireAttachment` resolves with a stored attachment, or null on cancel. */
  async function addEvidence(itemIndex, kind, acquireAttachment) {
    // A double tap must not open the camera or the picker twice.
    if (get().pendingEvidenceKind) return;
    set({ pendingEvidenceKind: kind });
    try {
      assertCanAttach(itemIndex, kind);
      const attachment = await acquireAttachment();
      if (!attachment) return;
      assertCanAttach(itemIndex, kind);
      const { attachments } = getAnswer(get().answerPages, itemIndex);
      get().editAnswer(itemIndex, {
        attachments: [
          ...attachments,
          { ...attachment, revision: get().getNextRevision() },
        ],
      });
    } finally {
      if (kind === 'photo') storage.queuePendingCapture(null);
      set({ pendingEvidenceKind: null });
    }
  }

  function storePhoto(photoUri) {
    return runWithErrorCode('photo_not_saved', () =>
      attachmentFiles.storePhoto(snapshotId, photoUri),
    );
  }

  return {
    /** 'photo' or 'file' while one is being added, otherwise null. */
    pendingEvidenceKind: null,

    takePhoto: itemIndex =>
      addEvidence(itemIndex, 'photo', async () => {
        if (!(await camera.requestPermission())) {
          throw new AppError(
            'camera_refused',
            'Camera permission is not granted',
          );
        }
        // Android can kill the app while the camera is open.
        storage.queuePendingCapture({ auditId, itemIndex });
        await storage.flush();
        const photoUri = await runWithErrorCode(
          'camera_failed',
          camera.takePhoto,
        );
        return photoUri && storePhoto(photoUri);
      }),

    /** Attaches the photo of a capture that a kill interrupted, if there was one. */
    async recoverInterruptedPhoto() {
      const capture = account.interruptedCapture;
      if (capture?.auditId !== auditId) return;
      account.interruptedCapture = null;
      await addEvidence(capture.itemIndex, 'photo', async () => {
        const photoUri = await runWithErrorCode(
          'photo_lost',
          camera.getPendingPhoto,
        );
        if (!photoUri)
          throw new AppError('photo_lost', 'The camera has no pending result');
        return storePhoto(photoUri);
      });
    },

    attachFile: itemIndex =>
      addEvidence(itemIndex, 'file', () =>
        runWithErrorCode('file_unreadable', async () => {
          const pickedFile = await picker.pickFile();
          return (
            pickedFile &&
            attachmentFiles.storePickedFile(snapshotId, pickedFile)
          );
        }),
      ),

    async removeAttachment(itemIndex, attachment) {
      const { attachments, removedAttachments } = getAnswer(
        get().answerPages,
        itemIndex,
      );
      get().editAnswer(itemIndex, {
        attachments: attachments.filter(({ id }) => id !== attachment.id),
        removedAttachments: [
          ...removedAttachments,
          { id: attachment.id, revision: get().getNextRevision() },
        ],
      });
      // The file must outlive every stored answer that refers to it.
      await storage.flush();
      await attachmentFiles.removeFiles(attachment);
    },
  };
}
