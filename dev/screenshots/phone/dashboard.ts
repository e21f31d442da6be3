import { DEMO_BUSINESS_NAMES } from '../../demo/directory/featured-businesses.ts';
import type { LocalStack } from '../../local-stack.ts';
import { addFailedPayout, addPayment, createOwnerPath, setUpNewOwner } from '../owner-fixtures.ts';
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

const { oliveGrill } = DEMO_BUSINESS_NAMES;

/** The tab appears once the app has read the role that `setUpNewOwner` gave the account. */
async function openBusinessTab({ page }: SceneContext): Promise<void> {
  await pressButton(page, 'Business');
  await page.getByText("Today's payments").waitFor();
}

function createPaymentPath(status: string, businessName: string = oliveGrill): (stack: LocalStack) => Promise<string> {
  return async (stack) => {
    const businessId = await findBusinessId(stack, businessName);
    const { id } = await stack.context
      .database('transactions')
      .where({ business_id: businessId, status })
      .orderBy('created_at', 'desc')
      .first<{ id: string }>('id');
    return `/owner/${businessId}/payments/${id}`;
  };
}

const demoOwner = { account: 'owner', path: '/dashboard' } as const;
const payments = { account: 'owner', path: createOwnerPath('payments') } as const;
const payment = { account: 'owner', path: createPaymentPath('succeeded') } as const;
const newOwner = { path: '/profile', act: openBusinessTab };

export const scenes: PhoneScene[] = [
  { ...demoOwner, name: 'dashboard', isMain: true },
  { ...demoOwner, name: 'dashboard-switcher', act: ({ page }) => pressButton(page, 'Switch business') },
  { ...demoOwner, name: 'dashboard-loading', prepare: (context) => stallRequests(context, /\/dashboard$/) },
  { ...demoOwner, name: 'dashboard-error', prepare: (context) => failRequests(context, /\/dashboard$/) },
  { ...demoOwner, name: 'dashboard-offline', act: ({ page }) => setDeviceState(page, { isOnline: false }) },
  {
    ...newOwner,
    ...setUpNewOwner('Zaytuna Family Kitchen and Charcoal Grill of Upper Leith Walk'),
    name: 'dashboard-empty',
    isMain: true,
  },
  {
    ...newOwner,
    ...setUpNewOwner('Sumac Street', {}, (stack) => addPayment(stack, 'Sumac Street', 3800)),
    name: 'dashboard-new-payment',
    async act(context) {
      await openBusinessTab(context);
      await addPayment(context.stack, 'Sumac Street', 1240);
      await context.page.getByText(/^Payment received/).waitFor();
    },
  },
  { ...newOwner, ...setUpNewOwner('مطعم الياسمين', { accepts_payments: false }), name: 'dashboard-paused' },
  { ...newOwner, ...setUpNewOwner('Fig and Thyme', { status: 'suspended' }), name: 'dashboard-suspended' },
  {
    ...newOwner,
    ...setUpNewOwner('Barberry Deli', {}, (stack) => addFailedPayout(stack, 'Barberry Deli')),
    name: 'dashboard-failed-payout',
  },
  { ...payments, name: 'dashboard-payments' },
  { ...payments, name: 'dashboard-payments-loading', prepare: (context) => stallRequests(context, /\/payments$/) },
  { ...payments, name: 'dashboard-payments-error', prepare: (context) => failRequests(context, /\/payments$/) },
  {
    ...payments,
    name: 'dashboard-payments-no-results',
    act: ({ page }) => fillField(page, 'Find a confirmation code', 'A1A1'),
  },
  {
    ...setUpNewOwner('Quince Corner'),
    name: 'dashboard-payments-empty',
    path: createOwnerPath('payments', 'Quince Corner'),
  },
  { ...payment, name: 'dashboard-payment', isMain: true },
  { ...payment, name: 'dashboard-payment-offline', act: ({ page }) => setDeviceState(page, { isOnline: false }) },
  { name: 'dashboard-payment-refunded', account: 'owner', path: createPaymentPath('refunded') },
  {
    ...setUpNewOwner('Nigella Bakes', {}, (stack) => addPayment(stack, 'Nigella Bakes', 950)),
    name: 'dashboard-payment-refunding',
    path: createPaymentPath('succeeded', 'Nigella Bakes'),
    async act({ page, stack }) {
      stack.paymentBackend.setBehavior({ responses: 'unavailable' });
      try {
        await pressButton(page, 'Refund £9.50');
        await page.getByText('Refund in progress').waitFor();
      } finally {
        stack.paymentBackend.setBehavior({});
      }
    },
  },
];
