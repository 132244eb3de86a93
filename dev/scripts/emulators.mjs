import { PROJECT_ID, TEST_PORTS } from '../emulator-project.mjs';
import {
  requireCommand,
  requireFreePort,
  startProcess,
  UsageError,
} from './processes.mjs';

/** Resolves with the Firebase CLI's process once both emulators are ready. */
export async function startEmulators(configFile, ports) {
  requireCommand('java', 'Java 17 or later');
  requireCommand('firebase', 'the Firebase CLI');
  await requireFreePort(ports.auth, 'Auth emulator');
  await requireFreePort(ports.firestore, 'Firestore emulator');

  console.log('Starting the Auth and Firestore emulators…');
  const child = startProcess(
    'firebase',
    [
      'emulators:start',
      '--only',
      'auth,firestore',
      '--project',
      PROJECT_ID,
      '--config',
      configFile,
    ],
    { stdio: ['ignore', 'pipe', 'pipe'] },
  );
  let output = '';
  return new Promise((resolve, reject) => {
    const collectOutput = chunk => {
      output += chunk;
      if (output.includes('All emulators ready')) resolve(child);
    };
    child.stdout.on('data', collectOutput);
    child.stderr.on('data', collectOutput);
    child.on('exit', () =>
      reject(new UsageError(`The emulators did not start:\n${output}`)),
    );
  });
}

export function startTestEmulators() {
  return startEmulators('firebase.test.json', TEST_PORTS);
}
