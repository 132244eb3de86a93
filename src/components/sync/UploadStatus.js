import { useEffect, useMemo } from 'react';
import { View } from 'react-native';
import { useAccount } from '../../contexts/account-context';
import { useScreenStore } from '../../contexts/use-screen-store';
import { formatClockTime, formatCount } from '../../lib/audit/format';
import { summarizeUpload } from '../../lib/sync/upload-summary';
import { getErrorMessage } from '../error-messages';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { commonStyles } from '../ui/common-styles';
import {
  CircleAlertIcon,
  ClockIcon,
  CloudCheckIcon,
  CloudOffIcon,
  CloudUploadIcon,
  LockIcon,
  RefreshCwIcon,
  SmartphoneIcon,
} from '../ui/icons';
import { Text } from '../ui/Text';

const BADGES = {
  synced: { label: 'Synced', icon: CloudCheckIcon, tone: 'success' },
  up_to_date: {
    label: 'Work so far uploaded',
    icon: CloudCheckIcon,
    tone: 'success',
  },
  uploading: { label: 'Uploading', icon: CloudUploadIcon, tone: 'info' },
  pending: { label: 'Waiting to upload', icon: ClockIcon, tone: 'info' },
  offline: { label: 'Waiting to upload', icon: CloudOffIcon, tone: 'warning' },
  needs_sign_in: {
    label: 'Sign in to upload',
    icon: LockIcon,
    tone: 'warning',
  },
  files_on_phone: {
    label: 'Files only on this phone',
    icon: SmartphoneIcon,
    tone: 'warning',
  },
  failed: { label: 'Upload failed', icon: CircleAlertIcon, tone: 'error' },
  stopped: { label: 'Upload stopped', icon: CloudOffIcon, tone: 'error' },
};

const EXPLANATIONS = {
  offline: 'The upload starts when you are back online.',
  files_on_phone:
    'The answers are uploaded. No file storage is set up, so share the report yourself.',
};

function useUploadSummary(view) {
  const { connectionStore, uploader, mediaStore, getWorkStore } = useAccount();
  const workStore = getWorkStore(view.id);
  const answerPages = useScreenStore(workStore, state => state.answerPages);
  const jobs = useScreenStore(uploader.jobStore, state => state[view.id]);
  const connection = useScreenStore(connectionStore);
  const summary = useMemo(
    () => summarizeUpload({ view, answerPages, jobs, connection, mediaStore }),
    [view, answerPages, jobs, connection, mediaStore],
  );
  useEffect(() => {
    if (summary.needsAnswers) workStore.getState().load();
  }, [summary.needsAnswers, workStore]);
  return summary;
}

function describeSummary({
  state,
  answerCount,
  fileCount,
  error,
  nextAttemptAt,
}) {
  const counts = [
    answerCount > 0 && formatCount(answerCount, 'answer'),
    fileCount > 0 && formatCount(fileCount, 'file'),
  ].filter(Boolean);
  const sentences = [
    counts.length > 0 && `${counts.join(' and ')} to send.`,
    EXPLANATIONS[state],
  ];
  if (state === 'failed') {
    sentences.push(
      getErrorMessage(error),
      nextAttemptAt
        ? `Next try at ${formatClockTime(nextAttemptAt)}.`
        : 'Next try when you reconnect.',
    );
  }
  return sentences.filter(Boolean).join(' ');
}

/** The upload state of a started audit: what waits, what failed, and what is next. */
export function UploadStatus({ view }) {
  const { connectionStore } = useAccount();
  const summary = useUploadSummary(view);
  const description = describeSummary(summary);
  return (
    <View testID="upload-status" style={commonStyles.stack}>
      <View style={commonStyles.wrappingRow}>
        <Badge {...BADGES[summary.state]} />
      </View>
      {description !== '' && <Text variant="caption">{description}</Text>}
      {summary.state === 'failed' && (
        <Button
          variant="secondary"
          icon={RefreshCwIcon}
          label="Retry"
          onPress={() => connectionStore.getState().syncNow()}
        />
      )}
    </View>
  );
}
