import type { TransactionStatus } from '@halal/contracts/transactions';
import { DEMO_EMAILS } from '../../demo/accounts.ts';
import { DEMO_MERCHANT_CODES } from '../../demo/merchant-codes.ts';
import type { LocalStack } from '../../local-stack.ts';
import {
  failRequests,
  pressButton,
  setDeviceState,
  stallRequests,
  type PhoneScene,
  type SceneContext,
} from '../scene.ts';

const { openAmount, fixedAmount, notAccepting } = DEMO_MERCHANT_CODES;

function createAmountScene(name: string, amountText: string): PhoneScene {
  return { name, account: 'newMember', path: `/pay/${openAmount.code}?amount=${amountText}` };
}

async function confirmPayment({ page }: SceneContext): Promise<void> {
  await pressButton(page, /^Pay £/);
  await pressButton(page, /^Confirm £/);
}

async function openReceipt(context: SceneContext): Promise<void> {
  await confirmPayment(context);
  await pressButton(context.page, 'Close');
  await pressButton(context.page, 'Profile');
  await pressButton(context.page, /^Transactions/);
  await pressButton(context.page, /Olive Grill.*Payment/);
}

async function findReceiptPath({ context }: LocalStack, status: TransactionStatus): Promise<string> {
  const { id } = await context
    .database('transactions')
    .join('users', 'users.id', 'user_id')
    .where({ email: DEMO_EMAILS.member, status, type: 'payment' })
    .first<{ id: string }>('transactions.id');
  return `/transactions/${id}`;
}

const scan = { account: 'member', path: '/scan' } as const;
const transactions = { account: 'member', path: '/transactions' } as const;

export const scenes: PhoneScene[] = [
  { ...scan, name: 'pay-scan', isMain: true },
  {
    ...scan,
    name: 'pay-scan-foreign-code',
    act: ({ page }) => page.evaluate("fakeDevice.getState().scanCode('https://example.com')"),
  },
  { ...scan, name: 'pay-scan-camera-denied', device: { cameraPermission: 'blocked' } },
  { ...scan, name: 'pay-scan-offline', device: { isOnline: false } },
  { ...scan, name: 'pay-scan-guest', account: 'guest' },
  { ...createAmountScene('pay-amount', '12.40'), isMain: true },
  createAmountScene('pay-amount-over-limit', '5000.01'),
  { ...createAmountScene('pay-amount-offline', '12.40'), act: ({ page }) => setDeviceState(page, { isOnline: false }) },
  { ...createAmountScene('pay-amount-loading', ''), prepare: (context) => stallRequests(context, /merchant-codes/) },
  { name: 'pay-amount-fixed', account: 'member', path: `/pay/${fixedAmount.code}` },
  { name: 'pay-not-accepting', account: 'member', path: `/pay/${notAccepting.code}` },
  { ...createAmountScene('pay-sheet', '12.40'), isMain: true, act: ({ page }) => pressButton(page, /^Pay £/) },
  { ...createAmountScene('pay-result-success', '12.40'), isMain: true, act: confirmPayment },
  { ...createAmountScene('pay-result-declined', '12.13'), act: confirmPayment },
  { ...createAmountScene('pay-result-processing', '12.31'), act: confirmPayment },
  { ...createAmountScene('pay-result-checkout', '12.77'), act: confirmPayment },
  {
    ...createAmountScene('pay-result-not-received', '12.40'),
    prepare: (context) => failRequests(context, /payments$/),
    act: confirmPayment,
  },
  { ...transactions, name: 'transactions', isMain: true },
  { ...transactions, name: 'transactions-empty', account: 'newMember' },
  { ...transactions, name: 'transactions-loading', prepare: (context) => stallRequests(context, /transactions/) },
  { ...transactions, name: 'transactions-error', prepare: (context) => failRequests(context, /transactions/) },
  { ...transactions, name: 'transactions-offline', act: ({ page }) => setDeviceState(page, { isOnline: false }) },
  { name: 'receipt-succeeded', account: 'member', isMain: true, path: (stack) => findReceiptPath(stack, 'succeeded') },
  { name: 'receipt-refunded', account: 'member', path: (stack) => findReceiptPath(stack, 'refunded') },
  { ...createAmountScene('receipt-failed', '12.13'), act: openReceipt },
  { ...createAmountScene('receipt-pending', '12.31'), act: openReceipt },
];
