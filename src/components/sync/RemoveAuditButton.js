import { useNavigation } from '@react-navigation/native';
import { useAccount, useIsCustomerMode } from '../../contexts/account-context';
import { useConfirm } from '../../contexts/confirm-context';
import { formatCount } from '../../lib/audit/format';
import {
  listPendingFiles,
  listUnsentAnswers,
} from '../../lib/sync/pending-uploads';
import { showErrorToast } from '../layout/ToastHost';
import { Button } from '../ui/Button';
import { TrashIcon } from '../ui/icons';

function describeLoss({ localAudit, isStarted }, answerPages) {
  if (!isStarted)
    return 'The downloaded items will be deleted. It has no answers yet.';
  if (!answerPages)
    return 'Any answers, photos and files that were not uploaded will be lost for good.';
  const files = listPendingFiles(localAudit, answerPages).filter(
    file => file.collectionName === 'attachments' && !file.isRemoval,
  );
  const answerCount = formatCount(
    listUnsentAnswers(answerPages).length,
    'answer',
  );
  const signedLoss = localAudit.signedAt
    ? ', with the signatures and the report'
    : '';
  return `Never uploaded: ${answerCount} and ${formatCount(files.length, 'attachment')}. They will be lost for good${signedLoss}.`;
}

export function RemoveAuditButton({ view }) {
  const account = useAccount();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isCustomerMode = useIsCustomerMode();
  if (isCustomerMode) return null;

  async function confirmAndRemove() {
    const workStore = account.getWorkStore(view.id);
    await workStore.getState().load();
    const isConfirmed = await confirm({
      title: 'Remove from this phone?',
      message: describeLoss(view, workStore.getState().answerPages),
      confirmLabel: 'Remove',
    });
    if (!isConfirmed) return;
    navigation.popToTop();
    await account.localAuditStore.getState().removeLocalAudit(view.id);
  }

  return (
    <Button
      variant="danger"
      icon={TrashIcon}
      label="Remove from phone"
      onPress={() => confirmAndRemove().catch(showErrorToast)}
    />
  );
}
