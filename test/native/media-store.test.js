import { createLocalMediaStore } from '../../dev/local-media-store';
import { files } from '../../src/lib/device/files';
import { describeMediaStoreContract } from '../support/media-store-contract';

describeMediaStoreContract('the local store', () => ({
  mediaStore: createLocalMediaStore(files),
  files,
}));
