import { getCause, getContributions, listCauses, type Cause, type Contributions } from '@halal/contracts/causes';
import { useMemo } from 'react';
import { readPersistedQuery } from '../../data/persisted-queries.ts';
import { useApiQuery, usePagedQuery, type PagedQuery, type Query } from '../../data/queries.ts';
import { useUserScope } from '../../data/scope.ts';

export function useCauses(): PagedQuery<Cause> {
  return usePagedQuery(['causes'], listCauses, { isPersisted: true });
}

/** Starts from the copy in the persisted list. */
export function useCause(id: string): Query<Cause> {
  const scope = useUserScope();
  const persistedCause = useMemo(
    () => readPersistedQuery<Cause[]>(scope, ['causes'])?.find((cause) => cause.id === id),
    [scope, id],
  );
  const query = useApiQuery(['causes', id], (client) => getCause(client, id));
  return { ...query, data: query.data ?? persistedCause };
}

export function useContributions(): Query<Contributions> {
  const { userId } = useUserScope();
  return useApiQuery(
    userId ? ['contributions'] : null,
    (client) => getContributions(client, new Intl.DateTimeFormat().resolvedOptions().timeZone),
    { isPersisted: true },
  );
}
