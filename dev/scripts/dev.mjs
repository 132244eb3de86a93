import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import { DEV_PORTS } from '../emulator-project.mjs';
import { createPlanner } from '../seed/planner.mjs';
import { seedSampleWeek, TEST_AUDITOR } from '../seed/sample-week.mjs';
import { startEmulators } from './emulators.mjs';
import {
  requireFreePort,
  runScript,
  startProcess,
  UsageError,
} from './processes.mjs';

const APP_PORT = 8081;
const APP_URL = `http://localhost:${APP_PORT}`;
const POLL_INTERVAL_MS = 300;

/** Also builds the bundle, so the printed address opens without a long wait. */
async function waitForWebApp() {
  let response = null;
  while (!response) {
    await sleep(POLL_INTERVAL_MS);
    response = await fetch(APP_URL).catch(() => null);
  }
  const [, bundlePath] = (await response.text()).match(/<script src="([^"]+)"/);
  await (await fetch(APP_URL + bundlePath)).arrayBuffer();
}

async function announceWhenReady(isPhone) {
  if (!isPhone) await waitForWebApp();
  console.log(`
Stockwalk is ready${isPhone ? ' for a development build' : ''}: ${APP_URL}
  E-mail:   ${TEST_AUDITOR.email}
  Password: ${TEST_AUDITOR.password}
Press Ctrl-C to stop.`);
}

async function failOnExit(child, name) {
  await once(child, 'exit');
  throw new UsageError(`${name} stopped.`);
}

await runScript(async () => {
  const { values } = parseArgs({ options: { phone: { type: 'boolean' } } });
  await requireFreePort(APP_PORT, 'app');
  const emulators = await startEmulators('firebase.json', DEV_PORTS);
  await seedSampleWeek(createPlanner(DEV_PORTS));

  const entryArguments = values.phone ? ['dev/phone'] : ['dev/web', '--web'];
  const bundler = startProcess('npx', [
    'expo',
    'start',
    ...entryArguments,
    '--port',
    String(APP_PORT),
  ]);
  await Promise.all([
    announceWhenReady(values.phone),
    failOnExit(emulators, 'The emulators'),
    failOnExit(bundler, 'The bundler'),
  ]);
});
