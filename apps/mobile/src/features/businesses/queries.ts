import { getBusinessDetail, type BusinessDetail } from '@halal/contracts/discover';
import { useApiQuery, type Query } from '../../data/queries.ts';

/** An undefined `businessId` disables the query. */
export function useBusinessDetail(businessId: string | undefined): Query<BusinessDetail> {
  return useApiQuery(businessId ? ['business', businessId] : null, (client) =>
    getBusinessDetail(client, businessId ?? ''),
  );
}
