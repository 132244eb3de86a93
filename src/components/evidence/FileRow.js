import { StyleSheet, View } from 'react-native';
import { formatBytes } from '../../lib/audit/format';
import { commonStyles } from '../ui/common-styles';
import { IconButton } from '../ui/IconButton';
import { IconDisc } from '../ui/IconDisc';
import { FileTextIcon, TrashIcon } from '../ui/icons';
import { Text } from '../ui/Text';
import { spacing, tones } from '../ui/theme';
import { UploadStateLabel } from './UploadStateLabel';

export function FileRow({ auditId, file, isRemovable, onRemove }) {
  return (
    <View
      testID="file"
      style={[commonStyles.surface, commonStyles.row, styles.row]}
    >
      <IconDisc icon={FileTextIcon} />
      <View style={commonStyles.fill}>
        <Text variant="label">{file.name}</Text>
        <Text variant="caption">
          {formatBytes(file.sizeBytes)} ·{' '}
          <UploadStateLabel auditId={auditId} attachment={file} />
        </Text>
      </View>
      {isRemovable && (
        <IconButton
          icon={TrashIcon}
          label={`Remove ${file.name}`}
          color={tones.error.color}
          onPress={() => onRemove(file)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ row: { padding: spacing.small } });
