import { getListing, type Listing } from '@halal/contracts/listings';
import { useLocalSearchParams } from 'expo-router';
import { invalidateResources } from '../../data/invalidation.ts';
import { useApiQuery, type Query } from '../../data/queries.ts';
import type { UserScope } from '../../data/scope.ts';

/** Returns the listing of the route's `businessId`. */
export function useRouteListing(): Query<Listing> {
  const { businessId } = useLocalSearchParams<{ businessId: string }>();
  return useApiQuery(['listing', businessId], (client) => getListing(client, businessId));
}

export function invalidateListing(scope: UserScope): void {
  invalidateResources(scope, ['listing', 'business', 'dashboard']);
}
