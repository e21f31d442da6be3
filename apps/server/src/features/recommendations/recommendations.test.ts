import {
  acceptRecommendation,
  getAdminRecommendation,
  listAdminRecommendations,
  markRecommendationDuplicate,
  rejectRecommendation,
} from '@halal/contracts/admin-recommendations';
import { getCurrentUser } from '@halal/contracts/auth';
import { listRecommendations } from '@halal/contracts/recommendations';
import { describe, expect, test } from 'vitest';
import { createPhoto } from '../../../../../test/factories/applications.ts';
import { createBusiness, getPositionAtDistance } from '../../../../../test/factories/businesses.ts';
import { buildAcceptance, recommendBusiness } from '../../../../../test/factories/recommendations.ts';
import { setUpTestServer } from '../../../../../test/harness/vitest-server.ts';

const server = await setUpTestServer();

async function getLatestRecommendation(member) {
  return (await listRecommendations(member.client)).items[0];
}

describe('recommending', () => {
  test('a recommendation is pending, and only its member sees it', async () => {
    const member = await server.createMember();
    const otherMember = await server.createMember();

    await recommendBusiness(member);

    expect(await getLatestRecommendation(member)).toMatchObject({ name: 'Cedar Cafe', status: 'pending' });
    expect(await getLatestRecommendation(otherMember)).toBeUndefined();
  });

  test('a street-level address sets the position', async () => {
    const body = { position: undefined, address: '12 Sample Road, London' };

    expect(await recommendBusiness(await server.createMember(), body)).toMatchObject({ lat: 51.52, lng: -0.06 });
  });

  test.each(['5 Other Street, London', 'Nowhere', undefined])('address=%s needs a position', async (address) => {
    const request = recommendBusiness(await server.createMember(), { position: undefined, address });

    await expect(request).rejects.toMatchObject({ status: 400, code: 'position_required' });
  });

  test("another user's photo is refused", async () => {
    const photo = await createPhoto(await server.createMember());

    await expect(recommendBusiness(await server.createMember(), { photo })).rejects.toMatchObject({
      code: 'upload_not_found',
    });
  });

  test.each([
    ['The Olive Grill', 95, 'duplicate'],
    ['Olive Grill', 105, 'pending'],
    ['Cedar Grill', 10, 'pending'],
  ])('%s at %d m from Olive Grill is %s', async (name, distanceMeters, status) => {
    await createBusiness(server, { name: 'Olive Grill' });
    const body = { name, position: getPositionAtDistance(distanceMeters) };

    expect(await recommendBusiness(await server.createMember(), body)).toMatchObject({ status });
  });

  test("a duplicate of a pending business does not reveal the applicant's listing", async () => {
    await createBusiness(server, { name: 'Cedar Cafe', status: 'pending' });
    const member = await server.createMember();

    expect(await recommendBusiness(member)).toMatchObject({ status: 'duplicate', business: null });
    expect(await getLatestRecommendation(member)).toMatchObject({ business: null });
  });
});

describe('deciding', () => {
  async function setUpRecommendation(body) {
    const member = await server.createMember();
    return { member, admin: await server.createAdmin(), ...(await recommendBusiness(member, body)) };
  }

  test('acceptance lists the edited business with the photo, as community-reported', async () => {
    const member = await server.createMember();
    const photo = await createPhoto(member);
    const { id } = await recommendBusiness(member, { photo });

    await acceptRecommendation((await server.createAdmin()).client, id, buildAcceptance({ name: 'Cedar Café' }));

    expect(await getLatestRecommendation(member)).toMatchObject({
      status: 'accepted',
      business: { name: 'Cedar Café', coverPhoto: photo, isAvailable: true, isDeclaredByOwner: false },
    });
  });

  test('two acceptances at once create one listing and award 50 points once', async () => {
    const { member, admin, id } = await setUpRecommendation();

    const results = await Promise.allSettled(
      [1, 2].map(() => acceptRecommendation(admin.client, id, buildAcceptance())),
    );

    expect(results.flatMap(({ reason }) => reason?.code ?? [])).toEqual(['already_decided']);
    expect(await server.database('businesses')).toHaveLength(1);
    expect(await getCurrentUser(member.client)).toMatchObject({ pointsBalance: 50 });
  });

  test('three acceptances earn the Scout badge', async () => {
    const member = await server.createMember();
    const admin = await server.createAdmin();

    for (const name of ['Fig Tree', 'Pandan Leaf', 'Saffron House']) {
      const { id } = await recommendBusiness(member, { name });
      await acceptRecommendation(admin.client, id, buildAcceptance({ name }));
    }

    expect(await server.database('earned_badges').pluck('badge_key')).toEqual(['scout']);
  });

  test('a certified listing needs a certifier', async () => {
    const { admin, id } = await setUpRecommendation({ halalClaim: 'certified' });

    const request = acceptRecommendation(admin.client, id, buildAcceptance({ halalStatus: 'certified' }));

    await expect(request).rejects.toMatchObject({ status: 400 });
  });

  test('an administrator can overrule a detected duplicate', async () => {
    await createBusiness(server, { name: 'Cedar Cafe' });
    const { member, admin, id } = await setUpRecommendation();

    await acceptRecommendation(admin.client, id, buildAcceptance());

    expect(await getLatestRecommendation(member)).toMatchObject({ status: 'accepted' });
  });

  test('marking a duplicate shows the member the existing listing', async () => {
    const business = await createBusiness(server);
    const { member, admin, id } = await setUpRecommendation();

    await markRecommendationDuplicate(admin.client, id, business.id);

    expect(await getLatestRecommendation(member)).toMatchObject({ status: 'duplicate', business: { id: business.id } });
  });

  test('a rejection notifies the member with the note', async () => {
    const { member, admin, id } = await setUpRecommendation();

    await rejectRecommendation(admin.client, id, { note: 'It has closed.' });

    expect(await server.database('notifications').where({ user_id: member.id })).toMatchObject([
      { type: 'recommendationDecision', subject_id: id, body: 'It has closed.' },
    ]);
  });

  test('the queue filters by status', async () => {
    const { member, admin, id } = await setUpRecommendation();
    await rejectRecommendation(admin.client, id, {});
    await recommendBusiness(member, { name: 'Fig Tree' });

    const { items } = await listAdminRecommendations(admin.client, { status: 'pending' });

    expect(items).toMatchObject([{ name: 'Fig Tree', member: { email: member.email } }]);
  });

  test('the detail lists similar names before nearer businesses', async () => {
    await createBusiness(server, { name: 'Olive Grill' });
    await createBusiness(server, { name: 'Cedar Café', ...getPositionAtDistance(200) });
    const { admin, id } = await setUpRecommendation();

    const { nearbyBusinesses } = await getAdminRecommendation(admin.client, id);

    expect(nearbyBusinesses).toMatchObject([
      { name: 'Cedar Café', isSimilar: true, distanceMeters: 200 },
      { name: 'Olive Grill', isSimilar: false },
    ]);
  });
});

test("an acceptance's audit entry names the certifier", async () => {
  const { id } = await recommendBusiness(await server.createMember());
  const certification = { halalStatus: 'certified', certifier: 'Sample Halal Board' };

  await acceptRecommendation((await server.createAdmin()).client, id, buildAcceptance(certification));

  expect(await server.database('audit_entries')).toMatchObject([
    { action: 'recommendation.accept', details: certification },
  ]);
});
