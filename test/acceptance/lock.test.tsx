import { MINUTE_MS, SECOND_MS } from '@halal/domain/time';
import { screen, waitFor } from '@testing-library/react-native';
import { createMerchant } from '../factories/payments.ts';
import { createPhone, launchApp, press, server, setDeviceState, typeText } from '../harness/phone/launch-app.tsx';
import { setSwitchValue, waitForSwitchValue } from '../harness/phone/switches.ts';

const email = 'amina@example.com';

// With a stopped clock, a duration in the background is exactly what a test advances it by.
beforeEach(() => server.clock.setTime('2027-01-05T12:00Z'));

/** Opens Settings and turns the lock on. The prompt count then restarts from 0. */
async function launchWithLock() {
  const app = await launchApp({ user: await server.createMember({ email }), path: '/settings' });
  await setSwitchValue('App lock', true);
  await waitForSwitchValue('App lock', true);
  await setDeviceState(app, { authenticationCount: 0 });
  return app;
}

/** Launches on a phone whose lock is already on, which prompts once. */
async function launchLocked({ path }) {
  const phone = createPhone();
  phone.secureStorage.setItem('app-lock-enabled', 'true');
  return launchApp({ user: await server.createMember(), phone, path });
}

async function leaveAndReturn(app, durationMs) {
  await setDeviceState(app, { appStatus: 'background' });
  server.clock.advanceTime(durationMs);
  await setDeviceState(app, { appStatus: 'active' });
}

async function failToUnlock(app) {
  await setDeviceState(app, { isAuthenticationSuccessful: false });
  await leaveAndReturn(app, 2 * MINUTE_MS);
  await screen.findByRole('button', { name: 'Retry' });
}

test('acceptance check 11: after 2 minutes in the background, the lock screen requires face unlock or the passcode', async () => {
  const app = await launchWithLock();

  await failToUnlock(app);

  expect(screen.getByText('App locked')).toBeVisible();
  expect(screen.queryByText(email)).toBeNull();

  await setDeviceState(app, { isAuthenticationSuccessful: true });
  await press('Retry');

  expect(await screen.findByText(email)).toBeVisible();
  expect(app.device.getState().authenticationCount).toBe(2);
});

test('59 seconds in the background do not prompt', async () => {
  const app = await launchWithLock();

  await leaveAndReturn(app, 59 * SECOND_MS);

  expect(screen.getByText(email)).toBeVisible();
  expect(app.device.getState().authenticationCount).toBe(0);
});

test('setting the clock back in the background prompts', async () => {
  const app = await launchWithLock();

  await leaveAndReturn(app, -10 * MINUTE_MS);

  expect(app.device.getState().authenticationCount).toBe(1);
});

test('the Face ID prompt (active, inactive, active) causes no second prompt', async () => {
  const app = await launchWithLock();
  await failToUnlock(app);

  await setDeviceState(app, { appStatus: 'inactive' });
  await setDeviceState(app, { appStatus: 'active' });

  expect(app.device.getState().authenticationCount).toBe(1);
});

test('an unlock that completes in the background does not stop the next timeout', async () => {
  const app = await launchWithLock();
  await failToUnlock(app);
  jest.spyOn(app.services.deviceAuthentication, 'authenticate').mockImplementationOnce(async () => {
    app.device.setState({ appStatus: 'background' });
    return true;
  });
  await press('Retry');
  await waitFor(() => expect(screen.queryByText('App locked')).toBeNull());

  server.clock.advanceTime(2 * MINUTE_MS);
  await setDeviceState(app, { appStatus: 'active' });

  expect(await screen.findByText('App locked')).toBeVisible();
});

test('a deep link at launch stays hidden until the app is unlocked', async () => {
  const phone = await launchWithLock();
  await phone.close();
  phone.device.setState({ isAuthenticationSuccessful: false });

  await launchApp({ phone, path: '/settings/name' });
  await screen.findByRole('button', { name: 'Retry' });

  expect(screen.queryByLabelText('Display name')).toBeNull();

  await setDeviceState(phone, { isAuthenticationSuccessful: true });
  await press('Retry');

  expect(await screen.findByLabelText('Display name')).toBeVisible();
});

test('the app switcher shows no content', async () => {
  const app = await launchWithLock();

  await setDeviceState(app, { appStatus: 'inactive' });

  expect(screen.queryByText(email)).toBeNull();
  expect(app.device.getState().isAppSwitcherProtected).toBe(true);
});

test('a form and its photo survive 90 seconds in the photo picker', async () => {
  const app = await launchLocked({ path: '/recommend' });
  await typeText('Business name', 'Noor Bakery');
  const { pickFile } = app.services.files;
  app.services.files.pickFile = (source) => {
    app.device.setState({ appStatus: 'background' });
    server.clock.advanceTime(90 * SECOND_MS);
    app.device.setState({ appStatus: 'active' });
    return pickFile(source);
  };

  await press('Choose photo');

  expect(await screen.findByText('Uploaded')).toBeVisible();
  expect(screen.getByLabelText('Business name')).toHaveDisplayValue('Noor Bakery');
  expect(app.device.getState().authenticationCount).toBe(2);
});

test('a payment survives 90 seconds in the checkout browser', async () => {
  const { code } = await createMerchant(server);
  const app = await launchLocked({ path: `/pay/${code}?amount=12.77` });
  await press('Pay £12.77');
  await press('Confirm £12.77');
  await waitFor(() => expect(app.device.getState().openedUrls).toHaveLength(1));

  await leaveAndReturn(app, 90 * SECOND_MS);
  await server.paymentBackend.setChargeStatus((await server.database('transactions').first()).id, 'succeeded');

  expect(await screen.findByText('Paid to Olive Grill')).toBeVisible();
  expect(app.device.getState().authenticationCount).toBe(2);
});

test('Sign out on the lock screen leads to Sign in', async () => {
  const app = await launchWithLock();
  await failToUnlock(app);

  await press('Sign out');

  expect(await screen.findByLabelText('E-mail')).toBeVisible();
  await waitFor(async () => expect(await server.database('sessions')).toEqual([]));
});

test('turning the lock off needs a successful prompt', async () => {
  const app = await launchWithLock();
  await setDeviceState(app, { isAuthenticationSuccessful: false });

  await setSwitchValue('App lock', false);

  await waitFor(() => expect(app.device.getState()).toMatchObject({ authenticationCount: 1, appStatus: 'active' }));
  await waitForSwitchValue('App lock', true);
});

test('removing the passcode turns the lock off instead of locking the user out', async () => {
  const app = await launchWithLock();
  await setDeviceState(app, { hasPasscode: false, isAuthenticationSuccessful: false });

  await leaveAndReturn(app, 2 * MINUTE_MS);

  await waitForSwitchValue('App lock', false);
});

test('without a passcode the switch is disabled with an explanation', async () => {
  await launchApp({ user: await server.createMember(), path: '/settings', device: { hasPasscode: false } });

  expect(await screen.findByText(/Set a passcode/)).toBeVisible();
  expect(screen.getByLabelText('App lock')).toBeDisabled();
});
