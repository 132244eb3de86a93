import {
  errorCodes,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';

async function copyToCache({ uri, name }) {
  // A fixed fileName keeps the user's text out of the path.
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'picked-file' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error')
    throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  return { uri: copy.localUri, name };
}

export const picker = {
  /** Resolves with `{ uri, name }`, where name can be null, or null on cancel. */
  async pickFile() {
    try {
      const [document] = await pick({ type: [types.pdf, types.images] });
      return await copyToCache(document);
    } catch (error) {
      if (error.code === errorCodes.OPERATION_CANCELED) return null;
      throw error;
    }
  },
};
