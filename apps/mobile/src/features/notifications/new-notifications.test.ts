import { expect, test } from 'vitest';
import { takeNewNotifications } from './new-notifications.ts';

function createStorage() {
  const values = new Map();
  return { getItem: (key) => values.get(key) ?? null, setItem: (key, value) => values.set(key, value) };
}

function takeNewIds(storage, ids, readIds = []) {
  const page = ids.map((id) => ({ id, isRead: readIds.includes(id) }));
  return takeNewNotifications(storage, page).map(({ id }) => id);
}

test('the first page of a session has no new notifications', () => {
  expect(takeNewIds(createStorage(), ['b', 'a'])).toEqual([]);
});

test("a user's very first notification is new", () => {
  const storage = createStorage();
  takeNewIds(storage, []);

  expect(takeNewIds(storage, ['a'])).toEqual(['a']);
});

test('a notification that commits late, below a known one, is new', () => {
  const storage = createStorage();
  takeNewIds(storage, ['c', 'a']);

  expect(takeNewIds(storage, ['c', 'b', 'a'])).toEqual(['b']);
});

test('a notification that was read on another device is not new', () => {
  const storage = createStorage();
  takeNewIds(storage, []);

  expect(takeNewIds(storage, ['b', 'a'], ['b'])).toEqual(['a']);
});

test('an outdated page does not make a known notification new again', () => {
  const storage = createStorage();
  takeNewIds(storage, ['a']);
  takeNewIds(storage, ['b', 'a']);
  takeNewIds(storage, ['a']);

  expect(takeNewIds(storage, ['b', 'a'])).toEqual([]);
});
