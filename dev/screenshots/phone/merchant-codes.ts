import type { Page } from 'playwright-core';
import { DEMO_MERCHANT_CODES } from '../../demo/merchant-codes.ts';
import { addPayment, createOwnerPath, setUpNewOwner } from '../owner-fixtures.ts';
import { failRequests, fillField, pressButton, setDeviceState, stallRequests, type PhoneScene } from '../scene.ts';

const { openAmount, fixedAmount, revoked } = DEMO_MERCHANT_CODES;
const codes = { account: 'owner', path: createOwnerPath('qr') } as const;
const newCode = { account: 'owner', path: createOwnerPath('qr/new') } as const;

/** Waits for the first poll: payments made before it are not announced. */
async function openFullScreen(page: Page): Promise<void> {
  await pressButton(page, 'Full screen');
  await page.waitForResponse(/\/dashboard$/);
  await page.waitForResponse(/\/dashboard$/);
}

export const scenes: PhoneScene[] = [
  { ...codes, name: 'qr', isMain: true, height: 1000 },
  { ...codes, name: 'qr-loading', prepare: (context) => stallRequests(context, /merchant-codes/) },
  { ...codes, name: 'qr-error', prepare: (context) => failRequests(context, /merchant-codes/) },
  { ...codes, name: 'qr-offline', height: 1000, act: ({ page }) => setDeviceState(page, { isOnline: false }) },
  {
    ...setUpNewOwner('Tamarind Table', { accepts_payments: false }),
    name: 'qr-paused',
    path: createOwnerPath('qr', 'Tamarind Table'),
    height: 1000,
  },
  { name: 'qr-full-screen', account: 'owner', path: createOwnerPath(`counter/${openAmount.code}`), isMain: true },
  {
    ...setUpNewOwner('Pistachio House'),
    name: 'qr-full-screen-paid',
    path: createOwnerPath('qr', 'Pistachio House'),
    async act({ page, stack }) {
      await openFullScreen(page);
      await addPayment(stack, 'Pistachio House', 1240);
      await page.getByText(/^Payment received/).waitFor();
    },
  },
  {
    ...setUpNewOwner('Quince Kitchen'),
    name: 'qr-full-screen-paid-twice',
    path: createOwnerPath('qr', 'Quince Kitchen'),
    isMain: true,
    async act({ page, stack }) {
      await openFullScreen(page);
      for (const amountMinor of [1240, 3850]) await addPayment(stack, 'Quince Kitchen', amountMinor);
      await page.getByText(/^Received since/).waitFor();
    },
  },
  {
    ...codes,
    name: 'qr-counter-card',
    async act({ page }) {
      // The preview opens what it would print in a new tab.
      const [printTab] = await Promise.all([page.waitForEvent('popup'), pressButton(page, 'Print card')]);
      await printTab.getByRole('main').waitFor();
      await page.setViewportSize({ width: 440, height: 640 });
      await page.setContent(await printTab.content());
    },
  },
  { name: 'qr-fixed-amount', account: 'owner', path: createOwnerPath(`qr/${fixedAmount.code}`) },
  { name: 'qr-revoked', account: 'owner', path: createOwnerPath(`qr/${revoked.code}`) },
  { ...newCode, name: 'qr-new' },
  {
    ...newCode,
    name: 'qr-new-invalid',
    async act({ page }) {
      await fillField(page, 'Amount (GBP)', '0.20');
      await pressButton(page, 'Create code');
    },
  },
];
