import { addressSchema } from '@halal/contracts/businesses';
import { createRecommendationBodySchema, positionSchema } from '@halal/contracts/recommendations';
import type { Control, FieldErrors } from 'react-hook-form';
import { z } from 'zod';

/** The form always sends a position, since the member has seen the pin on the map. */
export const recommendationFormSchema = createRecommendationBodySchema.extend({
  address: z
    .string()
    .transform((text) => text.trim() || undefined)
    .pipe(addressSchema.optional()),
  position: positionSchema,
});

export type RecommendationFormValues = z.input<typeof recommendationFormSchema>;
export type RecommendationFormControl = Control<
  RecommendationFormValues,
  unknown,
  z.output<typeof recommendationFormSchema>
>;

const FIELD_LABELS: [keyof RecommendationFormValues, string][] = [
  ['name', 'name'],
  ['category', 'category'],
  ['halalClaim', 'halal status'],
  ['address', 'address'],
  ['position', 'position on the map'],
  ['note', 'note'],
];

/** The form is longer than the screen, so the footer names the fields to look at. */
export function summarizeErrors(errors: FieldErrors<RecommendationFormValues>): string | null {
  const labels = FIELD_LABELS.filter(([name]) => errors[name]).map(([, label]) => label);
  return labels.length > 0 ? `Please check: ${labels.join(', ')}.` : null;
}
