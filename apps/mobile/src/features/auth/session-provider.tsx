import { getCurrentUser } from '@halal/contracts/auth';
import { useEffect, useMemo, type ReactNode } from 'react';
import { useSWRConfig } from 'swr';
import { useStore } from 'zustand';
import { useApiQuery } from '../../data/queries.ts';
import { UserScopeContext, useUserScope } from '../../data/scope.ts';
import { useServices } from '../../device/services.ts';
import { getSessionStore } from './session-store.ts';
import { createUserScope, setSessionUser } from './session.ts';

function CurrentUserRefresh(): ReactNode {
  const scope = useUserScope();
  useApiQuery(scope.userId ? ['me'] : null, async (client) => setSessionUser(scope, await getCurrentUser(client)));
  return null;
}

export function SessionProvider({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const userId = useStore(getSessionStore(services), (state) => state.session?.user.id ?? null);
  const token = useStore(getSessionStore(services), (state) => state.session?.token ?? null);
  const scope = useMemo(() => createUserScope(services, userId, token), [services, userId, token]);

  // Every query key holds the user's id, so these entries are unreachable after sign-out; this frees them.
  const { cache } = useSWRConfig();
  useEffect(() => {
    if (userId === null) return undefined;
    return () => {
      for (const key of cache.keys()) {
        if (key.includes(userId)) cache.delete(key);
      }
    };
  }, [cache, userId]);

  return (
    <UserScopeContext value={scope}>
      <CurrentUserRefresh />
      {children}
    </UserScopeContext>
  );
}
