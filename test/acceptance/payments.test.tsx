import { getCurrentUser } from '@halal/contracts/auth';
import { buildQrPayload } from '@halal/domain/merchant-codes';
import { SECOND_MS } from '@halal/domain/time';
import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { createActiveCause, createMerchant, donateToCause, payMerchant } from '../factories/payments.ts';
import { launchApp, press, server, setDeviceState, typeText } from '../harness/phone/launch-app.tsx';
import { holdRequests } from '../harness/phone/requests.ts';

let member;
let merchant;

beforeEach(async () => {
  member = await server.createMember();
  merchant = await createMerchant(server);
});

async function scanTexts(app, ...texts) {
  await screen.findByTestId('camera');
  const { scanCode } = app.device.getState();
  await act(() => texts.forEach((text) => scanCode(text)));
}

async function enterAmount(amountText) {
  for (const key of amountText) await press(key === '.' ? 'Decimal point' : key);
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
  return server.database('transactions').orderBy('created_at').pluck('status');
}

async function confirmSlowPayment() {
  await waitFor(async () =>
    expect(await server.database('transactions').whereNotNull('processor_ref')).toHaveLength(1),
  );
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

test('acceptance check 8: donating 20.00 raises contributions and the cause, and adds 10 points', async () => {
  await donateToCause(member, await createActiveCause(server, { goal_minor: 10_000 }), 1000);
  await launchApp({ user: member, path: '/give' });
  await screen.findByRole('button', { name: /My contributions.*£10\.00/ });

  await press('Donate to Winter food parcels');
  await press('£20');
  await press('Donate £20.00');
  await press('Confirm £20.00');
  await screen.findByText('Thank you');
  await press('Done');

  expect(await screen.findByRole('button', { name: /My contributions.*£30\.00/ })).toBeVisible();
  expect(await screen.findByText('£30 of £100')).toBeVisible();
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 30 });
  expect((await getCurrentUser(member.client)).pointsBalance).toBe(5 + 10);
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

test('a fixed amount has no keypad', async () => {
  await server.database('merchant_codes').update({ fixed_amount_minor: 850 });

  await launchApp({ user: member, path: `/pay/${merchant.code}?amount=1.00` });

  expect(await screen.findByRole('button', { name: 'Pay £8.50' })).toBeEnabled();
  expect(screen.queryByLabelText('Delete')).toBeNull();
});

test('an amount typed in Arabic digits is donated in minor units', async () => {
  const cause = await createActiveCause(server);
  await launchApp({ user: member, path: `/donate/${cause.id}` });

  await typeText('Amount in GBP', '١٢٫٤٠');
  await press('Donate £12.40');
  await press('Confirm £12.40');

  await screen.findByText('Thank you');
  expect(await server.database('transactions').pluck('amount_minor')).toEqual([1240]);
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
  const deliverRequest = globalThis.fetch;
  globalThis.fetch = async (url, init) => {
    const response = await deliverRequest(url, init);
    if (url.endsWith('/payments')) throw new TypeError('Network request failed');
    return response;
  };

  await press('Confirm £12.40');

  expect(await screen.findByText('Paid to Olive Grill')).toBeVisible();
  expect(await listStatuses()).toEqual(['succeeded']);
});

test('a request that never arrived is sent again only by a tap', async () => {
  await openPaymentSheet('12.40');
  const deliverRequest = globalThis.fetch;
  globalThis.fetch = jest.fn(deliverRequest).mockRejectedValueOnce(new TypeError('Network request failed'));
  await press('Confirm £12.40');
  await screen.findByText("It didn't reach us");
  expect(await listStatuses()).toEqual([]);

  await press('Send it again');

  expect(await screen.findByText('Paid to Olive Grill')).toBeVisible();
});

test('a resend whose response is lost is not reported as uncharged', async () => {
  await openPaymentSheet('12.40');
  globalThis.fetch = jest.fn(globalThis.fetch).mockRejectedValueOnce(new TypeError('Network request failed'));
  await press('Confirm £12.40');
  await screen.findByText("It didn't reach us");
  server.clock.advanceTime(SECOND_MS);
  const deliverRequest = globalThis.fetch;
  globalThis.fetch = (url, init) =>
    url.endsWith('/payments') ? Promise.reject(new TypeError('Network request failed')) : deliverRequest(url, init);
  const lookups = holdRequests(/by-key/);

  await press('Send it again');
  await waitFor(() => expect(lookups).not.toHaveLength(0));

  expect(screen.getByText('Processing')).toBeVisible();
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

test('a receipt is shared with its confirmation code', async () => {
  const payment = await payMerchant(member, merchant);
  const app = await launchApp({ user: member, path: `/transactions/${payment.id}` });

  await press('Share receipt');

  expect(app.device.getState().sharedTexts[0]).toContain(`Confirmation code: ${payment.confirmationCode}`);
});

test('a payment whose end was seen on its receipt is not reopened by the next launch', async () => {
  const phone = await payAmount('12.31');
  await waitFor(() => expect(phone.requestedUrls.join()).toMatch(/payments\/[\da-f-]{36}/));
  await press('Close');
  await confirmSlowPayment();
  const [id] = await server.database('transactions').pluck('id');
  await act(() => router.push(`/transactions/${id}`));
  await screen.findByText('Paid');
  await phone.close();

  await launchApp({ phone });

  expect(await screen.findByRole('tab', { name: 'Discover', selected: true })).toBeVisible();
});

test('a filter of Transactions that was opened before shows a payment made since', async () => {
  await launchApp({ user: member, path: '/transactions' });
  await press('Payments');
  await screen.findByText('No payments yet');
  await press('Donations');
  await screen.findByText('No donations yet');
  await payMerchant(member, merchant);

  await press('Payments');

  expect(await screen.findByText('Olive Grill')).toBeVisible();
});
