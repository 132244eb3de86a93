import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { formatCoordinates, formatSchedule } from '../../lib/audit/format';
import { hasSiteCoordinates } from '../../lib/audit/geo';
import { isDownloadUrgent } from '../../lib/audit/planning';
import { UploadStatus } from '../sync/UploadStatus';
import { Button } from '../ui/Button';
import { commonStyles } from '../ui/common-styles';
import { IconDisc } from '../ui/IconDisc';
import { CircleAlertIcon, ClockIcon } from '../ui/icons';
import { Text } from '../ui/Text';
import { colors, spacing, tones } from '../ui/theme';
import { Touchable } from '../ui/Touchable';
import { describeInvalidField, TYPE_BADGES } from './audit-badges';
import { AuditBadges } from './AuditBadges';
import { AuditProgress } from './AuditProgress';

function describeSite(audit) {
  if (audit.siteAddress) return audit.siteAddress;
  if (hasSiteCoordinates(audit))
    return formatCoordinates(audit.siteLat, audit.siteLng);
  return audit.type === 'remote' ? 'Online meeting' : 'No site address';
}

function WorkFooter({ view, onContinue }) {
  return (
    <View style={styles.footer}>
      {view.isEditable && <AuditProgress view={view} />}
      <UploadStatus view={view} />
      {view.isEditable && (
        <Button
          testID={`continue-${view.id}`}
          label="Continue"
          onPress={onContinue}
        />
      )}
    </View>
  );
}

export function AuditRow({ view, today }) {
  const navigation = useNavigation();
  const { id: auditId, audit } = view;
  const isInvalid = view.status === 'invalid';
  const isUrgent = isDownloadUrgent(view, today);
  return (
    <View
      testID={`audit-card-${auditId}`}
      style={[commonStyles.surface, styles.card, isUrgent && styles.urgentCard]}
    >
      <Touchable
        testID={`audit-row-${auditId}`}
        style={styles.body}
        onPress={() => navigation.navigate('AuditDetail', { auditId })}
      >
        <View style={[commonStyles.row, styles.heading]}>
          {isInvalid ? (
            <IconDisc icon={CircleAlertIcon} tone="error" />
          ) : (
            <IconDisc icon={TYPE_BADGES[audit.type].icon} />
          )}
          <View style={commonStyles.fill}>
            <Text variant="cardTitle" numberOfLines={2}>
              {audit.clientName ?? 'Unnamed audit'}
            </Text>
            <Text variant="caption">
              {isInvalid ? describeInvalidField(audit) : describeSite(audit)}
            </Text>
          </View>
        </View>
        {!isInvalid && (
          <View style={styles.schedule}>
            <ClockIcon size={16} color={colors.secondaryText} />
            <Text variant="label" style={commonStyles.fill}>
              {formatSchedule(audit)}
            </Text>
          </View>
        )}
        <AuditBadges view={view} isUrgent={isUrgent} />
      </Touchable>
      {view.isUnsynced && (
        <WorkFooter
          view={view}
          onContinue={() => navigation.navigate('ItemList', { auditId })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    marginHorizontal: spacing.large,
    marginBottom: spacing.medium,
    overflow: 'hidden',
  },
  urgentCard: { borderColor: tones.error.color },
  body: { padding: spacing.medium, gap: 10 },
  heading: {
    paddingBottom: 10,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  schedule: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  footer: {
    padding: spacing.medium,
    gap: 10,
    backgroundColor: colors.primaryTint,
  },
});
