import { buildQrPayload } from '@halal/domain/merchant-codes';
import { MINUTE_MS, SECOND_MS } from '@halal/domain/time';
import { formatTime } from '@halal/mobile/src/ui/format.ts';
import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { createActiveCause, createMerchant, donateToCause, payMerchant } from '../factories/payments.ts';
import { enterAmount } from '../harness/phone/keypad.ts';
import { launchApp, press, server, setDeviceState, typeText } from '../harness/phone/launch-app.tsx';
import { dropNextResponse, failRequests, holdRequests } from '../harness/phone/requests.ts';

let member;
let merchant;

beforeEach(async () => {
  // A stopped clock: the repeat window and the weekend badge depend on neither the run's speed nor its date.
  server.clock.setTime('2027-01-05T12:00Z');
  member = await server.createMember();
  merchant = await createMerchant(server);
});

async function scanTexts(app, ...texts) {
  await waitFor(() => expect(app.device.getState().scanCode).not.toBeNull());
  const { scanCode } = app.device.getState();
  await act(() => texts.forEach((text) => scanCode(text)));
}

/** Opens the merchant's amount screen with `amountText` filled in, and its payment sheet. */
async function openPaymentSheet(amountText, options) {
  const app = await launchApp({ user: member, path: `/pay/${merchant.code}?amount=${amountText}`, ...options });
  await press(`Pay £${amountText}`);
  return app;
}

async function payAmount(amountText, options) {
  const app = await openPaymentSheet(amountText, options);
  await press(`Confirm £${amountText}`);
  return app;
}

function listStatuses() {
  return server.database('transactions').orderBy('status').pluck('status');
}

async function confirmSlowPayment() {
  server.clock.advanceTime(45 * SECOND_MS);
  await server.paymentBackend.runBackgroundTasks();
}

test('acceptance check 5: paying 12.40 by scan adds a transaction and 12 points', async () => {
  await donateToCause(member, await createActiveCause(server), 1000);
  const app = await launchApp({ user: member, path: '/scan' });

  await scanTexts(app, buildQrPayload(merchant.code));
  await enterAmount('12.40');
  await press('Pay £12.40');
  await press('Confirm £12.40');
  await screen.findByText('Paid to Olive Grill');
  await press('Done');

  // The earlier donation earned 5 points.
  await press('Profile');
  expect(await screen.findByRole('button', { name: /^17\spoints/ })).toBeVisible();
  await press(/^Transactions/);
  expect(await screen.findByRole('button', { name: /Olive Grill.*£12\.40.*\+12 pts/ })).toBeVisible();
  expect(await listStatuses()).toEqual(['succeeded', 'succeeded']);
});

test("acceptance check 6: a business that takes no payments shows the can't-pay message", async () => {
  const { code } = await createMerchant(server, { accepts_payments: false });
  const app = await launchApp({ user: member, path: '/scan' });

  await scanTexts(app, buildQrPayload(code));

  expect(await screen.findByText("This merchant can't take payments in the app.")).toBeVisible();
  await expect(payMerchant(member, { code })).rejects.toMatchObject({ code: 'merchant_not_accepting' });
  expect(await listStatuses()).toEqual([]);
});

test('acceptance check 7: offline, Pay is disabled and a message asks for a connection', async () => {
  await launchApp({ user: member, path: '/scan', device: { isOnline: false } });

  expect(await screen.findByText(/A connection is needed to pay/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Pay' })).toBeDisabled();
});

test('five scan callbacks make one lookup and one screen, and a second scan works', async () => {
  const app = await launchApp({ user: member, path: '/scan' });

  await scanTexts(app, ...Array(5).fill(buildQrPayload(merchant.code)));
  await screen.findByText('Olive Grill');
  expect(app.requestedUrls.filter((url) => url.includes('/merchant-codes/'))).toHaveLength(1);

  await press('Back');
  await scanTexts(app, buildQrPayload(merchant.code));
  expect(await screen.findByText('Olive Grill')).toBeVisible();
});

test('another QR code gets a message and is not opened', async () => {
  const app = await launchApp({ user: member, path: '/scan' });

  await scanTexts(app, 'https://example.com/menu');

  expect(await screen.findByText(/That isn't a Halal Directory payment code/)).toBeVisible();
  expect(app.device.getState().openedUrls).toEqual([]);
});

test('with the camera denied, a typed code opens the merchant', async () => {
  await launchApp({ user: member, path: '/scan', device: { permissionAnswer: 'blocked' } });

  await typeText('Merchant code', ` ${merchant.code.toLowerCase()} `);
  await press('Continue');

  expect(await screen.findByText('Olive Grill')).toBeVisible();
});

test('a half-typed code survives a lost connection', async () => {
  const app = await launchApp({ user: member, path: '/scan', device: { cameraPermission: 'blocked' } });
  await typeText('Merchant code', 'KEBA');

  await setDeviceState(app, { isOnline: false });
  await setDeviceState(app, { isOnline: true });

  expect(await screen.findByLabelText('Merchant code')).toHaveDisplayValue('KEBA');
});

test('a fixed amount has no keypad', async () => {
  await server.database('merchant_codes').update({ fixed_amount_minor: 850 });

  await launchApp({ user: member, path: `/pay/${merchant.code}?amount=1.00` });

  expect(await screen.findByRole('button', { name: 'Pay £8.50' })).toBeEnabled();
  expect(screen.queryByLabelText('Delete')).toBeNull();
});

test('a declined payment is retried as a new transaction', async () => {
  await payAmount('12.13');
  await screen.findByText('Payment declined');

  await press('Try again');
  await press('Delete');
  await enterAmount('0');
  await press('Pay £12.10');
  await press('Confirm £12.10');

  await screen.findByText('Paid to Olive Grill');
  expect(await listStatuses()).toEqual(['failed', 'succeeded']);
});

test('a payment in progress when the app is killed is shown again and charged once', async () => {
  const phone = await payAmount('12.31');
  await screen.findByText('Processing');
  await phone.close();

  await launchApp({ phone });
  await screen.findByText('Processing');
  await confirmSlowPayment();

  expect(await screen.findByText('Paid to Olive Grill')).toBeVisible();
  expect(phone.requestedUrls.filter((url) => url.endsWith('/payments'))).toHaveLength(1);
});

test('a payment whose response is lost is found by its key', async () => {
  await openPaymentSheet('12.40');
  dropNextResponse(/\/payments$/);

  await press('Confirm £12.40');

  expect(await screen.findByText('Paid to Olive Grill')).toBeVisible();
  expect(await listStatuses()).toEqual(['succeeded']);
});

test('a request that never arrived is sent again only by a tap', async () => {
  await openPaymentSheet('12.40');
  const restoreRequests = failRequests(/\/payments$/);
  await press('Confirm £12.40');
  await screen.findByText("It didn't reach us");
  expect(await listStatuses()).toEqual([]);
  restoreRequests();

  await press('Send it again');

  expect(await screen.findByText('Paid to Olive Grill')).toBeVisible();
});

test('a resend whose response is lost is not reported as uncharged', async () => {
  await openPaymentSheet('12.40');
  failRequests(/\/payments$/);
  await press('Confirm £12.40');
  await screen.findByText("It didn't reach us");
  server.clock.advanceTime(SECOND_MS);
  const lookups = holdRequests(/by-key/);

  await press('Send it again');
  await waitFor(() => expect(lookups).not.toHaveLength(0));

  expect(await screen.findByText('Processing')).toBeVisible();
  lookups.forEach((lookup) => lookup.release());
});

test('signing out while a payment is processing asks first', async () => {
  const app = await payAmount('12.31', { device: { isConfirmationAccepted: false } });
  await screen.findByText('Processing');
  await act(() => router.push('/settings'));

  await press('Sign out');

  expect(app.device.getState().confirmations).toMatchObject([{ title: 'A payment may still be processing' }]);
});

test('a payment survives 90 s in the checkout browser', async () => {
  const app = await payAmount('12.77');
  await waitFor(() => expect(app.device.getState().openedUrls).toHaveLength(1));

  await setDeviceState(app, { appStatus: 'background' });
  server.clock.advanceTime(90 * SECOND_MS);
  await fetch(app.device.getState().openedUrls[0], {
    method: 'POST',
    headers: { 'content-type': 'application/x-www-form-urlencoded' },
    body: 'decision=approve',
  });
  await setDeviceState(app, { appStatus: 'active' });

  expect(await screen.findByText('Paid to Olive Grill')).toBeVisible();
});

test('the same amount to the same merchant within two minutes asks first', async () => {
  const phone = await payAmount('12.40', { device: { isConfirmationAccepted: false } });
  await screen.findByText('Paid to Olive Grill');
  await phone.close();

  await payAmount('12.40', { phone });

  expect(phone.device.getState().confirmations).toMatchObject([{ title: 'Pay again?' }]);
  expect(await listStatuses()).toEqual(['succeeded']);
});

test('paying again after a request that never arrived does not claim that it was paid', async () => {
  const app = await openPaymentSheet('12.40', { device: { isConfirmationAccepted: false } });
  failRequests(/\/payments$/);
  await press('Confirm £12.40');
  await screen.findByText("It didn't reach us");
  await press('Close');
  await app.close();

  await payAmount('12.40', { phone: app });

  expect(app.device.getState().confirmations).toMatchObject([{ message: expect.stringMatching(/may still go/) }]);
});

test('the receipt of a slow payment has the time of its confirmation, as the owner sees it', async () => {
  const payment = await payMerchant(member, merchant, 1231);
  server.clock.advanceTime(5 * MINUTE_MS);
  await confirmSlowPayment();

  await launchApp({ user: member, path: `/transactions/${payment.id}` });

  expect(await screen.findByText(`Today, ${formatTime(server.clock.now().toISOString())}`)).toBeVisible();
});

test('a payment whose end was seen on its receipt is not reopened by the next launch', async () => {
  const phone = await payAmount('12.31');
  await screen.findByText('Processing');
  await press('Close');
  await confirmSlowPayment();
  const [id] = await server.database('transactions').pluck('id');
  await act(() => router.push(`/transactions/${id}`));
  await screen.findByText('Paid');
  await phone.close();

  await launchApp({ phone });

  expect(await screen.findByRole('tab', { name: 'Discover', selected: true })).toBeVisible();
});
