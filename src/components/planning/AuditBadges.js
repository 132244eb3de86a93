import { View } from 'react-native';
import { useDownload } from '../hooks/useDownloads';
import { Badge } from '../ui/Badge';
import { commonStyles } from '../ui/common-styles';
import { CalendarClockIcon } from '../ui/icons';
import { getDownloadBadge, STATUS_BADGES, TYPE_BADGES } from './audit-badges';

export function AuditBadges({ view, isUrgent = false }) {
  const downloadBadge = getDownloadBadge(view, useDownload(view.id), isUrgent);
  return (
    <View style={commonStyles.wrappingRow}>
      <Badge {...STATUS_BADGES[view.status]} />
      {view.status !== 'invalid' && <Badge {...TYPE_BADGES[view.audit.type]} />}
      {downloadBadge && <Badge {...downloadBadge} />}
      {view.changes.length > 0 && (
        <Badge label="Changed" icon={CalendarClockIcon} tone="warning" />
      )}
    </View>
  );
}
