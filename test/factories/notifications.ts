import { randomUUID } from 'node:crypto';
import { createNotification } from '@halal/server/features/notifications/service';

/** Stores a notification for `user`, one millisecond after the previous one so that their order is defined. */
export async function notifyUser(server, user, content = {}) {
  server.clock.advanceTime(1);
  await createNotification(server.context, server.database, {
    userId: user.id,
    type: 'deal',
    title: 'New deal at Olive Grill',
    body: 'Free tea with any grill',
    subjectId: randomUUID(),
    ...content,
  });
}
