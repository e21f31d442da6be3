import type { Session } from '@halal/contracts/auth';
import { createApiClient, type ApiClient } from '@halal/contracts/client';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

interface SessionState {
  session: Session | null;
  /** True after the server has rejected the token, so that the sign-in page can say why it is shown. */
  hasExpired: boolean;
}

export const useSessionStore = create<SessionState>()(
  persist((): SessionState => ({ session: null, hasExpired: false }), {
    name: 'console-session',
    partialize: ({ session }) => ({ session }),
  }),
);

// A sign-in or sign-out in another tab applies to this one.
window.addEventListener('storage', () => void useSessionStore.persist.rehydrate());

export function setSession(session: Session | null): void {
  useSessionStore.setState({ session, hasExpired: false });
}

export function getApiClient(): ApiClient {
  return createApiClient({
    baseUrl: '',
    token: useSessionStore.getState().session?.token,
    onUnauthenticated: () => useSessionStore.setState({ session: null, hasExpired: true }),
  });
}
