import { useAccount } from '../../contexts/account-context';
import { formatCoordinates, formatSchedule } from '../../lib/audit/format';
import { hasSiteCoordinates } from '../../lib/audit/geo';
import { showErrorToast } from '../layout/ToastHost';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { CalendarClockIcon } from '../ui/icons';

function describeLocation(audit) {
  const coordinates =
    hasSiteCoordinates(audit) &&
    `(${formatCoordinates(audit.siteLat, audit.siteLng)})`;
  return (
    [audit.siteAddress, coordinates, audit.remoteInfo]
      .filter(Boolean)
      .join(' ') || 'not set'
  );
}

function describeTemplateChange({ baseline, ...audit }, isStarted) {
  const change =
    audit.templateId === baseline.templateId
      ? `was version ${baseline.templateVersion}, now version ${audit.templateVersion}`
      : 'replaced by another one';
  return `Template: ${change}.${isStarted ? ' This audit keeps the version it started with.' : ''}`;
}

function describeChange(change, { serverAudit, isStarted }) {
  if (change === 'template')
    return describeTemplateChange(serverAudit, isStarted);
  const [label, describeValue] =
    change === 'time' ? ['Time', formatSchedule] : ['Place', describeLocation];
  return `${label}: was ${describeValue(serverAudit.baseline)}, now ${describeValue(serverAudit)}.`;
}

export function PlanChangesBanner({ view }) {
  const { planStore } = useAccount();
  if (view.changes.length === 0) return null;
  return (
    <Banner
      icon={CalendarClockIcon}
      title="The planner changed this audit"
      message={view.changes
        .map(change => describeChange(change, view))
        .join('\n')}
    >
      <Button
        variant="secondary"
        label="Got it"
        onPress={() =>
          planStore.getState().confirmPlanChanges(view.id).catch(showErrorToast)
        }
      />
    </Banner>
  );
}
