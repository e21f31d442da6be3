import { z } from 'zod';
import {
  addressSchema,
  businessNameSchema,
  businessProfileSchema,
  businessStatusSchema,
  categorySchema,
  cuisinesSchema,
  halalDetailsSchema,
  halalStatusSchema,
  MAX_BUSINESS_PHOTO_COUNT,
  phoneSchema,
  websiteSchema,
} from './businesses.ts';
import type { ApiClient } from './client.ts';
import {
  createPageSchema,
  hasSupportedMagnitude,
  localDateSchema,
  pageQuerySchema,
  timestampSchema,
  type Page,
} from './common.ts';
import { openingHoursSchema } from './opening-hours.ts';
import { certificateSchema } from './reviews.ts';
import { photoPathSchema } from './uploads.ts';

const BASE_PATH = '/admin/api/businesses';

export const CERTIFICATE_WARNING_DAY_COUNT = 30;

const adminBusinessSchema = businessProfileSchema.extend({
  status: businessStatusSchema,
  ownerEmail: z.string().nullable(),
  acceptsPayments: z.boolean(),
  openReportCount: z.int(),
  /** Why an import flagged the listing for review. */
  reviewReason: z.string().nullable(),
  createdAt: timestampSchema,
});
export type AdminBusiness = z.infer<typeof adminBusinessSchema>;
const adminBusinessPageSchema = createPageSchema(adminBusinessSchema);

/** `expiring` and `expired` refer to the certificate, and are ordered by its expiry date. */
export const businessViewSchema = z.enum(['all', 'reported', 'flagged', 'expiring', 'expired']);
export type BusinessView = z.infer<typeof businessViewSchema>;

export const adminBusinessesQuerySchema = pageQuerySchema.extend({
  /** An id, or the beginnings of words in the name. */
  search: z.string().trim().max(100).optional(),
  status: businessStatusSchema.optional(),
  view: businessViewSchema.default('all'),
});
export type AdminBusinessesQuery = z.input<typeof adminBusinessesQuerySchema>;

function createCoordinateSchema(limitDegrees: number): z.ZodNumber {
  const message = `Enter a number from −${limitDegrees} to ${limitDegrees}.`;
  return z
    .number(message)
    .min(-limitDegrees, message)
    .max(limitDegrees, message)
    .refine(hasSupportedMagnitude, message);
}

const typedPositionSchema = z.object({ lat: createCoordinateSchema(90), lng: createCoordinateSchema(180) });

const businessFieldsSchema = z.object({
  name: businessNameSchema,
  category: categorySchema,
  cuisines: cuisinesSchema,
  address: addressSchema.nullable(),
  ...typedPositionSchema.shape,
  phone: phoneSchema.nullable(),
  website: websiteSchema.nullable(),
  halalStatus: halalStatusSchema,
  isMuslimOwned: z.boolean(),
  ...certificateSchema.shape,
  ...halalDetailsSchema.shape,
  checkedOn: localDateSchema.nullable(),
  hours: openingHoursSchema.nullable(),
  photos: z
    .array(photoPathSchema)
    .max(MAX_BUSINESS_PHOTO_COUNT)
    .refine((paths) => new Set(paths).size === paths.length, 'Add each photo once.'),
});

export const businessBodySchema = businessFieldsSchema.refine(
  ({ halalStatus, certifier }) => halalStatus !== 'certified' || certifier !== null,
  { message: 'Name the certifier.', path: ['certifier'] },
);
export type BusinessBody = z.infer<typeof businessBodySchema>;

export const businessEditBodySchema = businessFieldsSchema.partial();
export type BusinessEditBody = z.infer<typeof businessEditBodySchema>;

export const suspensionBodySchema = z.object({
  /** The owner reads it. */
  reason: z.string().trim().min(1, 'Say why it is suspended.').max(300, 'Use at most 300 characters.'),
});
export type SuspensionBody = z.infer<typeof suspensionBodySchema>;

export function listAdminBusinesses(client: ApiClient, query: AdminBusinessesQuery = {}): Promise<Page<AdminBusiness>> {
  return client.request(adminBusinessPageSchema, { method: 'GET', path: BASE_PATH, query });
}

export function getAdminBusiness(client: ApiClient, id: string): Promise<AdminBusiness> {
  return client.request(adminBusinessSchema, { method: 'GET', path: `${BASE_PATH}/${id}` });
}

/** The listing is public at once, has no owner and takes no payments. */
export function createAdminBusiness(client: ApiClient, body: BusinessBody): Promise<AdminBusiness> {
  return client.request(adminBusinessSchema, { method: 'POST', path: BASE_PATH, body });
}

/** Omitted fields keep their value. Errors: 400 `certifier_required`, 409 `business_not_listed`. */
export function editAdminBusiness(client: ApiClient, id: string, body: BusinessEditBody): Promise<AdminBusiness> {
  return client.request(adminBusinessSchema, { method: 'PATCH', path: `${BASE_PATH}/${id}`, body });
}

/** Answers 409 `already_decided` unless the status is `approved`. */
export async function suspendBusiness(client: ApiClient, id: string, body: SuspensionBody): Promise<void> {
  await client.send({ method: 'POST', path: `${BASE_PATH}/${id}/suspend`, body });
}

/** Answers 409 `already_decided` unless the status is `suspended`. */
export async function restoreBusiness(client: ApiClient, id: string): Promise<void> {
  await client.send({ method: 'POST', path: `${BASE_PATH}/${id}/restore` });
}

/** Answers 409 `already_decided` unless the listing has a `reviewReason`. */
export async function clearBusinessFlag(client: ApiClient, id: string): Promise<void> {
  await client.send({ method: 'POST', path: `${BASE_PATH}/${id}/clear-flag` });
}
