import { z } from 'zod';

export const idSchema = z.uuid();
export const idParamsSchema = z.object({ id: idSchema });

/** An instant in ISO 8601. */
export const timestampSchema = z.iso.datetime({ offset: true });

/** A calendar date as `YYYY-MM-DD`. PostgreSQL has no year 0, so the range is bounded. */
export const localDateSchema = z.iso
  .date('Enter a valid date.')
  .refine((date) => date >= '1970-01-01', 'Enter a date from 1970 on.');

/** PostgreSQL's trigonometry raises an underflow error on smaller magnitudes. */
export function hasSupportedMagnitude(degrees: number): boolean {
  return degrees === 0 || Math.abs(degrees) >= 1e-100;
}

const degreesSchema = z.number().refine(hasSupportedMagnitude, 'expected 0 or a magnitude of at least 1e-100');

export const latSchema = degreesSchema.min(-90).max(90);
export const lngSchema = degreesSchema.min(-180).max(180);

/** A number in a query string. Unlike `z.coerce.number()`, it rejects the empty string. */
export const queryNumberSchema = z.string().trim().min(1).transform(Number).pipe(z.number());

export const idempotencyKeySchema = z.string().regex(/^[ -~]{1,255}$/, 'expected 1 to 255 printable ASCII characters');

export function toIdempotencyHeaders(idempotencyKey: string | undefined): Record<string, string> {
  return idempotencyKey === undefined ? {} : { 'idempotency-key': idempotencyKey };
}

export const pageQuerySchema = z.object({ cursor: z.string().max(500).optional() });

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Page<Item>> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

export interface RequestOptions {
  cursor?: string;
  signal?: AbortSignal;
}
