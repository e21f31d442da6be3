import {
  approveApplication,
  listApplications,
  rejectApplication,
  revealApplicationPayoutDetails,
} from '@halal/contracts/admin-applications';
import { getBusinessDetail } from '@halal/contracts/discover';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  createApplication,
  createApprovedOwner,
  DECLARED_DECISION,
  PAYOUT_DETAILS,
} from '../factories/applications.ts';
import { createBusiness, LONDON } from '../factories/businesses.ts';
import { launchApp, press, server, setDeviceState, typeText } from '../harness/phone/launch-app.tsx';

async function continueTo(nextHeading) {
  await press('Continue');
  await screen.findByText(nextHeading);
}

async function startNewApplication() {
  await press('Get started');
  await press(/Add a new business/);
  await press('Start');
}

async function fillPayoutDetails() {
  await typeText('Name on the account', PAYOUT_DETAILS.accountHolder);
  await typeText('Account number or IBAN', PAYOUT_DETAILS.accountNumber);
  await typeText('Sort code, routing number or BIC', '60-16-13');
}

async function addOwnershipEvidence() {
  await fireEvent.press(screen.getAllByRole('button', { name: 'Choose photo' })[0]);
}

async function completeAllSteps() {
  await typeText('Business name', 'Saffron House');
  await press('Restaurant');
  await press('Persian');
  await continueTo('Where are you?');
  await typeText('Address', '4 Sample Street, London E1');
  await fireEvent(screen.getByTestId('map'), 'mapPress', LONDON);
  await continueTo('When are you open?');
  await continueTo('How can people reach you?');
  await typeText('Phone number', '020 7946 0001');
  await continueTo('Your halal details');
  await fireEvent.press(screen.getByRole('radio', { name: 'Halal food' }));
  await continueTo('Add your documents');
  await addOwnershipEvidence();
  await screen.findByText('Uploaded');
  await continueTo('Where should we pay you?');
  await fillPayoutDetails();
  await press('Continue');
}

async function findOpenApplication(admin) {
  return (await listApplications(admin.client, { status: 'open' })).items[0];
}

test('acceptance check 10: after approval, the reopened app shows the dashboard and deals can be created', async () => {
  const admin = await server.createAdmin();
  const phone = await launchApp({ user: await server.createMember(), path: '/profile' });
  await press('List your business');
  await startNewApplication();
  await completeAllSteps();
  await press('Send application');
  await screen.findByText('Submitted');
  await press('Back');
  await screen.findByRole('tab', { name: 'Profile' });
  expect(screen.queryByRole('tab', { name: 'Business' })).toBeNull();
  await phone.close();

  const { id, businessId } = await findOpenApplication(admin);
  await approveApplication(admin.client, id, DECLARED_DECISION);
  await launchApp({ phone });
  await press('Business');
  await screen.findByText('Business dashboard');
  await press('Deals');
  await press('New deal');
  await typeText('Title', 'Free saffron tea');
  await typeText('Description', 'With any main course.');
  await press('Publish deal');

  expect(await screen.findByRole('button', { name: 'Unpublish: Free saffron tea' })).toBeOnTheScreen();
  expect(await getBusinessDetail(server.guestClient, businessId)).toMatchObject({
    name: 'Saffron House',
    cuisines: ['persian'],
    deals: [{ title: 'Free saffron tea' }],
  });
});

test('an approved application leads to the dashboard of its business', async () => {
  const { owner } = await createApprovedOwner(server);
  await launchApp({ user: owner, path: '/apply' });

  await press('Open your dashboard');

  expect(await screen.findByRole('button', { name: 'Deals' })).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Saffron House' })).toBeOnTheScreen();
});

test('a draft survives a restart, including text of an unfinished step', async () => {
  const phone = await launchApp({ user: await server.createMember(), path: '/apply' });
  await startNewApplication();
  await typeText('Business name', 'Saffron Hou');
  await phone.close();

  await launchApp({ phone, path: '/apply' });
  await press('Continue your application');
  await press('Start');

  expect(await screen.findByLabelText('Business name')).toHaveDisplayValue('Saffron Hou');
});

test('signing out with a draft asks first', async () => {
  const device = { isConfirmationAccepted: false };
  const phone = await launchApp({ user: await server.createMember(), path: '/apply', device });
  await startNewApplication();
  await phone.close();
  await launchApp({ phone, path: '/settings' });

  await press('Sign out');

  await waitFor(() =>
    expect(phone.device.getState().confirmations).toMatchObject([{ title: 'Discard your application?' }]),
  );
  expect(screen.getByRole('heading', { name: 'Settings' })).toBeVisible();
});

test('payout details are never written to storage', async () => {
  const phone = await launchApp({ user: await server.createMember(), path: '/apply' });
  await press('Get started');
  await press(/Add a new business/);
  await press(/Payout account/);

  await fillPayoutDetails();
  await continueTo('Tell us about your business');

  const storedText = [phone.storage, phone.secureStorage]
    .flatMap((storage) => storage.listKeys().map(storage.getItem))
    .join();
  expect(storedText).toContain('confirmedSteps');
  expect(storedText).not.toContain(PAYOUT_DETAILS.accountNumber);
});

test('an invalid step shows its errors and does not advance', async () => {
  const phone = await launchApp({ user: await server.createMember(), path: '/apply' });
  await startNewApplication();

  await press('Continue');

  expect(await screen.findByText('Enter the name.')).toBeOnTheScreen();
  expect(screen.getByText('Choose a category.')).toBeOnTheScreen();
  expect(phone.getPathname()).toBe('/apply/steps/name');
});

test('a failed upload blocks the step until a retry succeeds', async () => {
  const phone = await launchApp({ user: await server.createMember(), path: '/apply' });
  await press('Get started');
  await press(/Add a new business/);
  await press(/Documents/);
  await screen.findByText('Add your documents');
  await setDeviceState(phone, { isOnline: false });
  await addOwnershipEvidence();
  await screen.findByRole('button', { name: 'Retry upload' });
  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();

  await setDeviceState(phone, { isOnline: true });
  await press('Retry upload');

  expect(await screen.findByText('Uploaded')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Continue' })).toBeEnabled();
});

test('claiming a listing prefills the application from it', async () => {
  await createBusiness(server);
  await launchApp({ user: await server.createMember(), path: '/apply/find' });

  await typeText('Business name', 'olive');
  await press(/Olive Grill/);
  await screen.findByText('Claim your listing');
  await press(/Location/);

  expect(await screen.findByLabelText('Address')).toHaveDisplayValue('12 Sample Road, London E1');
});

test('a listing that has an owner cannot be claimed', async () => {
  await createBusiness(server, { owner_id: (await server.createMember()).id });
  await launchApp({ user: await server.createMember(), path: '/apply/find' });

  await typeText('Business name', 'olive');
  await press(/Olive Grill/);

  expect(await screen.findByText('Someone already manages Olive Grill.')).toBeOnTheScreen();
});

test('a withdrawn application shows as withdrawn, and needs documents to be sent again', async () => {
  const applicant = await server.createMember();
  await createApplication(applicant);
  await launchApp({ user: applicant, path: '/apply' });

  await press('Withdraw application: Saffron House');
  await screen.findByText('Withdrawn by you');
  await press('Edit and send again');
  await press('Continue');

  expect(await screen.findByText('Add your documents')).toBeOnTheScreen();
});

test('an application is not withdrawn when the confirmation is declined', async () => {
  const applicant = await server.createMember();
  await createApplication(applicant);
  const phone = await launchApp({ user: applicant, path: '/apply', device: { isConfirmationAccepted: false } });

  await press('Withdraw application: Saffron House');

  await waitFor(() =>
    expect(phone.device.getState().confirmations).toMatchObject([{ title: 'Withdraw this application?' }]),
  );
  expect(phone.requestedUrls.filter((url) => url.endsWith('/withdraw'))).toEqual([]);
});

test('a rejected application shows the note, and is sent again with new payout details', async () => {
  const [applicant, admin] = [await server.createMember(), await server.createAdmin()];
  const { id } = await createApplication(applicant);
  await rejectApplication(admin.client, id, { note: 'The lease is unreadable.' });
  await launchApp({ user: applicant, path: '/apply' });
  await screen.findByText('The lease is unreadable.');

  await press('Edit and send again');
  await press('Continue');
  await fillPayoutDetails();
  await press('Continue');
  await press('Send application');
  await screen.findByText("We'll tell you here and by e-mail.");

  expect(await findOpenApplication(admin)).toMatchObject({ id, details: { name: 'Saffron House' } });
  expect(await revealApplicationPayoutDetails(admin.client, id)).toEqual(PAYOUT_DETAILS);
});
