import { memo } from 'react';
import { View } from 'react-native';
import { useIsCustomerMode } from '../../contexts/account-context';
import { useWork } from '../../contexts/work-context';
import { listAttachments } from '../../lib/audit/answer-pages';
import { MAX_ATTACHMENT_COUNTS } from '../../lib/audit/limits';
import { getErrorMessage } from '../error-messages';
import { Button, ButtonRow } from '../ui/Button';
import { commonStyles } from '../ui/common-styles';
import { CameraIcon, PaperclipIcon } from '../ui/icons';
import { Text } from '../ui/Text';
import { FileRow } from './FileRow';
import { PhotoTile } from './PhotoTile';

function AddEvidenceButtons({
  photoCount,
  fileCount,
  onTakePhoto,
  onAttachFile,
}) {
  const pendingKind = useWork(state => state.pendingEvidenceKind);
  // The system's file picker would show a customer the auditor's documents.
  const canAttachFiles = !useIsCustomerMode();
  const isAtPhotoLimit = photoCount >= MAX_ATTACHMENT_COUNTS.photo;
  const isAtFileLimit = fileCount >= MAX_ATTACHMENT_COUNTS.file;
  return (
    <>
      <ButtonRow>
        <Button
          variant="secondary"
          icon={CameraIcon}
          label="Take photo"
          disabled={isAtPhotoLimit}
          loading={pendingKind === 'photo'}
          onPress={onTakePhoto}
        />
        {canAttachFiles && (
          <Button
            variant="secondary"
            icon={PaperclipIcon}
            label="Attach file"
            disabled={isAtFileLimit}
            loading={pendingKind === 'file'}
            onPress={onAttachFile}
          />
        )}
      </ButtonRow>
      {isAtPhotoLimit && (
        <Text variant="caption">
          {getErrorMessage({ code: 'photo_limit' })}
        </Text>
      )}
      {isAtFileLimit && (
        <Text variant="caption">{getErrorMessage({ code: 'file_limit' })}</Text>
      )}
    </>
  );
}

export const EvidenceSection = memo(function EvidenceSection({
  auditId,
  attachments,
  isEditable,
  onRemove,
  ...addHandlers
}) {
  const photos = listAttachments({ attachments }, 'photo');
  const files = listAttachments({ attachments }, 'file');
  const sharedProps = {
    auditId,
    isRemovable: isEditable,
    onRemove,
  };
  return (
    <>
      {isEditable && (
        <AddEvidenceButtons
          photoCount={photos.length}
          fileCount={files.length}
          {...addHandlers}
        />
      )}
      {photos.length > 0 && (
        <View style={commonStyles.wrappingRow}>
          {photos.map((photo, index) => (
            <PhotoTile
              key={photo.id}
              photo={photo}
              label={`Photo ${index + 1}`}
              {...sharedProps}
            />
          ))}
        </View>
      )}
      {files.map(file => (
        <FileRow key={file.id} file={file} {...sharedProps} />
      ))}
    </>
  );
});
