import { createCause, listAdminCauses, updateCause } from '@halal/contracts/admin-causes';
import { getCause, getContributions, listCauses } from '@halal/contracts/causes';
import { describe, expect, test } from 'vitest';
import { createPhoto } from '../../../../../test/factories/applications.ts';
import { createActiveCause, donateToCause } from '../../../../../test/factories/payments.ts';
import { setUpTestServer } from '../../../../../test/harness/vitest-server.ts';

const server = await setUpTestServer();

const CAUSE_BODY = { title: 'Roof', description: 'New tiles.', photo: null, goalMinor: 2_500_000, isActive: true };

describe('administration', () => {
  test('guests see a new active cause', async () => {
    const admin = await server.createAdmin();

    await createCause(admin.client, CAUSE_BODY);

    expect((await listCauses(server.guestClient)).items).toMatchObject([{ ...CAUSE_BODY, raisedMinor: 0 }]);
  });

  test('a deactivated cause leaves the public list and keeps its other fields', async () => {
    const admin = await server.createAdmin();
    const cause = await createCause(admin.client, CAUSE_BODY);

    await updateCause(admin.client, cause.id, { isActive: false });

    expect((await listCauses(server.guestClient)).items).toEqual([]);
    expect(await getCause(server.guestClient, cause.id)).toEqual({ ...cause, isActive: false });
  });

  test('the list filters by status', async () => {
    const admin = await server.createAdmin();
    await createActiveCause(server);
    const { id } = await createActiveCause(server, { is_active: false });

    expect((await listAdminCauses(admin.client, { status: 'inactive' })).items).toMatchObject([{ id }]);
  });

  test('each change is audited, and an empty one is not', async () => {
    const admin = await server.createAdmin();
    const cause = await createCause(admin.client, CAUSE_BODY);

    await updateCause(admin.client, cause.id, { goalMinor: 100 });
    await updateCause(admin.client, cause.id, {});

    const actions = await server.database('audit_entries').orderBy('action').pluck('action');
    expect(actions).toEqual(['cause.create', 'cause.update']);
  });

  test('a replaced photo is detached, also when another administrator uploaded it', async () => {
    const [firstAdmin, secondAdmin] = [await server.createAdmin(), await server.createAdmin()];
    const cause = await createCause(firstAdmin.client, { ...CAUSE_BODY, photo: await createPhoto(firstAdmin) });
    const photo = await createPhoto(secondAdmin);

    await updateCause(secondAdmin.client, cause.id, { photo });

    expect(await server.database('uploads').where({ is_attached: true }).pluck('path')).toEqual([photo]);
  });

  test("another user's upload is refused, and no cause is created", async () => {
    const admin = await server.createAdmin();
    const photo = await createPhoto(await server.createMember());

    await expect(createCause(admin.client, { ...CAUSE_BODY, photo })).rejects.toMatchObject({ status: 400 });
    expect(await server.database('causes')).toEqual([]);
  });
});

describe('contributions', () => {
  /** Donates 20.00 in the last half hour of 2026 in UTC, and 5.00 five days later. */
  async function createDonor() {
    server.clock.setTime('2026-12-31T23:30:00Z');
    const member = await server.createMember();
    await donateToCause(member, await createActiveCause(server, { title: 'Roof' }), 2000);
    server.clock.setTime('2027-01-05T12:00:00Z');
    await donateToCause(member, await createActiveCause(server, { title: 'Well' }), 500);
    return member;
  }

  test('they are totalled overall, per year and per cause', async () => {
    expect(await getContributions((await createDonor()).client)).toMatchObject({
      totalMinor: 2500,
      donationCount: 2,
      causeCount: 2,
      years: [
        { year: 2027, totalMinor: 500 },
        { year: 2026, totalMinor: 2000 },
      ],
      causes: [
        { title: 'Roof', totalMinor: 2000 },
        { title: 'Well', totalMinor: 500 },
      ],
    });
  });

  test('the chart has the last 12 months, empty ones included', async () => {
    const { months } = await getContributions((await createDonor()).client);

    expect(months.map(({ totalMinor }) => totalMinor)).toEqual([0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 2000, 500]);
    expect([months[0].month, months[11].month]).toEqual(['2026-02', '2027-01']);
  });

  test('timeZone decides where a year begins', async () => {
    const { years } = await getContributions((await createDonor()).client, 'Asia/Kuala_Lumpur');

    expect(years).toEqual([{ year: 2027, totalMinor: 2500, donationCount: 2 }]);
  });

  test("declined donations and other users' are excluded", async () => {
    const member = await server.createMember();
    const cause = await createActiveCause(server);
    await donateToCause(member, cause, 2013);
    await donateToCause(await server.createMember(), cause, 2000);

    expect(await getContributions(member.client)).toMatchObject({ totalMinor: 0, years: [], causes: [] });
  });

  test('an unknown timeZone answers 400', async () => {
    const member = await server.createMember();

    await expect(getContributions(member.client, 'Mars/Olympus')).rejects.toMatchObject({ status: 400 });
  });
});
