import { z } from 'zod';
import { businessSummarySchema } from './businesses.ts';
import type { ApiClient } from './client.ts';
import { idSchema } from './common.ts';

// With these limits, the console loads and orders all lists, or all businesses of a list, at once.
export const MAX_CURATED_LIST_COUNT = 100;
export const MAX_CURATED_BUSINESS_COUNT = 100;

const LISTS_PATH = '/admin/api/curated-lists';

export const curatedListBodySchema = z.object({
  title: z.string().trim().min(1, 'Enter a title.').max(60, 'Use at most 60 characters.'),
});
export type CuratedListBody = z.infer<typeof curatedListBodySchema>;

export const listOrderBodySchema = z.object({ listIds: z.array(idSchema).max(MAX_CURATED_LIST_COUNT) });
export const businessOrderBodySchema = z.object({ businessIds: z.array(idSchema).max(MAX_CURATED_BUSINESS_COUNT) });
export const curatedEntryParamsSchema = z.object({ id: idSchema, businessId: idSchema });

const curatedListSchema = z.object({ id: idSchema, title: z.string(), businessCount: z.int() });
export type CuratedList = z.infer<typeof curatedListSchema>;

/** `businesses` includes suspended ones (`isAvailable` is false), which the app does not show. */
const curatedListDetailSchema = z.object({
  id: idSchema,
  title: z.string(),
  businesses: z.array(businessSummarySchema),
});
export type CuratedListDetail = z.infer<typeof curatedListDetailSchema>;

/** Returns every list, in the order in which Discover shows them. */
export async function listCuratedLists(client: ApiClient): Promise<CuratedList[]> {
  const responseSchema = z.object({ items: z.array(curatedListSchema) });
  return (await client.request(responseSchema, { method: 'GET', path: LISTS_PATH })).items;
}

export function getCuratedList(client: ApiClient, listId: string): Promise<CuratedListDetail> {
  return client.request(curatedListDetailSchema, { method: 'GET', path: `${LISTS_PATH}/${listId}` });
}

/** Appends an empty list. Fails with `too_many_lists` past `MAX_CURATED_LIST_COUNT`. */
export function createCuratedList(client: ApiClient, body: CuratedListBody): Promise<CuratedListDetail> {
  return client.request(curatedListDetailSchema, { method: 'POST', path: LISTS_PATH, body });
}

export async function renameCuratedList(client: ApiClient, listId: string, body: CuratedListBody): Promise<void> {
  await client.send({ method: 'PATCH', path: `${LISTS_PATH}/${listId}`, body });
}

export async function deleteCuratedList(client: ApiClient, listId: string): Promise<void> {
  await client.send({ method: 'DELETE', path: `${LISTS_PATH}/${listId}` });
}

/** Fails with `stale_order` unless `listIds` holds every list exactly once. */
export async function orderCuratedLists(client: ApiClient, listIds: string[]): Promise<void> {
  await client.send({ method: 'PUT', path: `${LISTS_PATH}/order`, body: { listIds } });
}

/** Appends the business unless the list has it. Fails with `business_not_approved` or `list_full`. */
export async function addCuratedBusiness(client: ApiClient, listId: string, businessId: string): Promise<void> {
  await client.send({ method: 'PUT', path: `${LISTS_PATH}/${listId}/businesses/${businessId}` });
}

export async function removeCuratedBusiness(client: ApiClient, listId: string, businessId: string): Promise<void> {
  await client.send({ method: 'DELETE', path: `${LISTS_PATH}/${listId}/businesses/${businessId}` });
}

/** Fails with `stale_order` unless `businessIds` holds every business of the list exactly once. */
export async function orderCuratedBusinesses(client: ApiClient, listId: string, businessIds: string[]): Promise<void> {
  await client.send({ method: 'PUT', path: `${LISTS_PATH}/${listId}/order`, body: { businessIds } });
}
