import { useAccount } from '../../contexts/account-context';
import { useConfirm } from '../../contexts/confirm-context';
import { useScreenStore } from '../../contexts/use-screen-store';
import { formatBytes } from '../../lib/audit/format';

export function useDownload(auditId) {
  return useScreenStore(
    useAccount().downloadStore,
    state => state.downloads[auditId],
  );
}

/** Returns a function that resolves with false if low space stops a download. */
export function useConfirmFreeSpace() {
  const { downloadStore } = useAccount();
  const confirm = useConfirm();
  return async () => {
    const freeBytes = await downloadStore.getState().checkLowStorage();
    if (freeBytes === null) return true;
    return confirm({
      title: 'Storage is low',
      message: `This phone has ${formatBytes(freeBytes)} free. With less than 200 MB, photos and the report may not fit.`,
      confirmLabel: 'Download anyway',
    });
  };
}

export function useStartDownloads() {
  const { downloadStore } = useAccount();
  const confirmFreeSpace = useConfirmFreeSpace();
  return async auditIds => {
    if (!(await confirmFreeSpace())) return;
    for (const auditId of auditIds)
      downloadStore.getState().downloadAudit(auditId);
  };
}
