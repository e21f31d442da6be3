import { listRecommendations, type Recommendation } from '@halal/contracts/recommendations';
import { usePagedQuery, type PagedQuery } from '../../data/queries.ts';

export function useRecommendations(): PagedQuery<Recommendation> {
  return usePagedQuery(['recommendations'], listRecommendations, { isPersisted: true });
}
