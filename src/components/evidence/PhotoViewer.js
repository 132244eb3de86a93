import { Image, Modal, StyleSheet, View } from 'react-native';
import { useFileUri } from '../hooks/useFileUri';
import { BottomBar } from '../layout/BottomBar';
import { Button, ButtonRow } from '../ui/Button';
import { commonStyles } from '../ui/common-styles';
import { TrashIcon } from '../ui/icons';
import { colors } from '../ui/theme';

export function PhotoViewer({ photo, isRemovable, onRemove, onClose }) {
  const uri = useFileUri(photo.localPath);

  function removePhoto() {
    onClose();
    onRemove(photo);
  }

  return (
    <Modal onRequestClose={onClose} aria-label="Photo">
      <View style={styles.backdrop}>
        {uri && (
          <Image
            testID="full-photo"
            source={{ uri }}
            resizeMode="contain"
            accessibilityLabel="Photo at full size"
            style={commonStyles.fill}
          />
        )}
      </View>
      <BottomBar>
        <ButtonRow>
          {isRemovable && (
            <Button
              variant="danger"
              icon={TrashIcon}
              label="Remove photo"
              onPress={removePhoto}
            />
          )}
          <Button label="Close" onPress={onClose} />
        </ButtonRow>
      </BottomBar>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: colors.text },
});
