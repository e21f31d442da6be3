import { readFile } from 'node:fs/promises';
import { listNotifications } from '@halal/contracts/notifications';
import { afterAll, afterEach, expect } from 'vitest';
import { launchChromium } from '../../dev/chromium.ts';
import {
  createConsolePage,
  resetConsolePage,
  storeConsoleSession,
  waitUntilLoaded,
} from '../../dev/console-browser.ts';
import { setUpTestServer } from '../harness/vitest-server.ts';

/**
 * Starts a server and a browser for one test file. Call it at the top level.
 * Every test fails if the page throws an error or violates the content security policy.
 */
export async function setUpConsole() {
  const [server, browser] = await Promise.all([setUpTestServer(), launchChromium()]);
  // The file's tests share one page, because a new renderer process doubles the cost of loading the console.
  const page = await createConsolePage(browser, server);
  const pageErrors = [];
  page.on('pageerror', (error) => pageErrors.push(error.message));
  await page.exposeFunction('reportViolation', (text) => pageErrors.push(text));
  await page.addInitScript(`addEventListener('securitypolicyviolation', (event) =>
    reportViolation(event.violatedDirective + ' blocked ' + event.blockedURI))`);
  await resetConsolePage(page);

  afterEach(async () => {
    await page.unrouteAll();
    await page.emulateMedia({ colorScheme: 'light' });
    await resetConsolePage(page);
    expect(pageErrors.splice(0)).toEqual([]);
  });
  afterAll(() => browser.close());

  /** Opens `path`, which is relative to /admin/, as a new administrator. */
  async function openConsole(path, { isSignedOut = false } = {}) {
    if (!isSignedOut) await storeConsoleSession(page, server, await server.createAdmin());
    await page.goto(`./${path}`);
    await waitUntilLoaded(page);
    return page;
  }

  return { server, openConsole };
}

export function clickButton(scope, name) {
  return scope.getByRole('button', { name, exact: true }).click();
}

export function fillField(scope, label, text) {
  return scope.getByLabel(label, { exact: true }).fill(text);
}

/** Do not wait for a notification's text: it closes after a few seconds, which a loaded machine can miss. */
export function waitForText(scope, text) {
  return scope.getByText(text).first().waitFor();
}

/** Returns the open modal dialog. A drawer has the same role, so the role cannot select it. */
export function getDialog(page) {
  return page.locator('.mantine-Modal-content');
}

/** Presses `buttonName`, and waits for its dialog's initial focus, which would otherwise interrupt typing. */
export async function openDialog(page, buttonName) {
  await clickButton(page, buttonName);
  await getDialog(page).locator(':focus').waitFor();
}

/** Presses the page form's `buttonName`, and waits until the action has succeeded. */
export async function submitPageForm(page, buttonName) {
  await clickButton(page, buttonName);
  await page.locator('main form').waitFor({ state: 'detached' });
}

/** Holds the requests that match `pattern` until the returned function is called. */
export async function holdRequests(page, pattern) {
  const { promise, resolve } = Promise.withResolvers();
  await page.route(pattern, (route) => promise.then(() => route.continue()));
  return resolve;
}

/** Presses the open dialog's `buttonName`, and waits until the action has succeeded. */
export async function submitDialog(page, buttonName) {
  const dialog = await getDialog(page).elementHandle();
  await clickButton(getDialog(page), buttonName);
  await dialog.waitForElementState('hidden');
}

/** Returns the text of the file that `startDownload` makes the page save. */
export async function readDownload(page, startDownload) {
  const [download] = await Promise.all([page.waitForEvent('download'), startDownload()]);
  return readFile(await download.path(), 'utf8');
}

export async function listNotificationTypes(user) {
  return (await listNotifications(user.client)).items.map((notification) => notification.type);
}

export async function readLatestMail(server, user) {
  await server.runQueuedJobs();
  return server.mailbox.listMessages(user.email)[0];
}
