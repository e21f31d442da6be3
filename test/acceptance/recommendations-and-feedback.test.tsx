import { acceptRecommendation, rejectRecommendation } from '@halal/contracts/admin-recommendations';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createBusiness, LONDON } from '../factories/businesses.ts';
import { buildAcceptance, recommendBusiness } from '../factories/recommendations.ts';
import { launchApp, press, server, setDeviceState, typeText } from '../harness/phone/launch-app.tsx';
import { dropNextResponse } from '../harness/phone/requests.ts';

async function launchAsMember(path) {
  return launchApp({ user: await server.createMember(), path });
}

async function selectOption(name) {
  await fireEvent.press(await screen.findByRole('radio', { name }));
}

describe('recommending', () => {
  async function describeBusiness(name) {
    await typeText('Business name', name);
    await press('Restaurant');
    await selectOption('Halal certified');
  }

  async function placePin() {
    await fireEvent(screen.getByTestId('map'), 'mapPress', LONDON);
  }

  test('a place found by its address is sent with its photo and shown as pending', async () => {
    await launchAsMember('/recommend');
    await describeBusiness('Mandi Tent');
    await typeText('Address', '12 Sample Road, London');
    await press('Find address on the map');
    await screen.findByText(/Pin placed/);
    await press('Choose photo');
    await screen.findByText('Uploaded');

    await press('Send recommendation');

    expect(await screen.findByText('Pending')).toBeVisible();
    expect(await server.database('recommendations')).toMatchObject([
      { name: 'Mandi Tent', halal_claim: 'certified', lat: 51.52, photo: expect.stringContaining('/uploads/photos/') },
    ]);
  });

  test('a duplicate shows the existing listing, which opens', async () => {
    const business = await createBusiness(server, { name: 'Olive Grill' });
    const app = await launchAsMember('/recommend');
    await describeBusiness('The Olive Grill');
    await placePin();

    await press('Send recommendation');
    await screen.findByText('Duplicate');
    await press(/^Olive Grill/);

    await waitFor(() => expect(app.getPathname()).toBe(`/businesses/${business.id}`));
  });

  test('a retry after a lost response creates one recommendation', async () => {
    await launchAsMember('/recommend');
    await describeBusiness('Mandi Tent');
    await placePin();
    dropNextResponse(/recommendations$/);
    await press('Send recommendation');
    await screen.findByText(/can't reach the server/);

    await press('Send recommendation');

    await screen.findByText('Pending');
    expect(await server.database('recommendations')).toHaveLength(1);
  });

  test('a form without a pin is not sent', async () => {
    await launchAsMember('/recommend');
    await describeBusiness('Mandi Tent');

    await press('Send recommendation');

    expect(await screen.findByText('Place the pin on the map.')).toBeVisible();
    expect(await server.database('recommendations')).toEqual([]);
  });

  test('a new recommendation appears in the list that the form was opened from', async () => {
    const app = await launchAsMember('/recommendations');
    await press('Recommend a business');
    await describeBusiness('Mandi Tent');
    await placePin();
    await press('Send recommendation');

    await press('Done');

    await waitFor(() => expect(app.getPathname()).toBe('/recommendations'));
    expect(await screen.findByText('Mandi Tent')).toBeVisible();
    expect(app.device.getState().confirmations).toEqual([]);
  });

  test("the list shows the team's decisions", async () => {
    const member = await server.createMember();
    const admin = await server.createAdmin();
    const rejected = await recommendBusiness(member, { name: 'Harbour Fish Bar' });
    await rejectRecommendation(admin.client, rejected.id, { note: 'It has closed.' });
    await acceptRecommendation(admin.client, (await recommendBusiness(member)).id, buildAcceptance());

    await launchApp({ user: member, path: '/recommendations' });

    expect(await screen.findByText('It has closed.')).toBeVisible();
    expect(screen.getByText(/Added thanks to you/)).toBeVisible();
  });
});

describe('feedback', () => {
  test('a message is sent and confirmed', async () => {
    await launchAsMember('/feedback');
    await selectOption('Idea');
    await typeText('Message', 'Please add prayer times.');

    await press('Send feedback');

    expect(await screen.findByText('Thank you')).toBeVisible();
    expect(await server.database('feedback')).toMatchObject([{ topic: 'idea', message: 'Please add prayer times.' }]);
  });

  test('a message edited after a lost response is sent only after a notice', async () => {
    await launchAsMember('/feedback');
    await selectOption('Idea');
    await typeText('Message', 'Please add prayer times.');
    dropNextResponse(/feedback$/);
    await press('Send feedback');
    await screen.findByText(/can't reach the server/);
    await typeText('Message', 'Please add Eid prayer times.');

    await press('Send feedback');
    await screen.findByText(/We already have your message/);
    await press('Send feedback');

    await screen.findByText('Thank you');
    expect(await server.database('feedback')).toHaveLength(2);
  });

  test('a short message shows the limit and the counter', async () => {
    await launchAsMember('/feedback');
    await selectOption('Bug');
    await typeText('Message', 'Broken');

    await press('Send feedback');

    expect(await screen.findByText('Write at least 10 characters.')).toBeVisible();
    expect(screen.getByText('6 / 2,000')).toBeVisible();
  });

  test('going offline disables sending and keeps the message', async () => {
    const app = await launchAsMember('/feedback');
    await typeText('Message', 'The map is blank.');

    await setDeviceState(app, { isOnline: false });

    expect(screen.getByRole('button', { name: 'Send feedback' })).toBeDisabled();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('The map is blank.');
  });

  test('a report is linked to its listing', async () => {
    const business = await createBusiness(server);
    await launchAsMember(`/feedback?businessId=${business.id}`);
    await selectOption('It is no longer halal');
    await typeText('Message', 'They changed supplier.');

    await press('Send report');

    await screen.findByText('Thank you');
    expect(await server.database('feedback')).toMatchObject([
      { topic: 'businessInfo', problem: 'notHalal', business_id: business.id },
    ]);
  });
});
