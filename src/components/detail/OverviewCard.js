import { useEffect } from 'react';
import { View } from 'react-native';
import { useAccount, useIsOnline } from '../../contexts/account-context';
import { useScreenStore } from '../../contexts/use-screen-store';
import { getTemplateKey } from '../../lib/audit/audit-view';
import { formatCount, formatSchedule } from '../../lib/audit/format';
import { AuditBadges } from '../planning/AuditBadges';
import { Card } from '../ui/Card';
import { commonStyles } from '../ui/common-styles';
import { Fact } from '../ui/Fact';
import { Text } from '../ui/Text';

function useItemCount({ audit, localAudit, downloadState }) {
  const { planStore } = useAccount();
  const { templateId, templateVersion } = audit;
  const cachedCount = useScreenStore(
    planStore,
    state => state.itemCounts[getTemplateKey(audit)],
  );
  const shouldRefresh = useIsOnline() && downloadState !== 'ready';
  useEffect(() => {
    if (!shouldRefresh) return;
    // After a failure the cached count stays, and Download reports the cause.
    planStore
      .getState()
      .refreshItemCount({ templateId, templateVersion })
      .catch(() => {});
  }, [planStore, shouldRefresh, templateId, templateVersion]);
  return downloadState === 'ready' ? localAudit.itemCount : cachedCount;
}

export function OverviewCard({ view }) {
  const { audit } = view;
  const itemCount = useItemCount(view);
  return (
    <Card>
      <Text variant="title" selectable>
        {audit.clientName}
      </Text>
      <AuditBadges view={view} />
      <Fact label="Scheduled">{formatSchedule(audit)}</Fact>
      <View style={commonStyles.row}>
        <Fact label="Size" style={commonStyles.fill}>
          {itemCount === undefined
            ? 'Not known yet'
            : formatCount(itemCount, 'item')}
        </Fact>
        <Fact label="Template" style={commonStyles.fill}>
          Version {audit.templateVersion}
        </Fact>
      </View>
      {view.status === 'declined' && (
        <Fact label="Reason for declining">
          {audit.declineReason ?? 'None given'}
        </Fact>
      )}
    </Card>
  );
}
