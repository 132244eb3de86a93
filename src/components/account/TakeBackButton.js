import { useState } from 'react';
import { useAccount, useIsCustomerMode } from '../../contexts/account-context';
import { PromptDialog } from '../layout/PromptDialog';
import { Button } from '../ui/Button';
import { LockIcon } from '../ui/icons';
import { PASSWORD_FIELD, PIN_FIELD } from './fields';

// The customer holds the phone, so no saved password may be offered.
const TYPED_PASSWORD_FIELD = { ...PASSWORD_FIELD, autoComplete: 'off' };

function TakeBackDialog({ onDismiss }) {
  const { takeBackWithPin, takeBackWithPassword } =
    useAccount().handoverStore.getState();
  const [usesPin, setUsesPin] = useState(true);
  return (
    <PromptDialog
      title="For the auditor"
      message={
        usesPin
          ? 'Enter the PIN that you chose at hand-over.'
          : 'Enter your account password. This needs a connection.'
      }
      field={usesPin ? PIN_FIELD : TYPED_PASSWORD_FIELD}
      submitLabel="Take back"
      onSubmit={usesPin ? takeBackWithPin : takeBackWithPassword}
      onDismiss={onDismiss}
    >
      <Button
        variant="ghost"
        label={usesPin ? 'Use account password' : 'Use PIN'}
        onPress={() => setUsesPin(!usesPin)}
      />
    </PromptDialog>
  );
}

export function TakeBackButton({ label = 'Auditor', variant = 'ghost' }) {
  const isCustomerMode = useIsCustomerMode();
  const [isPrompting, setIsPrompting] = useState(false);
  if (!isCustomerMode) return null;
  return (
    <>
      <Button
        variant={variant}
        icon={LockIcon}
        label={label}
        onPress={() => setIsPrompting(true)}
      />
      {isPrompting && (
        <TakeBackDialog onDismiss={() => setIsPrompting(false)} />
      )}
    </>
  );
}
