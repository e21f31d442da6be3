import type { SavedPlaceChange } from '@halal/contracts/saved-places';
import { DAY_MS, HOUR_MS } from '@halal/domain/time';
import type { BusinessRow } from '@halal/server/features/businesses/rows';
import { syncSavedPlaces } from '@halal/server/features/saved-places/sync';
import type { Context } from '@halal/server/infrastructure/context';
import type { DemoAccounts } from './accounts.ts';
import { createContextAt } from './past-context.ts';

const VISITED_RESTAURANT_COUNT = 11;
const FAVORITE_CATEGORIES = ['grocery', 'fashion', 'cafe'];
const VISIT_INTERVAL_MS = 4 * DAY_MS + HOUR_MS;

/** Olive Grill stays unsaved, so that every action can be tried on it. */
function listBusinesses({ database }: Context, category: string, limit: number): Promise<BusinessRow[]> {
  return database<BusinessRow>('businesses')
    .where('category', category)
    .whereNot({ name: 'Olive Grill' })
    .orderBy('created_at')
    .limit(limit);
}

async function syncChangeAt(
  context: Context,
  userId: string,
  time: Date,
  change: Omit<SavedPlaceChange, 'updatedAt'>,
): Promise<void> {
  const deviceTime = time.toISOString();
  const pastContext = createContextAt(context, time);
  await syncSavedPlaces(pastContext, userId, { deviceTime, changes: [{ ...change, updatedAt: deviceTime }] });
}

/** Gives the member six weeks of visits, which earn Culinary Explorer, with some favorites and reactions. */
export async function seedSavedPlaces(context: Context, { member }: DemoAccounts): Promise<void> {
  const nowMs = context.clock.now().getTime();
  const restaurants = await listBusinesses(context, 'restaurant', VISITED_RESTAURANT_COUNT);
  for (const [index, { id }] of restaurants.entries()) {
    const time = new Date(nowMs - (restaurants.length - index - 0.5) * VISIT_INTERVAL_MS);
    const flags = { favorite: index % 2 === 0, reacted: index % 3 === 1 };
    await syncChangeAt(context, member.id, time, { businessId: id, visitedAt: time.toISOString(), ...flags });
  }

  for (const [index, category] of FAVORITE_CATEGORIES.entries()) {
    const time = new Date(nowMs - (index + 1) * VISIT_INTERVAL_MS);
    for (const { id } of await listBusinesses(context, category, 1)) {
      await syncChangeAt(context, member.id, time, { businessId: id, favorite: true });
    }
  }
}
