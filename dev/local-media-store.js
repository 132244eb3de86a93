const MEDIA_DIRECTORY = 'local-media-store';

/**
 * A MediaStore that copies files into a directory of the app.
 * `getFaults(key)` returns `{ delayMs, shouldFail }` for the next call.
 */
export function createLocalMediaStore(files, getFaults = () => ({})) {
  async function resolvePath(key) {
    const { delayMs, shouldFail } = getFaults(key);
    if (delayMs) await new Promise(resolve => setTimeout(resolve, delayMs));
    if (shouldFail)
      throw new Error(`Simulated MediaStore failure for key ${key}`);
    return `${MEDIA_DIRECTORY}/${key}`;
  }

  return {
    async put(localPath, key) {
      await files.write(
        await resolvePath(key),
        await files.readBytes(localPath),
      );
      return { remoteKey: key };
    },

    async get(key) {
      const path = await resolvePath(key);
      return (await files.getSize(path)) ? files.readBytes(path) : null;
    },

    async remove(key) {
      await files.remove(await resolvePath(key));
    },
  };
}
