import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import { getCurrentUser } from '@halal/contracts/auth';
import { expect, test } from 'vitest';
import { setUpTestServer } from '../../../../test/harness/vitest-server.ts';

const server = await setUpTestServer();

function runGrantAdmin(email) {
  const commandPath = path.join(import.meta.dirname, 'grant-admin.ts');
  return promisify(execFile)(process.execPath, [commandPath, email], { env: { DATABASE_URL: server.databaseUrl } });
}

test('a member whose address is typed in another case gets the admin role', async () => {
  const member = await server.createMember({ email: 'amina@example.com' });

  await runGrantAdmin('Amina@Example.com');

  expect((await getCurrentUser(member.client)).roles).toEqual(['member', 'admin']);
});

test('an unknown address gets an account with the admin role', async () => {
  await runGrantAdmin('amina@example.com');

  expect(await server.database('users')).toMatchObject([{ email: 'amina@example.com', is_admin: true }]);
});

test('an invalid address exits with status 1 and names it', async () => {
  await expect(runGrantAdmin('amina')).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('EMAIL=amina is not an e-mail address'),
  });
});
