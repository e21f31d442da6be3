import { listOwnedBusinesses, type OwnedBusiness } from '@halal/contracts/dashboard';
import { createStore, useStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { useApiQuery, type Query } from '../../data/queries.ts';
import { createOncePerOwner, useUserScope, type UserScope } from '../../data/scope.ts';

const getSelectionStore = createOncePerOwner((scope: UserScope) =>
  createStore(
    persist((): { businessId: string | null } => ({ businessId: null }), {
      name: 'selected-business',
      storage: createJSONStorage(() => scope.storage),
    }),
  ),
);

export function useOwnedBusinesses(): Query<OwnedBusiness[]> {
  return useApiQuery(['dashboard', 'businesses'], listOwnedBusinesses, { isPersisted: true });
}

export function selectBusiness(scope: UserScope, businessId: string): void {
  getSelectionStore(scope).setState({ businessId });
}

/** Returns the business that the owner last switched to, or else the first. */
export function useSelectedBusiness(businesses: OwnedBusiness[] | undefined): OwnedBusiness | undefined {
  const businessId = useStore(getSelectionStore(useUserScope()), (state) => state.businessId);
  return businesses?.find((business) => business.id === businessId) ?? businesses?.[0];
}
