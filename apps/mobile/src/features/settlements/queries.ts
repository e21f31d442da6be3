import {
  getPayoutTerms,
  getSettlement,
  listSettlementLines,
  listSettlements,
  type PayoutTerms,
  type Settlement,
  type SettlementLine,
} from '@halal/contracts/settlements';
import { useApiQuery, usePagedQuery, type PagedQuery, type Query } from '../../data/queries.ts';

const RESOURCE = 'settlements';

export function useSettlements(businessId: string): PagedQuery<Settlement> {
  return usePagedQuery([RESOURCE, 'list', businessId], (client, options) =>
    listSettlements(client, businessId, options),
  );
}

export function usePayoutTerms(businessId: string): Query<PayoutTerms> {
  return useApiQuery([RESOURCE, 'terms', businessId], (client) => getPayoutTerms(client, businessId));
}

export function useSettlement(settlementId: string): Query<Settlement> {
  return useApiQuery([RESOURCE, 'detail', settlementId], (client) => getSettlement(client, settlementId));
}

export function useSettlementLines(settlementId: string): PagedQuery<SettlementLine> {
  return usePagedQuery([RESOURCE, 'lines', settlementId], (client, options) =>
    listSettlementLines(client, settlementId, options),
  );
}
