import { listFeedback, resolveFeedback } from '@halal/contracts/admin-feedback';
import { sendFeedback } from '@halal/contracts/feedback';
import { expect, test } from 'vitest';
import { createBusiness } from '../../../../../test/factories/businesses.ts';
import { setUpTestServer } from '../../../../../test/harness/vitest-server.ts';

const server = await setUpTestServer();

const IDEA = { topic: 'idea', message: 'Please add prayer times.' };

function buildReport(business) {
  return {
    topic: 'businessInfo',
    message: 'Closed since May.',
    report: { businessId: business.id, problem: 'closed' },
  };
}

test.each([10, 2000])('a message of %d characters reaches the administrators', async (length) => {
  const member = await server.createMember();
  const message = 'a'.repeat(length);

  await sendFeedback(member.client, { topic: 'bug', message });

  const { items } = await listFeedback((await server.createAdmin()).client);
  expect(items).toMatchObject([{ topic: 'bug', message, member: { id: member.id } }]);
});

test.each([9, 2001])('a message of %d characters is refused', async (length) => {
  const request = sendFeedback((await server.createMember()).client, { topic: 'bug', message: 'a'.repeat(length) });

  await expect(request).rejects.toMatchObject({ status: 400 });
});

test("an Idempotency-Key stores each user's message once", async () => {
  const [member, otherMember] = [await server.createMember(), await server.createMember()];

  await Promise.all([member, member, otherMember].map(({ client }) => sendFeedback(client, IDEA, 'key')));

  expect(await server.database('feedback').where({ user_id: member.id })).toHaveLength(1);
  expect(await server.database('feedback').where({ user_id: otherMember.id })).toHaveLength(1);
});

test('a report is linked to its listing', async () => {
  const member = await server.createMember();
  const business = await createBusiness(server);
  await sendFeedback(member.client, IDEA);
  await sendFeedback(member.client, buildReport(business));

  const { items } = await listFeedback((await server.createAdmin()).client, { businessId: business.id });

  expect(items).toMatchObject([{ problem: 'closed', business: { id: business.id, name: business.name } }]);
});

test('a report about an unlisted business answers 404', async () => {
  const business = await createBusiness(server, { status: 'pending' });

  const request = sendFeedback((await server.createMember()).client, buildReport(business));

  await expect(request).rejects.toMatchObject({ status: 404 });
});

test('the list filters by topic', async () => {
  const member = await server.createMember();
  await sendFeedback(member.client, IDEA);
  await sendFeedback(member.client, { topic: 'bug', message: 'The map is blank.' });

  expect((await listFeedback((await server.createAdmin()).client, { topic: 'idea' })).items).toMatchObject([IDEA]);
});

async function createResolvedFeedback(admin) {
  await sendFeedback((await server.createMember()).client, IDEA);
  const [{ id }] = (await listFeedback(admin.client)).items;
  await resolveFeedback(admin.client, id);
  return id;
}

test('resolved feedback leaves the open list', async () => {
  const admin = await server.createAdmin();

  await createResolvedFeedback(admin);

  expect((await listFeedback(admin.client, { status: 'open' })).items).toEqual([]);
  expect((await listFeedback(admin.client, { status: 'resolved' })).items).toMatchObject([IDEA]);
});

test('resolving twice answers 409', async () => {
  const admin = await server.createAdmin();
  const id = await createResolvedFeedback(admin);

  await expect(resolveFeedback(admin.client, id)).rejects.toMatchObject({ status: 409, code: 'already_decided' });
});
