import { useEffect, useState } from 'react';
import { useAccount } from '../../contexts/account-context';
import { watchSignStamp } from '../../lib/stores/geo-capture';

/** Returns the stamp to sign with, or null until the first fix has settled. */
export function useSignStamp() {
  const { services } = useAccount();
  const [signStamp, setSignStamp] = useState(null);
  useEffect(() => watchSignStamp(services, setSignStamp), [services]);
  return signStamp;
}
