import { z } from 'zod';
import {
  addressSchema,
  businessNameSchema,
  businessProfileSchema,
  categorySchema,
  cuisinesSchema,
  halalDetailsSchema,
  halalStatusSchema,
  MAX_BUSINESS_PHOTO_COUNT,
  phoneSchema,
  websiteSchema,
} from './businesses.ts';
import type { ApiClient } from './client.ts';
import { idSchema, latSchema, lngSchema, timestampSchema } from './common.ts';
import { openingHoursSchema } from './opening-hours.ts';
import { payoutDetailsSchema } from './payout-details.ts';
import { certificateSchema, evidenceListSchema, REVIEW_STATUSES } from './reviews.ts';
import { photoPathSchema } from './uploads.ts';

export const identitySchema = z.object({
  name: businessNameSchema,
  category: categorySchema,
  cuisines: cuisinesSchema,
});
export type Identity = z.infer<typeof identitySchema>;

export const locationSchema = z.object({ address: addressSchema, lat: latSchema, lng: lngSchema });
export type ListingLocation = z.infer<typeof locationSchema>;

/** An owner cannot claim `certified`: they name their certificate, and an administrator checks it. */
export const halalClaimSchema = z.object({
  halalStatus: z.enum(['declared', 'muslimOwned'], 'Choose what describes your business.'),
  isMuslimOwned: z.boolean(),
  ...halalDetailsSchema.shape,
  ...certificateSchema.shape,
});
export type HalalClaim = z.infer<typeof halalClaimSchema>;

/** People type `example.com`, without a scheme. */
const typedWebsiteSchema = z
  .string()
  .trim()
  .overwrite((text) => (/^[^\s:/]+\.[^\s:]+$/.test(text) ? `https://${text}` : text))
  .pipe(websiteSchema);

export const contactSchema = z.object({ phone: phoneSchema, website: typedWebsiteSchema.nullable() });
export type Contact = z.infer<typeof contactSchema>;

export const hoursSchema = z.object({ hours: openingHoursSchema.nullable() });
export type ListingHours = z.infer<typeof hoursSchema>;

export const photosSchema = z.object({
  photos: z
    .array(photoPathSchema)
    .max(MAX_BUSINESS_PHOTO_COUNT, `Add at most ${MAX_BUSINESS_PHOTO_COUNT} photos.`)
    .refine((paths) => new Set(paths).size === paths.length, 'Add each photo once.'),
});

/** The fields that change at once. It is strict, so that a field that needs review is refused instead of ignored. */
export const listingEditBodySchema = z
  .strictObject({ ...contactSchema.shape, ...hoursSchema.shape, ...photosSchema.shape })
  .partial();
export type ListingEditBody = z.infer<typeof listingEditBodySchema>;

export const halalChangeSchema = halalClaimSchema.extend({ evidence: evidenceListSchema });

export const listingChangeKindSchema = z.enum(['name', 'location', 'halal', 'payout']);
export type ListingChangeKind = z.infer<typeof listingChangeKindSchema>;

export const listingChangeBodySchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('name'), values: identitySchema }),
  z.object({ kind: z.literal('location'), values: locationSchema }),
  z.object({ kind: z.literal('halal'), values: halalClaimSchema, evidence: evidenceListSchema }),
  z.object({ kind: z.literal('payout'), values: payoutDetailsSchema }),
]);
export type ListingChangeBody = z.infer<typeof listingChangeBodySchema>;

export const listingChangeParamsSchema = z.object({ id: idSchema, changeId: idSchema });

/** The fields that a change of one kind covers. The keys are those of `BusinessProfile`. */
const reviewedValuesSchema = businessProfileSchema
  .pick({
    name: true,
    category: true,
    cuisines: true,
    address: true,
    lat: true,
    lng: true,
    isMuslimOwned: true,
    menuScope: true,
    servesAlcohol: true,
    isHandSlaughtered: true,
    hasPrayerSpace: true,
    certifier: true,
    certificateNumber: true,
    certificateExpiresOn: true,
  })
  .extend({ halalStatus: halalStatusSchema, maskedPayoutAccount: z.string().nullable() })
  .partial();
export type ReviewedValues = z.infer<typeof reviewedValuesSchema>;

export const listingChangeSchema = z.object({
  id: idSchema,
  businessId: idSchema,
  kind: listingChangeKindSchema,
  /** `withdrawn`: the owner cancelled it, or replaced it with a newer change of the same kind. */
  status: z.enum([...REVIEW_STATUSES, 'withdrawn']),
  /** The listing's current values while the change is open, and afterwards those at the time of the decision. */
  oldValues: reviewedValuesSchema,
  newValues: reviewedValuesSchema,
  evidence: z.array(z.string()),
  reviewerNote: z.string().nullable(),
  submittedAt: timestampSchema,
  decidedAt: timestampSchema.nullable(),
});
export type ListingChange = z.infer<typeof listingChangeSchema>;

const listingSchema = z.object({
  business: businessProfileSchema,
  maskedPayoutAccount: z.string().nullable(),
  /** The latest change of each kind, if it is open or was rejected. */
  changes: z.array(listingChangeSchema),
});
export type Listing = z.infer<typeof listingSchema>;

export function getListing(client: ApiClient, businessId: string): Promise<Listing> {
  return client.request(listingSchema, { method: 'GET', path: `/owner/businesses/${businessId}/listing` });
}

export function editListing(client: ApiClient, businessId: string, body: ListingEditBody): Promise<Listing> {
  return client.request(listingSchema, { method: 'PATCH', path: `/owner/businesses/${businessId}/listing`, body });
}

export function submitListingChange(client: ApiClient, businessId: string, body: ListingChangeBody): Promise<Listing> {
  const path = `/owner/businesses/${businessId}/listing/changes`;
  return client.request(listingSchema, { method: 'POST', path, body });
}

/** Withdraws an open change, or dismisses a rejected one. */
export function withdrawListingChange(client: ApiClient, businessId: string, changeId: string): Promise<Listing> {
  const path = `/owner/businesses/${businessId}/listing/changes/${changeId}`;
  return client.request(listingSchema, { method: 'DELETE', path });
}
