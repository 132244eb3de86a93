import { useEffect } from 'react';
import useLatestCallback from 'use-latest-callback';
import { useAccount } from '../../contexts/account-context';
import { useConfirm } from '../../contexts/confirm-context';
import { useWorkStore } from '../../contexts/work-context';
import { getErrorMessage } from '../error-messages';
import { showErrorToast } from '../layout/ToastHost';

/** Errors are toasts, because they can arrive after the auditor has moved on. */
export function useEvidenceActions(runEdit, itemIndex) {
  const { linking } = useAccount().services;
  const workStore = useWorkStore();
  const confirm = useConfirm();

  useEffect(() => {
    workStore.getState().recoverInterruptedPhoto().catch(showErrorToast);
  }, [workStore]);

  async function reportCameraError(error) {
    if (error.code !== 'camera_refused') return showErrorToast(error);
    const shouldOpenSettings = await confirm({
      title: 'Stockwalk cannot use the camera',
      message: `${getErrorMessage(error)} You can still attach files.`,
      confirmLabel: 'Open Settings',
      confirmVariant: 'primary',
    });
    if (shouldOpenSettings) linking.openSettings();
  }

  return {
    onTakePhoto: useLatestCallback(() =>
      runEdit(work => work.takePhoto(itemIndex)).catch(reportCameraError),
    ),
    onAttachFile: useLatestCallback(() =>
      runEdit(work => work.attachFile(itemIndex)).catch(showErrorToast),
    ),
    onRemove: useLatestCallback(async attachment => {
      const isConfirmed = await confirm({
        title: `Remove this ${attachment.kind}?`,
        message: 'It will be deleted from the audit. This cannot be undone.',
        confirmLabel: 'Remove',
      });
      if (!isConfirmed) return;
      runEdit(work => work.removeAttachment(itemIndex, attachment)).catch(
        showErrorToast,
      );
    }),
  };
}
