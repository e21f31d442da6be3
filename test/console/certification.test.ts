import { createImport } from '@halal/contracts/admin-imports';
import { getBusinessDetail } from '@halal/contracts/discover';
import { submitListingChange } from '@halal/contracts/listings';
import { describe, expect, test } from 'vitest';
import { createApplication, createApprovedOwner, HALAL_CLAIM } from '../factories/applications.ts';
import { createBusiness } from '../factories/businesses.ts';
import { recommendBusiness } from '../factories/recommendations.ts';
import {
  clickButton,
  fillField,
  getDialog,
  openDialog,
  setUpConsole,
  submitDialog,
  submitPageForm,
  waitForText,
} from './harness.ts';

const { server, openConsole } = await setUpConsole();

const CERTIFIER = 'Example Halal Board';

function listHalalColumns() {
  return server.database('businesses').select('halal_status', 'certifier');
}

describe('an application that names a certifier', () => {
  async function openApprovalDialog() {
    const application = await createApplication(await server.createMember(), { details: { certifier: CERTIFIER } });
    const page = await openConsole(`applications/${application.id}`);
    await openDialog(page, 'Approve');
    return page;
  }

  test('is approved as declared by default', async () => {
    const page = await openApprovalDialog();

    await submitDialog(page, 'Approve');

    expect(await listHalalColumns()).toEqual([{ halal_status: 'declared', certifier: null }]);
  });

  test('leaves no certifier in the audit log when it is approved as declared', async () => {
    const page = await openApprovalDialog();

    await submitDialog(page, 'Approve');

    expect(await server.database('audit_entries').pluck('details')).toMatchObject([{ certifier: null }]);
  });

  test('cannot be certified without a certifier', async () => {
    const page = await openApprovalDialog();
    await page.getByLabel('Halal status').selectOption('certified');
    await fillField(page, 'Certifier', '');

    await clickButton(page, 'Approve as certified');
    await waitForText(getDialog(page), 'Enter the certifier.');

    expect(await server.database('applications').pluck('status')).toEqual(['submitted']);
  });

  test('can be approved as declared after an invalid certifier was typed', async () => {
    const page = await openApprovalDialog();
    await page.getByLabel('Halal status').selectOption('certified');
    await fillField(page, 'Certifier', ' ');

    await page.getByLabel('Halal status').selectOption('declared');
    await submitDialog(page, 'Approve');

    expect(await server.database('applications').pluck('status')).toEqual(['approved']);
  });
});

test('approving a claim of a certified listing warns that its certificate can be lost', async () => {
  const business = await createBusiness(server, { halal_status: 'certified', certifier: CERTIFIER });
  const application = await createApplication(await server.createMember(), { claimedBusinessId: business.id });
  const page = await openConsole(`applications/${application.id}`);

  await openDialog(page, 'Approve');

  expect(await getDialog(page).textContent()).toContain('Any other status removes its certificate.');
});

describe('a halal change that names a certifier', () => {
  async function openApprovalDialog() {
    const { owner, businessId } = await createApprovedOwner(server);
    const body = { kind: 'halal', values: { ...HALAL_CLAIM, certifier: CERTIFIER }, evidence: [] };
    const { changes } = await submitListingChange(owner.client, businessId, body);
    const page = await openConsole(`listing-changes/${changes[0].id}`);
    await openDialog(page, 'Approve');
    return { businessId, page };
  }

  test('is approved as declared by default', async () => {
    const { page } = await openApprovalDialog();

    await submitDialog(page, 'Approve');

    expect(await listHalalColumns()).toEqual([{ halal_status: 'declared', certifier: null }]);
  });

  test('certifies the listing when the administrator chooses that', async () => {
    const { businessId, page } = await openApprovalDialog();

    await page.getByLabel('Halal status').selectOption('certified');
    await submitDialog(page, 'Approve as certified');

    expect(await getBusinessDetail(server.guestClient, businessId)).toMatchObject({
      halalStatus: 'certified',
      certifier: CERTIFIER,
    });
  });
});

test('a change of location warns that a certified listing stays certified', async () => {
  const { owner, businessId } = await createApprovedOwner(server);
  await server.database('businesses').update({ halal_status: 'certified', certifier: CERTIFIER });
  const body = { kind: 'location', values: { address: '9 Sample Lane, London N1', lat: 51.54, lng: -0.1 } };
  const { changes } = await submitListingChange(owner.client, businessId, body);

  const page = await openConsole(`listing-changes/${changes[0].id}`);

  expect(await page.getByRole('note').innerText()).toContain(`certified by ${CERTIFIER}, and stays so`);
});

test('a recommendation that claims certification is accepted as declared by default', async () => {
  const { id } = await recommendBusiness(await server.createMember(), { halalClaim: 'certified' });
  const page = await openConsole(`recommendations/${id}/accept`);

  await submitPageForm(page, 'Accept and list');

  expect(await listHalalColumns()).toEqual([{ halal_status: 'declared', certifier: null }]);
});

test("an import's confirmation names the default status that another administrator chose", async () => {
  const file = new File(['name,category,lat,lng\nCedar,cafe,1,1'], 'listings.csv');
  const options = { halalStatus: 'certified', certifier: CERTIFIER };
  const { id } = await createImport((await server.createAdmin()).client, file, options);
  await server.runQueuedJobs();
  const page = await openConsole(`imports/${id}`);

  await openDialog(page, 'Import');

  expect(await getDialog(page).innerText()).toContain(`Halal certified, certifier ${CERTIFIER}`);
});
