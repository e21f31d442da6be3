import type { SystemHealth } from '@halal/contracts/admin-overview';
import { DEMO_EMAILS } from '../../demo/accounts.ts';
import { fillField, pressButton } from '../scene.ts';
import { createListScenes, createPageScenes, replaceResponse, type ConsoleScene } from './console-scene.ts';

const FAILING_HEALTH: SystemHealth = {
  failedJobs: [
    {
      name: 'send-user-mail',
      count: 3,
      lastFailedAt: new Date().toISOString(),
      lastError: 'Job send-user-mail threw Error with code="ECONNECTION"',
    },
  ],
  ledger: {
    verifiedAt: new Date().toISOString(),
    isOverdue: false,
    mismatchCount: 1,
    mismatches: ['cause 5d0c1f0e has raised_minor=31500, expected 29500'],
  },
};

export const serviceScenes: ConsoleScene[] = [
  { name: 'sign-in', path: '', isSignedOut: true, isMain: true },
  {
    name: 'sign-in-wrong-code',
    path: '',
    isSignedOut: true,
    async act({ page }) {
      await fillField(page, 'E-mail', DEMO_EMAILS.admin);
      await pressButton(page, 'Send code');
      await fillField(page, 'Code', '000000');
      await pressButton(page, 'Sign in');
      await page.getByRole('alert').waitFor();
    },
  },
  ...createPageScenes('overview', '', /\/admin\/api\/overview\//),
  {
    name: 'overview-failures',
    path: '?days=90',
    prepare: ({ page }) => replaceResponse(page, /overview\/health/, FAILING_HEALTH),
  },
  { name: 'account-menu', path: 'fee', act: ({ page }) => pressButton(page, new RegExp(DEMO_EMAILS.admin)) },
  ...createListScenes('audit', 'audit-entries'),
  { name: 'not-found', path: 'nowhere' },
];
