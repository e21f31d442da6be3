import { takeDownDeal } from '@halal/contracts/admin-deals';
import { listListingChanges, rejectListingChange } from '@halal/contracts/admin-listings';
import { getBusinessDetail } from '@halal/contracts/discover';
import { editListing, getListing, submitListingChange } from '@halal/contracts/listings';
import { estimateNextEid } from '@halal/domain/islamic-dates';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createPhoto } from '../../../../../test/factories/applications.ts';
import { createBusiness, createDeal, getRelativeDate } from '../../../../../test/factories/businesses.ts';
import { launchApp, press, server, setDeviceState, typeText } from '../../../../../test/harness/phone/launch-app.tsx';
import { dropNextResponse } from '../../../../../test/harness/phone/requests.ts';
import { setSwitchValue } from '../../../../../test/harness/phone/switches.ts';

const NAME_CHANGE = { kind: 'name', values: { name: 'Olive Kitchen', category: 'restaurant', cuisines: [] } };

let owner;
let business;

beforeEach(async () => {
  owner = await server.createMember();
  business = await createBusiness(server, { owner_id: owner.id, phone: '020 7946 0000' });
});

function openOwnerScreen(subpath, device) {
  return launchApp({ user: owner, path: `/owner/${business.id}/${subpath}`, device });
}

function getPublicListing() {
  return getBusinessDetail(server.guestClient, business.id);
}

async function saveSection() {
  await press('Save');
  await screen.findByText('Day to day');
}

describe('hours editor', () => {
  beforeEach(async () => {
    await openOwnerScreen('listing');
    await press(/Opening hours/);
    await setSwitchValue('Show opening hours', true);
  });

  test('one change of the times applies to every open day', async () => {
    await fireEvent.press(screen.getByRole('checkbox', { name: 'Sunday' }));
    await typeText('Open days: closing time', '22:00');
    await saveSection();

    const openDay = [{ opensAt: 540, closesAt: 1320 }];
    expect((await getPublicListing()).hours.weekly).toEqual([...Array(6).fill(openDay), []]);
    expect(await screen.findByText(/Mon–Sat 09:00–22:00/)).toBeOnTheScreen();
  });

  test('a day can be split and run overnight', async () => {
    await press('Day by day');
    await press('Friday: add hours after a break');
    await typeText('Friday, period 2: closing time', '02:00');
    await saveSection();

    expect((await getPublicListing()).hours.weekly[4]).toEqual([
      { opensAt: 540, closesAt: 1020 },
      { opensAt: 1080, closesAt: 1560 },
    ]);
  });

  test('the Eid preset is dated at the next Eid', async () => {
    await press('Add Eid');
    await saveSection();

    expect((await getPublicListing()).hours.overrides).toMatchObject([estimateNextEid(getRelativeDate(server, 0))]);
  });

  test('special hours are saved with their dates', async () => {
    const date = getRelativeDate(server, 20);

    await press('Add Eid');
    await typeText('Eid: first day', date);
    await saveSection();

    expect((await getPublicListing()).hours.overrides).toEqual([
      { label: 'Eid', startsOn: date, endsOn: date, intervals: [] },
    ]);
  });
});

describe('listing editor', () => {
  test('a website without a scheme is saved with https', async () => {
    await openOwnerScreen('listing');
    await press(/Contact/);

    await typeText('Website', 'olive.example');
    await saveSection();

    expect((await getPublicListing()).website).toBe('https://olive.example');
  });

  test('a photo that is made the cover is saved first', async () => {
    const photos = [await createPhoto(owner), await createPhoto(owner)];
    await editListing(owner.client, business.id, { photos });
    await openOwnerScreen('listing');
    await press(/Photos/);

    await press('Make Photo 2 the cover');
    await saveSection();

    expect((await getPublicListing()).photos).toEqual([photos[1], photos[0]]);
  });

  test('a name change shows as waiting for review', async () => {
    await openOwnerScreen('listing');
    await press(/Name and category/);

    await typeText('Business name', 'Olive Kitchen');
    await press('Send for review');

    expect(await screen.findByText(/Waiting for review/)).toBeOnTheScreen();
    expect((await getPublicListing()).name).toBe('Olive Grill');
  });

  test('an unchanged form sends nothing for review', async () => {
    await openOwnerScreen('listing');
    await press(/Name and category/);

    await press('Send for review');

    expect(await screen.findByText(/^Nothing changed/)).toBeOnTheScreen();
    expect(await server.database('listing_changes')).toEqual([]);
  });

  test('a moved pin is sent for review', async () => {
    await openOwnerScreen('listing/location');
    await fireEvent(await screen.findByTestId('map'), 'mapPress', { lat: 51.5, lng: -0.1 });

    await press('Send for review');

    await screen.findByText(/^Sent\./);
    const { changes } = await getListing(owner.client, business.id);
    expect(changes).toMatchObject([{ newValues: { lat: 51.5, lng: -0.1 } }]);
  });

  test('a certificate is sent for review as a claim', async () => {
    await openOwnerScreen('listing');
    await press(/Halal details/);

    await setSwitchValue('We have a halal certificate', true);
    await typeText('Certified by', 'Sample Halal Board');
    await press('Send for review');
    await screen.findByText(/Waiting for review/);

    const { changes } = await getListing(owner.client, business.id);
    expect(changes).toMatchObject([{ newValues: { halalStatus: 'declared', certifier: 'Sample Halal Board' } }]);
  });

  test('a rejected change shows its note until it is dismissed', async () => {
    const admin = await server.createAdmin();
    await submitListingChange(owner.client, business.id, NAME_CHANGE);
    await rejectListingChange(admin.client, (await listListingChanges(admin.client)).items[0].id, {
      note: 'Not on the sign.',
    });
    await openOwnerScreen('listing');
    await screen.findByText(/Not on the sign/);

    await press('Dismiss the change: Name and category');

    await waitFor(() => expect(screen.queryByText(/Not on the sign/)).toBeNull());
  });

  test('leaving an edited form asks first, and keeps the input when declined', async () => {
    const phone = await openOwnerScreen('listing', { isConfirmationAccepted: false });
    await press(/Contact/);
    await typeText('Phone number', '020 7946 0111');

    await press('Back');

    await waitFor(() => expect(phone.device.getState().confirmations).toHaveLength(1));
    expect(screen.getByLabelText('Phone number')).toHaveDisplayValue('020 7946 0111');
  });

  test('saving is disabled while offline', async () => {
    const phone = await openOwnerScreen('listing/contact');
    await screen.findByLabelText('Phone number');

    await setDeviceState(phone, { isOnline: false });

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });
});

describe('deals', () => {
  test('a deal with a later first day is listed as scheduled, with its code and photo', async () => {
    await openOwnerScreen('deals');
    await press('New deal');
    await typeText('Title', 'Iftar menu');
    await typeText('Description', 'Dates, soup and a grill.');
    await typeText('Deal: first day', getRelativeDate(server, 30));
    await typeText('Code', 'IFTAR');
    await press('Choose photo');
    await screen.findByText('Uploaded');

    await press('Publish deal');

    expect(await screen.findByRole('button', { name: 'Unpublish: Iftar menu' })).toBeOnTheScreen();
    expect(screen.getByRole('tab', { name: 'Scheduled' })).toBeSelected();
    expect(await server.database('deals')).toMatchObject([
      { code: 'IFTAR', photo: expect.stringContaining('/photos/') },
    ]);
  });

  test('a retry after a lost response creates one deal', async () => {
    await openOwnerScreen('deals/new');
    await typeText('Title', 'Free tea');
    await typeText('Description', 'With any grill.');
    dropNextResponse(/deals$/);
    await press('Publish deal');
    await screen.findByText(/can't reach the server/);

    await press('Publish deal');

    await screen.findByRole('button', { name: 'Unpublish: Free tea' });
    expect(await server.database('deals')).toHaveLength(1);
  });

  test('unpublishing moves a deal to Drafts', async () => {
    await createDeal(server, business, { title: 'Free tea' });
    await openOwnerScreen('deals');

    await press('Unpublish: Free tea');
    await screen.findByText('No live deals');
    await press('Drafts');

    expect(await screen.findByRole('button', { name: 'Publish: Free tea' })).toBeOnTheScreen();
  });

  test("a takedown's notification opens the deal", async () => {
    const deal = await createDeal(server, business, { title: 'Free tea' });
    await takeDownDeal((await server.createAdmin()).client, deal.id);
    await launchApp({ user: owner, path: '/notifications' });

    await press(/Your deal was taken down/);

    expect(await screen.findByText(/^Our team took this deal down/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Free tea');
  });

  test('an edit shows in the list', async () => {
    await createDeal(server, business, { title: 'Free tea' });
    await openOwnerScreen('deals');
    await press('Edit: Free tea');

    await typeText('Title', 'Free mint tea');
    await press('Save changes');

    expect(await screen.findByRole('button', { name: 'Edit: Free mint tea' })).toBeOnTheScreen();
  });

  test('deleting an edited deal asks only about the deletion', async () => {
    await createDeal(server, business, { title: 'Free tea' });
    const phone = await openOwnerScreen('deals');
    await press('Edit: Free tea');
    await typeText('Title', 'Free mint tea');

    await press('Delete deal');

    expect(await screen.findByText('No live deals')).toBeOnTheScreen();
    expect(phone.device.getState().confirmations).toMatchObject([{ title: 'Delete this deal?' }]);
  });

  test('running an ended deal again creates a new deal that starts today', async () => {
    await createDeal(server, business, { title: 'Free tea', ends_on: getRelativeDate(server, -1) });
    await openOwnerScreen('deals?state=ended');

    await press('Run again: Free tea');
    await press('Publish deal');
    await screen.findByRole('button', { name: 'Unpublish: Free tea' });

    expect(await server.database('deals').orderBy('starts_on').pluck('starts_on')).toEqual([
      getRelativeDate(server, -7),
      getRelativeDate(server, 0),
    ]);
  });
});
