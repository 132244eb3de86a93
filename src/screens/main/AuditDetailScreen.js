import { HandToCustomerButton } from '../../components/account/HandToCustomerButton';
import { SessionBanner } from '../../components/account/SessionBanner';
import { AuditActions } from '../../components/detail/AuditActions';
import { OverviewCard } from '../../components/detail/OverviewCard';
import { PlanChangesBanner } from '../../components/detail/PlanChangesBanner';
import { VenueCard } from '../../components/detail/VenueCard';
import { FullScreenMessage } from '../../components/layout/FullScreenMessage';
import { describeInvalidField } from '../../components/planning/audit-badges';
import { AuditProgress } from '../../components/planning/AuditProgress';
import { ConflictBanner } from '../../components/sync/ConflictBanner';
import { UploadStatus } from '../../components/sync/UploadStatus';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { ScrollBody } from '../../components/ui/ScrollBody';
import { useAuditView } from '../../contexts/account-context';

export function AuditDetailScreen({ navigation, route }) {
  const view = useAuditView(route.params.auditId);

  if (!view || view.status === 'invalid') {
    return (
      <FullScreenMessage
        title={
          view ? 'This audit cannot be opened' : 'This audit is no longer yours'
        }
        message={
          view
            ? describeInvalidField(view.audit)
            : 'The planner reassigned or deleted it.'
        }
      >
        <Button
          label="Back to Planning"
          onPress={() => navigation.popToTop()}
        />
      </FullScreenMessage>
    );
  }
  return (
    <>
      <ScrollBody>
        <ConflictBanner view={view} />
        <SessionBanner />
        <PlanChangesBanner view={view} />
        {view.serverAudit?.invalidField && (
          <Banner
            title="These details are from your download"
            message={describeInvalidField(view.serverAudit)}
          />
        )}
        <OverviewCard view={view} />
        {view.isUnsynced && (
          <Card title="Your work">
            <AuditProgress view={view} />
            <UploadStatus view={view} />
            <HandToCustomerButton view={view} />
          </Card>
        )}
        <VenueCard audit={view.audit} />
      </ScrollBody>
      <AuditActions view={view} />
    </>
  );
}
