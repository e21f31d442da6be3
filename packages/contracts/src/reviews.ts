import { z } from 'zod';
import { halalStatusSchema } from './businesses.ts';
import { localDateSchema, pageQuerySchema } from './common.ts';
import { evidencePathSchema } from './uploads.ts';

// What applications and listing changes share: both wait for an administrator's review.

export const REVIEW_STATUSES = ['submitted', 'inReview', 'approved', 'rejected'] as const;
export const reviewStatusSchema = z.enum(REVIEW_STATUSES);
export type ReviewStatus = z.infer<typeof reviewStatusSchema>;

export const OPEN_REVIEW_STATUSES: readonly string[] = ['submitted', 'inReview'];

export function isAwaitingDecision(status: string): boolean {
  return OPEN_REVIEW_STATUSES.includes(status);
}

/** `open` selects both `submitted` and `inReview`. Without `status`, every item is listed. */
export const reviewQuerySchema = pageQuerySchema.extend({ status: z.enum(['open', ...REVIEW_STATUSES]).optional() });
export type ReviewQuery = z.infer<typeof reviewQuerySchema>;

export const MAX_EVIDENCE_COUNT = 5;

export const evidenceListSchema = z
  .array(evidencePathSchema)
  .max(MAX_EVIDENCE_COUNT, `Add at most ${MAX_EVIDENCE_COUNT} documents.`);

export const certificateSchema = z.object({
  certifier: z.string().trim().min(1, 'Enter the certifier.').max(120, 'Use at most 120 characters.').nullable(),
  certificateNumber: z.string().trim().min(1).max(60, 'Use at most 60 characters.').nullable(),
  certificateExpiresOn: localDateSchema.nullable(),
});

/** The status that an administrator gives a listing. The certificate fields are ignored unless it is `certified`. */
export const halalDecisionSchema = certificateSchema
  .extend({ halalStatus: halalStatusSchema })
  .refine(({ halalStatus, certifier }) => halalStatus !== 'certified' || certifier !== null, {
    message: 'Enter the certifier.',
    path: ['certifier'],
  });
export type HalalDecision = z.infer<typeof halalDecisionSchema>;

export const rejectionBodySchema = z.object({
  note: z.string().trim().min(1, 'Say what needs to change.').max(1000, 'Use at most 1,000 characters.'),
});
export type RejectionBody = z.infer<typeof rejectionBodySchema>;

export const submitterSchema = z.object({ displayName: z.string().nullable(), email: z.string() });
export type Submitter = z.infer<typeof submitterSchema>;
