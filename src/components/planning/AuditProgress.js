import { memo, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAccount } from '../../contexts/account-context';
import { useScreenStore } from '../../contexts/use-screen-store';
import { formatCount, formatNumber } from '../../lib/audit/format';
import { commonStyles } from '../ui/common-styles';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';

export const AuditProgress = memo(function AuditProgress({ view, style }) {
  const workStore = useAccount().getWorkStore(view.id);
  const answeredCount = useScreenStore(
    workStore,
    state => state.progress?.stateCounts.answered,
  );
  useEffect(() => {
    workStore.getState().load();
  }, [workStore]);

  const { itemCount } = view.localAudit;
  return (
    <View style={[commonStyles.row, style]}>
      <View style={styles.bar}>
        <ProgressBar
          label="Items answered"
          value={answeredCount ?? 0}
          max={itemCount}
        />
      </View>
      <Text variant="caption" style={commonStyles.shrink}>
        {answeredCount === undefined
          ? formatCount(itemCount, 'item')
          : `${formatNumber(answeredCount)} of ${formatNumber(itemCount)} answered`}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({ bar: { flex: 1, minWidth: 48 } });
