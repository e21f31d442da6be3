import { createFixedCode, listMerchantCodes } from '@halal/contracts/merchant-codes';
import { formatMerchantCode } from '@halal/domain/merchant-codes';
import { act, screen, waitFor } from '@testing-library/react-native';
import decodeQr from 'jsqr';
import { NativeModules } from 'react-native';
import sharp from 'sharp';
import { createPayee, receivePayment } from '../factories/settlements.ts';
import { launchApp, press, server, setDeviceState, typeText, waitForSharedFile } from '../harness/phone/launch-app.tsx';
import { launchAsOwner } from '../harness/phone/owner.ts';
import { failRequests } from '../harness/phone/requests.ts';
import { setSwitchValue } from '../harness/phone/switches.ts';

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

async function openFixedCode() {
  const merchant = await createPayee(server);
  await createFixedCode(merchant.owner.client, merchant.business.id, { fixedAmountMinor: 850, label: 'Lunch set' });
  const phone = await launchAsOwner(merchant, 'qr');
  await press(/Lunch set/);
  await screen.findByRole('button', { name: 'Revoke code' });
  return phone;
}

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

test('a replaced QR code stays hidden after a restart without a connection', async () => {
  const merchant = await createPayee(server);
  const phone = await launchAsOwner(merchant, 'qr');
  await screen.findByRole('img', { name: /^QR code/ });
  failRequests(/\/dashboard$/);
  await press(/^Replace QR code/);
  await screen.findByText("That didn't load");
  await phone.close();
  phone.device.setState({ isOnline: false });

  await launchApp({ phone, path: `/owner/${merchant.business.id}/qr` });

  await screen.findByText(/You're offline/);
  expect(screen.queryByRole('img', { name: /^QR code/ })).toBeNull();
});

test('a revoked fixed-amount code leaves the list when the refresh fails', async () => {
  await openFixedCode();
  failRequests(/\/dashboard$/);

  await press('Revoke code');

  await screen.findByRole('button', { name: /^New fixed-amount code/ });
  expect(screen.queryByText(/Lunch set/)).toBeNull();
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

test('offline, a fixed-amount code shows one banner', async () => {
  const phone = await openFixedCode();

  await setDeviceState(phone, { isOnline: false });

  expect(await screen.findByText(/Connect to revoke/)).toBeVisible();
  expect(screen.getAllByText(/You're offline/)).toHaveLength(1);
});
