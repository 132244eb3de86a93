/** `npm test` runs every suite; `npm test -- SUITE [ARGUMENTS]` runs one. */
import { buildBrowserEntry } from './browser-build.mjs';
import { startTestEmulators } from './emulators.mjs';
import { runProcess, runScript, UsageError } from './processes.mjs';

const SUITES = {
  async lint() {
    await runProcess('npm', ['run', 'lint']);
  },
  async jest(runnerArguments) {
    await runProcess('npx', ['jest', ...runnerArguments]);
  },
  async browser(runnerArguments) {
    await buildBrowserEntry();
    await runProcess('npx', ['playwright', 'test', ...runnerArguments]);
  },
};

await runScript(async () => {
  const [suiteName, ...runnerArguments] = process.argv.slice(2);
  if (suiteName && !SUITES[suiteName]) {
    throw new UsageError(
      `Unknown suite "${suiteName}". Use one of: ${Object.keys(SUITES).join(', ')}.`,
    );
  }
  if (suiteName !== 'lint') await startTestEmulators();
  for (const runSuite of suiteName
    ? [SUITES[suiteName]]
    : Object.values(SUITES)) {
    await runSuite(runnerArguments);
  }
});
