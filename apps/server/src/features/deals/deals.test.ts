import { listBusinessDeals, takeDownDeal } from '@halal/contracts/admin-deals';
import {
  createDeal,
  deleteDeal,
  getDeal,
  listDeals,
  publishDeal,
  unpublishDeal,
  updateDeal,
} from '@halal/contracts/deals';
import { getBusinessDetail } from '@halal/contracts/discover';
import { DEAL_STATES } from '@halal/domain/deals';
import { DAY_MS, MINUTE_MS } from '@halal/domain/time';
import { beforeEach, describe, expect, test } from 'vitest';
import { createPhoto } from '../../../../../test/factories/applications.ts';
import { createBusiness } from '../../../../../test/factories/businesses.ts';
import { setUpTestServer } from '../../../../../test/harness/vitest-server.ts';
import { announceStartedDeals } from './announcements.ts';

const server = await setUpTestServer();

/** 23:30 on 1 June in Singapore. */
const START_TIME = '2031-06-01T15:30:00Z';
const SINGAPORE = { lat: 1.3, lng: 103.85 };
const LIVE_DEAL = {
  title: 'Free tea',
  description: 'One glass for each main course.',
  startsOn: '2031-06-01',
  endsOn: '2031-06-10',
  code: null,
  photo: null,
  isPublished: true,
};

let owner;
let business;

beforeEach(async () => {
  server.clock.setTime(START_TIME);
  owner = await server.createMember();
  business = await createBusiness(server, { owner_id: owner.id, ...SINGAPORE });
});

function addDeal(fields, idempotencyKey) {
  return createDeal(owner.client, business.id, { ...LIVE_DEAL, ...fields }, idempotencyKey);
}

async function listPublicTitles() {
  return (await getBusinessDetail(server.guestClient, business.id)).deals.map((deal) => deal.title);
}

describe('editing', () => {
  test('a deal is public only while it is published', async () => {
    const deal = await addDeal({ isPublished: false });
    expect(await listPublicTitles()).toEqual([]);

    await publishDeal(owner.client, deal);
    expect(await listPublicTitles()).toEqual(['Free tea']);

    await unpublishDeal(owner.client, deal);
    expect(await listPublicTitles()).toEqual([]);
  });

  test.each(DEAL_STATES)("the state filter %s follows the business's time zone", async (state) => {
    await addDeal({ title: 'draft', isPublished: false });
    await addDeal({ title: 'ended', endsOn: '2031-06-01' });
    await addDeal({ title: 'live', startsOn: '2031-06-02', endsOn: '2031-06-02' });
    await addDeal({ title: 'scheduled', startsOn: '2031-06-03' });
    server.clock.advanceTime(30 * MINUTE_MS);

    expect((await listDeals(owner.client, business.id, { state })).items).toMatchObject([{ title: state, state }]);
  });

  test('a deal that ends before it starts is refused', async () => {
    await expect(addDeal({ startsOn: '2031-06-11' })).rejects.toMatchObject({ code: 'invalid_request' });
  });

  test('an ended deal cannot be published', async () => {
    const deal = await addDeal({ endsOn: '2031-06-01', isPublished: false });
    server.clock.advanceTime(DAY_MS);

    await expect(publishDeal(owner.client, deal)).rejects.toMatchObject({ code: 'deal_ended' });
  });

  test('a deal is not reachable through another business of its owner', async () => {
    const { id } = await addDeal();
    const otherBusiness = await createBusiness(server, { owner_id: owner.id });

    await expect(getDeal(owner.client, { id, businessId: otherBusiness.id })).rejects.toMatchObject({ status: 404 });
  });

  test('deleting a deal hands its photo to the purge job', async () => {
    const deal = await addDeal({ photo: await createPhoto(owner) });

    await deleteDeal(owner.client, deal);

    expect(await server.database('uploads')).toMatchObject([{ is_attached: false }]);
  });
});

describe('announcement', () => {
  async function createMemberWithSavedPlace(columns) {
    const member = await server.createMember();
    const key = { user_id: member.id, business_id: business.id };
    await server.database('saved_places').insert({ ...key, created_at: server.clock.now(), ...columns });
    return member;
  }

  function listNotifiedUserIds() {
    return server.database('notifications').where({ type: 'deal', subject_id: business.id }).pluck('user_id');
  }

  test('publishing a started deal notifies only users who favorited the business', async () => {
    const member = await createMemberWithSavedPlace({ favorite: true });
    await createMemberWithSavedPlace({ reacted: true });

    await addDeal();
    await server.runQueuedJobs();

    expect(await listNotifiedUserIds()).toEqual([member.id]);
  });

  test("a scheduled deal is announced from midnight in the business's time zone", async () => {
    const member = await createMemberWithSavedPlace({ favorite: true });
    await addDeal({ startsOn: '2031-06-02' });
    await announceStartedDeals(server.context);
    expect(await listNotifiedUserIds()).toEqual([]);

    server.clock.advanceTime(30 * MINUTE_MS);
    await announceStartedDeals(server.context);

    expect(await listNotifiedUserIds()).toEqual([member.id]);
  });

  test('concurrent job runs notify once', async () => {
    await createMemberWithSavedPlace({ favorite: true });
    await addDeal();

    await Promise.all([1, 2, 3].map(() => announceStartedDeals(server.context)));

    expect(await listNotifiedUserIds()).toHaveLength(1);
  });

  test('publishing a deal again does not notify again', async () => {
    await createMemberWithSavedPlace({ favorite: true });
    const deal = await addDeal();
    await server.runQueuedJobs();

    await unpublishDeal(owner.client, deal);
    await publishDeal(owner.client, deal);
    await announceStartedDeals(server.context);

    expect(await listNotifiedUserIds()).toHaveLength(1);
  });

  test('a deal of a suspended business is not announced', async () => {
    await createMemberWithSavedPlace({ favorite: true });
    await addDeal();
    await server.database('businesses').update({ status: 'suspended' });

    await announceStartedDeals(server.context);

    expect(await listNotifiedUserIds()).toEqual([]);
  });
});

describe('Idempotency-Key', () => {
  test('concurrent requests with one key return the same deal', async () => {
    const [first, second] = await Promise.all([addDeal({}, 'key'), addDeal({}, 'key')]);

    expect(second).toEqual(first);
  });

  test('a key that was used with another title is refused', async () => {
    await addDeal({}, 'key');

    await expect(addDeal({ title: 'Free soup' }, 'key')).rejects.toMatchObject({ code: 'idempotency_key_reused' });
  });
});

describe('takedown', () => {
  test("an administrator's takedown unpublishes the deal and is audited", async () => {
    const admin = await server.createAdmin();
    const deal = await addDeal();

    await takeDownDeal(admin.client, deal.id);

    expect((await listBusinessDeals(admin.client, business.id)).items).toMatchObject([{ isPublished: false }]);
    expect(await server.database('audit_entries')).toMatchObject([{ action: 'deal.unpublish', subject_id: deal.id }]);
  });

  test('the owner is notified', async () => {
    const deal = await addDeal();

    await takeDownDeal((await server.createAdmin()).client, deal.id);

    expect(await server.database('notifications')).toMatchObject([
      { user_id: owner.id, type: 'dealTakenDown', body: expect.stringContaining('Free tea') },
    ]);
  });

  test('the second takedown of a deal is refused', async () => {
    const admin = await server.createAdmin();
    const deal = await addDeal();
    await takeDownDeal(admin.client, deal.id);

    await expect(takeDownDeal(admin.client, deal.id)).rejects.toMatchObject({ code: 'already_decided' });
  });

  test('the owner can publish it again only with changed content', async () => {
    const deal = await addDeal();
    await takeDownDeal((await server.createAdmin()).client, deal.id);

    await expect(publishDeal(owner.client, deal)).rejects.toMatchObject({ code: 'deal_taken_down' });
    await updateDeal(owner.client, deal, { ...LIVE_DEAL, title: 'Free mint tea' });

    expect(await listPublicTitles()).toEqual(['Free mint tea']);
  });
});
