import { listAuditEntries } from '@halal/contracts/admin-audit';
import {
  clearBusinessFlag,
  createAdminBusiness,
  editAdminBusiness,
  getAdminBusiness,
  listAdminBusinesses,
  restoreBusiness,
  suspendBusiness,
} from '@halal/contracts/admin-businesses';
import { sendFeedback } from '@halal/contracts/feedback';
import { beforeEach, describe, expect, test } from 'vitest';
import { createPhoto, HALAL_CLAIM } from '../../../../../test/factories/applications.ts';
import { createBusiness, getRelativeDate, LONDON } from '../../../../../test/factories/businesses.ts';
import { setUpTestServer } from '../../../../../test/harness/vitest-server.ts';
import { getBusiness } from './access.ts';

const server = await setUpTestServer();

let admin;
beforeEach(async () => {
  server.clock.setTime('2027-01-13T12:00Z');
  admin = await server.createAdmin({ email: 'maryam@example.com' });
});

async function listNames(query) {
  return (await listAdminBusinesses(admin.client, query)).items.map((business) => business.name);
}

function createCertified(name, expiresOn, columns) {
  return createBusiness(server, {
    name,
    halal_status: 'certified',
    certifier: 'Example Board',
    certificate_expires_on: expiresOn,
    ...columns,
  });
}

test('a member is refused with admin_required', async () => {
  const member = await server.createMember();

  await expect(listAdminBusinesses(member.client)).rejects.toMatchObject({ status: 403, code: 'admin_required' });
});

describe('search', () => {
  test('matches the beginnings of words in any order and any status', async () => {
    await createBusiness(server, { name: 'Olive Grill', status: 'suspended' });
    await createBusiness(server, { name: 'Olive Cafe' });

    expect(await listNames({ search: 'GRI oli' })).toEqual(['Olive Grill']);
  });

  test('finds a business by its id', async () => {
    const { id } = await createBusiness(server, { name: 'Olive Grill' });
    await createBusiness(server, { name: 'Olive Cafe' });

    expect(await listNames({ search: id })).toEqual(['Olive Grill']);
  });

  test.each(['%', '_', '\\', "':* | !x", '?'])('%s is text that matches nothing', async (search) => {
    await createBusiness(server);

    expect(await listNames({ search })).toEqual([]);
  });
});

describe('views', () => {
  test('expiring lists certificates from today through day 30, soonest first', async () => {
    for (const dayOffset of [31, 30, 0, -1])
      await createCertified(`Day ${dayOffset}`, getRelativeDate(server, dayOffset));

    expect(await listNames({ view: 'expiring' })).toEqual(['Day 0', 'Day 30']);
  });

  test("a certificate expires at midnight in the business's time zone", async () => {
    server.clock.setTime('2020-03-01T20:00:00Z');
    await createCertified('London', '2020-03-01');
    await createCertified('Singapore', '2020-03-01', { lat: 1.3, lng: 103.85 });

    expect(await listNames({ view: 'expired' })).toEqual(['Singapore']);
  });

  test('paging a searched view of equal expiry dates returns each business once', async () => {
    for (let index = 0; index < 21; index++) await createCertified(`Grill ${index}`, getRelativeDate(server, 5));
    const query = { view: 'expiring', search: 'grill' };

    const firstPage = await listAdminBusinesses(admin.client, query);
    const secondPage = await listAdminBusinesses(admin.client, { ...query, cursor: firstPage.nextCursor });

    expect([...firstPage.items, ...secondPage.items].map(({ name }) => name).toSorted()).toEqual(
      Array.from({ length: 21 }, (_, index) => `Grill ${index}`).toSorted(),
    );
  });

  test('reported lists a business once, with the count of its open reports', async () => {
    const { id: businessId } = await createBusiness(server);
    await createBusiness(server, { name: 'Cedar Cafe' });
    const body = { topic: 'businessInfo', message: 'It closed in May.', report: { businessId, problem: 'closed' } };
    await sendFeedback((await server.createMember()).client, body);
    await sendFeedback((await server.createMember()).client, body);

    expect((await listAdminBusinesses(admin.client, { view: 'reported' })).items).toMatchObject([
      { id: businessId, openReportCount: 2 },
    ]);
  });

  test('a cleared flag leaves the flagged view', async () => {
    const { id } = await createBusiness(server, { review_reason: 'Marked not halal.' });
    expect(await listNames({ view: 'flagged' })).toEqual(['Olive Grill']);

    await clearBusinessFlag(admin.client, id);

    expect(await listNames({ view: 'flagged' })).toEqual([]);
  });
});

describe('edits', () => {
  test('a new listing protects from imports only what was entered', async () => {
    const unknownFields = { address: null, phone: null, website: null, checkedOn: null, hours: null };
    const body = {
      name: 'Cedar',
      category: 'cafe',
      cuisines: [],
      photos: [],
      ...LONDON,
      ...HALAL_CLAIM,
      ...unknownFields,
    };

    const { id } = await createAdminBusiness(admin.client, body);

    const { edited_columns: editedColumns } = await getBusiness(server.database, id);
    expect(editedColumns).toEqual(expect.arrayContaining(['name', 'halal_status', 'serves_alcohol']));
    expect(editedColumns).not.toContain('phone');
  });

  test('an omitted field keeps its value', async () => {
    const { id } = await createCertified('Olive Grill', '2099-01-01');

    const business = await editAdminBusiness(admin.client, id, { name: 'Olive House' });

    expect(business).toMatchObject({
      name: 'Olive House',
      halalStatus: 'certified',
      certificateExpiresOn: '2099-01-01',
    });
  });

  test('certified requires a certifier', async () => {
    const { id } = await createBusiness(server);

    await expect(editAdminBusiness(admin.client, id, { halalStatus: 'certified' })).rejects.toMatchObject({
      status: 400,
      code: 'certifier_required',
    });
  });

  test('a listing that is no longer certified loses its certificate', async () => {
    const { id } = await createCertified('Olive Grill', '2099-01-01');

    const business = await editAdminBusiness(admin.client, id, { halalStatus: 'declared' });

    expect(business).toMatchObject({ certifier: null, certificateExpiresOn: null });
  });

  test("another user's upload cannot be attached", async () => {
    const { id } = await createBusiness(server);
    const photos = [await createPhoto(await server.createMember())];

    await expect(editAdminBusiness(admin.client, id, { photos })).rejects.toMatchObject({ code: 'upload_not_found' });
  });

  test("an application's unlisted business cannot be edited", async () => {
    const { id } = await createBusiness(server, { status: 'pending' });

    await expect(editAdminBusiness(admin.client, id, { name: 'Other' })).rejects.toMatchObject({
      code: 'business_not_listed',
    });
  });
});

describe('suspension', () => {
  test('of two concurrent suspensions, one is applied and audited', async () => {
    const { id } = await createBusiness(server);
    const otherAdmin = await server.createAdmin();

    const results = await Promise.allSettled(
      [admin, otherAdmin].map(({ client }) => suspendBusiness(client, id, { reason: 'Closed.' })),
    );

    expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
      { reason: { status: 409, code: 'already_decided' } },
    ]);
    expect((await listAuditEntries(admin.client)).items).toHaveLength(1);
  });

  test('restoring cannot publish a business that is still applying', async () => {
    const { id } = await createBusiness(server, { status: 'pending' });

    await expect(restoreBusiness(admin.client, id)).rejects.toMatchObject({ status: 409 });
    expect((await getAdminBusiness(admin.client, id)).status).toBe('pending');
  });
});

describe('audit log', () => {
  test('an entry names the administrator, the action and its subject', async () => {
    const { id } = await createBusiness(server);

    await suspendBusiness(admin.client, id, { reason: 'Closed.' });

    expect((await listAuditEntries(admin.client)).items).toMatchObject([
      {
        adminEmail: 'maryam@example.com',
        action: 'business.suspend',
        subjectId: id,
        subjectName: 'Olive Grill',
        details: { reason: 'Closed.' },
      },
    ]);
  });

  test('a certification names its certifier', async () => {
    const { id } = await createBusiness(server);
    const certification = { halalStatus: 'certified', certifier: 'Example Board' };

    await editAdminBusiness(admin.client, id, certification);

    expect((await listAuditEntries(admin.client)).items).toMatchObject([{ details: certification }]);
  });

  test('entries can be filtered by action, administrator or subject', async () => {
    const first = await createBusiness(server, { name: 'First' });
    const second = await createBusiness(server, { name: 'Second', status: 'suspended' });
    await suspendBusiness(admin.client, first.id, { reason: 'Closed.' });
    await restoreBusiness((await server.createAdmin()).client, second.id);
    const listSubjects = async (query) =>
      (await listAuditEntries(admin.client, query)).items.map((entry) => entry.subjectName);

    expect(await listSubjects({ action: 'business.restore' })).toEqual(['Second']);
    expect(await listSubjects({ search: 'Maryam@example.com' })).toEqual(['First']);
    expect(await listSubjects({ search: second.id })).toEqual(['Second']);
  });
});
