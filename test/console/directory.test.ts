import { listFeedback } from '@halal/contracts/admin-feedback';
import { getBusinessDetail, listNearby } from '@halal/contracts/discover';
import { sendFeedback } from '@halal/contracts/feedback';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { createBusiness, createDeal, LONDON } from '../factories/businesses.ts';
import { createMerchant } from '../factories/payments.ts';
import {
  clickButton,
  fillField,
  holdRequests,
  openDialog,
  readDownload,
  readLatestMail,
  setUpConsole,
  submitDialog,
  submitPageForm,
  waitForText,
} from './harness.ts';

const { server, openConsole } = await setUpConsole();

const AROUND_LONDON = { origin: LONDON, filters: {} };

async function listNearbyNames() {
  return (await listNearby(server.guestClient, AROUND_LONDON)).items.map((business) => business.name);
}

async function choosePhoto(page) {
  const buffer = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'teal' } })
    .jpeg()
    .toBuffer();
  await page.locator('input[type=file]').setInputFiles({ name: 'front.jpg', mimeType: 'image/jpeg', buffer });
}

describe('businesses', () => {
  test('an added business is public at once, with its photo', async () => {
    const page = await openConsole('businesses/new');

    await fillField(page, 'Name', 'Cedar Bakery');
    await fillField(page, 'Latitude', '51.5102');
    await page.getByLabel('Longitude').pressSequentially('-0.0705');
    await choosePhoto(page);
    await page.getByAltText('Photo 1').waitFor();
    await submitPageForm(page, 'Add business');

    expect((await listNearby(server.guestClient, AROUND_LONDON)).items).toMatchObject([
      { name: 'Cedar Bakery', lat: 51.5102, lng: -0.0705, coverPhoto: expect.stringContaining('/uploads/photos/') },
    ]);
  });

  test('a form cannot be saved while its photo is uploading', async () => {
    const page = await openConsole('businesses/new');
    const releaseUpload = await holdRequests(page, /\/uploads$/);

    await Promise.all([page.waitForRequest(/\/uploads$/), choosePhoto(page)]);
    const wasDisabled = await page.getByRole('button', { name: 'Add business' }).isDisabled();
    releaseUpload();
    await page.getByRole('button', { name: 'Add business', disabled: false }).waitFor();

    expect(wasDisabled).toBe(true);
  });

  test('saving an unchanged form adds nothing to the audit log', async () => {
    const { id } = await createBusiness(server);
    const page = await openConsole(`businesses/${id}/edit`);

    await submitPageForm(page, 'Save changes');

    expect(await server.database('audit_entries').pluck('action')).toEqual([]);
  });

  test('an edit keeps a field that the owner changed while the form was open', async () => {
    const { id } = await createBusiness(server);
    const page = await openConsole(`businesses/${id}/edit`);
    await server.database('businesses').where({ id }).update({ phone: '+44 20 7946 0999' });

    await fillField(page, 'Name', 'Olive Grill House');
    await submitPageForm(page, 'Save changes');

    expect(await getBusinessDetail(server.guestClient, id)).toMatchObject({
      name: 'Olive Grill House',
      phone: '+44 20 7946 0999',
    });
  });

  test('a closing time before the opening time is saved as the next day', async () => {
    const { id } = await createBusiness(server);
    const page = await openConsole(`businesses/${id}/edit`);

    await page.getByLabel('The opening hours are known').check();
    await fillField(page.getByRole('group', { name: 'Friday' }), 'Closes', '02:00');
    await submitPageForm(page, 'Save changes');

    const { hours } = await getBusinessDetail(server.guestClient, id);
    expect(hours.weekly.slice(3, 5)).toEqual([[{ opensAt: 540, closesAt: 1020 }], [{ opensAt: 540, closesAt: 1560 }]]);
  });

  test('leaving an edited form asks first, and keeps the edits', async () => {
    const page = await openConsole('businesses/new');
    await fillField(page, 'Name', 'Cedar Bakery');

    await page.getByRole('link', { name: 'Overview' }).click();
    await submitDialog(page, 'Keep editing');

    expect(await page.getByLabel('Name', { exact: true }).inputValue()).toBe('Cedar Bakery');
  });

  test('suspension hides the business and tells its owner why', async () => {
    const { owner, business } = await createMerchant(server);
    const page = await openConsole(`businesses/${business.id}`);

    await openDialog(page, 'Suspend');
    await fillField(page, 'Reason', 'The certificate was withdrawn.');
    await submitDialog(page, 'Suspend');

    expect(await listNearbyNames()).toEqual([]);
    expect((await readLatestMail(server, owner)).text).toContain('The certificate was withdrawn.');
  });

  test('restoring lists a suspended business again', async () => {
    const { id } = await createBusiness(server, { status: 'suspended' });
    const page = await openConsole(`businesses/${id}`);

    await clickButton(page, 'Restore');
    await submitDialog(page, 'Restore');

    expect(await listNearbyNames()).toEqual(['Olive Grill']);
  });

  test("clearing an import's flag removes it from the listing", async () => {
    const business = await createBusiness(server, { review_reason: 'london.csv marks it as not halal.' });
    const page = await openConsole(`businesses/${business.id}`);

    await clickButton(page, 'Clear flag');
    await page.getByText('An import flagged this listing').waitFor({ state: 'detached' });

    expect(await server.database('businesses').pluck('review_reason')).toEqual([null]);
  });

  test('an unpublished deal leaves the listing', async () => {
    const { business } = await createMerchant(server);
    await createDeal(server, business);
    const page = await openConsole(`businesses/${business.id}`);

    await clickButton(page, 'Unpublish');
    await submitDialog(page, 'Unpublish');

    expect((await getBusinessDetail(server.guestClient, business.id)).deals).toEqual([]);
  });

  test('the search and the page of a table survive a reload', async () => {
    await createBusiness(server, { name: 'Grill Original', created_at: new Date('2020-01-01') });
    await createBusiness(server, { name: 'Cedar Cafe', created_at: new Date('2019-01-01') });
    for (let index = 0; index < 20; index++) await createBusiness(server, { name: `Grill ${index}` });
    await createBusiness(server, { name: 'Noor Fabrics', created_at: new Date('2099-01-01') });
    const page = await openConsole('businesses');
    await page.getByRole('searchbox').fill('grill');
    await page.getByText('Noor Fabrics').waitFor({ state: 'detached' });
    await clickButton(page, 'Next');
    await page.waitForURL(/cursor=/);

    await page.reload();

    await waitForText(page, 'Grill Original');
    expect(await page.getByRole('table').getByRole('link').count()).toBe(1);
    expect(await page.getByRole('searchbox').inputValue()).toBe('grill');
  });
});

test('a report opens its listing, where it can be resolved', async () => {
  const { id: businessId } = await createBusiness(server);
  const report = {
    topic: 'businessInfo',
    message: 'They close at nine now.',
    report: { businessId, problem: 'wrongDetails' },
  };
  await sendFeedback((await server.createMember()).client, report);
  const page = await openConsole('feedback?topic=businessInfo');

  await page.getByRole('link', { name: 'Olive Grill' }).click();
  await clickButton(page.getByRole('region', { name: 'Open reports' }), 'Mark resolved');
  await page.getByRole('region', { name: 'Open reports' }).waitFor({ state: 'detached' });

  expect((await listFeedback((await server.createAdmin()).client, { status: 'open' })).items).toEqual([]);
});

describe('imports', () => {
  async function checkFile(rows) {
    const page = await openConsole('imports');
    const buffer = Buffer.from(['name,category,lat,lng', ...rows].join('\n'));
    await openDialog(page, 'Upload a file');
    await page.locator('input[type=file]').setInputFiles({ name: 'listings.csv', mimeType: 'text/csv', buffer });
    await page.getByLabel('Halal status').selectOption('declared');
    await submitDialog(page, 'Check file');
    await server.runQueuedJobs();
    await page.getByRole('heading', { name: 'Dry run' }).waitFor();
    return page;
  }

  test('a file changes the directory only after its dry run is confirmed', async () => {
    const page = await checkFile(['Cedar Bakery,cafe,51.515,-0.072']);
    expect(await listNearbyNames()).toEqual([]);

    await clickButton(page, 'Import');
    await submitDialog(page, 'Import');
    await server.runQueuedJobs();

    await page.getByRole('heading', { name: 'Result' }).waitFor();
    expect(await listNearbyNames()).toEqual(['Cedar Bakery']);
  });

  test('the name =1+1 is text in the downloaded report', async () => {
    const page = await checkFile(['=1+1,cafe,51.515,-0.072']);

    const report = await readDownload(page, () => clickButton(page, 'Download report'));

    expect(report).toContain("'=1+1");
  });
});
