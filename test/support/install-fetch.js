import { runInThisContext } from 'node:vm';

// Node's own fetch: under jest-expo the global one needs a native module.
const nodeFetch = runInThisContext('fetch');
const AUTH_URL = /identitytoolkit|securetoken/;

// The Auth emulator closes an idle connection after 5 s. If module loading has
// blocked the event loop meanwhile, a pooled connection fails on its next use.
globalThis.fetch = (url, options) =>
  nodeFetch(
    url,
    AUTH_URL.test(url)
      ? { ...options, headers: { ...options.headers, connection: 'close' } }
      : options,
  );
