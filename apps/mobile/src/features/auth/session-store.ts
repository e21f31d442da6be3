import type { Session } from '@halal/contracts/auth';
import { createStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { createOncePerOwner } from '../../data/scope.ts';
import type { Services } from '../../device/services.ts';

interface SessionState {
  session: Session | null;
  /** True once the user has chosen to browse without an account. */
  isGuest: boolean;
}

export const getSessionStore = createOncePerOwner((services: Services) =>
  createStore(
    persist((): SessionState => ({ session: null, isGuest: false }), {
      name: 'session',
      storage: createJSONStorage(() => services.secureStorage),
    }),
  ),
);
