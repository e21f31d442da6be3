import {
  approveListingChange,
  getListingChangeReview,
  rejectListingChange,
  revealChangePayoutDetails,
} from '@halal/contracts/admin-listings';
import { getBusinessDetail } from '@halal/contracts/discover';
import { editListing, getListing, submitListingChange, withdrawListingChange } from '@halal/contracts/listings';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  createApplication,
  createApprovedOwner,
  createPhoto,
  DECLARED_DECISION,
  HALAL_CLAIM,
} from '../../../../../test/factories/applications.ts';
import { createDeal } from '../../../../../test/factories/businesses.ts';
import { setUpTestServer } from '../../../../../test/harness/vitest-server.ts';
import { releaseOwnedBusinesses } from './release.ts';

const server = await setUpTestServer();

const NAME_CHANGE = { kind: 'name', values: { name: 'Saffron Kitchen', category: 'cafe', cuisines: ['afghan'] } };
const LOCATION_CHANGE = { kind: 'location', values: { address: '1 Sample Road, Singapore', lat: 1.3, lng: 103.85 } };
const HALAL_CHANGE = { kind: 'halal', values: { ...HALAL_CLAIM, certifier: 'Sample Halal Board' }, evidence: [] };
const PAYOUT_CHANGE = {
  kind: 'payout',
  values: { accountHolder: 'New Holder', accountNumber: '12345678', bankCode: '200000' },
};

let owner;
let admin;
let businessId;

beforeEach(async () => {
  ({ owner, admin, businessId } = await createApprovedOwner(server));
});

function getPublicListing() {
  return getBusinessDetail(server.guestClient, businessId);
}

async function submitChange(body) {
  const { changes } = await submitListingChange(owner.client, businessId, body);
  return changes.find((change) => change.kind === body.kind);
}

describe('immediate edits', () => {
  test('photos, hours and contact details are public at once', async () => {
    const edit = {
      photos: [await createPhoto(owner)],
      phone: '+44 20 7946 0999',
      website: 'https://saffron.example',
      hours: {
        weekly: Array.from({ length: 7 }, () => [{ opensAt: 1080, closesAt: 1560 }]),
        overrides: [{ label: 'Eid', startsOn: '2031-03-10', endsOn: '2031-03-11', intervals: [] }],
      },
    };

    await editListing(owner.client, businessId, edit);

    expect(await getPublicListing()).toMatchObject(edit);
  });

  test.each([{ name: 'Other' }, { halalStatus: 'certified' }, { lat: 0 }])('%o is refused', async (edit) => {
    await expect(editListing(owner.client, businessId, edit)).rejects.toMatchObject({ code: 'invalid_request' });
  });

  test('a removed photo is handed to the purge job', async () => {
    const path = await createPhoto(owner);
    await editListing(owner.client, businessId, { photos: [path] });

    await editListing(owner.client, businessId, { photos: [] });

    expect(await server.database('uploads').where({ path })).toMatchObject([{ is_attached: false }]);
  });
});

describe('reviewed changes', () => {
  test.each([NAME_CHANGE, LOCATION_CHANGE, HALAL_CHANGE, PAYOUT_CHANGE])(
    'a change of kind $kind has no effect before approval',
    async (body) => {
      const { business, maskedPayoutAccount } = await getListing(owner.client, businessId);

      const listing = await submitListingChange(owner.client, businessId, body);

      expect(listing).toMatchObject({ business, maskedPayoutAccount, changes: [{ status: 'submitted' }] });
    },
  );

  test('approval applies a name change and notifies the owner', async () => {
    const { id } = await submitChange(NAME_CHANGE);

    await approveListingChange(admin.client, id);

    expect(await getPublicListing()).toMatchObject(NAME_CHANGE.values);
    expect(await server.database('notifications').where({ type: 'listingChangeDecision' })).toMatchObject([
      { user_id: owner.id, subject_id: businessId },
    ]);
  });

  test('an approved change keeps its old and new values', async () => {
    const { id } = await submitChange(NAME_CHANGE);

    await approveListingChange(admin.client, id);

    expect(await getListingChangeReview(admin.client, id)).toMatchObject({
      oldValues: { name: 'Saffron House' },
      newValues: { name: 'Saffron Kitchen' },
    });
  });

  test('an approved location sets the time zone', async () => {
    await approveListingChange(admin.client, (await submitChange(LOCATION_CHANGE)).id);

    expect(await getPublicListing()).toMatchObject({ ...LOCATION_CHANGE.values, timeZone: 'Asia/Singapore' });
  });

  test('approved payout details replace the payout account', async () => {
    const { id } = await submitChange(PAYOUT_CHANGE);
    expect(await revealChangePayoutDetails(admin.client, id)).toEqual(PAYOUT_CHANGE.values);

    await approveListingChange(admin.client, id);

    expect((await getListing(owner.client, businessId)).maskedPayoutAccount).toBe('New Holder •••• 5678');
  });

  test('an owner cannot claim the status certified', async () => {
    const submission = submitChange({ ...HALAL_CHANGE, values: { ...HALAL_CLAIM, halalStatus: 'certified' } });

    await expect(submission).rejects.toMatchObject({ code: 'invalid_request' });
  });

  test('a certificate that the administrator does not confirm is not shown', async () => {
    const { id } = await submitChange(HALAL_CHANGE);

    await approveListingChange(admin.client, id, { halal: DECLARED_DECISION });

    expect(await getPublicListing()).toMatchObject({ halalStatus: 'declared', certifier: null });
  });

  test('an approval as declared audits no certifier', async () => {
    const { id } = await submitChange(HALAL_CHANGE);

    await approveListingChange(admin.client, id, { halal: { ...DECLARED_DECISION, certifier: 'Sample Halal Board' } });

    const { details } = await server.database('audit_entries').where({ subject_id: id }).first();
    expect(details).toMatchObject({ halalStatus: 'declared', certifier: null });
  });

  test('the approval of a name change audits no halal status', async () => {
    const { id } = await submitChange(NAME_CHANGE);

    await approveListingChange(admin.client, id, { halal: DECLARED_DECISION });

    const { details } = await server.database('audit_entries').where({ subject_id: id }).first();
    expect(details).not.toHaveProperty('halalStatus');
  });

  test('a halal change stays open when the approval lacks a halal status', async () => {
    const { id } = await submitChange(HALAL_CHANGE);

    await expect(approveListingChange(admin.client, id)).rejects.toMatchObject({ code: 'invalid_request' });

    expect(await getListingChangeReview(admin.client, id)).toMatchObject({ status: 'submitted' });
  });

  test('a rejected change shows its note to the owner', async () => {
    const { id } = await submitChange(NAME_CHANGE);

    await rejectListingChange(admin.client, id, { note: 'The sign shows another name.' });

    expect(await getListing(owner.client, businessId)).toMatchObject({
      business: { name: 'Saffron House' },
      changes: [{ status: 'rejected', reviewerNote: 'The sign shows another name.' }],
    });
  });

  test('a replaced change cannot be approved', async () => {
    const { id } = await submitChange(NAME_CHANGE);
    await submitChange(NAME_CHANGE);

    await expect(approveListingChange(admin.client, id)).rejects.toMatchObject({ code: 'already_decided' });
  });

  test('withdrawing a payout change erases its details', async () => {
    const { id } = await submitChange(PAYOUT_CHANGE);

    await withdrawListingChange(owner.client, businessId, id);

    await expect(revealChangePayoutDetails(admin.client, id)).rejects.toMatchObject({ status: 404 });
  });
});

describe('releaseOwnedBusinesses', () => {
  function releaseOwner() {
    return server.database.transaction((transaction) => releaseOwnedBusinesses(transaction, owner.id));
  }

  test('leaves the listing without an owner, payments or deals', async () => {
    await createDeal(server, { id: businessId });

    await releaseOwner();

    const listing = await getPublicListing();
    expect(listing).toMatchObject({ hasOwner: false, deals: [] });
    expect(listing.merchantCode).toBeFalsy();
  });

  test('deletes the unlisted business of an open application', async () => {
    await createApplication(owner, { details: { name: 'Second Branch' } });

    await releaseOwner();

    expect(await server.database('businesses').pluck('id')).toEqual([businessId]);
  });
});
