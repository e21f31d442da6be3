import { getDeal, listDeals, type Deal } from '@halal/contracts/deals';
import type { DealState } from '@halal/domain/deals';
import type { ErrorTexts } from '../../data/error-text.ts';
import { invalidateResources } from '../../data/invalidation.ts';
import { useApiQuery, usePagedQuery, type PagedQuery, type Query } from '../../data/queries.ts';
import type { UserScope } from '../../data/scope.ts';

export const DEAL_ERROR_TEXTS: ErrorTexts = {
  deal_ended: 'The last day has passed. Choose today or a later day.',
  deal_taken_down: 'Our team took this deal down. Change its text or photo before you publish it again.',
  idempotency_key_reused:
    'This deal was saved before your last edits. Go back to find it, or save again to add a second one.',
  rate_limited: "You've created a lot of deals today. Try again tomorrow.",
};

export function useDeals(businessId: string, state: DealState): PagedQuery<Deal> {
  return usePagedQuery(['deals', businessId, state], (client, options) =>
    listDeals(client, businessId, { ...options, state }),
  );
}

export function useDeal(businessId: string, id: string | undefined): Query<Deal> {
  return useApiQuery(id ? ['deal', id] : null, (client) => getDeal(client, { businessId, id: id ?? '' }));
}

export function invalidateDeals(scope: UserScope): void {
  invalidateResources(scope, ['deals', 'deal', 'business']);
}
