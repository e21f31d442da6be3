import { listSavedPlaces } from '@halal/contracts/saved-places';
import { DAY_MS } from '@halal/domain/time';
import { screen, waitFor } from '@testing-library/react-native';
import { createBusiness } from '../factories/businesses.ts';
import { createNumberedBusinesses, sendChanges, sendVisit } from '../factories/saved-places.ts';
import { launchApp, press, server, setDeviceState, typeText } from '../harness/phone/launch-app.tsx';

const ADD_FAVORITE = 'Add Olive Grill to favorites';
const REMOVE_FAVORITE = 'Remove Olive Grill from favorites';

let member;
let business;

beforeEach(async () => {
  member = await server.createMember();
  business = await createBusiness(server, { phone: '+44 20 7946 0000' });
});

const listServerPlaces = async () => (await listSavedPlaces(member.client)).items;
const addServerFavorite = () => sendChanges(server, member, [{ businessId: business.id, favorite: true }]);
const suspendBusiness = () => server.database('businesses').update({ status: 'suspended' });
const launchDetail = (options) => launchApp({ user: member, path: `/businesses/${business.id}`, ...options });

async function launchDetailThenDisconnect() {
  const phone = await launchDetail();
  await screen.findByRole('button', { name: 'Mark visited' });
  await setDeviceState(phone, { isOnline: false });
  return phone;
}

async function signIn(email) {
  await typeText('E-mail', email);
  await press('Send code');
  await screen.findByText('Check your e-mail');
  await typeText('Six-digit code', server.getSignInCode(email));
  await screen.findByRole('tab', { name: 'Discover' });
}

test('acceptance check 1: Saved of a new member says "No places yet" and links to Discover', async () => {
  const app = await launchApp({ user: member, path: '/saved' });

  expect(await screen.findByText('No places yet')).toBeVisible();
  await press('Discover places');

  expect(app.getPathname()).toBe('/');
});

test('acceptance check 4: a favorite from device A appears under Favorites on device B', async () => {
  const firstPhone = await launchDetail();
  await press(ADD_FAVORITE);
  await waitFor(async () => expect(await listServerPlaces()).toHaveLength(1));
  await firstPhone.close();

  await launchApp();
  await signIn(member.email);
  await press('Saved');

  expect(await screen.findByRole('button', { name: REMOVE_FAVORITE })).toBeVisible();
});

test("another device's change appears when the app returns to the foreground", async () => {
  const phone = await launchApp({ user: member, path: '/saved' });
  await screen.findByText('No places yet');
  await setDeviceState(phone, { appStatus: 'background' });
  await addServerFavorite();

  await setDeviceState(phone, { appStatus: 'active' });

  expect(await screen.findByText('Olive Grill')).toBeVisible();
});

test('an offline edit shows at once', async () => {
  await launchDetailThenDisconnect();

  await press('Go again');

  expect(screen.getByRole('button', { name: 'Go again', selected: true })).toBeVisible();
});

test('an offline edit survives a restart and is sent on reconnect', async () => {
  const phone = await launchDetailThenDisconnect();
  await press(ADD_FAVORITE);
  await phone.close();
  await launchApp({ phone, path: '/saved' });
  await screen.findByText("You're offline. 1 change will sync later.");

  await setDeviceState(phone, { isOnline: true });

  await waitFor(async () => expect(await listServerPlaces()).toMatchObject([{ favorite: true }]));
});

test('Mark visited reports the points that it earned', async () => {
  await launchDetail();

  await press('Mark visited');

  expect(await screen.findByText('You earned 5 points for visiting.')).toBeVisible();
});

test('a second visit within 24 hours is explained', async () => {
  await sendVisit(server, member, business);
  await launchDetail();

  await press('Visited');

  expect(await screen.findByText(/You can add another 24 hours after it/)).toBeVisible();
});

test('a saved place and its details open after a cold start without a connection', async () => {
  await addServerFavorite();
  const phone = await launchApp({ user: member, path: '/saved' });
  await waitFor(() => expect(phone.storage.listKeys().join()).toContain(`detail/1/${business.id}`));
  await phone.close();
  phone.device.setState({ isOnline: false });

  await launchApp({ phone, path: '/saved' });
  await press(/^Olive Grill/);

  expect(await screen.findByRole('button', { name: 'Call' })).toBeVisible();
});

test('only the details of the 50 latest places are stored', async () => {
  const changes = (await createNumberedBusinesses(server, 50)).map(({ id }) => ({ businessId: id, favorite: true }));
  await addServerFavorite();
  const phone = await launchApp({ user: member, path: '/profile' });
  const listDetailKeys = () => phone.storage.listKeys().filter((key) => key.includes('/detail/'));
  await waitFor(() => expect(listDetailKeys()).toHaveLength(1));
  await setDeviceState(phone, { appStatus: 'background' });
  await sendChanges(server, member, changes);

  await setDeviceState(phone, { appStatus: 'active' });

  await waitFor(() => expect(listDetailKeys()).toHaveLength(50));
  expect(listDetailKeys().join()).not.toContain(business.id);
});

test('a suspended business stays in Saved, marked unavailable', async () => {
  await addServerFavorite();
  const phone = await launchApp({ user: member, path: '/saved' });
  await screen.findByText('Olive Grill');
  await setDeviceState(phone, { appStatus: 'background' });
  await suspendBusiness();

  await setDeviceState(phone, { appStatus: 'active' });

  expect(await screen.findByText('Unavailable')).toBeVisible();
});

test('a visit that stayed unsent for over 7 days is dropped with a notice', async () => {
  const phone = await launchDetailThenDisconnect();
  await press('Mark visited');
  await phone.close();
  server.clock.advanceTime(8 * DAY_MS);
  phone.device.setState({ isOnline: true });

  await launchApp({ phone, path: '/saved' });

  expect(await screen.findByText(/Your visit to Olive Grill was over 7 days ago/)).toBeVisible();
});

test('a guest who presses the favorite button is led to sign in', async () => {
  await launchDetail({ user: undefined, isGuest: true });

  await press(ADD_FAVORITE);

  expect(await screen.findByLabelText('E-mail')).toBeVisible();
});

describe('a phone with one cached place and one unsent change', () => {
  let phone;

  beforeEach(async () => {
    const cachedBusiness = await createBusiness(server, { name: 'Dapur Melati' });
    await sendChanges(server, member, [{ businessId: cachedBusiness.id, favorite: true }]);
    phone = await launchApp({ user: member, path: '/saved' });
    await screen.findByText('Dapur Melati');
    await phone.close();
    phone = await launchDetail({ phone });
    await screen.findByRole('button', { name: ADD_FAVORITE });
    await setDeviceState(phone, { isOnline: false });
    await press(ADD_FAVORITE);
    await phone.close();
  });

  async function launchWithRevokedSession() {
    await server.database('sessions').where({ user_id: member.id }).delete();
    phone.device.setState({ isOnline: true });
    await launchApp({ phone });
  }

  test('neither shows them to the next user nor sends them as that user', async () => {
    const nextMember = await server.createMember();
    await launchWithRevokedSession();

    await signIn(nextMember.email);
    await press('Saved');

    expect(await screen.findByText('No places yet')).toBeVisible();
    expect((await listSavedPlaces(nextMember.client)).items).toEqual([]);
  });

  test('sends the change when the same user signs in after an expired session', async () => {
    await launchWithRevokedSession();

    await signIn(member.email);

    await waitFor(async () =>
      expect(await server.database('saved_places').pluck('business_id')).toContain(business.id),
    );
  });

  test('stores neither after sign-out', async () => {
    await launchApp({ phone, path: '/settings' });

    await press('Sign out');

    await screen.findByLabelText('E-mail');
    expect(phone.storage.listKeys().filter((key) => key.includes(member.id))).toEqual([]);
  });
});
