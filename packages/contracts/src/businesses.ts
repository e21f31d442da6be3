import { HALAL_STATUSES } from '@halal/domain/halal-status';
import { z } from 'zod';
import { idSchema, latSchema, lngSchema, localDateSchema } from './common.ts';
import { openingHoursSchema } from './opening-hours.ts';

export const CATEGORIES = ['restaurant', 'cafe', 'grocery', 'fashion', 'services', 'other'] as const;
export const categorySchema = z.enum(CATEGORIES, 'Choose a category.');
export type Category = z.infer<typeof categorySchema>;

export const halalStatusSchema = z.enum(HALAL_STATUSES, 'Choose a halal status.');

export const businessStatusSchema = z.enum(['draft', 'pending', 'approved', 'rejected', 'suspended']);
export type BusinessStatus = z.infer<typeof businessStatusSchema>;

export const menuScopeSchema = z.enum(['whole', 'partial']);
export type MenuScope = z.infer<typeof menuScopeSchema>;

export const MAX_BUSINESS_PHOTO_COUNT = 10;
export const MAX_CUISINE_COUNT = 10;
export const MAX_CUISINE_LENGTH = 40;

// Input rules, shared by recommendations, applications, the listing editor, the console and the importer.
export const businessNameSchema = z.string().trim().min(1, 'Enter the name.').max(120, 'Use at most 120 characters.');
export const addressSchema = z.string().trim().min(1, 'Enter the address.').max(300, 'Use at most 300 characters.');
export const cuisinesSchema = z
  .array(z.string().trim().min(1).max(MAX_CUISINE_LENGTH, 'Use at most 40 characters.'))
  .max(MAX_CUISINE_COUNT, 'Choose at most 10 cuisines.');
export const phoneSchema = z
  .string()
  .trim()
  .regex(/^\+?[\d\s().-]{6,25}$/, 'Enter a phone number, like +44 20 7946 0000.');
export const websiteSchema = z
  .url({ protocol: /^https?$/, error: 'Enter a web address that starts with https://.' })
  .max(300, 'Use at most 300 characters.');

/** What a card or a row shows. */
export const businessSummarySchema = z.object({
  id: idSchema,
  name: z.string(),
  category: categorySchema,
  cuisines: z.array(z.string()),
  /** The status in effect today: a business whose certificate has expired is `declared`. */
  halalStatus: halalStatusSchema,
  isCertificateExpired: z.boolean(),
  isDeclaredByOwner: z.boolean(),
  isMuslimOwned: z.boolean(),
  lat: latSchema,
  lng: lngSchema,
  address: z.string().nullable(),
  timeZone: z.string(),
  hours: openingHoursSchema.nullable(),
  coverPhoto: z.string().nullable(),
  /** False for a suspended business, which only saved places and receipts still show. */
  isAvailable: z.boolean(),
});
export type BusinessSummary = z.infer<typeof businessSummarySchema>;

/** Null means unknown. */
export const halalDetailsSchema = z.object({
  menuScope: menuScopeSchema.nullable(),
  servesAlcohol: z.boolean().nullable(),
  isHandSlaughtered: z.boolean().nullable(),
  hasPrayerSpace: z.boolean().nullable(),
});

/** Every public field of a business. */
export const businessProfileSchema = businessSummarySchema.extend({
  ...halalDetailsSchema.shape,
  photos: z.array(z.string()),
  certifier: z.string().nullable(),
  certificateNumber: z.string().nullable(),
  certificateExpiresOn: localDateSchema.nullable(),
  checkedOn: localDateSchema.nullable(),
  phone: z.string().nullable(),
  website: z.string().nullable(),
  sourceAttribution: z.string().nullable(),
  hasOwner: z.boolean(),
});
export type BusinessProfile = z.infer<typeof businessProfileSchema>;
