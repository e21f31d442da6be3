import { listRecommendations, type Recommendation } from '@halal/contracts/recommendations';
import { usePagedQuery, type PagedQuery } from '../../data/queries.ts';

export const RECOMMENDATIONS_RESOURCE = 'recommendations';

export function useRecommendations(): PagedQuery<Recommendation> {
  return usePagedQuery([RECOMMENDATIONS_RESOURCE], listRecommendations, { isPersisted: true });
}
