import { useAccount } from '../../contexts/account-context';
import { useScreenStore } from '../../contexts/use-screen-store';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';

export function CorruptionBanner() {
  const { storage } = useAccount();
  const { hasNotice } = useScreenStore(storage.corruptionStore);
  if (!hasNotice) return null;
  return (
    <Banner
      title="Some saved data could not be read"
      message="It was set aside, and everything else is intact. Uploaded answers come back when you are online. Check your audits in progress."
    >
      <Button
        variant="secondary"
        label="Got it"
        onPress={storage.dismissCorruptionNotice}
      />
    </Banner>
  );
}
