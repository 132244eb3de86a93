import { StyleSheet, View } from 'react-native';
import { SessionBanner } from '../../components/account/SessionBanner';
import { SignOutButton } from '../../components/account/SignOutButton';
import { StorageCard } from '../../components/account/StorageCard';
import { LastSync } from '../../components/sync/LastSync';
import { RefreshErrorBanner } from '../../components/sync/RefreshErrorBanner';
import { UploadStatus } from '../../components/sync/UploadStatus';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { commonStyles } from '../../components/ui/common-styles';
import { IconDisc } from '../../components/ui/IconDisc';
import { RefreshCwIcon, UserRoundIcon } from '../../components/ui/icons';
import { ScrollBody } from '../../components/ui/ScrollBody';
import { Text } from '../../components/ui/Text';
import { colors, spacing } from '../../components/ui/theme';
import { useAccount, useAuditViews } from '../../contexts/account-context';

export function SettingsScreen() {
  const { profile, connectionStore } = useAccount();
  const views = useAuditViews();
  const unsyncedViews = views.filter(view => view.isUnsynced);
  return (
    <ScrollBody>
      <Card title="Account">
        <View style={commonStyles.row}>
          <IconDisc icon={UserRoundIcon} size={48} />
          <View style={commonStyles.fill}>
            <Text variant="cardTitle">{profile.displayName ?? 'Auditor'}</Text>
            <Text variant="caption">{profile.email}</Text>
          </View>
        </View>
        <SessionBanner />
        <SignOutButton unsyncedCount={unsyncedViews.length} />
      </Card>
      <Card title="Sync">
        <Text>
          <LastSync />
        </Text>
        <RefreshErrorBanner />
        <Button
          variant="secondary"
          icon={RefreshCwIcon}
          label="Sync now"
          onPress={() => connectionStore.getState().syncNow()}
        />
        {unsyncedViews.length === 0 && (
          <Text variant="caption">Nothing is waiting to upload.</Text>
        )}
        {unsyncedViews.map(view => (
          <View key={view.id} style={styles.audit}>
            <Text variant="label">{view.audit.clientName}</Text>
            <UploadStatus view={view} />
          </View>
        ))}
      </Card>
      <StorageCard
        syncedCount={views.filter(view => view.localAudit?.syncedAt).length}
      />
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  audit: {
    gap: spacing.small,
    paddingTop: spacing.medium,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
});
