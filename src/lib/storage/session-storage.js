import { AppError } from '../errors';
import { FORMAT_KEY, FORMAT_VERSION, SESSION_KEY } from './layout';
import { parseStoredJson } from './stored-json';

export function createSessionStorage(keyValueStorage) {
  return {
    /** Resolves with the cached profile, or with null when signed out. */
    async loadProfile() {
      const [storedVersion, sessionJson] = await Promise.all([
        keyValueStorage.getItem(FORMAT_KEY),
        keyValueStorage.getItem(SESSION_KEY),
      ]);
      if (Number(storedVersion) > FORMAT_VERSION) {
        throw new AppError(
          'newer_format',
          `Stored format ${storedVersion} is newer than ${FORMAT_VERSION}`,
        );
      }
      return parseStoredJson(
        sessionJson,
        profile => typeof profile.uid === 'string',
      );
    },

    async saveProfile(profile) {
      await keyValueStorage.setItem(FORMAT_KEY, String(FORMAT_VERSION));
      await keyValueStorage.setItem(SESSION_KEY, JSON.stringify(profile));
    },

    removeProfile: () => keyValueStorage.removeItem(SESSION_KEY),
  };
}
