import { z } from 'zod';
import type { ApiClient } from './client.ts';
import { createPageSchema, idSchema, pageQuerySchema, timestampSchema, type Page } from './common.ts';
import { businessProblemSchema, feedbackTopicSchema } from './feedback.ts';

const adminFeedbackSchema = z.object({
  id: idSchema,
  topic: feedbackTopicSchema,
  message: z.string(),
  problem: businessProblemSchema.nullable(),
  business: z.object({ id: idSchema, name: z.string() }).nullable(),
  member: z.object({ id: idSchema, displayName: z.string().nullable(), email: z.string() }),
  resolvedAt: timestampSchema.nullable(),
  createdAt: timestampSchema,
});
export type AdminFeedback = z.infer<typeof adminFeedbackSchema>;
const adminFeedbackPageSchema = createPageSchema(adminFeedbackSchema);

export const feedbackQuerySchema = pageQuerySchema.extend({
  topic: feedbackTopicSchema.optional(),
  status: z.enum(['open', 'resolved']).optional(),
  businessId: idSchema.optional(),
});
export type FeedbackQuery = z.infer<typeof feedbackQuerySchema>;

export function listFeedback(client: ApiClient, query: FeedbackQuery = {}): Promise<Page<AdminFeedback>> {
  return client.request(adminFeedbackPageSchema, { method: 'GET', path: '/admin/api/feedback', query });
}

export async function resolveFeedback(client: ApiClient, id: string): Promise<void> {
  await client.send({ method: 'POST', path: `/admin/api/feedback/${id}/resolve` });
}
