import type { OpeningHours } from '@halal/domain/opening-hours';
import { MINUTES_PER_DAY } from '@halal/domain/time';
import { z } from 'zod';
import { localDateSchema } from './common.ts';

export const MAX_INTERVALS_PER_DAY = 6;
export const MAX_OVERRIDE_COUNT = 30;

const intervalSchema = z
  .object({
    opensAt: z
      .int()
      .min(0)
      .max(MINUTES_PER_DAY - 1),
    closesAt: z.int(),
  })
  .refine(
    ({ opensAt, closesAt }) => closesAt > opensAt && closesAt <= opensAt + MINUTES_PER_DAY,
    'Closing time must be within 24 hours after opening time.',
  );

const dayIntervalsSchema = z.array(intervalSchema).max(MAX_INTERVALS_PER_DAY);

const hoursOverrideSchema = z
  .object({
    startsOn: localDateSchema,
    endsOn: localDateSchema,
    label: z.string().trim().min(1, 'Name these dates, such as Ramadan.').max(40, 'Use at most 40 characters.'),
    intervals: dayIntervalsSchema,
  })
  .refine(({ startsOn, endsOn }) => startsOn <= endsOn, {
    message: "The last day can't be before the first.",
    path: ['endsOn'],
  });

export const openingHoursSchema: z.ZodType<OpeningHours, OpeningHours> = z.object({
  weekly: z.array(dayIntervalsSchema).length(7),
  overrides: z.array(hoursOverrideSchema).max(MAX_OVERRIDE_COUNT),
});
