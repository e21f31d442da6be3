import { getCause, getContributions, listCauses, type Cause, type Contributions } from '@halal/contracts/causes';
import { useApiQuery, usePagedQuery, type PagedQuery, type Query } from '../../data/queries.ts';
import { useUserScope } from '../../data/scope.ts';

export function useCauses(): PagedQuery<Cause> {
  return usePagedQuery(['causes'], listCauses, { isPersisted: true });
}

export function useCause(id: string): Query<Cause> {
  return useApiQuery(['causes', id], (client) => getCause(client, id));
}

export function useContributions(): Query<Contributions> {
  const { userId } = useUserScope();
  return useApiQuery(
    userId ? ['contributions'] : null,
    (client) => getContributions(client, new Intl.DateTimeFormat().resolvedOptions().timeZone),
    { isPersisted: true },
  );
}
