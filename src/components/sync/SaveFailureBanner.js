import { StyleSheet, View } from 'react-native';
import { useAccount } from '../../contexts/account-context';
import { useScreenStore } from '../../contexts/use-screen-store';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { Button } from '../ui/Button';
import { commonStyles } from '../ui/common-styles';
import { Text } from '../ui/Text';
import { spacing } from '../ui/theme';
import { TonedView } from '../ui/TonedView';

export function SaveFailureBanner() {
  const { storage } = useAccount();
  const hasFailed = useScreenStore(
    storage.saveStatusStore,
    state => state.status === 'failed',
  );
  const { runAction, isRunning } = useAsyncAction();
  if (!hasFailed) return null;
  return (
    <TonedView
      tone="error"
      role="alert"
      style={[commonStyles.row, styles.banner]}
    >
      <View style={commonStyles.fill}>
        <Text variant="label" tone="error">
          Not saved
        </Text>
        <Text variant="caption" tone="error">
          The phone may be full. Free some space, and keep Stockwalk open.
        </Text>
      </View>
      <Button
        variant="danger"
        label="Retry"
        loading={isRunning}
        onPress={() => runAction(storage.flush)}
      />
    </TonedView>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.large, paddingVertical: spacing.small },
});
