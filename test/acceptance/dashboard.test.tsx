import { markSettlementFailed } from '@halal/contracts/admin-settlements';
import { MINUTE_MS } from '@halal/domain/time';
import { screen, waitFor } from '@testing-library/react-native';
import { createBusiness } from '../factories/businesses.ts';
import { closeWeekAt, createPayee, listMerchantSettlements, receivePayment } from '../factories/settlements.ts';
import { launchApp, press, server, setDeviceState, typeText, waitForSharedFile } from '../harness/phone/launch-app.tsx';
import { launchAsOwner } from '../harness/phone/owner.ts';
import { failRequests } from '../harness/phone/requests.ts';

// "Today" must not end during a test.
beforeEach(() => server.clock.setTime('2027-01-05T12:00Z'));

function getTransactionStatuses() {
  return server.database('transactions').pluck('status');
}

/** Returns a merchant with a closed week that holds one payment of 12.40. */
async function createClosedWeek() {
  const merchant = await createPayee(server);
  const payment = await receivePayment(server, merchant, 1240);
  await closeWeekAt(server, '2027-01-11T00:00Z');
  const [settlement] = await listMerchantSettlements(merchant);
  return { ...merchant, payment, settlement };
}

test('a new payment appears on the dashboard with one haptic and its confirmation code', async () => {
  const merchant = await createPayee(server);
  await receivePayment(server, merchant, 1000);
  const phone = await launchAsOwner(merchant);
  await screen.findByText(/^1 payment/);

  const payment = await receivePayment(server, merchant, 1240);

  expect(await screen.findByText('£22.40')).toBeVisible();
  expect(await screen.findByText(/^Payment received/)).toBeVisible();
  expect(screen.getAllByText(payment.confirmationCode)).toHaveLength(2);
  expect(phone.device.getState().haptics).toEqual(['success']);
});

test('the full-screen code shows both of two payments that arrive between polls', async () => {
  const merchant = await createPayee(server);
  const phone = await launchAsOwner(merchant);
  await screen.findByText('Live');
  await press('QR code');
  await press('Full screen');
  await setDeviceState(phone, { appStatus: 'background' });
  const payments = [await receivePayment(server, merchant, 1000), await receivePayment(server, merchant, 1240)];

  await setDeviceState(phone, { appStatus: 'active' });

  for (const { confirmationCode } of payments) expect(await screen.findByText(confirmationCode)).toBeVisible();
});

test('an offline dashboard does not claim to be live', async () => {
  const phone = await launchAsOwner(await createPayee(server));
  await screen.findByText('Live');

  await setDeviceState(phone, { isOnline: false });

  expect(await screen.findByText('Not updating')).toBeVisible();
});

test('the business that the owner switched to is still selected after a restart', async () => {
  const merchant = await createPayee(server);
  server.clock.advanceTime(MINUTE_MS);
  await createBusiness(server, { name: 'Saffron House', owner_id: merchant.owner.id });
  const phone = await launchAsOwner(merchant);
  await press('Switch business');
  await press(/^Saffron House/);
  await phone.close();

  await launchApp({ phone, path: '/dashboard' });

  expect(await screen.findByRole('heading', { name: 'Saffron House' })).toBeVisible();
});

test('a suspended business’s dashboard says so', async () => {
  await launchAsOwner(await createPayee(server, { status: 'suspended' }));

  expect(await screen.findByText(/This listing is suspended/)).toBeVisible();
  expect(screen.queryByText('Live')).toBeNull();
});

test('an earlier payment is found by its code and refunded after a confirmation', async () => {
  const { payment, ...merchant } = await createClosedWeek();
  const phone = await launchAsOwner(merchant);
  await press('See all payments');
  await typeText('Find a confirmation code', payment.confirmationCode.toLowerCase());
  await waitFor(() => expect(phone.requestedUrls.join()).toContain('confirmationCode='));
  await press(new RegExp(`^${payment.confirmationCode}`));

  await press('Refund £12.40');

  expect(await screen.findByText('Refunded in full')).toBeVisible();
  expect(phone.device.getState().confirmations).toMatchObject([{ confirmLabel: 'Refund' }]);
  expect(await getTransactionStatuses()).toEqual(['refunded']);
});

test('a search that fails does not tell the owner that the payment is missing', async () => {
  await launchAsOwner(await createPayee(server), 'payments');
  await screen.findByText('No payments yet');
  failRequests(/confirmationCode=/);

  await typeText('Find a confirmation code', 'A1A1');

  expect(await screen.findByText("That didn't load")).toBeVisible();
  expect(screen.queryByText('No payment with that code')).toBeNull();
});

test('a canceled confirmation refunds nothing', async () => {
  const merchant = await createPayee(server);
  const payment = await receivePayment(server, merchant, 1240);
  const phone = await launchAsOwner(merchant, `payments/${payment.id}`, { isConfirmationAccepted: false });

  await press('Refund £12.40');

  await screen.findByRole('button', { name: 'Refund £12.40', busy: false });
  expect(phone.device.getState().confirmations).toHaveLength(1);
  expect(phone.requestedUrls.filter((url) => url.endsWith('/refund'))).toEqual([]);
});

test('offline, a refundable payment shows one banner', async () => {
  const merchant = await createPayee(server);
  const payment = await receivePayment(server, merchant, 1240);
  const phone = await launchAsOwner(merchant, `payments/${payment.id}`);
  await screen.findByText('Payment received');

  await setDeviceState(phone, { isOnline: false });

  expect(await screen.findByText(/Connect to refund/)).toBeVisible();
  expect(screen.getAllByText(/You're offline/)).toHaveLength(1);
});

test('a settlement shows its gross, fees and net, and opens to its payments', async () => {
  const { payment, ...merchant } = await createClosedWeek();
  await launchAsOwner(merchant);
  await press('Settlements');

  await press('4 Jan – 10 Jan 2027 Processing Gross £12.40 Fees £0.31 Net £12.09');

  expect(await screen.findByText(payment.confirmationCode)).toBeVisible();
});

test('a settlement is exported as a CSV file', async () => {
  const { owner, payment, settlement } = await createClosedWeek();
  const phone = await launchApp({ user: owner, path: `/settlements/${settlement.id}` });

  await press('Export CSV');

  const file = await waitForSharedFile(phone);
  expect(file.name).toBe('settlement-2027-01-04.csv');
  expect(file.content).toMatch(new RegExp(`^\uFEFFBusiness,.*${payment.confirmationCode},12.40,0.31,12.09`, 's'));
});

test('a failed payout leads from the dashboard to its reason', async () => {
  const { settlement, ...merchant } = await createClosedWeek();
  await markSettlementFailed((await server.createAdmin()).client, settlement.id, { reason: 'The account is closed.' });
  await launchAsOwner(merchant);

  await press('See what happened');

  expect(await screen.findByText('The account is closed.')).toBeVisible();
});
