import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { commonStyles } from './common-styles';
import { Text } from './Text';
import { colors, radii, spacing } from './theme';

const MAX_WIDTH = 358;

/**
 * Shown while mounted. Its children render in a portal, outside the screen's
 * contexts. `isForm` ignores a tap outside, which would lose typed text.
 */
export function DialogFrame({
  title,
  onDismiss,
  isForm = false,
  height,
  children,
}) {
  // Plain dimensions, because on iOS Paper splits the surface into two views
  // and gives flex and maximum sizes to only one of them.
  const width = Math.min(
    MAX_WIDTH,
    useWindowDimensions().width - 2 * spacing.large,
  );
  return (
    <Portal>
      <KeyboardAvoidingView behavior="padding" style={commonStyles.fill}>
        <View style={commonStyles.fill}>
          <Modal
            visible
            dismissable={!isForm}
            dismissableBackButton
            onDismiss={onDismiss}
            style={styles.modal}
            contentContainerStyle={[styles.surface, { width, height }]}
          >
            <View role="dialog" aria-label={title} style={styles.dialog}>
              <Text
                variant="heading"
                role="heading"
                aria-level={2}
                style={styles.title}
              >
                {title}
              </Text>
              {children}
            </View>
          </Modal>
        </View>
      </KeyboardAvoidingView>
    </Portal>
  );
}

export function Dialog({ message, children, ...frameProps }) {
  return (
    <DialogFrame {...frameProps}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <Text tone="neutral">{message}</Text>
        {children}
      </ScrollView>
    </DialogFrame>
  );
}

const styles = StyleSheet.create({
  modal: { padding: spacing.large, alignItems: 'center' },
  surface: {
    flexShrink: 1,
    maxHeight: '100%',
    borderRadius: radii.form,
    backgroundColor: colors.card,
  },
  dialog: { flexGrow: 1, flexShrink: 1 },
  title: {
    paddingTop: 20,
    paddingHorizontal: 20,
    paddingBottom: spacing.medium,
  },
  content: { paddingHorizontal: 20, paddingBottom: 20, gap: spacing.large },
});
