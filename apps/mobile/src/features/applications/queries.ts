import { listMyApplications, searchListingsToClaim, type Application } from '@halal/contracts/applications';
import type { BusinessSummary } from '@halal/contracts/businesses';
import { invalidateResources } from '../../data/invalidation.ts';
import { usePagedQuery, type PagedQuery } from '../../data/queries.ts';
import type { UserScope } from '../../data/scope.ts';
import { useServices } from '../../device/services.ts';
import { getCityStore } from '../places/city-store.ts';

export function useApplications(): PagedQuery<Application> {
  return usePagedQuery(['applications'], listMyApplications, { isPersisted: true });
}

export function useClaimSearch(text: string): PagedQuery<BusinessSummary> {
  const { city } = getCityStore(useServices()).getState();
  return usePagedQuery(
    text ? ['claim-search', text, city?.id] : null,
    (client, options) => searchListingsToClaim(client, text, city, options),
    { isSuperseding: true },
  );
}

export function invalidateApplications(scope: UserScope): void {
  invalidateResources(scope, ['applications']);
}
