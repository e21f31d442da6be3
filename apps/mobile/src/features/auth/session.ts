import { revokeSession, type User } from '@halal/contracts/auth';
import { createApiClient } from '@halal/contracts/client';
import { router } from 'expo-router';
import { useStore } from 'zustand';
import { createPrefixedStorage, removeKeysWithPrefix } from '../../data/prefixed-storage.ts';
import { useUserScope, type UserScope } from '../../data/scope.ts';
import { useServices, type Services } from '../../device/services.ts';
import { showToast } from '../../ui/toast.tsx';
import { getSessionStore } from './session-store.ts';

function isCurrentScope({ services, token }: Pick<UserScope, 'services' | 'token'>): boolean {
  return (getSessionStore(services).getState().session?.token ?? null) === token;
}

function endSession(scope: UserScope): void {
  getSessionStore(scope.services).setState({ session: null, isGuest: false });
  removeKeysWithPrefix(scope.cacheStorage, '');
  scope.services.sharing.deleteSharedFiles();
}

export function createUserScope(services: Services, userId: string | null, token: string | null): UserScope {
  const prefix = `users/${userId ?? 'guest'}`;
  const isCurrent = (): boolean => isCurrentScope({ services, token });

  function handleExpiredSession(): void {
    if (!isCurrent()) return;
    endSession(scope);
    showToast(services, "You've been signed out. Please sign in again.");
  }

  const scope: UserScope = {
    services,
    userId,
    token,
    client: createApiClient({ baseUrl: services.apiUrl, token, onUnauthenticated: handleExpiredSession }),
    storage: createPrefixedStorage(services.storage, `${prefix}/data/`, isCurrent),
    cacheStorage: createPrefixedStorage(services.storage, `${prefix}/cache/`, isCurrent),
  };
  return scope;
}

/** Erases the user's token and data from this phone at once, whether or not the server can be told. */
export function signOut(scope: UserScope): void {
  endSession(scope);
  removeKeysWithPrefix(scope.storage, '');
  // Offline, the token stays valid until it expires, but no copy of it remains.
  revokeSession(scope.client).catch(() => undefined);
}

/** Stores a fresh copy of the signed-in user, such as the response to a profile change. */
export function setSessionUser(scope: UserScope, user: User): void {
  if (scope.token && isCurrentScope(scope)) {
    getSessionStore(scope.services).setState({ session: { token: scope.token, user } });
  }
}

/** Returns null for a guest. Invalidate the `me` resource to refresh the roles and the points balance. */
export function useCurrentUser(): User | null {
  return useStore(getSessionStore(useServices()), (state) => state.session?.user ?? null);
}

/** Signing in is complete once the user has a display name. */
export function useIsSignedIn(): boolean {
  return useStore(getSessionStore(useServices()), (state) => Boolean(state.session?.user.displayName));
}

export function useIsGuest(): boolean {
  return useStore(getSessionStore(useServices()), (state) => state.isGuest);
}

export function openSignIn(): void {
  router.push('/sign-in');
}

/** Returns a function that runs `action` for a member, and opens Sign in for a guest. */
export function useMemberGate(): (action: () => unknown) => void {
  const { userId } = useUserScope();
  return (action) => {
    if (userId) action();
    else openSignIn();
  };
}
