/** Compiles the phone bundles, and checks the release's size and content. */
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { FIREBASE_CONFIG } from '../emulator-project.mjs';
import { TEST_AUDITOR } from '../seed/sample-week.mjs';
import {
  ROOT_DIRECTORY,
  runProcess,
  runScript,
  UsageError,
} from './processes.mjs';

const PLATFORMS = ['android', 'ios'];
const MAX_BUNDLE_BYTES = 5e6;
const DEV_ENTRY_MARKERS = [
  ...Object.values(FIREBASE_CONFIG),
  'local-media-store',
];
const FORBIDDEN_MARKERS = [
  ...DEV_ENTRY_MARKERS,
  TEST_AUDITOR.email,
  'stockwalk-dev-settings',
  'scanner-code',
];

async function compileBundles(entryDirectory) {
  const platformArguments = PLATFORMS.flatMap(platform => [
    '--platform',
    platform,
  ]);
  await runProcess('npx', [
    'expo',
    'export',
    ...platformArguments,
    '--output-dir',
    'dist',
    entryDirectory,
  ]);
  return Promise.all(
    PLATFORMS.map(async platform => {
      const directory = path.join(
        ROOT_DIRECTORY,
        entryDirectory,
        'dist/_expo/static/js',
        platform,
      );
      const fileName = (await readdir(directory)).find(name =>
        name.endsWith('.hbc'),
      );
      return {
        platform,
        bytecode: await readFile(path.join(directory, fileName)),
      };
    }),
  );
}

await runScript(async () => {
  for (const { platform, bytecode } of await compileBundles('.')) {
    console.log(
      `${platform} release bundle: ${(bytecode.length / 1e6).toFixed(2)} MB of Hermes bytecode`,
    );
    const marker = FORBIDDEN_MARKERS.find(text => bytecode.includes(text));
    if (marker)
      throw new UsageError(
        `The ${platform} release bundle contains "${marker}".`,
      );
    if (bytecode.length > MAX_BUNDLE_BYTES) {
      throw new UsageError(
        `The ${platform} release bundle exceeds ${MAX_BUNDLE_BYTES} bytes.`,
      );
    }
  }
  // Finding the markers where they belong shows that the search above can find them.
  for (const { platform, bytecode } of await compileBundles('dev/phone')) {
    const marker = DEV_ENTRY_MARKERS.find(text => !bytecode.includes(text));
    if (marker)
      throw new UsageError(`The ${platform} dev bundle lacks "${marker}".`);
  }
});
