import { z } from 'zod';
import type { ApiClient } from './client.ts';
import { idSchema, toIdempotencyHeaders } from './common.ts';

const MIN_FEEDBACK_LENGTH = 10;
export const MAX_FEEDBACK_LENGTH = 2000;

const FEEDBACK_TOPICS = ['bug', 'idea', 'businessInfo'] as const;
export const feedbackTopicSchema = z.enum(FEEDBACK_TOPICS, 'Choose a topic.');
export type FeedbackTopic = z.infer<typeof feedbackTopicSchema>;

const BUSINESS_PROBLEMS = ['closed', 'notHalal', 'wrongDetails'] as const;
export const businessProblemSchema = z.enum(BUSINESS_PROBLEMS, 'Choose what is wrong.');
export type BusinessProblem = z.infer<typeof businessProblemSchema>;

export const feedbackMessageSchema = z
  .string()
  .trim()
  .min(MIN_FEEDBACK_LENGTH, 'Write at least 10 characters.')
  .max(MAX_FEEDBACK_LENGTH, 'Use at most 2,000 characters.');

export const createFeedbackBodySchema = z
  .object({
    topic: feedbackTopicSchema,
    message: feedbackMessageSchema,
    /** Links the feedback to a listing. */
    report: z.object({ businessId: idSchema, problem: businessProblemSchema }).optional(),
  })
  .refine(({ topic, report }) => !report || topic === 'businessInfo', {
    message: 'A report about a listing has the topic businessInfo.',
    path: ['topic'],
  });
export type CreateFeedbackBody = z.infer<typeof createFeedbackBodySchema>;

export async function sendFeedback(
  client: ApiClient,
  body: CreateFeedbackBody,
  idempotencyKey?: string,
): Promise<void> {
  await client.send({ method: 'POST', path: '/feedback', body, headers: toIdempotencyHeaders(idempotencyKey) });
}
