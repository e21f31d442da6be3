import type { ApiClient } from '@halal/contracts/client';
import { getDashboard, type OwnedBusiness } from '@halal/contracts/dashboard';
import {
  listMerchantCodes,
  setAcceptsPayments,
  type MerchantCode,
  type OwnerMerchantCodes,
} from '@halal/contracts/merchant-codes';
import { invalidateResources } from '../../data/invalidation.ts';
import { useApiQuery, type Query } from '../../data/queries.ts';
import type { UserScope } from '../../data/scope.ts';

const RESOURCE = 'merchant-codes';

export interface BusinessCodes extends OwnerMerchantCodes {
  business: OwnedBusiness;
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
  return useApiQuery([RESOURCE, businessId], (client) => fetchBusinessCodes(client, businessId), { isPersisted: true });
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
