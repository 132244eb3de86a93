import { useState } from 'react';
import * as z from 'zod/mini';
import { useAccount, useIsOnline } from '../../contexts/account-context';
import { useScreenStore } from '../../contexts/use-screen-store';
import { formatNumber } from '../../lib/audit/format';
import { MAX_DECLINE_REASON_LENGTH } from '../../lib/audit/limits';
import { BottomBar } from '../layout/BottomBar';
import { PromptDialog } from '../layout/PromptDialog';
import { showErrorToast } from '../layout/ToastHost';
import { Button, ButtonRow } from '../ui/Button';
import { CheckIcon } from '../ui/icons';

const REASON_FIELD = {
  label: 'Reason',
  testID: 'decline-reason',
  multiline: true,
  schema: z
    .string()
    .check(
      z.trim(),
      z.minLength(1, 'Give a reason.'),
      z.maxLength(
        MAX_DECLINE_REASON_LENGTH,
        `Use at most ${formatNumber(MAX_DECLINE_REASON_LENGTH)} characters.`,
      ),
    ),
};

export function ResponseActions({ view }) {
  const { responses, acceptAudit, declineAudit } = useScreenStore(
    useAccount().responseStore,
  );
  const response = responses[view.id];
  const isUnreachable = !useIsOnline() || response === 'unconfirmed';
  const [isDeclining, setIsDeclining] = useState(false);
  return (
    <BottomBar hint={isUnreachable && 'Connect to respond.'}>
      <ButtonRow>
        <Button
          testID="decline"
          variant="secondary"
          label="Decline"
          disabled={isUnreachable || Boolean(response)}
          onPress={() => setIsDeclining(true)}
        />
        <Button
          testID="accept"
          icon={CheckIcon}
          label="Accept"
          disabled={isUnreachable || response === 'declined'}
          loading={response === 'accepted'}
          onPress={() => acceptAudit(view.id).catch(showErrorToast)}
        />
      </ButtonRow>
      {isDeclining && (
        <PromptDialog
          title="Decline this audit?"
          message="Declining is final. Your planner sees the reason."
          field={REASON_FIELD}
          submitLabel="Decline audit"
          submitVariant="danger"
          onSubmit={reason => declineAudit(view.id, reason)}
          onDismiss={() => setIsDeclining(false)}
        />
      )}
    </BottomBar>
  );
}
