import { addressSchema } from '@halal/contracts/businesses';
import { createRecommendationBodySchema, positionSchema } from '@halal/contracts/recommendations';
import type { Control } from 'react-hook-form';
import { z } from 'zod';

/** The form always sends a position, since the member has seen the pin on the map. */
export const recommendationFormSchema = createRecommendationBodySchema.extend({
  address: z
    .string()
    .transform((text) => text.trim() || undefined)
    .pipe(addressSchema.optional()),
  position: positionSchema,
});

type RecommendationFormValues = z.input<typeof recommendationFormSchema>;
export type RecommendationFormControl = Control<
  RecommendationFormValues,
  unknown,
  z.output<typeof recommendationFormSchema>
>;
