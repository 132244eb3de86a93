import { useIsCustomerMode } from '../../contexts/account-context';
import { SharePdfButton } from '../signing/SharePdfButton';
import { Banner } from '../ui/Banner';
import { ButtonRow } from '../ui/Button';
import { BanIcon } from '../ui/icons';
import { RemoveAuditButton } from './RemoveAuditButton';

const TITLES = {
  cancelled: 'The planner cancelled this audit',
  withdrawn: 'This audit was reassigned or deleted, and is no longer yours',
  other_device: 'This audit continues on another phone',
};

export function ConflictBanner({ view }) {
  const isCustomerMode = useIsCustomerMode();
  if (!view.conflict) return null;
  return (
    <Banner
      tone="error"
      icon={BanIcon}
      title={TITLES[view.conflict]}
      message={
        view.isStarted &&
        'Uploads have stopped. Your work stays on this phone, read-only, until you remove it.'
      }
    >
      {!isCustomerMode && (
        <ButtonRow>
          {view.isStarted && (
            <SharePdfButton
              view={view}
              variant="secondary"
              label={view.localAudit.signedAt ? 'Share PDF' : 'Share draft PDF'}
            />
          )}
          <RemoveAuditButton view={view} />
        </ButtonRow>
      )}
    </Banner>
  );
}
