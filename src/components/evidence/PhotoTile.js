import { useState } from 'react';
import { Image, StyleSheet } from 'react-native';
import { useFileUri } from '../hooks/useFileUri';
import { colors, radii } from '../ui/theme';
import { Touchable } from '../ui/Touchable';
import { PhotoViewer } from './PhotoViewer';
import { UploadStateLabel } from './UploadStateLabel';

export function PhotoTile({ auditId, photo, label, isRemovable, onRemove }) {
  const uri = useFileUri(photo.thumbnailPath);
  const [isViewing, setIsViewing] = useState(false);
  return (
    <>
      <Touchable
        testID="photo"
        style={styles.tile}
        onPress={() => setIsViewing(true)}
      >
        <Image
          source={uri ? { uri } : undefined}
          accessibilityLabel={label}
          style={styles.thumbnail}
        />
        <UploadStateLabel auditId={auditId} attachment={photo} />
      </Touchable>
      {isViewing && (
        <PhotoViewer
          photo={photo}
          isRemovable={isRemovable}
          onRemove={onRemove}
          onClose={() => setIsViewing(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', gap: 2 },
  thumbnail: {
    width: 82,
    height: 82,
    borderRadius: radii.card,
    backgroundColor: colors.border,
  },
});
