import { randomUUID } from 'node:crypto';
import path from 'node:path';
import type { Session } from '@halal/contracts/auth';
import { createSession } from '@halal/server/features/auth/sessions';
import { loadUserWithRoles, upsertUser } from '@halal/server/features/auth/users';
import type { Browser, BrowserContext, Page, Request } from 'playwright-core';
import { DEMO_EMAILS } from '../demo/accounts.ts';
import type { LocalStack } from '../local-stack.ts';
import { enlargeText } from './enlarge-text.ts';
import type { PhoneScene } from './scene.ts';

const PHONE_SIZE = { width: 390, height: 844 };
const NARROW_SIZE = { width: 320, height: 640 };
const SAFE_AREA_INSETS = { top: 47, bottom: 34 };
const LARGE_FONT_SCALE = 2;
const STEP_TIMEOUT_MS = 30_000;
const QUIET_PERIOD_MS = 400;
const MAX_SETTLE_MS = 2500;

export interface CaptureOptions {
  browserContext: BrowserContext;
  stack: LocalStack;
  previewUrl: string;
  outputDirectory: string;
}

/** Scenes share one context, whose caches make a page load several times faster. */
export async function createPhoneContext(browser: Browser): Promise<BrowserContext> {
  const context = await browser.newContext({
    viewport: PHONE_SIZE,
    deviceScaleFactor: 2,
    reducedMotion: 'reduce',
    locale: 'en-GB',
    timezoneId: 'Europe/London',
  });
  context.setDefaultTimeout(STEP_TIMEOUT_MS);
  return context;
}

async function createSceneSession({ context }: LocalStack, account: PhoneScene['account']): Promise<Session | null> {
  if (account === 'guest' || account === 'signedOut') return null;
  const email = account === 'newMember' ? `${randomUUID().slice(0, 8)}@example.com` : DEMO_EMAILS[account];
  const user = await upsertUser(context.database, email, 'Idris', context.clock.now());
  return { token: await createSession(context, user.id, 'app'), user: await loadUserWithRoles(context.database, user) };
}

/** Returns a function that waits until no request is in progress, or gives up: a loading scene never settles. */
function trackRequests(page: Page): () => Promise<void> {
  const openRequests = new Set<Request>();
  let lastChangeTime = Date.now();
  function addRequest(request: Request): void {
    openRequests.add(request);
    lastChangeTime = Date.now();
  }
  function removeRequest(request: Request): void {
    openRequests.delete(request);
    lastChangeTime = Date.now();
  }
  page.on('request', addRequest);
  page.on('requestfinished', removeRequest);
  page.on('requestfailed', removeRequest);

  return async () => {
    const deadline = Date.now() + MAX_SETTLE_MS;
    do {
      await page.waitForTimeout(QUIET_PERIOD_MS / 2);
    } while (Date.now() < deadline && (openRequests.size > 0 || Date.now() - lastChangeTime < QUIET_PERIOD_MS));
    // Waiting again for a stalled request would reach the app's request timeout, which ends the loading state.
    openRequests.clear();
  };
}

/** Writes the scene's screenshots. An error in the page fails the scene. */
export async function capturePhoneScene(
  { browserContext, stack, previewUrl, outputDirectory }: CaptureOptions,
  scene: PhoneScene,
): Promise<void> {
  const size = { ...PHONE_SIZE, height: scene.height ?? PHONE_SIZE.height };
  const page = await browserContext.newPage();
  const pageErrors: Error[] = [];
  const waitForRequests = trackRequests(page);
  const saveScreenshot = async (variant: string): Promise<void> => {
    await waitForRequests();
    await page.screenshot({ path: path.join(outputDirectory, `${scene.name}.${variant}.jpg`), quality: 90 });
  };

  try {
    await page.setViewportSize(size);
    page.on('pageerror', (error) => pageErrors.push(error));
    page.on('dialog', (dialog) => dialog.accept());
    const devTools = await page.context().newCDPSession(page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });

    const session = await createSceneSession(stack, scene.account);
    const storedSession = JSON.stringify({ state: { session, isGuest: scene.account === 'guest' }, version: 0 });
    await page.addInitScript(`
      globalThis.previewSettings = ${JSON.stringify({ apiUrl: stack.apiUrl, device: scene.device })};
      if (!sessionStorage.isStarted) localStorage.clear();
      sessionStorage.isStarted = true;
      localStorage.session ??= ${JSON.stringify(storedSession)};
    `);
    await scene.prepare?.({ page, stack, userId: session?.user.id ?? null });
    await page.goto(previewUrl + (typeof scene.path === 'string' ? scene.path : await scene.path(stack)));
    await page.locator('#root [dir="auto"], #root [role="progressbar"]').first().waitFor({ state: 'attached' });
    await waitForRequests();
    await scene.act?.({ page, stack });

    await saveScreenshot('light');
    await page.emulateMedia({ colorScheme: 'dark' });
    await saveScreenshot('dark');
    if (scene.isMain) {
      await page.emulateMedia({ colorScheme: 'light' });
      await page.setViewportSize({ ...NARROW_SIZE, height: scene.height ?? NARROW_SIZE.height });
      await saveScreenshot('narrow');
      await page.evaluate(`previewSettings.fontScale = ${LARGE_FONT_SCALE}`);
      await page.setViewportSize(size);
      await waitForRequests();
      await page.evaluate(enlargeText, LARGE_FONT_SCALE);
      await saveScreenshot('large-text');
    }
    if (pageErrors.length > 0) throw new AggregateError(pageErrors, pageErrors.join('; '));
  } catch (error) {
    await saveScreenshot('failed');
    throw error;
  } finally {
    await page.close();
  }
}
