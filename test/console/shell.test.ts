import { addCuratedBusiness, createCuratedList } from '@halal/contracts/admin-curated-lists';
import { createImport } from '@halal/contracts/admin-imports';
import { getMyApplication } from '@halal/contracts/applications';
import { sendFeedback } from '@halal/contracts/feedback';
import { submitListingChange } from '@halal/contracts/listings';
import { HOUR_MS } from '@halal/domain/time';
import axe from 'axe-core';
import { describe, expect, test } from 'vitest';
import { storeConsoleSession, waitUntilLoaded } from '../../dev/console-browser.ts';
import { createApplication, HALAL_CLAIM } from '../factories/applications.ts';
import { createBusiness, createDeal } from '../factories/businesses.ts';
import { createActiveCause } from '../factories/payments.ts';
import { createPayoutDue } from '../factories/payouts.ts';
import { recommendBusiness } from '../factories/recommendations.ts';
import {
  clickButton,
  fillField,
  getDialog,
  openDialog,
  readLatestMail,
  setUpConsole,
  submitDialog,
  waitForText,
} from './harness.ts';

const { server, openConsole } = await setUpConsole();

describe('sign-in', () => {
  async function signIn(page, email) {
    await fillField(page, 'E-mail', email);
    await clickButton(page, 'Send code');
    await waitForText(page, 'Check your e-mail');
    await fillField(page, 'Code', server.getSignInCode(email));
    await clickButton(page, 'Sign in');
  }

  test('an administrator arrives at the page that was asked for', async () => {
    const { email } = await server.createAdmin();
    const page = await openConsole('causes', { isSignedOut: true });

    await signIn(page, email);

    await page.getByRole('navigation').waitFor();
    expect(await page.title()).toBe('Causes · Halal Directory');
  });

  test('a member is refused', async () => {
    const { email } = await server.createMember();
    const page = await openConsole('', { isSignedOut: true });

    await signIn(page, email);

    expect(await page.getByRole('alert').innerText()).toBe("This account isn't an administrator.");
  });

  test('a session that was idle for 12 hours returns to the sign-in page', async () => {
    const page = await openConsole('fee', { isSignedOut: true });
    await storeConsoleSession(page, server, await server.createAdmin());
    server.clock.advanceTime(12 * HOUR_MS);

    await page.reload();

    expect(await page.getByRole('alert').innerText()).toContain('Your session has ended');
  });

  test('signing out revokes the token', async () => {
    const page = await openConsole('fee');
    const { token } = await page.evaluate(() => JSON.parse(localStorage['console-session']).state.session);

    await page.getByRole('button', { name: 'Test User' }).click();
    await page.getByRole('menuitem', { name: 'Sign out' }).click();
    await page.getByRole('heading', { name: 'Sign in' }).waitFor();

    expect((await fetch(`${server.apiUrl}/me`, { headers: { authorization: `Bearer ${token}` } })).status).toBe(401);
  });
});

test('a page that failed to load recovers on Retry', async () => {
  await createBusiness(server);
  const page = await openConsole('fee');
  // Unlike a network error, a 4xx response is not retried by a timer, which could remove the button before the click.
  const refusal = { status: 429, json: { error: { code: 'rate_limited', message: 'Too many requests' } } };
  await page.route(/api\/businesses/, (route) => route.fulfill(refusal), { times: 1 });
  await page.getByRole('link', { name: 'Businesses' }).click();
  await waitForText(page, 'Too many tries');

  await clickButton(page, 'Retry');

  expect(await page.getByRole('link', { name: 'Olive Grill' }).innerText()).toContain('12 Sample Road');
});

test('a record that does not exist has a heading and a link to its list', async () => {
  const page = await openConsole(`settlements/${crypto.randomUUID()}`);

  expect(await page.locator('main').innerText()).toMatch(/^Settlements\s+Settlement\s+Not found/);
});

test('a business name that is HTML stays text in the console and in e-mail', async () => {
  const name = '<img src=x onerror=alert(1)>';
  const applicant = await server.createMember();
  await createApplication(applicant, { details: { name } });
  const page = await openConsole('applications');

  await page.getByRole('link', { name }).click();
  await clickButton(page, 'Approve');
  await waitForText(getDialog(page), name);
  expect(await page.locator('img[src="x"]').count()).toBe(0);
  await submitDialog(page, 'Approve');

  expect(await page.getByRole('heading', { level: 1 }).innerText()).toBe(name);
  expect((await readLatestMail(server, applicant)).text).toContain(name);
});

describe('keyboard', () => {
  const MAX_TAB_COUNT = 30;

  async function focusByTab(page, locator) {
    await locator.waitFor();
    for (let tabCount = 0; tabCount < MAX_TAB_COUNT; tabCount++) {
      await page.keyboard.press('Tab');
      if (await locator.evaluate((element) => element === document.activeElement)) return;
    }
    throw new Error(`${locator} was not focused after ${MAX_TAB_COUNT} presses of Tab`);
  }

  async function activateByKeyboard(page, role, name) {
    await focusByTab(page, page.getByRole(role, { name }));
    await page.keyboard.press('Enter');
  }

  test('an application can be decided without a mouse', async () => {
    const applicant = await server.createMember();
    const { id } = await createApplication(applicant);
    const page = await openConsole('applications');

    await activateByKeyboard(page, 'button', 'Skip to content');
    await activateByKeyboard(page, 'link', 'Saffron House');
    await activateByKeyboard(page, 'button', 'Reject');
    await page.locator('textarea:focus').waitFor();
    await page.keyboard.type('No lease.');
    await focusByTab(page, getDialog(page).getByRole('button', { name: 'Reject' }));
    await page.keyboard.press('Enter');
    await waitForText(page, 'Rejected on');

    expect(await getMyApplication(applicant.client, id)).toMatchObject({
      status: 'rejected',
      reviewerNote: 'No lease.',
    });
  });

  test('Escape does not discard what was typed into a dialog', async () => {
    const page = await openConsole('fee');
    await openDialog(page, 'Change fee');
    await fillField(page, 'New fee (%)', '3');

    await page.keyboard.press('Escape');
    await submitDialog(page, 'Change fee');

    expect(await page.getByRole('table').innerText()).toContain('3%');
  });

  test('Escape closes a confirmation, and leaves the drawer beneath it open', async () => {
    const { payment } = await createPayoutDue(server);
    const page = await openConsole(`transactions?open=${payment.id}`);
    await clickButton(page, 'Refund');
    const confirmation = page.getByRole('dialog', { name: 'Refund £' });
    await confirmation.locator(':focus').waitFor();

    await page.keyboard.press('Escape');

    await confirmation.waitFor({ state: 'detached' });
    expect(await page.getByRole('dialog', { name: 'Transaction' }).isVisible()).toBe(true);
  });
});

describe('axe', () => {
  async function findSeriousViolations(page) {
    await waitUntilLoaded(page);
    await page.evaluate(axe.source);
    const { violations } = await page.evaluate(
      "axe.run({ resultTypes: ['violations'], iframes: false, preload: false })",
    );
    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .map(({ id, nodes }) => `${page.url()} ${id}: ${nodes[0].html} ${nodes[0].failureSummary}`);
  }

  /** Gives every page something to show, and returns their paths. */
  async function seedEveryPage() {
    const { owner, business, settlement, payment } = await createPayoutDue(server);
    const member = await server.createMember();
    const admin = await server.createAdmin();
    const application = await createApplication(member);
    const recommendation = await recommendBusiness(member);
    const { changes } = await submitListingChange(owner.client, business.id, {
      kind: 'halal',
      values: HALAL_CLAIM,
      evidence: [],
    });
    const list = await createCuratedList(admin.client, { title: 'Brunch' });
    const file = new File(['name,category,lat,lng\nCedar,cafe,1,1'], 'listings.csv');
    const businessImport = await createImport(admin.client, file, { halalStatus: 'declared' });
    await addCuratedBusiness(admin.client, list.id, business.id);
    await sendFeedback(member.client, {
      topic: 'businessInfo',
      message: 'It closed in May.',
      report: { businessId: business.id, problem: 'closed' },
    });
    await createDeal(server, business);
    await createActiveCause(server);
    await server.runQueuedJobs();
    return [
      '',
      'audit',
      'applications',
      `applications/${application.id}`,
      'listing-changes',
      `listing-changes/${changes[0].id}`,
      'recommendations',
      `recommendations/${recommendation.id}`,
      `recommendations/${recommendation.id}/accept`,
      'feedback',
      'businesses',
      `businesses/${business.id}`,
      `businesses/${business.id}/edit`,
      'curated-lists',
      'imports',
      `imports/${businessImport.id}`,
      'transactions',
      `transactions?open=${payment.id}`,
      'settlements',
      `settlements/${settlement.id}`,
      'fee',
      'causes',
    ];
  }

  test('finds no serious violation on any page', { timeout: 240_000 }, async () => {
    const paths = await seedEveryPage();
    const violations = await findSeriousViolations(await openConsole('', { isSignedOut: true }));
    const page = await openConsole('');

    for (const path of paths) {
      await page.goto(`./${path}`);
      violations.push(...(await findSeriousViolations(page)));
    }

    expect(violations).toEqual([]);
  });

  test('finds no serious violation in a form dialog with errors, in the dark theme', async () => {
    await createActiveCause(server);
    const page = await openConsole('causes');
    await page.emulateMedia({ colorScheme: 'dark' });

    await clickButton(page, 'New cause');
    await clickButton(page, 'Create cause');
    await waitForText(page, 'Enter a title.');

    expect(await findSeriousViolations(page)).toEqual([]);
  });
});
