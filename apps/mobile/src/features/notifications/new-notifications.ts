import type { Notification } from '@halal/contracts/notifications';
import type { KeyValueStorage } from '../../device/services.ts';

const KNOWN_IDS_KEY = 'known-notification-ids';

/** Several pages, so that a slow response with an older first page finds its items known. */
const MAX_KNOWN_ID_COUNT = 100;

/**
 * Returns the unread items of `firstPage` that no earlier call has seen, and remembers them. The first call for a
 * session returns none, so a new device is not flooded. It compares ids, since rows can commit out of time order.
 */
export function takeNewNotifications(storage: KeyValueStorage, firstPage: Notification[]): Notification[] {
  const storedText = storage.getItem(KNOWN_IDS_KEY);
  const knownIds: string[] = storedText === null ? [] : JSON.parse(storedText);
  const unknownItems = firstPage.filter(({ id }) => !knownIds.includes(id));

  const updatedIds = [...unknownItems.map(({ id }) => id), ...knownIds].slice(0, MAX_KNOWN_ID_COUNT);
  storage.setItem(KNOWN_IDS_KEY, JSON.stringify(updatedIds));

  return storedText === null ? [] : unknownItems.filter(({ isRead }) => !isRead);
}
