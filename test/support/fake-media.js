/** Remote file storage that several phones share. */
export function createFakeMedia() {
  const media = {
    contents: new Map(),
    /** Runs before each `put`. A test makes it reject or wait. */
    beforePut: async () => {},

    connect: files => ({
      async put(localPath, key) {
        const bytes = await files.readBytes(localPath);
        await media.beforePut(key);
        media.contents.set(key, bytes);
        return { remoteKey: key };
      },
      get: async key => media.contents.get(key) ?? null,
      async remove(key) {
        media.contents.delete(key);
      },
    }),
  };
  return media;
}
