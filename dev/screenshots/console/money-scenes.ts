import { fillField, pressButton } from '../scene.ts';
import { createListScenes, createPageScenes, createRowPath, type ConsoleScene } from './console-scene.ts';

const paymentPath = createRowPath('transactions?open=:id', 'transactions', { type: 'payment', status: 'succeeded' });

export const moneyScenes: ConsoleScene[] = [
  ...createListScenes('transactions'),
  {
    name: 'transaction',
    path: paymentPath,
    isMain: true,
    act: ({ page }) => page.getByText('Transaction id').waitFor(),
  },
  { name: 'transaction-refund', path: paymentPath, act: ({ page }) => pressButton(page, 'Refund') },
  ...createListScenes('settlements'),
  { name: 'settlements-all', path: 'settlements?status=all' },
  { name: 'settlements-mark-paid', path: 'settlements', act: ({ page }) => pressButton(page, 'Mark paid') },
  ...createPageScenes(
    'settlement',
    createRowPath('settlements/:id', 'settlements', { status: 'processing' }),
    /\/admin\/api\/settlements\//,
  ),
  ...createListScenes('fee', 'fee-rate/history'),
  {
    name: 'fee-changed',
    path: 'fee',
    async act({ page }) {
      await pressButton(page, 'Change fee');
      await fillField(page, 'New fee (%)', '2.25');
      await page.keyboard.press('Enter');
      await page.getByRole('dialog').waitFor({ state: 'detached' });
    },
  },
  ...createListScenes('causes'),
  { name: 'cause-edit', path: 'causes', act: ({ page }) => pressButton(page, 'Edit') },
];
