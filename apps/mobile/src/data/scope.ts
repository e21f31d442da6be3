import type { ApiClient } from '@halal/contracts/client';
import { createContext, use } from 'react';
import type { EnumerableStorage, Services } from '../device/services.ts';

/** Everything that belongs to the current user, or to the guest. A sign-in or sign-out creates a new scope. */
export interface UserScope {
  services: Services;
  userId: string | null;
  token: string | null;
  client: ApiClient;
  /** For what the server does not have yet. It survives an expired session, and sign-out erases it. */
  storage: EnumerableStorage;
  /** For copies of server data. It is erased whenever the session ends. */
  cacheStorage: EnumerableStorage;
}

export const UserScopeContext = createContext<UserScope | null>(null);

export function useUserScope(): UserScope {
  const scope = use(UserScopeContext);
  if (!scope) throw new Error('useUserScope requires a UserScopeContext provider');
  return scope;
}

export function useApiClient(): ApiClient {
  return useUserScope().client;
}

/**
 * Returns a getter that calls `createInstance` once per owner. With a `UserScope` as owner, a store belongs to one
 * user; with `Services`, to the device. Module-level stores would leak from one user to the next.
 */
export function createOncePerOwner<Owner extends object, Instance>(createInstance: (owner: Owner) => Instance): (owner: Owner) => Instance {
  const instances = new WeakMap<Owner, Instance>();
  return (owner) => {
    const instance = instances.get(owner) ?? createInstance(owner);
    instances.set(owner, instance);
    return instance;
  };
}
