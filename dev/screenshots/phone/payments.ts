import type { TransactionStatus } from '@halal/contracts/transactions';
import { ensureMerchantCode } from '@halal/server/features/merchant-codes/codes';
import { DEMO_EMAILS } from '../../demo/accounts.ts';
import { DEMO_MERCHANT_CODES } from '../../demo/merchant-codes.ts';
import type { LocalStack } from '../../local-stack.ts';
import { setUpNewOwner } from '../owner-fixtures.ts';
import {
  failRequests,
  fillField,
  findBusinessId,
  pressButton,
  setDeviceState,
  stallRequests,
  type PhoneScene,
  type SceneContext,
} from '../scene.ts';

const { openAmount, fixedAmount, notAccepting, revoked } = DEMO_MERCHANT_CODES;
const LONG_BUSINESS_NAME = 'Al-Andalus Family Kitchen and Charcoal Grill of Leith Links';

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

async function findLongNamePath(stack: LocalStack): Promise<string> {
  const businessId = await findBusinessId(stack, LONG_BUSINESS_NAME);
  const { code } = await ensureMerchantCode(stack.context, stack.context.database, businessId);
  return `/pay/${code}?amount=4999.99`;
}

const receipt = { account: 'member', path: (stack: LocalStack) => findReceiptPath(stack, 'succeeded') } as const;
const scan = { account: 'member', path: '/scan' } as const;
const transactions = { account: 'member', path: '/transactions' } as const;

export const scenes: PhoneScene[] = [
  { ...scan, name: 'pay-scan', isMain: true },
  {
    ...scan,
    name: 'pay-scan-foreign-code',
    act: ({ page }) => page.evaluate("fakeDevice.getState().scanCode('https://example.com')"),
  },
  {
    ...scan,
    name: 'pay-scan-typed-invalid',
    async act({ page }) {
      await pressButton(page, 'Type the code instead');
      await fillField(page, 'Merchant code', 'KEBA-B2');
      await pressButton(page, 'Continue');
    },
  },
  { ...scan, name: 'pay-scan-camera-denied', isMain: true, device: { cameraPermission: 'blocked' } },
  { ...scan, name: 'pay-scan-offline', device: { isOnline: false } },
  { ...scan, name: 'pay-scan-guest', account: 'guest' },
  { ...createAmountScene('pay-amount', '12.40'), isMain: true },
  createAmountScene('pay-amount-empty', ''),
  { ...setUpNewOwner(LONG_BUSINESS_NAME), name: 'pay-amount-long-name', path: findLongNamePath, isMain: true },
  createAmountScene('pay-amount-over-limit', '5000.01'),
  { ...createAmountScene('pay-amount-offline', '12.40'), act: ({ page }) => setDeviceState(page, { isOnline: false }) },
  { ...createAmountScene('pay-amount-loading', ''), prepare: (context) => stallRequests(context, /merchant-codes/) },
  { ...createAmountScene('pay-amount-error', ''), prepare: (context) => failRequests(context, /merchant-codes/) },
  { name: 'pay-amount-fixed', account: 'member', path: `/pay/${fixedAmount.code}` },
  { name: 'pay-not-accepting', account: 'member', path: `/pay/${notAccepting.code}` },
  { name: 'pay-revoked-code', account: 'member', path: `/pay/${revoked.code}` },
  { ...createAmountScene('pay-sheet', '12.40'), isMain: true, act: ({ page }) => pressButton(page, /^Pay £/) },
  { ...createAmountScene('pay-sheet-maximum', '5000'), isMain: true, act: ({ page }) => pressButton(page, /^Pay £/) },
  { ...createAmountScene('pay-result-success', '12.40'), isMain: true, act: confirmPayment },
  {
    ...createAmountScene('pay-result-sending', '12.40'),
    prepare: (context) => stallRequests(context, /payments$/),
    act: confirmPayment,
  },
  { ...createAmountScene('pay-result-declined', '12.13'), isMain: true, act: confirmPayment },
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
  { ...receipt, name: 'receipt-succeeded', isMain: true },
  { ...receipt, name: 'receipt-loading', prepare: (context) => stallRequests(context, /payments\//) },
  { ...receipt, name: 'receipt-error', prepare: (context) => failRequests(context, /payments\//) },
  {
    ...transactions,
    name: 'receipt-donation-offline',
    async act({ page }) {
      await setDeviceState(page, { isOnline: false });
      await pressButton(page, /Donation ·/);
    },
  },
  { name: 'receipt-refunded', account: 'member', path: (stack) => findReceiptPath(stack, 'refunded') },
  { ...createAmountScene('receipt-failed', '12.13'), act: openReceipt },
  { ...createAmountScene('receipt-checkout', '12.77'), act: openReceipt },
  { ...createAmountScene('receipt-pending', '12.31'), act: openReceipt },
];
