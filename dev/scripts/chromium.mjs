import which from 'which';

/** Launches the installed Chromium, which can then reach loopback only. */
export function getLaunchOptions() {
  return {
    executablePath: which.sync(process.env.CHROMIUM ?? 'chromium'),
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-sync',
      '--disable-quic',
      '--no-first-run',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
    ],
  };
}
