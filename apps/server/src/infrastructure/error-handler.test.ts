import { expect, test, vi } from 'vitest';
import { setUpTestServer } from '../../../../test/harness/vitest-server.ts';

const server = await setUpTestServer();

test("a write that races its user's deletion answers 409", async () => {
  const member = await server.createMember();
  const deletion = await server.database.transaction();
  await deletion('users').where({ id: member.id }).delete();
  const body = { topic: 'idea', message: 'Add more lists.' };
  const result = member.client.send({ method: 'POST', path: '/feedback', body }).catch((error) => error);
  await vi.waitUntil(
    () =>
      server
        .database('pg_stat_activity')
        .where({ wait_event_type: 'Lock' })
        .whereRaw('datname = current_database()')
        .first(),
    { timeout: 20_000 },
  );

  await deletion.commit();

  expect(await result).toMatchObject({ status: 409, code: 'account_deleted' });
});
