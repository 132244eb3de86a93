import { randomUUID } from 'node:crypto';
import {
  clients,
  createAudit,
  isAllowed,
  OTHER_UID,
  OWNER_UID,
  STATUSES,
  STRANGERS,
} from './support';

const NEXT_STATUSES = {
  assigned: ['accepted', 'declined'],
  accepted: ['accepted', 'in_progress'],
  in_progress: ['in_progress', 'signed'],
  signed: ['synced'],
};
const REQUIRED_FIELDS = {
  declined: { declineReason: 'On leave' },
  in_progress: { runId: 'run-2', startedAt: new Date() },
  signed: { signedAt: new Date() },
};

async function canUpdate(user, status, fields) {
  return isAllowed(
    clients[user]
      .doc(`audits/${await createAudit(status)}`)
      .update({ updatedAt: new Date(), ...fields }),
  );
}

async function listReachableStatuses(user, fromStatus) {
  const results = await Promise.all(
    STATUSES.map(status =>
      canUpdate(user, fromStatus, { status, ...REQUIRED_FIELDS[status] }),
    ),
  );
  return STATUSES.filter((status, index) => results[index]);
}

describe.each(STATUSES)('an audit that is %s', status => {
  test('moves only along the status flow for its owner', async () => {
    expect(await listReachableStatuses('owner', status)).toEqual(
      NEXT_STATUSES[status] ?? [],
    );
  });

  test.each(STRANGERS)('cannot be changed by: %s', async user => {
    expect(await listReachableStatuses(user, status)).toEqual([]);
  });

  test('is read by its owner only, and deleted by nobody', async () => {
    const path = `audits/${await createAudit(status)}`;
    for (const [user, client] of Object.entries(clients)) {
      expect([
        user,
        await isAllowed(client.doc(path).get()),
        await isAllowed(client.doc(path).delete()),
      ]).toEqual([user, user === 'owner', false]);
    }
  });
});

test.each(['owner', ...STRANGERS])('no audit is created by: %s', async user => {
  expect(
    await isAllowed(
      clients[user]
        .doc(`audits/${randomUUID()}`)
        .set({ auditorId: OWNER_UID, status: 'assigned' }),
    ),
  ).toBe(false);
});

test.each(['owner', ...STRANGERS])(
  "only the owner lists the owner's audits, tried by: %s",
  async user => {
    expect(
      await isAllowed(
        clients[user]
          .collection('audits')
          .where('auditorId', '==', OWNER_UID)
          .get(),
      ),
    ).toBe(user === 'owner');
  },
);

test('an auditor cannot list all audits', async () => {
  expect(await isAllowed(clients.owner.collection('audits').get())).toBe(false);
});

test.each([
  { auditorId: OTHER_UID },
  { clientName: 'Other' },
  { templateVersion: 9 },
  { role: 'admin' },
  { paidFeatures: ['all'] },
  { updatedAt: 'now' },
])('the owner cannot write %j with any transition', async fields => {
  for (const [fromStatus, nextStatuses] of Object.entries(NEXT_STATUSES)) {
    for (const status of nextStatuses) {
      expect(
        await canUpdate('owner', fromStatus, {
          status,
          ...REQUIRED_FIELDS[status],
          ...fields,
        }),
      ).toBe(false);
    }
  }
});

test.each([null, '  ', 'x'.repeat(1001)])(
  'declining needs a valid reason (case %#)',
  async declineReason => {
    expect(
      await canUpdate('owner', 'assigned', {
        status: 'declined',
        declineReason,
      }),
    ).toBe(false);
  },
);

test("a planner's letter case and spaces in the status are accepted", async () => {
  expect(
    await canUpdate('owner', ' In Progress', {
      status: 'signed',
      signedAt: new Date(),
    }),
  ).toBe(true);
});
