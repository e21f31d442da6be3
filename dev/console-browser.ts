import { exec } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import { createSession } from '@halal/server/features/auth/sessions';
import { loadUserWithRoles, type UserRow } from '@halal/server/features/auth/users';
import type { Browser, Page } from 'playwright-core';
import type { LocalStack } from './local-stack.ts';

const REPOSITORY_DIRECTORY = path.join(import.meta.dirname, '..');
const STEP_TIMEOUT_MS = 20_000;

export const DESKTOP_SIZE = { width: 1440, height: 900 };

/** Makes the production build, which the server then serves at /admin. */
export async function buildConsole(): Promise<void> {
  await promisify(exec)('npm run build', {
    cwd: REPOSITORY_DIRECTORY,
    env: { ...process.env, NODE_ENV: 'production' },
  });
}

/** Returns a blank page whose relative URLs resolve below /admin/. */
export async function createConsolePage(browser: Browser, { apiUrl }: LocalStack): Promise<Page> {
  const page = await browser.newPage({
    baseURL: `${apiUrl}/admin/`,
    viewport: DESKTOP_SIZE,
    reducedMotion: 'reduce',
    locale: 'en-GB',
    timezoneId: 'Europe/London',
  });
  page.setDefaultTimeout(STEP_TIMEOUT_MS);
  return page;
}

/** Unloads the console, and leaves `page` on its origin with empty storage. */
export async function resetConsolePage(page: Page): Promise<void> {
  await page.goto('/health');
  await page.evaluate(() => localStorage.clear());
}

/** Signs `admin` in without the e-mail code. Call `resetConsolePage` first. */
export async function storeConsoleSession(page: Page, { context }: LocalStack, admin: UserRow): Promise<void> {
  const session = {
    token: await createSession(context, admin.id, 'console'),
    user: await loadUserWithRoles(context.database, admin),
  };
  const storedValue = JSON.stringify({ state: { session }, version: 0 });
  await page.evaluate((value) => localStorage.setItem('console-session', value), storedValue);
}

/** Waits until the console has rendered and shows no loading state. */
export async function waitUntilLoaded(page: Page): Promise<void> {
  await page.locator('main').waitFor();
  await page.locator('[aria-busy="true"]').first().waitFor({ state: 'detached' });
}
