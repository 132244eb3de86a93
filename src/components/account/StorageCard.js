import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useAccount } from '../../contexts/account-context';
import { useConfirm } from '../../contexts/confirm-context';
import { formatBytes, formatCount } from '../../lib/audit/format';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { ErrorBanner } from '../layout/ErrorBanner';
import { showErrorToast, showSuccessToast } from '../layout/ToastHost';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Fact } from '../ui/Fact';
import { Text } from '../ui/Text';

export function StorageCard({ syncedCount }) {
  const { measureStorage, removeSyncedAudits } =
    useAccount().localAuditStore.getState();
  const confirm = useConfirm();
  const { runAction, error } = useAsyncAction();
  const [usedBytes, setUsedBytes] = useState(null);
  const refreshUsedBytes = useCallback(() => {
    measureStorage().then(setUsedBytes, showErrorToast);
  }, [measureStorage]);
  useFocusEffect(refreshUsedBytes);

  async function confirmAndRemove() {
    const isConfirmed = await confirm({
      title: `Remove ${formatCount(syncedCount, 'completed audit')}?`,
      message:
        'The server has every answer, photo and report. You will no longer be able to open them on this phone.',
      confirmLabel: 'Remove',
    });
    if (!isConfirmed) return;
    const { auditCount, freedBytes } = await removeSyncedAudits();
    showSuccessToast(
      `Removed ${formatCount(auditCount, 'audit')} and freed ${formatBytes(freedBytes)}.`,
    );
    refreshUsedBytes();
  }

  return (
    <Card title="Storage">
      <Fact label="Storage used">
        {usedBytes === null ? 'Measuring…' : formatBytes(usedBytes)}
      </Fact>
      <ErrorBanner error={error} />
      <Button
        variant="secondary"
        label="Remove downloaded completed audits"
        disabled={syncedCount === 0}
        onPress={() => runAction(confirmAndRemove)}
      />
      <Text variant="caption">
        {syncedCount === 0
          ? 'Nothing to remove: no audit on this phone is fully uploaded.'
          : `${formatCount(syncedCount, 'audit is', 'audits are')} fully uploaded and safe to remove.`}
      </Text>
    </Card>
  );
}
