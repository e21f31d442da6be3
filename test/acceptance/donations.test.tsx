import { getCurrentUser } from '@halal/contracts/auth';
import { screen } from '@testing-library/react-native';
import { createActiveCause, donateToCause } from '../factories/payments.ts';
import { enterAmount } from '../harness/phone/keypad.ts';
import { launchApp, press, server, setDeviceState } from '../harness/phone/launch-app.tsx';

let member;

beforeEach(async () => {
  member = await server.createMember();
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

test('a donation to a cause that has just closed is refused, and is not offered again', async () => {
  const cause = await createActiveCause(server);
  await launchApp({ user: member, path: `/donate/${cause.id}?amount=20` });
  await press('Donate £20.00');
  await server.database('causes').update({ is_active: false });

  await press('Confirm £20.00');
  await press('Try again');

  expect(await screen.findByRole('button', { name: 'See other causes' })).toBeVisible();
});

test('an amount from the keypad is donated to the cause', async () => {
  const cause = await createActiveCause(server);
  await launchApp({ user: member, path: `/donate/${cause.id}` });

  await enterAmount('7.50');
  await press('Donate £7.50');
  await press('Confirm £7.50');

  await screen.findByText('Thank you');
  expect(await server.database('transactions')).toMatchObject([{ cause_id: cause.id, amount_minor: 750 }]);
});

test('offline, Donate is disabled and a message asks for a connection', async () => {
  const cause = await createActiveCause(server);
  const app = await launchApp({ user: member, path: `/donate/${cause.id}` });
  await press('£20');

  await setDeviceState(app, { isOnline: false });

  expect(await screen.findByText(/Connect to donate/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Donate £20.00' })).toBeDisabled();
});
