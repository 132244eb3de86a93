import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../lib/audit/format';
import { commonStyles } from '../ui/common-styles';
import { CameraIcon, MessageSquareIcon } from '../ui/icons';
import { Text } from '../ui/Text';
import { radii, sizes, spacing, tones } from '../ui/theme';
import { Touchable } from '../ui/Touchable';

function Prompt({ icon: Icon, label, onPress }) {
  return (
    <Touchable style={styles.prompt} onPress={onPress}>
      <Icon size={18} color={tones.warning.color} />
      <Text variant="label" tone="warning" style={commonStyles.shrink}>
        {label}
      </Text>
    </Touchable>
  );
}

export function MissingEvidence({
  needsPhoto,
  missingCharacterCount,
  onAddPhoto,
  onAddComment,
}) {
  if (!needsPhoto && missingCharacterCount === 0) return null;
  return (
    <View style={commonStyles.wrappingRow}>
      {needsPhoto && (
        <Prompt icon={CameraIcon} label="Add a photo" onPress={onAddPhoto} />
      )}
      {missingCharacterCount > 0 && (
        <Prompt
          icon={MessageSquareIcon}
          label={`Comment: ${formatCount(missingCharacterCount, 'more character')}`}
          onPress={onAddComment}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    paddingHorizontal: spacing.large,
    borderRadius: radii.card,
    backgroundColor: tones.warning.backgroundColor,
  },
});
