import { screen } from '@testing-library/react-native';
import { createBusiness } from '../factories/businesses.ts';
import { createMerchant } from '../factories/payments.ts';
import { createNumberedBusinesses, sendVisit } from '../factories/saved-places.ts';
import { launchApp, press, server } from '../harness/phone/launch-app.tsx';

const WEDNESDAY_NOON = '2027-01-13T12:00:00Z';
const SATURDAY_NOON = '2027-01-16T12:00:00Z';
let member;

beforeEach(async () => {
  server.clock.setTime(WEDNESDAY_NOON);
  member = await server.createMember();
});

async function visitRestaurants(restaurantCount) {
  for (const business of await createNumberedBusinesses(server, restaurantCount))
    await sendVisit(server, member, business);
}

test('Profile shows the progress of a badge', async () => {
  await visitRestaurants(2);

  await launchApp({ user: member, path: '/profile' });

  expect(await screen.findByRole('button', { name: 'Culinary Explorer, 2 of 10' })).toBeVisible();
});

test('the points card opens a history that says what each entry was for', async () => {
  await sendVisit(server, member, await createBusiness(server));
  await launchApp({ user: member, path: '/profile' });

  await press('5 points. History');

  expect(await screen.findByText('Olive Grill')).toBeVisible();
  expect(screen.getByText('Visit · 13 Jan 2027')).toBeVisible();
});

test('the visit that earns a badge is celebrated, and not again after a restart', async () => {
  await visitRestaurants(9);
  const { id } = await createBusiness(server);
  const phone = await launchApp({ user: member, path: `/businesses/${id}` });

  await press('Mark visited');
  expect(await screen.findByText('You visited 10 different restaurants.')).toBeVisible();
  await press('Continue');
  await phone.close();
  await launchApp({ phone, path: '/profile' });

  await screen.findByRole('button', { name: 'Culinary Explorer, Earned' });
  expect(screen.queryByText('New badge')).toBeNull();
});

test('a badge earned by paying is celebrated only after the confirmation code is closed', async () => {
  server.clock.setTime(SATURDAY_NOON);
  await visitRestaurants(7);
  const { code } = await createMerchant(server);
  await launchApp({ user: member, path: `/pay/${code}?amount=12.40` });
  await press('Pay £12.40');
  await press('Confirm £12.40');
  await screen.findByText('Earned');

  expect(screen.queryByText('New badge')).toBeNull();

  await press('Done');

  expect(await screen.findByText('New badge')).toBeVisible();
});

test('a badge earned before sign-in is a label without a celebration', async () => {
  await visitRestaurants(10);

  await launchApp({ user: member, path: '/profile' });

  await screen.findByRole('button', { name: 'Culinary Explorer, Earned' });
  expect(screen.getAllByText('Culinary Explorer')).toHaveLength(2);
  expect(screen.queryByText('New badge')).toBeNull();
});

test("a guest's Profile leads to Sign in", async () => {
  await launchApp({ isGuest: true, path: '/profile' });

  await press('Sign in');

  expect(await screen.findByLabelText('E-mail')).toBeVisible();
});
