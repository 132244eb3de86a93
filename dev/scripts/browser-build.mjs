import { requireCommand, runProcess } from './processes.mjs';

/** Builds the browser entry for production, into dev/web/dist. */
export async function buildBrowserEntry() {
  requireCommand(
    process.env.CHROMIUM ?? 'chromium',
    'Chromium (or set CHROMIUM to its path)',
  );
  await runProcess('npx', [
    'expo',
    'export',
    '--platform',
    'web',
    '--output-dir',
    'dist',
    'dev/web',
  ]);
}
