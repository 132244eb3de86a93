import { getAnswer } from '../audit/answer-pages';
import { buildMediaKey, runMediaTransfer } from './media-store';

/** Uploads or removes one entry of `listPendingFiles`. */
export async function transferFile(context, auditId, file) {
  const { mediaStore, server, storage, localAuditStore } = context;
  const workStore = context.getWorkStore(auditId);
  const { runId, report } = context.getAuditView(auditId).localAudit;
  const mediaKey = buildMediaKey(auditId, file);
  const isAttachmentRemoved = () =>
    getAnswer(
      workStore.getState().answerPages,
      file.itemIndex,
    ).removedAttachments.some(({ id }) => id === file.id);

  // If a crash lost the record's acknowledgement, the record would be sent
  // again without its remoteKey, and the rules would refuse it.
  await storage.flush();

  if (file.isRemoval) {
    await runMediaTransfer(() => mediaStore.remove(mediaKey));
    workStore.getState().acknowledgeFileRemoval(file);
    return;
  }

  const { remoteKey } = await runMediaTransfer(
    () => mediaStore.put(file.localPath, mediaKey, file.mime),
    file.sizeBytes,
  );
  if (file.collectionName === 'reports') {
    await server.setRemoteKey({ auditId, runId }, file, remoteKey);
    localAuditStore
      .getState()
      .updateLocalAudit(auditId, { report: { ...report, remoteKey } });
  } else if (!isAttachmentRemoved()) {
    await server.setRemoteKey({ auditId, runId }, file, remoteKey);
    workStore.getState().acknowledgeFileUpload(file, remoteKey);
  }
}
