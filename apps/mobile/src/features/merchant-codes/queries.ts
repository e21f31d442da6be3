import type { ApiClient } from '@halal/contracts/client';
import { getDashboard, type OwnedBusiness } from '@halal/contracts/dashboard';
import {
  listMerchantCodes,
  revokeMerchantCode,
  setAcceptsPayments,
  type MerchantCode,
  type OwnerMerchantCodes,
} from '@halal/contracts/merchant-codes';
import { createStore, useStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { invalidateResources } from '../../data/invalidation.ts';
import { useApiQuery, type Query } from '../../data/queries.ts';
import { createOncePerOwner, useUserScope, type UserScope } from '../../data/scope.ts';

const RESOURCE = 'merchant-codes';

export interface BusinessCodes extends OwnerMerchantCodes {
  business: OwnedBusiness;
}

/** The codes revoked on this phone. A cached response holds them until a refresh succeeds. */
const getRevocationStore = createOncePerOwner((scope: UserScope) =>
  createStore(
    persist((): { revokedCodes: string[] } => ({ revokedCodes: [] }), {
      name: 'revoked-merchant-codes',
      storage: createJSONStorage(() => scope.cacheStorage),
    }),
  ),
);

/** Returns undefined if the open-amount code is revoked, since only the server knows its replacement. */
function omitRevokedCodes(codes: BusinessCodes, revokedCodes: string[]): BusinessCodes | undefined {
  if (revokedCodes.includes(codes.openAmountCode.code)) return undefined;
  return { ...codes, fixedAmountCodes: codes.fixedAmountCodes.filter(({ code }) => !revokedCodes.includes(code)) };
}

async function fetchBusinessCodes(client: ApiClient, businessId: string): Promise<BusinessCodes> {
  const [codes, { business }] = await Promise.all([
    listMerchantCodes(client, businessId),
    getDashboard(client, businessId),
  ]);
  return { ...codes, business };
}

/** Persisted, because customers can scan a code while the owner's phone has no connection. */
export function useBusinessCodes(businessId: string): Query<BusinessCodes> {
  const { revokedCodes } = useStore(getRevocationStore(useUserScope()));
  const query = useApiQuery([RESOURCE, businessId], (client) => fetchBusinessCodes(client, businessId), {
    isPersisted: true,
  });
  return { ...query, data: query.data && omitRevokedCodes(query.data, revokedCodes) };
}

export async function revokeCode(scope: UserScope, businessId: string, code: string): Promise<void> {
  await revokeMerchantCode(scope.client, businessId, code);
  getRevocationStore(scope).setState(({ revokedCodes }) => ({ revokedCodes: [...revokedCodes, code] }));
  invalidateResources(scope, [RESOURCE]);
}

export async function changeAcceptsPayments(
  scope: UserScope,
  businessId: string,
  acceptsPayments: boolean,
): Promise<void> {
  await setAcceptsPayments(scope.client, businessId, acceptsPayments);
  invalidateResources(scope, [RESOURCE, 'dashboard', 'business']);
}

/** Returns undefined for a code that has been revoked. */
export function findCode(codes: BusinessCodes, code: string): MerchantCode | undefined {
  return [codes.openAmountCode, ...codes.fixedAmountCodes].find((merchantCode) => merchantCode.code === code);
}
