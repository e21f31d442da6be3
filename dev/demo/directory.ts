import { DAY_MS, getLocalDate } from '@halal/domain/time';
import type { BusinessRow } from '@halal/server/features/businesses/rows';
import { deriveBusinessColumns } from '@halal/server/features/businesses/writes';
import type { Context } from '@halal/server/infrastructure/context';
import type { DemoAccounts } from './accounts.ts';
import { generateBusinesses } from './directory/businesses.ts';
import { seedCuratedLists } from './directory/curated-lists.ts';
import { seedDeals } from './directory/deals.ts';
import { createFeaturedBusinesses } from './directory/featured-businesses.ts';
import { createSharedPhotoLoader } from './photos.ts';
import { createRandom } from './random.ts';

const RANDOM_SEED = 20_240_311;

export async function seedDirectory(context: Context, accounts: DemoAccounts): Promise<void> {
  const now = context.clock.now();
  const today = getLocalDate(now, 'Europe/London');
  const loadSharedPhoto = createSharedPhotoLoader(context);
  const demoBusinesses = [
    ...createFeaturedBusinesses(accounts.owner.id, today),
    ...generateBusinesses(createRandom(RANDOM_SEED), today),
  ];

  const newRows = await Promise.all(
    demoBusinesses.map(async ({ themes, ...columns }, index) =>
      deriveBusinessColumns({
        ...columns,
        status: 'approved',
        photos: await Promise.all(themes.map(loadSharedPhoto)),
        source_attribution: 'Fictional demo listing',
        // One a day, so that Olive Grill is the owner's first business.
        created_at: new Date(now.getTime() - (demoBusinesses.length - index) * DAY_MS),
      }),
    ),
  );
  const businesses = await context.database<BusinessRow>('businesses').insert(newRows).returning('*');
  await seedDeals(context, businesses, today);
  await seedCuratedLists(context, businesses);
}
