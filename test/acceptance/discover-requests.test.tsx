import * as businessRow from '@halal/mobile/src/features/businesses/business-row.tsx';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createBusiness, getPositionAtDistance, LONDON } from '../factories/businesses.ts';
import { launchApp, press, server, setDeviceState, typeText } from '../harness/phone/launch-app.tsx';
import { holdRequests } from '../harness/phone/requests.ts';

const PAGE_SIZE = 20;

afterEach(() => jest.restoreAllMocks());

function createStalls(count) {
  return Promise.all(
    Array.from({ length: count }, (_, index) =>
      createBusiness(server, { name: `Stall ${index}`, ...getPositionAtDistance(10 * index) }),
    ),
  );
}

async function openList() {
  const app = await launchApp({ isGuest: true });
  await press('List');
  await screen.findByText('Stall 0');
  return app;
}

function reachListEnd() {
  return fireEvent(screen.getByText('Stall 0'), 'endReached');
}

function panMap(latDelta) {
  return fireEvent(screen.getByTestId('map'), 'regionChange', { ...LONDON, latDelta, lngDelta: 0.02 });
}

test('the pins, the feed and Nearby are requested together, once each, as soon as the position is known', async () => {
  await createStalls(1);
  const app = await launchApp({ isGuest: true, device: { appStatus: 'background' } });
  const requests = holdRequests(/./);

  await setDeviceState(app, { appStatus: 'active' });
  await waitFor(() => expect(requests).toHaveLength(3));
  requests.forEach((request) => request.release());

  await screen.findByLabelText('Stall 0, Restaurant');
  await press('List');
  await screen.findByText('Stall 0');
  expect(requests).toHaveLength(3);
});

test('loading the next page renders no row of the first page again', async () => {
  await createStalls(PAGE_SIZE + 1);
  const renderRow = jest.spyOn(businessRow, 'BusinessRow');
  await openList();
  const countFirstRowRenders = () =>
    renderRow.mock.calls.filter(([{ business }]) => business.name === 'Stall 0').length;

  await reachListEnd();
  await waitFor(() => expect(screen.queryByLabelText('Loading more')).toBeNull());

  expect(countFirstRowRenders()).toBe(1);
});

test('reaching the end of a list during a refresh loads the next page afterwards', async () => {
  await createStalls(PAGE_SIZE + 1);
  const app = await openList();
  const refreshes = holdRequests(/nearby(?!.*cursor)/);
  await setDeviceState(app, { appStatus: 'inactive' });
  await setDeviceState(app, { appStatus: 'active' });
  await waitFor(() => expect(refreshes).toHaveLength(1));

  await reachListEnd();
  await act(() => refreshes[0].release());

  await waitFor(() => expect(app.requestedUrls).toContainEqual(expect.stringMatching(/nearby.*cursor/)));
});

test('offline, a new filter does not keep the unfiltered rows', async () => {
  await createStalls(1);
  const app = await openList();
  await setDeviceState(app, { isOnline: false });

  await press('Certified');

  await waitFor(() => expect(screen.queryByText('Stall 0')).toBeNull());
});

test('offline, a new position keeps the rows', async () => {
  await createStalls(1);
  const app = await openList();
  await setDeviceState(app, { isOnline: false, appStatus: 'background', position: getPositionAtDistance(500) });

  await setDeviceState(app, { appStatus: 'active' });

  expect(await screen.findByRole('button', { name: /Stall 0.*0\.[456] km/ })).toBeVisible();
});

test('a pan aborts the request of the pan before it', async () => {
  await launchApp({ isGuest: true });
  await screen.findByText('No places in this area yet.');
  const requests = holdRequests(/bbox/);

  await panMap(0.1);
  await panMap(0.2);

  expect(requests.map(({ signal }) => signal.aborted)).toEqual([true, false]);
  requests[1].release();
});

test('typing aborts the request of the text before it', async () => {
  await launchApp({ isGuest: true });
  await press('Search halal places');
  const requests = holdRequests(/search/);

  await typeText('Search by name', 'oli');
  await waitFor(() => expect(requests).toHaveLength(1));
  await typeText('Search by name', 'olive');
  await waitFor(() => expect(requests).toHaveLength(2));

  expect(requests.map(({ signal }) => signal.aborted)).toEqual([true, false]);
  requests[1].release();
});

test('a list row loads the thumbnail of its photo', async () => {
  await createBusiness(server, { name: 'Stall 0', photos: ['/uploads/cover.jpg'] });

  await openList();

  const images = screen.container.queryAll(({ props }) => props.source !== undefined);
  expect(images.flatMap(({ props }) => props.source)).toMatchObject([
    { uri: `${server.apiUrl}/uploads/cover.thumbnail.jpg` },
  ]);
});
