import { useState } from 'react';
import { useAccount, useIsCustomerMode } from '../../contexts/account-context';
import { PromptDialog } from '../layout/PromptDialog';
import { Button } from '../ui/Button';
import { UserRoundIcon } from '../ui/icons';
import { PIN_FIELD } from './fields';

export function HandToCustomerButton({ view }) {
  const { handoverStore } = useAccount();
  const isCustomerMode = useIsCustomerMode();
  const [isPrompting, setIsPrompting] = useState(false);
  if (view.audit.type !== 'self' || !view.isEditable || isCustomerMode)
    return null;
  return (
    <>
      <Button
        variant="secondary"
        icon={UserRoundIcon}
        label="Hand to customer"
        onPress={() => setIsPrompting(true)}
      />
      {isPrompting && (
        <PromptDialog
          title="Hand to customer"
          message="The customer will see only this audit. Choose a PIN of 4 to 8 digits to take the phone back."
          field={PIN_FIELD}
          submitLabel="Hand over"
          onSubmit={pin =>
            handoverStore.getState().handToCustomer(view.id, pin)
          }
          onDismiss={() => setIsPrompting(false)}
        />
      )}
    </>
  );
}
