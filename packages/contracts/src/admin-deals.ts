import type { ApiClient } from './client.ts';
import type { Page, RequestOptions } from './common.ts';
import { dealPageSchema, dealSchema, type Deal } from './deals.ts';

export function listBusinessDeals(
  client: ApiClient,
  businessId: string,
  { cursor, signal }: RequestOptions = {},
): Promise<Page<Deal>> {
  const path = `/admin/api/businesses/${businessId}/deals`;
  return client.request(dealPageSchema, { method: 'GET', path, query: { cursor }, signal });
}

/** Answers 409 `already_decided` when the deal is not published. */
export function takeDownDeal(client: ApiClient, dealId: string): Promise<Deal> {
  return client.request(dealSchema, { method: 'POST', path: `/admin/api/deals/${dealId}/unpublish` });
}
