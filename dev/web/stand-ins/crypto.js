async function hashBytes(bytes) {
  const hash = new Uint8Array(
    await globalThis.crypto.subtle.digest('SHA-256', bytes),
  );
  return [...hash].map(byte => byte.toString(16).padStart(2, '0')).join('');
}

export const crypto = {
  createUuid: () => globalThis.crypto.randomUUID(),
  hashText: text => hashBytes(new TextEncoder().encode(text)),
  hashBytes,
};
