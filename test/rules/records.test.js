import { planner } from '../support/back-office';
import {
  clients,
  createAudit,
  isAllowed,
  RUN_ID,
  STATUSES,
  STRANGERS,
} from './support';

const TIME = new Date();
const HASH = 'a'.repeat(64);
const VALID_FIELDS = {
  answers: {
    templateId: 'template',
    templateVersion: 1,
    choiceIndex: 0,
    choiceCode: 'ok',
    choiceLabel: 'Present',
    comment: '',
    answeredAt: TIME,
    answeredBy: 'auditor',
    updatedAt: TIME,
    revision: 5,
  },
  attachments: {
    answerId: 'item',
    kind: 'photo',
    name: 'photo.jpg',
    mime: 'image/jpeg',
    sizeBytes: 10,
    sha256: HASH,
    capturedAt: TIME,
    remoteKey: null,
  },
  geoStamps: {
    event: 'start',
    lat: 0,
    lng: 0,
    accuracyM: 5,
    mocked: false,
    takenAt: TIME,
    source: 'gps',
  },
  signatures: {
    role: 'customer',
    printedName: 'Sam',
    strokesSvg: '<svg/>',
    signedAt: TIME,
  },
  reports: {
    sha256: HASH,
    fileSha256: HASH,
    createdAt: TIME,
    remoteKey: null,
    signedAudit: { clientName: 'Client' },
  },
};
const CONTENT_CHANGES = {
  answers: { comment: 'Changed' },
  attachments: { sha256: 'b'.repeat(64) },
  geoStamps: { lat: 1 },
  signatures: { printedName: 'Changed' },
  reports: { sha256: 'b'.repeat(64) },
};
const OWNER_WRITES = {
  answers: { in_progress: ['create', 'change'] },
  attachments: {
    in_progress: ['create', 'setRemoteKey', 'delete'],
    signed: ['setRemoteKey'],
  },
  geoStamps: { in_progress: ['create', 'change'] },
  signatures: { in_progress: ['create', 'change'] },
  reports: { signed: ['create', 'setRemoteKey'] },
};

/** Plans an audit with one stored record, and returns what `user` can try on it. */
async function prepareOperations(user, collectionName, status) {
  const auditId = await createAudit(status);
  const path = `audits/${auditId}/${collectionName}`;
  const buildRecord = id => ({
    id,
    auditId,
    runId: RUN_ID,
    ...(collectionName === 'answers' && { itemId: id }),
    ...VALID_FIELDS[collectionName],
  });
  await planner.setDocument(`${path}/stored`, buildRecord('stored'));
  const records = clients[user].collection(path);
  return {
    get: () => records.doc('stored').get(),
    list: () => records.get(),
    create: fields =>
      records.doc('new').set({ ...buildRecord('new'), ...fields }),
    change: (fields = CONTENT_CHANGES[collectionName]) =>
      records.doc('stored').update(fields),
    setRemoteKey: (remoteKey = 'key') =>
      records.doc('stored').update({ remoteKey }),
    delete: () => records.doc('stored').delete(),
  };
}

async function listAllowedOperations(user, collectionName, status) {
  const allowedNames = [];
  for (const [name, runOperation] of Object.entries(
    await prepareOperations(user, collectionName, status),
  )) {
    if (await isAllowed(runOperation())) allowedNames.push(name);
  }
  return allowedNames;
}

describe.each(Object.keys(VALID_FIELDS))('%s', collectionName => {
  const [writableStatus] = Object.keys(OWNER_WRITES[collectionName]);

  test.each(STATUSES)(
    "of an audit that is %s allow the owner's operations only",
    async status => {
      const expectedOperations = [
        'get',
        'list',
        ...(OWNER_WRITES[collectionName][status] ?? []),
      ];
      expect(
        await listAllowedOperations('owner', collectionName, status),
      ).toEqual(expectedOperations);
    },
  );

  test.each(STATUSES)(
    'of an audit that is %s allow nothing to anyone else',
    async status => {
      const operations = await Promise.all(
        STRANGERS.map(user =>
          listAllowedOperations(user, collectionName, status),
        ),
      );
      expect(operations).toEqual([[], [], []]);
    },
  );

  test.each([
    { runId: 'other-run' },
    { auditId: 'other' },
    { id: 'other' },
    { role: 'admin' },
    { paidFeatures: true },
  ])('refuse %j', async fields => {
    const { create } = await prepareOperations(
      'owner',
      collectionName,
      writableStatus,
    );
    expect(await isAllowed(create(fields))).toBe(false);
  });

  test('refuse a wrong type in any field', async () => {
    const { create } = await prepareOperations(
      'owner',
      collectionName,
      writableStatus,
    );
    for (const field of Object.keys(VALID_FIELDS[collectionName])) {
      expect([field, await isAllowed(create({ [field]: ['list'] }))]).toEqual([
        field,
        false,
      ]);
    }
  });
});

test.each([
  ['answers', 'a comment of 2,001 characters', { comment: 'x'.repeat(2001) }],
  ['attachments', 'a file over 20 MB', { sizeBytes: 20 * 1024 * 1024 + 1 }],
  ['attachments', 'another type of file', { mime: 'text/html' }],
  [
    'geoStamps',
    'coordinates on an unavailable stamp',
    { source: 'unavailable' },
  ],
  ['geoStamps', 'an impossible latitude', { lat: 91 }],
  ['signatures', 'a blank name', { printedName: ' ' }],
])('%s refuse %s', async (collectionName, description, fields) => {
  const { create } = await prepareOperations(
    'owner',
    collectionName,
    'in_progress',
  );
  expect(await isAllowed(create(fields))).toBe(false);
});

test('an answer refuses an older revision', async () => {
  const { change } = await prepareOperations('owner', 'answers', 'in_progress');
  expect(await isAllowed(change({ revision: 4 }))).toBe(false);
});

test.each(['attachments', 'reports'])(
  '%s take a remoteKey only once',
  async collectionName => {
    const { setRemoteKey } = await prepareOperations(
      'owner',
      collectionName,
      'signed',
    );
    await setRemoteKey('first');
    expect(await isAllowed(setRemoteKey('second'))).toBe(false);
  },
);
