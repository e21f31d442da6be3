import { listAuditEntries } from '@halal/contracts/admin-audit';
import { expect, test } from 'vitest';
import { createApprovedOwner } from '../../../../../test/factories/applications.ts';
import { setUpTestServer } from '../../../../../test/harness/vitest-server.ts';

const server = await setUpTestServer();

test('a search for a business id finds the approval of its application, and no other', async () => {
  const { admin, application, businessId } = await createApprovedOwner(server);
  await createApprovedOwner(server, { details: { name: 'Cedar Cafe' } });

  const { items } = await listAuditEntries(admin.client, { search: businessId });

  expect(items).toMatchObject([{ action: 'application.approve', subjectId: application.id }]);
});
