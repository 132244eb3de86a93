import {
  CryptoDigestAlgorithm,
  digest,
  digestStringAsync,
  randomUUID,
} from 'expo-crypto';

export const crypto = {
  createUuid: () => randomUUID(),
  hashText: text => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),

  async hashBytes(bytes) {
    const hash = new Uint8Array(
      await digest(CryptoDigestAlgorithm.SHA256, bytes),
    );
    return Array.from(hash, byte => byte.toString(16).padStart(2, '0')).join(
      '',
    );
  },
};
