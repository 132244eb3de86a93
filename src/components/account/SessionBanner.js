import { useState } from 'react';
import { useAccount } from '../../contexts/account-context';
import { useScreenStore } from '../../contexts/use-screen-store';
import { PromptDialog } from '../layout/PromptDialog';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { LockIcon } from '../ui/icons';
import { PASSWORD_FIELD } from './fields';

export function SessionBanner() {
  const { connectionStore, profile } = useAccount();
  const { needsSignIn, reauthenticate } = useScreenStore(connectionStore);
  const [isPrompting, setIsPrompting] = useState(false);
  if (!needsSignIn) return null;
  return (
    <Banner
      icon={LockIcon}
      title="Your session has ended"
      message="You can keep working. Uploads wait until you sign in."
    >
      <Button
        variant="secondary"
        label="Sign in again"
        onPress={() => setIsPrompting(true)}
      />
      {isPrompting && (
        <PromptDialog
          title="Sign in again"
          message={`Enter the password for ${profile.email}.`}
          field={PASSWORD_FIELD}
          submitLabel="Sign in"
          onSubmit={reauthenticate}
          onDismiss={() => setIsPrompting(false)}
        />
      )}
    </Banner>
  );
}
