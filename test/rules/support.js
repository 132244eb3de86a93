import { randomUUID } from 'node:crypto';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import {
  LOOPBACK_HOST,
  PROJECT_ID,
  TEST_PORTS,
} from '../../dev/emulator-project.mjs';
import { planner } from '../support/back-office';

export const STATUSES = [
  'assigned',
  'accepted',
  'declined',
  'in_progress',
  'signed',
  'synced',
  'cancelled',
];
export const OWNER_UID = randomUUID();
export const OTHER_UID = randomUUID();
export const SELF_REGISTERED_UID = randomUUID();
export const STRANGERS = ['other auditor', 'self-registered', 'signed out'];
export const RUN_ID = 'run-1';

/** A Firestore client for each kind of user. The emulator has loaded firestore.rules. */
export const clients = {};
let environment;

beforeAll(async () => {
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: PROJECT_ID,
    firestore: { host: LOOPBACK_HOST, port: TEST_PORTS.firestore },
  });
  for (const uid of [OWNER_UID, OTHER_UID])
    await planner.setDocument(`auditors/${uid}`, { role: 'auditor' });
  Object.assign(clients, {
    owner: environment.authenticatedContext(OWNER_UID).firestore(),
    'other auditor': environment.authenticatedContext(OTHER_UID).firestore(),
    'self-registered': environment
      .authenticatedContext(SELF_REGISTERED_UID)
      .firestore(),
    'signed out': environment.unauthenticatedContext().firestore(),
  });
});

afterAll(() => environment.cleanup());

export async function createAudit(status) {
  const auditId = randomUUID();
  await planner.setDocument(`audits/${auditId}`, {
    auditorId: OWNER_UID,
    clientName: 'Client',
    status,
    runId: RUN_ID,
  });
  return auditId;
}

/** Resolves with whether the rules allowed the request. Other errors reject. */
export async function isAllowed(request) {
  try {
    await request;
    return true;
  } catch (error) {
    if (error.code === 'permission-denied') return false;
    throw error;
  }
}
