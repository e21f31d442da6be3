import { z } from 'zod';
import type { ApiClient } from './client.ts';
import { idSchema, timestampSchema, type RequestOptions } from './common.ts';

/** `unreadCount` stops here, so that a poll costs the same for every user. */
export const MAX_UNREAD_COUNT = 100;

/** Each comment names what `subjectId` holds for that type. */
export const notificationTypeSchema = z.enum([
  'paymentResult', // transaction id
  'applicationDecision', // application id
  'listingChangeDecision', // business id
  'recommendationDecision', // recommendation id
  'deal', // business id
  'dealTakenDown', // business id and deal id, joined by a slash
  'settlementPaid', // settlement id
  'settlementFailed', // settlement id
  'badgeEarned', // badge key
  'adminAlert', // transaction id
]);
export type NotificationType = z.infer<typeof notificationTypeSchema>;

export const notificationSchema = z.object({
  id: idSchema,
  type: notificationTypeSchema,
  title: z.string(),
  body: z.string(),
  subjectId: z.string(),
  isRead: z.boolean(),
  createdAt: timestampSchema,
});
export type Notification = z.infer<typeof notificationSchema>;

export const notificationPageSchema = z.object({
  items: z.array(notificationSchema),
  nextCursor: z.string().nullable(),
  unreadCount: z.int(),
});
export type NotificationPage = z.infer<typeof notificationPageSchema>;

/** `throughId` is the newest notification that the user has seen; later arrivals stay unread. */
export const markAllReadBodySchema = z.object({ throughId: idSchema });
export type MarkAllReadBody = z.infer<typeof markAllReadBodySchema>;

export function listNotifications(
  client: ApiClient,
  { cursor, signal }: RequestOptions = {},
): Promise<NotificationPage> {
  return client.request(notificationPageSchema, { method: 'GET', path: '/notifications', query: { cursor }, signal });
}

export async function markNotificationRead(client: ApiClient, notificationId: string): Promise<void> {
  await client.send({ method: 'POST', path: `/notifications/${notificationId}/read` });
}

export async function markAllNotificationsRead(client: ApiClient, body: MarkAllReadBody): Promise<void> {
  await client.send({ method: 'POST', path: '/notifications/read', body });
}
