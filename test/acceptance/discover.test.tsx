import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { createBusiness, createDeal, getPositionAtDistance, getRelativeDate, LONDON } from '../factories/businesses.ts';
import { launchApp, press, server, setDeviceState, typeText } from '../harness/phone/launch-app.tsx';
import { markerRenderLabels } from '../harness/phone/test-map.tsx';

function createBusinessAt(name, distanceMeters, columns) {
  return createBusiness(server, { name, ...getPositionAtDistance(distanceMeters), ...columns });
}

function findPin(name) {
  return screen.findByRole('button', { name: `${name}, Restaurant` });
}

test('acceptance check 2: typing "olive" finds Olive Grill about 2 km away', async () => {
  await createBusinessAt('Olive Grill', 2000);
  await createBusinessAt('Cedar Cafe', 500);
  await launchApp({ user: await server.createMember() });

  await press('Search halal places');
  await typeText('Search by name', 'olive');

  expect(await screen.findByRole('button', { name: /Olive Grill.*2\.0 km/ })).toBeVisible();
  expect(screen.queryByRole('button', { name: /Cedar Cafe/ })).toBeNull();
});

test('acceptance check 3: selecting Malay leaves only Malay pins', async () => {
  await createBusinessAt('Olive Grill', 300, { cuisines: ['Turkish'] });
  await createBusinessAt('Dapur Melati', 600, { cuisines: ['Malay'] });
  await launchApp({ user: await server.createMember() });
  await findPin('Olive Grill');

  await press('Malay');

  await waitFor(() => expect(screen.queryByLabelText('Olive Grill, Restaurant')).toBeNull());
  expect(await findPin('Dapur Melati')).toBeVisible();
});

test('acceptance check 9: a deal that ended yesterday is not in Limited time', async () => {
  const owner = await server.createMember();
  const business = await createBusiness(server, { owner_id: owner.id });
  await createDeal(server, business, { title: 'Ended deal', ends_on: getRelativeDate(server, -1) });
  await createDeal(server, business, { title: 'Running deal' });
  await launchApp({ isGuest: true });

  await press('List');
  await press('See all: Limited time');

  expect(await screen.findByText('Running deal')).toBeVisible();
  expect(screen.queryByText('Ended deal')).toBeNull();
});

test.each(['denied', 'blocked'])(
  'acceptance check 12: %s location shows the banner and the city picker',
  async (permissionAnswer) => {
    await launchApp({ user: await server.createMember(), device: { permissionAnswer } });

    expect(await screen.findByText(/Location is off, so pick a city/)).toBeVisible();
    expect(screen.getByLabelText('Search for a city')).toBeVisible();
  },
);

test('a picked city is the origin, and its rows show no distance', async () => {
  await createBusiness(server);
  await launchApp({ isGuest: true, device: { locationPermission: 'blocked' } });

  await typeText('Search for a city', 'London');
  await press(/^London ?United Kingdom/);
  await press('List');

  expect(await screen.findByRole('button', { name: /^Olive Grill/ })).not.toHaveTextContent(/km/);
});

test('a pin opens a preview card that leads to the detail', async () => {
  await createBusinessAt('Olive Grill', 300, { halal_status: 'certified', certifier: 'Example Halal Board' });
  await launchApp({ isGuest: true });

  await fireEvent.press(await findPin('Olive Grill'));
  await press(/Olive Grill.*0\.3 km/);

  expect(await screen.findByText('Certified by Example Halal Board')).toBeVisible();
});

/** Taps the map `offsetPoints` east of London, at a zoom level at which a point is 0.0001 degrees. */
async function pressMap(offsetPoints) {
  const lngDelta = Dimensions.get('window').width * 0.0001;
  await fireEvent(screen.getByTestId('map'), 'regionChange', { ...LONDON, latDelta: lngDelta, lngDelta });
  await fireEvent(screen.getByTestId('map'), 'mapPress', { ...LONDON, lng: LONDON.lng + offsetPoints * 0.0001 });
}

test('a tap between two markers selects the nearer one', async () => {
  await createBusiness(server, { name: 'Olive Grill', ...LONDON });
  await createBusiness(server, { name: 'Dapur Melati', ...LONDON, lng: LONDON.lng + 0.003 });
  await launchApp({ isGuest: true });
  await findPin('Dapur Melati');

  await pressMap(21);

  expect(await screen.findByRole('button', { name: /Dapur Melati.*km/ })).toBeVisible();
});

test('a tap more than 22 points from every marker clears the selection', async () => {
  await createBusinessAt('Olive Grill', 0);
  await launchApp({ isGuest: true });
  await fireEvent.press(await findPin('Olive Grill'));
  await screen.findByRole('button', { name: /Olive Grill.*km/ });

  await pressMap(23);

  expect(screen.queryByRole('button', { name: /Olive Grill.*km/ })).toBeNull();
});

test('each of 52 businesses at one position is listed by their marker', async () => {
  await Promise.all(Array.from({ length: 52 }, (_, index) => createBusiness(server, { name: `Stall ${index}` })));
  await launchApp({ isGuest: true });

  await press('52 places at this address');

  expect(screen.getAllByText(/^Stall \d+$/)).toHaveLength(52);
});

test('panning across the antimeridian shows pins on both sides', async () => {
  await createBusiness(server, { name: 'West', lat: -17, lng: 178.4 });
  await createBusiness(server, { name: 'East', lat: -17, lng: -179.5 });
  await launchApp({ isGuest: true });

  await fireEvent(await screen.findByTestId('map'), 'regionChange', { lat: -17, lng: 179, latDelta: 4, lngDelta: 4 });

  expect(await findPin('West')).toBeVisible();
  expect(await findPin('East')).toBeVisible();
});

test('a pan that adds 1 pin to 299 renders 1 marker', async () => {
  await Promise.all(
    Array.from({ length: 299 }, (_, index) =>
      createBusinessAt(`Stall ${index}`, 0, {
        lat: 51.5055 + (index % 20) / 1000,
        lng: -0.079 + Math.floor(index / 20) / 1000,
      }),
    ),
  );
  await createBusinessAt('Distant', 3000);
  await launchApp({ isGuest: true });
  await screen.findByLabelText('Stall 0, Restaurant');
  markerRenderLabels.length = 0;

  await fireEvent(screen.getByTestId('map'), 'regionChange', { ...LONDON, latDelta: 0.1, lngDelta: 0.02 });
  await screen.findByLabelText('Distant, Restaurant');

  expect(markerRenderLabels.filter((label) => label.endsWith('Restaurant'))).toEqual(['Distant, Restaurant']);
});

test('failing tiles fall back to the list with a banner', async () => {
  await createBusiness(server);

  await launchApp({ isGuest: true, device: { isMapFailing: true } });

  expect(await screen.findByText(/The map couldn't load/)).toBeVisible();
  expect(await screen.findByText('Olive Grill')).toBeVisible();
});

test('requests carry the position rounded to three decimals', async () => {
  await createBusiness(server);

  const app = await launchApp({ isGuest: true, device: { position: { lat: 51.515432, lng: -0.071876 } } });
  await findPin('Olive Grill');

  expect(app.requestedUrls.join()).toContain('lat=51.515&lng=-0.072');
  expect(app.requestedUrls.join()).not.toMatch(/\.\d{4}/);
});

test('the position is not read while another tab is in front', async () => {
  const app = await launchApp({ isGuest: true });
  await screen.findByTestId('map');
  await press('Saved');
  await screen.findByRole('tab', { name: 'Saved', selected: true });
  const { positionReadCount } = app.device.getState();

  await setDeviceState(app, { appStatus: 'background' });
  await setDeviceState(app, { appStatus: 'active' });

  expect(app.device.getState().positionReadCount).toBe(positionReadCount);
});

test('a search that opened a business is offered again after a restart', async () => {
  await createBusinessAt('Olive Grill', 2000);
  const phone = await launchApp({ isGuest: true });
  await press('Search halal places');
  await typeText('Search by name', 'olvie');
  await press(/Olive Grill.*km/);
  await phone.close();

  await launchApp({ phone });
  await press('Search halal places');

  expect(await screen.findByRole('button', { name: 'olvie' })).toBeVisible();
});

test('the detail of an expired certificate does not say certified', async () => {
  const business = await createBusiness(server, {
    halal_status: 'certified',
    certifier: 'Example Halal Board',
    certificate_expires_on: getRelativeDate(server, -1),
  });

  await launchApp({ isGuest: true, path: `/businesses/${business.id}` });

  expect(await screen.findByText('Certificate expired')).toBeVisible();
  expect(screen.queryByText('Halal certified')).toBeNull();
});

test('Directions and Call hand the business to other apps', async () => {
  const business = await createBusiness(server, { phone: '+44 20 7946 0000' });
  const app = await launchApp({ isGuest: true, path: `/businesses/${business.id}` });

  await press('Directions');
  await press('Call');

  expect(app.device.getState().openedUrls).toEqual(['directions:51.515,-0.072', 'tel:+442079460000']);
});
