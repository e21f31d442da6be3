import { randomUUID } from 'node:crypto';
import type { NotificationType } from '@halal/contracts/notifications';
import { HOUR_MS } from '@halal/domain/time';
import {
  failRequests,
  fillField,
  pressButton,
  setDeviceState,
  stallRequests,
  type PhoneScene,
  type SceneContext,
} from '../scene.ts';

const SAMPLE_NOTIFICATIONS: [type: NotificationType, title: string, body: string, ageHours: number][] = [
  ['paymentResult', 'Payment sent', 'You paid £12.40 to Olive Grill.', 0.1],
  ['deal', 'New deal at Olive Grill', 'Free çay with any grill', 2],
  ['badgeEarned', 'You earned the Culinary Explorer badge', 'You visited 10 different restaurants.', 26],
  ['recommendationDecision', 'مطعم الأمل is now listed', 'Thank you for the recommendation. You earned 50 points.', 50],
  ['settlementPaid', 'Payout sent', '£1,204.18 is on its way to your bank account.', 120],
  ['applicationDecision', 'Your application was approved', 'Saffron House is now in the directory.', 300],
];
const UNREAD_SAMPLE_COUNT = 2;

async function insertNotifications({ stack, userId }: SceneContext & { userId: string | null }): Promise<void> {
  const { database, clock } = stack.context;
  await database('notifications').insert(
    SAMPLE_NOTIFICATIONS.map(([type, title, body, ageHours], index) => ({
      user_id: userId,
      type,
      title,
      body,
      subject_id: randomUUID(),
      is_read: index >= UNREAD_SAMPLE_COUNT,
      created_at: new Date(clock.now().getTime() - ageHours * HOUR_MS),
    })),
  );
}

function enableLock({ page }: SceneContext): Promise<unknown> {
  return page.addInitScript(`localStorage['app-lock-enabled'] = 'true'`);
}

async function enterWrongDeletionCode({ page }: SceneContext): Promise<void> {
  await pressButton(page, 'E-mail me a code');
  await fillField(page, 'Six-digit code', '123456');
  await pressButton(page, 'Delete my account');
}

const inbox = { account: 'newMember', path: '/notifications' } as const;
const settings = { account: 'member', path: '/settings' } as const;
const deletion = { account: 'newMember', path: '/settings/delete-account' } as const;

export const scenes: PhoneScene[] = [
  { ...inbox, name: 'notifications', isMain: true, prepare: insertNotifications },
  { ...inbox, name: 'notifications-empty' },
  { ...inbox, name: 'notifications-loading', prepare: (context) => stallRequests(context, /notifications/) },
  { ...inbox, name: 'notifications-error', prepare: (context) => failRequests(context, /notifications/) },
  {
    ...inbox,
    name: 'notifications-offline',
    prepare: insertNotifications,
    act: ({ page }) => setDeviceState(page, { isOnline: false }),
  },

  { ...settings, name: 'settings', isMain: true, device: { alertPermission: 'granted' } },
  { ...settings, name: 'settings-unavailable', device: { hasPasscode: false, alertPermission: 'blocked' } },
  {
    ...settings,
    name: 'settings-export-failed',
    prepare: (context) => failRequests(context, /export/),
    act: ({ page }) => pressButton(page, /Export my data/),
  },
  { ...settings, name: 'settings-name', path: '/settings/name' },
  {
    ...settings,
    name: 'settings-name-invalid',
    path: '/settings/name',
    async act({ page }) {
      await fillField(page, 'Display name', '');
      await pressButton(page, 'Save');
    },
  },
  { name: 'settings-privacy', account: 'guest', path: '/privacy', height: 1240 },

  { ...deletion, name: 'settings-delete', account: 'member', isMain: true },
  { ...deletion, name: 'settings-delete-owner', account: 'owner', height: 960 },
  { ...deletion, name: 'settings-delete-offline', device: { isOnline: false } },
  { ...deletion, name: 'settings-delete-code', act: ({ page }) => pressButton(page, 'E-mail me a code') },
  { ...deletion, name: 'settings-delete-wrong-code', act: enterWrongDeletionCode },

  { ...settings, name: 'lock', prepare: enableLock, device: { appStatus: 'inactive' } },
  {
    ...settings,
    name: 'lock-failed',
    isMain: true,
    prepare: enableLock,
    device: { isAuthenticationSuccessful: false },
  },
  {
    ...settings,
    name: 'lock-app-switcher',
    prepare: enableLock,
    act: ({ page }) => setDeviceState(page, { appStatus: 'inactive' }),
  },
];
