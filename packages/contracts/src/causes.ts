import { z } from 'zod';
import type { ApiClient } from './client.ts';
import { createPageSchema, idSchema, timestampSchema, type Page, type RequestOptions } from './common.ts';

export const causeSchema = z.object({
  id: idSchema,
  title: z.string(),
  description: z.string(),
  photo: z.string().nullable(),
  currency: z.string(),
  goalMinor: z.int(),
  /** May exceed `goalMinor`. */
  raisedMinor: z.int(),
  donationCount: z.int(),
  isActive: z.boolean(),
  createdAt: timestampSchema,
});
export type Cause = z.infer<typeof causeSchema>;

export const causePageSchema = createPageSchema(causeSchema);

const periodTotalSchema = z.object({ totalMinor: z.int(), donationCount: z.int() });

/** The user's succeeded donations. Refunded ones are excluded. */
export const contributionsSchema = periodTotalSchema.extend({
  currency: z.string(),
  causeCount: z.int(),
  /** The last 12 months as `YYYY-MM`, oldest first, including those without a donation. */
  months: z.array(periodTotalSchema.extend({ month: z.string() })),
  /** The years with a donation, newest first. */
  years: z.array(periodTotalSchema.extend({ year: z.int() })),
  /** Largest total first. */
  causes: z.array(periodTotalSchema.extend({ id: idSchema, title: z.string(), photo: z.string().nullable() })),
});
export type Contributions = z.infer<typeof contributionsSchema>;

/** Active causes, newest first. Needs no token. */
export function listCauses(client: ApiClient, { cursor, signal }: RequestOptions = {}): Promise<Page<Cause>> {
  return client.request(causePageSchema, { method: 'GET', path: '/causes', query: { cursor }, signal });
}

/** Also returns an inactive cause, since receipts link to it. Needs no token. */
export function getCause(client: ApiClient, id: string): Promise<Cause> {
  return client.request(causeSchema, { method: 'GET', path: `/causes/${id}` });
}

/** `timeZone` is the device's IANA time zone, which decides where months and years begin. The default is UTC. */
export function getContributions(client: ApiClient, timeZone?: string): Promise<Contributions> {
  return client.request(contributionsSchema, { method: 'GET', path: '/me/contributions', query: { timeZone } });
}
