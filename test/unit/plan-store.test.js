import { createPlanStore } from '../../src/lib/stores/plan-store';

test('a slow refresh does not undo an Accept that finished meanwhile', async () => {
  const account = {
    server: { fetchAudits: async () => [{ id: 'audit', status: 'assigned' }] },
    storage: { savePlan: async () => {} },
  };
  const planStore = createPlanStore(account, { plan: null, localAudits: {} });
  const refresh = planStore.getState().refreshPlan();
  await planStore
    .getState()
    .applyServerAudit('audit', { id: 'audit', status: 'accepted' });
  await refresh;

  expect(planStore.getState().audits.audit.status).toBe('accepted');
});
