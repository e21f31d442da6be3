import { randomUUID } from 'node:crypto';
import { listNotifications, markAllNotificationsRead, markNotificationRead } from '@halal/contracts/notifications';
import { DAY_MS } from '@halal/domain/time';
import { expect, test } from 'vitest';
import { notifyUser } from '../../../../../test/factories/notifications.ts';
import { setUpTestServer } from '../../../../../test/harness/vitest-server.ts';
import { purgeOldNotifications } from './jobs.ts';
import { createNotifications } from './service.ts';

const server = await setUpTestServer();

const DEAL = { type: 'deal', title: 'New deal', body: 'Free tea', subjectId: randomUUID() };

async function notifyRepeatedly(member, notificationCount) {
  for (let index = 0; index < notificationCount; index += 1) await notifyUser(server, member, { title: `${index}` });
}

test('GET /notifications answers 401 without a token', async () => {
  await expect(listNotifications(server.guestClient)).rejects.toMatchObject({ status: 401 });
});

test('a new notification is listed as unread with its subject', async () => {
  const member = await server.createMember();

  await notifyUser(server, member, DEAL);

  expect(await listNotifications(member.client)).toMatchObject({ items: [{ ...DEAL, isRead: false }], unreadCount: 1 });
});

test('the notifications of another user are not listed', async () => {
  const member = await server.createMember();
  await notifyUser(server, await server.createMember());

  expect(await listNotifications(member.client)).toEqual({ items: [], nextCursor: null, unreadCount: 0 });
});

test('pages list every notification once, newest first', async () => {
  const member = await server.createMember();
  await notifyRepeatedly(member, 25);

  const firstPage = await listNotifications(member.client);
  const secondPage = await listNotifications(member.client, { cursor: firstPage.nextCursor });

  const titles = [...firstPage.items, ...secondPage.items].map((item) => item.title);
  expect(titles).toEqual(Array.from({ length: 25 }, (_, index) => `${24 - index}`));
});

test('unreadCount stops at 100', async () => {
  const member = await server.createMember();
  await notifyRepeatedly(member, 101);

  expect((await listNotifications(member.client)).unreadCount).toBe(100);
});

test('markNotificationRead marks only that notification', async () => {
  const member = await server.createMember();
  await notifyRepeatedly(member, 2);
  const [newest] = (await listNotifications(member.client)).items;

  await markNotificationRead(member.client, newest.id);

  expect(await listNotifications(member.client)).toMatchObject({
    items: [{ isRead: true }, { isRead: false }],
    unreadCount: 1,
  });
});

test('markAllNotificationsRead leaves notifications after throughId unread', async () => {
  const member = await server.createMember();
  await notifyRepeatedly(member, 2);
  const [newestSeen] = (await listNotifications(member.client)).items;
  await notifyUser(server, member);

  await markAllNotificationsRead(member.client, { throughId: newestSeen.id });

  const { items } = await listNotifications(member.client);
  expect(items.map((item) => item.isRead)).toEqual([false, true, true]);
});

test.each([
  ['markNotificationRead', (client, id) => markNotificationRead(client, id)],
  ['markAllNotificationsRead', (client, id) => markAllNotificationsRead(client, { throughId: id })],
])('%s answers 404 for a notification of another user', async (_name, sendRequest) => {
  const recipient = await server.createMember();
  await notifyUser(server, recipient);
  const [notification] = (await listNotifications(recipient.client)).items;
  const otherMember = await server.createMember();

  await expect(sendRequest(otherMember.client, notification.id)).rejects.toMatchObject({ status: 404 });
});

test('createNotifications notifies every existing user and skips deleted ones', async () => {
  const userIds = [(await server.createMember()).id, (await server.createMember()).id];

  await createNotifications(server.context, server.database, { ...DEAL, userIds: [...userIds, randomUUID()] });

  expect(new Set(await server.database('notifications').pluck('user_id'))).toEqual(new Set(userIds));
});

test('purgeOldNotifications deletes only notifications older than 90 days', async () => {
  const member = await server.createMember();
  await notifyUser(server, member, { title: 'Old' });
  server.clock.advanceTime(2 * DAY_MS);
  await notifyUser(server, member, { title: 'Recent' });
  server.clock.advanceTime(89 * DAY_MS);

  await purgeOldNotifications(server.context);

  expect(await server.database('notifications').pluck('title')).toEqual(['Recent']);
});
