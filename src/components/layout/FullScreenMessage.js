import { ScrollView, StyleSheet } from 'react-native';
import { commonStyles } from '../ui/common-styles';
import { EmptyState } from '../ui/EmptyState';
import { TriangleAlertIcon } from '../ui/icons';
import { colors } from '../ui/theme';

export function FullScreenMessage(props) {
  return (
    <ScrollView
      style={styles.page}
      contentContainerStyle={[commonStyles.contentColumn, styles.content]}
    >
      <EmptyState icon={TriangleAlertIcon} tone="error" {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: colors.page },
  content: { flexGrow: 1, justifyContent: 'center' },
});
