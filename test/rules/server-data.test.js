import { planner } from '../support/back-office';
import {
  clients,
  isAllowed,
  OWNER_UID,
  SELF_REGISTERED_UID,
  STRANGERS,
} from './support';

const TEMPLATE_PATH = `templates/${OWNER_UID}`;
const ITEM_PATH = `${TEMPLATE_PATH}/items/item`;
const AUDITOR_PATH = `auditors/${OWNER_UID}`;

beforeAll(async () => {
  await planner.setDocument(TEMPLATE_PATH, { name: 'Template' });
  await planner.setDocument(ITEM_PATH, { version: 1 });
});

describe.each(['owner', ...STRANGERS])('as %s', user => {
  test.each([TEMPLATE_PATH, ITEM_PATH, AUDITOR_PATH, 'billing/plan'])(
    'server data cannot be written (case %#)',
    async path => {
      const document = clients[user].doc(path);
      const requests = [
        document.set({ role: 'admin' }),
        document.update({ paidFeatures: ['all'] }),
        document.delete(),
      ];
      expect(await Promise.all(requests.map(isAllowed))).toEqual([
        false,
        false,
        false,
      ]);
    },
  );

  test.each(['templates', 'auditors'])(
    '%s cannot be listed',
    async collectionName => {
      expect(
        await isAllowed(clients[user].collection(collectionName).get()),
      ).toBe(false);
    },
  );

  test.each(['items', 'answers'])(
    '%s cannot be queried across parents',
    async collectionName => {
      expect(
        await isAllowed(clients[user].collectionGroup(collectionName).get()),
      ).toBe(false);
    },
  );

  test('template items are readable with the auditor role only', async () => {
    const hasAuditorRole = ['owner', 'other auditor'].includes(user);
    expect(
      await isAllowed(clients[user].collection(`${TEMPLATE_PATH}/items`).get()),
    ).toBe(hasAuditorRole);
  });

  test('an auditor record is readable by its own user only', async () => {
    expect(await isAllowed(clients[user].doc(AUDITOR_PATH).get())).toBe(
      user === 'owner',
    );
  });
});

test('a self-registered account cannot make itself an auditor', async () => {
  const request = clients['self-registered']
    .doc(`auditors/${SELF_REGISTERED_UID}`)
    .set({ role: 'auditor' });
  expect(await isAllowed(request)).toBe(false);
});
