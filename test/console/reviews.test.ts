import { approveApplication } from '@halal/contracts/admin-applications';
import { rejectRecommendation } from '@halal/contracts/admin-recommendations';
import { getMyApplication, withdrawApplication } from '@halal/contracts/applications';
import { getCurrentUser } from '@halal/contracts/auth';
import { getBusinessDetail } from '@halal/contracts/discover';
import { getListing, submitListingChange } from '@halal/contracts/listings';
import { listRecommendations } from '@halal/contracts/recommendations';
import { uploadFile } from '@halal/contracts/uploads';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import {
  createApplication,
  createApprovedOwner,
  DECLARED_DECISION,
  PAYOUT_DETAILS,
} from '../factories/applications.ts';
import { createBusiness } from '../factories/businesses.ts';
import { recommendBusiness } from '../factories/recommendations.ts';
import {
  clickButton,
  fillField,
  getDialog,
  listNotificationTypes,
  openDialog,
  readLatestMail,
  setUpConsole,
  submitDialog,
  submitPageForm,
  waitForText,
} from './harness.ts';

const { server, openConsole } = await setUpConsole();

describe('applications', () => {
  async function openApplication() {
    const applicant = await server.createMember();
    const application = await createApplication(applicant);
    return { applicant, application, page: await openConsole(`applications/${application.id}`) };
  }

  test('starting a review shows the applicant that it is in review', async () => {
    const { applicant, application, page } = await openApplication();

    await clickButton(page, 'Start review');
    await waitForText(page, 'In review');

    expect(await getMyApplication(applicant.client, application.id)).toMatchObject({ status: 'inReview' });
  });

  test('approval lists the business with its certificate, and notifies its new owner', async () => {
    const { applicant, application, page } = await openApplication();

    await openDialog(page, 'Approve');
    await page.getByLabel('Halal status').selectOption('certified');
    await fillField(page, 'Certifier', 'Example Halal Board');
    await fillField(page, 'Valid until', '2099-03-01');
    await submitDialog(page, 'Approve as certified');

    expect(await getBusinessDetail(server.guestClient, application.businessId)).toMatchObject({
      halalStatus: 'certified',
      certifier: 'Example Halal Board',
      certificateExpiresOn: '2099-03-01',
    });
    expect((await getCurrentUser(applicant.client)).roles).toContain('owner');
    expect(await listNotificationTypes(applicant)).toEqual(['applicationDecision']);
  });

  test('rejection sends the note to the applicant', async () => {
    const { applicant, application, page } = await openApplication();

    await openDialog(page, 'Reject');
    await fillField(page, 'Note to the owner', 'The lease is unreadable.');
    await submitDialog(page, 'Reject');

    expect(await getMyApplication(applicant.client, application.id)).toMatchObject({
      status: 'rejected',
      reviewerNote: 'The lease is unreadable.',
    });
    expect(await listNotificationTypes(applicant)).toEqual(['applicationDecision']);
    expect((await readLatestMail(server, applicant)).text).toContain('The lease is unreadable.');
  });

  test('a withdrawn application is not labeled as rejected', async () => {
    const applicant = await server.createMember();
    const { id } = await createApplication(applicant);
    await withdrawApplication(applicant.client, id);

    const page = await openConsole(`applications/${id}`);

    expect(await page.getByRole('note').textContent()).toMatch(/^Withdrawn on /);
  });

  test('the second administrator to decide is told, and changes nothing', async () => {
    const { applicant, application, page } = await openApplication();
    await openDialog(page, 'Reject');
    await fillField(page, 'Note to the owner', 'The lease is unreadable.');
    await approveApplication((await server.createAdmin()).client, application.id, DECLARED_DECISION);

    await clickButton(getDialog(page), 'Reject');

    await waitForText(getDialog(page), 'Someone else has already dealt with this');
    await waitForText(page, 'Approved on');
    expect(await getMyApplication(applicant.client, application.id)).toMatchObject({ status: 'approved' });
    expect(await listNotificationTypes(applicant)).toEqual(['applicationDecision']);
  });

  test('evidence can be enlarged', async () => {
    const applicant = await server.createMember();
    const image = await sharp({ create: { width: 80, height: 120, channels: 3, background: 'white' } })
      .png()
      .toBuffer();
    const { path } = await uploadFile(applicant.client, new Blob([image]), 'evidence');
    const application = await createApplication(applicant, { ownershipEvidence: [path] });
    const page = await openConsole(`applications/${application.id}`);

    await openDialog(page, 'Enlarge');

    const enlargedImage = getDialog(page).getByAltText('Ownership');
    expect(await enlargedImage.evaluate((element) => element.decode().then(() => element.naturalWidth))).toBe(80);
  });

  test('one view of payout details is one entry in the audit log', async () => {
    const { page } = await openApplication();

    await clickButton(page, 'Show details');
    await waitForText(page, PAYOUT_DETAILS.accountNumber);
    await page.getByRole('link', { name: 'Audit log' }).click();

    const rows = page.getByRole('row', { name: 'payout details viewed' });
    await rows.first().waitFor();
    expect(await rows.allInnerTexts()).toEqual([expect.stringContaining('Saffron House')]);
  });
});

describe('listing changes', () => {
  const NAME_CHANGE = {
    kind: 'name',
    values: { name: 'Saffron Garden', category: 'restaurant', cuisines: ['persian'] },
  };

  async function openChange(body) {
    const { owner, businessId } = await createApprovedOwner(server);
    const { changes } = await submitListingChange(owner.client, businessId, body);
    return { owner, businessId, page: await openConsole(`listing-changes/${changes[0].id}`) };
  }

  test('approval applies the new value that is shown beside the old one', async () => {
    const { owner, businessId, page } = await openChange(NAME_CHANGE);
    await page.getByRole('row', { name: 'Name Saffron House Changed to Saffron Garden' }).waitFor();

    await clickButton(page, 'Approve');
    await submitDialog(page, 'Approve');

    expect((await getBusinessDetail(server.guestClient, businessId)).name).toBe('Saffron Garden');
    expect(await listNotificationTypes(owner)).toContain('listingChangeDecision');
  });

  test('starting a review shows the owner that the change is in review', async () => {
    const { owner, businessId, page } = await openChange(NAME_CHANGE);

    await clickButton(page, 'Start review');
    await waitForText(page, 'In review');

    expect((await getListing(owner.client, businessId)).changes).toMatchObject([{ status: 'inReview' }]);
  });

  test("approval of a payout change replaces the owner's payout account", async () => {
    const values = { ...PAYOUT_DETAILS, accountNumber: '12345678' };
    const { owner, businessId, page } = await openChange({ kind: 'payout', values });

    await clickButton(page, 'Approve');
    await submitDialog(page, 'Approve');

    expect((await getListing(owner.client, businessId)).maskedPayoutAccount).toBe('Saffron House Ltd •••• 5678');
  });

  test('rejection keeps the listing and gives the owner the note', async () => {
    const { owner, businessId, page } = await openChange(NAME_CHANGE);

    await openDialog(page, 'Reject');
    await fillField(page, 'Note to the owner', 'The sign still has the old name.');
    await submitDialog(page, 'Reject');

    expect(await getListing(owner.client, businessId)).toMatchObject({
      business: { name: 'Saffron House' },
      changes: [{ status: 'rejected', reviewerNote: 'The sign still has the old name.' }],
    });
    expect(await listNotificationTypes(owner)).toContain('listingChangeDecision');
  });
});

describe('recommendations', () => {
  async function openRecommendation() {
    const member = await server.createMember();
    const { id } = await recommendBusiness(member);
    return { member, page: await openConsole(`recommendations/${id}`) };
  }

  test('acceptance lists the edited business and rewards the member', async () => {
    const { member, page } = await openRecommendation();

    await page.getByRole('link', { name: 'Edit and accept' }).click();
    await fillField(page, 'Name', 'Cedar Coffee House');
    await submitPageForm(page, 'Accept and list');

    expect((await listRecommendations(member.client)).items).toMatchObject([
      { status: 'accepted', business: { name: 'Cedar Coffee House' } },
    ]);
    expect((await getCurrentUser(member.client)).pointsBalance).toBe(50);
    expect(await listNotificationTypes(member)).toEqual(['recommendationDecision']);
  });

  test('the acceptance form shows the decision of an administrator who was first', async () => {
    const { id } = await recommendBusiness(await server.createMember());
    const page = await openConsole(`recommendations/${id}/accept`);
    await rejectRecommendation((await server.createAdmin()).client, id, { note: 'It closed last year.' });

    await clickButton(page, 'Accept and list');

    expect(await page.getByRole('note').innerText()).toContain('It closed last year.');
  });

  test('marking a duplicate shows the member the existing listing', async () => {
    const business = await createBusiness(server, { name: 'Olive Grill' });
    const { member, page } = await openRecommendation();

    await clickButton(page, 'Same place as Olive Grill');
    await submitDialog(page, 'Mark duplicate');

    expect((await listRecommendations(member.client)).items).toMatchObject([
      { status: 'duplicate', business: { id: business.id } },
    ]);
    expect(await listNotificationTypes(member)).toEqual(['recommendationDecision']);
  });

  test('rejection gives the member the note', async () => {
    const { member, page } = await openRecommendation();

    await openDialog(page, 'Reject');
    await fillField(page, 'Note to the member (optional)', 'It closed last year.');
    await submitDialog(page, 'Reject');

    expect((await listRecommendations(member.client)).items).toMatchObject([
      { status: 'rejected', decisionNote: 'It closed last year.' },
    ]);
    expect(await listNotificationTypes(member)).toEqual(['recommendationDecision']);
  });
});
