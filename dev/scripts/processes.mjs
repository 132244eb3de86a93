import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import path from 'node:path';
import which from 'which';
import { LOOPBACK_HOST } from '../emulator-project.mjs';

export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');

const ENVIRONMENT = {
  ...process.env,
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  BROWSER: 'none',
};
const runningProcesses = new Set();

/** A problem that the person running the script can fix. Printed as one line. */
export class UsageError extends Error {}

export function requireCommand(command, description) {
  if (!which.sync(command, { nothrow: true })) {
    throw new UsageError(
      `"${command}" is not on PATH. Install ${description} first.`,
    );
  }
}

export async function requireFreePort(port, purpose) {
  const server = createServer().listen(port, LOOPBACK_HOST);
  try {
    await once(server, 'listening');
  } catch {
    throw new UsageError(
      `Port ${port} (${purpose}) is in use. Stop the program that holds it.`,
    );
  }
  await once(server.close(), 'close');
}

/** Each process leads its own group, so that stopping it also stops its children. */
export function startProcess(command, commandArguments, options) {
  const child = spawn(command, commandArguments, {
    cwd: ROOT_DIRECTORY,
    env: ENVIRONMENT,
    stdio: ['ignore', 'inherit', 'inherit'],
    detached: true,
    ...options,
  });
  runningProcesses.add(child);
  child.on('exit', () => runningProcesses.delete(child));
  return child;
}

export async function runProcess(command, commandArguments, options) {
  const [exitCode] = await once(
    startProcess(command, commandArguments, options),
    'exit',
  );
  if (exitCode !== 0) {
    throw new UsageError(
      `"${[command, ...commandArguments].join(' ')}" exited with code ${exitCode}.`,
    );
  }
}

async function stopProcess(child) {
  process.kill(-child.pid, 'SIGINT');
  await once(child, 'exit');
}

/** Runs a script, and stops every process that it started, however it ends. */
export async function runScript(main) {
  const interruption = new Promise(resolve => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'])
      process.on(signal, () => resolve(130));
  });
  let exitCode = 1;
  try {
    exitCode = await Promise.race([main().then(() => 0), interruption]);
  } catch (error) {
    console.error(error instanceof UsageError ? error.message : error);
  }
  await Promise.all([...runningProcesses].map(stopProcess));
  process.exit(exitCode);
}
