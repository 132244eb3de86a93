import { randomUUID } from 'node:crypto';

/**
 * What the uploader relies on. `setUp()` returns `{ mediaStore, files }`,
 * where `files.write(localPath, bytes)` stores a file that `put` can read.
 */
export function describeMediaStoreContract(name, setUp) {
  describe(`${name} as a MediaStore`, () => {
    const bytes = Uint8Array.from({ length: 256 }, (_, index) => index);
    let mediaStore, files, key, localPath;
    const putFile = () => mediaStore.put(localPath, key, 'image/jpeg');

    beforeEach(async () => {
      ({ mediaStore, files } = await setUp());
      key = `audits/reçu 10%/attachments/${randomUUID()}`;
      localPath = `contract/${randomUUID()}`;
      await files.write(localPath, bytes);
    });

    test('returns the bytes that were put', async () => {
      await putFile();
      expect([...(await mediaStore.get(key))]).toEqual([...bytes]);
    });

    test('leaves the local file in place', async () => {
      await putFile();
      expect(await files.getSize(localPath)).toBe(bytes.length);
    });

    test('gives the same remoteKey for a repeated put', async () => {
      const { remoteKey } = await putFile();
      expect(remoteKey).toMatch(/\S/);
      expect(await putFile()).toEqual({ remoteKey });
    });

    test('returns null for a removed file', async () => {
      await putFile();
      await mediaStore.remove(key);
      expect(await mediaStore.get(key)).toBeNull();
    });

    test('removes an unknown key without an error', async () => {
      await expect(mediaStore.remove(key)).resolves.toBeUndefined();
    });
  });
}
