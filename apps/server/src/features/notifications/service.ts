import type { NotificationType } from '@halal/contracts/notifications';
import type { Context } from '../../infrastructure/context.ts';
import type { Database } from '../../infrastructure/database.ts';

/** `title` and `body` are shown to the user as they are. */
export interface NotificationContent {
  type: NotificationType;
  title: string;
  body: string;
  subjectId: string;
}

/** Stores one notification for each of `userIds` in one statement. Deleted users are skipped. */
export async function createNotifications(
  context: Context,
  transaction: Database,
  { userIds, type, title, body, subjectId }: NotificationContent & { userIds: string[] },
): Promise<void> {
  // The lock waits for a concurrent account deletion and then skips that user, where the foreign key would fail.
  await transaction.raw(
    `insert into notifications (user_id, type, title, body, subject_id, created_at)
     select id, :type, :title, :body, :subjectId, :createdAt
     from users where id = any(:userIds) for key share`,
    { userIds, type, title, body, subjectId, createdAt: context.clock.now() },
  );
}

export async function createNotification(
  context: Context,
  transaction: Database,
  { userId, ...content }: NotificationContent & { userId: string },
): Promise<void> {
  await createNotifications(context, transaction, { ...content, userIds: [userId] });
}
