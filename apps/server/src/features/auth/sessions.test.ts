import { getCurrentUser, revokeAllSessions, revokeSession, updateProfile } from '@halal/contracts/auth';
import { createApiClient } from '@halal/contracts/client';
import { DAY_MS, HOUR_MS } from '@halal/domain/time';
import { expect, test } from 'vitest';
import { createBusiness } from '../../../../../test/factories/businesses.ts';
import { setUpTestServer } from '../../../../../test/harness/vitest-server.ts';
import { createSession } from './sessions.ts';

const server = await setUpTestServer();

async function createSecondDeviceClient(member) {
  return createApiClient({ baseUrl: server.apiUrl, token: await createSession(server.context, member.id, 'app') });
}

test('a token has 256 bits', async () => {
  const { token } = await server.createMember();

  expect(Buffer.from(token, 'base64url')).toHaveLength(32);
});

test('the database does not hold the token', async () => {
  const { token } = await server.createMember();

  const sessions = await server.database('sessions');

  expect(sessions).toHaveLength(1);
  expect(JSON.stringify(sessions)).not.toContain(token);
});

test('an app session expires after 30 days without use', async () => {
  const member = await server.createMember();

  server.clock.advanceTime(30 * DAY_MS);

  await expect(getCurrentUser(member.client)).rejects.toMatchObject({ status: 401 });
});

test('using a session restarts its idle timeout', async () => {
  const member = await server.createMember();
  server.clock.advanceTime(29 * DAY_MS);
  await getCurrentUser(member.client);

  server.clock.advanceTime(29 * DAY_MS);

  await expect(getCurrentUser(member.client)).resolves.toMatchObject({ id: member.id });
});

test('a console session expires after 12 hours without use', async () => {
  const admin = await server.createAdmin();

  server.clock.advanceTime(12 * HOUR_MS);

  await expect(getCurrentUser(admin.client)).rejects.toMatchObject({ status: 401 });
});

test('revokeSession ends only the calling session', async () => {
  const member = await server.createMember();
  const secondClient = await createSecondDeviceClient(member);

  await revokeSession(member.client);

  await expect(getCurrentUser(member.client)).rejects.toMatchObject({ status: 401 });
  await expect(getCurrentUser(secondClient)).resolves.toMatchObject({ id: member.id });
});

test('revokeAllSessions ends the sessions of other devices', async () => {
  const member = await server.createMember();
  const secondClient = await createSecondDeviceClient(member);

  await revokeAllSessions(member.client);

  await expect(getCurrentUser(secondClient)).rejects.toMatchObject({ status: 401 });
});

test('a user who owns a business has the owner role', async () => {
  const owner = await server.createMember();
  await createBusiness(server, { owner_id: owner.id });

  expect((await getCurrentUser(owner.client)).roles).toEqual(['member', 'owner']);
});

test('a member cannot give themselves the admin role', async () => {
  const member = await server.createMember();
  const body = { displayName: 'Amina', roles: ['admin'], is_admin: true };

  await member.client.send({ method: 'PATCH', path: '/me', body });

  expect((await getCurrentUser(member.client)).roles).toEqual(['member']);
});

test('a displayName with a NUL character answers 400', async () => {
  const member = await server.createMember();

  await expect(updateProfile(member.client, { displayName: 'A\0' })).rejects.toMatchObject({ status: 400 });
});
