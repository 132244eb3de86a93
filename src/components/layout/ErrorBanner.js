import { getErrorMessage } from '../error-messages';
import { Banner } from '../ui/Banner';
import { CircleAlertIcon } from '../ui/icons';

/** Renders nothing without an error. */
export function ErrorBanner({ error, children }) {
  if (!error) return null;
  return (
    <Banner tone="error" icon={CircleAlertIcon} title={getErrorMessage(error)}>
      {children}
    </Banner>
  );
}
