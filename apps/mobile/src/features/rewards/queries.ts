import { getRewards, listPointsEntries, type PointsEntry, type Rewards } from '@halal/contracts/rewards';
import { useApiQuery, usePagedQuery, type PagedQuery, type Query } from '../../data/queries.ts';
import { useUserScope } from '../../data/scope.ts';

export function useRewards(): Query<Rewards> {
  const { userId } = useUserScope();
  return useApiQuery(userId ? ['rewards'] : null, getRewards, { isPersisted: true });
}

export function usePointsEntries(): PagedQuery<PointsEntry> {
  return usePagedQuery(['rewards', 'points'], listPointsEntries, { isPersisted: true });
}
