import { useNavigation } from '@react-navigation/native';
import { useAccount, useIsOnline } from '../../contexts/account-context';
import { useConfirm } from '../../contexts/confirm-context';
import {
  useConfirmFreeSpace,
  useDownload,
  useStartDownloads,
} from '../hooks/useDownloads';
import { BottomBar } from '../layout/BottomBar';
import { ErrorBanner } from '../layout/ErrorBanner';
import { describeDownloadProgress } from '../planning/audit-badges';
import { Button, ButtonRow } from '../ui/Button';
import {
  DownloadIcon,
  FileTextIcon,
  PlayIcon,
  SmartphoneIcon,
} from '../ui/icons';
import { ProgressBar } from '../ui/ProgressBar';
import { ResponseActions } from './ResponseActions';

function DownloadProgress({ view, download }) {
  const { downloadStore } = useAccount();
  return (
    <BottomBar hint={describeDownloadProgress(download)}>
      <ProgressBar
        label="Download"
        value={download.receivedCount}
        max={download.itemCount ?? 1}
      />
      <ButtonRow>
        <Button
          variant="secondary"
          label="Cancel download"
          onPress={() => downloadStore.getState().cancelDownload(view.id)}
        />
        <Button
          testID="start"
          icon={PlayIcon}
          label={view.status === 'accepted' ? 'Start' : 'Continue'}
          disabled
        />
      </ButtonRow>
    </BottomBar>
  );
}

function getStartHint({ downloadState }, isOnline) {
  if (downloadState === 'ready') return null;
  const reason =
    downloadState === 'outdated'
      ? 'The template has changed. Download it again to start.'
      : 'Download the audit to start.';
  return isOnline ? reason : `${reason} You need a connection.`;
}

function StartActions({ view, download, onOpenScreen }) {
  const { localAuditStore } = useAccount();
  const isOnline = useIsOnline();
  const startDownloads = useStartDownloads();
  const downloadLabel = view.localAudit ? 'Download again' : 'Download';

  function startAudit() {
    localAuditStore.getState().startAudit(view.id);
    onOpenScreen('ItemList');
  }

  return (
    <BottomBar hint={getStartHint(view, isOnline)}>
      <ErrorBanner error={download?.error} />
      <ButtonRow>
        {(isOnline || !view.canStart) && (
          <Button
            testID="download"
            variant={view.canStart ? 'secondary' : 'primary'}
            icon={DownloadIcon}
            label={download ? 'Retry download' : downloadLabel}
            disabled={!isOnline}
            onPress={() => startDownloads([view.id])}
          />
        )}
        <Button
          testID="start"
          icon={PlayIcon}
          label="Start"
          disabled={!view.canStart}
          onPress={startAudit}
        />
      </ButtonRow>
    </BottomBar>
  );
}

function TakeoverActions({ view, download }) {
  const { downloadStore } = useAccount();
  const isOnline = useIsOnline();
  const confirm = useConfirm();
  const confirmFreeSpace = useConfirmFreeSpace();

  async function confirmAndTakeOver() {
    const isConfirmed = await confirm({
      title: 'Move the audit to this phone?',
      message:
        'You get everything that the other phone has uploaded. That phone can then upload nothing more, so sync it first if you can.',
      confirmLabel: 'Move it here',
    });
    if (isConfirmed && (await confirmFreeSpace()))
      downloadStore.getState().continueOnThisPhone(view.id);
  }

  return (
    <BottomBar
      hint={`Started on another phone.${isOnline ? '' : ' Connect to continue here.'}`}
    >
      <ErrorBanner error={download?.error} />
      <Button
        icon={SmartphoneIcon}
        label="Continue on this phone"
        disabled={!isOnline}
        onPress={confirmAndTakeOver}
      />
    </BottomBar>
  );
}

function StartedActions({ view, onOpenScreen }) {
  return (
    <BottomBar>
      {view.isEditable ? (
        <Button
          testID="start"
          icon={PlayIcon}
          label="Continue"
          onPress={() => onOpenScreen('ItemList')}
        />
      ) : (
        <ButtonRow>
          <Button
            variant="secondary"
            label="View answers"
            onPress={() => onOpenScreen('ItemList')}
          />
          {view.localAudit.signedAt && (
            <Button
              icon={FileTextIcon}
              label="View report"
              onPress={() => onOpenScreen('Report')}
            />
          )}
        </ButtonRow>
      )}
    </BottomBar>
  );
}

/** The next action for the audit's status. */
export function AuditActions({ view }) {
  const navigation = useNavigation();
  const download = useDownload(view.id);
  const props = {
    view,
    download,
    onOpenScreen: name => navigation.navigate(name, { auditId: view.id }),
  };

  if (view.isStarted) return <StartedActions {...props} />;
  if (download && !download.error) return <DownloadProgress {...props} />;
  if (view.status === 'assigned') return <ResponseActions {...props} />;
  if (view.status === 'accepted') return <StartActions {...props} />;
  if (view.status === 'in_progress') return <TakeoverActions {...props} />;
  const isSigned = ['signed', 'synced'].includes(view.status);
  return (
    <BottomBar
      hint={
        isSigned
          ? 'The answers and the report are not on this phone.'
          : 'This audit is closed.'
      }
    />
  );
}
