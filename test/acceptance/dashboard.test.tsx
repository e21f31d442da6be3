import { markSettlementFailed } from '@halal/contracts/admin-settlements';
import { listMerchantCodes } from '@halal/contracts/merchant-codes';
import { formatMerchantCode } from '@halal/domain/merchant-codes';
import { MINUTE_MS } from '@halal/domain/time';
import { act, screen, waitFor } from '@testing-library/react-native';
import decodeQr from 'jsqr';
import { NativeModules } from 'react-native';
import sharp from 'sharp';
import { createBusiness } from '../factories/businesses.ts';
import { closeWeekAt, createPayee, listMerchantSettlements, receivePayment } from '../factories/settlements.ts';
import { launchApp, press, server, setDeviceState, typeText } from '../harness/phone/launch-app.tsx';
import { failRequests } from '../harness/phone/requests.ts';
import { setSwitchValue } from '../harness/phone/switches.ts';

// "Today" must not end during a test.
beforeEach(() => server.clock.setTime('2027-01-05T12:00Z'));

// The phone rasterizes a drawing natively. Here sharp does, from the QR modules that are on screen.
beforeEach(() => {
  NativeModules.RNSVGSvgViewModule.toDataURL.mockImplementation(async (_handle, _options, callback) =>
    callback(await rasterizeQrImage()),
  );
});

async function rasterizeQrImage() {
  const image = screen.getByRole('img', { name: /^QR code/ });
  const [, { props: viewport }] = image.queryAll((node) => node.type.startsWith('RNSVGSvgView'));
  const [{ props: modules }] = image.queryAll((node) => node.type === 'RNSVGPath');
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewport.minX} ${viewport.minY} ${viewport.vbWidth} ${viewport.vbHeight}">
    <path d="${modules.d}" stroke="black" stroke-width="${modules.strokeWidth}"/></svg>`;
  const png = await sharp(Buffer.from(svg)).resize(600).flatten({ background: 'white' }).png().toBuffer();
  return png.toString('base64');
}

async function decodeQrPng(base64) {
  const { data, info } = await sharp(Buffer.from(base64, 'base64'))
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return decodeQr(new Uint8ClampedArray(data), info.width, info.height).data;
}

function launchAsOwner({ owner, business }, subpath, device) {
  return launchApp({ user: owner, path: subpath ? `/owner/${business.id}/${subpath}` : '/dashboard', device });
}

async function waitForSharedFile(phone) {
  await waitFor(() => expect(phone.device.getState().sharedFiles).toHaveLength(1));
  return phone.device.getState().sharedFiles[0];
}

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

test('the shared QR image decodes to a code that the scanner flow accepts', async () => {
  const merchant = await createPayee(server);
  const ownerPhone = await launchAsOwner(merchant, 'qr');
  await press('Share image');
  const qrText = await decodeQrPng((await waitForSharedFile(ownerPhone)).content);
  await ownerPhone.close();
  const payerPhone = await launchApp({ user: await server.createMember(), path: '/scan' });
  await waitFor(() => expect(payerPhone.device.getState().scanCode).not.toBeNull());

  await act(() => payerPhone.device.getState().scanCode(qrText));

  expect(await screen.findByText(merchant.business.address)).toBeVisible();
});

test("the typeable code is drawn outside the group that the QR code's own viewport clips", async () => {
  await launchAsOwner(await createPayee(server), 'qr');
  const image = await screen.findByRole('img', { name: /^QR code/ });

  const [, qrViewport] = image.queryAll((node) => node.type.startsWith('RNSVGSvgView'));

  expect(qrViewport.parent.children).toEqual([qrViewport]);
});

test('a QR image that the phone cannot draw is reported', async () => {
  NativeModules.RNSVGSvgViewModule.toDataURL.mockImplementation((_handle, _options, callback) =>
    setTimeout(() => callback()),
  );
  await launchAsOwner(await createPayee(server), 'qr');

  await press('Share image');

  expect(await screen.findByText(/The image couldn't be shared/)).toBeVisible();
});

test('replacing the QR code shows the new one', async () => {
  const merchant = await createPayee(server);
  await launchAsOwner(merchant, 'qr');

  await press(/^Replace QR code/);

  await screen.findByText(/^The old code no longer works/);
  const { openAmountCode } = await listMerchantCodes(merchant.owner.client, merchant.business.id);
  expect(openAmountCode.code).not.toBe(merchant.code);
  expect(await screen.findByRole('img', { name: `QR code ${formatMerchantCode(openAmountCode.code)}` })).toBeVisible();
});

test('a replaced QR code is hidden when its successor fails to load', async () => {
  await launchAsOwner(await createPayee(server), 'qr');
  await screen.findByRole('img', { name: /^QR code/ });
  failRequests(/\/dashboard$/);

  await press(/^Replace QR code/);

  expect(await screen.findByText("That didn't load")).toBeVisible();
  expect(screen.queryByRole('img', { name: /^QR code/ })).toBeNull();
});

test('a new fixed-amount code that fails to load is not reported as revoked', async () => {
  await launchAsOwner(await createPayee(server), 'qr');
  await press(/^New fixed-amount code/);
  await typeText('Amount (GBP)', '8.50');
  failRequests(/\/dashboard$/);

  await press('Create code');

  expect(await screen.findByText("That didn't load")).toBeVisible();
});

test('the printed counter card keeps the business name as text', async () => {
  const phone = await launchAsOwner(await createPayee(server, { name: '<img src=x onerror=alert(1)>' }), 'qr');

  await press('Print card');

  await waitFor(() => expect(phone.device.getState().sharedTexts).toHaveLength(1));
  expect(phone.device.getState().sharedTexts[0]).toContain('&#60;img src=x onerror=alert(1)&#62;');
});

test('the QR code opens without a connection once it has been seen', async () => {
  const merchant = await createPayee(server);
  const phone = await launchAsOwner(merchant);
  await press('QR code');
  await screen.findByText('Scan to pay any amount');
  await phone.close();
  phone.device.setState({ isOnline: false });

  await launchApp({ phone, path: '/dashboard' });
  await press('QR code');

  expect(await screen.findByRole('img', { name: `QR code ${formatMerchantCode(merchant.code)}` })).toBeVisible();
});

test('a fixed-amount code, typed in Arabic digits, is created and then revoked', async () => {
  const merchant = await createPayee(server);
  const listFixedCodes = async () =>
    (await listMerchantCodes(merchant.owner.client, merchant.business.id)).fixedAmountCodes;
  await launchAsOwner(merchant, 'qr');
  await press(/^New fixed-amount code/);
  await typeText('Amount (GBP)', '٨٫٥٠');
  await typeText("What it's for", 'Lunch set');

  await press('Create code');
  await screen.findByRole('button', { name: 'Revoke code' });
  expect(await listFixedCodes()).toMatchObject([{ fixedAmountMinor: 850, label: 'Lunch set' }]);

  await press('Revoke code');
  await screen.findByText('The code is revoked.');
  expect(await listFixedCodes()).toEqual([]);
});

test('pausing payments refuses customers until the owner resumes', async () => {
  const merchant = await createPayee(server);
  await launchAsOwner(merchant, 'qr');

  await setSwitchValue('Pause payments', true);
  await screen.findByText(/Payments are paused/);
  await expect(receivePayment(server, merchant, 1240)).rejects.toMatchObject({ code: 'merchant_not_accepting' });

  await press('Resume payments');
  await waitFor(() => expect(screen.queryByText(/Payments are paused/)).toBeNull());
  await expect(receivePayment(server, merchant, 1240)).resolves.toMatchObject({ status: 'succeeded' });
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
