import { getErrorMessage } from '../components/error-messages';
import { FullScreenMessage } from '../components/layout/FullScreenMessage';
import { Button } from '../components/ui/Button';
import { useSession } from '../contexts/session-context';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { AccountNavigator } from './AccountNavigator';

export function RootNavigator() {
  const { status, account, error, restoreSession } = useSession();
  if (status === 'loading') return null;
  if (status === 'signed_out') return <SignInScreen />;
  if (status === 'signed_in') return <AccountNavigator account={account} />;
  return (
    <FullScreenMessage
      title="Stockwalk could not open its data"
      message={getErrorMessage(error)}
    >
      <Button label="Try again" onPress={restoreSession} />
    </FullScreenMessage>
  );
}
