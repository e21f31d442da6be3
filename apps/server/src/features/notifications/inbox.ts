import {
  MAX_UNREAD_COUNT,
  type Notification,
  type NotificationPage,
  type NotificationType,
} from '@halal/contracts/notifications';
import { getOnlyRow, queryRows, type Database } from '../../infrastructure/database.ts';
import { NotFoundError } from '../../infrastructure/http-errors.ts';
import { fetchNewestFirst, mapPage } from '../../infrastructure/paging.ts';

interface NotificationRow {
  id: string;
  user_id: string;
  type: NotificationType;
  title: string;
  body: string;
  subject_id: string;
  is_read: boolean;
  created_at: Date;
}

function toNotification(row: NotificationRow): Notification {
  return {
    id: row.id,
    type: row.type,
    title: row.title,
    body: row.body,
    subjectId: row.subject_id,
    isRead: row.is_read,
    createdAt: row.created_at.toISOString(),
  };
}

async function countUnread(database: Database, userId: string): Promise<number> {
  const rows = await queryRows<{ count: number }>(
    database,
    `select count(*) from (select from notifications where user_id = :userId and not is_read limit :limit) as unread`,
    { userId, limit: MAX_UNREAD_COUNT },
  );
  return getOnlyRow(rows).count;
}

export async function loadInbox(
  database: Database,
  userId: string,
  cursor: string | undefined,
): Promise<NotificationPage> {
  const query = database('notifications').where({ user_id: userId });
  const page = await fetchNewestFirst<NotificationRow>(query, 'notifications', cursor);
  return { ...mapPage(page, toNotification), unreadCount: await countUnread(database, userId) };
}

export async function markRead(database: Database, userId: string, notificationId: string): Promise<void> {
  const rowCount = await database<NotificationRow>('notifications')
    .where({ id: notificationId, user_id: userId })
    .update({ is_read: true });
  if (rowCount === 0) throw new NotFoundError('Notification', notificationId);
}

/** Marks the notification `throughId` and all older ones. */
export async function markReadThrough(database: Database, userId: string, throughId: string): Promise<void> {
  const newestRow = await database<NotificationRow>('notifications')
    .where({ id: throughId, user_id: userId })
    .first('created_at');
  if (!newestRow) throw new NotFoundError('Notification', throughId);

  await database<NotificationRow>('notifications')
    .where({ user_id: userId })
    .whereRaw('not is_read')
    .where('created_at', '<=', newestRow.created_at)
    .update({ is_read: true });
}
