import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { SessionBanner } from '../../components/account/SessionBanner';
import { getErrorMessage } from '../../components/error-messages';
import { BottomBar } from '../../components/layout/BottomBar';
import { FullScreenMessage } from '../../components/layout/FullScreenMessage';
import { ReportPreview } from '../../components/signing/ReportPreview';
import { SharePdfButton } from '../../components/signing/SharePdfButton';
import { ConflictBanner } from '../../components/sync/ConflictBanner';
import { UploadStatus } from '../../components/sync/UploadStatus';
import { Button, ButtonRow } from '../../components/ui/Button';
import { FileTextIcon } from '../../components/ui/icons';
import { colors, spacing } from '../../components/ui/theme';
import { useWork } from '../../contexts/work-context';

function PendingReport() {
  const reportError = useWork(state => state.reportError);
  const createReport = useWork(state => state.createReport);
  return reportError ? (
    <FullScreenMessage
      title="The audit is signed, but has no report yet"
      message={getErrorMessage(reportError)}
    >
      <Button label="Try again" onPress={createReport} />
    </FullScreenMessage>
  ) : (
    <FullScreenMessage
      icon={FileTextIcon}
      tone="primary"
      title="Creating the report"
      message="The audit is signed and locked."
    >
      <ActivityIndicator color={colors.primary} aria-hidden />
    </FullScreenMessage>
  );
}

export function ReportScreen({ navigation, view }) {
  const { report } = view.localAudit;
  return (
    <>
      <View style={styles.status}>
        <ConflictBanner view={view} />
        <SessionBanner />
        <UploadStatus view={view} />
      </View>
      {report ? <ReportPreview report={report} /> : <PendingReport />}
      <BottomBar>
        <ButtonRow>
          <Button
            variant="secondary"
            label="View answers"
            onPress={() =>
              navigation.navigate(
                'ItemList',
                { auditId: view.id },
                { pop: true },
              )
            }
          />
          <SharePdfButton testID="share" view={view} label="Share" />
        </ButtonRow>
      </BottomBar>
    </>
  );
}

const styles = StyleSheet.create({
  status: {
    paddingHorizontal: spacing.large,
    paddingVertical: spacing.medium,
    gap: spacing.small,
  },
});
