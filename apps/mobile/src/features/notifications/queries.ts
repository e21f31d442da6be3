import {
  listNotifications,
  markAllNotificationsRead,
  markNotificationRead,
  type Notification,
  type NotificationPage,
} from '@halal/contracts/notifications';
import { invalidateResources } from '../../data/invalidation.ts';
import { useApiQuery, usePagedQuery, type PagedQuery, type Query } from '../../data/queries.ts';
import { useUserScope, type UserScope } from '../../data/scope.ts';

/** The first page and the unread count. */
export function useLatestNotifications(pollIntervalMs?: number): Query<NotificationPage> {
  const { userId } = useUserScope();
  return useApiQuery(userId ? ['notifications', 'latest'] : null, listNotifications, { pollIntervalMs });
}

export function useInbox(): PagedQuery<Notification> {
  return usePagedQuery(['notifications', 'inbox'], listNotifications, { isPersisted: true });
}

/** Never rejects: opening the subject matters more, and after a failure the notification just stays unread. */
export async function markRead(scope: UserScope, notificationId: string): Promise<void> {
  await markNotificationRead(scope.client, notificationId).catch(() => undefined);
  invalidateResources(scope, ['notifications']);
}

export async function markAllRead(scope: UserScope, throughId: string): Promise<void> {
  await markAllNotificationsRead(scope.client, { throughId });
  invalidateResources(scope, ['notifications']);
}
