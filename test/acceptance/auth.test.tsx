import { MINUTE_MS } from '@halal/domain/time';
import { openSignIn } from '@halal/mobile/src/features/auth/session.ts';
import { act, screen, waitFor } from '@testing-library/react-native';
import { createMerchant } from '../factories/payments.ts';
import { launchApp, press, server, setDeviceState, typeText } from '../harness/phone/launch-app.tsx';

const email = 'amina@example.com';

async function requestCode() {
  await typeText('E-mail', email);
  await press('Send code');
  await screen.findByText('Check your e-mail');
  return server.getSignInCode(email);
}

function findSelectedTab(name) {
  return screen.findByRole('tab', { name, selected: true });
}

test('a first sign-in asks for a display name and leads to Discover', async () => {
  await launchApp();

  await typeText('Six-digit code', await requestCode());
  await typeText('Your name', 'Amina');
  await press('Start exploring');

  await findSelectedTab('Discover');
  expect(await server.database('users').pluck('display_name')).toEqual(['Amina']);
});

test('the session survives a restart', async () => {
  await server.createMember({ email });
  const phone = await launchApp();
  await typeText('Six-digit code', await requestCode());
  await findSelectedTab('Discover');
  await phone.close();

  await launchApp({ phone });

  expect(await findSelectedTab('Discover')).toBeVisible();
});

test('an invalid address shows a field error', async () => {
  await launchApp();

  await typeText('E-mail', 'amina');
  await press('Send code');

  expect(await screen.findByText(/Enter an e-mail address/)).toBeVisible();
});

test('a wrong code stays on Sign in with a message', async () => {
  await launchApp();
  const code = await requestCode();

  await typeText('Six-digit code', code === '000000' ? '000001' : '000000');

  expect(await screen.findByText(/That code isn't right/)).toBeVisible();
});

test('an expired code stays on Sign in with a message', async () => {
  await launchApp();
  const code = await requestCode();
  server.clock.advanceTime(11 * MINUTE_MS);

  await typeText('Six-digit code', code);

  expect(await screen.findByText(/That code has expired/)).toBeVisible();
});

test('a resent code signs in', async () => {
  await server.createMember({ email });
  await launchApp();
  await requestCode();

  await press('Send a new code');
  await screen.findByText('We sent you a new code.');
  await typeText('Six-digit code', server.getSignInCode(email));

  expect(await findSelectedTab('Discover')).toBeVisible();
});

test('a cancelled sign-in stays on Sign in with a message', async () => {
  await launchApp();
  await requestCode();

  await press('Cancel');

  expect(await screen.findByText(/Sign-in cancelled/)).toBeVisible();
});

test('an unreachable server shows the specified message', async () => {
  const phone = await launchApp();
  await setDeviceState(phone, { isOnline: false });

  await typeText('E-mail', email);
  await press('Send code');

  expect(await screen.findByText("Can't sign in right now, try again.")).toBeVisible();
});

test('a guest reaches Discover without an account', async () => {
  await launchApp();

  await press('Browse without an account');

  expect(await findSelectedTab('Discover')).toBeVisible();
});

test('a revoked session returns to Sign in', async () => {
  const phone = await launchApp({ user: await server.createMember() });
  await findSelectedTab('Discover');
  await phone.close();
  await server.database('sessions').delete();

  await launchApp({ phone });

  expect(await screen.findByLabelText('E-mail')).toBeVisible();
});

test('a guest who signs in returns to the screen that asked', async () => {
  await server.createMember({ email });
  const app = await launchApp({ isGuest: true, path: '/scan' });
  await act(() => openSignIn());

  await typeText('Six-digit code', await requestCode());

  await waitFor(() => expect(app.getPathname()).toBe('/scan'));
});

test("a QR code's link opens its merchant after signing in", async () => {
  await server.createMember({ email });
  const { code } = await createMerchant(server);
  await launchApp({ path: `/pay/${code}` });

  await press('Sign in');
  await typeText('Six-digit code', await requestCode());

  expect(await screen.findByRole('heading', { name: 'Olive Grill' })).toBeVisible();
});

test('a code typed in Arabic digits signs in', async () => {
  await server.createMember({ email });
  await launchApp();
  const code = await requestCode();

  await typeText(
    'Six-digit code',
    code.replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'[digit]),
  );

  expect(await findSelectedTab('Discover')).toBeVisible();
});

test('a rendering error shows the crash screen, and Try again restores the app', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const MapView = jest.fn(() => {
    throw new Error('MapView failed to render');
  });
  await launchApp({ isGuest: true, services: { map: { MapView } } });
  await screen.findByText('Something went wrong');
  MapView.mockImplementation(() => null);

  await press('Try again');

  expect(await findSelectedTab('Discover')).toBeVisible();
  console.error.mockRestore();
});

test('signing out deletes the files that were shared', async () => {
  const sharedFiles = [{ name: 'my-data.json' }];
  const app = await launchApp({ user: await server.createMember(), path: '/settings', device: { sharedFiles } });

  await press('Sign out');

  await waitFor(() => expect(app.device.getState().sharedFiles).toEqual([]));
});
