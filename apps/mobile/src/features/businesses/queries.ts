import { getBusinessDetail, type BusinessDetail } from '@halal/contracts/discover';
import type { QueryKey } from '../../data/persisted-queries.ts';
import { useApiQuery, type Query } from '../../data/queries.ts';

export function getBusinessDetailKey(businessId: string): QueryKey {
  return ['business', businessId];
}

/** `isPersisted` is for saved places, whose details open without a connection. */
export function useBusinessDetail(businessId: string | undefined, isPersisted = false): Query<BusinessDetail> {
  return useApiQuery(
    businessId ? getBusinessDetailKey(businessId) : null,
    (client) => getBusinessDetail(client, businessId ?? ''),
    { isPersisted },
  );
}
