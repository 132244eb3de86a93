import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useAccount, useIsOnline } from '../../contexts/account-context';
import { useScreenStore } from '../../contexts/use-screen-store';
import { formatNumber } from '../../lib/audit/format';
import { useStartDownloads } from '../hooks/useDownloads';
import { Button } from '../ui/Button';
import { DownloadIcon } from '../ui/icons';
import { Text } from '../ui/Text';
import { colors, radii, spacing } from '../ui/theme';

function Gradient() {
  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 1 1"
        preserveAspectRatio="none"
      >
        <Defs>
          <LinearGradient id="readiness" x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={colors.primary} />
            <Stop offset="1" stopColor={colors.gradientEnd} />
          </LinearGradient>
        </Defs>
        <Rect width="1" height="1" fill="url(#readiness)" />
      </Svg>
    </View>
  );
}

function getAdvice(isComplete, isOnline) {
  if (isComplete) return 'Every audit you accepted is on this phone.';
  return isOnline
    ? 'Download before you lose signal.'
    : 'Connect to download the rest.';
}

export function ReadinessCard({
  readiness: { acceptedCount, readyCount, missingAuditIds },
}) {
  const isOnline = useIsOnline();
  const startDownloads = useStartDownloads();
  const isDownloading = useScreenStore(useAccount().downloadStore, state =>
    missingAuditIds.every(state.isDownloading),
  );
  if (acceptedCount === 0) return null;
  const isComplete = missingAuditIds.length === 0;
  return (
    <View style={styles.card}>
      <Gradient />
      <View>
        <Text variant="title" tone="inverse">
          {formatNumber(readyCount)} of {formatNumber(acceptedCount)} ready
          offline
        </Text>
        <Text variant="caption" tone="inverse">
          {getAdvice(isComplete, isOnline)}
        </Text>
      </View>
      {!isComplete && (
        <Button
          variant="secondary"
          icon={DownloadIcon}
          label="Download all"
          disabled={!isOnline}
          loading={isDownloading}
          onPress={() => startDownloads(missingAuditIds)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: spacing.large,
    gap: spacing.medium,
    borderRadius: radii.form,
    backgroundColor: colors.primary,
    overflow: 'hidden',
  },
});
