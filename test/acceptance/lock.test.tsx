import { MINUTE_MS, SECOND_MS } from '@halal/domain/time';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { launchApp, press, server, setDeviceState, typeText } from '../harness/phone/launch-app.tsx';

const email = 'amina@example.com';

/** Opens Settings and turns the lock on. The prompt count then restarts from 0. */
async function launchWithLock() {
  const app = await launchApp({ user: await server.createMember({ email }), path: '/settings' });
  await fireEvent(await screen.findByRole('switch', { name: 'App lock' }), 'valueChange', true);
  await screen.findByRole('switch', { name: 'App lock', checked: true });
  await setDeviceState(app, { authenticationCount: 0 });
  return app;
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
});

test('59 seconds in the background do not prompt', async () => {
  const app = await launchWithLock();
  const leftAt = server.clock.now();
  app.services.clock.now = () => leftAt;

  await setDeviceState(app, { appStatus: 'background' });
  app.services.clock.now = () => new Date(leftAt.getTime() + 59 * SECOND_MS);
  await setDeviceState(app, { appStatus: 'active' });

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

test('a form keeps its text through 90 seconds in another app', async () => {
  const app = await launchWithLock();
  await press(/Change your name/);
  await typeText('Display name', 'Amina R');

  await leaveAndReturn(app, 90 * SECOND_MS);

  expect(await screen.findByLabelText('Display name')).toHaveDisplayValue('Amina R');
  expect(app.device.getState().authenticationCount).toBe(1);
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

  await fireEvent(screen.getByRole('switch', { name: 'App lock' }), 'valueChange', false);

  await waitFor(() => expect(app.device.getState()).toMatchObject({ authenticationCount: 1, appStatus: 'active' }));
  expect(await screen.findByRole('switch', { name: 'App lock' })).toBeChecked();
});

test('removing the passcode turns the lock off instead of locking the user out', async () => {
  const app = await launchWithLock();
  await setDeviceState(app, { hasPasscode: false, isAuthenticationSuccessful: false });

  await leaveAndReturn(app, 2 * MINUTE_MS);

  expect(await screen.findByRole('switch', { name: 'App lock' })).not.toBeChecked();
});

test('without a passcode the switch is disabled with an explanation', async () => {
  await launchApp({ user: await server.createMember(), path: '/settings', device: { hasPasscode: false } });

  expect(await screen.findByText(/Set a passcode/)).toBeVisible();
  expect(screen.getByRole('switch', { name: 'App lock' })).toBeDisabled();
});
