import { useEffect, useState } from 'react';
import { useAccount } from '../../contexts/account-context';

/** Returns the URI of a stored file, or null while it is being resolved. */
export function useFileUri(localPath) {
  const { files } = useAccount().services;
  const [uri, setUri] = useState(null);
  useEffect(() => {
    files.getUri(localPath).then(setUri);
  }, [files, localPath]);
  return uri;
}
