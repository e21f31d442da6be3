import { DEAL_STATES, type DealState } from '@halal/domain/deals';
import { z } from 'zod';
import type { ApiClient } from './client.ts';
import {
  createPageSchema,
  idSchema,
  localDateSchema,
  pageQuerySchema,
  toIdempotencyHeaders,
  type Page,
  type RequestOptions,
} from './common.ts';
import { photoPathSchema } from './uploads.ts';

export const MAX_DEAL_DESCRIPTION_LENGTH = 500;

export const dealBodySchema = z
  .object({
    title: z.string().trim().min(1, 'Give the deal a title.').max(80, 'Use at most 80 characters.'),
    description: z
      .string()
      .trim()
      .min(1, 'Say what customers get.')
      .max(MAX_DEAL_DESCRIPTION_LENGTH, `Use at most ${MAX_DEAL_DESCRIPTION_LENGTH} characters.`),
    startsOn: localDateSchema,
    endsOn: localDateSchema,
    code: z
      .string()
      .trim()
      .min(1, 'Enter a code, or leave this empty.')
      .max(24, 'Use at most 24 characters.')
      .nullable(),
    photo: photoPathSchema.nullable(),
    isPublished: z.boolean(),
  })
  .refine(({ startsOn, endsOn }) => startsOn <= endsOn, {
    message: "The last day can't be before the first.",
    path: ['endsOn'],
  });
export type DealBody = z.infer<typeof dealBodySchema>;

export const dealParamsSchema = z.object({ id: idSchema, dealId: idSchema });
export const dealQuerySchema = pageQuerySchema.extend({ state: z.enum(DEAL_STATES).optional() });

export const dealSchema = z.object({
  id: idSchema,
  businessId: idSchema,
  title: z.string(),
  description: z.string(),
  startsOn: localDateSchema,
  endsOn: localDateSchema,
  code: z.string().nullable(),
  photo: z.string().nullable(),
  isPublished: z.boolean(),
  /** An administrator unpublished it. Its text or photo must change before it is published again. */
  isTakenDown: z.boolean(),
  state: z.enum(DEAL_STATES),
});
export type Deal = z.infer<typeof dealSchema>;
export const dealPageSchema = createPageSchema(dealSchema);

/** Identifies a deal within its business. */
export type DealReference = Pick<Deal, 'id' | 'businessId'>;

function getDealPath({ id, businessId }: DealReference): string {
  return `/owner/businesses/${businessId}/deals/${id}`;
}

export function listDeals(
  client: ApiClient,
  businessId: string,
  { state, cursor, signal }: RequestOptions & { state?: DealState } = {},
): Promise<Page<Deal>> {
  const path = `/owner/businesses/${businessId}/deals`;
  return client.request(dealPageSchema, { method: 'GET', path, query: { state, cursor }, signal });
}

export function createDeal(
  client: ApiClient,
  businessId: string,
  body: DealBody,
  idempotencyKey?: string,
): Promise<Deal> {
  const path = `/owner/businesses/${businessId}/deals`;
  return client.request(dealSchema, { method: 'POST', path, body, headers: toIdempotencyHeaders(idempotencyKey) });
}

export function getDeal(client: ApiClient, deal: DealReference): Promise<Deal> {
  return client.request(dealSchema, { method: 'GET', path: getDealPath(deal) });
}

export function updateDeal(client: ApiClient, deal: DealReference, body: DealBody): Promise<Deal> {
  return client.request(dealSchema, { method: 'PUT', path: getDealPath(deal), body });
}

export function publishDeal(client: ApiClient, deal: DealReference): Promise<Deal> {
  return client.request(dealSchema, { method: 'POST', path: `${getDealPath(deal)}/publish` });
}

export function unpublishDeal(client: ApiClient, deal: DealReference): Promise<Deal> {
  return client.request(dealSchema, { method: 'POST', path: `${getDealPath(deal)}/unpublish` });
}

export async function deleteDeal(client: ApiClient, deal: DealReference): Promise<void> {
  await client.send({ method: 'DELETE', path: getDealPath(deal) });
}
