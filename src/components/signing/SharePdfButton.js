import { useAccount } from '../../contexts/account-context';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { showErrorToast } from '../layout/ToastHost';
import { Button } from '../ui/Button';
import { ShareIcon } from '../ui/icons';

/** Shares the report of a signed audit, or a draft of an unsigned one. */
export function SharePdfButton({ view, ...buttonProps }) {
  const account = useAccount();
  // One call at a time: Android rejects a second share sheet.
  const { runAction, isRunning } = useAsyncAction();
  const { signedAt, report } = view.localAudit;

  function sharePdf() {
    const { shareReport, shareDraft } = account
      .getWorkStore(view.id)
      .getState();
    return (signedAt ? shareReport() : shareDraft()).catch(showErrorToast);
  }

  return (
    <Button
      icon={ShareIcon}
      disabled={Boolean(signedAt) && !report}
      loading={isRunning}
      onPress={() => runAction(sharePdf)}
      {...buttonProps}
    />
  );
}
