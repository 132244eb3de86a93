import { useAccount } from '../../contexts/account-context';
import { useScreenStore } from '../../contexts/use-screen-store';
import { getFileUploadState } from '../../lib/sync/upload-summary';
import { Text } from '../ui/Text';

const LABELS = {
  pending: 'On phone',
  uploading: 'Uploading',
  done: 'Uploaded',
  failed: 'Upload failed',
};

export function UploadStateLabel({ auditId, attachment }) {
  const uploadState = useScreenStore(useAccount().uploader.jobStore, state =>
    getFileUploadState(attachment, state[auditId]),
  );
  return (
    <Text
      variant="caption"
      tone={uploadState === 'failed' ? 'error' : 'neutral'}
    >
      {LABELS[uploadState]}
    </Text>
  );
}
