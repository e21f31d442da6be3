import type { CreateRecommendationBody } from '@halal/contracts/recommendations';
import { upsertUser } from '@halal/server/features/auth/users';
import type { BusinessRow } from '@halal/server/features/businesses/rows';
import { createFeedback } from '@halal/server/features/feedback/service';
import { acceptRecommendation, rejectRecommendation } from '@halal/server/features/recommendations/decisions';
import { createRecommendation } from '@halal/server/features/recommendations/service';
import type { Context } from '@halal/server/infrastructure/context';
import { getOnlyRow } from '@halal/server/infrastructure/database';
import type { DemoAccounts } from './accounts.ts';
import { DEMO_BUSINESS_NAMES } from './directory/featured-businesses.ts';
import { backdateContext } from './past-context.ts';
import { createDemoPhoto } from './photos.ts';

const ACCEPTED_RECOMMENDATION = {
  name: 'Sabah Sunrise Café',
  category: 'cafe',
  halalClaim: 'declared',
  address: '63 Foundry Row, London E1',
  position: { lat: 51.5211, lng: -0.0738 },
  note: 'The owner told me that everything is halal.',
} satisfies CreateRecommendationBody;

async function getBusinessByName({ database }: Context, name: string): Promise<BusinessRow> {
  return getOnlyRow(await database<BusinessRow>('businesses').where({ name }));
}

async function seedDecidedRecommendations(context: Context, accounts: DemoAccounts): Promise<void> {
  const { member, admin } = accounts;
  const photo = await createDemoPhoto(context, accounts, 'cafe-turkish', member.id);
  const accepted = await createRecommendation(backdateContext(context, 9), member.id, {
    ...ACCEPTED_RECOMMENDATION,
    photo,
  });
  await acceptRecommendation(
    backdateContext(context, 8),
    { adminId: admin.id, recommendationId: accepted.id },
    { ...accepted, cuisines: ['malay', 'breakfast'], halalStatus: 'declared', isMuslimOwned: true, usesPhoto: true },
  );

  const rejected = await createRecommendation(backdateContext(context, 24), member.id, {
    name: 'Harbour Fish Bar',
    category: 'restaurant',
    halalClaim: 'certified',
    address: '2 Dyers Lane, London E3',
    position: { lat: 51.5262, lng: -0.0331 },
  });
  await rejectRecommendation(
    backdateContext(context, 22),
    { adminId: admin.id, recommendationId: rejected.id },
    'We called them, and their chicken is no longer halal.',
  );
}

async function seedOpenRecommendations(context: Context, accounts: DemoAccounts, otherMemberId: string): Promise<void> {
  const memberId = accounts.member.id;
  const { lat, lng, address } = await getBusinessByName(context, DEMO_BUSINESS_NAMES.oliveGrill);
  await createRecommendation(backdateContext(context, 15), memberId, {
    name: 'The Olive Grill',
    category: 'restaurant',
    halalClaim: 'certified',
    address: address ?? undefined,
    position: { lat, lng },
  });
  await createRecommendation(backdateContext(context, 1), memberId, {
    name: 'Mandi Tent',
    category: 'restaurant',
    halalClaim: 'certified',
    address: '19 Quince Street, London E1',
    position: { lat: 51.5168, lng: -0.0683 },
    note: 'Opened last month. The certificate is in the window, and the lamb mandi is excellent.',
    photo: await createDemoPhoto(context, accounts, 'restaurant-biryani', memberId),
  });
  await createRecommendation(backdateContext(context, 3), otherMemberId, {
    name: 'Needle & Noon Alterations',
    category: 'services',
    halalClaim: 'muslimOwned',
    position: { lat: 51.5285, lng: -0.0672 },
    note: 'Above the pharmacy. Run by two sisters.',
  });
}

async function seedFeedback(context: Context, memberId: string, otherMemberId: string): Promise<void> {
  await createFeedback(backdateContext(context, 6), memberId, {
    topic: 'idea',
    message: 'It would be lovely to see which places have an iftar menu during Ramadan.',
  });
  await createFeedback(backdateContext(context, 4), otherMemberId, {
    topic: 'bug',
    message: 'The map stayed blank on the train until I restarted the app.',
  });
  await createFeedback(backdateContext(context, 2), otherMemberId, {
    topic: 'businessInfo',
    message: 'They now close at 9 pm on Sundays.',
    report: { businessId: (await getBusinessByName(context, 'Saffron House')).id, problem: 'wrongDetails' },
  });
  await createFeedback(backdateContext(context, 1), memberId, {
    topic: 'businessInfo',
    message: 'The shutters have been down for three weeks, and there is a To Let sign.',
    report: { businessId: (await getBusinessByName(context, 'Crust Lane')).id, problem: 'closed' },
  });
}

/** Gives the member a recommendation in each status, and the console something in both queues. */
export async function seedRecommendations(context: Context, accounts: DemoAccounts): Promise<void> {
  const otherMember = await upsertUser(context.database, 'idris@example.com', 'Idris', context.clock.now());
  await seedDecidedRecommendations(context, accounts);
  await seedOpenRecommendations(context, accounts, otherMember.id);
  await seedFeedback(context, accounts.member.id, otherMember.id);
}
