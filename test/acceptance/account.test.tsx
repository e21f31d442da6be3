import { getCurrentUser } from '@halal/contracts/auth';
import { MINUTE_MS, SECOND_MS } from '@halal/domain/time';
import { getSessionStore } from '@halal/mobile/src/features/auth/session-store.ts';
import { act, screen, waitFor } from '@testing-library/react-native';
import { createBusiness } from '../factories/businesses.ts';
import { notifyUser } from '../factories/notifications.ts';
import {
  createPhone,
  launchApp,
  press,
  server,
  setDeviceState,
  typeText,
  waitForSharedFile,
} from '../harness/phone/launch-app.tsx';
import { setSwitchValue } from '../harness/phone/switches.ts';

const POLL_INTERVAL_MS = 20 * SECOND_MS;
const realSetTimeout = setTimeout;

const BADGE = { type: 'badgeEarned', title: 'You earned the Scout badge', body: 'Three places.', subjectId: 'scout' };

async function returnToForeground(app) {
  await setDeviceState(app, { appStatus: 'background' });
  await setDeviceState(app, { appStatus: 'active' });
}

/** Jest's fake timers would also expire requests to the real server. Call it after `launchApp`, which resets timers. */
function shortenPollInterval() {
  globalThis.setTimeout = (callback, delayMs) => realSetTimeout(callback, delayMs === POLL_INTERVAL_MS ? 100 : delayMs);
}

afterEach(() => {
  globalThis.setTimeout = realSetTimeout;
});

function getAlertTitles(app) {
  return app.device.getState().alerts.map((alert) => alert.title);
}

function findBell(unreadCount) {
  return screen.findByRole('button', { name: `Notifications, ${unreadCount} unread` });
}

/** Opens the profile of a member with one old notification, and waits for the first fetch. */
async function launchWithInbox(options) {
  const user = await server.createMember();
  await notifyUser(server, user, { title: 'Old deal' });
  const app = await launchApp({ user, path: '/profile', ...options });
  await findBell(1);
  return { user, app };
}

describe('notifications', () => {
  test('old notifications neither alert nor ask for the permission on a new device', async () => {
    const { app } = await launchWithInbox();

    expect(app.device.getState()).toMatchObject({ alerts: [], alertPermission: 'undetermined' });
  });

  test('a notification is alerted once, also across a restart', async () => {
    const { user, app } = await launchWithInbox();
    await notifyUser(server, user, { title: 'First' });
    await returnToForeground(app);
    await waitFor(() => expect(getAlertTitles(app)).toEqual(['First']));
    await app.close();
    app.device.setState({ alerts: [] });
    await notifyUser(server, user, { title: 'Second' });

    await launchApp({ phone: app });

    await waitFor(() => expect(getAlertTitles(app)).toEqual(['Second']));
  });

  test('an open app finds a notification by polling', async () => {
    const user = await server.createMember();
    await notifyUser(server, user, { title: 'Old deal' });
    const app = await launchApp({ isGuest: true, path: '/profile' });
    shortenPollInterval();
    const session = { token: user.token, user: await getCurrentUser(user.client) };
    await act(() => getSessionStore(app.services).setState({ session }));
    await findBell(1);

    await notifyUser(server, user, { title: 'Polled' });

    await waitFor(() => expect(getAlertTitles(app)).toEqual(['Polled']));
  });

  test('more than three arrivals become one alert', async () => {
    const { user, app } = await launchWithInbox();
    // One commit, so that no poll sees only some of them.
    await server.database.transaction(async (database) => {
      for (const title of ['A', 'B', 'C', 'D']) await notifyUser({ ...server, database }, user, { title });
    });

    await returnToForeground(app);

    await waitFor(() => expect(app.device.getState().alerts).toMatchObject([{ path: '/notifications' }]));
  });

  test('an alert waits until the app is unlocked', async () => {
    const phone = createPhone();
    phone.secureStorage.setItem('app-lock-enabled', 'true');
    const { user, app } = await launchWithInbox({ phone });
    await setDeviceState(app, { appStatus: 'background', isAuthenticationSuccessful: false });
    await notifyUser(server, user, { title: 'Private' });
    server.clock.advanceTime(2 * MINUTE_MS);
    await setDeviceState(app, { appStatus: 'active' });
    await screen.findByLabelText('Notifications, 2 unread', { includeHiddenElements: true });

    expect(getAlertTitles(app)).toEqual([]);

    await setDeviceState(app, { isAuthenticationSuccessful: true });
    await press('Retry');

    await waitFor(() => expect(getAlertTitles(app)).toEqual(['Private']));
  });

  test('with the switch off, an arrival reaches only the inbox', async () => {
    const { user, app } = await launchWithInbox({ device: { alertPermission: 'granted' } });
    await press('Settings');
    await setSwitchValue('Notifications', false);
    await press('Back');
    await notifyUser(server, user);

    await returnToForeground(app);

    await findBell(2);
    expect(getAlertTitles(app)).toEqual([]);
  });

  test('the alert that launched the app opens its subject and becomes read', async () => {
    const user = await server.createMember();
    await notifyUser(server, user, BADGE);
    const { id } = await server.database('notifications').first();
    const phone = createPhone();
    const stopWatching = phone.device.subscribe(({ tapAlert }) => {
      if (!tapAlert) return;
      stopWatching();
      tapAlert({ id, path: '/profile' });
    });

    await launchApp({ user, phone });

    expect(await screen.findByRole('tab', { name: 'Profile', selected: true })).toBeVisible();
    await waitFor(async () => expect(await server.database('notifications').pluck('is_read')).toEqual([true]));
  });

  test('an inbox row opens its subject and becomes read', async () => {
    const user = await server.createMember();
    const business = await createBusiness(server);
    await notifyUser(server, user, { subjectId: business.id });
    const app = await launchApp({ user, path: '/notifications' });

    await press(/^Unread: New deal at Olive Grill/);

    await waitFor(() => expect(app.getPathname()).toBe(`/businesses/${business.id}`));
    await waitFor(async () => expect(await server.database('notifications').pluck('is_read')).toEqual([true]));
  });

  test("a badge's inbox row returns to the Profile tab instead of opening a second set of tabs", async () => {
    const user = await server.createMember();
    await notifyUser(server, user, BADGE);
    await launchApp({ user, path: '/profile' });
    await press('Notifications, 1 unread');

    await press(/^Unread: You earned/);

    await screen.findByRole('tab', { name: 'Profile', selected: true });
    expect(screen.getAllByTestId('tab-bar', { includeHiddenElements: true })).toHaveLength(1);
  });

  test('Mark all as read clears the unread state', async () => {
    await launchWithInbox();
    await press('Notifications, 1 unread');
    await screen.findByRole('button', { name: /^Unread: Old deal/ });

    await press('Mark all as read');

    expect(await screen.findByRole('button', { name: /^Old deal/ })).toBeVisible();
  });

  test('an application decision refreshes the roles', async () => {
    const { user } = await launchWithInbox();
    await createBusiness(server, { owner_id: user.id });
    await notifyUser(server, user, { type: 'applicationDecision' });

    // Opening the inbox fetches the notifications and, unlike a return to the foreground, nothing else.
    await press(/^Notifications, /);
    await press('Back');

    expect(await screen.findByRole('tab', { name: /Dashboard|Business/ })).toBeVisible();
  });
});

describe('settings', () => {
  test('a new display name is saved', async () => {
    const user = await server.createMember();
    await launchApp({ user, path: '/settings' });
    await press(/Change your name/);

    await typeText('Display name', 'Amina Rahman');
    await press('Save');

    expect(await screen.findByText('Amina Rahman')).toBeVisible();
    expect((await getCurrentUser(user.client)).displayName).toBe('Amina Rahman');
  });

  test('blocked notifications offer the system settings', async () => {
    const app = await launchApp({
      user: await server.createMember(),
      path: '/settings',
      device: { alertPermission: 'blocked' },
    });

    await press('Open Settings');

    expect(app.device.getState().openedUrls).toEqual(['settings:']);
  });

  test('Export my data shares a JSON file', async () => {
    const user = await server.createMember();
    const app = await launchApp({ user, path: '/settings' });

    await press(/Export my data/);

    const file = await waitForSharedFile(app);
    expect(JSON.parse(file.content).profile.email).toBe(user.email);
  });

  test('signing out with an unsynced change asks first', async () => {
    const user = await server.createMember();
    const business = await createBusiness(server);
    const app = await launchApp({
      user,
      path: `/businesses/${business.id}`,
      device: { isConfirmationAccepted: false },
    });
    await screen.findByText('Olive Grill');
    await setDeviceState(app, { isOnline: false });
    await press(/Mark visited/);
    await app.close();
    await launchApp({ phone: app, path: '/settings' });

    await press('Sign out');

    expect(app.device.getState().confirmations).toMatchObject([{ message: expect.stringMatching(/^1 change /) }]);
    expect(screen.getByText(user.email)).toBeVisible();
  });

  test('Sign out of all devices revokes every session', async () => {
    const user = await server.createMember();
    const session = await server.database('sessions').first();
    await server.database('sessions').insert({ ...session, token_hash: 'another-device' });
    await launchApp({ user, path: '/settings' });

    await press('Sign out of all devices');

    expect(await screen.findByLabelText('E-mail')).toBeVisible();
    expect(await server.database('sessions')).toEqual([]);
  });

  test('deleting the account with the e-mailed code erases it from the server and the phone', async () => {
    const user = await server.createMember();
    const app = await launchApp({ user, path: '/settings' });
    await press('Delete account');
    await press('E-mail me a code');
    await screen.findByText("Confirm it's you");

    await typeText('Six-digit code', server.getSignInCode(user.email));
    await press('Delete my account');

    expect(await screen.findByLabelText('E-mail')).toBeVisible();
    expect(await server.database('users')).toEqual([]);
    expect(app.storage.listKeys().filter((key) => key.includes(user.id))).toEqual([]);
  });
});
