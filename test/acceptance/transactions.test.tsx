import { screen, waitFor } from '@testing-library/react-native';
import { createMerchant, payMerchant } from '../factories/payments.ts';
import { launchApp, press, server, setDeviceState } from '../harness/phone/launch-app.tsx';

let member;
let merchant;

beforeEach(async () => {
  member = await server.createMember();
  merchant = await createMerchant(server);
});

test('a listed receipt opens without a connection', async () => {
  const payment = await payMerchant(member, merchant);
  const app = await launchApp({ user: member, path: '/transactions' });
  await screen.findByText('Olive Grill');
  await setDeviceState(app, { isOnline: false });

  await press(/Olive Grill/);

  expect(await screen.findByText(payment.confirmationCode)).toBeVisible();
});

test('a receipt is shared with its confirmation code', async () => {
  const payment = await payMerchant(member, merchant);
  const app = await launchApp({ user: member, path: `/transactions/${payment.id}` });

  await press('Share receipt');

  expect(app.device.getState().sharedTexts[0]).toContain(`Confirmation code: ${payment.confirmationCode}`);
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

test('signing out erases the persisted transactions', async () => {
  const payment = await payMerchant(member, merchant);
  const phone = await launchApp({ user: member, path: '/transactions' });
  const readStorage = () => phone.storage.listKeys().map(phone.storage.getItem).join();
  await screen.findByText('Olive Grill');
  expect(readStorage()).toContain(payment.id);
  await phone.close();
  await launchApp({ phone, path: '/settings' });

  await press('Sign out');

  await waitFor(() => expect(readStorage()).not.toContain(payment.id));
});
